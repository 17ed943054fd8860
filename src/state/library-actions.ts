import { dequal } from 'dequal';
import { safeFileName } from '../formats/writing/file-name';
import { mapInSteps, type Steps } from '../math/steps';
import { BACKUP_TOO_LARGE, backupName, FILE_WORK, notBackedUp } from '../presentation/storage';
import { NAME_REMARKS, PROJECTS } from '../presentation/words/projects';
import { createProject, UNNAMED_PROJECT, type Project } from '../project/project';
import type { Settings } from '../project/settings';
import { exceedsBytes } from '../storage/byte-limit';
import { MAX_PROJECT_FILE_BYTES, writeProjectFileInSteps } from '../storage/project-file';
import { isStorable } from '../storage/project-json';
import type { ProjectSummary } from '../storage/summary';
import { shareFile } from './export-actions';
import { ask, showToast, tell } from './feedback';
import { whileWaiting, withProgress } from './long-work';
import { readProject, removeProject, saveProject } from './persistence';
import { loadProject, now, switchTo, updateProject } from './project-actions';
import { copyWithFreeName } from './project-names';
import { store } from './store';
import { undoFor } from './undo';

export async function deleteProject(summary: ProjectSummary): Promise<void> {
  const question = {
    title: PROJECTS.deleteQuestion(summary.name),
    detail: PROJECTS.deleteDetail,
    choices: [{ key: 'delete', label: PROJECTS.delete, destructive: true }],
  };
  if (!(await ask(question))) return;
  if (store.project?.id === summary.id) switchTo(null);
  removeProject(summary);
}

function isBlank(project: Project): boolean {
  const { id, createdAt, updatedAt, unit, axisOrder } = project;
  const blank = { ...createProject(id, UNNAMED_PROJECT, createdAt), updatedAt, unit, axisOrder };
  return dequal(project, blank);
}

/** Those in which nothing was entered. One that was cleared stays for as long as Undo can fill it again. */
export async function discardBlankProjects(): Promise<void> {
  for (const summary of store.summaries ?? []) {
    const project =
      summary.name === UNNAMED_PROJECT && summary.pointCount === 0 && (await readProject(summary.id));
    if (project && isBlank(project) && !undoFor(project)) removeProject(summary);
  }
}

export async function renameProject(id: string, name: string): Promise<void> {
  await loadProject(id);
  if (store.project?.id === id) updateProject((project) => ({ ...project, name }));
}

export async function duplicateProject(id: string): Promise<void> {
  const project = await readProject(id);
  if (!project) return;
  const copy = { ...copyWithFreeName(project, NAME_REMARKS.copy), updatedAt: now() };
  saveProject(copy, 'now');
  showToast(PROJECTS.duplicated(copy.name));
}

function* fileOfWhole(
  read: readonly (Project | null)[],
  settings: Settings | null,
): Steps<{ ids: string[]; content: string }> {
  const checked = yield* mapInSteps(read, (project) => (project && isStorable(project) ? [project] : []), 1);
  const whole = checked.flat();
  return { ids: whole.map(({ id }) => id), content: yield* writeProjectFileInSteps(whole, settings) };
}

export async function shareProjects(
  ids: readonly string[],
  name: string,
  settings: Settings | null = null,
): Promise<void> {
  const label = FILE_WORK.backingUp;
  // A project that cannot be read leaves the list.
  const names = new Map(store.summaries?.map((summary) => [summary.id, summary.name]));
  const read = async (id: string) =>
    (await readProject(id)) ?? (store.project?.id === id ? store.project : null);
  const projects = await whileWaiting(label, Promise.all(ids.map(read)));
  const file = projects && (await withProgress(label, fileOfWhole(projects, settings)));
  if (!file) return;
  const { content } = file;
  if (exceedsBytes(content, MAX_PROJECT_FILE_BYTES)) return tell(BACKUP_TOO_LARGE);
  if (file.ids.length > 0)
    await shareFile({ name: safeFileName(name, 'circlefit.json'), mimeType: 'application/json', content });
  const leftOut = ids.filter((id) => !file.ids.includes(id));
  if (leftOut.length > 0) tell(notBackedUp(leftOut.map((id) => names.get(id) ?? UNNAMED_PROJECT)));
}

export const backUpAll = (): Promise<void> =>
  shareProjects(store.summaries?.map(({ id }) => id) ?? [], backupName(new Date()), store.settings);
