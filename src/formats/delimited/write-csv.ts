import type { Subject } from '../../analysis/subject';
import { mapInSteps, type Steps } from '../../math/steps';
import type { Format } from '../../presentation/format';
import { NOT_SURVEYED, objectTable } from '../../presentation/tables/object-table';
import { pointListing } from '../../presentation/tables/point-listing';
import {
  headingOf,
  PART_HEADING,
  REMARK_HEADING,
  type PartTable,
  type Table,
  type TableRow,
} from '../../presentation/tables/table';
import { textCell } from '../writing/cells';

// The mark at the start makes Excel read the file as UTF-8.
const asCsv = (lines: readonly string[]): string => `\uFEFF${lines.join('\r\n')}\r\n`;

export function* pointsCsv(subject: Subject, format: Format): Steps<string> {
  const { headings, groups } = pointListing(subject, format, textCell);
  const lines = [[headings.join()]];
  for (const { points, cells } of groups) lines.push(yield* mapInSteps(points, (_, i) => cells(i).join()));
  return asCsv(lines.flat());
}

const bare = (figure: string): string => figure.replace(/^\+|°$| gon$/g, '');
const withRemark = (cells: readonly string[], remark: string, place: number): string[] => [
  ...cells.slice(0, place),
  remark,
  ...cells.slice(place),
];
const lineOf = ({ name, figures, remark = '' }: Omit<TableRow, 'key'>, remarkAt = figures.length): string =>
  [textCell(name), ...withRemark(figures.map(bare), textCell(remark), remarkAt)].join();

const csvHeadings = ({ columns }: Table): string[] =>
  columns.map((column) =>
    textCell(
      headingOf({ ...column, name: column.csvName ?? column.name, unit: column.csvUnit ?? column.unit }),
    ),
  );

export function* tableCsv(table: Table, moreRows: readonly Omit<TableRow, 'key'>[] = []): Steps<string> {
  const remarkAt = table.columns.filter(({ followsRemark }) => !followsRemark).length;
  const headings = withRemark(csvHeadings(table), REMARK_HEADING, remarkAt);
  const lines = yield* mapInSteps(table.first(table.count), (index) => lineOf(table.row(index), remarkAt));
  return asCsv([
    [table.nameHeading, ...headings].join(),
    ...lines,
    ...moreRows.map((row) => lineOf(row, remarkAt)),
  ]);
}

export function objectsCsv(subject: Subject, format: Format): Steps<string> {
  const table = objectTable(subject, format);
  const figures = table.columns.map(() => '');
  return tableCsv(
    table,
    subject.schedule?.notSurveyed.map(({ name }) => ({ name, figures, remark: NOT_SURVEYED })),
  );
}

/** Like tables in one file. With several, a last column says which part each row is of. */
export function* partsCsv(parts: readonly PartTable[]): Steps<string> {
  if (parts.length === 1) return yield* tableCsv(parts[0].table);
  const headings = [...new Set(parts.flatMap(({ table }) => csvHeadings(table)))];
  const lines = yield* mapInSteps(
    parts,
    ({ part, table }) => {
      const own = csvHeadings(table);
      return table.first(table.count).map((index) => {
        const row = table.row(index);
        const figures = headings.map((heading) => row.figures[own.indexOf(heading)] ?? '');
        return `${lineOf({ ...row, figures })},${textCell(part)}`;
      });
    },
    1,
  );
  return asCsv([
    [parts[0].table.nameHeading, ...headings, REMARK_HEADING, PART_HEADING].join(),
    ...lines.flat(),
  ]);
}
