import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from './font-scale';
import { COLUMN, SPACE, TOUCH, TYPE } from './theme';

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
