import { groupedBy, minBy } from '../../../math/lists';
import { treeOf } from '../../../math/point-tree';
import { distance } from '../../../math/vector';
import { offWall } from '../circles/outline';
import type { Findable } from '../found';
import { LIMITS } from '../limits';
import { rowsLeft, wallsOf, type Draft } from '../objects/drafts';
import { isCalledControl, type Naming } from './namings';

const WALLS_TRIED = 8;

/** R7 and R12 have the same form. */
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
    const nearest: (typeof walls)[number] | undefined = minBy(
      centers.nearest(shots[0], WALLS_TRIED, 'space').map((k) => walls[k]),
      ({ wall }) => offWall(wall, shots[0]).distance,
    );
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
