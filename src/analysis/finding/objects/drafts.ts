import { indexesWhere } from '../../../math/cloud';
import { groupedBy, sortedBy } from '../../../math/lists';
import { treeOf } from '../../../math/point-tree';
import type { Steps } from '../../../math/steps';
import { distance } from '../../../math/vector';
import type { Outline } from '../circles/outline';
import type { Rings, Trace } from '../circles/trace';
import type { Findable } from '../found';
import { LIMITS } from '../limits';
import type { Naming } from '../names/namings';
import type { Site } from '../site';
import { isCalledControl } from './belief';
import { nearestWalls, offWall } from './near-shots';

/** A ring while it gathers its name and its bad shots. */
export interface DraftRing {
  name: string | null;
  /** Indexes into the file's points. */
  readonly rows: number[];
  /** Null for a group that is a ring only because it was called one. */
  readonly trace: Trace | null;
}

export interface Draft {
  name: string | null;
  readonly rings: DraftRing[];
}

const WALLS_TRIED = 8;

export const draftOf = ({ rows }: Site, rings: Rings): Draft => ({
  name: null,
  rings: rings.map((trace) => ({ name: trace.name, rows: trace.members.map((i) => rows[i]), trace })),
});

function rowsLeft(count: number, drafts: readonly Draft[]): number[] {
  const isPlaced = new Uint8Array(count);
  for (const { rings } of drafts) for (const { rows } of rings) for (const row of rows) isPlaced[row] = 1;
  return indexesWhere(isPlaced, 0);
}

const wallsOf = (drafts: readonly Draft[]): { draft: Draft; ring: DraftRing; wall: Outline }[] =>
  drafts.flatMap((draft) =>
    draft.rings.flatMap((ring) => (ring.trace ? { draft, ring, wall: ring.trace.outline } : [])),
  );

const formOf = (name: string | null): string | undefined => name?.replace(/\d+/g, '0');

/**
 * Gives each named ring the other points that carry its name. A group that makes no circle is still a ring where it
 * lies on the wall of an object whose rings are named like it, or where a ring column says so of more than stations.
 */
export function addNamesakes(points: readonly Findable[], drafts: Draft[], { basis, names }: Naming): void {
  const left = groupedBy(rowsLeft(points.length, drafts), (row) => names[row]);
  if (left.size === 0) return;
  const walls = wallsOf(drafts);
  const centers = treeOf(walls.map(({ wall }) => wall.center));
  const named = new Map(walls.map(({ ring }) => [ring.name, ring]));
  for (const [name, rows] of left) {
    const namesake = named.get(name);
    if (namesake) rows.forEach((row) => namesake.rows.push(row));
    const shots = rows.map((row) => points[row]).filter(({ included }) => included);
    if (namesake || shots.length === 0 || isCalledControl(name)) continue;
    const nearest = sortedBy(
      centers.nearest(shots[0], WALLS_TRIED, 'space').map((k) => walls[k]),
      ({ wall }) => offWall(wall, shots[0]).distance,
    ).shift();
    const radius = nearest?.wall.radius ?? Infinity;
    const onWall = shots.filter(
      (shot) => nearest && offWall(nearest.wall, shot).radial <= LIMITS.nearWall * radius,
    );
    const ring = { name, rows, trace: null };
    if (nearest && 2 * onWall.length >= shots.length) {
      const isOfTheSeries = nearest.draft.rings.length > 1 && formOf(nearest.ring.name) === formOf(name);
      if (basis === 'column' || isOfTheSeries) nearest.draft.rings.push(ring);
    } else if (basis === 'column') {
      const isWide = shots.some((shot) => distance(shot, shots[0]) > LIMITS.radiusRatio * radius);
      const areStations = nearest && (shots.length < 3 || (shots.length < LIMITS.provingSpots && isWide));
      if (!areStations) drafts.push({ name: null, rings: [ring] });
    }
  }
}

/** Gives each ring the bad and the excluded shots near it, so that none vanishes unjudged. */
export function* addNearShots(
  points: readonly Findable[],
  drafts: readonly Draft[],
  metre: number,
): Steps<void> {
  const rows = rowsLeft(points.length, drafts);
  const walls = wallsOf(drafts);
  const nearest = yield* nearestWalls(
    rows.map((row) => points[row]),
    walls.map(({ wall }) => wall),
    metre,
  );
  rows.forEach((row, k) => walls[nearest[k]]?.ring.rows.push(row));
}
