export const METRES_PER_UNIT = { m: 1, mm: 0.001, ft: 0.3048, usft: 1200 / 3937 } as const;
export type LengthUnit = keyof typeof METRES_PER_UNIT;

export const conversionFactor = (from: LengthUnit, to: LengthUnit): number =>
  METRES_PER_UNIT[from] / METRES_PER_UNIT[to];
