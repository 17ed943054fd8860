import type { Subject } from '../../analysis/subject';
import { mapInSteps, type Steps } from '../../math/steps';
import { APP_VERSION } from '../../presentation/app';
import { present, type Fact, type FactSection } from '../../presentation/facts';
import { createFormat } from '../../presentation/format';
import { methodBasis, methodFacts } from '../../presentation/method-facts';
import { outlineOf } from '../../presentation/outline';
import { chosenSections } from '../../presentation/report/sections';
import { jobFacts, REPORT } from '../../presentation/words/export';
import type { Project } from '../../project/project';
import type { Settings } from '../../project/settings';
import { GAP, headingBox, paragraph, textBox, titled } from './boxes';
import { chapterRuns } from './chapter';
import { escaped } from './markup';
import { heightOf, PAGE_WIDTH, TYPES } from './measure';
import { paginate, stacked, whole, type Box, type Run } from './pages';
import { PAGE_HEIGHTS, reportStyles, SIGNING_ROOM } from './styles';

const MOST_IN_FULL = 12;

const runOn = (facts: readonly Fact[], end: string): Box => ({
  html: `<p>${facts.map(({ label, value }) => `<b>${escaped(label)}:</b> ${escaped(value)}${end}`).join(' ')}</p>`,
  height: heightOf(
    facts.map(({ label, value }) => `${label}: ${value}${end}`).join(' '),
    TYPES.strong,
    PAGE_WIDTH,
  ),
});

function opening(project: Project): Run[] {
  const facts = jobFacts(project);
  const { html, height } = stacked([
    textBox(project.name, 'name', PAGE_WIDTH, 'h1'),
    runOn(
      facts.filter(({ isLong }) => !isLong),
      '\u2003',
    ),
  ]);
  return [
    whole({ html: `<header>${html}</header>`, height: height + GAP }),
    ...facts.filter(({ isLong }) => isLong).map(({ label, value }) => paragraph(label, value.trim())),
  ];
}

function closing(leftOut: FactSection, method: FactSection, basis: string): Run[] {
  const { html, height } = stacked([
    headingBox(method.title),
    runOn(method.facts, '.'),
    textBox(`${basis} Circle Fit ${APP_VERSION}.`, 'note'),
    {
      html: `<div class="signature note"><p>${REPORT.signed}</p><p>${REPORT.date}</p></div>`,
      height: SIGNING_ROOM + TYPES.note.line,
    },
  ]);
  return [
    ...leftOut.facts.map(({ label, value }, at) => {
      const names = paragraph(label, `${value}.`);
      return at === 0 ? titled(headingBox(leftOut.title), names) : names;
    }),
    whole({ html: `<footer>${html}</footer>`, height }),
  ];
}

/** One self-contained document: it loads nothing and runs nothing. */
export function* writeReport(subject: Subject, settings: Settings): Steps<string> {
  const { project } = subject;
  const format = createFormat(project, settings);
  const { chapters, leftOut } = yield* outlineOf(subject, format, {
    chapters: MOST_IN_FULL,
    sections: chosenSections(subject),
  });
  const byChapter = yield* mapInSteps(
    chapters,
    (chapter) => {
      const runs = [
        ...(chapter === chapters[0] ? opening(project) : []),
        ...chapterRuns(chapter),
        ...(chapter === chapters[chapters.length - 1]
          ? closing(leftOut, methodFacts(subject, format), methodBasis(subject))
          : []),
      ];
      const head = present([
        project.name,
        project.details.job.trim(),
        chapters.length > 1 && chapter.title,
      ]).join(' · ');
      return paginate(runs, PAGE_HEIGHTS[settings.paper]).map((contents) => ({ head, contents }));
    },
    1,
  );
  const pages = byChapter
    .flat()
    .map(
      ({ head, contents }, at, all) =>
        `<article><div class="running note"><p>${escaped(at === 0 ? REPORT.title : head)}</p><p>${REPORT.page(at + 1, all.length)}</p></div>${contents}</article>`,
    );
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=${PAGE_WIDTH}"><title>${escaped(project.name)}</title><style>${reportStyles(settings.paper)}</style></head>
<body>${pages.join('\n')}</body></html>
`;
}
