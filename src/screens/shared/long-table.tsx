import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TABLES } from '../../presentation/words/results';
import { Group } from '../../ui/group';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { SPACE } from '../../ui/theme';

interface Props<Item> {
  readonly title: string;
  readonly note?: string;
  readonly count: number;
  /** The first `limit` items in order; a long table is only sorted whole when it is opened. */
  readonly first: (limit: number) => readonly Item[];
  readonly keyOf: (item: Item) => string;
  /** Controls for the table, at the top of its group. */
  readonly above?: ReactNode;
  readonly head?: ReactNode;
  readonly shownAtMost?: number;
  readonly renderRow: (item: Item) => ReactNode;
}

/** A table on a page: a long one shows its first rows, and the rest in a sheet. */
export function LongTable<Item>({
  title,
  note,
  count,
  first,
  keyOf,
  above,
  head,
  renderRow,
  shownAtMost = 8,
}: Props<Item>): ReactElement {
  const [open, setOpen] = useState(false);
  // A row may open another screen, which the sheet must not cover.
  const inSight = useIsFocused();
  const shortened = count > 2 * shownAtMost;
  return (
    <>
      <Group title={title} note={note}>
        {above}
        {head}
        {first(shortened ? shownAtMost : count).map((item) => (
          <View key={keyOf(item)}>{renderRow(item)}</View>
        ))}
        {shortened && <Row opens tone="tint" label={TABLES.showAll(count)} onPress={() => setOpen(true)} />}
      </Group>
      {open && inSight && (
        <Sheet holdsList title={title} onClose={() => setOpen(false)}>
          <View style={styles.head}>{head}</View>
          <List items={first(count)} keyOf={keyOf} renderRow={renderRow} />
        </Sheet>
      )}
    </>
  );
}

// The headings stay in sight above the rows, which the list insets by as much.
const styles = StyleSheet.create({ head: { paddingHorizontal: SPACE.m } });
