import type { Subject } from '../../analysis/subject';
import { hasSection, TRADE_SECTIONS, type TradeSection } from '../../project/kinds';
import { changeContents } from '../change/change-files';
import { present, type FactSection, type Statement } from '../facts';
import type { Format } from '../format';
import type { Plot } from '../plots/plot';
import type { Table } from '../tables/table';
import { tradeFigure } from '../trades/trade-figures';
import { CHANGE } from '../words/change';
import { fitContents, memberContents, residualContents } from './contents';
import { objectsInFull, ringsInFull } from './parts';
import { circlesToSetOut, isSetOutUsed, setOutContents } from './set-out-contents';

export interface Contents {
  /** Those of the subject itself stand on the first page. */
  readonly statements?: readonly Statement[];
  readonly facts?: readonly FactSection[];
  readonly plots?: () => readonly Plot[];
  readonly tables?: readonly Table[];
  /** Its one fact only says what to give. */
  readonly isLeftOut?: boolean;
}

export interface ReportSection {
  readonly title: string;
  /** Under its title, where it is ticked. */
  readonly detail?: string;
  /** Whether the report has it, until the user says otherwise. The copied text has every section. */
  readonly isUsual: (subject: Subject) => boolean;
  /**
   * What it tells of the subject, or of an object or ring that has a chapter; null for nothing.
   * Without it, the parts that the section names are told in full.
   */
  readonly describe?: (part: Subject, format: Format) => Contents | null;
  /** The ids of the objects or rings that it is about, each of which then gets a chapter. */
  readonly partsOf?: (subject: Subject, most: number) => readonly number[];
  /** Of a longer table, the report gives only the first rows. */
  readonly mostRows?: number;
}

/** With more rings or objects than this, a report tells only the gravest in full. */
export const MOST_IN_FULL = 120;

const OF_MANY = `Of more than ${MOST_IN_FULL}, only those that need a look`;

const always = (): boolean => true;
const never = (): boolean => false;
const ofKindWith =
  (...names: readonly TradeSection[]) =>
  ({ objects }: Subject): boolean =>
    objects.some(({ object }) => names.some((name) => hasSection(object.kind, name)));

const trade = (name: TradeSection, title: string): ReportSection => ({
  title,
  isUsual: always,
  describe(part, format) {
    const figure = tradeFigure(name, part, format);
    return (
      figure && {
        isLeftOut: figure.isLeftOut,
        facts: [figure.section],
        plots: figure.plots,
        tables: present([figure.table]),
      }
    );
  },
});

// In the order of the report. A name is stored with projects and taken by --sections, so it must last.
const ROWS = {
  fit: { title: 'The fit', detail: 'Centre, size and form', isUsual: always, describe: fitContents },
  movement: {
    title: CHANGE.title,
    detail: 'Since the earlier survey',
    isUsual: always,
    describe: changeContents,
  },
  pair: trade('pair', 'Alignment of the pair'),
  holes: trade('holes', 'Bolt holes'),
  unrolled: trade('unrolled', 'The shell, unrolled'),
  settlement: trade('settlement', 'Settlement'),
  plumbness: trade('plumbness', 'Plumbness'),
  courses: trade('courses', 'Roundness by course'),
  stations: trade('stations', 'Roundness by station'),
  centreLine: trade('centreLine', 'Line of centres and taper'),
  table: {
    title: 'Table of results',
    detail: 'One row a ring or object',
    isUsual: always,
    describe: memberContents,
  },
  lining: trade('lining', 'Diameters and ovality'),
  residuals: {
    title: 'Residuals',
    isUsual: ({ object }) => object !== null,
    describe: residualContents,
    mostRows: 60,
  },
  longTables: {
    title: 'Long tables in full',
    detail: 'Every shot, and not only the worst',
    isUsual: never,
  },
  setOut: {
    title: 'Setting out',
    isUsual: isSetOutUsed,
    describe: setOutContents,
    partsOf: circlesToSetOut,
    mostRows: 720,
  },
  objects: {
    title: 'Each object in full',
    detail: OF_MANY,
    isUsual: ofKindWith(...TRADE_SECTIONS),
    partsOf: objectsInFull,
  },
  rings: {
    title: 'Each ring in full',
    detail: OF_MANY,
    isUsual: ofKindWith('holes'),
    partsOf: ringsInFull,
  },
} satisfies Record<string, ReportSection>;

export type ReportSectionName = keyof typeof ROWS;
export const REPORT_SECTIONS: Readonly<Record<ReportSectionName, ReportSection>> = ROWS;
export const REPORT_SECTION_NAMES = Object.keys(ROWS) as ReportSectionName[];

export const chosenSections = (subject: Subject): ReportSectionName[] =>
  REPORT_SECTION_NAMES.filter(
    (name) => subject.project.reportSections[name] ?? REPORT_SECTIONS[name].isUsual(subject),
  );
