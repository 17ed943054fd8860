import { allIndexes, distinctPositions, pick, type Cloud } from '../math/cloud';
import type { Steps } from '../math/steps';
import { choosePlane, type Choice } from './choose-plane';
import { chooseSurface } from './choose-surface';
import type { FitFailure, Shot, Suspect } from './fit';
import type { Screening } from './judge';
import { LIMITS } from './limits';
import type { Model, Setting } from './model';
import { screenRepeats } from './repeats';
import { standingsOf, type Standing } from './set-aside';
import { CONE } from './shapes/cone';
import { CYLINDER } from './shapes/cylinder';
import { SPHERE } from './shapes/sphere';
import { spotIndexes } from './spots';
import { screen } from './suspects';

export interface Failed extends Pick<Suspect, 'index' | 'reason'> {
  readonly standing: Standing;
  /** It is the first shot of its spot. */
  readonly isSpot: boolean;
}

/** The included shots, sorted into those that lie on the object and those that do not. */
export interface Sorted {
  readonly choice: Choice;
  /** Of all the different positions. */
  readonly screening: Screening | null;
  readonly spotCount: number;
  readonly failed: readonly Failed[];
}

interface BySpots {
  readonly choice: Choice;
  readonly spots: readonly number[];
}

const SURFACES = { cylinder: CYLINDER, cone: CONE, sphere: SPHERE };

function* ringBySpots(positions: Cloud, setting: Setting): Steps<BySpots | FitFailure> {
  if (positions.count < 3) return 'collinear';
  const found = spotIndexes(positions);
  // Two tight bunches may be the ends of a thin pipe, and are left for the fit to judge.
  const spots = found.length < 3 ? allIndexes(positions.count) : found;
  // Where the spots are few, their repeats at other heights help to show a plumb wall.
  if (spots.length < LIMITS.leastTestable && positions.count >= LIMITS.leastTestable) {
    const ofShots = yield* choosePlane(positions, setting);
    if (ofShots.levelledFor === 'plumbWall') return { choice: { ...ofShots, screening: null }, spots };
  }
  return { choice: yield* choosePlane(pick(positions, spots), setting), spots };
}

function* surfaceBySpots(model: Model, positions: Cloud, setting: Setting): Steps<BySpots | FitFailure> {
  let spots = allIndexes(positions.count);
  // On a long, thin pipe it is the radius that tells a repeat from a neighbour, so a fit comes first.
  for (let round = 0; ; round++) {
    if (spots.length < LIMITS.leastOnSurface) return 'severalSurfaces';
    const cloud = pick(positions, spots);
    const screening = yield* screen(model, cloud, setting);
    const start = yield* chooseSurface(model, cloud, screening, setting);
    if (typeof start === 'string') return start;
    if (round === 0) spots = spotIndexes(positions, start.radius);
    if (spots.length === cloud.count) return { choice: { model, screening, start }, spots };
  }
}

function failedAmong(core: Uint8Array, placeOf: Int32Array): number[] {
  const failed: number[] = [];
  for (let k = 0, count = placeOf.length; k < count; k++) if (core[placeOf[k]] === 0) failed.push(k);
  return failed;
}

export function* sortShots(
  shots: readonly Shot[],
  cloud: Cloud,
  included: readonly number[],
  setting: Setting,
): Steps<Sorted | FitFailure> {
  const { shape } = setting.context;
  const points = pick(cloud, included);
  const { firsts, placeOf } = distinctPositions(points);
  const positions = pick(points, firsts);
  const bySpots = yield* shape === 'circle'
    ? ringBySpots(positions, setting)
    : surfaceBySpots(SURFACES[shape], positions, setting);
  if (typeof bySpots === 'string') return bySpots;
  const { choice, spots } = bySpots;
  const spotCount = spots.length;
  const screening =
    spotCount === positions.count
      ? choice.screening
      : yield* screenRepeats(
          choice.screening?.model ?? choice.model,
          positions,
          spots,
          choice.screening,
          setting,
        );
  if (!screening?.core.includes(0)) return { choice, screening, spotCount, failed: [] };

  const places = failedAmong(screening.core, placeOf);
  const standings = yield* standingsOf(pick(points, places), screening, spotCount, setting);
  const isSpot = new Uint8Array(points.count);
  spots.forEach((spot) => (isSpot[firsts[spot]] = 1));
  const failed = places.map((k, i): Failed => {
    const byRadius = screening.radialExcess[placeOf[k]];
    const byPlane = screening.planeExcess[placeOf[k]];
    return {
      index: included[k],
      reason: byRadius > 1 && byPlane > 1 ? 'both' : byPlane > byRadius ? 'outOfPlane' : 'radial',
      standing: shots[included[k]].kept ? 'near' : standings[i],
      isSpot: isSpot[k] === 1,
    };
  });
  return { choice, screening, spotCount, failed };
}
