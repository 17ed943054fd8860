import { SDR_RECORD } from '../sdr/sdr-record';
import type { Layout } from './layout';
import { isNumberAt, type Dialect, type Row } from './row';

/** A row that the line rules took as a point. */
interface ReadRow {
  readonly text: string;
  readonly lineEnd: string;
  readonly row: Row;
  readonly layout: Layout;
  /** From this field on, only coordinates and offsets bear on how the row is read. */
  readonly freeFrom: number;
}

interface Model extends ReadRow, Pick<Dialect, 'tabsAlign'> {
  readonly hasDecimalComma: boolean;
  /** Spaces may stand around the separators. */
  readonly isPadded: boolean;
}

const PARTS = ['label', 'x', 'y', 'z', 'code', 'ring', 'radialOffset', 'normalOffset'] as const;
type Part = (typeof PARTS)[number];

/** How a row is written. Like lines are those that the line rules would split and judge as they did that row. */
export interface RowShape extends Pick<Model, 'hasDecimalComma' | 'isPadded' | 'lineEnd'> {
  /**
   * Splits a text into `width` cells a line: an empty one, the parts, and one more. The first line that is
   * not alike has no parts, and all the rest of the text in that last cell.
   */
  readonly splitter: RegExp;
  readonly width: number;
  /** Among a line's cells. A part that the rows lack is at the empty one. */
  readonly places: Readonly<Record<Part, number>>;
}

/** Past these, compiling patterns costs more time and memory than they save. */
const MOST_SHAPES = 32;
const MOST_FIELDS = 64;

/** Each of these may part or quote fields, or end the line, and so may the comma. */
const MARKS = `;|"'\\t\\r\\n`;
/** After three numbers, a comma or `#` here makes the line rules split the line again. */
const FOURTH = 3;
/** No number starts like this: with a letter of some script, or as `12A` and `3-7` do. */
const NOT_A_NUMBER = '(?:[A-Za-z\\xc0-\\u167f\\u3040-\\ud7af]|\\d+[-_A-DF-Za-df-z])';
const PADDING = /(^|[,;|\t]) | ($|[,;|\t])/;

/** Without thousands marks, and too short to be infinite. On Hermes `\d` and `(…)?` take twice the time. */
function numberPattern({ text, row, hasDecimalComma, isPadded }: Model): string {
  const fraction = `${hasDecimalComma ? ',' : '\\.'}[0-9]+`;
  // On a line without a point, `1, 2,5, 3` has a decimal comma.
  const digits = `[0-9]{1,20}${isPadded && row.separator === ',' ? fraction : `(?:${fraction}|)`}`;
  return `[-+]?${digits}${/\de/i.test(text) ? '(?:[eE][-+]?(?:0\\d\\d|\\d\\d?))?' : ''}`;
}

/**
 * A number stays a number, text stays text that cannot split, and an empty field stays empty. Each pattern
 * can match a field in one way only, or a line that fails would be tried in every combination of ways.
 */
function fieldPattern(model: Model, at: number): string {
  const { row, layout, freeFrom, isPadded } = model;
  const { label, x, y, z, radialOffset, normalOffset } = layout;
  const isSpaced = row.separator === ' ';
  const marks = at === FOURTH ? `,#${MARKS}` : row.separator === ',' ? `,${MARKS}` : MARKS;
  const inWord = `[^,${marks}\\s]`;
  // Short of three numbers side by side, a line is tried at its blanks and commas too.
  const splitsOneWay = isNumberAt(row, z) && Math.max(x, y, z) - Math.min(x, y, z) === 2;
  const isFree = splitsOneWay && at >= freeFrom && ![label, x, y, z, radialOffset, normalOffset].includes(at);
  const isSurplus = at >= layout.columns.length && row.fields[at] === '';
  if (isFree && !isSurplus) return isSpaced ? `${inWord}+` : `[^${marks}]*`;

  const pad = isPadded ? ' *' : '';
  if (row.fields[at] === '') return pad;
  if (isNumberAt(row, at) && at !== label) return pad + numberPattern(model) + pad;
  // Where even a number was taken as the ID, anything is.
  const first = isNumberAt(row, at) ? `[^,#${MARKS}\\s]` : NOT_A_NUMBER;
  const moreWords = splitsOneWay && !isSpaced ? `(?: +${inWord}+)*` : '';
  return `${pad}${first}${inWord}*${moreWords}${pad}`;
}

/** In the order of their columns. Only a code or a ring that is empty here may be filled in a like line. */
const partsOf = ({ row: { fields }, layout }: ReadRow): Part[] =>
  PARTS.filter((part) => fields[layout[part]] || (/code|ring/.test(part) && layout[part] in fields)).sort(
    (a, b) => layout[a] - layout[b],
  );

function linePattern(model: Model, parts: readonly Part[]): string {
  const { separator, fields, quoted } = model.row;
  const columns = parts.map((part) => model.layout[part]);
  const cells = fields.map((_, at) => {
    const quote = quoted.includes(at) ? '"' : '';
    const field = fieldPattern(model, at);
    return quote + (columns.includes(at) ? `(${field})` : field) + quote;
  });
  const blank = model.tabsAlign ? '[ \\t]' : ' ';
  const line =
    separator === ' '
      ? `(?!${SDR_RECORD.source})${blank}*${cells.join(`${blank}+`)}${blank}*`
      : cells.join(`[${separator}]`);
  const lineEnd = model.lineEnd === '\r' ? '\r(?=[^\n])' : model.lineEnd;
  return line + lineEnd;
}

/** Gives the shapes of one text's rows. */
export class RowShapes {
  private readonly dialect: Dialect;
  private readonly compiled = new Map<string, RowShape>();

  constructor(dialect: Dialect) {
    this.dialect = dialect;
  }

  /** Null for a row that cannot be cut up just by finding each separator, or has thousands marks. */
  of(read: ReadRow): RowShape | null {
    const { text, row, layout } = read;
    const { fields, quoted, separator } = row;
    if (this.compiled.size >= MOST_SHAPES || fields.length > MOST_FIELDS) return null;
    const { decimalMark } = this.dialect;
    const hasDecimalComma = decimalMark
      ? decimalMark === ','
      : fields.some((field, at) => isNumberAt(row, at) && field.includes(','));
    if (separator === 'mixed' || separator === ', ') return null;
    if ((separator === ',' && hasDecimalComma) || (separator === ' ' && quoted.length > 0)) return null;
    if ([layout.x, layout.y].some((at) => Number.isNaN(+fields[at].replace(',', '.')))) return null;

    const isPadded = separator !== ' ' && PADDING.test(text);
    const tabsAlign = separator === ' ' && this.dialect.tabsAlign;
    const model = { ...read, hasDecimalComma, tabsAlign, isPadded };
    const parts = partsOf(read);
    const line = linePattern(model, parts);
    const key = `${parts} ${line}`;
    const shape = this.compiled.get(key) ?? {
      hasDecimalComma,
      isPadded,
      lineEnd: read.lineEnd,
      splitter: new RegExp(`${line}|([^]+)`, 'm'),
      width: parts.length + 2,
      places: Object.fromEntries(PARTS.map((part) => [part, parts.indexOf(part) + 1])) as RowShape['places'],
    };
    this.compiled.set(key, shape);
    return shape;
  }
}
