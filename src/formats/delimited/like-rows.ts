import type { LineCursor } from '../reading/lines';
import { numberBetween } from '../reading/number-between';
import type { PointCollector } from '../reading/point-collector';
import type { RowShape } from './row-shape';
import { LONGEST_LINE } from './sample';

const SPACE = 32;
/** In characters. */
const LONGEST_RUN = 16_000;

/**
 * The fast path: reads a run of lines of this shape, and returns false if the next line needs the line
 * rules. The shape has passed each line, so the loop only cuts it up.
 */
export function readLikeRows(cursor: LineCursor, collector: PointCollector, shape: RowShape): boolean {
  const { lines, layout, hasDecimalComma, tabsAlign, isPadded, lineEnd } = shape;
  const { separator, fields, quoted } = shape.row;
  const { text, position } = cursor;
  lines.lastIndex = 0;
  if (!lines.test(text.slice(position, position + LONGEST_RUN))) return false;
  const stop = position + lines.lastIndex;

  const isSpaced = separator === ' ';
  // The same lines, character for character, with decimal points and plain spaces; it starts at `base`.
  let plain = text;
  let base = 0;
  if (hasDecimalComma || tabsAlign) {
    base = position;
    plain = text.slice(base, stop).replaceAll(',', '.');
    if (tabsAlign) plain = plain.replaceAll('\t', ' ');
  }

  const { x: xAt, y: yAt, label, z, code, ring, radialOffset, normalOffset } = layout;
  const [codeAt, ringAt] = [code, ring].map((at) => (at < fields.length ? at : -1));
  const [labelAt, zAt, radialAt, normalAt] = [label, z, radialOffset, normalOffset].map((at) =>
    fields[at] ? at : -1,
  );
  const last = fields.length - 1;
  const starts = fields.map(() => 0);
  const ends = fields.map(() => 0);
  const closer = lineEnd[0];
  const lineText = (): string => text.slice(cursor.position, text.indexOf(closer, cursor.position));

  while (cursor.position < stop) {
    const from = cursor.position - base;
    let end = from - 1;
    for (let at = 0; at <= last; at++) {
      let start = end + 1;
      if (isSpaced) while (plain.charCodeAt(start) === SPACE) start++;
      starts[at] = start;
      ends[at] = end = plain.indexOf(at === last ? closer : separator, start);
    }
    if (end - from > LONGEST_LINE) return false;
    for (let each = 0; each < quoted.length; each++) {
      starts[quoted[each]]++;
      ends[quoted[each]]--;
    }

    const id = labelAt < 0 ? '' : text.slice(base + starts[labelAt], base + ends[labelAt]);
    const point = collector.add(
      ++cursor.number,
      lineText,
      isPadded || labelAt === last ? id.trim() : id,
      numberBetween(plain, starts[xAt], ends[xAt]),
      numberBetween(plain, starts[yAt], ends[yAt]),
      zAt < 0 ? 0 : numberBetween(plain, starts[zAt], ends[zAt]),
      ringAt < 0 ? null : text.slice(base + starts[ringAt], base + ends[ringAt]).trim() || null,
    );
    cursor.position = base + end + lineEnd.length;
    if (point === null) continue;
    if (codeAt >= 0) point.code = text.slice(base + starts[codeAt], base + ends[codeAt]).trim() || null;
    if (radialAt >= 0) point.radialOffset = numberBetween(plain, starts[radialAt], ends[radialAt]);
    if (normalAt >= 0) point.normalOffset = numberBetween(plain, starts[normalAt], ends[normalAt]);
  }
  return true;
}
