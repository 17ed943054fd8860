import { gravestOfEach, type LimitCheck } from '../../presentation/report/limits';
import { REPORT } from '../../presentation/words/export';
import { createClipper, GAP, sideBySide, textBox } from './boxes';
import { stacked, type Box } from './pages';

export const LIMIT_ROW = { down: 3, across: 6 };

const COLUMNS = [
  { key: 'name', type: 'body', width: 150 },
  { key: 'note', type: 'note', width: 245 },
  { key: 'measured', type: 'strong', width: 125 },
  { key: 'limit', type: 'body', width: 70 },
  { key: 'result', type: 'strong', width: 105 },
] as const;

function row(tag: 'th' | 'td', cells: readonly Box[], className?: string): Box {
  return {
    html: `<tr${className ? ` class="${className}"` : ''}>${cells.map(({ html }) => `<${tag}>${html}</${tag}>`).join('')}</tr>`,
    height: Math.max(...cells.map(({ height }) => height)) + 2 * LIMIT_ROW.down + 1,
  };
}

/** The first page's table of limits. With more than `most`, it has only the gravest of each figure. */
export function limitsBox(
  all: readonly LimitCheck[],
  most: number,
  noteLines: number,
): Box & { readonly isCut: boolean } {
  if (all.length === 0) return { ...sideBySide([textBox(REPORT.noLimits, 'body')]), isCut: false };
  const checks = all.length <= most ? all : gravestOfEach(all);
  const { clipped, cut } = createClipper();
  const headings = COLUMNS.map(({ width }, at) => textBox(REPORT.limitHeadings[at], 'label', width));
  const rows = checks.map((check) => {
    const cells = COLUMNS.map(({ key, type, width }) =>
      clipped(check[key], type, width - 2 * LIMIT_ROW.across, key === 'note' ? noteLines : 2),
    );
    return row('td', cells, `is-${check.outcome}`);
  });
  const { html, height } = stacked([row('th', headings), ...rows]);
  const sizes = COLUMNS.map(({ width }) => `<col style="width: ${width}px">`).join('');
  return {
    html: `<table class="limits">${sizes}${html}</table>`,
    height: height + GAP,
    isCut: cut.size > 0 || checks.length < all.length,
  };
}
