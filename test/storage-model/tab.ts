import { setImmediate as settle } from 'node:timers/promises';
import { pickedFile } from '../picked-file';

/** A wait in which promises settle and no timer runs. */
export const NO_TIME = -1;
export const KILLED = new Error('The tab was killed');

/** One clock for all tabs. No two dates or ids are the same, and a step's own do not depend on earlier steps. */
export function createClock() {
  let time = 0;
  let ids = 0;
  return {
    startStep(step) {
      time = Date.UTC(2027, 0, 1, step);
      ids = 1000 * step;
    },
    tick: (milliseconds) => (time += milliseconds),
    newId: () => `id${++ids}`,
  };
}

/** A tab, or a launch on a phone. Its timers run only when it is told to wait. */
export function createTab(createApp, deviceStore, clock) {
  const timers = new Set();

  async function runNextTimer(within) {
    await settle();
    if (tab.isKilled) throw KILLED;
    const [timer] = [...timers].sort((a, b) => a.delay - b.delay);
    if (!timer || timer.delay > within) return false;
    timers.delete(timer);
    timer.work();
    return true;
  }

  const tab = {
    isKilled: false,
    /** How far on each look at the clock finds it: enough of this cuts any work into slices. */
    slowness: 0,
    isIdle: () => timers.size === 0,
    async wait(milliseconds) {
      while (await runNextTimer(milliseconds));
    },
    /** Sees an action through, with an answer for its question. */
    async finish(action, answer) {
      let isDone = false;
      const done = action.finally(() => (isDone = true));
      for (await settle(); !isDone; await settle()) {
        if (tab.store.question?.choices) tab.store.question.answer(answer);
        else if (!(await runNextTimer(0))) throw new Error('The action never ends');
      }
      return done;
    },
  };
  const platform = {
    deviceStore,
    newId: clock.newId,
    watchLifecycle: (events) => (tab.lifecycle = events),
    files: {
      pick: async () => pickedFile('job.txt', tab.file),
      share: async ({ content }) => void (tab.file = content),
    },
  };
  tab.app = createApp(platform, {
    Date: Object.assign(
      function () {
        return new Date(clock.tick(1));
      },
      { now: () => clock.tick(tab.slowness) },
    ),
    setTimeout(work, delay = 0) {
      const timer = { work, delay };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
  });
  tab.store = tab.app.store;
  return tab;
}
