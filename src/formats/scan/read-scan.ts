import type { Steps } from '../../math/steps';
import { decodeText } from '../reading/decode';
import { eachLine } from '../reading/lines';
import { decimalsAtEnd, parseField } from '../reading/parse-number';
import { FEWEST_IN_SCAN } from '../reading/point-collector';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords } from '../reading/records';
import { lasRecords } from './las';
import { plyHeader } from './ply';
import { readScanRecords } from './scan-records';

export function* readLas(bytes: Uint8Array, options: ReadOptions): Steps<Reading> {
  const records = lasRecords(bytes);
  return typeof records === 'string' ? refuse(records) : yield* readScanRecords(bytes, records, options);
}

export function* readPly(bytes: Uint8Array, options: ReadOptions): Steps<Reading> {
  const header = plyHeader(bytes);
  if (typeof header === 'string') return refuse(header);
  if (header.records) return yield* readScanRecords(bytes, header.records, options);

  let missing = 0;
  const result = yield* readRecords(options, (pass) => {
    let last: string | null = null;
    missing = header.count;
    pass.axisOrder = 'eastFirst';
    return eachLine(decodeText(bytes), (line, number, isOpenEnded) => {
      if (last === null) last = line.startsWith('end_header') ? '' : null;
      else if (missing > 0 && line.trim() !== '') {
        const fields = line.trim().split(/\s+/);
        const [east, north, height] = header.columns.map((at) => parseField(fields[at] ?? ''));
        if (isOpenEnded && decimalsAtEnd(line) < decimalsAtEnd(last))
          pass.collector.skip(number, line, 'cutShort');
        else if (fields.length !== header.properties) pass.collector.skip(number, line, 'notNumber');
        else if (header.count >= FEWEST_IN_SCAN && east === 0 && north === 0 && height === 0)
          pass.notes.add('emptyShots');
        else pass.add(number, line, { label: '', east, north, height, code: '' });
        last = line;
        missing--;
      }
    });
  });
  return missing > 0 ? refuse('damaged') : header.count === 0 ? refuse('noPoints') : result.finish('ply');
}
