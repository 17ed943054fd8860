// Simulated jobs for the trade figures.
import { gaussian, seededRandom } from '../src/math/random';
import { DEGREE } from '../src/math/vector';

export const STEEL = { shellHeight: 12, yieldStrength: 235, modulus: 200_000 };

export const evenly = (count, arcDeg = 360) => Array.from({ length: count }, (_, k) => (k * arcDeg) / count);

/** Shots at these bearings round an upright axis. `height` and `bulge` take the bearing in radians. */
export function shotsRound(
  bearings,
  { radius = 15, height = () => 0, bulge = () => 0, sigma = 0, seed = 1, east = 0 } = {},
) {
  const random = seededRandom(seed);
  const noise = () => sigma * gaussian(random);
  return bearings.map((degrees, k) => {
    const bearing = degrees * DEGREE;
    const reach = radius + bulge(bearing, k);
    return {
      x: 1000 + east + reach * Math.sin(bearing) + noise(),
      y: 2000 + reach * Math.cos(bearing) + noise(),
      z: 50 + height(bearing, k) + noise(),
    };
  });
}

export const linesOf = (points, prefix = 'S') =>
  points
    .map(({ x, y, z }, i) => [prefix + (i + 1), ...[x, y, z].map((value) => value.toFixed(6))].join())
    .join('\n');

/** A tilt of 20 mm, with a fold and a three-lobed wave. */
export const settled = (bearing) =>
  0.02 * Math.cos(bearing - 1) + 0.008 * Math.cos(2 * bearing) + 0.004 * Math.sin(3 * bearing);
