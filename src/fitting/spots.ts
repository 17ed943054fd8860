import { allIndexes, cloudOf, distinctPositions, pick, type Cloud } from '../math/cloud';
import { EFFORT, LIMITS } from './limits';

export const medianOf = (values: Float64Array): number => values.slice().sort()[values.length >> 1];

function squaresFromMiddle({ x, y, z }: Cloud): Float64Array {
  const [midX, midY, midZ] = [x, y, z].map(medianOf);
  return x.map((_, i) => (x[i] - midX) ** 2 + (y[i] - midY) ** 2 + (z[i] - midZ) ** 2);
}

/** The points that are not far from the rest, as a station or a backsight is. It asks nothing of their shape. */
export function nearIndexes(cloud: Cloud): number[] {
  const squares = squaresFromMiddle(cloud);
  const limit = LIMITS.farFromRest ** 2 * medianOf(squares);
  return allIndexes(cloud.count).filter((i) => squares[i] <= limit);
}

function reachFromFirst({ x, y, z, count }: Cloud): number {
  let most = 0;
  for (let i = 1; i < count; i++)
    most = Math.max(most, (x[i] - x[0]) ** 2 + (y[i] - y[0]) ** 2 + (z[i] - z[0]) ** 2);
  return Math.sqrt(most);
}

function spotsAtSize({ x, y, z, count }: Cloud, size: number): number[] {
  const limit = ((LIMITS.sameSpot.ofSizeOverCount * size) / count) ** 2;
  const spots: number[] = [];
  for (let i = 0; i < count; i++) {
    let isRepeat = false;
    for (let k = spots.length - 1; k >= 0 && !isRepeat; k--) {
      const dx = x[i] - x[spots[k]];
      const dy = y[i] - y[spots[k]];
      const dz = z[i] - z[spots[k]];
      isRepeat = dx * dx + dy * dy + dz * dz <= limit;
    }
    if (!isRepeat) spots.push(i);
  }
  return spots;
}

/**
 * The first shot of each spot. A second face or a closing shot shares the roughness of its spot, so it
 * checks the instrument and says nothing new about the shape. `largestSize` is for long, thin objects.
 */
export function spotIndexes(cloud: Cloud, largestSize = Infinity): number[] {
  if (cloud.count > LIMITS.sameSpot.mostShots) return allIndexes(cloud.count);
  const most = Math.min(largestSize, reachFromFirst(cloud));
  // Most sets have no repeats even at the largest size, which spares the medians.
  const spots = spotsAtSize(cloud, most);
  if (spots.length === cloud.count) return spots;
  return spotsAtSize(cloud, Math.min(most, Math.sqrt(medianOf(squaresFromMiddle(cloud)))));
}

/** Each position once. Those that a search will sample are sorted, so that the order of the rows decides nothing. */
export function positionsOf(
  points: Cloud,
  sortedAbove: number = EFFORT.sample,
): { cloud: Cloud; firsts: number[]; placeOf: Int32Array } {
  const { firsts, placeOf } = distinctPositions(points);
  if (firsts.length <= sortedAbove || firsts.length > EFFORT.sortedUpTo)
    return { cloud: pick(points, firsts), firsts, placeOf };
  const { x, y, z } = points;
  firsts.sort((a, b) => x[a] - x[b] || y[a] - y[b] || z[a] - z[b]);
  const movedTo = new Int32Array(firsts.length);
  firsts.forEach((i, place) => (movedTo[placeOf[i]] = place));
  const cloud = cloudOf(firsts.map((i) => ({ x: x[i], y: y[i], z: z[i] })));
  return { cloud, firsts, placeOf: placeOf.map((place) => movedTo[place]) };
}
