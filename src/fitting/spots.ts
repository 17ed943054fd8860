import { allIndexes, distinctPositions, inOrder, type Cloud, type Positions } from '../math/cloud';
import { medianOf, orderByPosition } from '../math/order';
import { EFFORT, LIMITS } from './limits';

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
export function positionsOf(points: Cloud, sortedAbove: number = EFFORT.sample): Positions {
  const distinct = distinctPositions(points);
  const { cloud, firsts, placeOf } = distinct;
  if (cloud.count <= sortedAbove || cloud.count > EFFORT.sortedUpTo) return distinct;
  const sorted = orderByPosition(cloud).map((place) => firsts[place]);
  const movedTo = new Int32Array(cloud.count);
  sorted.forEach((i, place) => (movedTo[placeOf[i]] = place));
  return { cloud: inOrder(points, sorted), firsts: sorted, placeOf: placeOf.map((place) => movedTo[place]) };
}
