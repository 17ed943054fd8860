import type { Steps } from '../../math/steps';
import { splitFields } from '../delimited/fields';
import { eachLine } from '../reading/lines';
import { parseField } from '../reading/parse-number';
import { refuse, type Reading, type ReadOptions } from '../reading/reading';
import { readRecords, type RecordPass } from '../reading/records';

/** A spreadsheet may have saved the file with quotes or another separator. */
const POINT_RECORD = /^\s*"?A01"? *([,;\t])/;
const FIELDS_TO_HEIGHT = 6;

function readLine(pass: RecordPass, line: string, number: number, isOpenEnded: boolean): void {
  const separator = POINT_RECORD.exec(line)?.[1];
  if (separator !== ',' && separator !== ';' && separator !== '\t') return;
  const { fields } = splitFields(line, separator);
  if (isOpenEnded && fields.length <= FIELDS_TO_HEIGHT) return pass.collector.skip(number, line, 'cutShort');
  const [north, east, height] = [3, 4, 5].map((at) => (fields[at] ? parseField(fields[at]) : null));
  pass.add(number, line, { label: fields[2] || fields[1], east, north, height, code: '' });
}

/** Japan's SIMA: `A01,number,name,north,east,height,`. Its other records hold parcels, routes and observations. */
export function* readSima(text: string, options: ReadOptions): Steps<Reading> {
  const result = yield* readRecords(options, (pass) => {
    pass.fileUnit.adopt('m');
    return eachLine(text, (line, number, isOpenEnded) => readLine(pass, line, number, isOpenEnded));
  });
  return result.collector.found + result.collector.skipped > 0 ? result.finish('sima') : refuse('noPoints');
}
