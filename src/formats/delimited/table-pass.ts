import { BATCH, type Steps } from '../../math/steps';
import type { AxisOrder } from '../../project/axis-order';
import { FileUnit, type StatedUnit } from '../reading/file-unit';
import { LineCursor } from '../reading/lines';
import type { PointCollector } from '../reading/point-collector';
import { isSdrRecord } from '../sdr/read-sdr';
import { scalesOf, type Scales } from './column-scales';
import { readUnitsRow, type Header } from './header';
import { axisOrderOf, lacksHeight } from './layout';
import { readLikeRows } from './like-rows';
import { filledWidth, type Row } from './row';
import { isFullRow, RowReader, type PointRow, type Rules } from './row-reader';
import { RowShapes, type RowShape } from './row-shape';
import { isComment, LONGEST_LINE } from './sample';
import type { TableSource } from './table-source';
import { withTitleUnits, type TitleUnits } from './title-units';
import { WIDE } from './wide-rows';

const PREVIEW_ROWS = 8;
/** In characters. */
const LONGEST_STEP = 10_000;

/** A ruled line, a row of dashes or a Markdown fence. */
const RULE = /^(?=.{3})[-=_+|:,;\s]*$|^```\w*\s*$/;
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
  readonly fileUnit: FileUnit;
  /** The first points' rows, for the preview. */
  readonly firstRows: Seen[] = [];
  /** The header over the first point. */
  firstHeader: Header | null = null;
  axisOrder: AxisOrder | null;
  hasHeights = false;
  hasLevelRows = false;
  hasFullRows = false;
  isPlain = true;
  units: readonly (StatedUnit | null)[] = [];
  titleUnits: TitleUnits = {};

  private readonly source: TableSource;
  private readonly rules: Rules;
  private readonly cursor: LineCursor;
  private readonly rowsKept: number;
  /** Undefined until the first point under a header. */
  private scales: Scales | null | undefined;
  private readonly shapes: RowShapes;
  private shape: RowShape | null = null;
  private count: { line: number; text: string; value: number } | null = null;

  constructor(source: TableSource, rules: Rules, collector: PointCollector) {
    this.source = source;
    this.rules = rules;
    this.collector = collector;
    this.cursor = new LineCursor(source.text);
    this.rowsKept = source.options.purpose === 'schedule' ? Infinity : PREVIEW_ROWS;
    this.rows = new RowReader(source, rules);
    this.shapes = new RowShapes(source.sample.dialect);
    this.fileUnit = new FileUnit(source.options.assumedUnit);
    this.axisOrder = axisOrderOf(source.options.columns ?? []);
  }

  *read(): Steps<this> {
    const { cursor, collector } = this;
    while (cursor.position < cursor.text.length) {
      this.readStep();
      yield;
    }
    const { count } = this;
    if (count && count.value !== collector.found + collector.skipped) {
      collector.skip(count.line, count.text, 'tooFewValues');
    }
    return this;
  }

  private readStep(): void {
    const { cursor, collector } = this;
    const end = cursor.position + LONGEST_STEP;
    for (let left = BATCH; left > 0 && cursor.position < end; left--) {
      if (this.shape && readLikeRows(cursor, collector, this.shape)) continue;
      const line = cursor.next();
      if (line === null) return;
      if (line !== '') this.shape = this.readLine(line);
    }
  }

  /** Returns the row's shape if the rows after it may take the fast path. */
  private readLine(raw: string): RowShape | null {
    const { source, cursor, collector } = this;
    const line = cursor.number;
    if (raw.length > LONGEST_LINE) {
      if (!isComment(raw) && /[^\s,;]/.test(raw)) collector.skip(line, raw, 'tooLong');
      return null;
    }
    const text = source.wholeLine(raw, cursor);
    const inTitle = line < source.headerLine;
    const atTop = collector.found === 0;
    if (isComment(text)) {
      if (atTop && !this.takeHeader(text)) this.titleUnits = withTitleUnits(this.titleUnits, text);
      return null;
    }
    if (WORDS_ALONE.test(text)) {
      if (this.takeHeader(text)) return null;
      if (collector.skipUnlisted()) {
        if (atTop) this.titleUnits = withTitleUnits(this.titleUnits, text);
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
    if (row.run < 2 && this.takeHeading(line, text, row)) return null;

    const point = this.rows.read(text, row);
    const isTitle = inTitle && (typeof point === 'string' || row.run < 3 || DATE.test(row.fields.join(' ')));
    if (isTitle || (atTop && typeof point === 'string'))
      this.titleUnits = withTitleUnits(this.titleUnits, text);
    if (isTitle) return null;
    if (typeof point !== 'string') return this.addPoint({ ...point, line, text });
    if (!(row.run >= 2 && this.takeHeader(text))) collector.skip(line, text, point);
    return null;
  }

  /** A header, or a line that goes with one: `sep=`, units, a rule or a count of the points. */
  private takeHeading(line: number, text: string, row: Row): boolean {
    if (this.takeHeader(text)) return true;
    if (RULE.test(text) || (line === 1 && /^sep=.?/i.test(text))) return true;
    if (this.scales !== undefined || this.collector.skipped > PREVIEW_ROWS) return false;

    const units = readUnitsRow(row);
    if (units) {
      const isAligned = line > this.source.headerLine && row.separator !== ' ';
      const [plan, , height] = units.filter((unit) => unit !== null);
      if (isAligned) this.units = units.map((unit, at) => unit ?? this.units[at] ?? null);
      else this.titleUnits = { plan, height };
    } else if (line > this.source.headerLine && !this.count && /^\s*\d+[\s,;]*$/.test(text)) {
      this.count = { line, text, value: row.values[row.start] };
    } else return false;
    this.isPlain = false;
    return true;
  }

  private takeHeader(text: string): boolean {
    const header = this.source.headerAt(text, this.cursor);
    if (!header) return false;
    // A header under rows that were read already says nothing of their order.
    if (this.collector.found === 0) {
      this.firstHeader = header;
      this.axisOrder ??= axisOrderOf(this.source.options.columns ?? header.columns);
    }
    this.rows.passHeader(header);
    this.units = header.units;
    this.scales = undefined;
    this.isPlain = false;
    return true;
  }

  private addPoint(seen: Seen): RowShape | null {
    const { row, layout, line, text } = seen;
    const { fields, values } = row;
    if (this.scales === undefined) {
      this.scales = scalesOf(this.rows.declared ?? layout, this.units, this.titleUnits, this.fileUnit);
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

    if (isLevel) this.hasLevelRows = true;
    else this.hasHeights = true;
    this.hasFullRows ||= isFullRow(seen);
    this.isPlain &&= !isLevel && layout.z <= 3 && filledWidth(fields) === layout.z + 1;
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
