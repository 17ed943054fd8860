import { treeOf } from '../../../math/point-tree';
import { mapInSteps, type Steps } from '../../../math/steps';
import { offWall, type Outline } from '../circles/outline';
import type { Findable } from '../found';
import { LIMITS } from '../limits';
import { rowsLeft, wallsOf, type Draft, type DraftRing } from './drafts';

const WALLS_A_STEP = 100;

/** Gives each ring the bad and the excluded shots that are nearest to it, so that none vanishes unjudged. */
export function* addNearShots(
  points: readonly Findable[],
  drafts: readonly Draft[],
  metre: number,
): Steps<void> {
  const rows = rowsLeft(points.length, drafts);
  if (rows.length === 0) return;
  const tree = treeOf(rows.map((row) => points[row]));
  const owners = Array<DraftRing | undefined>(rows.length);
  const least = new Float64Array(rows.length).fill(Infinity);
  const claim = ({ ring, wall }: { ring: DraftRing; wall: Outline }): void => {
    const reach = Math.max(
      LIMITS.nearWall * wall.radius,
      Math.min(LIMITS.roundScatterMetres * metre, wall.radius / 2),
    );
    for (const k of tree.within(wall.center, 2 * wall.radius, wall.view)) {
      const { radial, beyond, distance } = offWall(wall, points[rows[k]]);
      const isNear = distance <= reach || radial <= LIMITS.onWall * wall.radius;
      // A wall goes on beyond its last shot.
      const miss = radial + beyond / 4;
      if (!isNear || miss >= least[k]) continue;
      least[k] = miss;
      owners[k] = ring;
    }
  };
  yield* mapInSteps(wallsOf(drafts), claim, WALLS_A_STEP);
  rows.forEach((row, k) => owners[k]?.rows.push(row));
}
