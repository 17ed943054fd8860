import { inAxisOrder, northColumn, swappedOrder, withRole } from './column-roles';

it.each([
  ['PXYZ', 1, 'N', 'PNEZ'],
  ['PNEZ', 1, 'X', 'PXYZ'],
  ['PENZ', 3, 'P', 'ZENP'],
  ['P-ENZ', 0, '-', '--ENZ'],
])('in %s, column %i as %s gives %s', (columns, at, role, expected) => {
  expect(withRole([...columns], at, role).join('')).toBe(expected);
});

it.each([
  ['PXYZ', 'northFirst', 1, 'PENZ'],
  ['PXYZ', 'eastFirst', 2, 'PNEZ'],
  ['ZN-E', 'northFirst', 1, 'ZE-N'],
])('in %s as %s, north is column %i, and a swap gives %s', (letters, order, north, expected) => {
  const columns = [...letters];
  expect(northColumn(columns, order)).toBe(north);
  expect(inAxisOrder(columns, swappedOrder(columns, order)).join('')).toBe(expected);
});
