import type { Vec } from '../math/vector';
import { toColumns, type AxisOrder } from '../project/axis-order';
import type { Project } from '../project/project';
import type { Settings } from '../project/settings';
import { MONTHS } from '../project/survey-date';
import { METRES_PER_UNIT, type LengthUnit } from '../project/units';

export const UNIT_SYMBOLS: Record<LengthUnit, string> = { m: 'm', mm: 'mm', ft: 'ft', usft: 'US ft' };

export const AXIS_NAMES: Record<AxisOrder, readonly [string, string, string]> = {
  xy: ['X', 'Y', 'Z'],
  eastFirst: ['E', 'N', 'H'],
  northFirst: ['N', 'E', 'H'],
};

const RESIDUAL_UNITS = {
  mm: { metres: 0.001, leastDecimals: 1 },
  in: { metres: 0.0254, leastDecimals: 2 },
} as const;

const ANGLE_DECIMALS = 2;

/** Fixed decimals with a point, and never `-0.000`, NaN or Infinity. */
export function fixed(value: number, decimals: number): string {
  if (!Number.isFinite(value)) return 'n/a';
  const text = value.toFixed(decimals);
  return value < 0 && value > -1 && Number(text) === 0 ? text.slice(1) : text;
}

/** Rounded once, to whole steps, so that a carry reaches the minutes, the degrees and the full turn. */
const stepsOf = (degrees: number, aTurn: number): number =>
  ((Math.round((degrees / 360) * aTurn) % aTurn) + aTurn) % aTurn;

const inGon = (degrees: number): string => `${fixed(stepsOf(degrees, 400e4) / 1e4, 4)} gon`;

function inDms(degrees: number): string {
  const seconds = stepsOf(degrees, 360 * 3600);
  const padded = (value: number): string => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}°${padded(seconds / 60)}′${padded(seconds)}″`;
}

/** `2.50 mm/m` */
export const rateText = (perMille: number): string => `${fixed(perMille, 2)} mm/m`;

export const withSign = (text: string): string => (Number(text) > 0 ? `+${text}` : text);

export const grouped = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const uncapitalised = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

/** `a, b and c` */
export const listInWords = (parts: readonly string[]): string =>
  parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}` : parts.join();

export const countOf = (count: number, noun: string): string =>
  `${grouped(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Keeps a figure on one line with its sign and its unit. */
export const unbroken = (text: string): string =>
  text.replace(/(±|\d) (?=\d|(mm|m|ft|in|gon)\b)/g, '$1\u00A0');

const NAMED_AT_MOST = 5;

export function namesOf(labels: readonly string[]): string {
  const rest = labels.length - NAMED_AT_MOST;
  return labels.slice(0, NAMED_AT_MOST).join(', ') + (rest > 0 ? ` and ${grouped(rest)} more` : '');
}

export const labelsOf = (points: readonly { readonly label: string }[]): string =>
  namesOf(points.map(({ label }) => label));

export const isOrAre = (count: number): string => (count === 1 ? 'is' : 'are');

/** Prints figures as one project and the settings ask. Arguments are in project units and degrees. */
export interface Format {
  readonly unit: string;
  readonly residualUnit: string;
  readonly angleUnit: string;
  /** Residual units in one project unit, and angle units in one degree. */
  readonly residualScale: number;
  readonly angleScale: number;
  readonly axisOrder: AxisOrder;
  readonly axisNames: readonly [string, string, string];
  /** A residual is highlighted above this many times the RMSE. */
  readonly thresholdFactor: number;
  /** `3.000` */
  readonly number: (value: number) => string;
  /** `3.000 m` */
  readonly length: (value: number) => string;
  /** In the project's column order. */
  readonly coordinates: (point: Vec) => string[];
  /** `+1.2`, for a column headed by `residualUnit`. */
  readonly residual: (value: number) => string;
  /** `1.2` */
  readonly smallNumber: (value: number) => string;
  /** `1.2 mm` */
  readonly small: (value: number) => string;
  /** `0.25 mm`: as `small`, with any further decimals that the user typed. */
  readonly tolerance: (value: number) => string;
  readonly decimalsOf: (tolerance: number) => number;
  /** `+1.2 mm` */
  readonly signedSmall: (value: number) => string;
  /** `± 1.2 mm (95%)`, or nothing where there is no interval. */
  readonly interval: (halfWidth: number | null | undefined) => string | undefined;
  /** `30.00°` or `33.33 gon` */
  readonly angle: (degrees: number) => string;
  /** `± 0.25° (95%)`, or nothing. */
  readonly angleInterval: Format['interval'];
  /** As `angle`, but a full turn reads as 0. */
  readonly bearing: (degrees: number) => string;
  /** As an instrument shows it: `123°04′05″` or `136.7423 gon`. A full turn reads as 0. */
  readonly direction: (degrees: number) => string;
  /** `57.74%` */
  readonly percent: (value: number) => string;
}

export function createFormat(
  { unit, axisOrder }: Pick<Project, 'unit' | 'axisOrder'>,
  settings: Pick<Settings, 'decimals' | 'residualUnit' | 'angleUnit' | 'thresholdFactor'>,
): Format {
  const naturalUnit = unit === 'm' || unit === 'mm' ? 'mm' : 'in';
  const residualUnit = settings.residualUnit === 'auto' ? naturalUnit : settings.residualUnit;
  const { metres, leastDecimals } = RESIDUAL_UNITS[residualUnit];
  const residualScale = METRES_PER_UNIT[unit] / metres;
  const residualDecimals = Math.max(leastDecimals, settings.decimals - Math.round(Math.log10(residualScale)));
  const [angleUnit, angleSuffix, fullTurn] =
    settings.angleUnit === 'gon' ? ['gon', ' gon', 400] : ['°', '°', 360];
  const angleScale = fullTurn / 360;

  const number = (value: number): string => fixed(value, settings.decimals);
  const unsigned = (value: number): string => fixed(value * residualScale, residualDecimals);
  // One that was converted from another unit never comes out even, and keeps the usual decimals.
  const decimalsOf = (tolerance: number): number =>
    [0, 1, 2]
      .map((more) => residualDecimals + more)
      .find(
        (decimals) =>
          Math.abs(Number(fixed(tolerance * residualScale, decimals)) - tolerance * residualScale) < 1e-9,
      ) ?? residualDecimals;
  const angleNumber = (degrees: number): string => fixed(degrees * angleScale, ANGLE_DECIMALS);

  return {
    unit: UNIT_SYMBOLS[unit],
    residualUnit,
    angleUnit,
    residualScale,
    angleScale,
    axisOrder,
    axisNames: AXIS_NAMES[axisOrder],
    thresholdFactor: settings.thresholdFactor,
    number,
    length: (value) => `${number(value)} ${UNIT_SYMBOLS[unit]}`,
    coordinates: (point) => toColumns(point, axisOrder).map(number),
    residual: (value) => withSign(unsigned(value)),
    smallNumber: unsigned,
    small: (value) => `${unsigned(value)} ${residualUnit}`,
    tolerance: (value) => `${fixed(value * residualScale, decimalsOf(value))} ${residualUnit}`,
    decimalsOf,
    signedSmall: (value) => `${withSign(unsigned(value))} ${residualUnit}`,
    interval: (halfWidth) =>
      typeof halfWidth === 'number' ? `± ${unsigned(halfWidth)} ${residualUnit} (95%)` : undefined,
    angle: (degrees) => angleNumber(degrees) + angleSuffix,
    angleInterval: (degrees) =>
      typeof degrees === 'number' ? `± ${angleNumber(degrees)}${angleSuffix} (95%)` : undefined,
    bearing: (degrees) => fixed(Number(angleNumber(degrees)) % fullTurn, ANGLE_DECIMALS) + angleSuffix,
    direction: settings.angleUnit === 'gon' ? inGon : inDms,
    percent: (value) => `${fixed(value, 2)}%`,
  };
}

export const inResidualUnit = ({ residualUnit }: Format): string =>
  `in ${residualUnit === 'in' ? 'inches' : residualUnit}`;

/** `6 Jan 2027`, which no country reads two ways. */
export function formatDate(iso: string): string {
  const date = new Date(iso);
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}
