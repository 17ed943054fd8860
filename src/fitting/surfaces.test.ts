import { fitPoints, GRID, namedBy, noise, simulateCylinder, simulateRing } from '../../test/accuracy/shots';
import { seededRandom } from '../math/random';
import { add, UP } from '../math/vector';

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
