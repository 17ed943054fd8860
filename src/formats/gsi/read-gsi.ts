import type { Steps } from '../../math/steps';
import type { FileUnit, StatedUnit } from '../reading/file-unit';
import { eachLine } from '../reading/lines';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords, type RecordPass } from '../reading/records';

/** By a word's sixth character: its unit, and how many counts make one. */
const UNITS = new Map<string, readonly [StatedUnit, number]>([
  ['0', ['m', 1e3]],
  ['.', ['m', 1e3]],
  ['1', ['foot', 1e3]],
  ['6', ['m', 1e4]],
  ['7', ['foot', 1e4]],
  ['8', ['m', 1e5]],
]);

const HEAD = 7;
const RECORD = /^\*?\d\d[\d.]{4}[+-](?:.{8}|.{16})(?: +\d\d[\d.]{4}[+-]|\s*$)/;
const NEXT_WORD = /^ +\d\d[\d.]{4}[+-]/;
const COUNTS = /^[+-]\d+$/;
const PADDING = /^0+(?=.)/;
const NO_CODE = /^(0|-+)$/;

export const isGsiRecord = (line: string): boolean => RECORD.test(line.trim());

type Meaning =
  | 'id'
  | 'code'
  | 'measure'
  | 'instrumentHeight'
  | 'east'
  | 'north'
  | 'height'
  | 'stationEast'
  | 'stationNorth'
  | 'stationHeight';

/** By a word's first two characters. */
const MEANINGS = new Map<string, Meaning>([
  ['11', 'id'],
  ['21', 'measure'],
  ['22', 'measure'],
  ['31', 'measure'],
  ['32', 'measure'],
  ['71', 'code'],
  ['81', 'east'],
  ['82', 'north'],
  ['83', 'height'],
  ['84', 'stationEast'],
  ['85', 'stationNorth'],
  ['86', 'stationHeight'],
  ['88', 'instrumentHeight'],
]);

const textOf = (word: string | undefined): string =>
  word === undefined ? '' : word.slice(HEAD).trim().replace(PADDING, '');

/** Words are cut by width, since an ID or a remark may hold blanks. */
function wordsOf(line: string): Partial<Record<Meaning, string>> {
  const start = line[0] === '*' ? 1 : 0;
  const isLong = start === 1 || (line.length > HEAD + 8 && !NEXT_WORD.test(line.slice(HEAD + 8)));
  const width = HEAD + (isLong ? 16 : 8);
  const words: Partial<Record<Meaning, string>> = {};
  for (let at = start; at < line.length;) {
    const meaning = MEANINGS.get(line.slice(at, at + 2));
    if (meaning) {
      const word = line.slice(at, at + width);
      // A word that is cut short or runs on would give a wrong value; a mark keeps it from reading as one.
      const isWhole = word.length === width && (line[at + width] ?? ' ') <= ' ';
      words[meaning] ??= isWhole || word[0] !== '8' ? word : `${word}?`;
    }
    for (at += width; at < line.length && line[at] <= ' ';) at++;
  }
  return words;
}

const hasUnknownUnit = (word: string | undefined): boolean =>
  word !== undefined && word.length > HEAD && !UNITS.has(word[5]);

/** Null if the word is absent or dashed. */
function lengthOf(word: string | undefined, fileUnit: FileUnit): number | null {
  if (word === undefined) return null;
  const unit = UNITS.get(word[5]);
  const counts = word.slice(HEAD - 1);
  if (!unit || !COUNTS.test(counts)) return word.includes('-', HEAD) ? null : NaN;
  return (+counts / unit[1]) * fileUnit.adopt(unit[0]) + 0;
}

function readRecord(pass: RecordPass, number: number, line: string): void {
  const { collector, fileUnit } = pass;
  if (!RECORD.test(line)) return collector.skip(number, line, 'notNumber');
  const words = wordsOf(line);
  const isStation = !words.east && !words.north;
  const east = isStation ? words.stationEast : words.east;
  const north = isStation ? words.stationNorth : words.north;
  const height = isStation ? words.stationHeight : words.height;
  if (!east && !north) {
    if (words.measure) pass.observations++;
    if (words.measure) collector.skip(number, line, 'noCoordinates');
    else if (words.id && !words.instrumentHeight) collector.skip(number, line, 'missingValue');
    return;
  }
  if (hasUnknownUnit(east) || hasUnknownUnit(north) || hasUnknownUnit(height)) {
    return collector.skip(number, line, 'unknownUnit');
  }
  pass.add(number, line, {
    label: textOf(words.id),
    east: lengthOf(east, fileUnit),
    north: lengthOf(north, fileUnit),
    height: lengthOf(height, fileUnit),
    code: words.code ? textOf(words.code).replace(NO_CODE, '') : '',
    isStation,
  });
}

/** Leica GSI-8 and GSI-16. */
export function* readGsi(text: string, options: ReadOptions, total?: number): Steps<Reading> {
  const result = yield* readRecords(options, total, (pass) => {
    pass.axisOrder = 'eastFirst';
    return eachLine(text, (line, number) => {
      const record = line.trim();
      if (record !== '' && record[0] !== '#') readRecord(pass, number, record);
    });
  });
  return result.holdsOnlyObservations() ? refuse('gsiObservations') : result.finish('gsi');
}
