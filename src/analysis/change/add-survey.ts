import type { Shape } from '../../fitting/fit';
import type { Steps } from '../../math/steps';
import { pointInUnit } from '../../project/convert';
import { asEarlierSurvey } from '../../project/earlier-surveys';
import { withRule } from '../../project/edit-grouping';
import { chooseShape } from '../../project/edit-objects';
import { changeSurvey, withoutPoints } from '../../project/edit-points';
import { ringsOf } from '../../project/objects';
import type { EarlierSurvey, Project, SurveyPoint } from '../../project/project';
import type { LengthUnit } from '../../project/units';
import { computeInSteps, refitInSteps } from '../compute';
import { evaluateInSteps } from '../evaluate';

export interface EarlierFile {
  readonly name: string;
  readonly points: readonly SurveyPoint[];
  readonly unit: LengthUnit;
}

/** Fits the surfaces that the present survey has, since a pipe or a hopper makes no circle to match by. */
function* computedLike({ objects }: Project, source: Project): Steps<Project> {
  const shapes = new Set<Shape | null | undefined>(objects.map(({ shell }) => shell?.shape));
  const alone = { ...source, earlierSurveys: [], schedule: null };
  const only = objects.length === 1 && source.objects.length === 1 && objects[0].shell?.shape;
  const computed = yield* computeInSteps(only ? chooseShape(alone, null, only) : alone, source.updatedAt);
  const shaped = (yield* evaluateInSteps(computed)).objects.reduce(
    (project, { object, betterShape }) =>
      betterShape && shapes.has(betterShape) ? chooseShape(project, object.id, betterShape) : project,
    computed,
  );
  return shaped === computed ? computed : yield* refitInSteps(shaped, source.updatedAt);
}

/** Null where its points give no circle. */
export function* surveyOfProject(source: Project, project: Project): Steps<EarlierSurvey | null> {
  const computed = yield* computedLike(project, source);
  return computed.result && asEarlierSurvey(computed, project, true);
}

/** Splits a file as the project is split, where that rule finds rings in it. Null where its points give no circle. */
export function* surveyOfFile(
  { name, points, unit }: EarlierFile,
  project: Project,
): Steps<EarlierSurvey | null> {
  const converted = points.map((point) => pointInUnit(point, unit, project.unit));
  const read = changeSurvey({ ...withoutPoints(project), name }, { date: '', points: converted });
  const { rule } = project.grouping;
  const split = yield* computedLike(project, withRule(read, rule));
  const isUnsplit = rule !== 'auto' && rule !== 'one' && ringsOf(split.objects).length === 1;
  const computed = isUnsplit ? yield* computedLike(project, read) : split;
  return computed.result && asEarlierSurvey(computed, project, false);
}
