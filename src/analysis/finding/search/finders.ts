import type { Steps } from '../../../math/steps';
import { distance, normalize, subtract, UP } from '../../../math/vector';
import { densestHoop, hoopAcross, hoopsFrom } from '../circles/guesses';
import { separationOf } from '../circles/separation';
import { traceSettled, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import { principalAxes } from './cuts';
import { growBest } from './grow';
import { settleIn, type Pool } from './pool';

/** Looks for the rings of an object through or near one free point. */
export type Finder = (pool: Pool, seed: number) => Steps<Trace[]>;

const NEAREST = { forAxes: 96, forDraws: 48, forSections: 24 };

/** Like tanks on a grid, shot at the same bearings, also make perfect circles between them, but sparser ones. */
export function* byNeighbours(pool: Pool, seed: number): Steps<Trace[]> {
  const { site } = pool;
  const at = site.points[seed];
  const near = pool.nearest(at, NEAREST.forAxes, 'space');
  const level = near.filter(
    (i) => Math.abs(site.z[i] - at.z) <= LIMITS.thickest * distance(site.points[i], at),
  );
  const view = 4 * level.length > 3 * near.length ? 'plan' : 'space';
  return yield* growBest(pool, [densestHoop(site, level, view)], level);
}

/** Rings that lie closer together than their shots do are seen only along their axis. */
export function* acrossAxes(pool: Pool, seed: number): Steps<Trace[]> {
  const { site } = pool;
  const at = site.points[seed];
  const near = pool.nearest(at, NEAREST.forAxes, 'space');
  if (near.length < LIMITS.provingSpots) return [];
  const axes = [...principalAxes(site, near), normalize(subtract(site.points[near[1]], at))];
  return yield* growBest(
    pool,
    axes.map((axis) => hoopAcross(site, seed, near, axis)),
    near,
  );
}

/** Among the nearest points, or the nearest of a thinned set. */
export const byDraws = (thinned: Pool | null): Finder =>
  function* (pool, seed) {
    const { site } = pool;
    const near = (thinned ?? pool).nearest(site.points[seed], NEAREST.forDraws, 'space');
    if (near.length < LIMITS.provingSpots) return [];
    return yield* growBest(pool, hoopsFrom(site, near), near);
  };

/** A level ring needs less evidence where it stands over or under a known one. */
export const sectionOf = (sections: readonly Trace[]): Finder =>
  function* (pool, seed) {
    const { site } = pool;
    const rough = hoopAcross(site, seed, pool.nearest(site.points[seed], NEAREST.forSections, 'space'), UP);
    const ring = rough && settleIn(pool, rough);
    if (!ring || ring.evidence < LIMITS.proof) return [];
    const trace = traceSettled(site, ring, false);
    return sections.some((section) => separationOf(site, section, trace) >= LIMITS.gapProof) ? [trace] : [];
  };
