import { atOnce, mapInSteps, type Steps } from '../../math/steps';
import type { AxisStation, LineIssue } from '../../project/project';
import { parseField } from './parse-number';
import { readBytesInSteps } from './read-points';
import { refuse, type AxisReading, type ColumnRole, type ReadOptions, type TablePreview } from './reading';

/** Distance over chainage: a chord on a sharp curve is shorter, and a track beside the axis runs longer or shorter. */
const PLAUSIBLE_PACE = [0.6, 1.25];

/** Also as written on drawings: `13+180.5`, `K13+180.5`, `CH 131+80.5`. */
const parseChainage = (text: string): number =>
  parseField(text.replace(/^[a-z]{1,3}[. ]*/i, '').replace(/(\d)\+(?=\d{2,3}(\D|$))/, '$1'));

/** How far the median step's length is from its rise in chainage; Infinity if they are unrelated. */
function mismatch(stations: readonly AxisStation[]): number {
  const paces = stations
    .slice(1)
    .map((to, at) => {
      const from = stations[at];
      const rise = Math.abs(to.chainage - from.chainage);
      const plan = Math.hypot(to.x - from.x, to.y - from.y) / rise;
      return plan >= PLAUSIBLE_PACE[0] ? plan : Math.hypot(plan, (to.z - from.z) / rise);
    })
    .filter((pace) => !Number.isNaN(pace))
    .sort((a, b) => a - b);
  const pace = paces[paces.length >> 1];
  return pace >= PLAUSIBLE_PACE[0] && pace <= PLAUSIBLE_PACE[1] ? Math.abs(pace - 1) : Infinity;
}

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
      // At 1 m steps a running number keeps step too; it stands first, so a later column wins a near tie.
      const found = mismatch(whole) - (chainageAt === 0 ? 0 : 0.01) + (chainageAt > triple[0] ? 0.005 : 0);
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

/** Reads a design centre line: chainage, east, north and height, with or without a header or an ID column. */
export function* readDesignAxisInSteps(bytes: Uint8Array, options: ReadOptions = {}): Steps<AxisReading> {
  const first = yield* readBytesInSteps(bytes, { ...options, maxPoints: 1, thin: false });
  if (!first.ok) return first;
  if (first.points.length + first.leftOut < 2) return refuse('axisTooShort');
  const roles = first.table && findColumns(first.table);
  if (!roles) return refuse('axisColumns');

  // The chainage comes through as the ring column, which keeps its text.
  const columns = roles.map((role) => (role === 'C' ? 'R' : 'XYZNE'.includes(role) ? role : '-'));
  const reading = yield* readBytesInSteps(bytes, { ...options, columns, maxPoints: Infinity });
  if (!reading.ok) return reading;
  if (reading.notes.includes('noHeights')) return refuse('axisColumns');

  const unread: LineIssue[] = [];
  const all: AxisStation[] = [];
  yield* mapInSteps(reading.points, ({ x, y, z, ringColumn, sourceLine }) => {
    const chainage = parseChainage(ringColumn ?? '');
    if (!Number.isNaN(chainage)) all.push({ chainage, x, y, z });
    else
      unread.push({
        line: sourceLine,
        text: ringColumn ?? '',
        reason: ringColumn ? 'notNumber' : 'missingValue',
      });
  });
  all.sort((a, b) => a.chainage - b.chainage);
  const stations = all.filter((station, at) => station.chainage !== all[at - 1]?.chainage);
  if (stations.length < 2) return refuse('axisTooShort');
  const repeatsElsewhere = all.some(
    ({ chainage, x, y }, at) =>
      chainage === all[at - 1]?.chainage && Math.hypot(x - all[at - 1].x, y - all[at - 1].y) > 0.01,
  );
  if (repeatsElsewhere || mismatch(stations) === Infinity) return refuse('axisOrder');

  const { axisOrder, unit, question } = reading;
  const issues = [...unread, ...reading.issues].sort((a, b) => a.line - b.line);
  return { ok: true, stations, issues, axisOrder, unit, question };
}

export const readDesignAxis = atOnce(readDesignAxisInSteps);
