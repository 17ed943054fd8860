import type { Statement } from '../facts';
import { countOf } from '../format';

const VALUES_SHOWN = 3;

export const IMPORT = {
  choosing: 'Choosing a file',
  readingFile: 'Reading the file',
  readingPoints: 'Reading the points',
  title: 'Check the import',
  confirm: (count: number): string => (count > 0 ? `Import ${countOf(count, 'point')}` : 'Import'),
  useColumns: 'These columns are coordinates',
  lastLayout: 'Use the last layout',
  columnHelp: 'Tap a column to change what it holds.',
  issuesLater: (count: number): string =>
    `${countOf(count, 'line')} with issues will be listed after the import.`,
  column: (at: number): string => `Column ${at + 1}`,
  whatIsIn: (at: number): string => `What is in column ${at + 1}?`,
  firstValues: (values: readonly string[]): string =>
    values
      .slice(0, VALUES_SHOWN)
      .map((value) => value || '–')
      .join('  |  '),
  northIs: (at: number, heading: string | undefined): string =>
    `Column ${at + 1}${heading ? ` (${heading})` : ''} is taken as north`,
  swap: 'Swap',
  swapSpoken: 'Swap north and east',
  addOrReplace: (held: number, incoming: number) =>
    ({
      title: `This project has ${countOf(held, 'point')}`,
      detail: `Add the ${countOf(incoming, 'new point')}, or replace what is here?`,
      choices: [
        { key: 'add', label: 'Add' },
        { key: 'replace', label: 'Replace', destructive: true },
      ],
    }) as const,
  done: (count: number, wereAdded: boolean): string =>
    `${countOf(count, 'point')} ${wereAdded ? 'added' : 'read'}`,
};

export const NOTHING_TO_IMPORT: Statement = {
  tone: 'caution',
  title: 'No point could be read',
  detail: 'The project is unchanged. Correct the file or the copied text, and bring it in again.',
};
