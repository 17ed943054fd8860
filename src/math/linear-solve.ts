export type Matrix = readonly (readonly number[])[];

/**
 * The inverse of a small symmetric positive definite matrix, by Gauss-Jordan; null when it is singular. Stopped
 * after some `pivots`, it holds their inverse, to its right the regressions on them, and below those what they leave.
 */
export function invert(matrix: Matrix, pivots = matrix.length): number[][] | null {
  const size = matrix.length;
  const rows = matrix.map((row) => row.concat());
  for (let k = 0; k < pivots; k++) {
    const pivotRow = rows[k];
    const pivot = pivotRow[k];
    if (!(pivot > 1e-15 * matrix[k][k])) return null;
    pivotRow[k] = 1;
    for (let j = 0; j < size; j++) pivotRow[j] /= pivot;
    for (let i = 0; i < size; i++) {
      if (i === k) continue;
      const row = rows[i];
      const factor = row[k];
      row[k] = 0;
      for (let j = 0; j < size; j++) row[j] -= factor * pivotRow[j];
    }
  }
  return rows;
}

export function innerProduct(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let i = 0, count = a.length; i < count; i++) sum += a[i] * b[i];
  return sum;
}

export const subMatrix = (matrix: Matrix, places: readonly number[]): number[][] =>
  places.map((i) => {
    const picked: number[] = [];
    for (let k = 0, row = matrix[i]; k < places.length; k++) picked[k] = row[places[k]];
    return picked;
  });

/** The sums of the products of every two columns. */
export function productSums(columns: readonly ArrayLike<number>[]): number[][] {
  const lower = columns.map((a, i) => columns.slice(0, i + 1).map((b) => innerProduct(a, b)));
  return lower.map((row, i) => lower.map((other, j) => (j <= i ? row[j] : other[i])));
}

export const multiply = (matrix: Matrix, vector: readonly number[]): number[] =>
  matrix.map((row) => innerProduct(row, vector));

/** vᵀ M v: the variance factor of the combination `vector` of parameters with cofactors `matrix`. */
export function quadraticForm(matrix: Matrix, vector: readonly number[]): number {
  let sum = 0;
  for (let i = 0; i < matrix.length; i++) sum += innerProduct(matrix[i], vector) * vector[i];
  return sum;
}

export interface NormalEquations {
  /** JᵀJ, Jᵀr and rᵀr of the residuals r. */
  readonly matrix: Matrix;
  readonly gradient: readonly number[];
  readonly cost: number;
}

/** The equations with every other unknown held. */
export const onlyFor = (
  free: readonly number[],
  { matrix, gradient, cost }: NormalEquations,
): NormalEquations => ({
  matrix: subMatrix(matrix, free),
  gradient: free.map((i) => gradient[i]),
  cost,
});

interface Regression {
  readonly coefficients: number[];
  readonly cofactors: number[][];
  /** Of what the regressors leave. */
  readonly squares: number;
}

/** Ordinary least squares on columns of regressors; null when they do not fix the coefficients. */
export function regressOnColumns(
  columns: readonly ArrayLike<number>[],
  values: ArrayLike<number>,
): Regression | null {
  const cofactors = invert(productSums(columns));
  if (!cofactors) return null;
  const shares = columns.map((column) => innerProduct(column, values));
  const coefficients = multiply(cofactors, shares);
  const squares = Math.max(0, innerProduct(values, values) - innerProduct(coefficients, shares));
  return { coefficients, cofactors, squares };
}

/** The same, on rows. */
export function regress(rows: Matrix, values: readonly number[]): Regression | null {
  const columns = rows[0].map((_, i) => rows.map((row) => row[i]));
  return regressOnColumns(columns, values);
}
