export type Separator = '\t' | ';' | '|' | ', ' | ',' | ' ';

export interface Fields {
  readonly fields: readonly string[];
  /** The indexes of the fields that stood in quotes. */
  readonly quoted: readonly number[];
}

/** Not `\s`, which would split at the no-break spaces that group thousands. */
export const BLANKS = /[ \t\u3000]+/;

const NONE_QUOTED: readonly number[] = [];
const OPENING_QUOTE = /^ *=?"/;

const splitBare = (line: string, separator: Separator): string[] =>
  separator === ' ' ? line.trim().split(BLANKS) : line.split(separator);

const isOpen = (quotedText: string): boolean => quotedText.split('"').length % 2 === 0;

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
    fields.push(inside ? (inside[1]?.replace(/""/g, '"') ?? inside[2]) : text.trim());
  }
  return { fields, quoted };
}

/** A sheet that held whole lines in its first column saves each in quotes. */
export const unwrapLine = (line: string): string => /^"([^"]*)"[,;\t ]*$/.exec(line)?.[1] ?? line;

/**
 * How many of the following lines belong to a quoted field that this line leaves open. A line that
 * could be a point is never taken, so a stray quote swallows nothing.
 */
export function continuedLines(line: string, following: () => readonly string[]): number {
  if (!isOpen(line) || !/(^|[,;\t|])"/.test(line)) return 0;
  const lines = following();
  let open = true;
  for (let index = 0; index < lines.length; index++) {
    const [inside] = lines[index].split('"');
    if (/\d[,;\s|]+-?[\d.]+[,;\s|]+-?\d/.test(inside)) return 0;
    open = open !== isOpen(lines[index]);
    if (!open) return /"([,;\t|]|$)/.test(lines[index]) && inside !== '' ? index + 1 : 0;
  }
  return 0;
}
