import { openScan } from '../formats/scan/open-scan';
import { sampleScan } from '../formats/scan/sample-scan';
import type { PickedFile } from '../platform/file-port';
import type { Statement } from '../presentation/facts';
import { refusalStatement, SAMPLE_QUESTION, sampleStatement, samplingLabel } from '../presentation/reading';
import { IMPORT } from '../presentation/words/import';
import { ask, reportingFailure, tell } from './feedback';
import { withShareDone } from './long-work';

/** For a file that is too large to read whole. Gives no bytes if it is no scan, which it tells, or the user cancels. */
export async function offerSample(file: PickedFile): Promise<{ bytes?: Uint8Array; note?: Statement }> {
  const scan = await reportingFailure(IMPORT.readingFile, () => openScan(file));
  if (scan && !scan.ok) tell(refusalStatement(scan));
  if (!scan?.ok || !(await ask(SAMPLE_QUESTION))) return {};
  const bytes = await reportingFailure(IMPORT.readingFile, () =>
    withShareDone(samplingLabel, (goOn) => sampleScan(scan, goOn)),
  );
  return bytes ? { bytes, note: sampleStatement(scan.points) } : {};
}
