import type { Project } from '../../project/project';
import type { NamedPoint } from '../../project/staking';
import { converter } from '../../project/units';
import type { PointsRead } from './reading';

/** In the project's unit. Shots without an ID go on from the last such: C1, C2 and so on. */
export function checkShotsOf({ points, numbered, unit }: PointsRead, project: Project): NamedPoint[] {
  const convert = converter(unit ?? project.unit, project.unit);
  const isUnnamed = new Set(numbered);
  let last = [...project.staking.stakes.flatMap(({ checks }) => checks), ...points].reduce(
    (most, { label }) => Math.max(most, Number(/^C(\d{1,9})$/.exec(label)?.[1] ?? 0)),
    0,
  );
  return points.map(({ label, x, y, z }, i) => ({
    label: isUnnamed.has(i) ? `C${++last}` : label,
    x: convert(x),
    y: convert(y),
    z: convert(z),
  }));
}

/** The reader puts such shots at height 0, which is right only for points that all lie there too. */
export const lacksHeights = ({ notes }: PointsRead, division: readonly NamedPoint[]): boolean =>
  notes.includes('noHeights') && division.some(({ z }) => Math.abs(z) > 1e-9);
