import { arcCovered } from './arc';
import type { PlaneChoice } from './choose-plane';
import { pick, type Cloud } from '../math/cloud';
import { placeAround, radialSigma, type CircleFit } from './fit-circle';
import { intervalsOf } from './intervals';
import type { FitOptions, FitWarning, RingFit, Suspect, Verdict } from './ring-fit';
import { scratch } from '../math/scratch';
import { hasWideScatter } from './shape-checks';
import { tQuantile } from '../math/student';
import { LEAST_TESTABLE, resolutionOf } from './suspects';
import { axisDirection, tiltOf } from './tilt';
import { cross, distance, length, scale } from '../math/vector';

export interface Solution extends PlaneChoice {
  readonly cloud: Cloud;
  /** Indexes of the included shots, and the places in that list of the suspect ones. */
  readonly used: readonly number[];
  readonly failed: readonly number[];
  /** For each used shot, its place in the screening. */
  readonly placeOf: Int32Array;
  readonly decimalStep: number;
  readonly spotCount: number;
  readonly fit: CircleFit;
  readonly coreFit: CircleFit;
  readonly unheldCoreFit: CircleFit;
  readonly notOneCircle: boolean;
}

const SHORT_ARC_DEG = 89.5;
const PARTIAL_ARC_DEG = 225;
const SHARP_TEST_FROM = 7;
const VERDICTS_BY_WEIGHT = [
  'notOneCircle',
  'checkPoints',
  'wideScatter',
  'heldRadiusDisagrees',
  'noRedundancy',
  'shortArc',
] as const satisfies Verdict[];

const directionScratch = scratch((count) => ({ cos: new Float64Array(count), sin: new Float64Array(count) }));

function suspectsOf({ screening, cloud, used, failed, placeOf, coreFit }: Solution): Suspect[] {
  if (!screening) return [];
  const { radialExcess, planeExcess } = screening;
  const { radial, outOfPlane } = placeAround(
    pick(
      cloud,
      failed.map((k) => used[k]),
    ),
    coreFit,
  );
  return failed.map((k, i) => {
    const byRadius = radialExcess[placeOf[k]];
    const byPlane = planeExcess[placeOf[k]];
    const reason = byRadius > 1 && byPlane > 1 ? 'both' : byPlane > byRadius ? 'outOfPlane' : 'radial';
    return { index: used[k], reason, radial: radial[i], outOfPlane: outOfPlane[i] };
  });
}

function heldRadiusDisagrees(
  { unheldCoreFit: free, decimalStep }: Solution,
  heldRadius: number | null,
): boolean {
  if (heldRadius === null || free.count < 4 || !free.cofactors) return false;
  const sigma = Math.max(radialSigma(free), resolutionOf(free, decimalStep));
  return (
    Math.abs(heldRadius - free.radius) >
    tQuantile(0.0005, free.count - 3) * sigma * Math.sqrt(free.cofactors[2][2])
  );
}

export function describeFit(solution: Solution, options: FitOptions): RingFit {
  const { fit, coreFit, cloud, used, spotCount, notOneCircle, levelledFor } = solution;
  const { center, radius, normal, u, v, plane, centroid, count } = fit;
  const radial = new Float64Array(cloud.count);
  const outOfPlane = new Float64Array(cloud.count);
  const { cos, sin } = directionScratch(cloud.count);
  const placement = placeAround(cloud, fit, { radial, outOfPlane, cos, sin });
  let largestInward = 0;
  let largestOutward = 0;
  for (let k = 0; k < count; k++) {
    const residual = radial[used[k]];
    if (residual < largestInward) largestInward = residual;
    if (residual > largestOutward) largestOutward = residual;
  }
  const suspects = notOneCircle ? [] : suspectsOf(solution);
  const resolution = resolutionOf(coreFit, solution.decimalStep);
  const arcDeg = arcCovered(placement, used);
  const shift = Math.max(
    distance(center, coreFit.center),
    Math.abs(radius - coreFit.radius),
    radius * length(cross(normal, coreFit.normal)),
  );
  const applies: Record<FitWarning, boolean> = {
    notOneCircle,
    checkPoints: suspects.length > 0,
    wideScatter: !notOneCircle && hasWideScatter(solution.unheldCoreFit),
    noRedundancy: spotCount === 3,
    shortArc: arcDeg < SHORT_ARC_DEG,
    partialArc: spotCount > 3 && arcDeg >= SHORT_ARC_DEG && arcDeg < PARTIAL_ARC_DEG,
    untested: spotCount > 3 && spotCount < LEAST_TESTABLE,
    weakTest:
      spotCount >= LEAST_TESTABLE &&
      spotCount < SHARP_TEST_FROM &&
      options.accuracy === null &&
      suspects.length === 0,
    plumbWall: levelledFor === 'plumbWall',
    heldRadiusDisagrees: heldRadiusDisagrees(solution, options.heldRadius),
  };
  return {
    center,
    radius,
    normal,
    u,
    v,
    plane,
    centroid,
    levelledFor,
    largestInward,
    largestOutward,
    arcDeg,
    resolution,
    usedCount: count,
    rmse: Math.sqrt(fit.radialSquares / count),
    planeRmse: Math.sqrt(fit.planeSquares / count),
    residuals: { radial, outOfPlane },
    tilt: tiltOf(normal),
    uprightAxis: fit.upright ? axisDirection(normal) : null,
    intervals: intervalsOf(fit, spotCount, options),
    suspects,
    withoutSuspects: applies.checkPoints
      ? {
          center: coreFit.center,
          radius: coreFit.radius,
          movesAnswer: shift > Math.max(resolution, radialSigma(coreFit) / 2),
        }
      : null,
    verdict: VERDICTS_BY_WEIGHT.find((verdict) => applies[verdict]) ?? 'good',
    warnings: (Object.keys(applies) as FitWarning[]).filter((warning) => applies[warning]),
  };
}

/** The same circle seen from the other side. */
export function flipFit(fit: RingFit): RingFit {
  const normal = scale(fit.normal, -1);
  return {
    ...fit,
    normal,
    v: scale(fit.v, -1),
    uprightAxis: fit.uprightAxis && axisDirection(normal),
    residuals: { ...fit.residuals, outOfPlane: fit.residuals.outOfPlane.map((height) => -height) },
    suspects: fit.suspects.map((suspect) => ({ ...suspect, outOfPlane: -suspect.outOfPlane })),
  };
}

/** The rule of a factor times the RMSE, which is silent on residuals that are only rounding. */
export const isAboveThreshold = (fit: RingFit, index: number, factor: number): boolean =>
  Math.abs(fit.residuals.radial[index]) > Math.max(factor * fit.rmse, fit.resolution);
