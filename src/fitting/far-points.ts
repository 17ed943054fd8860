import { allIndexes, type Cloud } from '../math/cloud';
import { LIMITS } from './limits';

const medianOf = (values: Float64Array): number => values.slice().sort()[values.length >> 1];

function squaresFromMiddle({ x, y, z, count }: Cloud): Float64Array {
  const [midX, midY, midZ] = [x, y, z].map(medianOf);
  const squares = new Float64Array(count);
  for (let i = 0; i < count; i++) squares[i] = (x[i] - midX) ** 2 + (y[i] - midY) ** 2 + (z[i] - midZ) ** 2;
  return squares;
}

/** The size of the object, which a few far points do not change. */
export const medianReach = (cloud: Cloud): number => Math.sqrt(medianOf(squaresFromMiddle(cloud)));

/** The points that are not far from the rest, as a station or a backsight is. It asks nothing of their shape. */
export function nearIndexes(cloud: Cloud): number[] {
  const squares = squaresFromMiddle(cloud);
  const limit = LIMITS.farFromRest ** 2 * medianOf(squares);
  return allIndexes(cloud.count).filter((i) => squares[i] <= limit);
}
