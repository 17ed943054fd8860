import type { Project } from '../project/project';
import { put, store, type Undo } from './store';

/** By project, so that a look at another one does not cost the Undo. */
const offers = new Map<string, { readonly editedAt: string; readonly undo: Undo }>();

/** Null once the project has changed again, here or in another tab. */
export function undoFor({ id, updatedAt }: Project): Undo | null {
  const offer = offers.get(id);
  return offer?.editedAt === updatedAt ? offer.undo : null;
}

/** For the edit that the open project has just had. */
export function offerUndo(message: string, takeBack: () => void): void {
  if (!store.project) return;
  const undo: Undo = { message, run: () => void (store.undo === undo && takeBack()) };
  offers.set(store.project.id, { editedAt: store.project.updatedAt, undo });
  put('undo', undo);
}

export function withdrawUndo(): void {
  if (store.project) offers.delete(store.project.id);
  put('undo', null);
}
