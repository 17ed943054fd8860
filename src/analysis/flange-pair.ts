import { cross, DEGREE, dot, length, pointing, scale, sideways, subtract, type Vec } from '../math/vector';
import { hasSection } from '../project/kinds';
import { fittedOnly, type FittedRing, type RingResult } from './evaluation';
import { judge, type Judgement } from './judgement';

interface Limited {
  readonly value: number;
  /** The half-width at 95%. */
  readonly doubt: number | null;
  readonly limit: number | null;
  readonly mark: Judgement;
}

/** How the second of two faces stands to the first. */
export interface FlangePair {
  readonly first: FittedRing;
  readonly second: FittedRing;
  /** The second centre from the first's axis, and along it. */
  readonly offset: Limited;
  readonly gap: number;
  readonly angleDeg: number;
  /** The widest less the narrowest gap round the first's diameter. */
  readonly parallelism: Limited;
  /** Directions in the first face, of any length. */
  readonly towardsOffset: Vec;
  readonly towardsWidest: Vec;
  /** A face was held level or vertical, so the angle is not a measured one. */
  readonly isHeld: boolean;
}

/** Null unless there are just two faces, of a kind that pairs. */
export function pairAmong(rings: readonly RingResult[]): FlangePair | null {
  const faces = fittedOnly(rings).filter(
    ({ object, fit }) =>
      hasSection(object.kind, 'pair') && fit.shape === 'circle' && fit.verdict !== 'notOneCircle',
  );
  if (faces.length !== 2) return null;
  const [first, second] = faces;
  const [a, b] = [first.fit, second.fit];
  const reach = subtract(b.center, a.center);
  const axis = pointing(a.normal, reach);
  const facing = pointing(b.normal, axis);
  const angle = Math.atan2(length(cross(axis, facing)), dot(axis, facing));
  const [gap, towardsOffset] = [dot(reach, axis), sideways(reach, axis)];
  const offset = length(towardsOffset);
  const across = offset > 0 ? scale(towardsOffset, 1 / offset) : a.u;
  const [tiltA, tiltB] = [a, b].map(({ intervals }) => (intervals?.tiltDeg ?? 0) * DEGREE);
  const isHeld = a.plane !== 'free' || b.plane !== 'free';

  function limited(
    value: number,
    doubt: number | null,
    key: 'offsetTolerance' | 'parallelismTolerance',
  ): Limited {
    const limits = faces.flatMap(({ object }) => object.design[key] ?? []);
    const limit = limits.length > 0 ? Math.min(...limits) : null;
    return { value, doubt, limit, mark: isHeld ? undefined : judge(value, limit, doubt ?? 0) };
  }
  return {
    first,
    second,
    gap,
    angleDeg: angle / DEGREE,
    offset: limited(
      offset,
      a.intervals &&
        b.intervals &&
        Math.hypot(a.intervals.centerAlong(across), b.intervals.centerAlong(across), gap * tiltA),
      'offsetTolerance',
    ),
    parallelism: limited(
      2 * a.radius * Math.tan(angle),
      a.intervals && b.intervals && 2 * a.radius * Math.hypot(tiltA, tiltB),
      'parallelismTolerance',
    ),
    towardsOffset,
    towardsWidest: scale(sideways(facing, axis), -1),
    isHeld,
  };
}
