import { cloudOf } from '../math/cloud';
import { decimalResolution } from '../math/decimal-resolution';
import { sampleOf } from '../math/lists';
import type { Vec } from '../math/vector';
import { CONVERSION_SLACK, METRES_PER_UNIT, type LengthUnit } from '../project/units';

const POINTS_SAMPLED = 24;
/** In metres, coarsest first: the last places of numbers in any unit that they may have been converted from. */
const STEPS = [METRES_PER_UNIT.m, METRES_PER_UNIT.ft, METRES_PER_UNIT.usft]
  .flatMap((unit) => [1, 0.1, 0.01, 0.001, 0.0001].map((place) => place * unit))
  .sort((a, b) => b - a);

/** The last decimal place of the numbers as they came, so that converting the unit changes no verdict. */
export function decimalStepOf(points: readonly Vec[], unit: LengthUnit): number {
  const sample = sampleOf(points, POINTS_SAMPLED);
  const metres = METRES_PER_UNIT[unit];
  const written = decimalResolution(cloudOf(sample));
  const slack = (2 * CONVERSION_SLACK) / metres;
  for (const inMetres of STEPS) {
    const step = inMetres / metres;
    if (step < 2 * written) break;
    const isWhole = (value: number): boolean => Math.abs(value - Math.round(value / step) * step) <= slack;
    if (sample.every(({ x, y, z }) => isWhole(x) && isWhole(y) && isWhole(z))) return step;
  }
  return written;
}
