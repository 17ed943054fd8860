import { total } from '../../math/lists';
import type { PrintedTable } from '../../presentation/outline';
import { REMARK_HEADING } from '../../presentation/tables/table';
import { REPORT } from '../../presentation/words/export';
import { GAP, headingBox, textBox } from './boxes';
import { escaped } from './markup';
import { heightOf, TYPES, widthOf, type Type } from './measure';
import type { Box, Run } from './pages';

export const CELL_PADDING = { across: 4, down: 1 };
const RULE = 1;
/** Names and remarks wrap when they are wider than this and room is short. */
const WORDS_WIDTH = 110;
const WIDEST_GAP = 56;

interface Column {
  readonly heading: string;
  readonly cells: readonly string[];
  readonly isWords: boolean;
}

function columnsOf({ nameHeading, headings, rows }: PrintedTable): Column[] {
  const remarks = rows.map(({ remark }) => remark ?? '');
  return [
    { heading: nameHeading, cells: rows.map(({ name }) => name), isWords: true },
    ...headings.map((heading, at) => ({
      heading,
      cells: rows.map(({ figures }) => figures[at] ?? ''),
      isWords: false,
    })),
    ...(remarks.some(Boolean) ? [{ heading: REMARK_HEADING, cells: remarks, isWords: true }] : []),
  ];
}

const widest = (texts: readonly string[], type: Type): number =>
  Math.ceil(texts.reduce((most, text) => Math.max(most, widthOf(text, type)), 1));

/** A figure never wraps: where even the least widths do not fit, `scale` makes the type smaller. */
function fitColumns(columns: readonly Column[], width: number): { widths: number[]; scale: number } {
  const room = width - 2 * CELL_PADDING.across * columns.length;
  const ofCells = columns.map(({ cells }) => widest(cells, TYPES.body));
  const least = columns.map(({ heading, isWords }, at) =>
    Math.max(
      widest(heading.split(' '), TYPES.strong),
      Math.min(ofCells[at], isWords ? WORDS_WIDTH : Infinity),
    ),
  );
  const wanted = columns.map(({ heading }, at) => Math.max(widest([heading], TYPES.strong), ofCells[at]));
  const spread = (widths: number[]): number[] => widths.map((each) => (each * room) / total(widths));
  if (total(wanted) <= room) return { widths: spread(wanted), scale: 1 };
  if (total(least) >= room) return { widths: spread(least), scale: room / total(least) };
  const granted = (room - total(least)) / (total(wanted) - total(least));
  return { widths: least.map((each, at) => each + granted * (wanted[at] - each)), scale: 1 };
}

/** Any wider, and the eye would lose the row between two figures. */
export const roomyWidth = (table: PrintedTable): number =>
  total(columnsOf(table).map(({ heading, cells }) => widest([heading, ...cells], TYPES.strong) + WIDEST_GAP));

export const fitsIn = (table: PrintedTable, width: number): boolean =>
  fitColumns(columnsOf(table), width).scale === 1;

/** `name` heads it on later pages. */
export function tableRun(table: PrintedTable, width: number, name = table.title): Run {
  const columns = columnsOf(table);
  const { widths, scale } = fitColumns(columns, width);

  const plain = { ...TYPES.body, size: TYPES.body.size * scale };
  const types = { td: plain, th: { ...plain, isBold: true } };

  function rowBox(tag: 'th' | 'td', texts: readonly string[], mark?: string): Box {
    let cells = '';
    let height = plain.line;
    for (let at = 0; at < texts.length; at++) {
      const { isWords } = columns[at];
      cells += `<${tag}${isWords ? ' class="words"' : ''}>${escaped(texts[at])}</${tag}>`;
      if (isWords || tag === 'th') height = Math.max(height, heightOf(texts[at], types[tag], widths[at]));
    }
    return {
      html: `<tr${mark ? ` class="${mark}"` : ''}>${cells}</tr>`,
      height: height + 2 * CELL_PADDING.down + RULE,
    };
  }

  const head = rowBox(
    'th',
    columns.map(({ heading }) => heading),
  );
  const sizes = widths
    .map((each) => `<col style="width: ${(each + 2 * CELL_PADDING.across).toFixed(1)}px">`)
    .join('');
  const note = textBox(table.note, 'note', width);
  const [title, continued] = [table.title, name && REPORT.continued(name)].map((each) =>
    headingBox(each, width),
  );
  return {
    items: table.rows.map(({ mark }, at) =>
      rowBox(
        'td',
        columns.map(({ cells }) => cells[at]),
        mark,
      ),
    ),
    frame: (rows, isContinued) =>
      `${isContinued ? continued.html : title.html + note.html}<table style="width: ${width}px; font-size: ${(100 * scale).toFixed(1)}%"><colgroup>${sizes}</colgroup><thead>${head.html}</thead><tbody>${rows}</tbody></table>`,
    frameHeight: continued.height + note.height + head.height + GAP,
  };
}
