import { dequal } from 'dequal';
import { deviceStore, newId } from '../platform/device';
import { watchLifecycle } from '../platform/lifecycle';
import { notDeleted, savedAsCopy, SETTINGS_RESET, skippedProjects } from '../presentation/storage';
import { NAME_REMARKS } from '../presentation/words/projects';
import { copyOf, type Project } from '../project/project';
import type { Settings } from '../project/settings';
import { createProjectStore, isIndexKey } from '../storage/project-store';
import { createSaveQueue } from '../storage/save-queue';
import { loadSettings, saveSettings } from '../storage/settings-record';
import { summarise, type ProjectSummary } from '../storage/summary';
import { showNotice, tell } from './feedback';
import { finishSlicedEdit } from './sliced-edit';
import { put, store } from './store';
import { withdrawUndo } from './undo';

// "Now" still lets the tap be painted first.
const DELAYS_MS = { now: 20, soon: 600 };
export type SaveWhen = keyof typeof DELAYS_MS;

const records = createProjectStore(deviceStore, newId);
/** What storage does not hold yet; null is a deletion. It outlives the open project, so a failed save loses nothing. */
const unsaved = new Map<string, Project | null>();
const queue = createSaveQueue((failure) => {
  put('saveFailure', failure);
  if (failure || store.unsavedIds.length > 0) put('unsavedIds', failure ? [...unsaved.keys()] : []);
});
let unsavedSettings: Partial<Settings> = {};

export const flushSaves = queue.flush;

function showSummaries(stored: readonly ProjectSummary[]): void {
  const edited = [...unsaved.values()].flatMap((project) => (project ? summarise(project) : []));
  const all = [...stored.filter(({ id }) => !unsaved.has(id)), ...edited];
  put(
    'summaries',
    all.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : a.updatedAt > b.updatedAt ? -1 : 0)),
  );
}

function relist(id: string, stored: Project | null): void {
  const listed = store.summaries ?? [];
  if (listed.find((summary) => summary.id === id)?.updatedAt === stored?.updatedAt) return;
  showSummaries([...listed.filter((summary) => summary.id !== id), ...(stored ? [summarise(stored)] : [])]);
}

/** Another tab's version takes the open project's place. An Undo or a choice that was on offer no longer applies. */
function follow(stored: Project | null): void {
  withdrawUndo();
  if (store.question?.choices) store.question.answer(null);
  put('project', stored);
}

async function keepAsCopy(project: Project): Promise<void> {
  finishSlicedEdit();
  const copy = copyOf(unsaved.get(project.id) ?? project, newId(), NAME_REMARKS.thisTab);
  unsaved.delete(project.id);
  queue.drop(project.id);
  saveProject(copy, 'now');
  if (store.project?.id === project.id) {
    const stored = await records.load(project.id);
    if (store.project?.id === project.id) follow(stored?.ok ? stored.value : null);
  }
  tell(savedAsCopy(copy.name));
  void refreshList();
}

export function saveProject(project: Project, when: SaveWhen): void {
  unsaved.set(project.id, project);
  showSummaries(store.summaries ?? []);
  queue.put(
    project.id,
    async () => {
      const outcome = await records.save(project);
      if (outcome === 'conflict') return keepAsCopy(project);
      if (outcome !== 'saved') return outcome;
      if (unsaved.get(project.id) === project) unsaved.delete(project.id);
    },
    DELAYS_MS[when],
  );
}

export function removeProject(shown: ProjectSummary): void {
  unsaved.set(shown.id, null);
  showSummaries(store.summaries ?? []);
  queue.put(
    shown.id,
    async () => {
      const outcome = await records.remove(shown);
      if (unsaved.get(shown.id) === null) unsaved.delete(shown.id);
      if (outcome === 'removed') return;
      tell(notDeleted(shown.name));
      void refreshList();
    },
    DELAYS_MS.now,
  );
}

export const readProject = (id: string): Promise<Project | null> =>
  queue.inTurn(async () => {
    finishSlicedEdit();
    const stored = unsaved.has(id) ? null : await records.load(id);
    // Asked again, as it may have been edited while storage was answering.
    if (unsaved.has(id)) return unsaved.get(id) ?? null;
    if (stored && !stored.ok) showNotice(skippedProjects(stored.problem, 1));
    const project = stored?.ok ? stored.value : null;
    // Reading it makes another tab's version the one to build on, so the screens must follow.
    if (project && store.project?.id === id && store.project.updatedAt !== project.updatedAt) follow(project);
    relist(id, project);
    return project;
  });

async function refreshList(): Promise<void> {
  await flushSaves();
  await queue.inTurn(async () => {
    const { summaries, unreadable } = await records
      .list()
      .catch(() => ({ summaries: store.summaries ?? [], unreadable: ['corrupt'] }));
    showSummaries(summaries);
    for (const problem of ['corrupt', 'newer'] as const) {
      const count = unreadable.filter((each) => each === problem).length;
      if (count > 0) showNotice(skippedProjects(problem, count));
    }
  });
}

export function changeSettings(change: Partial<Settings>): void {
  const changes = (unsavedSettings = { ...unsavedSettings, ...change });
  put('settings', { ...store.settings, ...change });
  queue.put(
    'settings',
    async () => {
      await saveSettings(deviceStore, changes);
      if (unsavedSettings === changes) unsavedSettings = {};
    },
    DELAYS_MS.now,
  );
}

async function refreshSettings(): Promise<void> {
  const stored = await loadSettings(deviceStore);
  if (!stored.ok) return showNotice(SETTINGS_RESET);
  const settings = { ...stored.value, ...unsavedSettings };
  if (!dequal(settings, store.settings)) put('settings', settings);
}

async function catchUpWithOtherTabs(): Promise<void> {
  await refreshList();
  await queue.inTurn(refreshSettings);
  if (store.project) await readProject(store.project.id);
}

/** Shows the cached list first, and checks it against the records once it is painted. */
export async function startApp(): Promise<void> {
  watchLifecycle({
    onLeave() {
      finishSlicedEdit();
      void flushSaves();
    },
    onStorageChange(key) {
      // Catching up writes the index, so two tabs would answer each other for ever.
      if (key === undefined || !isIndexKey(key)) void catchUpWithOtherTabs();
    },
    wouldLoseWork: () => store.saveFailure !== null,
  });
  const cached = await queue.inTurn(async () => {
    await refreshSettings();
    return records.glance();
  });
  if (cached.length > 0) {
    showSummaries(cached);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }
  await refreshList();
}
