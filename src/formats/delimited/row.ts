import { parseField, parseTypedNumber } from '../reading/parse-number';
import type { DecimalMark } from '../reading/reading';
import { splitFields, type Fields, type Separator } from './fields';

export interface Dialect {
  readonly decimalMark?: DecimalMark;
  /** Runs of tabs line the columns up, and do not stand for empty fields. */
  readonly tabsAlign?: boolean;
}

export interface Row extends Fields {
  readonly separator: Separator | 'mixed';
  /** NaN where a field is not a number. */
  readonly values: readonly number[];
  /** The first run of three or more numbers, or else the longest run. */
  readonly start: number;
  readonly run: number;
}

function toRow({ fields, quoted }: Fields, separator: Row['separator'], { decimalMark }: Dialect): Row {
  const values: number[] = [];
  let start = 0;
  let run = 0;
  for (let index = 0, from = 0; index < fields.length; index++) {
    // Split at commas, `1,500 200,125` has the field `500 200`, which is not a grouped number.
    const torn = separator[0] === ',' && fields[index].includes(' ') && !quoted.includes(index);
    values.push(torn ? NaN : parseField(fields[index], decimalMark));
    if (Number.isNaN(values[index])) from = index + 1;
    else if (from === start || (run < 3 && index - from >= run)) {
      start = from;
      run = index - from + 1;
    }
  }
  return { fields, quoted, separator, values, start, run };
}

/** Six whole numbers between commas, after an ID or not: perhaps three with decimal commas. */
export const SPLIT_DECIMALS = /^([^,]*,)?(-?\d+,\d+),(-?\d+,\d+),(-?\d+,\d+)(,(?:\D.*)?)?$/;

export function rowBy(line: string, separator: Separator, dialect: Dialect): Row {
  const paired = separator === ',' && dialect.decimalMark === ',';
  const text = paired ? line.trim().replace(SPLIT_DECIMALS, '$1"$2","$3","$4"$5') : line;
  return toRow(splitFields(text, separator), separator, dialect);
}

/** Any separator anywhere, as people type. A comma inside an otherwise whole number stays its decimal mark. */
function mixedRow(line: string, dialect: Dialect): Row {
  const fields = line
    .split(/[;\s]+/)
    .map((token) => token.replace(/^,|,$/g, ''))
    .flatMap((token) => (parseTypedNumber(token) === null ? token.split(',') : token))
    .filter((token) => token !== '');
  return toRow({ fields, quoted: [] }, 'mixed', dialect);
}

/** Another separator sits in the ID or in what would be the code: `A, 1 2 3` or `1,2,3,4;`. */
const hidesSeparator = ({ fields, quoted, start, run }: Row): boolean =>
  quoted.length === 0 &&
  (/[,;]$/.test(fields[0]) || (start === 0 && run === 3 && /^-?[\d.]+ *[,;#]/.test(fields[3] ?? '')));

/** In `12,100.5 200.5 5` the line rules see the ID 12, unless the point is known to be the only decimal mark. */
export const ID_OR_THOUSANDS = /^\s*(\d{1,3})(?:,| (?=[\d.]+[;\t]))\d{3}\.\d*[;\s]+[-\d.]+[;\s]+[-\d.]+\s*$/;

/** Splitting further would close up an empty field or tear a grouped number, and so shift the columns. */
const mustStand = ({ fields, values }: Row): boolean =>
  fields.length >= 3 &&
  fields.some((field, index) => field === '' || (!Number.isNaN(values[index]) && /\s/.test(field)));

export const SEPARATORS: readonly Separator[] = ['\t', ';', '|', ', ', ',', ' '];

/** Splits a line at the one separator that leaves three numbers side by side, or comes nearest to it. */
export function splitRow(line: string, dialect: Dialect): Row {
  if (dialect.decimalMark !== '.' && ID_OR_THOUSANDS.test(line))
    return rowBy(line.trim().replace(',', ' ').replace(/;/g, ' '), ' ', dialect);
  let best: Row | null = null;
  let tried = 0;
  for (const separator of SEPARATORS) {
    if (!line.includes(separator) && !(separator === ' ' && line.includes('\t'))) continue;
    if (separator === '\t' && dialect.tabsAlign) continue;
    if (separator === ', ' && (line.includes('.') || !/\d,\d/.test(line))) continue;
    const row = rowBy(line, separator, dialect);
    tried++;
    if (row.run >= 3) return hidesSeparator(row) ? mixedRow(line, dialect) : row;
    if (separator === ', ') continue;
    if (best === null || row.run > best.run) best = row;
    if (mustStand(row) && row.values.some(Number.isFinite)) return row;
  }
  best ??= rowBy(line, ' ', dialect);
  const mayBeMixed = tried > 1 || line.includes('\u00a0');
  const mixed = mayBeMixed && best.quoted.length === 0 ? mixedRow(line, dialect) : best;
  return mixed.run >= 3 && mixed.start <= 1 ? mixed : best;
}

export const isNumberAt = (row: Row, column: number): boolean => Number.isFinite(row.values[column]);

/** The number of fields, empty ones at the end aside. */
export function filledWidth(fields: readonly string[]): number {
  let width = fields.length;
  while (width > 0 && fields[width - 1] === '') width--;
  return width;
}
