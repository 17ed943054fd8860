import { stakesOf } from '../../analysis/staking/owners';
import { polarOf } from '../../analysis/staking/polar';
import type { Stakeout } from '../../analysis/staking/stakeout';
import { maxBy } from '../../math/lists';
import { distance, type Vec } from '../../math/vector';
import type { Project } from '../../project/project';
import type { NamedPoint } from '../../project/staking';
import { noteOf, present, type Fact, type FactSection, type Statement } from '../facts';
import { countOf, grouped, labelsOf, withSign, type Format } from '../format';
import { wordsOf } from '../ring/set-out-facts';
import { coordinateColumns, tableOf, type Table } from '../tables/table';
import { POLAR_NOTE, polarColumns, setupFacts, setupStatements, X_AS_EAST } from './setup-facts';

const ON_STATION = 'On the station';

/** The points to set out. With a station, their polar values are the main columns. */
export function stakeoutTable({ layout, setup, ticks }: Stakeout, format: Format): Table {
  return tableOf({
    title: wordsOf(layout).divisionPoints,
    note: setup ? POLAR_NOTE : undefined,
    nameHeading: 'ID',
    items: layout.setOut.points,
    columns: [
      ...coordinateColumns((point: Vec) => point, format, !setup),
      ...(setup ? polarColumns(setup, format) : []),
    ],
    describe(point: NamedPoint, key) {
      const isOnStation = setup && polarOf(setup, point).bearingDeg === null;
      const remark = noteOf(ticks.has(key) && 'Staked', isOnStation && ON_STATION);
      return { key, name: point.label, remark: remark || undefined };
    },
  });
}

/** What to set on the instrument for one point, and the rest of its figures. */
export function pointFigures(
  { layout, setup }: Stakeout,
  index: number,
  format: Format,
): Record<'large' | 'beside' | 'rest', Fact[]> {
  const point = layout.setOut.points[index];
  const coordinates = format
    .coordinates(point)
    .map((value, axis) => ({ label: format.axisNames[axis], value }));
  if (!setup) return { large: coordinates, beside: [], rest: [] };
  const { angleDeg, bearingDeg, distance: reach, dz } = polarOf(setup, point);
  return {
    large: [
      {
        label: 'Angle from the backsight',
        value: angleDeg === null ? ON_STATION : format.direction(angleDeg),
      },
      { label: 'Horizontal distance', value: format.length(reach) },
    ],
    beside: present([
      bearingDeg !== null && { label: 'Bearing', value: format.direction(bearingDeg) },
      dz !== null && { label: 'Height difference', value: `${withSign(format.number(dz))} ${format.unit}` },
    ]),
    rest: coordinates,
  };
}

export const progressOf = ({ layout, ticks }: Stakeout): string =>
  `${grouped(ticks.size)} of ${grouped(layout.setOut.points.length)}`;

export function stakeoutFacts(stakeout: Stakeout, format: Format): FactSection {
  const { setup, ticks, checks } = stakeout;
  const worst = maxBy(checks, (check) => check.distance);
  return {
    title: 'On site',
    facts: present<Fact>([
      ...(setup ? setupFacts(setup, format) : []),
      ticks.size > 0 && { label: 'Staked', value: progressOf(stakeout) },
      worst && { label: 'Check shots', value: grouped(checks.length) },
      worst && {
        label: 'Furthest off',
        value: format.small(worst.distance),
        note: `Shot ${worst.shot.label}, from ${worst.nearest.label}`,
      },
    ]),
  };
}

/** Ticks or check shots that are kept though nothing shows them, until the user lets them go. */
export interface Leftover extends Statement {
  readonly points: readonly NamedPoint[];
}

export function movedTicks({ layout, leftBehind }: Stakeout, format: Format): Leftover | null {
  if (leftBehind.length === 0) return null;
  const byName = new Map(layout.setOut.points.map((point) => [point.label, point]));
  const most = leftBehind.reduce(
    (far, tick) => Math.max(far, distance(tick, byName.get(tick.label) ?? tick)),
    0,
  );
  const isOne = leftBehind.length === 1;
  const howFar = most > 0 ? `, ${isOne ? '' : 'up to '}${format.small(most)} away` : '';
  return {
    tone: 'caution',
    title: `${countOf(leftBehind.length, 'staked point')} ${isOne ? 'has' : 'have'} moved`,
    detail: `${labelsOf(leftBehind)} ${isOne ? 'was' : 'were'} staked before the circle or its division changed${howFar}. A tick comes back if its point does.`,
    points: leftBehind,
  };
}

export function orphanedStakes(project: Project): Leftover | null {
  const lists = stakesOf(project, null);
  if (lists.length === 0) return null;
  const [ticks, checks] = [lists.flatMap((list) => list.ticks), lists.flatMap((list) => list.checks)];
  const counts = [
    ticks.length && countOf(ticks.length, 'tick'),
    checks.length && countOf(checks.length, 'check shot'),
  ];
  return {
    tone: 'caution',
    title: 'A ring that was staked is gone',
    detail: `Kept until it is found again: ${present(counts).join(' and ')}.`,
    points: [...ticks, ...checks],
  };
}

export function stakeoutStatements(stakeout: Stakeout, format: Format): Statement[] {
  const { project, setup, checks } = stakeout;
  return present([
    project.axisOrder === 'xy' && (setup !== null || checks.length > 0) && X_AS_EAST,
    ...setupStatements(stakeout, format).filter(({ tone }) => tone !== 'info'),
  ]);
}
