import { cloudOf, includedIndexes, pick, type Cloud } from '../math/cloud';
import type { Steps } from '../math/steps';
import type { Fitted } from './answer';
import type { FitFailure, Shot } from './fit';
import { LIMITS } from './limits';
import type { Setting } from './model';
import { isLine } from './shape-checks';
import { sortShots, type Failed, type Sorted } from './sort-shots';
import { hasOffsets, ontoSurface, reachesPastAxis } from './target-offsets';

export interface Solution {
  readonly choice: Sorted['choice'];
  /** Every shot, moved from its target onto the surface. */
  readonly cloud: Cloud;
  readonly used: readonly number[];
  readonly suspects: readonly Failed[];
  readonly setAside: readonly Failed[];
  /** The fit of the used shots; that of the sound ones; and that again, with no radius held. */
  readonly whole: Fitted;
  readonly sound: Fitted;
  readonly unheld: Fitted;
}

/** Beyond this, float64 no longer holds a coordinate to a thousandth. */
const MAX_COORDINATE = 1e12;

function inRange({ x, y, z, count }: Cloud): boolean {
  const most = MAX_COORDINATE * MAX_COORDINATE;
  for (let i = 0; i < count; i++) if (!(x[i] * x[i] + y[i] * y[i] + z[i] * z[i] < most)) return false;
  return true;
}

/** Both lists ascend. */
function without(indexes: readonly number[], failed: readonly Failed[]): readonly number[] {
  let next = 0;
  return failed.length === 0 ? indexes : indexes.filter((index) => index !== failed[next]?.index || !++next);
}

/** The included shots less some of those that failed, fitted freely and as asked. Null where that does not settle. */
function* fitWithout(
  all: Cloud,
  included: readonly number[],
  left: readonly Failed[],
  sorted: Sorted,
  { options, context }: Setting,
) {
  const { choice, screening } = sorted;
  const { model, start = null } = choice;
  const { method } = options;
  const { side } = context;
  // A cone has every radius somewhere.
  const heldRadius = model.shape === 'cone' ? null : options.heldRadius;
  const indexes = without(included, left);
  const cloud = pick(all, indexes);
  const spotCount = left.reduce((count, { isSpot }) => count - +isSpot, sorted.spotCount);
  const isCircle = model.shape === 'circle';
  const isAtHand =
    isCircle &&
    side === null &&
    screening?.model === model &&
    left.length === sorted.failed.length &&
    screening.coreFit.count === cloud.count;
  let free = isAtHand ? screening.coreFit : yield* model.fit(cloud, start, { side });
  // A far shot that was put back can keep the search from settling; the suspects must still be named.
  if (!free && left.length < sorted.failed.length) free = yield* model.fit(cloud, start);
  if (!free) return null;
  const unheld: Fitted = { model, cloud, fit: free, spotCount, heldRadius: null };
  if (heldRadius === null && !(isCircle && method === 'geometric')) return { indexes, unheld, asked: unheld };
  const fit = yield* model.fit(cloud, free, { method, heldRadius, side });
  return { indexes, unheld, asked: fit && { model, cloud, fit, spotCount, heldRadius } };
}

const isSetAside = ({ standing }: Failed): boolean => standing === 'far' || standing === 'offWall';

function* solveCloud(
  shots: readonly Shot[],
  cloud: Cloud,
  included: readonly number[],
  setting: Setting,
): Steps<Solution | FitFailure> {
  const { heldRadius } = setting.options;
  if (!inRange(cloud) || (heldRadius ?? 0) > MAX_COORDINATE) return 'outOfRange';
  const sorted = yield* sortShots(shots, cloud, included, setting);
  if (typeof sorted === 'string') return sorted;
  const { choice, failed } = sorted;
  const { model } = choice;
  const setAside = failed.filter(isSetAside);
  const suspects = failed.filter((shot) => !isSetAside(shot));
  const whole = yield* fitWithout(cloud, included, setAside, sorted, setting);
  const sound = suspects.length === 0 ? whole : yield* fitWithout(cloud, included, failed, sorted, setting);
  if (!whole || !sound) return model.shape === 'circle' ? 'collinear' : 'noSurface';
  const { unheld } = sound;
  const { major, minor } = unheld.fit.spread;
  if (isLine(model, unheld.fit, setting)) return 'collinear';
  // A few shots of a line can pass as the core of a circle; one far stray cannot make a line of a ring.
  if (minor < LIMITS.line.thin ** 2 * major && isLine(model, whole.unheld.fit, setting)) return 'collinear';
  // Points on a circle or a sphere lie within its radius of their centroid, on average.
  const isBounded = model.shape === 'circle' || model.shape === 'sphere';
  if (
    isBounded &&
    heldRadius !== null &&
    Math.sqrt(major + minor) > (1 + LIMITS.shapeless.along) * heldRadius
  )
    return 'heldRadiusTooSmall';
  if (!sound.asked) return 'notConverged';
  return {
    choice,
    cloud,
    used: whole.indexes,
    suspects,
    setAside,
    whole: whole.asked ?? whole.unheld,
    sound: sound.asked,
    unheld,
  };
}

/** Decides what the shots lie on and which of them do, and makes the plain fits. */
export function* solve(shots: readonly Shot[], setting: Setting): Steps<Solution | FitFailure> {
  const { options, context } = setting;
  const included = includedIndexes(shots);
  if (included.length < (context.shape === 'circle' ? 3 : LIMITS.leastOnSurface)) return 'tooFewPoints';
  if (!hasOffsets(shots, options)) return yield* solveCloud(shots, cloudOf(shots), included, setting);

  const onTargets = { ...setting, options: { ...options, heldRadius: null, accuracy: null } };
  let solution = yield* solveCloud(shots, cloudOf(shots), included, onTargets);
  if (typeof solution !== 'string' && reachesPastAxis(shots, solution.sound.fit.radius, options))
    return 'offsetTooLarge';
  // Offsets that differ from shot to shot bend the first fit, and with it the directions that they are applied in.
  for (let round = 0; round < 2 && typeof solution !== 'string'; round++)
    solution = yield* solveCloud(shots, ontoSurface(shots, solution.sound, options), included, setting);
  return solution;
}
