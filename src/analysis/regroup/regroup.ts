import { dequal } from 'dequal';
import type { Steps } from '../../math/steps';
import { pointsOf, withoutEmptyRings } from '../../project/edit-grouping';
import { idsOf, pointsByRing } from '../../project/edit-points';
import { createObject, createRing, ringsOf, type Ring, type SurveyObject } from '../../project/objects';
import { commonSetOut, idSeries } from '../../project/parts';
import type { Former, Project, SurveyPoint } from '../../project/project';
import { conversionFactor } from '../../project/units';
import { decimalStepOf } from '../decimal-step';
import { findObjects } from '../finding/find-objects';
import { allInOneRing, type Found, type FoundRing } from '../finding/found';
import { choiceAmong, heirsOf, unpinned, worthRemembering } from './heirs';
import { nameAfter, numberTheRest, type Fresh } from './names';
import { objectsFor } from './objects';

function* find({ survey: { points }, grouping: { rule }, objects, unit }: Project): Steps<Found | null> {
  if (rule === 'one' || points.length === 0) return null;
  const isTakenOff = ({ pinned, ring }: SurveyPoint): boolean => pinned && ring === null;
  return yield* findObjects(
    pointsByRing(points).get(null)?.some(isTakenOff)
      ? points.map((point) => (isTakenOff(point) ? { ...point, included: false } : point))
      : points,
    {
      rule,
      isOneObject: objects.length === 1 && objects[0].shell !== null,
      metre: conversionFactor('m', unit),
      decimalStep: decimalStepOf(points, unit),
    },
  );
}

const isRingTouched = (ring: Ring): boolean =>
  ring.namedBy === 'user' ||
  !dequal(ring, { ...createRing(ring.id, ring.name), namedBy: ring.namedBy, side: ring.side });
const isObjectTouched = (object: SurveyObject): boolean =>
  object.namedBy === 'user' ||
  !dequal(object, {
    ...createObject(object.id, object.name, []),
    namedBy: object.namedBy,
    kind: object.kind,
  });

/** Written out, since a spread takes Hermes six times as long, and nearly every point of a site is copied. */
const onRing = (point: SurveyPoint, ring: number | null): Required<SurveyPoint> => ({
  id: point.id,
  label: point.label,
  x: point.x,
  y: point.y,
  z: point.z,
  code: point.code,
  ringColumn: point.ringColumn,
  ring,
  included: point.included,
  kept: point.kept,
  pinned: point.pinned,
  radialOffset: point.radialOffset,
  normalOffset: point.normalOffset,
  sourceLine: point.sourceLine,
});

/** The ring that each found group goes on as. Where the user has placed all its earlier points, new ones join those. */
function ringsFor(
  project: Project,
  groups: readonly FoundRing[],
  members: readonly SurveyPoint[][],
  basis: Found['basis'],
  earlier: readonly Former<Ring>[],
  nextId: () => number,
): Fresh<Ring>[] {
  const present = new Map(ringsOf(project.objects).map((ring) => [ring.id, ring]));
  const heirs = heirsOf(members, earlier);
  return groups.map(({ name }, i) => {
    const choice = choiceAmong(members[i]);
    const isChosen =
      choice && members[i].every(({ pinned, ring }) => pinned || ring === null || ring === choice.ring);
    const heir =
      heirs[i] ??
      (isChosen ? present.get(choice.ring) : undefined) ??
      (groups.length === 1 && present.size === 1 ? earlier[0].part : undefined);
    const ring = heir ? { ...heir } : createRing(nextId(), '');
    const isByHand = ring.id === choice?.ring && 2 * choice.count >= members[i].length;
    // A name from the file goes with the rule that read it, and a lone ring's number means nothing.
    const keepsName =
      !present.has(ring.id) ||
      (ring.namedBy === 'file' ? basis === project.grouping.basis : present.size > 1);
    if (!isByHand) nameAfter(ring, name, keepsName);
    return ring;
  });
}

/** A ring that joins an object is set out as its other rings are. */
function setOutAlike(rings: readonly Fresh<Ring>[], known: ReadonlySet<number>): void {
  const settled = rings.filter(({ id }) => known.has(id));
  if (settled.length === 0 || settled.length === rings.length) return;
  const common = commonSetOut(settled);
  for (const ring of rings) if (!known.has(ring.id)) Object.assign(ring, common);
}

const isOneRing = ({ objects, survey }: Project): boolean =>
  ringsOf(objects).length === 1 &&
  (objects[0].isKindChosen || objects[0].kind === 'circle') &&
  !pointsByRing(survey.points).has(null);

/** Finds the objects and their rings anew. Ids, names, options and points placed by hand stay with what they belong to. */
export function* regroup(project: Project): Steps<Project> {
  const split = yield* find(project);
  const { survey, grouping } = project;
  if (!split && isOneRing(project)) return { ...project, grouping: { ...grouping, basis: null } };

  const found = split ?? allInOneRing(survey.points.length);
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
  const members = groups.map((group) => group.members.map((i) => survey.points[i]));
  const rings = ringsFor(project, groups, members, found.basis, earlierRings, nextId);
  yield;
  const ringed = rings.map((ring, i) => ({ ring, points: members[i] }));
  let taken = 0;
  const grouped = found.objects.map(({ name, kind, rings: { length } }) => ({
    name,
    kind,
    groups: ringed.slice(taken, (taken += length)),
  }));
  const ringIds = Array<number | null>(survey.points.length).fill(null);
  groups.forEach((group, k) => {
    const { id } = rings[k];
    for (const i of group.members) ringIds[i] = id;
  });
  const points = survey.points.map((point, i) =>
    point.pinned || point.ring === ringIds[i] ? point : onRing(point, ringIds[i]),
  );
  yield;
  const regrouped = withoutEmptyRings({
    ...project,
    survey: { ...survey, points },
    objects: objectsFor(project, grouped, earlierObjects, nextId),
  });
  const known = new Set(earlierRings.map(({ part }) => part.id));
  const { objects } = regrouped;
  for (const object of objects) setOutAlike(object.rings, known);
  numberTheRest(objects);
  return {
    ...regrouped,
    grouping: {
      rule: grouping.rule,
      basis: found.basis,
      formerRings: worthRemembering(earlierRings, ringsOf(objects), isRingTouched),
      formerObjects: worthRemembering(earlierObjects, objects, isObjectTouched),
    },
  };
}
