import { emptyCloud, pick, pickFlagged, sampleIndexes, type Cloud } from '../math/cloud';
import { BATCH, type Steps } from '../math/steps';
import { nearIndexes } from './far-points';
import { emptyMarks, judge, judgeAll, type Marks, type Screening } from './judge';
import { EFFORT, LIMITS } from './limits';
import type { Figure, Model, Setting } from './model';
import { robustStart } from './robust-start';
import { hasShape, hasWideScatter, leastTestableOn } from './shape-checks';

/** The points whose flag the judgement overturns, the clearest case first while they go one at a time. */
function overturned({ core, coreFit, radialExcess, planeExcess }: Screening, flag: number): number[] {
  const found: number[] = [];
  if (flag === 0 && coreFit.count === core.length) return found;
  for (let i = 0, count = core.length; i < count; i++) {
    if (core[i] === flag && (radialExcess[i] > 1 || planeExcess[i] > 1) === (flag === 1)) found.push(i);
  }
  if (found.length < 2 || coreFit.count >= EFFORT.growsSinglyBelow) return found;
  const excess = (i: number): number => Math.max(radialExcess[i], planeExcess[i]);
  return found.sort((a, b) => (flag === 0 ? excess(a) - excess(b) : excess(b) - excess(a))).slice(0, 1);
}

/** A forward search: points join the core while they pass, then those that fail a leave-one-out test drop out. */
function* search(
  model: Model,
  cloud: Cloud,
  marks: Marks,
  start: Figure,
  setting: Setting,
): Steps<Screening | null> {
  const { core } = marks;
  // The leave-one-out test is linearised, which is too coarse at one degree of freedom: a real fit has the last word.
  const flags = cloud.count === model.unknowns.length + 2 ? [0, 1, 0] : [0, 1];
  let room: Cloud | null = null;
  for (let figure = start, stage = 0; ;) {
    const members = core.includes(0) ? pickFlagged(cloud, core, (room ??= emptyCloud(cloud.count))) : cloud;
    const fit = members.count > model.unknowns.length ? yield* model.fit(members, figure) : null;
    if (!fit) return null;
    if (cloud.count > BATCH) yield;
    const screening = judge(model, cloud, marks, fit, setting);
    let changes = overturned(screening, flags[stage]);
    while (changes.length === 0) {
      if (++stage === flags.length) return screening;
      changes = overturned(screening, flags[stage]);
    }
    for (let k = 0; k < changes.length; k++) core[changes[k]] = 1 - flags[stage];
    figure = fit;
  }
}

/** The search from a core of about this share of the points. A large cloud starts from the search of a sample. */
export function* screenFrom(
  model: Model,
  cloud: Cloud,
  coreSize: (count: number) => number,
  setting: Setting,
): Steps<Screening | null> {
  if (cloud.count > EFFORT.sample) {
    const sample = yield* screenFrom(
      model,
      pick(cloud, sampleIndexes(cloud.count, EFFORT.sample)),
      coreSize,
      setting,
    );
    if (!sample) return null;
    yield;
    return yield* search(
      model,
      cloud,
      judgeAll(model, cloud, sample.coreFit, setting),
      sample.coreFit,
      setting,
    );
  }
  const start = yield* robustStart(model, cloud, coreSize(cloud.count), setting);
  if (!start) return null;
  const marks = emptyMarks(cloud.count);
  start.members.forEach((index) => (marks.core[index] = 1));
  return yield* search(model, cloud, marks, start.figure, setting);
}

/**
 * Tests different positions, each against a fit without it. Null when they are too few, or their core is
 * itself no such shape, and so no yardstick for the others.
 */
export function* screen(model: Model, cloud: Cloud, setting: Setting): Steps<Screening | null> {
  const least = leastTestableOn(model);
  const overHalf = (count: number): number => (count + model.unknowns.length + 1) >> 1;
  const bareMajority = (count: number): number => Math.max(least, (count >> 1) + 1);
  const isTight = (found: Screening | null): boolean =>
    found !== null &&
    hasShape(model, found.coreFit, setting) &&
    !hasWideScatter(model, found.coreFit, setting);
  let found: Screening | null = null;
  if (cloud.count >= least) {
    found = yield* screenFrom(model, cloud, overHalf, setting);
    // A smaller core raises more false alarms, so it is the second try: six shots and four stations need it.
    if (
      !isTight(found) &&
      cloud.count <= EFFORT.sample &&
      bareMajority(cloud.count) < overHalf(cloud.count)
    ) {
      const ofFewer = yield* screenFrom(model, cloud, bareMajority, setting);
      if (isTight(ofFewer)) return ofFewer;
    }
  } else if (cloud.count > LIMITS.leastOnSurface) {
    // Too few to test each other, but enough to show that a far station is not one of them.
    const near = nearIndexes(cloud).length;
    if (near >= LIMITS.leastOnSurface && near < cloud.count)
      found = yield* screenFrom(model, cloud, () => near, setting);
  }
  return found && hasShape(model, found.coreFit, setting) ? found : null;
}
