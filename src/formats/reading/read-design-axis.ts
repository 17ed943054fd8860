import { measuredStations } from '../../analysis/design-axis/stations';
import { atOnce, mapInSteps, type Steps } from '../../math/steps';
import { dot, planDistance, subtract } from '../../math/vector';
import type { LineIssue } from '../../project/line-issues';
import type { AxisStation, SurveyPoint } from '../../project/project';
import { byChainage, mismatch, parseChainage, strayAmong } from './chainages';
import { parseField } from './parse-number';
import { readBytesInSteps } from './read-points';
import {
  refuse,
  type AxisReading,
  type ColumnRole,
  type PointsRead,
  type ReadOptions,
  type TablePreview,
} from './reading';

/** Names such as 1, 2, 3 are chainages only if they keep step as closely as real ones do. */
const LOOSEST_NAMES = 0.02;

/** Without a header's word, the chainage is the column that keeps step with the coordinates. */
function findColumns({ columns, header, firstRows }: TablePreview): ColumnRole[] | null {
  if (columns.includes('C')) return [...columns];
  const indexes = columns.map((_, at) => at);
  const named = [/[XE]/, /[YN]/, /Z/].map((roles) => columns.findIndex((role) => roles.test(role)));
  const triples = header ? [named] : indexes.slice(2).map((at) => [at - 2, at - 1, at]);

  let best: { columns: ColumnRole[]; mismatch: number } | null = null;
  for (const triple of triples) {
    for (const chainageAt of indexes.filter((at) => !triple.includes(at))) {
      const stations = firstRows.map((fields) => {
        const [x, y, z] = triple.map((at) => parseField(fields[at] ?? ''));
        return { x, y, z, chainage: parseChainage(fields[chainageAt]) };
      });
      const whole = stations.filter(({ x, y, z, chainage }) => !Number.isNaN(x + y + z + chainage));
      if (whole.length * 2 <= stations.length) continue;
      const stray = whole.length > 3 ? strayAmong(byChainage(whole)) : undefined;
      // At 1 m steps a running number keeps step too; it stands first, so a later column wins a near tie.
      const found =
        mismatch(whole.filter((station) => station !== stray)) +
        (stray ? 0.002 : 0) -
        (chainageAt === 0 ? 0 : 0.01) +
        (chainageAt > triple[0] ? 0.005 : 0);
      if (found >= (best?.mismatch ?? Infinity)) continue;
      const roles = indexes.map((at): ColumnRole => {
        if (at === chainageAt) return 'C';
        if (!triple.includes(at)) return '-';
        return header ? columns[at] : (['X', 'Y', 'Z'] as const)[triple.indexOf(at)];
      });
      best = { columns: roles, mismatch: found };
    }
  }
  return best?.columns ?? null;
}

const axisOf = (
  { issues, axisOrder, unit, question, notes }: PointsRead,
  stations: readonly AxisStation[],
): AxisReading =>
  stations.length < 2 && !question
    ? refuse('axisTooShort')
    : {
        ok: true,
        stations,
        issues,
        axisOrder,
        unit,
        question,
        notes: notes.filter((note) => note === 'chainageFromZero'),
      };

function* withChainages(
  reading: PointsRead,
  textOf: (point: SurveyPoint) => string | null,
): Steps<AxisReading> {
  const unread: LineIssue[] = [];
  const read: (AxisStation & Pick<LineIssue, 'line' | 'text'>)[] = [];
  yield* mapInSteps(reading.points, (point) => {
    const { x, y, z, sourceLine: line } = point;
    const text = textOf(point) ?? '';
    const chainage = parseChainage(text);
    if (Number.isNaN(chainage)) unread.push({ line, text, reason: text ? 'notNumber' : 'missingValue' });
    else read.push({ chainage, x, y, z, line, text });
  });
  const all = byChainage(read);
  const stray = strayAmong(all);
  if (stray) return refuse('axisOrder', { at: { line: stray.line, text: stray.text } });

  const distinct = all.filter((station, at) => station.chainage !== all[at - 1]?.chainage);
  if (distinct.length < 2) return refuse('axisTooShort');
  const repeat = all.find(
    (station, at) => station.chainage === all[at - 1]?.chainage && planDistance(station, all[at - 1]) > 0.01,
  );
  if (repeat) return refuse('axisOrder', { at: { line: repeat.line, text: repeat.text } });
  if (mismatch(distinct) === Infinity) return refuse('axisOrder');

  const issues = [...unread, ...reading.issues].sort((a, b) => a.line - b.line);
  return axisOf(
    { ...reading, issues },
    distinct.map(({ chainage, x, y, z }) => ({ chainage, x, y, z })),
  );
}

/** A format without a chainage column may have the chainages as IDs or codes. Otherwise the points must be in order. */
function* axisOfPoints(reading: PointsRead): Steps<AxisReading> {
  const { points } = reading;
  if (reading.notes.includes('noHeights')) return refuse('alignmentNoProfile');
  for (const key of ['label', 'code'] as const) {
    const named = points.map((point) => ({ ...point, chainage: parseChainage(point[key] ?? '') }));
    const isGiven = key === 'code' || reading.numbered.length === 0;
    if (isGiven && mismatch(named) <= LOOSEST_NAMES)
      return yield* withChainages(reading, (point) => point[key]);
  }
  const stations = measuredStations(points);
  const turnsBack = stations
    .slice(2)
    .some((next, at) => dot(subtract(stations[at + 1], stations[at]), subtract(next, stations[at + 1])) < 0);
  return turnsBack ? refuse('axisNotOneLine') : axisOf({ ...reading, notes: ['chainageFromZero'] }, stations);
}

/**
 * Reads a design centre line: an alignment, a drawn line, points along it, or a table of chainage, east, north
 * and height. The stations hold only once `question` is null or its first choice is likely.
 */
export function* readDesignAxisInSteps(bytes: Uint8Array, given: ReadOptions = {}): Steps<AxisReading> {
  const options: ReadOptions = { ...given, purpose: 'axis', maxPoints: Infinity, thin: false };
  const first = yield* readBytesInSteps(bytes, options);
  if (!first.ok) return first;
  const { table, question } = first;
  const mustAsk = question && !question.firstIsLikely && (!table || question.code === 'encoding');
  if (first.stations || mustAsk) return axisOf(first, first.stations ?? []);
  if (first.points.length < 2) return refuse('axisTooShort');
  if (!table) return yield* axisOfPoints(first);
  const roles = findColumns(table);
  if (!roles) return refuse('axisColumns');

  // The chainage comes through as the ring column, which keeps its text.
  const columns = roles.map((role) => (role === 'C' ? 'R' : 'XYZNE'.includes(role) ? role : '-'));
  const reading = yield* readBytesInSteps(bytes, { ...options, columns });
  if (!reading.ok) return reading;
  if (reading.notes.includes('noHeights')) return refuse('axisColumns');
  return yield* withChainages(reading, ({ ringColumn }) => ringColumn);
}

export const readDesignAxis = atOnce(readDesignAxisInSteps);
