import type { Steps } from '../math/steps';
import { reportingFailure } from './feedback';
import { put, store, type Progress } from './store';

/** Work that ends within this time shows nothing, and ends in the tap that began it. */
const UNNOTICED_MS = 80;
const SLICE_MS = 30;

let running: readonly Progress[] = [];

function show(works: readonly Progress[]): void {
  running = works;
  if (store.progress !== (works[0] ?? null)) put('progress', works[0] ?? null);
}

async function showing<Result>(progress: Progress, work: () => Promise<Result>): Promise<Result> {
  show([...running, progress]);
  try {
    return await work();
  } finally {
    show(running.filter((each) => each !== progress));
  }
}

export const whileWaiting = <Result>(label: string, pending: Promise<Result>): Promise<Result | undefined> =>
  reportingFailure(label, () => showing({ label, cancel: null }, () => pending));

function advance<Result>(steps: Steps<Result>, milliseconds: number): IteratorResult<void, Result> {
  const until = Date.now() + milliseconds;
  let step = steps.next();
  while (!step.done && Date.now() < until) step = steps.next();
  return step;
}

/**
 * Runs work in slices under a progress card, so that the screen goes on drawing and takes touches.
 * Resolves with undefined if it is cancelled or fails.
 */
export function withProgress<Result>(
  label: string,
  steps: Steps<Result>,
  { canCancel } = { canCancel: true },
): Promise<Result | undefined> {
  return reportingFailure(label, async () => {
    let step = advance(steps, UNNOTICED_MS);
    if (step.done) return step.value;
    let isCancelled = false;
    return showing({ label, cancel: canCancel ? () => void (isCancelled = true) : null }, async () => {
      while (!step.done) {
        await new Promise((resolve) => setTimeout(resolve));
        if (isCancelled) return undefined;
        step = advance(steps, SLICE_MS);
      }
      return step.value;
    });
  });
}

/**
 * Runs work that waits for a file, under a progress card that tells how far it is. The work asks `goOn`
 * between its parts, which gives false once it is cancelled.
 */
export function withShareDone<Result>(
  labelAt: (share: number) => string,
  work: (goOn: (share: number) => Promise<boolean>) => Promise<Result>,
): Promise<Result> {
  let isCancelled = false;
  let progress: Progress = { label: labelAt(0), cancel: () => void (isCancelled = true) };
  let drawnAt = Date.now();
  show([...running, progress]);
  async function goOn(share: number): Promise<boolean> {
    if (Date.now() - drawnAt >= SLICE_MS) {
      const shown = progress;
      progress = { ...shown, label: labelAt(share) };
      show(running.map((each) => (each === shown ? progress : each)));
      await new Promise((resolve) => setTimeout(resolve));
      drawnAt = Date.now();
    }
    return !isCancelled;
  }
  return work(goOn).finally(() => show(running.filter((each) => each !== progress)));
}
