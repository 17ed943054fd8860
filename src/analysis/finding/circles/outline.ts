import { taubin } from '../../../fitting/flat-circle';
import { fitPlane } from '../../../fitting/plane';
import { planeBasis } from '../../../math/circle';
import { emptyCloud, type Cloud } from '../../../math/cloud';
import { distancesFrom, type Hoop } from '../../../math/hoop';
import { sampleOf } from '../../../math/lists';
import { indexesUpTo } from '../../../math/order';
import type { View } from '../../../math/point-tree';
import { along, DEGREE, UP, type Vec } from '../../../math/vector';
import { LIMITS } from '../limits';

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
  /** The widest of those holes. */
  readonly holeDeg: number;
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
): Pick<Outline, 'arcDeg' | 'filledDeg' | 'holeDeg' | 'spots'> {
  const count = ascending.length;
  const beforeFirst = ascending[count - 1] - 360;
  let widestGap = 0;
  let holeDeg = 0;
  for (let i = 0, last = beforeFirst; i < count; last = ascending[i++]) {
    const gap = ascending[i] - last;
    if (gap > holeDeg) holeDeg = gap < widestGap ? gap : widestGap;
    if (gap > widestGap) widestGap = gap;
  }
  const arcDeg = 360 - widestGap;
  const spotDeg = Math.max(LIMITS.spotDeg, (REPEAT.meanSteps * arcDeg) / count, REPEAT.scatters * scatterDeg);
  const bridged = Math.min(widestGap, Math.max(HOLE.deg, (HOLE.meanSteps * arcDeg) / (count - 1)));
  let filledDeg = -bridged;
  let spots = 0;
  for (let i = 0, last = beforeFirst, lastSpot = last; i < count; last = ascending[i++]) {
    filledDeg += ascending[i] - last < bridged ? ascending[i] - last : bridged;
    if (ascending[i] - lastSpot < spotDeg) continue;
    lastSpot = ascending[i];
    spots++;
  }
  return { arcDeg, filledDeg, holeDeg, spots };
}

/** Where the shots are laid flat. */
const SHEET = emptyCloud(MOST_FITTED);

/** Null where the shots show too little of a circle. It runs for every guess, so it works out no statistics. */
export function outlineOf(site: Cloud, indexes: readonly number[], view: View): Outline | null {
  const sample = sampleOf(indexes, MOST_FITTED);
  const count = sample.length;
  if (count < 3) return null;
  const { x, y, z } = SHEET;
  for (let k = 0; k < count; k++) {
    const i = sample[k];
    x[k] = site.x[i];
    y[k] = site.y[i];
    z[k] = site.z[i];
  }
  const { centroid, normal } = fitPlane({ x, y, z, count }, view === 'plan' ? 'level' : 'free');
  const { u, v } = view === 'plan' ? LEVEL : planeBasis(normal);
  let from = 0;
  let to = 0;
  for (let k = 0; k < count; k++) {
    const dx = x[k] - centroid.x;
    const dy = y[k] - centroid.y;
    const dz = z[k] - centroid.z;
    const height = dx * normal.x + dy * normal.y + dz * normal.z;
    if (height < from) from = height;
    if (height > to) to = height;
    x[k] = dx * u.x + dy * u.y + dz * u.z;
    y[k] = dx * v.x + dy * v.y + dz * v.z;
  }
  const circle = taubin({ u: x, v: y, count })?.circle;
  if (!circle) return null;
  const { radius } = circle;
  const { atan2, sqrt } = Math;
  const angles = new Float64Array(count);
  let squares = 0;
  for (let k = 0; k < count; k++) {
    const du = x[k] - circle.u;
    const dv = y[k] - circle.v;
    const miss = sqrt(du * du + dv * dv) - radius;
    squares += miss * miss;
    angles[k] = atan2(dv, du) / DEGREE;
  }
  const scatter = count > 3 ? sqrt(squares / (count - 3)) : 0;
  const { arcDeg, filledDeg, holeDeg, spots } = coverage(
    angles.sort(),
    Math.min(scatter / radius, LIMITS.onWall) / DEGREE,
  );
  if (!(arcDeg >= LIMITS.leastArcDeg && spots >= 3)) return null;
  const center = along(along(centroid, u, circle.u), v, circle.v);
  return { view, center, normal, radius, centroid, scatter, from, to, arcDeg, filledDeg, holeDeg, spots };
}

export const nearTo = (cloud: Cloud, indexes: readonly number[], hoop: Hoop, reach: number): number[] =>
  indexesUpTo(distancesFrom(cloud, indexes, hoop), reach, indexes);
