import type { Steps } from '../math/steps';
import { planeBasis, type Frame } from './basis';
import type { Circle } from '../math/circle';
import { pick, sampleIndexes, type Cloud } from '../math/cloud';
import { CYLINDER_UNKNOWNS, refineCylinder, type CylinderSolution } from './cylinder';
import { fitCircleIn, taubinCostIn } from './fit-circle';
import { jacobiEigen } from '../math/jacobi';
import { covarianceOf } from './plane';
import { tQuantile } from '../math/student';
import { DEGREE, dot, type Vec } from '../math/vector';

const DIRECTIONS = 300;
const POINTS_SIGHTED = 30;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const STARTS_APART_DEG = 20;
const SAME_AXIS_DEG = 5;
/** The chance that noise alone makes one of two true cylinders look clearly the better. */
const TIE_LEVEL = 0.002;

const HEMISPHERE = Array.from({ length: DIRECTIONS }, (_, i) => {
  const z = (i + 0.5) / DIRECTIONS;
  const across = Math.sqrt(1 - z * z);
  return planeBasis({ x: across * Math.cos(i * GOLDEN_ANGLE), y: across * Math.sin(i * GOLDEN_ANGLE), z });
});

export const areParallel = (a: Vec, b: Vec, withinDeg = SAME_AXIS_DEG): boolean =>
  Math.abs(dot(a, b)) > Math.cos(withinDeg * DEGREE);

/** The first `most` of which no two are parallel. */
function spreadOut<Item>(
  items: readonly Item[],
  axisOf: (item: Item) => Vec,
  apartDeg: number,
  most: number,
): Item[] {
  const kept: Item[] = [];
  for (let i = 0; i < items.length && kept.length < most; i++) {
    if (!kept.some((other) => areParallel(axisOf(other), axisOf(items[i]), apartDeg))) kept.push(items[i]);
  }
  return kept;
}

/**
 * Cross-sections to start from: along the principal axes, which suit very long and very short shells, and
 * along the `sightings` directions of a hemisphere in which the points look roundest.
 */
export function startingSections(cloud: Cloud, sightings: number): Circle[] {
  const sighted = pick(cloud, sampleIndexes(cloud.count, POINTS_SIGHTED));
  const middle = covarianceOf(sighted).centroid;
  const roundest = HEMISPHERE.map((frame) => ({ frame, cost: taubinCostIn(sighted, middle, frame) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
    .map(({ frame }) => frame);
  const { centroid, covariance } = covarianceOf(cloud);
  return [
    ...jacobiEigen(covariance).map(({ vector }): Frame => planeBasis(vector)),
    ...spreadOut(roundest, ({ normal }) => normal, STARTS_APART_DEG, sightings),
  ].flatMap((frame) => fitCircleIn(cloud, centroid, frame, { plane: 'free' }) ?? []);
}

/** The different cylinders that these starts lead to, the best first. */
export function* minimaFrom(cloud: Cloud, starts: readonly Circle[]): Steps<CylinderSolution[]> {
  const found: CylinderSolution[] = [];
  for (const start of starts) {
    const solution = yield* refineCylinder(cloud, start, 'rough');
    if (solution) found.push(solution);
  }
  found.sort((a, b) => a.equations.cost - b.equations.cost);
  return spreadOut(found, ({ state }) => state.normal, SAME_AXIS_DEG, Infinity);
}

/**
 * The best of the minima, with those that the points cannot tell from it: the corners of a box lie on
 * three cylinders. Two variances with the same degrees of freedom are compared by Student's t.
 */
export function tiedWithBest(
  minima: readonly CylinderSolution[],
  count: number,
  resolution: number,
): CylinderSolution[] {
  const dof = count - CYLINDER_UNKNOWNS;
  const sigmaOf = ({ equations }: CylinderSolution): number =>
    Math.max(resolution, Math.sqrt(equations.cost / dof));
  return minima.filter((minimum) => {
    const ratio = sigmaOf(minimum) / sigmaOf(minima[0]);
    return (Math.sqrt(dof) / 2) * (ratio - 1 / ratio) < tQuantile(TIE_LEVEL, dof);
  });
}
