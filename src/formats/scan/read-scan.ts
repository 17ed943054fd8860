import { BATCH, type Steps } from '../../math/steps';
import type { Vec } from '../../math/vector';
import { decodeText } from '../reading/decode';
import { eachLine } from '../reading/lines';
import { unlessInDegrees } from '../reading/looks-like-degrees';
import { decimalsAtEnd, parseField } from '../reading/parse-number';
import { FEWEST_IN_SCAN, type PointCollector } from '../reading/point-collector';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords } from '../reading/records';
import { lasRecords } from './las';
import { plyHeader, type PlyHeader } from './ply';
import { fitsIn, viewOf, type ScanRecords } from './scan-records';

/** `walk` goes through the scan's records, perhaps more than once. */
function* readScan(
  { format, count, units }: Pick<ScanRecords, 'format' | 'count' | 'units'>,
  options: ReadOptions,
  walk: (add: (line: number, text: string, point: Vec) => void, collector: PointCollector) => Steps<void>,
): Steps<Reading> {
  if (count === 0) return refuse('noPoints');
  const result = yield* readRecords(options, (pass) => {
    const plan = units?.plan ? pass.fileUnit.adopt(units.plan) : 1;
    const height = units?.plan && units.height ? pass.fileUnit.adopt(units.height) : plan;
    pass.axisOrder = 'eastFirst';
    return walk((line, text, { x, y, z }) => {
      if (count >= FEWEST_IN_SCAN && x === 0 && y === 0 && z === 0) pass.notes.add('emptyShots');
      else pass.add(line, text, { label: '', east: x * plan, north: y * plan, height: z * height, code: '' });
    }, pass.collector);
  });
  return unlessInDegrees(result.finish(format));
}

function* readBinary(bytes: Uint8Array, records: ScanRecords, options: ReadOptions): Steps<Reading> {
  if (!fitsIn(records, bytes.length)) return refuse('damaged');
  const { start, count, length, pointAt } = records;
  const view = viewOf(bytes);
  return yield* readScan(records, options, function* (add) {
    const readBatch = (first: number): void => {
      for (let at = first; at < Math.min(count, first + BATCH); at++) {
        const point = pointAt(view, start + at * length);
        if (point) add(at + 1, '', point);
      }
    };
    for (let first = 0; first < count; first += BATCH) yield readBatch(first);
  });
}

function* readPlyText(text: string, header: PlyHeader, options: ReadOptions): Steps<Reading> {
  let missing = 0;
  const reading = yield* readScan(header, options, (add, collector) => {
    /** The vertex before; null in the header. */
    let last: string | null = null;
    missing = header.count;
    return eachLine(text, (line, number, isOpenEnded) => {
      if (last === null) last = line.startsWith('end_header') ? '' : null;
      else if (missing > 0 && line.trim() !== '') {
        const fields = line.trim().split(/\s+/);
        const [x, y, z] = header.columns.map((at) => parseField(fields[at] ?? ''));
        if (isOpenEnded && decimalsAtEnd(line) < decimalsAtEnd(last))
          collector.skip(number, line, 'cutShort');
        else if (fields.length !== header.properties) collector.skip(number, line, 'notNumber');
        else add(number, line, { x, y, z });
        last = line;
        missing--;
      }
    });
  });
  return missing > 0 ? refuse('damaged') : reading;
}

export function* readLas(bytes: Uint8Array, options: ReadOptions): Steps<Reading> {
  const records = lasRecords(bytes);
  return typeof records === 'string' ? refuse(records) : yield* readBinary(bytes, records, options);
}

export function* readPly(bytes: Uint8Array, options: ReadOptions): Steps<Reading> {
  const header = plyHeader(bytes);
  if (typeof header === 'string') return refuse(header);
  const { records } = header;
  return yield* records
    ? readBinary(bytes, records, options)
    : readPlyText(decodeText(bytes), header, options);
}
