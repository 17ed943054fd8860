import { firstRing } from '../../test/results';
import { shapedRing } from '../../test/simulate';
import { DEGREE } from '../math/vector';

it('measures ovality and its direction', () => {
  const { ovality, roundness } = firstRing(
    shapedRing((bearing) => [10 + 0.01 * Math.cos(2 * (bearing - 45 * DEGREE)), 0]),
  ).form;
  expect([ovality.largestDiameter, ovality.smallestDiameter, roundness]).toEqual(
    [20.02, 19.98, 0.02].map((value) => expect.closeTo(value, 5)),
  );
  expect(ovality.direction.x).toBeCloseTo(ovality.direction.y, 4);
});

it('parts settlement into the rigid tilt, U and S', () => {
  const { amplitude, lowBearingDeg, stations } = firstRing(
    shapedRing((bearing) => [10, -0.02 * Math.cos(bearing - 60 * DEGREE) + 0.004 * Math.cos(2 * bearing)], 8),
  ).settlement;
  expect([amplitude, lowBearingDeg]).toEqual([expect.closeTo(0.02, 6), expect.closeTo(60, 3)]);
  expect(stations.slice(0, 3).flatMap(({ u, s }) => [u, s])).toEqual(
    [0.004, 0.004, 0, 0, -0.004, -0.004].map((value) => expect.closeTo(value, 6)),
  );
});
