import { fitPoints, GRID, noise, simulateCylinder, simulateRing } from '../../test/accuracy/shots';
import { seededRandom } from '../math/random';
import { add } from '../math/vector';

const random = seededRandom(1);
const again = (point) => add(point, noise(random, 0.0003));
const twice = (points) => points.flatMap((point) => [point, again(point)]);
const ring = (options) => simulateRing(seededRandom(2), options);
const cylinderOf = (points) => fitPoints(points, {}, { shape: 'cylinder' });

it('finds no redundancy in three spots, with a closing shot or in two faces', () => {
  const spots = ring({ count: 3 });
  for (const points of [[...spots, again(spots[0])], twice(spots)])
    expect(fitPoints(points).fit).toMatchObject({ verdict: 'noRedundancy', intervals: null });
});

it('gives the same interval for two faces as for one', () => {
  const spots = ring({ count: 6 });
  const [once, repeated] = [spots, twice(spots)].map((points) => fitPoints(points).fit.intervals.radius);
  expect(Math.abs(repeated / once - 1)).toBeLessThan(0.15);
});

it.each([2, 3])('names bad shot %d among four spots in two faces', (bad) => {
  const points = twice(ring({ count: 4 }));
  const { suspects } = fitPoints(points.with(bad, add(points[bad], { x: 0, y: 0, z: 0.1 }))).fit;
  expect(suspects.map(({ index }) => index)).toContain(bad);
});

it('names a closing shot that does not close', () => {
  const spots = ring({ count: 12 });
  const { suspects } = fitPoints([...spots, add(spots[0], { x: 0, y: 0, z: 0.05 })]).fit;
  expect(suspects).toMatchObject([{ index: 12, reason: 'outOfPlane' }]);
});

it('counts the spots on a cylinder, not the shots', () => {
  const shell = (count) => twice(simulateCylinder(seededRandom(1), { count }));
  expect(cylinderOf(shell(5)).failure).toBe('severalSurfaces');
  expect(cylinderOf(shell(9)).fit.verdict).toBe('untested');
});

it('does not take the end of a thin pipe for one spot', () => {
  const ends = [0, 10].flatMap((z) =>
    ring({ count: 7, radius: 0.1, sigma: 0.0002, center: add(GRID, { x: 0, y: 0, z }) }),
  );
  expect(cylinderOf(ends).fit).toMatchObject({ verdict: 'good', radius: expect.closeTo(0.1, 3) });
});
