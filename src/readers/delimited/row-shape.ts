import { SDR_RECORD } from '../sdr';
import type { Layout } from './layout';
import { isNumberAt, type Dialect, type Row } from './row';

/** How a row is written, which the next ones most likely share. */
export interface RowShape extends Pick<Dialect, 'tabsAlign'> {
  /** Sticky. It matches a run of whole lines that the line rules would split and judge as they did that row. */
  readonly lines: RegExp;
  readonly row: Row;
  readonly layout: Layout;
  readonly hasDecimalComma: boolean;
  /** Spaces may stand around the separators. */
  readonly isPadded: boolean;
  readonly lineEnd: string;
}

const LINES_A_MATCH = 200;
/** Each of these may part, quote or comment out fields, or end the line. */
const MARKS = `,;|"'#\\t\\r\\n`;
const IN_WORD = `[^${MARKS}\\s]`;
/** No number starts like this: with a letter of some script, or as `12A` and `3-7` do. */
const NOT_A_NUMBER = '(?:[A-Za-z\\xc0-\\u167f\\u3040-\\ud7af]|\\d{1,9}[-_A-DF-Za-df-z])';
const PADDING = /(^|[,;|\t]) | ($|[,;|\t])/;

/** A number stays a plain number, text stays text that cannot split, and an empty field stays empty. */
function fieldPatterns(row: Row, { label }: Layout, number: string): string[] {
  const isSpaced = row.separator === ' ';
  // Short of three numbers side by side, a line is tried at its blanks too.
  const isShort = row.run < (row.start === label ? 4 : 3);
  const rest = isSpaced || isShort ? `${IN_WORD}*` : `${IN_WORD}*(?: +${IN_WORD}+){0,20}`;
  return row.fields.map((field, at) => {
    if (field === '') return '';
    // Where even a number was taken as the ID, anything is.
    if (isNumberAt(row, at)) return at === label ? IN_WORD + rest : number;
    return isSpaced || at <= label || at === 0 ? NOT_A_NUMBER + rest : `(?:${NOT_A_NUMBER}${rest})?`;
  });
}

/** Gives the shapes of one text's rows. */
export class RowShapes {
  private readonly dialect: Dialect;
  private readonly compiled = new Map<string, RegExp>();

  constructor(dialect: Dialect) {
    this.dialect = dialect;
  }

  /** Null where finding each separator is not enough to cut the row up. */
  of(text: string, lineEnd: string, row: Row, layout: Layout): RowShape | null {
    const { fields, quoted, separator } = row;
    const { decimalMark, tabsAlign } = this.dialect;
    const hasDecimalComma = decimalMark
      ? decimalMark === ','
      : fields.some((field, at) => isNumberAt(row, at) && field.includes(','));
    if (separator === 'mixed' || separator === ', ') return null;
    if ((separator === ',' && hasDecimalComma) || (separator === ' ' && quoted.length > 0)) return null;

    const isPadded = separator !== ' ' && PADDING.test(text);
    // On a line without a point, `1, 2,5, 3` has a decimal comma.
    const fraction = `(?:${hasDecimalComma ? ',' : '\\.'}\\d+)${isPadded && separator === ',' ? '' : '?'}`;
    const exponent = /\de/i.test(text) ? '(?:[eE][-+]?0?\\d\\d?)?' : '';
    const pad = isPadded ? ' *' : '';
    const cells = fieldPatterns(row, layout, `[-+]?\\d{1,20}${fraction}${exponent}`).map((field, at) =>
      quoted.includes(at) ? `"${field}"` : pad + field + pad,
    );
    const blank = tabsAlign ? '[ \\t]' : ' ';
    const line =
      separator === ' '
        ? `(?!${SDR_RECORD.source})${blank}*${cells.join(`${blank}+`)}${blank}*`
        : cells.join(`[${separator}]`);
    const source = `(?:${line}${lineEnd}){1,${LINES_A_MATCH}}`;
    const lines = this.compiled.get(source) ?? new RegExp(source, 'ym');
    this.compiled.set(source, lines);
    return { lines, row, layout, hasDecimalComma, tabsAlign, isPadded, lineEnd };
  }
}
