import type { Random } from './random';
import { ARC_SECOND, distance, elevationTo, headingTo, moved, planDistance, pointing, type Vec } from './vec';

/** Standard deviations. `spot` is how far off the line of sight the beam's footprint returns from. */
interface Precision {
  range: number;
  rangePerMetre: number;
  angle: number;
  spot: number;
}

/** Comes to about 1.5 mm a coordinate over the usual ranges. */
const TOTAL_STATION: Precision = { range: 0.0015, rangePerMetre: 2e-6, angle: 3 * ARC_SECOND, spot: 0.0013 };
export const LASER_TRACKER: Precision = { range: 1e-5, rangePerMetre: 5e-7, angle: ARC_SECOND, spot: 1e-5 };

/** An instrument, with the systematic errors that all its shots share. */
export interface Setup {
  at: Vec;
  precision?: Precision;
  /** The station's booked place less its true one. */
  placeError?: Vec;
  headingError?: number;
  elevationError?: number;
  rangeError?: number;
}

/** Reads two angles and a distance to the target, and reduces them as the instrument would. */
export function measure(random: Random, setup: Setup, target: Vec): Vec {
  const {
    at,
    precision = TOTAL_STATION,
    placeError,
    headingError = 0,
    elevationError = 0,
    rangeError = 0,
  } = setup;
  const range = distance(at, target);
  const angleNoise = (arm: number) => random.normal(Math.hypot(precision.angle, precision.spot / arm));
  const sight = pointing(
    headingTo(at, target) + headingError + angleNoise(planDistance(at, target)),
    elevationTo(at, target) + elevationError + angleNoise(range),
  );
  const rangeNoise = random.normal(precision.range + precision.rangePerMetre * range);
  return moved(placeError ? moved(at, placeError) : at, sight, range + rangeError + rangeNoise);
}

export function scattered(random: Random, point: Vec, planSigma: number, heightSigma: number): Vec {
  return moved(point, {
    x: random.normal(planSigma),
    y: random.normal(planSigma),
    z: random.normal(heightSigma),
  });
}

export const measureByGnss = (random: Random, target: Vec): Vec => scattered(random, target, 0.01, 0.02);

export function rounded({ x, y, z }: Vec, decimals = 3): Vec {
  const round = (value: number) => Math.round(value * 10 ** decimals) / 10 ** decimals;
  return { x: round(x), y: round(y), z: round(z) };
}
