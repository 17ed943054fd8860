import { editObjects } from './edit-objects';
import { changePoints, idsOf, pointsByRing } from './edit-points';
import { createRing, ringsOf, type Ring, type SurveyObject } from './objects';
import { commonSetOut, idSeries, likeObjects, takeName } from './parts';
import type { Grouping, Project, SurveyPoint } from './project';

export const withRule = (project: Project, rule: Grouping['rule']): Project => ({
  // One ring is asked for to undo every split, those made by hand too.
  ...(rule === 'one' ? changePoints(project, idsOf(project.survey.points), { pinned: false }) : project),
  grouping: { ...project.grouping, rule },
  result: null,
});

export function pointsOf(
  { survey }: Project,
  { rings }: Pick<SurveyObject, 'rings'>,
): readonly SurveyPoint[] {
  const groups = rings.map(({ id }) => pointsByRing(survey.points).get(id) ?? []);
  return groups.length === 1 ? groups[0] : groups.flat();
}

/** Drops the rings and objects that have lost their points, but never the last. */
export function withoutEmptyRings(project: Project): Project {
  const members = pointsByRing(project.survey.points);
  const objects = project.objects.flatMap((object) => {
    const rings = object.rings.filter(({ id }) => members.has(id));
    return rings.length === object.rings.length ? object : rings.length > 0 ? { ...object, rings } : [];
  });
  const [first] = project.objects;
  return {
    ...project,
    objects: objects.length > 0 ? objects : [{ ...first, rings: first.rings.slice(0, 1) }],
  };
}

const namesIn = ({ objects }: Project): Set<string> =>
  new Set([...objects, ...ringsOf(objects)].map(({ name }) => name));

const pin = (project: Project, rings: readonly Ring[]): Project =>
  changePoints(project, idsOf(pointsOf(project, { rings })), { pinned: true });

/** Moves points to a ring, or to none. Compute leaves them there. */
export const movePoints = (project: Project, ids: Iterable<number>, ring: number | null): Project =>
  withoutEmptyRings(changePoints(project, ids, { ring, pinned: true }));

export function moveToNewRing(project: Project, ids: Iterable<number>, object: SurveyObject): Project {
  const stem = project.objects.length > 1 ? `${object.name}.` : '';
  const ring = createRing(idSeries(project)(), takeName(namesIn(project), stem, object.rings.length + 1));
  return movePoints(
    editObjects(project, object.id, ({ rings }) => ({
      rings: [...rings, { ...ring, ...commonSetOut(rings) }],
    })),
    ids,
    ring.id,
  );
}

export function moveToNewObject(project: Project, ids: Iterable<number>): Project {
  const { objects } = project;
  const nextId = idSeries(project);
  const ring = createRing(nextId(), takeName(namesIn(project), '', objects.length + 1));
  return movePoints(
    { ...project, objects: [...objects, likeObjects(objects, nextId(), ring.name, [ring])] },
    ids,
    ring.id,
  );
}

/** Its points stay in the project, on no object. */
export const deleteObject = (project: Project, object: SurveyObject): Project =>
  movePoints(project, idsOf(pointsOf(project, object)), null);

/** The rings of `other` become rings of `into`, and take its kind, options and design values. */
export function mergeObjects(project: Project, into: SurveyObject, other: SurveyObject): Project {
  const rings = [...into.rings, ...other.rings];
  const objects = project.objects.filter(({ id }) => id !== other.id);
  return pin(
    editObjects({ ...project, objects }, into.id, () => ({ rings })),
    rings,
  );
}

/** The chosen rings become an object of their own, of the same kind and with the same options. */
export function splitObject(project: Project, object: SurveyObject, ringIds: readonly number[]): Project {
  const leaving = object.rings.filter(({ id }) => ringIds.includes(id));
  const staying = object.rings.filter(({ id }) => !ringIds.includes(id));
  if (leaving.length === 0 || staying.length === 0) return project;
  const { name, namedBy } =
    leaving.length === 1 && !project.objects.some((other) => other.name === leaving[0].name)
      ? leaving[0]
      : ({ name: takeName(namesIn(project), '', project.objects.length + 1), namedBy: 'app' } as const);
  const parted = { ...likeObjects([object], idSeries(project)(), name, leaving), namedBy };
  const objects = project.objects.flatMap((each) =>
    each.id === object.id ? [{ ...each, rings: staying }, parted] : each,
  );
  return pin({ ...project, objects }, object.rings);
}
