import type { SubjectChange } from '../../analysis/change/subject-change';
import { narrowed, type Subject } from '../../analysis/subject';
import { present } from '../facts';
import type { Format } from '../format';
import type { Contents } from '../report/sections';
import type { PartTable, Table } from '../tables/table';
import { partTitle } from '../titles';
import { changeFigures, stationsFigure } from './change-figures';
import { changeHeadline } from './change-headline';
import { membersTable } from './change-table';
import { historyFigure } from './history';

const tablesBy =
  (describe: (subject: Subject, change: SubjectChange, format: Format) => Table | null | undefined) =>
  (subject: Subject, format: Format): PartTable[] => {
    const { change } = subject;
    const table = change && describe(subject, change, format);
    return table ? [{ part: partTitle(subject), table }] : [];
  };

export const movementTables = tablesBy(membersTable);
export const dateTables = tablesBy((...about) => historyFigure(...about)?.table);
const stationTables = tablesBy((...about) => stationsFigure(...about)?.table);

export function sinkingTables(subject: Subject, format: Format): PartTable[] {
  if (subject.object) return stationTables(subject, format);
  const settled = subject.change?.rings.filter(({ settlement }) => settlement) ?? [];
  return present(settled.map(({ now }) => narrowed(subject, now.object.id))).flatMap((part) =>
    stationTables(part, format),
  );
}

/** For the report and the copied text. */
export function changeContents(subject: Subject, format: Format): Contents | null {
  const { change } = subject;
  if (!change) return null;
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
