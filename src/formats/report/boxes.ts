import { escaped } from './markup';
import { heightOf, linesOf, PAGE_WIDTH, shortened, TYPES, type TypeName } from './measure';
import type { Box, Run } from './pages';

/** Under each part of a page. */
export const GAP = 8;
export const SECTION = { above: 6, under: 2, below: 6 };

export const NOTHING: Box = { html: '', height: 0 };

/** `more` is the height that the class adds. */
export const inside = (className: string, { html, height }: Box, more: number): Box => ({
  html: `<div class="${className}">${html}</div>`,
  height: height + more,
});

export const textBox = (text: string | undefined, type: TypeName, width = PAGE_WIDTH, tag = 'p'): Box => ({
  html: text ? `<${tag} class="${type}">${escaped(text)}</${tag}>` : '',
  height: heightOf(text, TYPES[type], width),
});

export interface Clipper {
  /** A text in so many lines at most. */
  readonly clipped: (text: string, type: TypeName, width: number, lines: number, tag?: string) => Box;
  /** The texts that it has shortened. */
  readonly cut: ReadonlySet<string>;
}

export function createClipper(mostLines = Infinity): Clipper {
  const cut = new Set<string>();
  return {
    cut,
    clipped(text, type, width, lines, tag) {
      const short = shortened(text, TYPES[type], width, Math.min(lines, mostLines));
      if (short !== text) cut.add(text);
      return textBox(short, type, width, tag);
    },
  };
}

export const headingBox = (title: string, width = PAGE_WIDTH): Box => textBox(title, 'heading', width, 'h3');

export function sectionHeading(title: string): Box {
  const { html, height } = textBox(title, 'section', PAGE_WIDTH, 'h2');
  return { html, height: height + SECTION.above + SECTION.under + SECTION.below + 1 };
}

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

/** Puts a heading over the first of the runs, where no page can end between the two. */
export const headed = (heading: Box, runs: readonly Run[]): Run[] =>
  runs.map((run, at) =>
    at > 0
      ? run
      : {
          ...run,
          frame: (inner, isContinued) => (isContinued ? '' : heading.html) + run.frame(inner, isContinued),
          frameHeight: run.frameHeight + heading.height,
        },
  );
