import type { ReactElement } from 'react';
import { COLUMN_ROLES, type ColumnRole, type TablePreview } from '../../formats/reading/reading';
import { ROLE_NAMES } from '../../presentation/reading';
import { IMPORT } from '../../presentation/words/import';
import { ask } from '../../state/feedback';
import { Separated } from '../../ui/group';
import { Row } from '../../ui/row';

const ROLE_CHOICES = COLUMN_ROLES.filter((key) => key !== 'C').map((key) => ({
  key,
  label: ROLE_NAMES[key],
}));
const slotOf = (role: ColumnRole): string => (role === 'X' ? 'E' : role === 'Y' ? 'N' : role);

/** A role belongs to one column, so the column that had it takes the one given up. */
function assign(columns: readonly ColumnRole[], at: number, role: ColumnRole): ColumnRole[] {
  const swapped = columns.map((other, i) =>
    i === at ? role : role !== '-' && slotOf(other) === slotOf(role) ? columns[at] : other,
  );
  const renamed: Partial<Record<ColumnRole, ColumnRole>> =
    role === 'N' || role === 'E'
      ? { X: 'E', Y: 'N' }
      : role === 'X' || role === 'Y'
        ? { E: 'X', N: 'Y' }
        : {};
  return swapped.map((each) => renamed[each] ?? each);
}

interface Props {
  readonly table: TablePreview;
  readonly onChange: (columns: readonly ColumnRole[]) => void;
}

/** One row for each of the file's columns, so that none is out of sight on a narrow screen. */
export function ColumnList({ table: { columns, header, firstRows }, onChange }: Props): ReactElement {
  async function chooseRole(at: number): Promise<void> {
    const role = await ask({ title: IMPORT.whatIsIn(at), choices: ROLE_CHOICES });
    if (role) onChange(assign(columns, at, role));
  }
  return (
    <Separated>
      {columns.map((role, at) => (
        <Row
          key={at}
          opens
          tone={role === '-' ? 'secondary' : 'tint'}
          label={ROLE_NAMES[role]}
          value={header?.[at] || IMPORT.column(at)}
          detail={IMPORT.firstValues(firstRows.map((cells) => cells[at]))}
          testID={`column-${at + 1}`}
          onPress={() => void chooseRole(at)}
        />
      ))}
    </Separated>
  );
}
