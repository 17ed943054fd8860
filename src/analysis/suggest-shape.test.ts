import { tanks } from '../../test/accuracy/published';
import {
  anyDirection,
  asShots,
  contextOf,
  fitPoints,
  GRID,
  noise,
  simulateRing,
} from '../../test/accuracy/shots';
import { describeWithReferenceData } from '../../test/reference-data';
import { WAYS } from '../../test/simulator/ways';
import { seededRandom } from '../math/random';
import { atOnce } from '../math/steps';
import { add, along } from '../math/vector';
import { DEFAULT_FIT_OPTIONS } from '../project/objects';
import { suggestShape } from './suggest-shape';

const suggested = (points, shape = 'circle') =>
  atOnce(suggestShape)(
    asShots(points),
    fitPoints(points, {}, { shape }),
    DEFAULT_FIT_OPTIONS,
    contextOf(points, { shape }),
  );
const SEEDS = [1, 2, 3];

it.each([
  ['Long thin pipe', 'circle', 'cylinder'],
  ['Hopper, all round', 'circle', 'cone'],
  ['Hopper, all round', 'cylinder', 'cone'],
  ['Gas holder from two', 'circle', 'sphere'],
  ['Gas holder from two', 'cylinder', 'sphere'],
  ['Gas holder from two', 'cone', 'sphere'],
  ['Cylinder in any', 'sphere', 'cylinder'],
  ['Cylinder in any', 'cylinder', null],
  ['Level ring', 'circle', null],
])('%s, fitted as a %s, suggests %s', (name, shape, better) => {
  const way = WAYS.find((each) => each.name.startsWith(name));
  expect(SEEDS.map((seed) => suggested(way.shoot(seed).shots, shape))).toEqual(SEEDS.map(() => better));
});

it('suggests nothing for a line, a cloud or two rings in one plane', () => {
  for (const random of SEEDS.map(seededRandom)) {
    const direction = anyDirection(random);
    const line = (count, sigma) =>
      Array.from({ length: count }, (_, k) => add(along(GRID, direction, k), noise(random, sigma)));
    const rings = [5, 3].flatMap((radius) => simulateRing(random, { radius }));
    for (const points of [line(4, 0), line(8, 0.002), line(30, 0.002), line(30, 20), rings])
      expect(suggested(points)).toBeNull();
  }
});

describeWithReferenceData('real tanks', () => {
  it('suggests nothing', () => {
    for (const { points } of tanks()) expect(suggested(points)).toBeNull();
  });
});
