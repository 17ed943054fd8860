import { fitPoints, GRID, simulateRing } from '../../test/accuracy/shots';
import { WAYS } from '../../test/simulator/ways';
import { cloudOf } from '../math/cloud';
import { productSums } from '../math/linear-solve';
import { seededRandom } from '../math/random';
import { add, along, distance, EAST, scale, subtract, UP } from '../math/vector';
import { placeAround } from './fit-circle';
import { sumsRoundAxis } from './form-sums';
import { figureOf } from './model';

const pointsOf = (text) =>
  text
    .split(/[/\n]/)
    .map((line) => line.trim().split(' ').map(Number))
    .map(([x, y, z]) => ({ x, y, z }));
const ring = (options = {}) => simulateRing(seededRandom(1), options);
const jobsOf = (name, count) =>
  Array.from({ length: count }, (_, seed) => WAYS.find((way) => way.name.startsWith(name)).shoot(seed));
const bent = (points, change) => points.map((point) => add(GRID, change(subtract(point, GRID))));

it('gets from its running sums what the columns themselves give', () => {
  const placement = placeAround(cloudOf(ring({ arcDeg: 200, heights: 3 })), figureOf(GRID, UP, 5));
  const { cos, sin, radial, outOfPlane } = placement;
  const plain = [cos, sin, cos.map(() => 1)];
  const expected = productSums([
    ...plain,
    ...plain.map((column) => column.map((value, i) => value * outOfPlane[i])),
    ...[2, 3, 4, 5, 6].flatMap((k) =>
      [Math.cos, Math.sin].map((wave) => cos.map((_, i) => wave(k * Math.atan2(sin[i], cos[i])))),
    ),
    radial,
  ]);
  expect(sumsRoundAxis(placement, 12)).toEqual(
    expected.map((row) => row.map((sum) => expect.closeTo(sum, 10))),
  );
});

it('allows for an oval that is beyond doubt; a chosen method keeps its circle, with a true interval', () => {
  const points = bent(ring({ count: 40, arcDeg: 240 }), ({ x, y, z }) => ({ x: 1.004 * x, y: 0.996 * y, z }));
  const { fit } = fitPoints(points);
  expect(fit).toMatchObject({ verdict: 'good', allowedFor: ['oval'] });
  expect(distance(fit.center, GRID)).toBeLessThan(0.002);
  const plain = fitPoints(points, { method: 'taubin' }).fit;
  expect(plain).toMatchObject({ ...fit.plain, allowedFor: [], plain: null });
  expect(distance(plain.center, GRID)).toBeGreaterThan(0.005);
  for (const axis of 'xy')
    expect(Math.abs(plain.center[axis] - GRID[axis])).toBeLessThan(plain.intervals.center[axis]);
});

it('asks whether it is a wall or a ring, until a plane or a kind answers', () => {
  const open = jobsOf('Clamped sweep over a plumb', 60).filter(
    ({ shots }) => fitPoints(shots).fit.verdict === 'wallOrRing',
  );
  expect(open.length).toBeGreaterThan(3);
  for (const { shots } of open) {
    const { fit } = fitPoints(shots);
    for (const { plane, radius } of [fit, fit.alternative]) {
      const answered = { plane, radius: expect.closeTo(radius, 6), alternative: null };
      expect(fitPoints(shots, { plane }).fit).toMatchObject(answered);
      expect(fitPoints(shots, {}, { liesOn: plane === 'level' ? 'wall' : 'ring' }).fit).toMatchObject(
        answered,
      );
    }
  }
});

it('gives the same result in feet, and with the rows reversed', () => {
  const rim =
    pointsOf(`500132.099 6000342.453 42.100/500126.821 6000350.290 42.099/500117.547 6000352.099 42.100
    500109.711 6000346.821 42.100/500107.902 6000337.548 42.100/500113.179 6000329.710 42.099
    500122.453 6000327.902 42.100/500130.289 6000333.179 42.100`);
  const simulated = ['Pipe end', 'Clamped sweep', 'Chest height', 'Culvert', 'Stations'].flatMap((name) =>
    jobsOf(name, 20),
  );
  const metre = 1 / 0.3048;
  for (const points of [rim, ...simulated.map(({ shots }) => shots)]) {
    const { verdict, warnings, radius, intervals } = fitPoints(points).fit;
    const inFeet = points.map((point) => scale(point, metre)).reverse();
    const { fit } = fitPoints(inFeet, {}, { metre, decimalStep: 0.001 * metre });
    expect(fit).toMatchObject({ verdict, warnings, radius: expect.closeTo(radius * metre, 5) });
    expect(fit.intervals.radius / metre / intervals.radius).toBeCloseTo(1, 2);
  }
});

it('doubts the tilt of a short arc, and says how far that can put a point that is set out', () => {
  const crown = pointsOf(`999.549 2000.825 52.583/999.700 2000.559 52.677/999.855 2000.285 52.733
    1000.006 2000.003 52.752/1000.149 1999.718 52.731/1000.305 1999.444 52.676/1000.436 1999.169 52.578`);
  const [free, vertical] = ['auto', 'vertical'].map(
    (plane) => fitPoints(crown, { heldRadius: 2.75, plane }).fit,
  );
  const error = ({ center, normal }) =>
    distance(along(center, normal, 1.5), { x: 1001.324, y: 2000.704, z: 50 });
  expect(free.warnings).toContain('weakAxis');
  expect(vertical.warnings).not.toContain('weakAxis');
  for (const fit of [free, vertical])
    expect(error(fit)).toBeLessThan(fit.intervals.ofSecondCircle(1.5, null));
  expect(error(vertical)).toBeLessThan(0.015);
});

it('gives the lean of a wall that was shot at many heights, and none from one height', () => {
  const leaning = (heights) =>
    bent(ring({ count: 30, heights }), ({ x, y, z }) => ({ x: x + 0.005 * z, y, z }));
  const { rate, rateAlong95 } = fitPoints(leaning(10)).fit.lean;
  expect(Math.abs(rate.x - 0.005)).toBeLessThan(rateAlong95(EAST));
  expect(rateAlong95(EAST)).toBeLessThan(0.001);
  expect(fitPoints(leaning(0.1), { plane: 'level' }).fit.lean).toBeNull();
});

it('is as sure of points set out from a wall when its shots are at many heights', () => {
  const { intervals } = fitPoints(ring({ count: 30, heights: 10 })).fit;
  expect(intervals.ofSecondCircle(0, null)).toBeGreaterThan(intervals.radius);
  expect(intervals.ofSecondCircle(0, null)).toBeLessThan(3 * intervals.radius);
});
