export const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function partsOf(text: string): number[] | null {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const month = 1 + MONTHS.findIndex((name) => text.toLowerCase().includes(name.toLowerCase()));
  const [first, second, third] = numbers;
  if (month > 0)
    return numbers.length === 2 ? [Math.max(first, second), month, Math.min(first, second)] : null;
  if (numbers.length !== 3) return null;
  if (first > 31) return numbers;
  if (first > 12 || first === second || text.includes('.')) return [third, second, first];
  return second > 12 ? [third, first, second] : null;
}

/** Midnight UTC of a typed date. Null for other words, and for `03/04/2026`, which countries read two ways. */
export function timeOf(text: string): number | null {
  const [year = 0, month = 0, day = 0] = partsOf(text) ?? [];
  const time = Date.UTC(year, month - 1, day);
  return year >= 1000 && new Date(time).getUTCMonth() === month - 1 ? time : null;
}
