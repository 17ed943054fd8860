import { newId } from '../platform/device';
import { prepare } from '../analysis/compute';
import { WORK } from '../presentation/words/work';
import { createProject, UNNAMED_PROJECT, type Project } from '../project/project';
import { withProgress } from './long-work';
import { readProject, saveProject, type SaveWhen } from './persistence';
import { finishSlicedEdit } from './sliced-edit';
import { put, store } from './store';
import { offerUndo, undoFor, withdrawUndo } from './undo';

export const now = (): string => new Date().toISOString();

let lastAskedFor = '';

export function switchTo(project: Project | null): void {
  finishSlicedEdit();
  put('undo', project && undoFor(project));
  put('project', project);
}

export async function loadProject(id: string, withResult = false): Promise<void> {
  lastAskedFor = id;
  const project = await readProject(id);
  // An answer that differs from the saved plain fit is told on every screen.
  if (project && (withResult || project.result?.isPlainFit))
    await withProgress(WORK.fitting, prepare(project), { canCancel: false });
  if (lastAskedFor !== id) return;
  put('missingId', project ? null : id);
  if (project && store.project?.id !== id) switchTo(project);
}

export function updateProject(edit: (project: Project) => Project, when: SaveWhen = 'now'): void {
  if (!store.project) return;
  const project = { ...edit(store.project), updatedAt: now() };
  // An Undo that was offered before this edit would discard it.
  withdrawUndo();
  put('project', project);
  saveProject(project, when);
}

export function updateWithUndo(message: string, edit: (project: Project) => Project): void {
  const before = store.project;
  if (!before) return;
  updateProject(edit);
  offerUndo(message, () => updateProject(() => before));
}

/** Saves and opens a new project, and gives its id. */
export function startProject(
  create = (id: string, at: string): Project => createProject(id, UNNAMED_PROJECT, at),
): string {
  const project = create(newId(), now());
  lastAskedFor = project.id;
  switchTo(project);
  saveProject(project, 'now');
  return project.id;
}
