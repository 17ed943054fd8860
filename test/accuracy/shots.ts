import { fitShots } from '../../src/fitting/fit-shots';
import { fitStack } from '../../src/fitting/fit-stack';
import { planeBasis, pointOnCircle } from '../../src/math/circle';
import { cloudOf } from '../../src/math/cloud';
import { decimalResolution } from '../../src/math/decimal-resolution';
import { gaussian } from '../../src/math/random';
import { atOnce } from '../../src/math/steps';
import { add, along, normalize, scale, UP } from '../../src/math/vector';
import { DEFAULT_FIT_OPTIONS } from '../../src/project/objects';

export const GRID = { x: 500000, y: 6000000, z: 100 };

export const noise = (random, sigma) => ({
  x: sigma * gaussian(random),
  y: sigma * gaussian(random),
  z: sigma * gaussian(random),
});
export const anyDirection = (random) => normalize(noise(random, 1));

/** Simulated shots, evenly spaced round a ring or an arc but for a little jitter. */
export function simulateRing(
  random,
  { count = 12, radius = 5, sigma = 0.002, arcDeg = 360, center = GRID, normal = UP, heights = 0 } = {},
) {
  const circle = { ...planeBasis(normal), center, radius };
  const pitch = arcDeg / (arcDeg === 360 ? count : count - 1);
  const start = 360 * random();
  return Array.from({ length: count }, (_, k) => {
    const onCircle = pointOnCircle(circle, start + pitch * (k + 0.2 * (random() - 0.5)));
    return add(along(onCircle, normal, heights * (random() - 0.5)), noise(random, sigma));
  });
}

/** Moves `count` points by between `least` and `most` across the ring, and gives their indexes. */
export function addBlunders(random, points, count, least, most, center = GRID) {
  const moved = new Set();
  while (moved.size < count) moved.add(Math.floor(random() * points.length));
  for (const index of moved) {
    const outward = normalize({ x: points[index].x - center.x, y: points[index].y - center.y, z: 0 });
    const turn = 2 * Math.PI * random();
    points[index] = along(
      points[index],
      along(scale(outward, Math.cos(turn)), UP, Math.sin(turn)),
      least + (most - least) * random(),
    );
  }
  return [...moved];
}

export function simulateCylinder(
  random,
  { count = 20, radius = 1, length = 3, arcDeg = 360, sigma = 0.001, normal = UP } = {},
) {
  const section = { ...planeBasis(normal), center: GRID, radius };
  const start = 360 * random();
  return Array.from({ length: count }, () =>
    add(
      along(pointOnCircle(section, start + arcDeg * random()), normal, length * (random() - 0.5)),
      noise(random, sigma),
    ),
  );
}

export const asShots = (points) =>
  points.map(({ x, y, z, included = true, kept = false, radialOffset = null, normalOffset = null }) => ({
    x,
    y,
    z,
    included,
    kept,
    radialOffset,
    normalOffset,
  }));

export const contextOf = (points, context = {}) => ({
  shape: 'circle',
  side: null,
  liesOn: null,
  decimalStep: decimalResolution(cloudOf(points)),
  metre: 1,
  axisHint: null,
  ...context,
});

export const fitPoints = (points, options = {}, context = {}) =>
  atOnce(fitShots)(asShots(points), { ...DEFAULT_FIT_OPTIONS, ...options }, contextOf(points, context));

export const sectionsOf = (rings, options = {}, context = {}) =>
  rings.map((points) => ({
    shots: asShots(points),
    context: contextOf(points, context),
    alone: fitPoints(points, options, context),
  }));

export const fitRings = (rings, options = {}, context = {}) =>
  atOnce(fitStack)(sectionsOf(rings, options, context), { ...DEFAULT_FIT_OPTIONS, ...options });

/** The indexes of the shots that a fit marks or sets aside, in order. */
export const namedBy = ({ fit }) =>
  fit ? [...fit.suspects, ...fit.setAside].map(({ index }) => index).sort((a, b) => a - b) : [];
