import type { Cloud } from './cloud';
import { allIndexes } from './indexes';

export const medianOf = (values: Float64Array | readonly number[]): number =>
  (values instanceof Float64Array ? values.slice() : new Float64Array(values)).sort()[values.length >> 1];

/** Indexes by ascending value. Each rides in the low digits of its key, since Hermes is slow to call a comparator. */
export function ascendingOrder(values: ArrayLike<number>): number[] {
  const count = values.length;
  let least = Infinity;
  let most = -Infinity;
  for (let i = 0; i < count; i++) {
    if (values[i] < least) least = values[i];
    if (values[i] > most) most = values[i];
  }
  const { floor } = Math;
  const steps = floor(2 ** 52 / count);
  const range = most - least;
  const keys = new Float64Array(count);
  for (let i = 0; i < count; i++) keys[i] = floor(((values[i] - least) / range || 0) * steps) * count + i;
  keys.sort();
  const order = allIndexes(count);
  // Not `%`, which takes numbers this large bit by bit.
  for (let i = 0; i < count; i++) order[i] = (keys[i] - floor(keys[i] / count) * count) | 0;
  return order;
}

/** Indexes in an order that depends on the positions alone, so that the order of a file's rows decides nothing. */
export function orderByPosition({ x, y, z, count }: Cloud): number[] {
  const places = new Float64Array(count);
  const { SQRT2, E } = Math;
  for (let i = 0; i < count; i++) places[i] = x[i] + SQRT2 * y[i] + E * z[i];
  return ascendingOrder(places);
}
