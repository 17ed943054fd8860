import { allIndexes } from '../../math/indexes';
import type { Vec } from '../../math/vector';
import { toColumns } from '../../project/axis-order';
import type { Format } from '../format';

export interface TableRow {
  /** The id of its point, ring or object, or else its place. */
  readonly key: number;
  readonly name: string;
  readonly figures: readonly string[];
  readonly remark?: string;
  readonly mark?: 'caution' | 'danger' | 'excluded';
}

interface Heading {
  readonly name: string;
  /** Left out on a screen, where the title gives it. */
  readonly unit?: string;
  /** A figure that carries its own unit has none in a CSV, so the heading takes this there. */
  readonly csvUnit?: string;
  /** Where its name leans on the column before it. */
  readonly csvName?: string;
  /** Shown where there is only room for a few. */
  readonly isMain: boolean;
  /** Worth sorting by, even where it is not shown. */
  readonly isSortable?: boolean;
  /** In a CSV, so that the usual columns keep their places for every kind. Such columns come last. */
  readonly followsRemark?: boolean;
}

export interface Column<Item> extends Heading {
  readonly value: (item: Item) => number | null | undefined;
  readonly print: (value: number) => string;
}

/** Described once, for the screen, the text, the report and the CSV. A row is printed only when it is shown. */
export interface Table {
  readonly title: string;
  readonly note?: string;
  readonly nameHeading: string;
  readonly columns: readonly Heading[];
  readonly count: number;
  /** The first `limit` rows in order, each as the argument for `row`. A long table is sorted only that far. */
  readonly first: (limit: number) => readonly number[];
  readonly row: (index: number) => TableRow;
  readonly about: (index: number) => Omit<TableRow, 'figures'>;
  readonly valueAt: (index: number, column: number) => number | null;
}

interface Description<Item>
  extends Pick<Table, 'title' | 'note' | 'nameHeading'>, Partial<Pick<Table, 'count' | 'first'>> {
  readonly items: ArrayLike<Item>;
  readonly columns: readonly Column<Item>[];
  readonly describe: (item: Item, index: number) => Omit<TableRow, 'figures'>;
}

export function tableOf<Item>({ items, describe, ...table }: Description<Item>): Table {
  const valueAt = (index: number, column: number): number | null =>
    table.columns[column].value(items[index]) ?? null;
  return {
    count: items.length,
    first: (limit) => allIndexes(Math.min(limit, items.length)),
    ...table,
    valueAt,
    about: (index) => describe(items[index], index),
    row(index) {
      const { key, name, remark, mark } = describe(items[index], index);
      const figures = table.columns.map(({ print }, column) => {
        const value = valueAt(index, column);
        return value === null ? '' : print(value);
      });
      return { key, name, figures, remark, mark };
    },
  };
}

export const REMARK_HEADING = 'Remark';
export const PART_HEADING = 'Of';

export const headingOf = ({ name, unit }: Heading): string => (unit ? `${name} ${unit}` : name);

export const coordinateColumns = <Item>(
  place: (item: Item) => Vec | null | undefined,
  format: Format,
  isMain: boolean,
): Column<Item>[] =>
  format.axisNames.map((name, axis) => ({
    name,
    isMain,
    print: format.number,
    value(item) {
      const position = place(item);
      return position && toColumns(position, format.axisOrder)[axis];
    },
  }));

export const bearingColumn = <Item>(
  value: Column<Item>['value'],
  format: Format,
  isMain: boolean,
): Column<Item> => ({
  name: 'Bearing',
  csvUnit: format.angleScale === 1 ? 'deg' : 'gon',
  isMain,
  value,
  print: format.bearing,
});

/** A signed figure in millimetres or inches. */
export const smallColumn = <Item>(
  name: string,
  value: Column<Item>['value'],
  format: Format,
): Column<Item> => ({
  name,
  unit: format.residualUnit,
  isMain: true,
  value,
  print: format.residual,
});

/** The same for a figure that has no sign. */
export const sizeColumn: typeof smallColumn = (name, value, format) => ({
  ...smallColumn(name, value, format),
  print: format.smallNumber,
});

/** A level in the project's unit, for files and the report. */
export const heightColumn: typeof smallColumn = (name, value, { unit, number }) => ({
  name,
  unit,
  isMain: false,
  value,
  print: number,
});

export interface PartTable {
  /** Which object or ring it is of. */
  readonly part: string;
  readonly table: Table;
}
