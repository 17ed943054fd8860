import { countOf } from '../presentation/format';
import { BACKUP_TOO_LARGE, damagedInFile, notBackedUp, PROJECT_FILE_PROBLEMS } from '../presentation/storage';
import { newId } from '../platform/device';
import { files } from '../platform/files';
import { decodeText } from '../formats/reading/decode';
import { mapInSteps, type Steps } from '../math/steps';
import { exceedsBytes } from '../storage/byte-limit';
import {
  MAX_PROJECT_FILE_BYTES,
  readProjectFileInSteps,
  writeProjectFileInSteps,
} from '../storage/project-file';
import { isStorable } from '../storage/project-json';
import type { ProjectSummary } from '../storage/summary';
import { copyOf, UNNAMED_PROJECT, type Project } from '../project/project';
import { safeFileName } from '../formats/writing/file-name';
import { shareFile } from './export-actions';
import { ask, reportingFailure, showToast, tell } from './feedback';
import { whileWaiting, withProgress } from './long-work';
import { readProject, removeProject, saveProject } from './persistence';
import { now, switchTo } from './project-actions';
import { store } from './store';

export async function deleteProject(summary: ProjectSummary): Promise<void> {
  const choices = [{ key: 'delete', label: 'Delete', destructive: true }];
  if (
    !(await ask({
      title: `Delete "${summary.name}"?`,
      detail: 'Its points and results are removed from this device for good.',
      choices,
    }))
  )
    return;
  if (store.project?.id === summary.id) switchTo(null);
  removeProject(summary);
}

export async function duplicateProject(id: string): Promise<void> {
  const project = await readProject(id);
  if (project) saveProject({ ...copyOf(project, newId(), 'copy'), updatedAt: now() }, 'now');
}

function* fileOfWhole(read: readonly (Project | null)[]): Steps<{ ids: string[]; content: string }> {
  const checked = yield* mapInSteps(read, (project) => (project && isStorable(project) ? [project] : []), 1);
  const whole = checked.flat();
  return { ids: whole.map(({ id }) => id), content: yield* writeProjectFileInSteps(whole) };
}

export async function shareProjects(ids: readonly string[], name: string): Promise<void> {
  const label = 'Writing the project file';
  // A project that cannot be read leaves the list.
  const names = new Map(store.summaries?.map((summary) => [summary.id, summary.name]));
  const read = async (id: string) =>
    (await readProject(id)) ?? (store.project?.id === id ? store.project : null);
  const projects = await whileWaiting(label, Promise.all(ids.map(read)));
  const file = projects && (await withProgress(label, fileOfWhole(projects)));
  if (!file) return;
  const { content } = file;
  if (exceedsBytes(content, MAX_PROJECT_FILE_BYTES)) return tell(BACKUP_TOO_LARGE);
  if (file.ids.length > 0)
    await shareFile({ name: safeFileName(name, 'circlefit.json'), mimeType: 'application/json', content });
  const leftOut = ids.filter((id) => !file.ids.includes(id));
  if (leftOut.length > 0) tell(notBackedUp(leftOut.map((id) => names.get(id) ?? UNNAMED_PROJECT)));
}

/** Every project in the file comes in under a new id, so nothing is ever overwritten. */
export async function openProjectFile(): Promise<void> {
  const file = await reportingFailure('Choosing a file', files.pick);
  if (!file) return;
  if (file.size > MAX_PROJECT_FILE_BYTES) return tell(PROJECT_FILE_PROBLEMS.tooLarge);
  const bytes = await reportingFailure('Reading the file', file.read);
  const parsed = bytes && (await withProgress('Opening the file', readProjectFileInSteps(decodeText(bytes))));
  if (!parsed) return;
  if (!parsed.ok) return tell(PROJECT_FILE_PROBLEMS[parsed.problem]);
  const names = new Set(store.summaries?.map(({ name }) => name));
  for (const project of parsed.value) {
    saveProject(
      names.has(project.name) ? copyOf(project, newId(), 'from file') : { ...project, id: newId() },
      'now',
    );
  }
  if (parsed.damaged > 0) tell(damagedInFile(parsed.value.length, parsed.damaged));
  else showToast(`${countOf(parsed.value.length, 'project')} added`);
}
