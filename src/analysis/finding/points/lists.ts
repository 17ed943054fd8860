import { allIndexes, sampleIndexes } from '../../../math/cloud';
import { ascendingOrder } from '../../../math/order';

export const sampleOf = <Item>(items: readonly Item[], most: number): readonly Item[] =>
  items.length <= most ? items : sampleIndexes(items.length, most).map((i) => items[i]);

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
