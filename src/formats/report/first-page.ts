import { present, type Fact, type Statement } from '../../presentation/facts';
import type { Summary } from '../../presentation/report/summary';
import { JOB_LABELS, REPORT } from '../../presentation/words/export';
import type { Settings } from '../../project/settings';
import { createClipper, GAP, inside, NOTHING, sectionHeading, sideBySide, textBox } from './boxes';
import { factBox, plotBox, statementBox } from './figures';
import { jobBox, signaturesBox } from './job-boxes';
import { limitsBox } from './limits-box';
import { GUTTER, PAGE_WIDTH, shortened, TYPES, type TypeName } from './measure';
import { stacked, type Box } from './pages';

const ANSWER_WIDTH = 300;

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
  readonly texts: ReadonlySet<string>;
  readonly statements: readonly Statement[];
  /** Those that it had room for. */
  readonly facts: readonly Fact[];
}

/** The answer with as many facts as fit under it, and the drawing beside them. */
function resultBox(summary: Summary, tallest: number): Box & Pick<FirstPage, 'facts'> {
  const { answer, precision, plot, isDoubtful } = summary;
  const line = (text: string | undefined, type: TypeName): Box =>
    textBox(shortened(text ?? '', TYPES[type], ANSWER_WIDTH, 3), type, ANSWER_WIDTH);
  const head = stacked([
    line(answer?.label, 'heading'),
    line(answer?.value ?? REPORT.noAnswer, 'answer'),
    line(answer?.note, 'body'),
    line(precision, 'body'),
    inside('doubt', line(isDoubtful ? REPORT.inDoubt : '', 'strong'), 0),
  ]);
  let column = inside('result', head, GAP);
  const facts: Fact[] = [];
  for (const fact of summary.facts) {
    const longer = stacked([column, factBox(fact, ANSWER_WIDTH)]);
    if (longer.height > tallest) break;
    facts.push(fact);
    column = longer;
  }
  const drawing = plot && tallest > 0 ? plotBox(plot, PAGE_WIDTH - ANSWER_WIDTH - GUTTER, tallest) : NOTHING;
  return { ...sideBySide([column, drawing], ANSWER_WIDTH), facts };
}

const section = (title: string, boxes: readonly Box[]): Box =>
  boxes.length > 0 ? stacked([sectionHeading(title), ...boxes]) : NOTHING;

function layOut(summary: Summary, settings: Settings, room: Room, pageHeight: number): FirstPage {
  const clipper = createClipper(room.details);
  const [job, signing] = [jobBox(summary, settings, clipper), signaturesBox(summary, clipper)];
  const result = resultBox(summary, room.figure);
  const limits = summary.checks && limitsBox(summary.checks, room.limits, Math.min(3, room.statement));
  const findings = summary.statements.map((each) =>
    statementBox(each, PAGE_WIDTH, room.statement, room.isDense),
  );
  const statements = summary.statements.filter((_, at) => findings[at].isCut);
  const notes = textBox(summary.notes, 'body');
  const cut = present<Shortened>([
    clipper.cut.size > 0 && 'details',
    limits?.isCut && 'limits',
    statements.length > 0 && 'findings',
    notes.height > room.notes * TYPES.body.line && 'notes',
  ]);
  const told = stacked([
    job,
    section(REPORT.result, [result]),
    section(REPORT.limits, present([limits])),
    section(REPORT.findings, findings),
    section(
      JOB_LABELS.notes,
      notes.height === 0 || cut.includes('notes') ? [] : [inside('paragraph', notes, GAP)],
    ),
    textBox(cut.length > 0 ? REPORT.overleaf(cut) : '', 'note'),
  ]);
  return {
    html: `<div class="summary" style="height: ${pageHeight - signing.height}px">${told.html}</div>${signing.html}`,
    height: told.height + signing.height,
    cut: new Set(cut),
    texts: clipper.cut,
    statements,
    facts: result.facts,
  };
}

/** It stands alone, and is never more than one page. */
export function firstPage(summary: Summary, settings: Settings, height: number): FirstPage {
  let page = layOut(summary, settings, ROOMS[0], height);
  for (const room of ROOMS.slice(1)) if (page.height > height) page = layOut(summary, settings, room, height);
  return page;
}
