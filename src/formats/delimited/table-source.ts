import type { Steps } from '../../math/steps';
import { firstLines, LineCursor } from '../reading/lines';
import type { ReadOptions } from '../reading/reading';
import { BareRows } from './bare-rows';
import { continuedLines, unwrapLine } from './fields';
import { readHeader, type Header } from './header';
import { otherHeading, type OtherHeading } from './other-headings';
import { filledWidth, splitRow, type Row } from './row';
import { isComment, LONGEST_LINE, takeSample, type Sample } from './sample';

const LONGEST_TITLE = 40;
const ROWS_BELOW = 6;
/** A row of units and a rule may come between a heading and its first row. */
const LINES_TO_ROW = 3;
const TITLE_WITH_NUMBERS = /^[^\d,;\t]*[^\d,;\s]{3} 0?[1-9]\d{0,3}([ ,;\t]+0?[1-9]\d{0,3}){2,}\D*$/;
const FAR_FROM_TITLE = 100;

/** The text, and what every pass over it knows beforehand. */
export class TableSource {
  readonly text: string;
  readonly options: ReadOptions;
  readonly sample: Sample;
  readonly bareRows: BareRows;
  /** The line of a header near the top, above which stands a title; 0 without one. */
  headerLine = 0;
  private lastHeader: { line: string; header: Header } | null = null;
  private withoutDigits = { from: 0, to: 0 };

  private constructor(text: string, options: ReadOptions, sample: Sample) {
    this.text = text;
    this.options = options;
    this.sample = sample;
    this.bareRows = new BareRows(sample.rows);
  }

  static *of(text: string, options: ReadOptions): Steps<TableSource> {
    const source = new TableSource(text, options, yield* takeSample(text, options.decimalMark));
    yield* source.findHeader();
    return source;
  }

  private *findHeader(): Steps<void> {
    const cursor = new LineCursor(this.text);
    for (let rows = 0; rows < 3 && cursor.number < LONGEST_TITLE;) {
      const raw = cursor.next();
      if (raw === null || raw.length > LONGEST_LINE) break;
      const number = cursor.number;
      const line = this.wholeLine(raw, cursor);
      if (!isComment(line) && this.split(line).run >= 3) rows++;
      else if (this.headerAt(line, cursor)) {
        this.headerLine = isComment(line) ? 0 : number;
        break;
      }
      yield;
    }
  }

  split(line: string): Row {
    return splitRow(line, this.sample.dialect);
  }

  /** With the lines that a quoted cell runs on into, which the cursor then passes. */
  wholeLine(line: string, cursor: LineCursor): string {
    if (!line.includes('"') || isComment(line)) return line;
    const following = (): LineCursor => new LineCursor(this.ahead(cursor));
    let whole = line;
    for (let count = continuedLines(line, following); count > 0; count--) whole += ` ${cursor.next()}`;
    return unwrapLine(whole);
  }

  headerAt(line: string, cursor: LineCursor): Header | null {
    // Printed listings repeat their header on every page.
    if (this.lastHeader?.line === line) return this.lastHeader.header;
    const header = readHeader(line, () => this.rowsBelow(cursor));
    if (header) this.lastHeader = { line, header };
    return header;
  }

  otherHeadingAt(line: string, cursor: LineCursor): OtherHeading | null {
    // Most lines of words have no numbers under them, which is far quicker to see than what the words mean.
    const headsNumbers =
      this.hasDigitAhead(cursor) &&
      firstLines(this.ahead(cursor), LINES_TO_ROW).some(
        (below) => !isComment(below) && /\d\D+\d/.test(below),
      );
    return headsNumbers
      ? otherHeading(line, () => filledWidth(this.rowsBelow(cursor)[0]?.fields ?? []))
      : null;
  }

  /** As `Tanks 4, 5, 6`: a word and small whole numbers, above points that lie far from them. */
  isTitle(line: string, { fields, values, start }: Row): boolean {
    const last = this.sample.rows[this.sample.rows.length - 1];
    if (!last || !TITLE_WITH_NUMBERS.test(line) || fields.length < 4) return false;
    const [, second] = last.values
      .filter(Number.isFinite)
      .map(Math.abs)
      .sort((a, b) => b - a);
    return second > FAR_FROM_TITLE * Math.max(values[start], values[start + 1], 5);
  }

  private rowsBelow(cursor: LineCursor): Row[] {
    return firstLines(this.ahead(cursor), ROWS_BELOW)
      .filter((below) => !isComment(below))
      .map((below) => this.split(unwrapLine(below)))
      .filter((row) => row.values.filter(Number.isFinite).length >= 2);
  }

  /** Remembered, so that a long text of words is searched once and not again for each line. */
  private hasDigitAhead({ position }: LineCursor): boolean {
    if (position < this.withoutDigits.from || position >= this.withoutDigits.to) {
      const digit = /\d/g;
      digit.lastIndex = position;
      this.withoutDigits = { from: position, to: digit.exec(this.text)?.index ?? Infinity };
    }
    return this.withoutDigits.to < position + LONGEST_LINE;
  }

  private ahead({ position }: LineCursor): string {
    return this.text.slice(position, position + LONGEST_LINE);
  }
}
