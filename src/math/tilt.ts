import { bearingOf, DEGREE, scale, type Vec } from './vector';

export interface Tilt {
  readonly xzDeg: number;
  readonly yzDeg: number;
  /** Null when the angle reads as vertical. */
  readonly xzPercent: number | null;
  readonly yzPercent: number | null;
  /** The plane's steepest slope, and the bearing in which it falls (null when level). */
  readonly slopeDeg: number;
  readonly downhillBearingDeg: number | null;
}

// An angle this close to 0° or 90° prints as one.
const ROUNDING_DEG = 0.005;

const percentOf = (angleDeg: number): number | null =>
  angleDeg >= 90 - ROUNDING_DEG ? null : Math.tan(angleDeg * DEGREE) * 100;

export function tiltOf(normal: Vec): Tilt {
  const upward = normal.z < 0 ? scale(normal, -1) : normal;
  // Both parts are rounding noise for a ring that faces straight along the other axis.
  const angleTo = (part: number): number =>
    Math.abs(part) < 1e-12 ? 0 : Math.atan2(Math.abs(part), upward.z) / DEGREE;
  const [xzDeg, yzDeg, slopeDeg] = [normal.x, normal.y, Math.hypot(normal.x, normal.y)].map(angleTo);
  return {
    xzDeg,
    yzDeg,
    xzPercent: percentOf(xzDeg),
    yzPercent: percentOf(yzDeg),
    slopeDeg,
    downhillBearingDeg: slopeDeg < ROUNDING_DEG ? null : bearingOf(upward),
  };
}

export const axisDirection = (axis: Vec): { bearingDeg: number; gradePercent: number } => ({
  bearingDeg: bearingOf(axis),
  gradePercent: (100 * axis.z) / Math.hypot(axis.x, axis.y),
});
