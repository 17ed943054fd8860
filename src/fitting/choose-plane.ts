import type { Cloud } from '../math/cloud';
import { indexesWhere } from '../math/indexes';
import { quadraticForm } from '../math/linear-solve';
import { isWorthAStep, type Steps } from '../math/steps';
import { t95, tQuantile } from '../math/student';
import { distance } from '../math/vector';
import { circleFor, type Task } from './adjust';
import { answerOf } from './answer';
import type { Fit } from './fit';
import { planeSigma } from './fit-circle';
import { alternativeTo } from './intervals';
import type { Screening } from './judge';
import { LIMITS } from './limits';
import type { Figure, Fitted, Model, Setting } from './model';
import { hasShape, isLine, isSteep, isTight } from './shape-checks';
import { RING, VERTICAL_RING, WALL } from './shapes/circle';
import { screen } from './suspects';
import { chanceOf } from './weigh';

/** What the spots are taken to lie on, and which of them do. */
export interface Choice {
  readonly model: Model;
  /** Null where the points could not be tested. */
  readonly screening: Screening | null;
  /** The fit of those that could not, if one was made. */
  readonly untested?: Fitted | null;
  readonly start?: Figure;
  readonly levelledFor?: Fit['levelledFor'];
  readonly rival?: { readonly fit: Fitted; readonly chance: number };
}

function* tried(task: Task, levelledFor: Fit['levelledFor'] = null): Steps<Choice> {
  const screening = yield* screen(task);
  return { model: task.model, screening, untested: screening ? null : circleFor(task), levelledFor };
}

/** The fit of what passed the suspect test, or of all where none could be made. Null if it has no shape. */
const soundFit = ({ screening, untested }: Choice): Fitted | null =>
  screening?.fit ?? (untested && hasShape(untested) ? untested : null);

const slopeOf = ({ normal }: Fitted): number => Math.hypot(normal.x, normal.y);
const noiseOf = ({ scatter, resolution }: Fitted): number => Math.max(scatter, resolution);
const isFlat = (fit: Fitted, noise = noiseOf(fit)): boolean =>
  planeSigma(fit) <= Math.max(LIMITS.clearly * noise, LIMITS.flat * fit.radius);

/** So near to level that the ring looks the same in plan. */
function looksLevel(fit: Fitted): boolean {
  const change = fit.radius * (1 - Math.abs(fit.normal.z)) + slopeOf(fit) * planeSigma(fit);
  return isFlat(fit) && change <= noiseOf(fit) / Math.sqrt(fit.count);
}

/** The tilt is beyond luck. Few heights prove hardly any, so they borrow from the scatter in the plane. */
function showsTilt(fit: Fitted): boolean {
  const { cofactors, u, v, radius, count } = fit;
  if (count < 4 || !cofactors) return false;
  const scatter = Math.max(planeSigma(fit), Math.hypot(planeSigma(fit), noiseOf(fit)) * Math.SQRT1_2);
  const doubt = scatter * Math.sqrt(quadraticForm(cofactors, [u.z, v.z, 0]));
  return radius * slopeOf(fit) ** 2 > tQuantile(LIMITS.luck, 2 * (count - 3)) * doubt;
}

/** Seen from above, a steep line is too short to look thin. A thin upright pipe shows its bend there. */
function isSteepLine(wall: Fitted): boolean {
  if (wall.count >= LIMITS.leastTestable && wall.spread.minor > (LIMITS.clearly * wall.scatter) ** 2)
    return false;
  const inSpace = circleFor({ ...wall, model: RING });
  return !inSpace || isLine(inSpace);
}

/** Four shots cannot be tested, so three at one level and a fourth off it may be a rim with a wrong height. */
function mayBeRim({ cloud, count, radius }: Fitted): boolean {
  const [first, second, third, fourth] = cloud.z.slice(0, 4).sort();
  return count === 4 && Math.min(third - first, fourth - second) < LIMITS.flat * radius;
}

/**
 * Whether to fit sound points as a plumb wall, and the chance of one. Uneven heights hint at a wall, and so do
 * shots that only a wall explains; `onWallOnly` is their share.
 */
function weighWall(ring: Fitted, wall: Fitted, onWallOnly: number): { isWall: boolean; chance: number } {
  const { wallOdds } = ring.setting;
  const { strong, slight } = LIMITS.odds;
  if (ring.count === 3) return { isWall: wallOdds > 1, chance: 0 };
  if (wallOdds === 1 && mayBeRim(ring)) return { isWall: false, chance: 0.5 };
  const liesInPlane =
    onWallOnly <= LIMITS.mostSuspects && isFlat(ring, Math.min(noiseOf(ring), noiseOf(wall)));
  const odds = liesInPlane ? wallOdds : strong * wallOdds;
  const hints =
    +(onWallOnly > 0) + +(ring.count >= LIMITS.leastTestable && planeSigma(ring) > 2 * noiseOf(ring));
  // Long odds need no weighing unless the ring fits better by nearly as much.
  const isSettled = (noiseOf(wall) / noiseOf(ring)) ** (ring.count - 3) <= odds * LIMITS.stillPossible;
  const chance = odds > 1 && isSettled ? 1 : chanceOf(wall, ring, odds * slight ** hints);
  // Where the two agree, the free plane can stay, and with it the tilt of a settled rim.
  const apart = Math.max(distance(ring.center, wall.center), Math.abs(ring.radius - wall.radius));
  if (apart <= (t95(ring.count - 3) * noiseOf(ring)) / Math.sqrt(ring.count))
    return { isWall: !liesInPlane || (wallOdds > 1 && !showsTilt(ring)), chance };
  if (odds > 1 || chance > 1 - LIMITS.stillPossible) return { isWall: chance > 0.5, chance };
  // Points in a plane keep it while it is possible, unless the wall is likelier and the user will be asked.
  const isLikelier = ring.count >= LIMITS.leastTestable && chance > slight * (1 - chance);
  return { isWall: isLikelier && alternativeTo(answerOf(wall), answerOf(ring)) !== null, chance };
}

/** Settles the plane and the suspect test together, since each depends on the other. Positions are all different. */
export function* choosePlane(cloud: Cloud, setting: Setting): Steps<Choice> {
  const { plane, liesOn, wallOdds } = setting;
  const asRing = yield* tried({ model: RING, cloud, setting });
  if (plane === 'vertical') return { ...asRing, model: VERTICAL_RING };
  if (plane === 'auto' ? liesOn === 'ring' : plane === 'free') return asRing;

  const { screening } = asRing;
  const ring = soundFit(asRing);
  const suspects = screening && screening.fit.count < cloud.count ? indexesWhere(screening.core, 0) : [];
  const offPlane = suspects.filter((i) => screening && screening.radialExcess[i] <= 1);
  const mostSuspects = LIMITS.mostSuspects * cloud.count;
  // A few shots off a ring's plane are wrong heights. Many that are right in plan are on its wall.
  const makeAWall = (count: number): boolean =>
    2 * count > suspects.length && (count >= LIMITS.leastTestable || count > mostSuspects);
  const isLevelRing = ring !== null && looksLevel(ring) && !makeAWall(offPlane.length);
  if (plane === 'auto' && isLevelRing && (wallOdds === 1 || showsTilt(ring))) return asRing;
  const isSteepRing = ring && isSteep(ring) && isTight(ring) && suspects.length <= mostSuspects;
  if (plane === 'auto' && isSteepRing && wallOdds === 1) return asRing;

  const levelledFor = plane === 'level' ? null : wallOdds > 1 ? 'structure' : 'plumbWall';
  const isFarOff = (i: number): boolean =>
    isLevelRing && Math.abs(cloud.z[i] - ring.center.z) > LIMITS.shapeless.along * ring.radius;
  if ((isLevelRing && suspects.length === 0) || offPlane.some(isFarOff))
    return { model: WALL, screening, levelledFor };
  if (isWorthAStep(cloud)) yield;
  const asWall = yield* tried({ model: WALL, cloud, setting }, levelledFor);
  if (plane === 'level') return asWall;
  const wall = soundFit(asWall);
  if (!wall) return wallOdds > 1 && !ring ? asWall : asRing;
  if (!ring) return isSteepLine(wall) ? asRing : asWall;

  const shared = isFlat(ring) && !makeAWall(wall.count - ring.count) ? ring.cloud : wall.cloud;
  const ofShared = (fit: Fitted) => (fit.cloud === shared ? fit : circleFor({ ...fit, cloud: shared }));
  const [free, level] = [ring, wall].map(ofShared);
  if (!free || !level) return asRing;
  if (isWorthAStep(cloud)) yield;
  const { isWall, chance } = weighWall(free, level, (wall.count - ring.count) / cloud.count);
  const rival = isWall ? { fit: free, chance: wallOdds > 1 ? 0 : 1 - chance } : { fit: level, chance };
  return { ...(isWall ? asWall : asRing), rival: rival.chance > LIMITS.stillPossible ? rival : undefined };
}
