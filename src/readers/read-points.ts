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
export function readText(text: string, options: ReadOptions = {}): Reading {
  if (text.length > MAX_FILE_BYTES) return refuse('tooLarge');
  if (options.columns && !areUsableColumns(options.columns)) return refuse('badColumns');
  // The mark that DOS and some instruments put at the end of a file.
  const content = text.endsWith('\x1a') ? text.slice(0, -1) : text;
  const kind = recognise(content);
  if ('failure' in kind) return refuse(kind.failure);

  const read = READERS[kind.format];
  const reading = read(content, options);
  const mustThin = options.thin && reading.ok && reading.leftOut > 0;
  return mustThin ? read(content, options, reading.points.length + reading.leftOut) : reading;
}

export function readBytes(bytes: Uint8Array, options: ReadOptions = {}): Reading {
  const failure = bytes.length > MAX_FILE_BYTES ? 'tooLarge' : refusalOfBytes(bytes);
  return failure ? refuse(failure) : readText(decodeText(bytes), options);
}
