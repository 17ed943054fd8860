import type { Subject } from '../../analysis/subject';
import { mapInSteps, type Steps } from '../../math/steps';
import { sentenceOf, type FactSection } from '../../presentation/facts';
import { createFormat } from '../../presentation/format';
import { methodFacts } from '../../presentation/method-facts';
import { outlineOf, type PrintedTable } from '../../presentation/outline';
import type { Settings } from '../../project/settings';
import { oneLine, textCell } from '../writing/cells';

const LIMITS = { chapters: 24 };

const sectionLines = ({ title, facts }: FactSection): string[] => [
  '',
  title,
  ...facts.map(
    ({ label, value, note, tolerance }) =>
      `  ${label}: ${value}${note ? `  [${note}]` : ''}${tolerance ? `  ${tolerance} tolerance` : ''}`,
  ),
];

function* tableLines({ title, note, nameHeading, headings, rows }: PrintedTable): Steps<string[]> {
  const heading = [nameHeading, ...headings];
  const widths = heading.map(({ length }) => length);
  const body = yield* mapInSteps(rows, ({ name, figures }) => {
    const cells = [textCell(name)].concat(figures);
    cells.forEach(({ length }, column) => (widths[column] = Math.max(widths[column], length)));
    return cells;
  });
  const aligned = (cells: readonly string[], remark = ''): string =>
    `  ${cells.map((cell, column) => (column === 0 ? cell.padEnd(widths[0]) : cell.padStart(widths[column]))).join('  ')}  ${remark}`.trimEnd();
  return ['', title, ...(note ? [`  ${note}`] : []), aligned(heading)].concat(
    yield* mapInSteps(body, (cells, i) => aligned(cells, rows[i].remark)),
  );
}

/** Every figure as plain text, for the clipboard, a TXT file and the command line. */
export function* resultsText(subject: Subject, settings: Settings): Steps<string> {
  const { project } = subject;
  const format = createFormat(project, settings);
  const { chapters, leftOut } = yield* outlineOf(subject, format, LIMITS);
  const blocks = [[`Project: ${project.name}`]];
  for (const { title, headline, blocks: told } of chapters) {
    blocks.push([
      '',
      `[${title}]`,
      ...[...headline.leading, ...headline.following, ...told.flatMap(({ statements }) => statements)].map(
        sentenceOf,
      ),
    ]);
    blocks.push(told.flatMap(({ facts }) => facts).flatMap(sectionLines));
    for (const table of told.flatMap(({ tables }) => tables)) blocks.push(yield* tableLines(table));
  }
  if (leftOut.facts.length > 0) blocks.push(sectionLines(leftOut));
  return (yield* mapInSteps([...blocks, sectionLines(methodFacts(subject, format))].flat(), oneLine)).join(
    '\n',
  );
}
