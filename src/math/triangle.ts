import type { Matrix } from './linear-solve';

/** The lower half of a symmetric matrix, row after row. Its first rows are a triangle too. */
export type Triangle = Float64Array;

export const cellOf = (triangle: Triangle, row: number, column = row): number =>
  triangle[(row * (row + 1)) / 2 + column];

/** A row, up to the diagonal. */
export const rowOf = (triangle: Triangle, row: number): number[] =>
  Array.from({ length: row }, (_, column) => cellOf(triangle, row, column));

/**
 * One step of Gaussian elimination. Gives the rows above `last`, whose diagonal is taken to be `pivot`. They overwrite
 * those of a triangle that `isSpare`.
 */
export function eliminate(triangle: Triangle, last: number, pivot: number, isSpare = false): Triangle {
  const start = (last * (last + 1)) / 2;
  const rest = isSpare ? triangle : new Float64Array(start);
  for (let i = start, k = 0; k < start; i++) {
    const factor = triangle[i] / pivot;
    for (let j = start; j <= i; j++, k++) rest[k] = triangle[k] - factor * triangle[j];
  }
  return rest;
}

/**
 * Solves the normal equations `sums` for the unknowns, with each of `others` as a right-hand side. The first
 * rows are minus the unknowns' cofactors; each later one is a solution, followed by the sums that it leaves.
 * Null where the unknowns are not fixed.
 */
export function solvedFor(
  unknowns: readonly number[],
  sums: Matrix,
  others: readonly number[],
): { solved: Triangle; logDeterminant: number } | null {
  const border = unknowns.length;
  const order = others.concat(unknowns);
  const size = border + order.length;
  let solved: Triangle = new Float64Array((size * (size + 1)) / 2);
  for (let i = 0, k = (border * (border + 1)) / 2; i < order.length; i++) {
    // A border of −1 beside each unknown turns into the cofactors as that is eliminated.
    if (i >= others.length) solved[k + i - others.length] = -1;
    k += border;
    for (let j = 0, row = sums[order[i]]; j <= i; j++) solved[k++] = row[order[j]];
  }
  let logDeterminant = 0;
  for (let last = size - 1; last >= order.length; last--) {
    const pivot = cellOf(solved, last);
    const unknown = order[last - border];
    if (!(pivot > 1e-15 * sums[unknown][unknown])) return null;
    logDeterminant += Math.log(pivot);
    solved = eliminate(solved, last, pivot, last > order.length);
  }
  return { solved, logDeterminant };
}

/** vᵀ M v over as many rows as the vector has, and the vector's product with the row after those. */
export function productsWith(
  triangle: Triangle,
  vector: readonly number[],
): { square: number; next: number } {
  const size = vector.length;
  let square = 0;
  let next = 0;
  let k = 0;
  for (let i = 0; i < size; i++) {
    let ofRow = 0;
    for (let j = 0; j < i; j++) ofRow += triangle[k++] * vector[j];
    square += vector[i] * (2 * ofRow + triangle[k++] * vector[i]);
  }
  for (let j = 0; j < size; j++) next += triangle[k++] * vector[j];
  return { square, next };
}
