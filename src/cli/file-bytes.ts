import { closeSync, createReadStream, openSync, readFileSync, readSync, statSync } from 'node:fs';
import { MAX_FILE_BYTES } from '../formats/reading/reading';
import { openScan } from '../formats/scan/open-scan';
import { sampleScan, type SeekableFile } from '../formats/scan/sample-scan';
import { sentenceOf } from '../presentation/facts';
import { refusalStatement, SAMPLE_QUESTION, sampleStatement } from '../presentation/reading';
import { Failure, warn } from './failure';

async function orUnreadable<Read>(file: string, read: () => Promise<Read>): Promise<Read> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof Failure) throw error;
    throw new Failure('unreadable', `Cannot read ${file} (${(error as NodeJS.ErrnoException).code}).`);
  }
}

/** Stops one byte past the limit, which is enough for the reader to refuse the file. */
export const bytesOf = (file: string): Promise<Uint8Array> =>
  orUnreadable(file, async () => {
    // A stream takes longer to set up than a small fit does, so only what has no known end gets one.
    const stats = file === '-' ? null : statSync(file);
    if (stats?.isFile() && stats.size <= MAX_FILE_BYTES) return readFileSync(file);
    return Buffer.concat(
      await createReadStream(file, { end: MAX_FILE_BYTES, ...(file === '-' && { fd: 0 }) }).toArray(),
    );
  });

/** Null for what can be read only once, such as a pipe. */
export const bySeeking = <Read>(
  file: string,
  read: (opened: SeekableFile) => Promise<Read>,
): Promise<Read | null> =>
  orUnreadable(file, async () => {
    const stats = file === '-' ? null : statSync(file);
    if (!stats?.isFile()) return null;
    const handle = openSync(file, 'r');
    const readPart = async (start: number, length: number): Promise<Uint8Array> => {
      const part = Buffer.allocUnsafe(length);
      return part.subarray(0, readSync(handle, part, 0, length, start));
    };
    return read({ size: stats.size, readPart }).finally(() => closeSync(handle));
  });

/** As `bytesOf`, but a scan past the limit gives an even sample if that is allowed. */
export async function bytesOrSampleOf(file: string, maySample = false): Promise<Uint8Array> {
  const sample = await bySeeking(file, async (opened) => {
    if (opened.size <= MAX_FILE_BYTES) return null;
    const scan = await openScan(opened);
    if (!scan.ok) throw new Failure(scan.failure, refusalStatement(scan));
    if (!maySample) throw new Failure('tooLarge', `${sentenceOf(SAMPLE_QUESTION)} Give --thin for that.`);
    warn(sampleStatement(scan.points));
    return sampleScan(scan);
  });
  return sample ?? bytesOf(file);
}
