import { refuse, type PartKind, type PointsRead, type Question, type Reading } from './reading';

/** What a reader gives where it has a question or an axis, and no points. */
export const withoutPoints = (format: PointsRead['format'], more: Partial<PointsRead>): PointsRead => ({
  ok: true,
  format,
  points: [],
  numbered: [],
  issues: [],
  leftOut: 0,
  axisOrder: null,
  unit: null,
  plain: false,
  table: null,
  question: null,
  notes: [],
  ...more,
});

export const askWhich = (kind: PartKind, names: readonly string[]): Question => ({
  code: kind,
  line: 0,
  text: '',
  firstIsLikely: false,
  choices: names.map((name) => ({ code: 'part', text: name, options: { [kind]: name } })),
});

/** A part without a name, or with that of another, is known by its number. */
function distinctNames(parts: readonly { name: string }[]): string[] {
  const seen = new Set(['']);
  return parts.map(({ name }, at) => (seen.size < seen.add(name).size ? name : `${name} ${at + 1}`.trim()));
}

/** The part that was asked for, or the only one. Otherwise, the reading that asks or refuses. */
export function choosePart<Part extends { readonly name: string }>(
  format: PointsRead['format'],
  kind: PartKind,
  parts: readonly Part[],
  wanted: string | undefined,
): { part: Part } | { instead: Reading } {
  const names = distinctNames(parts);
  if (wanted === undefined) {
    if (parts.length === 1) return { part: parts[0] };
    return { instead: withoutPoints(format, { question: askWhich(kind, names) }) };
  }
  const loosely = (name: string): string => name.trim().toLowerCase();
  const part = parts[names.indexOf(wanted)] ?? parts[names.map(loosely).indexOf(loosely(wanted))];
  return part ? { part } : { instead: refuse('noSuchPart', { names }) };
}
