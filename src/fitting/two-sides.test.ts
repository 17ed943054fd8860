import { tanks } from '../../test/accuracy/published';
import { fitPoints, GRID, noise, simulateRing } from '../../test/accuracy/shots';
import { isFarOff, miss } from '../../test/accuracy/ways';
import { describeWithReferenceData } from '../../test/reference-data';
import { seededRandom } from '../math/random';
import { t95 } from '../math/student';
import { add, along, DEGREE, normalize } from '../math/vector';

/** A simulated tank of R 8 m from two set-ups, of which the second is out by `shift`. */
function twoSetUps(random, shift, count) {
  const towards = normalize({ ...noise(random, 1), z: 0 });
  return [0, 110 + 70 * random()].flatMap((facing, setUp) =>
    Array.from({ length: count }, (_, k) => {
      const angle = (facing + (120 * k) / (count - 1)) * DEGREE;
      const onWall = add(GRID, { x: 8 * Math.cos(angle), y: 8 * Math.sin(angle), z: 0 });
      return along(add(onWall, noise(random, 0.0015)), towards, setUp * shift);
    }),
  );
}

it.each([0.01, 0.03, 0.12])('is seldom confidently wrong when a set-up is out by %d m', (shift) => {
  const random = seededRandom(1);
  const fits = Array.from({ length: 200 }, (_, k) => fitPoints(twoSetUps(random, shift, 8 + (k % 40))).fit);
  const wrong = fits.filter(
    ({ verdict, radius, center, intervals }) =>
      verdict === 'good' &&
      [
        miss(radius - 8, intervals.radius),
        ...[...'xy'].map((axis) => miss(center[axis] - GRID[axis], intervals.center[axis])),
      ].some(isFarOff),
  );
  expect(wrong.length).toBeLessThanOrEqual(4);
});

it('says that the sides disagree and what the radius then is, in any order of the rows', () => {
  const points = twoSetUps(seededRandom(3), 0.04, 15);
  const { fit } = fitPoints(points);
  expect(fit).toMatchObject({
    verdict: 'setUpsDisagree',
    allowedFor: [],
    radiusIfShifted: expect.closeTo(8, 2),
  });
  const mixed = fitPoints(points.map((_, k) => points[(7 * k) % 30])).fit;
  expect(mixed.radius).toBeCloseTo(fit.radius, 7);
  expect(mixed.intervals.center.x).toBeCloseTo(fit.intervals.center.x, 6);
  expect(fitPoints(points, { method: 'taubin' }).fit).toMatchObject({
    radius: fit.radius,
    verdict: 'setUpsDisagree',
  });
});

it('seldom blames a set-up where they agree', () => {
  const random = seededRandom(2);
  const fits = Array.from({ length: 400 }, (_, k) => fitPoints(twoSetUps(random, 0, 5 + (k % 40))).fit);
  expect(fits.filter(({ warnings }) => warnings.includes('setUpsDisagree')).length).toBeLessThanOrEqual(2);
});

it.each([12, 24, 100])("keeps Student's interval on a full round ring of %d shots", (count) => {
  const { rmse, intervals } = fitPoints(simulateRing(seededRandom(1), { count })).fit;
  expect(intervals.radius / ((t95(count - 3) * rmse) / Math.sqrt(count - 3))).toBeCloseTo(1, 2);
});

describeWithReferenceData('real tanks whose last stations are out', () => {
  const shotsOf = (x) => tanks().find(({ center }) => center.x === x).points;

  // These radii are from SciPy's least squares with a centre for each station, which the order of the rows gives.
  it.each(['circle', 'cylinder'])(
    'tells the radius by stations as a %s, with and without the suspects',
    (shape) => {
      const points = shotsOf(119.19);
      const { fit } = fitPoints(points, {}, { shape });
      expect(fit.warnings).toContain('setUpsDisagree');
      const rest = points.filter((_, i) => !fit.suspects.some(({ index }) => index === i));
      for (const { radius, radiusIfShifted, intervals } of [fit, fitPoints(rest, {}, { shape }).fit]) {
        const told = radiusIfShifted ?? radius;
        expect(Math.abs(told - 5.217)).toBeLessThan(Math.min(0.015, intervals.radius));
        expect(Math.abs(told - radius)).toBeLessThan(intervals.radius);
      }
    },
  );

  it('is not confidently wrong where the shift passes for an oval', () => {
    const { radius, intervals } = fitPoints(shotsOf(139.196)).fit;
    expect(isFarOff(miss(radius - 5.207, intervals.radius))).toBe(false);
  });
});
