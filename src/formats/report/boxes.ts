import { escaped } from './markup';
import { heightOf, linesOf, PAGE_WIDTH, TYPES } from './measure';
import type { Box, Run } from './pages';

/** Under each part of a page. */
export const GAP = 8;

export const textBox = (
  text: string | undefined,
  type: keyof typeof TYPES,
  width = PAGE_WIDTH,
  tag = 'p',
): Box => ({
  html: text ? `<${tag} class="${type}">${escaped(text)}</${tag}>` : '',
  height: heightOf(text, TYPES[type], width),
});

export const headingBox = (title: string, width = PAGE_WIDTH): Box => textBox(title, 'heading', width, 'h3');

/** In equal widths, unless the first is given its own. */
export const sideBySide = (boxes: readonly Box[], firstWidth?: number): Box => ({
  html: `<div class="row">${boxes.map(({ html }, at) => `<div${at === 0 && firstWidth ? ` style="flex: 0 0 ${firstWidth}px"` : ''}>${html}</div>`).join('')}</div>`,
  height: Math.max(...boxes.map(({ height }) => height)) + GAP,
});

/** Text of any length after a bold label. */
export function paragraph(label: string, text: string): Run {
  const lead = `${label}:`;
  const items = linesOf(`${lead} ${text}`, TYPES.body, PAGE_WIDTH).map((line, at) => ({
    html: at === 0 ? `<b>${escaped(lead)}</b>${escaped(line.slice(lead.length))}` : escaped(line),
    height: TYPES.body.line,
  }));
  return { items, frame: (inner) => `<p class="paragraph">${inner}</p>`, frameHeight: GAP };
}

/** Puts a title over the run on each of its pages. */
export const titled = (title: Box, { items, frame, frameHeight }: Run): Run => ({
  items,
  frame: (inner, isContinued) => title.html + frame(inner, isContinued),
  frameHeight: frameHeight + title.height,
});
