import { proxy, ref } from 'valtio';
import type { Statement } from '../presentation/facts';
import type { Asked } from '../presentation/words/controls';
import type { Project } from '../project/project';
import { DEFAULT_SETTINGS, type Settings } from '../project/settings';
import type { SaveFailure } from '../storage/save-queue';
import type { ProjectSummary } from '../storage/summary';

export interface Toast {
  readonly message: string;
}

export interface Undo {
  readonly message: string;
  readonly run: () => void;
}

export interface Progress {
  readonly label: string;
  /** Null where stopping would drop an edit that the screen already shows. */
  readonly cancel: (() => void) | null;
}

export interface State {
  /** Null until storage has answered. */
  summaries: readonly ProjectSummary[] | null;
  project: Project | null;
  /** A design value is being typed for many rings, and the screens wait for a pause. */
  isTyping: boolean;
  missingId: string | null;
  settings: Settings;
  notices: readonly Statement[];
  saveFailure: SaveFailure | null;
  /** The projects that the failure concerns. */
  unsavedIds: readonly string[];
  toast: Toast | null;
  /** Takes back the open project's last edit. */
  undo: Undo | null;
  question: (Asked<unknown> & { readonly answer: (key: unknown) => void }) | null;
  progress: Progress | null;
}

export const store = proxy<State>({
  summaries: null,
  project: null,
  isTyping: false,
  missingId: null,
  settings: ref(DEFAULT_SETTINGS),
  notices: ref([]),
  saveFailure: null,
  unsavedIds: ref([]),
  toast: null,
  undo: null,
  question: null,
  progress: null,
});

/** Values are immutable and kept out of the proxy: a deep one over 10,000 points costs 200 ms on a phone. */
export function put<Key extends keyof State>(key: Key, value: State[Key]): void {
  store[key] = typeof value === 'object' && value !== null ? ref(value) : value;
}
