import * as fc from 'fast-check';
import { readText } from '../reading/read-points';
import { pointsToText } from './point-table';

const bare = { code: null, ringColumn: null, radialOffset: null, normalOffset: null };

it('writes a plain line a point, in the project’s order', () => {
  const points = [
    { ...bare, label: 'A', x: 1.5, y: 2, z: -3 },
    { ...bare, label: '007', x: 4, y: 5, z: 6, code: 'WALL' },
  ];
  expect(pointsToText(points, 'northFirst')).toBe('A,2,1.5,-3\n007,5,4,6,WALL');
});

it('writes what reads back exactly', () => {
  const text = fc
    .oneof(
      fc.string({ unit: fc.constantFrom(...'aXYNE019 ,;|\t"\'#=.-+<{[/*塔'), maxLength: 9 }),
      fc.constantFrom(
        '1',
        '0.10',
        '1,5',
        '1,234',
        '11',
        '1 2 3',
        '1;2;3',
        'X Y Z',
        'sep=',
        'CO',
        '37=1',
        'lat lon',
      ),
    )
    .map((value) => value.trim() || 'P');
  const number = fc
    .oneof(
      fc.integer({ min: -5, max: 999 }),
      fc.integer().map((value) => value / 1000),
      fc.double({ noNaN: true, noDefaultInfinity: true }),
    )
    .map((value) => value + 0);
  const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
  const plain = { label: text, x: number, y: number, z: number, code: maybe(text) };
  const extras = { ringColumn: maybe(text), radialOffset: maybe(number), normalOffset: maybe(number) };
  const lists = [plain, { ...plain, ...extras }].map((shape) =>
    fc.array(
      fc.record(shape).map((point) => ({ ...bare, ...point })),
      { maxLength: 20, size: 'max' },
    ),
  );
  fc.assert(
    fc.property(
      fc.oneof(...lists),
      fc.constantFrom('xy', 'eastFirst', 'northFirst'),
      (points, assumedOrder) => {
        expect(readText(pointsToText(points, assumedOrder), { assumedOrder })).toMatchObject({ points });
      },
    ),
    { seed: 4, numRuns: 1000 * Number(process.env.PROPERTY_SCALE ?? 1) },
  );
});
