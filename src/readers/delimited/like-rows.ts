import type { LineCursor } from '../lines';
import { parseField } from '../parse-number';
import type { PointCollector } from '../point-collector';
import type { DecimalMark } from '../reading';
import { BLANKS, type Separator } from './fields';
import type { Layout } from './layout';
import { LONGEST_LINE } from './sample';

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

/** Refills `fields` from the line, which is quicker than `split`; false if the line has more or fewer. */
function cut(line: string, separator: string, fields: string[]): boolean {
  const last = fields.length - 1;
  let start = 0;
  for (let at = 0; at < last; at++) {
    const end = line.indexOf(separator, start);
    if (end < 0) return false;
    fields[at] = line.slice(start, end);
    start = end + 1;
  }
  fields[last] = line.slice(start);
  return line.indexOf(separator, start) < 0;
}

/** Strips plain quotes in place; false if a quote is anything more. */
function unquote(fields: string[]): boolean {
  for (let at = 0; at < fields.length; at++) {
    const field = fields[at];
    if (field[0] !== '"') {
      if (field.includes('"')) return false;
    } else if (field.indexOf('"', 1) === field.length - 1) fields[at] = field.slice(1, -1);
    else return false;
  }
  return true;
}

/**
 * The fast path: reads lines while they have exactly this shape and nothing that needs judgement,
 * and returns the first line that does, or null at the end. Hermes interprets this loop, so its
 * checks are written in line.
 */
export function readLikeRows(cursor: LineCursor, collector: PointCollector, shape: RowShape): string | null {
  const { separator, isAligned, isQuoted, width, isScan, decimalMark } = shape;
  const { label: labelAt, x: xAt, y: yAt, z: zAt, code: codeAt, ring: ringAt } = shape.layout;
  const { radialOffset: radialAt, normalOffset: normalAt } = shape.layout;
  const hasCode = codeAt >= 0 && codeAt < width;
  const hasExtras = hasCode || ringAt >= 0 || radialAt >= 0 || normalAt >= 0;
  const mayHideText = width > (labelAt === 0 ? 4 : 3) || zAt < 0 || labelAt > 0;
  const careful = (field: string): number =>
    (separator === ',' ? field.includes(' ') : !decimalMark && field.includes('.') && /\d[, ]\d/.test(field))
      ? NaN
      : parseField(field, decimalMark);
  const pointIsDecimal = decimalMark !== ',';
  let fields = Array<string>(width).fill('');

  for (;;) {
    const line = cursor.next();
    if (line === null) return null;
    if (line.length > LONGEST_LINE) return line;
    if (isAligned) fields = line.trim().split(BLANKS);
    if (isAligned ? fields.length !== width : !cut(line, separator, fields)) return line;
    if (isQuoted && !unquote(fields)) return line;

    let x = +fields[xAt];
    let y = +fields[yAt];
    let z = zAt < 0 ? 0 : +fields[zAt];
    if (!(x % 1 && pointIsDecimal)) x = careful(fields[xAt]);
    if (!(y % 1 && pointIsDecimal)) y = careful(fields[yAt]);
    if (!(z % 1 && pointIsDecimal) && zAt >= 0) z = careful(fields[zAt]);
    if (x !== x || y !== y || z !== z) return line;

    let label = '';
    if (labelAt >= 0) {
      label = fields[labelAt];
      // Blanks, quotes, `#` and the comma sort below the digits; `;` and `=` lie between them and `A`.
      const first = label[0];
      const last = label[label.length - 1];
      if (!(first >= '0' && last >= '0') || first === '=' || last === ';' || last > '~') return line;
    }
    if (mayHideText) {
      if ((!isQuoted && line.includes('"')) || line.includes("'") || fields[0].includes('#')) return line;
      if (isScan && Number.isNaN(careful(fields[3]) + careful(fields[4]))) return line;
    }
    if (!hasExtras) {
      collector.add(cursor.number, line, label, x, y, z, null);
      continue;
    }

    const radialOffset = fields[radialAt] ? careful(fields[radialAt]) : null;
    const normalOffset = fields[normalAt] ? careful(fields[normalAt]) : null;
    if (radialOffset !== radialOffset || normalOffset !== normalOffset) return line;
    const ring = (ringAt >= 0 && fields[ringAt]?.trim()) || null;
    const point = collector.add(cursor.number, line, label, x, y, z, ring);
    if (point === null) continue;
    if (hasCode) point.code = fields[codeAt].trim() || null;
    point.radialOffset = radialOffset;
    point.normalOffset = normalOffset;
  }
}
