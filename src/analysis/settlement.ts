import type { Fit } from '../fitting/fit';
import { tiltOf } from '../fitting/tilt';
import { regress } from '../math/linear-solve';
import { bearingOf, DEGREE, subtract } from '../math/vector';
import type { SurveyPoint } from '../project/project';
import { isOnWall } from './ring-form';

const STEEPEST_DEG = 3;
const LEAST_LEVELS = 5;
const CLOSED_ARC_DEG = 270;

interface Level {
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
  readonly stations: readonly Level[];
}

/** Heights mean something on a ring that lies level, but not on a wall shot anywhere. */
const liesLevel = (fit: Fit): boolean =>
  fit.shape === 'circle' &&
  !isOnWall(fit) &&
  tiltOf(fit.normal).slopeDeg < STEEPEST_DEG &&
  fit.used.length >= LEAST_LEVELS &&
  fit.verdict !== 'notOneCircle';

export function settlementOf(fit: Fit, points: readonly SurveyPoint[]): Settlement | null {
  if (!liesLevel(fit)) return null;
  const up = Math.sign(fit.normal.z);
  const around = fit.used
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
}
