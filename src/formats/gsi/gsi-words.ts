import { toRadians, type AngleUnit } from '../observations/angles';
import type { FileUnit, StatedUnit } from '../reading/file-unit';

/** By a word's sixth character: its unit, and how many counts make one. */
const UNITS = new Map<string, readonly [StatedUnit, number]>([
  ['0', ['m', 1e3]],
  ['.', ['m', 1e3]],
  ['1', ['foot', 1e3]],
  ['6', ['m', 1e4]],
  ['7', ['foot', 1e4]],
  ['8', ['m', 1e5]],
]);

const ANGLE_UNITS = new Map<string, readonly [AngleUnit, number]>([
  ['2', ['gon', 1e5]],
  ['3', ['degree', 1e5]],
  ['4', ['dms', 1e5]],
  ['5', ['mil', 1e4]],
]);

/** A word's index, its four characters of information, and its sign. */
const HEAD = 7;
const RECORD = /^\*?\d\d[\d.]{4}[+-](?:.{8}|.{16})(?: +\d\d[\d.]{4}[+-]|\s*$)/;
const NEXT_WORD = /^ +\d\d[\d.]{4}[+-]/;
const COUNTS = /^[+-]\d+$/;
const PADDING = /^0+(?=.)/;

export const isGsiRecord = (line: string): boolean => RECORD.test(line.trim());

/** A word's first two characters, and what it then holds. */
const INDEXES = [
  ['11', 'id'],
  ['21', 'direction'],
  ['22', 'zenith'],
  ['31', 'distance'],
  ['32', 'levelDistance'],
  ['42', 'codeBlockValue'],
  ['71', 'code'],
  ['81', 'east'],
  ['82', 'north'],
  ['83', 'height'],
  ['84', 'stationEast'],
  ['85', 'stationNorth'],
  ['86', 'stationHeight'],
  ['87', 'targetHeight'],
  ['88', 'instrumentHeight'],
] as const;

export type Words = Partial<Record<(typeof INDEXES)[number][1], string>>;

const MEANINGS = new Map<string, keyof Words>(INDEXES);

export const textOf = (word: string | undefined): string =>
  word === undefined ? '' : word.slice(HEAD).trim().replace(PADDING, '');

/** Words are cut by width, since an ID or a remark may hold blanks. */
export function wordsOf(line: string): Words {
  const start = line[0] === '*' ? 1 : 0;
  const isLong = start === 1 || (line.length > HEAD + 8 && !NEXT_WORD.test(line.slice(HEAD + 8)));
  const width = HEAD + (isLong ? 16 : 8);
  const words: Words = {};
  for (let at = start; at < line.length;) {
    const meaning = MEANINGS.get(line.slice(at, at + 2));
    if (meaning) {
      const word = line.slice(at, at + width);
      // A word that is cut short or runs on would give a wrong value; a mark keeps it from reading as one.
      const isWhole = word.length === width && (line[at + width] ?? ' ') <= ' ';
      words[meaning] ??= isWhole || meaning === 'id' || meaning === 'code' ? word : `${word}?`;
    }
    for (at += width; at < line.length && line[at] <= ' ';) at++;
  }
  return words;
}

export const hasUnknownUnit = (word: string | undefined): boolean =>
  word !== undefined && word.length > HEAD && !UNITS.has(word[5]);

export const hasValue = (word: string | undefined): word is string =>
  word !== undefined && !word.includes('-', HEAD);

/** Null if the word is absent or dashed. */
export function lengthOf(word: string | undefined, fileUnit: FileUnit): number | null {
  if (word === undefined) return null;
  const unit = UNITS.get(word[5]);
  const counts = word.slice(HEAD - 1);
  if (!unit || !COUNTS.test(counts)) return hasValue(word) ? NaN : null;
  return (+counts / unit[1]) * fileUnit.adopt(unit[0]) + 0;
}

/** In radians; null if the word is absent or dashed. */
export function angleOf(word: string | undefined): number | null {
  if (!hasValue(word)) return null;
  const unit = ANGLE_UNITS.get(word[5]);
  const counts = word.slice(HEAD - 1);
  return unit && COUNTS.test(counts) ? toRadians(+counts / unit[1], unit[0]) : NaN;
}
