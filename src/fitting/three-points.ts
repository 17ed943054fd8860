import type { Cloud } from '../math/cloud';
import { seededRandom } from '../math/random';
import { along, normalize, type Vec } from '../math/vector';
import { EFFORT } from './limits';
import { figureOf, type Figure } from './model';

function eachTriple(count: number, visit: (first: number, second: number, third: number) => void): void {
  if (count > EFFORT.allTriplesUpTo) {
    const random = seededRandom(count);
    const any = (): number => Math.floor(random() * count);
    for (let triple = 0; triple < EFFORT.triples; triple++) visit(any(), any(), any());
    return;
  }
  for (let i = 0; i < count; i++) {
    for (let j = i + 1; j < count; j++) for (let k = j + 1; k < count; k++) visit(i, j, k);
  }
}

/**
 * The circle through three of the points that has the least sum of its `kept` smallest squared distances;
 * none where every triple is a line. It runs for every triple of every ring, so the vectors are written out.
 */
export function threePointCircle({ x, y, z, count }: Cloud, kept: number): Figure[] {
  const { sqrt } = Math;
  const squares = new Float64Array(count);
  const best: { center: Vec; normal: Vec; radius: number }[] = [];
  let least = Infinity;
  // prettier-ignore
  eachTriple(count, (first, second, third) => {
    const ax = x[second] - x[first], ay = y[second] - y[first], az = z[second] - z[first];
    const bx = x[third] - x[first], by = y[third] - y[first], bz = z[third] - z[first];
    const nx = ay * bz - az * by, ny = az * bx - ax * bz, nz = ax * by - ay * bx;
    const aa = ax * ax + ay * ay + az * az, bb = bx * bx + by * by + bz * bz, nn = nx * nx + ny * ny + nz * nz;
    if (!(nn > 1e-20 * aa * bb)) return;
    // The centre lies at (aa·b − bb·a) × n / 2nn from the first point.
    const mx = aa * bx - bb * ax, my = aa * by - bb * ay, mz = aa * bz - bb * az;
    const tx = (my * nz - mz * ny) / (2 * nn), ty = (mz * nx - mx * nz) / (2 * nn), tz = (mx * ny - my * nx) / (2 * nn);
    const cx = x[first] + tx, cy = y[first] + ty, cz = z[first] + tz;
    const radius = sqrt(tx * tx + ty * ty + tz * tz);
    // With squares capped at any bar, those left out add at most a bar each. That ends most triples early.
    const bar = (3 * least) / kept;
    let room = least + (count - kept) * bar;
    for (let i = 0; i < count; i++) {
      const dx = x[i] - cx, dy = y[i] - cy, dz = z[i] - cz;
      const height = dx * nx + dy * ny + dz * nz;
      const heightSquare = (height * height) / nn;
      const reachSquare = dx * dx + dy * dy + dz * dz - heightSquare;
      const radial = (reachSquare > 0 ? sqrt(reachSquare) : 0) - radius;
      const square = (squares[i] = radial * radial + heightSquare);
      room -= square < bar ? square : bar;
      if (room <= 0) return;
    }
    squares.sort();
    let sum = 0;
    for (let i = 0; i < kept; i++) sum += squares[i];
    if (!(sum < least)) return;
    least = sum;
    best[0] = { center: { x: cx, y: cy, z: cz }, normal: { x: nx, y: ny, z: nz }, radius };
  });
  return best.map(({ center, normal, radius }) => figureOf(center, normalize(normal), radius));
}

/** The same for the points as seen along an axis. */
export function threePointCircleAlong({ x, y, z, count }: Cloud, axis: Vec, kept: number): Figure[] {
  const heights = x.map((_, i) => x[i] * axis.x + y[i] * axis.y + z[i] * axis.z);
  const pressed = (values: Float64Array, part: number): Float64Array =>
    part === 0 ? values : values.map((value, i) => value - part * heights[i]);
  const seen = { x: pressed(x, axis.x), y: pressed(y, axis.y), z: pressed(z, axis.z), count };
  return threePointCircle(seen, kept).map(({ center, radius }) =>
    figureOf(along(center, axis, heights[0]), axis, radius),
  );
}
