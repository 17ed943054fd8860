import { pick, type Cloud } from '../math/cloud';
import { allIndexes, indexesWhere, indexesUpTo } from '../math/indexes';
import { isWorthAStep, type Steps } from '../math/steps';
import { DEGREE, length, sideways, subtract } from '../math/vector';
import { arcCovered } from './arc';
import { choosePlane, type Choice } from './choose-plane';
import type { FitFailure, Suspect } from './fit';
import { placeAround } from './fit-circle';
import type { Screening } from './judge';
import { LIMITS } from './limits';
import { distancesOf, isRing, ordinaryNoise, type Fitted, type Setting } from './model';
import { chooseSurface } from './robust-start';
import { isTight } from './shape-checks';
import { RING, WALL } from './shapes/circle';
import { CONE } from './shapes/cone';
import { CYLINDER } from './shapes/cylinder';
import { SPHERE } from './shapes/sphere';
import { positionsOf, spotIndexes } from './spots';
import { leastTestableOn, screen, screenFrom, screenRepeats, search } from './suspects';

/** What becomes of a suspect. The first two are set aside; the others stay in the fit. */
type Standing = 'far' | 'offWall' | 'near' | 'secondRing';
export type Failed = Pick<Suspect, 'index' | 'reason'> & {
  readonly standing: Standing;
  readonly isSpot: boolean;
};
type BySpots = Choice & { readonly spots: readonly number[] };
export type Sorted = BySpots & { readonly failed: Failed[] };

const MODELS = { circle: RING, cylinder: CYLINDER, cone: CONE, sphere: SPHERE };
const SAME_PLACE = LIMITS.sameAxisDeg * DEGREE;

function* ringBySpots(positions: Cloud, setting: Setting): Steps<BySpots | FitFailure> {
  if (positions.count < 3) return 'collinear';
  const found = spotIndexes(positions);
  // Two tight bunches may be the ends of a thin pipe, and are left for the fit to judge.
  const spots = found.length < 3 ? allIndexes(positions.count) : found;
  // Where the spots are few, their repeats at other heights help to show a plumb wall.
  if (spots.length < LIMITS.leastTestable && positions.count >= LIMITS.leastTestable) {
    const ofShots = yield* choosePlane(positions, setting);
    if (ofShots.levelledFor === 'plumbWall') return { ...ofShots, screening: null, spots };
  }
  return { ...(yield* choosePlane(pick(positions, spots), setting)), spots };
}

function* surfaceBySpots(positions: Cloud, setting: Setting): Steps<BySpots | FitFailure> {
  const model = MODELS[setting.shape];
  // On a long, thin pipe it is the radius that tells a repeat from a neighbour, so a fit comes first.
  for (let spots = allIndexes(positions.count); spots.length >= LIMITS.leastOnSurface;) {
    const task = { model, cloud: pick(positions, spots), setting };
    const screening = yield* screen(task);
    const start = yield* chooseSurface(screening?.fit ?? task, screening ? [screening.fit] : []);
    if (typeof start === 'string') return start;
    if (task.cloud === positions) spots = spotIndexes(positions, start.radius);
    if (spots.length === task.cloud.count) return { model, screening, start, spots };
  }
  return 'severalSurfaces';
}

/** The ends of a leaning wall or a tapering shell are sound where that form takes them in, and halves the scatter. */
function* allowingForSlope(cloud: Cloud, screening: Screening): Steps<Screening> {
  const { core, fit } = screening;
  if (cloud.count >= LIMITS.showsForm || (fit.model !== WALL && fit.model !== CYLINDER)) return screening;
  const model = fit.model === WALL ? CYLINDER : CONE;
  const sloped = yield* search({ model, cloud, setting: fit.setting }, core.slice(), fit);
  return sloped && sloped.fit.count > fit.count && 2 * sloped.fit.scatter < fit.scatter ? sloped : screening;
}

/** Those of the strays that make a fair part of a circle of their own, about as true as the object's. */
function* secondRingAmong(strays: Cloud, object: Fitted): Steps<number[]> {
  const { setting } = object;
  const positions = positionsOf(strays, 0).cloud;
  const cloud = pick(positions, spotIndexes(positions));
  const mostScatter = LIMITS.clearly * Math.max(object.scatter, ordinaryNoise(setting));
  for (const model of new Set([RING, WALL, object.model])) {
    const least = leastTestableOn(model);
    // It need not be most of them: there may be stations, or a third ring.
    const coreSize = (count: number): number => Math.max(least, Math.floor(LIMITS.mostSuspects * count));
    if (cloud.count < least) continue;
    const fit = (yield* screenFrom({ model, cloud, setting }, coreSize, 2 * mostScatter))?.fit;
    if (!fit || fit.scatter > mostScatter || !isTight(fit)) continue;
    const reach = Math.max(mostScatter, LIMITS.clearly * fit.scatter);
    const onIt = (of: Cloud) => indexesUpTo(distancesOf(of, model, fit), reach);
    const { cos, sin } = placeAround(cloud, fit);
    // Shots up a ladder are many spots, but one place on a circle.
    const places = onIt(cloud).map((i) => Math.round(Math.atan2(sin[i], cos[i]) / SAME_PLACE));
    if (new Set(places).size < LIMITS.leastTestable) continue;
    // A short arc is no luck either where it rivals the object and shares its axis.
    const isSibling =
      places.length > LIMITS.mostSuspects * object.count &&
      length(sideways(subtract(fit.center, object.center), object.normal)) < LIMITS.farOff * object.radius;
    if (isSibling || arcCovered({ cos, sin }, onIt(cloud)).arcDeg >= LIMITS.secondRingDeg)
      return onIt(strays);
  }
  return [];
}

/** Sorts the suspects by how far they lie from the object that the sound spots make. */
function* standingsOf(suspects: Cloud, object: Fitted, spotCount: number): Steps<Standing[]> {
  const { model, radius, scatter } = object;
  const { radial, outOfPlane } = model.place(suspects, object);
  const offWall = Math.max(LIMITS.offWall.share * radius, LIMITS.offWall.scatters * scatter);
  // Some of a handful of points lie near a circle by luck, so those must be true to the instrument's noise.
  const isCertain =
    object.count >= LIMITS.leastOnSurface || scatter < LIMITS.clearly * ordinaryNoise(object.setting);
  const standings = Array.from(radial, (across, i): Standing => {
    if (!isCertain) return 'near';
    if (Math.hypot(across, isRing(model) ? outOfPlane[i] : 0) > LIMITS.farOff * radius) return 'far';
    return spotCount >= LIMITS.showsForm && Math.abs(across) > offWall ? 'offWall' : 'near';
  });
  const strays = allIndexes(suspects.count).filter((i) => standings[i] !== 'near');
  for (const k of yield* secondRingAmong(pick(suspects, strays), object)) standings[strays[k]] = 'secondRing';
  return standings;
}

/** Decides what the included shots lie on, and names those that do not. */
export function* sortShots(all: Cloud, included: number[], setting: Setting): Steps<Sorted | FitFailure> {
  const points = pick(all, included);
  const { cloud, firsts, placeOf } = positionsOf(points);
  if (isWorthAStep(cloud)) yield;
  const choice = yield* (setting.shape === 'circle' ? ringBySpots : surfaceBySpots)(cloud, setting);
  if (typeof choice === 'string') return choice;
  const { spots, screening: ofSpots } = choice;
  const task = { model: (ofSpots?.fit ?? choice).model, cloud, setting };
  let screening = spots.length === cloud.count ? ofSpots : yield* screenRepeats(task, spots, ofSpots);
  if (screening?.core.includes(0)) screening = yield* allowingForSlope(cloud, screening);
  if (!screening?.core.includes(0)) return { ...choice, screening, failed: [] };

  const { core, radialExcess, planeExcess } = screening;
  const indexes = indexesWhere(cloud === points ? core : Uint8Array.from(placeOf, (place) => core[place]), 0);
  if (isWorthAStep(cloud)) yield;
  const standings = yield* standingsOf(pick(points, indexes), screening.fit, spots.length);
  const failed = indexes.map((index, i): Failed => {
    const place = placeOf[index];
    const larger = planeExcess[place] > radialExcess[place] ? 'outOfPlane' : 'radial';
    const reason = radialExcess[place] > 1 && planeExcess[place] > 1 ? 'both' : larger;
    const isSpot = firsts[place] === index && (spots.length === cloud.count || spots.includes(place));
    return { index: included[index], reason, standing: standings[i], isSpot };
  });
  return { ...choice, screening, failed };
}
