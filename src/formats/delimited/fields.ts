import type { LineCursor } from '../reading/lines';

export type Separator = '\t' | ';' | '|' | ', ' | ',' | ' ';

export interface Fields {
  readonly fields: readonly string[];
  /** The indexes of the fields that stood in quotes. */
  readonly quoted: readonly number[];
}

/** A no-break space alone may group thousands. Beside other blanks, as in mail, it lines up columns. */
const BLANKS = /\s{2,}|[ \t\u3000]/;

const LINES_IN_A_CELL = 6;
const NONE_QUOTED: readonly number[] = [];
const OPENING_QUOTE = /^ *=?"/;
const CLOSING_QUOTE = /"([,;\t|]|$)/;
const NUMBERS_BEFORE_QUOTE = /^[^"]*\d[,;\s|]+-?[\d.]+[,;\s|]+-?\d/;

const splitBare = (line: string, separator: Separator): string[] =>
  separator === ' ' ? line.trim().split(BLANKS) : line.split(separator);

function isOpen(quotedText: string): boolean {
  let open = false;
  for (let at = quotedText.indexOf('"'); at >= 0; at = quotedText.indexOf('"', at + 1)) open = !open;
  return open;
}

/** A quote counts only at the start of a field, so that `6" pipe` needs none. */
export function splitFields(line: string, separator: Separator): Fields {
  const parts = splitBare(line, separator);
  if (!/["']/.test(line)) return { fields: parts.map((part) => part.trim()), quoted: NONE_QUOTED };

  const fields: string[] = [];
  const quoted: number[] = [];
  for (let index = 0; index < parts.length; index++) {
    let text = parts[index];
    if (OPENING_QUOTE.test(text)) {
      for (let open = isOpen(text); open && index + 1 < parts.length; open = open !== isOpen(parts[index])) {
        text += separator + parts[++index];
      }
    }
    const inside = /^=?"((?:[^"]|"")*)"$|^'([^']*)'$/.exec(text.trim());
    if (inside) quoted.push(fields.length);
    fields.push(inside ? (inside[1]?.replace(/""/g, '"') ?? inside[2]).trim() : text.trim());
  }
  return { fields, quoted };
}

/** A sheet that held whole lines in its first column saves each in quotes. */
export const unwrapLine = (line: string): string => /^"([^"]*)"[,;\t ]*$/.exec(line)?.[1] ?? line;

/**
 * How many of the following lines belong to a quoted field that this line leaves open. A line that
 * could be a point is never taken, so a stray quote swallows nothing.
 */
export function continuedLines(line: string, following: () => LineCursor): number {
  if (!isOpen(line) || !/(^|[,;\t|])"/.test(line)) return 0;
  const lines = following();
  let open = true;
  for (let next = lines.next(); next !== null && lines.number <= LINES_IN_A_CELL; next = lines.next()) {
    open = open !== isOpen(next);
    if (!open && (next[0] === '"' || !CLOSING_QUOTE.test(next))) return 0;
    if (NUMBERS_BEFORE_QUOTE.test(next)) return 0;
    if (!open) return lines.number;
  }
  return 0;
}
