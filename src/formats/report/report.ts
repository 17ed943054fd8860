import type { Subject } from '../../analysis/subject';
import { mapInSteps, type Steps } from '../../math/steps';
import { APP_VERSION } from '../../presentation/app';
import { TOLERANCE_WORDS, type Fact, type FactSection, type Statement } from '../../presentation/facts';
import { createFormat } from '../../presentation/format';
import { METHOD_BASIS, methodFacts } from '../../presentation/method-facts';
import { outlineOf, type Chapter, type PrintedTable } from '../../presentation/outline';
import { REMARK_HEADING } from '../../presentation/tables/table';
import { jobFacts, REPORT } from '../../presentation/words/export';
import type { Settings } from '../../project/settings';
import { escaped } from './markup';
import { reportStyles } from './styles';
import { plotToSvg } from './svg';

const LIMITS = { rows: 120, chapters: 12 };
const KEPT_WHOLE_UP_TO = 26;
const NARROW_UP_TO = 3;

const all = <Item>(items: readonly Item[], markup: (item: Item) => string): string =>
  items.map(markup).join('');

const factHtml = ({ label, value, note, tolerance }: Fact): string =>
  `<div class="fact"><span>${escaped(label)}</span><b>${escaped(value)}</b>${note ? `<small>${escaped(note)}</small>` : ''}${tolerance ? `<small class="${tolerance}">${TOLERANCE_WORDS[tolerance]}</small>` : ''}</div>`;

const sectionHtml = ({ title, facts }: FactSection): string =>
  `<section><h3>${escaped(title)}</h3>${all(facts, factHtml)}</section>`;

const statementHtml = ({ tone, title, detail }: Statement): string =>
  `<p class="statement ${tone}"><b>${escaped(title.replace(/([^.?])$/, '$1.'))}</b> ${escaped(detail)}</p>`;

function tableHtml({ title, note, nameHeading, headings, rows }: PrintedTable): string {
  const hasRemarks = rows.some(({ remark }) => remark);
  const cells = (tag: string, name: string, figures: readonly string[], remark = ''): string =>
    `<${tag} class="words">${escaped(name)}</${tag}>${all(figures, (figure) => `<${tag}>${escaped(figure)}</${tag}>`)}${hasRemarks ? `<${tag} class="words">${escaped(remark)}</${tag}>` : ''}`;
  const body = all(
    rows,
    ({ name, figures, remark, mark }) =>
      `<tr${mark ? ` class="${mark}"` : ''}>${cells('td', name, figures, remark)}</tr>`,
  );
  return `<div class="listing${rows.length <= KEPT_WHOLE_UP_TO ? ' short' : ''}"><h3>${escaped(title)}</h3>${note ? `<p class="note">${escaped(note)}</p>` : ''}<table><thead><tr>${cells('th', nameHeading, headings, REMARK_HEADING)}</tr></thead><tbody>${body}</tbody></table></div>`;
}

function chapterHtml({ title, answer, statements, sections, plots, tables }: Chapter): string {
  // Short, narrow tables share a row, so that a ring of a structure takes one page.
  const areAllBeside =
    tables.length === 2 &&
    tables.every(({ rows }) => rows.length <= KEPT_WHOLE_UP_TO && rows.every(({ remark }) => !remark));
  const beside = tables.filter(({ headings }) => areAllBeside || headings.length <= NARROW_UP_TO);
  const wide = tables.filter((table) => !beside.includes(table));
  const figure = answer
    ? `<p>${escaped(answer.label)}</p><p class="figure">${escaped(answer.value)}</p><small>${escaped(answer.note ?? '')}</small>`
    : '';
  const figures = all(
    plots(),
    (plot) =>
      `<figure><h3>${escaped(plot.title)}</h3><p class="note">${escaped(plot.description)}</p>${plotToSvg(plot)}</figure>`,
  );
  return `<article><div class="answer"><div><h2>${escaped(title)}</h2>${figure}</div><div>${all(statements, statementHtml)}</div></div>
<div class="facts">${all(sections, sectionHtml)}</div><div class="plots">${figures}</div>
${all(wide, tableHtml)}<div class="tables">${all(beside, tableHtml)}</div></article>`;
}

const runOnHtml = ({ title, facts }: FactSection): string =>
  facts.length === 0
    ? ''
    : `<h3>${title}</h3><p>${facts.map(({ label, value }) => `<b>${escaped(label)}:</b> ${escaped(value)}.`).join(' ')}</p>`;

/** One self-contained document: it loads nothing and runs nothing. */
export function* writeReport(subject: Subject, settings: Settings): Steps<string> {
  const { project } = subject;
  const format = createFormat(project, settings);
  const { chapters, leftOut } = yield* outlineOf(subject, format, LIMITS);
  const articles = yield* mapInSteps(chapters, chapterHtml, 1);
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escaped(project.name)}</title><style>${reportStyles(settings.paper)}</style></head>
<body><header><small>${REPORT.title}</small><h1>${escaped(project.name)}</h1><div>${all(jobFacts(project), ({ label, value, isLong }) => `<p${isLong ? ' class="wide"' : ''}><small>${label}</small> ${escaped(value)}</p>`)}</div></header>
${articles.join('')}
<div class="listing">${runOnHtml(leftOut)}</div><footer>${runOnHtml(methodFacts(subject, format))}<p class="note">${METHOD_BASIS} Circle Fit ${APP_VERSION}.</p>
<div class="signature"><p><small>${REPORT.signed}</small></p><p><small>${REPORT.date}</small></p></div></footer></body></html>
`;
}
