import { innerProduct, invert, multiply, quadraticForm, type Matrix } from '../../math/linear-solve';
import { DEGREE } from '../../math/vector';
import type { Level } from '../../project/levels';

/** Heights as a sum of waves round the tank. */
export interface Harmonics {
  /** The mean, then the cosine's and the sine's of each order from 1 up. */
  readonly coefficients: readonly number[];
  readonly cofactors: Matrix;
  /** One standard deviation of a height about the curve. */
  readonly scatter: number;
}

const orderOf = (term: number): number => (term + 1) >> 1;
const isSine = (term: number): boolean => term > 0 && term % 2 === 0;

/** A product of two waves is a sum of two others, so one pass over the levels gives all the normal equations. */
export function fitHarmonics(levels: readonly Level[], highest: number): Harmonics | null {
  const size = 2 * highest + 1;
  const [cosines, sines, right] = [0, 0, 0].map(() => new Float64Array(size));
  const datum = levels[0].height;
  let squares = 0;
  for (const level of levels) {
    const height = level.height - datum;
    const stepCos = Math.cos(level.bearingDeg * DEGREE);
    const stepSin = Math.sin(level.bearingDeg * DEGREE);
    squares += height * height;
    right[0] += height;
    for (let order = 1, cos = stepCos, sin = stepSin; order < size; order++) {
      cosines[order] += cos;
      sines[order] += sin;
      if (order <= highest) {
        right[2 * order - 1] += height * cos;
        right[2 * order] += height * sin;
      }
      const next = cos * stepCos - sin * stepSin;
      sin = sin * stepCos + cos * stepSin;
      cos = next;
    }
  }
  cosines[0] = levels.length;
  function product(i: number, j: number): number {
    const [sum, difference] = [orderOf(i) + orderOf(j), orderOf(i) - orderOf(j)];
    if (isSine(i) === isSine(j))
      return (cosines[Math.abs(difference)] + (isSine(i) ? -1 : 1) * cosines[sum]) / 2;
    return (sines[sum] + (isSine(i) ? 1 : -1) * Math.sign(difference) * sines[Math.abs(difference)]) / 2;
  }
  const sums = Array.from(right);
  const cofactors = invert(sums.map((_, i) => sums.map((__, j) => product(i, j))));
  if (!cofactors) return null;
  const coefficients = multiply(cofactors, sums);
  const left = Math.max(0, squares - innerProduct(coefficients, sums));
  coefficients[0] += datum;
  return { coefficients, cofactors, scatter: Math.sqrt(left / Math.max(1, levels.length - size)) };
}

/** How much of each order to take. */
export type Weighting = (order: number) => number;

export const WHOLE_CURVE: Weighting = () => 1;
export const RIGID_TILT: Weighting = (order) => (order < 2 ? 1 : 0);

const termsAt = ({ coefficients }: Harmonics, bearingDeg: number, weight: Weighting): number[] =>
  coefficients.map(
    (_, term) =>
      weight(orderOf(term)) * (isSine(term) ? Math.sin : Math.cos)(orderOf(term) * bearingDeg * DEGREE),
  );

export const valueAt = (curve: Harmonics, bearingDeg: number, weight: Weighting): number =>
  innerProduct(termsAt(curve, bearingDeg, weight), curve.coefficients);

/** The standard deviation of that value, where a level's is 1. */
export const noiseAt = (curve: Harmonics, bearingDeg: number, weight: Weighting): number =>
  Math.sqrt(quadraticForm(curve.cofactors, termsAt(curve, bearingDeg, weight)));

export const aboveTilt = (curve: Harmonics, { height, bearingDeg }: Level): number =>
  height - valueAt(curve, bearingDeg, RIGID_TILT);
