import type { Evaluation, ObjectResult, RingResult } from '../analysis/evaluation';
import type { Subject } from '../analysis/subject';
import { memoize } from '../math/memoize';
import { KINDS, type Kind } from '../project/kinds';
import { ringsOf, type Ring, type SurveyObject } from '../project/objects';
import { commonKind } from '../project/parts';
import type { Project, SplitBasis } from '../project/project';
import { present } from './facts';
import { capitalised, countOf } from './format';
import { designCircleTitle } from './words/staking';

/** Until it has a trade, it is just an object. */
export const nounOf = (kind: Kind | null): string =>
  kind === null || kind === 'circle' ? 'object' : KINDS[kind].words.noun;

export const siteNoun = ({ objects }: Project): string => nounOf(commonKind(objects));

/** An object that the app only numbered goes by its name in the schedule, and must not pass for another row. */
export const objectName = ({ object, placement, hasNamesake }: ObjectResult): string =>
  object.namedBy === 'app' ? (placement?.pile.name ?? object.name + (hasNamesake ? '?' : '')) : object.name;

export const objectTitle = (result: ObjectResult): string =>
  `${capitalised(nounOf(result.object.kind))} ${objectName(result)}`;

export const ringName = ({ kind }: SurveyObject, { name }: Ring): string =>
  `${KINDS[kind].words.ring} ${name}`;

/** As `ringTitle`, from the project alone. */
export const placeTitle = ({ objects }: Project, object: SurveyObject, ring: Ring): string =>
  capitalised(
    object.rings.length === 1 && objects.length > 1
      ? `${nounOf(object.kind)} ${object.name}`
      : ringName(object, ring),
  );

const resultsById = memoize(
  (objects: readonly ObjectResult[]) => new Map(objects.map((result) => [result.object.id, result])),
);

/** The only ring of one object among several goes by the object's name. */
const standingFor = ({ object }: RingResult, { project, objects }: Evaluation): ObjectResult | undefined =>
  object.rings.length === 1 && project.objects.length > 1 ? resultsById(objects).get(object.id) : undefined;

/** What tables and files call a ring. One that is numbered after its object follows that into the schedule. */
export function shortName(result: RingResult, evaluation: Evaluation): string {
  const { object, ring } = result;
  const whole = evaluation.project.objects.length > 1 && resultsById(evaluation.objects).get(object.id);
  if (whole && object.rings.length === 1) return objectName(whole);
  return whole && ring.namedBy === 'app' && `${ring.name}.`.startsWith(`${object.name}.`)
    ? objectName(whole) + ring.name.slice(object.name.length)
    : ring.name;
}

export function ringTitle(result: RingResult, evaluation: Evaluation): string {
  const { object, ring } = result;
  if (ring.id === object.shell?.id) return capitalised(object.shell.shape);
  const whole = standingFor(result, evaluation);
  return whole
    ? objectTitle(whole)
    : capitalised(ringName(object, { ...ring, name: shortName(result, evaluation) }));
}

/** What tells the subject from the rest of its project; empty where it is the whole project. */
export function partTitle(subject: Subject): string {
  const { project, object, ring, isWhole, designCircle } = subject;
  if (designCircle) return designCircleTitle(designCircle.ring);
  const ofObject = object && project.objects.length > 1 && objectTitle(object);
  if (isWhole || !ring) return ofObject || '';
  return present([ring === object?.shell && ofObject, ringTitle(ring, subject)]).join(', ');
}

export function subjectTitle(subject: Subject): string {
  const { project, object, ring } = subject;
  if (partTitle(subject)) return partTitle(subject);
  if (ring) return ring === object?.shell ? ringTitle(ring, subject) : 'Results';
  if (!object) return `${capitalised(siteNoun(project))}s`;
  return object.object.kind === 'circle' ? 'Structure' : capitalised(nounOf(object.object.kind));
}

const SPLIT_BASES: Record<SplitBasis, string> = {
  column: 'by the ring column',
  id: 'by ID',
  code: 'by code',
  height: 'by gaps in height',
  axis: 'by gaps along the axis',
};

export function groupingSentence(project: Project): string {
  const { grouping, objects, survey } = project;
  const ringCount = ringsOf(objects).length;
  if (ringCount === 1)
    return grouping.rule === 'auto' || grouping.rule === 'one'
      ? 'The points are taken as one ring'
      : 'This rule finds only one ring';
  return present([
    objects.length > 1 && countOf(objects.length, siteNoun(project)),
    ringCount > objects.length &&
      countOf(ringCount, objects.length > 1 ? 'ring' : KINDS[objects[0].kind].words.ring),
    survey.points.some(({ pinned }) => pinned)
      ? 'arranged by hand'
      : grouping.basis && `split ${SPLIT_BASES[grouping.basis]}`,
  ]).join(', ');
}
