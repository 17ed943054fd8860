import type { Subject } from '../analysis/subject';
import { writeReport } from '../formats/report/report';
import { resultsText } from '../formats/report/results-text';
import { writeExportInSteps, type ExportFile, type ExportKind } from '../formats/writing/exports';
import type { OutgoingFile } from '../platform/file-port';
import { files } from '../platform/files';
import { REPORT_SECTIONS, type ReportSectionName } from '../presentation/report/sections';
import { DESTINATIONS, FILE_WORK, SAVED_TO_FOLDER, sharingUnavailable } from '../presentation/storage';
import { REPORT_SCREEN } from '../presentation/words/export';
import { WORK } from '../presentation/words/work';
import { ask, copyText, reportingFailure, showToast, tell } from './feedback';
import { whileWaiting, withProgress } from './long-work';
import { updateProject } from './project-actions';
import { store } from './store';

async function handOver(file: OutgoingFile): Promise<void> {
  const { share, saveToFolder } = files;
  const destination = saveToFolder ? await ask({ title: file.name, choices: DESTINATIONS }) : 'share';
  if (destination === 'share') {
    // The share sheet reports nothing back, so nothing is announced as saved.
    const path = await reportingFailure(WORK.sharing, () => share(file));
    if (path) tell(sharingUnavailable(path));
  } else if (destination === 'folder' && saveToFolder) {
    if (await reportingFailure(FILE_WORK.saving, () => saveToFolder(file))) showToast(SAVED_TO_FOLDER);
  }
}

export async function shareFile(file: ExportFile): Promise<void> {
  const ready =
    file.mimeType === 'text/html'
      ? await whileWaiting(WORK.makingPdf, files.makePdf(file, store.settings.paper))
      : file;
  if (ready) await handOver(ready);
}

export async function saveExport(kind: ExportKind, subject: Subject): Promise<void> {
  const written = await withProgress(WORK.writing, writeExportInSteps(kind, subject, store.settings));
  if (written?.ok) await shareFile(written.file);
  else if (written) tell(written.problem);
}

export const writePreview = (subject: Subject): Promise<string | undefined> =>
  withProgress(REPORT_SCREEN.writing, writeReport(subject, store.settings));

/** A tick that is put back is forgotten, so that the section goes on following the job. */
export function tickSection(subject: Subject, name: ReportSectionName, isTicked: boolean): void {
  const isUsual = isTicked === REPORT_SECTIONS[name].isUsual(subject);
  updateProject((project) => {
    const { [name]: before, ...others } = project.reportSections;
    return { ...project, reportSections: isUsual ? others : { ...others, [name]: isTicked } };
  });
}

export async function copyResults(subject: Subject): Promise<void> {
  const text = await withProgress(WORK.copying, resultsText(subject, store.settings));
  if (text !== undefined) await copyText(text, WORK.results);
}
