import { circumcircle } from '../math/circumcircle';
import type { Cloud } from '../math/cloud';
import { allIndexes } from '../math/indexes';
import { sortedBy } from '../math/lists';
import { byCount } from '../math/memoize';
import { seededRandom } from '../math/random';
import { along, normalize, type Vec } from '../math/vector';
import { EFFORT } from './limits';
import { figureOf, type Figure } from './model';

/** The indexes of the triples to try, three by three. */
const triplesAmong = byCount((count) => {
  const random = seededRandom(count);
  if (count > EFFORT.allTriplesUpTo)
    return allIndexes(3 * EFFORT.triples).map(() => Math.floor(random() * count));
  const after = (index: number): number[] => allIndexes(count).slice(index + 1);
  const all = after(-1).flatMap((i) => after(i).flatMap((j) => after(j).map((k) => [i, j, k])));
  // Shots mostly come in turn round the ring. Those far apart make the best circles, which end the others early.
  return sortedBy(all, ([i, j, k]) => -(j - i) * (k - j) * (count + i - k)).flat();
});

/**
 * The circle through three of the points that has the least sum of its `kept` smallest squared distances;
 * none where no sum is under `least`. It runs for every triple of every ring, so the vectors are written out.
 */
// prettier-ignore
export function threePointCircle({ x, y, z, count }: Cloud, kept: number, least = Infinity): Figure[] {
  const { sqrt } = Math;
  const triples = triplesAmong(count);
  const squares = new Float64Array(count);
  let best;
  for (let k = 0; k < triples.length; k += 3) {
    const first = triples[k], second = triples[k + 1], third = triples[k + 2];
    const x0 = x[first], y0 = y[first], z0 = z[first];
    const circle = circumcircle(x[second] - x0, y[second] - y0, z[second] - z0, x[third] - x0, y[third] - y0, z[third] - z0);
    if (!circle) continue;
    const { tx, ty, tz, nx, ny, nz, nn } = circle;
    const cx = x0 + tx, cy = y0 + ty, cz = z0 + tz;
    const radius = sqrt(tx * tx + ty * ty + tz * tz);
    // With squares capped at any bar, those left out add at most a bar each. That ends most triples early.
    const bar = (6 * least) / kept;
    let room = count > kept ? least + (count - kept) * bar : least;
    // It starts after the triple's last point, where the circle is least tied down.
    for (let left = count, i = third; left > 0 && room > 0; left--) {
      if (++i === count) i = 0;
      const dx = x[i] - cx, dy = y[i] - cy, dz = z[i] - cz;
      const height = dx * nx + dy * ny + dz * nz;
      const heightSquare = (height * height) / nn;
      const reachSquare = dx * dx + dy * dy + dz * dz - heightSquare;
      const radial = (reachSquare > 0 ? sqrt(reachSquare) : 0) - radius;
      const square = (squares[i] = radial * radial + heightSquare);
      room -= square < bar ? square : bar;
    }
    if (room <= 0) continue;
    squares.sort();
    let sum = 0;
    for (let i = 0; i < kept; i++) sum += squares[i];
    if (!(sum < least)) continue;
    least = sum;
    best = { center: { x: cx, y: cy, z: cz }, normal: { x: nx, y: ny, z: nz }, radius };
  }
  return best ? [figureOf(best.center, normalize(best.normal), best.radius)] : [];
}

/** The same for the points as seen along an axis. */
export function threePointCircleAlong(
  { x, y, z, count }: Cloud,
  axis: Vec,
  kept: number,
  least?: number,
): Figure[] {
  const heights = x.map((_, i) => x[i] * axis.x + y[i] * axis.y + z[i] * axis.z);
  const pressed = (values: Float64Array, part: number): Float64Array =>
    part === 0 ? values : values.map((value, i) => value - part * heights[i]);
  const seen = { x: pressed(x, axis.x), y: pressed(y, axis.y), z: pressed(z, axis.z), count };
  return threePointCircle(seen, kept, least).map(({ center, radius }) =>
    figureOf(along(center, axis, heights[0]), axis, radius),
  );
}
