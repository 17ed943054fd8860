import type { Steps } from '../../math/steps';
import { normalize, subtract, UP } from '../../math/vector';
import { isPileSized, pileRadiusOf } from './belief';
import { clusterAt, spoiltPileAt } from './clusters';
import { bestStack, principalAxes } from './gaps';
import { growBest } from './grow';
import { hoopAcross, hoopFrom } from './guesses';
import { LIMITS } from './limits';
import { poolOf, setTaken, type Pool } from './pool';
import { pointAt, type Site } from './site';
import { isThin, sizeOf, type Trace } from './trace';

type Finder = (pool: Pool, seed: number) => Steps<Trace[]>;

/** Up to so many points, rings may be too sparse to stand out, and gaps are tried first. */
const FEW_POINTS = 300;
const NEAREST = { forAxes: 96, forDraws: 48 };
/** How many points in a row may give nothing before a finder is put away. */
const PATIENCE = { first: 12, last: 40, clusters: 300 };
/** Dense shots show no curve among their nearest, so each wider look keeps one in so many. */
const THINNING = 6;

/** Rings that lie closer together than their shots do are seen only along their axis. */
function* acrossAxes(pool: Pool, seed: number): Steps<Trace[]> {
  const { site } = pool;
  const at = pointAt(site, seed);
  const near = pool.nearest(at, NEAREST.forAxes, 'space');
  if (near.length < LIMITS.provingSpots) return [];
  const axes = [...principalAxes(site, near), normalize(subtract(pointAt(site, near[1]), at))];
  return yield* growBest(
    pool,
    axes.map((axis) => hoopAcross(site, seed, near, axis)),
    near,
  );
}

const byDraws = (thinned: Pool | null): Finder =>
  function* (pool, seed) {
    const { site } = pool;
    const near = (thinned ?? pool).nearest(pointAt(site, seed), NEAREST.forDraws, 'space');
    if (near.length < LIMITS.provingSpots) return [];
    return yield* growBest(pool, [hoopFrom(site, near, 'plan'), hoopFrom(site, near, 'space')], near);
  };

/** Tries points in turn for an object through them, small objects first: a row of piles is a circle too. */
function* peel(site: Site, indexes: readonly number[], known: readonly Trace[]): Steps<Trace[]> {
  const taken = new Uint8Array(site.count);
  for (const { members } of known) setTaken({ taken }, members, true);
  let pool = poolOf(site, indexes, taken);
  let free = pool.indexes.length;
  let turn = 0;
  const found: Trace[] = [];

  function* sweep(find: Finder, patience: number, seeds = pool.indexes): Steps<void> {
    for (let tried = 0, misses = 0; tried < seeds.length && misses < patience && free >= 3; tried++) {
      const seed = seeds[turn++ % seeds.length];
      if (taken[seed] === 1) continue;
      const traces = yield* find(pool, seed);
      misses = traces.length > 0 ? 0 : misses + 1;
      for (const trace of traces) {
        setTaken(pool, trace.members, true);
        found.push(trace);
      }
      free -= sizeOf(traces);
      if (4 * free < pool.indexes.length) pool = poolOf(site, pool.indexes, taken);
      if (turn % 16 === 0) yield;
    }
  }

  yield;
  yield* sweep(clusterAt, PATIENCE.clusters / 4);
  for (let before = -1, patience = PATIENCE.first; found.length > before; patience = PATIENCE.last) {
    before = before < 0 ? 0 : found.length;
    yield* sweep(acrossAxes, PATIENCE.first);
    yield* sweep(byDraws(null), patience);
    for (let share = THINNING; (free * THINNING) / share > NEAREST.forDraws; share *= THINNING) {
      const kept = Math.max(pool.indexes.length / share, (pool.indexes.length * NEAREST.forDraws) / free);
      yield* sweep(byDraws(poolOf(site, pool.indexes.slice(0, kept), taken)), PATIENCE.first);
    }
  }
  // What is left in or round a tower may be another of its sections.
  const sections = found.flatMap((trace) =>
    trace.plan && isThin(trace.plan) && !isPileSized(site, trace) ? trace.plan : [],
  );
  const beside = sections
    .slice(0, PATIENCE.last)
    .flatMap(({ center, radius }) => pool.within(center, 2 * radius, 'plan'));
  yield* sweep(byDraws(null), PATIENCE.last, [...new Set(beside)]);
  yield* sweep(clusterAt, PATIENCE.clusters);

  const radius = pileRadiusOf(
    site,
    [...known, ...found].map((trace) => [trace]),
  );
  if (radius !== null) {
    yield* sweep(function* (from, seed) {
      return spoiltPileAt(from, seed, radius);
    }, PATIENCE.clusters);
  }
  return found;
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
    return [...stack, ...(yield* peel(site, indexes, [...known, ...stack]))];
  }
  const traces = yield* peel(site, indexes, known);
  if (2 * sizeOf(traces) > indexes.length) return traces;
  const stack = yield* byGaps();
  return stack.length > 0 ? stack : traces;
}
