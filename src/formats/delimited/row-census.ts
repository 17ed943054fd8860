import { maxBy, sumBy } from '../../math/lists';
import type { Layout } from './layout';
import { filledWidth, isNumberAt, type Row } from './row';

/** Rows whose coordinates start in the same column, and that have as many fields. */
interface Kind {
  readonly start: number;
  readonly width: number;
  /** How many numbers that no column accounts for follow straight on. */
  readonly surplus: number;
  /** By the line rules, or as a header says. */
  readonly isOrdinary: boolean;
  rows: number;
}

/** One odd row is a slip, or a line that is still being typed. */
const FEWEST_STRANGERS = 2;
const FEWEST_RECORDS = 3;
/** Bounds the work on text that is nothing but bad lines. */
const MOST_TAGGED = 500;
const TAG = /^\s*([A-Za-z$*]+\d{0,2})[\s,;]/;
/** As `numvert 8`: a word and then a value, where a damaged row would have separators. */
const KEYWORD_LINE = /^\s*([A-Za-z_*]{3,})\s[^,;\d]*\d[^,;]*$/;
const FEWEST_KEYWORDS = 4;

/** Counts the kinds of rows that a pass meets, to tell a table from an instrument's or a program's records. */
export class RowCensus {
  private readonly kinds = new Map<string, Kind>();
  private readonly failedWidths = new Map<number, number>();
  private readonly tags = new Map<string, { points: number; others: number }>();
  private last: Kind | null = null;
  /** Lines such as `Height=1.5`, of which a report or a program's own file has more than it has points. */
  private settings = 0;
  private braces = 0;
  private readonly keywords = new Set<string>();
  /** How many of them came between points that have no header. */
  private keywordsBetween = 0;

  addPoint(line: string, row: Row, { columns, x, y, z, label }: Layout, isDeclared: boolean): void {
    const [start, width] = [Math.min(x, y), row.fields.length];
    const key = `${start} ${width} ${isDeclared && columns.length}`;
    this.last = this.kinds.get(key) ?? null;
    if (!this.last) {
      const end = isDeclared ? columns.length : Math.max(x, y, z) + 1;
      let surplus = 0;
      while (isNumberAt(row, end + surplus)) surplus++;
      const isOrdinary =
        surplus <= 1 &&
        (isDeclared || row.fields.slice(0, start).every((field, at) => !field || at === label));
      this.kinds.set(key, (this.last = { start, width, surplus, isOrdinary, rows: 0 }));
    }
    this.last.rows++;
    if (!isDeclared) this.keywordsBetween = this.keywords.size;
    const tag = isDeclared ? undefined : this.tagOf(line);
    if (tag) tag.points++;
  }

  /** Rows that were taken as like the last. */
  addLikeRows(count: number): void {
    if (this.last) this.last.rows += count;
  }

  /** A row that is no point. Those above the first point may be a title. */
  addOther(line: string, row: Row): void {
    if (/[{}]$/.test(line.trimEnd())) this.braces++;
    if (!this.last) return;
    const keyword = row.run < 2 && this.keywords.size < FEWEST_KEYWORDS && KEYWORD_LINE.exec(line)?.[1];
    if (keyword) this.keywords.add(keyword);
    if (/[a-z]\d* ?[=:]|: [a-z]/i.test(line)) this.settings++;
    const width = row.fields.length;
    if (filledWidth(row.fields) > 4 && row.values.filter(Number.isFinite).length >= 3) {
      this.failedWidths.set(width, (this.failedWidths.get(width) ?? 0) + 1);
    }
    const tag = row.run > 0 || /[\s,;]\d/.test(line) ? this.tagOf(line) : undefined;
    if (tag) tag.others++;
  }

  isTable(): boolean {
    const isProgramText = this.braces >= FEWEST_STRANGERS || this.keywordsBetween >= FEWEST_KEYWORDS;
    return !isProgramText && this.sharesLayout() && !this.hasRecordTypes();
  }

  private sharesLayout(): boolean {
    const kinds = [...this.kinds.values()];
    const rowsOf = (some: readonly Kind[]): number => sumBy(some, ({ rows }) => rows);
    const main = maxBy(kinds, ({ rows }) => rows);
    const isAlike = (kind: Kind, at: number): boolean =>
      // Plain lines may be typed under a table of any kind.
      (kind.isOrdinary && (main.isOrdinary || at > kinds.indexOf(main))) ||
      (kind.start === main.start &&
        Math.min(Math.abs(kind.surplus - main.surplus), Math.abs(kind.width - main.width)) <= 1);
    if (rowsOf(kinds.filter((kind, at) => !isAlike(kind, at))) >= FEWEST_STRANGERS) return false;

    // Long rows of numbers that give no point are damaged rows, if there are points of their width.
    const widths = new Set(kinds.map(({ width }) => width));
    const foreign = [...this.failedWidths].reduce(
      (sum, [width, rows]) => sum + (widths.has(width) ? 0 : rows),
      0,
    );
    return (
      foreign < Math.max(FEWEST_RECORDS, rowsOf(kinds) / 2) &&
      this.settings < FEWEST_RECORDS * (rowsOf(kinds) + 1)
    );
  }

  /** As where every `SD` line reads as a point, and no `SS` line between them does. */
  private hasRecordTypes(): boolean {
    const tags = [...this.tags.values()];
    return (
      tags.some(({ points }) => points >= FEWEST_RECORDS) &&
      tags.some(({ points, others }) => points === 0 && others >= FEWEST_STRANGERS)
    );
  }

  private tagOf(line: string): { points: number; others: number } | undefined {
    const tag = TAG.exec(line)?.[1];
    if (tag && !this.tags.has(tag) && this.tags.size < MOST_TAGGED)
      this.tags.set(tag, { points: 0, others: 0 });
    return this.tags.get(tag ?? '');
  }
}
