import type { BoltPattern } from '../analysis/bolt-holes';
import type { ObjectResult } from '../analysis/evaluation';
import type { FlangePair } from '../analysis/flange-pair';
import type { Judgement } from '../analysis/judgement';
import type { Settlement } from '../analysis/settlement/settlement';

const markJson = (mark: Judgement): string | null => mark ?? null;
export const isWithin = (mark: Judgement): boolean | null => (mark ? mark === 'within' : null);

export function settlementJson(settlement: Settlement): object {
  const { amplitude, lowBearingDeg, r2, largestU, largestS, curvatureRatio, basis } = settlement;
  const [a, b, c] = settlement.curve.coefficients;
  return {
    amplitude,
    lowBearingDeg,
    cosine: { a, b, c },
    r2,
    maxU: Math.abs(largestU.u),
    maxS: Math.abs(largestS.s ?? 0),
    allowableS: largestS.allowableS,
    curvatureRatio,
    mark: markJson(settlement.mark),
    basis,
    stations: settlement.stations.map(({ label, bearingDeg, height, u, s, allowableS, mark }) => ({
      label,
      bearingDeg,
      elevation: height,
      u,
      s,
      allowableS,
      mark: markJson(mark),
    })),
  };
}

export const holesJson = ({ holes }: BoltPattern): object[] =>
  holes.map(({ point, radial, tangential, truePosition, mark }) => ({
    label: point.label,
    radial,
    tangential,
    truePosition,
    within: isWithin(mark),
  }));

export const pairJson = ({ offset, gap, angleDeg, parallelism }: FlangePair): object => ({
  offset: offset.value,
  gap,
  angleDeg,
  parallelism: parallelism.value,
  offset95: offset.doubt,
  parallelism95: parallelism.doubt,
  offsetMark: markJson(offset.mark),
  parallelismMark: markJson(parallelism.mark),
});

/** What a tank's shell or a tower adds to its object. */
export const objectFiguresJson = ({ wall, centreLine }: ObjectResult): object => ({
  plumbness: wall?.plumbness?.stations.map((station) => ({ ...station, mark: markJson(station.mark) })),
  stations: wall?.stations.map(({ label, bearingDeg }) => ({ label, bearingDeg })),
  courses: wall?.courses.map((course) => ({ ...course, mark: markJson(course.mark) })),
  taper: centreLine?.taper ?? undefined,
});
