import { allIndexes } from '../../math/cloud';
import type { Table } from './table';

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

export function arranged(table: Table, { sortBy, show, query }: Arrangement): Table {
  const wanted = query.trim().toLowerCase();
  const rows = allIndexes(table.count)
    .map((index) => ({ index, ...table.about(index) }))
    .filter(
      ({ name, mark }) =>
        name.toLowerCase().includes(wanted) &&
        (show === 'all' || mark === 'danger' || (show === 'marked' && mark === 'caution')),
    )
    .map(({ index, name, mark = 'excluded' }) => ({
      index,
      name: sortable(name),
      size:
        sortBy === 'name'
          ? 0
          : sortBy === 'gravity'
            ? GRAVITY[mark]
            : Math.abs(table.valueAt(index, sortBy) ?? 0),
    }))
    .sort((a, b) => b.size - a.size || (a.name < b.name ? -1 : a.name > b.name ? 1 : 0));
  return { ...table, count: rows.length, first: (limit) => rows.slice(0, limit).map(({ index }) => index) };
}
