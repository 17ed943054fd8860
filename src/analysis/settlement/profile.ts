import { meanBy, sumBy, total } from '../../math/lists';
import { medianOf } from '../../math/order';
import { bearingOf, DEGREE } from '../../math/vector';
import type { Level } from '../../project/levels';
import { METRES_PER_UNIT } from '../../project/units';
import { missedBy, sharpestBend, stationsOn, type Bend } from './curve';
import { aboveTilt, fitHarmonics, type Harmonics } from './harmonics';
import {
  fromWidestGap,
  gapsBefore,
  measuredStations,
  spotsOf,
  tradeStationCount,
  type Spot,
  type Station,
} from './stations';

export const LEAST_STATIONS = 5;
const SHORTEST_WAVE_METRES = 40 * METRES_PER_UNIT.ft;
const HARMONICS = { least: 4, most: 48 };
/** Shots closer than this share of the trade's spacing leave an allowable S below their noise. No usual count gives just this. */
const DENSE_BELOW = 0.41;
/** A station further off than this many usual spacings is no neighbour. */
const NEIGHBOUR_WITHIN = 1.6;
/** Heights at one place that scatter by more were not taken on an edge. */
const EDGE_SCATTER_METRES = 0.025;

/** The shape of a tank's bottom edge, before it is held to any limit. */
export interface Profile {
  /** The stations as they were levelled, or the trade's own: on a curve through dense shots, or from those nearest. */
  readonly basis: 'stations' | 'curve' | 'nearestShots';
  readonly levels: readonly Level[];
  /** Its orders 0 and 1 are the rigid tilt. */
  readonly curve: Harmonics;
  readonly amplitude: number;
  readonly lowBearingDeg: number;
  readonly r2: number;
  /** Clockwise from north, or from the start of an open arc. */
  readonly stations: readonly Station[];
  readonly usualCount: number;
  /** These two only on a curve. */
  readonly bend: Bend | null;
  readonly missed: Level | null;
  /** One standard deviation of a level, as far as repeated or dense shots show it. */
  readonly scatter: number;
}

export type ProfileFailure = 'tooFewStations' | 'notAnEdge';

interface Tank {
  readonly radius: number;
  /** One metre, in the unit of the lengths. */
  readonly metre: number;
  /** A list of levels is taken at its own stations, however close they are. */
  readonly isList: boolean;
}

function variance(values: readonly number[]): number {
  const mean = total(values) / values.length;
  return meanBy(values, (value) => (value - mean) ** 2);
}

function scatterWithin(spots: readonly Spot[], tilt: Harmonics): number {
  const repeated = spots.filter(({ levels }) => levels.length > 1);
  const squares = sumBy(
    repeated,
    ({ levels }) => levels.length * variance(levels.map((level) => aboveTilt(tilt, level))),
  );
  return Math.sqrt(squares / (sumBy(repeated, ({ levels }) => levels.length - 1) || 1));
}

function stationsAt(spots: readonly Spot[], tilt: Harmonics, radius: number, usualDeg: number): Station[] {
  const gaps = gapsBefore(spots);
  const u = spots.map((spot) => aboveTilt(tilt, spot));
  const stations = spots.map(({ label, bearingDeg, height, levels }, k): Station => {
    const [before, after] = [(k || spots.length) - 1, (k + 1) % spots.length];
    const share = gaps[k] / (gaps[k] + gaps[after]);
    const hasNeighbours = Math.max(gaps[k], gaps[after]) <= NEIGHBOUR_WITHIN * usualDeg;
    return {
      label,
      bearingDeg,
      height,
      u: u[k],
      s: hasNeighbours ? u[k] - (1 - share) * u[before] - share * u[after] : null,
      arcs: [radius * gaps[k] * DEGREE, radius * gaps[after] * DEGREE],
      noise: Math.sqrt(
        1 / levels.length +
          (1 - share) ** 2 / spots[before].levels.length +
          share ** 2 / spots[after].levels.length,
      ),
    };
  });
  return stations.every(({ s }) => s !== null) ? stations : fromWidestGap(stations);
}

export function profileOf(
  levels: readonly Level[],
  { radius, metre, isList }: Tank,
): Profile | ProfileFailure {
  const usualCount = tradeStationCount((2 * radius) / metre);
  const usualDeg = 360 / usualCount;
  const spots = spotsOf(levels, isList ? 0 : usualDeg);
  const tilt = spots.length >= LEAST_STATIONS && fitHarmonics(spots, 1);
  if (!tilt) return 'tooFewStations';

  const gaps = gapsBefore(spots);
  const widestGap = Math.max(...gaps);
  const medianGap = medianOf(gaps);
  const meanGap = (360 - widestGap) / (spots.length - 1);
  // The median finds a scan in several patches, whose gaps would hide it from the mean.
  const isDense = !isList && Math.min(meanGap, 2 * medianGap) < DENSE_BELOW * usualDeg;
  const waves = Math.floor((2 * Math.PI * radius) / metre / SHORTEST_WAVE_METRES);
  const highest = Math.min(HARMONICS.most, Math.max(HARMONICS.least, waves));
  // Harmonics run wild in a gap of over half the shortest wave.
  const smooth = isDense && widestGap <= 180 / highest ? fitHarmonics(levels, highest) : null;
  const scatter = smooth?.scatter ?? scatterWithin(spots, tilt);
  if (scatter > EDGE_SCATTER_METRES * metre) return 'notAnEdge';

  const stations = smooth
    ? stationsOn(smooth, radius, usualCount)
    : isDense
      ? stationsAt(measuredStations(levels, usualCount), tilt, radius, usualDeg)
      : stationsAt(spots, tilt, radius, Math.max(usualDeg, medianGap));
  if (stations.every(({ s }) => s === null)) return 'tooFewStations';
  const curve = smooth ?? tilt;
  const [, north, east] = curve.coefficients;
  const sampled = smooth ? stations : spots;
  const whole = variance(sampled.map(({ height }) => height));
  const unexplained = variance(sampled.map((level) => aboveTilt(curve, level)));
  return {
    basis: smooth ? 'curve' : isDense ? 'nearestShots' : 'stations',
    levels,
    curve,
    amplitude: Math.hypot(east, north),
    lowBearingDeg: bearingOf({ x: -east, y: -north }),
    r2: Math.sqrt(whole) > 1e-9 * metre ? Math.max(0, 1 - unexplained / whole) : 1,
    stations,
    usualCount,
    bend: smooth && sharpestBend(smooth, radius, highest),
    missed: smooth && missedBy(smooth, spots, metre),
    scatter,
  };
}
