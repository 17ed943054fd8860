import { sharingUnavailable } from '../messages/storage';
import { files } from '../platform/files';
import type { Project } from '../survey/project';
import type { ExportFile } from '../writers/export-file';
import { writeExport, type ExportKind } from '../writers/exports';
import { resultsText } from '../writers/results-text';
import type { Scope } from '../writers/scope';
import { copyText, tell, withProgress } from './feedback';
import { store } from './store';

const QUICK_POINTS = 500;

/** The share sheet reports nothing back, so nothing is announced as saved. */
export async function shareFile(file: ExportFile): Promise<void> {
  const path = await withProgress(
    'Sharing',
    () => (file.mimeType === 'text/html' ? files.sharePdf(file, store.settings.paper) : files.share(file)),
    false,
  );
  if (path) tell(sharingUnavailable(path));
}

export async function saveExport(kind: ExportKind, project: Project, scope: Scope): Promise<void> {
  const written = await withProgress(
    'Writing the file',
    () => writeExport(kind, project, store.settings, scope),
    project.points.length > QUICK_POINTS,
  );
  if (written?.ok) await shareFile(written.file);
  else if (written) tell(written.problem);
}

export async function copyResults(project: Project, scope: Scope): Promise<void> {
  const write = (): Promise<void> => copyText(resultsText(project, store.settings, scope), 'Results');
  await withProgress('Copying', write, project.points.length > QUICK_POINTS);
}
