/** Up to this many digits, the whole number and the power of ten are exact, so their quotient rounds as `Number` does. */
const EXACT_DIGITS = 15;
const POWERS_OF_TEN = Array.from({ length: EXACT_DIGITS }, (_, power) => Number(`1e${power}`));

const withEitherMark = (text: string): number => +text.replace(',', '.');

function byDigits(text: string): number {
  // Declared here, where the compiler folds them in.
  const COMMA = 44;
  const MINUS = 45;
  const POINT = 46;
  const ZERO = 48;
  if (text.length > EXACT_DIGITS) return withEitherMark(text);
  const isNegative = text.charCodeAt(0) === MINUS;
  let digits = 0;
  let decimals = 0;
  for (let at = isNegative ? 1 : 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code >= ZERO && code <= ZERO + 9) digits = digits * 10 + (code - ZERO);
    else if (code === POINT || code === COMMA) decimals = text.length - 1 - at;
    else return withEitherMark(text);
  }
  return (isNegative ? -digits : digits) / POWERS_OF_TEN[decimals];
}

/** `Number`, for text that is known to be a number. Adding up digits is quicker where code is compiled, and slower on Hermes. */
export const plainNumber = (hasDecimalComma: boolean): ((text: string) => number) =>
  'HermesInternal' in globalThis ? (hasDecimalComma ? withEitherMark : Number) : byDigits;
