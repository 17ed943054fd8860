import type { Hoop } from '../../../math/hoop';
import { pointTree, type PointTree } from '../../../math/point-tree';
import { settle, type Settled } from '../circles/contrast';
import { nearTo } from '../circles/outline';
import { sameRingReach } from '../circles/separation';
import type { Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import type { Site } from '../site';

/** The points that no ring has taken yet. */
export interface Pool extends PointTree {
  readonly site: Site;
  /** Ascending; some may have been taken since. */
  readonly indexes: readonly number[];
  readonly taken: Uint8Array;
  /** Those that may be on a stair or a girder. No search starts from them, or follows a circle made mostly of them. */
  readonly besideShells: Set<number>;
}

export function poolOf(
  site: Site,
  some: readonly number[],
  taken: Pool['taken'],
  besideShells = new Set<number>(),
): Pool {
  const indexes = some.filter((i) => taken[i] === 0);
  const tree = indexes.length === site.count ? site.tree() : pointTree(site, indexes);
  return {
    site,
    indexes,
    taken,
    besideShells,
    nearest: (to, count, view) => tree.nearest(to, count, view, taken),
    within: (of, reach, view) => tree.within(of, reach, view, taken),
  };
}

/** A pool of the points that are still free, or of a fair share of them. */
export const narrowed = ({ site, indexes, taken, besideShells }: Pool, share = 1): Pool =>
  poolOf(site, indexes.slice(0, indexes.length * share), taken, besideShells);

export function setTaken({ taken }: Pick<Pool, 'taken'>, members: readonly number[], isTaken: boolean): void {
  for (let k = 0; k < members.length; k++) taken[members[k]] = isTaken ? 1 : 0;
}

export function takenBy({ count }: Site, traces: readonly Trace[]): Pool['taken'] {
  const taken = new Uint8Array(count);
  for (const { members } of traces) setTaken({ taken }, members, true);
  return taken;
}

export const surroundingsOf = (pool: Pool, { center, radius, view }: Hoop): number[] =>
  pool.within(center, (1 + LIMITS.surroundings) * radius, view);

/** Settles a rough hoop among the free points, and adds those too close to it to be another ring. */
export function settleIn(pool: Pool, rough: Hoop): Settled | null {
  const { site } = pool;
  const among = surroundingsOf(pool, rough);
  const settled = settle(site, among, rough);
  if (!settled) return null;
  const { outline, evidence, thickness } = settled;
  const reach = Math.max(1.5 * thickness, sameRingReach(site, outline.radius));
  return { members: nearTo(site, among, outline, reach), outline, evidence, thickness };
}
