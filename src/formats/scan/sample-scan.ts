import { sumBy } from '../../math/lists';
import { seededRandom } from '../../math/random';
import { MAX_POINTS } from '../../project/project';
import type { ScanRecords } from './scan-records';

/** Each read costs a browser or a phone about a millisecond, whatever its size, so several records come from each. */
const RECORDS_A_PART = 5;
const STRETCHES = MAX_POINTS / RECORDS_A_PART;
const PART_BYTES = 16_384;
/** Room for the rest of one line and the whole of the next. */
const TWO_LINES = 512;
const READS_AT_ONCE = 20;

export interface SeekableFile {
  readonly size: number;
  readonly readPart: (start: number, length: number) => Promise<Uint8Array>;
}

/** How to take records from a scan. From `start` on, its places are its records, or the bytes of its lines. */
export interface Scan extends Pick<ScanRecords, 'start' | 'headerFor'> {
  readonly ok: true;
  readonly file: SeekableFile;
  /** For text, estimated from the length of the first lines. */
  readonly points: number;
  readonly places: number;
  readonly placeLength: number;
  /** Where the first whole record from a place on starts and ends. */
  readonly recordAt: (part: Uint8Array, at: number) => [from: number, to: number] | null;
}

function joined(pieces: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sumBy(pieces, ({ length }) => length));
  let filled = 0;
  for (const piece of pieces) {
    whole.set(piece, filled);
    filled += piece.length;
  }
  return whole;
}

/**
 * A small file in the scan's own format, with a few records from each equal stretch of it. Their places
 * are random, as a fixed stride would fall in step with the scan lines.
 * `goOn` hears the share that is done, and ends the work with null by returning false.
 */
export async function sampleScan(
  { file, start, places, placeLength, recordAt, headerFor }: Scan,
  goOn: (share: number) => boolean | Promise<boolean> = () => true,
): Promise<Uint8Array | null> {
  const random = seededRandom(places);
  const stretch = places / STRETCHES;
  const span = Math.min(stretch, PART_BYTES / placeLength);

  /** Each record with its place in the file, by which one that is drawn twice is known. */
  async function recordsOf(index: number): Promise<[number, Uint8Array][]> {
    const first = start + Math.floor(index * stretch + random() * (stretch - span)) * placeLength;
    const picks = Array.from({ length: RECORDS_A_PART }, (_, pick) =>
      Math.floor(((pick + random()) * span) / RECORDS_A_PART),
    );
    const end = Math.min(first + Math.ceil(span) * placeLength + TWO_LINES, start + places * placeLength);
    const part = await file.readPart(first, end - first);
    return picks.flatMap((pick) => {
      const record = recordAt(part, pick * placeLength);
      return record ? [[first + record[0], new Uint8Array(part.subarray(...record))]] : [];
    });
  }

  const records = new Map<number, Uint8Array>();
  for (let done = 0; done < STRETCHES; done += READS_AT_ONCE) {
    if (!(await goOn(done / STRETCHES))) return null;
    const found = await Promise.all(Array.from({ length: READS_AT_ONCE }, (_, at) => recordsOf(done + at)));
    for (const [place, record] of found.flat()) records.set(place, record);
  }
  return joined([headerFor(records.size), ...records.values()]);
}
