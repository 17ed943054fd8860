import { emptyCloud, pick, pickFlagged, sampleIndexes, type Cloud } from '../math/cloud';
import {
  emptyPlacement,
  fitCircle,
  placeAround,
  planeSigma,
  radialSigma,
  type CircleFit,
} from './fit-circle';
import { robustCore } from './robust-start';
import { scratch } from '../math/scratch';
import { tQuantile } from '../math/student';

export const LEAST_TESTABLE = 5;
// The bounds below are conservative: this level gives about 1% false alarms a ring.
const FALSE_ALARMS_A_RING = 0.018;
const ADMIT_ALL_FROM = 23;
const START_SAMPLE = 120;
/** Tunnel shots wander this share of the radius along the axis without harm. */
const UPRIGHT_WANDER = 0.02;

const placementScratch = scratch(emptyPlacement);
const coreScratch = scratch(emptyCloud);

export interface TestSetting {
  /** Judge in plan alone, as on a plumb wall. */
  readonly inPlan: boolean;
  readonly decimalStep: number;
  readonly accuracy: number | null;
}

export interface Screening {
  /** 1 for each point that passed. */
  readonly core: Uint8Array;
  readonly coreFit: CircleFit;
  /** For the others: above 1 where that residual failed. */
  readonly radialExcess: Float64Array;
  readonly planeExcess: Float64Array;
}

/** What each round of a search writes over. */
type Marks = Omit<Screening, 'coreFit'>;

/** Whole-number coordinates must not pass as "rounded to the metre". */
export const resolutionOf = (fit: CircleFit, decimalStep: number): number =>
  Math.min(decimalStep, 0.01 * Math.sqrt(fit.spread.major));

/** How many cores of this size the search could have ended on, which the level of the test must allow for. */
function coresPossible(count: number, coreCount: number): number {
  let ways = 1;
  for (let k = 1; k <= count - coreCount && ways < 20 * count; k++) ways *= (count - k + 1) / k;
  return Math.min(ways, 20 * count);
}

/** Each point's residuals as shares of what it is allowed, against a fit made without that point. */
function judge(
  cloud: Cloud,
  { core, radialExcess, planeExcess }: Marks,
  coreFit: CircleFit,
  setting: TestSetting,
): Screening {
  const { count } = cloud;
  const { accuracy, inPlan } = setting;
  const { cofactors, radialSquares, planeSquares, count: coreCount } = coreFit;
  radialExcess.fill(0);
  planeExcess.fill(0);
  const screening = { core, coreFit, radialExcess, planeExcess };
  if (!cofactors) return screening;

  const { radial, outOfPlane, cos, sin } = placeAround(cloud, coreFit, placementScratch(count));
  const [cc, cs, c1] = cofactors[0];
  const [, ss, s1] = cofactors[1];
  const ones = cofactors[2][2];
  const radialFloor = (2 * resolutionOf(coreFit, setting.decimalStep)) ** 2;
  const planeFloor = inPlan
    ? Infinity
    : Math.max(radialFloor, coreFit.upright ? (UPRIGHT_WANDER * coreFit.radius) ** 2 : 0);
  const quantileSquare = (chances: number, dof: number): number =>
    dof < 1
      ? Infinity
      : tQuantile(FALSE_ALARMS_A_RING / (4 * chances), accuracy === null ? dof : Infinity) ** 2;
  const tOutside = quantileSquare(coresPossible(count, coreCount), coreCount - 3);
  const tInside = quantileSquare(count, coreCount - 4);
  const perDof = 1 / (coreCount - 4);
  const radialVariance = (accuracy ?? radialSigma(coreFit)) ** 2;
  const planeVariance = (accuracy ?? planeSigma(coreFit)) ** 2;

  for (let i = 0; i < count; i++) {
    const c = cos[i];
    const s = sin[i];
    const leverage = c * (cc * c + 2 * (cs * s + c1)) + s * (ss * s + 2 * s1) + ones;
    const inside = core[i] === 1;
    const factor = inside ? 1 - leverage : 1 + leverage;
    if (factor < 1e-9) continue;
    const weight = 1 / factor;
    const radialSquare = radial[i] * radial[i] * weight;
    const planeSquare = outOfPlane[i] * outOfPlane[i] * weight;
    const leavesOut = inside && accuracy === null;
    const t = inside ? tInside : tOutside;
    if (t === Infinity) continue;
    const radialLimit = t * (leavesOut ? (radialSquares - radialSquare) * perDof : radialVariance);
    let planeLimit = t * (leavesOut ? (planeSquares - planeSquare) * perDof : planeVariance);
    if (planeLimit < radialLimit) planeLimit = radialLimit;
    radialExcess[i] = radialSquare / (radialLimit > radialFloor ? radialLimit : radialFloor);
    planeExcess[i] = planeSquare / (planeLimit > planeFloor ? planeLimit : planeFloor);
  }
  return screening;
}

/** The points whose flag the judgement overturns, the clearest case first while they go one at a time. */
function overturned({ core, coreFit, radialExcess, planeExcess }: Screening, flag: 0 | 1): number[] {
  const found: number[] = [];
  for (let i = 0, count = core.length; i < count; i++) {
    if (core[i] === flag && (radialExcess[i] > 1 || planeExcess[i] > 1) === (flag === 1)) found.push(i);
  }
  if (coreFit.count >= ADMIT_ALL_FROM) return found;
  const excess = (i: number): number => Math.max(radialExcess[i], planeExcess[i]);
  return found.sort((a, b) => (flag === 0 ? excess(a) - excess(b) : excess(b) - excess(a))).slice(0, 1);
}

const marksFor = (core: Uint8Array): Marks => ({
  core,
  radialExcess: new Float64Array(core.length),
  planeExcess: new Float64Array(core.length),
});

/** Passes or fails every point by a fit that was made from some of them. */
export function judgeAll(cloud: Cloud, fit: CircleFit, setting: TestSetting): Screening {
  const { count } = cloud;
  const screening = judge(cloud, marksFor(new Uint8Array(count)), fit, setting);
  const { core, radialExcess, planeExcess } = screening;
  for (let i = 0; i < count; i++) if (radialExcess[i] <= 1 && planeExcess[i] <= 1) core[i] = 1;
  return screening;
}

/** A large ring starts from what passes against the screened fit of a sample. */
function startingMarks(cloud: Cloud, setting: TestSetting): Marks | null {
  const { count } = cloud;
  if (count <= START_SAMPLE) {
    const core = robustCore(setting.inPlan ? { ...cloud, z: new Float64Array(count) } : cloud);
    return core && marksFor(core);
  }
  const sample = screen(pick(cloud, sampleIndexes(count, START_SAMPLE)), setting);
  return sample && judgeAll(cloud, sample.coreFit, setting);
}

/**
 * A forward search over different positions: grows a core from a robust start, then drops what fails a
 * leave-one-out test. Null when the points are too few, or their core is a line.
 */
export function screen(cloud: Cloud, setting: TestSetting): Screening | null {
  const marks = cloud.count < LEAST_TESTABLE ? null : startingMarks(cloud, setting);
  if (!marks) return null;
  const { core } = marks;
  const judgeCore = (): Screening | null => {
    const members = pickFlagged(cloud, core, coreScratch(cloud.count));
    const fit = members.count < 4 ? null : fitCircle(members, { plane: setting.inPlan ? 'level' : 'free' });
    return fit && judge(cloud, marks, fit, setting);
  };
  let screening = judgeCore();
  // The leave-one-out test is linearised, which is too coarse at one degree of freedom: a real fit has the last word.
  for (const flag of cloud.count === LEAST_TESTABLE ? ([0, 1, 0] as const) : ([0, 1] as const)) {
    while (screening) {
      const changes = overturned(screening, flag);
      if (changes.length === 0) break;
      for (const index of changes) core[index] = 1 - flag;
      screening = judgeCore();
    }
  }
  return screening;
}
