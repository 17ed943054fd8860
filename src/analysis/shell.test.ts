import { firstObject } from '../../test/results';
import { asText, GRID, projectFromText, simulateCylinder } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { add, along, subtract } from '../math/vector';

const cylinderThrough = (points) => firstObject(projectFromText(asText(points), { shape: 'cylinder' })).shell;

it('marks a blunder on a cylinder, and calls a cloud no cylinder', () => {
  const points = simulateCylinder(seededRandom(1), { count: 40 });
  const moved = points.with(5, along(points[5], { ...subtract(points[5], GRID), z: 0 }, 0.08));
  const doubted = (each) => [...cylinderThrough(each).doubts.keys()];
  expect(cylinderThrough(points).fit.verdict).toBe('good');
  expect(doubted(moved)).toEqual([5]);
  expect(doubted([...points, add(GRID, { x: 30, y: 0, z: 0 })])).toEqual([40]);
  expect(cylinderThrough(simulateCylinder(seededRandom(1), { count: 60, sigma: 0.4 })).fit.verdict).toBe(
    'notOneCircle',
  );
});
