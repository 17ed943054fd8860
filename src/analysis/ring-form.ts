import { BEYOND_SETTLEMENT } from '../fitting/choose-plane';
import { angleOnCircle, pointOnCircle } from '../math/circle';
import { includedIndexes } from '../math/cloud';
import { regress } from '../math/linear-solve';
import type { RingFit } from '../fitting/ring-fit';
import { bearingOf, DEGREE, subtract, type Vec } from '../math/vector';
import type { FittedRing } from './evaluation';
import { memoize } from '../math/memoize';
import type { SurveyPoint } from '../project/project';

// The two-lobe term has five unknowns, and a partial arc cannot tell it from a shift of the centre.
const OVALITY_POINTS = 8;
const OVALITY_ARC_DEG = 240;
const SETTLEMENT_SLOPE_DEG = 3;
const SETTLEMENT_STATIONS = 5;
const CLOSED_ARC_DEG = 270;

interface Ovality {
  readonly largestDiameter: number;
  readonly smallestDiameter: number;
  /** Their difference, as a percentage of the diameter. */
  readonly percent: number;
  /** Of the largest diameter: as a direction, and as an angle on the circle from 0 up to 180. */
  readonly direction: Vec;
  readonly angleDeg: number;
}

interface Station {
  readonly point: SurveyPoint;
  readonly bearingDeg: number;
  /** Height above the rigid tilt. */
  readonly u: number;
  /** U less the mean of its neighbours; null at the ends of an open arc. */
  readonly s: number | null;
}

export interface Settlement {
  readonly amplitude: number;
  readonly lowBearingDeg: number;
  /** Clockwise from north, or from the start of an open arc. */
  readonly stations: readonly Station[];
}

export interface RingForm {
  readonly roundness: number;
  readonly flatness: number;
  /** The largest out-of-plane residual, either side. */
  readonly largestOutOfPlane: number;
  readonly ovality: Ovality | null;
  readonly levels: { readonly crown: number; readonly invert: number } | null;
}

function ovalityOf(fit: RingFit, points: readonly SurveyPoint[], used: readonly number[]): Ovality | null {
  if (used.length < OVALITY_POINTS || fit.arcDeg < OVALITY_ARC_DEG) return null;
  const rows = used.map((i) => {
    const angle = angleOnCircle(fit, points[i]) * DEGREE;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return [1, cos, sin, cos * cos - sin * sin, 2 * cos * sin];
  });
  const harmonics = regress(
    rows,
    used.map((i) => fit.residuals.radial[i]),
  );
  // Shots bunched at a few places leave the two-lobe term less certain than a single shot.
  if (!harmonics || harmonics.cofactors[3][3] + harmonics.cofactors[4][4] > 2) return null;
  const [mean, , , cosine, sine] = harmonics.coefficients;
  const [radius, amplitude] = [fit.radius + mean, Math.hypot(cosine, sine)];
  const angleDeg = (Math.atan2(sine, cosine) / DEGREE / 2 + 180) % 180;
  return {
    largestDiameter: 2 * (radius + amplitude),
    smallestDiameter: 2 * (radius - amplitude),
    percent: (200 * amplitude) / radius,
    direction: subtract(pointOnCircle(fit, angleDeg), fit.center),
    angleDeg,
  };
}

const formOfFit = memoize((fit: RingFit) =>
  memoize((points: readonly SurveyPoint[]): RingForm => {
    const used = includedIndexes(points);
    const { outOfPlane } = fit.residuals;
    const highest = used.reduce((most, i) => Math.max(most, outOfPlane[i]), -Infinity);
    const lowest = used.reduce((least, i) => Math.min(least, outOfPlane[i]), Infinity);
    const rise = fit.radius * Math.hypot(fit.normal.x, fit.normal.y);
    return {
      roundness: fit.largestOutward - fit.largestInward,
      flatness: highest - lowest,
      largestOutOfPlane: Math.max(highest, -lowest),
      ovality: ovalityOf(fit, points, used),
      levels: fit.uprightAxis && { crown: fit.center.z + rise, invert: fit.center.z - rise },
    };
  }),
);

export const formOf = ({ fit, points }: FittedRing): RingForm => formOfFit(fit)(points);

/** Shots anywhere on a wall fix no height and no plane. */
export const isOnWall = ({ plane, planeRmse, radius }: RingFit): boolean =>
  plane === 'level' && planeRmse > BEYOND_SETTLEMENT * radius;

/** Heights mean something on a ring that lies level of itself, but not on a wall shot anywhere. */
export const showsSettlement = (fit: RingFit): boolean =>
  (fit.levelledFor === null || (fit.levelledFor === 'structure' && !isOnWall(fit))) &&
  fit.tilt.slopeDeg < SETTLEMENT_SLOPE_DEG &&
  fit.usedCount >= SETTLEMENT_STATIONS &&
  fit.verdict !== 'notOneCircle';

const settlementOfFit = memoize((fit: RingFit) =>
  memoize((points: readonly SurveyPoint[]): Settlement | null => {
    if (!showsSettlement(fit)) return null;
    const up = Math.sign(fit.normal.z);
    const around = includedIndexes(points)
      .map((i) => {
        const reach = subtract(points[i], fit.center);
        // Taken through the residual, which has the target offset in it.
        const height =
          (up * fit.residuals.outOfPlane[i] - up * (fit.normal.x * reach.x + fit.normal.y * reach.y)) /
          Math.abs(fit.normal.z);
        return { point: points[i], bearingDeg: bearingOf(reach), height };
      })
      .sort((a, b) => a.bearingDeg - b.bearingDeg);
    const closed = fit.arcDeg >= CLOSED_ARC_DEG;
    const gaps = around.map(
      ({ bearingDeg }, k) => (bearingDeg - around[(k || around.length) - 1].bearingDeg + 360) % 360,
    );
    const first = closed ? 0 : gaps.reduce((widest, gap, k) => (gap > gaps[widest] ? k : widest), 0);
    const ordered = [...around.slice(first), ...around.slice(0, first)];
    const rows = ordered.map(({ bearingDeg }) => [
      1,
      Math.sin(bearingDeg * DEGREE),
      Math.cos(bearingDeg * DEGREE),
    ]);
    const rigid = regress(
      rows,
      ordered.map(({ height }) => height),
    );
    if (!rigid) return null;
    const [mean, east, north] = rigid.coefficients;
    const u = ordered.map(({ height }, k) => height - mean - east * rows[k][1] - north * rows[k][2]);
    const last = u.length - 1;
    return {
      amplitude: Math.hypot(east, north),
      lowBearingDeg: bearingOf({ x: -east, y: -north, z: 0 }),
      stations: ordered.map(({ point, bearingDeg }, k) => ({
        point,
        bearingDeg,
        u: u[k],
        s:
          !closed && (k === 0 || k === last)
            ? null
            : u[k] - (u[k === 0 ? last : k - 1] + u[k === last ? 0 : k + 1]) / 2,
      })),
    };
  }),
);

export const settlementOf = ({ fit, points }: FittedRing): Settlement | null => settlementOfFit(fit)(points);
