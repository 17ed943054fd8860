import type { Vec } from './vector';

/** Points as columns, which the fitting loops read without touching objects. */
export interface Cloud {
  readonly x: Float64Array;
  readonly y: Float64Array;
  readonly z: Float64Array;
  readonly count: number;
}

export const emptyCloud = (count: number): Cloud => ({
  x: new Float64Array(count),
  y: new Float64Array(count),
  z: new Float64Array(count),
  count,
});

export function cloudOf(points: readonly Vec[]): Cloud {
  const cloud = emptyCloud(points.length);
  const { x, y, z, count } = cloud;
  for (let i = 0; i < count; i++) {
    const point = points[i];
    x[i] = point.x;
    y[i] = point.y;
    z[i] = point.z;
  }
  return cloud;
}

/** `indexes` ascend, so a list as long as the cloud is the cloud. */
export const pick = (from: Cloud, indexes: readonly number[]): Cloud =>
  indexes.length === from.count ? from : inOrder(from, indexes);

export function inOrder(from: Cloud, indexes: readonly number[]): Cloud {
  const cloud = emptyCloud(indexes.length);
  const { x, y, z, count } = cloud;
  const { x: fromX, y: fromY, z: fromZ } = from;
  for (let i = 0; i < count; i++) {
    const index = indexes[i];
    x[i] = fromX[index];
    y[i] = fromY[index];
    z[i] = fromZ[index];
  }
  return cloud;
}

export const centred = ({ x, y, z, count }: Cloud, origin: Vec): Cloud => ({
  x: x.map((value) => value - origin.x),
  y: y.map((value) => value - origin.y),
  z: z.map((value) => value - origin.z),
  count,
});
