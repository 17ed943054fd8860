import type { Steps } from '../../math/steps';
import { firstLines, LineCursor } from '../reading/lines';
import type { ReadFailure, ReadOptions } from '../reading/reading';
import { BareRows } from './bare-rows';
import { continuedLines, unwrapLine } from './fields';
import { readHeader, refusalOfHeader, type Header } from './header';
import { splitRow, type Row } from './row';
import { isComment, LONGEST_LINE, takeSample, type Sample } from './sample';

const LONGEST_TITLE = 40;
const ROWS_BELOW = 6;

/** The text, and what every pass over it knows beforehand. */
export class TableSource {
  readonly text: string;
  readonly options: ReadOptions;
  readonly sample: Sample;
  readonly bareRows: BareRows;
  /** The line of a header near the top, above which stands a title; 0 without one. */
  headerLine = 0;
  refusal: ReadFailure | null = null;
  private lastHeader: { line: string; header: Header } | null = null;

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
    const { text, options } = this;
    const cursor = new LineCursor(text);
    for (let rows = 0; rows < 3 && cursor.number < LONGEST_TITLE;) {
      const raw = cursor.next();
      if (raw === null || raw.length > LONGEST_LINE) break;
      const number = cursor.number;
      const line = this.wholeLine(raw, cursor);
      if (!isComment(line) && this.split(line).run >= 3) rows++;
      else if (this.headerAt(line, cursor)) {
        this.headerLine = isComment(line) ? 0 : number;
        this.refusal = null;
        break;
      } else if (rows === 0 && !options.columns) this.refusal ??= refusalOfHeader(line);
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
    const header = readHeader(line, () =>
      firstLines(this.ahead(cursor), ROWS_BELOW)
        .filter((below) => !isComment(below))
        .map((below) => this.split(unwrapLine(below)))
        .filter((row) => row.values.filter(Number.isFinite).length >= 2),
    );
    if (header) this.lastHeader = { line, header };
    return header;
  }

  private ahead({ position }: LineCursor): string {
    return this.text.slice(position, position + LONGEST_LINE);
  }
}
