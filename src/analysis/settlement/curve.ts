import { medianOf } from '../../math/order';
import type { Level } from '../../project/levels';
import { aboveTilt, noiseAt, valueAt, WHOLE_CURVE, type Harmonics, type Weighting } from './harmonics';
import type { Station } from './stations';

const SAMPLES_A_WAVE = 24;
/** A place stands out from the curve by this many times the median distance, and by this much. */
const STANDS_OUT = { medians: 7, metres: 0.01 };

/** The largest second derivative of U along the edge. */
export interface Bend {
  readonly size: number;
  readonly bearingDeg: number;
  readonly noise: number;
}

export function stationsOn(curve: Harmonics, radius: number, count: number): Station[] {
  const step = (2 * Math.PI) / count;
  const lessNeighbours: Weighting = (order) => (order < 2 ? 0 : 1 - Math.cos(order * step));
  return Array.from({ length: count }, (_, k) => {
    const bearingDeg = (360 * k) / count;
    const level = { label: String(k + 1), bearingDeg, height: valueAt(curve, bearingDeg, WHOLE_CURVE) };
    return {
      ...level,
      u: aboveTilt(curve, level),
      s: valueAt(curve, bearingDeg, lessNeighbours),
      arcs: [radius * step, radius * step],
      noise: noiseAt(curve, bearingDeg, lessNeighbours),
    };
  });
}

export function sharpestBend(curve: Harmonics, radius: number, highest: number): Bend {
  const curvature: Weighting = (order) => (order < 2 ? 0 : (order / radius) ** 2);
  const step = 360 / (SAMPLES_A_WAVE * highest);
  const sizes = Array.from({ length: SAMPLES_A_WAVE * highest }, (_, k) =>
    Math.abs(valueAt(curve, k * step, curvature)),
  );
  const size = Math.max(...sizes);
  const bearingDeg = step * sizes.indexOf(size);
  return { size, bearingDeg, noise: noiseAt(curve, bearingDeg, curvature) };
}

/** The deepest dip or hump that is too short for the curve to follow, with its height above the curve. */
export function missedBy(curve: Harmonics, spots: readonly Level[], metre: number): Level | null {
  const offs = spots.map(({ label, bearingDeg, height }) => ({
    label,
    bearingDeg,
    height: height - valueAt(curve, bearingDeg, WHOLE_CURVE),
  }));
  const sizes = Float64Array.from(offs, ({ height }) => Math.abs(height));
  const largest = Math.max(...sizes);
  const least = Math.max(STANDS_OUT.medians * medianOf(sizes), STANDS_OUT.metres * metre);
  return largest > least ? offs[sizes.indexOf(largest)] : null;
}
