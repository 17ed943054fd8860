import { BATCH, type Steps } from '../../math/steps';
import type { Vec } from '../../math/vector';
import type { StatedUnit } from '../reading/file-unit';
import { looksLikeDegrees } from '../reading/looks-like-degrees';
import { FEWEST_IN_SCAN } from '../reading/point-collector';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords } from '../reading/records';

/** Where the records of a binary scan lie, all of one length. */
export interface ScanRecords {
  readonly format: 'las' | 'ply';
  readonly start: number;
  readonly count: number;
  readonly length: number;
  /** Null for a record that is marked as deleted. */
  readonly pointAt: (view: DataView, offset: number) => Vec | null;
  /** The bytes before the records, for a file that holds only so many of them. */
  readonly headerFor: (count: number) => Uint8Array;
  readonly units?: { readonly plan?: StatedUnit; readonly height?: StatedUnit };
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const fitsIn = ({ start, count, length }: ScanRecords, size: number): boolean =>
  start + count * length <= size;

export function* readScanRecords(
  bytes: Uint8Array,
  records: ScanRecords,
  options: ReadOptions,
): Steps<Reading> {
  const { start, count, length, pointAt, units } = records;
  if (!fitsIn(records, bytes.length)) return refuse('damaged');
  if (count === 0) return refuse('noPoints');
  const view = viewOf(bytes);
  const result = yield* readRecords(options, function* (pass) {
    const plan = units?.plan ? pass.fileUnit.adopt(units.plan) : 1;
    const height = units?.plan && units.height ? pass.fileUnit.adopt(units.height) : plan;
    pass.axisOrder = 'eastFirst';
    const readBatch = (first: number): void => {
      for (let at = first; at < Math.min(count, first + BATCH); at++) {
        const point = pointAt(view, start + at * length);
        if (!point) continue;
        if (count >= FEWEST_IN_SCAN && point.x === 0 && point.y === 0 && point.z === 0)
          pass.notes.add('emptyShots');
        else
          pass.add(at + 1, '', {
            label: '',
            east: point.x * plan,
            north: point.y * plan,
            height: point.z * height,
            code: '',
          });
      }
    };
    for (let first = 0; first < count; first += BATCH) yield readBatch(first);
  });
  const reading = result.finish(records.format);
  return looksLikeDegrees(reading.points) ? refuse('geographic') : reading;
}
