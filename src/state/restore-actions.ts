import { decodeText } from '../formats/reading/decode';
import { newId } from '../platform/device';
import type { PickedFile } from '../platform/file-port';
import {
  addFromFile,
  BACKUP_SETTINGS,
  FILE_WORK,
  PROJECT_FILE_PROBLEMS,
  restoreReport,
} from '../presentation/storage';
import { IMPORT } from '../presentation/words/import';
import { NAME_REMARKS } from '../presentation/words/projects';
import type { Project } from '../project/project';
import { DEFAULT_SETTINGS, type Settings } from '../project/settings';
import { MAX_PROJECT_FILE_BYTES, readProjectFileInSteps, type ProjectsRead } from '../storage/project-file';
import { projectJson } from '../storage/project-json';
import type { ProjectSummary } from '../storage/summary';
import { ask, reportingFailure, showToast, tell } from './feedback';
import { whileWaiting, withProgress } from './long-work';
import { changeSettings, flushSaves, readProject, saveProject } from './persistence';
import { copyWithFreeName, isNameTaken } from './project-names';
import { pickFile } from './sources';
import { store } from './store';

const CHOSEN_SETTINGS = (Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[]).filter(
  (key) => key !== 'lastColumns',
);
const areInUse = (settings: Settings): boolean =>
  CHOSEN_SETTINGS.every((key) => settings[key] === store.settings[key]);

/** Asks only where settings that were chosen on this device would be lost. */
async function restoreSettings(settings: Settings | null): Promise<boolean> {
  if (!settings || areInUse(settings)) return false;
  if (!areInUse(DEFAULT_SETTINGS) && (await ask(BACKUP_SETTINGS)) !== 'use') return false;
  changeSettings(settings);
  return true;
}

const contentOf = (project: Project): string => projectJson({ ...project, id: '', name: '' });

/** Takes the same work, under whatever name, out of `listed`. */
async function claimTwin(project: Project, listed: Set<ProjectSummary>): Promise<Project | null> {
  for (const summary of listed) {
    const held = summary.updatedAt === project.updatedAt && (await readProject(summary.id));
    if (held && contentOf(held) === contentOf(project) && listed.delete(summary)) return held;
  }
  return null;
}

/** Adds only what is not here yet, so that a restore that ran out of room can be repeated. */
async function addProjects(inFile: readonly Project[]): Promise<Project[]> {
  const listed = new Set(store.summaries);
  const waiting = store.unsavedIds;
  const added: Project[] = [];
  // Of projects that differ in name alone, the one whose name is here is the one that is here.
  for (const read of [...inFile].sort((a, b) => Number(isNameTaken(b.name)) - Number(isNameTaken(a.name)))) {
    const twin = await claimTwin(read, listed);
    if (twin && !waiting.includes(twin.id)) continue;
    const project =
      twin ??
      (isNameTaken(read.name) ? copyWithFreeName(read, NAME_REMARKS.fromFile) : { ...read, id: newId() });
    saveProject(project, 'now');
    added.push(project);
  }
  await flushSaves();
  return added;
}

type FileContents = Extract<ProjectsRead, { ok: true }>;

/** Tells why, where it gives nothing. */
async function contentsOf(file: PickedFile): Promise<FileContents | void> {
  if (file.size > MAX_PROJECT_FILE_BYTES) return tell(PROJECT_FILE_PROBLEMS.tooLarge);
  const bytes = await reportingFailure(IMPORT.readingFile, file.read);
  const parsed = bytes && (await withProgress(FILE_WORK.opening, readProjectFileInSteps(decodeText(bytes))));
  return parsed && !parsed.ok ? tell(PROJECT_FILE_PROBLEMS[parsed.problem]) : parsed;
}

/** Every project comes in under a new id, so nothing is ever overwritten. False if nothing was tried. */
export async function restoreFrom(file: PickedFile, { asksFirst } = { asksFirst: false }): Promise<boolean> {
  const parsed = await contentsOf(file);
  if (!parsed || (asksFirst && !(await ask(addFromFile(parsed.value.length))))) return false;
  const tookSettings = await restoreSettings(parsed.settings);
  const added = await whileWaiting(FILE_WORK.opening, addProjects(parsed.value));
  if (!added) return false;
  const unsaved = added.filter(({ id }) => store.unsavedIds.includes(id)).map(({ name }) => name);
  const { title, detail } = restoreReport({
    saved: added.length - unsaved.length,
    unsaved,
    alreadyHere: parsed.value.length - added.length,
    damaged: parsed.damaged,
    tookSettings,
  });
  if (detail) tell({ title, detail });
  else showToast(title);
  return true;
}

export async function openProjectFile(): Promise<void> {
  const file = await pickFile();
  if (file) await restoreFrom(file);
}
