import { allIndexes } from '../../math/indexes';
import { lazy } from '../../math/memoize';
import type { Table, TableRow } from './table';

export type Glance = Pick<TableRow, 'name' | 'mark'>;

export interface ArrangeableTable extends Table {
  /** Enough to find and order a row, so that only the rows on screen are described. */
  readonly glance: (index: number) => Glance;
}

export interface Arrangement {
  /** A column, largest first; the names; or what needs a look first. */
  readonly sortBy: number | 'name' | 'gravity';
  readonly show: 'all' | 'marked' | 'danger';
  readonly query: string;
}

const GRAVITY = { danger: 2, caution: 1, excluded: 0 };
/** So that P2 comes before P10. */
const sortable = (name: string): string =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));

export function arranged(table: ArrangeableTable, { sortBy, show, query }: Arrangement): Table {
  const wanted = query.trim().toLowerCase();
  const glances = allIndexes(table.count).map(table.glance);
  const shown = allIndexes(table.count).filter((index) => {
    const { name, mark } = glances[index];
    return (
      (show === 'all' || mark === 'danger' || (show === 'marked' && mark === 'caution')) &&
      name.toLowerCase().includes(wanted)
    );
  });
  function sizeOf(index: number): number {
    if (sortBy === 'gravity') return GRAVITY[glances[index].mark ?? 'excluded'];
    return sortBy === 'name' ? 0 : Math.abs(table.valueAt(index, sortBy) ?? 0);
  }
  const ordered = lazy(() =>
    shown
      .map((index) => ({ index, name: sortable(glances[index].name), size: sizeOf(index) }))
      .sort((a, b) => b.size - a.size || (a.name < b.name ? -1 : a.name > b.name ? 1 : 0)),
  );
  return {
    ...table,
    count: shown.length,
    first: (limit) =>
      ordered()
        .slice(0, limit)
        .map(({ index }) => index),
  };
}
