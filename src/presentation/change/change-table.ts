import { comparableRings } from '../../analysis/change/comparison';
import type { Change } from '../../analysis/change/estimate';
import type { RingChange } from '../../analysis/change/ring-change';
import { tellingRing, type SubjectChange } from '../../analysis/change/subject-change';
import { hasMoved, verdictOf, type Compared } from '../../analysis/change/verdict';
import type { Subject } from '../../analysis/subject';
import { UP } from '../../math/vector';
import { KINDS } from '../../project/kinds';
import { capitalised, inResidualUnit, type Format } from '../format';
import { tableOf, type Column, type Table, type TableRow } from '../tables/table';
import { objectName, ringTitle, shortName, siteNoun } from '../titles';
import { heightChange, perMille, shiftParts } from './change-facts';

/** An object, a ring or a date. */
export interface ChangeRow extends Compared, Pick<TableRow, 'key' | 'name'> {
  readonly telling: RingChange | null;
}

const REMARKS = { moved: 'Moved', changed: 'Changed', alongAxis: 'Changed along its axis' };

function statusOf(row: ChangeRow, among: number): Pick<TableRow, 'remark' | 'mark'> {
  if (!row.telling) return { remark: 'Not in the earlier survey', mark: 'excluded' };
  const verdict = verdictOf(row, among);
  if (verdict === 'none')
    return row.rings.some((ring) => hasMoved(ring)) ? { remark: 'May still be noise' } : {};
  return {
    remark: verdict === 'alongAxis' && row.telling.axis === UP ? 'Heights changed' : REMARKS[verdict],
    mark: 'caution',
  };
}

function columnsOf(rows: readonly ChangeRow[], format: Format): Column<ChangeRow>[] {
  type Figure = Pick<Change, 'size' | 'size95'> | null | undefined;
  function withInterval(
    name: string,
    figure: (row: ChangeRow) => Figure,
    own: Partial<Column<ChangeRow>> = {},
  ): Column<ChangeRow>[] {
    const column = { name, unit: format.residualUnit, isMain: false, print: format.residual, ...own };
    return rows.some(figure)
      ? [
          { ...column, value: (row) => figure(row)?.size },
          {
            ...column,
            name: '±',
            csvName: `${name} ±`,
            print: own.print ?? format.smallNumber,
            value: (row) => figure(row)?.size95,
          },
        ]
      : [];
  }
  const shifted = rows.find(({ telling }) => telling?.shift)?.telling;
  return [
    ...withInterval('Shift', ({ telling }) => telling?.shift, { isMain: true, print: format.smallNumber }),
    ...(shifted ? shiftParts(shifted, format) : []).map(({ name }): Column<ChangeRow> => ({
      name,
      unit: format.residualUnit,
      isMain: false,
      print: format.residual,
      value: ({ telling }) => telling && shiftParts(telling, format).find((part) => part.name === name)?.size,
    })),
    ...withInterval('Radius', ({ telling }) => telling?.radius, { isMain: true }),
    ...withInterval('Ovality', ({ telling }) => telling?.ovality),
    ...withInterval('Lean', ({ lean }) => lean, { unit: 'mm/m', print: perMille }),
    ...withInterval('Settlement', ({ rings }) => rings.map(heightChange).find(Boolean)),
  ];
}

export const changeTable = (
  title: string,
  nameHeading: string,
  rows: readonly ChangeRow[],
  among: number,
  format: Format,
): Table =>
  tableOf({
    title: `${title}, ${inResidualUnit(format)}`,
    note: 'This survey less the earlier one. Each ± is the 95% interval of the figure before it.',
    nameHeading,
    items: rows,
    columns: columnsOf(rows, format),
    describe: (row) => ({ key: row.key, name: row.name, ...statusOf(row, among) }),
  });

/** The objects of a site, or the rings of one object. */
export function memberRows(subject: Subject, { objects, rings }: SubjectChange): ChangeRow[] {
  if (!subject.object || subject.ring)
    return objects.map((each) => ({
      rings: each.rings,
      lean: each.lean,
      key: each.now.object.id,
      name: subject.ring ? shortName(subject.ring, subject) : objectName(each.now),
      telling: tellingRing(each.rings, rings.length),
    }));
  const changes = new Map(rings.map((each) => [each.now, each]));
  return comparableRings(subject.object).map((result) => {
    const telling = changes.get(result) ?? null;
    const name = shortName(result, subject) || ringTitle(result, subject);
    return { key: result.ring.id, name, rings: telling ? [telling] : [], lean: null, telling };
  });
}

/** Those with a finding come first, and then those that may still be noise. */
export function membersTable(subject: Subject, change: SubjectChange, format: Format): Table {
  const { object, project } = subject;
  const among = change.rings.length;
  const rows = memberRows(subject, change);
  const found = rows.filter((row) => verdictOf(row, among) !== 'none');
  const doubtful = rows.filter(({ rings }) => rings.some((ring) => hasMoved(ring)));
  const noun = object ? KINDS[object.object.kind].words.ring : siteNoun(project);
  return changeTable(
    `Change of each ${noun}`,
    capitalised(noun),
    [...new Set([...found, ...doubtful, ...rows])],
    among,
    format,
  );
}
