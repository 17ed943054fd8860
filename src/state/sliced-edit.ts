import type { Steps } from '../math/steps';
import { withProgress } from './long-work';

let latest: Steps<void> | null = null;

/** For an edit of the open project that the screen already shows, and that takes effect in its last step. */
export function startSlicedEdit(label: string, steps: Steps<void>): void {
  latest = steps;
  void withProgress(label, steps, { canCancel: false });
}

/** Runs the rest at once, before the project is read, closed or left behind without the edit. */
export function finishSlicedEdit(): void {
  while (latest) if (latest.next().done) latest = null;
}
