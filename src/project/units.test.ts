import { uncomputedFrom } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { createFormat } from '../presentation/format';
import { convertUnit, renameUnit } from './convert';
import { DEFAULT_SETTINGS } from './settings';
import { converter, LENGTH_UNITS, METRES_PER_UNIT } from './units';

const PAIRS = LENGTH_UNITS.flatMap((from) => LENGTH_UNITS.flatMap((to) => (to === from ? [] : [[from, to]])));
const decimalsOf = (value) => `${value}`.split('.')[1]?.length ?? 0;

it.each(PAIRS)(
  'converts %s to %s within a micrometre, in few digits, and back to what was typed',
  (from, to) => {
    const random = seededRandom(1);
    const typed = Array.from({ length: 2000 }, (_, i) =>
      Number(((random() - 0.5) * 10 ** (i % 8)).toFixed(from === 'mm' ? 3 : 5)),
    );
    const converted = typed.map(converter(from, to));
    const errors = converted.map((value, i) =>
      Math.abs(value * METRES_PER_UNIT[to] - typed[i] * METRES_PER_UNIT[from]),
    );
    expect(Math.max(...errors)).toBeLessThan(1e-6);
    expect(Math.max(...converted.map(decimalsOf))).toBeLessThanOrEqual(7);
    expect(converted.map(converter(to, from))).toEqual(typed);
  },
);

it('converts no small length to nothing', () => {
  expect(converter('mm', 'm')(0.00001)).toBeCloseTo(1e-8, 15);
});

describe.each([
  ['renamed', renameUnit],
  ['converted', convertUnit],
])('a tolerance of 1 mm stays 1 mm when the unit is %s', (_, change) => {
  it.each(PAIRS)('from %s to %s', (from, to) => {
    const size = 0.001 / METRES_PER_UNIT[from];
    const tolerances = {
      radialTolerance: size,
      planeTolerance: size,
      axisTolerance: size,
      positionTolerance: size,
    };
    const before = uncomputedFrom('A 1 2 3', {
      unit: from,
      design: { ...tolerances, leanTolerance: 2.5 },
    });
    const project = change(before, to);
    const [{ design }] = project.objects;
    const { small } = createFormat(project, { ...DEFAULT_SETTINGS, residualUnit: 'mm' });
    const sizes = Object.keys(tolerances).map((key) => design[key]);
    expect(sizes.map((each) => parseFloat(small(each)))).toEqual([1, 1, 1, 1]);
    expect(design.leanTolerance).toBe(2.5);
  });
});

it('leaves coordinates and radii as they stand when the unit is renamed', () => {
  const before = uncomputedFrom('A 1 2 3', { design: { radius: 600 }, fitOptions: { heldRadius: 599 } });
  expect(renameUnit(before, 'mm')).toEqual({ ...before, unit: 'mm' });
});
