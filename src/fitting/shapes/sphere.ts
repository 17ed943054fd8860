import { centred, type Cloud } from '../../math/cloud';
import { eliminate, equationsOf, type NormalEquations } from '../../math/linear-solve';
import { add, UP } from '../../math/vector';
import { emptyPlacement, type Placement } from '../fit-circle';
import { RADIUS, SHIFT_U, SHIFT_V, TAPER, type Figure } from '../model';
import { covarianceOf } from '../plane';
import { surfaceModel } from './surface';
import { figureOf } from './three-points';

/** On a sphere, |p|² is linear in p. */
function starts(cloud: Cloud): Figure[] {
  const { centroid } = covarianceOf(cloud);
  const { x, y, z } = centred(cloud, centroid);
  const halfSquares = x.map((_, i) => (x[i] * x[i] + y[i] * y[i] + z[i] * z[i]) / 2);
  const solved = eliminate(equationsOf([x, y, z, x.map(() => 1)], halfSquares), [0, 1, 2, 3], []);
  if (!solved) return [];
  const [east, north, up, rest] = solved.step;
  const radius = Math.sqrt(2 * rest + east * east + north * north + up * up);
  return [figureOf(add(centroid, { x: east, y: north, z: up }), UP, radius)];
}

/** `cos`, `sin` and `outOfPlane` are the direction from the centre: east, north and up. */
function place(
  { x, y, z, count }: Cloud,
  { center, radius }: Figure,
  into = emptyPlacement(count),
): Placement {
  const { radial, outOfPlane, cos, sin } = into;
  for (let i = 0; i < count; i++) {
    const dx = x[i] - center.x;
    const dy = y[i] - center.y;
    const dz = z[i] - center.z;
    const reach = Math.sqrt(dx * dx + dy * dy + dz * dz) || 1e-300;
    radial[i] = reach - radius;
    cos[i] = dx / reach;
    sin[i] = dy / reach;
    outOfPlane[i] = dz / reach;
  }
  return into;
}

/** A sphere can be oval in five ways. Two of them take the columns of the lean, which it lacks. */
function formSums({ radial, cos, sin, outOfPlane }: Placement, count: number): NormalEquations {
  const [x, y, z, residuals] = [cos, sin, outOfPlane, radial].map((values) => values.subarray(0, count));
  const [ones, xz, yz, xy, sideways, flattened] = Array.from({ length: 6 }, () => new Float64Array(count));
  for (let i = 0; i < count; i++) {
    xz[i] = 2 * x[i] * z[i];
    yz[i] = 2 * y[i] * z[i];
    xy[i] = 2 * x[i] * y[i];
    sideways[i] = x[i] * x[i] - y[i] * y[i];
    flattened[i] = (3 * z[i] * z[i] - 1) / Math.sqrt(3);
  }
  return equationsOf([x, y, ones.fill(1), xz, yz, z, xy, sideways, flattened], residuals);
}

export const SPHERE = surfaceModel({
  shape: 'sphere',
  unknowns: [SHIFT_U, SHIFT_V, RADIUS, TAPER],
  starts,
  place,
  move: ({ center, radius }, [x, y, widening, , , z]) =>
    figureOf(add(center, { x, y, z }), UP, radius + widening),
  formSums,
  departures: { taper: [], lean: [], oval: [3, 4, 6, 7, 8], lobes: [] },
});
