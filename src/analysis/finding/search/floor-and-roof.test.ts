import { fitPoints } from '../../../../test/accuracy/shots';
import { find, findable, SEARCH, shuffled, sizes } from '../../../../test/finding/find';
import { ring, times } from '../../../../test/finding/shapes';
import { seededRandom } from '../../../math/random';
import { atOnce } from '../../../math/steps';
import { siteOf } from '../site';
import { withoutFloorAndRoof } from './floor-and-roof';

let random;
beforeEach(() => (random = seededRandom(3)));

const rowsOnWalls = (shots, points = findable(shots)) =>
  atOnce(withoutFloorAndRoof)(siteOf(points, SEARCH), points);

const scanned = (count, place) =>
  Array.from({ length: count }, () => {
    const angle = 2 * Math.PI * random();
    const [x, y, z] = place(Math.cos(angle), Math.sin(angle), random()).map(
      (value) => +(value + 0.006 * (random() - 0.5)).toFixed(3),
    );
    return { x: x + 5000, y: y + 8000, z: z + 40 };
  });
const wall = (count, radius, height, east = 0) =>
  scanned(count, (cos, sin, share) => [east + radius * cos, radius * sin, height * share]);
const disc = (count, radius, heightAt) =>
  scanned(count, (cos, sin, share, out = Math.sqrt(share)) => [
    radius * out * cos,
    radius * out * sin,
    heightAt(out),
  ]);

it.each([
  ['flat', () => 6],
  ['conical', (out) => 6 + 4 * (1 - out)],
  ['domed', (out) => 6 + 6 * (1 - out * out)],
])('gives the shell of a simulated scan that is mostly floor and a %s roof', (_, roof) => {
  const points = [...wall(1200, 20, 6), ...disc(2400, 20, (out) => 0.2 - 0.2 * out), ...disc(2400, 20, roof)];
  const { objects } = find(points);
  expect(sizes({ objects }).flat()).toHaveLength(1);
  const { members } = objects[0].rings[0];
  expect(members.filter((i) => i < 1200).length).toBeGreaterThan(1100);
  const { fit } = fitPoints(members.map((i) => points[i]));
  expect(fit).toMatchObject({ radius: expect.closeTo(20, 3), verdict: 'good' });
});

it('leaves out the same floor and roof in any order of the rows, where the wall has few of the points', () => {
  const points = [...wall(1200, 20, 6), ...disc(2400, 20, () => 0), ...disc(2400, 20, () => 6)];
  const kept = times(8, (seed) => rowsOnWalls(shuffled(points, seed))?.length);
  expect(kept[0]).toBeLessThan(1250);
  expect(new Set(kept).size).toBe(1);
});

it('tells apart two simulated tanks that stand on scanned ground', () => {
  const points = [...wall(1500, 8, 12, -15), ...wall(1500, 6, 12, 15), ...disc(6000, 45, () => 0)];
  const radii = find(points).objects.map(
    ({ rings }) => fitPoints(rings[0].members.map((i) => points[i])).fit.radius,
  );
  expect(radii.sort()).toEqual([expect.closeTo(6, 3), expect.closeTo(8, 3)]);
});

it.each([
  ['a tunnel', (cos, sin, share) => [3 * cos, 20 * share, 3 * sin]],
  ['a tunnel with a floor', (cos, sin, share) => [3 * cos, 20 * share, Math.max(-2, 3 * sin)]],
  ['a hopper', (cos, sin, share) => [(1 + 3 * share) * cos, (1 + 3 * share) * sin, 3 * share]],
  ['a level ring', (cos, sin) => [3 * cos, 3 * sin, 0]],
  [
    'a sphere',
    (cos, sin, share, up = 2 * share - 1, out = Math.sqrt(1 - up * up)) => [
      9 * out * cos,
      9 * out * sin,
      9 * up,
    ],
  ],
])('takes nothing from a simulated scan of %s', (_, place) => {
  expect(rowsOnWalls(scanned(4000, place))).toBeNull();
});

it.each([
  [200, 3, 0.3],
  [100, 6, 0.3],
  [20, 16, 5],
  [6, 60, 5],
  [2, 300, 5],
])(
  'does not take %i level rings of %i shots beside a scanned wall for its floor',
  (objects, count, radius) => {
    const centerOf = (k) => ({
      x: 5030 + 6 * radius * (k % 10),
      y: 8000 + 6 * radius * Math.floor(k / 10),
      z: 40,
    });
    const others = times(objects, (k) => ring(random, { count, radius, center: centerOf(k) }));
    expect(find([...wall(1500, 8, 12), ...others.flat()]).objects.length).toBe(objects + 1);
  },
);

it('gives the shell where the sample of a simulated scan keeps the lines of the scanner', () => {
  const points = Array.from({ length: 6000 }, (_, i) => {
    const [heading, rise] = [Math.floor(i / 100) / 9.55, ((i % 100) - 45) / 37];
    const reach = Math.min(12, (rise < 0 ? -1.5 : 6) / Math.tan(rise)) + 0.004 * (random() - 0.5);
    return { x: reach * Math.cos(heading), y: reach * Math.sin(heading), z: reach * Math.tan(rise) };
  });
  const { members } = find(points).objects[0].rings[0];
  expect(members.length).toBeLessThan(3000);
  expect(fitPoints(members.map((i) => points[i])).fit.radius).toBeCloseTo(12, 3);
});

it('does not take many simulated piles beside a scanned wall for its floor', () => {
  const piles = Array.from({ length: 400 }, (_, k) =>
    scanned(3 + (k % 4), (cos, sin) => [
      20 + 3 * (k % 20) + 0.3 * cos,
      3 * Math.floor(k / 20) + 0.3 * sin,
      0,
    ]),
  );
  expect(rowsOnWalls([...wall(3000, 8, 12), ...piles.flat()])).toBeNull();
});
