import { eliminate, innerProduct, invert, subMatrix, type Matrix } from '../math/linear-solve';
import { memoize } from '../math/memoize';
import { dot } from '../math/vector';
import { placementScratch } from './fit-circle';
import { wavesOf } from './form-sums';
import { EFFORT, LIMITS } from './limits';
import { ordinaryNoise, type Departure, type Fitted } from './model';
import { isSteep } from './shape-checks';

/** One choice of departures at one level of noise, and what it makes of the unknowns. */
interface Explanation {
  readonly has: readonly Departure[];
  readonly noise: number;
  readonly logWeight: number;
  /** The sum of squares that it leaves, with the price of its own size. */
  readonly left: number;
  /** A lower triangle: minus the unknowns' cofactors, and under them their shifts. */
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

type Explain = (noise: number) => Explanation[];

/** The standard deviation of rounding, in last places. */
const ROUNDING = Math.sqrt(1 / 12);
const DEPARTURES = ['lobes', 'oval', 'lean', 'taper'] as const;

/** A departure that moves all the shots together by less than this can be left out. */
export const unnoticed = ({ resolution, scatter, setting }: Fitted): number =>
  LIMITS.negligible * Math.max(ROUNDING * resolution, Math.min(scatter, ordinaryNoise(setting)));

const unitOf = (name: Departure, column: number, { radius }: Fitted): number =>
  name === 'lobes' ? radius / wavesOf(column) ** 2 : name === 'oval' ? radius : 1;

/** The chances of a departure's sizes, 0 among them. A lobed shape is oval too. */
function priorOf(name: Departure, isLobed: boolean, fit: Fitted): { chance: number; size: number }[] {
  const { oval, lobes, squashed } = LIMITS;
  const lobed = oval.chance * lobes.chance;
  const ofOval = isLobed ? 1 : (oval.chance - lobed) / (1 - lobed);
  const chance = name === 'lobes' ? lobed : name === 'oval' ? ofOval : LIMITS[name].chance;
  const loaded = name !== 'oval' ? 0 : chance * (isSteep(fit) ? squashed.chanceOnEdge : squashed.chance);
  return [
    { chance: 1 - chance, size: 0 },
    { chance: chance - loaded, size: LIMITS[name].size },
    { chance: loaded, size: squashed.size },
  ].filter((prior) => prior.chance > 0);
}

/** Every choice of departures with Bayes' weight, at any level of noise. Choices share the work that they can. */
function explainer(fit: Fitted, sums: Matrix, unknowns: readonly number[], dof: number): Explain | null {
  const matters = (name: Departure, i: number): boolean =>
    name === 'oval' || LIMITS[name].size * unitOf(name, i, fit) * Math.sqrt(sums[i][i]) > unnoticed(fit);
  const columns = DEPARTURES.map((name) =>
    fit.model.departures[name].filter((i) => !unknowns.includes(i) && matters(name, i)),
  );
  const order = unknowns.concat(sums.length - 1, columns.flat().reverse());
  const fixed = unknowns.length;
  const swept = invert(subMatrix(sums, order), fixed);
  const start = swept?.map((_, i) => swept.slice(0, i + 1).map((row) => (i < fixed ? -row[i] : row[i])));
  if (!start) return null;
  return (noise) => {
    const found: Explanation[] = [];
    const branch = (stage: number, solved: Matrix, last: number, has: Departure[], prior: number): void => {
      const name = DEPARTURES[stage];
      if (!name) {
        const left = Math.abs(solved[last][last]);
        const logWeight = Math.log(prior) - dof * Math.log(noise) - left / (2 * noise * noise);
        return void found.push({ has, noise, solved, left, logWeight });
      }
      if (columns[stage].length === 0) return branch(stage + 1, solved, last, has, prior);
      priorOf(name, has.includes('lobes'), fit).forEach(({ chance, size }) => {
        let rows = solved;
        let weight = prior * chance;
        for (let k = 0; size > 0 && k < columns[stage].length; k++) {
          const ratio = noise / (size * unitOf(name, columns[stage][k], fit));
          const pivot = Math.max(0, rows[last - k][last - k]) + ratio * ratio;
          weight *= ratio / Math.sqrt(pivot);
          rows = eliminate(rows, last - k, pivot);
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
function atEveryNoise(explain: Explain, fit: Fitted, dof: number, least: number): Explanation[] {
  const noiseOf = (squares: number): number => Math.max(least, Math.sqrt(squares / dof));
  const likeliest = noiseOf(Math.min(fit.radialSquares, heaviest(explain(noiseOf(fit.radialSquares))).left));
  if (fit.setting.accuracy !== null && likeliest === least) return explain(least);
  // Two standard deviations of the noise's logarithm, at which a sum is within 2% of the integral.
  const pitch = Math.sqrt(2 / (dof + 2));
  const start = Math.floor(Math.log(likeliest / least) / pitch);
  const all: Explanation[] = [];
  let floor = -Infinity;
  for (let way = -1; way <= 1; way += 2) {
    for (let level = way < 0 ? start : start + 1; level >= 0; level += way) {
      const found = explain(least * Math.exp((level + 0.5) * pitch));
      const { logWeight, noise } = heaviest(found);
      all.push(...found);
      floor = Math.max(floor, logWeight - EFFORT.logWeightRange);
      if (!(logWeight > floor || (way < 0 && found.some(({ left }) => noiseOf(left) < noise)))) break;
    }
  }
  return all.filter(({ logWeight }) => logWeight > floor);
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
  const explanations = explain ? atEveryNoise(explain, fit, dof, least) : [];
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
    rows = eliminate(rows, k, rows[k][k]);
  }
  return { logTotal, logEvidence, explanations, surest, likeliest };
}

export const weighingOf = memoize((fit: Fitted) => weigh(fit));

/** The chance of the first of two fits to the same shots, from the odds on it before they were seen. */
export function chanceOf(first: Fitted, second: Fitted, odds: number): number {
  const lead = (weighingOf(first)?.logEvidence ?? NaN) - (weighingOf(second)?.logEvidence ?? NaN);
  // Two planes see different parts of the noise, which by itself gives either a lead of this variance.
  const byLuck = first.spotCount * (1 - dot(first.normal, second.normal) ** 2);
  return 1 / (1 + Math.exp(-lead / Math.sqrt(1 + (Math.PI / 8) * byLuck) || 0) / odds);
}
