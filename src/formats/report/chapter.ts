import { present, type FactSection } from '../../presentation/facts';
import type { Block, Chapter, PrintedTable } from '../../presentation/outline';
import { REPORT_SECTIONS } from '../../presentation/report/sections';
import { REPORT } from '../../presentation/words/export';
import { GAP, headed, headingBox, inside, paragraph, sectionHeading, sideBySide, textBox } from './boxes';
import { factBox, plotBox, statementBox } from './figures';
import { GUTTER, PAGE_WIDTH, shareOfWidth, shortened, TYPES, widthOf } from './measure';
import { stacked, unbroken, whole, type Box, type Run } from './pages';
import { fitsIn, roomyWidth, tableRun } from './table';

const ANSWER_WIDTH = { least: 190, most: 340 };
const MOST_COLUMNS = 3;
const TALLEST_PLOT = 320;
/** Of tables side by side, which no page end can cut. */
const TALLEST_PAIR = 420;
const FOLD_FROM_ROWS = 12;
const HALF = shareOfWidth(2);

function answerRow({ answer, leading, following }: Chapter['headline']): Box {
  const wanted = Math.ceil(widthOf(answer?.value ?? '', TYPES.answer));
  const width = Math.min(Math.max(wanted, ANSWER_WIDTH.least), ANSWER_WIDTH.most);
  const figure = stacked([
    textBox(answer?.label, 'body', width),
    textBox(answer?.value, 'answer', width),
    textBox(answer?.note, 'note', width),
  ]);
  const statements = [...leading, ...following].map((each) =>
    statementBox(each, PAGE_WIDTH - width - GUTTER),
  );
  return sideBySide([figure, stacked(statements)], width);
}

/** Keeps the order, and makes the tallest column as short as it can be. */
function inColumns(boxes: readonly Box[], count: number): Box[] {
  if (count === 1) return [stacked(boxes)];
  const tallest = (columns: readonly Box[]): number => Math.max(...columns.map(({ height }) => height));
  const cuts = Array.from({ length: Math.max(1, boxes.length - count + 1) }, (_, at) => at + 1);
  return cuts
    .map((cut) => [stacked(boxes.slice(0, cut)), ...inColumns(boxes.slice(cut), count - 1)])
    .reduce((best, each) => (tallest(each) <= tallest(best) ? each : best));
}

const factsBox = ({ title, facts }: FactSection, width: number): Box =>
  inside('facts', stacked([headingBox(title, width), ...facts.map((fact) => factBox(fact, width))]), GAP);

/** Those `beside` are half a page wide, and join the facts in two columns. */
function factRows(sections: readonly FactSection[], beside: readonly Box[]): Box[] {
  if (beside.length > 0)
    return [sideBySide(inColumns([...sections.map((each) => factsBox(each, HALF)), ...beside], 2))];
  if (sections.length === 0) return [];
  const count = Math.min(sections.length, MOST_COLUMNS);
  if (count > 1)
    return [
      sideBySide(
        inColumns(
          sections.map((each) => factsBox(each, shareOfWidth(count))),
          count,
        ),
      ),
    ];
  const [{ title, facts }] = sections;
  return [
    stacked([
      headingBox(title),
      sideBySide(
        inColumns(
          facts.map((fact) => factBox(fact, HALF)),
          2,
        ),
      ),
    ]),
  ];
}

/** Undefined for a table that needs the whole width, or is too long to keep in one piece. */
function halfWide(table: PrintedTable | undefined): Box | undefined {
  if (!table || table.rows.length * TYPES.body.line > TALLEST_PAIR || !fitsIn(table, HALF)) return undefined;
  const box = unbroken(tableRun(table, HALF));
  return box.height <= TALLEST_PAIR ? box : undefined;
}

/** A narrow table goes on in a second column. */
function folded(table: PrintedTable, section: string): Run {
  const { title, note, rows } = table;
  const middle = Math.ceil(rows.length / 2);
  const [left, right] = [rows.slice(0, middle), rows.slice(middle)].map((half) =>
    halfWide({ ...table, title: '', note: '', rows: half }),
  );
  return left && right && rows.length >= FOLD_FROM_ROWS && rows.every(({ remark }) => !remark)
    ? whole(stacked([headingBox(title), textBox(note, 'note'), sideBySide([left, right])]))
    : tableRun(table, Math.min(PAGE_WIDTH, Math.max(HALF, roomyWidth(table))), title || section);
}

export function blockRuns(block: Block): Run[] {
  if (block.isLeftOut) return [];
  const drawn = block.plots();
  // A section of tables alone goes by the name of the first.
  const { title } =
    (block.facts.length + drawn.length === 0 && block.tables[0]) || REPORT_SECTIONS[block.name];
  const untitled = <Part extends { readonly title: string }>(part: Part): Part =>
    part.title === title ? { ...part, title: '' } : part;
  const [facts, tables] = [block.facts.map(untitled), block.tables.map(untitled)];
  const plots = drawn.map((plot) => plotBox(plot, HALF, TALLEST_PLOT, untitled(plot).title));
  const odd = plots.length % 2 === 1 ? plots.shift() : undefined;
  const narrow = facts.length === 1 || (odd && facts.length === 0) ? halfWide(tables[0]) : undefined;
  const rows = [
    ...factRows(facts, present([narrow, odd])),
    ...plots.flatMap((plot, at) => (at % 2 === 0 ? sideBySide([plot, plots[at + 1]]) : [])),
  ];
  // A few facts stay with their plots.
  const opening = [
    ...block.statements.map((each) => statementBox(each, PAGE_WIDTH)),
    ...rows.splice(0, facts.length === 1 && !odd && !narrow ? 2 : 1),
  ];
  const boxes = opening.length > 0 ? [stacked(opening), ...rows] : [];
  return headed(sectionHeading(title), [
    ...boxes.map(whole),
    ...tables.slice(narrow ? 1 : 0).map((table) => folded(table, title)),
  ]);
}

/** Of an object or ring after the subject, whose own title and answer are on the first page. */
export function chapterRuns({ title, headline, blocks }: Chapter, pageHeight: number): Run[] {
  const name = textBox(shortened(title, TYPES.name, PAGE_WIDTH, 2), 'name', PAGE_WIDTH, 'h2');
  const opening = stacked([sideBySide([name]), answerRow(headline)]);
  const runs = blocks.flatMap(blockRuns);
  // Under many findings, the first figures may need a page of their own.
  const fits =
    runs.length > 0 && opening.height + runs[0].frameHeight + runs[0].items[0].height <= pageHeight;
  return fits ? headed(opening, runs) : [whole(opening), ...runs];
}

/** The figures that lack a value, each with the reason. */
export const missingRuns = ({ blocks }: Chapter): Run[] =>
  headed(
    sectionHeading(REPORT.notDetermined),
    blocks
      .flatMap(({ isLeftOut, facts }) => (isLeftOut ? facts : []))
      .map(({ title, facts }) => paragraph(title, `${facts[0].paperNote}.`)),
  );
