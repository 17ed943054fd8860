import {
  cholesky,
  eliminate,
  forwardSolve,
  innerProduct,
  subMatrix,
  type Matrix,
  type NormalEquations,
  type Reduced,
} from '../math/linear-solve';
import { wavesOf } from './form-sums';
import { EFFORT, LIMITS } from './limits';
import type { Departures } from './model';

export type Departure = keyof Departures;

/** One form that the object may have: which departures, their columns, and how large each is expected to be. */
interface Form {
  readonly has: readonly Departure[];
  readonly chance: number;
  readonly columns: readonly number[];
  readonly sizes: readonly number[];
}

/** What one form, with one level of noise, makes of the unknowns. */
export interface Explanation {
  readonly weight: number;
  readonly shift: readonly number[];
  readonly covariance: Matrix;
}

export interface Weighing {
  readonly logEvidence: number;
  readonly explanations: readonly Explanation[];
  /** The departures that are beyond doubt, and the explanation that has only those. */
  readonly sure: readonly Departure[];
  readonly surest: Explanation;
  /** The chance of a taper or a lean, and the scatter that is left beside the form. */
  readonly slopeChance: number;
  readonly noise: number;
}

export interface Evidence {
  readonly sums: NormalEquations;
  readonly unknowns: readonly number[];
  readonly departures: Departures;
  readonly radius: number;
  readonly dof: number;
  /** The noise is log-uniform from this up. Where it is stated, it is this unless the scatter belies it. */
  readonly leastNoise: number;
  readonly isNoiseStated: boolean;
}

const DEPARTURES = ['taper', 'lean', 'oval', 'lobes'] as const;

function formsOf({ departures, radius }: Evidence): Form[] {
  const { taper, lean, oval, squashed, lobes } = LIMITS;
  let forms: Form[] = [{ has: [], chance: 1, columns: [], sizes: [] }];
  const branch = (
    name: Departure,
    ...kinds: { chance: number; sizeOf: (column: number) => number }[]
  ): void => {
    const columns = departures[name];
    if (columns.length === 0) return;
    const without = kinds.reduce((rest, { chance }) => rest - chance, 1);
    forms = forms.flatMap((form) => {
      if (name === 'lobes' && !form.has.includes('oval')) return form;
      const grown = kinds.map(({ chance, sizeOf }): Form => ({
        has: form.has.concat(name),
        chance: form.chance * chance,
        columns: form.columns.concat(columns),
        sizes: form.sizes.concat(columns.map(sizeOf)),
      }));
      return grown.concat({
        has: form.has,
        chance: form.chance * without,
        columns: form.columns,
        sizes: form.sizes,
      });
    });
  };
  branch('taper', { chance: taper.chance, sizeOf: () => taper.size });
  branch('lean', { chance: lean.chance, sizeOf: () => lean.size });
  branch(
    'oval',
    { chance: oval.chance * squashed.chance, sizeOf: () => squashed.size * radius },
    { chance: oval.chance * (1 - squashed.chance), sizeOf: () => oval.size * radius },
  );
  branch('lobes', { chance: lobes.chance, sizeOf: (column) => (lobes.size * radius) / wavesOf(column) ** 2 });
  // The plainest first: they are the cheapest, and mostly set the weight that the others must reach.
  return forms.reverse();
}

interface Trial {
  readonly form: Form;
  readonly noise: number;
  readonly logWeight: number;
  /** The sum of squares that the form leaves, with the price of its own size. */
  readonly left: number;
  readonly explain: (weight: number) => Explanation;
}

/** Bayes' evidence for a form at any level of noise. `places` are those of its columns in the reduced equations. */
function trialsOf(
  form: Form,
  places: readonly number[],
  reduced: Reduced,
  dof: number,
): (noise: number) => Trial {
  const matrix = subMatrix(reduced.matrix, places);
  const pull = places.map((i) => -reduced.gradient[i]);
  return (noise) => {
    const variance = noise * noise;
    const lower = cholesky(
      matrix,
      form.sizes.map((size) => variance / (size * size)),
    );
    const taken = forwardSolve(lower, pull);
    const left = Math.max(0, reduced.cost - innerProduct(taken, taken));
    let prior = form.chance;
    for (let i = 0; i < lower.length; i++) prior *= noise / (lower[i][i] * form.sizes[i]);
    const explain = (weight: number): Explanation => {
      const effects = reduced.step.map((_, k) =>
        forwardSolve(
          lower,
          places.map((i) => reduced.coupling[i][k]),
        ),
      );
      return {
        weight,
        shift: effects.map((effect, k) => reduced.step[k] - innerProduct(effect, taken)),
        covariance: effects.map((a, i) =>
          effects.map((b, j) => variance * (reduced.cofactors[i][j] + innerProduct(a, b))),
        ),
      };
    };
    return {
      form,
      noise,
      left,
      explain,
      logWeight: Math.log(prior) - dof * Math.log(noise) - left / (2 * variance),
    };
  };
}

/** Weighs every form at every level of noise that the residuals allow. Null where the unknowns are not fixed. */
export function weigh(evidence: Evidence): Weighing | null {
  const { sums, unknowns, departures, dof, leastNoise } = evidence;
  const others = DEPARTURES.flatMap((name) => departures[name]);
  const reduced = eliminate(sums, unknowns, others);
  if (!reduced) return null;
  // Two standard deviations of the noise's logarithm, at which a sum is within 2% of the integral.
  const pitch = Math.sqrt(2 / (dof + 2));
  const levelOf = (squares: number): number =>
    Math.max(0, Math.floor(Math.log(Math.sqrt(squares / dof) / leastNoise) / pitch));
  const trials: Trial[] = [];
  let top = -Infinity;
  const keep = (trial: Trial): Trial => {
    top = Math.max(top, trial.logWeight);
    trials.push(trial);
    return trial;
  };
  formsOf(evidence).forEach((form) => {
    const withNoise = trialsOf(
      form,
      form.columns.map((column) => others.indexOf(column)),
      reduced,
      dof,
    );
    const atLevel = (level: number): Trial => withNoise(leastNoise * Math.exp((level + 0.5) * pitch));
    const guess = atLevel(levelOf(reduced.cost));
    if (evidence.isNoiseStated)
      return void keep(withNoise(Math.max(leastNoise, Math.sqrt(guess.left / dof))));
    const start = levelOf(guess.left);
    const first = keep(start === levelOf(reduced.cost) ? guess : atLevel(start));
    for (let way = -1; way <= 1; way += 2) {
      for (let level = start + way, last = first.logWeight; level >= 0; level += way) {
        const { logWeight } = keep(atLevel(level));
        if (!(logWeight > last || 2 * logWeight - last > top - EFFORT.logWeightRange)) break;
        last = logWeight;
      }
    }
  });
  const counted = trials.filter(({ logWeight }) => logWeight > top - EFFORT.logWeightRange);
  if (counted.length === 0) return null;
  const shares = counted.map(({ logWeight }) => Math.exp(logWeight - top));
  const total = shares.reduce((sum, share) => sum + share);
  const meanOf = (value: (trial: Trial) => number): number =>
    innerProduct(counted.map(value), shares) / total;
  const sure = DEPARTURES.filter(
    (name) => meanOf(({ form }) => +form.has.includes(name)) > LIMITS.beyondDoubt,
  );
  const surest = trials
    .filter(({ form }) => form.has.length === sure.length && sure.every((name) => form.has.includes(name)))
    .reduce((best, trial) => (trial.logWeight > best.logWeight ? trial : best));
  const fixed = cholesky(
    subMatrix(sums.matrix, unknowns),
    unknowns.map(() => 0),
  );
  return {
    logEvidence: fixed.reduce((sum, row, i) => sum - Math.log(row[i]), top + Math.log(total)),
    explanations: counted.map((trial, i) => trial.explain(shares[i] / total)),
    sure,
    surest: surest.explain(1),
    slopeChance: meanOf(({ form }) => +(form.has.includes('taper') || form.has.includes('lean'))),
    noise: Math.exp(meanOf(({ noise }) => Math.log(noise))),
  };
}
