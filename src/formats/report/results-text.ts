import type { FactSection } from '../../presentation/facts';
import { mapInSteps, type Steps } from '../../math/steps';
import type { Project } from '../../project/project';
import type { Settings } from '../../project/settings';
import { oneLine, textCell } from '../writing/cells';
import { outlineOf } from '../../presentation/outline';
import type { Scope } from '../writing/scope';
import type { Table } from '../../presentation/tables/tables';

const LIMITS = { rows: Infinity, rings: 24 };

const sectionLines = ({ title, facts }: FactSection): string[] => [
  '',
  title,
  ...facts.map(
    ({ label, value, note, tolerance }) =>
      `  ${label}: ${value}${note ? `  [${note}]` : ''}${tolerance ? `  ${tolerance} tolerance` : ''}`,
  ),
];

function* tableLines({ title, note, nameHeading, headings, rows }: Table): Steps<string[]> {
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
export function* resultsText(project: Project, settings: Settings, scope: Scope): Steps<string> {
  const { chapters, method } = yield* outlineOf(project, settings, scope, LIMITS);
  const blocks = [[`Project: ${project.name}`]];
  for (const { title, statements, sections, tables } of chapters) {
    blocks.push([
      '',
      `[${title}]`,
      ...statements.map((statement) => `${statement.title.replace(/\.$/, '')}. ${statement.detail}`),
      ...sections.flatMap(sectionLines),
    ]);
    for (const table of tables) blocks.push(yield* tableLines(table));
  }
  return (yield* mapInSteps([...blocks, sectionLines(method)].flat(), oneLine)).join('\n');
}
