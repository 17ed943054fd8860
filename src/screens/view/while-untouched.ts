import { store } from '../../state/store';

const PAUSE_MS = 1500;
const BETWEEN_STEPS_MS = 50;
const INPUTS = ['pointerdown', 'touchmove', 'wheel', 'keydown'];

/** Takes steps only while the user leaves the page alone and waits for nothing. Gives the way to stop. */
export function whileUntouched(steps: AsyncIterator<void>): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  let touchedAt = Date.now();
  for (const input of INPUTS)
    addEventListener(input, () => (touchedAt = Date.now()), { capture: true, passive: true, signal });

  async function takeSteps(): Promise<void> {
    for (;;) {
      await new Promise((resolve) => setTimeout(resolve, BETWEEN_STEPS_MS));
      if (signal.aborted) return;
      if (store.progress) touchedAt = Date.now();
      if (Date.now() - touchedAt >= PAUSE_MS && (await steps.next()).done) return;
    }
  }
  // Nobody has asked for this work yet. Whoever does will meet its failure.
  takeSteps().catch(() => undefined);
  return () => listening.abort();
}
