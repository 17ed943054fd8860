import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { COLUMN_ROLES, type ColumnRole, type TablePreview } from '../../formats/reading/reading';
import { ROLE_NAMES } from '../../presentation/reading';
import { IMPORT } from '../../presentation/words/import';
import type { AxisOrder } from '../../project/axis-order';
import { northColumn, swappedOrder, withRole } from '../../state/column-roles';
import { ask } from '../../state/feedback';
import { Button } from '../../ui/button';
import { Separated } from '../../ui/group';
import { Row } from '../../ui/row';

const ROLE_CHOICES = COLUMN_ROLES.filter((key) => key !== 'C').map((key) => ({
  key,
  label: ROLE_NAMES[key],
}));

interface Props {
  readonly table: TablePreview;
  readonly onChange: (columns: readonly ColumnRole[]) => void;
}

/** One row for each of the file's columns, so that none is out of sight on a narrow screen. */
export function ColumnList({ table: { columns, header, firstRows }, onChange }: Props): ReactElement {
  async function chooseRole(at: number): Promise<void> {
    const role = await ask({ title: IMPORT.whatIsIn(at), choices: ROLE_CHOICES });
    if (role) onChange(withRole(columns, at, role));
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

interface NorthProps extends Pick<Props, 'table'> {
  readonly order: AxisOrder;
  readonly onChange: (order: AxisOrder) => void;
}

/** Says which column is taken for north, with a way to take the other. */
export function NorthRow({ table: { columns, header }, order, onChange }: NorthProps): ReactElement {
  const north = northColumn(columns, order);
  const swap = (): void => onChange(swappedOrder(columns, order));
  return (
    <Row
      label={IMPORT.northIs(north, header?.[north])}
      trailing={
        <Button
          snug
          icon={ArrowLeftRight}
          label={IMPORT.swap}
          spokenLabel={IMPORT.swapSpoken}
          onPress={swap}
        />
      }
    />
  );
}
