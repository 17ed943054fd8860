import type { Judgement } from '../analysis/judgement';
import type { Settlement } from '../analysis/settlement/settlement';

const markJson = (mark: Judgement): string | null => mark ?? null;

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
