import { orient } from './basis';
import type { Circle, Frame } from '../math/circle';
import type { Cloud } from '../math/cloud';
import { linearise, refine, taubin, type FlatPoints, type Spread } from './flat-circle';
import { invert, type Matrix } from '../math/linear-solve';
import { fitPlane } from './plane';
import type { FitMethod, PlaneKind, Residuals } from './fit';
import { scratch } from '../math/scratch';
import { along, type Vec } from '../math/vector';

export interface CircleModel {
  readonly plane: PlaneKind;
  readonly method?: FitMethod;
  readonly heldRadius?: number | null;
  readonly side?: Vec | null;
}

/** A circle, or a surface's cross-section, fitted to every point given, with what the statistics need. */
export interface CircleFit extends Circle {
  readonly plane: PlaneKind;
  readonly isOnEdge: boolean;
  readonly taper: number;
  readonly count: number;
  readonly centroid: Vec;
  readonly spread: Spread;
  readonly radialSquares: number;
  readonly planeSquares: number;
  /** The normal matrix of [cos θ, sin θ, 1, …], and its inverse, which an all but straight arc lacks. */
  readonly normalMatrix: Matrix;
  readonly cofactors: Matrix | null;
  /** The largest sum of the waves θ, 2θ and 3θ over a circle's shots. An oval moves the circle through those. */
  readonly unevenness?: number;
}

const flatScratch = scratch((count) => ({ u: new Float64Array(count), v: new Float64Array(count) }));

/** Each point's place in the plane, and the sum of the squared distances from it. */
function flatten({ x, y, z, count }: Cloud, origin: Vec, frame: Frame): FlatPoints & { squares: number } {
  const { u, v } = flatScratch(count);
  const { x: cx, y: cy, z: cz } = origin;
  const { x: ux, y: uy, z: uz } = frame.u;
  const { x: vx, y: vy, z: vz } = frame.v;
  const { x: nx, y: ny, z: nz } = frame.normal;
  let squares = 0;
  for (let i = 0; i < count; i++) {
    const dx = x[i] - cx;
    const dy = y[i] - cy;
    const dz = z[i] - cz;
    const height = dx * nx + dy * ny + dz * nz;
    u[i] = dx * ux + dy * uy + dz * uz;
    v[i] = dx * vx + dy * vy + dz * vz;
    squares += height * height;
  }
  return { u, v, count, squares };
}

/** How far from round the points look along the frame's normal, as a mean squared distance. */
export const taubinCostIn = (cloud: Cloud, centroid: Vec, frame: Frame): number =>
  taubin(flatten(cloud, centroid, frame))?.meanSquare ?? Infinity;

/** The plane, unless an axis gives it; then the circle. Null for a line, or a refinement that does not settle. */
export function fitCircle(cloud: Cloud, model: CircleModel, axis?: Vec): CircleFit | null {
  const { plane, method = 'taubin', heldRadius = null, side = null } = model;
  const { centroid, normal } = fitPlane(cloud, plane);
  const frame = orient(axis ?? normal, side);
  const flat = flatten(cloud, centroid, frame);
  const start = taubin(flat);
  if (!start) return null;
  const circle =
    method === 'geometric' || heldRadius !== null ? refine(flat, start.circle, heldRadius) : start.circle;
  if (!circle) return null;
  const { matrix, cost, unevenness } = linearise(flat, circle);
  return {
    isOnEdge: frame.isOnEdge,
    normal: frame.normal,
    u: frame.u,
    v: frame.v,
    center: along(along(centroid, frame.u, circle.u), frame.v, circle.v),
    radius: circle.radius,
    taper: 0,
    plane,
    count: cloud.count,
    centroid,
    spread: start.spread,
    radialSquares: cost,
    planeSquares: flat.squares,
    normalMatrix: matrix,
    cofactors: invert(matrix),
    unevenness,
  };
}

/** The standard deviation of a shot, radially and out of plane; 0 without redundancy. */
export const radialSigma = (fit: CircleFit): number =>
  fit.count > 3 ? Math.sqrt(fit.radialSquares / (fit.count - 3)) : 0;
export const planeSigma = (fit: CircleFit): number =>
  fit.count > 3 ? Math.sqrt(fit.planeSquares / (fit.count - 3)) : 0;

/** Where each point stands to a circle: its residuals, and its direction from the centre. */
export interface Placement extends Residuals {
  readonly cos: Float64Array;
  readonly sin: Float64Array;
}

const emptyPlacement = (count: number): Placement => ({
  radial: new Float64Array(count),
  outOfPlane: new Float64Array(count),
  cos: new Float64Array(count),
  sin: new Float64Array(count),
});

/** For a placement that is used up before anything else is placed. */
export const placementScratch = scratch(emptyPlacement);

export function placeAround(
  { x, y, z, count }: Cloud,
  circle: Circle,
  into = emptyPlacement(count),
): Placement {
  const { radius } = circle;
  const { x: cx, y: cy, z: cz } = circle.center;
  const { x: ux, y: uy, z: uz } = circle.u;
  const { x: vx, y: vy, z: vz } = circle.v;
  const { x: nx, y: ny, z: nz } = circle.normal;
  const { sqrt } = Math;
  const { radial, outOfPlane, cos, sin } = into;
  for (let i = 0; i < count; i++) {
    const dx = x[i] - cx;
    const dy = y[i] - cy;
    const dz = z[i] - cz;
    const u = dx * ux + dy * uy + dz * uz;
    const v = dx * vx + dy * vy + dz * vz;
    const reach = sqrt(u * u + v * v) || 1e-300;
    radial[i] = reach - radius;
    outOfPlane[i] = dx * nx + dy * ny + dz * nz;
    cos[i] = u / reach;
    sin[i] = v / reach;
  }
  return into;
}
