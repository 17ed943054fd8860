import { determinant, inverse, Matrix } from 'ml-matrix';
import { seededRandom } from './random';
import { cellOf, productsWith, rowOf, solvedFor } from './triangle';

it('solves normal equations as ml-matrix does', () => {
  const design = Matrix.random(12, 5, { random: seededRandom(1) });
  const sums = design.transpose().mmul(design);
  const unknowns = [3, 0, 4];
  const cofactors = inverse(sums.selection(unknowns, unknowns));
  const solution = cofactors.mmul(sums.selection(unknowns, [1]));
  const { solved, logDeterminant } = solvedFor(unknowns, sums.to2DArray(), [1, 2]);
  expect(rowOf(solved, 3)).toEqual(solution.to1DArray().map((value) => expect.closeTo(value, 10)));
  expect(cellOf(solved, 3)).toBeCloseTo(sums.get(1, 1) - solution.dot(sums.selection(unknowns, [1])), 10);
  expect(logDeterminant).toBeCloseTo(-Math.log(determinant(cofactors)), 10);
  const mix = Matrix.columnVector([1, -2, 0.5]);
  expect(productsWith(solved, mix.to1DArray())).toEqual({
    square: expect.closeTo(-mix.dot(cofactors.mmul(mix)), 10),
    next: expect.closeTo(mix.dot(solution), 10),
  });
});

it('gives nothing where the unknowns are not fixed', () => {
  const alike = Matrix.ones(3, 3).to2DArray();
  expect(solvedFor([0, 1], alike, [2])).toBeNull();
});
