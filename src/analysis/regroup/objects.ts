import { cloudOf } from '../../math/cloud';
import { covarianceOf } from '../../math/covariance';
import { minBy } from '../../math/lists';
import { memoize } from '../../math/memoize';
import { distance } from '../../math/vector';
import type { Ring, SurveyObject } from '../../project/objects';
import { likeObjects } from '../../project/parts';
import type { Former, Project, SurveyPoint } from '../../project/project';
import type { FoundObject } from '../finding/found';
import { heirsOf } from './heirs';
import { nameAfter, type Fresh } from './names';

/** Points that were found together, and the ring that they go on as. */
interface Group {
  readonly ring: Fresh<Ring>;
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
): Fresh<SurveyObject>[] {
  const owners = new Map<number | null, SurveyObject>(
    project.objects.flatMap((object) => object.rings.map(({ id }) => [id, object] as const)),
  );
  const held = new Set(project.survey.points.filter(({ pinned }) => pinned).map(({ ring }) => ring));
  const members = found.map(({ groups }) =>
    groups.length === 1 ? groups[0].points : groups.flatMap(({ points }) => points),
  );
  const heirs = heirsOf(members, earlier);
  // An object that the user has arranged neither joins the others found with it, nor takes their rings.
  const holders = found.map(({ groups }) =>
    groups.some(({ ring }) => held.has(ring.id))
      ? groups.flatMap(({ ring }) => owners.get(ring.id) ?? [])
      : [],
  );
  const claims = heirs.map((heir, i) => {
    const ids = new Set<number>();
    for (const { id } of holders[i]) ids.add(id);
    return heir ? ids.add(heir.id) : ids;
  });
  const claimCounts = new Map<number, number>();
  const countClaim = (id: number): unknown => claimCounts.set(id, (claimCounts.get(id) ?? 0) + 1);
  for (const ids of claims) ids.forEach(countClaim);
  const wasSite = project.objects.length > 1;

  /** It is like the objects that its points come from. */
  function newObject(points: readonly SurveyPoint[]): SurveyObject {
    const donors: SurveyObject[] = [];
    for (const { ring } of points) {
      const donor = owners.get(ring);
      if (donor && donor !== donors[donors.length - 1]) donors.push(donor);
    }
    return likeObjects(donors.length > 0 ? donors : project.objects, nextId(), '', []);
  }

  function objectOf({ name, kind }: Grouped, i: number): Fresh<SurveyObject> {
    const heir: SurveyObject | undefined =
      heirs[i] ?? holders[i][0] ?? (found.length === 1 && !wasSite ? project.objects[0] : undefined);
    const object: Fresh<SurveyObject> = heir ? { ...heir } : newObject(members[i]);
    // What the user has made, split or merged is not what was found, so it takes neither its name nor its kind.
    if (claims[i].size > (heirs[i] ? 1 : 0) || (claimCounts.get(object.id) ?? 0) > 1) return object;
    if (!object.isKindChosen) object.kind = kind;
    nameAfter(object, name, wasSite || object.namedBy === 'file' || object.id !== project.objects[0].id);
    return object;
  }

  const placed = new Map<number, { object: Fresh<SurveyObject>; rings: Ring[] }>();
  const placedRings = new Set<number>();
  function place(ring: Fresh<Ring>, object: Fresh<SurveyObject>): void {
    if (placedRings.has(ring.id)) return;
    placedRings.add(ring.id);
    const entry = placed.get(object.id);
    if (entry) entry.rings.push(ring);
    else placed.set(object.id, { object, rings: [ring] });
  }

  found.forEach((each, i) => {
    const object = objectOf(each, i);
    // Where the user has split what was found as one, a new ring joins the nearest part.
    const parted = claims[i].size > 1 ? each.groups.filter(({ ring }) => owners.has(ring.id)) : null;
    for (const group of each.groups) {
      const part = parted && owners.get(nearest(group, parted).ring.id);
      place(group.ring, part ? { ...part } : object);
    }
  });
  const heldPlaces = new Map<number, number>();
  for (const object of project.objects) {
    for (const ring of object.rings.filter(({ id }) => held.has(id))) {
      heldPlaces.set(ring.id, heldPlaces.size);
      place({ ...ring }, { ...object });
    }
  }
  const objects: SurveyObject[] = [];
  placed.forEach(({ object, rings }) => {
    object.rings = heldPlaces.size > 1 ? inHeldOrder(rings, heldPlaces) : rings;
    objects.push(object);
  });
  return objects;
}
