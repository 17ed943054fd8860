import { meanBy, minBy } from '../../math/lists';
import { clockwiseDeg, turnDeg } from '../../math/vector';
import type { Level } from '../../project/levels';
import { METRES_PER_UNIT } from '../../project/units';

const DIAMETER_A_STATION = 10 * METRES_PER_UNIT.ft;
const STATIONS = { least: 8, most: 64 };
// As shares of the trade's spacing.
const SAME_STATION = 0.05;
const AVERAGED_WITHIN = 0.1;
const STANDS_FOR_WITHIN = 0.25;

/** The mean of some levels. */
export interface Spot extends Level {
  readonly levels: readonly Level[];
}

export interface Station extends Level {
  /** Height above the rigid tilt. */
  readonly u: number;
  /** U less the straight line between its neighbours; null where one of them was not measured. */
  readonly s: number | null;
  /** The arcs to those neighbours. */
  readonly arcs: readonly [number, number];
  /** The standard deviation of S, where a level's is 1. */
  readonly noise: number;
}

/** An even number, about one for each 10 ft of diameter, which keeps them within 32 ft of each other. */
export const tradeStationCount = (diameterInMetres: number): number =>
  Math.min(
    STATIONS.most,
    // The slack keeps a tank of 120 ft at 12 stations when it measures an inch more.
    Math.max(STATIONS.least, 2 * Math.ceil((0.99 * diameterInMetres) / DIAMETER_A_STATION / 2)),
  );

/** The gap before each of some levels that run clockwise. */
export const gapsBefore = (around: readonly Level[]): number[] =>
  around.map(({ bearingDeg }, k) => clockwiseDeg(around[(k || around.length) - 1].bearingDeg, bearingDeg));

export function fromWidestGap<Item extends Level>(around: readonly Item[]): Item[] {
  const gaps = gapsBefore(around);
  const first = gaps.indexOf(Math.max(...gaps));
  return [...around.slice(first), ...around.slice(0, first)];
}

const byBearing = (a: Level, b: Level): number => a.bearingDeg - b.bearingDeg;

function meanOf(levels: readonly Level[], label: string): Spot {
  const start = levels[0].bearingDeg;
  const turn = meanBy(levels, ({ bearingDeg }) => turnDeg(start, bearingDeg));
  return {
    label,
    levels,
    bearingDeg: clockwiseDeg(0, start + turn),
    height: meanBy(levels, ({ height }) => height),
  };
}

/** Repeated shots become one spot, named after the first that was taken. The spots run clockwise. */
export function spotsOf(levels: readonly Level[], spacingDeg: number): Spot[] {
  const groups: (Level & { order: number })[][] = [];
  const numbered = levels.map(({ label, bearingDeg, height }, order) => ({
    label,
    bearingDeg,
    height,
    order,
  }));
  for (const level of fromWidestGap(numbered.sort(byBearing))) {
    const open = groups[groups.length - 1];
    if (open && clockwiseDeg(open[0].bearingDeg, level.bearingDeg) <= SAME_STATION * spacingDeg)
      open.push(level);
    else groups.push([level]);
  }
  return groups.map((group) => meanOf(group, minBy(group, ({ order }) => order).label)).sort(byBearing);
}

/** Those of the trade's stations that have a shot near them, each where its shots lie. */
export function measuredStations(levels: readonly Level[], count: number): Spot[] {
  const near = Array.from({ length: count }, (): { level: Level; off: number }[] => []);
  for (const level of levels) {
    const place = (level.bearingDeg * count) / 360;
    const off = Math.abs(place - Math.round(place));
    if (off <= STANDS_FOR_WITHIN) near[Math.round(place) % count].push({ level, off });
  }
  return near.flatMap((shots, k) => {
    const nearest = shots.reduce((least, { off }) => Math.min(least, off), 1);
    const taken = shots
      .filter(({ off }) => off <= Math.max(nearest, AVERAGED_WITHIN))
      .map(({ level }) => level);
    return taken.length > 0 ? meanOf(taken, String(k + 1)) : [];
  });
}
