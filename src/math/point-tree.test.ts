import { allIndexes } from './indexes';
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
      const hidden = Uint8Array.from(points, (_, i) => i % 2);
      expect(tree.nearest(at, most, view, hidden)).toEqual(
        nearestFirst.filter((i) => !hidden[i]).slice(0, most),
      );
      expect(new Set(tree.within(at, most, view))).toEqual(
        new Set(nearestFirst.filter((i) => gaps[i] < most)),
      );
    }
  }
});

it('finds the one point apart among many in one place', () => {
  const points = allIndexes(500).map((i) => ({ x: 7, y: i === 333 ? 2 : 1, z: 0 }));
  expect(treeOf(points).within(points[333], 0.5, 'space')).toEqual([333]);
  expect(treeOf(points).within(points[0], 0.5, 'space')).toHaveLength(499);
});
