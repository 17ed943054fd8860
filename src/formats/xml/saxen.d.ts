// The package has no types of its own; these are the parts that we use.
declare module 'saxen' {
  export function decode(text: string): string;

  export class Parser {
    on(event: 'openTag', handle: (name: string, attributes: () => Record<string, string>) => void): this;
    on(event: 'closeTag' | 'text' | 'cdata' | 'comment' | 'attention', handle: (value: string) => void): this;
    on(event: 'warn', handle: (fault: Error) => void): this;
    /** Both throw on XML that is not well formed. */
    write(xml: string): this;
    end(): void;
  }
}
