import { useEffect, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';
import { keepLatest } from '../math/memoize';
import { createFormat, type Format } from '../presentation/format';
import type { Project } from '../project/project';
import type { Settings } from '../project/settings';
import { loadProject } from './project-actions';
import { store, type State } from './store';

const onChange = (notify: () => void): (() => void) => subscribe(store, notify, true);

export const useStored = <Key extends keyof State>(key: Key): State[Key] =>
  useSyncExternalStore(onChange, () => store[key]);

export const useSettings = (): Settings => useStored('settings');

/**
 * The project as it has been typed, where the one that is shown may lag. It does not go by `isTyping`: a sheet
 * catches up one render after its screen, and a field that saw its old value meanwhile would rewrite "2." as "2".
 */
export const useTypedAhead = (shown: Project, mayLag: boolean): Project =>
  useSyncExternalStore(onChange, () => (mayLag && store.project?.id === shown.id ? store.project : shown));

const lastFormat = keepLatest<Format>();

/** Every screen gets the same one, so that they share what is described in it. */
export function useFormat({ unit, axisOrder }: Pick<Project, 'unit' | 'axisOrder'>): Format {
  const settings = useSettings();
  return lastFormat(settings, [unit, axisOrder], () => createFormat({ unit, axisOrder }, settings));
}

/** Only the screen in sight may ask for its project, as one project is open at a time. */
export function useOpenProject(
  id: string,
  inSight: boolean,
  needsResult: boolean,
): Project | 'loading' | 'missing' {
  const project = useStored('project');
  const missingId = useStored('missingId');
  const isOpen = project?.id === id;
  useEffect(() => {
    if (inSight && !isOpen) void loadProject(id, needsResult);
  }, [id, inSight, isOpen, needsResult]);
  return isOpen ? project : missingId === id ? 'missing' : 'loading';
}
