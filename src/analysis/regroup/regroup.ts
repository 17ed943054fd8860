import { allIndexes } from '../../math/cloud';
import type { Steps } from '../../math/steps';
import { pointsOf, withoutEmptyRings } from '../../project/edit-grouping';
import { countIncluded, idsOf, includedOf } from '../../project/edit-points';
import { createObject, createRing, ringsOf, type Ring, type SurveyObject } from '../../project/objects';
import { idSeries, likeObjects } from '../../project/parts';
import type { Former, Project, SurveyPoint } from '../../project/project';
import { METRES_PER_UNIT } from '../../project/units';
import { decimalStepOf } from '../decimal-step';
import { findObjects } from '../finding/find-objects';
import type { Found, FoundObject, FoundRing } from '../finding/found';
import { commonest, heirsOf, worthRemembering } from './heirs';
import { namedAfter, withNames } from './names';

function* find({ survey: { points }, grouping: { rule }, objects, unit }: Project): Steps<Found> {
  if (rule === 'one' || points.length === 0)
    return {
      basis: null,
      objects: [{ name: null, kind: 'circle', rings: [{ name: null, members: allIndexes(points.length) }] }],
    };
  const isTakenOff = ({ pinned, ring }: SurveyPoint): boolean => pinned && ring === null;
  return yield* findObjects(
    points.some(isTakenOff)
      ? points.map((point) => (isTakenOff(point) ? { ...point, included: false } : point))
      : points,
    {
      rule,
      isOneObject: objects.length === 1 && objects[0].shell !== null,
      metre: 1 / METRES_PER_UNIT[unit],
      decimalStep: decimalStepOf(points, unit),
    },
  );
}

const differs = (part: object, fresh: object, ...ignored: string[]): boolean => {
  const [a, b] = [part, fresh].map((each) => new Map<string, unknown>(Object.entries(each)));
  return [...b].some(([key, value]) =>
    ignored.includes(key)
      ? false
      : value && typeof value === 'object'
        ? differs(a.get(key) as object, value)
        : a.get(key) !== value,
  );
};
const isRingTouched = (ring: Ring): boolean =>
  ring.namedBy === 'user' || differs(ring, createRing(ring.id, ring.name), 'namedBy', 'side');
const isObjectTouched = (object: SurveyObject): boolean =>
  object.namedBy === 'user' || differs(object, createObject(object.id, object.name, []), 'namedBy', 'kind');

const membersOf = ({ survey }: Project, { members }: FoundRing): SurveyPoint[] =>
  members.map((i) => survey.points[i]);
const unpinned = (points: readonly SurveyPoint[]): SurveyPoint[] => points.filter(({ pinned }) => !pinned);
/** Excluded shots that are swept into a ring must not outvote those that make it. */
const inUseOrAll = (points: SurveyPoint[]): SurveyPoint[] =>
  countIncluded(points) > 0 ? includedOf(points) : points;

/** The ring that each found group goes on as. Where the user has placed all its earlier points, new ones join those. */
function ringsFor(
  project: Project,
  groups: readonly FoundRing[],
  earlier: readonly Former<Ring>[],
  nextId: () => number,
): Ring[] {
  const present = new Map<number | null | undefined, Ring>(
    ringsOf(project.objects).map((ring) => [ring.id, ring]),
  );
  const members = groups.map((group) => membersOf(project, group));
  const heirs = heirsOf(members.map(unpinned).map(inUseOrAll), earlier);
  return groups.map(({ name }, i) => {
    const placed = members[i].filter(({ ring }) => ring !== null);
    const byHand =
      placed.every(({ pinned }) => pinned) && present.get(commonest(placed.map(({ ring }) => ring)).value);
    const heir = heirs[i] ?? (groups.length === 1 && present.size === 1 ? earlier[0].part : undefined);
    const keepsNumber = !!heir && groups.length > 1 && (present.size > 1 || !present.has(heir.id));
    return byHand || namedAfter(heir ?? createRing(nextId(), ''), name, keepsNumber);
  });
}

/** Rings made by hand keep their order among themselves, which the search cannot know. */
function inHeldOrder(rings: readonly Ring[], places: ReadonlyMap<number, number>): Ring[] {
  const placeOf = ({ id }: Ring): number => places.get(id) ?? -1;
  const held = rings.filter(({ id }) => places.has(id)).sort((a, b) => placeOf(a) - placeOf(b));
  let next = 0;
  return rings.map((ring) => (places.has(ring.id) ? held[next++] : ring));
}

/** A ring that holds a point placed by hand stays with its object, and so do the rings found beside it. */
function objectsFor(
  project: Project,
  found: readonly FoundObject[],
  ringOf: ReadonlyMap<FoundRing, Ring>,
  earlier: readonly Former<SurveyObject>[],
  nextId: () => number,
): SurveyObject[] {
  const owners = new Map<number | null, SurveyObject>(
    project.objects.flatMap((object) => object.rings.map(({ id }) => [id, object] as const)),
  );
  const held = new Set(project.survey.points.filter(({ pinned }) => pinned).map(({ ring }) => ring));
  const members = found.map(({ rings }) => rings.flatMap((ring) => membersOf(project, ring)));
  const heirs = heirsOf(members, earlier);
  const wasSite = project.objects.length > 1;
  const objects = new Map<number, SurveyObject>();
  const ringsIn = new Map<number, Map<number, Ring>>();
  const place = (ring: Ring, object: SurveyObject): void => {
    const rings = ringsIn.get(object.id) ?? new Map<number, Ring>();
    if (!objects.has(object.id)) objects.set(object.id, object);
    if (!rings.has(ring.id)) ringsIn.set(object.id, rings.set(ring.id, ring));
  };

  found.forEach(({ name, kind, rings: groups }, i) => {
    const rings = groups.flatMap((group) => ringOf.get(group) ?? []);
    const holderOf = ({ id }: Ring): SurveyObject | undefined => (held.has(id) ? owners.get(id) : undefined);
    const donors = [...new Set(members[i].flatMap(({ ring }) => owners.get(ring) ?? []))];
    const heir =
      rings.map(holderOf).find(Boolean) ??
      heirs[i] ??
      (found.length === 1 && !wasSite ? project.objects[0] : undefined);
    const base = heir ?? likeObjects(donors.length > 0 ? donors : project.objects, nextId(), '', rings);
    const object = namedAfter(
      base.isKindChosen ? base : { ...base, kind },
      name,
      !!heir && (wasSite || heir.id !== project.objects[0].id),
    );
    for (const ring of rings) {
      const holder = holderOf(ring);
      place(ring, holder && holder.id !== object.id ? holder : object);
    }
  });
  for (const object of project.objects)
    for (const ring of object.rings) if (held.has(ring.id)) place(ring, object);
  const heldPlaces = new Map(
    ringsOf(project.objects).flatMap(({ id }, k) => (held.has(id) ? [[id, k]] : [])),
  );
  return [...objects.values()].map((object) => ({
    ...object,
    rings: inHeldOrder([...(ringsIn.get(object.id)?.values() ?? [])], heldPlaces),
  }));
}

const isStillOneRing = ({ objects, survey }: Project, found: Found): boolean =>
  ringsOf(objects).length === 1 &&
  found.objects[0].rings[0].members.length === survey.points.length &&
  found.objects[0].rings[0].name === null &&
  (objects[0].isKindChosen || objects[0].kind === found.objects[0].kind) &&
  survey.points.every(({ ring }) => ring !== null);

/** Finds the objects and their rings anew. Ids, names, options and points placed by hand stay with what they belong to. */
export function* regroup(project: Project): Steps<Project> {
  const found = yield* find(project);
  const { survey, grouping } = project;
  if (isStillOneRing(project, found)) return { ...project, grouping: { ...grouping, basis: null } };

  const nextId = idSeries(project);
  const earlierRings = [
    ...ringsOf(project.objects).map((part) => ({
      part,
      pointIds: idsOf(unpinned(pointsOf(project, { rings: [part] }))),
    })),
    ...grouping.formerRings,
  ];
  const earlierObjects = [
    ...project.objects.map((object) => ({
      part: { ...object, rings: [] },
      pointIds: idsOf(pointsOf(project, object)),
    })),
    ...grouping.formerObjects,
  ];
  const groups = found.objects.flatMap(({ rings }) => rings);
  const rings = ringsFor(project, groups, earlierRings, nextId);
  yield;
  const ringOf = new Map(groups.map((group, i) => [group, rings[i]]));
  const ringIds = survey.points.map((): number | null => null);
  groups.forEach(({ members }, group) => members.forEach((i) => (ringIds[i] = rings[group].id)));
  const points = survey.points.map((point, i) =>
    point.pinned || point.ring === ringIds[i] ? point : { ...point, ring: ringIds[i] },
  );
  yield;
  const regrouped = withoutEmptyRings({
    ...project,
    survey: { ...survey, points },
    objects: objectsFor(project, found.objects, ringOf, earlierObjects, nextId),
  });
  const objects = withNames(regrouped.objects);
  return {
    ...regrouped,
    objects,
    grouping: {
      rule: grouping.rule,
      basis: found.basis,
      formerRings: worthRemembering(earlierRings, ringsOf(objects), isRingTouched),
      formerObjects: worthRemembering(earlierObjects, objects, isObjectTouched),
    },
  };
}
