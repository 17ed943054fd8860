const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

function partsOf(text: string): number[] | null {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const month = 1 + MONTHS.findIndex((name) => text.toLowerCase().includes(name));
  const [first, second, third] = numbers;
  if (month > 0)
    return numbers.length === 2 ? [Math.max(first, second), month, Math.min(first, second)] : null;
  if (numbers.length !== 3) return null;
  if (first > 31) return numbers;
  if (first > 12 || first === second || text.includes('.')) return [third, second, first];
  return second > 12 ? [third, first, second] : null;
}

/** A typed date in years, such as 2026.2. Null for other words, and for `03/04/2026`, which countries read two ways. */
export function yearsOf(text: string): number | null {
  const [year = 0, month = 0, day = 0] = partsOf(text) ?? [];
  const date = new Date(Date.UTC(year, month - 1, day));
  if (year < 1000 || date.getUTCMonth() !== month - 1) return null;
  return year + (date.getTime() - Date.UTC(year, 0)) / (Date.UTC(year + 1, 0) - Date.UTC(year, 0));
}
