import { isOutside, type LimitName, type Reading } from '../analysis/limit-readings';
import { groupedBy } from '../math/lists';
import { KINDS } from '../project/kinds';
import { present } from './facts';
import { fixed, withSign, type Format } from './format';

interface LimitWords {
  readonly title: string;
  /** After "Outside tolerance," and after the limit's size. */
  readonly way: string;
  /** As in "The lean is too close to call". Without it, a verdict or the schedule tells why it is left open. */
  readonly noun?: string;
  /** Where it is no length. */
  readonly unit?: 'mm/m' | '';
  /** What a reading's `at` names. */
  readonly part?: string;
  /** The limit holds to either side; and the figure says which. */
  readonly isBand?: boolean;
  readonly isSigned?: boolean;
  /** The limit is worked out, and not typed. */
  readonly isDerived?: boolean;
}

const WORDS: Record<Exclude<LimitName, 'lean'>, LimitWords> = {
  position: { title: 'Position', way: 'in position' },
  plumb: {
    title: 'Wall out of plumb',
    way: 'in plumbness',
    noun: 'plumbness',
    unit: 'mm/m',
    part: 'station',
  },
  offset: { title: "The pair's offset", way: 'in offset', noun: 'offset' },
  parallelism: { title: "The pair's parallelism", way: 'in parallelism', noun: 'parallelism' },
  radial: { title: 'Radial deviation', way: 'radially', part: 'course', isBand: true, isSigned: true },
  plane: { title: 'Out of plane', way: 'out of plane', isBand: true },
  axis: { title: 'Centre from the design axis', way: 'from the axis' },
  truePosition: {
    title: 'True position of the holes',
    way: 'in true position',
    noun: 'true position',
    part: 'hole',
  },
  settlement: {
    title: 'Settlement S',
    way: 'in settlement',
    noun: 'settlement',
    part: 'station',
    isBand: true,
    isSigned: true,
    isDerived: true,
  },
  curvature: {
    title: 'Settlement, curvature ratio',
    way: 'in settlement',
    noun: 'settlement',
    unit: '',
    isDerived: true,
  },
};

export function limitWords({ name, object }: Reading): LimitWords {
  if (name !== 'lean') return WORDS[name];
  const title = KINDS[object?.kind ?? 'circle'].words.lean;
  const noun = title.toLowerCase();
  return { title, way: `in ${noun}`, noun, unit: 'mm/m' };
}

const MOST_DECIMALS = 5;

/** A reading's numbers as they are printed, with their unit apart. Each is empty where there is none. */
export function numbersOf(
  reading: Reading,
  format: Format,
): Record<'value' | 'doubt' | 'limit' | 'unit', string> {
  const { value, doubt, limit } = reading;
  const { unit, isSigned } = limitWords(reading);
  const scale = unit === undefined ? format.residualScale : 1;
  const usual = unit === undefined ? format.decimalsOf(limit ?? 0) : 2;
  let decimals = usual;
  const print = (size: number | null): string =>
    size === null || size === Infinity ? '' : fixed(size * scale, decimals);
  // A figure that fails must not read the same as its limit.
  while (isOutside(reading) && decimals < MOST_DECIMALS && print(Math.abs(value ?? 0)) === print(limit))
    decimals++;
  return {
    value: isSigned ? withSign(print(value)) : print(value),
    doubt: print(doubt),
    limit: limit === null ? '' : unit === undefined ? fixed(limit * scale, usual) : String(limit),
    unit: unit ?? format.residualUnit,
  };
}

/** `15.0 mm`, or `10.0 or 15.0 mm` for readings of one sort with different limits. */
export function limitText(alike: readonly Reading[], format: Format): string {
  const distinct = [...groupedBy(alike, ({ limit }) => limit)].sort(([a], [b]) => a - b);
  const sizes = distinct.map(([, [reading]]) => numbersOf(reading, format).limit).join(' or ');
  return present([limitWords(alike[0]).isBand && '±', sizes, numbersOf(alike[0], format).unit]).join(' ');
}

const passedByName = (readings: readonly Reading[]): Reading[][] => [
  ...groupedBy(readings.filter(isOutside), ({ name }) => name).values(),
];

/** A table's remark, which names each limit that is passed. */
export function outsideRemark(readings: readonly Reading[]): string | false {
  if (!readings.some(isOutside)) return false;
  const ways = new Set(passedByName(readings).map(([first]) => limitWords(first).way));
  return `Outside tolerance, ${[...ways].join(' and ')}`;
}

/** The size of each tolerance that is passed. */
export function allowed(readings: readonly Reading[], format: Format): string | false {
  const limits = passedByName(readings)
    .filter(([first]) => !limitWords(first).isDerived)
    .map((alike) => `${limitText(alike, format)} ${limitWords(alike[0]).way}`);
  return limits.length > 0 && `Allowed: ${limits.join(', ')}.`;
}
