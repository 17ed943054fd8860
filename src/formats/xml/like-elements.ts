import type { Parser } from 'saxen';

/** Text and attributes come as written, with their entities. Whether `open` asks for attributes must not hang on a value. */
export interface Handlers {
  readonly open: (name: string, attributes: () => Record<string, string>) => void;
  readonly text: (text: string) => void;
  readonly close: (name: string) => void;
}

/** One call of a handler, without the values. */
interface Call {
  readonly kind: keyof Handlers;
  readonly name: string;
  readonly attributes: readonly string[];
  /** What the parser read, with a group in place of each value. */
  readonly pattern: string;
}

interface Layout {
  readonly calls: readonly Call[];
  readonly pattern: RegExp;
}

// These bound the work that is lost on a file whose elements all differ.
const LAYOUTS_KEPT = 8;
const LEARNT_A_STRETCH = 3;
const LONGEST_LEARNT = 4000;
/** Less is parsed sooner than a layout is learnt. */
const SHORTEST_STRETCH = 2000;

const UNREAD_ATTRIBUTES = '(?:|(?:\\s+\\w+="[^"<]*")+)';
const NO_ATTRIBUTES = (): Record<string, string> => ({});
const literally = (name: string): string => name.replaceAll('.', '\\.');

function isBalanced(calls: readonly Call[]): boolean {
  let depth = 0;
  return calls.every(({ kind }) => kind === 'text' || (depth += kind === 'open' ? 1 : -1) >= 0) && !depth;
}

/**
 * A file writes thousands of points in a few layouts. The parser reads the first of each, and where only the values
 * differ its calls are repeated, which on a phone is several times as quick. All else goes to the parser.
 */
export class LikeElements {
  private readonly parser: Parser;
  private readonly handlers: Handlers;
  private readonly endTag: string;
  private layouts: Layout[] = [];

  constructor(parser: Parser, handlers: Handlers, name: string) {
    this.parser = parser;
    this.handlers = handlers;
    this.endTag = `</${name}>`;
  }

  read(stretch: string): void {
    const { parser, handlers, endTag } = this;
    let at = 0;
    for (let tries = 0; tries <= LEARNT_A_STRETCH && stretch.length >= SHORTEST_STRETCH; tries++) {
      const found = stretch.indexOf(endTag, at);
      if (found < 0) break;
      const end = found + endTag.length;
      at = this.learn(stretch.slice(at, end)) ? this.repeatFrom(stretch, end) : end;
    }
    parser.on('openTag', handlers.open).on('text', handlers.text).on('closeTag', handlers.close);
    parser.write(stretch.slice(at));
  }

  /** Parses up to an end tag. False if that may be mere text, as in a comment. */
  private learn(xml: string): boolean {
    const { parser, handlers } = this;
    const calls: Call[] = [];
    parser.on('openTag', (name, attributesOf, _, isEmpty) => {
      let attributes: string[] | undefined;
      handlers.open(name, () => {
        attributes = Object.keys(attributesOf());
        return attributesOf();
      });
      const written =
        attributes?.map((each) => `\\s+${literally(each)}="([^"<]*)"`).join('') ?? UNREAD_ATTRIBUTES;
      const pattern = `<${literally(name)}${written}${isEmpty ? ' ?/' : ''}>`;
      calls.push({ kind: 'open', name, attributes: attributes ?? [], pattern });
    });
    parser.on('text', (text) => {
      calls.push({ kind: 'text', name: '', attributes: [], pattern: '([^<]+)' });
      handlers.text(text);
    });
    parser.on('closeTag', (name, _, isEmpty) => {
      calls.push({ kind: 'close', name, attributes: [], pattern: isEmpty ? '' : `</${literally(name)}>` });
      handlers.close(name);
    });
    parser.write(xml);
    if (calls.length === 0 || xml.includes('<!') || xml.includes('<?')) return false;
    if (xml.length <= LONGEST_LEARNT && isBalanced(calls)) {
      const pattern = new RegExp(calls.map((call) => call.pattern).join(''), 'y');
      this.layouts = [{ calls, pattern }, ...this.layouts].slice(0, LAYOUTS_KEPT);
    }
    return true;
  }

  /** Returns where the first element of no known layout starts. */
  private repeatFrom(stretch: string, start: number): number {
    const { layouts } = this;
    let at = start;
    for (let tried = 0; tried < layouts.length;) {
      const { calls, pattern } = layouts[tried++];
      pattern.lastIndex = at;
      const values = pattern.exec(stretch);
      if (!values) continue;
      this.repeat(calls, values);
      at = pattern.lastIndex;
      tried = 0;
    }
    return at;
  }

  private repeat(calls: readonly Call[], values: readonly string[]): void {
    const { open, text, close } = this.handlers;
    for (let at = 0, group = 1; at < calls.length; at++) {
      const { kind, name, attributes } = calls[at];
      if (kind === 'text') text(values[group++]);
      else if (kind === 'close') close(name);
      else if (attributes.length === 0) open(name, NO_ATTRIBUTES);
      else {
        open(name, attributesFrom(attributes, values, group));
        group += attributes.length;
      }
    }
  }
}

const attributesFrom = (names: readonly string[], values: readonly string[], first: number) => () => {
  const attributes: Record<string, string> = {};
  for (let at = 0; at < names.length; at++) attributes[names[at]] = values[first + at];
  return attributes;
};
