import { decode } from 'saxen';
import type { Steps } from '../../math/steps';
import { checkDepth, parseXml } from './parse-xml';

export interface XmlElement {
  /** Without its namespace prefix. */
  readonly name: string;
  /** As written: `attributeOf` decodes one. */
  readonly attributes: Readonly<Partial<Record<string, string>>>;
  readonly children: XmlElement[];
  readonly line: number;
  text: string;
}

export function attributeOf(element: XmlElement, name: string): string {
  const written = element.attributes[name];
  return written === undefined ? '' : decode(written).trim();
}

export const childrenOf = (element: XmlElement, name: string): XmlElement[] =>
  element.children.filter((child) => child.name === name);

/** The elements with these names, each with all that it holds. Null if the XML is damaged. */
export function* readElements(xml: string, names: readonly string[]): Steps<XmlElement[] | null> {
  const found: XmlElement[] = [];
  const outer: (XmlElement | null)[] = [];
  let current: XmlElement | null = null;
  const isWhole = yield* parseXml(xml, (lines) => ({
    open(tagName, attributes) {
      checkDepth(outer.push(current));
      const name = tagName.slice(tagName.indexOf(':') + 1);
      if (!current && !names.includes(name)) return;
      const siblings = current?.children ?? found;
      current = { name, attributes: attributes(), children: [], line: lines.lineOfNext(tagName), text: '' };
      siblings.push(current);
    },
    text(text) {
      if (current) current.text += decode(text);
    },
    close() {
      current = outer.pop() ?? null;
    },
  }));
  return isWhole ? found : null;
}
