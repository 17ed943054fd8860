import { Unzip, UnzipPassThrough, type UnzipFile } from 'fflate/browser';
import { Inflate } from 'pako';
import type { Steps } from '../../math/steps';
import type { ReadFailure } from '../reading/reading';

const PACKED_BYTES_A_STEP = 16_384;
const MEGABYTE = 1024 * 1024;
const DEFLATED = 8;

/** Ends the reading of a workbook, from however deep inside it. */
export class WorkbookFault extends Error {
  readonly failure: ReadFailure;

  constructor(failure: ReadFailure) {
    super(failure);
    this.failure = failure;
  }
}

/** fflate only finds the parts. pako inflates them, in half the time on a phone. */
class LeftPacked extends UnzipPassThrough {
  static compression = DEFLATED;
}

/** A ZIP archive. It inflates a part only when that is read, and only as far. */
export class Archive {
  private readonly parts = new Map<string, { file: UnzipFile; packed: Uint8Array[] }>();
  /** Counted as they come out, since the sizes that an archive states may lie. */
  private bytesLeft = 0;

  *open(bytes: Uint8Array): Steps<void> {
    // A sheet of numbers inflates about tenfold, and one of empty cells with a format some tens of times.
    this.bytesLeft = Math.min(64 * MEGABYTE, 2 * MEGABYTE + 100 * bytes.length);
    // Without its end record, an archive that was cut between two parts would open without complaint.
    if (!String.fromCharCode(...bytes.subarray(-1024)).includes('PK\x05\x06'))
      throw new WorkbookFault('damaged');
    const unzip = new Unzip((file) => {
      const packed: Uint8Array[] = [];
      this.parts.set(file.name.replaceAll('\\', '/').toLowerCase(), { file, packed });
      file.ondata = (error, data) => {
        if (error) throw error;
        packed.push(data);
      };
      file.start();
    });
    unzip.register(LeftPacked);
    try {
      for (let at = 0; at < bytes.length; at += PACKED_BYTES_A_STEP) {
        unzip.push(bytes.subarray(at, at + PACKED_BYTES_A_STEP), at + PACKED_BYTES_A_STEP >= bytes.length);
        yield;
      }
    } catch {
      throw new WorkbookFault('damaged');
    }
  }

  private *piecesOf(name: string): Generator<string, void> {
    const part = this.parts.get(name);
    if (!part) return;
    const { compression, originalSize } = part.file;
    const decoder = new TextDecoder();
    const inflater = compression === DEFLATED ? new Inflate({ raw: true }) : null;
    const unpacked: Uint8Array[] = [];
    if (inflater) inflater.onData = (data) => unpacked.push(data);
    let size = 0;
    for (const packed of part.packed) {
      (inflater ?? unpacked).push(packed);
      for (const data of unpacked.splice(0)) {
        size += data.length;
        if ((this.bytesLeft -= data.length) < 0) throw new WorkbookFault('workbookTooLarge');
        yield decoder.decode(data, { stream: true });
      }
    }
    const hasEnded = !inflater || (inflater.ended && !inflater.err);
    if (!hasEnded || size !== (originalSize ?? size)) throw new WorkbookFault('damaged');
  }

  /** A part's text in stretches of a step's work, each cut where `start` matches. Empty if the archive lacks it. */
  *stretchesOf(name: string, start: RegExp): Generator<string, void> {
    let unread = '';
    for (const piece of this.piecesOf(name)) {
      const cut = piece.search(start);
      yield cut < 0 ? '' : unread + piece.slice(0, cut);
      unread = cut < 0 ? unread + piece : piece.slice(cut);
    }
    yield unread;
  }

  *textOf(name: string): Steps<string> {
    let text = '';
    for (const piece of this.piecesOf(name)) {
      text += piece;
      yield;
    }
    return text;
  }
}
