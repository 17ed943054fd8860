import type { Fact, Statement } from '../../presentation/facts';
import { gravestOfEach, type LimitCheck } from '../../presentation/report/limits';
import type { Summary } from '../../presentation/report/summary';
import { JOB_LABELS, REPORT } from '../../presentation/words/export';
import { isLogo } from '../../project/logo';
import type { Settings } from '../../project/settings';
import { GAP, inside, NOTHING, sectionHeading, sideBySide, textBox } from './boxes';
import { factBox, plotBox, statementBox } from './figures';
import { escaped } from './markup';
import { GUTTER, PAGE_WIDTH, shareOfWidth, shortened, TYPES, type TypeName } from './measure';
import { stacked, type Box } from './pages';

export const LOGO = { width: 190, height: 52 };
export const STAMP = { width: 200, across: 12, down: 7 };
export const SIGNING_ROOM = 38;
export const LIMIT_ROW = { down: 3, across: 6 };
const LIMIT_WIDTHS = [160, 260, 85, 75, 115];
const DATE_WIDTH = 90;
const TITLE_WIDTH = 210;
const ANSWER_WIDTH = 300;
const DETAILS_IN_A_ROW = 4;

/** How much of each part the page has room for. Lengths of text are in lines. */
interface Room {
  readonly details: number;
  readonly notes: number;
  readonly statement: number;
  /** The height of the answer with its facts, and of the drawing beside them. */
  readonly figure: number;
  /** With more limits than this, only the gravest of each figure is shown. */
  readonly limits: number;
  readonly isDense: boolean;
}

const AMPLE = { details: 3, notes: 6, statement: 8, limits: Infinity, isDense: false };
const TIGHT = { ...AMPLE, notes: 0, isDense: true };

// The first that fits is taken. Nothing is shortened before the type is small and the notes are gone.
const ROOMS: readonly Room[] = [
  ...[370, 330].map((figure) => ({ ...AMPLE, figure })),
  ...[330, 290].map((figure) => ({ ...AMPLE, figure, isDense: true })),
  ...[330, 290, 270, 250, 230].map((figure) => ({ ...TIGHT, figure })),
  ...[290, 250, 210].map((figure) => ({ ...TIGHT, figure, details: 2, statement: 4, limits: 6 })),
  ...[3, 2, 1].map((statement) => ({ ...TIGHT, figure: 200, details: 1, statement, limits: 0 })),
  { ...TIGHT, figure: 0, details: 1, statement: 1, limits: 0 },
];

type Shortened = 'details' | 'notes' | 'limits' | 'findings';

export interface FirstPage extends Box {
  /** What the next page must give in full. */
  readonly cut: ReadonlySet<Shortened>;
  /** Those that it shortened. */
  readonly texts: ReadonlySet<string | undefined>;
  readonly statements: readonly Statement[];
  /** Those that it had room for. */
  readonly facts: readonly Fact[];
}

function layOut(summary: Summary, { company, logo }: Settings, room: Room, pageHeight: number): FirstPage {
  const cut = new Set<Shortened>();
  const texts = new Set<string | undefined>();
  function clipped(
    part: Shortened | null,
    text: string | undefined,
    type: TypeName,
    width: number,
    lines: number,
    tag?: string,
  ): Box {
    const short = shortened(text ?? '', TYPES[type], width, lines);
    if (part && short !== text) {
      cut.add(part);
      texts.add(text);
    }
    return textBox(short, type, width, tag);
  }
  const detail = (text: string, type: TypeName, width: number, tag?: string): Box =>
    clipped('details', text, type, width, type === 'body' ? room.details : Math.min(2, room.details), tag);

  function letterhead(): Box {
    const picture = logo && isLogo(logo) ? `<img src="${logo}" alt="">` : '';
    const name = detail(
      company.trim(),
      'firm',
      PAGE_WIDTH - TITLE_WIDTH - GUTTER - (picture ? LOGO.width + GUTTER : 0),
    );
    return {
      html: `<header>${picture}<div>${name.html}</div><p class="kind" style="width: ${TITLE_WIDTH}px">${escaped(summary.title)}</p></header>`,
      height: Math.max(picture ? LOGO.height : 0, name.height, TYPES.firm.line) + 3 * GAP,
    };
  }

  function opening(): Box {
    const { tone, title, detail: reason } = summary.verdict;
    const width = PAGE_WIDTH - STAMP.width - GUTTER;
    const inner = STAMP.width - 2 * STAMP.across - 2;
    const stamp = stacked([textBox(title, 'firm', inner), textBox(reason, 'note', inner)]);
    return sideBySide(
      [
        stacked([detail(summary.name, 'name', width, 'h1'), detail(summary.scope, 'body', width)]),
        inside(`stamp ${tone}`, stamp, 2 * STAMP.down + 2),
      ],
      width,
    );
  }

  function details(): Box[] {
    const width = shareOfWidth(DETAILS_IN_A_ROW);
    const cells = summary.details.map(({ label, value }) =>
      stacked([textBox(label, 'label', width), detail(value, 'body', width)]),
    );
    return Array.from({ length: Math.ceil(cells.length / DETAILS_IN_A_ROW) }, (_, row) =>
      sideBySide(
        Array.from({ length: DETAILS_IN_A_ROW }, (__, at) => cells[row * DETAILS_IN_A_ROW + at] ?? NOTHING),
      ),
    );
  }

  const facts: Fact[] = [];
  function result(): Box {
    const { answer, precision, plot, isDoubtful } = summary;
    const line = (text: string | undefined, type: TypeName): Box =>
      clipped(null, text, type, ANSWER_WIDTH, 3);
    const head = stacked([
      line(answer?.label, 'heading'),
      line(answer?.value ?? REPORT.noAnswer, 'answer'),
      line(answer?.note, 'body'),
      line(precision, 'body'),
      inside('doubt', line(isDoubtful ? REPORT.inDoubt : '', 'strong'), 0),
    ]);
    let column = inside('result', head, GAP);
    for (const fact of summary.facts) {
      const longer = stacked([column, factBox(fact, ANSWER_WIDTH)]);
      if (longer.height > room.figure) break;
      facts.push(fact);
      column = longer;
    }
    const drawing =
      plot && room.figure > 0 ? plotBox(plot, PAGE_WIDTH - ANSWER_WIDTH - GUTTER, room.figure) : NOTHING;
    return sideBySide([column, drawing], ANSWER_WIDTH);
  }

  function limits(): Box[] {
    if (!summary.checks) return [];
    const checks = summary.checks.length <= room.limits ? summary.checks : gravestOfEach(summary.checks);
    if (checks.length < summary.checks.length) cut.add('limits');
    const row = (
      tag: string,
      cells: readonly (readonly [string, TypeName])[],
      outcome?: LimitCheck['outcome'],
    ): Box => {
      const boxes = cells.map(([text, type], at) =>
        clipped(
          'limits',
          text,
          type,
          LIMIT_WIDTHS[at] - 2 * LIMIT_ROW.across,
          at === 1 ? Math.min(3, room.statement) : 2,
        ),
      );
      return {
        html: `<tr${outcome ? ` class="is-${outcome}"` : ''}>${boxes.map(({ html }) => `<${tag}>${html}</${tag}>`).join('')}</tr>`,
        height: Math.max(...boxes.map(({ height }) => height)) + 2 * LIMIT_ROW.down + 1,
      };
    };
    const { html, height } = stacked([
      row(
        'th',
        REPORT.limitHeadings.map((name) => [name, 'label']),
      ),
      ...checks.map((check) =>
        row(
          'td',
          [
            [check.name, 'body'],
            [check.note, 'note'],
            [check.measured, 'strong'],
            [check.limit, 'body'],
            [check.result, 'strong'],
          ],
          check.outcome,
        ),
      ),
    ]);
    const sizes = LIMIT_WIDTHS.map((width) => `<col style="width: ${width}px">`).join('');
    return [
      sectionHeading(REPORT.limits),
      checks.length > 0
        ? { html: `<table class="limits">${sizes}${html}</table>`, height: height + GAP }
        : sideBySide([textBox(REPORT.noLimits, 'body')]),
    ];
  }

  const statements: Statement[] = [];
  function findings(): Box[] {
    const boxes = summary.statements.map((each) =>
      statementBox(each, PAGE_WIDTH, room.statement, room.isDense),
    );
    statements.push(...summary.statements.filter((_, at) => boxes[at].isCut));
    if (statements.length > 0) cut.add('findings');
    return boxes.length > 0 ? [sectionHeading(REPORT.findings), ...boxes] : [];
  }

  function notes(): Box[] {
    const text = textBox(summary.notes, 'body');
    if (text.height > room.notes * TYPES.body.line) cut.add('notes');
    return text.height === 0 || cut.has('notes')
      ? []
      : [sectionHeading(JOB_LABELS.notes), inside('paragraph', text, GAP)];
  }

  function signatures(): Box {
    const width = shareOfWidth(2) - DATE_WIDTH - GUTTER;
    const underLine = (...lines: readonly Box[]): Box => inside('signature', stacked(lines), SIGNING_ROOM);
    return sideBySide(
      summary.signers.map(({ label, value }) =>
        sideBySide(
          [
            underLine(textBox(label, 'label'), detail(value, 'strong', width)),
            underLine(textBox(REPORT.date, 'label')),
          ],
          width,
        ),
      ),
    );
  }

  const body = stacked([
    letterhead(),
    opening(),
    ...details(),
    sectionHeading(REPORT.result),
    result(),
    ...limits(),
    ...findings(),
    ...notes(),
  ]);
  const overleaf = textBox(cut.size > 0 ? REPORT.overleaf([...cut]) : '', 'note');
  const [told, signing] = [stacked([body, overleaf]), signatures()];
  const html = `<div class="summary" style="height: ${pageHeight - signing.height}px">${told.html}</div>${signing.html}`;
  return { html, height: told.height + signing.height, cut, texts, statements, facts };
}

/** It stands alone, and is never more than one page. */
export function firstPage(summary: Summary, settings: Settings, height: number): FirstPage {
  const room =
    ROOMS.find((each) => layOut(summary, settings, each, height).height <= height) ?? ROOMS[ROOMS.length - 1];
  return layOut(summary, settings, room, height);
}
