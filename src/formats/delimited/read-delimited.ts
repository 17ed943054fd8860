import type { Steps } from '../../math/steps';
import { PointCollector } from '../reading/point-collector';
import type { ColumnRole, Question, Reading, ReadNote, ReadOptions, TablePreview } from '../reading/reading';
import { refuse } from '../reading/reading';
import { askAbout } from './doubt';
import { filledWidth } from './row';
import type { Rules } from './row-reader';
import { judgeBy } from './short-rows';
import { TablePass } from './table-pass';
import { TableSource } from './table-source';

const PREVIEW_COLUMNS = 32;

/** Most text takes one pass. Rows that mean one thing alone and another among full rows need more. */
function* settledPass(source: TableSource, total: number | undefined): Steps<TablePass> {
  const pass = (rules: Rules): Steps<TablePass> =>
    new TablePass(source, rules, new PointCollector(source.options, total)).read();

  const first = yield* pass({ level: true, judge: null });
  const isLonePair = first.collector.found === 1 && !first.rows.declared;
  const mixesLevels = first.hasLevelRows && (first.hasHeights || isLonePair);
  if (!mixesLevels && !(first.hasFullRows && first.rows.shortRows > 0)) return first;

  const full = yield* pass({ level: false, judge: first.hasFullRows ? () => false : null });
  if (!full.hasFullRows || full.rows.shortRows === 0) return full;
  const { points, found } = full.collector;
  return yield* pass({ level: false, judge: judgeBy(points, found >= full.rows.shortRows) });
}

/** Choices for rows that a header does not cover still take their axis order from it. */
function questionOf(source: TableSource, { firstRows, firstHeader, axisOrder }: TablePass): Question | null {
  const [first] = firstRows;
  const { question } = source.sample;
  const isSettledByColumns = question?.code === 'splitDecimals' && first?.isDeclared;
  if (question && !isSettledByColumns) return question;
  if (!first || source.options.columns) return null;
  const doubt = first.isDeclared ? firstHeader?.doubt : source.bareRows.doubtAbout(first.row);
  if (!doubt) return null;
  const compass: Partial<Record<ColumnRole, ColumnRole>> =
    first.isDeclared || !axisOrder
      ? {}
      : axisOrder === 'northFirst'
        ? { X: 'N', Y: 'E' }
        : { X: 'E', Y: 'N' };
  const layouts = doubt.layouts.map((columns) => columns.map((role) => compass[role] ?? role));
  return askAbout({ ...doubt, layouts }, first.line, first.text);
}

function previewOf(
  source: TableSource,
  { firstRows, firstHeader, units, titleUnits }: TablePass,
): TablePreview {
  const [first] = firstRows;
  const rows = first
    ? firstRows.filter(({ layout }) => layout.x === first.layout.x).map(({ row }) => row.fields)
    : source.sample.rows.slice(0, 5).map(({ fields }) => fields);
  const header = first?.isDeclared === false ? null : (firstHeader?.cells ?? null);
  const roles = first?.layout.columns ?? source.options.columns ?? firstHeader?.columns ?? [];
  const needed = roles.reduce((count, role, at) => (role === 'D' || role === '-' ? count : at + 1), 0);
  const widest = Math.min(PREVIEW_COLUMNS, Math.max(header?.length ?? 0, ...rows.map(filledWidth)));
  const indexes = Array.from({ length: Math.max(needed, widest) }, (_, at) => at);
  return {
    columns: indexes.map((at) => roles[at] ?? '-'),
    header: header && indexes.map((at) => header[at] ?? ''),
    firstRows: rows.map((fields) => indexes.map((at) => fields[at] ?? '')),
    units: { columns: units, ...titleUnits },
  };
}

export function* readDelimited(text: string, options: ReadOptions, total?: number): Steps<Reading> {
  const source = yield* TableSource.of(text, options);
  if (source.refusal) return refuse(source.refusal);
  const pass = yield* settledPass(source, total);
  const read = pass.collector.finish();
  const question = questionOf(source, pass);

  const notes: ReadNote[] = [...pass.fileUnit.notes];
  if (pass.hasLevelRows) notes.push('noHeights');
  if (pass.rows.declared && read.points.some((point) => point.radialOffset || point.normalOffset)) {
    notes.push('targetOffsets');
  }
  return {
    ...read,
    format: 'delimited',
    axisOrder: pass.axisOrder,
    unit: pass.fileUnit.unit,
    plain: pass.isPlain && !question && !pass.fileUnit.unit,
    table: previewOf(source, pass),
    question,
    notes,
  };
}
