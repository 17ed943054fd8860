import { APP_VERSION } from '../../presentation/app';
import type { Fact, FactSection, Statement } from '../../presentation/facts';
import { formatDate } from '../../presentation/format';
import { mapInSteps, type Steps } from '../../math/steps';
import type { Project } from '../../project/project';
import type { Settings } from '../../project/settings';
import { outlineOf, type Chapter } from '../../presentation/outline';
import type { Scope } from '../writing/scope';
import type { Table } from '../../presentation/tables/tables';
import { escaped } from './markup';
import { reportStyles } from './styles';
import { plotToSvg } from './svg';

const LIMITS = { rows: 120, rings: 12 };
const KEPT_WHOLE_UP_TO = 26;
const BASIS =
  'Each point is tested against a fit without it, at 1% false alarms a ring. Suspect points stay in the fit unless they are shown as excluded. Intervals are 95% and assume a round object. Tolerances are those entered for this job.';

const all = <Item>(items: readonly Item[], markup: (item: Item) => string): string =>
  items.map(markup).join('');

const factHtml = ({ label, value, note, tolerance }: Fact): string =>
  `<div class="fact"><span>${escaped(label)}</span><b>${escaped(value)}</b>${note ? `<small>${escaped(note)}</small>` : ''}${tolerance ? `<small class="${tolerance}">${tolerance === 'within' ? 'Within' : 'Outside'} tolerance</small>` : ''}</div>`;

const sectionHtml = ({ title, facts }: FactSection): string =>
  `<section><h3>${escaped(title)}</h3>${all(facts, factHtml)}</section>`;

const statementHtml = ({ tone, title, detail }: Statement): string =>
  `<p class="statement ${tone}"><b>${escaped(title.replace(/\.$/, ''))}.</b> ${escaped(detail)}</p>`;

function tableHtml({ title, note, nameHeading, headings, rows }: Table): string {
  const hasRemarks = rows.some(({ remark }) => remark);
  const cells = (tag: string, name: string, figures: readonly string[], remark = ''): string =>
    `<${tag} class="words">${escaped(name)}</${tag}>${all(figures, (figure) => `<${tag}>${escaped(figure)}</${tag}>`)}${hasRemarks ? `<${tag} class="words">${escaped(remark)}</${tag}>` : ''}`;
  const body = all(
    rows,
    ({ name, figures, remark, mark }) =>
      `<tr${mark ? ` class="${mark}"` : ''}>${cells('td', name, figures, remark)}</tr>`,
  );
  return `<div class="listing${rows.length <= KEPT_WHOLE_UP_TO ? ' short' : ''}"><h3>${escaped(title)}</h3>${note ? `<p class="note">${escaped(note)}</p>` : ''}<table><thead><tr>${cells('th', nameHeading, headings, 'Remark')}</tr></thead><tbody>${body}</tbody></table></div>`;
}

function chapterHtml({ title, statements, sections, plots, tables: [main, ...others] }: Chapter): string {
  // Two short, narrow tables share a row, so that a ring of a structure takes one page.
  const beside =
    others.length === 1 &&
    main.rows.every(({ remark }) => !remark) &&
    Math.max(main.rows.length, others[0].rows.length) <= KEPT_WHOLE_UP_TO;
  const answer = sections[0]?.facts[0];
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
${main && !beside ? tableHtml(main) : ''}<div class="tables">${all(beside ? [main, ...others] : others, tableHtml)}</div></article>`;
}

/** One self-contained document: it loads nothing and runs nothing. */
export function* writeReport(project: Project, settings: Settings, scope: Scope): Steps<string> {
  const { chapters, method } = yield* outlineOf(project, settings, scope, LIMITS);
  const articles = yield* mapInSteps(chapters, chapterHtml, 1);
  const { job, site, surveyor, date, notes } = project.details;
  const computed = formatDate(project.result?.computedAt ?? project.updatedAt);
  const details = Object.entries({
    Job: job,
    Site: site,
    Surveyor: surveyor,
    'Survey date': date,
    Computed: computed,
    Notes: notes,
  }).filter(([, value]) => value.trim());
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escaped(project.name)}</title><style>${reportStyles(settings.paper)}</style></head>
<body><header><small>Circle fit report</small><h1>${escaped(project.name)}</h1><div>${all(details, ([label, value]) => `<p${label === 'Notes' ? ' class="wide"' : ''}><small>${label}</small> ${escaped(value)}</p>`)}</div></header>
${articles.join('')}
<footer><h3>${method.title}</h3><p>${method.facts.map(({ label, value }) => `<b>${escaped(label)}:</b> ${escaped(value)}.`).join(' ')}</p><p class="note">${BASIS} Circle Fit ${APP_VERSION}.</p>
<div class="signature"><p><small>Signed</small></p><p><small>Date</small></p></div></footer></body></html>
`;
}
