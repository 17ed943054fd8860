import { atOnce, type Steps } from '../math/steps';
import { arcCovered } from './arc';
import { orient } from './basis';
import type { Circle } from '../math/circle';
import {
  allIndexes,
  cloudOf,
  decimalResolution,
  includedIndexes,
  pick,
  sampleIndexes,
  type Cloud,
} from '../math/cloud';
import { CYLINDER_UNKNOWNS, refineCylinder, type CylinderSolution } from './cylinder';
import { areParallel, minimaFrom, startingSections, tiedWithBest } from './cylinder-search';
import {
  LEAST_CYLINDER_POINTS,
  LEAST_TESTABLE_ON_CYLINDER,
  resolutionOn,
  SAMPLE_POINTS,
  screenCylinder,
  type CylinderScreening,
} from './cylinder-suspects';
import { placeAround } from './fit-circle';
import { invert, type Matrix } from '../math/linear-solve';
import type { FitOptions, Shot } from './ring-fit';
import { WIDE_SCATTER } from './shape-checks';
import { spotIndexes } from './spots';
import { t95 } from '../math/student';
import { hasOffsets, ontoSurface, reachesPastAxis } from './target-offsets';
import { add, along, DEGREE, subtract, type Vec } from '../math/vector';

const MOST_SCATTER = 0.05;
const MOST_AXIS_DOUBT_DEG = 5;
const ALONG_THE_RINGS_DEG = 15;

/** Its circle is the cross-section at the first point along the axis; `normal` is the axis. */
export interface CylinderFit extends Circle {
  readonly upright: boolean;
  readonly length: number;
  readonly rmse: number;
  readonly arcDeg: number;
  /** One a shot, excluded ones too. */
  readonly radial: Float64Array;
  readonly station: Float64Array;
  readonly radius95: number;
  readonly axis95Deg: number;
  readonly position95: number;
  /** Indexes of included shots far outside the scatter of the rest. */
  readonly suspects: readonly number[];
  readonly verdict: 'good' | 'checkPoints' | 'weakAxis' | 'untested' | 'notACylinder';
}

export interface CylinderFailure {
  readonly ok: false;
  readonly failure: 'tooFewPoints' | 'noCylinder' | 'severalCylinders' | 'offsetTooLarge';
  /** Indexes of the shots that keep the others from a fit, where they are known. */
  readonly suspects: readonly number[];
}

export type CylinderOutcome = { readonly ok: true; readonly fit: CylinderFit } | CylinderFailure;

interface Solved {
  readonly solution: CylinderSolution;
  readonly cofactors: Matrix;
  readonly screening: CylinderScreening;
  /** The points that are not suspect make no cylinder either. */
  readonly isShapeless: boolean;
  readonly spotCount: number;
}

const fail = (failure: CylinderFailure['failure'], suspects: readonly number[] = []): CylinderFailure => ({
  ok: false,
  failure,
  suspects,
});

/** Its suspects index into the cloud. */
function* solve(
  cloud: Cloud,
  decimalStep: number,
  accuracy: number | null,
  ringAxis: Vec | null,
): Steps<Solved | CylinderFailure> {
  const screening = yield* screenCylinder(cloud, decimalStep, accuracy);
  if (!screening) return fail('noCylinder');
  const suspects = new Set(screening.suspects);
  const passed = pick(
    cloud,
    allIndexes(cloud.count).filter((i) => !suspects.has(i)),
  );
  const sample = pick(passed, sampleIndexes(passed.count, SAMPLE_POINTS));
  const minima =
    sample.count < LEAST_CYLINDER_POINTS
      ? []
      : yield* minimaFrom(sample, [screening.section, ...startingSections(sample, 6)]);
  const size = Math.min(screening.section.radius, minima[0]?.reach ?? 0);
  const isShapeless = screening.sigma > MOST_SCATTER * size || 3 * suspects.size > cloud.count;
  let start = minima[0]?.state ?? screening.section;
  const spotCount = spotIndexes(cloud, start.radius).length;
  if (spotCount < LEAST_CYLINDER_POINTS) return fail('severalCylinders', screening.suspects);
  const tied = isShapeless
    ? []
    : tiedWithBest(minima, Math.min(spotCount, sample.count), resolutionOn(start, decimalStep));
  if (tied.length > 1) {
    const chosen = tied.find(
      ({ state }) => ringAxis && areParallel(state.normal, ringAxis, ALONG_THE_RINGS_DEG),
    );
    if (!chosen) return fail('severalCylinders', screening.suspects);
    start = chosen.state;
  }
  const solution = yield* refineCylinder(cloud, start, 'exact');
  const cofactors = solution && invert(solution.equations.matrix);
  if (!solution || !cofactors) return fail('noCylinder', isShapeless ? [] : screening.suspects);
  return { solution, cofactors, screening, isShapeless, spotCount };
}

function describe(
  { solution, cofactors, screening, isShapeless, spotCount }: Solved,
  cloud: Cloud,
  used: readonly number[],
): CylinderFit {
  const { state, equations, reach } = solution;
  const frame = orient(state.normal, null);
  const placement = placeAround(cloud, { ...state, ...frame });
  const { radial, outOfPlane } = placement;
  const start = used.reduce((least, i) => Math.min(least, outOfPlane[i]), Infinity);
  const end = used.reduce((most, i) => Math.max(most, outOfPlane[i]), -Infinity);
  const dof = spotCount - CYLINDER_UNKNOWNS;
  const sigma = Math.sqrt(equations.cost / dof);
  const halfWidth = (...unknowns: number[]): number =>
    t95(dof) * sigma * Math.sqrt(Math.max(...unknowns.map((i) => cofactors[i][i])));
  const axis95Deg = halfWidth(2, 3) / reach / DEGREE;
  const applies = {
    notACylinder: isShapeless,
    checkPoints: screening.suspects.length > 0,
    weakAxis:
      sigma > WIDE_SCATTER * state.radius ||
      axis95Deg > MOST_AXIS_DOUBT_DEG ||
      halfWidth(4) > MOST_SCATTER * state.radius,
    untested: spotCount < LEAST_TESTABLE_ON_CYLINDER,
  };
  return {
    ...frame,
    center: along(state.center, frame.normal, start),
    radius: state.radius,
    length: end - start,
    rmse: Math.sqrt(equations.cost / used.length),
    arcDeg: arcCovered(placement, used),
    radial,
    station: outOfPlane.map((height) => height - start),
    radius95: halfWidth(4),
    axis95Deg,
    position95: halfWidth(0, 1),
    suspects: isShapeless ? [] : screening.suspects.map((k) => used[k]),
    verdict: (Object.keys(applies) as (keyof typeof applies)[]).find((verdict) => applies[verdict]) ?? 'good',
  };
}

/**
 * Fits the included shots. Where several cylinders fit alike, `ringAxis`, the way that the shots' rings
 * follow each other, chooses. Offsets along the normal move no shot off the surface, and are left out.
 */
export function* fitCylinderInSteps(
  shots: readonly Shot[],
  options: FitOptions,
  ringAxis: Vec | null = null,
): Steps<CylinderOutcome> {
  const used = includedIndexes(shots);
  if (used.length < LEAST_CYLINDER_POINTS) return fail('tooFewPoints');
  const origin = shots[used[used.length >> 1]];
  const decimalStep = decimalResolution(cloudOf(shots));
  const local = shots.map((shot) => {
    const { x, y, z } = subtract(shot, origin);
    return { x, y, z, included: shot.included, radialOffset: shot.radialOffset, normalOffset: 0 };
  });
  let cloud = cloudOf(local);
  const isOffset = hasOffsets(local, { ...options, normalOffset: 0 });
  let solved = yield* solve(pick(cloud, used), decimalStep, isOffset ? null : options.accuracy, ringAxis);
  if (isOffset && 'solution' in solved) {
    const { section } = solved.screening;
    if (reachesPastAxis(shots, section.radius, options)) return fail('offsetTooLarge');
    cloud = ontoSurface(
      local,
      solved.screening.suspects.length > 0 ? section : solved.solution.state,
      options,
    );
    solved = yield* solve(pick(cloud, used), decimalStep, options.accuracy, ringAxis);
  }
  if (!('solution' in solved))
    return fail(
      solved.failure,
      solved.suspects.map((k) => used[k]),
    );
  const fit = describe(solved, cloud, used);
  return { ok: true, fit: { ...fit, center: add(origin, fit.center) } };
}

export const fitCylinder = atOnce(fitCylinderInSteps);
