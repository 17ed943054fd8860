import { indexesWhere, pick, type Cloud } from '../math/cloud';
import { quadraticForm } from '../math/linear-solve';
import type { Steps } from '../math/steps';
import { t95, tQuantile } from '../math/student';
import { DEGREE, distance } from '../math/vector';
import { evidenceOf } from './answer';
import type { Fit } from './fit';
import { fitCircle, planeSigma, radialSigma, type CircleFit } from './fit-circle';
import type { Screening } from './judge';
import { LIMITS } from './limits';
import type { Figure, Model, Setting } from './model';
import { hasShape, hasWideScatter, resolutionOf } from './shape-checks';
import { RING, VERTICAL_RING, WALL } from './shapes/circle';
import { screen } from './suspects';
import { weigh } from './weigh';

/** What the spots are taken to lie on, and which of them do. */
export interface Choice {
  readonly model: Model;
  /** Null where the points could not be tested. */
  readonly screening: Screening | null;
  readonly start?: Figure;
  readonly levelledFor?: Fit['levelledFor'];
  readonly rival?: { readonly model: Model; readonly chance: number };
}

/** The suspect test under one model, and the fit of what passed. Null for a fit that has no shape. */
function* tryAs(
  model: Model,
  cloud: Cloud,
  setting: Setting,
): Steps<{ screening: Screening | null; fit: CircleFit | null }> {
  const screening = yield* screen(model, cloud, setting);
  const fit = screening?.coreFit ?? fitCircle(cloud, model);
  return { screening, fit: screening || (fit && hasShape(model, fit, setting)) ? fit : null };
}

const slopeOf = ({ normal }: CircleFit): number => Math.hypot(normal.x, normal.y);
const isSteep = (fit: CircleFit): boolean => slopeOf(fit) > Math.sin(LIMITS.steepDeg * DEGREE);
const noiseOf = (fit: CircleFit, setting: Setting): number =>
  Math.max(radialSigma(fit), resolutionOf(fit, setting));
const isFlat = (fit: CircleFit, noise: number): boolean =>
  planeSigma(fit) <= Math.max(LIMITS.clearly * noise, LIMITS.flat * fit.radius);

/** So near to level that the ring looks the same in plan. */
function looksLevel(fit: CircleFit, setting: Setting): boolean {
  const change = fit.radius * (1 - Math.abs(fit.normal.z)) + slopeOf(fit) * planeSigma(fit);
  return change <= noiseOf(fit, setting) / Math.sqrt(fit.count);
}

/** The tilt is beyond luck. Few heights prove hardly any, so they borrow from the scatter in the plane. */
function showsTilt(fit: CircleFit, setting: Setting): boolean {
  const { cofactors, u, v, radius, count } = fit;
  if (count < 4 || !cofactors) return false;
  const scatter = Math.max(
    planeSigma(fit),
    Math.hypot(planeSigma(fit), noiseOf(fit, setting)) * Math.SQRT1_2,
  );
  const doubt = scatter * Math.sqrt(quadraticForm(cofactors, [u.z, v.z, 0]));
  return radius * slopeOf(fit) ** 2 > tQuantile(LIMITS.luck, 2 * (count - 3)) * doubt;
}

/** Within the interval of a full ring, so that the free plane can stay, and with it the tilt of a settled rim. */
function areAlike(free: CircleFit, level: CircleFit, setting: Setting): boolean {
  const apart = Math.max(distance(free.center, level.center), Math.abs(free.radius - level.radius));
  return apart <= (t95(free.count - 3) * noiseOf(free, setting)) / Math.sqrt(free.count);
}

/** The chance that sound points lie on a plumb wall, and whether they are fitted as one. */
function weighWall(cloud: Cloud, setting: Setting): { chance: number; isWall: boolean } {
  const isExpected = setting.wallOdds > 1;
  const [ring, wall] = [RING, WALL].map((model) => {
    const fit = cloud.count > 3 && fitCircle(cloud, model);
    const weighing =
      fit && weigh(evidenceOf({ model, cloud, fit, spotCount: cloud.count, heldRadius: null }, setting));
    return weighing && { fit, weighing };
  });
  if (!ring || !wall) return { chance: +isExpected, isWall: isExpected };
  const liesInPlane = isFlat(ring.fit, Math.max(wall.weighing.noise, resolutionOf(ring.fit, setting)));
  const odds = liesInPlane ? setting.wallOdds : LIMITS.odds.strong * setting.wallOdds;
  const chance = 1 / (1 + Math.exp(ring.weighing.logEvidence - wall.weighing.logEvidence) / odds);
  if (areAlike(ring.fit, wall.fit, setting))
    return { chance, isWall: !liesInPlane || (isExpected && !showsTilt(ring.fit, setting)) };
  // Points in a plane keep it, as the specified method has it, until a ring is no longer possible.
  return { chance, isWall: chance > (liesInPlane && !isExpected ? 1 - LIMITS.stillPossible : 0.5) };
}

/** A few shots off a ring's plane are wrong heights. Many, that are right in plan, are on its wall. */
const areMany = (onWall: number, suspects: number, count: number): boolean =>
  2 * onWall > suspects && (onWall >= LIMITS.leastTestable || onWall > LIMITS.mostSuspects * count);

/** Settles the plane and the suspect test together, since each depends on the other. Positions are all different. */
export function* choosePlane(cloud: Cloud, setting: Setting): Steps<Choice> {
  const { plane } = setting.options;
  const ring = yield* tryAs(RING, cloud, setting);
  const asRing: Choice = { model: plane === 'vertical' ? VERTICAL_RING : RING, screening: ring.screening };
  if (plane === 'auto' ? setting.context.liesOn === 'ring' : plane !== 'level') return asRing;

  const { fit, screening } = ring;
  const isExpected = setting.wallOdds > 1;
  const suspects = screening && screening.coreFit.count < cloud.count ? indexesWhere(screening.core, 0) : [];
  const offPlane = suspects.filter((i) => screening && screening.radialExcess[i] <= 1);
  const isFlatRing = fit !== null && isFlat(fit, noiseOf(fit, setting));
  const isLevelRing =
    isFlatRing && looksLevel(fit, setting) && !areMany(offPlane.length, suspects.length, cloud.count);
  if (plane === 'auto' && fit) {
    if (isLevelRing && (!isExpected || showsTilt(fit, setting))) return asRing;
    const holdsMost = suspects.length <= LIMITS.mostSuspects * cloud.count;
    if (isSteep(fit) && holdsMost && !hasWideScatter(RING, fit, setting)) return asRing;
  }

  const levelledFor = plane === 'level' ? null : isExpected ? 'structure' : 'plumbWall';
  const isWrongHeight = (i: number): boolean =>
    isLevelRing && Math.abs(cloud.z[i] - fit.center.z) > LIMITS.shapeless.along * fit.radius;
  if (offPlane.some(isWrongHeight)) return { model: WALL, screening, levelledFor };
  yield;
  const wall = yield* tryAs(WALL, cloud, setting);
  const asWall: Choice = { model: WALL, screening: wall.screening, levelledFor };
  if (plane === 'level') return asWall;
  if (!fit || !wall.fit) return wall.fit || (isExpected && !fit) ? asWall : asRing;

  const isRingWhole = isFlatRing && !areMany(wall.fit.count - fit.count, suspects.length, cloud.count);
  const core = (isRingWhole ? ring : wall).screening?.core;
  yield;
  const { chance, isWall } = weighWall(core ? pick(cloud, indexesWhere(core, 1)) : cloud, setting);
  const rival = isWall ? { model: RING, chance: isExpected ? 0 : 1 - chance } : { model: WALL, chance };
  return { ...(isWall ? asWall : asRing), rival: rival.chance > LIMITS.stillPossible ? rival : undefined };
}
