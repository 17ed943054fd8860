import { total } from '../../math/lists';

// WebKit, which prints on iOS, has no page numbers, running heads or repeated table headings.
// So the report is cut into pages here, by reckoned heights, and prints the same everywhere.

export interface Box {
  readonly html: string;
  readonly height: number;
}

/** Rows or lines, between any two of which a page may end. */
export interface Run {
  readonly items: readonly Box[];
  /** Goes around the items on each page, as a table's headings do. */
  readonly frame: (inner: string, isContinued: boolean) => string;
  readonly frameHeight: number;
}

/** A run starts on the next page sooner than leave fewer items than this on either. */
const FEWEST_ITEMS = 5;

export const whole = (box: Box): Run => ({ items: [box], frame: (inner) => inner, frameHeight: 0 });

export const stacked = (boxes: readonly Box[]): Box => ({
  html: boxes.map(({ html }) => html).join(''),
  height: total(boxes.map(({ height }) => height)),
});

export function unbroken({ items, frame, frameHeight }: Run, isContinued = false): Box {
  const { html, height } = stacked(items);
  return { html: frame(html, isContinued), height: height + frameHeight };
}

function countFitting(items: readonly Box[], room: number): number {
  let used = 0;
  const firstOver = items.findIndex(({ height }) => (used += height) > room);
  return firstOver < 0 ? items.length : firstOver;
}

/** The contents of each page. */
export function paginate(runs: readonly Run[], pageHeight: number): string[] {
  const pages: string[] = [];
  let room = 0;
  for (const run of runs) {
    for (let rest = run.items; rest.length > 0;) {
      const fitting = countFitting(rest, room - run.frameHeight);
      const count = fitting === rest.length ? fitting : Math.min(fitting, rest.length - FEWEST_ITEMS);
      if (count < Math.min(rest.length, FEWEST_ITEMS) && room < pageHeight) {
        pages.push('');
        room = pageHeight;
        continue;
      }
      const items = rest.slice(0, count > 0 ? count : Math.max(fitting, 1));
      const box = unbroken({ ...run, items }, rest !== run.items);
      pages[pages.length - 1] += box.html;
      rest = rest.slice(items.length);
      room = rest.length > 0 ? 0 : room - box.height;
    }
  }
  return pages;
}
