import type { Hoop } from '../../../math/hoop';
import { settle, type Settled } from '../circles/contrast';
import { nearTo, outlineOf, type Outline } from '../circles/outline';
import { sameRingReach } from '../circles/separation';
import type { Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import { pointTree, type PointTree } from '../points/point-tree';
import type { Site } from '../points/site';

/** The points that no ring has taken yet. */
export interface Pool extends PointTree {
  readonly site: Site;
  /** Ascending; some may have been taken since. */
  readonly indexes: readonly number[];
  readonly taken: Uint8Array;
}

/** A wall is fitted again while that takes in this many times the shots. */
const GROWTH = 1.04;

export function poolOf(site: Site, some: readonly number[], taken: Pool['taken']): Pool {
  const indexes = some.filter((i) => taken[i] === 0);
  return { ...pointTree(site, indexes, taken), site, indexes, taken };
}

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

/** Part of a shell that is out of round fits a circle more closely than the whole does. This takes in the rest. */
function widened(site: Site, among: readonly number[], part: Settled): Settled {
  const shotsOn = (hoop: Hoop, share: number): number[] => nearTo(site, among, hoop, share * hoop.radius);
  let outline: Outline | null = part.outline;
  for (let count = part.members.length; outline;) {
    const near = shotsOn(outline, LIMITS.onWall);
    if (near.length < GROWTH * count) break;
    count = near.length;
    outline = outlineOf(site, near, 'plan');
  }
  if (!outline || outline === part.outline) return part;
  const members = shotsOn(outline, LIMITS.sameRing);
  outline = members.length > part.members.length + 2 ? outlineOf(site, members, 'plan') : null;
  return outline ? { ...part, members, outline } : part;
}

/** Settles a rough hoop among the free points, and adds those too close to it to be another ring. */
export function settleIn(pool: Pool, rough: Hoop): Settled | null {
  const { site } = pool;
  const among = surroundingsOf(pool, rough);
  const settled = settle(site, among, rough);
  if (!settled) return null;
  const { outline, evidence, thickness } = settled;
  const reach = Math.max(1.5 * thickness, sameRingReach(site, outline.radius));
  const whole = { members: nearTo(site, among, outline, reach), outline, evidence, thickness };
  return outline.view === 'plan' ? widened(site, among, whole) : whole;
}
