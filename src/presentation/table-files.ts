import type { Subject } from '../analysis/subject';
import type { TradeSection } from '../project/kinds';
import { dateTables, movementTables, sinkingTables } from './change/change-files';
import type { Statement } from './facts';
import type { Format } from './format';
import { limitChecks, limitsTable } from './report/limits';
import { asStakedTables, divisionTables, polarTables } from './staking/stake-files';
import { notSurveyedTable } from './tables/object-table';
import type { PartTable, Table } from './tables/table';
import { tradeTables } from './trades/trade-figures';

interface TableFile {
  readonly label: string;
  readonly detail: string;
  /** What follows the project's name in the file name, where that is not the file's own name. */
  readonly suffix?: string;
  /** Whose doubts the command line tells beside it, since bare figures cannot carry any. */
  readonly topic?: 'staking' | 'movement';
  /** None where the subject has no such file. */
  readonly tablesOf: (subject: Subject, format: Format) => PartTable[];
  /** Where there is a quicker way to tell that it has any. */
  readonly isOffered?: (subject: Subject, format: Format) => boolean;
}

const trade = (name: TradeSection, label: string, detail: string): TableFile => ({
  label,
  detail,
  tablesOf: (subject, format) => tradeTables(name, subject, format),
});

const unlessEmpty = (table: Table): PartTable[] => (table.count > 0 ? [{ part: '', table }] : []);

// In the order of the Export screen. A name is taken by --export, so it must last.
const ROWS = {
  settlement: trade('settlement', 'Settlement as CSV', 'Elevation, U and S at each station'),
  plumbness: trade('plumbness', 'Plumbness as CSV', 'The top of the wall from its foot, at each station'),
  courses: trade('courses', 'Courses as CSV', 'The roundness of each course'),
  stations: trade('stations', 'Stations as CSV', 'The radial deviation of each course at each station'),
  holes: trade('holes', 'Bolt holes as CSV', 'Radial and tangential error, and true position'),
  polar: {
    label: 'Polar values as CSV',
    detail: 'Each point to set out, with its angle and distance',
    suffix: 'polar values',
    topic: 'staking',
    tablesOf: polarTables,
  },
  checks: {
    label: 'As staked as CSV',
    detail: 'Where each check shot lies from its point',
    suffix: 'as staked',
    topic: 'staking',
    tablesOf: asStakedTables,
  },
  movement: {
    label: 'Movement as CSV',
    detail: 'Each change since the earlier survey, with its interval',
    topic: 'movement',
    tablesOf: movementTables,
  },
  sinking: {
    label: 'Settlement since then as CSV',
    detail: 'The change in height at each station',
    suffix: 'settlement since',
    topic: 'movement',
    tablesOf: sinkingTables,
  },
  dates: {
    label: 'Dates as CSV',
    detail: 'The change since each earlier survey',
    topic: 'movement',
    tablesOf: dateTables,
  },
  limits: {
    label: 'Limits as CSV',
    detail: 'Each of your limits, with what was measured and the result',
    tablesOf: (subject, format) => unlessEmpty(limitsTable(limitChecks(subject, format))),
    isOffered: ({ readings }) => readings.length > 0,
  },
  unsurveyed: {
    label: 'Not surveyed as CSV',
    detail: 'The scheduled places that have no shots',
    suffix: 'not surveyed',
    tablesOf: (subject, format) => unlessEmpty(notSurveyedTable(subject, format)),
  },
  division: { label: 'CSV', detail: 'For a spreadsheet', suffix: 'set-out', tablesOf: divisionTables },
} satisfies Record<string, TableFile>;

type TableFileName = keyof typeof ROWS;

/** The CSV files that only some subjects have. */
export const TABLE_FILES: Readonly<Record<TableFileName, TableFile>> = ROWS;
export const TABLE_FILE_NAMES = Object.keys(ROWS) as TableFileName[];

export const isTableFile = (name: string): name is TableFileName => name in ROWS;

export const tableFilesOf = (subject: Subject, format: Format): TableFileName[] =>
  TABLE_FILE_NAMES.filter((name) => {
    const { isOffered, tablesOf } = TABLE_FILES[name];
    return isOffered?.(subject, format) ?? tablesOf(subject, format).length > 0;
  });

export const NO_SUCH_TABLE: Statement = {
  tone: 'caution',
  title: 'There is no such table',
  detail: 'It belongs to another kind, or a value is missing. The results say which.',
};
