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

const pathOf = (id: string) => `/project/${encodeURIComponent(id)}` as const;

export const openProject = (id: string): void => router.push(pathOf(id));

export const openPage = (id: string, page: ProjectPage, scope: Scope = null): void =>
  router.push(`${pathOf(id)}/${page}${scope === null ? '' : `?of=${scope}`}`);

/** Leaves whatever is open above the project's points. */
export const returnToPoints = (id: string): void => router.dismissTo(pathOf(id));

export const openSettings = (): void => router.push('/settings');

export const goHome = (): void => router.dismissTo('/');

/** A reloaded page or a link has nothing behind it, so it leads home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function useProjectRoute(): { id: string; scope: Scope } {
  const { id, of } = useLocalSearchParams<{ id: string; of?: string }>();
  return { id, scope: of === undefined ? null : Number(of) };
}
