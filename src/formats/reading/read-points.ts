import { atOnce, type Steps } from '../../math/steps';
import { readDelimited } from '../delimited/read-delimited';
import { readDxf } from '../dxf/read-dxf';
import { readGsi } from '../gsi/read-gsi';
import { readJobXml } from '../job-xml/read-job-xml';
import { readLandXml } from '../land-xml/read-land-xml';
import { readRw5 } from '../rw5/read-rw5';
import { readLas, readPly } from '../scan/read-scan';
import { readSdr } from '../sdr/read-sdr';
import { readSima } from '../sima/read-sima';
import { areUsableColumns } from './column-letters';
import { decodeText } from './decode';
import { askAboutEncoding } from './encoding-question';
import { MAX_FILE_BYTES, refuse, type Reading, type ReadOptions } from './reading';
import { recogniseBytes, recogniseText } from './recognise';

type Reader<Input> = (input: Input, options: ReadOptions) => Steps<Reading>;

// Loaded at first use, since the ZIP library builds its tables as it loads.
const readXlsx: Reader<Uint8Array> = (...given) =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  (require('../xlsx/read-xlsx') as typeof import('../xlsx/read-xlsx')).readXlsx(...given);

const BYTE_READERS = { xlsx: readXlsx, las: readLas, ply: readPly };
const TEXT_READERS = {
  delimited: readDelimited,
  gsi: readGsi,
  sdr: readSdr,
  rw5: readRw5,
  sima: readSima,
  landXml: readLandXml,
  jobXml: readJobXml,
  dxf: readDxf,
};

const LONGEST_BLOCK = 1024;

/** DOS and some instruments end a file with this mark, and a serial transfer fills its last block with it. */
function withoutEndMarks(text: string): string {
  const mark = text.indexOf('\x1a', text.length - LONGEST_BLOCK);
  return mark < 0 || /[^\x1a\0\s]/.test(text.slice(mark)) ? text : text.slice(0, mark);
}

function* readWith<Input>(read: Reader<Input>, input: Input, options: ReadOptions): Steps<Reading> {
  if (options.columns && !areUsableColumns(options.columns)) return refuse('badColumns');
  return yield* read(input, options);
}

/** Reads points from text in any supported format. It never throws: what is not a point is an issue or a refusal. */
export function* readTextInSteps(text: string, options: ReadOptions = {}): Steps<Reading> {
  if (text.length > MAX_FILE_BYTES) return refuse('tooLarge');
  const content = withoutEndMarks(text);
  const kind = recogniseText(content);
  return 'failure' in kind
    ? refuse(kind.failure)
    : yield* readWith(TEXT_READERS[kind.format], content, options);
}

export function* readBytesInSteps(bytes: Uint8Array, options: ReadOptions = {}): Steps<Reading> {
  if (bytes.length > MAX_FILE_BYTES) return refuse('tooLarge');
  const kind = recogniseBytes(bytes);
  if (kind)
    return 'failure' in kind
      ? refuse(kind.failure)
      : yield* readWith(BYTE_READERS[kind.format], bytes, options);
  const text = decodeText(bytes, options.encoding);
  yield;
  const reading = yield* readTextInSteps(text, options);
  if (!reading.ok || options.encoding) return reading;
  const question = askAboutEncoding(bytes, text, reading);
  if (!question) return reading;
  // Columns that the caller gave leave only the names in doubt, and those must not hide a doubt about the numbers.
  const firstIsLikely = question.firstIsLikely || options.columns !== undefined;
  if (firstIsLikely && reading.question) return reading;
  return { ...reading, plain: false, question: { ...question, firstIsLikely } };
}

export const readText = atOnce(readTextInSteps);
export const readBytes = atOnce(readBytesInSteps);
