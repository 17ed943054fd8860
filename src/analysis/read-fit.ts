import type { Fit, Suspect } from '../fitting/fit';
import { scale } from '../math/vector';

const flipped = <Shot extends Suspect>(shot: Shot): Shot => ({ ...shot, outOfPlane: -shot.outOfPlane });

/** The same shape seen from the other side. */
export function flipFit(fit: Fit): Fit {
  const { intervals, residuals, extent } = fit;
  return {
    ...fit,
    normal: scale(fit.normal, -1),
    v: scale(fit.v, -1),
    taper: 0 - fit.taper,
    extent: { from: -extent.to, to: -extent.from },
    residuals: { radial: residuals.radial, outOfPlane: residuals.outOfPlane.map((height) => -height) },
    suspects: fit.suspects.map(flipped),
    setAside: fit.setAside.map(flipped),
    intervals: intervals && {
      ...intervals,
      ofSecondCircle: (offset, radius) => intervals.ofSecondCircle(-offset, radius),
    },
  };
}

/** The radius of the cross-section this far along the normal from the centre; 0 where there is none. */
export function radiusAt({ shape, radius, taper }: Fit, along: number): number {
  return shape === 'sphere'
    ? Math.sqrt(Math.max(0, radius * radius - along * along))
    : Math.max(0, radius + taper * along);
}

/** The rule of a factor times the RMSE, which is silent on residuals that are only rounding. */
export const isAboveThreshold = (fit: Fit, index: number, factor: number): boolean =>
  Math.abs(fit.residuals.radial[index]) > Math.max(factor * fit.rmse, fit.resolution);
