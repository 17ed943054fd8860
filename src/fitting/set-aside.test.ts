import { fitPoints, GRID, namedBy, simulateRing } from '../../test/accuracy/shots';
import { seededRandom } from '../math/random';
import { add, along, normalize, subtract, UP } from '../math/vector';

const ring = (options = {}, seed = 1) => simulateRing(seededRandom(seed), options);
const pushedOut = (points, index, by) =>
  points.with(index, along(points[index], normalize({ ...subtract(points[index], GRID), z: 0 }), by));

it('finds six shots on a ring among four stations', () => {
  const random = seededRandom(1);
  for (let trial = 0; trial < 200; trial++) {
    const station = () => simulateRing(random, { count: 1, radius: 8 + 60 * random(), heights: 3 })[0];
    const { fit } = fitPoints([
      station(),
      station(),
      ...simulateRing(random, { count: 6 }),
      station(),
      station(),
    ]);
    expect(fit.setAside.map(({ index }) => index)).toEqual([0, 1, 8, 9]);
    expect(fit.radius).toBeCloseTo(5, 2);
  }
});

it("keeps the specification's gross error in the fit, and marks it", () => {
  const { fit } = fitPoints(pushedOut(ring({ count: 8, radius: 3, sigma: 0 }), 2, 0.5));
  expect(fit).toMatchObject({ verdict: 'checkPoints', setAside: [], suspects: [{ index: 2 }] });
  expect(fit.residuals.radial[2]).toBe(fit.largestOutward);
});

it.each([
  [49, 0.3, { verdict: 'checkPoints', setAside: [], suspects: [{ index: 7 }] }],
  [60, 0.3, { verdict: 'good', setAside: [{ index: 7, isFar: false, radial: expect.closeTo(0.3, 1) }] }],
  [60, 1.3, { verdict: 'good', setAside: [{ index: 7, isFar: true }] }],
  [200, 0.03, { verdict: 'good', setAside: [], suspects: [{ index: 7 }] }],
])('among %d spots, sorts a shot that is %d m off', (count, by, expected) => {
  for (const method of ['auto', 'taubin', 'geometric'])
    expect(fitPoints(pushedOut(ring({ count }), 7, by), { method }).fit).toMatchObject(expected);
});

it('sets aside a height that is far off a flat ring, and does not take the ring for a wall', () => {
  const { fit } = fitPoints(ring().map((point, i) => (i === 4 ? along(point, UP, 1.6) : point)));
  expect(fit).toMatchObject({ plane: 'free', setAside: [{ index: 4, reason: 'outOfPlane' }] });
});

it.each([
  ['inside it', 24, { count: 5, radius: 3 }],
  ['beside it', 24, { count: 8, arcDeg: 150, center: add(GRID, { x: 20, y: 0, z: 1 }) }],
  [
    'under it, of which little was seen',
    20,
    { count: 8, radius: 3.5, arcDeg: 100, center: along(GRID, UP, -1) },
  ],
  ['on another wall', 300, { count: 60, heights: 4, center: add(GRID, { x: 20, y: 0, z: 0 }) }],
  ['just outside it', 3000, { count: 12, radius: 5.1 }],
])('never hides a second ring %s', (_, count, second) => {
  const { fit } = fitPoints([...ring({ count }), ...ring(second, 2)]);
  expect(fit).toMatchObject({ verdict: 'checkPoints', setAside: [] });
});

it('counts indexes among all shots, excluded ones too', () => {
  const points = pushedOut(ring(), 9, 30).map((point, i) => ({ ...point, included: i !== 3 }));
  const outcome = fitPoints(points);
  expect(namedBy(outcome)).toEqual([9]);
  expect(outcome.fit.used).toEqual([0, 1, 2, 4, 5, 6, 7, 8, 10, 11]);
  expect(outcome.fit.residuals.radial[9]).toBeCloseTo(30, 1);
});
