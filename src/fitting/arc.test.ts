import * as fc from 'fast-check';
import { arcCovered } from './arc';
import { DEGREE } from '../math/vector';

it('is a full turn less the widest gap between the sorted angles', () => {
  const angles = fc.array(
    fc.integer({ min: 0, max: 719 }).map((half) => half / 2),
    { minLength: 1, maxLength: 60 },
  );
  fc.assert(
    fc.property(angles, (degrees) => {
      const sorted = [...degrees].sort((a, b) => a - b);
      const widest = Math.max(...sorted.map((angle, i) => (sorted[i + 1] ?? sorted[0] + 360) - angle));
      const [cos, sin] = [Math.cos, Math.sin].map((part) =>
        Float64Array.from(degrees, (angle) => part(angle * DEGREE)),
      );
      expect(arcCovered({ cos, sin }, [...degrees.keys()]).arcDeg).toBeCloseTo(360 - widest, 9);
    }),
    { seed: 1, numRuns: 500 },
  );
});
