import { surveyOfFile, surveyOfProject } from '../analysis/change/add-survey';
import { prepare } from '../analysis/compute';
import type { Steps } from '../math/steps';
import { CHANGE } from '../presentation/words/change';
import { MAX_EARLIER_SURVEYS, withEarlierSurvey } from '../project/earlier-surveys';
import { MAX_NAME_LENGTH, type EarlierSurvey, type Project } from '../project/project';
import type { LengthUnit } from '../project/units';
import { tell } from './feedback';
import { draftFrom, type Draft } from './import-actions';
import { withProgress } from './long-work';
import { readProject } from './persistence';
import { assumptionsOf } from './point-text';
import { updateWithUndo } from './project-actions';
import { workOnProject } from './result-actions';
import { hasRoomFor } from './room';
import type { Source } from './sources';
import { store } from './store';

async function addSurvey(make: (project: Project) => Steps<EarlierSurvey | null>): Promise<void> {
  const { project } = store;
  if (!project) return;
  if (project.earlierSurveys.length >= MAX_EARLIER_SURVEYS) return tell(CHANGE.refusals.tooMany);
  const survey = await withProgress(CHANGE.adding, make(project));
  if (survey === null) return tell(CHANGE.refusals.noCircle);
  if (!survey || store.project?.id !== project.id || store.project.unit !== project.unit) return;
  if (!hasRoomFor('survey', withEarlierSurvey(store.project, survey))) return tell(CHANGE.refusals.tooLarge);
  const compared = await workOnProject(CHANGE.adding, (latest) => prepare(withEarlierSurvey(latest, survey)));
  if (compared) updateWithUndo(CHANGE.added(survey.points.length), () => compared);
}

/** Always gives a draft to look over, since an old file's unit and column order need not be the project's. */
export async function draftEarlierSurvey(source: Source | null): Promise<Draft | null> {
  return source && store.project && draftFrom(source, { ...assumptionsOf(store.project), thin: true });
}

export async function addEarlierFile(
  { source, reading }: Draft,
  { unit }: { readonly unit: LengthUnit },
): Promise<void> {
  const name = source.name?.slice(0, MAX_NAME_LENGTH) ?? CHANGE.pasted;
  if (reading.ok) await addSurvey((project) => surveyOfFile({ name, unit, points: reading.points }, project));
}

export async function addEarlierProject(id: string): Promise<void> {
  const source = await readProject(id);
  if (source) await addSurvey((project) => surveyOfProject(source, project));
  else tell(CHANGE.refusals.unreadable);
}
