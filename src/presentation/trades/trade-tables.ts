import { narrowed, type Subject } from '../../analysis/subject';
import { hasSection, type TradeSection } from '../../project/kinds';
import { CHANGE_FILES, changeTables, isChangeFile } from '../change/change-files';
import { present, type Statement } from '../facts';
import type { Format } from '../format';
import { isReportFile, REPORT_FILES, reportTables } from '../report/report-files';
import { isStakeFile, STAKE_FILES, stakeTables } from '../staking/stake-files';
import type { Table } from '../tables/table';
import { partTitle } from '../titles';
import { tradeFigure } from './trade-figures';

/** The figures that have a table, which is also a CSV file. */
const FIGURE_FILES = {
  settlement: { label: 'Settlement as CSV', detail: 'Elevation, U and S at each station' },
  plumbness: { label: 'Plumbness as CSV', detail: 'The top of the wall from its foot, at each station' },
  courses: { label: 'Courses as CSV', detail: 'The roundness of each course' },
  stations: { label: 'Stations as CSV', detail: 'The radial deviation of each course at each station' },
  holes: { label: 'Bolt holes as CSV', detail: 'Radial and tangential error, and true position' },
} satisfies Partial<Record<TradeSection, object>>;

export const TRADE_FILES = { ...FIGURE_FILES, ...STAKE_FILES, ...CHANGE_FILES, ...REPORT_FILES };

type TradeFile = keyof typeof TRADE_FILES;

export interface PartTable {
  /** Which object or ring it is of. */
  readonly part: string;
  readonly table: Table;
}

/** The subject's own table or, where it has none, those of its objects or rings. */
export function tradeTables(name: TradeFile, subject: Subject, format: Format): PartTable[] {
  if (isChangeFile(name)) return changeTables(name, subject, format);
  if (isStakeFile(name)) return stakeTables(name, subject, format);
  if (isReportFile(name)) return reportTables(name, subject, format);
  const { ring, object, objects } = subject;
  const figure = tradeFigure(name, subject, format);
  if (figure?.table) return [{ part: partTitle(subject), table: figure.table }];
  if (figure || ring) return [];
  const parts = objects
    .filter((each) => hasSection(each.object.kind, name))
    .flatMap((each) => (object ? each.object.rings.map(({ id }) => id) : each.object.id));
  return present(parts.map((id) => narrowed(subject, id))).flatMap((part) => tradeTables(name, part, format));
}

export const NO_TRADE_TABLE: Statement = {
  tone: 'caution',
  title: 'There is no such table',
  detail: 'It belongs to another kind, or a value is missing. The results say which.',
};

export const isTradeFile = (name: string): name is TradeFile => name in TRADE_FILES;

/** The files that this subject has a table for. */
export const tradeFilesOf = (subject: Subject, format: Format): TradeFile[] =>
  Object.keys(TRADE_FILES)
    .filter(isTradeFile)
    .filter((name) => tradeTables(name, subject, format).length > 0);
