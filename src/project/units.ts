export const METRES_PER_UNIT = { m: 1, mm: 0.001, ft: 0.3048, usft: 1200 / 3937 } as const;
export type LengthUnit = keyof typeof METRES_PER_UNIT;

export const conversionFactor = (from: LengthUnit, to: LengthUnit): number =>
  METRES_PER_UNIT[from] / METRES_PER_UNIT[to];

export const LENGTH_UNITS = Object.keys(METRES_PER_UNIT) as LengthUnit[];

/**
 * In metres: the most that a conversion moves a length to keep its digits few. Feet and metres often differ by
 * a round 2e-7 exactly, and rounding would then allow the move one way and not the way back.
 */
export const CONVERSION_SLACK = 2.004e-7;

/** Converts to the shortest number within the slack, so that converting back gives the number that was typed. */
export function converter(from: LengthUnit, to: LengthUnit): (length: number) => number {
  const factor = conversionFactor(from, to);
  const slack = CONVERSION_SLACK / METRES_PER_UNIT[to];
  return (length) => {
    const exact = length * factor;
    for (let power = 1; factor !== 1 && power < 1e9; power *= 10) {
      const rounded = Math.round(exact * power) / power;
      if (rounded !== 0 && Math.abs(rounded - exact) <= slack) return rounded;
    }
    return exact;
  };
}
