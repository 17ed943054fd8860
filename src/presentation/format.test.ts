import { DEFAULT_SETTINGS } from '../project/settings';
import { countOf, createFormat, fixed } from './format';

const formatFor = (unit, settings = {}, axisOrder = 'xy') =>
  createFormat({ unit, axisOrder }, { ...DEFAULT_SETTINGS, ...settings });

it.each([
  [-0.0004, 3, '0.000'],
  [-0, 3, '0.000'],
  [-0.4, 0, '0'],
  [-0.0006, 3, '-0.001'],
  [32500000.1234, 3, '32500000.123'],
  [NaN, 3, 'n/a'],
  [-Infinity, 3, 'n/a'],
])('prints %p with %p decimals as %p', (value, decimals, text) => {
  expect(fixed(value, decimals)).toBe(text);
});

it.each([
  ['m', {}, 0.00123, '+1.2 mm'],
  ['m', { decimals: 6 }, -0.001234, '-1.234 mm'],
  ['m', {}, -0.00001, '0.0 mm'],
  ['m', { residualUnit: 'in' }, 0.0254, '+1.00 in'],
  ['mm', {}, 0.012, '+0.012 mm'],
  ['ft', {}, 0.5, '+6.00 in'],
  ['usft', { residualUnit: 'mm' }, 1, '+304.8 mm'],
])('prints a residual in a project in %s with %j', (unit, settings, value, text) => {
  expect(formatFor(unit, settings).signedSmall(value)).toBe(text);
});

it('prints angles in degrees or gon, and a bearing never as a full turn', () => {
  expect(formatFor('m').angle(30)).toBe('30.00°');
  expect(formatFor('m', { angleUnit: 'gon' }).angle(90)).toBe('100.00 gon');
  expect(formatFor('m').bearing(359.999)).toBe('0.00°');
  expect(formatFor('m', { angleUnit: 'gon' }).bearing(359.999)).toBe('0.00 gon');
});

it('prints north first where the project says so', () => {
  expect(formatFor('m', {}, 'northFirst').coordinates({ x: 1, y: 2, z: 3 })).toEqual([
    '2.000',
    '1.000',
    '3.000',
  ]);
});

it('counts in words', () => {
  expect([countOf(1, 'point'), countOf(10000, 'point')]).toEqual(['1 point', '10,000 points']);
});
