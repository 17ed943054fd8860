import type { Steps } from '../math/steps';
import { computeInSteps, hasCurrentResult, prepare, refitInSteps } from '../analysis/compute';
import { withSplitRule } from '../project/edit-rings';
import { DEFAULT_SET_OUT, type Project, type Split } from '../project/project';
import { withProgress } from './long-work';
import type { SaveWhen } from './persistence';
import { now, updateProject, updateWithUndo } from './project-actions';
import { startSlicedEdit } from './sliced-edit';
import { store } from './store';

type Edit = (project: Project) => Project;

const REGROUPED = 'Points grouped anew';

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
  if (waiting.length === 1) startSlicedEdit('Fitting', applyWaiting(store.project, when));
}

/** Resolves with the outcome, unless the work was cancelled or another project has been opened. */
export async function workOnProject(
  label: string,
  work: (project: Project) => Steps<Project>,
): Promise<Project | null> {
  const result = store.project && (await withProgress(label, onLatest(store.project, work)));
  return result && result.id === store.project?.id ? result : null;
}

const isSameResult = (before: Project, after: Project): boolean =>
  hasCurrentResult(before) &&
  after.result?.inputHash === before.result?.inputHash &&
  after.result?.radius === before.result?.radius &&
  after.split.shape === before.split.shape &&
  after.rings.every((ring, i) => ring === before.rings[i]);

function losesRings(before: Project, after: Project): boolean {
  const kept = new Set(after.rings.map(({ key }) => key));
  return before.result !== null && before.rings.some(({ key }) => !kept.has(key));
}

export async function computeProject(): Promise<Project | null> {
  const computed = await workOnProject('Computing', function* (project) {
    const fresh = yield* computeInSteps(project, now());
    return yield* prepare(isSameResult(project, fresh) ? project : fresh);
  });
  if (!computed || !store.project || computed === store.project) return computed;
  if (losesRings(store.project, computed)) updateWithUndo(REGROUPED, () => computed);
  else updateProject(() => computed);
  return computed;
}

export async function splitBy(rule: Split['rule']): Promise<void> {
  const split = await workOnProject('Splitting', (project) =>
    computeInSteps(withSplitRule(project, rule), now()),
  );
  if (split) updateWithUndo(REGROUPED, () => split);
}

export async function addCylinder(): Promise<Project | null> {
  const fitted = await workOnProject('Fitting a cylinder', (project) =>
    prepare(project.cylinderSetOut ? project : { ...project, cylinderSetOut: DEFAULT_SET_OUT }),
  );
  if (fitted && fitted !== store.project) updateProject(() => fitted);
  return fitted;
}
