import { percentage } from './accuracy/figures';
import { STRUCTURE_FIGURES } from './structure-figures';

it.each(STRUCTURE_FIGURES)('$name: $least to $most%', (figure) => {
  const measured = percentage(figure, 1000);
  expect(measured).toBeGreaterThanOrEqual(figure.least);
  expect(measured).toBeLessThanOrEqual(figure.most);
});
