import { memoize } from '../math/memoize';
import type { SurveyPoint } from './project';

type Match = (point: SurveyPoint) => boolean;

const hasCode =
  (word: string): Match =>
  ({ code }) =>
    code?.toLowerCase() === word;

const hasPart =
  (word: string): Match =>
  ({ label, code }) =>
    label.toLowerCase().includes(word) || !!code?.toLowerCase().includes(word);

/** A part that cuts no number in two, so that `R1` is in `R1-4` and not in `R10-4`. */
function hasPartWithWholeNumbers(word: string): Match {
  const escaped = word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const pattern = new RegExp(
    `${/^\d/.test(word) ? '(^|\\D)' : ''}${escaped}${/\d$/.test(word) ? '(?!\\d)' : ''}`,
  );
  return ({ label, code }) => pattern.test(label.toLowerCase()) || pattern.test(code?.toLowerCase() ?? '');
}

/** The query holds several words, split by commas, in any letter case. */
function matchingAnyWord(
  points: readonly SurveyPoint[],
  query: string,
  matchOf: (word: string) => Match,
): readonly SurveyPoint[] {
  const matches = query
    .toLowerCase()
    .split(',')
    .map((word) => word.trim())
    .filter(Boolean)
    .map(matchOf);
  return matches.length === 0 ? points : points.filter((point) => matches.some((match) => match(point)));
}

/** Each word is taken in the narrowest sense that finds anything: a whole code first, any part of an ID or code last. */
export const findPoints = (points: readonly SurveyPoint[], query: string): readonly SurveyPoint[] =>
  matchingAnyWord(
    points,
    query,
    (word) =>
      [hasCode(word), hasPartWithWholeNumbers(word)].find((match) => points.some(match)) ?? hasPart(word),
  );

/** Each word may be any part of an ID or a code. */
export const withParts = (points: readonly SurveyPoint[], query: string): readonly SurveyPoint[] =>
  matchingAnyWord(points, query, hasPart);

/** Whole codes, in any letter case. */
export function withCodes(points: readonly SurveyPoint[], codes: readonly string[]): SurveyPoint[] {
  const wanted = new Set(codes.map((code) => code.toLowerCase()));
  return points.filter(({ code }) => code !== null && wanted.has(code.toLowerCase()));
}

interface CodeCount {
  readonly code: string;
  readonly count: number;
}

/** The commonest first, each as it was first spelt. */
export const countCodes = memoize((points: readonly SurveyPoint[]): readonly CodeCount[] => {
  const counts = new Map<string, { code: string; count: number }>();
  for (const { code } of points) {
    if (code === null) continue;
    const known = counts.get(code.toLowerCase());
    if (known) known.count++;
    else counts.set(code.toLowerCase(), { code, count: 1 });
  }
  return [...counts.values()].sort((a, b) => b.count - a.count);
});
