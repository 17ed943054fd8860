import { mapInSteps, type Steps } from '../../math/steps';
import { eachLine, LineCursor } from '../reading/lines';
import { twoWayMark } from '../reading/parse-number';
import { clip } from '../reading/point-collector';
import type { Choice, DecimalMark, Question } from '../reading/reading';
import { unwrapLine } from './fields';
import { filledWidth, ID_OR_THOUSANDS, SPLIT_DECIMALS, splitRow, type Dialect, type Row } from './row';

/** No point's line is this long; the limit also keeps the work on one line bounded. */
export const LONGEST_LINE = 2000;

const FIRST_LINES = 30;
const LATER_STRETCHES = 5;
const LINES_A_STRETCH = 4;
const LINES_A_STEP = 10;
/** Bounds the search in text that holds no numbers. */
const LINES_PASSED_A_STRETCH = 2000;
const LONGEST_STRETCH = 200_000;
const TABBED_HEADER = /^[^\t\r\n]*(\t[^-\d\t\r\n][^\t\r\n]*){2,}$/m;

interface SampledRow extends Row {
  readonly text: string;
  readonly position: number;
}

/** A look at the top of the text and at a few places further down, from which its habits are judged. */
export interface Sample {
  readonly dialect: Dialect;
  /** Those with at least two numbers side by side. */
  readonly rows: readonly SampledRow[];
  readonly question: Question | null;
}

export const isComment = (line: string): boolean => line.trimStart()[0] === '#';

function sampleLines(text: string): { text: string; position: number }[] {
  const lines: { text: string; position: number }[] = [];
  const cursor = new LineCursor(text);
  const take = (count: number): void => {
    const end = lines.length + count;
    const stop = cursor.position + LONGEST_STRETCH;
    for (let passed = 0; lines.length < end && passed < LINES_PASSED_A_STRETCH; passed++) {
      const { position } = cursor;
      const line = cursor.next();
      if (line === null || position > stop) return;
      if (line.length <= LONGEST_LINE && /\d/.test(line) && !isComment(line)) {
        lines.push({ text: unwrapLine(line), position });
      }
    }
  };
  take(FIRST_LINES);
  for (let stretch = 1; stretch <= LATER_STRETCHES; stretch++) {
    const position = Math.floor((text.length * stretch) / (LATER_STRETCHES + 1));
    if (position > cursor.position) {
      cursor.position = position;
      cursor.next();
    }
    take(LINES_A_STRETCH);
  }
  return lines;
}

function* lineNumberAt(text: string, position: number): Steps<number> {
  let count = 0;
  yield* eachLine(text.slice(0, position + 1), () => count++);
  return count;
}

/** The fields that may be coordinates: an ID such as `1.001` says nothing of the decimal mark. */
const numbersOf = ({ fields, start, run }: Row): readonly string[] =>
  fields.slice(start === 0 && run > 3 ? 1 : start, start + run);

const otherMark = (mark: DecimalMark): DecimalMark => (mark === '.' ? ',' : '.');

const markChoices = (first: DecimalMark): Choice[] =>
  [first, otherMark(first)].map((decimalMark) => ({
    code: decimalMark === ',' ? 'decimalComma' : 'decimalPoint',
    options: { decimalMark },
  }));

interface MarkDoubt extends Pick<Question, 'code' | 'firstIsLikely'> {
  readonly row: SampledRow;
  readonly first: DecimalMark;
  /** Other numbers show that `1,234` or `1.234` is a thousand. */
  readonly overrules?: boolean;
}

/** `1,234` is a decimal, as the line rules say, and in doubt unless another number bears that out. */
function doubtAbout(mark: DecimalMark, rows: readonly SampledRow[]): MarkDoubt | null {
  const row = rows.find((each) => numbersOf(each).some((field) => twoWayMark(field) === mark));
  if (!row) return null;
  const other = otherMark(mark);
  const block = rows.filter(({ separator }) => separator === row.separator).flatMap(numbersOf);
  const certain = block.filter((field) => !twoWayMark(field));
  const groups = (field: string): boolean =>
    field.includes(mark) && (field.lastIndexOf(other) > field.indexOf(mark) || field.split(mark).length > 2);
  const asked = { code: 'thousandsMark', row } as const;

  if (certain.some(groups)) return { ...asked, first: other, firstIsLikely: true, overrules: true };
  if (certain.some((field) => field.includes(mark))) return null;
  const hasOther = block.some((field) => field.includes(other));
  if (mark === '.' && !hasOther) return null;
  const hasWholeHundreds = certain.some((field) => /^\D?[1-9]\d\d$/.test(field));
  return { ...asked, first: mark, firstIsLikely: !hasOther && !hasWholeHundreds };
}

function doubtAboutMarks(rows: readonly SampledRow[]): MarkDoubt | null {
  const split = rows.filter((row) => row.separator === ',' && SPLIT_DECIMALS.test(row.text.trim()));
  if (split.length * 2 > rows.length) {
    return { code: 'splitDecimals', row: split[0], first: '.', firstIsLikely: false };
  }
  if (!rows.some((row) => numbersOf(row).some((field) => field.includes(',')))) {
    return rows.some((row) => numbersOf(row).some((field) => /\..*\./.test(field)))
      ? doubtAbout('.', rows)
      : null;
  }
  return doubtAbout(',', rows) ?? doubtAbout('.', rows);
}

export function* takeSample(text: string, decimalMark: DecimalMark | undefined): Steps<Sample> {
  const lines = sampleLines(text);
  const split = (dialect: Dialect): Steps<SampledRow[]> =>
    mapInSteps(lines, (line) => Object.assign(splitRow(line.text, dialect), line), LINES_A_STEP);

  // What may be an ID or the thousands of X is the thousands if it repeats, or X would start with a zero.
  const leads = lines.flatMap((line) => ID_OR_THOUSANDS.exec(line.text)?.[1] ?? []);
  const isPadded = lines.some(
    (line) => /^\s*[1-9]\d*,0\d\d\./.test(line.text) && ID_OR_THOUSANDS.test(line.text),
  );
  const hasThousands =
    isPadded || (leads.length - new Set(leads).size >= 2 && leads.length * 4 > lines.length);
  let dialect: Dialect = { decimalMark: decimalMark ?? (hasThousands ? '.' : undefined) };
  let rows = yield* split(dialect);
  const tabbed = rows.filter(({ separator }) => separator === '\t');
  const isSpreadOut = (row: Row): boolean => row.run < 3 && row.values.filter(Number.isFinite).length >= 3;
  // Under a header that has a name for every field, runs of tabs are empty cells.
  const names = TABBED_HEADER.exec(text.slice(0, LONGEST_LINE))?.[0].split('\t') ?? [];
  if (
    tabbed.some((row) => isSpreadOut(row) && filledWidth(row.fields) > names.length) &&
    tabbed.every((row) => row.run < 3)
  ) {
    dialect = { ...dialect, tabsAlign: true };
    rows = yield* split(dialect);
  }

  const hasNumbers = (row: Row): boolean => row.run >= 2;
  const whole = rows.filter((row) => row.run >= 3);
  const doubt = dialect.decimalMark
    ? null
    : doubtAboutMarks(whole.length > 0 ? whole : rows.filter(hasNumbers));
  if (doubt?.overrules) {
    dialect = { ...dialect, decimalMark: doubt.first };
    rows = yield* split(dialect);
  }
  return {
    dialect,
    rows: rows.filter(hasNumbers),
    question: doubt && {
      code: doubt.code,
      line: yield* lineNumberAt(text, doubt.row.position),
      text: clip(doubt.row.text.trim()),
      firstIsLikely: doubt.firstIsLikely,
      choices: markChoices(doubt.first),
    },
  };
}
