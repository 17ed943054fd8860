import { at, hopperSweeps, ring, shotAt, times } from '../../test/finding/shapes';
import { asText, projectFromText } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { NORTH } from '../math/vector';
import { wholeOf } from './subject';

const objectOf = (points) => wholeOf(projectFromText(asText(points, undefined, 3))).object;

it.each([360, 170])('fits a cylinder unasked to a simulated thin pipe seen over %i°', (arcDeg) => {
  for (const random of times(20, seededRandom)) {
    const shots = times(24, () =>
      shotAt(random, [arcDeg * random()], {
        radius: 0.1,
        sigma: 0.0015,
        normal: NORTH,
        center: at(0, 30 * random(), 0),
      }),
    );
    expect(objectOf(shots.flat()).shell?.fit).toMatchObject({
      shape: 'cylinder',
      radius: expect.closeTo(0.1, 2),
    });
  }
});

it.each([
  [0.4, 'cylinder'],
  [0, null],
])('for simulated sweeps %f m wide across a lying tank, offers %s', (heights, shape) => {
  const random = seededRandom(1);
  const sweeps = times(6, (k) =>
    ring(random, { radius: 1.4, heights, normal: NORTH, center: at(0, 2 * k, 0) }),
  );
  const { rings, betterShape } = objectOf(sweeps.flat());
  expect([rings.length, betterShape]).toEqual([6, shape]);
});

it.each([2, 3, 5])('offers a cone for a simulated hopper in %i sweeps', (sweeps) => {
  const offers = times(20, (seed) => {
    const shots = hopperSweeps(seededRandom(seed), { sweeps, count: 8 + (seed % 7), slopeDeg: 20 + seed });
    return objectOf(shots.flat()).betterShape;
  });
  expect(new Set(offers)).toEqual(new Set(['cone']));
});
