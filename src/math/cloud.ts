import { scratch } from './scratch';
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

export function includedIndexes(shots: readonly { readonly included: boolean }[]): number[] {
  const indexes = allIndexes(shots.length);
  let count = 0;
  for (let i = 0, total = shots.length; i < total; i++) if (shots[i].included) indexes[count++] = i;
  indexes.length = count;
  return indexes;
}

export function indexesWhere(flags: Uint8Array, value: number): number[] {
  const indexes = allIndexes(flags.length);
  let count = 0;
  for (let i = 0, total = flags.length; i < total; i++) if (flags[i] === value) indexes[count++] = i;
  indexes.length = count;
  return indexes;
}

/** Both lists ascend. */
export function without(indexes: number[], left: readonly { readonly index: number }[]): number[] {
  if (left.length === 0) return indexes;
  const rest = allIndexes(indexes.length - left.length);
  for (let i = 0, k = 0, next = left[0]?.index, count = indexes.length; i < count; i++) {
    if (indexes[i] === next) next = left[++k]?.index;
    else rest[i - k] = indexes[i];
  }
  return rest;
}

/** 0, 1, 2 and so on: the longest list asked for so far under each power of two. */
const ascendingLists = Array.from({ length: 33 }, (): number[] => []);

/** Hermes copies an array ten times as fast as it fills an empty one, so other lists of indexes start as this too. */
export function allIndexes(count: number): number[] {
  const kept = ascendingLists[Math.clz32(count)];
  for (let i = kept.length; i < count; i++) kept[i] = i;
  const indexes = kept.concat();
  indexes.length = count;
  return indexes;
}

export const GOLDEN_SECTION = (Math.sqrt(5) - 1) / 2;

/** At most `most` ascending indexes, one from each stretch, placed so as not to follow a rhythm in the file. */
export function sampleIndexes(count: number, most: number): number[] {
  if (count <= most) return allIndexes(count);
  const { floor } = Math;
  const indexes = allIndexes(most);
  for (let i = 0, start = 0; i < most; i++) {
    const end = floor(((i + 1) * count) / most);
    indexes[i] = start + floor(((i * GOLDEN_SECTION) % 1) * (end - start));
    start = end;
  }
  return indexes;
}

const hashScratch = scratch((count) => {
  const key = new Float64Array(1);
  return { slots: new Int32Array(count), key, bits: new Int32Array(key.buffer) };
});

/** Each different position, the index of its first point, and for every point the place of its position. */
export interface Positions {
  readonly cloud: Cloud;
  readonly firsts: number[];
  readonly placeOf: Int32Array;
}

export function distinctPositions(points: Cloud): Positions {
  const { x, y, z, count } = points;
  const firsts = allIndexes(count);
  let distinct = 0;
  const placeOf = new Int32Array(count);
  const mask = (-1 >>> Math.clz32(2 * count + 1)) | 0;
  const { slots, key, bits } = hashScratch(mask + 1);
  slots.fill(0, 0, mask + 1);
  const { imul } = Math;
  for (let i = 0; i < count; i++) {
    key[0] = x[i] + 1.7320508075688772 * y[i] + 2.718281828459045 * z[i] + 0.1;
    let slot = (imul(bits[0] ^ bits[1] ^ (bits[1] >>> 15), 0x9e3779b1) >>> 11) & mask;
    let other = slots[slot] - 1;
    while (other >= 0 && (x[other] !== x[i] || y[other] !== y[i] || z[other] !== z[i])) {
      slot = (slot + 1) & mask;
      other = slots[slot] - 1;
    }
    placeOf[i] = other < 0 ? distinct : placeOf[other];
    if (other >= 0) continue;
    slots[slot] = i + 1;
    firsts[distinct++] = i;
  }
  firsts.length = distinct;
  return { cloud: pick(points, firsts), firsts, placeOf };
}

const FINEST_DECIMAL = 9;
const RESOLUTION_SAMPLE = 24;

/** The finest decimal place that the coordinates use, and never less than float64 can tell apart. */
export function decimalResolution(cloud: Cloud): number {
  const { x, y, z, count } = pick(cloud, sampleIndexes(cloud.count, RESOLUTION_SAMPLE));
  const { abs, max, round } = Math;
  let decimals = 0;
  let power = 1;
  let largest = 0;
  for (const values of [x, y, z]) {
    for (let i = 0; i < count; i++) {
      const value = values[i];
      largest = max(largest, abs(value));
      for (; decimals < FINEST_DECIMAL && round(value * power) / power !== value; decimals++) power *= 10;
    }
  }
  return Math.max(10 ** -decimals, largest * 1e-14);
}
