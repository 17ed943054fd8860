import { innerProduct, invert, subMatrix, type Matrix } from '../math/linear-solve';
import { memoize } from '../math/memoize';
import { placementScratch } from './fit-circle';
import { wavesOf } from './form-sums';
import { EFFORT, LIMITS } from './limits';
import { ordinaryNoise, type Departure, type Fitted } from './model';
import { isSteep } from './shape-checks';

/** One choice of departures at one level of noise, and what it makes of the unknowns. */
export interface Explanation {
  readonly has: readonly Departure[];
  readonly noise: number;
  readonly logWeight: number;
  /** A lower triangle: minus the unknowns' cofactors, and under them their shifts and the sum of squares left. */
  readonly solved: Matrix;
}

export interface Weighing {
  /** Less this, the explanations' weights add up to 1. */
  readonly logTotal: number;
  /** The same, made fit to compare with that of another fit to the same shots. */
  readonly logEvidence: number;
  readonly explanations: readonly Explanation[];
  /** The one that has only what is beyond doubt. */
  readonly surest: Explanation;
  readonly likeliest: Explanation;
}

/** The standard deviation of rounding, in last places. */
const ROUNDING = Math.sqrt(1 / 12);
const DEPARTURES = ['lobes', 'oval', 'lean', 'taper'] as const;

/** A departure that moves all the shots together by less than this can be left out. */
export const unnoticed = ({ resolution, scatter, setting }: Fitted): number =>
  LIMITS.negligible * Math.max(ROUNDING * resolution, Math.min(scatter, ordinaryNoise(setting)));

/** Lets the last column of a lower triangle take up what it can, and gives the rows above it. */
function absorb(rows: Matrix, last: number, pivot: number): Matrix {
  const taken = rows[last];
  const rest: number[][] = [];
  for (let i = 0; i < last; i++) {
    const row = (rest[i] = rows[i].slice());
    const factor = taken[i] / pivot;
    for (let j = 0; j <= i; j++) row[j] -= factor * taken[j];
  }
  return rest;
}

/** The chances of a departure's sizes, 0 among them, given those before it. A lobed shape is oval too. */
function priorOf(
  name: Departure,
  has: readonly Departure[],
  fit: Fitted,
): { chance: number; size: number }[] {
  const { oval, lobes, squashed } = LIMITS;
  const lobed = oval.chance * lobes.chance;
  const ofOval = has.length > 0 ? 1 : (oval.chance - lobed) / (1 - lobed);
  const chance = name === 'lobes' ? lobed : name === 'oval' ? ofOval : LIMITS[name].chance;
  const loaded = name !== 'oval' ? 0 : chance * (isSteep(fit) ? squashed.chanceOnEdge : squashed.chance);
  return [
    { chance: 1 - chance, size: 0 },
    { chance: chance - loaded, size: LIMITS[name].size },
    { chance: loaded, size: squashed.size },
  ];
}

/** Every choice of departures with Bayes' weight, at any level of noise. Choices share the work that they can. */
function explainer(fit: Fitted, sums: Matrix, unknowns: readonly number[], dof: number) {
  const unitOf = (name: Departure, column: number): number =>
    name === 'lobes' ? fit.radius / wavesOf(column) ** 2 : name === 'oval' ? fit.radius : 1;
  const matters = (name: Departure, i: number): boolean =>
    name === 'oval' || LIMITS[name].size * unitOf(name, i) * Math.sqrt(sums[i][i]) > unnoticed(fit);
  const columns = DEPARTURES.map((name) =>
    fit.model.departures[name].filter((i) => !unknowns.includes(i) && matters(name, i)),
  );
  const order = unknowns.concat(sums.length - 1, columns.flat().reverse());
  const swept = invert(subMatrix(sums, order), unknowns.length);
  if (!swept) return null;
  const start = swept.map((_, i) =>
    swept.slice(0, i + 1).map((row) => (i < unknowns.length ? -row[i] : row[i])),
  );
  return (noise: number): Explanation[] => {
    const found: Explanation[] = [];
    const branch = (
      stage: number,
      solved: Matrix,
      last: number,
      has: Departure[],
      prior: number,
    ): unknown => {
      if (stage === DEPARTURES.length) {
        const left = Math.abs(solved[last][last]);
        const logWeight = Math.log(prior) - dof * Math.log(noise) - left / (2 * noise * noise);
        return found.push({ has, noise, solved, logWeight });
      }
      const name = DEPARTURES[stage];
      if (columns[stage].length === 0) return branch(stage + 1, solved, last, has, prior);
      return priorOf(name, has, fit).forEach(({ chance, size }) => {
        if (chance === 0) return;
        let rows = solved;
        let weight = prior * chance;
        for (let k = 0; size > 0 && k < columns[stage].length; k++) {
          const ratio = noise / (size * unitOf(name, columns[stage][k]));
          const pivot = Math.max(0, rows[last - k][last - k]) + ratio * ratio;
          weight *= ratio / Math.sqrt(pivot);
          rows = absorb(rows, last - k, pivot);
        }
        branch(stage + 1, rows, last - columns[stage].length, size > 0 ? has.concat(name) : has, weight);
      });
    };
    branch(0, start, order.length - 1, [], 1);
    return found;
  };
}

const heaviest = (among: readonly Explanation[]): Explanation =>
  among.reduce((best, each) => (each.logWeight > best.logWeight ? each : best));

/** Tries every level of noise that some explanation allows. It is log-uniform from `least` up, or else stated. */
function atEveryNoise(
  explain: (noise: number) => Explanation[],
  fit: Fitted,
  size: number,
  dof: number,
  least: number,
): Explanation[] {
  const noiseLeft = ({ solved }: Explanation): number =>
    Math.max(least, Math.sqrt(Math.abs(solved[size][size]) / dof));
  const plain = Math.max(least, Math.sqrt(fit.radialSquares / dof));
  const likeliest = Math.min(plain, noiseLeft(heaviest(explain(plain))));
  if (fit.setting.accuracy !== null && likeliest === least) return explain(least);
  // Two standard deviations of the noise's logarithm, at which a sum is within 2% of the integral.
  const pitch = Math.sqrt(2 / (dof + 2));
  const start = Math.floor(Math.log(likeliest / least) / pitch);
  const levels: Explanation[][] = [];
  let top = -Infinity;
  for (let way = -1; way <= 1; way += 2) {
    for (let level = way < 0 ? start : start + 1; level >= 0; level += way) {
      const found = explain(least * Math.exp((level + 0.5) * pitch));
      const { logWeight, noise } = heaviest(found);
      levels.push(found);
      top = Math.max(top, logWeight);
      const mayGain = way < 0 && found.some((each) => noiseLeft(each) < noise);
      if (!(mayGain || logWeight > top - EFFORT.logWeightRange)) break;
    }
  }
  return levels.flat().filter(({ logWeight }) => logWeight > top - EFFORT.logWeightRange);
}

const sumsOf = memoize((fit: Fitted) =>
  fit.model.formSums(fit.model.place(fit.cloud, fit, placementScratch(fit.count)), fit.count),
);

/** Null without redundancy, and where the shots do not fix the unknowns. */
export function weigh(fit: Fitted, unknowns = fit.unknowns, spotCount = fit.spotCount): Weighing | null {
  const dof = spotCount - unknowns.length;
  const explain = dof > 0 && explainer(fit, sumsOf(fit), unknowns, dof);
  // Sums of squares cannot show a noise that is far below the residuals themselves.
  const finest = Math.max(fit.setting.accuracy ?? 0, ROUNDING * fit.resolution, 1e-3 * fit.scatter);
  // Shots of one spot share its error, which acts as a larger noise on each.
  const least = finest * Math.sqrt(fit.count / spotCount);
  const explanations = explain ? atEveryNoise(explain, fit, unknowns.length, dof, least) : [];
  if (explanations.length === 0) return null;
  const likeliest = heaviest(explanations);
  const weights = explanations.map(({ logWeight }) => Math.exp(logWeight - likeliest.logWeight));
  const total = weights.reduce((sum, weight) => sum + weight);
  const isSure = (holds: (each: Explanation) => boolean): boolean =>
    innerProduct(weights, explanations.map(holds).map(Number)) > LIMITS.beyondDoubt * total;
  const sure = DEPARTURES.filter((name) => isSure(({ has }) => has.includes(name)));
  // A wall that shows lobes has finer form too, which neighbouring spots share: more of them add nothing.
  if (sure.includes('lobes') && spotCount > LIMITS.showsForm) return weigh(fit, unknowns, LIMITS.showsForm);
  // It can be beyond doubt that there is more, and open what it is.
  const hasMore = ({ has }: Explanation): boolean => has.length > sure.length;
  const surest = isSure(hasMore) ? likeliest : heaviest(explanations.filter((each) => !hasMore(each)));
  const logTotal = likeliest.logWeight + Math.log(total);
  let logEvidence = logTotal;
  for (let rows: Matrix = subMatrix(sumsOf(fit), unknowns), k = rows.length - 1; k >= 0; k--) {
    logEvidence -= Math.log(rows[k][k]) / 2;
    rows = absorb(rows, k, rows[k][k]);
  }
  return { logTotal, logEvidence, explanations, surest, likeliest };
}

export const weighingOf = memoize((fit: Fitted) => weigh(fit));

/** The chance of the first of two fits to the same shots, from the odds on it before they were seen. */
export function chanceOf(first: Fitted, second: Fitted, odds: number): number {
  const lead = (weighingOf(first)?.logEvidence ?? NaN) - (weighingOf(second)?.logEvidence ?? NaN);
  return 1 / (1 + Math.exp(-lead || 0) / odds);
}
