import { pick, type Cloud } from './cloud';
import { sampleIndexes } from './indexes';

const FINEST_DECIMAL = 9;
const RESOLUTION_SAMPLE = 24;

/** The finest decimal place that the coordinates use, and never less than float64 can tell apart. */
export function decimalResolution(cloud: Cloud): number {
  const { x, y, z, count } = pick(cloud, sampleIndexes(cloud.count, RESOLUTION_SAMPLE));
  const { abs, max, round } = Math;
  let decimals = 0;
  let power = 1;
  let largest = 0;
  for (const values of [x, y, z]) {
    for (let i = 0; i < count; i++) {
      const value = values[i];
      largest = max(largest, abs(value));
      for (; decimals < FINEST_DECIMAL && round(value * power) / power !== value; decimals++) power *= 10;
    }
  }
  return Math.max(10 ** -decimals, largest * 1e-14);
}
