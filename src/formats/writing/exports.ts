import type { Statement } from '../../presentation/facts';
import { createFormat } from '../../presentation/format';
import { instrumentFailureStatement } from '../../presentation/instrument-files';
import { atOnce, type Steps } from '../../math/steps';
import type { Project } from '../../project/project';
import type { Settings } from '../../project/settings';
import { pointsCsv, ringsCsv } from '../delimited/write-csv';
import { writeDxf } from '../dxf/write-dxf';
import type { ExportFile } from './export-file';
import { safeFileName } from './file-name';
import { writeGsiInSteps } from '../gsi/write-gsi';
import type { InstrumentFile } from './instrument-file';
import { pointLinesInSteps } from '../delimited/point-lines';
import { writeReport } from '../report/report';
import { resultsText } from '../report/results-text';
import { contentsOf, pointsToSetOut, type Scope } from './scope';
import { writeSdrInSteps } from '../sdr/write-sdr';

// What follows the project's name in the file name, the extension, and the media type.
const KINDS = {
  txt: ['set-out', 'txt', 'text/plain'],
  results: ['results', 'txt', 'text/plain'],
  csv: ['residuals', 'csv', 'text/csv'],
  rings: ['rings', 'csv', 'text/csv'],
  gsi: ['set-out', 'gsi', 'text/plain'],
  sdr: ['set-out', 'sdr', 'text/plain'],
  dxf: ['drawing', 'dxf', 'application/dxf'],
  html: ['report', 'html', 'text/html'],
} as const;

export type ExportKind = keyof typeof KINDS;
export const EXPORT_KINDS = Object.keys(KINDS) as ExportKind[];

export type Exported =
  { readonly ok: true; readonly file: ExportFile } | { readonly ok: false; readonly problem: Statement };

function* contentOf(
  kind: ExportKind,
  project: Project,
  settings: Settings,
  scope: Scope,
): Steps<string | InstrumentFile> {
  const format = createFormat(project, settings);
  const contents = contentsOf(project, scope);
  switch (kind) {
    case 'txt':
      return `${yield* pointLinesInSteps(pointsToSetOut(contents), format, settings)}\n`;
    case 'results':
      return `${yield* resultsText(project, settings, scope)}\n`;
    case 'csv':
      return yield* pointsCsv(project, contents, format);
    case 'rings':
      return yield* ringsCsv(project, format);
    case 'gsi':
      return yield* writeGsiInSteps(project, { points: pointsToSetOut(contents) });
    case 'sdr':
      return yield* writeSdrInSteps(project, { points: pointsToSetOut(contents) });
    case 'dxf':
      return yield* writeDxf(project, contents);
    case 'html':
      return yield* writeReport(project, settings, scope);
  }
}

export function* writeExportInSteps(
  kind: ExportKind,
  project: Project,
  settings: Settings,
  scope: Scope,
): Steps<Exported> {
  const written = yield* contentOf(kind, project, settings, scope);
  if (typeof written !== 'string' && !written.ok)
    return { ok: false, problem: instrumentFailureStatement(written.failure) };
  const [suffix, extension, mimeType] = KINDS[kind];
  const ring = project.rings.length > 1 ? project.rings.find(({ key }) => key === scope) : undefined;
  const part = scope === 'cylinder' ? ' cylinder' : ring ? ` ring ${ring.name}` : '';
  const name = safeFileName(`${project.name.slice(0, 40)}${part} ${suffix}`, extension);
  return {
    ok: true,
    file: { name, mimeType, content: typeof written === 'string' ? written : written.content },
  };
}

export const writeExport = atOnce(writeExportInSteps);
