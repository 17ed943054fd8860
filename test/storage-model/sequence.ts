import { seededRandom } from '../../src/math/random';
import { bytesIn } from '../limited-store';
import { valuesV1 } from '../version-1';
import { NO_TIME } from './tab';
import { ACTIONS } from './user-actions';

const LENGTH = 10;
const WEIGHTS = {
  type: 3,
  toggle: 2,
  compute: 2,
  setOut: 3,
  open: 2,
  delete: 2,
  close: 4,
  crash: 2,
  undo: 0,
  cancel: 0,
};
const NAMES = Object.keys(ACTIONS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name));
/** These do something only soon after another action. */
const FOLLOW_UPS = { clear: 'undo', importPoints: 'undo', compute: 'cancel' };
/** In 0 ms long work ends, in 20 a tap is saved, and in 600 typing is. */
const PAUSES_MS = [NO_TIME, NO_TIME, NO_TIME, 0, 20, 600];

/** Those that are quick to fit, as every launch of every play fits them again. */
const OLD_PROJECTS = [
  'empty',
  'uncomputed',
  'stale',
  'tank',
  'north-first-feet',
  'three-a-ring',
  'by-hand',
  'ring-gone',
];
/** Less than a first save in the new format adds, or enough for a few. */
const ROOM_LEFT = [0, 100, 400, 1500];

/** A third of the seeds start empty, a third on what release 1.1.0 left, and a third on that with little room. */
function startOf(seed, oneOf) {
  if (seed % 3 === 0) return { ids: [], values: new Map() };
  const ids = [...new Set([oneOf(OLD_PROJECTS), oneOf(OLD_PROJECTS), oneOf(OLD_PROJECTS)])];
  const values = valuesV1(ids);
  return { ids, values, totalBytes: seed % 3 === 2 ? bytesIn(values) + oneOf(ROOM_LEFT) : undefined };
}

export function randomSequence(seed) {
  const random = seededRandom(seed);
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const hasTwoTabs = random() < 0.6;
  const start = startOf(seed, oneOf);
  const followUps = [];
  let place = 0;
  const steps = Array.from({ length: LENGTH }, (_, step) => {
    const changesTab = hasTwoTabs && step > 0 && random() < 0.4;
    if (changesTab) place = 1 - place;
    const followUp = random() < 0.4 && (changesTab && place in followUps ? 'comeBack' : followUps[place]);
    const name = step === 0 && start.ids.length === 0 ? 'create' : followUp || oneOf(NAMES);
    followUps[place] = followUp ? null : (FOLLOW_UPS[name] ?? followUps[place]);
    return { name, place, act: ACTIONS[name](random), pauseMs: step === 0 ? 600 : oneOf(PAUSES_MS) };
  });
  return { start, steps };
}
