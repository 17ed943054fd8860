import type { Cloud } from '../math/cloud';
import { seededRandom } from '../math/random';

const ALL_TRIPLES_UP_TO = 12;
const RANDOM_TRIPLES = 100;

function eachTriple(count: number, visit: (first: number, second: number, third: number) => void): void {
  if (count > ALL_TRIPLES_UP_TO) {
    const random = seededRandom(count);
    const any = (): number => Math.floor(random() * count);
    for (let triple = 0; triple < RANDOM_TRIPLES; triple++) visit(any(), any(), any());
    return;
  }
  for (let i = 0; i < count; i++) {
    for (let j = i + 1; j < count; j++) for (let k = j + 1; k < count; k++) visit(i, j, k);
  }
}

/**
 * Fills `squares` with each point's squared distance from the circle through three points, if there is one.
 * It runs for every triple of every ring, so the vectors are written out.
 */
function measureAgainst(
  { x, y, z, count }: Cloud,
  first: number,
  second: number,
  third: number,
  squares: Float64Array,
): boolean {
  const ax = x[second] - x[first],
    ay = y[second] - y[first],
    az = z[second] - z[first];
  const bx = x[third] - x[first],
    by = y[third] - y[first],
    bz = z[third] - z[first];
  const nx = ay * bz - az * by,
    ny = az * bx - ax * bz,
    nz = ax * by - ay * bx;
  const aa = ax * ax + ay * ay + az * az;
  const bb = bx * bx + by * by + bz * bz;
  const nn = nx * nx + ny * ny + nz * nz;
  if (!(nn > 1e-20 * aa * bb)) return false;
  // The centre lies at (aa·b − bb·a) × n / 2nn from the first point.
  const mx = aa * bx - bb * ax,
    my = aa * by - bb * ay,
    mz = aa * bz - bb * az;
  const tx = (my * nz - mz * ny) / (2 * nn),
    ty = (mz * nx - mx * nz) / (2 * nn),
    tz = (mx * ny - my * nx) / (2 * nn);
  const cx = x[first] + tx,
    cy = y[first] + ty,
    cz = z[first] + tz;
  const { sqrt } = Math;
  const radius = sqrt(tx * tx + ty * ty + tz * tz);
  for (let i = 0; i < count; i++) {
    const dx = x[i] - cx;
    const dy = y[i] - cy;
    const dz = z[i] - cz;
    const along = dx * nx + dy * ny + dz * nz;
    const heightSquare = (along * along) / nn;
    const reachSquare = dx * dx + dy * dy + dz * dz - heightSquare;
    const radial = (reachSquare > 0 ? sqrt(reachSquare) : 0) - radius;
    squares[i] = radial * radial + heightSquare;
  }
  return true;
}

/** The sum of the `kept` smallest values, or Infinity once it is plain that it reaches `toBeat`. */
function trimmedSum(squares: Float64Array, kept: number, toBeat: number): number {
  // For any bar, kept × bar less the shortfalls below the bar is a lower bound, which spares most sorts.
  const bar = (3 * toBeat) / kept;
  let bound = kept * bar;
  for (let i = 0, count = squares.length; i < count; i++) if (squares[i] < bar) bound -= bar - squares[i];
  if (bound >= toBeat) return Infinity;
  squares.sort();
  let sum = 0;
  for (let i = 0; i < kept; i++) sum += squares[i];
  return sum;
}

/**
 * Flags just over half of the points: those nearest to the three-point circle with the least trimmed sum
 * of squares (after Rousseeuw). Null when every triple is a line.
 */
export function robustCore(cloud: Cloud): Uint8Array | null {
  const kept = Math.floor((cloud.count + 4) / 2);
  const squares = new Float64Array(cloud.count);
  let best = { sum: Infinity, first: 0, second: 0, third: 0 };
  eachTriple(cloud.count, (first, second, third) => {
    if (!measureAgainst(cloud, first, second, third, squares)) return;
    const sum = trimmedSum(squares, kept, best.sum);
    if (sum < best.sum) best = { sum, first, second, third };
  });
  if (!measureAgainst(cloud, best.first, best.second, best.third, squares)) return null;
  const core = new Uint8Array(cloud.count);
  const nearestFirst = Array.from(squares, (_, index) => index).sort((a, b) => squares[a] - squares[b]);
  for (const index of nearestFirst.slice(0, kept)) core[index] = 1;
  return core;
}
