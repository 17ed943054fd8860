import { lazy } from '../math/memoize';
import { bearingOf, DEGREE, EAST, scale, subtract, type Vec } from '../math/vector';
import type { FittedRing } from './evaluation';
import { markOf, type ToleranceMark } from './judgement';

export interface Lean {
  /** The rings that it is taken between; null for a wall that was shot at many heights. */
  readonly between: { readonly base: FittedRing; readonly top: FittedRing } | null;
  /** The shift in plan for each unit of height. */
  readonly rate: Vec;
  /** The top centre from the base centre, in plan. */
  readonly shift: number;
  readonly height: number;
  readonly bearingDeg: number;
  readonly perMille: number;
  /** Half-widths at 95%; the bearing has none while the shift is within its own. Worked out when read. */
  readonly shift95: number | null;
  readonly bearing95Deg: number | null;
  readonly mark: ToleranceMark;
  /** The user's limit lies within its interval. */
  readonly isTooClose: boolean;
}

/** Rings closer in height than this share of their radius stand side by side, not one on another. */
export const LEAST_RISE = 0.01;

function leanOver(
  between: Lean['between'],
  rate: Vec,
  height: number,
  shiftAlong95: (direction: Vec) => number | null,
  tolerance: number | null,
): Lean {
  const slope = Math.hypot(rate.x, rate.y);
  const [shift, perMille] = [slope * height, 1000 * slope];
  const toward = slope > 0 ? scale(rate, 1 / slope) : EAST;
  const doubt = lazy(() => shiftAlong95(toward));
  return {
    between,
    rate,
    shift,
    height,
    bearingDeg: bearingOf(rate),
    perMille,
    get shift95() {
      return doubt();
    },
    get bearing95Deg() {
      const across = shiftAlong95({ x: -toward.y, y: toward.x, z: 0 });
      const hasBearing = across !== null && shift > Math.max(doubt() ?? Infinity, across);
      return hasBearing ? Math.asin(across / shift) / DEGREE : null;
    },
    mark: markOf(perMille, tolerance),
    isTooClose: tolerance !== null && Math.abs(perMille - tolerance) < (1000 * (doubt() ?? 0)) / height,
  };
}

/** The rings run from the lowest up. */
export function leanOfStack(rings: readonly FittedRing[]): Lean | null {
  if (rings.length < 2) return null;
  const [base, top] = [rings[0], rings[rings.length - 1]];
  const { x, y, z: height } = subtract(top.fit.center, base.fit.center);
  if (height < Math.max(LEAST_RISE * base.fit.radius, Math.hypot(x, y))) return null;
  const [below, above] = [base.fit.intervals, top.fit.intervals];
  const halfWidth = (direction: Vec): number | null =>
    below && above && Math.hypot(below.centerAlong(direction), above.centerAlong(direction));
  const rate = { x: x / height, y: y / height, z: 0 };
  return leanOver({ base, top }, rate, height, halfWidth, base.object.design.leanTolerance);
}

export function leanOfWall({ fit: { lean, extent }, object }: FittedRing): Lean | null {
  const height = extent.to - extent.from;
  return (
    lean &&
    leanOver(
      null,
      lean.rate,
      height,
      (direction) => height * lean.rateAlong95(direction),
      object.design.leanTolerance,
    )
  );
}
