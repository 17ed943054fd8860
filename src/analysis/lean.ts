import { MOST_LEAN } from './finding/bands';
import type { RingFit } from '../fitting/ring-fit';
import { MOST_RADIUS_RATIO } from './finding/separate-rings';
import { LEAST_TESTABLE } from '../fitting/suspects';
import { bearingOf, DEGREE, dot, EAST, scale, subtract, type Vec } from '../math/vector';
import { evaluate, fittedOnly } from './evaluate';
import type { FittedRing } from './evaluation';
import { memoize } from '../math/memoize';
import type { Project } from '../project/project';

export interface Lean {
  readonly base: FittedRing;
  readonly top: FittedRing;
  /** The top centre from the base centre, in plan. */
  readonly shift: number;
  readonly height: number;
  readonly bearingDeg: number;
  readonly perMille: number;
  /** Half-widths at 95%; the bearing has none while the shift is within its own. */
  readonly shift95: number | null;
  readonly bearing95Deg: number | null;
}

/** Rings closer in height than this share of their radius stand side by side, not one on another. */
const LEAST_RISE = 0.01;

export const centerShift = (result: FittedRing, base: FittedRing): Vec =>
  subtract(result.fit.center, base.fit.center);

function areOfOneStructure(first: RingFit, second: RingFit, isUpright: boolean): boolean {
  const [a, b] = [first.withoutSuspects ?? first, second.withoutSuspects ?? second];
  const radius = Math.min(a.radius, b.radius);
  if (Math.max(a.radius, b.radius) >= MOST_RADIUS_RATIO * radius) return false;
  if (!isUpright) return Math.abs(dot(first.normal, second.normal)) > Math.SQRT1_2;
  const { x, y, z } = subtract(a.center, b.center);
  return Math.hypot(x, y) < MOST_LEAN * Math.max(radius, Math.abs(z));
}

/**
 * The rings of the structure, so that a group of stations or stray shots sets no lean and no axis. Any three
 * stations lie on a circle, so a ring in doubt must be like some other, wherever rings are alike at all.
 */
export const soundRings = memoize((project: Project): FittedRing[] => {
  const isUpright = project.split.shape === 'upright';
  const circles = fittedOnly(evaluate(project).rings).filter(({ fit }) => fit.verdict !== 'notOneCircle');
  const hasItsLike = ({ fit }: FittedRing): boolean =>
    circles.some((other) => other.fit !== fit && areOfOneStructure(fit, other.fit, isUpright));
  const isProven = ({ fit }: FittedRing): boolean =>
    fit.usedCount - fit.suspects.length >= LEAST_TESTABLE &&
    !fit.warnings.includes('wideScatter') &&
    !fit.warnings.includes('shortArc');
  const kept = circles.filter((result) => isProven(result) || hasItsLike(result));
  const rings = kept.length === circles.length || kept.some(hasItsLike) ? kept : circles;
  return isUpright ? rings.sort((a, b) => a.fit.center.z - b.fit.center.z) : rings;
});

const soundSet = memoize((project: Project) => new Set(soundRings(project)));

/** A circle that is left out of the structure's figures. */
export const isForeign = (result: FittedRing, project: Project): boolean =>
  result.fit.verdict !== 'notOneCircle' && !soundSet(project).has(result);

export const leanOf = memoize((project: Project): Lean | null => {
  const rings = soundRings(project);
  if (project.split.shape !== 'upright' || rings.length < 2) return null;
  const [base, top] = [rings[0], rings[rings.length - 1]];
  const { x, y, z: height } = centerShift(top, base);
  const shift = Math.hypot(x, y);
  if (height < Math.max(LEAST_RISE * base.fit.radius, shift)) return null;
  const toward = shift > 0 ? scale({ x, y, z: 0 }, 1 / shift) : EAST;
  const halfWidth = (direction: Vec): number | null =>
    base.fit.intervals &&
    top.fit.intervals &&
    Math.hypot(base.fit.intervals.centerAlong(direction), top.fit.intervals.centerAlong(direction));
  const shift95 = halfWidth(toward);
  const across = halfWidth({ x: -toward.y, y: toward.x, z: 0 });
  const bearing95Deg =
    across !== null && shift95 !== null && shift > Math.max(shift95, across)
      ? Math.asin(across / shift) / DEGREE
      : null;
  return {
    base,
    top,
    shift,
    height,
    bearingDeg: bearingOf({ x, y, z: 0 }),
    perMille: (1000 * shift) / height,
    shift95,
    bearing95Deg,
  };
});
