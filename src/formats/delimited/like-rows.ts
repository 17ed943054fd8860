import type { LineCursor } from '../reading/lines';
import { plainNumber } from '../reading/plain-number';
import type { PointCollector } from '../reading/point-collector';
import type { RowShape } from './row-shape';
import { LONGEST_LINE } from './sample';

/** Whole lines, none of them too long, since each stretch is at most as long as one may be. */
function linesAhead({ text, position }: LineCursor, lineEnd: string, stretches: number): string {
  let end = position;
  for (let left = stretches; left > 0; left--) {
    const last = text.lastIndexOf(lineEnd, end + LONGEST_LINE - lineEnd.length);
    if (last >= end) end = last + lineEnd.length;
  }
  return text.slice(position, end);
}

/**
 * Takes the run of lines that are written like the last point's, and returns false if the next line needs
 * the line rules. One call into the engine checks and cuts them all, which is what makes Hermes quick.
 */
export function readLikeRows(
  cursor: LineCursor,
  collector: PointCollector,
  shape: RowShape,
  stretches: number,
): boolean {
  const { width, isPadded } = shape;
  const { label, x, y, z, code, ring, radialOffset, normalOffset } = shape.places;
  const ahead = linesAhead(cursor, shape.lineEnd, stretches);
  const cells = ahead.split(shape.splitter);
  const rest = cells[cells.length - 2] ?? '';
  const end = cells.length - 1 - (rest ? width : 0);

  const numberOf = plainNumber(shape.hasDecimalComma);
  const above = cursor.number;
  let lines: string[] | undefined;
  const lineText = (): string => (lines ??= ahead.split(shape.lineEnd))[cursor.number - above - 1];
  for (let at = 0; at < end; at += width) {
    const point = collector.add(
      ++cursor.number,
      lineText,
      isPadded ? cells[at + label].trim() : cells[at + label],
      numberOf(cells[at + x]),
      numberOf(cells[at + y]),
      numberOf(cells[at + z]),
      (ring && cells[at + ring].trim()) || null,
    );
    if (point === null) continue;
    if (code) point.code = cells[at + code].trim() || null;
    if (radialOffset) point.radialOffset = numberOf(cells[at + radialOffset]);
    if (normalOffset) point.normalOffset = numberOf(cells[at + normalOffset]);
  }
  cursor.position += ahead.length - rest.length;
  return end > 0;
}
