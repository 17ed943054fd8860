import { buildAppFactory } from './app-factory';
import { checkJournal } from './model';
import { play } from './play';
import { createRelauncher } from './relaunch';
import { randomSequence } from './sequence';

const QUICK_SHARE = 70;
const SEQUENCES = Number(process.env.STORAGE_SEQUENCES ?? QUICK_SHARE);
const FIRST_SEED = Number(process.env.STORAGE_FIRST_SEED ?? 0);

async function checkSequence(createApp, seed, met) {
  const sequence = randomSequence(seed);
  const relaunch = createRelauncher(createApp);
  async function check(fault, faultAt) {
    try {
      const { journal, bytesBeforeWrites } = await play(createApp, sequence, fault, faultAt);
      await checkJournal(sequence.start, journal, relaunch, met);
      return bytesBeforeWrites;
    } catch (error) {
      const steps = sequence.steps.map(({ name, place }) => `${name} in tab ${place + 1}`).join(', ');
      const where = `Seed ${seed}, ${fault ? `${fault} at write ${faultAt}` : 'no fault'}`;
      throw new Error(`${where}: ${steps}\n\n${error.message}`, { cause: error });
    }
  }
  const bytesBeforeWrites = await check();
  // Every play is checked for a kill after each of its writes. This one also goes on working after a kill.
  await check('kill', seed % bytesBeforeWrites.length);
  for (const [at, bytes] of bytesBeforeWrites.entries()) {
    await check('failedWrite', at);
    // After a write that took no room, the disk would be full at the same size, and the play the same.
    if (bytes !== bytesBeforeWrites[at - 1]) await check('fullDisk', at);
  }
}

it(
  'leaves every project whole after a kill, a failed write or a full disk at any write, in one tab or two',
  async () => {
    const createApp = await buildAppFactory();
    const met = new Set();
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEQUENCES; seed++)
      await checkSequence(createApp, seed, met);
    // A few seeds that are played again to trace a failure need not meet everything.
    if (FIRST_SEED === 0 && SEQUENCES >= QUICK_SHARE)
      expect([...met].sort()).toEqual([
        'a copy after a clash',
        'a project of release 1.1.0 that is saved anew',
        'a refused delete',
        'a saved result of several rings',
        'a tab that follows another',
        'long work that ends behind other actions',
      ]);
  },
  60_000 + 5000 * SEQUENCES,
);
