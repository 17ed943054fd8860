import { disjointSets } from '../../../math/disjoint-sets';
import { groupedBy, sortedBy } from '../../../math/lists';
import type { Steps } from '../../../math/steps';
import { areNamed, PARALLEL } from '../circles/neighbours';
import { traceAll, type Rings, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { principalAxes } from '../search/cuts';
import { bestStack } from '../search/stacks';
import type { Chain, Joint } from './chains';
import { areSweepsOfHopper, lieOnASphere } from './surfaces';

const DIRECTIONS_TRIED = 3;
/** Rings of a string follow each other within this slope of their normals. */
const MOST_SLANT = 0.2;

const bySize = (parts: readonly Trace[]): Trace[] => sortedBy(parts, ({ members }) => -members.length);

function asOne(site: Site, parts: readonly Trace[]): Trace {
  const [largest] = bySize(parts);
  const members = parts.flatMap((part) => part.members);
  const name = parts.find((part) => part.name !== null)?.name ?? null;
  return { ...(traceAll(site, members) ?? largest), members, name, isProven: largest.isProven };
}

/** Parts of one ring; or, where a slanting slice was taken from two, the rings that they make between them. */
function* mended(site: Site, parts: readonly Trace[]): Steps<Rings> {
  const whole = asOne(site, parts);
  if (whole.name !== null) return [whole];
  const normals = bySize(parts)
    .slice(0, DIRECTIONS_TRIED)
    .map(({ outline }) => outline.normal);
  const stack = yield* bestStack(site, whole.members, [...normals, ...principalAxes(site, whole.members)]);
  return stack.length > 0 ? stack : [whole];
}

/** Sweeps of the telescope over a surface fan out and cross each other. They are no sections of it. */
function areSweeps(joints: readonly Joint[]): boolean {
  const askew = joints.filter(({ step: { first, facing, along, across }, separation }) =>
    separation === 0
      ? facing < PARALLEL
      : first.view === 'space' &&
        across > Math.max(MOST_SLANT * Math.abs(along), LIMITS.sameRing * first.radius),
  );
  return askew.length > 1 && 4 * askew.length > joints.length;
}

const isClosed = ({ first, second, separation }: Joint): boolean =>
  separation === 0 && !areNamed(first, second);

/** The rings of a chain. Traces that do not stand apart are one, unless each has a name. */
export function* ringsOf(site: Site, { traces, joints }: Chain): Steps<Rings> {
  const mayBeSurface = traces.every(({ name }) => name === null);
  if (mayBeSurface && (areSweeps(joints) || lieOnASphere(site, traces) || areSweepsOfHopper(site, traces)))
    return [asOne(site, traces)];
  const closed = joints.filter(isClosed);
  if (closed.length === 0) return traces;
  const places = new Map(traces.map((trace, i) => [trace, i]));
  const { rootOf, join } = disjointSets(traces.length);
  for (const { first, second } of closed) join(places.get(first) ?? 0, places.get(second) ?? 0);
  const rings: Trace[] = [];
  for (const parts of groupedBy(traces, (_, i) => rootOf(i)).values())
    rings.push(...(parts.length > 1 ? yield* mended(site, parts) : parts));
  return rings;
}
