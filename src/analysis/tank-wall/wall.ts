import type { Fit } from '../../fitting/fit';
import { meanBy } from '../../math/lists';
import { bearingOf, clockwiseDeg, subtract } from '../../math/vector';
import { hasSection } from '../../project/kinds';
import type { SurveyPoint } from '../../project/project';
import type { DesignComparison } from '../design-comparison';
import type { FittedRing } from '../evaluation';
import { tradeStationCount } from '../settlement/stations';
import { isUprightWall } from './course-bounds';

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

export interface WallStation {
  readonly label: string;
  readonly bearingDeg: number;
}

/** A tank's shell, shot anywhere or in rings. */
export interface Wall {
  /** From the lowest up. */
  readonly rings: readonly FittedRing[];
  /** Those of the bottom edge where it was shot at stations, and otherwise the usual ones from north. */
  readonly stations: readonly WallStation[];
  readonly spacingDeg: number;
}

// Typing a tolerance makes a new result at every key, and seldom a new fit.
const knownBearings = new WeakMap<Fit, readonly number[]>();
const knownShots = new WeakMap<DesignComparison, WallShot[]>();

export function shotsOf({ fit, points, design, doubts }: FittedRing): WallShot[] {
  const bearings = knownBearings.get(fit) ?? points.map((point) => bearingOf(subtract(point, fit.center)));
  const shots =
    knownShots.get(design) ??
    design.judged.map((i): WallShot => {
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
  knownBearings.set(fit, bearings);
  knownShots.set(design, shots);
  return shots;
}

/** By `concat`, since `flatMap` is slow on 10,000 shots. */
export const shotsOfWall = ({ rings }: Wall): WallShot[] => Array<WallShot>().concat(...rings.map(shotsOf));

/** Null for one level ring, for rings on edge, and for a kind without these figures. */
export function wallOf(rings: readonly FittedRing[]): Wall | null {
  const isWall =
    rings.length === 1
      ? isUprightWall(rings[0].fit)
      : rings.length > 1 && rings.every(({ fit }) => !fit.isOnEdge);
  if (!isWall || !hasSection(rings[0].object.kind, 'unrolled')) return null;
  const [{ fit, metre, edge }] = rings;
  const count = tradeStationCount((2 * fit.radius) / metre);
  const usual = Array.from({ length: count }, (_, k) => ({
    label: String(k + 1),
    bearingDeg: (360 * k) / count,
  }));
  return {
    rings,
    spacingDeg: 360 / count,
    stations: typeof edge !== 'string' && edge.basis === 'stations' ? edge.stations : usual,
  };
}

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
  for (const shot of shots) {
    const turn = clockwiseDeg(bearingDeg, shot.bearingDeg);
    if (Math.min(turn, 360 - turn) <= AVERAGED_WITHIN * spacingDeg) near.push(shot);
    if (turn < ahead) [after, ahead] = [shot, turn];
    if (360 - turn < behind) [before, behind] = [shot, 360 - turn];
  }
  if (near.length > 0) return (value) => meanBy(near, value);
  if (behind + ahead > WIDEST_BRIDGED * spacingDeg) return null;
  return (value) => (ahead * value(before) + behind * value(after)) / (behind + ahead);
}
