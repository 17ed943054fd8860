import type { SurveyPoint } from './project';

/** A point that the text held before an edit. */
export interface KnownPoint {
  readonly point: SurveyPoint;
  /** As the text gave it, without what the user has set since. */
  readonly asRead: SurveyPoint;
  /** The line that holds it, or is half typed in its place; null once that line is gone. */
  readonly line: number | null;
}

/** How many lines at the start, and how many at the end, an edit left alone. */
export function untouchedLines(
  before: readonly string[],
  after: readonly string[],
): [head: number, tail: number] {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return [head, tail];
}

/** Where each old line went, counting from 1; null for a line that was removed or is among several that changed. */
function lineMap(before: readonly string[], after: readonly string[]): (line: number) => number | null {
  const [head, tail] = untouchedLines(before, after);
  const [oldCount, newCount] = [before.length - head - tail, after.length - head - tail];
  // One line edited, split by Enter, or joined to the next.
  const isOneEdit = oldCount > 0 && newCount > 0 && oldCount + newCount <= 3;
  return (line) => {
    if (line <= head) return line;
    if (line > head + oldCount) return line + newCount - oldCount;
    return isOneEdit && line === head + 1 ? line : null;
  };
}

const placeOf = ({ x, y, z }: SurveyPoint): string => `${x} ${y} ${z}`;

export interface Followed {
  /** For each point now read, the known point that it is, if any. */
  readonly matches: readonly (KnownPoint | undefined)[];
  /** Known points that the text does not give at the moment. They may come back with the next keystroke. */
  readonly waiting: readonly KnownPoint[];
}

/** Tells which of the points read after an edit of the text are those from before it. */
export function followPoints(
  known: readonly KnownPoint[],
  read: readonly SurveyPoint[],
  linesBefore: readonly string[],
  linesAfter: readonly string[],
): Followed {
  const moved = lineMap(linesBefore, linesAfter);
  const waiting = new Set(known.map((each) => ({ ...each, line: each.line && moved(each.line) })));
  const inText = new Set(known.filter(({ line }) => line !== null).map(({ point }) => point));
  const matches: (KnownPoint | undefined)[] = read.map(() => undefined);

  function matchBy<Key>(
    keyOf: (known: KnownPoint) => Key | null,
    keyOfRead: (point: SurveyPoint) => Key,
  ): void {
    const byKey = new Map<Key | null, KnownPoint[]>();
    for (const each of waiting) byKey.set(keyOf(each), [...(byKey.get(keyOf(each)) ?? []), each]);
    read.forEach((point, index) => {
      const match = matches[index] ? undefined : byKey.get(keyOfRead(point))?.shift();
      if (!match) return;
      matches[index] = match;
      waiting.delete(match);
    });
  }

  matchBy(
    ({ line }) => line,
    ({ sourceLine }) => sourceLine,
  );
  matchBy(({ asRead }) => placeOf(asRead), placeOf);
  // With nothing else in common, the same IDs are those of another survey.
  if (matches.some(Boolean)) {
    matchBy(
      ({ point, line }) => (line === null && inText.has(point) ? point.label : null),
      ({ label }) => label,
    );
  }
  return { matches, waiting: [...waiting] };
}

/** What the text says now, with what the user had set for the point. */
export function carryOver({ point, asRead }: KnownPoint, read: SurveyPoint): SurveyPoint {
  const offset = (key: 'radialOffset' | 'normalOffset'): number | null =>
    read[key] === asRead[key] ? point[key] : read[key];
  return {
    ...read,
    id: point.id,
    included: point.included,
    ring: point.ring,
    radialOffset: offset('radialOffset'),
    normalOffset: offset('normalOffset'),
  };
}
