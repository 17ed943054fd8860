import { atOnce, type Steps } from '../../math/steps';
import { areUsableColumns } from './column-letters';
import { decodeText } from './decode';
import { readDelimited } from '../delimited/read-delimited';
import { readGsi } from '../gsi/read-gsi';
import { readLandXml } from '../land-xml/read-land-xml';
import { MAX_FILE_BYTES, refuse, type Reading, type ReadOptions } from './reading';
import { recognise, refusalOfBytes } from './recognise';
import { readSdr } from '../sdr/read-sdr';

const READERS = { delimited: readDelimited, gsi: readGsi, sdr: readSdr, landXml: readLandXml };

const LONGEST_BLOCK = 1024;

/** DOS and some instruments end a file with this mark, and a serial transfer fills its last block with it. */
function withoutEndMarks(text: string): string {
  const mark = text.indexOf('\x1a', text.length - LONGEST_BLOCK);
  return mark < 0 || /[^\x1a\0\s]/.test(text.slice(mark)) ? text : text.slice(0, mark);
}

/** Reads points from text in any supported format. It never throws: what is not a point is an issue or a refusal. */
export function* readTextInSteps(text: string, options: ReadOptions = {}): Steps<Reading> {
  if (text.length > MAX_FILE_BYTES) return refuse('tooLarge');
  if (options.columns && !areUsableColumns(options.columns)) return refuse('badColumns');
  const content = withoutEndMarks(text);
  const kind = recognise(content);
  if ('failure' in kind) return refuse(kind.failure);

  const read = READERS[kind.format];
  const reading = yield* read(content, options);
  const mustThin = options.thin && reading.ok && reading.leftOut > 0;
  return mustThin ? yield* read(content, options, reading.points.length + reading.leftOut) : reading;
}

export function* readBytesInSteps(bytes: Uint8Array, options: ReadOptions = {}): Steps<Reading> {
  const failure = bytes.length > MAX_FILE_BYTES ? 'tooLarge' : refusalOfBytes(bytes);
  if (failure) return refuse(failure);
  const text = decodeText(bytes);
  yield;
  return yield* readTextInSteps(text, options);
}

export const readText = atOnce(readTextInSteps);
export const readBytes = atOnce(readBytesInSteps);
