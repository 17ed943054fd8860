import { emptyCloud, pick, type Cloud } from '../math/cloud';
import { allIndexes, without } from '../math/indexes';
import { isWorthAStep, type Steps } from '../math/steps';
import { adjust } from './adjust';
import type { FitFailure, Shot } from './fit';
import { LIMITS } from './limits';
import type { Fitted, Setting } from './model';
import { isLine } from './shape-checks';
import { sortShots, type Failed, type Sorted } from './sort-shots';
import { ontoSurface, reachesPastAxis } from './target-offsets';

export interface Solution {
  readonly sorted: Sorted;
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

type Solving = Steps<Solution | FitFailure>;
type Gathered = { cloud: Cloud; included: number[]; hasOffsets: boolean; isInRange: boolean };

/** Beyond this, float64 no longer holds a coordinate to a thousandth. */
const MAX_COORDINATE = 1e12;

/** In one pass, since reaching each shot is the slow part. */
function gather(shots: readonly Shot[], { radialOffset, normalOffset }: Setting): Gathered {
  const cloud = emptyCloud(shots.length);
  const { x, y, z, count } = cloud;
  const included = allIndexes(count);
  let taken = 0;
  let isInRange = true;
  let offsetSum = Math.hypot(radialOffset, normalOffset);
  for (let i = 0, most = MAX_COORDINATE ** 2; i < count; i++) {
    const shot = shots[i];
    const east = (x[i] = shot.x);
    const north = (y[i] = shot.y);
    const up = (z[i] = shot.z);
    if (!(east * east + north * north + up * up < most)) isInRange = false;
    if (shot.included) included[taken++] = i;
    if (shot.radialOffset || shot.normalOffset)
      offsetSum += Math.hypot(shot.radialOffset ?? 0, shot.normalOffset ?? 0);
  }
  included.length = taken;
  return { cloud, included, hasOffsets: offsetSum > 0, isInRange: isInRange && offsetSum < MAX_COORDINATE };
}

/** The included shots less some of those that failed, fitted freely and as asked. */
function* fitWithout(left: Failed[], all: Cloud, included: number[], sorted: Sorted, setting: Setting) {
  const { model, screening, untested, failed, start = null } = sorted;
  const { method } = setting;
  // A cone has every radius somewhere.
  const heldRadius = model.shape === 'cone' ? null : setting.heldRadius;
  const indexes = without(included, left);
  if (isWorthAStep(all)) yield;
  const spotCount = left.reduce((count, { isSpot }) => count - +isSpot, sorted.spots.length);
  const isCircle = model.shape === 'circle';
  const isPlainCore = isCircle && left.length === failed.length && spotCount === indexes.length;
  const known = screening?.fit ?? untested;
  const isAtHand = isPlainCore && known?.model === model && known.count === spotCount;
  const refines = heldRadius !== null || (isCircle && method === 'geometric');
  const task = isAtHand && !refines ? known : { model, cloud: pick(all, indexes), setting };
  let free = isAtHand ? known : yield* adjust(task, start, { spotCount });
  // A far shot that was put back can keep the search from settling; the suspects must still be named.
  if (!free && left.length < failed.length) free = yield* adjust(task, start);
  const asked = free && refines ? yield* adjust(task, free, { method, heldRadius, spotCount }) : free;
  return free && { indexes, free, asked };
}

function* solveCloud(shots: readonly Shot[], cloud: Cloud, included: number[], setting: Setting): Solving {
  const { heldRadius, shape } = setting;
  const sorted = yield* sortShots(cloud, included, setting);
  if (typeof sorted === 'string') return sorted;
  const { failed } = sorted;
  const stays = ({ standing, index }: Failed) =>
    standing === 'near' || standing === 'secondRing' || shots[index].kept;
  const suspects = failed.filter(stays);
  const setAside = failed.filter((shot) => !stays(shot));
  const all = yield* fitWithout(setAside, cloud, included, sorted, setting);
  const core = suspects.length === 0 ? all : yield* fitWithout(failed, cloud, included, sorted, setting);
  if (!all || !core) return shape === 'circle' ? 'collinear' : 'noSurface';
  const whole = all.asked ?? all.free;
  const { free: unheld, asked: sound } = core;
  const { major, minor } = unheld.spread;
  // A few shots of a line can pass as the core of a circle; one far stray cannot make a line of a ring.
  if (isLine(unheld) || (minor < LIMITS.line.thin ** 2 * major && isLine(all.free))) return 'collinear';
  // Points on a circle or a sphere lie within its radius of their centroid, on average.
  const reach = shape === 'circle' || shape === 'sphere' ? Math.sqrt(major + minor) : 0;
  if (heldRadius !== null && reach > (1 + LIMITS.shapeless.along) * heldRadius) return 'heldRadiusTooSmall';
  if (!sound) return 'notConverged';
  return { sorted, cloud, used: all.indexes, suspects, setAside, whole, sound, unheld };
}

/** Decides what the shots lie on and which of them do, and makes the plain fits. */
export function* solve(shots: readonly Shot[], setting: Setting): Solving {
  const { cloud, included, hasOffsets, isInRange } = gather(shots, setting);
  if (included.length < (setting.shape === 'circle' ? 3 : LIMITS.leastOnSurface)) return 'tooFewPoints';
  if (!isInRange || (setting.heldRadius ?? 0) > MAX_COORDINATE) return 'outOfRange';
  if (!hasOffsets) return yield* solveCloud(shots, cloud, included, setting);
  let solution = yield* solveCloud(shots, cloud, included, { ...setting, heldRadius: null, accuracy: null });
  // Offsets that differ from shot to shot bend the first fit, and with it the directions that they are applied in.
  for (let round = 0; round < 2 && typeof solution !== 'string'; round++) {
    if (round === 0 && reachesPastAxis(shots, solution.sound.radius, setting)) return 'offsetTooLarge';
    solution = yield* solveCloud(shots, ontoSurface(shots, solution.sound), included, setting);
  }
  return solution;
}
