import { quadraticForm } from '../../math/linear-solve';
import { maxBy, meanBy, minBy } from '../../math/lists';
import { medianOf } from '../../math/order';
import { clockwiseDeg } from '../../math/vector';
import type { Level } from '../../project/levels';
import { aboveTilt, fitHarmonics, RIGID_TILT, valueAt } from '../settlement/harmonics';
import { LEAST_STATIONS } from '../settlement/profile';
import type { Settlement } from '../settlement/settlement';
import {
  changeInPlane,
  changeOfNumber,
  estimateOf,
  numberEstimate,
  PLAN,
  sigmasFrom,
  threeWaysIn,
  type Change,
} from './estimate';

/** Of the heights round an edge. Down is negative. */
export interface SettlementChange {
  /** The present stations that the earlier survey also reaches, with the change as their height. */
  readonly stations: readonly Level[];
  readonly mean: Change;
  /** The slope of the rigid tilt, towards where it sank most. */
  readonly tilt: Change;
  /** The station that departs most from that tilt, and by how much. */
  readonly uneven: Change & { readonly station: Level };
}

const WIDEST_GAP_DEG = 90;
/** Of a height from the mean of its neighbours, where each has a standard deviation of 1. */
const MEDIAN_JUMP = 0.83;

function heightAt({ stations, curve }: Settlement, bearingDeg: number): number | null {
  const [before, after] = [1, -1].map((way) =>
    minBy(
      stations.map(({ u, bearingDeg: own }) => ({ u, gap: clockwiseDeg(way * own, way * bearingDeg) })),
      ({ gap }) => gap,
    ),
  );
  const gap = before.gap + after.gap;
  // An end station of an open arc is shot a hair to either side of where it was.
  if (gap > WIDEST_GAP_DEG && Math.min(before.gap, after.gap) > 1) return null;
  return valueAt(curve, bearingDeg, RIGID_TILT) + before.u + ((after.u - before.u) * before.gap) / (gap || 1);
}

/**
 * A sag must not hide in the scatter that it makes. So unevenness is put down to noise only as far as the edge was
 * uneven before, or as it jumps from station to station and the radii scatter too: heights by GNSS, twice as much.
 */
function noiseBesideSag(uneven: readonly number[], { stations }: Settlement, radialScatter: number): number {
  const before = Math.hypot(...stations.map(({ u }) => u)) * Math.sqrt(2 / (stations.length - 3));
  const jumps = uneven.slice(2).map((next, k) => Math.abs(uneven[k + 1] - (uneven[k] + next) / 2));
  return Math.max(before, Math.min(2 * radialScatter, medianOf(jumps) / MEDIAN_JUMP));
}

export function settlementChange(
  now: Settlement,
  earlier: Settlement,
  radius: number,
  radialScatter: number,
): SettlementChange | null {
  const stations = now.stations.flatMap(({ label, bearingDeg, height }) => {
    const was = heightAt(earlier, bearingDeg);
    return was === null ? [] : { label, bearingDeg, height: height - was };
  });
  const plane = stations.length >= LEAST_STATIONS && fitHarmonics(stations, 1);
  if (!plane) return null;
  const [, north, east] = plane.coefficients;
  const mean = meanBy(stations, ({ height }) => height);
  const above = stations.map((each) => aboveTilt(plane, each));
  const worst = above.indexOf(maxBy(above, Math.abs));
  const noise = Math.max(
    Math.hypot(now.accuracy, earlier.accuracy),
    Math.min(plane.scatter, noiseBesideSag(above, earlier, radialScatter)),
  );
  // Stations between the same two earlier ones share the errors of those.
  const dof = Math.min(stations.length, earlier.stations.length);
  const shared = noise * Math.sqrt(stations.length / dof);
  const ofTilt = threeWaysIn(PLAN).map(
    ({ x, y }) => (shared / radius) ** 2 * quadraticForm(plane.cofactors, [0, y, x]),
  );
  const uneven = changeOfNumber(numberEstimate(above[worst], noise, dof));
  return {
    stations,
    mean: changeOfNumber(numberEstimate(mean, shared / Math.sqrt(stations.length), dof)),
    tilt: changeInPlane(
      estimateOf({ x: -east / radius, y: -north / radius, z: 0 }, sigmasFrom(PLAN, ofTilt), dof),
      PLAN,
    ),
    uneven: {
      ...uneven,
      station: stations[worst],
      isRarerThan: (chance) => uneven.isRarerThan(chance / stations.length),
    },
  };
}
