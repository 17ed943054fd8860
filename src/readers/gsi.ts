import type { Steps } from '../steps/steps';
import type { StatedUnit } from './file-unit';
import { eachLine } from './lines';
import { refuse, type Reading, type ReadOptions } from './reading';
import { readRecords, type RecordPass } from './records';

/** By a word's sixth character: its unit, and how many counts make one. */
const UNITS: Partial<Record<string, readonly [StatedUnit, number]>> = {
  '0': ['m', 1e3],
  '.': ['m', 1e3],
  '1': ['foot', 1e3],
  '6': ['m', 1e4],
  '7': ['foot', 1e4],
  '8': ['m', 1e5],
};

const HEAD = 7;
const RECORD = /^\*?\d\d[\d.]{4}[+-](?:.{8}|.{16})(?: +\d\d[\d.]{4}[+-]|\s*$)/;

export const isGsiRecord = (line: string): boolean => RECORD.test(line.trim());

const textOf = (word: string | undefined): string =>
  (word ?? '')
    .slice(HEAD)
    .trim()
    .replace(/^0+(?=.)/, '');

/** By word index. Words are cut by width, since an ID or a remark may hold blanks. */
function wordsOf(line: string): Partial<Record<string, string>> {
  const start = line[0] === '*' ? 1 : 0;
  const isLong = start === 1 || (line.length > HEAD + 8 && !/^ +\d\d[\d.]{4}[+-]/.test(line.slice(HEAD + 8)));
  const width = HEAD + (isLong ? 16 : 8);
  const words: Partial<Record<string, string>> = {};
  for (let at = start; at < line.length;) {
    const word = line.slice(at, at + width);
    // A word that is cut short or runs on would give a wrong value; a mark keeps it from reading as one.
    const isWhole = word.length === width && (line[at + width] ?? ' ') <= ' ';
    words[word.slice(0, 2)] ??= isWhole || word[0] !== '8' ? word : `${word}?`;
    for (at += width; line[at] <= ' ';) at++;
  }
  return words;
}

function readRecord(pass: RecordPass, number: number, line: string): void {
  const { collector, fileUnit } = pass;
  if (!RECORD.test(line)) return collector.skip(number, line, 'notNumber');
  const words = wordsOf(line);
  const isStation = !words[81] && !words[82];
  const coordinates = isStation ? [words[84], words[85], words[86]] : [words[81], words[82], words[83]];
  if (!coordinates[0] && !coordinates[1]) {
    const isObservation = words[21] ?? words[22] ?? words[31] ?? words[32];
    if (isObservation) pass.observations++;
    if (isObservation) collector.skip(number, line, 'noCoordinates');
    else if (words[11] && !words[88]) collector.skip(number, line, 'missingValue');
    return;
  }
  if (coordinates.some((word) => word && word.length > HEAD && !UNITS[word[5]])) {
    return collector.skip(number, line, 'unknownUnit');
  }

  const [east, north, height] = coordinates.map((word) => {
    if (!word || word.includes('-', HEAD)) return null;
    const unit = UNITS[word[5]];
    if (!unit || !/^[+-]\d+$/.test(word.slice(HEAD - 1))) return NaN;
    return (Number(word.slice(HEAD - 1)) / unit[1]) * fileUnit.adopt(unit[0]) + 0;
  });
  const code = textOf(words[71]).replace(/^(0|-+)$/, '');
  pass.add(number, line, { label: textOf(words[11]), east, north, height, code, isStation });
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
