import type { Cloud } from '../math/cloud';
import type { Matrix } from '../math/linear-solve';
import { tQuantile } from '../math/student';
import { isNearlyHorizontal } from './basis';
import { placementScratch, planeSigma, type Placement } from './fit-circle';
import { EFFORT, LIMITS } from './limits';
import { isRing, type Fitted } from './model';

export interface Screening {
  /** 1 for each point that passed, and the fit of those. */
  readonly core: Uint8Array;
  readonly fit: Fitted;
  /** Above 1 where that residual failed. */
  readonly radialExcess: Float64Array;
  readonly planeExcess: Float64Array;
}

export const excessOf = ({ radialExcess, planeExcess }: Screening, i: number): number =>
  Math.max(radialExcess[i], planeExcess[i]);

/** How many cores of this size the search could have ended on, which the level of the test must allow for. */
function coresPossible(count: number, coreCount: number): number {
  const most = EFFORT.coresAPoint * count;
  let ways = 1;
  for (let k = 1; k <= count - coreCount && ways < most; k++) ways *= (count - k + 1) / k;
  return Math.min(ways, most);
}

/** What the three unknowns that a circle lacks add to each point's leverage. */
function leverageOfAxis({ cos, sin, outOfPlane }: Placement, count: number, cofactors: Matrix): Float64Array {
  const [, , , [a0, a1, a2, a3, a4, a5], [b0, b1, b2, , b4, b5], [c0, c1, c2, , , c5]] = cofactors;
  return outOfPlane.subarray(0, count).map((g, i) => {
    const c = cos[i];
    const s = sin[i];
    const mixed = c * (a0 * c + a1 * s + a2 + c0) + s * (b0 * c + b1 * s + b2 + c1) + c2;
    return g * (2 * mixed + g * (c * (a3 * c + 2 * (a4 * s + a5)) + s * (b4 * s + 2 * b5) + c5));
  });
}

/** Each point's squared residuals as shares of what it is allowed, against a fit made without that point. */
export function judge(cloud: Cloud, core: Uint8Array, fit: Fitted): Screening {
  const { count } = cloud;
  const { model, cofactors, radialSquares, planeSquares } = fit;
  const { accuracy } = fit.setting;
  const radialExcess = new Float64Array(count);
  const planeExcess = new Float64Array(count);
  const screening = { core, fit, radialExcess, planeExcess };
  if (!cofactors) return screening;

  const placement = model.place(cloud, fit, placementScratch(count));
  const { radial, outOfPlane, cos, sin } = placement;
  const ofAxis = model.shape === 'circle' ? null : leverageOfAxis(placement, count, cofactors);
  const { 0: cc, 1: cs, 2: c1 } = cofactors[0];
  const { 1: ss, 2: s1 } = cofactors[1];
  const ones = cofactors[2][2];
  const hasPlane = isRing(model);
  // Rounding alone can put two shots up to two last places apart.
  const radialFloor = (2 * fit.resolution) ** 2;
  const planeFloor = Math.max(
    radialFloor,
    isNearlyHorizontal(fit.normal) ? (LIMITS.harmlessWander * fit.radius) ** 2 : 0,
  );
  // Each point has two residuals, each with two tails.
  const quantileSquare = (chances: number, dof: number): number =>
    dof < 1 ? Infinity : tQuantile(LIMITS.falseAlarms / (4 * chances), accuracy ? Infinity : dof) ** 2;
  const dof = fit.count - model.unknowns.length;
  const tOutside = quantileSquare(coresPossible(count, fit.count), dof);
  const tInside = quantileSquare(count, dof - 1);
  const perDof = 1 / (dof - 1);
  const radialVariance = (accuracy ?? fit.scatter) ** 2;
  const planeVariance = (accuracy ?? planeSigma(fit)) ** 2;
  // In a scan, most points are so close that they would pass with any leverage, and by how much matters no more.
  const safe = count > LIMITS.sameSpot.mostShots ? (tInside * (1 - 2 * (cc + ss + ones))) / 2 : 0;
  const safeAcross = ofAxis ? 0 : safe * radialVariance;
  const safeHeight = hasPlane ? safe * planeVariance : Infinity;

  for (let i = 0; i < count; i++) {
    const across = radial[i];
    const height = outOfPlane[i];
    if (across * across < safeAcross && height * height <= safeHeight) continue;
    const c = cos[i];
    const s = sin[i];
    let leverage = c * (cc * c + 2 * (cs * s + c1)) + s * (ss * s + 2 * s1) + ones;
    if (ofAxis !== null) leverage += ofAxis[i];
    const inside = core[i] === 1;
    const factor = inside ? 1 - leverage : 1 + leverage;
    const t = inside ? tInside : tOutside;
    if (factor < 1e-9 || t === Infinity) continue;
    const leavesOut = inside && accuracy === null;
    const radialSquare = (across * across) / factor;
    const radialLimit = t * (leavesOut ? (radialSquares - radialSquare) * perDof : radialVariance);
    radialExcess[i] = radialSquare / (radialLimit > radialFloor ? radialLimit : radialFloor);
    if (!hasPlane) continue;
    const planeSquare = (height * height) / factor;
    let planeLimit = t * (leavesOut ? (planeSquares - planeSquare) * perDof : planeVariance);
    if (planeLimit < radialLimit) planeLimit = radialLimit;
    planeExcess[i] = planeSquare / (planeLimit > planeFloor ? planeLimit : planeFloor);
  }
  return screening;
}

/** Passes or fails every point by a fit that was made from some of them. */
export function judgeAll(cloud: Cloud, fit: Fitted): Screening {
  const { count } = cloud;
  const screening = judge(cloud, new Uint8Array(count), fit);
  const { core, radialExcess, planeExcess } = screening;
  for (let i = 0; i < count; i++) if (radialExcess[i] <= 1 && planeExcess[i] <= 1) core[i] = 1;
  return screening;
}
