import { maxBy } from '../../math/lists';
import type { Part as NamedPart } from '../../project/objects';
import { MAX_POINTS, type Former, type SurveyPoint } from '../../project/project';

/** Point ids that the former rings, or the former objects, may hold between them. */
const MOST_REMEMBERED = 2 * MAX_POINTS;

/** The ring that the user has put most of these points on by hand, and how many. */
export function choiceAmong(points: readonly SurveyPoint[]): { ring: number; count: number } | null {
  const counts = new Map<number, number>();
  let choice: ReturnType<typeof choiceAmong> = null;
  for (const { pinned, ring } of points) {
    if (!pinned || ring === null) continue;
    const count = (counts.get(ring) ?? 0) + 1;
    counts.set(ring, count);
    if (!choice || count > choice.count) choice = { ring, count };
  }
  return choice;
}

export const unpinned = (points: readonly SurveyPoint[]): SurveyPoint[] =>
  points.filter(({ pinned }) => !pinned);

/** Neither points placed by hand nor excluded shots that are swept into a group may outvote those that make it. */
function withASay(points: readonly SurveyPoint[]): SurveyPoint[] {
  const makers = points.filter(({ pinned, included }) => included && !pinned);
  return makers.length > 0 ? makers : unpinned(points);
}

/** For each group, the earlier part that it mostly is, and most of. Points that lay on no ring have no say. */
export function heirsOf<Part>(
  groups: readonly (readonly SurveyPoint[])[],
  earlier: readonly Former<Part>[],
): (Part | undefined)[] {
  const groupOf = new Map<number, number>();
  const sizes = groups.map((points, group) => {
    let size = 0;
    for (const { id, ring } of withASay(points)) {
      groupOf.set(id, group);
      if (ring !== null) size++;
    }
    return size;
  });
  const heirs = groups.map((): { part?: Part; share: number } => ({ share: 0.5 }));
  const largest = maxBy(groups, ({ length }) => length).length;
  earlier.forEach(({ part, pointIds }) => {
    const counts = new Map<number, number>();
    let placed = 0;
    for (const id of pointIds) {
      const group = groupOf.get(id);
      if (group === undefined) continue;
      counts.set(group, (counts.get(group) ?? 0) + 1);
      // No group can be most of so many.
      if (++placed >= 2 * largest) return;
    }
    counts.forEach((count, group) => {
      const share = count / Math.max(placed, sizes[group]);
      if (share > heirs[group].share) heirs[group] = { part, share };
    });
  });
  return heirs.map(({ part }) => part);
}

/**
 * The parts that are gone, while any part holds something of the user's. An untouched one counts too,
 * or it would come back with the options of the part that took its points.
 */
export function worthRemembering<Part extends NamedPart>(
  earlier: readonly Former<Part>[],
  present: readonly Part[],
  isTouched: (part: Part) => boolean,
): Former<Part>[] {
  const ids = new Set(present.map(({ id }) => id));
  const gone = earlier.filter(({ part, pointIds }) => !ids.has(part.id) && pointIds.length > 0);
  if (gone.length === 0 || !earlier.some(({ part }) => isTouched(part))) return [];
  const dearestFirst = new Set([
    ...gone.filter(({ part }) => part.namedBy === 'user'),
    ...gone.filter(({ part }) => isTouched(part)),
    ...gone,
  ]);
  let held = 0;
  return [...dearestFirst].filter(({ pointIds }) => (held += pointIds.length) <= MOST_REMEMBERED);
}
