import { fitPoints, GRID, namedBy, noise, simulateCylinder, simulateRing } from '../../test/accuracy/shots';
import { WAYS } from '../../test/simulator/ways';
import { flipFit, radiusAt } from '../analysis/read-fit';
import { seededRandom } from '../math/random';
import { add, along, dot, length, normalize, sideways, subtract, UP } from '../math/vector';

const fit = (points, options = {}, axisHint = null) =>
  fitPoints(points, options, { shape: 'cylinder', axisHint });

it('refuses the corners of a box, which lie on three cylinders, unless their rings choose one', () => {
  for (let seed = 1; seed <= 20; seed++) {
    const random = seededRandom(seed);
    const corners = [10, 13].flatMap((z) =>
      [1, -1].flatMap((side) => [
        { x: side, y: 0, z },
        { x: 0, y: side, z },
      ]),
    );
    const points = corners.map((corner) => add(corner, noise(random, 0.001)));
    expect(fit(points).failure).toBe('severalSurfaces');
    expect(fit(points, {}, UP).fit.radius).toBeCloseTo(1, 2);
  }
});

it('does not call nine points good, as it cannot test them', () => {
  expect(fit(simulateCylinder(seededRandom(1), { count: 9 })).fit.verdict).toBe('untested');
});

it('names far stations, whether or not all points together give a cylinder', () => {
  const stations = [add(GRID, { x: 120, y: 40, z: 1 }), add(GRID, { x: -60, y: 90, z: 2 })];
  for (let seed = 1; seed <= 10; seed++) {
    const outcome = fit([...simulateCylinder(seededRandom(seed)), ...stations]);
    expect(namedBy(outcome)).toEqual([20, 21]);
  }
});

it('takes a radial target offset, refuses one beyond the axis, and is not moved by one along the normal', () => {
  const points = simulateCylinder(seededRandom(1));
  const { radius, center } = fit(points).fit;
  const offset = fit(points, { radialOffset: 0.05, normalOffset: 0.1 }).fit;
  expect(offset.radius).toBeCloseTo(radius + 0.05, 6);
  expect(offset.center.z).toBeCloseTo(center.z, 6);
  expect(fit(points, { radialOffset: -1.25 }).failure).toBe('offsetTooLarge');
});

it('does not doubt the few shots that fix the axis of a large scan', () => {
  for (let seed = 1; seed <= 5; seed++) {
    const random = seededRandom(seed);
    const points = [
      ...simulateRing(random, { count: 2000, heights: 0.1 }),
      ...simulateRing(random, { count: 6, center: add(GRID, { x: 0, y: 0, z: 8 }) }),
    ];
    expect(fit(points).fit.suspects.filter((index) => index >= 2000)).toEqual([]);
  }
});

describe.each([
  ['cylinder', 'Cylinder in any direction'],
  ['cone', 'Hopper, all round'],
  ['sphere', 'Gas holder from two'],
])('a %s', (shape, name) => {
  const way = WAYS.find((each) => each.name.startsWith(name));
  const { shots, truth } = way.shoot(1);
  const fitOf = (points, options = {}) => fitPoints(points, options, { shape }).fit;
  const plain = fitOf(shots);

  it('sets stations aside and marks a bad shot', () => {
    for (let seed = 1; seed <= 10; seed++) {
      const job = way.shoot(seed).shots;
      const { center, normal, radius } = fitOf(job);
      const bad = along(job[5], normalize(sideways(subtract(job[5], center), normal)), 0.1 * radius);
      const stations = [
        { x: 40, y: 9, z: -3 },
        { x: -25, y: 30, z: -4 },
      ].map((away) => add(center, away));
      expect(fitOf([...stations, ...job.with(5, bad)])).toMatchObject({
        verdict: 'checkPoints',
        setAside: [{ index: 0 }, { index: 1 }],
        suspects: [{ index: 7 }],
      });
    }
  });

  it('names a station that is put back', () => {
    const station = { ...add(plain.center, { x: 90, y: 40, z: 0 }), kept: true };
    expect(fitOf([station, ...shots])).toMatchObject({ verdict: 'checkPoints', suspects: [{ index: 0 }] });
  });

  it('takes a target offset square to its surface', () => {
    const { center, radius } = fitOf(shots, { radialOffset: 0.05 });
    const before = radiusAt(plain, dot(subtract(center, plain.center), plain.normal));
    expect(radius - before).toBeCloseTo(0.05 * Math.hypot(1, plain.taper), 5);
  });

  it('holds a radius, if it has one', () => {
    const radius = shape === 'cone' ? plain.radius : truth.radius;
    expect(fitOf(shots, { heldRadius: truth.radius })).toMatchObject({ verdict: 'good', radius });
    expect(fitOf(shots, { heldRadius: 1.02 * truth.radius }).verdict).toBe(
      shape === 'cone' ? 'good' : 'heldRadiusDisagrees',
    );
  });

  it('has cross-sections that pass through its shots, seen from either side', () => {
    for (const seen of [plain, flipFit(plain)]) {
      const reach = subtract(shots[0], seen.center);
      expect(seen.residuals.outOfPlane[0]).toBeCloseTo(dot(reach, seen.normal), 6);
      expect(seen.extent.to).toBe(Math.max(...seen.residuals.outOfPlane));
      expect(radiusAt(seen, dot(reach, seen.normal))).toBeCloseTo(length(sideways(reach, seen.normal)), 2);
    }
  });

  it('is never called good from one flat ring', () => {
    for (const count of [12, 3000])
      expect(fitOf(simulateRing(seededRandom(1), { count }))?.verdict).not.toBe('good');
  });
});
