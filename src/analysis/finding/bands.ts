import { arcCovered } from '../../fitting/arc';
import { planeBasis } from '../../fitting/basis';
import { allIndexes, type Cloud } from '../../math/cloud';
import { fitCircleIn, placeAround, radialSigma, type CircleFit } from '../../fitting/fit-circle';
import { covarianceOf } from '../../fitting/plane';
import { dot, length, sideways, subtract, type Vec } from '../../math/vector';

const MOST_RADIAL_SCATTER = 0.02;
const MOST_TAPER = 2;
/** Sectors lie at least this many times as far apart round the shell as along it. */
const SECTOR_STAGGER = 3;
export const LEAST_STACKED_ARC_DEG = 40;
/** Sideways, as a share of the distance along the axis. */
export const MOST_LEAN = 0.1;

function stretchAlong(axis: Vec, { x, y, z, count }: Cloud): { from: number; to: number } {
  let from = Infinity;
  let to = -Infinity;
  for (let i = 0; i < count; i++) {
    const place = x[i] * axis.x + y[i] * axis.y + z[i] * axis.z;
    if (place < from) from = place;
    if (place > to) to = place;
  }
  return { from, to };
}

/** The empty length between two sets (negative where they overlap), that of both together, and the longer one's. */
export function spacingAlong(
  axis: Vec,
  first: Cloud,
  second: Cloud,
): { gap: number; span: number; thicker: number } {
  const a = stretchAlong(axis, first);
  const b = stretchAlong(axis, second);
  return {
    gap: Math.max(a.from - b.to, b.from - a.to),
    span: Math.max(a.to, b.to) - Math.min(a.from, b.from),
    thicker: Math.max(a.to - a.from, b.to - b.from),
  };
}

function circleSeenAlong(axis: Vec, cloud: Cloud): CircleFit | null {
  const fit = fitCircleIn(cloud, covarianceOf(cloud).centroid, planeBasis(axis), { plane: 'free' });
  if (!fit || radialSigma(fit) > MOST_RADIAL_SCATTER * fit.radius) return null;
  return arcCovered(placeAround(cloud, fit), allIndexes(cloud.count)) < LEAST_STACKED_ARC_DEG ? null : fit;
}

/** Different sides of a shell at nearly one level, as each set-up round a tank sees it from its own height. */
export function areSectors(axis: Vec, first: CircleFit, second: CircleFit): boolean {
  const step = subtract(second.centroid, first.centroid);
  return (
    length(sideways(step, axis)) > Math.max(first.radius / 2, SECTOR_STAGGER * Math.abs(dot(step, axis)))
  );
}

/** The smaller radius where two sets are bands of one shell, one after the other along `axis`; otherwise null. */
export function radiusOfBands(axis: Vec, first: Cloud, second: Cloud): number | null {
  const a = circleSeenAlong(axis, first);
  const b = a && circleSeenAlong(axis, second);
  if (!a || !b || areSectors(axis, a, b)) return null;
  const between = subtract(b.center, a.center);
  const radius = Math.min(a.radius, b.radius);
  const onOneShell =
    Math.max(a.radius, b.radius) < MOST_TAPER * radius &&
    length(sideways(between, axis)) < MOST_LEAN * Math.abs(dot(between, axis));
  return onOneShell ? radius : null;
}
