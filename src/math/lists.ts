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
