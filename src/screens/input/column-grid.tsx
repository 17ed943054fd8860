import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ROLE_NAMES } from '../../presentation/reading';
import { COLUMN_ROLES, type ColumnRole, type TablePreview } from '../../formats/reading/reading';
import { ask } from '../../state/feedback';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';

const ROWS_SHOWN = 4;
const LONGEST_CELL = 18;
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

export function ColumnGrid({ table: { columns, header, firstRows }, onChange }: Props): ReactElement {
  async function chooseRole(at: number): Promise<void> {
    const role = await ask({ title: `What is in column ${at + 1}?`, choices: ROLE_CHOICES });
    if (role) onChange(assign(columns, at, role));
  }
  return (
    <ScrollView horizontal contentContainerStyle={styles.grid}>
      {columns.map((role, at) => (
        <View key={at} style={styles.column}>
          <View>
            <Button
              icon={ChevronDown}
              label={ROLE_NAMES[role]}
              spokenLabel={`Column ${at + 1}: ${ROLE_NAMES[role]}`}
              onPress={() => void chooseRole(at)}
            />
          </View>
          {[...(header ? [header] : []), ...firstRows.slice(0, ROWS_SHOWN)].map((row, line) => (
            <Text
              key={line}
              variant="small"
              tone={role === '-' || row === header ? 'secondary' : 'text'}
              style={styles.cell}
            >
              {row[at]?.slice(0, LONGEST_CELL) || '–'}
            </Text>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { padding: SPACE.m, gap: SPACE.s },
  column: { gap: SPACE.xs },
  cell: { textAlign: 'right', paddingHorizontal: SPACE.xs },
});
