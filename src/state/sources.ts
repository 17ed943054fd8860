import { decodeText } from '../formats/reading/decode';
import { readBytesInSteps, readTextInSteps } from '../formats/reading/read-points';
import { MAX_FILE_BYTES, type Reading, type ReadOptions } from '../formats/reading/reading';
import type { Steps } from '../math/steps';
import { readClipboard } from '../platform/device';
import type { PickedFile } from '../platform/file-port';
import { files } from '../platform/files';
import type { Statement } from '../presentation/facts';
import { EMPTY_CLIPBOARD } from '../presentation/input';
import { readFailureStatement } from '../presentation/reading';
import { IMPORT } from '../presentation/words/import';
import { reportingFailure, showToast, tell } from './feedback';
import { withProgress } from './long-work';
import { offerSample } from './scan-sample';

export interface Source {
  readonly name: string | null;
  readonly size: number;
  readonly read: (options: ReadOptions) => Steps<Reading>;
  readonly text: () => string;
  /** The source is the text area itself, so there is nothing to add it to. */
  readonly replaces?: boolean;
  /** What the preview should say of the source itself. */
  readonly note?: Statement;
}

export const textSource = (text: string): Source => ({
  name: null,
  size: text.length,
  read: (options) => readTextInSteps(text, options),
  text: () => text,
});

export async function clipboardSource(): Promise<Source | null> {
  const text = await readClipboard().catch(() => '');
  if (text.trim() !== '') return textSource(text);
  showToast(EMPTY_CLIPBOARD);
  return null;
}

export const pickFile = (): Promise<PickedFile | null | undefined> =>
  reportingFailure(IMPORT.choosing, files.pick);

export async function pickBytes(): Promise<{ name: string; bytes: Uint8Array } | null> {
  const file = await pickFile();
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) {
    tell(readFailureStatement('tooLarge'));
    return null;
  }
  const bytes = await reportingFailure(IMPORT.readingFile, file.read);
  return bytes ? { name: file.name, bytes } : null;
}

/** Of a scan that is too large to read whole, it offers a sample. */
export async function sourceOfFile(file: PickedFile): Promise<Source | null> {
  const { bytes, note }: { bytes?: Uint8Array; note?: Statement } =
    file.size > MAX_FILE_BYTES
      ? await offerSample(file)
      : { bytes: await reportingFailure(IMPORT.readingFile, file.read) };
  if (!bytes) return null;
  return {
    name: file.name,
    size: bytes.length,
    read: (options) => readBytesInSteps(bytes, options),
    text: () => decodeText(bytes),
    note,
  };
}

export async function fileSource(): Promise<Source | null> {
  const file = await pickFile();
  return file ? sourceOfFile(file) : null;
}

export const readSource = (source: Source, options: ReadOptions): Promise<Reading | undefined> =>
  withProgress(IMPORT.readingPoints, source.read(options));
