import { sampleOf } from '../../../math/lists';
import type { Steps } from '../../../math/steps';
import { UP } from '../../../math/vector';
import { isBunched, isThin, sizeOf, spotsOf, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import { withoutBorrowers } from '../objects/accidents';
import { isShell } from '../objects/fittings';
import { offWall } from '../objects/near-shots';
import { isPileSized, pileRadiusOf } from '../objects/piles';
import type { Site } from '../site';
import { clusterAt, faceAt, spoiltPile } from './clusters';
import { principalAxes } from './cuts';
import { acrossAxes, byDraws, byNeighbours, sectionOf, type Finder } from './finders';
import { narrowed, poolOf, setTaken, surroundingsOf, takenBy, type Pool } from './pool';
import { bestStack, redundancyOf } from './stacks';

/** What has been found so far, and what is left. */
interface Hunt {
  pool: Pool;
  free: number;
  /** Runs on from sweep to sweep, so that each starts from other points. */
  turn: number;
  readonly found: Trace[];
  /** How many points were free when the draws last gave up after long. */
  drawnOutAt?: number;
}

/** Up to so many points, rings may be too sparse to stand out, and gaps are tried first. */
const FEW_POINTS = 300;
/** How many points in a row may give nothing before a finder is put away. */
const PATIENCE = { short: 6, usual: 12, long: 48, clusters: 300 };
/** Dense shots show no curve among their nearest, so each wider look keeps one in so many, down to a few. */
const THINNING = { factor: 6, downTo: 48 };

/** In radii: how far out a tower's next section may lie. */
const SECTION_REACH = 1.7;

function huntAmong(site: Site, indexes: readonly number[], found: Trace[]): Hunt {
  const pool = poolOf(site, indexes, takenBy(site, found));
  return { pool, free: pool.indexes.length, turn: 0, found };
}

/** Stairs and seams would only be found to be fittings later. Those on a shell are taken, and those near it noted. */
function passOverFittings(hunt: Hunt, { members, outline }: Trace): void {
  const { site, taken, besideShells } = hunt.pool;
  const about = surroundingsOf(hunt.pool, outline);
  const maySurroundIt = 2 * about.length >= members.length;
  for (const i of about) {
    const { radial, beyond, distance } = offWall(outline, site.points[i]);
    if (beyond === 0 && radial <= LIMITS.thickest * outline.radius) {
      taken[i] = 1;
      hunt.free--;
    } else if (distance <= LIMITS.nearWall * outline.radius && !maySurroundIt) besideShells.add(i);
  }
}

function take(hunt: Hunt, trace: Trace): void {
  const { members } = trace;
  setTaken(hunt.pool, members, true);
  hunt.free -= members.length;
  hunt.found.push(trace);
  if (members.length > THINNING.downTo && isShell(hunt.pool.site, trace)) passOverFittings(hunt, trace);
}

function* sweep(hunt: Hunt, find: Finder, patience: number, seeds = hunt.pool.indexes): Steps<void> {
  const { taken, besideShells } = hunt.pool;
  const seedsAStep = find === clusterAt ? 20 : 2;
  for (
    let seen = 0, tried = 0, misses = 0;
    seen < seeds.length && misses < patience && hunt.free >= 3;
    seen++
  ) {
    const seed = seeds[hunt.turn++ % seeds.length];
    if (taken[seed] === 1 || besideShells.has(seed)) continue;
    const traces = yield* find(hunt.pool, seed);
    misses = traces.length > 0 ? 0 : misses + 1;
    for (const trace of traces) take(hunt, trace);
    if (4 * hunt.free < hunt.pool.indexes.length) hunt.pool = narrowed(hunt.pool);
    if (++tried % seedsAStep === 0) yield;
  }
}

/** From near to wide, since a curved tunnel is a circle too when seen from afar. */
function* sweepForRings(hunt: Hunt, patience: number): Steps<void> {
  const brief = Math.min(patience, PATIENCE.usual);
  yield* sweep(hunt, byNeighbours, PATIENCE.short);
  yield* sweep(hunt, acrossAxes, PATIENCE.usual);
  if (hunt.free !== hunt.drawnOutAt) yield* sweep(hunt, byDraws(null), patience);
  if (patience === PATIENCE.long) hunt.drawnOutAt = hunt.free;
  for (let share = 1; hunt.free * share > THINNING.downTo; share /= THINNING.factor) {
    const kept = Math.max(share / THINNING.factor, THINNING.downTo / hunt.free);
    yield* sweep(hunt, byDraws(narrowed(hunt.pool, kept)), brief);
  }
}

/** What is left in or round a tower may be another of its sections. */
function* sweepForSections(hunt: Hunt): Steps<void> {
  const { pool, found } = hunt;
  const isSection = (trace: Trace): boolean =>
    trace.isProven && trace.plan !== null && isThin(trace.plan) && !isPileSized(pool.site, trace);
  const sections = sampleOf(found.filter(isSection), PATIENCE.long);
  const beside = sections.flatMap(({ outline }) =>
    pool.within(outline.center, SECTION_REACH * outline.radius, 'plan'),
  );
  yield* sweep(hunt, sectionOf(sections), PATIENCE.long, [...new Set(beside)]);
}

/** Tries points in turn for an object through them, small objects first: a ring of piles is a circle too. */
function* peel(
  site: Site,
  indexes: readonly number[],
  known: readonly Trace[],
  pilesFirst = true,
): Steps<Trace[]> {
  let hunt = huntAmong(site, indexes, [...known]);
  const pileRadius = (): number | null =>
    pileRadiusOf(
      site,
      hunt.found.map((trace) => [trace]),
    );
  yield;
  yield* sweep(hunt, clusterAt, PATIENCE.long);
  // Clusters that prove not to be piles may be parts of something larger.
  const firstRadius = pilesFirst ? pileRadius() : null;
  const hasPiles = firstRadius !== null;
  const kept = hunt.found.filter(
    (trace, k) => k < known.length || trace.isProven || (hasPiles && isPileSized(site, trace)),
  );
  if (kept.length < hunt.found.length) hunt = huntAmong(site, indexes, kept);

  // Small objects are hit upon only once the large ones are out of the way.
  if (hunt.free > PATIENCE.long) yield* sweepForRings(hunt, PATIENCE.short);
  for (let before = Infinity; hunt.free < 0.75 * before;) {
    before = hunt.free;
    yield* sweepForRings(hunt, PATIENCE.long);
  }
  // In a survey of the ground, the objects have few of the points.
  if (hunt.free > Math.max(site.count / 2, PATIENCE.long))
    yield* sweep(hunt, byDraws(null), 2 * PATIENCE.long);

  yield* sweepForSections(hunt);
  yield* sweep(hunt, faceAt, PATIENCE.usual);
  yield* sweep(hunt, clusterAt, PATIENCE.clusters);
  const radius = firstRadius ?? pileRadius();
  if (radius !== null) yield* sweep(hunt, spoiltPile(radius, hunt.found), PATIENCE.clusters);
  const found = withoutBorrowers(site, hunt.found.slice(known.length));
  const left = hunt.free + sizeOf(hunt.found) - sizeOf(known) - sizeOf(found);
  // Where silos all but touch, the shots beside each gap pass for a pile, and the others then make little.
  const instead = hasPiles && 4 * left > indexes.length ? yield* peel(site, indexes, known, false) : [];
  return sizeOf(instead) > sizeOf(found) + left / 2 ? instead : found;
}

/** Piles or silos at two levels make a stack too: a cap makes two rough rings, and a row a string of rectangles. */
function makeUp(parts: readonly Trace[], stack: readonly Trace[]): boolean {
  if (spotsOf(parts) > 2 * spotsOf(stack)) return true;
  const standing = parts.filter(({ plan }) => plan);
  return stack.every(({ plan }) => !plan) && redundancyOf(standing) > redundancyOf(stack);
}

/** The rings and shells that geometry alone shows among some points, beside those that are `known`. */
export function* searchAmong(
  site: Site,
  indexes: readonly number[],
  known: readonly Trace[],
): Steps<Trace[]> {
  if (indexes.length < 3) return [];
  const byGaps = (): Steps<Trace[]> => bestStack(site, indexes, [UP, ...principalAxes(site, indexes)]);
  if (indexes.length <= FEW_POINTS) {
    const stack = yield* byGaps();
    const isWeak = stack.some((ring) => !ring.isProven || isBunched(ring));
    const parts = isWeak ? yield* peel(site, indexes, known) : [];
    if (isWeak && makeUp(parts, stack)) return parts;
    return [...stack, ...(yield* peel(site, indexes, [...known, ...stack]))];
  }
  const traces = yield* peel(site, indexes, known);
  if (2 * sizeOf(traces) > indexes.length) return traces;
  const stack = yield* byGaps();
  return stack.length > 0 ? stack : traces;
}
