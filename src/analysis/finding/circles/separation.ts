import { total } from '../../../math/lists';
import { dot, subtract, UP, type Vec } from '../../../math/vector';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { acrossOf, areNamed, inLine, stepOf, type Step } from './neighbours';
import { depthOf, outlineOf } from './outline';
import type { Trace } from './trace';

/** Sectors lie `stagger` times as far apart round the shell as along it. */
const SECTORS = { stagger: 3, mostArcDeg: 270 };

/** Rounding alone puts the heights of a small level ring in layers. */
export function sameRingReach({ metre, decimalStep }: Site, radius: number): number {
  const share = LIMITS.sameRing * radius;
  const rounding = Math.min(5 * decimalStep, LIMITS.alike * radius);
  return Math.max(Math.min(share, LIMITS.sameRingMetres * metre), share / 3, rounding);
}

/** Different sides of a shell at nearly one level, as each set-up round a tank sees it from its own height. */
function areSectors({ first, second, axis }: Step): boolean {
  if (Math.max(first.arcDeg, second.arcDeg) >= SECTORS.mostArcDeg) return false;
  const between = subtract(second.centroid, first.centroid);
  const along = Math.abs(dot(between, axis));
  return (
    along < first.radius / 2 && acrossOf(between, along) > Math.max(first.radius, SECTORS.stagger * along)
  );
}

/** The high and the low side of one tilted ring, with a gap in height where no shot happened to fall. */
function areSidesOfOneRing(site: Site, a: Trace, b: Trace, { first, second }: Step): boolean {
  const together =
    first.arcDeg + second.arcDeg < 360 && outlineOf(site, [...a.members, ...b.members], 'space');
  if (!together || depthOf(together) > sameRingReach(site, together.radius)) return false;
  return (
    together.scatter <=
    LIMITS.worseTogether.unnamed * Math.max(first.scatter, second.scatter, site.decimalStep)
  );
}

/** From where to where some shots reach along an axis. */
export function stretchAlong(
  { points }: Site,
  shots: readonly number[],
  { x, y, z }: Vec,
): { from: number; to: number } {
  let from = Infinity;
  let to = -Infinity;
  for (const i of shots) {
    const point = points[i];
    const place = point.x * x + point.y * y + point.z * z;
    if (place < from) from = place;
    if (place > to) to = place;
  }
  return { from, to };
}

/** The evidence that shots spread evenly along a wall would not leave the gap between two rings. */
function gapEvidence(site: Site, a: Trace, b: Trace, { first, second, axis }: Step): number {
  const near = stretchAlong(site, a.members, axis);
  const far = stretchAlong(site, b.members, axis);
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

function differAcross(site: Site, a: Trace, b: Trace, { first, second, across }: Step): boolean {
  const least = sameRingReach(site, first.radius);
  const areKnown = areNamed(a, b) ? Math.min(first.spots, second.spots) > 3 : a.isProven && b.isProven;
  // A few of a ring's many bad shots may line up in plan, but they do not lie flat.
  const [few, many] = first.spots < second.spots ? [first, second] : [second, first];
  const areBadShots = !areNamed(a, b) && 4 * few.spots < many.spots && depthOf(few) > least;
  if (!areKnown || areBadShots || across + Math.abs(first.radius - second.radius) <= least) return false;

  const together = outlineOf(
    site,
    [...a.members, ...b.members],
    first.view === 'plan' ? second.view : 'space',
  );
  const worse = LIMITS.worseTogether[areNamed(a, b) ? 'named' : 'unnamed'];
  return !together || together.scatter > Math.max(least / 3, worse * Math.max(first.scatter, second.scatter));
}

function separationAlong(site: Site, a: Trace, b: Trace, step: Step | null): number {
  if (!step || areSectors(step) || areSidesOfOneRing(site, a, b, step)) return 0;
  const evidence = gapEvidence(site, a, b, step);
  return evidence < LIMITS.gapProof && differAcross(site, a, b, step) ? LIMITS.gapProof : evidence;
}

/** The evidence that two neighbours are two rings; 0 for sectors of one ring, or slices of an evenly shot wall. */
export function separationOf(site: Site, a: Trace, b: Trace, step = stepOf(site, a, b)): number {
  const evidence = separationAlong(site, a, b, step);
  if (evidence >= LIMITS.gapProof || step?.first.view !== 'plan' || !areNamed(a, b)) return evidence;
  // A few shots on a tilted ring also look round from above, where they overlap the next ring's.
  return Math.max(evidence, separationAlong(site, a, b, inLine(site, a.space, b.space, false)));
}

/** Whether gaps so clear would seldom be left by chance, all taken together. Each shot in them counts against that. */
export const areClear = (separations: readonly number[], strays = 0): boolean =>
  total(separations) - 2 * strays >= LIMITS.gapProof * Math.sqrt(separations.length);
