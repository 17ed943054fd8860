import { sampleIndexes } from './indexes';
import { ascendingOrder } from './order';

type ValueOf<Item> = (item: Item) => number;

export const total = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);

export const sumBy = <Item>(items: readonly Item[], valueOf: ValueOf<Item>): number =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const meanBy = <Item>(items: readonly Item[], valueOf: ValueOf<Item>): number =>
  sumBy(items, valueOf) / items.length;

/** The first of those with the largest value. */
export function maxBy<Item>(items: readonly Item[], valueOf: ValueOf<Item>): Item {
  let best = items[0];
  let most = -Infinity;
  for (let i = 0; i < items.length; i++) {
    const value = valueOf(items[i]);
    if (value > most) {
      best = items[i];
      most = value;
    }
  }
  return best;
}

export const minBy = <Item>(items: readonly Item[], valueOf: ValueOf<Item>): Item =>
  maxBy(items, (item) => -valueOf(item));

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

export function areSame<Item>(a: readonly Item[], b: readonly Item[]): boolean {
  if (a.length !== b.length) return false;
  for (let i = a === b ? 0 : a.length; i-- > 0;) if (a[i] !== b[i]) return false;
  return true;
}
