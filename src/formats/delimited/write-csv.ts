import type { Subject } from '../../analysis/subject';
import { mapInSteps, type Steps } from '../../math/steps';
import type { Format } from '../../presentation/format';
import { NOT_SURVEYED, objectTable } from '../../presentation/tables/object-table';
import { pointListing } from '../../presentation/tables/point-listing';
import { headingOf, REMARK_HEADING, type Table, type TableRow } from '../../presentation/tables/table';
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
const lineOf = ({ name, figures, remark = '' }: Omit<TableRow, 'key'>): string =>
  [textCell(name), ...figures.map(bare), textCell(remark)].join();

export function* tableCsv(table: Table, moreRows: readonly Omit<TableRow, 'key'>[] = []): Steps<string> {
  const headings = table.columns.map((column) =>
    headingOf({ ...column, unit: column.csvUnit ?? column.unit }),
  );
  const lines = yield* mapInSteps(table.first(table.count), (index) => lineOf(table.row(index)));
  return asCsv([[table.nameHeading, ...headings, REMARK_HEADING].join(), ...lines, ...moreRows.map(lineOf)]);
}

export function objectsCsv(subject: Subject, format: Format): Steps<string> {
  const table = objectTable(subject, format);
  const figures = table.columns.map(() => '');
  return tableCsv(
    table,
    subject.schedule?.notSurveyed.map(({ name }) => ({ name, figures, remark: NOT_SURVEYED })),
  );
}
