import type { LineCursor } from '../reading/lines';
import type { PointCollector } from '../reading/point-collector';
import type { RowShape } from './row-shape';
import { LONGEST_LINE } from './sample';

/**
 * Takes the run of lines that are written like the last point's, and returns false if the next line needs
 * the line rules. One call into the engine checks and cuts them all, which is what makes Hermes quick.
 */
export function readLikeRows(cursor: LineCursor, collector: PointCollector, shape: RowShape): boolean {
  const { width, isPadded } = shape;
  const { label, x, y, z, code, ring, radialOffset, normalOffset } = shape.places;
  // So short, that no line in it can be too long.
  const ahead = cursor.text.slice(cursor.position, cursor.position + LONGEST_LINE);
  const cells = ahead.split(shape.splitter);
  const rest = cells[cells.length - 2] ?? '';
  const end = cells.length - 1 - (rest ? width : 0);

  if (shape.hasDecimalComma)
    for (const place of [x, y, z, radialOffset, normalOffset].filter(Boolean))
      for (let at = place; at < end; at += width) cells[at] = cells[at].replace(',', '.');

  const above = cursor.number;
  let lines: string[] | undefined;
  const lineText = (): string => (lines ??= ahead.split(shape.lineEnd))[cursor.number - above - 1];
  for (let at = 0; at < end; at += width) {
    const point = collector.add(
      ++cursor.number,
      lineText,
      isPadded ? cells[at + label].trim() : cells[at + label],
      +cells[at + x],
      +cells[at + y],
      +cells[at + z],
      (ring && cells[at + ring].trim()) || null,
    );
    if (point === null) continue;
    if (code) point.code = cells[at + code].trim() || null;
    if (radialOffset) point.radialOffset = +cells[at + radialOffset];
    if (normalOffset) point.normalOffset = +cells[at + normalOffset];
  }
  cursor.position += ahead.length - rest.length;
  return end > 0;
}
