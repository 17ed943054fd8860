import type { SurveyPoint } from './project';

const escaped = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Each piece between stars is taken at its first place, so that no pattern can take long. */
function wildcardTest(term: string): (text: string) => boolean {
  const [first, ...pieces] = term.toLowerCase().split('*');
  const last = pieces.pop() ?? '';
  return (text) => {
    const lower = text.toLowerCase();
    if (!lower.startsWith(first) || !lower.endsWith(last)) return false;
    let position = first.length;
    for (const piece of pieces) {
      position = lower.indexOf(piece, position);
      if (position < 0) return false;
      position += piece.length;
    }
    return position <= lower.length - last.length;
  };
}

function testOf(term: string): (point: SurveyPoint) => boolean {
  const pattern = new RegExp(escaped(term), 'i');
  const holds = term.includes('*') ? wildcardTest(term) : (text: string): boolean => pattern.test(text);
  const [, from, to] = /^(\d+) *- *(\d+)$/.exec(term)?.map(Number) ?? [];
  return ({ label, code }) =>
    holds(label) || (code !== null && holds(code)) || (from !== undefined && +label >= from && +label <= to);
}

/**
 * The indexes of the points whose ID or code holds the text, in any case. `R2*` must match whole,
 * `101-140` is also a range of numbered IDs, and commas separate alternatives. Null for an empty query.
 */
export function findPoints(points: readonly SurveyPoint[], query: string): number[] | null {
  const tests = query
    .split(',')
    .map((term) => term.trim())
    .filter(Boolean)
    .map(testOf);
  if (tests.length === 0) return null;
  const matches = tests.reduce((one, other) => (point) => one(point) || other(point));
  const found: number[] = [];
  for (let index = 0; index < points.length; index++) if (matches(points[index])) found.push(index);
  return found;
}
