import { areSame } from '../math/lists';
import { atOnce, type Steps } from '../math/steps';
import { pointsByRing } from '../project/edit-points';
import type { Project } from '../project/project';
import { conversionFactor } from '../project/units';
import { compareWith, type Comparison } from './change/comparison';
import type { Evaluation, ObjectResult } from './evaluation';
import { pairAmong } from './flange-pair';
import { objectResult } from './object-result';
import { plainFitOf } from './plain-fit';
import { matchSchedule } from './schedule';

const known = new WeakMap<Project, Evaluation>();

type Placed = Pick<Evaluation, 'objects' | 'schedule'>;

/** Compute's stamp makes a new project of the same objects, which need not be gone through again. */
const lastPlaced = new WeakMap<Project['objects'], { given: readonly unknown[]; placed: Placed }>();

function* placedObjects(project: Project): Steps<Placed> {
  const { survey, schedule, unit } = project;
  const given = [survey, schedule, unit];
  const last = lastPlaced.get(project.objects);
  if (last && areSame(last.given, given)) return last.placed;
  const objects: ObjectResult[] = [];
  for (const object of project.objects) objects.push(yield* objectResult(project, object));
  const placed = schedule
    ? matchSchedule(objects, schedule.piles, conversionFactor('m', unit))
    : { objects, schedule };
  lastPlaced.set(project.objects, { given, placed });
  return placed;
}

export function* evaluateInSteps(project: Project): Steps<Evaluation> {
  const earlier = known.get(project);
  if (earlier) return earlier;
  const placed = yield* placedObjects(project);
  const comparisons: Comparison[] = [];
  for (const each of project.earlierSurveys)
    comparisons.push(yield* compareWith(each, project, placed.objects));
  const evaluation = {
    project,
    plainFit: project.result?.isPlainFit ? yield* plainFitOf(project, placed.objects[0]) : null,
    pair: pairAmong(placed.objects.flatMap(({ counted }) => counted)),
    loose: pointsByRing(project.survey.points).get(null) ?? [],
    comparisons,
    ...placed,
  };
  known.set(project, evaluation);
  return evaluation;
}

/** The one source of figures for screens, drawings, files and the command line. Cheap to call again. */
export const evaluate = atOnce(evaluateInSteps);
