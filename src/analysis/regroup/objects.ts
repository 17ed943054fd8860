import { cloudOf } from '../../math/cloud';
import { covarianceOf } from '../../math/covariance';
import { minBy } from '../../math/lists';
import { memoize } from '../../math/memoize';
import { distance } from '../../math/vector';
import { ringsOf, type Ring, type SurveyObject } from '../../project/objects';
import { likeObjects } from '../../project/parts';
import type { Former, Project, SurveyPoint } from '../../project/project';
import type { FoundObject } from '../finding/found';
import { heirsOf, withASay } from './heirs';
import { namedAfter } from './names';

/** Points that were found together, and the ring that they go on as. */
interface Group {
  readonly ring: Ring;
  readonly points: readonly SurveyPoint[];
}

type Grouped = Omit<FoundObject, 'rings'> & { readonly groups: readonly Group[] };

const middleOf = memoize(({ points }: Group) => covarianceOf(cloudOf(points)).centroid);

function nearest(group: Group, others: readonly Group[]): Group {
  const gap = (other: Group): number => distance(middleOf(group), middleOf(other));
  return others.includes(group) ? group : minBy(others, gap);
}

/** Rings made by hand keep their order among themselves, which the search cannot know. */
function inHeldOrder(rings: readonly Ring[], places: ReadonlyMap<number, number>): Ring[] {
  const placeOf = ({ id }: Ring): number => places.get(id) ?? -1;
  const held = rings.filter(({ id }) => places.has(id)).sort((a, b) => placeOf(a) - placeOf(b));
  let next = 0;
  return rings.map((ring) => (places.has(ring.id) ? held[next++] : ring));
}

/** The objects that the found ones go on as. A ring that holds a point placed by hand stays with its object. */
export function objectsFor(
  project: Project,
  found: readonly Grouped[],
  earlier: readonly Former<SurveyObject>[],
  nextId: () => number,
): SurveyObject[] {
  const owners = new Map<number | null, SurveyObject>(
    project.objects.flatMap((object) => object.rings.map(({ id }) => [id, object] as const)),
  );
  const held = new Set(project.survey.points.filter(({ pinned }) => pinned).map(({ ring }) => ring));
  const members = found.map(({ groups }) => groups.flatMap(({ points }) => points));
  const heirs = heirsOf(members.map(withASay), earlier);
  // An object that the user has arranged neither joins the others found with it, nor takes their rings.
  const holders = found.map(({ groups }) =>
    groups.some(({ ring }) => held.has(ring.id))
      ? groups.flatMap(({ ring }) => owners.get(ring.id) ?? [])
      : [],
  );
  const claims = holders.map((each, i) => new Set([...each, heirs[i] ?? []].flat().map(({ id }) => id)));
  const claimCounts = new Map<number, number>();
  for (const ids of claims) for (const id of ids) claimCounts.set(id, (claimCounts.get(id) ?? 0) + 1);
  const wasSite = project.objects.length > 1;

  function objectOf({ name, kind }: Grouped, i: number): SurveyObject {
    const heir =
      heirs[i] ??
      holders[i].find(Boolean) ??
      (found.length === 1 && !wasSite ? project.objects[0] : undefined);
    // What the user has made, split or merged is not what was found, so it takes neither its name nor its kind.
    const isByHand = (id: number): boolean =>
      claims[i].size > (heirs[i] ? 1 : 0) || (claimCounts.get(id) ?? 0) > 1;
    if (heir && isByHand(heir.id)) return heir;
    const changes = heir ? [] : members[i].filter(({ ring }, k, all) => k === 0 || ring !== all[k - 1].ring);
    const donors = [...new Set(changes.flatMap(({ ring }) => owners.get(ring) ?? []))];
    const base = heir ?? likeObjects(donors.length > 0 ? donors : project.objects, nextId(), '', []);
    const keepsName = !!heir && (wasSite || heir.namedBy === 'file' || heir.id !== project.objects[0].id);
    return namedAfter(base.isKindChosen ? base : { ...base, kind }, name, keepsName);
  }

  const placed = new Map<number, { object: SurveyObject; rings: Map<number, Ring> }>();
  function place(ring: Ring, object: SurveyObject): void {
    const entry = placed.get(object.id) ?? { object, rings: new Map<number, Ring>() };
    if (!entry.rings.has(ring.id)) entry.rings.set(ring.id, ring);
    placed.set(object.id, entry);
  }

  found.forEach((each, i) => {
    const object = objectOf(each, i);
    // Where the user has split what was found as one, a new ring joins the nearest part.
    const parted = each.groups.filter(({ ring }) => claims[i].size > 1 && owners.has(ring.id));
    for (const group of each.groups)
      place(group.ring, (parted.length > 0 && owners.get(nearest(group, parted).ring.id)) || object);
  });
  for (const object of project.objects)
    for (const ring of object.rings) if (held.has(ring.id)) place(ring, object);
  const heldPlaces = new Map(
    ringsOf(project.objects).flatMap(({ id }, k) => (held.has(id) ? [[id, k]] : [])),
  );
  return [...placed.values()].map(({ object, rings }) => ({
    ...object,
    rings: inHeldOrder([...rings.values()], heldPlaces),
  }));
}
