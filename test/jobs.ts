// The starting states of the acceptance checks, shared by the browser tests and the phone tests.
const eightPoints = (place) =>
  Array.from(
    { length: 8 },
    (_, k) =>
      `${'ABCDEFGH'[k]},${place(Math.cos((k * Math.PI) / 4), Math.sin((k * Math.PI) / 4), k).map((value) => value.toFixed(9))}`,
  ).join('\n');

export const SEMICOLONS = 'A;100;200;10\nB;101;201;10\nC;102;200;10\nD;101;199;10';
export const LEVEL_RING = eightPoints((cos, sin) => [10 + 3 * cos, 20 + 3 * sin, 5]);
export const TILTED_RING = eightPoints((cos, sin) => [
  10 + 3 * cos,
  20 + 1.5 * Math.sqrt(3) * sin,
  5 + 1.5 * sin,
]);
export const RING_WITH_BAD_C = eightPoints((cos, sin, k) => [
  10 + (k === 2 ? 3.5 : 3) * cos,
  20 + (k === 2 ? 3.5 : 3) * sin,
  5,
]);
export const TWO_POINTS = '1 2 3\n4 5 6';
export const STRAIGHT_LINE = '0 0 0\n1 1 0\n2 2 0\n3 3 0';
export const QUARTERS =
  'P1,13.000,20.000,3.500\nP2,10.000,23.000,3.500\nP3,7.000,20.000,3.500\nP4,10.000,17.000,3.500';
export const LEVEL_RING_FACTS = {
  'Centre X': '10.000',
  'Centre Y': '20.000',
  'Centre Z': '5.000',
  Diameter: '6.000',
  RMSE: '0.000',
  'Normal (X, Y, Z)': '0.000000, 0.000000, 1.000000',
};
