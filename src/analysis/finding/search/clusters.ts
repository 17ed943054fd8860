import { pick } from '../../../math/cloud';
import { covarianceOf } from '../../../math/covariance';
import { sortedBy } from '../../../math/lists';
import type { View } from '../../../math/point-tree';
import type { Steps } from '../../../math/steps';
import { distance, planDistance } from '../../../math/vector';
import { depthOf, outlineOf, type Outline } from '../circles/outline';
import { evidenceOf, isStout, looksBuilt } from '../circles/proof';
import {
  isBunched,
  isRound,
  isThin,
  isTwoRows,
  traceAll,
  traceInPlan,
  traceMost,
  type Rings,
  type Trace,
} from '../circles/trace';
import { LIMITS } from '../limits';
import { levelsOf } from '../objects/levels';
import { isPileSized, standsNear } from '../objects/piles';
import type { Site } from '../site';
import type { Finder } from './finders';
import type { Pool } from './pool';

/** Most piles are settled by the few nearest points, which are quicker to find. */
const NEAREST = [13, 40];
/** The next point lies at least this many times as far from a cluster's first as the cluster's last does. */
const JUMP = 1.25;

/** The rings of the smallest group round a point that has any, and stands a radius clear of all other points. */
function firstCluster(
  pool: Pool,
  seed: number,
  view: View,
  ringsOf: (cluster: number[]) => Trace[] | null,
): Trace[] {
  const { points, metre } = pool.site;
  const at = points[seed];
  const apart = view === 'plan' ? planDistance : distance;
  let near: number[] = [];
  let count = 3;
  let triple: Trace[] = [];
  const reachOf = (k: number): number => (k < near.length ? apart(at, points[near[k]]) : Infinity);

  const standClear = (rings: Rings, radii: number): boolean =>
    rings.every(({ outline: { center, radius } }) => {
      const least = (1 + radii) * radius;
      for (let k = count, beyond = apart(at, center) + least; reachOf(k) <= beyond; k++)
        if (apart(center, points[near[k]]) <= least) return false;
      return true;
    });

  // A large group has many points to be found from, so only one seed in three looks that far.
  for (const most of seed % 3 === 0 || pool.indexes.length < NEAREST[1] ? NEAREST : [NEAREST[0]]) {
    near = pool.nearest(at, most, view);
    for (; count <= near.length && count < most; count++) {
      const reach = reachOf(count - 1);
      if (reach < LIMITS.pileRadiusMetres.least * metre || reachOf(count) <= JUMP * reach) continue;
      const rings = ringsOf(near.slice(0, count));
      if (!rings) continue;
      if (standClear(rings, count > 3 ? 1 : 2)) return rings;
      // Three shots with others close by may be part of a larger group.
      const { outline } = rings[0];
      if (count === 3 && depthOf(outline) <= 2 * outline.radius && standClear(rings, 1)) triple = rings;
    }
    if (near.length < most || triple.length > 0) break;
  }
  return triple;
}

/** The middle of a pile's head is often shot too. */
function traceRoundMiddle(site: Site, cluster: readonly number[]): Trace | null {
  if (cluster.length < 4 || cluster.length >= NEAREST[0]) return null;
  const { centroid } = covarianceOf(pick(site, cluster));
  const [middle, ...rim] = sortedBy(cluster, (i) => distance(site.points[i], centroid));
  if (2 * distance(site.points[middle], centroid) > distance(site.points[rim[0]], centroid)) return null;
  const trace = traceInPlan(site, rim);
  return trace && distance(site.points[middle], trace.outline.center) < LIMITS.alike * trace.outline.radius
    ? trace
    : null;
}

const isVeryRound = (outline: Outline): boolean =>
  evidenceOf(outline) >= 2 * LIMITS.proof && isRound(outline);

function isLikely(site: Site, trace: Trace): boolean {
  const { plan } = trace;
  if (!plan || !looksBuilt(site, plan) || plan.radius < LIMITS.pileRadiusMetres.least * site.metre)
    return false;
  const isPile = isStout(site, plan) && isPileSized(site, trace);
  if (plan.arcDeg < LIMITS.leastLoneArcDeg) return isPile && trace.isProven && isThin(plan);
  const isRough = !isThin(plan) || !isRound(plan, LIMITS.sameRing);
  if (isRough && isBunched(trace)) return false;
  if (isPile) return true;
  if (!trace.isProven) return isStout(site, plan) && evidenceOf(plan) >= LIMITS.proof;
  return isVeryRound(plan);
}

/** A pile, or anything else of a few shots that stands alone in plan, as its rings. */
export function* clusterAt(pool: Pool, seed: number): Steps<Trace[]> {
  const { site } = pool;
  return firstCluster(pool, seed, 'plan', (cluster) => {
    const levels = levelsOf(site, cluster);
    if (levels?.every((level) => level.isProven || isPileSized(site, level))) return levels;
    const whole = traceInPlan(site, cluster) ?? traceRoundMiddle(site, cluster);
    return whole && isLikely(site, whole) ? (levels ?? [whole]) : null;
  });
}

/** A pipe end or a flange of a few shots, which stands alone in space. */
export function* faceAt(pool: Pool, seed: number): Steps<Trace[]> {
  return firstCluster(pool, seed, 'space', (cluster) => {
    const ring = cluster.length > LIMITS.provingSpots ? traceAll(pool.site, cluster) : null;
    return ring && isThin(ring.outline) && isVeryRound(ring.outline) && !isTwoRows(ring) ? [ring] : null;
  });
}

/** A cluster the size of the other piles is a pile with a bad shot, which the fit must be left to judge. */
export function spoiltPile(radius: number, found: readonly Trace[]): Finder {
  const piles = found.flatMap(({ plan }) =>
    plan && Math.abs(plan.radius - radius) < LIMITS.sameSize * radius ? plan : [],
  );
  return function* (pool, seed) {
    const { site } = pool;
    const isLike = (plan: Outline | null, play: number): plan is Outline =>
      plan !== null &&
      Math.abs(plan.radius - radius) < play * radius &&
      depthOf(plan) <= radius &&
      standsNear(plan, piles);
    return firstCluster(pool, seed, 'space', (members) => {
      if (distance(site.points[seed], site.points[members[members.length - 1]]) > 3 * radius) return null;
      const most = traceMost(site, members);
      if (most && isLike(most.plan, LIMITS.alike)) return [most];
      const plan = members.length > 3 ? outlineOf(site, members, 'plan') : null;
      return isLike(plan, 3 * LIMITS.alike)
        ? [{ members, plan, space: null, outline: plan, isProven: true, name: null }]
        : null;
    });
  };
}
