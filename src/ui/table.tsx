import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFontScale } from './font-scale';
import { Text } from './text';
import { COLUMN, SPACE, TOUCH, TYPE, useColors, type Tone } from './theme';
import { Touchable } from './touchable';

/** How a table's name and figures share the width. When they do not fit a line, the name goes above. */
export interface TableLayout {
  readonly fontSize: number;
  readonly nameWidth: number | '100%';
  readonly cellWidths: readonly number[];
  /** The room for a figure of this many characters; null where figures take only what they need. */
  readonly widthOf: ((length: number) => number) | null;
}

// A tabular digit is at most this many ems wide in the system faces.
const DIGIT_EMS = 0.62;
// A decimal point is about half a digit wide.
const POINT_SAVING = 0.5;
const GAP = 6;
const LONGEST_NAME_BESIDE = 10;

function layoutFor(
  nameLength: number,
  cellLengths: readonly number[],
  controls: number,
  width: number,
  fontScale: number,
): TableLayout {
  const room = Math.min(width, COLUMN.maxWidth) - 4 * SPACE.m - controls * (TOUCH - SPACE.s);
  const measure = (fontSize: number, withName: boolean): TableLayout & { fits: boolean } => {
    const widthOf = (length: number): number =>
      Math.ceil((length - POINT_SAVING) * DIGIT_EMS * fontSize * fontScale) + GAP;
    const cellWidths = cellLengths.map(widthOf);
    const nameWidth = widthOf(Math.min(nameLength, LONGEST_NAME_BESIDE) + 1);
    const total = cellWidths.reduce((sum, cell) => sum + cell, withName ? nameWidth : 0);
    return { fontSize, cellWidths, widthOf, nameWidth: withName ? nameWidth : '100%', fits: total <= room };
  };
  const { small, note } = TYPE;
  const smallest = measure(note.fontSize, false);
  const preferred = [
    measure(small.fontSize, true),
    measure(note.fontSize, true),
    measure(small.fontSize, false),
  ];
  // In the last resort the figures take only the room they need, and wrap if even that is too much.
  const squeeze = Math.min(1, room / smallest.cellWidths.reduce((sum, cell) => sum + cell + 1, 0));
  return (
    preferred.find((layout) => layout.fits) ?? {
      ...smallest,
      widthOf: null,
      cellWidths: smallest.cellWidths.map((cell) => cell * squeeze),
    }
  );
}

/** Takes the length in characters of the longest name and of each column's longest figure. */
export function useTableLayout(
  nameLength: number,
  cellLengths: readonly number[],
  controls = 0,
): TableLayout {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  // Compared by value, so that rows need not render again while the lengths stay the same.
  const lengths = JSON.stringify(cellLengths);
  return useMemo(
    () => layoutFor(nameLength, JSON.parse(lengths) as number[], controls, width, fontScale),
    [nameLength, lengths, controls, width, fontScale],
  );
}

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
