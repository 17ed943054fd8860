import { decode, Parser } from 'saxen';
import type { Steps } from '../../math/steps';
import { LineCursor } from '../reading/lines';

const CHARACTERS_A_STEP = 65_536;
/** Far more than any survey format nests. */
const DEEPEST = 64;

export interface XmlElement {
  /** Without its namespace prefix. */
  readonly name: string;
  /** As written: `attributeOf` decodes one. */
  readonly attributes: Readonly<Partial<Record<string, string>>>;
  readonly children: XmlElement[];
  readonly line: number;
  text: string;
}

export const attributeOf = (element: XmlElement, name: string): string =>
  decode(element.attributes[name] ?? '').trim();

export const childrenOf = (element: XmlElement, name: string): XmlElement[] =>
  element.children.filter((child) => child.name === name);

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
    do this.pass(`<${tagName}`);
    while (!'> /\t\r\n'.includes(lines.text[this.position]));
    while (lines.position < this.position && lines.next() !== null);
    return lines.number;
  }
}

/** Runs the parser through the text with the handlers that `listen` gives it. False if the XML is damaged. */
export function* parseXml(xml: string, listen: (parser: Parser, lines: TagLines) => void): Steps<boolean> {
  // XML allows blanks around the `=` of an attribute, and the parser does not.
  const text = xml.includes(' =') || xml.includes('= ') ? xml.replace(/\b {0,9}= {0,9}(?=["'])/g, '=') : xml;
  const parser = new Parser();
  parser.on('warn', (fault) => {
    throw fault;
  });
  const lines = new TagLines(text);
  parser.on('comment', (comment) => lines.pass(`<!--${comment}`));
  parser.on('attention', (declaration) => {
    if (declaration.includes('<!ENTITY')) throw new Error('Entities are not expanded.');
  });
  listen(parser, lines);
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

/** The elements with these names, each with all that it holds. Null if the XML is damaged. */
export function* readElements(text: string, names: readonly string[]): Steps<XmlElement[] | null> {
  const found: XmlElement[] = [];
  const outer: (XmlElement | null)[] = [];
  let open: XmlElement | null = null;
  const isWhole = yield* parseXml(text, (parser, lines) => {
    parser.on('openTag', (tagName, attributes) => {
      checkDepth(outer.push(open));
      const name = tagName.slice(tagName.indexOf(':') + 1);
      if (!open && !names.includes(name)) return;
      const element = {
        name,
        attributes: attributes(),
        children: [],
        line: lines.lineOfNext(tagName),
        text: '',
      };
      (open?.children ?? found).push(element);
      open = element;
    });
    parser.on('closeTag', () => (open = outer.pop() ?? null));
    parser.on('text', (content) => open && (open.text += decode(content)));
    parser.on('cdata', (content) => {
      lines.pass(`<![CDATA[${content}`);
      if (open) open.text += content;
    });
  });
  return isWhole ? found : null;
}
