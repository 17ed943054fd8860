// Beyond this many degrees of freedom the Cornish-Fisher series is exact to eight digits in our tails.
const SERIES_FROM = 200;
const known = new Map<number, Map<number, number>>();

/** P(T > t) for whole degrees of freedom (Abramowitz and Stegun 26.7.3 and 26.7.4). */
function studentTail(t: number, dof: number): number {
  const angle = Math.atan(t / Math.sqrt(dof));
  const cos = Math.cos(angle);
  const odd = dof % 2 === 1;
  let term = odd ? cos : 1;
  let sum = 0;
  for (let power = odd ? 1 : 0; power <= dof - 2; power += 2) {
    sum += term;
    term *= (cos * cos * (power + 1)) / (power + 2);
  }
  return (1 - (odd ? (2 / Math.PI) * (angle + Math.sin(angle) * sum) : Math.sin(angle) * sum)) / 2;
}

/** P(Z > z), by Marsaglia's series. */
function normalTail(z: number): number {
  let sum = 0;
  for (let term = z, k = 3; term > 1e-17 * sum; term *= (z * z) / k, k += 2) sum += term;
  return 0.5 - (sum * Math.exp((-z * z) / 2)) / Math.sqrt(2 * Math.PI);
}

function solveTail(tailAt: (x: number) => number, tail: number, most: number): number {
  let [low, high] = [1e-3, most];
  while (high > low * (1 + 1e-10)) {
    const middle = Math.sqrt(low * high);
    if (tailAt(middle) > tail) low = middle;
    else high = middle;
  }
  return high;
}

function computeQuantile(tail: number, dof: number): number {
  if (dof === Infinity) return solveTail(normalTail, tail, 8);
  if (dof < SERIES_FROM) return solveTail((t) => studentTail(t, dof), tail, 1e12);
  const z = tQuantile(tail, Infinity);
  const square = z * z;
  const first = (square + 1) / 4;
  const second = ((5 * square + 16) * square + 3) / 96;
  const third = (((3 * square + 19) * square + 17) * square - 15) / 384;
  return z * (1 + (first + (second + third / dof) / dof) / dof);
}

/** The value that Student's t exceeds with probability `tail`. Infinite `dof` gives the normal quantile. */
export function tQuantile(tail: number, dof: number): number {
  let quantile = known.get(dof)?.get(tail);
  if (quantile === undefined) {
    quantile = computeQuantile(tail, dof);
    known.set(dof, (known.get(dof) ?? new Map<number, number>()).set(tail, quantile));
  }
  return quantile;
}

export const t95 = (dof: number): number => tQuantile(0.025, dof);

export type Scatter = { readonly variance: number; readonly dof: number };
export const NO_SCATTER = { variance: 0, dof: 1 };

/** Of the sum of two independent parts, with Welch and Satterthwaite's degrees of freedom. */
export function sumOfScatters(first: Scatter, second: Scatter): Scatter {
  const variance = first.variance + second.variance;
  if (!(variance > 0)) return NO_SCATTER;
  const share = first.variance / variance;
  return { variance, dof: 1 / ((share * share) / first.dof + ((1 - share) * (1 - share)) / second.dof) };
}

/**
 * The half-width that luck passes with this chance. The degrees of freedom are rounded with a lean upwards, since
 * those of a sum run wide at one or two.
 */
export const halfWidthOf = ({ variance, dof }: Scatter, chance: number): number =>
  tQuantile(chance / 2, Math.round(dof + 0.25)) * Math.sqrt(variance);

/** The half-width at 95% of the sum of two independent parts. */
export const studentWidth = (first: Scatter, second: Scatter = NO_SCATTER): number =>
  halfWidthOf(sumOfScatters(first, second), 0.05);
