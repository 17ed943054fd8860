import { pick, type Cloud } from '../math/cloud';
import { indexesWhere, sampleIndexes } from '../math/indexes';
import { minBy } from '../math/lists';
import { isWorthAStep, type Steps } from '../math/steps';
import { adjust, type Task } from './adjust';
import { excessOf, judge, judgeAll, type Screening } from './judge';
import { EFFORT, LIMITS } from './limits';
import type { Figure, Model } from './model';
import { startOfCircle, startOfSurface } from './robust-start';
import { hasShape, isShapeless, isTight } from './shape-checks';
import { nearIndexes } from './spots';

type Search = Steps<Screening | null>;

export const leastTestableOn = ({ shape }: Model): number =>
  shape === 'circle' ? LIMITS.leastTestable : LIMITS.leastTestableOnSurface;

/** The points whose flag the judgement overturns, of which a small core takes only the clearest. */
function overturned(screening: Screening, flag: number): number[] {
  const { core, fit, radialExcess, planeExcess } = screening;
  const found: number[] = [];
  for (let i = 0, count = flag === 0 && fit.count === core.length ? 0 : core.length; i < count; i++) {
    if (core[i] === flag && (radialExcess[i] > 1 || planeExcess[i] > 1) === (flag === 1)) found.push(i);
  }
  if (found.length < 2 || fit.count >= EFFORT.growsSinglyBelow) return found;
  const farWithin = found.filter((i) => excessOf(screening, i) * LIMITS.clearly ** 2 < 1);
  if (farWithin.length > 0) return farWithin;
  return [found.sort((a, b) => (1 - 2 * flag) * (excessOf(screening, a) - excessOf(screening, b)))[0]];
}

/** A forward search: points join the core while they pass, then those that fail a leave-one-out test drop out. */
export function* search({ model, cloud, setting }: Task, core: Uint8Array, start: Figure): Search {
  // The leave-one-out test is linearised, which is too coarse at one degree of freedom: a real fit has the last word.
  const flags = cloud.count === model.unknowns.length + 2 ? [0, 1, 0] : [0, 1];
  for (let figure = start, stage = 0; ;) {
    const members = { model, cloud: core.includes(0) ? pick(cloud, indexesWhere(core, 1)) : cloud, setting };
    if (isWorthAStep(cloud)) yield;
    const fit = members.cloud.count > model.unknowns.length ? yield* adjust(members, figure) : null;
    if (!fit) return null;
    if (isWorthAStep(cloud)) yield;
    const screening = judge(cloud, core, fit);
    let changes = overturned(screening, flags[stage]);
    while (changes.length === 0) {
      if (++stage === flags.length) return screening;
      changes = overturned(screening, flags[stage]);
    }
    for (let k = 0; k < changes.length; k++) core[changes[k]] = 1 - flags[stage];
    figure = fit;
  }
}

function* searchFromCore(task: Task, size: number, hopeless = Infinity): Search {
  const start =
    task.model.shape === 'circle' ? startOfCircle(task, size, hopeless) : yield* startOfSurface(task, size);
  const core = new Uint8Array(task.cloud.count);
  start?.members.forEach((index) => (core[index] = 1));
  return start ? yield* search(task, core, start.figure) : null;
}

/** The search from a robust core of this size. A large cloud starts from what passes against a sample's fit. */
export function* screenFrom(task: Task, coreSize: (count: number) => number, hopeless = Infinity): Search {
  const { cloud } = task;
  if (cloud.count <= EFFORT.sample) return yield* searchFromCore(task, coreSize(cloud.count));
  const sample = pick(cloud, sampleIndexes(cloud.count, EFFORT.sample));
  const found = yield* searchFromCore({ ...task, cloud: sample }, coreSize(sample.count), hopeless);
  yield;
  if (!found || found.fit.scatter > hopeless || isShapeless(found.fit, 2)) return null;
  return yield* search(task, judgeAll(cloud, found.fit).core, found.fit);
}

/**
 * Tests different positions, each against a fit without it. Null when they are too few, or their core is
 * itself no such shape, and so no yardstick for the others.
 */
export function* screen(task: Task): Search {
  const { model, cloud } = task;
  const least = leastTestableOn(model);
  const overHalf = (count: number): number => (count + model.unknowns.length + 1) >> 1;
  const majority = Math.max(least, (cloud.count >> 1) + 1);
  let found = cloud.count < least ? null : yield* screenFrom(task, overHalf);
  if (found && isTight(found.fit)) return found;
  if (cloud.count <= EFFORT.sample && majority < overHalf(cloud.count)) {
    // A smaller core raises more false alarms, so it is the second try: six shots and four stations need it.
    const ofFewer = yield* screenFrom(task, () => majority);
    if (ofFewer && isTight(ofFewer.fit)) return ofFewer;
  } else if (cloud.count < least && cloud.count > LIMITS.leastOnSurface) {
    // Too few to test each other, but enough to show that a far station is not one of them.
    const near = nearIndexes(cloud).length;
    if (near >= LIMITS.leastOnSurface && near < cloud.count) found = yield* screenFrom(task, () => near);
  }
  return found && hasShape(found.fit) ? found : null;
}

/** A rough spot fails together with its repeats. A bad shot is twice as far out as any other, or as its repeat. */
function showsBadShot({ x, y, z }: Cloud, spots: readonly number[], screening: Screening): boolean {
  const failsApart = (excess: number, other: number): boolean => excess > Math.max(1, 2 ** 2 * other);
  const excesses = screening.radialExcess.map((_, i) => excessOf(screening, i));
  const [worst, next] = excesses.slice().sort().reverse();
  return excesses.some((own, i) => {
    const gap = (k: number): number => (x[i] - x[k]) ** 2 + (y[i] - y[k]) ** 2 + (z[i] - z[k]) ** 2;
    const ofSpot = excesses[minBy(spots, gap)];
    return failsApart(worst, next) || failsApart(own, ofSpot) || failsApart(ofSpot, own);
  });
}

/** Extends the screening of the points at `spots` to the whole cloud, so that a bad repeat is named too. */
export function* screenRepeats(task: Task, spots: readonly number[], ofSpots: Screening | null): Search {
  const { cloud } = task;
  const ofShots = yield* screen(task);
  if (ofShots && showsBadShot(cloud, spots, ofShots)) return ofShots;
  if (!ofSpots) return null;
  const all = judgeAll(cloud, ofSpots.fit);
  // A second row on a wall is off the plane of the first, and no worse for that.
  const isSecondRow =
    cloud.count - spots.length >= LIMITS.mostSuspects * cloud.count &&
    [ofShots, ofSpots].every((screening) => screening?.core.every(Boolean)) &&
    all.radialExcess.every((excess) => excess <= 1);
  if (isSecondRow) return ofShots;
  for (const marks of ['core', 'radialExcess', 'planeExcess'] as const)
    spots.forEach((index, spot) => (all[marks][index] = ofSpots[marks][spot]));
  return all;
}
