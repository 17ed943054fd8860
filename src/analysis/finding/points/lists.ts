import { allIndexes, sampleIndexes } from '../../../math/cloud';

export const sampleOf = <Item>(items: readonly Item[], most: number): readonly Item[] =>
  items.length <= most ? items : sampleIndexes(items.length, most).map((i) => items[i]);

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
  const order = Array<number>(count);
  for (let i = 0; i < count; i++) order[i] = keys[i] % count;
  return order;
}

export const sortedBy = <Item>(items: readonly Item[], valueOf: (item: Item) => number): Item[] =>
  ascendingOrder(items.map(valueOf)).map((i) => items[i]);

/** The items under each key, in the order given. Those with a null key are left out. */
export function groupedBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item, index: number) => Key | null,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (let i = 0; i < items.length; i++) {
    const key = keyOf(items[i], i);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(items[i]);
    else groups.set(key, [items[i]]);
  }
  return groups;
}
export function disjointSets(count: number): {
  rootOf: (i: number) => number;
  join: (i: number, j: number) => void;
} {
  const parents = allIndexes(count);
  const rootOf = (i: number): number => {
    while (parents[i] !== i) i = parents[i] = parents[parents[i]];
    return i;
  };
  return { rootOf, join: (i, j) => void (parents[rootOf(i)] = rootOf(j)) };
}
