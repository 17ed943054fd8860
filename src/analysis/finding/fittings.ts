import { isPileSized } from './belief';
import { LIMITS } from './limits';
import { offWall } from './members';
import type { Outline } from './outline';
import { pointAt, type Site } from './site';
import { isThin, type Trace } from './trace';

export const isShell = (site: Site, trace: Trace): boolean =>
  trace.isProven && trace.outline.view === 'plan' && !isThin(trace.outline) && !isPileSized(site, trace);

const shareHeights = (a: Outline, b: Outline): boolean =>
  a.center.z + a.from < b.center.z + b.to && b.center.z + b.from < a.center.z + a.to;

function isFittingOf(site: Site, shell: Trace, { outline, members, name }: Trace): boolean {
  const wall = shell.outline;
  const { center, radius, view } = outline;
  if (name !== null || members.length >= shell.members.length) return false;
  const apart = Math.hypot(center.x - wall.center.x, center.y - wall.center.y);
  const standsFree = apart > radius + wall.radius * (1 + (view === 'plan' ? LIMITS.sameRing : LIMITS.nearWall));
  if (standsFree) return false;
  // No wall passes through another.
  const crosses = view === 'plan' && apart > Math.abs(radius - wall.radius) && shareHeights(wall, outline);
  if (crosses && 2 * outline.spots < wall.spots) return true;
  const near = members.filter((i) => offWall(wall, pointAt(site, i)).distance <= LIMITS.nearWall * wall.radius);
  return 2 * near.length > members.length && 2 * members.length < shell.members.length;
}

/** A stair, a girder or a manway makes a circle too, but belongs with the shell that it is on. */
export function withoutFittings(site: Site, traces: readonly Trace[]): Trace[] {
  const shells = traces.filter((trace) => isShell(site, trace));
  return traces.filter((trace) => !shells.some((shell) => isFittingOf(site, shell, trace)));
}
