import type { IssueReason } from '../../project/line-issues';
import type { ColumnRole } from '../reading/reading';
import { areDistinct, countsUp, hasDecimals, looksLikeIds, numbersIn } from './column-kinds';
import type { Doubt } from './doubt';
import { filledWidth, isNumberAt, type Row } from './row';
import { guessWideLayout, WIDE, type WideLayout } from './wide-rows';

const letters = (text: string): readonly ColumnRole[] => [...text] as ColumnRole[];

export const XYZ = letters('XYZD');
export const ID_XYZ = letters('PXYZD');
const XY = letters('XYD');
const ID_XY = letters('PXYD');

/** `ID,1,2,3,"4"`: the quotes mark the last field as a code, whatever it holds. */
const hasQuotedCode = (row: Row): boolean =>
  row.fields.length === WIDE &&
  row.quoted.includes(4) &&
  [1, 2, 3].every((column) => isNumberAt(row, column) && !row.quoted.includes(column));

const isWide = (row: Row): boolean => row.fields.length >= WIDE && !hasQuotedCode(row);

const isMonotonic = (values: readonly number[]): boolean =>
  [1, -1].some((sign) => values.every((value, at) => at === 0 || sign * (value - values[at - 1]) >= 0));

/** After two numbers, a later number or text such as `5.120m` is a height gone wrong, and not a code. */
function hasUnreadHeight({ fields, values, start }: Row): boolean {
  return /\d[.,]\d/.test(fields[start + 2] ?? '') || values.slice(start + 2).some(Number.isFinite);
}

/** Reads rows that have no header over them: each by the line rules, or as the wide rows like it stand. */
export class BareRows {
  private readonly sample: readonly Row[];
  private readonly wideLayouts = new Map<Row['separator'], WideLayout | null>();

  constructor(sample: readonly Row[]) {
    this.sample = sample.filter((row) => row.run >= 3);
  }

  wideLayoutOf(row: Row): WideLayout | null {
    if (!isWide(row)) return null;
    if (!this.wideLayouts.has(row.separator)) {
      const like = this.sample.filter((each) => each.separator === row.separator && isWide(each));
      // A row that is still being typed must not outvote the finished ones, nor a few plain ones the rest.
      const finished = like.filter(({ fields }) =>
        fields.slice(WIDE - 1).some((field) => /[^-+.]/.test(field)),
      );
      const open = finished.filter((each) => each.start + each.run !== 4 || each.start > 1);
      const voters = open.length * 2 >= finished.length ? open : finished;
      const rows = [voters, like].find((some) => some.length > 0) ?? [row];
      if (like.length === 0 && row.run < 3) return null;
      this.wideLayouts.set(row.separator, guessWideLayout(rows, like.length === this.sample.length));
    }
    const layout = this.wideLayouts.get(row.separator) ?? null;
    if (layout === null) return null;

    const hasTextId = row.start === 1 && row.run >= 3 && row.fields[0] !== '';
    if (layout.start >= 2) return hasTextId && row.run === 3 && row.fields[4] !== '' ? null : layout;
    if (layout.start === 0) return row.run >= WIDE ? layout : null;
    return row.start === 0 && row.run === 3 ? null : layout;
  }

  columnsOf(row: Row): readonly ColumnRole[] | null {
    if (hasQuotedCode(row)) return ID_XYZ;
    const wide = this.wideLayoutOf(row);
    if (wide) return wide.columns;

    const { fields, start, run } = row;
    const indent = fields.findIndex(Boolean);
    if (run < 2 || start > indent + 1) return null;
    const hasId = start > indent || run > 3;
    if (run === 2 && hasUnreadHeight(row)) return null;
    const columns = run === 2 ? (hasId ? ID_XY : XY) : hasId ? ID_XYZ : XYZ;
    return indent === 0 ? columns : [...letters('-'.repeat(indent)), ...columns];
  }

  /** Whether the rows like this one, the first point's, could as well be read another way. */
  doubtAbout(first: Row): Doubt | null {
    const wide = this.wideLayoutOf(first);
    if (wide) return wide.doubt;
    const { start, run } = first;
    const rows = this.sample.filter((row) => row.start === start && row.run === run);
    if (rows.length < 3 || rows.length * 2 <= this.sample.length) return null;

    if (start === 0 && run === 4 && !looksLikeIds(rows, 0)) {
      return { code: 'fourthColumn', firstIsLikely: false, layouts: [letters('PXYZ'), letters('XYZ-')] };
    }
    // In `TK 1`, `TK 2` and so on, the word alone is no ID.
    const hasPrefix = start === 1 && first.fields[0] !== '' && !areDistinct(rows.map((row) => row.fields[0]));
    if (run !== 3 || (start > 0 && !hasPrefix)) return null;
    const ids = numbersIn(rows, start);
    const plan = [start + 1, start + 2];
    const end = start + 3;
    const column = (at: number): number[] => rows.map((row) => row.values[at]);
    const rises = ids.length >= 6 && new Set(ids).size === ids.length && isMonotonic(column(start));
    const isNumbered =
      ids.every((id) => /^0*[1-9]\d*$/.test(id)) &&
      (countsUp(ids) || rises || (first.fields.length > end && areDistinct(ids)));
    const isPlan = plan.every((at) => hasDecimals(numbersIn(rows, at)));
    if (!isNumbered || !isPlan || plan.every((at) => isMonotonic(column(at)))) return null;
    const gap = first.fields[end] === '' ? '-' : '';
    const code = rows.some((row) => filledWidth(row.fields) > end) ? `${gap}D` : '';
    const layouts = (hasPrefix ? ['PXYZ', '-PXY'] : ['XYZ', 'PXY']).map((roles) => letters(roles + code));
    return { code: 'firstColumn', firstIsLikely: false, layouts };
  }
}

/** Why a row without a layout is not a point. */
export function faultOf(row: Row): IssueReason {
  const fields = row.fields.slice(0, 4);
  if (fields.some((field, at) => at > 0 && field !== '' && !isNumberAt(row, at))) return 'notNumber';
  return fields.length >= 3 && fields.includes('') ? 'missingValue' : 'tooFewValues';
}
