import { taubin } from '../../../fitting/flat-circle';
import { fitPlane } from '../../../fitting/plane';
import { planeBasis, type Frame } from '../../../math/circle';
import { emptyCloud, type Cloud } from '../../../math/cloud';
import { distancesFrom, type Hoop } from '../../../math/hoop';
import { sampleOf } from '../../../math/lists';
import { indexesUpTo } from '../../../math/indexes';
import type { View } from '../../../math/point-tree';
import { along, DEGREE, dot, subtract, UP, type Vec } from '../../../math/vector';
import { LIMITS } from '../limits';
import type { Site } from '../site';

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
/** Of the squared radius: the sum of squares that the two ends of the least arc have about their middle. */
const LEAST_SPREAD = 1 - Math.cos(LIMITS.leastArcDeg * DEGREE);
const LEVEL = planeBasis(UP);
/** A shot so close to another would lie on any circle that the other does. */
const REPEAT = { meanSteps: 0.15, scatters: 6 };
const HOLE = { meanSteps: 2, deg: 15 };
/** Shots within this share of the radius of one level look the same in both views. */
export const THIN = 0.2;

export const depthOf = ({ from, to }: Outline): number => to - from;

export const isRound = ({ scatter, radius }: Outline, most: number = LIMITS.roundScatter): boolean =>
  scatter <= most * radius;

export const isThin = (outline: Outline): boolean => depthOf(outline) <= THIN * outline.radius;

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

/** Turns shots about their centroid, the origin, so that their plane lies level. Gives the frame that it had. */
function turnFlat(shots: Cloud): Frame {
  const { x, y, z, count } = shots;
  const frame = planeBasis(fitPlane(shots, 'free').normal);
  const { normal, u, v } = frame;
  for (let k = 0; k < count; k++) {
    const dx = x[k];
    const dy = y[k];
    const dz = z[k];
    x[k] = dx * u.x + dy * u.y + dz * u.z;
    y[k] = dx * v.x + dy * v.y + dz * v.z;
    z[k] = dx * normal.x + dy * normal.y + dz * normal.z;
  }
  return frame;
}

/** Where the shots are laid flat. */
const SHEET = emptyCloud(MOST_FITTED);

/**
 * Null where the shots show too little of a circle, or scatter by more than `mostScatter` of its radius.
 * It runs for every guess, so it works out no statistics.
 */
export function outlineOf(
  { points }: Pick<Site, 'points'>,
  indexes: readonly number[],
  view: View,
  mostScatter = Infinity,
): Outline | null {
  const sample = sampleOf(indexes, MOST_FITTED);
  const count = sample.length;
  if (count < 3) return null;
  const { x, y, z } = SHEET;
  // prettier-ignore
  let midX = 0, midY = 0, midZ = 0;
  for (const i of sample) {
    const point = points[i];
    midX += point.x;
    midY += point.y;
    midZ += point.z;
  }
  const centroid = { x: (midX /= count), y: (midY /= count), z: (midZ /= count) };
  for (let k = 0; k < count; k++) {
    const point = points[sample[k]];
    x[k] = point.x - midX;
    y[k] = point.y - midY;
    z[k] = point.z - midZ;
  }
  const { normal, u, v } = view === 'plan' ? LEVEL : turnFlat({ x, y, z, count });
  const flat = taubin({ u: x, v: y, count });
  if (!flat) return null;
  const { circle, spread } = flat;
  const { radius } = circle;
  if (count * (spread.major + spread.minor) < LEAST_SPREAD * radius * radius) return null;
  const { atan2, sqrt } = Math;
  const angles = new Float64Array(count);
  let squares = 0;
  let from = 0;
  let to = 0;
  for (let k = 0; k < count; k++) {
    const height = z[k];
    if (height < from) from = height;
    if (height > to) to = height;
    const du = x[k] - circle.u;
    const dv = y[k] - circle.v;
    const miss = sqrt(du * du + dv * dv) - radius;
    squares += miss * miss;
    angles[k] = atan2(dv, du) / DEGREE;
  }
  const scatter = count > 3 ? sqrt(squares / (count - 3)) : 0;
  if (scatter > mostScatter * radius) return null;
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

/** The length of a vector across an axis, given its length along it. */
export const acrossOf = (vector: Vec, run: number): number =>
  Math.sqrt(Math.max(0, dot(vector, vector) - run * run));

/** How far a point is from a wall: across it, and from the stretch of it that was shot. */
export function offWall(
  { center, normal, radius, from, to }: Outline,
  point: Vec,
): { radial: number; beyond: number; distance: number } {
  const reach = subtract(point, center);
  const run = dot(reach, normal);
  const radial = Math.abs(acrossOf(reach, run) - radius);
  const beyond = Math.max(0, from - run, run - to);
  return { radial, beyond, distance: Math.hypot(radial, beyond) };
}
