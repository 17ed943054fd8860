import { centred, type Cloud } from '../../math/cloud';
import { covarianceOf } from '../../math/covariance';
import { invert, productSums, type Matrix } from '../../math/linear-solve';
import { add, UP } from '../../math/vector';
import { placeAround, type Placement } from '../fit-circle';
import { figureOf, RADIUS, SHIFT_U, SHIFT_V, TAPER, type Figure, type Model } from '../model';

/** On a sphere, |p|² is linear in p. */
function starts(cloud: Cloud): Figure[] {
  const { centroid } = covarianceOf(cloud);
  const { x, y, z } = centred(cloud, centroid);
  const halfSquares = x.map((_, i) => (x[i] * x[i] + y[i] * y[i] + z[i] * z[i]) / 2);
  const solved = invert(productSums([x, y, z, x.map(() => 1), halfSquares]), 4);
  if (!solved) return [];
  const [east, north, up, rest] = solved.map((row) => row[4]);
  const radius = Math.sqrt(2 * rest + east * east + north * north + up * up);
  return [figureOf(add(centroid, { x: east, y: north, z: up }), UP, radius)];
}

/** `cos`, `sin` and `outOfPlane` become the three parts of the direction from the centre. */
function place(cloud: Cloud, equator: Figure, into?: Placement): Placement {
  const placement = placeAround(cloud, equator, into);
  const { radial, outOfPlane, cos, sin } = placement;
  for (let i = 0, count = cloud.count; i < count; i++) {
    const inPlan = radial[i] + equator.radius;
    const reach = Math.sqrt(inPlan * inPlan + outOfPlane[i] * outOfPlane[i]) || 1e-300;
    radial[i] = reach - equator.radius;
    cos[i] *= inPlan / reach;
    sin[i] *= inPlan / reach;
    outOfPlane[i] /= reach;
  }
  return placement;
}

/** A sphere can be oval in five ways. Two of them take the columns of the lean, which it lacks. */
function formSums({ radial, cos, sin, outOfPlane }: Placement, count: number): Matrix {
  const [x, y, z, distances] = [cos, sin, outOfPlane, radial].map((values) => values.subarray(0, count));
  const twice = (a: Float64Array, b: Float64Array): Float64Array => a.map((value, i) => 2 * value * b[i]);
  const stretched = x.map((east, i) => east * east - y[i] * y[i]);
  const flattened = z.map((up) => (3 * up * up - 1) / Math.sqrt(3));
  const ones = x.map(() => 1);
  return productSums([x, y, ones, twice(x, z), twice(y, z), z, twice(x, y), stretched, flattened, distances]);
}

export const SPHERE: Model = {
  shape: 'sphere',
  plane: 'free',
  unknowns: [SHIFT_U, SHIFT_V, RADIUS, TAPER],
  starts,
  place,
  move: ({ center, radius }, [x, y, wider, , , z]) => figureOf(add(center, { x, y, z }), UP, radius + wider),
  formSums,
  columns: { taper: [], lean: [], oval: [3, 4, 6, 7, 8], lobes: [], distance: 9, setUps: [] },
};
