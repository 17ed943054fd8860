import type { Matrix } from '../math/linear-solve';
import { total } from '../math/lists';
import { memoize } from '../math/memoize';
import { cellOf, eliminate, solvedFor, type Triangle } from '../math/triangle';
import { dot } from '../math/vector';
import { wavesInColumn } from './form-sums';
import { EFFORT, LIMITS } from './limits';
import { ordinaryNoise, type Departure, type Fitted } from './model';
import { isSteep } from './shape-checks';
import { sumsBySide } from './two-sides';

/** One choice of departures at one level of noise, and what it makes of the unknowns. */
interface Explanation {
  readonly has: readonly Departure[];
  readonly noise: number;
  readonly logWeight: number;
  /** The sum of squares that it leaves, with the price of its own size. */
  readonly left: number;
  /** Minus the unknowns' cofactors, and in a last row their shifts. */
  readonly solved: Triangle;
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
/** A departure that these shots could show. */
type Open = { readonly name: Departure; readonly columns: readonly number[] };

/** The standard deviation of rounding, in last places. */
const ROUNDING = Math.sqrt(1 / 12);
const DEPARTURES = ['lobes', 'setUps', 'oval', 'lean', 'taper'] as const;

/** A departure that moves all the shots together by less than this can be left out. */
export const unnoticed = ({ resolution, scatter, setting }: Fitted): number =>
  LIMITS.negligible * Math.max(ROUNDING * resolution, Math.min(scatter, ordinaryNoise(setting)));

const unitOf = (name: Departure, column: number, { radius }: Fitted): number =>
  name === 'lobes' ? radius / wavesInColumn(column) ** 2 : name === 'taper' || name === 'lean' ? 1 : radius;

/** The chances of a departure's sizes, 0 among them. A lobed shape is oval too. */
function priorOf(name: Departure, isLobed: boolean, fit: Fitted): { chance: number; size: number }[] {
  const { oval, lobes, squashed, setUps } = LIMITS;
  const lobed = oval.chance * lobes.chance;
  const ofOval = isLobed ? 1 : (oval.chance - lobed) / (1 - lobed);
  const chance = name === 'lobes' ? lobed : name === 'oval' ? ofOval : LIMITS[name].chance;
  const loaded = { chance: isSteep(fit) ? squashed.chanceOnEdge : squashed.chance, size: squashed.size };
  const gross = name === 'oval' ? loaded : name === 'setUps' ? setUps.gross : { chance: 0, size: 0 };
  return [
    { chance: 1 - chance, size: 0 },
    { chance: chance * (1 - gross.chance), size: LIMITS[name].size },
    { chance: chance * gross.chance, size: gross.size },
  ].filter((prior) => prior.chance > 0);
}

/** The choices of departures, as a tree: each fork takes one at one size, which gives its columns their deviations. */
interface Fork {
  readonly chance: number;
  readonly deviations: readonly number[];
  readonly has: readonly Departure[];
  readonly next: readonly Fork[];
}

function forksOf(fit: Fitted, open: readonly Open[], before: readonly Departure[] = []): Fork[] {
  if (open.length === 0) return [];
  const { name, columns } = open[0];
  return priorOf(name, before.includes('lobes'), fit).map(({ chance, size }) => {
    const has = size > 0 ? before.concat(name) : before;
    const deviations = columns.map((column) => size * unitOf(name, column, fit));
    return { chance, deviations, has, next: forksOf(fit, open.slice(1), has) };
  });
}

/** Every choice with Bayes' weight, at one level of noise. Choices share the work up to where they fork. */
function explain(root: Fork, start: Triangle, size: number, dof: number, noise: number): Explanation[] {
  const found: Explanation[] = [];
  const ofNoise = dof * Math.log(noise);
  const follow = ({ chance, deviations, has, next }: Fork, solved: Triangle, last: number, prior: number) => {
    for (let k = 0; k < deviations.length; k++, last--) {
      if (deviations[k] === 0) continue;
      const ratio = noise / deviations[k];
      const pivot = Math.max(0, cellOf(solved, last)) + ratio * ratio;
      prior *= ratio / Math.sqrt(pivot);
      solved = eliminate(solved, last, pivot, k > 0);
    }
    for (let k = 0; k < next.length; k++) follow(next[k], solved, last, prior * chance);
    if (next.length > 0) return;
    const left = Math.abs(cellOf(solved, last));
    const logWeight = Math.log(prior * chance) - ofNoise - left / (2 * noise * noise);
    found.push({ has, noise, solved, left, logWeight });
  };
  follow(root, start, size - 1, 1);
  return found;
}

const heaviest = (among: readonly Explanation[]): Explanation =>
  among.reduce((best, each) => (each.logWeight > best.logWeight ? each : best));

/** The logarithm of their weights' sum, and a test for what is beyond doubt among them. */
function tally(explanations: readonly Explanation[]) {
  const most = heaviest(explanations).logWeight;
  const weights = explanations.map(({ logWeight }) => Math.exp(logWeight - most));
  const sum = total(weights);
  const isSure = (holds: (each: Explanation) => boolean): boolean => {
    let doubtLeft = (1 - LIMITS.beyondDoubt) * sum;
    return explanations.every((each, k) => holds(each) || (doubtLeft -= weights[k]) > 0);
  };
  return { logTotal: most + Math.log(sum), isSure };
}

/** Tries every level of noise that some explanation allows. It is log-uniform from `least` up, or else stated. */
function atEveryNoise(
  explain: Explain,
  fit: Fitted,
  dof: number,
  least: number,
  squares: number,
): Explanation[] {
  const noiseOf = (left: number): number => Math.max(least, Math.sqrt(left / dof));
  const likeliest = noiseOf(squares);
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

function openIn(fit: Fitted, sums: Matrix, unknowns: readonly number[]): Open[] {
  const least = unnoticed(fit);
  const matters = (name: Departure, i: number): boolean =>
    name === 'oval' || LIMITS[name].size * unitOf(name, i, fit) * Math.sqrt(sums[i][i]) > least;
  return DEPARTURES.map((name) => ({
    name,
    columns: fit.model.columns[name].filter(
      (i) => i < sums.length && !unknowns.includes(i) && matters(name, i),
    ),
  })).filter(({ columns }) => columns.length > 0);
}

function leastNoise({ setting, resolution, scatter, count }: Fitted, spotCount: number): number {
  // Sums of squares cannot show a noise that is far below the residuals themselves.
  const finest = Math.max(setting.accuracy ?? 0, ROUNDING * resolution, 1e-3 * scatter);
  // Shots of one spot share its error, which acts as a larger noise on each.
  return finest * Math.sqrt(count / spotCount);
}

/** Even a departure that explained the residuals down to the least noise would gain no more than these odds. */
export function mayProveForm(fit: Fitted): boolean {
  const closer = Math.sqrt(fit.radialSquares) / leastNoise(fit, fit.spotCount);
  return closer ** (fit.spotCount - fit.unknowns.length - 1) > 1 / LIMITS.stillPossible;
}

/** Null without redundancy, and where the shots do not fix the unknowns. */
export function weigh(fit: Fitted, unknowns = fit.unknowns, spotCount = fit.spotCount): Weighing | null {
  const dof = spotCount - unknowns.length;
  if (dof <= 0) return null;
  const sums = sumsBySide(fit);
  const open = openIn(fit, sums, unknowns);
  const order = [fit.model.columns.distance].concat(open.flatMap(({ columns }) => columns).reverse());
  const plain = solvedFor(unknowns, sums, order);
  if (!plain) return null;
  const root = { chance: 1, deviations: [], has: [], next: forksOf(fit, open) };
  const size = unknowns.length + order.length;
  const at: Explain = (noise) => explain(root, plain.solved, size, dof, noise);
  const least = leastNoise(fit, spotCount);
  const atMostNoise = at(Math.max(least, Math.sqrt(fit.radialSquares / dof)));
  // Lobes come with finer dents. Neighbours share those, so more spots add nothing.
  const hasMany = spotCount > LIMITS.showsForm;
  if (hasMany && tally(atMostNoise).isSure(({ has }) => has.includes('lobes')))
    return weigh(fit, unknowns, LIMITS.showsForm);
  const squares = Math.min(fit.radialSquares, heaviest(atMostNoise).left);
  const explanations = atEveryNoise(at, fit, dof, least, squares);
  if (explanations.length === 0) return null;
  const likeliest = heaviest(explanations);
  const { logTotal, isSure } = tally(explanations);
  const sure = DEPARTURES.filter((name) => isSure(({ has }) => has.includes(name)));
  // So do lobes that show only at a finer noise, and an oval that leaves more than noise.
  const isDented =
    sure.includes('lobes') || (sure.includes('oval') && likeliest.noise > ordinaryNoise(fit.setting));
  if (isDented && hasMany) return weigh(fit, unknowns, LIMITS.showsForm);
  // It can be beyond doubt that there is more form, and open which. A set-up is never blamed on so little.
  const hasMore = ({ has }: Explanation): boolean => has.length > sure.length;
  const blames = ({ has }: Explanation): boolean => has.includes('setUps') && !sure.includes('setUps');
  const goesTooFar = isSure(hasMore) ? blames : hasMore;
  const surest = heaviest(explanations.filter((each) => !goesTooFar(each)));
  return { logTotal, logEvidence: logTotal - plain.logDeterminant / 2, explanations, surest, likeliest };
}

export const weighingOf = memoize((fit: Fitted) => weigh(fit));

/** The chance of the first of two fits to the same shots, from the odds on it beforehand and its wall's taper. */
export function chanceOf(first: Fitted, second: Fitted, odds: number, taper = 0): number {
  const cos = 1 / Math.hypot(1, taper);
  // In plan, the distances from a sloping wall look larger than they are.
  const own =
    (weighingOf(first)?.logEvidence ?? NaN) - (first.spotCount - first.unknowns.length) * Math.log(cos);
  const lead = own - (weighingOf(second)?.logEvidence ?? NaN);
  // The two see different parts of the noise, which by itself gives either a lead of this variance.
  const byLuck = first.spotCount * (1 - (cos * dot(first.normal, second.normal)) ** 2);
  return 1 / (1 + Math.exp(-lead / Math.sqrt(1 + (Math.PI / 8) * byLuck) || 0) / odds);
}
