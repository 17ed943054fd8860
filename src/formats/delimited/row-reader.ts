import type { AxisOrder } from '../../project/axis-order';
import type { IssueReason } from '../../project/line-issues';
import type { ColumnRole } from '../reading/reading';
import { faultOf, ID_XYZ, XYZ } from './bare-rows';
import type { Header } from './header';
import { axisOrderOf, faultIn, isTorn, joinWordsOfCode, lacksHeight, toLayout, type Layout } from './layout';
import { filledWidth, rowBy, type Row } from './row';
import type { ShortRowJudge } from './short-rows';
import type { TableSource } from './table-source';

export interface Rules {
  /** A row without a height is a point at height 0. */
  readonly level: boolean;
  /** Null takes three numbers as a point wherever no header says otherwise. */
  readonly judge: ShortRowJudge | null;
  /** Rows are points even under a heading that calls them something else. */
  readonly overridesHeadings?: boolean;
}

export interface PointRow {
  readonly row: Row;
  readonly layout: Layout;
  /** The header or the caller gave the layout. */
  readonly isDeclared: boolean;
  readonly isShort: boolean;
}

/** Decides, a row at a time, which layout applies and whether the row is a point in it. */
export class RowReader {
  /** The caller's columns, or else those of the header above. */
  declared: Layout | null = null;
  shortRows = 0;
  private header: Header | null = null;
  private order: AxisOrder | undefined;
  private readonly source: TableSource;
  private readonly rules: Rules;
  private readonly layouts = new Map<readonly ColumnRole[], Layout>();

  constructor(source: TableSource, rules: Rules) {
    const { columns, assumedOrder } = source.options;
    this.source = source;
    this.rules = rules;
    this.order = assumedOrder;
    if (columns) this.declared = toLayout(columns, assumedOrder);
  }

  passHeader(header: Header): void {
    const { columns = header.columns, assumedOrder } = this.source.options;
    this.header = header;
    this.declared = toLayout(columns, assumedOrder);
    // Lines typed under a pasted table give their coordinates in the table's order.
    this.order = axisOrderOf(columns) ?? assumedOrder;
    this.layouts.clear();
  }

  read(line: string, byLineRules: Row): PointRow | IssueReason {
    const { declared, header } = this;
    if (!declared) return this.readBare(byLineRules);
    const likeHeader = this.splitLikeHeader(line, byLineRules, declared);
    const split = likeHeader ?? byLineRules;
    const separator = (likeHeader ?? header ?? split).separator;
    const isOwn = separator === split.separator || separator === 'mixed';
    const row = joinWordsOfCode(isOwn ? split : rowBy(line, separator, this.source.sample.dialect), declared);
    const fault = faultIn(row, declared);
    const point = fault ?? this.withHeight({ row, layout: declared, isDeclared: true, isShort: false });

    if (this.source.options.columns) return point;
    if (!isOwn && fault) return this.readBare(split);
    const width = filledWidth(row.fields);
    const hasUnnamedId = declared.columns.length === 3 && declared.z === 2 && row.start + row.run === 4;
    if (hasUnnamedId && row.run >= 3) return this.readBare(row);
    if (isTorn(row, declared)) return 'tooManyValues';
    if (typeof point !== 'string' || row.run < 3 || row.fields.length >= declared.columns.length)
      return point;

    // Fewer fields than the header: typed by the line rules, or a row that has lost a value.
    const typed = width <= 4 ? this.readBare(row, true) : point;
    return typeof typed === 'string' ? point : typed;
  }

  /** Under `Pile,E,N`, the line `Pile 1,10.5,20.5` has three fields, though it holds three numbers. */
  private splitLikeHeader(line: string, split: Row, declared: Layout): Row | null {
    const separator = this.header?.ownSeparator ?? ' ';
    if (separator === ' ') return null;
    const row = separator === split.separator ? split : rowBy(line, separator, this.source.sample.dialect);
    return filledWidth(row.fields) <= declared.columns.length && !faultIn(row, declared) ? row : null;
  }

  private readBare(split: Row, underHeader = false): PointRow | IssueReason {
    const columns = this.source.bareRows.columnsOf(split);
    if (!columns) return faultOf(split);
    const layout = this.layoutOf(columns);
    const row = joinWordsOfCode(split, layout);
    const fault = faultIn(row, layout);
    if (fault) return fault;

    const isShort = underHeader || columns === XYZ;
    if (isShort) {
      this.shortRows++;
      if (!this.isPoint(row, layout, underHeader)) return faultOf(row);
    }
    const point = this.withHeight({ row, layout, isDeclared: false, isShort });
    return typeof point === 'string' ? faultOf(row) : point;
  }

  private isPoint(row: Row, layout: Layout, underHeader: boolean): boolean {
    const { judge } = this.rules;
    if (!judge) return !underHeader;
    const { values, fields } = row;
    return judge({
      asPoint: { x: values[layout.x], y: values[layout.y], z: values[layout.z] },
      asPlan: { x: values[layout.x + 1], y: values[layout.y + 1] },
      startsLikeId: layout.columns === ID_XYZ || /^\d+(\.\d\d?)?$/.test(fields[0]),
      underHeader,
      hasFourthField: fields.length > 3,
    });
  }

  private withHeight(point: PointRow): PointRow | IssueReason {
    const { row, layout } = point;
    if (!lacksHeight(row, layout) || this.rules.level) return point;
    return layout.z >= 0 && layout.z < row.fields.length ? 'missingValue' : 'tooFewValues';
  }

  private layoutOf(columns: readonly ColumnRole[]): Layout {
    const known = this.layouts.get(columns);
    if (known) return known;
    const layout = toLayout(columns, this.order);
    if (columns[0] !== '-') this.layouts.set(columns, layout);
    return layout;
  }
}

/** A row with an ID or a header, beside which three bare numbers may be short of a height. */
export const isFullRow = ({ row, layout, isDeclared, isShort }: PointRow): boolean =>
  !isShort && !lacksHeight(row, layout) && (isDeclared || layout.label >= 0);
