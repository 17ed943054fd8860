import type { Cloud } from '../math/cloud';
import type { Matrix } from '../math/linear-solve';
import { scratch } from '../math/scratch';
import { tQuantile } from '../math/student';
import { placementScratch, planeSigma, type CircleFit, type Placement } from './fit-circle';
import { EFFORT, LIMITS } from './limits';
import type { Model, Setting } from './model';
import { resolutionOf, scatterOf } from './shape-checks';

/** What each round of a search writes over. */
export interface Marks {
  /** 1 for each point that passed. */
  readonly core: Uint8Array;
  /** For the others: above 1 where that residual failed. */
  readonly radialExcess: Float64Array;
  readonly planeExcess: Float64Array;
}

export interface Screening extends Marks {
  readonly model: Model;
  readonly coreFit: CircleFit;
}

export const emptyMarks = (count: number): Marks => ({
  core: new Uint8Array(count),
  radialExcess: new Float64Array(count),
  planeExcess: new Float64Array(count),
});

/** How many cores of this size the search could have ended on, which the level of the test must allow for. */
function coresPossible(count: number, coreCount: number): number {
  const most = EFFORT.coresAPoint * count;
  let ways = 1;
  for (let k = 1; k <= count - coreCount && ways < most; k++) ways *= (count - k + 1) / k;
  return Math.min(ways, most);
}

const leverageScratch = scratch((count) => new Float64Array(count));

/** What the three unknowns that a circle lacks add to each point's leverage. */
function leverageOfAxis({ cos, sin, outOfPlane }: Placement, count: number, cofactors: Matrix): Float64Array {
  const added = leverageScratch(count);
  const [, , , [a0, a1, a2, a3, a4, a5], [b0, b1, b2, , b4, b5], [c0, c1, c2, , , c5]] = cofactors;
  for (let i = 0; i < count; i++) {
    const c = cos[i];
    const s = sin[i];
    const g = outOfPlane[i];
    const mixed = c * (a0 * c + a1 * s + a2 + c0) + s * (b0 * c + b1 * s + b2 + c1) + c2;
    added[i] = g * (2 * mixed + g * (c * (a3 * c + 2 * (a4 * s + a5)) + s * (b4 * s + 2 * b5) + c5));
  }
  return added;
}

/** Each point's squared residuals as shares of what it is allowed, against a fit made without that point. */
export function judge(
  model: Model,
  cloud: Cloud,
  marks: Marks,
  coreFit: CircleFit,
  setting: Setting,
): Screening {
  const { count } = cloud;
  const { core, radialExcess, planeExcess } = marks;
  const { accuracy } = setting.options;
  const { cofactors, radialSquares, planeSquares } = coreFit;
  radialExcess.fill(0);
  planeExcess.fill(0);
  const screening = { model, core, coreFit, radialExcess, planeExcess };
  if (!cofactors) return screening;

  const placement = model.place(cloud, coreFit, placementScratch(count));
  const { radial, outOfPlane, cos, sin } = placement;
  const ofAxis = model.shape === 'circle' ? null : leverageOfAxis(placement, count, cofactors);
  const { 0: cc, 1: cs, 2: c1 } = cofactors[0];
  const { 1: ss, 2: s1 } = cofactors[1];
  const ones = cofactors[2][2];
  const { isRing } = model;
  // Rounding alone can put two shots up to two last places apart.
  const radialFloor = (2 * resolutionOf(coreFit, setting)) ** 2;
  const planeFloor = Math.max(
    radialFloor,
    coreFit.upright ? (LIMITS.harmlessWander * coreFit.radius) ** 2 : 0,
  );
  // Each point has two residuals, each with two tails.
  const quantileSquare = (chances: number, dof: number): number =>
    dof < 1
      ? Infinity
      : tQuantile(LIMITS.falseAlarms / (4 * chances), accuracy === null ? dof : Infinity) ** 2;
  const dof = coreFit.count - model.unknowns.length;
  const tOutside = quantileSquare(coresPossible(count, coreFit.count), dof);
  const tInside = quantileSquare(count, dof - 1);
  const perDof = 1 / (dof - 1);
  const radialVariance = (accuracy ?? scatterOf(model, coreFit)) ** 2;
  const planeVariance = (accuracy ?? planeSigma(coreFit)) ** 2;

  for (let i = 0; i < count; i++) {
    const c = cos[i];
    const s = sin[i];
    let leverage = c * (cc * c + 2 * (cs * s + c1)) + s * (ss * s + 2 * s1) + ones;
    if (ofAxis !== null) leverage += ofAxis[i];
    const inside = core[i] === 1;
    const factor = inside ? 1 - leverage : 1 + leverage;
    const t = inside ? tInside : tOutside;
    if (factor < 1e-9 || t === Infinity) continue;
    const leavesOut = inside && accuracy === null;
    const across = radial[i];
    const radialSquare = (across * across) / factor;
    const radialLimit = t * (leavesOut ? (radialSquares - radialSquare) * perDof : radialVariance);
    radialExcess[i] = radialSquare / (radialLimit > radialFloor ? radialLimit : radialFloor);
    if (!isRing) continue;
    const height = outOfPlane[i];
    const planeSquare = (height * height) / factor;
    let planeLimit = t * (leavesOut ? (planeSquares - planeSquare) * perDof : planeVariance);
    if (planeLimit < radialLimit) planeLimit = radialLimit;
    planeExcess[i] = planeSquare / (planeLimit > planeFloor ? planeLimit : planeFloor);
  }
  return screening;
}

/** Passes or fails every point by a fit that was made from some of them. */
export function judgeAll(model: Model, cloud: Cloud, fit: CircleFit, setting: Setting): Screening {
  const { count } = cloud;
  const screening = judge(model, cloud, emptyMarks(count), fit, setting);
  const { core, radialExcess, planeExcess } = screening;
  for (let i = 0; i < count; i++) if (radialExcess[i] <= 1 && planeExcess[i] <= 1) core[i] = 1;
  return screening;
}
