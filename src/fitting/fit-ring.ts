import { atOnce, type Steps } from '../math/steps';
import { choosePlane, isMostlySuspect, type PlaneChoice } from './choose-plane';
import {
  allIndexes,
  cloudOf,
  decimalResolution,
  distinctPositions,
  includedIndexes,
  pick,
  type Cloud,
} from '../math/cloud';
import { describeFit, type Solution } from './describe-fit';
import { fitCircle } from './fit-circle';
import { screenRepeats } from './repeats';
import type { FitContext, FitFailure, FitOptions, FitOutcome, Shot } from './ring-fit';
import { isLine, isShapeless } from './shape-checks';
import { spotIndexes } from './spots';
import { LEAST_TESTABLE } from './suspects';
import { hasOffsets, ontoSurface, reachesPastAxis } from './target-offsets';

/** Beyond this, float64 no longer holds a coordinate to a thousandth. */
const MAX_COORDINATE = 1e12;
// Points on a circle lie within its radius of their centroid, on average.
const HELD_RADIUS_SLACK = 1.1;
const OFFSET_ROUNDS = 2;

function inRange({ x, y, z, count }: Cloud): boolean {
  for (let i = 0; i < count; i++) {
    if (!(x[i] * x[i] + y[i] * y[i] + z[i] * z[i] < MAX_COORDINATE * MAX_COORDINATE)) return false;
  }
  return true;
}

/** A core that is itself no circle, such as many shots of one spot, is no yardstick for the other points. */
const trusted = (choice: PlaneChoice): PlaneChoice =>
  choice.screening && isShapeless(choice.screening.coreFit) ? { ...choice, screening: null } : choice;

/** Two tight bunches may be the ends of a thin pipe, and are left for the fit to judge. */
function spotsOfRing(positions: Cloud): number[] {
  const spots = spotIndexes(positions);
  return spots.length < 3 ? allIndexes(positions.count) : spots;
}

function* choosePlaneBySpots(
  positions: Cloud,
  spots: readonly number[],
  ...rest: [options: FitOptions, preferLevel: boolean, decimalStep: number]
): Steps<PlaneChoice> {
  // Where the spots are few, their repeats at other heights help to show a plumb wall.
  if (spots.length < LEAST_TESTABLE && positions.count >= LEAST_TESTABLE) {
    const ofShots = yield* choosePlane(positions, ...rest);
    if (ofShots.levelledFor === 'plumbWall') return { ...ofShots, screening: null };
  }
  return yield* choosePlane(pick(positions, spots), ...rest);
}

function failedAmong(core: Uint8Array, placeOf: Int32Array): number[] {
  const failed: number[] = [];
  for (let k = 0, count = placeOf.length; k < count; k++) if (core[placeOf[k]] === 0) failed.push(k);
  return failed;
}

function* solve(
  cloud: Cloud,
  used: readonly number[],
  options: FitOptions,
  context: FitContext,
  decimalStep: number,
): Steps<Solution | FitFailure> {
  if (!inRange(cloud) || (options.heldRadius ?? 0) > MAX_COORDINATE) return 'outOfRange';
  const included = pick(cloud, used);
  const { firsts, placeOf } = distinctPositions(included);
  if (firsts.length < 3) return 'collinear';
  const positions = pick(included, firsts);
  const spots = spotsOfRing(positions);
  const choice = trusted(
    yield* choosePlaneBySpots(positions, spots, options, context.preferLevel, decimalStep),
  );
  yield;
  const { plane, screening: ofSpots } = choice;
  const setting = {
    inPlan: (ofSpots?.coreFit.plane ?? plane) === 'level',
    decimalStep,
    accuracy: options.accuracy,
  };
  const screening = screenRepeats(positions, spots, ofSpots, setting);
  const failed = screening ? failedAmong(screening.core, placeOf) : [];
  const hasSuspects = failed.length > 0;

  const { side } = context;
  const fitOf = (indexes: readonly number[]) => {
    const points = pick(cloud, indexes);
    const plain = fitCircle(points, { plane, side });
    const isPlain = options.method === 'taubin' && options.heldRadius === null;
    return { plain, asked: isPlain ? plain : fitCircle(points, { ...options, plane, side }) };
  };
  const all = fitOf(used);
  const coreIsAtHand =
    screening?.coreFit.count === used.length - failed.length &&
    screening.coreFit.plane === plane &&
    side === null;
  const core = !hasSuspects
    ? all
    : coreIsAtHand && options.method === 'taubin' && options.heldRadius === null
      ? { plain: screening.coreFit, asked: screening.coreFit }
      : fitOf(used.filter((_, k) => screening?.core[placeOf[k]] === 1));
  const mostlySuspect = ofSpots !== null && isMostlySuspect(ofSpots);
  if (!all.plain || !core.plain || isLine(core.plain, decimalStep)) return 'collinear';
  // A few shots off a line or a spot can pass as the core of a circle; one far stray cannot make a line of a ring.
  if (
    hasSuspects &&
    core.plain.spread.minor < 1e-4 * core.plain.spread.major &&
    isLine(all.plain, decimalStep)
  )
    return 'collinear';
  const reach = Math.sqrt(core.plain.spread.major + core.plain.spread.minor);
  if (options.heldRadius !== null && reach > HELD_RADIUS_SLACK * options.heldRadius)
    return 'heldRadiusTooSmall';
  if (!core.asked) return 'notConverged';
  return {
    ...choice,
    screening,
    cloud,
    used,
    failed,
    placeOf,
    decimalStep,
    spotCount: spots.length,
    // A far stray can keep the search over all points from settling; the suspects must still be named.
    fit: all.asked ?? all.plain,
    coreFit: core.asked,
    unheldCoreFit: core.plain,
    notOneCircle: mostlySuspect || isShapeless(core.plain),
  };
}

/** Fits the included shots, and tests each against a fit without it. Suspects are marked, never dropped. */
export function* fitRingInSteps(
  shots: readonly Shot[],
  options: FitOptions,
  context: FitContext,
): Steps<FitOutcome> {
  const used = includedIndexes(shots);
  if (used.length < 3) return { ok: false, failure: 'tooFewPoints' };
  const cloud = cloudOf(shots);
  const decimalStep = decimalResolution(cloud);
  const rounds = hasOffsets(shots, options) ? OFFSET_ROUNDS : 0;
  let solution = yield* solve(
    cloud,
    used,
    rounds > 0 ? { ...options, heldRadius: null, accuracy: null } : options,
    context,
    decimalStep,
  );
  if (rounds > 0 && typeof solution !== 'string' && reachesPastAxis(shots, solution.coreFit.radius, options))
    solution = 'offsetTooLarge';
  for (let round = 0; round < rounds && typeof solution !== 'string'; round++) {
    solution = yield* solve(
      ontoSurface(shots, solution.coreFit, options),
      used,
      options,
      context,
      decimalStep,
    );
  }
  return typeof solution === 'string'
    ? { ok: false, failure: solution }
    : { ok: true, fit: describeFit(solution, options) };
}

export const fitRing = atOnce(fitRingInSteps);
