import { TOLERANCE_WORDS, type Comparison, type Fact, type Statement } from '../../presentation/facts';
import { unbroken as keptTogether } from '../../presentation/format';
import { PLOT_WIDTH, type Plot } from '../../presentation/plots/plot';
import { headingBox, inside, NOTHING, textBox } from './boxes';
import { escaped } from './markup';
import { heightOf, shortened, TYPES, widthOf } from './measure';
import { stacked, unbroken, type Box } from './pages';
import { plotToSvg } from './svg';
import { tableRun } from './table';

export const STATEMENT = { across: 8, down: 3, dense: 1, bar: 3, below: 3 };
export const FACT = { gap: 8, down: 1, rule: 1 };
export const OVER_A_PLOT = 4;
const COMPARISON_WIDTH = 440;
const LINES_OVER_A_PLOT = 5;

const comparisonBox = ({ unit, headings, rows }: Comparison, width: number): Box =>
  unbroken(
    tableRun(
      {
        title: '',
        nameHeading: unit,
        headings: rows.map(({ name }) => name),
        rows: headings.map((name, key) => ({ key, name, figures: rows.map(({ cells }) => cells[key]) })),
      },
      width,
    ),
  );

/** Cut to two lines or fewer, it also loses its two answers side by side. */
export function statementBox(
  { tone, title, brief = title, detail, comparison }: Statement,
  width: number,
  lines = Infinity,
  isDense = false,
): Box & { readonly isCut: boolean } {
  const type = isDense ? TYPES.note : TYPES.body;
  const inner = width - 2 * STATEMENT.across - STATEMENT.bar;
  // Only the title is bold, and so wider.
  const room = inner - Math.min(inner / 10, widthOf(brief, { ...type, isBold: true }) - widthOf(brief, type));
  const isLong = heightOf(`${title}. ${detail}`, type, room) > lines * type.line;
  const lead = (isLong ? brief : title).replace(/([^.?])$/, '$1.');
  const text = shortened(`${lead} ${detail}`, type, room, lines);
  const words = {
    html: `<p><b>${escaped(text.slice(0, lead.length))}</b>${escaped(text.slice(lead.length))}</p>`,
    height: heightOf(text, type, room),
  };
  const table =
    comparison && lines > 2 ? comparisonBox(comparison, Math.min(inner, COMPARISON_WIDTH)) : NOTHING;
  const around = 2 * (isDense ? STATEMENT.dense : STATEMENT.down) + STATEMENT.below;
  return {
    ...inside(`statement ${tone}${isDense ? ' note' : ''}`, stacked([words, table]), around),
    isCut: isLong || (!!comparison && table === NOTHING),
  };
}

export function factBox({ label, value, note, paperNote = note, tolerance }: Fact, width: number): Box {
  const isOneLine = widthOf(label, TYPES.body) + FACT.gap + widthOf(value, TYPES.strong) <= width;
  const figure = isOneLine
    ? TYPES.body.line
    : heightOf(label, TYPES.body, width) + heightOf(value, TYPES.strong, width);
  const notes = stacked(
    [paperNote && keptTogether(paperNote), tolerance && TOLERANCE_WORDS[tolerance]].map((each) =>
      textBox(each, 'note', width),
    ),
  );
  return {
    html: `<div class="fact ${tolerance ?? ''}"><span>${escaped(label)}</span><b>${escaped(value)}</b>${notes.html}</div>`,
    height: figure + notes.height + 2 * FACT.down + FACT.rule,
  };
}

/** With its title and description, no taller than `tallest`. */
export function plotBox(plot: Plot, width: number, tallest: number, title = plot.title): Box {
  const words = stacked([
    headingBox(title, width),
    textBox(shortened(plot.description, TYPES.note, width, LINES_OVER_A_PLOT), 'note', width),
  ]);
  const height = Math.min(
    tallest - words.height - OVER_A_PLOT,
    Math.ceil((width * plot.height) / PLOT_WIDTH),
  );
  return stacked([words, { html: plotToSvg(plot, height), height: height + OVER_A_PLOT }]);
}
