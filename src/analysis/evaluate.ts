import { keepLatestInSteps } from '../math/memoize';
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

type Placed = Pick<Evaluation, 'objects' | 'schedule'>;

const latestPlaced = keepLatestInSteps<Placed>();
const latestEvaluation = keepLatestInSteps<Evaluation>();

function* placeObjects(project: Project): Steps<Placed> {
  const { schedule, unit } = project;
  const objects: ObjectResult[] = [];
  for (const object of project.objects) objects.push(yield* objectResult(project, object));
  return schedule
    ? matchSchedule(objects, schedule.piles, conversionFactor('m', unit))
    : { objects, schedule };
}

function* evaluateAnew(project: Project): Steps<Evaluation> {
  const { objects, survey, schedule, unit } = project;
  // Compute's stamp makes a new project of the same objects, which need not be gone through again.
  const placed = yield* latestPlaced(objects, [survey, schedule, unit], () => placeObjects(project));
  const comparisons: Comparison[] = [];
  for (const each of project.earlierSurveys)
    comparisons.push(yield* compareWith(each, project, placed.objects));
  return {
    project,
    plainFit: project.result?.isPlainFit ? yield* plainFitOf(project, placed.objects[0]) : null,
    pair: pairAmong(placed.objects.flatMap(({ counted }) => counted)),
    loose: pointsByRing(survey.points).get(null) ?? [],
    comparisons,
    ...placed,
  };
}

export const evaluateInSteps = (project: Project): Steps<Evaluation> =>
  latestEvaluation(project, [], () => evaluateAnew(project));

/** The one source of figures for screens, drawings, files and the command line. Cheap to call again. */
export const evaluate = atOnce(evaluateInSteps);
