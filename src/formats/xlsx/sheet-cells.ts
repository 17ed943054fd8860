/** The attributes of a cell that make no difference to its value. */
const STYLE = '(?: s="[0-9]+"|)(?: t="n"|)';
/**
 * A cell with its column, its other attributes and its value, or the start of a row with its attributes. A sheet is
 * too regular to need the XML parser, which would take several times as long.
 */
export const CELL_OR_ROW = new RegExp(
  `<(?:|\\w{1,8}:)(?:c(?: r="([A-Z]+)[0-9]+"|)${STYLE}(|\\s[^<>]*|/)>(?:<v>([^<]*)</v></c>|)|row\\b([^<>]*))`,
);
/** What each of those adds when a text is split at them: the four groups, and all that follows up to the next. */
const [LETTERS, ATTRIBUTES, VALUE, OF_ROW, FOLLOWING, PARTS] = [0, 1, 2, 3, 4, 5];
const COLUMN = /\sr\s*=\s*["']([A-Z]+)/;
const ROW_NUMBER = /\sr\s*=\s*["']([^"']*)/;

export interface CellHandlers {
  /** Rows and cells that do not say where they stand follow the one before. */
  readonly row: (number: string | undefined) => void;
  /** `stored` is given where the cell holds nothing but a value. Otherwise its content starts `following`. */
  readonly cell: (
    column: number | undefined,
    attributes: string,
    stored: string | undefined,
    following: string,
  ) => void;
}

function columnOf(letters: string): number {
  let column = 0;
  for (let at = 0; at < letters.length; at++) column = column * 26 + letters.charCodeAt(at) - 64;
  return column - 1;
}

export function readCells(xml: string, { row, cell }: CellHandlers): void {
  const parts = xml.split(CELL_OR_ROW);
  for (let at = 1; at < parts.length; at += PARTS) {
    if (parts[at + OF_ROW] !== undefined) row(ROW_NUMBER.exec(parts[at + OF_ROW])?.[1]);
    else {
      const attributes = parts[at + ATTRIBUTES];
      const letters = parts[at + LETTERS] ?? COLUMN.exec(attributes)?.[1];
      cell(letters ? columnOf(letters) : undefined, attributes, parts[at + VALUE], parts[at + FOLLOWING]);
    }
  }
}
