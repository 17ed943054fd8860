import { distance, dot } from '../../src/math/vector';
import { describeWithReferenceData } from '../reference-data';
import { fitPoints } from '../simulate';
import { percentage, realRingFigures, SIMULATED_FIGURES } from './figures';
import { nistCircles, tunnelRings } from './published';

it.each(SIMULATED_FIGURES)('$name: $least to $most%', (figure) => {
  const measured = percentage(figure, 1000);
  expect(measured).toBeGreaterThanOrEqual(figure.least);
  expect(measured).toBeLessThanOrEqual(figure.most);
});

describeWithReferenceData('published circles', () => {
  it("agrees with NIST's reference fits within 1e-9, and refuses none", () => {
    const sets = nistCircles();
    expect(sets).toHaveLength(18);
    for (const { points, center, radius, normal } of sets) {
      const { fit } = fitPoints(points, { method: 'geometric' });
      expect(distance(fit.center, center)).toBeLessThan(1e-9);
      expect(Math.abs(fit.radius - radius)).toBeLessThan(1e-9);
      expect(Math.abs(dot(fit.normal, normal))).toBeCloseTo(1, 9);
      expect(fitPoints(points).ok).toBe(true);
    }
  });

  it('gives the published centre and radius of each tunnel ring within 1.5 mm', () => {
    expect(tunnelRings()).toHaveLength(108);
    for (const { points, center, radius } of tunnelRings()) {
      const { fit } = fitPoints(points);
      expect(distance(fit.center, center)).toBeLessThan(0.0015);
      expect(Math.abs(fit.radius - radius)).toBeLessThan(0.0015);
    }
  });

  it('seldom doubts a real ring, and finds a 0.2 m blunder in one', () => {
    const { falseAlarms, blundersFound } = realRingFigures();
    expect(falseAlarms).toBeLessThanOrEqual(5);
    expect(blundersFound).toBeGreaterThanOrEqual(98);
  });
});
