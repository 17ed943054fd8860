import { fitCircle, fitCircleIn, radialSigma } from '../../../fitting/fit-circle';
import { planeBasis } from '../../../math/circle';
import { pick, type Cloud } from '../../../math/cloud';
import { covarianceOf } from '../../../math/covariance';
import { distancesFrom, type Hoop } from '../../../math/hoop';
import { DEGREE, UP, type Vec } from '../../../math/vector';
import { LIMITS } from '../limits';
import { sampleOf } from '../points/lists';
import type { View } from '../points/point-tree';

/** The circle that some shots make, and how they lie on it. */
export interface Outline extends Hoop {
  readonly centroid: Vec;
  /** The radial standard deviation; 0 for three shots. */
  readonly scatter: number;
  /** How far the shots reach from the centre along the normal. */
  readonly from: number;
  readonly to: number;
  readonly arcDeg: number;
  /** That arc without the holes between bunches of shots. */
  readonly filledDeg: number;
  /** How many different places round the circle were shot. */
  readonly spots: number;
}

const MOST_FITTED = 400;
const LEVEL = planeBasis(UP);
/** A shot so close to another would lie on any circle that the other does. */
const REPEAT = { meanSteps: 0.15, scatters: 6 };
const HOLE = { meanSteps: 2, deg: 15 };

export const depthOf = ({ from, to }: Outline): number => to - from;

function coverage(
  ascending: Float64Array,
  scatterDeg: number,
): Pick<Outline, 'arcDeg' | 'filledDeg' | 'spots'> {
  const count = ascending.length;
  const beforeFirst = ascending[count - 1] - 360;
  let widestGap = 0;
  for (let i = 0, last = beforeFirst; i < count; last = ascending[i++]) {
    if (ascending[i] - last > widestGap) widestGap = ascending[i] - last;
  }
  const arcDeg = 360 - widestGap;
  const spotDeg = Math.max(LIMITS.spotDeg, (REPEAT.meanSteps * arcDeg) / count, REPEAT.scatters * scatterDeg);
  const holeDeg = Math.min(widestGap, Math.max(HOLE.deg, (HOLE.meanSteps * arcDeg) / (count - 1)));
  let filledDeg = -holeDeg;
  let spots = 0;
  for (let i = 0, last = beforeFirst, lastSpot = last; i < count; last = ascending[i++]) {
    filledDeg += ascending[i] - last < holeDeg ? ascending[i] - last : holeDeg;
    if (ascending[i] - lastSpot < spotDeg) continue;
    lastSpot = ascending[i];
    spots++;
  }
  return { arcDeg, filledDeg, spots };
}

/** Null where the shots show too little of a circle. */
export function outlineOf(site: Cloud, indexes: readonly number[], view: View): Outline | null {
  if (indexes.length < 3) return null;
  const cloud = pick(site, sampleOf(indexes, MOST_FITTED));
  const fit =
    view === 'plan'
      ? fitCircleIn(cloud, covarianceOf(cloud).centroid, LEVEL, { plane: 'level' })
      : fitCircle(cloud, { plane: 'free' });
  if (!fit) return null;
  const { x, y, z, count } = cloud;
  const { center, normal, radius, centroid, u, v } = fit;
  const angles = new Float64Array(count);
  let from = 0;
  let to = 0;
  for (let i = 0; i < count; i++) {
    const dx = x[i] - center.x;
    const dy = y[i] - center.y;
    const dz = z[i] - center.z;
    const along = dx * normal.x + dy * normal.y + dz * normal.z;
    if (along < from) from = along;
    if (along > to) to = along;
    angles[i] = Math.atan2(dx * v.x + dy * v.y + dz * v.z, dx * u.x + dy * u.y + dz * u.z) / DEGREE;
  }
  const scatter = radialSigma(fit);
  const { arcDeg, filledDeg, spots } = coverage(
    angles.sort(),
    Math.min(scatter / radius, LIMITS.onWall) / DEGREE,
  );
  if (!(arcDeg >= LIMITS.leastArcDeg && spots >= 3)) return null;
  return { view, center, normal, radius, centroid, scatter, from, to, arcDeg, filledDeg, spots };
}

export function nearTo(cloud: Cloud, indexes: readonly number[], hoop: Hoop, reach: number): number[] {
  const distances = distancesFrom(cloud, indexes, hoop);
  return indexes.filter((_, k) => distances[k] <= reach);
}
