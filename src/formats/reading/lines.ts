import { BATCH, type Steps } from '../../math/steps';

/** Walks text a line at a time, as an editor counts them: LF, CRLF and a bare CR each end one. */
export class LineCursor {
  /** The 1-based number of the line that `next` returned last. */
  number = 0;
  position = 0;
  readonly text: string;
  private lineFeed = -1;
  private carriageReturn = -1;

  constructor(text: string) {
    this.text = text;
  }

  next(): string | null {
    const { text, position } = this;
    if (position >= text.length) return null;
    // Each search is remembered, so that text without one of the two is not scanned again for every line.
    if (this.lineFeed < position) this.lineFeed = this.find('\n');
    if (this.carriageReturn < position) this.carriageReturn = this.find('\r');
    const { lineFeed, carriageReturn } = this;
    const end = lineFeed < carriageReturn ? lineFeed : carriageReturn;
    this.position = lineFeed === carriageReturn + 1 ? end + 2 : end + 1;
    this.number++;
    return text.slice(position, end);
  }

  /** What ended the line that `next` returned last. */
  lastEnding(): string {
    if (this.carriageReturn >= this.lineFeed) return '\n';
    return this.lineFeed === this.carriageReturn + 1 ? '\r\n' : '\r';
  }

  private find(character: string): number {
    const at = this.text.indexOf(character, this.position);
    return at < 0 ? this.text.length : at;
  }
}

/** The first lines that are not blank. */
export function firstLines(text: string, count: number): string[] {
  const lines: string[] = [];
  const cursor = new LineCursor(text);
  for (let line = cursor.next(); line !== null && lines.length < count; line = cursor.next()) {
    if (line.trim() !== '') lines.push(line);
  }
  return lines;
}

/** `isOpenEnded`: no line end follows, so the file may have been cut inside this line. */
export function* eachLine(
  text: string,
  visit: (line: string, number: number, isOpenEnded: boolean) => void,
): Steps<void> {
  const cursor = new LineCursor(text);
  for (let line = cursor.next(); line !== null; line = cursor.next()) {
    visit(line, cursor.number, cursor.position > text.length && text.endsWith(line));
    if (cursor.number % BATCH === 0) yield;
  }
}
