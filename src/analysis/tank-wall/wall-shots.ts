import { meanBy } from '../../math/lists';
import { keepLatest } from '../../math/memoize';
import { bearingOf, subtract } from '../../math/vector';
import type { SurveyPoint } from '../../project/project';
import type { FittedRing } from '../evaluation';
import type { Wall } from './wall';

// As shares of the usual spacing of the stations.
const AVERAGED_WITHIN = 0.1;
const WIDEST_BRIDGED = 1.05;

export interface WallShot {
  readonly point: SurveyPoint;
  readonly bearingDeg: number;
  /** From the design circle, as the tolerance takes it. */
  readonly deviation: number;
  /** A suspect, or set aside. */
  readonly isDoubted: boolean;
  readonly isSetAside: boolean;
  readonly isOutside: boolean;
}

// Typing a tolerance makes a new result at every key, and seldom a new fit.
const lastBearings = keepLatest<readonly number[]>();
const lastShots = keepLatest<WallShot[]>();

export const shotsOf = ({ fit, points, design, doubts }: FittedRing): WallShot[] =>
  lastShots(design, [], () => {
    const bearings = lastBearings(fit, [], () =>
      points.map((point) => bearingOf(subtract(point, fit.center))),
    );
    return design.judged.map((i): WallShot => {
      const doubt = doubts.get(i);
      return {
        point: points[i],
        bearingDeg: bearings[i],
        deviation: design.radial[i],
        isDoubted: doubt !== undefined,
        isSetAside: doubt?.isSetAside ?? false,
        isOutside: (design.pointsOutside.get(i) ?? 'outOfPlane') !== 'outOfPlane',
      };
    });
  });

/** By `concat`, since `flatMap` is slow on 10,000 shots. */
export const shotsOfWall = ({ rings }: Wall): WallShot[] => Array<WallShot>().concat(...rings.map(shotsOf));

/**
 * Reads any value of the shots at a bearing: as the mean of those there, or else between the nearest on each side.
 * Null in a gap.
 */
export function readerAt<Shot extends Pick<WallShot, 'bearingDeg'>>(
  shots: readonly Shot[],
  bearingDeg: number,
  spacingDeg: number,
): ((value: (shot: Shot) => number) => number) | null {
  const near: Shot[] = [];
  let [before, after, behind, ahead] = [shots[0], shots[0], 360, 360];
  for (let k = 0; k < shots.length; k++) {
    const shot = shots[k];
    // Not `clockwiseDeg`, whose remainders are slow for every shot at every station.
    const turn = shot.bearingDeg - bearingDeg + (shot.bearingDeg < bearingDeg ? 360 : 0);
    if (Math.min(turn, 360 - turn) <= AVERAGED_WITHIN * spacingDeg) near.push(shot);
    if (turn < ahead) [after, ahead] = [shot, turn];
    if (360 - turn < behind) [before, behind] = [shot, 360 - turn];
  }
  if (near.length > 0) return (value) => meanBy(near, value);
  if (behind + ahead > WIDEST_BRIDGED * spacingDeg) return null;
  return (value) => (ahead * value(before) + behind * value(after)) / (behind + ahead);
}
