import { router, useLocalSearchParams } from 'expo-router';
import type { Project } from '../../project/project';

type ProjectPage = 'results' | 'structure' | 'rings' | 'cylinder' | 'view' | 'export';

export const openProject = (id: string): void => router.push(`/project/${encodeURIComponent(id)}`);

/** Without a ring, the page is about the whole project. */
export function openPage(id: string, page: ProjectPage, ringKey: number | null = null): void {
  router.push(`/project/${encodeURIComponent(id)}/${page}${ringKey === null ? '' : `?ring=${ringKey}`}`);
}

export const openResult = ({ id, rings }: Project): void =>
  openPage(id, rings.length > 1 ? 'structure' : 'results');

/** Leaves whatever is open above the project's points. */
export const returnToPoints = (id: string): void => router.dismissTo(`/project/${encodeURIComponent(id)}`);

export const openSettings = (): void => router.push('/settings');
export const goHome = (): void => router.dismissTo('/');

/** A reloaded page or a link has nothing behind it, so it leads home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function useProjectRoute(): { id: string; ringKey: number | null } {
  const { id, ring } = useLocalSearchParams<{ id: string; ring?: string }>();
  return { id, ringKey: ring === undefined ? null : Number(ring) };
}
