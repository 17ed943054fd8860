/** In CSS pixels, as every length of the report is. */
export interface Type {
  readonly size: number;
  readonly line: number;
  readonly isBold?: boolean;
}

export const TYPES = {
  name: { size: 21, line: 26, isBold: true },
  answer: { size: 29, line: 36, isBold: true },
  firm: { size: 16, line: 20, isBold: true },
  section: { size: 13, line: 17, isBold: true },
  heading: { size: 11.5, line: 17, isBold: true },
  strong: { size: 11, line: 14, isBold: true },
  body: { size: 11, line: 14 },
  note: { size: 10, line: 13 },
  label: { size: 9.5, line: 13 },
} satisfies Record<string, Type>;
export type TypeName = keyof typeof TYPES;

export const PAGE_WIDTH = 695;
export const GUTTER = 18;

/** Of each of this many parts side by side. */
export const shareOfWidth = (count: number): number => (PAGE_WIDTH - GUTTER * (count - 1)) / count;

/** A little more than in Helvetica, Arial or Roboto, so that a page is never fuller than it was reckoned. */
function emsOf(character: string): number {
  if (" .,:;'!/ijlftI".includes(character)) return 0.3;
  if ('()-r°'.includes(character)) return 0.4;
  if ('mwMW%æœМЫФжшщюфы'.includes(character)) return 0.92;
  if ('@ÆŒЖШЩЮЉЊ'.includes(character)) return 1.03;
  if ((character >= 'a' && character <= 'z') || character <= '?' || '±−×'.includes(character)) return 0.57;
  return character < '\u0900' ? 0.75 : 1.03;
}

const ASCII_EMS = Array.from({ length: 128 }, (_, code) => emsOf(String.fromCharCode(code)));

export function widthOf(text: string, { size, isBold }: Type): number {
  let ems = 0;
  for (let at = 0; at < text.length; at++) ems += ASCII_EMS[text.charCodeAt(at)] ?? emsOf(text[at]);
  return ems * size * (isBold ? 1.07 : 1);
}

/** The text in the pieces that each fill a line. Joined, they give it back. */
export function linesOf(text: string, type: Type, width: number): string[] {
  if (!text.includes('\n') && widthOf(text, type) <= width) return text ? [text] : [];
  const lines: string[] = [];
  let used = Infinity;
  for (const word of text.match(/[^ \n]*[ \n]|[^ \n]+/g) ?? []) {
    for (const piece of widthOf(word.trimEnd(), type) > width ? word : [word]) {
      if (used + widthOf(piece.trimEnd(), type) > width) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used = piece.endsWith('\n') ? Infinity : used + widthOf(piece, type);
    }
  }
  return lines;
}

export const heightOf = (text: string | undefined, type: Type, width: number): number =>
  linesOf(text ?? '', type, width).length * type.line;

/** The text as it is where it takes no more lines than this, and else as much as does, with an ellipsis. */
export function shortened(text: string, type: Type, width: number, most: number): string {
  const lines = linesOf(text, type, width);
  if (lines.length <= most) return text;
  const last = [...lines[most - 1].trimEnd()];
  while (last.length > 0 && widthOf(`${last.join('')}…`, type) > width) last.pop();
  return `${lines.slice(0, most - 1).join('')}${last.join('')}…`;
}
