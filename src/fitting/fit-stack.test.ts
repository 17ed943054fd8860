import { fitRings, GRID, sectionsOf, simulateRing } from '../../test/accuracy/shots';
import { isFarOff, miss } from '../../test/accuracy/ways';
import { clampedSweep, tripodOff } from '../../test/simulator/fieldwork';
import { Random } from '../../test/simulator/random';
import { plumbWall } from '../../test/simulator/shell';
import { seededRandom } from '../math/random';
import { atOnce } from '../math/steps';
import { add, along, DEGREE, UP } from '../math/vector';
import { DEFAULT_FIT_OPTIONS } from '../project/objects';
import { fitStack } from './fit-stack';

const tilted = (degrees) => ({ x: Math.sin(degrees * DEGREE), y: 0, z: Math.cos(degrees * DEGREE) });

function sweeps(seed, radius, heights, flare = 0) {
  const random = new Random('stack', seed);
  const wall = plumbWall(random, radius, { flare });
  const setup = tripodOff(wall.origin, random.angle(), 45);
  return {
    wall,
    rings: heights.map((height) =>
      clampedSweep(random, setup, wall, { height, arc: 130 * DEGREE, count: 10 }),
    ),
  };
}

it.each([
  ['a tunnel', tilted(90), tilted(90), [0, 1.4, 2.8]],
  ['a raked shaft', tilted(10), tilted(10), [0, 3, 6]],
  ['a shaft raked by only 3°', tilted(3), tilted(3), [0, 3, 6]],
  ['a pair of flanges', tilted(0.5), UP, [0, 0.3]],
  ['a pair of flanges that nearly touch', tilted(4), UP, [0, 0.02]],
])('leaves %s as it is', (_, normal, axis, places) => {
  for (let seed = 1; seed <= 20; seed++) {
    const random = seededRandom(seed);
    const sections = sectionsOf(
      places.map((place) =>
        simulateRing(random, { radius: 2, sigma: 0.001, normal, center: along(GRID, axis, place) }),
      ),
    );
    atOnce(fitStack)(sections, DEFAULT_FIT_OPTIONS).forEach((outcome, k) => {
      expect(outcome.fit.plane).toBe('free');
      if (sections[k].alone.fit.plane === 'free' && !sections[k].alone.fit.alternative)
        expect(outcome).toBe(sections[k].alone);
    });
  }
});

it('fits the courses of a tank level, without a question', () => {
  for (let seed = 1; seed <= 40; seed++) {
    for (const { fit } of fitRings(sweeps(seed, 12, [3, 6, 9]).rings)) {
      expect(fit).toMatchObject({ plane: 'level', levelledFor: 'structure', alternative: null });
      expect(Math.abs(fit.radius - 12)).toBeLessThan(2 * fit.intervals.radius);
    }
  }
});

it.each([null, 'wall'])(
  'finds a tapering chimney plumb, in any order and beside its stations (kind: %s)',
  (liesOn) => {
    const { wall, rings } = sweeps(1, 4, [35, 5, 20], -0.02);
    const stations = simulateRing(seededRandom(1), {
      count: 3,
      radius: 30,
      center: add(wall.origin, { x: 20, y: 0, z: 0 }),
    });
    const [{ fit: top }] = fitRings([...rings, stations], {}, { liesOn });
    const offPlumb = ({ center }) => Math.hypot(center.x - wall.origin.x, center.y - wall.origin.y);
    expect(top).toMatchObject({ verdict: 'good', plane: 'level', allowedFor: ['taper'] });
    expect(offPlumb(top)).toBeLessThan(0.01);
    expect(offPlumb(top.plain)).toBeGreaterThan(0.04);
  },
);

it.each([
  [0.7, 0.2, [3, 3.7]],
  [0.4, 0.5, [4, 5, 6]],
  [-0.6, 7, [5, 5.8, 6.6]],
])('gives the true rings of a simulated hopper that flares by %d', (flare, foot, heights) => {
  let covered = 0;
  for (let seed = 1; seed <= 50; seed++) {
    const { wall, rings } = sweeps(seed, foot, heights, flare);
    const misses = fitRings(rings).flatMap(({ fit: { center, radius, intervals } }) => [
      miss(radius - foot - flare * (center.z - wall.origin.z), intervals.radius),
      ...[...'xy'].map((axis) => miss(center[axis] - wall.origin[axis], intervals.center[axis])),
    ]);
    expect(misses.filter((each) => isFarOff(each) || each.error > 0.02)).toEqual([]);
    covered += misses.every(({ error, interval }) => error <= interval);
  }
  expect(covered).toBeGreaterThanOrEqual(43);
});

it.each([1, 8])('leaves the two edges of a ledge alone, under a ring %d m higher', (height) => {
  for (let seed = 1; seed <= 60; seed++) {
    const random = seededRandom(seed);
    const radii = [3.4, 3, 2.8];
    const rings = radii.map((radius, k) =>
      simulateRing(random, { radius, center: along(GRID, UP, k < 2 ? 0 : height) }),
    );
    fitRings(rings).forEach(({ fit }, k) => {
      expect(Math.abs(fit.radius - radii[k])).toBeLessThan(0.003);
      expect(Math.hypot(fit.center.x - GRID.x, fit.center.y - GRID.y)).toBeLessThan(0.004);
      expect(fit.intervals.center.x).toBeLessThan(0.005);
    });
  }
});
