import { sumBy, total } from '../../math/lists';
import { halfWidthOf, sumOfScatters, type Scatter } from '../../math/student';
import { add, along, dot, EAST, length, NORTH, scale, type Vec } from '../../math/vector';

/** Errors that one scatter gives: independent vectors, each one standard deviation long. */
interface ErrorSource {
  readonly sigmas: readonly Vec[];
  readonly dof: number;
}

/** A vector with how much of each error it holds, so that an error which two figures share can cancel. */
export interface Estimate {
  readonly value: Vec;
  readonly errors: ReadonlyMap<ErrorSource, number>;
}

/** Now less earlier. */
export interface Change {
  readonly vector: Vec;
  /** A number keeps its sign; a vector's is its length. */
  readonly size: number;
  /** Half-widths at 95%. */
  readonly size95: number;
  readonly along95: (direction: Vec) => number;
  /** The largest change, in any direction, that would not count as rarer than this. */
  readonly unseenAt: (chance: number) => number;
  /** Whether luck alone would give so large a change less often than this. */
  readonly isRarerThan: (chance: number) => boolean;
}

export interface Plane {
  readonly u: Vec;
  readonly v: Vec;
}

export const PLAN: Plane = { u: EAST, v: NORTH };

const ZERO = scale(EAST, 0);
const LEAST_VARIANCE = 1e-24;
/** As good as infinitely many, which the formula for F cannot take. */
const MOST_DOF = 1000;
export const ONE_IN_20 = 0.05;

export const estimateOf = (value: Vec, sigmas: readonly Vec[], dof = Infinity): Estimate => ({
  value,
  errors: new Map([[{ sigmas, dof }, 1]]),
});

/** A number is held as a vector along x. */
export const ofNumber = (sigma: number): Vec[] => [scale(EAST, sigma)];

export const numberEstimate = (value: number, sigma: number, dof = Infinity): Estimate =>
  estimateOf(scale(EAST, value), ofNumber(sigma), dof);

export const everyWayIn = ({ u, v }: Plane, sigma: number): Vec[] => [scale(u, sigma), scale(v, sigma)];

export const withDoubt = ({ value, errors }: Estimate, sigmas: readonly Vec[], dof = Infinity): Estimate => ({
  value,
  errors: new Map(errors).set({ sigmas, dof }, 1),
});

export const threeWaysIn = ({ u, v }: Plane): Vec[] => [u, v, scale(add(u, v), Math.SQRT1_2)];

/** Cholesky's factors of the covariance that has these variances along `threeWaysIn` the plane. */
export function sigmasFrom({ u, v }: Plane, variances: readonly number[]): Vec[] {
  const [first, second, between] = variances.map((variance) => variance + LEAST_VARIANCE);
  const shared = between - (first + second) / 2;
  // A mixture's intervals make only nearly an ellipse.
  const correlation = Math.max(-0.95, Math.min(0.95, shared / Math.sqrt(first * second)));
  return [
    along(scale(u, Math.sqrt(first)), v, correlation * Math.sqrt(second)),
    scale(v, Math.sqrt(second * (1 - correlation ** 2))),
  ];
}

export function sumOf(...terms: readonly (readonly [number, Estimate])[]): Estimate {
  const errors = new Map<ErrorSource, number>();
  let value = ZERO;
  for (const [times, term] of terms) {
    value = along(value, term.value, times);
    term.errors.forEach((weight, source) => errors.set(source, (errors.get(source) ?? 0) + times * weight));
  }
  return { value, errors };
}

export const differenceOf = (now: Estimate, earlier: Estimate): Estimate => sumOf([1, now], [-1, earlier]);

export const mappedBy = ({ value, errors }: Estimate, linear: (vector: Vec) => Vec): Estimate => ({
  value: linear(value),
  errors: new Map(
    [...errors].map(([{ sigmas, dof }, weight]) => [{ sigmas: sigmas.map(linear), dof }, weight]),
  ),
});

/** A vector's length, which no turn of the grid changes. */
export function lengthOf(estimate: Estimate): Estimate {
  const size = length(estimate.value);
  const toward = size > 0 ? scale(estimate.value, 1 / size) : EAST;
  return mappedBy(estimate, (vector) => scale(EAST, dot(vector, toward)));
}

function covariances({ errors }: Estimate, a: Vec, b: Vec): number[] {
  const parts: number[] = [];
  errors.forEach((weight, { sigmas }) =>
    parts.push(sumBy(sigmas, (sigma) => weight * weight * dot(sigma, a) * dot(sigma, b))),
  );
  return parts;
}

/** Like surveys get the sum of their degrees of freedom; a rough one with few shots keeps its own. */
function scatterOf({ errors }: Estimate, variances: readonly number[]): Scatter {
  const { variance, dof } = [...errors.keys()].reduce<Scatter>(
    (sum, source, k) => sumOfScatters(sum, { variance: variances[k], dof: source.dof }),
    { variance: LEAST_VARIANCE, dof: Infinity },
  );
  return { variance, dof: Math.min(MOST_DOF, dof) };
}

/** The half-width in one direction that luck passes with a given chance. */
function widthsAlong(estimate: Estimate, direction: Vec): (chance: number) => number {
  const scatter = scatterOf(estimate, covariances(estimate, direction, direction));
  return (chance) => halfWidthOf(scatter, chance);
}

export function changeOfNumber(change: Estimate): Change {
  const widthAt = widthsAlong(change, EAST);
  return {
    vector: change.value,
    size: change.value.x,
    size95: widthAt(ONE_IN_20),
    along95: () => widthAt(ONE_IN_20),
    unseenAt: widthAt,
    isRarerThan: (chance) => Math.abs(change.value.x) > widthAt(chance),
  };
}

/** The part of a vector in a plane. Its square over its covariance is tested against F with 2 degrees of freedom. */
export function changeInPlane(change: Estimate, { u, v }: Plane): Change {
  const [alongU, alongV] = [covariances(change, u, u), covariances(change, v, v)];
  const [uu, vv] = [total(alongU) + LEAST_VARIANCE, total(alongV) + LEAST_VARIANCE];
  const uv = total(covariances(change, u, v));
  const [x, y] = [dot(change.value, u), dot(change.value, v)];
  const square = (x * x * vv - 2 * x * y * uv + y * y * uu) / (uu * vv - uv * uv);
  const { dof } = scatterOf(
    change,
    alongU.map((part, k) => part / uu + alongV[k] / vv),
  );
  const limitAt = (chance: number): number => dof * (chance ** (-2 / dof) - 1);
  const size = Math.hypot(x, y);
  const variance = size > 0 ? (x * x * uu + 2 * x * y * uv + y * y * vv) / size ** 2 : Math.max(uu, vv);
  return {
    vector: along(scale(u, x), v, y),
    size,
    size95: Math.sqrt(limitAt(ONE_IN_20) * variance),
    along95: (direction) => widthsAlong(change, direction)(ONE_IN_20),
    unseenAt: (chance) => Math.sqrt(limitAt(chance) * ((uu + vv) / 2 + Math.hypot((uu - vv) / 2, uv))),
    isRarerThan: (chance) => square > limitAt(chance),
  };
}
