import type { Steps } from '../../../math/steps';
import { dot } from '../../../math/vector';
import { areNamed, PARALLEL } from '../circles/neighbours';
import { traceAll, type Trace } from '../circles/trace';
import { groupedBy, sortedBy } from '../points/lists';
import type { Site } from '../points/site';
import { bestStack, principalAxes } from '../search/gaps';
import { disjointSets, type Chain, type Joint } from './chains';

const DIRECTIONS_TRIED = 3;

/** Parts of one ring; or, where a slanting slice was taken from two, the rings that they make between them. */
function* mended(site: Site, parts: readonly Trace[]): Steps<readonly Trace[]> {
  const largestFirst = sortedBy(parts, ({ members }) => -members.length);
  const [largest] = largestFirst;
  const members = parts.flatMap((part) => part.members);
  const name = parts.find((part) => part.name !== null)?.name ?? null;
  const normals = largestFirst.slice(0, DIRECTIONS_TRIED).map(({ outline }) => outline.normal);
  const stack =
    name === null ? yield* bestStack(site, members, [...normals, ...principalAxes(site, members)]) : [];
  return stack.length > 0
    ? stack
    : [{ ...(traceAll(site, members) ?? largest), members, name, isProven: largest.isProven }];
}

export const isClosed = ({ first, second, separation }: Joint): boolean =>
  separation === 0 && !areNamed(first, second);

/** The rings of a chain. Traces that do not stand apart are one, unless each has a name. */
export function* ringsOf(site: Site, { traces, joints }: Chain): Steps<readonly Trace[]> {
  const closed = joints.filter(isClosed);
  // Sweeps that cross each other all over a surface are no rings of it.
  const crossing = closed.filter(
    ({ first, second }) => Math.abs(dot(first.outline.normal, second.outline.normal)) < PARALLEL,
  );
  if (crossing.length > 1 && 4 * crossing.length > joints.length) return yield* mended(site, traces);
  const places = new Map(traces.map((trace, i) => [trace, i]));
  const { rootOf, join } = disjointSets(traces.length);
  for (const { first, second } of closed) join(places.get(first) ?? 0, places.get(second) ?? 0);
  const rings: Trace[] = [];
  for (const parts of groupedBy(traces, (_, i) => rootOf(i)).values())
    rings.push(...(parts.length > 1 ? yield* mended(site, parts) : parts));
  return rings;
}
