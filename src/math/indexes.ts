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

/** The indexes of the values that are at most `limit`. `among` gives each value's, where that is not its place. */
export function indexesUpTo(values: Float64Array, limit: number, among?: readonly number[]): number[] {
  const indexes = allIndexes(values.length);
  let count = 0;
  for (let k = 0, total = indexes.length; k < total; k++)
    if (values[k] <= limit) indexes[count++] = among ? among[k] : k;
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
