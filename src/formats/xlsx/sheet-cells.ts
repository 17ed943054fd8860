/** The attributes of a cell that make no difference to its value. */
const STYLE = '(?: s="[0-9]+"|)(?: t="n"|)';
const STORED = '<v>([^<]*)</v></c>';
/**
 * A cell with its column, its other attributes and its value, or the start of a row with its attributes. A sheet is
 * too regular to need the XML parser, which would take several times as long.
 */
export const CELL_OR_ROW = new RegExp(
  `<(?:|\\w{1,8}:)(?:c(?: r="([A-Z]+)[0-9]+"|)${STYLE}(|\\s[^<>]*|/)>(?:${STORED}|)|row\\b([^<>]*))`,
);
/** What each of those adds when a text is split at them: the four groups, and all that follows up to the next. */
const [LETTERS, ATTRIBUTES, VALUE, OF_ROW, FOLLOWING, PARTS] = [0, 1, 2, 3, 4, 5];
const COLUMN = /\sr\s*=\s*["']([A-Z]+)/;
const ROW_NUMBER = /\sr\s*=\s*["']([^"']*)/;
const PLAIN_ROW = /<row [^<>]*>((?:<c r="[\w "=]*(?:\/>|><v>[^<]*<\/v><\/c>)){1,40})<\/row>/;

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

function readOneByOne(xml: string, { row, cell }: CellHandlers): void {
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

/** Reads a stretch of a sheet. Rows with the columns and types of one in its middle are cut out whole, which is quicker. */
export function readCells(xml: string, handlers: CellHandlers): void {
  const sample = PLAIN_ROW.exec(xml.slice(xml.length >> 1))?.[1].split(CELL_OR_ROW) ?? [];
  const [letters, attributes] = [LETTERS, ATTRIBUTES].map((part) =>
    sample.filter((_, at) => at % PARTS === part + 1),
  );
  if (letters.length === 0 || !letters.every(Boolean)) return readOneByOne(xml, handlers);
  const cells = attributes.map(
    (own, at) => `<c r="${letters[at]}[0-9]+"${STYLE}${own}>${own.endsWith('/') ? '()' : STORED}`,
  );
  const parts = xml.split(new RegExp(`<row r="([0-9]+)"[^<>]*>${cells.join('')}</row>`));
  const columns = letters.map(columnOf);
  const { row, cell } = handlers;
  readOneByOne(parts[0], handlers);
  for (let at = 1; at < parts.length; at++) {
    row(parts[at++]);
    for (let k = 0; k < columns.length; k++) cell(columns[k], attributes[k], parts[at++], '');
    if (parts[at] !== '') readOneByOne(parts[at], handlers);
  }
}
