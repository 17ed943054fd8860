import { sortedBy } from '../../../math/lists';
import { planDistance } from '../../../math/vector';
import type { Outline } from '../circles/outline';
import { isBunched, isThin, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { offWall } from './near-shots';
import { isPileSized } from './piles';

export const isShell = (site: Site, trace: Trace): boolean =>
  trace.isProven && trace.outline.view === 'plan' && !isThin(trace.outline) && !isPileSized(site, trace);

const shareHeights = (a: Outline, b: Outline): boolean =>
  a.center.z + a.from < b.center.z + b.to && b.center.z + b.from < a.center.z + a.to;

function isFittingOf(site: Site, shell: Trace, trace: Trace): boolean {
  const { outline, members, name } = trace;
  const wall = shell.outline;
  const { center, radius, view } = outline;
  if (name !== null || members.length >= shell.members.length) return false;
  const apart = planDistance(center, wall.center);
  const isClear = apart > radius + wall.radius * (1 + (view === 'plan' ? LIMITS.sameRing : LIMITS.nearWall));
  if (isClear) return false;
  // No wall passes through another, and a few poles or ladders round a tank make none.
  const arePoles = radius > wall.radius && isBunched(trace) && !isThin(outline);
  const isNoWall = view === 'plan' && (arePoles || apart > Math.abs(radius - wall.radius));
  if (isNoWall && 2 * outline.spots < wall.spots && shareHeights(wall, outline)) return true;
  const near = members.filter((i) => offWall(wall, site.points[i]).distance <= LIMITS.nearWall * wall.radius);
  return 2 * near.length > members.length && 2 * members.length < shell.members.length;
}

/** A stair, a girder or a manway makes a circle too, but belongs with the shell that it is on. */
export function withoutFittings(site: Site, traces: readonly Trace[]): Trace[] {
  const shells: Trace[] = [];
  const standsFree = (trace: Trace): boolean => !shells.some((shell) => isFittingOf(site, shell, trace));
  for (const shell of sortedBy(
    traces.filter((trace) => isShell(site, trace)),
    ({ members }) => -members.length,
  )) {
    if (standsFree(shell)) shells.push(shell);
  }
  return traces.filter(standsFree);
}
