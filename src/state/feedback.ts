import { writeClipboard } from '../platform/device';
import type { Statement } from '../presentation/facts';
import type { Asked } from '../presentation/words/controls';
import { EDITOR } from '../presentation/words/points';
import { copied, NOT_COPIED, workFailed } from '../presentation/words/shell';
import { put, store } from './store';

export const showToast = (message: string): void => put('toast', { message });

const noticed = new Set<string>();

/** It stands above the list of projects, and does not come back once it is dismissed. */
export function showNotice(notice: Statement): void {
  if (noticed.has(notice.detail)) return;
  noticed.add(notice.detail);
  put('notices', [...store.notices, notice]);
}

export function dismissNotice(notice: Statement): void {
  const others = store.notices.filter((other) => other !== notice);
  put('notices', others);
}

/** Resolves with the key of the choice, or null for Cancel. */
export function ask<const Key>(question: Asked<Key>): Promise<Key | null> {
  store.question?.answer(null);
  return new Promise((resolve) => {
    const answer = (key: unknown): void => {
      put('question', null);
      resolve(question.choices?.find((choice) => choice.key === key)?.key ?? null);
    };
    put('question', { ...question, answer });
  });
}

export const tell = ({ title, detail }: Asked): void => void ask({ title, detail });

/** Asks first where that would lose typed text. */
export async function leaveForm(hasTyped: boolean, leave: () => void): Promise<void> {
  if (!hasTyped || (await ask(EDITOR.discard))) leave();
}

export async function copyText(text: string, what: string): Promise<void> {
  if (await writeClipboard(text).catch(() => false)) showToast(copied(what));
  else tell(NOT_COPIED);
}

/** Resolves with undefined after a failure, which it tells in words. */
export async function reportingFailure<Result>(
  label: string,
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    tell(workFailed(label, error instanceof Error ? error.message : String(error)));
    return undefined;
  }
}
