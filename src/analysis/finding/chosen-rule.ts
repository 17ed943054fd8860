import { allIndexes } from '../../math/indexes';
import { groupedBy } from '../../math/lists';
import { mapInSteps, type Steps } from '../../math/steps';
import { UP } from '../../math/vector';
import { traceMost } from './circles/trace';
import type { Findable, Search } from './found';
import type { Namings } from './names/namings';
import type { Draft, DraftRing } from './objects/drafts';
import type { Site } from './site';
import { cutsAlong, principalAxes } from './search/cuts';

type Group = Omit<DraftRing, 'trace'>;

const UNNAMED = 'Other';

function* firstGrouping(
  site: Site,
  points: readonly Findable[],
  namings: Namings,
  rule: Search['rule'],
): Steps<Group[]> {
  const all = allIndexes(points.length);
  const isShot = ({ rows }: Group): boolean => rows.some((row) => points[row].included);
  for (const read of namings) {
    const naming = yield* read();
    if (!naming) continue;
    const groups = Array.from(
      groupedBy(all, (row) => naming.names[row] ?? UNNAMED),
      ([name, rows]) => ({ name, rows }),
    ).filter(isShot);
    if (groups.length > 1) return groups;
  }
  const directions =
    rule === 'height' ? [UP] : rule === 'axis' ? principalAxes(site, allIndexes(site.count)) : [];
  for (const direction of directions) {
    const [cut] = cutsAlong(points, all, direction);
    if (cut) return cut.map((rows) => ({ name: null, rows })).filter(isShot);
  }
  return [];
}

/** A rule that the user chose is followed even where the geometry is silent. */
export function* asTold(
  site: Site,
  points: readonly Findable[],
  namings: Namings,
  rule: Search['rule'],
): Steps<Draft> {
  const groups = yield* firstGrouping(site, points, namings, rule);
  const indexOf = new Map(site.rows.map((row, i) => [row, i]));
  const shotsOf = ({ rows }: Group): number[] => rows.flatMap((row) => indexOf.get(row) ?? []);
  const traced = (group: Group): DraftRing => ({ ...group, trace: traceMost(site, shotsOf(group)) });
  return { name: null, rings: yield* mapInSteps(groups, traced, 20) };
}
