import { sampleOf } from '../../../math/lists';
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
  /** The name is the leading digits of a number, which may be a mere running number. */
  readonly isDigits?: boolean;
}

const SAMPLE = 200;

/** An ID that is given to three shots running names what they are on. One that comes round again names a spot. */
function sharedId({ label }: Findable, row: number, points: readonly Findable[]): string | null {
  const isSame = (step: number): boolean => points[row + step]?.label === label;
  return (isSame(-1) ? isSame(-2) || isSame(1) : isSame(1) && isSame(2)) ? label : null;
}

/** It runs for every point, where a pattern is slow on Hermes. */
export function digitsAtEnd(label: string): number {
  const ZERO = 48;
  let at = label.length - 1;
  for (; at >= 0; at--) {
    const digit = label.charCodeAt(at) - ZERO;
    if (digit < 0 || digit > 9) break;
  }
  return label.length - 1 - at;
}

const BEFORE_LAST_MARK = /^(.+)[-._/: ][^-._/: ]+$/;
const BEFORE_LAST_LETTER = /^(.*\d)[a-z]$/i;

const beforeMark = ({ label }: Findable): string | undefined =>
  digitsAtEnd(label) < label.length ? BEFORE_LAST_MARK.exec(label)?.[1] : undefined;

function beforeCounter({ label }: Findable): string | undefined {
  const digits = digitsAtEnd(label);
  return digits > 0 ? label.slice(0, -digits) : BEFORE_LAST_LETTER.exec(label)?.[1];
}

const READINGS: readonly Reading[] = [
  { basis: 'column', nameOf: ({ ringColumn }) => ringColumn },
  { basis: 'id', nameOf: sharedId },
  { basis: 'id', nameOf: beforeMark },
  { basis: 'id', nameOf: beforeCounter },
  ...[4, 3, 2].map((digits): Reading => ({
    basis: 'id',
    nameOf: ({ label }) => (digitsAtEnd(label) >= digits ? label.slice(0, 1 - digits) : null),
    isDigits: true,
  })),
  { basis: 'code', nameOf: ({ code }) => code },
];

/** Ring numbers start afresh with each ring: 108 is followed by 201. Running numbers pass through 199 and 200. */
function runsOn(points: readonly Findable[], names: Naming['names']): boolean {
  const ends = new Set<string>();
  const starts = new Set<string>();
  const all = new Set<string>();
  names.forEach((name, i) => {
    const { label } = points[i];
    const last = label[label.length - 1];
    if (name === null) return;
    if (name !== names[i - 1]) all.add(name);
    if (last !== '9' && last !== '0') return;
    if (label === name.padEnd(label.length, last)) (last === '9' ? ends : starts).add(name);
  });

  return 2 * Math.min(ends.size, starts.size) >= all.size - 1;
}

function* namingBy(
  points: readonly Findable[],
  { basis, nameOf, isDigits }: Reading,
  isChosen: boolean,
): Steps<Naming | null> {
  const sample = basis === 'id' && nameOf !== sharedId ? sampleOf(points, SAMPLE) : points;
  if (!sample.some(nameOf)) return null;
  const names = yield* mapInSteps(points, (point, row) => nameOf(point, row, points) || null);
  if (basis !== 'column' && names.every((name) => name === names[0])) return null;
  return isDigits && !isChosen && runsOn(points, names) ? null : { basis, names };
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
