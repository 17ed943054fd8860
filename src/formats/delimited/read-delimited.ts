import { allIndexes } from '../../math/indexes';
import type { Steps } from '../../math/steps';
import { planDistance } from '../../math/vector';
import { swapPlan, type AxisOrder } from '../../project/axis-order';
import { looksLikeDegrees } from '../reading/looks-like-degrees';
import { FEWEST_IN_SCAN, PointCollector } from '../reading/point-collector';
import {
  refuse,
  type ColumnRole,
  type Question,
  type ReadFailure,
  type Reading,
  type ReadNote,
  type ReadOptions,
  type TablePreview,
} from '../reading/reading';
import { askAbout } from './doubt';
import { axisOrderOf } from './layout';
import { filledWidth } from './row';
import type { Rules } from './row-reader';
import { judgeBy } from './short-rows';
import { TablePass } from './table-pass';
import { TableSource } from './table-source';
import { retractTotalRow } from './total-row';

const PREVIEW_COLUMNS = 32;

/** Most text takes one pass. Rows that mean one thing alone and another among full rows need more. */
function* settledPass(source: TableSource, total: number | undefined): Steps<TablePass> {
  let dropsEmptyShots = false;
  let overridesHeadings = false;
  const pass = (rules: Rules): Steps<TablePass> => {
    const collector = Object.assign(new PointCollector(source.options, total), { dropsEmptyShots });
    return new TablePass(source, { ...rules, overridesHeadings }, collector).read();
  };

  let first = yield* pass({ level: true, judge: null });
  dropsEmptyShots = first.collector.emptyShots > 1 && first.collector.found >= FEWEST_IN_SCAN;
  // Whoever chooses columns for a file that has no other table knows better than its heading.
  overridesHeadings = !!source.options.columns && first.passedOver !== null && first.collector.found === 0;
  if (dropsEmptyShots || overridesHeadings) first = yield* pass({ level: true, judge: null });
  const isLonePair = first.collector.found === 1 && !first.rows.declared;
  const mixesLevels = first.hasLevelRows && (first.hasHeights || isLonePair);
  if (!mixesLevels && !(first.hasFullRows && first.rows.shortRows > 0)) return first;

  const full = yield* pass({ level: false, judge: first.hasFullRows ? () => false : null });
  if (!full.hasFullRows || full.rows.shortRows === 0) return full;
  const { points, found } = full.collector;
  return yield* pass({ level: false, judge: judgeBy(points, found >= full.rows.shortRows) });
}

/** Choices for rows that a header does not cover still take their axis order from it. */
function questionOf(source: TableSource, { firstRows, headings }: TablePass): Question | null {
  const { first: firstHeader, axisOrder } = headings;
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

function previewOf(source: TableSource, { firstRows, headings }: TablePass): TablePreview {
  const { first: firstHeader, units, titleUnits } = headings;
  const [first] = firstRows;
  const rows = first
    ? firstRows.filter(({ layout }) => layout.x === first.layout.x).map(({ row }) => row.fields)
    : source.sample.rows.slice(0, 5).map(({ fields }) => fields);
  const header = first?.isDeclared === false ? null : (firstHeader?.cells ?? null);
  const [sampled] = source.sample.rows;
  const roles =
    first?.layout.columns ??
    source.options.columns ??
    firstHeader?.columns ??
    (sampled && source.bareRows.columnsOf(sampled)) ??
    [];
  const needed = roles.reduce((count, role, at) => (role === 'D' || role === '-' ? count : at + 1), 0);
  const widest = Math.min(
    PREVIEW_COLUMNS,
    rows.reduce((most, fields) => Math.max(most, filledWidth(fields)), header?.length ?? 0),
  );
  const indexes = allIndexes(Math.max(needed, widest));
  return {
    columns: indexes.map((at) => roles[at] ?? '-'),
    header: header && indexes.map((at) => header[at] ?? ''),
    firstRows: rows.map((fields) => indexes.map((at) => fields[at] ?? '')),
    units: { columns: units, ...titleUnits },
  };
}

/** The order of a header, where the rows above it lie by the others only when read in that order too. */
function orderAboveHeader({ headings, collector: { points } }: TablePass): AxisOrder | null {
  const lateHeader = headings.late;
  const [above, below] = [points[0], points[lateHeader?.pointsAbove ?? -1]];
  if (!lateHeader || !below) return null;
  const isSwapped = 10 * planDistance(swapPlan(above), below) < planDistance(above, below);
  return isSwapped ? axisOrderOf(lateHeader.header.columns) : null;
}

/** Why the text gives no points until the user has chosen its columns. */
function objectionTo({ passedOver, collector, census, headings }: TablePass): ReadFailure | null {
  if (collector.found === 0) return passedOver === 'unknown' ? 'noPlanColumns' : passedOver;
  if (!census.isTable()) return 'notATable';
  return !headings.first && looksLikeDegrees(collector.points) ? 'looksLikeDegrees' : null;
}

export function* readDelimited(text: string, options: ReadOptions, total?: number): Steps<Reading> {
  const source = yield* TableSource.of(text, options);
  const pass = yield* settledPass(source, total);
  if (pass.isHopeless) return refuse('notATable');
  const objection = options.columns ? null : objectionTo(pass);
  if (objection) return refuse(objection, { table: previewOf(source, pass) });
  const order = options.columns ? null : orderAboveHeader(pass);
  if (order && order !== options.assumedOrder) {
    const reading = yield* readDelimited(text, { ...options, assumedOrder: order }, total);
    return reading.ok ? { ...reading, axisOrder: order } : reading;
  }
  if (pass.collector.mustThin) return yield* readDelimited(text, options, pass.collector.found);
  retractTotalRow(pass.collector);
  const read = pass.collector.finish();
  const question = questionOf(source, pass);

  const notes: ReadNote[] = [...pass.fileUnit.notes];
  if (pass.collector.dropsEmptyShots) notes.push('emptyShots');
  if (pass.hasLevelRows) notes.push('noHeights');
  if (pass.rows.declared && read.points.some((point) => point.radialOffset || point.normalOffset)) {
    notes.push('targetOffsets');
  }
  return {
    ...read,
    format: 'delimited',
    axisOrder: pass.headings.axisOrder,
    unit: pass.fileUnit.unit,
    plain: pass.isPlain && !question && !pass.fileUnit.unit && notes.length === 0,
    table: previewOf(source, pass),
    question,
    notes,
  };
}
