import { parseColumnLetters } from './column-letters';
import { parseField, parseTypedNumber } from './parse-number';

it.each([
  ['-1,5', -1.5],
  ['−1.5', -1.5],
  [' +2 ', 2],
  [',5', 0.5],
  ['3.', 3],
  ['1,234', 1.234],
  ['1e-3', 0.001],
  ['－１２．５', -12.5],
])('takes typed %j as %d', (text, value) => expect(parseTypedNumber(text)).toBe(value));

it.each(['', ' ', '-', '.', '1,2,3', '1 2', '0x10', '0b1', 'Infinity', 'NaN', '1e999', '12m', '1.2.3'])(
  'takes %j as no number',
  (text) => {
    expect(parseTypedNumber(text)).toBeNull();
    expect(parseField(text)).toBeNaN();
  },
);

it.each([
  ['5,240,000.125', undefined, 5240000.125],
  ['5.240.000,125', undefined, 5240000.125],
  ["5'240'000.125", undefined, 5240000.125],
  ['−5\u202f240\u00a0000', undefined, NaN],
  ['−5\u202f240\u202f000,125', undefined, -5240000.125],
  ['1.234.567', undefined, 1234567],
  ['1,234', undefined, 1.234],
  ['1,234', '.', 1234],
  ['1.234', ',', 1234],
  ['0,234', '.', 0.234],
  ['1,5E+03', undefined, 1500],
  ['1,23,4', undefined, NaN],
])('reads the field %j with the decimal mark %j as %d', (field, mark, value) => {
  expect(parseField(field, mark)).toBe(value);
});

it('reads column letters, and refuses those that give no point', () => {
  expect(parseColumnLetters('pneh-d')).toEqual(['P', 'N', 'E', 'Z', '-', 'D']);
  for (const letters of ['', 'PXZ', 'XNZ', 'XYZZ', 'XYNE', 'XYQ'])
    expect(parseColumnLetters(letters)).toBeNull();
});
