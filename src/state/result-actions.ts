import { computeInSteps, refitInSteps } from '../analysis/compute';
import type { FailedRing } from '../analysis/evaluation';
import { wholeOf } from '../analysis/subject';
import type { Steps } from '../math/steps';
import { WORK } from '../presentation/words/work';
import { withRule } from '../project/edit-grouping';
import { idsOf } from '../project/edit-points';
import { ringsOf } from '../project/objects';
import type { Grouping, Project } from '../project/project';
import { withProgress } from './long-work';
import type { SaveWhen } from './persistence';
import { now, updateProject, updateWithUndo } from './project-actions';
import { startSlicedEdit } from './sliced-edit';
import { store } from './store';

type Edit = (project: Project) => Project;

/** Works on the open project, and begins again if that is edited meanwhile, so that the edit is not undone. */
function* onLatest(project: Project, work: (project: Project) => Steps<Project>): Steps<Project> {
  const result = yield* work(project);
  const latest = store.project;
  return latest?.id === project.id && latest !== project ? yield* onLatest(latest, work) : result;
}

/** Edits whose refit is still running. They take effect together, so that a field is not set back while it is typed in. */
const waiting: Edit[] = [];

function* applyWaiting(project: Project, when: SaveWhen): Steps<void> {
  try {
    let applied = 0;
    let edited = project;
    while (applied < waiting.length) {
      edited = yield* onLatest(store.project ?? project, (latest) => {
        applied = waiting.length;
        return refitInSteps(
          waiting.reduce((current, edit) => edit(current), latest),
          now(),
        );
      });
    }
    updateProject(() => edited, when);
  } finally {
    waiting.length = 0;
  }
}

/** For edits made beside a result. The project changes once the result is brought up to date. */
export function updateResult(edit: Edit, when: SaveWhen = 'now'): void {
  if (!store.project) return;
  waiting.push(edit);
  if (waiting.length === 1) startSlicedEdit(WORK.fitting, applyWaiting(store.project, when));
}

/** Resolves with the outcome, unless the work was cancelled or another project has been opened. */
export async function workOnProject(
  label: string,
  work: (project: Project) => Steps<Project>,
): Promise<Project | null> {
  const result = store.project && (await withProgress(label, onLatest(store.project, work)));
  return result && result.id === store.project?.id ? result : null;
}

function losesRings(before: Project, after: Project): boolean {
  const kept = new Set(idsOf(ringsOf(after.objects)));
  const earlier = ringsOf(before.objects);
  return (before.result !== null || earlier.length > 1) && earlier.some(({ id }) => !kept.has(id));
}

export async function computeProject(): Promise<Project | null> {
  const computed = await workOnProject(WORK.computing, (project) => computeInSteps(project, now()));
  if (!computed || !store.project || computed === store.project) return computed;
  if (losesRings(store.project, computed)) updateWithUndo(WORK.regrouped, () => computed);
  else updateProject(() => computed);
  return computed;
}

/** A failure that only other points can mend. With an option at fault, Results is where it can be changed. */
export function failureOfPoints(computed: Project): FailedRing | null {
  const { ring } = wholeOf(computed);
  if (!ring || ring.ok || ring.object.isKindChosen || ring.object.fitOptions.plane !== 'auto') return null;
  return ring.failure === 'collinear' || ring.failure === 'outOfRange' ? ring : null;
}

export async function splitBy(rule: Grouping['rule']): Promise<void> {
  const split = await workOnProject(WORK.splitting, (project) =>
    computeInSteps(withRule(project, rule), now()),
  );
  if (split) updateWithUndo(WORK.regrouped, () => split);
}

/** For an edit beside a result that merges, splits, moves or deletes. */
export async function rearrange(message: string, edit: Edit): Promise<void> {
  const rearranged = await workOnProject(WORK.fitting, (project) => refitInSteps(edit(project), now()));
  if (rearranged) updateWithUndo(message, () => rearranged);
}
