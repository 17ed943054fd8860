import { planeBasis, type Frame } from './basis';
import type { Circle } from './circle';
import { cloudOf, pick, sampleIndexes, type Cloud } from './cloud';
import { fitCircleIn, placeAround } from './fit-circle';
import { jacobiEigen } from './jacobi';
import { levenbergMarquardt } from './levenberg-marquardt';
import type { NormalEquations } from './linear-solve';
import { covarianceOf } from './plane';
import { add, along, dot, normalize, subtract, type Vec } from './vector';

export const CYLINDER_UNKNOWNS = 5;
const SEARCH_DIRECTIONS = 300;
const SEARCH_POINTS = 80;
const STARTS = 8;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A cylinder is the circle of one cross-section. Its unknowns: two shifts, two turns (as lengths at `reach`), the radius. */
export interface CylinderSolution {
  readonly state: Circle;
  readonly equations: NormalEquations;
  readonly reach: number;
}

function linearise(cloud: Cloud, section: Circle, reach: number): NormalEquations {
  const { radial, outOfPlane, cos, sin } = placeAround(cloud, section);
  const row = [0, 0, 0, 0, -1];
  const matrix = row.map(() => row.map(() => 0));
  const gradient = row.map(() => 0);
  let cost = 0;
  for (let k = 0; k < cloud.count; k++) {
    row[0] = -cos[k];
    row[1] = -sin[k];
    row[2] = (-cos[k] * outOfPlane[k]) / reach;
    row[3] = (-sin[k] * outOfPlane[k]) / reach;
    cost += radial[k] * radial[k];
    for (let i = 0; i < 5; i++) {
      gradient[i] += row[i] * radial[k];
      for (let j = 0; j <= i; j++) matrix[i][j] += row[i] * row[j];
    }
  }
  return {
    matrix: matrix.map((line, i) => line.map((cell, j) => (j > i ? matrix[j][i] : cell))),
    gradient,
    cost,
  };
}

const hemisphere = (count: number): Vec[] =>
  Array.from({ length: count }, (_, i) => {
    const z = (i + 0.5) / count;
    const across = Math.sqrt(1 - z * z);
    return { x: across * Math.cos(i * GOLDEN_ANGLE), y: across * Math.sin(i * GOLDEN_ANGLE), z };
  });

/**
 * The least-squares cylinder. It starts from the principal axes, which suit very long and very short
 * shells, and from the directions of a hemisphere along which the points look roundest.
 */
export function solveCylinder(points: readonly Vec[]): CylinderSolution | null {
  const { centroid, covariance } = covarianceOf(cloudOf(points));
  const origin = { x: 0, y: 0, z: 0 };
  const cloud = cloudOf(points.map((point) => subtract(point, centroid)));
  const sample = pick(cloud, sampleIndexes(cloud.count, SEARCH_POINTS));
  const sampleCentroid = covarianceOf(sample).centroid;
  const axes = jacobiEigen(covariance);
  const reach = Math.sqrt(axes[0].value);

  const move = ({ center, normal, u, v, radius }: Circle, step: readonly number[]): Circle => {
    const axis = normalize(along(along(normal, u, step[2] / reach), v, step[3] / reach));
    const shifted = along(along(center, u, step[0]), v, step[1]);
    return {
      ...planeBasis(axis),
      center: along(shifted, axis, dot(subtract(origin, shifted), axis)),
      radius: radius + step[4],
    };
  };
  const refine = (on: Cloud, start: Circle) =>
    levenbergMarquardt(start, (section) => linearise(on, section, reach), move, reach);
  const seenAlong = (directions: readonly Vec[]) =>
    directions
      .map((direction): Frame => planeBasis(direction))
      .flatMap((frame) => fitCircleIn(sample, sampleCentroid, frame, { plane: 'free' }) ?? [])
      .sort((a, b) => a.radialSquares - b.radialSquares);

  const starts = [
    ...seenAlong(axes.map(({ vector }) => vector)),
    ...seenAlong(hemisphere(SEARCH_DIRECTIONS))
      .filter((_, rank) => rank < STARTS / 2 || rank % 12 === 0)
      .slice(0, STARTS),
  ];
  const [best] = starts
    .flatMap((start) => refine(sample, start) ?? [])
    .sort((a, b) => a.equations.cost - b.equations.cost);
  const solution = best && refine(cloud, best.state);
  if (!solution || solution.state.radius <= 0) return null;
  const { state, equations } = solution;
  return { state: { ...state, center: add(centroid, state.center) }, equations, reach };
}
