import { atOnce, type Steps } from '../steps/steps';
import { areUsableColumns } from './column-letters';
import { decodeText } from './decode';
import { readDelimited } from './delimited/read-delimited';
import { readGsi } from './gsi';
import { readLandXml } from './land-xml';
import { MAX_FILE_BYTES, refuse, type Reading, type ReadOptions } from './reading';
import { recognise, refusalOfBytes } from './recognise';
import { readSdr } from './sdr';

const READERS = { delimited: readDelimited, gsi: readGsi, sdr: readSdr, landXml: readLandXml };

/** Reads points from text in any supported format. It never throws: what is not a point is an issue or a refusal. */
export function* readTextInSteps(text: string, options: ReadOptions = {}): Steps<Reading> {
  if (text.length > MAX_FILE_BYTES) return refuse('tooLarge');
  if (options.columns && !areUsableColumns(options.columns)) return refuse('badColumns');
  // The mark that DOS and some instruments put at the end of a file.
  const content = text.endsWith('\x1a') ? text.slice(0, -1) : text;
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
