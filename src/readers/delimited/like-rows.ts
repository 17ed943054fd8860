import type { LineCursor } from '../lines';
import { numberBetween } from '../number-between';
import { parseField } from '../parse-number';
import type { PointCollector } from '../point-collector';
import type { DecimalMark } from '../reading';
import { BLANKS, type Separator } from './fields';
import type { Layout } from './layout';
import { LONGEST_LINE } from './sample';

const [ZERO, SEMICOLON, EQUALS, TILDE] = [...'0;=~'].map((character) => character.charCodeAt(0));
const ROWS_A_STEP = 4000;
const { floor } = Math;

/** The shape of the row that was read last, which the next ones most likely share. */
export interface RowShape {
  readonly separator: Separator;
  /** Split at runs of blanks, which is slower than at single spaces. */
  readonly isAligned: boolean;
  /** Some fields stand in quotes. */
  readonly isQuoted: boolean;
  readonly width: number;
  readonly layout: Layout;
  /** The layout applies only where two more numbers follow the coordinates, as in a scan. */
  readonly isScan: boolean;
  readonly decimalMark: DecimalMark | undefined;
}

/** Notes where each field lies, counting from `base`; false if the line has more or fewer. */
function cut(line: string, separator: string, base: number, starts: number[], ends: number[]): boolean {
  const last = starts.length - 1;
  let start = 0;
  for (let at = 0; at < last; at++) {
    const end = line.indexOf(separator, start);
    if (end < 0) return false;
    starts[at] = base + start;
    ends[at] = base + end;
    start = end + 1;
  }
  starts[last] = base + start;
  ends[last] = base + line.length;
  return line.indexOf(separator, start) < 0;
}

/** Moves the bounds inside plain quotes; false if a quote is anything more. */
function unquote(line: string, base: number, starts: number[], ends: number[]): boolean {
  let quote = line.indexOf('"');
  for (let at = 0; at < starts.length && quote >= 0; at++) {
    if (base + quote >= ends[at]) continue;
    const closing = line.indexOf('"', quote + 1);
    if (base + quote !== starts[at]++ || base + closing !== --ends[at]) return false;
    quote = line.indexOf('"', closing + 1);
  }
  return true;
}

/**
 * The fast path: reads a batch of lines while they have exactly this shape and nothing that needs
 * judgement, and returns the next line, or null at the end. Hermes interprets this loop, so its checks
 * are written in line.
 */
export function readLikeRows(cursor: LineCursor, collector: PointCollector, shape: RowShape): string | null {
  const { separator, isAligned, isQuoted, width, isScan, decimalMark } = shape;
  const { label: labelAt, x: xAt, y: yAt, z: zAt, code: codeAt, ring: ringAt } = shape.layout;
  const { radialOffset: radialAt, normalOffset: normalAt } = shape.layout;
  const hasCode = codeAt >= 0 && codeAt < width;
  const hasExtras = hasCode || ringAt >= 0 || radialAt >= 0 || normalAt >= 0;
  const mayHideText = width > (labelAt === 0 ? 4 : 3) || zAt < 0 || labelAt > 0;
  const pointIsDecimal = decimalMark !== ',';
  const starts = Array<number>(width).fill(0);
  const ends = [...starts];
  let source = cursor.text;
  const fieldAt = (at: number): string => (at >= 0 && at < width ? source.slice(starts[at], ends[at]) : '');
  const careful = (field: string): number =>
    (separator === ',' ? field.includes(' ') : !decimalMark && field.includes('.') && /\d[, ]\d/.test(field))
      ? NaN
      : parseField(field, decimalMark);

  for (let left = ROWS_A_STEP; ; left--) {
    const base = isAligned ? 0 : cursor.position;
    const line = cursor.next();
    if (line === null || left === 0 || line.length > LONGEST_LINE) return line;
    if (isAligned) source = line.trim().split(BLANKS).join(' ');
    if (!cut(isAligned ? source : line, separator, base, starts, ends)) return line;
    if (isQuoted && !unquote(line, base, starts, ends)) return line;

    let x = pointIsDecimal ? numberBetween(source, starts[xAt], ends[xAt]) : 0;
    let y = pointIsDecimal ? numberBetween(source, starts[yAt], ends[yAt]) : 0;
    let z = pointIsDecimal && zAt >= 0 ? numberBetween(source, starts[zAt], ends[zAt]) : 0;
    // `Number` also makes whole numbers of '' and '0x1F'.
    if (x !== x || x === floor(x)) x = careful(fieldAt(xAt));
    if (y !== y || y === floor(y)) y = careful(fieldAt(yAt));
    if (zAt >= 0 && (z !== z || z === floor(z))) z = careful(fieldAt(zAt));
    if (x !== x || y !== y || z !== z) return line;

    let label = '';
    if (labelAt >= 0) {
      label = source.slice(starts[labelAt], ends[labelAt]);
      // Blanks, quotes, `#` and the comma sort below the digits; `;` and `=` lie between them and `A`.
      const first = label.charCodeAt(0);
      const last = label.charCodeAt(label.length - 1);
      if (!(first >= ZERO && last >= ZERO) || first === EQUALS || last === SEMICOLON || last > TILDE)
        return line;
    }
    if (mayHideText) {
      if ((!isQuoted && line.includes('"')) || line.includes("'") || fieldAt(0).includes('#')) return line;
      if (isScan && Number.isNaN(careful(fieldAt(3)) + careful(fieldAt(4)))) return line;
    }
    if (!hasExtras) {
      collector.add(cursor.number, line, label, x, y, z, null);
      continue;
    }

    const radialOffset = fieldAt(radialAt) ? careful(fieldAt(radialAt)) : null;
    const normalOffset = fieldAt(normalAt) ? careful(fieldAt(normalAt)) : null;
    if (radialOffset !== radialOffset || normalOffset !== normalOffset) return line;
    const point = collector.add(cursor.number, line, label, x, y, z, fieldAt(ringAt).trim() || null);
    if (point === null) continue;
    if (hasCode) point.code = fieldAt(codeAt).trim() || null;
    point.radialOffset = radialOffset;
    point.normalOffset = normalOffset;
  }
}
