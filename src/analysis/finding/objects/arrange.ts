import { maxBy, minBy, sortedBy } from '../../../math/lists';
import { DEGREE, distance, planDistance, type Vec } from '../../../math/vector';
import { depthOf } from '../circles/outline';
import type { Trace } from '../circles/trace';
import type { Findable, FoundObject } from '../found';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import type { Draft, DraftRing } from './drafts';
import { isPileSized } from './piles';

const MANY = 3;

const tracesOf = ({ rings }: Draft): Trace[] => rings.flatMap(({ trace }) => trace ?? []);

/** The line from the lowest centre to the highest, where most rings are round in plan and stand one on another. */
function riseOf(traces: readonly Trace[]): { height: number; shift: number } | null {
  const plans = traces.flatMap(({ plan }) => plan ?? []);
  if (2 * plans.length <= traces.length) return null;
  const foot = minBy(plans, ({ center }) => center.z);
  // Of rings at one height, the first and the last.
  const top = maxBy(plans.reverse(), ({ center }) => center.z);
  const height = top.center.z - foot.center.z;
  const shift = planDistance(foot.center, top.center);
  return shift <= LIMITS.mostRake * height + LIMITS.alike * foot.radius ? { height, shift } : null;
}

export const isStanding = (draft: Draft): boolean => riseOf(tracesOf(draft)) !== null;

function couldBePile(site: Site, draft: Draft): boolean {
  const traces = tracesOf(draft);
  if (traces.length === 0 || !traces.every((trace) => isPileSized(site, trace))) return false;
  const height = traces.length === 1 ? depthOf(traces[0].outline) : riseOf(traces)?.height;
  return height !== undefined && height < LIMITS.longMetres * site.metre;
}

function kindOf(site: Site, draft: Draft): FoundObject['kind'] {
  const traces = tracesOf(draft);
  if (traces.length < 2) return 'circle';
  const { center, radius } = traces[0].outline;
  const rise = riseOf(traces);
  const length = traces.reduce((most, { outline }) => Math.max(most, distance(center, outline.center)), 0);
  if (length < LIMITS.longMetres * site.metre && traces.length < MANY) return 'circle';
  if (!rise) return length > radius / 2 ? 'tunnel' : 'circle';
  if (rise.height <= radius) return 'circle';
  return rise.shift <= rise.height * Math.tan(LIMITS.plumbDeg * DEGREE) ? 'tower' : 'tunnel';
}

function ringsInOrder(points: readonly Findable[], draft: Draft): DraftRing[] {
  const { rings } = draft;
  if (rings.length === 1) return rings;
  if (2 * rings.filter(({ name }) => name !== null).length > rings.length)
    return sortedBy(rings, ({ rows }) => rows[0]);
  if (!isStanding(draft))
    return rings[0].rows[0] < rings[rings.length - 1].rows[0] ? rings : [...rings].reverse();
  return sortedBy(rings, (ring) => placeOf(points, ring).z);
}

const placeOf = (points: readonly Findable[], { trace, rows }: DraftRing): Vec =>
  (trace?.plan ?? trace?.outline)?.center ?? points[rows[0]];

/** By way of a typed array, since Hermes is slow to call a comparator. */
function sortInPlace(rows: number[]): void {
  const sorted = new Int32Array(rows).sort();
  for (let k = 0, count = rows.length; k < count; k++) rows[k] = sorted[k];
}

/** Named objects come first, in the order of the file. The others follow from west to east. */
export function arrange(site: Site, points: readonly Findable[], drafts: readonly Draft[]): FoundObject[] {
  const piles = new Set(drafts.filter((draft) => couldBePile(site, draft)));
  const objects = drafts.map((draft) => {
    for (const { rows } of draft.rings) sortInPlace(rows);
    const rings = ringsInOrder(points, draft);
    const start = placeOf(points, rings[0]);
    const end = placeOf(points, rings[rings.length - 1]);
    const object: FoundObject = {
      name: draft.name,
      kind: piles.size >= MANY && piles.has(draft) ? 'pile' : kindOf(site, draft),
      rings: rings.map(({ name, rows }) => ({ name, members: rows })),
    };
    // A little off east, so that noise does not order a row that runs due north.
    return { object, easting: start.x + end.x + 0.02 * (start.y + end.y) };
  });
  const named = objects.filter(({ object }) => object.name !== null);
  const unnamed = objects.filter(({ object }) => object.name === null);
  return [
    ...sortedBy(named, ({ object }) => object.rings[0].members[0]),
    ...sortedBy(unnamed, ({ easting }) => easting),
  ].map(({ object }) => object);
}
