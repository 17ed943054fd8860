import {
  add,
  DEGREE,
  distance,
  dot,
  length,
  normalize,
  scale,
  subtract,
  UP,
  type Vec,
} from '../../../math/vector';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { depthOf, type Outline } from './outline';
import { isThin, type Trace } from './trace';

/** How one outline stands to another, along and across the axis that they share. */
export interface Step {
  readonly first: Outline;
  readonly second: Outline;
  readonly axis: Vec;
  readonly along: number;
  readonly across: number;
  /** The cosine of the turn from one to the other. */
  readonly facing: number;
}

/** The most by which a tower's radius changes for each unit of height. */
const MOST_TAPER = 0.05;
/** The radius of a tunnel's sharpest curve, in ring radii. */
const SHARPEST_CURVE = 10;

/** Strays lie this many times as far from one level as a section's shots do. */
const STRAYS_DEEPER = 5;

/** The cosine between the normals of rings that face the same way. */
export const PARALLEL = 0.99;

export const areNamed = (a: Trace, b: Trace): boolean => a.name !== null && b.name !== null;

export const acrossOf = (between: Vec, along: number): number =>
  Math.sqrt(Math.max(0, dot(between, between) - along * along));

function stepBetween(first: Outline, second: Outline): Step {
  const between = subtract(second.center, first.center);
  if (first.view === 'plan' && second.view === 'plan')
    return { first, second, axis: UP, along: between.z, across: acrossOf(between, between.z), facing: 1 };
  const cosine = dot(first.normal, second.normal);
  const isFar = length(between) > SHARPEST_CURVE * first.radius;
  const side = (isFar ? dot(between, first.normal) * dot(between, second.normal) : cosine) < 0 ? -1 : 1;
  // The chord of a curve lies halfway between the directions at its ends.
  const axis = normalize(add(first.normal, scale(second.normal, side)));
  const along = dot(between, axis);
  return { first, second, axis, along, across: acrossOf(between, along), facing: side * cosine };
}

function areOnePile({ metre }: Site, { first: { radius }, second, along, across }: Step): boolean {
  const { radii, metres } = LIMITS.pilesApart;
  return (
    across < Math.max(radii * radius, metres * metre) &&
    Math.abs(along) < LIMITS.longMetres * metre &&
    Math.abs(second.radius - radius) < LIMITS.alike * radius
  );
}

/** Weak rings are taken for neighbours only where they are alike, and in space only where they are parallel. */
export function inLine(
  site: Site,
  first: Outline | null,
  second: Outline | null,
  areProven: boolean,
): Step | null {
  if (!first || !second) return null;
  const small = Math.min(first.radius, second.radius);
  const large = Math.max(first.radius, second.radius);
  const step = stepBetween(first, second);
  const run = Math.abs(step.along);
  const play = LIMITS.alike * small;
  // The bowl of a water tower is far wider than its stem.
  if (large >= LIMITS.radiusRatio * small)
    return areProven &&
      Math.min(first.spots, second.spots) >= LIMITS.provingSpots &&
      run > large / 2 &&
      step.across < small / 2
      ? step
      : null;
  if (first.view === 'plan') {
    const isAbove =
      step.across <= play + LIMITS.mostRake * run && (step.across <= small + large || areOnePile(site, step));
    return isAbove && (areProven || large - small <= 2 * play + MOST_TAPER * run) ? step : null;
  }
  const bend = areProven ? run / (SHARPEST_CURVE * small) : 0;
  // An S-curve moves a tunnel sideways without turning it.
  const isAhead = step.across <= play + run * Math.min(1, LIMITS.alike + bend / 20);
  const isFacing = areProven
    ? step.facing > Math.cos(Math.min(2, LIMITS.mostTurnDeg * DEGREE + bend))
    : step.facing > PARALLEL && large - small <= play + (MOST_TAPER * run) / 2;
  return isAhead && isFacing ? step : null;
}

/** A few strays at any heights make a circle somewhere, but no section of the same size as a proven one. */
const areStraysBeside = (proven: Outline, weak: Outline): boolean =>
  weak.spots < LIMITS.provingSpots &&
  !isThin(weak) &&
  depthOf(weak) > STRAYS_DEEPER * depthOf(proven) &&
  Math.abs(proven.radius - weak.radius) > LIMITS.sameSize * weak.radius;

/** The step from one ring to another of the same object; null where they belong to different ones. */
export function stepOf(site: Site, a: Trace, b: Trace): Step | null {
  if (a.isProven !== b.isProven && !areNamed(a, b)) {
    if (a.isProven ? areStraysBeside(a.outline, b.outline) : areStraysBeside(b.outline, a.outline))
      return null;
  }
  const areProven =
    (a.isProven && b.isProven) || (areNamed(a, b) && Math.min(a.outline.spots, b.outline.spots) > 3);
  return a.outline.view === 'space' && b.outline.view === 'space'
    ? (inLine(site, a.space, b.space, areProven) ?? inLine(site, a.plan, b.plan, areProven))
    : (inLine(site, a.plan, b.plan, areProven) ?? inLine(site, a.space, b.space, areProven));
}

/** Rings that are out of line, yet reach into each other, cannot be two objects. A tank within a round bund can. */
export function overlapOf({ outline: a, isProven }: Trace, other: Trace): Step | null {
  const b = other.outline;
  const small = Math.min(a.radius, b.radius);
  const large = Math.max(a.radius, b.radius);
  if (
    !isProven ||
    !other.isProven ||
    large >= LIMITS.radiusRatio * small ||
    distance(a.center, b.center) >= large
  )
    return null;
  const step = stepBetween(a, b);
  const standsWithin = step.axis === UP && step.across > small / 2 && step.across + small < large;
  return standsWithin ? null : step;
}
