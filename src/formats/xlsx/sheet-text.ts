import { decode } from 'saxen';
import type { Steps } from '../../math/steps';
import { refuse, type Refusal } from '../reading/reading';

/** The gaps before and between cells count too. */
const MOST_CELLS = 5_000_000;
const MOST_CHARACTERS = 32_000_000;
const CHARACTERS_A_STEP = 40_000;
/** Up to this length, a stored number is the one that was typed. */
const SHORT_NUMBER = 15;

/**
 * The start of a row with its number, or a cell with its column, its attributes but the style, and its value. A sheet is
 * too regular to need the XML parser, which would take several times as long.
 */
const ROW_OR_CELL =
  /<(?:|\w{1,8}:)(?:c(?: r="([A-Z]+)[0-9]+"|)(?: s="[0-9]+"|)(| [^<>]*|\/)>(?:<v>([^<]*)<\/v><\/c>|)|row\b([^<>]*))/g;
/** What each of those adds when a text is split at them: the four groups, and all that follows up to the next. */
const PARTS = 5;
const CELL_END = /<\/(?:\w{1,8}:)?c>/;
const VALUE = /<(?:\w{1,8}:)?v(?: [^<>]*)?>([^<]*)/;
const TEXT_RUN = /<(?:\w{1,8}:)?t(?: [^<>]*)?>([^<]*)/g;

const attribute = (name: string, attributes: string): string | undefined => {
  const at = attributes.indexOf(` ${name}=`) + name.length + 3;
  return at < name.length + 3 ? undefined : attributes.slice(at, attributes.indexOf(attributes[at - 1], at));
};

/** On one line, and in quotes where it would otherwise start a quotation or a comment. */
function asField(xmlText: string): string {
  const text = decode(xmlText)
    .replace(/(_x000D_|[\t\r\n])+/g, ' ')
    .trim();
  return /^["'#]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** The runs of a string, without the Japanese readings that follow them. */
export const stringOf = (xml: string): string =>
  asField(
    Array.from(xml.split(/<(?:\w{1,8}:)?rPh\b/, 1)[0].match(TEXT_RUN) ?? [], (run) =>
      run.slice(run.indexOf('>') + 1),
    ).join(''),
  );

function columnOf(letters: string): number {
  let column = 0;
  for (let at = 0; at < letters.length; at++) column = column * 26 + letters.charCodeAt(at) - 64;
  return column - 1;
}

/** A sheet as lines of cells between tabs, as stored and not as displayed. Each line has the number of its row. */
export function* sheetText(xml: string, sharedString: (index: number) => string): Steps<string | Refusal> {
  let text = '';
  let [row, column, tabs, cells, characters] = [0, -1, 0, 0, 0];

  function fieldOf(attributes: string, stored: string | undefined, following: string): string {
    const type = attributes !== '' && attributes.includes(' t=') ? attribute('t', attributes) : 'n';
    if (stored === undefined) {
      if (attributes.endsWith('/')) return '';
      const [content] = following.split(CELL_END, 1);
      if (type === 'inlineStr') return stringOf(content);
      stored = VALUE.exec(content)?.[1] ?? '';
    }
    if (type === 's') return stored && sharedString(+stored);
    if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
    if (type !== 'n') return asField(stored);
    // 1.1 is stored as 1.1000000000000001, which would make a poor ID.
    return stored.length > SHORT_NUMBER ? `${+stored}` : stored;
  }

  function readCells(parts: readonly string[]): 'damaged' | 'workbookTooLarge' | null {
    for (let at = 1; at < parts.length; at += PARTS) {
      const ofRow: string | undefined = parts[at + 3];
      let field = '';
      let gap: number;
      if (ofRow !== undefined) {
        const number = +(attribute('r', ofRow) ?? row + 1);
        gap = number > row ? number - Math.max(row, 1) : NaN;
        row = number;
        column = -1;
        tabs = 0;
      } else {
        const attributes = parts[at + 1];
        const letters = parts[at] ?? attribute('r', attributes)?.replace(/\d+$/, '');
        const next = letters ? columnOf(letters) : column + 1;
        gap = next > column ? next - tabs : NaN;
        column = next;
        field = fieldOf(attributes, parts[at + 2], parts[at + 4]);
        if (field === '') continue;
        tabs = column;
      }
      if (!(gap >= 0)) return 'damaged';
      if ((cells += gap) > MOST_CELLS || (characters += field.length) > MOST_CHARACTERS)
        return 'workbookTooLarge';
      const mark = ofRow === undefined ? '\t' : '\n';
      text += (gap === 1 ? mark : gap === 0 ? '' : mark.repeat(gap)) + field;
    }
    return null;
  }

  if (!/worksheet>\s*$/.test(xml.slice(-100))) return refuse('damaged');
  for (let start = 0, end = 0; start < xml.length; start = end) {
    ROW_OR_CELL.lastIndex = start + CHARACTERS_A_STEP;
    end = ROW_OR_CELL.exec(xml)?.index ?? xml.length;
    const failure = readCells(xml.slice(start, end).split(ROW_OR_CELL));
    if (failure) return refuse(failure);
    yield;
  }
  return `${text}\n`;
}
