import type { Subject } from '../../analysis/subject';
import { mapInSteps, type Steps } from '../../math/steps';
import { APP_VERSION } from '../../presentation/app';
import { present, type Fact, type FactSection } from '../../presentation/facts';
import { createFormat } from '../../presentation/format';
import { methodBasis, methodFacts } from '../../presentation/method-facts';
import { outlineOf, printed, type Block, type Chapter } from '../../presentation/outline';
import { limitsTable } from '../../presentation/report/limits';
import { chosenSections, MOST_IN_FULL } from '../../presentation/report/sections';
import { isSameFact, summaryOf, type Summary } from '../../presentation/report/summary';
import { JOB_LABELS, REPORT } from '../../presentation/words/export';
import type { Settings } from '../../project/settings';
import { headed, paragraph, sectionHeading, sideBySide, textBox } from './boxes';
import { blockRuns, chapterRuns, missingRuns } from './chapter';
import { statementBox } from './figures';
import { firstPage, type FirstPage } from './first-page';
import { escaped } from './markup';
import { heightOf, PAGE_WIDTH, TYPES } from './measure';
import { paginate, stacked, whole, type Run } from './pages';
import { PAGE_HEIGHTS, reportStyles, RUNNING_HEIGHT, SHEET_WIDTH } from './styles';
import { tableRun } from './table';

const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const paragraphs = ({ title, facts }: FactSection): Run[] =>
  headed(
    sectionHeading(title),
    facts.filter(({ value }) => value).map(({ label, value }) => paragraph(label, value)),
  );

/** What the first page had to shorten. */
function* inFull(summary: Summary, company: string, { cut, texts, statements }: FirstPage): Steps<Run[]> {
  const details: Fact[] = [
    { label: REPORT.company, value: company.trim() },
    { label: REPORT.project, value: summary.name },
    { label: REPORT.surveyed, value: summary.scope },
    ...summary.details,
    ...summary.signers,
  ];
  const limits = yield* printed(limitsTable(summary.checks ?? []));
  const notes = { label: JOB_LABELS.notes, value: cut.has('notes') ? summary.notes : '' };
  return [
    ...headed(
      sectionHeading(REPORT.findings),
      statements.map((each) => whole(statementBox(each, PAGE_WIDTH))),
    ),
    ...(cut.has('limits')
      ? headed(sectionHeading(REPORT.limits), [tableRun({ ...limits, title: '' }, PAGE_WIDTH, REPORT.limits)])
      : []),
    ...paragraphs({
      title: REPORT.details,
      facts: [...details.filter(({ value }) => texts.has(value)), notes],
    }),
  ];
}

/** Without the statements and the drawing of the first page, and the facts that would only repeat it. */
function notYetTold(chapter: Chapter, { plot, answer }: Summary, page: FirstPage): Block[] {
  const isNew = (fact: Fact): boolean => ![answer, ...page.facts].some((told) => isSameFact(fact, told));
  return chapter.blocks.map((block) => {
    const plots = block.plots().filter(({ title }) => title !== plot?.title);
    const isRepeat =
      ((plots.length === 0 && block.tables.length > 0) || block.name === 'fit') &&
      !block.facts.some(({ facts }) => facts.some(isNew));
    return { ...block, statements: [], facts: isRepeat ? [] : block.facts, plots: () => plots };
  });
}

function methodRun({ title, facts }: FactSection, basis: string): Run {
  const runOn = {
    html: `<p>${facts.map(({ label, value }) => `<b>${escaped(label)}:</b> ${escaped(value)}.`).join(' ')}</p>`,
    height: heightOf(
      facts.map(({ label, value }) => `${label}: ${value}.`).join(' '),
      TYPES.strong,
      PAGE_WIDTH,
    ),
  };
  return whole(
    stacked([
      sectionHeading(title),
      runOn,
      sideBySide([textBox(`${basis} Circle Fit ${APP_VERSION}.`, 'note')]),
    ]),
  );
}

/** One self-contained document: it loads nothing and runs nothing. */
export function* writeReport(subject: Subject, settings: Settings): Steps<string> {
  const { project } = subject;
  const format = createFormat(project, settings);
  const height = PAGE_HEIGHTS[settings.paper] - RUNNING_HEIGHT;
  const {
    chapters: [own, ...parts],
    leftOut,
  } = yield* outlineOf(subject, format, { chapters: MOST_IN_FULL, sections: chosenSections(subject) });
  const summary = yield* summaryOf(subject, own, format);
  yield;
  const first = firstPage(summary, settings, height);

  const pagesOf = (runs: readonly Run[]): string[] => paginate(runs, height - RUNNING_HEIGHT);
  const opening = [
    ...(yield* inFull(summary, settings.company, first)),
    methodRun(methodFacts(subject, format), methodBasis(subject)),
  ];
  const figures = (yield* mapInSteps(notYetTold(own, summary, first), blockRuns, 1)).flat();
  const remarks = [...missingRuns(own), ...paragraphs(leftOut)];
  yield;
  // The remarks come last, unless they would then take a page of their own.
  const [late, early] = [
    [...opening, ...figures, ...remarks],
    [...opening, ...remarks, ...figures],
  ];
  const flows = [{ title: '', runs: pagesOf(early).length < pagesOf(late).length ? early : late }];
  yield* mapInSteps(
    parts,
    (chapter) => {
      // A part that is told in full has pages of its own. Shorter ones follow one another.
      const title = chapter.blocks.some(({ name }) => name === 'fit') ? chapter.title : '';
      if (title || flows[flows.length - 1].title) flows.push({ title, runs: [] });
      flows[flows.length - 1].runs.push(
        ...chapterRuns(chapter, height - RUNNING_HEIGHT),
        ...missingRuns(chapter),
      );
    },
    1,
  );

  const running = (place: 'head' | 'foot', ...texts: readonly string[]): string =>
    `<div class="running ${place} note">${texts.map((text) => `<p>${escaped(text)}</p>`).join('')}</div>`;
  const later = flows.flatMap(({ title, runs }) =>
    pagesOf(runs).map(
      (contents) =>
        `${running('head', present([summary.title, title]).join(' · '), settings.company)}<div class="contents">${contents}</div>`,
    ),
  );
  const job = present([project.name, project.details.job.trim()]).join(' · ');
  const pages = [first.html, ...later].map(
    (contents, at, all) =>
      `<article>${contents}${running('foot', job, REPORT.page(at + 1, all.length))}</article>`,
  );
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=${PAGE_WIDTH}"><meta http-equiv="Content-Security-Policy" content="${POLICY}"><title>${escaped(project.name)}</title><style>${reportStyles(settings.paper)}</style></head>
<body>${pages.join('\n')}</body></html>
`;
}

/** The same pages, for a phone to show with their margins. */
export const asPreview = (html: string): string =>
  html.replace(`"width=${PAGE_WIDTH}"`, `"width=${SHEET_WIDTH}"`);
