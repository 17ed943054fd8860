import { parseTypedNumber, twoWayMark } from '../formats/reading/parse-number';
import { NUMBER_WORDS } from '../presentation/words/controls';

/** Returns what is wrong with a number, or null. */
export type NumberRule = (value: number) => string | null;

interface Entry {
  readonly text: string;
  /** The app wrote the text, so a point in it is a decimal point. */
  readonly isCertain: boolean;
}

interface Judgement {
  readonly value: number | null;
  readonly problem: string | null;
  /** What to choose from, where the mark in `1,500` could set off thousands. */
  readonly meanings: readonly number[];
}

/** The device's own decimal mark never sets off thousands, and may be the only mark on its number pad. */
function asThousands(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  const mark = twoWayMark(text);
  if (!mark) return null;
  const decimalMark = (1.5).toLocaleString().includes(',') ? ',' : '.';
  return mark !== decimalMark ? parseTypedNumber(text.replace(mark, '')) : null;
}

export function judgeTyped(
  { text, isCertain }: Entry,
  { optional, rule }: { readonly optional?: boolean; readonly rule?: NumberRule },
): Judgement {
  if (optional && text.trim() === '') return { value: null, problem: null, meanings: [] };
  const value = parseTypedNumber(text);
  if (value === null) return { value, problem: NUMBER_WORDS.notANumber, meanings: [] };
  const thousands = isCertain ? null : asThousands(text);
  if (thousands === null || rule?.(thousands)) return { value, problem: rule?.(value) ?? null, meanings: [] };
  const meanings = rule?.(value) ? [thousands] : [thousands, value];
  return { value: null, problem: NUMBER_WORDS.whichOf(meanings), meanings };
}

export const withOtherSign = (text: string): string =>
  /^\s*[-−]/.test(text) ? text.trim().slice(1) : `-${text.replace(/^\s*\+?/, '')}`;
