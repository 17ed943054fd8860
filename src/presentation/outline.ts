import { setAsideIn, suspectsIn, type ObjectResult, type RingResult } from '../analysis/evaluation';
import type { Subject } from '../analysis/subject';
import { lazy } from '../math/memoize';
import { mapInSteps, type Steps } from '../math/steps';
import type { SurveyPoint } from '../project/project';
import { present, sentences, type Fact, type FactSection, type Headline } from './facts';
import { grouped, type Format } from './format';
import { headlineOf } from './headline';
import { partOf, planOf, type Extent } from './report/plan';
import { REPORT_SECTIONS, type Contents, type ReportSectionName } from './report/sections';
import { headingOf, type Table, type TableRow } from './tables/table';
import { subjectTitle } from './titles';
import { LEVELS } from './words/levels';

export interface PrintedTable extends Pick<Table, 'title' | 'note' | 'nameHeading'> {
  readonly headings: readonly string[];
  readonly rows: readonly TableRow[];
}

/** One section of one chapter. */
export interface Block extends Required<Omit<Contents, 'tables'>> {
  readonly name: ReportSectionName;
  readonly tables: readonly PrintedTable[];
}

/** A site, an object, a ring or a shell, as the copied text and the report both tell it. */
export interface Chapter {
  readonly title: string;
  readonly headline: Headline;
  readonly blocks: readonly Block[];
}

export interface Outline {
  /** The subject's own comes first. */
  readonly chapters: readonly Chapter[];
  /** Every shot that is in doubt or took no part, and that no table shows, by name, under the reason. */
  readonly leftOut: FactSection;
}

const MOST_NAMES = 150;
const ROWS_OF_A_CUT_TABLE = 10;

/** Where one table of a section is too long, each is cut. */
const rowsShown = (counts: readonly number[], most: number): number =>
  Math.max(...counts) > most ? ROWS_OF_A_CUT_TABLE : most;

export function* printed(table: Table, limit = Infinity): Steps<PrintedTable> {
  const { title, note, nameHeading, columns, count } = table;
  const rows = yield* mapInSteps(table.first(Math.min(count, limit)), table.row);
  const cut =
    rows.length < count &&
    `The first ${grouped(rows.length)} of ${grouped(count)}; the CSV file holds them all.`;
  return { title, note: sentences(note, cut), nameHeading, headings: columns.map(headingOf), rows };
}

/** `tabled` is the most shots of one kind that the tables of a ring show. */
function shotsByName(
  { rings, loose }: Subject,
  tabled: (result: RingResult) => number,
  most: number,
): FactSection {
  const named = (
    label: string,
    pointsOf: (result: RingResult) => readonly SurveyPoint[],
    others: readonly SurveyPoint[] = [],
  ): Fact | null => {
    if (others.length === 0 && rings.every((result) => pointsOf(result).length <= tabled(result)))
      return null;
    const points = [...rings.flatMap(pointsOf), ...others];
    const names = points.slice(0, most).map((point) => point.label);
    const rest = points.length - names.length;
    return {
      label,
      value: names.join(', ') + (rest > 0 ? ` and ${grouped(rest)} more, which the CSV file names` : ''),
    };
  };
  const [isIncluded, isExcluded] = [true, false].map(
    (wanted) => (point: SurveyPoint) => point.included === wanted,
  );
  return {
    title: 'Shots in doubt or left out',
    facts: present([
      named('Suspect, and kept in the fit', (result) => suspectsIn([result])),
      named('Excluded', ({ points }) => points.filter(isExcluded), loose.filter(isExcluded)),
      named('Set aside', (result) => setAsideIn([result])),
      named('On no object', () => [], loose.filter(isIncluded)),
    ]),
  };
}

function* chapterOf(
  part: Subject,
  format: Format,
  names: readonly ReportSectionName[],
  rowsIn: (name: ReportSectionName) => number,
): Steps<Chapter> {
  const blocks: Block[] = [];
  for (const name of names) {
    const contents = REPORT_SECTIONS[name].describe?.(part, format);
    if (!contents) continue;
    const limit = rowsShown(contents.tables?.map(({ count }) => count) ?? [], rowsIn(name));
    const tables: PrintedTable[] = [];
    for (const table of contents.tables ?? []) if (table.count > 0) tables.push(yield* printed(table, limit));
    const facts = contents.facts?.filter((section) => section.facts.length > 0) ?? [];
    const { statements = [], plots = () => [], isLeftOut = false } = contents;
    blocks.push({ name, statements, facts, plots: lazy(plots), tables, isLeftOut });
    yield;
  }
  return {
    title: part.levelList ? LEVELS.title : subjectTitle(part),
    headline: headlineOf(part, format),
    blocks,
  };
}

export function* outlineOf(subject: Subject, format: Format, extent: Extent): Steps<Outline> {
  const isUncut = extent.sections?.includes('longTables') ?? true;
  const rowsIn = (name: ReportSectionName): number =>
    (!isUncut && REPORT_SECTIONS[name].mostRows) || Infinity;
  const chapters: Chapter[] = [];
  const withChapter = new Set<ObjectResult | null>();
  const withResiduals = new Set<RingResult | null>();
  for (const { id, names } of planOf(subject, extent)) {
    const part = partOf(subject, id);
    if (!part) continue;
    // An object tells the settlement of its lowest ring, which then need not repeat it.
    const isTold = part.ring?.ok && part.ring.isLowest && withChapter.has(part.object);
    chapters.push(
      yield* chapterOf(
        part,
        format,
        names.filter((name) => !isTold || name !== 'settlement'),
        rowsIn,
      ),
    );
    withChapter.add(part.isWhole ? part.object : null);
    if (names.includes('residuals') && part.ring?.ok) withResiduals.add(part.ring);
  }
  const tabled = (result: RingResult): number =>
    withResiduals.has(result) ? rowsShown([result.points.length], rowsIn('residuals')) : 0;
  return { chapters, leftOut: shotsByName(subject, tabled, isUncut ? Infinity : MOST_NAMES) };
}
