import { TOLERANCE_WORDS, type Fact, type FactSection, type Statement } from '../../presentation/facts';
import type { Chapter, PrintedTable } from '../../presentation/outline';
import { PLOT_WIDTH, type Plot } from '../../presentation/plots/plot';
import { GAP, headingBox, sideBySide, textBox } from './boxes';
import { escaped } from './markup';
import { GUTTER, heightOf, PAGE_WIDTH, shareOfWidth, TYPES, widthOf } from './measure';
import { stacked, unbroken, whole, type Box, type Run } from './pages';
import { plotToSvg } from './svg';
import { fitsIn, tableRun } from './table';

export const STATEMENT = { across: 9, down: 5, bar: 4, below: 3 };
export const FACT = { gap: 8, down: 1, rule: 1 };
const ANSWER_WIDTH = { least: 150, most: 340 };
const MOST_COLUMNS = 3;
const PLOTS_IN_A_ROW = 3;
const TALLEST_PLOT = 265;
const TALLEST_PAIR = 560;

function statementBox({ tone, title, detail }: Statement, width: number): Box {
  const lead = title.replace(/([^.?])$/, '$1.');
  const room = width - 2 * STATEMENT.across - STATEMENT.bar;
  return {
    html: `<p class="statement ${tone}"><b>${escaped(lead)}</b> ${escaped(detail)}</p>`,
    height: heightOf(`${lead} ${detail}`, TYPES.strong, room) + 2 * STATEMENT.down + STATEMENT.below,
  };
}

function answerRow({ title, headline: { answer, leading, following } }: Chapter): Box {
  const statements = [...leading, ...following];
  const wanted = Math.ceil(widthOf(answer?.value ?? '', TYPES.answer));
  const width = Math.min(Math.max(wanted, ANSWER_WIDTH.least), ANSWER_WIDTH.most);
  const figure = stacked([
    textBox(title, 'heading', width, 'h2'),
    textBox(answer?.label, 'body', width),
    textBox(answer?.value, 'answer', width),
    textBox(answer?.note, 'note', width),
  ]);
  return sideBySide(
    [figure, stacked(statements.map((each) => statementBox(each, PAGE_WIDTH - width - GUTTER)))],
    width,
  );
}

function factBox({ label, value, note, tolerance }: Fact, width: number): Box {
  const isOneLine = widthOf(label, TYPES.body) + FACT.gap + widthOf(value, TYPES.strong) <= width;
  const figure = isOneLine
    ? TYPES.body.line
    : heightOf(label, TYPES.body, width) + heightOf(value, TYPES.strong, width);
  const notes = stacked(
    [note, tolerance && TOLERANCE_WORDS[tolerance]].map((each) => textBox(each, 'note', width)),
  );
  return {
    html: `<div class="fact ${tolerance ?? ''}"><span>${escaped(label)}</span><b>${escaped(value)}</b>${notes.html}</div>`,
    height: figure + notes.height + 2 * FACT.down + FACT.rule,
  };
}

/** Keeps the order, and makes the tallest column as short as it can be. */
function inColumns(boxes: readonly Box[], count: number): Box[] {
  if (count === 1) return [stacked(boxes)];
  const tallest = (columns: readonly Box[]): number => Math.max(...columns.map(({ height }) => height));
  const cuts = Array.from({ length: Math.max(1, boxes.length - count + 1) }, (_, at) => at + 1);
  return cuts
    .map((cut) => [stacked(boxes.slice(0, cut)), ...inColumns(boxes.slice(cut), count - 1)])
    .reduce((best, each) => (tallest(each) < tallest(best) ? each : best));
}

function factRows(sections: readonly FactSection[]): Box[] {
  const count = Math.min(Math.max(sections.length, 2), MOST_COLUMNS);
  const width = shareOfWidth(count);
  const boxes = sections.map(({ title, facts }) => {
    const { html, height } = stacked([
      headingBox(title, width),
      ...facts.map((fact) => factBox(fact, width)),
    ]);
    return { html: `<section>${html}</section>`, height: height + GAP };
  });
  return boxes.length > 0 ? [sideBySide(inColumns(boxes, count))] : [];
}

function plotRows(plots: readonly Plot[]): Box[] {
  if (plots.length === 0) return [];
  const count = Math.ceil(plots.length / Math.ceil(plots.length / PLOTS_IN_A_ROW));
  const width = shareOfWidth(count);
  const figures = plots.slice(0, count).map((plot) => {
    const height = Math.min(TALLEST_PLOT, Math.ceil((width * plot.height) / PLOT_WIDTH));
    return stacked([
      headingBox(plot.title, width),
      textBox(plot.description, 'note', width),
      { html: plotToSvg(plot, height), height },
    ]);
  });
  return [sideBySide(figures), ...plotRows(plots.slice(count))];
}

/** Two short, narrow tables share a row, so that a ring of a structure takes one page. */
function tableRuns(tables: readonly PrintedTable[]): Run[] {
  if (tables.length === 0) return [];
  const half = shareOfWidth(2);
  const pair = tables
    .slice(0, 2)
    .filter((table) => table.rows.every(({ remark }) => !remark) && fitsIn(table, half));
  const row = pair.length === 2 && sideBySide(pair.map((table) => unbroken(tableRun(table, half))));
  return row && row.height <= TALLEST_PAIR
    ? [whole(row), ...tableRuns(tables.slice(2))]
    : [tableRun(tables[0], PAGE_WIDTH), ...tableRuns(tables.slice(1))];
}

export const chapterRuns = (chapter: Chapter): Run[] => [
  ...[
    answerRow(chapter),
    ...factRows(chapter.blocks.flatMap(({ facts }) => facts)),
    ...plotRows(chapter.blocks.flatMap(({ plots }) => plots())),
  ].map(whole),
  ...tableRuns(chapter.blocks.flatMap(({ tables }) => tables)),
];
