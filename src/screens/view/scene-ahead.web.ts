import { useFocusEffect } from 'expo-router';
import { store } from '../../state/store';
import { loadWebSkia } from './load-web-skia';

const PAUSE_MS = 1500;
const BETWEEN_STEPS_MS = 50;
const INPUTS = ['pointerdown', 'touchmove', 'wheel', 'keydown'];

const preparation = (async function* (): AsyncGenerator<void> {
  yield* (await loadWebSkia()).rehearse();
})();

/** Takes a step only while the user leaves the page alone and waits for nothing. Gives the way to stop. */
function prepareWhileUntouched(): () => void {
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
      if (Date.now() - touchedAt >= PAUSE_MS && (await preparation.next()).done) return;
    }
  }
  // Nobody has asked for the view yet. If Skia cannot start, opening it says so.
  takeSteps().catch(() => undefined);
  return () => listening.abort();
}

/** Starts Skia while the user reads a result. */
export function useSceneAhead(): void {
  useFocusEffect(prepareWhileUntouched);
}
