import type { Subject } from '../../analysis/subject';
import { atOnce, type Steps } from '../../math/steps';
import { present, type Statement } from '../../presentation/facts';
import { createFormat, uncapitalised } from '../../presentation/format';
import { instrumentFailureStatement } from '../../presentation/instrument-files';
import { NO_SECOND_CIRCLE } from '../../presentation/ring/set-out-facts';
import { stakeoutTable } from '../../presentation/staking/stake-facts';
import { isTableFile, NO_SUCH_TABLE, TABLE_FILE_NAMES, TABLE_FILES } from '../../presentation/table-files';
import { ringTable } from '../../presentation/tables/ring-table';
import { partTitle } from '../../presentation/titles';
import type { Settings } from '../../project/settings';
import { pointLinesInSteps } from '../delimited/point-lines';
import { objectsCsv, partsCsv, pointsCsv, tableCsv } from '../delimited/write-csv';
import { writeDxf } from '../dxf/write-dxf';
import { writeGsiInSteps } from '../gsi/write-gsi';
import { writeReport } from '../report/report';
import { resultsText } from '../report/results-text';
import { writeSdrInSteps } from '../sdr/write-sdr';
import { safeFileName } from './file-name';
import type { InstrumentFile } from './instrument-file';
import { excessToSetOut, lacksPointsToSetOut, pointsToSetOut } from './points-to-set-out';

// What follows the project's name in the file name, the extension, and the media type.
const KINDS = {
  txt: ['set-out', 'txt', 'text/plain'],
  results: ['results', 'txt', 'text/plain'],
  csv: ['residuals', 'csv', 'text/csv'],
  rings: ['rings', 'csv', 'text/csv'],
  objects: ['objects', 'csv', 'text/csv'],
  gsi: ['set-out', 'gsi', 'text/plain'],
  sdr: ['set-out', 'sdr', 'text/plain'],
  dxf: ['drawing', 'dxf', 'application/dxf'],
  html: ['report', 'html', 'text/html'],
} as const;

type UsualKind = keyof typeof KINDS;
export type ExportKind = UsualKind | keyof typeof TABLE_FILES;
/** Those that every kind of object has. */
export const EXPORT_KINDS = Object.keys(KINDS) as UsualKind[];
export const ALL_EXPORT_KINDS = [...EXPORT_KINDS, ...TABLE_FILE_NAMES];

export interface ExportFile {
  readonly name: string;
  readonly mimeType: string;
  readonly content: string;
}

export type Exported =
  { readonly ok: true; readonly file: ExportFile } | { readonly ok: false; readonly problem: Statement };

function* contentOf(kind: UsualKind, subject: Subject, settings: Settings): Steps<string | InstrumentFile> {
  const { project } = subject;
  const format = createFormat(project, settings);
  switch (kind) {
    case 'txt':
      return `${yield* pointLinesInSteps(pointsToSetOut(subject, 'table'), format, settings)}\n`;
    case 'results':
      return `${yield* resultsText(subject, settings)}\n`;
    case 'csv':
      return yield* subject.designCircle && subject.stakeout
        ? tableCsv(stakeoutTable(subject.stakeout, format))
        : pointsCsv(subject, format);
    case 'rings':
      return yield* tableCsv(ringTable(subject, format));
    case 'objects':
      return yield* objectsCsv(subject, format);
    case 'gsi':
      return yield* writeGsiInSteps(project, { points: pointsToSetOut(subject, 'instrument') });
    case 'sdr':
      return yield* writeSdrInSteps(project, { points: pointsToSetOut(subject, 'instrument') });
    case 'dxf':
      return yield* writeDxf(subject, format);
    case 'html':
      return yield* writeReport(subject, settings);
  }
}

function* obstacleTo(kind: UsualKind, subject: Subject): Steps<Statement | null> {
  const isPointList = kind === 'txt' || kind === 'gsi' || kind === 'sdr';
  if (!isPointList) return kind === 'dxf' ? excessToSetOut(subject) : null;
  return excessToSetOut(subject) ?? ((yield* lacksPointsToSetOut(subject)) ? NO_SECOND_CIRCLE : null);
}

function fileName(subject: Subject, suffix: string, extension: string): string {
  const parts = [subject.project.name.slice(0, 40), uncapitalised(partTitle(subject)), suffix];
  return safeFileName(present(parts).join(' '), extension);
}

export function* writeExportInSteps(kind: ExportKind, subject: Subject, settings: Settings): Steps<Exported> {
  if (isTableFile(kind)) {
    const { suffix = kind, tablesOf } = TABLE_FILES[kind];
    const tables = tablesOf(subject, createFormat(subject.project, settings));
    if (tables.length === 0) return { ok: false, problem: NO_SUCH_TABLE };
    const content = yield* partsCsv(tables);
    return { ok: true, file: { name: fileName(subject, suffix, 'csv'), mimeType: 'text/csv', content } };
  }
  const problem = yield* obstacleTo(kind, subject);
  if (problem) return { ok: false, problem };
  const written = yield* contentOf(kind, subject, settings);
  if (typeof written !== 'string' && !written.ok)
    return { ok: false, problem: instrumentFailureStatement(written.failure) };
  const [usual, extension, mimeType] = KINDS[kind];
  const name = fileName(subject, kind === 'csv' && subject.designCircle ? 'set-out' : usual, extension);
  const content = typeof written === 'string' ? written : written.content;
  return { ok: true, file: { name, mimeType, content } };
}

export const writeExport = atOnce(writeExportInSteps);
