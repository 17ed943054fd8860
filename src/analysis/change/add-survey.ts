import type { Steps } from '../../math/steps';
import { convertPoint } from '../../project/convert';
import { asEarlierSurvey } from '../../project/earlier-surveys';
import { withRule } from '../../project/edit-grouping';
import { changeSurvey, withoutPoints } from '../../project/edit-points';
import { ringsOf } from '../../project/objects';
import type { EarlierSurvey, Project, SurveyPoint } from '../../project/project';
import { converter, type LengthUnit } from '../../project/units';
import { computeInSteps } from '../compute';

export interface EarlierFile {
  readonly name: string;
  readonly points: readonly SurveyPoint[];
  readonly unit: LengthUnit;
}

const computedAlone = (project: Project): Steps<Project> =>
  computeInSteps({ ...project, earlierSurveys: [], schedule: null }, project.updatedAt);

/** Null where its points give no circle. */
export function* surveyOfProject(source: Project, project: Project): Steps<EarlierSurvey | null> {
  const computed = yield* computedAlone(source);
  return computed.result && asEarlierSurvey(computed, project, true);
}

/** Splits a file as the project is split, where that rule finds rings in it. Null where its points give no circle. */
export function* surveyOfFile(
  { name, points, unit }: EarlierFile,
  project: Project,
): Steps<EarlierSurvey | null> {
  const convert = converter(unit, project.unit);
  const read = changeSurvey(
    { ...withoutPoints(project), name },
    {
      date: '',
      points: unit === project.unit ? points : points.map((point) => convertPoint(point, convert)),
    },
  );
  const { rule } = project.grouping;
  const split = yield* computedAlone(withRule(read, rule));
  const isUnsplit = rule !== 'auto' && rule !== 'one' && ringsOf(split.objects).length === 1;
  const computed = isUnsplit ? yield* computedAlone(read) : split;
  return computed.result && asEarlierSurvey(computed, project, false);
}
