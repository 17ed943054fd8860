import { subscribe } from 'valtio';
import { bytesIn, createLimitedStore } from '../limited-store';
import { createClock, createTab, KILLED, NO_TIME } from './tab';

/** What befalls one write. The disk stays full until the sequence ends, so only what frees room gets through. */
const FAULTS = {
  kill: (tab) => new Promise(() => (tab.isKilled = true)),
  failedWrite: () => Promise.reject(new Error('disk I/O error')),
  fullDisk: (_, disk) => void (disk.totalBytes = bytesIn(disk.values)),
};

function noteWhatIsShown({ store, note }) {
  let before = { project: null, summaries: null, question: null };
  const compare = () => {
    const { project, summaries, question } = store;
    if (project && project !== before.project) note('shows', project, before.project);
    if (summaries !== before.summaries) note('lists', summaries);
    if (question && question !== before.question) note('says', question);
    before = { project, summaries, question };
  };
  subscribe(store, compare, true);
}

/** Plays a sequence with a fault at the given write. Gives a journal of what was done, shown and written. */
export async function play(createApp, { start, steps }, fault, faultAt) {
  const disk = createLimitedStore(start.totalBytes, new Map(start.values));
  const clock = createClock();
  const journal = [];
  const tabs = [];
  const bytesBeforeWrites = [];

  async function launch(place) {
    const write = (method) => async (key, value) => {
      bytesBeforeWrites.push(bytesIn(disk.values));
      if (bytesBeforeWrites.length - 1 === faultAt) await FAULTS[fault](tab, disk);
      await disk[method](key, value);
      tab.note('wrote', new Map(disk.values), method === 'removeItem' ? key : null);
    };
    const device = { ...disk, setItem: write('setItem'), removeItem: write('removeItem') };
    const tab = (tabs[place] = createTab(createApp, device, clock));
    tab.note = (event, ...details) => journal.push({ tab, event, details });
    noteWhatIsShown(tab);
    await tab.finish(tab.app.startApp());
    tab.note('caughtUp', tab.store.summaries, null);
    const [newest] = tab.store.summaries;
    if (newest) await tab.finish(tab.app.loadProject(newest.id));
    return tab;
  }

  async function inTab(place, act, pauseMs) {
    try {
      const tab = tabs[place] && !tabs[place].isKilled ? tabs[place] : await launch(place);
      tab.store.question?.answer(null);
      await act(tab);
      await tab.wait(NO_TIME);
      tab.note('pauses', true);
      await tab.wait(pauseMs);
      tab.note('pauses', false);
      if (tab.isIdle() && !tab.store.saveFailure) tab.note('seemsSaved');
    } catch (error) {
      if (error !== KILLED) throw error;
    }
  }

  for (const [step, { place, act, pauseMs }] of steps.entries()) {
    clock.startStep(step);
    await inTab(place, act, pauseMs);
  }
  clock.startStep(steps.length);
  const inLivingTabs = async (act) => {
    for (const [place, tab] of tabs.entries()) if (!tab.isKilled) await inTab(place, act, Infinity);
  };
  await inLivingTabs(() => undefined);
  await inLivingTabs(async (tab) => {
    // The fault may befall the first retry.
    for (let retries = 0; retries < 2 && tab.store.saveFailure; retries++) {
      disk.totalBytes = Infinity;
      await tab.finish(tab.app.flushSaves());
    }
    tab.note('retriedWithRoom', tab.store.saveFailure);
  });
  return { journal, bytesBeforeWrites };
}
