import { AXIS_NAMES } from '../../presentation/format';
import { toColumns, type AxisOrder } from '../../project/axis-order';
import type { SurveyPoint } from '../../project/project';

type TablePoint = Pick<
  SurveyPoint,
  'label' | 'x' | 'y' | 'z' | 'code' | 'ringColumn' | 'radialOffset' | 'normalOffset'
>;

const EXTRA_COLUMNS = [
  ['Ring', 'ringColumn'],
  ['Target offset', 'radialOffset'],
  ['Normal offset', 'normalOffset'],
] as const;

/** Bare only where no reader could take it for a separator, a comment or another format's mark. */
function cell(value: string | number | null): string {
  if (typeof value !== 'string') return `${value ?? ''}`;
  const text = value.replace(/[\r\n]+/g, ' ');
  return /^[^\s,;|"#/<{[*'=]([^\s,;|"]*)$/.test(text) ? text : `"${text.replace(/"/g, '""')}"`;
}

/** One `ID,a,b,z[,code]` line, with every digit of the coordinates. */
export function pointToLine(point: TablePoint, axisOrder: AxisOrder): string {
  const line = `${cell(point.label)},${toColumns(point, axisOrder).join(',')}`;
  if (point.code === null) return line;
  // Quotes keep a numeric code from being taken for a coordinate.
  const code = cell(point.code);
  return `${line},${/^[^"a-z]/i.test(code) ? `"${code}"` : code}`;
}

/**
 * Points as text that `readText` reads back exactly, given the same `assumedOrder`: a line a point,
 * under a header if any has a ring or a target offset.
 */
export function pointsToText(points: readonly TablePoint[], axisOrder: AxisOrder): string {
  const extras = EXTRA_COLUMNS.filter(([, key]) => points.some((point) => point[key] !== null));
  if (extras.length === 0) return points.map((point) => pointToLine(point, axisOrder)).join('\n');

  const rows = points.map((point) =>
    [point.label, ...toColumns(point, axisOrder), point.code, ...extras.map(([, key]) => point[key])]
      .map(cell)
      .join(','),
  );
  return [['ID', ...AXIS_NAMES[axisOrder], 'Code', ...extras.map(([name]) => name)].join(','), ...rows].join(
    '\n',
  );
}
