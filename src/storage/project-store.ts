import * as v from 'valibot';
import type { Project } from '../project/project';
import { exceedsBytes, MAX_RECORD_BYTES } from './byte-limit';
import type { KeyValueStore } from './key-value';
import { readProject } from './migrations';
import { isStorable, projectJson } from './project-json';
import { summarise, Summary, type ProjectSummary } from './summary';
import { FORMAT_VERSION, parseVersioned, type Parsed, type Unreadable } from './versioned';

const INDEX_KEY = 'projects:index';
const SUMMARIES_KEY = 'projects:summaries';
const PREFIX = 'project:';

const ProjectRecord = v.pipe(
  v.object({ version: v.number(), project: v.unknown() }),
  v.transform(({ version, project }) => readProject(project, version)),
  v.guard((project): project is Project => project !== null),
);
const Summaries = v.object({ entries: v.array(v.object({ stamp: v.string(), summary: Summary })) });

interface Listing {
  readonly summaries: readonly ProjectSummary[];
  readonly unreadable: readonly Unreadable[];
}

export interface ProjectStore {
  /** From the cache of summaries alone: quick, but possibly behind. */
  readonly glance: () => Promise<readonly ProjectSummary[]>;
  /** From the records themselves; mends the index and the cache. */
  readonly list: () => Promise<Listing>;
  readonly load: (id: string) => Promise<Parsed<Project> | null>;
  /** `conflict` when the stored record is not the one last loaded or saved here; it is left as it is. */
  readonly save: (project: Project) => Promise<'saved' | 'conflict' | 'tooLarge' | 'outOfRange'>;
  /** `conflict` likewise, unless the stored record is the one that the summary shows. */
  readonly remove: (shown: ProjectSummary) => Promise<'removed' | 'conflict'>;
}

export const isIndexKey = (key: string): boolean => key === INDEX_KEY || key === SUMMARIES_KEY;

/** A record starts with a revision that is new at each write, so its head and length tell it from any other. */
const stampOf = (record: string): string => `${record.length} ${record.slice(0, 64)}`;

/** A project is one value, written in one step, so a kill leaves the old record or the new. The rest can be rebuilt. */
export function createProjectStore(store: KeyValueStore, newRevision: () => string): ProjectStore {
  const cache = new Map<string, { stamp: string; summary: ProjectSummary }>();
  const lastSeen = new Map<string, string>();
  const summaries = (): ProjectSummary[] => [...cache.values()].map(({ summary }) => summary);
  const read = (id: string): Promise<string | null> => store.getItem(PREFIX + id).catch(() => '');

  async function writeIndex(): Promise<void> {
    try {
      await store.setItem(INDEX_KEY, JSON.stringify([...cache.keys()]));
      await store.setItem(
        SUMMARIES_KEY,
        JSON.stringify({ version: FORMAT_VERSION, entries: [...cache.values()] }),
      );
    } catch {
      // The next launch rebuilds both from the records.
    }
  }

  return {
    async glance() {
      const parsed = parseVersioned((await store.getItem(SUMMARIES_KEY).catch(() => null)) ?? '', Summaries);
      if (parsed.ok) for (const entry of parsed.value.entries) cache.set(entry.summary.id, entry);
      return summaries();
    },
    async list() {
      const ids = (await store.getAllKeys())
        .filter((key) => key.startsWith(PREFIX))
        .map((key) => key.slice(PREFIX.length));
      const known = new Map(cache);
      const unreadable: Unreadable[] = [];
      cache.clear();
      for (const id of ids) {
        const record = await read(id);
        if (record === null) continue;
        const entry = known.get(id);
        const parsed = entry?.stamp === stampOf(record) ? null : parseVersioned(record, ProjectRecord);
        if (parsed?.ok)
          cache.set(id, { stamp: stampOf(record), summary: { ...summarise(parsed.value), id } });
        else if (parsed) unreadable.push(parsed.problem);
        else if (entry) cache.set(id, entry);
      }
      await writeIndex();
      return { summaries: summaries(), unreadable };
    },
    async load(id) {
      const record = await read(id);
      if (record === null) return null;
      const parsed = parseVersioned(record, ProjectRecord);
      if (!parsed.ok) return parsed;
      lastSeen.set(id, stampOf(record));
      return { ok: true, value: { ...parsed.value, id } };
    },
    async save(project) {
      if (!isStorable(project)) return 'outOfRange';
      const record = `{"version":${FORMAT_VERSION},"revision":"${newRevision()}","project":${projectJson(project)}}`;
      if (exceedsBytes(record, MAX_RECORD_BYTES)) return 'tooLarge';
      const stored = await store.getItem(PREFIX + project.id);
      if (stored !== null && stampOf(stored) !== lastSeen.get(project.id)) return 'conflict';
      await store.setItem(PREFIX + project.id, record);
      lastSeen.set(project.id, stampOf(record));
      cache.set(project.id, { stamp: stampOf(record), summary: summarise(project) });
      await writeIndex();
      return 'saved';
    },
    async remove({ id, updatedAt }) {
      const stored = await store.getItem(PREFIX + id);
      if (stored !== null && stampOf(stored) !== lastSeen.get(id)) {
        const parsed = parseVersioned(stored, ProjectRecord);
        if (!parsed.ok || parsed.value.updatedAt !== updatedAt) return 'conflict';
      }
      await store.removeItem(PREFIX + id);
      cache.delete(id);
      await writeIndex();
      return 'removed';
    },
  };
}
