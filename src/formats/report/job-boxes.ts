import type { Summary } from '../../presentation/report/summary';
import { REPORT } from '../../presentation/words/export';
import { isLogo } from '../../project/logo';
import type { Settings } from '../../project/settings';
import { GAP, inside, NOTHING, sideBySide, textBox, type Clipper } from './boxes';
import { escaped } from './markup';
import { GUTTER, PAGE_WIDTH, shareOfWidth, TYPES } from './measure';
import { stacked, type Box } from './pages';

export const LOGO = { width: 190, height: 52 };
export const STAMP = { width: 200, across: 12, down: 7 };
export const SIGNING_ROOM = 38;
const DATE_WIDTH = 90;
const TITLE_WIDTH = 210;
const DETAILS_IN_A_ROW = 4;

function letterhead(title: string, { company, logo }: Settings, { clipped }: Clipper): Box {
  const picture = logo && isLogo(logo) ? `<img src="${logo}" alt="">` : '';
  const width = PAGE_WIDTH - TITLE_WIDTH - GUTTER - (picture ? LOGO.width + GUTTER : 0);
  const name = clipped(company.trim(), 'firm', width, 2);
  return {
    html: `<header>${picture}<div>${name.html}</div><p class="kind" style="width: ${TITLE_WIDTH}px">${escaped(title)}</p></header>`,
    height: Math.max(picture ? LOGO.height : 0, name.height, TYPES.firm.line) + 3 * GAP,
  };
}

function nameAndStamp({ name, scope, verdict }: Summary, { clipped }: Clipper): Box {
  const width = PAGE_WIDTH - STAMP.width - GUTTER;
  const inner = STAMP.width - 2 * STAMP.across - 2;
  const stamp = stacked([textBox(verdict.title, 'firm', inner), textBox(verdict.detail, 'note', inner)]);
  return sideBySide(
    [
      stacked([clipped(name, 'name', width, 2, 'h1'), clipped(scope, 'body', width, 3)]),
      inside(`stamp ${verdict.tone}`, stamp, 2 * STAMP.down + 2),
    ],
    width,
  );
}

function detailRows({ details }: Summary, { clipped }: Clipper): Box[] {
  const width = shareOfWidth(DETAILS_IN_A_ROW);
  const cells = details.map(({ label, value }) =>
    stacked([textBox(label, 'label', width), clipped(value, 'body', width, 3)]),
  );
  return Array.from({ length: Math.ceil(cells.length / DETAILS_IN_A_ROW) }, (_, row) =>
    sideBySide(
      Array.from({ length: DETAILS_IN_A_ROW }, (__, at) => cells[row * DETAILS_IN_A_ROW + at] ?? NOTHING),
    ),
  );
}

/** The top of the first page: whose job it is, and whether it passes. */
export const jobBox = (summary: Summary, settings: Settings, clipper: Clipper): Box =>
  stacked([
    letterhead(summary.title, settings, clipper),
    nameAndStamp(summary, clipper),
    ...detailRows(summary, clipper),
  ]);

export function signaturesBox({ signers }: Summary, { clipped }: Clipper): Box {
  const width = shareOfWidth(2) - DATE_WIDTH - GUTTER;
  const underLine = (...lines: readonly Box[]): Box => inside('signature', stacked(lines), SIGNING_ROOM);
  const date = underLine(textBox(REPORT.date, 'label'));
  return sideBySide(
    signers.map(({ label, value }) =>
      sideBySide([underLine(textBox(label, 'label'), clipped(value, 'strong', width, 2)), date], width),
    ),
  );
}
