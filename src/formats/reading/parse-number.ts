import type { DecimalMark } from './reading';

const PLAIN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][+-]?\d+)?$/;
/** A mark at the end is punctuation: `103.000,` is no sign that the point groups thousands. */
const GROUPED = /^([+-]?[1-9]\d{0,2}([,.'’ \u00a0\u2009\u202f])\d{3}(?:\2\d{3})*)(?:([.,])(\d+))?$/;
const STARTS_LIKE_NUMBER = /^\s*[^\sa-zA-Z]{0,2}[\d\uff10-\uff19]/;
const MINUS_SIGNS = /[\u2212\u2010-\u2014\ufe63]/g;
/** Digits and signs as Chinese and Japanese keyboards type them. */
const FULL_WIDTH = /[\uff0b-\uff19]/g;
const FULL_WIDTH_SHIFT = 0xfee0;
const LONGEST_NUMBER = 64;

const tidy = (text: string): string =>
  text
    .trim()
    .replace(MINUS_SIGNS, '-')
    .replace(FULL_WIDTH, (character) => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_SHIFT));

function plainValue(text: string): number {
  const value = PLAIN.test(text) ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : NaN;
}

/** What a person types in a number field: either decimal mark, any minus sign, no thousands marks. */
export function parseTypedNumber(text: string): number | null {
  const value = plainValue(tidy(text));
  return Number.isNaN(value) ? null : value;
}

/**
 * A number in a file, or NaN. Thousands marks are dropped. `1,234` and `1.234` are decimals unless
 * `decimalMark` names the other mark.
 */
export function parseField(field: string, decimalMark?: DecimalMark): number {
  if (decimalMark !== ',') {
    // `Number` also takes '', '0x1F' and 'Infinity', none of which passes these tests.
    const quick = +field;
    if (quick % 1 || (quick - quick === 0 && (field.includes('.') || field === `${quick}`))) return quick;
  }
  if (decimalMark !== '.' && field.includes(',')) {
    const quick = +field.replace(',', '.');
    if (quick % 1) return quick;
  }
  if (field.length > LONGEST_NUMBER || !STARTS_LIKE_NUMBER.test(field)) return NaN;
  const text = tidy(field);
  const grouped = GROUPED.exec(text);
  if (!grouped) return plainValue(text);
  const [, whole, groupMark, fractionMark, fraction = ''] = grouped;
  if (groupMark === fractionMark) return NaN;
  if (twoWayMark(text) && (decimalMark ?? groupMark) === groupMark) return plainValue(text);
  return Number(`${whole.split(groupMark).join('')}.${fraction}`);
}

/** The mark in a number such as `1,234`, which may be a decimal or a thousands mark. */
export const twoWayMark = (field: string): DecimalMark | undefined =>
  /^[^\d.,]?[1-9]\d{0,2}([.,])\d{3}$/.exec(field)?.[1] as DecimalMark | undefined;

/** How many decimals the number at the end of the text has. */
export const decimalsAtEnd = (text: string): number => /\.(\d*)\s*$/.exec(text)?.[1].length ?? 0;
