import { inOrder, type Cloud } from '../math/cloud';
import { distinctPositions, type Positions } from '../math/distinct-positions';
import { allIndexes, indexesUpTo } from '../math/indexes';
import { distancesFrom } from '../math/hoop';
import { medianOf, orderByPosition } from '../math/order';
import { UP } from '../math/vector';
import { EFFORT, LIMITS } from './limits';

function distancesFromMiddle(cloud: Cloud): Float64Array {
  const center = { x: medianOf(cloud.x), y: medianOf(cloud.y), z: medianOf(cloud.z) };
  return distancesFrom(cloud, allIndexes(cloud.count), { center, normal: UP, radius: 0, view: 'space' });
}

/** The points that are not far from the rest, as a station or a backsight is. It asks nothing of their shape. */
export function nearIndexes(cloud: Cloud): number[] {
  const distances = distancesFromMiddle(cloud);
  return indexesUpTo(distances, LIMITS.farFromRest * medianOf(distances));
}

/**
 * The first shot of each spot. A second face or a closing shot shares the roughness of its spot, so it
 * checks the instrument and says nothing new about the shape. `largestSize` is for long, thin objects.
 */
export function spotIndexes(cloud: Cloud, largestSize = Infinity): number[] {
  const { x, y, z, count } = cloud;
  if (count > LIMITS.sameSpot.mostShots) return allIndexes(count);
  const size = Math.min(largestSize, medianOf(distancesFromMiddle(cloud)));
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
