import { cloudOf, emptyCloud, pick, type Cloud } from '../../../math/cloud';
import { orderByPosition } from '../../../math/order';
import { seededRandom } from '../../../math/random';
import type { Vec } from '../../../math/vector';
import type { Findable, Search } from '../found';

/**
 * The included points, shuffled in a way that depends on their positions alone. So the order of the file
 * cannot sway the search, and the first of any ascending indexes are a fair sample.
 */
export interface Site extends Cloud, Pick<Search, 'metre' | 'decimalStep'> {
  /** Each point's index in the file. */
  readonly rows: readonly number[];
}

export const pointAt = ({ x, y, z }: Cloud, i: number): Vec => ({ x: x[i], y: y[i], z: z[i] });

export function siteOf(points: readonly Findable[], included: readonly number[], search: Search): Site {
  const rows = orderByPosition(pick(cloudOf(points), included));
  const random = seededRandom(1);
  const { x, y, z, count } = emptyCloud(rows.length);
  for (let i = 0; i < count; i++) {
    const drawn = i + Math.floor(random() * (count - i));
    const row = included[rows[drawn]];
    rows[drawn] = rows[i];
    rows[i] = row;
    const point = points[row];
    x[i] = point.x;
    y[i] = point.y;
    z[i] = point.z;
  }
  return { x, y, z, count, rows, metre: search.metre, decimalStep: search.decimalStep };
}
