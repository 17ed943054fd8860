import * as fc from 'fast-check';
import Papa from 'papaparse';
import { LEVEL_RING } from '../../../test/jobs';
import { describeWithReferenceData, referenceText } from '../../../test/reference-data';
import { LOGO, REPORT_JOBS, reportOf, summaryFor } from '../../../test/report-jobs';
import { formatOf } from '../../../test/results';
import { projectFromText } from '../../../test/simulate';
import { at, checked, designed, ticked, withSetup } from '../../../test/staking/jobs';
import { BOWED_TOWER } from '../../../test/trades';
import { wholeOf } from '../../analysis/subject';
import { atOnce } from '../../math/steps';
import { headlineOf } from '../../presentation/headline';
import { outlineOf, printed } from '../../presentation/outline';
import { limitsTable } from '../../presentation/report/limits';
import { offeredSections, partOf, planOf } from '../../presentation/report/plan';
import { chosenSections, REPORT_SECTION_NAMES } from '../../presentation/report/sections';
import { looseTable } from '../../presentation/tables/point-tables';
import { changeSetOut, editRings } from '../../project/edit-objects';
import { JOB_DETAIL_NAMES } from '../../project/project';
import { DEFAULT_SETTINGS } from '../../project/settings';
import { ALL_EXPORT_KINDS, writeExport } from '../writing/exports';
import { chapterRuns } from './chapter';
import { firstPage } from './first-page';
import { escaped } from './markup';
import { PAGE_HEIGHTS, RUNNING_HEIGHT } from './styles';

const pagesOf = (html) => html.split('<article>').slice(1);
const changed = (subject, change) =>
  Object.setPrototypeOf({ ...subject, project: { ...subject.project, ...change } }, subject);
const withTicks = (subject, reportSections) => changed(subject, { reportSections });
const everywhere = (text) => ({
  name: text,
  details: Object.fromEntries(JOB_DETAIL_NAMES.map((key) => [key, text])),
});

describe.each(Object.keys(REPORT_JOBS))('%s', (job) => {
  let subject;
  beforeAll(() => void (subject = REPORT_JOBS[job]()));

  it('has its answer, every doubt, a drawing and room to sign on page one, with nothing ticked', () => {
    const pages = pagesOf(
      reportOf(withTicks(subject, Object.fromEntries(REPORT_SECTION_NAMES.map((name) => [name, false])))),
    );
    const { answer, leading, following } = headlineOf(subject, formatOf(subject.project));
    const wanted = [
      answer?.value ?? 'No result',
      ...[...leading, ...following].map(({ title }) => title),
      'Checked by',
    ];
    expect(wanted.filter((text) => !pages[0].includes(escaped(text)))).toEqual([]);
    expect(pages[0].match(/<svg/g)).toHaveLength(1);
    expect(/class="result">.*?<\/div>/.exec(pages[0])[0].includes('(95%)')).toBe(
      !!answer && !subject.designCircle,
    );
    expect(reportOf(subject)).not.toMatch(/NaN|undefined|Infinity|n\/a/);
  });

  it('states its findings, and tells its reader to do nothing', () => {
    const advice =
      /(>|\. |> )(Shoot|Exclude|Give|Open|Choose|Load|Crop|Say|Check (the|its|them|that)) [^<.]*|under Design/g;
    expect(reportOf(subject).match(advice)).toBeNull();
  });

  it('fits page one, whatever is typed', () => {
    const text = fc
      .tuple(fc.constantFrom('W', 'i ', '東', 'a\n', '😀'), fc.nat(300))
      .map(([unit, count]) => unit.repeat(count));
    const height = PAGE_HEIGHTS.letter - RUNNING_HEIGHT;
    const fits = (typed, company) =>
      firstPage(summaryFor(changed(subject, everywhere(typed))), { company, logo: LOGO }, height).height <=
      height;
    fc.assert(fc.property(text, text, fits), { seed: 1, numRuns: 8 });
  });

  it('has each row of each table in a CSV file of the whole or of a part', () => {
    const format = formatOf(subject.project);
    const { chapters } = atOnce(outlineOf)(subject, format, { chapters: 30 });
    const tables = [
      ...chapters.flatMap(({ blocks }) => blocks.flatMap((block) => block.tables)),
      ...[limitsTable(summaryFor(subject).checks ?? []), looseTable(subject.loose, format)].map((table) =>
        atOnce(printed)(table),
      ),
    ];
    const parts = planOf(subject, { chapters: 30 }).map(({ id }) => partOf(subject, id));
    const kinds = ALL_EXPORT_KINDS.filter(
      (kind) => !['html', 'dxf', 'results', ...(subject.objects[0] ? [] : ['rings'])].includes(kind),
    );
    const files = parts.flatMap((part) =>
      kinds.flatMap((kind) => {
        const { file } = writeExport(kind, part, DEFAULT_SETTINGS);
        return file?.mimeType === 'text/csv' ? [Papa.parse(file.content).data] : [];
      }),
    );
    const holds = (lines, { name, figures }) =>
      lines.some(
        (cells) =>
          cells.includes(name) && figures.every((figure) => cells.includes(figure.replace(/^\+|°$/g, ''))),
      );
    const lacking = tables.filter(
      ({ rows }) => !files.some((lines) => rows.every((row) => holds(lines, row))),
    );
    expect(lacking.map(({ title }) => title)).toEqual([]);
  });

  it('offers a tick for every section that would change it', () => {
    const [usual, chosen] = [reportOf(subject), chosenSections(subject)];
    const offered = offeredSections(subject, formatOf(subject.project));
    const changes = (name) => reportOf(withTicks(subject, { [name]: !chosen.includes(name) })) !== usual;
    expect(REPORT_SECTION_NAMES.filter((name) => !offered.includes(name) && changes(name))).toEqual([]);
  });

  it('keeps each tick in its place when it is tapped', () => {
    const [format, chosen] = [formatOf(subject.project), chosenSections(subject)];
    offeredSections(subject, format).forEach((name, place) => {
      const tapped = withTicks(subject, { [name]: !chosen.includes(name) });
      expect(offeredSections(tapped, format)[place]).toBe(name);
    });
  });
});

describe('setting out', () => {
  const [ring, tower] = [LEVEL_RING, BOWED_TOWER].map((text) => projectFromText(text));
  const third = tower.objects[0].rings[2].id;

  it.each([
    ['nothing', ring, 0],
    ['an offset', changeSetOut(ring, null, { offset: 1 }), 1],
    ['a station', withSetup(ring, at(0, 0), at(0, 50)), 1],
    ['a ticked point', ticked(tower, third, 0), 1],
    ['a check shot', checked(tower, third, at(1003, 2000, 70)), 1],
    ['a design circle', { ...tower, staking: designed().staking }, 1],
    ['its section ticked', { ...tower, reportSections: { setOut: true } }, 4],
    ['its section unticked', { ...ticked(tower, third, 0), reportSections: { setOut: false } }, 0],
  ])('with %s is printed for as many circles as it should be', (_, project, count) => {
    expect(reportOf(wholeOf(project)).split('>Points to set out<')).toHaveLength(count + 1);
  });
});

it('keeps all that was typed as text, also where it is given in full overleaf', () => {
  const text = `<img src=x>${' and more'.repeat(40)} END`;
  const pages = pagesOf(
    reportOf(changed(REPORT_JOBS['Simulated tank'](), everywhere(text)), { company: text }),
  );
  expect(pages.join('')).not.toContain('<img');
  expect(
    pages
      .slice(1)
      .join('')
      .match(/END<\/p>(?!<p>Page|<\/div><div class="contents)/g).length,
  ).toBe(JOB_DETAIL_NAMES.length + 2);
});

it.each([
  [LOGO, true],
  [`${LOGO}" onload="x`, false],
  ['data:image/svg+xml;base64,PHN2Zy8+', false],
  ['data:image/png;base64,PHN2Zy8+', false],
  ['logo.png', false],
])('takes %s for a logo: %s', (logo, isShown) => {
  expect(reportOf(REPORT_JOBS['A failed fit'](), { logo }).includes('<img')).toBe(isShown);
});

describeWithReferenceData('a real tank', () => {
  it.each([...'abcd'])('one-%s takes four pages at most, with its courses and every limit', (name) => {
    const design = { radialTolerance: 0.057, plumbTolerance: 10, leanTolerance: 5 };
    const courses = [1, 2, 3, 4, 5, 6, 7, 8].map((k) => ({ top: 1.5 * k, tolerance: k > 1 ? 0.057 : 0.019 }));
    const project = editRings(
      projectFromText(referenceText(`tanks/one-${name}.txt`), { kind: 'tank', design }),
      null,
      () => ({ courses }),
    );
    expect(
      pagesOf(
        reportOf(changed(wholeOf(project), everywhere('A detail that is long enough for two lines')), {
          paper: 'letter',
          logo: LOGO,
        }),
      ).length,
    ).toBeLessThanOrEqual(4);
  });
});

it('lets no page run over where an object has many findings', () => {
  const subject = REPORT_JOBS['Long words']();
  const [chapter] = atOnce(outlineOf)(subject, formatOf(subject.project), { chapters: 0 }).chapters;
  const height = PAGE_HEIGHTS.letter - 2 * RUNNING_HEIGHT;
  const least = chapterRuns(chapter, height).map(({ frameHeight, items }) => frameHeight + items[0].height);
  expect(Math.max(...least)).toBeLessThanOrEqual(height);
  expect(least[0] + least[1]).toBeGreaterThan(height);
});

it('names a long table on each of its pages', () => {
  const titles = reportOf(REPORT_JOBS['A long tunnel']()).match(/[^>]*, continued/g);
  expect(new Set(titles)).toEqual(new Set(['Rings, continued', 'Diameters, most oval first, continued']));
});
