import { cloudOf, inOrder, pick, type Cloud } from '../../math/cloud';
import { allIndexes, includedIndexes } from '../../math/indexes';
import { lazy } from '../../math/memoize';
import { orderByPosition } from '../../math/order';
import { pointTree, type PointTree } from '../../math/point-tree';
import { seededRandom } from '../../math/random';
import type { Vec } from '../../math/vector';
import type { Findable, Search } from './found';

/**
 * The included points, shuffled in a way that depends on their positions alone. So the order of the file
 * cannot sway the search, and the first of any ascending indexes are a fair sample.
 */
export interface Site extends Cloud, Pick<Search, 'metre' | 'decimalStep'> {
  readonly points: readonly Vec[];
  /** Each point's index in the file. */
  readonly rows: readonly number[];
  readonly tree: () => PointTree;
}

export function siteOf(inFile: readonly Findable[], { metre, decimalStep }: Search): Site {
  const included = includedIndexes(inFile);
  const cloud = cloudOf(inFile);
  const rows = orderByPosition(pick(cloud, included));
  const random = seededRandom(1);
  for (let i = 0, count = rows.length; i < count; i++) {
    const drawn = i + Math.floor(random() * (count - i));
    const row = included[rows[drawn]];
    rows[drawn] = rows[i];
    rows[i] = row;
  }
  const shuffled = inOrder(cloud, rows);
  const tree = lazy(() => pointTree(shuffled, allIndexes(rows.length)));
  return { ...shuffled, points: rows.map((row) => inFile[row]), rows, tree, metre, decimalStep };
}
