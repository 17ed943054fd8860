import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hairline } from './group';
import { FormScroller } from './page';
import { COLUMN, RADIUS, SPACE, useColors } from './theme';

interface Props<Item> {
  readonly items: readonly Item[];
  readonly keyOf: (item: Item, index: number) => string;
  /** Keep it stable with `useCallback`, or every visible row renders again. */
  readonly renderRow: (item: Item, index: number) => ReactNode;
  /** The page above the rows. */
  readonly header?: ReactNode;
  /** A `TableHead` that tops the rows' group. */
  readonly head?: ReactNode;
  readonly footer?: ReactNode;
}

const KEEP_OFFSET = { disabled: true };

/** A page that ends in a group of any number of rows; only those in sight are mounted. */
export function List<Item>({ items, keyOf, renderRow, header, head, footer }: Props<Item>): ReactElement {
  const { group } = useColors();
  const last = items.length - 1;
  const hasHead = !!head;
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View style={styles.column}>
        <View
          style={[
            { backgroundColor: group },
            index === 0 && !hasHead && styles.first,
            index === last && styles.last,
          ]}
        >
          {(index > 0 || hasHead) && <Hairline />}
          {renderRow(item, index)}
        </View>
      </View>
    ),
    [group, hasHead, last, renderRow],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      renderScrollComponent={FormScroller}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={[styles.column, styles.header]}>
          {header}
          {last >= 0 &&
            (hasHead ? <View style={[styles.first, { backgroundColor: group }]}>{head}</View> : <View />)}
        </View>
      }
      ListFooterComponent={<View style={[styles.column, styles.footer]}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, paddingHorizontal: SPACE.m },
  header: { paddingTop: SPACE.m, gap: SPACE.s },
  footer: { paddingVertical: 20 },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS, overflow: 'hidden' },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS, overflow: 'hidden' },
});
