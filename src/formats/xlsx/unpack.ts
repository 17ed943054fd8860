import { Unzip, UnzipInflate } from 'fflate/browser';
import type { Steps } from '../../math/steps';
import type { ReadFailure } from '../reading/reading';

const PACKED_BYTES_A_STEP = 16_384;
const MEGABYTE = 1024 * 1024;
/** A sheet of numbers inflates about tenfold, and one of empty cells with a format some tens of times. */
const limitFor = (packed: number): number => Math.min(64 * MEGABYTE, 2 * MEGABYTE + 100 * packed);

/** The text of the wanted parts of a ZIP archive. It counts what comes out, as the sizes that an archive states may lie. */
export function* unpack(bytes: Uint8Array, wanted: RegExp): Steps<Map<string, string> | ReadFailure> {
  const parts = new Map<string, string>();
  let unpacked = 0;
  let unfinished = 0;
  const archive = new Unzip((file) => {
    const name = file.name.replaceAll('\\', '/').toLowerCase();
    if (!wanted.test(name)) return;
    const decoder = new TextDecoder();
    const pieces: string[] = [];
    let size = 0;
    unfinished++;
    file.ondata = (error, data, isLast) => {
      if (error) throw error;
      size += data.length;
      unpacked += data.length;
      if (unpacked > limitFor(bytes.length)) return;
      pieces.push(decoder.decode(data, { stream: !isLast }));
      if (!isLast || size !== (file.originalSize ?? size)) return;
      parts.set(name, pieces.join(''));
      unfinished--;
    };
    file.start();
  });
  archive.register(UnzipInflate);
  try {
    for (let at = 0; at < bytes.length; at += PACKED_BYTES_A_STEP) {
      archive.push(bytes.subarray(at, at + PACKED_BYTES_A_STEP), at + PACKED_BYTES_A_STEP >= bytes.length);
      if (unpacked > limitFor(bytes.length)) return 'workbookTooLarge';
      yield;
    }
  } catch {
    return 'damaged';
  }
  return unfinished === 0 && hasEndRecord(bytes) ? parts : 'damaged';
}

/** An archive that was cut between two parts unpacks without complaint. */
function hasEndRecord(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(-1024)).includes('PK\x05\x06');
}
