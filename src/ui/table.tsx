import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TableLayout } from './table-layout';
import { Text } from './text';
import { SPACE, TOUCH, TYPE, useColors, type Tone } from './theme';
import { Touchable } from './touchable';

interface LineProps {
  readonly layout: TableLayout;
  readonly name: string;
  readonly cells: readonly string[];
  readonly tone?: Tone;
}

function Line({ layout, name, cells, tone }: LineProps): ReactElement {
  const { fontSize, nameWidth, cellWidths, widthOf } = layout;
  // From the same basis in every row, so that the columns line up whatever they hold.
  const sizeOf = (cell: string, width: number) =>
    widthOf ? { flexBasis: Math.max(width, widthOf(cell.length)) } : { minWidth: width };
  return (
    <View style={styles.line}>
      <Text variant="label" tone={tone} style={{ fontSize, width: nameWidth }}>
        {name}
      </Text>
      {cells.map((cell, column) => (
        <Text key={column} tone={tone} style={[styles.cell, { fontSize }, sizeOf(cell, cellWidths[column])]}>
          {cell}
        </Text>
      ))}
    </View>
  );
}

export function TableHead({ control, ...line }: LineProps & { readonly control?: string }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.body, styles.head, control === undefined && styles.alone]}>
        <Line {...line} layout={{ ...line.layout, fontSize: TYPE.note.fontSize }} tone="secondary" />
      </View>
      {control !== undefined && (
        <Text variant="note" tone="secondary" style={styles.control}>
          {control}
        </Text>
      )}
    </View>
  );
}

interface RowProps extends LineProps {
  /** A line under the figures: a code, or why the row is marked. */
  readonly note?: string;
  readonly mark?: 'caution' | 'danger';
  readonly onPress?: () => void;
  /** What the figures are, for a screen reader. It follows the row's own words, so that voice control finds those. */
  readonly legend?: string;
  /** One 48 px control at the row's end. */
  readonly control?: ReactNode;
  readonly dense?: boolean;
  readonly testID?: string;
}

export function TableRow({
  note,
  mark,
  onPress,
  legend,
  control,
  dense,
  testID,
  ...line
}: RowProps): ReactElement {
  const colors = useColors();
  const spokenLabel = legend && [line.name, ...line.cells, note, legend].filter(Boolean).join(', ');
  const bodyStyle = [styles.body, !control && styles.alone, dense && styles.dense];
  const content = (
    <>
      <Line {...line} />
      {!!note && (
        <Text variant="note" tone={mark ?? 'secondary'}>
          {note}
        </Text>
      )}
    </>
  );
  return (
    <View testID={testID} style={[styles.row, mark && { backgroundColor: colors[`${mark}Wash`] }]}>
      {onPress ? (
        <Touchable aria-label={spokenLabel} onPress={onPress} style={bodyStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={spokenLabel} role={spokenLabel ? 'group' : undefined} style={bodyStyle}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
  },
  dense: { paddingTop: 0, paddingBottom: SPACE.s },
  alone: { paddingRight: SPACE.m },
  head: { paddingVertical: SPACE.s },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', rowGap: 2 },
  cell: { flexGrow: 1, paddingLeft: SPACE.xs, flexShrink: 0, textAlign: 'right' },
  control: { width: TOUCH, textAlign: 'center' },
});
