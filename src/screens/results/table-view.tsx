import type { ReactElement, ReactNode } from 'react';
import { sentences } from '../../presentation/facts';
import type { Table } from '../../presentation/tables/table';
import { TABLES } from '../../presentation/words/results';
import { Checkbox } from '../../ui/checkbox';
import { TableHead, TableRow } from '../../ui/table';
import { useTableLayout } from '../../ui/table-layout';
import { LongTable } from '../shared/long-table';

interface Props {
  readonly table: Table;
  /** What a tap does, under the table's own note. */
  readonly hint?: string;
  readonly testID?: string;
  readonly above?: ReactNode;
  readonly onOpen?: (key: number) => void;
  /** Gives each row a box that moves it into or out of the fit. */
  readonly tick?: { readonly isTicked: boolean; readonly onChange: (key: number) => void };
}

const ROWS_MEASURED = 16;

/** A table's main columns. Its first rows set the widths, and a longer figure wraps. */
export function TableView({ table, hint, testID, above, onOpen, tick }: Props): ReactElement | null {
  const shown = table.columns.flatMap((column, place) => (column.isMain ? { ...column, place } : []));
  const head = table.first(ROWS_MEASURED);
  const measured = head.map(table.row);
  const layout = useTableLayout(
    Math.max(table.nameHeading.length, ...measured.map(({ name }) => name.length)),
    shown.map(({ name, place }) =>
      Math.max(name.length, ...measured.map(({ figures }) => figures[place].length)),
    ),
    tick ? 1 : 0,
  );
  if (table.count === 0 && !above) return null;

  function renderRow(index: number): ReactElement {
    const { key, name, figures, remark, mark } = table.row(index);
    return (
      <TableRow
        testID={testID}
        layout={layout}
        name={name}
        cells={shown.map(({ place }) => figures[place])}
        note={remark}
        {...(mark === 'excluded' ? { tone: 'secondary' } : { mark })}
        legend={onOpen && shown.map((column) => TABLES.inUnit(column.name, column.unit)).join(', ')}
        onPress={onOpen && (() => onOpen(key))}
        control={
          tick && (
            <Checkbox
              label={TABLES.include(name)}
              checked={tick.isTicked}
              onChange={() => tick.onChange(key)}
            />
          )
        }
      />
    );
  }
  return (
    <LongTable
      title={table.title}
      note={sentences(table.note, hint)}
      count={table.count}
      first={(limit) => (limit <= ROWS_MEASURED ? head.slice(0, limit) : table.first(limit))}
      keyOf={String}
      above={above}
      head={
        <TableHead
          layout={layout}
          name={table.nameHeading}
          cells={shown.map(({ name }) => name)}
          control={tick && TABLES.use}
        />
      }
      renderRow={renderRow}
    />
  );
}
