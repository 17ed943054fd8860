type ValueOf<Item> = (item: Item) => number;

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
