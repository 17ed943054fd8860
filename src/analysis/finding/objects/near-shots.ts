import { treeOf } from '../../../math/point-tree';
import { mapInSteps, type Steps } from '../../../math/steps';
import { dot, subtract, type Vec } from '../../../math/vector';
import type { Outline } from '../circles/outline';
import { LIMITS } from '../limits';

/** How far a point is from a wall: across it, and from the stretch of it that was shot. */
export function offWall(
  { center, normal, radius, from, to }: Outline,
  point: Vec,
): { radial: number; beyond: number; distance: number } {
  const reach = subtract(point, center);
  const along = dot(reach, normal);
  const radial = Math.abs(Math.sqrt(Math.max(0, dot(reach, reach) - along * along)) - radius);
  const beyond = Math.max(0, from - along, along - to);
  return { radial, beyond, distance: Math.hypot(radial, beyond) };
}

/** For each point, the index of the nearest wall that it may be a bad shot of, or -1. */
export function* nearestWalls(
  points: readonly Vec[],
  walls: readonly Outline[],
  metre: number,
): Steps<Int32Array> {
  const nearest = new Int32Array(points.length).fill(-1);
  if (points.length === 0) return nearest;
  const least = new Float64Array(points.length).fill(Infinity);
  const tree = treeOf(points);
  const claim = (wall: Outline, index: number): void => {
    const reach = Math.max(
      LIMITS.nearWall * wall.radius,
      Math.min(LIMITS.roundScatterMetres * metre, wall.radius / 2),
    );
    for (const i of tree.within(wall.center, 2 * wall.radius, wall.view)) {
      const { radial, beyond, distance } = offWall(wall, points[i]);
      const isNear = distance <= reach || radial <= LIMITS.onWall * wall.radius;
      // A wall goes on beyond its last shot.
      const miss = radial + beyond / 4;
      if (!isNear || miss >= least[i]) continue;
      least[i] = miss;
      nearest[i] = index;
    }
  };
  yield* mapInSteps(walls, claim, 100);
  return nearest;
}
