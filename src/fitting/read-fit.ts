import { scale } from '../math/vector';
import type { Fit } from './fit';

/** The same shape seen from the other side. */
export const flipFit = (fit: Fit): Fit => ({
  ...fit,
  normal: scale(fit.normal, -1),
  v: scale(fit.v, -1),
  extent: { from: -fit.extent.to, to: -fit.extent.from },
  residuals: { ...fit.residuals, outOfPlane: fit.residuals.outOfPlane.map((height) => -height) },
  suspects: fit.suspects.map((suspect) => ({ ...suspect, outOfPlane: -suspect.outOfPlane })),
});

export const radiusAt = ({ radius, taper }: Fit, along: number): number => radius + taper * along;

/** The rule of a factor times the RMSE, which is silent on residuals that are only rounding. */
export const isAboveThreshold = (fit: Fit, index: number, factor: number): boolean =>
  Math.abs(fit.residuals.radial[index]) > Math.max(factor * fit.rmse, fit.resolution);
