import { isNumberAt, type Row } from './row';

/** The numbers in one column of some rows, as written. */
export const numbersIn = (rows: readonly Row[], column: number): string[] =>
  rows.filter((row) => isNumberAt(row, column)).map((row) => row.fields[column]);

const decimalsOf = (numbers: readonly string[]): number =>
  Math.max(0, ...numbers.map((text) => /[.,](\d+)(e.*)?$/i.exec(text)?.[1].length ?? 0));

export const hasDecimals = (numbers: readonly string[]): boolean => decimalsOf(numbers) > 0;

export const areDistinct = (texts: readonly string[]): boolean => new Set(texts).size > 0.7 * texts.length;

/** At least half of the steps add one to the last digit, as 1, 2, 3 and 12.1, 12.2, 12.3 do. */
export function countsUp(numbers: readonly string[]): boolean {
  const digits = numbers.map((text) => Number(text.replace(/\D/g, '')));
  const steps = digits.filter((value, index) => value === digits[index - 1] + 1).length;
  return steps > 0 && steps * 2 >= numbers.length - 1;
}

/** Whether a column of numbers could be point numbers, ring.point ones included, before the next column. */
export function looksLikeIds(rows: readonly Row[], column: number): boolean {
  const numbers = numbersIn(rows, column);
  if (numbers.some((text) => !/^\d+([.,]\d+)?$/.test(text))) return false;
  const decimals = decimalsOf(numbers);
  if (decimals === 0 || countsUp(numbers)) return true;
  return decimals <= 2 && decimals < decimalsOf(numbersIn(rows, column + 1)) && areDistinct(numbers);
}
