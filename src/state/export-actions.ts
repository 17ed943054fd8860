import { sharingUnavailable } from '../presentation/storage';
import { files } from '../platform/files';
import type { Project } from '../project/project';
import type { ExportFile } from '../formats/writing/export-file';
import { writeExportInSteps, type ExportKind } from '../formats/writing/exports';
import { resultsText } from '../formats/report/results-text';
import type { Scope } from '../formats/writing/scope';
import { copyText, reportingFailure, tell } from './feedback';
import { whileWaiting, withProgress } from './long-work';
import { store } from './store';

/** The share sheet reports nothing back, so nothing is announced as saved. */
export async function shareFile(file: ExportFile): Promise<void> {
  const share =
    file.mimeType === 'text/html'
      ? await whileWaiting('Making the PDF', files.makePdf(file, store.settings.paper))
      : () => files.share(file);
  const path = share && (await reportingFailure('Sharing', share));
  if (path) tell(sharingUnavailable(path));
}

export async function saveExport(kind: ExportKind, project: Project, scope: Scope): Promise<void> {
  const written = await withProgress(
    'Writing the file',
    writeExportInSteps(kind, project, store.settings, scope),
  );
  if (written?.ok) await shareFile(written.file);
  else if (written) tell(written.problem);
}

export async function copyResults(project: Project, scope: Scope): Promise<void> {
  const text = await withProgress('Copying', resultsText(project, store.settings, scope));
  if (text !== undefined) await copyText(text, 'Results');
}
