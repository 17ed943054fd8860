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

/** How a row is written, which the next ones most likely share. */
export interface RowShape extends ReadRow, Pick<Dialect, 'tabsAlign'> {
  /** Sticky. It matches a run of whole lines that the line rules would split and judge as they did that row. */
  readonly lines: RegExp;
  readonly hasDecimalComma: boolean;
  /** Spaces may stand around the separators. */
  readonly isPadded: boolean;
}

type Model = Omit<RowShape, 'lines'>;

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

/** Without thousands marks, and too short to be infinite. */
function numberPattern({ text, row, hasDecimalComma, isPadded }: Model): string {
  const fraction = `${hasDecimalComma ? ',' : '\\.'}\\d+`;
  // On a line without a point, `1, 2,5, 3` has a decimal comma.
  const digits = isPadded && row.separator === ',' ? `\\d{1,20}${fraction}` : `\\d{1,20}(?:${fraction})?`;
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

function linesPattern(model: Model): string {
  const { separator, fields, quoted } = model.row;
  const cells = fields.map((_, at) => {
    const quote = quoted.includes(at) ? '"' : '';
    return quote + fieldPattern(model, at) + quote;
  });
  const blank = model.tabsAlign ? '[ \\t]' : ' ';
  const line =
    separator === ' '
      ? `(?!${SDR_RECORD.source})${blank}*${cells.join(`${blank}+`)}${blank}*`
      : cells.join(`[${separator}]`);
  const lineEnd = model.lineEnd === '\r' ? '\r(?=[^\n])' : model.lineEnd;
  return `(?:${line}${lineEnd})+`;
}

/** Gives the shapes of one text's rows. */
export class RowShapes {
  private readonly dialect: Dialect;
  private readonly compiled = new Map<string, RegExp>();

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
    const source = linesPattern(model);
    const lines = this.compiled.get(source) ?? new RegExp(source, 'ym');
    this.compiled.set(source, lines);
    return { ...model, lines };
  }
}
