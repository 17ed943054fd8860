import { parseTypedNumber } from '../reading/parse-number';

const NUMBERED = /^(\D*)(\d+(?:[.,]\d+)?)\D{0,2}$/;
/** Of a step: what rounding leaves, as in stations named 0, 22, 45, 68. */
const OFF_STEP = 0.1;
const MOST_MISSING = 1 / 3;

/** The stations' numbers, where their names differ in nothing else. "1", "1a" and "1R" are one station. */
function numbersOf(labels: readonly string[]): number[] | null {
  const parts = labels.map((label) => NUMBERED.exec(label.toLowerCase()));
  const numbers = parts.flatMap((part) =>
    part && part[1] === parts[0]?.[1] ? (parseTypedNumber(part[2]) ?? []) : [],
  );
  return numbers.length === labels.length ? numbers : null;
}

/**
 * Spaces the stations evenly, clockwise from the first. A repeated name is the same station, and a skipped number
 * keeps its place. `fullTurn` is given where the names are angles. Null where the numbers fit no even spacing.
 */
export function bearingsOf(labels: readonly string[], fullTurn: number | null): number[] | null {
  const numbers = numbersOf(labels);
  const distinct = [...new Set(numbers)].sort((a, b) => a - b);
  if (!numbers || distinct.length < 2) {
    const places = new Map([...new Set(labels)].map((label, place) => [label, place]));
    return labels.map((label) => (360 * (places.get(label) ?? 0)) / places.size);
  }
  const [first, last] = [distinct[0], distinct[distinct.length - 1]];
  const turn = fullTurn ?? (first === 0 && last === 360 ? 360 : null);
  if (turn) return last <= turn ? numbers.map((angle) => ((360 * angle) / turn) % 360) : null;
  const steps = distinct.slice(1).map((number, k) => number - distinct[k]);
  const least = Math.min(...steps);
  const count = 1 + steps.reduce((sum, step) => sum + Math.round(step / least), 0);
  const places = numbers.map((number) => ((number - first) * (count - 1)) / (last - first));
  const isEven = places.every((place) => Math.abs(place - Math.round(place)) <= OFF_STEP);
  return isEven && count - distinct.length <= MOST_MISSING * count
    ? places.map((place) => (360 * Math.round(place)) / count)
    : null;
}

/** The place of a name such as "BM" among numbered stations, or -1. */
export function strangerAmong(labels: readonly string[]): number {
  const prefixes = labels.map((label) => NUMBERED.exec(label.toLowerCase())?.[1]);
  const counts = new Map<string | undefined, number>();
  for (const prefix of prefixes) counts.set(prefix, 1 + (counts.get(prefix) ?? 0));
  const usual = prefixes.find((prefix) => 2 * (counts.get(prefix) ?? 0) > labels.length);
  return usual === undefined ? -1 : prefixes.findIndex((prefix) => prefix !== usual);
}
