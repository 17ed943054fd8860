import type { Fit } from '../fitting/fit';
import { keepLatest } from '../math/memoize';
import { bearingOf, DEGREE, EAST, scale, subtract, type Vec } from '../math/vector';
import type { FittedRing } from './evaluation';
import { judge, type Judgement } from './judgement';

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
  readonly perMille95: number | null;
  readonly bearing95Deg: number | null;
  readonly mark: Judgement;
}

/** Rings closer in height than this share of their radius stand side by side, not one on another. */
export const LEAST_RISE = 0.01;

// An interval is slow to work out, and typing a tolerance changes none.
const lastWidths = keepLatest<number | null>();

/** A class, since two thousand objects with getters of their own are slow to make. */
class LeanOver implements Lean {
  readonly shift: number;
  readonly bearingDeg: number;
  readonly perMille: number;
  readonly mark: Judgement;
  private readonly toward: Vec;

  constructor(
    readonly between: Lean['between'],
    private readonly fits: readonly Fit[],
    readonly rate: Vec,
    readonly height: number,
    private readonly shiftAlong95: (direction: Vec) => number | null,
    tolerance: number | null,
  ) {
    const slope = Math.hypot(rate.x, rate.y);
    this.toward = slope > 0 ? scale(rate, 1 / slope) : EAST;
    this.shift = slope * height;
    this.bearingDeg = bearingOf(rate);
    this.perMille = 1000 * slope;
    this.mark = tolerance === null ? undefined : judge(this.perMille, tolerance, this.perMille95 ?? 0);
  }

  get shift95(): number | null {
    return lastWidths(this.fits[0], this.fits, () => this.shiftAlong95(this.toward));
  }

  get perMille95(): number | null {
    const { shift95, height } = this;
    return shift95 && (1000 * shift95) / height;
  }

  get bearing95Deg(): number | null {
    const across = this.shiftAlong95({ x: -this.toward.y, y: this.toward.x, z: 0 });
    const hasBearing = across !== null && this.shift > Math.max(this.shift95 ?? Infinity, across);
    return hasBearing ? Math.asin(across / this.shift) / DEGREE : null;
  }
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
  return new LeanOver(
    { base, top },
    [base.fit, top.fit],
    rate,
    height,
    halfWidth,
    base.object.design.leanTolerance,
  );
}

export function leanOfWall({ fit, object }: FittedRing): Lean | null {
  const { lean, extent } = fit;
  const height = extent.to - extent.from;
  return (
    lean &&
    new LeanOver(
      null,
      [fit],
      lean.rate,
      height,
      (direction) => height * lean.rateAlong95(direction),
      object.design.leanTolerance,
    )
  );
}
