import { METRES_PER_UNIT, type LengthUnit } from './units';

/** In metres: beyond a prism's arm, and beyond a pole. More is most likely given in the wrong unit. */
const LIKELY_UP_TO = { radialOffset: 0.5, normalOffset: 5 };
export type TargetOffset = keyof typeof LIKELY_UP_TO;

export const isLikelyOffset = (key: TargetOffset, value: number, unit: LengthUnit): boolean =>
  Math.abs(value) * METRES_PER_UNIT[unit] <= LIKELY_UP_TO[key];
