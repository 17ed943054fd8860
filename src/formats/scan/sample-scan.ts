import { seededRandom } from '../../math/random';
import { MAX_POINTS } from '../../project/project';
import { decodeText } from '../reading/decode';
import { LineCursor } from '../reading/lines';
import { readText } from '../reading/read-points';
import { refuse, type Refusal } from '../reading/reading';
import { recogniseBytes } from '../reading/recognise';
import { lasRecords } from './las';
import { plyHeader } from './ply';
import { fitsIn, type ScanRecords } from './scan-records';

const MAX_SCAN_BYTES = 2 * 1024 ** 3;
const HEAD_BYTES = 1024 * 1024;
const TEXT_HEAD_BYTES = 16_384;
const READS_AT_ONCE = 100;
/** Room for the rest of one line and the whole of the next. */
const TWO_LINES = 512;
const LINE_FEED = 10;

export interface SeekableFile {
  readonly size: number;
  readonly readPart: (start: number, length: number) => Promise<Uint8Array>;
}

/** How to take records from a scan. Its `places` are its records, or the bytes of its lines. */
export interface Scan {
  readonly ok: true;
  /** For text, estimated from the length of the first lines. */
  readonly points: number;
  readonly places: number;
  readonly recordAt: (place: number) => Promise<{ start: number; bytes: Uint8Array } | null>;
  readonly headerFor: ScanRecords['headerFor'];
}

function scanOfRecords(file: SeekableFile, records: ScanRecords): Scan | Refusal {
  const { count, length, headerFor } = records;
  const recordAt: Scan['recordAt'] = async (place) => {
    const start = records.start + place * length;
    const bytes = await file.readPart(start, length);
    return bytes.length === length ? { start, bytes } : null;
  };
  return fitsIn(records, file.size)
    ? { ok: true, points: count, places: count, recordAt, headerFor }
    : refuse('damaged');
}

function scanOfLines(
  file: SeekableFile,
  { start, count, headerFor }: Pick<ScanRecords, 'start' | 'count' | 'headerFor'>,
  isPoint: (fields: readonly string[]) => boolean,
): Scan {
  const recordAt: Scan['recordAt'] = async (place) => {
    const part = await file.readPart(start + place, Math.min(TWO_LINES, file.size - start - place));
    const from = part.indexOf(LINE_FEED) + 1;
    const bytes = part.subarray(from, part.indexOf(LINE_FEED, from) + 1);
    return bytes.length > 0 &&
      isPoint(
        decodeText(bytes)
          .trim()
          .split(/[\s,;|]+/),
      )
      ? { start: start + place + from, bytes }
      : null;
  };
  return { ok: true, points: count, places: file.size - start, recordAt, headerFor };
}

/** A table whose first lines read as points. What stands above them is kept, but for a count of the points. */
function scanOfTable(file: SeekableFile, head: Uint8Array): Scan | Refusal {
  // One character a byte, so that a place in the text is a place in the file.
  const text = decodeText(head.subarray(0, head.lastIndexOf(LINE_FEED, TEXT_HEAD_BYTES) + 1), 'latin1');
  const reading = readText(decodeText(head.subarray(0, text.length)));
  if (!reading.ok)
    return refuse(
      reading.failure === 'looksLikeDegrees'
        ? 'geographic'
        : reading.failure === 'pointCloud' || reading.failure === 'geographic'
          ? reading.failure
          : 'tooLarge',
    );
  const hasPoints = reading.points.length > reading.issues.length || reading.notes.includes('emptyShots');
  if (reading.format !== 'delimited' || !hasPoints || text.includes('\0')) return refuse('tooLarge');

  const cursor = new LineCursor(text);
  let title = '';
  while (cursor.number + 1 < reading.points[0]?.sourceLine) {
    const line = cursor.next() ?? '';
    if (/[^-\d.,;\s]/.test(line)) title += `${line}\n`;
  }
  const start = cursor.position;
  const count = ((file.size - start) * (text.slice(start).split('\n').length - 1)) / (text.length - start);
  const headerFor = (): Uint8Array => Uint8Array.from(title, (letter) => head[text.indexOf(letter)]);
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

/**
 * A small file in the scan's own format, with one record from each equal stretch of it. The place within
 * each stretch is random, as a fixed stride would fall in step with the scan lines.
 * `goOn` hears the share that is done, and ends the work with null by returning false.
 */
export async function sampleScan(
  { places, recordAt, headerFor }: Scan,
  goOn: (share: number) => boolean | Promise<boolean> = () => true,
): Promise<Uint8Array | null> {
  const random = seededRandom(places);
  const wanted = Math.min(MAX_POINTS, places);
  const records = new Map<number, Uint8Array>();
  for (let done = 0; done < wanted; done += READS_AT_ONCE) {
    if (!(await goOn(done / wanted))) return null;
    const reads = Array.from({ length: Math.min(READS_AT_ONCE, wanted - done) }, (_, at) =>
      recordAt(Math.floor(((done + at + random()) * places) / wanted)),
    );
    for (const record of await Promise.all(reads)) if (record) records.set(record.start, record.bytes);
  }
  const pieces = [headerFor(records.size), ...records.values()];
  const sample = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0));
  let filled = 0;
  for (const piece of pieces) {
    sample.set(piece, filled);
    filled += piece.length;
  }
  return sample;
}
