import type { ColumnRole } from '../reading/reading';
import { areDistinct, countsUp, hasDecimals, looksLikeIds, numbersIn } from './column-kinds';
import type { Doubt } from './doubt';
import { isNumberAt, type Row } from './row';

/** With this many fields and no header, one row no longer shows where its coordinates are. */
export const WIDE = 5;

const LAST_START = 7;
const HIGHEST_GROUND = 30_000;

export interface WideLayout {
  readonly start: number;
  readonly columns: readonly ColumnRole[];
  readonly doubt: Doubt | null;
}

function columnsAround(rows: readonly Row[], start: number): ColumnRole[] {
  const textsIn = (column: number): string[] => rows.map((row) => row.fields[column] ?? '').filter(Boolean);
  const columns = Array.from({ length: start }, (): ColumnRole => '-');
  const [first, second] = columns.map((_, column) => column).filter((column) => textsIn(column).length > 0);
  if (first !== undefined) columns[first] = 'P';
  if (second !== undefined) {
    const ids = textsIn(second);
    const secondIsId = ids.length === rows.length && (areDistinct(ids) || countsUp(ids));
    if (secondIsId && !areDistinct(textsIn(first))) {
      columns[first] = numbersIn(rows, first).length === rows.length ? 'R' : 'D';
      columns[second] = 'P';
    } else if (!hasDecimals(numbersIn(rows, second))) columns[second] = 'D';
  }
  const after = numbersIn(rows, start + 3);
  const isMeasure =
    after.length === rows.length &&
    (start === 0 || after.filter((text) => hasDecimals([text])).length * 2 > rows.length);
  return [...columns, 'X', 'Y', 'Z', isMeasure || columns.includes('D') ? '-' : 'D'];
}

/** The columns at which most rows have three numbers side by side. */
function possibleStarts(rows: readonly Row[]): number[] {
  const support = Array.from(
    { length: LAST_START + 1 },
    (_, at) => rows.filter((row) => [0, 1, 2].every((step) => isNumberAt(row, at + step))).length,
  );
  const most = Math.max(...support);
  const starts = support.flatMap((count, at) => (count > 0 && count >= 0.75 * most ? [at] : []));
  // Rows short of a height must not make the ID a coordinate: `11;x;y;z;` among `12;x;y;;`.
  return starts.length === 1 && starts[0] === 0 && support[1] > 0 && looksLikeIds(rows, 0) ? [0, 1] : starts;
}

/** The start to take, and another that the user should be asked about. */
function chooseStart(rows: readonly Row[], starts: readonly number[]): [number, number?] {
  const [first] = starts;
  const next = starts.includes(first + 1) ? first + 1 : undefined;
  if (next === undefined) return [first];

  const hasTextId = rows.every((row) => row.fields.slice(0, first).some(Boolean));
  const isMeasured = (column: number): boolean =>
    hasDecimals(numbersIn(rows, column)) && (column > first || hasTextId || !looksLikeIds(rows, column));
  const measured = starts.find((at) => isMeasured(at) && isMeasured(at + 1));
  const afterId = hasTextId || !looksLikeIds(rows, first) ? first : next;

  // Four numbers and then text are an ID and a point, as four numbers alone are.
  if (first === 0 && !starts.includes(2)) return afterId === 1 || measured !== 0 ? [1] : [1, 0];
  if (measured === undefined) return [afterId];
  if (measured <= afterId) {
    // A third value that is no height, with a fourth after it, suggests a chainage before the coordinates.
    const tooHigh = rows.every((row) => Math.abs(row.values[measured + 2]) > HIGHEST_GROUND);
    return tooHigh && starts.includes(measured + 1) && isMeasured(measured + 3)
      ? [measured, measured + 1]
      : [measured];
  }
  // Whole numbers stand before the measured columns: a numeric code, or a coordinate that is round.
  const hasGaps = numbersIn(rows, afterId).length < rows.length;
  return hasGaps || (!hasTextId && isMeasured(measured + 2)) ? [measured] : [afterId, measured];
}

/** Where the coordinates stand in wide rows that share a separator. `isAlone`: the text has no other points. */
export function guessWideLayout(rows: readonly Row[], isAlone: boolean): WideLayout | null {
  const starts = possibleStarts(rows);
  if (starts.length === 0) return null;
  const [start, rival] = chooseStart(rows, starts);
  // One line with words before its numbers is more likely a title or a slip than a layout.
  if (starts[0] >= 2 && rows.length < 2 && !isAlone) return null;

  const columns = columnsAround(rows, start);
  if (rival === undefined) return { start, columns, doubt: null };
  const layouts = [columns, columnsAround(rows, rival)];
  return { start, columns, doubt: { code: 'whichColumns', firstIsLikely: false, layouts } };
}
