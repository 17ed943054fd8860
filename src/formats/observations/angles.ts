import { DEGREE } from '../../math/vector';

/** `dms` is degrees, minutes and seconds written as ddd.mmss. */
export type AngleUnit = 'degree' | 'dms' | 'gon' | 'mil';

const RADIANS = { degree: DEGREE, gon: Math.PI / 200, mil: Math.PI / 3200 };

/** NaN for what is no angle in that unit, or in a unit that is not known. */
export function toRadians(value: number, unit: AngleUnit | undefined): number {
  if (unit !== 'dms') return unit ? value * RADIANS[unit] : NaN;
  // In ten-thousandths of a second, as 12.3 in binary falls short of 12°30′.
  const packed = Math.round(Math.abs(value) * 1e8);
  const [degrees, minutes, seconds] = [
    Math.floor(packed / 1e8),
    Math.floor(packed / 1e6) % 100,
    (packed % 1e6) / 1e4,
  ];
  // Controllers round 59.6″ up to 60.
  if (minutes >= 60 || seconds > 60) return NaN;
  return Math.sign(value) * (degrees + minutes / 60 + seconds / 3600) * DEGREE;
}
