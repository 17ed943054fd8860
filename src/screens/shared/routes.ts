import { router, useLocalSearchParams } from 'expo-router';
import type { Scope } from '../../project/edit-objects';

type ProjectPage =
  | 'results'
  | 'rings'
  | 'view'
  | 'export'
  | 'movement'
  | 'report'
  | 'levels'
  | 'levels-report'
  | 'design'
  | 'stake';

export const openProject = (id: string): void => router.push(`/project/${encodeURIComponent(id)}`);

export function openPage(id: string, page: ProjectPage, scope: Scope = null): void {
  router.push(`/project/${encodeURIComponent(id)}/${page}${scope === null ? '' : `?of=${scope}`}`);
}

/** Leaves whatever is open above the project's points. */
export const returnToPoints = (id: string): void => router.dismissTo(`/project/${encodeURIComponent(id)}`);

export const openSettings = (): void => router.push('/settings');

export const goHome = (): void => router.dismissTo('/');

/** A reloaded page or a link has nothing behind it, so it leads home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function useProjectRoute(): { id: string; scope: Scope } {
  const { id, of } = useLocalSearchParams<{ id: string; of?: string }>();
  return { id, scope: of === undefined ? null : Number(of) };
}
