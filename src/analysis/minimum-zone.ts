import type { Fit } from '../fitting/fit';
import { narrowestBand } from '../math/narrowest-band';
import { dot, subtract, type Vec } from '../math/vector';

const LEAST_POINTS = 4;
const MOST_ROUNDS = 30;
/** As a share of the radius. */
const SETTLED = 1e-10;

/** Three points far apart: the first, the one most nearly opposite, and the one furthest from the line of those. */
function spreadOut(cos: Float64Array, sin: Float64Array): [number, number, number] {
  const largest = (sizes: Float64Array): number =>
    sizes.reduce((most, size, i) => (size > sizes[most] ? i : most), 0);
  const second = largest(cos.map((c, i) => -c * cos[0] - sin[i] * sin[0]));
  const [dx, dy] = [cos[second] - cos[0], sin[second] - sin[0]];
  return [0, second, largest(cos.map((c, i) => Math.abs((c - cos[0]) * dy - (sin[i] - sin[0]) * dx)))];
}

/**
 * The width of the narrowest ring of two concentric circles that holds the used shots, in the fitted plane.
 * Null where its centre does not settle, as on a short arc that two straight lines hold better.
 */
export function minimumZoneOf(fit: Fit, points: readonly Vec[]): number | null {
  const { used, center, radius, residuals } = fit;
  if (fit.shape !== 'circle' || used.length < LEAST_POINTS) return null;
  const [x, y, cos, sin, off] = [0, 0, 0, 0, 0].map(() => new Float64Array(used.length));
  used.forEach((i, k) => {
    const reach = subtract(points[i], center);
    const [u, v] = [dot(reach, fit.u), dot(reach, fit.v)];
    // Taken through the residual, which has the target offset in it.
    const stretch = (radius + residuals.radial[i]) / (Math.sqrt(u * u + v * v) || 1);
    x[k] = stretch * u;
    y[k] = stretch * v;
  });
  for (let round = 0, centerX = 0, centerY = 0; round < MOST_ROUNDS; round++) {
    let [least, most] = [Infinity, -Infinity];
    for (let k = 0; k < x.length; k++) {
      const dx = x[k] - centerX;
      const dy = y[k] - centerY;
      const reach = Math.sqrt(dx * dx + dy * dy);
      cos[k] = dx / (reach || 1);
      sin[k] = dy / (reach || 1);
      off[k] = reach - radius;
      if (reach < least) least = reach;
      if (reach > most) most = reach;
    }
    if (most - least <= SETTLED * radius) return most - least;
    const shift = narrowestBand(cos, sin, off, spreadOut(cos, sin), 0.01 * SETTLED * radius);
    if (!shift || Math.hypot(centerX, centerY) > radius) return null;
    const moved = off.map((value, k) => value - shift[0] * cos[k] - shift[1] * sin[k]);
    const promised = moved.reduce((a, b) => Math.max(a, b)) - moved.reduce((a, b) => Math.min(a, b));
    if (most - least - promised <= SETTLED * radius) return most - least;
    centerX += shift[0];
    centerY += shift[1];
  }
  return null;
}
