import type { Steps } from '../../math/steps';
import { UP } from '../../math/vector';
import { isPileSized } from './belief';
import { cutsAlong } from './gaps';
import { LIMITS } from './limits';
import { separation, stepOf } from './neighbours';
import { depthOf, nearTo, outlineOf, type Outline } from './outline';
import type { View } from './point-tree';
import type { Pool } from './pool';
import { pointAt, type Site } from './site';
import { evidenceOf, isThin, looksBuilt, traceAll, traceMost, type Trace } from './trace';

/** Most piles are settled by the few nearest points, which are quicker to find. */
const NEAREST = [13, 40];
/** The next point lies at least this many times as far from a cluster's first as the cluster's last does. */
const JUMP = 1.25;

/** The groups round a point that stand clear of the rest in plan, smallest first, each with its nearest outsiders. */
function firstCluster(
  pool: Pool,
  seed: number,
  view: View,
  traceOf: (cluster: number[]) => Trace[] | null,
): Trace[] {
  const { site } = pool;
  const { x, y, z } = site;
  const rise = view === 'plan' ? 0 : 1;
  let count = 3;
  for (const most of NEAREST) {
    const near = pool.nearest(pointAt(site, seed), most, view);
    const squares = near.map(
      (i) => (x[i] - x[seed]) ** 2 + (y[i] - y[seed]) ** 2 + rise * (z[i] - z[seed]) ** 2,
    );
    for (; count <= near.length && count < most; count++) {
      if (squares[count] <= JUMP * JUMP * squares[count - 1]) continue;
      const traces = traceOf(near.slice(0, count));
      const outsiders = near.slice(count);
      const isClear = ({ plan }: Trace): boolean =>
        !!plan &&
        nearTo(site, outsiders, view === 'plan' ? plan : { ...plan, view }, plan.radius).length === 0;
      if (traces?.every(isClear)) return traces;
    }
    if (near.length < most) break;
  }
  return [];
}

function levelsOf(site: Site, cluster: readonly number[]): Trace[] | null {
  if (cluster.length < 6) return null;
  for (const groups of cutsAlong(site, cluster, UP)) {
    if (groups.some(({ length }) => length < 3)) continue;
    const levels = groups.flatMap((group) => traceAll(site, group, LIMITS.onWall) ?? []);
    const standsOnLast = (level: Trace, k: number): boolean => {
      const step = stepOf(levels[k], level);
      return step?.first.view === 'plan' && separation(site, levels[k], level, step) >= LIMITS.gapProof - 2;
    };
    if (levels.length === groups.length && levels.slice(1).every(standsOnLast)) return levels;
  }
  return null;
}

function isLikely(site: Site, trace: Trace): boolean {
  const { plan } = trace;
  if (!plan || plan.arcDeg < LIMITS.leastLoneArcDeg) return false;
  // Shots up a plumb line are many, but make few spots.
  if (!looksBuilt(site, plan) || plan.radius < LIMITS.pileRadiusMetres.least * site.metre) return false;
  if (!isThin(plan) && trace.members.length > 1.5 * plan.spots) return false;
  const isSlender = depthOf(plan) > 2 * plan.radius;
  if (isSlender ? !trace.isProven : isPileSized(site, trace)) return !isSlender;
  return (
    evidenceOf(plan) >= (plan.spots < LIMITS.provingSpots ? 1 : 2) * LIMITS.proof &&
    plan.scatter <= LIMITS.roundScatter * plan.radius
  );
}

/** A pile, or anything else of a few shots that stands alone in plan, as its rings. */
export function* clusterAt(pool: Pool, seed: number): Steps<Trace[]> {
  const { site } = pool;
  return firstCluster(pool, seed, 'plan', (cluster) => {
    const levels = levelsOf(site, cluster);
    if (levels?.every((level) => level.isProven || isPileSized(site, level))) return levels;
    const whole = traceAll(site, cluster, LIMITS.onWall);
    return whole && isLikely(site, whole) ? (levels ?? [whole]) : null;
  });
}

/** A cluster the size of the other piles is a pile with a bad shot, which the fit must be left to judge. */
export function spoiltPileAt(pool: Pool, seed: number, radius: number): Trace[] {
  const { site } = pool;
  const isLike = (plan: Outline | null, play: number): plan is Outline =>
    plan !== null && Math.abs(plan.radius - radius) < play * radius && depthOf(plan) <= radius;
  return firstCluster(pool, seed, 'space', (members) => {
    const most = traceMost(site, members);
    if (most && isLike(most.plan, LIMITS.alike)) return [most];
    const plan = members.length > 3 ? outlineOf(site, members, 'plan') : null;
    return isLike(plan, 3 * LIMITS.alike)
      ? [{ members, plan, space: null, outline: plan, isProven: true, name: null }]
      : null;
  });
}
