import type { FactSection } from '../messages/facts';
import type { Project } from '../survey/project';
import type { Settings } from '../survey/settings';
import { oneLine, textCell } from './cells';
import { outlineOf } from './outline';
import type { Scope } from './scope';
import type { Table } from './tables';

const LIMITS = { rows: Infinity, rings: 24 };

const sectionLines = ({ title, facts }: FactSection): string[] => [
  '',
  title,
  ...facts.map(
    ({ label, value, note, tolerance }) =>
      `  ${label}: ${value}${note ? `  [${note}]` : ''}${tolerance ? `  ${tolerance} tolerance` : ''}`,
  ),
];

function tableLines({ title, note, nameHeading, headings, rows }: Table): string[] {
  const lines = [
    [nameHeading, ...headings],
    ...rows.map(({ name, figures }) => [textCell(name), ...figures]),
  ];
  const widths = lines[0].map((_, column) =>
    lines.reduce((width, cells) => Math.max(width, cells[column].length), 0),
  );
  const aligned = lines.map((cells, i) =>
    `  ${cells.map((cell, column) => (column === 0 ? cell.padEnd(widths[0]) : cell.padStart(widths[column]))).join('  ')}  ${rows[i - 1]?.remark ?? ''}`.trimEnd(),
  );
  return ['', title, ...(note ? [`  ${note}`] : []), ...aligned];
}

/** Every figure as plain text, for the clipboard, a TXT file and the command line. */
export function resultsText(project: Project, settings: Settings, scope: Scope): string {
  const { chapters, method } = outlineOf(project, settings, scope, LIMITS);
  const lines = chapters.flatMap(({ title, statements, sections, tables }) => [
    '',
    `[${title}]`,
    ...statements.map((statement) => `${statement.title.replace(/\.$/, '')}. ${statement.detail}`),
    ...sections.flatMap(sectionLines),
    ...tables.flatMap(tableLines),
  ]);
  return [`Project: ${project.name}`, ...lines, ...sectionLines(method)].map(oneLine).join('\n');
}
