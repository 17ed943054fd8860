import type { LengthUnit } from './units';

export const MAX_LEVELS_TEXT = 10_000;
export const ELEVATION_UNITS = ['m', 'mm', 'ft', 'in'] as const;

/** What the allowable settlement depends on. Yield strength and modulus are in any one unit. */
export interface ShellValues {
  readonly shellHeight: number | null;
  readonly yieldStrength: number | null;
  readonly modulus: number | null;
}

export const NO_SHELL_VALUES: ShellValues = { shellHeight: null, yieldStrength: null, modulus: null };

/** One height on the bottom edge of a tank. */
export interface Level {
  readonly label: string;
  /** Clockwise from north or, in a list without coordinates, from its first station. */
  readonly bearingDeg: number;
  readonly height: number;
}

/** Levels round a tank, without coordinates. It has a unit of its own, and nothing to do with the points. */
export interface LevelList extends ShellValues {
  readonly text: string;
  readonly unit: LengthUnit;
  /** Of the elevations in the text, unless its heading names one. Null is `unit`. */
  readonly elevationUnit: (typeof ELEVATION_UNITS)[number] | null;
  /** As the text reads, in `unit`. Empty while any of it does not. */
  readonly levels: readonly Level[];
  readonly diameter: number | null;
  /** One standard deviation of a level. */
  readonly accuracy: number | null;
}

export const createLevelList = (unit: LengthUnit): LevelList => ({
  text: '',
  unit,
  elevationUnit: null,
  levels: [],
  diameter: null,
  accuracy: null,
  ...NO_SHELL_VALUES,
});

/** Why a text gives no levels. */
export type LevelsProblem =
  | {
      readonly code: 'notALevel' | 'notAStation' | 'tooManyValues';
      readonly line: number;
      readonly text: string;
    }
  | { readonly code: 'unevenStations' | 'staffReadings' | 'tooLong' };
