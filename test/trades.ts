// Simulated jobs for the trade figures.
import { planeBasis, pointOnCircle } from '../src/math/circle';
import { gaussian, seededRandom } from '../src/math/random';
import { DEGREE, UP } from '../src/math/vector';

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

/** Hole centres on a circle of 0.4 m. `moved` holds [radial, tangential] by the hole's place. */
export function boltHoles(
  count,
  { center = { x: 100, y: 200, z: 10 }, normal = UP, startDeg = 11, moved = {}, sigma = 2e-5, seed = 1 } = {},
) {
  const random = seededRandom(seed);
  return evenly(count).map((angle, k) => {
    const [radial, tangential] = moved[k] ?? [0, 0];
    const circle = { ...planeBasis(normal), center, radius: 0.4 + radial };
    const { x, y, z } = pointOnCircle(circle, startDeg + angle + tangential / 0.4 / DEGREE);
    return {
      x: x + sigma * gaussian(random),
      y: y + sigma * gaussian(random),
      z: z + sigma * gaussian(random),
    };
  });
}

/** Two faces 0.5 m apart on a line to the north. The second is 2 mm to the east, and its top leans away by 1 in 400. */
export const flangePairText = (moved = {}) =>
  [
    linesOf(boltHoles(12, { normal: { x: 0, y: 1, z: 0 }, moved }), 'A'),
    linesOf(
      boltHoles(12, {
        center: { x: 100.002, y: 200.5, z: 10 },
        normal: { x: 0, y: Math.cos(0.0025), z: -Math.sin(0.0025) },
        seed: 2,
      }),
      'B',
    ),
  ].join('\n');

/** Six rings of R 3 m on a line to the north. Ring n is 2n mm wider and lower in radius than a circle. */
export const squatTunnelText = (shots) =>
  [1, 2, 3, 4, 5, 6]
    .map((ring) =>
      linesOf(
        evenly(shots).map((angle) => {
          const reach = 3 - 0.002 * ring * Math.cos(2 * angle * DEGREE);
          return {
            x: 500 + reach * Math.sin(angle * DEGREE),
            y: 700 + 1.5 * ring,
            z: 10 + reach * Math.cos(angle * DEGREE),
          };
        }),
        `${ring}.`,
      ),
    )
    .join('\n');

/** Rings 1, 2 and so on, `rise` apart, each with its own options for `shotsRound`. */
export const stackText = (rings, rise, count = 12) =>
  rings
    .map((ring, k) =>
      linesOf(
        shotsRound(evenly(count), { height: () => k * rise, seed: k, sigma: 1e-5, ...ring }),
        `${k + 1}.`,
      ),
    )
    .join('\n');

/** It loses 0.1 m of radius every 10 m. Its top is 30 mm to the east, and its second section 45 mm. */
export const BOWED_TOWER = stackText(
  [0, 0.045, 0.035, 0.03].map((east, k) => ({ east, radius: 3 - 0.1 * k })),
  10,
);

/**
 * A shell 10 m high from 50 m up, shot anywhere. It leans 2 mm/m to the east and widens by 1 mm/m in radius. Round
 * bearing 200° and height 55 m it has a dent.
 */
export function sweptTankText(count, { arcDeg = 360, dent = 0.03, sigma = 0.001 } = {}) {
  const random = seededRandom(9);
  const rises = Array.from({ length: count }, () => 10 * random());
  const bulge = (bearing, k) =>
    0.001 * rises[k] - dent * Math.exp(-(((bearing / DEGREE - 200) / 12) ** 2) - (rises[k] - 5) ** 2);
  const shots = shotsRound(
    rises.map(() => arcDeg * random()),
    { height: (_, k) => rises[k], bulge, sigma },
  );
  return linesOf(shots.map((shot, k) => ({ ...shot, x: shot.x + 0.002 * rises[k] })));
}
