/** Up to this many digits, the whole number and the power of ten are exact, so their quotient rounds as `Number` does. */
const EXACT_DIGITS = 15;
const INT_DIGITS = 9;
const POWERS_OF_TEN = Array.from({ length: INT_DIGITS + 1 }, (_, power) => Number(`1e${power}`));

type NumberBetween = (text: string, start: number, end: number) => number;

const bySlice: NumberBetween = (text, start, end) => +text.slice(start, end);

const byDigits: NumberBetween = (text, start, end) => {
  // Declared here, where the compiler folds them in.
  const MINUS = 45;
  const POINT = 46;
  const ZERO = 48;
  const isNegative = text.charCodeAt(start) === MINUS;
  const first = isNegative ? start + 1 : start;
  let at = first;
  let whole = 0;
  let fraction = 0;
  let digit = 0;
  for (; at < end && (digit = text.charCodeAt(at) - ZERO) >= 0 && digit <= 9; at++)
    whole = (whole * 10 + digit) | 0;
  const wholeDigits = at - first;
  if (at < end && digit === POINT - ZERO) at++;
  const decimals = end - at;
  for (; at < end && (digit = text.charCodeAt(at) - ZERO) >= 0 && digit <= 9; at++)
    fraction = (fraction * 10 + digit) | 0;
  if (
    at < end ||
    wholeDigits < 1 ||
    wholeDigits > INT_DIGITS ||
    decimals > INT_DIGITS ||
    wholeDigits + decimals > EXACT_DIGITS
  )
    return bySlice(text, start, end);
  const size = (whole * POWERS_OF_TEN[decimals] + fraction) / POWERS_OF_TEN[decimals];
  return isNegative ? -size : size;
};

/** `Number(text.slice(start, end))`. Adding up digits is the quicker way where code is compiled, and the slower on Hermes. */
export const numberBetween = 'HermesInternal' in globalThis ? bySlice : byDigits;
