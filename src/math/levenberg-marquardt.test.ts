import { levenbergMarquardt } from './levenberg-marquardt';

/** Makes one residual least, from 2, and gives every place that it tried. */
function search(residual: (x: number) => number, slope: (x: number) => number) {
  const tried: number[] = [];
  const linearise = (x: number) => {
    tried.push(x);
    return { matrix: [[slope(x) ** 2]], gradient: [slope(x) * residual(x)], cost: residual(x) ** 2 };
  };
  return { found: levenbergMarquardt(2, linearise, (x, [step]) => x + step, 1), tried };
}

it('settles where undamped steps would overshoot further each time', () => {
  expect(search(Math.atan, (x) => 1 / (1 + x * x)).found?.state).toBeCloseTo(0, 10);
});

it('gives up on a cost that falls for ever', () => {
  const { found, tried } = search(Math.exp, Math.exp);
  expect(Math.min(...tried)).toBeLessThan(-100);
  expect(found).toBeNull();
});
