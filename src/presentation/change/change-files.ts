import { changeOf } from '../../analysis/change/subject-change';
import { narrowed, type Subject } from '../../analysis/subject';
import { present } from '../facts';
import type { Format } from '../format';
import type { Contents } from '../report/sections';
import { partTitle } from '../titles';
import type { PartTable } from '../trades/trade-tables';
import { changeFigures, stationsFigure } from './change-figures';
import { changeHeadline } from './change-headline';
import { membersTable } from './change-table';
import { historyFigure } from './history';

export const CHANGE_FILES = {
  movement: { label: 'Movement as CSV', detail: 'Each change since the earlier survey, with its interval' },
  sinking: { label: 'Settlement since then as CSV', detail: 'The change in height at each station' },
  dates: { label: 'Dates as CSV', detail: 'The change since each earlier survey' },
};

type ChangeFile = keyof typeof CHANGE_FILES;

export const isChangeFile = (name: string): name is ChangeFile => name in CHANGE_FILES;

export function changeTables(name: ChangeFile, subject: Subject, format: Format): PartTable[] {
  const [comparison] = subject.comparisons;
  if (!comparison) return [];
  const settled = changeOf(subject, comparison).rings.filter(({ settlement }) => settlement);
  const parts =
    name === 'sinking' && !subject.object
      ? present(settled.map(({ now }) => narrowed(subject, now.object.id)))
      : [subject];
  return parts.flatMap((part) => {
    const change = changeOf(part, comparison);
    const table =
      name === 'movement'
        ? membersTable(part, change, format)
        : (name === 'dates' ? historyFigure : stationsFigure)(part, change, format)?.table;
    return table ? { part: partTitle(part), table } : [];
  });
}

/** For the report and the copied text. */
export function changeContents(subject: Subject, format: Format): Contents | null {
  const [comparison] = subject.comparisons;
  if (!comparison) return null;
  const change = changeOf(subject, comparison);
  const { leading, answer, following } = changeHeadline(subject, change, format);
  const [main, ...more] = changeFigures(subject, change, format);
  return {
    statements: [...leading, ...following],
    facts: [
      { ...main.section, facts: present([answer, ...main.section.facts]) },
      ...more.map(({ section }) => section),
    ],
    plots: () => [main, ...more].flatMap(({ plots }) => plots()),
    tables: present([main, ...more].map(({ table }) => table)),
  };
}
