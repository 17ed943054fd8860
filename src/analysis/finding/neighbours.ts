import { add, DEGREE, distance, dot, length, normalize, scale, subtract, UP, type Vec } from '../../math/vector';
import { LIMITS } from './limits';
import { outlineOf, type Outline } from './outline';
import type { Site } from './site';
import type { Trace } from './trace';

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

/** Sectors lie at least this many times as far apart round the shell as along it. */
const SECTOR_STAGGER = 3;
/** The most by which a tower's radius changes for each unit of height. */
const MOST_TAPER = 0.05;
/** The radius of a tunnel's sharpest curve, in ring radii. */
const SHARPEST_CURVE = 10;

/** The cosine between the normals of rings that face the same way. */
export const PARALLEL = 0.99;

export const areNamed = (a: Trace, b: Trace): boolean => a.name !== null && b.name !== null;

const acrossOf = (between: Vec, along: number): number =>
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

/** Weak rings are taken for neighbours only where they are alike, and in space only where they are parallel. */
function inLine(first: Outline | null, second: Outline | null, areProven: boolean): Step | null {
  if (!first || !second) return null;
  const small = Math.min(first.radius, second.radius);
  const large = Math.max(first.radius, second.radius);
  const step = stepBetween(first, second);
  const run = Math.abs(step.along);
  const play = LIMITS.alike * small;
  // The bowl of a water tower is far wider than its stem.
  if (large >= LIMITS.radiusRatio * small) return areProven && Math.min(first.spots, second.spots) >= LIMITS.provingSpots && run > large / 2 && step.across < small / 2 ? step : null;
  if (first.view === 'plan') {
    const isAbove = step.across <= Math.min(play + LIMITS.mostRake * run, small + large);
    return isAbove && (areProven || large - small <= 2 * play + MOST_TAPER * run) ? step : null;
  }
  const bend = areProven ? run / (SHARPEST_CURVE * small) : 0;
  // An S-curve moves a tunnel sideways without turning it.
  const isAhead = step.across <= play + run * Math.min(1, LIMITS.alike + bend / 20);
  const isFacing = areProven
    ? step.facing > Math.cos(Math.min(2, LIMITS.mostTurnDeg * DEGREE + bend))
    : step.facing > PARALLEL && large - small <= play;
  return isAhead && isFacing ? step : null;
}

/** The step from one ring to another of the same object; null where they belong to different ones. */
export function stepOf(a: Trace, b: Trace): Step | null {
  const fewest = Math.min(a.outline.spots, b.outline.spots);
  const areProven = (a.isProven && b.isProven) || (areNamed(a, b) && fewest > 3);
  const inPlan = (): Step | null => inLine(a.plan, b.plan, areProven);
  const inSpace = (): Step | null => inLine(a.space, b.space, areProven);
  return a.outline.view === 'space' && b.outline.view === 'space' ? (inSpace() ?? inPlan()) : (inPlan() ?? inSpace());
}

/** Rings that are out of line, yet reach into each other, cannot be two objects. */
export function overlapOf(a: Trace, b: Trace): Step | null {
  if (!a.isProven || !b.isProven) return null;
  const small = Math.min(a.outline.radius, b.outline.radius);
  const large = Math.max(a.outline.radius, b.outline.radius);
  const overlap = large < LIMITS.radiusRatio * small && distance(a.outline.center, b.outline.center) < large;
  return overlap ? stepBetween(a.outline, b.outline) : null;
}

/** Rounding alone puts the heights of a small level ring in layers. */
export function sameRingReach({ metre, decimalStep }: Site, radius: number): number {
  const share = LIMITS.sameRing * radius;
  const rounding = Math.min(5 * decimalStep, LIMITS.alike * radius);
  return Math.max(Math.min(share, LIMITS.sameRingMetres * metre), share / 3, rounding);
}

/** Different sides of a shell at nearly one level, as each set-up round a tank sees it from its own height. */
function areSectors({ first, second, axis }: Step): boolean {
  const between = subtract(second.centroid, first.centroid);
  const along = Math.abs(dot(between, axis));
  return along < first.radius / 2 && acrossOf(between, along) > Math.max(first.radius, SECTOR_STAGGER * along);
}

function stretchAlong({ x, y, z }: Site, { members }: Trace, axis: Vec): { from: number; to: number } {
  let from = Infinity;
  let to = -Infinity;
  for (let k = 0; k < members.length; k++) {
    const i = members[k];
    const place = x[i] * axis.x + y[i] * axis.y + z[i] * axis.z;
    if (place < from) from = place;
    if (place > to) to = place;
  }
  return { from, to };
}

/** The evidence that shots spread evenly along a wall would not leave the gap between two rings. */
function gapEvidence(site: Site, a: Trace, b: Trace, { first, second, axis }: Step): number {
  const near = stretchAlong(site, a, axis);
  const far = stretchAlong(site, b, axis);
  const gap = Math.max(far.from - near.to, near.from - far.to);
  const span = Math.max(near.to, far.to) - Math.min(near.from, far.from);
  if (gap <= sameRingReach(site, first.radius)) return 0;
  if (!areNamed(a, b)) {
    if (gap <= Math.max(near.to - near.from, far.to - far.from)) return 0;
    if (gap <= LIMITS.worseTogether.unnamed * Math.max(first.scatter, second.scatter)) return 0;
    // A few shots close beside a larger ring had the wrong target height.
    const fewest = Math.min(first.spots, second.spots);
    const close = fewest === 3 ? 1 : fewest < LIMITS.provingSpots ? LIMITS.nearWall : 0;
    if (a.isProven !== b.isProven && gap < close * first.radius) return 0;
  }
  // Each shot between the outermost two must miss the gap and, if it is named, fall on its own side of it.
  const each = Math.max(1e-3, 1 - gap / span) / (areNamed(a, b) ? 2 : 1);
  const count = Math.min(a.members.length, 2 * first.spots) + Math.min(b.members.length, 2 * second.spots);
  const unknowns = axis === UP ? 2 : 4;
  return Math.max(0, -Math.log(count) - (count - unknowns) * Math.log(each));
}

function differAcross(site: Site, a: Trace, b: Trace, { first, second, across, facing }: Step): boolean {
  const least = sameRingReach(site, first.radius);
  if (Math.min(first.spots, second.spots) < 4 || across + Math.abs(first.radius - second.radius) <= least) return false;
  const areProven = a.isProven && b.isProven;
  const areWide = Math.min(first.arcDeg, second.arcDeg) >= LIMITS.leastLoneArcDeg;
  if (!areWide || !(areNamed(a, b) || (areProven && facing > PARALLEL))) return false;
  const together = outlineOf(site, [...a.members, ...b.members], first.view === 'plan' ? second.view : 'space');
  const worse = LIMITS.worseTogether[areNamed(a, b) && areProven ? 'named' : 'unnamed'];
  return !together || together.scatter > Math.max(least / 3, worse * Math.max(first.scatter, second.scatter));
}

/** The evidence that two neighbours are two rings; 0 for sectors of one ring, or slices of an evenly shot wall. */
export function separation(site: Site, a: Trace, b: Trace, step = stepOf(a, b)): number {
  if (!step || (Math.max(step.first.arcDeg, step.second.arcDeg) < 270 && areSectors(step))) return 0;
  const evidence = gapEvidence(site, a, b, step);
  return evidence < LIMITS.gapProof && differAcross(site, a, b, step) ? LIMITS.gapProof : evidence;
}

/** Whether gaps so clear would seldom be left by chance, all taken together. Each shot in them counts against that. */
export const areClear = (separations: readonly number[], strays = 0): boolean =>
  separations.reduce((sum, each) => sum + each, -2 * strays) >= LIMITS.gapProof * Math.sqrt(separations.length);
