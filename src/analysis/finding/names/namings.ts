import { sampleOf } from '../../../math/lists';
import { memoize } from '../../../math/memoize';
import { mapInSteps, type Steps } from '../../../math/steps';
import type { Findable, Search } from '../found';

/** One way to read group names out of the file. */
export interface Naming {
  readonly basis: 'column' | 'id' | 'code';
  /** One a point; null where it has none. */
  readonly names: readonly (string | null)[];
}

/** Each is worked out when it is first asked for, and is null where it names nothing. */
export type Namings = readonly (() => Steps<Naming | null>)[];

interface Reading {
  readonly basis: Naming['basis'];
  readonly nameOf: (point: Findable, row: number, points: readonly Findable[]) => string | null | undefined;
  /** How many digits it takes off the end of a number, which may be a mere running number. */
  readonly digits?: number;
}

const SAMPLE = 200;
const MARKS = new Set('-._/: ');
const BEFORE_LAST_LETTER = /^(.*\d)[a-z]$/i;

/** An ID that is given to three shots running names what they are on. One that comes round again names a spot. */
function sharedId({ label }: Findable, row: number, points: readonly Findable[]): string | null {
  let first = row;
  while (first > 0 && first > row - 2 && points[first - 1].label === label) first--;
  return points[first + 1]?.label === label && points[first + 2]?.label === label ? label : null;
}

// These two run for every point, where a pattern is slow on Hermes.

export function digitsAtEnd(label: string): number {
  const ZERO = 48;
  let at = label.length - 1;
  for (; at >= 0; at--) {
    const digit = label.charCodeAt(at) - ZERO;
    if (digit < 0 || digit > 9) break;
  }
  return label.length - 1 - at;
}

/** R12 of R12-3. */
export function beforeLastMark(name: string): string | null {
  let at = name.length - 1;
  while (at > 0 && !MARKS.has(name[at])) at--;
  return at > 0 && at < name.length - 1 ? name.slice(0, at) : null;
}

/** A of A7, and 7 of 7a. */
function beforeCounter({ label }: Findable): string | undefined {
  const digits = digitsAtEnd(label);
  return digits > 0 ? label.slice(0, -digits) : BEFORE_LAST_LETTER.exec(label)?.[1];
}

const READINGS: readonly Reading[] = [
  { basis: 'column', nameOf: ({ ringColumn }) => ringColumn },
  { basis: 'id', nameOf: sharedId },
  { basis: 'id', nameOf: ({ label }) => beforeLastMark(label) },
  { basis: 'id', nameOf: beforeCounter },
  ...[3, 2, 1].map((digits): Reading => ({
    basis: 'id',
    nameOf: ({ label }) => (digitsAtEnd(label) > digits ? label.slice(0, -digits) : null),
    digits,
  })),
  { basis: 'code', nameOf: ({ code }) => code },
];

const labelsOf = memoize((points: readonly Findable[]) => {
  const labels = new Set<string>();
  for (const { label } of points) labels.add(label);
  return labels;
});

/** Ring numbers start afresh with each ring: 108 is followed by 201. Running numbers pass through 199 and 200. */
function runsOn(points: readonly Findable[], { nameOf, digits }: Reading): boolean {
  if (!digits) return false;
  const names = [...new Set(sampleOf(points, SAMPLE).map(nameOf))].filter(Boolean);
  const endingIn = (digit: string): number =>
    names.filter((name) => labelsOf(points).has(name + digit.repeat(digits))).length;
  return 2 * Math.min(endingIn('9'), endingIn('0')) >= names.length - 1;
}

function* namingBy(points: readonly Findable[], reading: Reading, isChosen: boolean): Steps<Naming | null> {
  const { basis, nameOf } = reading;
  const sample = basis === 'id' && nameOf !== sharedId ? sampleOf(points, SAMPLE) : points;
  if (!sample.some(nameOf) || (!isChosen && runsOn(points, reading))) return null;
  const names = yield* mapInSteps(points, (point, row) => nameOf(point, row, points) || null);
  return basis !== 'column' && names.every((name) => name === names[0]) ? null : { basis, names };
}

/** The ways to read names, the plainest first; only those of one basis where the user chose it. */
export function namingsOf(points: readonly Findable[], rule: Search['rule']): Namings {
  return READINGS.filter(({ basis }) => rule === 'auto' || rule === basis).map((reading) => {
    let known: Naming | null | undefined;
    return function* () {
      if (known === undefined) known = yield* namingBy(points, reading, rule !== 'auto');
      return known;
    };
  });
}
