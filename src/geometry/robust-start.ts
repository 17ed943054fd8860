import { pointAt, type Cloud } from './cloud';
import { seededRandom } from './random';
import { add, along, cross, dot, scale, subtract, type Vec } from './vector';

const ALL_TRIPLES_UP_TO = 12;
const RANDOM_TRIPLES = 100;

function triplesOf(count: number): number[][] {
  if (count > ALL_TRIPLES_UP_TO) {
    const random = seededRandom(count);
    return Array.from({ length: RANDOM_TRIPLES }, () => [0, 1, 2].map(() => Math.floor(random() * count)));
  }
  const triples: number[][] = [];
  for (let i = 0; i < count; i++) {
    for (let j = i + 1; j < count; j++) for (let k = j + 1; k < count; k++) triples.push([i, j, k]);
  }
  return triples;
}

/** Fills `squares` with each point's squared distance from the circle through three points, if there is one. */
function measureAgainst(
  { x, y, z, count }: Cloud,
  [first, second, third]: readonly Vec[],
  squares: Float64Array,
): boolean {
  const a = subtract(second, first);
  const b = subtract(third, first);
  const axis = cross(a, b);
  const axisSquare = dot(axis, axis);
  if (!(axisSquare > 1e-20 * dot(a, a) * dot(b, b))) return false;
  const toCenter = scale(cross(along(scale(b, dot(a, a)), a, -dot(b, b)), axis), 0.5 / axisSquare);
  const { sqrt } = Math;
  const radius = sqrt(dot(toCenter, toCenter));
  const { x: cx, y: cy, z: cz } = add(first, toCenter);
  const { x: nx, y: ny, z: nz } = scale(axis, 1 / sqrt(axisSquare));
  for (let i = 0; i < count; i++) {
    const dx = x[i] - cx;
    const dy = y[i] - cy;
    const dz = z[i] - cz;
    const height = dx * nx + dy * ny + dz * nz;
    const reachSquare = dx * dx + dy * dy + dz * dz - height * height;
    const radial = (reachSquare > 0 ? sqrt(reachSquare) : 0) - radius;
    squares[i] = radial * radial + height * height;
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
  return squares
    .slice()
    .sort()
    .subarray(0, kept)
    .reduce((sum, square) => sum + square, 0);
}

/**
 * Flags just over half of the points: those nearest to the three-point circle with the least trimmed sum
 * of squares (after Rousseeuw). Null when every triple is a line.
 */
export function robustCore(cloud: Cloud): Uint8Array | null {
  const kept = Math.floor((cloud.count + 4) / 2);
  const squares = new Float64Array(cloud.count);
  let best: Float64Array | null = null;
  let bestSum = Infinity;
  for (const triple of triplesOf(cloud.count)) {
    if (
      !measureAgainst(
        cloud,
        triple.map((index) => pointAt(cloud, index)),
        squares,
      )
    )
      continue;
    const sum = trimmedSum(squares, kept, bestSum);
    if (sum < bestSum) [best, bestSum] = [squares.slice(), sum];
  }
  if (!best) return null;
  const distances = best;
  const core = new Uint8Array(cloud.count);
  const nearestFirst = Array.from(distances, (_, index) => index).sort((a, b) => distances[a] - distances[b]);
  for (const index of nearestFirst.slice(0, kept)) core[index] = 1;
  return core;
}
