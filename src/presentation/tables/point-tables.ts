import type { RingResult } from '../../analysis/evaluation';
import type { Layout } from '../../analysis/staking/stakeout';
import { allIndexes, includedIndexes } from '../../math/indexes';
import { memoize } from '../../math/memoize';
import type { Vec } from '../../math/vector';
import type { SurveyPoint } from '../../project/project';
import { present } from '../facts';
import { inResidualUnit, type Format } from '../format';
import { outOfPlaneName, referenceOf, remarkOn } from '../ring/point-remarks';
import { wordsOf } from '../ring/set-out-facts';
import { coordinateColumns, tableOf, type Column, type Table } from './table';
import { worstFirst } from './worst-first';

/** Radial first. It counts from the design circle where there is one, as the plots and the tolerance do. */
export function residualColumns(result: RingResult, format: Format): Column<number>[] {
  if (!result.ok) return [];
  const { fit, design } = result;
  const { radial, outOfPlane } = fit.residuals;
  const small = { unit: format.residualUnit, print: format.residual, isMain: true };
  return present<Column<number>>([
    { ...small, name: 'Radial', value: (i) => design.radial[i] },
    fit.shape === 'circle' && { ...small, name: outOfPlaneName(fit), value: (i) => outOfPlane[i] },
    design.hasCircle && { ...small, name: 'From the fit', isMain: false, value: (i) => radial[i] },
  ]);
}

const indexesOf = memoize((points: readonly SurveyPoint[]) => {
  const all = allIndexes(points.length);
  return { all, excluded: all.filter((i) => !points[i].included) };
});

export function residualTables(
  result: RingResult,
  format: Format,
): Record<'used' | 'setAside' | 'excluded', Table> {
  const { points } = result;
  const fitted = result.ok ? result : null;
  const sizes = fitted?.design.radial ?? new Float64Array(points.length);
  const hasMarks = fitted && fitted.doubts.size + fitted.design.pointsOutside.size > 0;
  const leads = hasMarks
    ? (i: number): boolean => fitted.doubts.has(i) || fitted.design.pointsOutside.has(i)
    : undefined;
  const table = (title: string, note: string | undefined, indexes: readonly number[]): Table =>
    tableOf({
      title,
      note,
      nameHeading: 'ID',
      items: indexesOf(points).all,
      columns: [
        ...coordinateColumns((i: number) => points[i], format, false),
        ...residualColumns(result, format),
      ],
      count: indexes.length,
      first: (limit) => worstFirst(indexes, sizes, limit, leads),
      describe(i) {
        const { id: key, label: name, included } = points[i];
        const remark = fitted && remarkOn(fitted, i, format);
        return included
          ? { key, name, remark: remark?.note, mark: remark?.mark }
          : { key, name, mark: 'excluded' };
      },
    });
  return {
    used: fitted
      ? table(
          `Residuals ${inResidualUnit(format)}, largest first`,
          `Radial is positive outside ${referenceOf(fitted)}.`,
          fitted.fit.used,
        )
      : table('Points', undefined, includedIndexes(points)),
    setAside: table(
      'Shots set aside',
      'They lie off the object, and take no part in the fit. Those near it are still held to your tolerances.',
      fitted?.fit.setAside.map(({ index }) => index) ?? [],
    ),
    excluded: table('Excluded points', 'They take no part in the fit.', indexesOf(points).excluded),
  };
}

export const looseTable = (loose: readonly SurveyPoint[], format: Format): Table =>
  tableOf({
    title: 'On no object',
    note: 'Stations, control and other points that take no part in any fit.',
    nameHeading: 'ID',
    items: loose,
    columns: coordinateColumns((point: Vec) => point, format, true),
    describe: ({ id, label, code, included }) => ({
      key: id,
      name: label,
      remark: code ?? undefined,
      mark: included ? undefined : 'excluded',
    }),
  });

export const divisionTable = (layout: Layout, format: Format): Table =>
  tableOf({
    title: wordsOf(layout).divisionPoints,
    nameHeading: 'ID',
    items: layout.setOut.points,
    columns: coordinateColumns((point: Vec) => point, format, true),
    describe: ({ label }, key) => ({ key, name: label }),
  });
