import { medianOf } from '../../math/order';
import { clockwiseDeg } from '../../math/vector';
import { isUprightWall } from './course-bounds';
import type { Wall } from './wall';
import { shotsOf, shotsOfWall, type WallShot } from './wall-shots';

const ROWS = { least: 4, most: 24 };
const COLUMNS_A_ROW = 3;
const SHOTS_A_TILE = 2;
const MOST_COLUMNS = COLUMNS_A_ROW * ROWS.most;
/** Shots of a ring that are closer than this are at one place. */
const SAME_PLACE_DEG = 1;

/** A patch of the wall that holds a shot. Its bearings may run a little past 0 or 360. */
export interface Tile {
  readonly fromDeg: number;
  readonly toDeg: number;
  readonly low: number;
  readonly high: number;
  /** The one in it that is furthest off, so that no dent is averaged away. */
  readonly shot: WallShot;
  readonly holdsSetAside: boolean;
}

/** A stair must not hide the wall behind it, unless it is counted as a failure. */
const rankOf = ({ isOutside, isSetAside }: WallShot): number => 2 * Number(isOutside) - Number(isSetAside);

const outranks = (shot: WallShot, other: WallShot): boolean =>
  (rankOf(shot) - rankOf(other) || Math.abs(shot.deviation) - Math.abs(other.deviation)) >= 0;

function rowOf(
  shots: readonly WallShot[],
  low: number,
  high: number,
  columns: number,
  startDeg: number,
): Tile[] {
  const width = 360 / columns;
  const worst = new Map<number, WallShot>();
  const withSetAside = new Set<number>();
  for (const shot of shots) {
    const column = Math.floor(clockwiseDeg(startDeg, shot.bearingDeg) / width);
    if (outranks(shot, worst.get(column) ?? shot)) worst.set(column, shot);
    if (shot.isSetAside) withSetAside.add(column);
  }
  return [...worst].map(([column, shot]) => {
    const fromDeg = clockwiseDeg(0, startDeg + (column + 0.5) * width) - width / 2;
    return { fromDeg, toDeg: fromDeg + width, low, high, shot, holdsSetAside: withSetAside.has(column) };
  });
}

/** One row a ring, with a tile centred on each of its stations. */
function byRings({ rings, spacingDeg }: Wall): Tile[] {
  const heights = rings.map(({ fit }) => fit.center.z);
  const steps = heights.slice(1).map((height, k) => height - heights[k]);
  const usual = medianOf(steps);
  return rings.flatMap((result, k) => {
    const shots = [...shotsOf(result)].sort((a, b) => a.bearingDeg - b.bearingDeg);
    const gaps = shots.slice(1).map(({ bearingDeg }, i) => bearingDeg - shots[i].bearingDeg);
    const wide = gaps.filter((gap) => gap > SAME_PLACE_DEG);
    const width = 4 * wide.length < gaps.length ? 0 : Math.min(spacingDeg, medianOf(wide));
    const columns = Math.min(MOST_COLUMNS, Math.round(360 / width));
    const [below, above] = [k - 1, k].map((step) => Math.min(usual, steps[step] ?? usual) / 2);
    return rowOf(shots, heights[k] - below, heights[k] + above, columns, shots[0].bearingDeg - 180 / columns);
  });
}

function byGrid(shots: readonly WallShot[]): Tile[] {
  const wanted = Math.round(Math.sqrt(shots.length / SHOTS_A_TILE / COLUMNS_A_ROW));
  const count = Math.min(ROWS.most, Math.max(ROWS.least, wanted));
  const heights = shots.map(({ point }) => point.z);
  const low = Math.min(...heights);
  const step = (Math.max(...heights) - low) / count || 1;
  const rows = Array.from({ length: count }, (): WallShot[] => []);
  for (const shot of shots) rows[Math.min(count - 1, Math.floor((shot.point.z - low) / step))].push(shot);
  return rows.flatMap((row, k) => rowOf(row, low + k * step, low + (k + 1) * step, COLUMNS_A_ROW * count, 0));
}

export const tilesOf = (wall: Wall): Tile[] =>
  wall.rings.some(({ fit }) => isUprightWall(fit)) ? byGrid(shotsOfWall(wall)) : byRings(wall);
