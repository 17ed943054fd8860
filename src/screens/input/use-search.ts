import { useMemo, useState } from 'react';
import { findPoints, withCodes } from '../../project/find-points';
import { areReplaced } from '../../project/match-points';
import type { SurveyPoint } from '../../project/project';
import { FIND_FROM } from '../shared/chooser';

/** What was typed, or the codes that were ticked. */
type Query = string | readonly string[];

export interface Search {
  readonly query: Query;
  readonly setQuery: (query: Query) => void;
  /** Null while nothing is asked for. */
  readonly matches: readonly SurveyPoint[] | null;
}

function matchesOf(points: readonly SurveyPoint[], query: Query): Search['matches'] {
  if (typeof query === 'string') return query.trim() === '' ? null : findPoints(points, query);
  return query.length === 0 ? null : withCodes(points, query);
}

/** Null where the points are few enough to see. A search ends with the points that it was made in. */
export function useSearch(points: readonly SurveyPoint[]): Search | null {
  const [asked, setAsked] = useState<{ query: Query; among: readonly SurveyPoint[] } | null>(null);
  if (asked && asked.among !== points)
    setAsked(areReplaced(asked.among, points) ? null : { ...asked, among: points });
  const query = asked?.query ?? '';
  const matches = useMemo(() => matchesOf(points, query), [points, query]);
  const setQuery = (next: Query): void => setAsked({ query: next, among: points });
  return points.length < FIND_FROM ? null : { query, setQuery, matches };
}
