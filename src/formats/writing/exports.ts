import { stakeoutOf } from '../../analysis/staking/stakeout';
import type { Subject } from '../../analysis/subject';
import { atOnce, type Steps } from '../../math/steps';
import { present, type Statement } from '../../presentation/facts';
import { createFormat } from '../../presentation/format';
import { instrumentFailureStatement } from '../../presentation/instrument-files';
import { NO_SECOND_CIRCLE } from '../../presentation/ring/set-out-facts';
import { stakeoutTable } from '../../presentation/staking/stake-facts';
import { ringTable } from '../../presentation/tables/ring-table';
import { partTitle } from '../../presentation/titles';
import {
  isTradeFile,
  NO_TRADE_TABLE,
  tradeFilesOf,
  tradeTables,
} from '../../presentation/trades/trade-tables';
import type { Settings } from '../../project/settings';
import { pointLinesInSteps } from '../delimited/point-lines';
import { objectsCsv, partsCsv, pointsCsv, tableCsv } from '../delimited/write-csv';
import { writeDxf } from '../dxf/write-dxf';
import { writeGsiInSteps } from '../gsi/write-gsi';
import { writeReport } from '../report/report';
import { resultsText } from '../report/results-text';
import { writeSdrInSteps } from '../sdr/write-sdr';
import type { ExportFile } from './export-file';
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
  settlement: ['settlement', 'csv', 'text/csv'],
  plumbness: ['plumbness', 'csv', 'text/csv'],
  courses: ['courses', 'csv', 'text/csv'],
  stations: ['stations', 'csv', 'text/csv'],
  holes: ['holes', 'csv', 'text/csv'],
  polar: ['polar values', 'csv', 'text/csv'],
  checks: ['as staked', 'csv', 'text/csv'],
  movement: ['movement', 'csv', 'text/csv'],
  sinking: ['settlement since', 'csv', 'text/csv'],
  dates: ['dates', 'csv', 'text/csv'],
  limits: ['limits', 'csv', 'text/csv'],
  unsurveyed: ['not surveyed', 'csv', 'text/csv'],
  division: ['set-out', 'csv', 'text/csv'],
  gsi: ['set-out', 'gsi', 'text/plain'],
  sdr: ['set-out', 'sdr', 'text/plain'],
  dxf: ['drawing', 'dxf', 'application/dxf'],
  html: ['report', 'html', 'text/html'],
} as const;

export type ExportKind = keyof typeof KINDS;
export const ALL_EXPORT_KINDS = Object.keys(KINDS) as ExportKind[];
/** Those that every kind of object has. */
export const EXPORT_KINDS = ALL_EXPORT_KINDS.filter((kind) => !isTradeFile(kind));

export type Exported =
  { readonly ok: true; readonly file: ExportFile } | { readonly ok: false; readonly problem: Statement };

function* contentOf(kind: ExportKind, subject: Subject, settings: Settings): Steps<string | InstrumentFile> {
  const { project } = subject;
  const format = createFormat(project, settings);
  if (isTradeFile(kind)) return yield* partsCsv(tradeTables(kind, subject, format));
  switch (kind) {
    case 'txt':
      return `${yield* pointLinesInSteps(pointsToSetOut(subject, 'table'), format, settings)}\n`;
    case 'results':
      return `${yield* resultsText(subject, settings)}\n`;
    case 'csv':
      return yield* subject.designCircle
        ? tableCsv(stakeoutTable(stakeoutOf(project, subject.designCircle), format))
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

function obstacleTo(kind: ExportKind, subject: Subject, settings: Settings): Statement | null {
  if (isTradeFile(kind))
    return tradeFilesOf(subject, createFormat(subject.project, settings)).includes(kind)
      ? null
      : NO_TRADE_TABLE;
  const isPointList = kind === 'txt' || kind === 'gsi' || kind === 'sdr';
  if (!isPointList) return kind === 'dxf' ? excessToSetOut(subject) : null;
  return excessToSetOut(subject) ?? (lacksPointsToSetOut(subject) ? NO_SECOND_CIRCLE : null);
}

export function* writeExportInSteps(kind: ExportKind, subject: Subject, settings: Settings): Steps<Exported> {
  const problem = obstacleTo(kind, subject, settings);
  if (problem) return { ok: false, problem };
  const written = yield* contentOf(kind, subject, settings);
  if (typeof written !== 'string' && !written.ok)
    return { ok: false, problem: instrumentFailureStatement(written.failure) };
  const [usual, extension, mimeType] = KINDS[kind];
  const suffix = kind === 'csv' && subject.designCircle ? 'set-out' : usual;
  const part = partTitle(subject).replace(/^./, (letter) => letter.toLowerCase());
  const name = safeFileName(present([subject.project.name.slice(0, 40), part, suffix]).join(' '), extension);
  return {
    ok: true,
    file: { name, mimeType, content: typeof written === 'string' ? written : written.content },
  };
}

export const writeExport = atOnce(writeExportInSteps);
