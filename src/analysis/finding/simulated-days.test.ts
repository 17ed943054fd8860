import { CYLINDERS_IN_RINGS, SIMULATED_DAYS, SINGLE_OBJECTS, type Day } from '../../../test/finding/days';
import { faultOf, find, scaled, shuffled, sizes, unnamed } from '../../../test/finding/find';
import { LAYOUTS } from '../../../test/finding/layouts';
import { times } from '../../../test/finding/shapes';

const faultsIn = ({ shoot }: Day, seeds: number) =>
  times(seeds, (seed) => ({ seed, fault: faultOf(shoot(seed)) })).filter(({ fault }) => fault !== null);

it.each(SINGLE_OBJECTS)('keeps one object: $name', (day) => expect(faultsIn(day, 6)).toEqual([]));

it.each(CYLINDERS_IN_RINGS)('keeps one object, in equal rings or in one: $name', ({ shoot }) => {
  for (const { shots } of times(60, shoot)) {
    const [rings, ...others] = sizes(find(shots));
    expect([new Set(rings).size, others]).toEqual([1, []]);
  }
});

it.each(LAYOUTS)('is not misled: $name', (day) => expect(faultsIn(day, 8)).toEqual([]));

it('takes no few sweeps for rings while most shots on their wall are left over', () =>
  expect(faultOf(LAYOUTS.find(({ name }) => name.endsWith('many short sweeps')).shoot(39))).toBeNull());

it.each(LAYOUTS.filter(({ name }) => /random heights|0.5 m deep|^Close silos at 1|^1 thin/.test(name)))(
  'holds over many jobs: $name',
  (day) => expect(faultsIn(day, 300)).toEqual([]),
);

it.each(LAYOUTS.filter(({ name }) => /^Stout piles|^Piles (of three shots|in a circle)$/.test(name)))(
  'needs no unit for millimetres: $name',
  ({ shoot }) => {
    // Two piles are too few to show their size.
    for (const points of times(20, (seed) => scaled(shoot(seed), 1000)).filter(({ length }) => length > 6))
      expect(faultOf(points, find(points, { decimalStep: 1 }))).toBeNull();
  },
);

describe.each(SIMULATED_DAYS)('$name', (day) => {
  it('is grouped rightly', () => expect(faultsIn(day, 4)).toEqual([]));

  it.each([
    ['millimetres', 1000, 1],
    ['feet', 1 / 0.3048, 0.001],
  ])('is so in %s, shuffled and without IDs', (_, metre, decimalStep) => {
    const points = scaled(unnamed(shuffled(day.shoot(1))), metre);
    expect(faultOf(points, find(points, { metre, decimalStep }))).toBeNull();
  });
});
