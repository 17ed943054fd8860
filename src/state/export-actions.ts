import type { Subject } from '../analysis/subject';
import { WORK } from '../presentation/words/work';
import { sharingUnavailable } from '../presentation/storage';
import { files } from '../platform/files';
import type { ExportFile } from '../formats/writing/export-file';
import { writeExportInSteps, type ExportKind } from '../formats/writing/exports';
import { resultsText } from '../formats/report/results-text';
import { copyText, reportingFailure, tell } from './feedback';
import { whileWaiting, withProgress } from './long-work';
import { store } from './store';

/** The share sheet reports nothing back, so nothing is announced as saved. */
export async function shareFile(file: ExportFile): Promise<void> {
  const share =
    file.mimeType === 'text/html'
      ? await whileWaiting(WORK.makingPdf, files.makePdf(file, store.settings.paper))
      : () => files.share(file);
  const path = share && (await reportingFailure(WORK.sharing, share));
  if (path) tell(sharingUnavailable(path));
}

export async function saveExport(kind: ExportKind, subject: Subject): Promise<void> {
  const written = await withProgress(WORK.writing, writeExportInSteps(kind, subject, store.settings));
  if (written?.ok) await shareFile(written.file);
  else if (written) tell(written.problem);
}

export async function copyResults(subject: Subject): Promise<void> {
  const text = await withProgress(WORK.copying, resultsText(subject, store.settings));
  if (text !== undefined) await copyText(text, WORK.results);
}
