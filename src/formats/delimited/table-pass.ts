import { BATCH, type Steps } from '../../math/steps';
import { FileUnit } from '../reading/file-unit';
import { LineCursor } from '../reading/lines';
import type { PointCollector } from '../reading/point-collector';
import { isSdrRecord } from '../sdr/sdr-record';
import { scalesOf, type Scales } from './column-scales';
import { Headings } from './headings';
import { lacksHeight } from './layout';
import { readLikeRows } from './like-rows';
import type { OtherHeading } from './other-headings';
import { filledWidth } from './row';
import { RowCensus } from './row-census';
import { isFullRow, RowReader, type PointRow, type Rules } from './row-reader';
import { RowShapes, type RowShape } from './row-shape';
import { isComment, LONGEST_LINE } from './sample';
import type { TableSource } from './table-source';
import { WIDE } from './wide-rows';

const MOST_LINES_BEFORE_A_POINT = 100_000;
const PREVIEW_ROWS = 8;
/** In characters. */
const LONGEST_STEP = 10_000;
/** How far ahead to look once rows have proved alike. */
const STRETCHES_IN_A_RUN = 8;

/** A letter and no digit: a header, or at any rate no point. */
const WORDS_ALONE = /^[\s"',;|]*[a-z][^\d\uff10-\uff19]*$/i;
const DATE = /(^|\D)(\d\d?\D+\d\d?\D+(19|20)\d\d|(19|20)\d\d\D+\d\d?\D+\d\d?)(\D|$)/;

export interface Seen extends PointRow {
  readonly line: number;
  readonly text: string;
}

/** One reading of delimited text from top to bottom, under one set of rules. */
export class TablePass {
  readonly collector: PointCollector;
  readonly rows: RowReader;
  readonly headings: Headings;
  readonly fileUnit: FileUnit;
  readonly census = new RowCensus();
  /** The first points' rows, for the preview. */
  readonly firstRows: Seen[] = [];
  /** The first heading whose rows were passed over, as they hold no grid coordinates. */
  passedOver: OtherHeading | null = null;
  hasHeights = false;
  hasLevelRows = false;
  hasFullRows = false;
  private hasPlainRows = true;

  private readonly source: TableSource;
  private readonly cursor: LineCursor;
  private readonly rules: Rules;
  private readonly rowsKept: number;
  private scales: Scales | null = null;
  private readonly shapes: RowShapes;
  private shape: RowShape | null = null;

  constructor(source: TableSource, rules: Rules, collector: PointCollector) {
    this.source = source;
    this.rules = rules;
    this.collector = collector;
    this.cursor = new LineCursor(source.text);
    this.rowsKept = source.options.purpose === 'schedule' ? Infinity : PREVIEW_ROWS;
    this.rows = new RowReader(source, rules);
    this.shapes = new RowShapes(source.sample.dialect);
    this.fileUnit = new FileUnit(source.options.assumedUnit);
    this.headings = new Headings(source, this.cursor, collector, this.rows);
  }

  /** Nothing but `X Y Z` or `ID X Y Z` lines so far. */
  get isPlain(): boolean {
    return this.hasPlainRows && !this.headings.hasAny;
  }

  get isHopeless(): boolean {
    return this.collector.found === 0 && this.collector.skipped > MOST_LINES_BEFORE_A_POINT;
  }

  *read(): Steps<this> {
    const { cursor, collector } = this;
    while (cursor.position < cursor.text.length && !this.isHopeless) {
      this.readStep();
      yield;
    }
    const { count } = this.headings;
    const dropped = collector.dropsEmptyShots ? collector.emptyShots : 0;
    if (count && count.value !== collector.found + collector.skipped + dropped) {
      collector.skip(count.line, count.text, 'tooFewValues');
    }
    return this;
  }

  private readStep(): void {
    const { cursor, collector } = this;
    const end = cursor.position + LONGEST_STEP;
    let isRun = this.shape !== null;
    for (let left = BATCH; left > 0 && cursor.position < end; left--) {
      const before = cursor.number;
      isRun =
        this.shape !== null &&
        !'\r\n'.includes(cursor.text[cursor.position]) &&
        readLikeRows(cursor, collector, this.shape, isRun ? STRETCHES_IN_A_RUN : 1);
      this.census.addLikeRows(cursor.number - before);
      if (isRun) continue;
      const line = cursor.next();
      if (line === null) return;
      if (line !== '') this.shape = this.readLine(line);
    }
  }

  /** Returns the row's shape if it stands for the rows like it. */
  private readLine(raw: string): RowShape | null {
    const { source, cursor, collector, headings } = this;
    const line = cursor.number;
    if (raw.length > LONGEST_LINE) {
      if (!isComment(raw) && /[^\s,;]/.test(raw)) collector.skip(line, raw, 'tooLong');
      return null;
    }
    const text = source.wholeLine(raw, cursor);
    const inTitle = line < source.headerLine;
    const atTop = collector.found === 0;
    if (isComment(text)) {
      if ((atTop || headings.other) && headings.takeHeader(text)) return null;
      if (!headings.takeOther(text) && atTop) headings.takeTitle(text);
      return null;
    }
    if (WORDS_ALONE.test(text)) {
      if (headings.takeHeader(text) || headings.takeOther(text)) return null;
      if (collector.skipUnlisted()) {
        if (atTop) headings.takeTitle(text);
        return null;
      }
    }
    // Split at its blanks, an SDR record gives numbers that look right and are not.
    if (isSdrRecord(text)) {
      collector.skip(line, text, 'notNumber');
      return null;
    }
    const row = source.split(text);
    if (filledWidth(row.fields) === 0) return null;
    if (row.run < 2 && headings.take(line, text, row)) return null;

    if (headings.other && !this.rules.overridesHeadings && !inTitle && row.run > 0) {
      this.passedOver ??= headings.other;
      collector.skip(line, text, 'noCoordinates');
      return null;
    }

    const point = atTop && !headings.first && source.isTitle(text, row) ? 'title' : this.rows.read(text, row);
    const isTitle = inTitle && (typeof point === 'string' || row.run < 3 || DATE.test(row.fields.join(' ')));
    const { plan, height } = headings.titleUnits;
    if (isTitle || (atTop && typeof point === 'string')) headings.takeTitle(text);
    if (isTitle) return null;
    if (typeof point !== 'string') return this.addPoint({ ...point, line, text });
    if (row.run >= 2 && headings.takeHeader(text)) return null;
    this.census.addOther(text, row);
    // A title that gave the unit was read, and must not be offered for removal.
    const gaveUnit = headings.titleUnits.plan !== plan || headings.titleUnits.height !== height;
    if (!gaveUnit || row.run >= 2) collector.skip(line, text, point);
    return null;
  }

  private addPoint(seen: Seen): RowShape | null {
    const { row, layout, line, text } = seen;
    const { fields, values } = row;
    const { headings } = this;
    if (headings.awaitsPoint) {
      headings.awaitsPoint = false;
      this.scales = scalesOf(
        this.rows.declared ?? layout,
        headings.units,
        headings.titleUnits,
        this.fileUnit,
      );
      this.fileUnit.settle();
    }
    const scaled = (key: keyof Scales): number => values[layout[key]] * (this.scales?.[key] ?? 1);
    const isLevel = lacksHeight(row, layout);
    const [x, y, z] = [scaled('x'), scaled('y'), isLevel ? 0 : scaled('z')];
    if (![x, y, z].every(Number.isFinite)) {
      this.collector.skip(line, text, 'notNumber');
      return null;
    }
    const point = this.collector.add(
      line,
      text,
      fields[layout.label] ?? '',
      x,
      y,
      z,
      fields[layout.ring] || null,
    );
    if (point) {
      point.code = fields[layout.code] || null;
      if (fields[layout.radialOffset]) point.radialOffset = scaled('radialOffset');
      if (fields[layout.normalOffset]) point.normalOffset = scaled('normalOffset');
    }

    this.census.addPoint(text, row, layout, seen.isDeclared);
    if (isLevel) this.hasLevelRows = true;
    else this.hasHeights = true;
    this.hasFullRows ||= isFullRow(seen);
    this.hasPlainRows &&= !isLevel && layout.z <= 3 && filledWidth(fields) === layout.z + 1;
    if (this.firstRows.length < this.rowsKept) this.firstRows.push(seen);
    if (this.firstRows.length < this.rowsKept || !this.standsForLikeRows(seen)) return null;
    return this.shapes.of({
      text,
      row,
      layout,
      lineEnd: this.cursor.lastEnding(),
      freeFrom: this.freeFrom(seen),
    });
  }

  /** The first field that may be text, a number or empty without changing the layout or what is known of the text. */
  private freeFrom({ row, isDeclared }: Seen): number {
    if (this.isPlain) return Infinity;
    if (isDeclared) return 1;
    const start = this.source.bareRows.wideLayoutOf(row)?.start;
    if (start === undefined) return Infinity;
    return start > 0 && start < WIDE ? 1 : WIDE;
  }

  /** False where the values of a row, and not its shape alone, decide how it is read. */
  private standsForLikeRows({ row, layout, isDeclared, isShort }: Seen): boolean {
    if (this.scales) return false;
    if (isDeclared) return filledWidth(row.fields) <= layout.columns.length;
    if (this.rows.declared || (isShort && this.rules.judge)) return false;
    // Text after two numbers may be a code or a height gone wrong.
    return row.run >= 3 || filledWidth(row.fields) === row.start + 2;
  }
}
