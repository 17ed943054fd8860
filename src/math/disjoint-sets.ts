import { allIndexes } from './indexes';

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
