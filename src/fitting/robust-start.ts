import { allIndexes, pick, type Cloud } from '../math/cloud';
import { seededRandom } from '../math/random';
import type { Steps } from '../math/steps';
import { nearIndexes } from './far-points';
import { placementScratch, type CircleFit } from './fit-circle';
import { EFFORT, LIMITS } from './limits';
import type { Figure, Model, Setting } from './model';
import { ordinaryNoise, scatterOf } from './shape-checks';
import { spreadOut } from './shapes/axis';

/** A figure, the points that are nearest to it, and the sum of their squared distances. */
interface Core {
  readonly figure: Figure;
  readonly members: readonly number[];
  readonly sum: number;
}

const smallest = (values: readonly number[], count: number): number[] =>
  allIndexes(values.length)
    .sort((a, b) => values[a] - values[b])
    .slice(0, count);

function coreAround(model: Model, cloud: Cloud, figure: Figure, kept: number): Core {
  const { radial, outOfPlane } = model.place(cloud, figure, placementScratch(cloud.count));
  const squares: number[] = [];
  for (let i = 0; i < cloud.count; i++)
    squares[i] = radial[i] * radial[i] + (model.isRing ? outOfPlane[i] * outOfPlane[i] : 0);
  const members = smallest(squares, kept);
  return { figure, members, sum: members.reduce((sum, i) => sum + squares[i], 0) };
}

/** The different surfaces that these starts lead to, the best first. */
export function* minimaFrom(model: Model, cloud: Cloud, starts: readonly Figure[]): Steps<CircleFit[]> {
  const found: CircleFit[] = [];
  for (const start of starts) {
    const fit = yield* model.fit(cloud, start);
    if (fit) found.push(fit);
  }
  found.sort((a, b) => a.radialSquares - b.radialSquares);
  return spreadOut(found, LIMITS.sameAxisDeg, Infinity);
}

/** Fits again and again to the points that are nearest, so that many bad shots lose their pull together. */
function* tightened(model: Model, cloud: Cloud, start: Figure, kept: number): Steps<Core> {
  let core = coreAround(model, cloud, start, kept);
  for (;;) {
    const fit = yield* model.fit(pick(cloud, core.members), core.figure);
    const next = fit ? coreAround(model, cloud, fit, kept) : core;
    if (!(next.sum < core.sum / 2)) return next;
    core = next;
  }
}

/** Fits of a few points each, any of which may be free of the bad ones. */
function* fitsOfHandfuls(model: Model, cloud: Cloud): Steps<Figure[]> {
  const random = seededRandom(cloud.count);
  const size = model.unknowns.length + 2;
  const fits: Figure[] = [];
  for (let draw = 0; draw < EFFORT.handfuls && size < cloud.count; draw++) {
    const handful = pick(cloud, smallest(allIndexes(cloud.count).map(random), size));
    fits.push(...(yield* minimaFrom(model, handful, model.starts(handful, size))).slice(0, 1));
  }
  return fits;
}

/** The figure with the least sum of its `kept` smallest squares (after Rousseeuw). Null where nothing fits. */
export function* robustStart(model: Model, cloud: Cloud, kept: number, setting: Setting): Steps<Core | null> {
  if (model.shape === 'circle') {
    // Three points fix a circle, so its own start has already tried enough of them.
    const start = model.starts(cloud, kept)[0];
    return start ? coreAround(model, cloud, start, kept) : null;
  }
  const nearOnes = nearIndexes(cloud);
  const near = nearOnes.length < kept ? cloud : pick(cloud, nearOnes);
  const guesses = model.starts(near, kept);
  const minima = yield* minimaFrom(model, near, guesses);
  const fitsAll = minima.length > 0 && scatterOf(model, minima[0]) <= ordinaryNoise(setting);
  const starts = fitsAll ? [minima[0]] : [...minima, ...guesses, ...(yield* fitsOfHandfuls(model, near))];
  let best: Core | null = null;
  for (const start of starts) {
    const core = yield* tightened(model, cloud, start, kept);
    if (core.sum < (best?.sum ?? Infinity)) best = core;
  }
  return best;
}
