import type { Vec } from '../../math/vector';
import { decimalsAtEnd } from './parse-number';
import { refuse, type PointsRead, type Reading } from './reading';

const POINTS_SAMPLED = 100;
/** As a half-width. In degrees these are 170 m and 3 km; in metres, 1.5 mm is too small to survey and 25 mm is not. */
const TOO_SMALL = 0.0015;
const SMALL = 0.025;

const quantile = (values: readonly number[], share: number): number =>
  [...values].sort((a, b) => a - b)[Math.ceil(share * (values.length - 1))];

/** Whether the first two coordinates are latitude and longitude, in either order, and not a small object's. */
export function looksLikeDegrees(all: readonly Vec[]): boolean {
  const isOnEarth = ({ x, y }: Vec): boolean =>
    Math.min(Math.abs(x), Math.abs(y)) <= 90 && Math.max(Math.abs(x), Math.abs(y)) <= 360;
  if (all.length < 2 || !all.every(isOnEarth)) return false;
  const stride = Math.ceil(all.length / POINTS_SAMPLED);
  const points = all.filter((_, at) => at % stride === 0);
  const middle = (value: (point: Vec) => number): number => quantile(points.map(value), 0.5);
  const centre = { x: middle(({ x }) => x), y: middle(({ y }) => y), z: middle(({ z }) => z) };
  // A base station may stand far from the rest.
  const across = quantile(
    points.map(({ x, y }) => Math.max(Math.abs(x - centre.x), Math.abs(y - centre.y))),
    0.75,
  );
  const upwards = quantile(
    points.map(({ z }) => Math.abs(z - centre.z)),
    0.75,
  );
  if (across === 0 || across > SMALL || Math.hypot(centre.x, centre.y) < 1) return false;

  const planDecimals = middle(({ x, y }) => Math.max(decimalsAtEnd(`${x}`), decimalsAtEnd(`${y}`)));
  // Degrees take five more decimals than metres do, so the heights beside them are written with far fewer.
  const hasCoarseHeights = planDecimals >= 6 && planDecimals - middle(({ z }) => decimalsAtEnd(`${z}`)) >= 3;
  if (across <= TOO_SMALL) return hasCoarseHeights || upwards === 0 || upwards > 2 * across;
  return hasCoarseHeights && new Set(points.map(({ z }) => z)).size * 2 > points.length;
}

export const unlessInDegrees = (reading: PointsRead): Reading =>
  looksLikeDegrees(reading.points) ? refuse('geographic') : reading;
