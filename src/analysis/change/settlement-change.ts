import { quadraticForm } from '../../math/linear-solve';
import type { Level } from '../../project/levels';
import { aboveTilt, fitHarmonics, RIGID_TILT, valueAt } from '../settlement/harmonics';
import { LEAST_STATIONS } from '../settlement/profile';
import type { Settlement } from '../settlement/settlement';
import { clockwiseDeg } from '../settlement/stations';
import {
  changeInPlane,
  changeOfNumber,
  estimateOf,
  numberEstimate,
  PLAN,
  sigmasFrom,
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

function heightAt({ stations, curve }: Settlement, bearingDeg: number): number | null {
  const [before, after] = [1, -1].map((way) =>
    stations
      .map(({ u, bearingDeg: own }) => ({ u, gap: clockwiseDeg(way * own, way * bearingDeg) }))
      .reduce((nearest, each) => (each.gap < nearest.gap ? each : nearest)),
  );
  const gap = before.gap + after.gap;
  // An end station of an open arc is shot a hair to either side of where it was.
  if (gap > WIDEST_GAP_DEG && Math.min(before.gap, after.gap) > 1) return null;
  return valueAt(curve, bearingDeg, RIGID_TILT) + before.u + ((after.u - before.u) * before.gap) / (gap || 1);
}

export function settlementChange(
  now: Settlement,
  earlier: Settlement,
  radius: number,
): SettlementChange | null {
  const stations = now.stations.flatMap(({ label, bearingDeg, height }) => {
    const was = heightAt(earlier, bearingDeg);
    return was === null ? [] : { label, bearingDeg, height: height - was };
  });
  const plane = stations.length >= LEAST_STATIONS && fitHarmonics(stations, 1);
  if (!plane) return null;
  const noise = Math.hypot(now.accuracy, earlier.accuracy);
  const [scatter, dof] = plane.scatter > noise ? [plane.scatter, stations.length - 3] : [noise, Infinity];
  const [, north, east] = plane.coefficients;
  const mean = stations.reduce((sum, { height }) => sum + height, 0) / stations.length;
  const station = stations.reduce((most, each) =>
    Math.abs(aboveTilt(plane, each)) > Math.abs(aboveTilt(plane, most)) ? each : most,
  );
  // A sag must not hide in the scatter that it makes, so an edge that was even before is held to that.
  const roughness =
    Math.hypot(...earlier.stations.map(({ u }) => u)) * Math.sqrt(2 / (earlier.stations.length - 3));
  const ofOne = Math.max(noise, Math.min(scatter, roughness));
  const tiltSigmas = sigmasFrom(
    PLAN,
    ({ x, y }) => (scatter / radius) ** 2 * quadraticForm(plane.cofactors, [0, y, x]),
  );
  return {
    stations,
    mean: changeOfNumber(numberEstimate(mean, scatter / Math.sqrt(stations.length), dof)),
    tilt: changeInPlane(estimateOf({ x: -east / radius, y: -north / radius, z: 0 }, tiltSigmas, dof), PLAN),
    uneven: {
      ...changeOfNumber(numberEstimate(aboveTilt(plane, station), ofOne, ofOne > noise ? dof : Infinity)),
      station,
    },
  };
}
