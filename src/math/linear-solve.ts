export type Matrix = readonly (readonly number[])[];

/** The inverse of a small symmetric positive definite matrix, by Gauss-Jordan; null when it is singular. */
export function invert(matrix: Matrix): number[][] | null {
  const size = matrix.length;
  const rows = matrix.map((row) => row.slice());
  for (let k = 0; k < size; k++) {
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

const innerProduct = (a: readonly number[], b: readonly number[]): number =>
  a.reduce((sum, value, i) => sum + value * b[i], 0);

export const multiply = (matrix: Matrix, vector: readonly number[]): number[] =>
  matrix.map((row) => innerProduct(row, vector));

/** vᵀ M v: the variance factor of the combination `vector` of parameters with cofactors `matrix`. */
export const quadraticForm = (matrix: Matrix, vector: readonly number[]): number =>
  innerProduct(multiply(matrix, vector), vector);

export interface NormalEquations {
  /** JᵀJ, Jᵀr and rᵀr of the residuals r. */
  readonly matrix: Matrix;
  readonly gradient: readonly number[];
  readonly cost: number;
}

/** Ordinary least squares on rows of regressors; null when they do not fix the coefficients. */
export function regress(
  rows: Matrix,
  values: readonly number[],
): { coefficients: number[]; cofactors: number[][] } | null {
  const size = rows[0].length;
  const matrix = rows[0].map(() => rows[0].map(() => 0));
  const right = rows[0].map(() => 0);
  for (let k = 0; k < rows.length; k++) {
    const row = rows[k];
    for (let i = 0; i < size; i++) {
      right[i] += row[i] * values[k];
      for (let j = 0; j < size; j++) matrix[i][j] += row[i] * row[j];
    }
  }
  const cofactors = invert(matrix);
  return cofactors && { coefficients: multiply(cofactors, right), cofactors };
}
