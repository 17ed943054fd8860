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

export function innerProduct(a: ArrayLike<number>, b: ArrayLike<number>, count = a.length): number {
  let sum = 0;
  for (let i = 0; i < count; i++) sum += a[i] * b[i];
  return sum;
}

export const subMatrix = (matrix: Matrix, rows: readonly number[], columns = rows): number[][] =>
  rows.map((i) => columns.map((j) => matrix[i][j]));

/** Solves L·x = `right` for a lower triangle L, as far as L has rows. */
export function forwardSolve(lower: Matrix, right: readonly number[]): number[] {
  const solved: number[] = [];
  for (let i = 0, size = lower.length; i < size; i++) {
    const row = lower[i];
    let rest = right[i];
    for (let k = 0; k < i; k++) rest -= row[k] * solved[k];
    solved[i] = rest / row[i];
  }
  return solved;
}

/** The lower triangle L with L·Lᵀ = `matrix` plus `ridge` on its diagonal. The matrix may be singular. */
export function cholesky(matrix: Matrix, ridge: readonly number[]): number[][] {
  const lower: number[][] = [];
  for (let i = 0; i < matrix.length; i++) {
    const row = forwardSolve(lower, matrix[i]);
    row[i] = Math.sqrt(Math.max(0, matrix[i][i] - innerProduct(row, row)) + ridge[i]);
    lower[i] = row;
  }
  return lower;
}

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

/** For residuals whose derivatives are minus these columns. */
export function equationsOf(columns: readonly Float64Array[], residuals: Float64Array): NormalEquations {
  const lower = columns.map((a, i) => columns.slice(0, i + 1).map((b) => innerProduct(a, b)));
  return {
    matrix: lower.map((row, i) => lower.map((other, j) => (j <= i ? row[j] : other[i]))),
    gradient: columns.map((column) => -innerProduct(column, residuals)),
    cost: innerProduct(residuals, residuals),
  };
}

export interface Reduced extends NormalEquations {
  /** Of the unknowns that were solved for: their cofactors, their step, and what each other unknown takes from it. */
  readonly cofactors: Matrix;
  readonly step: readonly number[];
  readonly coupling: Matrix;
}

/** The equations of the `others`, once the unknowns `solved` have taken up all that they can (Schur's complement). */
export function eliminate(
  { matrix, gradient, cost }: NormalEquations,
  solved: readonly number[],
  others: readonly number[],
): Reduced | null {
  const cofactors = invert(subMatrix(matrix, solved));
  if (!cofactors) return null;
  const pull = solved.map((i) => -gradient[i]);
  const step = multiply(cofactors, pull);
  const mixed = subMatrix(matrix, others, solved);
  const coupling = mixed.map((row) => multiply(cofactors, row));
  return {
    cofactors,
    step,
    coupling,
    matrix: others.map((i, p) => others.map((j, q) => matrix[i][j] - innerProduct(mixed[p], coupling[q]))),
    gradient: others.map((i, p) => gradient[i] + innerProduct(mixed[p], step)),
    cost: Math.max(0, cost - innerProduct(pull, step)),
  };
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
