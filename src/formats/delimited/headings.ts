import type { AxisOrder } from '../../project/axis-order';
import type { StatedUnit } from '../reading/file-unit';
import type { LineCursor } from '../reading/lines';
import type { PointCollector } from '../reading/point-collector';
import { readUnitsRow, type Header } from './header';
import { axisOrderOf } from './layout';
import type { OtherHeading } from './other-headings';
import type { Row } from './row';
import type { RowReader } from './row-reader';
import type { TableSource } from './table-source';
import { withTitleUnits, type TitleUnits } from './title-units';

/** A ruled line, a row of dashes or a Markdown fence. */
const RULE = /^(?=.{3})[-=_+|:,;\s]*$|^```\w*\s*$/;
/** After more bad lines than this, a row of units or a lone number no longer goes with the header. */
const MOST_LINES_ABOVE = 8;

/** What the titles, headers and the lines that go with them have said so far, in one pass over a text. */
export class Headings {
  /** The header over the first point. */
  first: Header | null = null;
  /** The first header that stands under some points, and how many. */
  late: { header: Header; pointsAbove: number } | null = null;
  /** While the rows stand under a heading that calls them something other than grid coordinates. */
  other: OtherHeading | null = null;
  axisOrder: AxisOrder | null;
  units: readonly (StatedUnit | null)[] = [];
  titleUnits: TitleUnits = {};
  count: { line: number; text: string; value: number } | null = null;
  hasAny = false;
  /** No point has come since the last header. */
  awaitsPoint = true;

  private readonly source: TableSource;
  private readonly cursor: LineCursor;
  private readonly collector: PointCollector;
  private readonly rows: RowReader;

  constructor(source: TableSource, cursor: LineCursor, collector: PointCollector, rows: RowReader) {
    this.source = source;
    this.cursor = cursor;
    this.collector = collector;
    this.rows = rows;
    this.axisOrder = axisOrderOf(source.options.columns ?? []);
  }

  takeTitle(text: string): void {
    this.titleUnits = withTitleUnits(this.titleUnits, text);
  }

  takeHeader(text: string): boolean {
    const header = this.source.headerAt(text, this.cursor);
    if (!header) return false;
    // A header under rows that were read already says nothing of their order.
    if (this.collector.found === 0) {
      this.first = header;
      this.axisOrder ??= axisOrderOf(this.source.options.columns ?? header.columns);
    } else if (!this.first) this.late ??= { header, pointsAbove: this.collector.points.length };
    this.rows.passHeader(header);
    this.other = null;
    this.units = header.units;
    this.awaitsPoint = this.hasAny = true;
    return true;
  }

  /** Unknown names end a table of known ones; at the top of a file they may be another language's X, Y and Z. */
  takeOther(text: string): boolean {
    const heading = this.source.otherHeadingAt(text, this.cursor);
    if (!heading || (heading === 'unknown' && !this.first)) return false;
    this.other = heading;
    this.hasAny = true;
    return true;
  }

  /** A header, or a line that goes with one: `sep=`, units, a rule or a count of the points. */
  take(line: number, text: string, row: Row): boolean {
    if (this.takeHeader(text) || (row.run === 0 && this.takeOther(text))) return true;
    if (RULE.test(text) || (line === 1 && /^sep=.?/i.test(text))) return true;
    if (!this.awaitsPoint || this.collector.skipped > MOST_LINES_ABOVE) return false;

    const units = readUnitsRow(row);
    if (units) {
      const isAligned = line > this.source.headerLine && row.separator !== ' ';
      const [plan, , height] = units.filter((unit) => unit !== null);
      if (isAligned) this.units = units.map((unit, at) => unit ?? this.units[at] ?? null);
      else this.titleUnits = { plan, height };
    } else if (line > this.source.headerLine && !this.count && /^\s*\d+[\s,;]*$/.test(text)) {
      this.count = { line, text, value: row.values[row.start] };
    } else return false;
    this.hasAny = true;
    return true;
  }
}
