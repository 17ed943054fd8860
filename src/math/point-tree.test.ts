import { allIndexes } from './cloud';
import { treeOf } from './point-tree';
import { seededRandom } from './random';
import { distance, planDistance } from './vector';

it.each([
  ['space', distance],
  ['plan', planDistance],
])('finds in %s what measuring every point finds', (view, measure) => {
  const random = seededRandom(3);
  const anywhere = () => ({ x: 100 * random(), y: 30 * random(), z: 60 * random() });
  for (const count of [0, 1, 9, 500]) {
    const points = Array.from({ length: count }, anywhere);
    const tree = treeOf(points);
    for (const most of [1, 13, 96]) {
      const at = anywhere();
      const gaps = points.map((point) => measure(at, point));
      const nearestFirst = allIndexes(count).sort((a, b) => gaps[a] - gaps[b]);
      expect(tree.nearest(at, most, view)).toEqual(nearestFirst.slice(0, most));
      expect(new Set(tree.within(at, most, view))).toEqual(
        new Set(nearestFirst.filter((i) => gaps[i] < most)),
      );
    }
  }
});
