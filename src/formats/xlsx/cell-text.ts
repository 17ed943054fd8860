import { decode } from 'saxen';
import { escaped } from '../xml/parse-xml';
import { WorkbookFault } from './archive';

/** Up to this length, a stored number is the one that was typed. */
export const SHORT_NUMBER = 15;

const TYPE = /\st\s*=\s*["'](\w+)/;
const CELL_END = /<\/(?:\w{1,8}:)?c>/;
const VALUE = /<(?:\w{1,8}:)?v(?: [^<>]*)?>([^<]*)/;
const CDATA = /<!\[CDATA\[([^]*?)(?:]]>|$)/g;
const READING = /<(?:\w{1,8}:)?rPh\b/;
const TEXT_RUN = /<(?:|\w{1,8}:)t(?:| [^<>]*)>([^<]*)/;
const LINE_BREAKS = /(?:_x000D_|[\t\r\n])+/g;

/** On one line, and in quotes where it would otherwise start a quotation or a comment. */
function asField(xmlText: string): string {
  const text = decode(xmlText).replace(LINE_BREAKS, ' ').trim();
  return text !== '' && `"'#`.includes(text[0]) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** The runs of a string, without the Japanese readings that follow them. */
export function stringOf(xml: string): string {
  const written = xml.includes('<![') ? xml.replace(CDATA, (_, text: string) => escaped(text)) : xml;
  const parts = (written.includes('rPh') ? written.split(READING, 1)[0] : written).split(TEXT_RUN);
  let runs = '';
  for (let at = 1; at < parts.length; at += 2) runs += parts[at];
  return asField(runs);
}

/** A cell's value as stored, from the parts that `CellHandlers` describes. */
export function cellText(
  attributes: string,
  stored: string | undefined,
  following: string,
  strings: readonly string[],
): string {
  if (attributes.endsWith('/')) return '';
  const type = attributes === '' ? 'n' : attributes === ' t="s"' ? 's' : (TYPE.exec(attributes)?.[1] ?? 'n');
  if (stored === undefined) {
    const content = following.split(CELL_END, 1)[0];
    if (type === 'inlineStr') return stringOf(content);
    stored = VALUE.exec(content)?.[1] ?? '';
  }
  // Taken as empty, a lost heading could swap north and east.
  if (type === 's' && stored && strings[+stored] === undefined) throw new WorkbookFault('damaged');
  if (type === 's') return stored && strings[+stored];
  if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
  if (type !== 'n') return asField(stored);
  // 1.1 is stored as 1.1000000000000001, which would make a poor ID.
  return stored.length > SHORT_NUMBER ? String(+stored) : stored;
}
