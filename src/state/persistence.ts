import { savedAsCopy, SETTINGS_RESET, skippedProjects } from '../messages/storage';
import { deviceStore, newId } from '../platform/device';
import { watchLifecycle } from '../platform/lifecycle';
import { createProjectStore } from '../storage/project-store';
import { createSaveQueue } from '../storage/save-queue';
import { loadSettings, saveSettings } from '../storage/settings-record';
import { summarise, type ProjectSummary } from '../storage/summary';
import { copyOf, type Project } from '../survey/project';
import type { Settings } from '../survey/settings';
import { tell } from './feedback';
import { put, store } from './store';

// "Now" still lets the tap be painted first.
const DELAYS_MS = { now: 20, soon: 600 };
export type SaveWhen = keyof typeof DELAYS_MS;

const records = createProjectStore(deviceStore, newId);
const queue = createSaveQueue((failure) => put('saveFailure', failure));
/** Work that storage does not hold yet. It outlives the open project, so a failed save loses nothing. */
const unsaved = new Map<string, Project>();
const noticed = new Set<string>();

export const flushSaves = queue.flush;

function showSummaries(stored: readonly ProjectSummary[]): void {
  const all = [...stored.filter(({ id }) => !unsaved.has(id)), ...[...unsaved.values()].map(summarise)];
  put(
    'summaries',
    all.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : a.updatedAt > b.updatedAt ? -1 : 0)),
  );
}

const unlist = (id: string): void =>
  showSummaries((store.summaries ?? []).filter((summary) => summary.id !== id));

/** Another tab's version takes the open project's place, and an Undo that was on offer no longer applies. */
function follow(stored: Project | null): void {
  if (store.toast?.action) put('toast', null);
  put('project', stored);
}

async function keepAsCopy(project: Project): Promise<void> {
  const copy = copyOf(unsaved.get(project.id) ?? project, newId(), 'this tab');
  unsaved.delete(project.id);
  queue.drop(project.id);
  saveProject(copy, 'now');
  const stored = await records.load(project.id);
  if (store.project?.id === project.id) follow(stored?.ok ? stored.value : null);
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
      if (outcome === 'tooLarge') return outcome;
      if (outcome === 'conflict') return keepAsCopy(project);
      if (unsaved.get(project.id) === project) unsaved.delete(project.id);
    },
    DELAYS_MS[when],
  );
}

export function removeProject(id: string): void {
  unsaved.delete(id);
  unlist(id);
  queue.put(id, () => records.remove(id), DELAYS_MS.now);
}

function notice(statement: (typeof store.notices)[number]): void {
  if (noticed.has(statement.detail)) return;
  noticed.add(statement.detail);
  put('notices', [...store.notices, statement]);
}

export const readProject = (id: string): Promise<Project | null> =>
  queue.inTurn(async () => {
    if (unsaved.has(id)) return unsaved.get(id) ?? null;
    const stored = await records.load(id);
    // Reading it makes another tab's version the one to build on, so the open project must follow.
    if (stored?.ok && store.project?.id === id && store.project.updatedAt !== stored.value.updatedAt)
      follow(stored.value);
    if (stored?.ok) return stored.value;
    if (stored) notice(skippedProjects(stored.problem, 1));
    unlist(id);
    return null;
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
      if (count > 0) notice(skippedProjects(problem, count));
    }
  });
}

export function changeSettings(change: Partial<Settings>): void {
  const settings = { ...store.settings, ...change };
  put('settings', settings);
  queue.put('settings', () => saveSettings(deviceStore, settings), DELAYS_MS.now);
}

/** Shows the cached list first, and checks it against the records once it is painted. */
export async function startApp(): Promise<void> {
  watchLifecycle({ onLeave: () => void flushSaves(), onStorageChange: () => void refreshList() });
  const cached = await queue.inTurn(async () => {
    const settings = await loadSettings(deviceStore);
    if (settings.ok) put('settings', settings.value);
    else notice(SETTINGS_RESET);
    return records.glance();
  });
  if (cached.length > 0) {
    showSummaries(cached);
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }
  await refreshList();
}
