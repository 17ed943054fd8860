import studentQuantile from '@stdlib/stats-base-dists-t-quantile';
import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { anyDirection, asShots, fitPoints, GRID, noise, simulateRing } from '../../test/accuracy/shots';
import { planeBasis } from '../math/circle';
import { axisDirection } from '../math/tilt';
import { jacobiEigen } from '../math/jacobi';
import { levenbergMarquardt } from '../math/levenberg-marquardt';
import { seededRandom } from '../math/random';
import { tQuantile } from '../math/student';
import { add, along, distance, dot, UP } from '../math/vector';

const pointsOf = (text) =>
  text
    .split('/')
    .map((line) => line.trim().split(' ').map(Number))
    .map(([x, y, z = 0]) => ({ x, y, z }));
const ORIGIN = { x: 0, y: 0, z: 0 };
const ring = (options = {}, seed = 1) => simulateRing(seededRandom(seed), options);

it.each([
  ['taubin', 4.613933, 2.795209, 4.879213],
  ['geometric', 4.739782, 2.983533, 4.714226],
])("meets Chernov's answer for Gander's six points by the %s method", (method, x, y, radius) => {
  const { fit } = fitPoints(pointsOf('1 7/2 6/5 8/7 7/9 5/3 7'), { method });
  for (const error of [fit.center.x - x, fit.center.y - y, fit.radius - radius])
    expect(Math.abs(error)).toBeLessThan(1e-6);
});

it.each([
  '650003 5240000 5/650000 5240003 5/649997 5240000 5/650000 5239997 5',
  '3 0 0/0 3 0/-3 0 0/1.8 2.4 0',
])('finds R 3 in %s', (text) => {
  expect(fitPoints(pointsOf(text)).fit.radius).toBeCloseTo(3, 9);
});

it.each([
  ['two points', '0 0/1 1', {}, 'tooFewPoints'],
  ['identical points', '1 1/1 1/1 1/1 1/1 1', {}, 'collinear'],
  ['an exact line', '0 0/1 1/2 2/3 3/4 4/5 5', {}, 'collinear'],
  ['a rounded line', '0 0/1 0.333/2 0.666/3 1', {}, 'collinear'],
  ['1e300', '1e300 0/0 1/1 0/2 2', {}, 'outOfRange'],
  ['an offset of 1e300', '3 0/0 3/-3 0/0 -3', { radialOffset: 1e300 }, 'outOfRange'],
  ['a held radius that is too small', '3 0/0 3/-3 0/0 -3', { heldRadius: 1 }, 'heldRadiusTooSmall'],
  ['an offset past the centre', '3 0/0 3/-3 0/0 -3', { radialOffset: -4 }, 'offsetTooLarge'],
])('refuses %s', (_, text, options, failure) => {
  expect(fitPoints(pointsOf(text), options)).toEqual({ ok: false, failure });
});

it('reports a search that does not settle', () => {
  const forever = () => ({ matrix: [[1]], gradient: [-1], cost: NaN });
  expect(levenbergMarquardt(0, forever, (state, [step]) => state + step, 1)).toBeNull();
});

it('follows any shift, rotation and reordering of the points', () => {
  const random = seededRandom(2);
  for (let trial = 0; trial < 200; trial++) {
    const points = simulateRing(random, {
      center: ORIGIN,
      count: 3 + (trial % 30),
      arcDeg: 60 + 250 * random(),
    });
    const { normal, u, v } = planeBasis(anyDirection(random));
    const shift = noise(random, 3e6);
    const move = ({ x, y, z }) => along(along(along(shift, u, x), v, y), normal, z);
    const shuffled = points
      .map((point) => [random(), move(point)])
      .sort((a, b) => a[0] - b[0])
      .map(([, point]) => point);
    const [before, after] = [points, shuffled].map(
      (each) => fitPoints(each, { method: trial % 2 ? 'taubin' : 'geometric' }).fit,
    );
    expect(distance(after.center, move(before.center))).toBeLessThan(1e-6);
    expect(after.radius).toBeCloseTo(before.radius, 6);
    expect(after.rmse).toBeCloseTo(before.rmse, 7);
  }
});

it('never gives NaN or Infinity, whatever the points and options', () => {
  const random = seededRandom(3);
  const oneOf = (values) => values[Math.floor(random() * values.length)];
  for (let trial = 0; trial < 3000; trial++) {
    const size = oneOf([1e-9, 1, 1, 1e6]);
    const coordinate = () => size * oneOf([0, 0, 1, 2, -1, random()]);
    const points = Array.from({ length: 3 + (trial % 9) }, () => ({
      x: coordinate(),
      y: coordinate(),
      z: coordinate(),
    }));
    const options = {
      method: oneOf(['auto', 'taubin', 'geometric']),
      plane: oneOf(['auto', 'free', 'level', 'vertical']),
      heldRadius: oneOf([null, null, 2]),
      accuracy: oneOf([null, 0.01]),
      radialOffset: oneOf([0, 0.1]),
    };
    const broken = [];
    JSON.stringify(
      fitPoints(points, options, {
        shape: trial % 25 ? 'circle' : oneOf(['cylinder', 'cone', 'sphere']),
        liesOn: oneOf([null, 'wall', 'ring']),
      }),
      (key, value) => (typeof value === 'number' && !Number.isFinite(value) && broken.push(key), value),
    );
    // A stated accuracy has infinite degrees of freedom.
    expect(broken.filter((key) => key !== 'dof' || !options.accuracy)).toEqual([]);
  }
});

it('sets a stray 0,0,0 aside, and only marks it once it is put back', () => {
  expect(fitPoints([...ring(), ORIGIN]).fit).toMatchObject({
    verdict: 'good',
    radius: expect.closeTo(5, 2),
    suspects: [],
    setAside: [{ index: 12, isFar: true }],
  });
  const { fit } = fitPoints([...ring(), { ...ORIGIN, kept: true }]);
  expect(fit).toMatchObject({ verdict: 'checkPoints', setAside: [] });
  expect(fit.suspects.map(({ index }) => index)).toEqual([12]);
  expect(fit.withoutSuspects).toMatchObject({ movesAnswer: true, radius: expect.closeTo(5, 2) });
});

it('takes one wrong height on a flat ring for a suspect, not for a wall', () => {
  const { fit } = fitPoints(ring().map((point, i) => (i === 4 ? along(point, UP, 1.2) : point)));
  expect(fit).toMatchObject({ plane: 'free', suspects: [{ index: 4, reason: 'outOfPlane' }] });
});

it.each([
  ['good', ring()],
  ['wideScatter', [...ring(), ...ring({ radius: 4.8 }, 2)]],
  ['wideScatter', ring({ count: 4 }).with(0, ring({ count: 4, radius: 5.4 })[0])],
  ['shortArc', ring({ arcDeg: 20 })],
  ['noRedundancy', ring({ count: 3 })],
  ['noRedundancy', [...ring({ count: 3 }), ...ring({ count: 3 })]],
  ['notOneCircle', [...ring(), ...ring({ radius: 3 }, 2)]],
])('gives the verdict %s', (verdict, points) => expect(fitPoints(points).fit.verdict).toBe(verdict));

it('does not narrow an interval for points given twice', () => {
  expect(fitPoints([...ring(), ...ring()]).fit.intervals.radius).toBeCloseTo(
    fitPoints(ring()).fit.intervals.radius,
    9,
  );
});

it('holds a radius, which steadies the centre of a short arc, and says when the points disagree', () => {
  const { fit } = fitPoints(ring({ arcDeg: 20 }), { heldRadius: 5 });
  expect(fit.radius).toBe(5);
  expect(distance({ ...fit.center, z: GRID.z }, GRID)).toBeLessThan(0.015);
  expect(fitPoints(ring(), { heldRadius: 5.1 }).fit.warnings).toContain('heldRadiusDisagrees');
});

it('applies target offsets for the ring and for single points', () => {
  const shots = asShots(ring({ sigma: 0, radius: 4.9 })).map((shot, i) =>
    i % 4
      ? shot
      : {
          ...shot,
          ...add(GRID, { x: ((shot.x - GRID.x) * 5) / 4.9, y: ((shot.y - GRID.y) * 5) / 4.9, z: 0 }),
          radialOffset: 0,
        },
  );
  const { fit } = fitPoints(shots, { radialOffset: 0.1, normalOffset: -0.2 });
  expect(fit.radius).toBeCloseTo(5, 7);
  expect(fit.center.z).toBeCloseTo(GRID.z - 0.2, 7);
  expect(fit.verdict).toBe('good');
});

it('holds a plane vertical', () => {
  const { fit } = fitPoints(ring({ normal: { x: 0.6, y: 0.8, z: 0 } }), { plane: 'vertical' });
  expect(axisDirection(fit.normal)).toEqual({
    bearingDeg: expect.closeTo(36.87, 1),
    gradePercent: expect.closeTo(0, 9),
  });
  expect(fit.u.z).toBeCloseTo(1, 12);
});

it('finds the eigenvectors that ml-matrix finds', () => {
  const random = seededRandom(4);
  for (let trial = 0; trial < 100; trial++) {
    const [a, b, c, d, e, f] = Array.from({ length: 6 }, () => random() - 0.5);
    const expected = new EigenvalueDecomposition(
      new Matrix([
        [a, b, c],
        [b, d, e],
        [c, e, f],
      ]),
    );
    jacobiEigen([a, b, c, d, e, f])
      .reverse()
      .forEach(({ value, vector }, i) => {
        const [x, y, z] = expected.eigenvectorMatrix.getColumn(i);
        expect(value).toBeCloseTo(expected.realEigenvalues[i], 12);
        expect(Math.abs(dot(vector, { x, y, z }))).toBeCloseTo(1, 10);
      });
  }
});

it("gives stdlib's Student quantiles", () => {
  for (const dof of [1, 2, 3, 8, 51, 199, 200, 9997]) {
    for (const tail of [0.025, 1e-4, 1e-8])
      expect(tQuantile(tail, dof) / studentQuantile(1 - tail, dof)).toBeCloseTo(1, 5);
  }
});

it('says that suspects move the answer where they only tilt it', () => {
  const points = ring({ sigma: 0.001 }).map((point, i) =>
    i % 6 ? point : along(point, UP, i ? 0.05 : -0.05),
  );
  expect(fitPoints(points).fit.withoutSuspects.movesAnswer).toBe(true);
});

it('warns that the test is weak on six points without a stated accuracy', () => {
  const isWeak = (count, options) => fitPoints(ring({ count }), options).fit.warnings.includes('weakTest');
  expect([isWeak(6), isWeak(6, { accuracy: 0.002 }), isWeak(7)]).toEqual([true, false, false]);
});
