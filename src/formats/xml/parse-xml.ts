import { Parser } from 'saxen';
import type { Steps } from '../../math/steps';
import { eachLine, LineCursor } from '../reading/lines';

const CHARACTERS_A_STEP = 32_768;
/** Far more than any survey format nests. */
const DEEPEST = 64;

/** Text and attributes come as written, with their entities. */
interface Handlers {
  readonly open: (name: string, attributes: () => Record<string, string>) => void;
  readonly text: (text: string) => void;
  readonly close: (name: string) => void;
}

/** Follows the parser through the text to give line numbers, which it is slow to give itself. */
class TagLines {
  private readonly lines: LineCursor;
  private position = 0;

  constructor(text: string) {
    this.lines = new LineCursor(text);
  }

  /** A comment may hold what looks like a tag. */
  pass(content: string): void {
    this.position = this.lines.text.indexOf(content, this.position) + content.length;
  }

  lineOfNext(tagName: string): number {
    const { lines } = this;
    let after: string;
    do {
      this.pass('<' + tagName);
      after = lines.text[this.position];
    } while (after !== '>' && after !== '/' && after > ' ');
    while (lines.position < this.position && lines.next() !== null);
    return lines.number;
  }
}

/** What a CDATA section holds, as it would be written outside one. */
export const escaped = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** Runs the parser through the text. False if the XML is damaged. */
export function* parseXml(xml: string, handlersFor: (lines: TagLines) => Handlers): Steps<boolean> {
  // XML allows blanks around the `=` of an attribute, and the parser does not.
  const text = xml.includes(' =') || xml.includes('= ') ? xml.replace(/\b {0,9}= {0,9}(?=["'])/g, '=') : xml;
  const lines = new TagLines(text);
  const handlers = handlersFor(lines);
  const parser = new Parser();
  parser.on('openTag', handlers.open).on('text', handlers.text).on('closeTag', handlers.close);
  parser.on('cdata', (content) => {
    lines.pass(`<![CDATA[${content}`);
    handlers.text(escaped(content));
  });
  parser.on('comment', (comment) => lines.pass(`<!--${comment}`));
  parser.on('attention', (declaration) => {
    if (declaration.includes('<!ENTITY')) throw new Error('Entities are not expanded.');
  });
  parser.on('warn', (fault) => {
    throw fault;
  });
  try {
    for (let at = 0, end = 0; at < text.length; at = end) {
      // Cut before a tag, so that the parser never has to start one again.
      end = text.indexOf('<', at + CHARACTERS_A_STEP);
      if (end < 0) end = text.length;
      parser.write(text.slice(at, end));
      yield;
    }
    parser.end();
    return true;
  } catch {
    return false;
  }
}

export function checkDepth(depth: number): void {
  if (depth > DEEPEST) throw new Error('Nested too deep.');
}

/** Spares the parser a bulky element that is not needed. Its lines stay, empty, so that later ones keep their numbers. */
export function* withEmptied(name: string, xml: string): Steps<string> {
  const from = xml.indexOf(`<${name}>`);
  const to = xml.indexOf(`</${name}>`, from);
  if (from < 0 || to < 0) return xml;
  const element = xml.slice(from, to + 1);
  // Either tag may then be mere text, and only the parser can tell.
  if (['<!', '-->', ']]>'].some((mark) => element.includes(mark))) return xml;
  let lines = 0;
  yield* eachLine(element, () => lines++);
  return `${xml.slice(0, from)}<${name}>${'\n'.repeat(lines - 1)}${xml.slice(to)}`;
}
