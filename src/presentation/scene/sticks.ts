import type { FittedRing } from '../../analysis/evaluation';
import { isOnWall } from '../../analysis/ring-form';
import type { Fit } from '../../fitting/fit';
import { along, length, scale, sideways, subtract, type Vec } from '../../math/vector';
import { roundDown } from '../plots/plot';

/** On a wall or a surface, the place along the axis is no error. */
const offPlane = (fit: Fit): number => (fit.shape === 'circle' && !isOnWall(fit) ? 1 : 0);

const longestStick = (fit: Fit): number =>
  Math.max(fit.largestOutward, -fit.largestInward, 2 * offPlane(fit) * fit.planeRmse, fit.resolution);

/** Each used shot's residual as a line from it, exaggerated by `factor`. */
export function sticksOf(rings: readonly FittedRing[]): { ends: Vec[]; factor: number } {
  const largest = Math.max(...rings.map(({ fit }) => longestStick(fit) / fit.radius));
  const factor = Math.max(1, roundDown(0.3 / largest));
  const ends = rings.flatMap(({ fit, points }) =>
    fit.used.flatMap((i) => {
      const point = points[i];
      const reach = subtract(point, fit.center);
      const outward = fit.shape === 'sphere' ? reach : sideways(reach, fit.normal);
      const tip = along(
        along(point, scale(outward, 1 / (length(outward) || 1)), factor * fit.residuals.radial[i]),
        fit.normal,
        factor * offPlane(fit) * fit.residuals.outOfPlane[i],
      );
      return [point, tip];
    }),
  );
  return { ends, factor };
}
