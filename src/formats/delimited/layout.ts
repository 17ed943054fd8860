import type { AxisOrder } from '../../project/axis-order';
import type { IssueReason } from '../../project/line-issues';
import type { ColumnRole } from '../reading/reading';
import { filledWidth, isNumberAt, type Row } from './row';

/** Where each value stands in a row; -1 where it has no column. */
export interface Layout {
  readonly columns: readonly ColumnRole[];
  readonly label: number;
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly code: number;
  readonly ring: number;
  readonly radialOffset: number;
  readonly normalOffset: number;
}

export function axisOrderOf(columns: readonly ColumnRole[]): AxisOrder | null {
  if (!columns.includes('N')) return null;
  return columns.indexOf('N') < columns.indexOf('E') ? 'northFirst' : 'eastFirst';
}

/** X and Y are the first and second coordinate, so they follow `order`; N and E say what they are. */
export function toLayout(columns: readonly ColumnRole[], order: AxisOrder | undefined): Layout {
  const at = (role: ColumnRole): number => columns.indexOf(role);
  const [east, north]: ColumnRole[] =
    at('N') >= 0 ? ['E', 'N'] : order === 'northFirst' ? ['Y', 'X'] : ['X', 'Y'];
  return {
    columns,
    label: at('P'),
    x: at(east),
    y: at(north),
    z: at('Z'),
    code: at('D'),
    ring: at('R'),
    radialOffset: at('O'),
    normalOffset: at('A'),
  };
}

const isBlankAt = (row: Row, column: number): boolean => !row.fields[column];

export const lacksHeight = (row: Row, layout: Layout): boolean => isBlankAt(row, layout.z);

/** Why the row is not a point in this layout, a missing height aside. */
export function faultIn(row: Row, layout: Layout): IssueReason | null {
  const { x, y, z, radialOffset, normalOffset } = layout;
  if ([x, y, z, radialOffset, normalOffset].some((at) => !isBlankAt(row, at) && !isNumberAt(row, at))) {
    return 'notNumber';
  }
  if (isNumberAt(row, x) && isNumberAt(row, y)) return null;
  return Math.max(x, y) < row.fields.length ? 'missingValue' : 'tooFewValues';
}

/** Unquoted thousands marks or decimal commas have cut the coordinates into more fields than the header has. */
export function isTorn(row: Row, { columns, x, y, z }: Layout): boolean {
  const surplus = filledWidth(row.fields) - columns.length;
  if (surplus <= 0 || (row.separator !== ',' && row.separator !== ' ')) return false;
  const isWhole = (at: number): boolean => /^-?\d+$/.test(row.fields[at] ?? '');
  const isCut = (at: number): boolean => isWhole(at) && /^\d{3}([.,]|$)/.test(row.fields[at + 1] ?? '');
  const isAllWhole = row.separator === ',' && surplus >= 2 && [x, y, Math.max(x, y, z) + 1].every(isWhole);
  return isAllWhole || [x, y, z].some(isCut);
}

/** Between spaces, a code of several words is one value: the last column takes the rest of the line. */
export function joinWordsOfCode(row: Row, { columns, code, label }: Layout): Row {
  const surplus = row.fields.length - columns.length;
  const at = code >= 0 ? code : label;
  if (surplus <= 0 || at < 0 || (row.separator !== ' ' && row.separator !== 'mixed')) return row;
  const isLast = at === columns.length - 1;
  const words = row.fields.slice(at, at + surplus + 1);
  if (!isLast && words.slice(1).some((_, step) => isNumberAt(row, at + 1 + step))) return row;
  const end = at + surplus + 1;
  return {
    ...row,
    fields: [...row.fields.slice(0, at), words.join(' '), ...row.fields.slice(end)],
    values: [...row.values.slice(0, at), NaN, ...row.values.slice(end)],
  };
}
