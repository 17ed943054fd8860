import { setAsideIn, type ObjectResult, type RingResult } from '../analysis/evaluation';
import { narrowed, type Subject } from '../analysis/subject';
import { mapInSteps, type Steps } from '../math/steps';
import type { LevelList } from '../project/levels';
import type { SurveyPoint } from '../project/project';
import { present, sentences, type Fact, type FactSection, type Statement } from './facts';
import { grouped, type Format } from './format';
import { headlineOf } from './headline';
import { objectFacts } from './object/object-facts';
import { objectPlots } from './plots/object-plots';
import type { Plot } from './plots/plot';
import { ringPlots } from './plots/ring-plots';
import { sitePlan } from './plots/site-plan';
import { outlineFacts } from './ring/circle-facts';
import { ringSections } from './ring/ring-sections';
import { offsetNote, secondCircleFacts, startNote } from './ring/set-out-facts';
import { needsChecking, siteFacts } from './site/site-facts';
import { arranged } from './tables/arrange';
import { notSurveyedTable, objectTable } from './tables/object-table';
import { divisionTable, residualTables } from './tables/point-tables';
import { GRAVITY_OUTSIDE, gravityOf, ringTable } from './tables/ring-table';
import { headingOf, type Table, type TableRow } from './tables/table';
import { groupingSentence, subjectTitle } from './titles';
import { levelListResult } from './trades/level-list';
import { tradeFigures } from './trades/trade-figures';
import { LEVELS } from './words/levels';

export interface PrintedTable extends Pick<Table, 'title' | 'note' | 'nameHeading'> {
  readonly headings: readonly string[];
  readonly rows: readonly TableRow[];
}

/** A site, an object, a ring or a shell, as the copied text and the report both tell it. */
export interface Chapter {
  readonly title: string;
  readonly answer: Fact | null;
  readonly statements: readonly Statement[];
  readonly sections: readonly FactSection[];
  readonly plots: () => readonly Plot[];
  readonly tables: readonly PrintedTable[];
}

export interface Outline {
  readonly chapters: readonly Chapter[];
  /** Every shot that took no part and that no table shows, by name, under the reason. */
  readonly leftOut: FactSection;
}

export interface OutlineLimits {
  /** Rows of a table of points. A longer one is cut to a quarter of this. */
  readonly rows: number;
  /** With more rings or objects than this, only the gravest get a chapter, up to this many. */
  readonly chapters: number;
}

function* printed(table: Table, limit: number): Steps<PrintedTable> {
  const { title, note, nameHeading, columns, count } = table;
  const rows = yield* mapInSteps(table.first(count > limit ? limit / 4 : count), table.row);
  const cut =
    rows.length < count &&
    `The first ${grouped(rows.length)} of ${grouped(count)}; the CSV or TXT file holds them all.`;
  return { title, note: sentences(note, cut), nameHeading, headings: columns.map(headingOf), rows };
}

type Contents = Pick<Chapter, 'sections' | 'plots'> & {
  readonly whole?: Table;
  readonly tables: readonly Table[];
};

function ringContents(result: RingResult, whole: ObjectResult | null, format: Format): Contents {
  if (!result.ok) return { sections: [], plots: () => [], tables: [] };
  const { offset, startAngleDeg, straddle } = result.ring.setOut;
  const note = sentences(
    `Offset ${format.length(offset)}.`,
    offsetNote(result, format),
    `Start angle ${format.angle(startAngleDeg)}${straddle ? ' and half a pitch' : ''}.`,
    startNote(result, format),
  );
  return {
    sections: [
      ...ringSections(result, whole, format),
      outlineFacts('Without the suspect points', result.fit.withoutSuspects, format),
      secondCircleFacts(result, format),
    ],
    plots: () => ringPlots(result, format),
    tables: [...Object.values(residualTables(result, format)), { ...divisionTable(result, format), note }],
  };
}

function contentsOf(subject: Subject, abridged: string | false, format: Format): Contents {
  const { project, object, ring } = subject;
  if (ring) return ringContents(ring, subject.isWhole ? object : null, format);
  const table = object
    ? ringTable(subject, format)
    : arranged(objectTable(subject, format), { sortBy: 'name', show: 'all', query: '' });
  const isAll = subject.objects.length === project.objects.length;
  return {
    sections: [
      {
        title: subjectTitle(subject),
        facts: object ? objectFacts(object, format) : siteFacts(subject, format),
      },
    ],
    plots: () => (object ? objectPlots(object, format) : sitePlan(subject, format)),
    whole: { ...table, note: sentences(isAll && `${groupingSentence(project)}.`, table.note, abridged) },
    tables: object ? [] : [notSurveyedTable(subject, format)],
  };
}

function gravest<Item>(
  items: readonly Item[],
  gravity: (item: Item) => number,
  most: number,
): readonly Item[] {
  if (items.length <= most) return items;
  return items
    .map((item) => ({ item, gravity: gravity(item) }))
    .filter((each) => each.gravity > 0)
    .sort((a, b) => b.gravity - a.gravity)
    .slice(0, most)
    .map(({ item }) => item);
}

/** On the scale of a ring's. An object can fail in its place or its lean while every ring of it passes. */
function gravityOfObject(result: ObjectResult): number {
  const {
    object: { design },
    counted,
    placement,
    lean,
    isOutside,
  } = result;
  if (!isOutside && !needsChecking(result)) return 0;
  const share = Math.max(
    (placement?.distance ?? 0) / (design.positionTolerance ?? Infinity),
    (lean?.perMille ?? 0) / (design.leanTolerance ?? Infinity),
  );
  return Math.max(isOutside ? GRAVITY_OUTSIDE + share : 0, ...counted.map(gravityOf));
}

/** The ids of what gets a chapter after the subject's own. */
function partsOf(subject: Subject, most: number): { ids: number[]; isAbridged: boolean } {
  if (!subject.isWhole) return { ids: [], isAbridged: false };
  const objects = gravest(subject.objects, gravityOfObject, most);
  const rings = objects.flatMap((each) => (each.main ? [] : each.rings));
  const detailed = gravest(rings, gravityOf, most);
  const ids = objects.flatMap(({ object, shell, main }) => [
    ...(subject.object ? [] : [object.id]),
    ...(shell && shell !== main ? [shell.ring.id] : []),
    ...detailed.filter((result) => result.object === object).map(({ ring }) => ring.id),
  ]);
  return { ids, isAbridged: objects.length < subject.objects.length || detailed.length < rings.length };
}

function* levelsChapter(list: LevelList, format: Format): Steps<Chapter> {
  const { headline, figure } = levelListResult(list, format);
  return {
    title: LEVELS.title,
    answer: headline.answer,
    statements: headline.following,
    sections: present([figure?.section]),
    plots: () => figure?.plots() ?? [],
    tables: figure?.table ? [yield* printed(figure.table, Infinity)] : [],
  };
}

export function* outlineOf(subject: Subject, format: Format, limits: OutlineLimits): Steps<Outline> {
  if (subject.levelList)
    return { chapters: [yield* levelsChapter(subject.levelList, format)], leftOut: { title: '', facts: [] } };
  const { ids, isAbridged } = partsOf(subject, limits.chapters);
  const abridged =
    isAbridged &&
    `Only those with a finding, a doubt or a shot left out are shown in full: the worst ${limits.chapters} at most.`;
  const chapters: Chapter[] = [];
  const told = new Set<string>();
  const shown = new Set<RingResult | null>();
  for (const part of [subject, ...present(ids.map((id) => narrowed({ ...subject, plainFit: null }, id)))]) {
    const { leading, answer, following } = headlineOf(part, format);
    const { sections, plots, whole, tables: ofPoints } = contentsOf(part, abridged, format);
    const tables = whole ? [yield* printed(whole, Infinity)] : [];
    // An object tells the figures of its lowest ring, which then need not repeat them.
    const figures = tradeFigures(part, format).filter(
      ({ section }) => !told.has(`${part.object?.object.id} ${section.title}`),
    );
    if (!part.ring) for (const { section } of figures) told.add(`${part.object?.object.id} ${section.title}`);
    for (const { table, isOfRings } of figures)
      if (table && !isOfRings) tables.push(yield* printed(table, Infinity));
    for (const table of ofPoints) if (table.count > 0) tables.push(yield* printed(table, limits.rows));
    shown.add(part.ring);
    chapters.push({
      title: subjectTitle(part),
      answer,
      statements: [...leading, ...following],
      sections: [...sections, ...figures.map(({ section }) => section)].filter(
        ({ facts }) => facts.length > 0,
      ),
      plots: () => [...plots(), ...figures.flatMap((figure) => figure.plots())],
      tables,
    });
  }

  const named = (
    label: string,
    pointsOf: (result: RingResult) => readonly SurveyPoint[],
    loose: readonly SurveyPoint[] = [],
  ): Fact | null => {
    const isTabled = (result: RingResult): boolean =>
      pointsOf(result).length <= (shown.has(result) && result.ok ? limits.rows : 0);
    if (loose.length === 0 && subject.rings.every(isTabled)) return null;
    return {
      label,
      value: [...subject.rings.flatMap(pointsOf), ...loose].map((point) => point.label).join(', '),
    };
  };
  const leftOut = [
    named(
      'Excluded',
      ({ points }) => points.filter(({ included }) => !included),
      subject.loose.filter(({ included }) => !included),
    ),
    named('Set aside', (result) => setAsideIn([result])),
    named(
      'On no object',
      () => [],
      subject.loose.filter(({ included }) => included),
    ),
  ];
  return { chapters, leftOut: { title: 'Shots left out', facts: present(leftOut) } };
}
