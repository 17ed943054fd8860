import { decodeText } from '../reading/decode';
import { LineCursor } from '../reading/lines';
import { readText } from '../reading/read-points';
import { refuse, type ReadFailure, type Refusal } from '../reading/reading';
import { recogniseBytes } from '../reading/recognise';
import { lasRecords } from './las';
import { plyHeader } from './ply';
import type { Scan, SeekableFile } from './sample-scan';
import { fitsIn, type ScanRecords } from './scan-records';

const MAX_SCAN_BYTES = 2 * 1024 ** 3;
const HEAD_BYTES = 1024 * 1024;
const TEXT_HEAD_BYTES = 16_384;
const LINE_FEED = 10;
/** Faults that a smaller export would still have. */
const WORSE_THAN_SIZE: Partial<Record<ReadFailure, ReadFailure>> = {
  pointCloud: 'pointCloud',
  geographic: 'geographic',
  looksLikeDegrees: 'geographic',
};

function scanOfRecords(file: SeekableFile, records: ScanRecords): Scan | Refusal {
  if (!fitsIn(records, file.size)) return refuse('damaged');
  const { start, count, length, headerFor } = records;
  const recordAt: Scan['recordAt'] = (part, at) => (at + length <= part.length ? [at, at + length] : null);
  return { ok: true, file, points: count, start, places: count, placeLength: length, recordAt, headerFor };
}

function scanOfLines(
  file: SeekableFile,
  { start, count, headerFor }: Pick<ScanRecords, 'start' | 'count' | 'headerFor'>,
  isPoint: (fields: readonly string[]) => boolean,
): Scan {
  const recordAt: Scan['recordAt'] = (part, at) => {
    const from = part.indexOf(LINE_FEED, at) + 1;
    const to = from && part.indexOf(LINE_FEED, from) + 1;
    const line = decodeText(part.subarray(from, to)).trim();
    return isPoint(line.split(/[\s,;|]+/)) ? [from, to] : null;
  };
  const places = file.size - start;
  return { ok: true, file, points: count, start, places, placeLength: 1, recordAt, headerFor };
}

/** A table whose first lines read as points. What stands above them is kept, but for a count of the points. */
function scanOfTable(file: SeekableFile, head: Uint8Array): Scan | Refusal {
  // One character a byte, so that a place in the text is a place in the file.
  const text = decodeText(head.subarray(0, head.lastIndexOf(LINE_FEED, TEXT_HEAD_BYTES) + 1), 'latin1');
  const reading = readText(decodeText(head.subarray(0, text.length)));
  if (!reading.ok) return refuse(WORSE_THAN_SIZE[reading.failure] ?? 'tooLarge');
  const hasPoints = reading.points.length > reading.issues.length || reading.notes.includes('emptyShots');
  if (reading.format !== 'delimited' || !hasPoints || text.includes('\0')) return refuse('tooLarge');

  const cursor = new LineCursor(text);
  const title: number[] = [];
  while (cursor.number + 1 < reading.points[0]?.sourceLine) {
    const from = cursor.position;
    if (/[^-\d.,;\s]/.test(cursor.next() ?? '')) title.push(...head.subarray(from, cursor.position));
  }
  const start = cursor.position;
  const count = ((file.size - start) * (text.slice(start).split('\n').length - 1)) / (text.length - start);
  const headerFor = (): Uint8Array => Uint8Array.from(title);
  return scanOfLines(file, { start, count, headerFor }, (fields) => fields.length > 1);
}

/** Looks at the start of a file that is too large to read whole. It refuses all but LAS, PLY and tables of points. */
export async function openScan(file: SeekableFile): Promise<Scan | Refusal> {
  if (file.size > MAX_SCAN_BYTES) return refuse('scanTooLarge');
  const head = await file.readPart(0, Math.min(HEAD_BYTES, file.size));
  const kind = recogniseBytes(head);
  if (!kind) return scanOfTable(file, head);
  if ('failure' in kind) return refuse(kind.failure === 'pointCloud' ? kind.failure : 'tooLarge');
  if (kind.format === 'xlsx') return refuse('tooLarge');

  const header = kind.format === 'las' ? lasRecords(head) : plyHeader(head);
  if (typeof header === 'string') return refuse(header);
  if ('pointAt' in header) return scanOfRecords(file, header);
  if (header.records) return scanOfRecords(file, header.records);
  const isFace = (fields: readonly string[]): boolean =>
    header.hasFaces && fields[0] === `${fields.length - 1}`;
  return scanOfLines(file, header, (fields) => fields.length === header.properties && !isFace(fields));
}
