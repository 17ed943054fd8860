import { hasSection, type TradeSection } from '../project/kinds';
import type { Design, SurveyObject } from '../project/objects';
import { distanceFromAxis } from './design-axis/deviation';
import type { FittedRing, ObjectResult, RingResult } from './evaluation';
import type { FlangePair } from './flange-pair';
import { markOf, type Judgement } from './judgement';
import type { Placement } from './schedule';
import { settlementOfList } from './settlement/of-list';
import { allowableBend, type Settlement } from './settlement/settlement';
import type { Subject } from './subject';
import { givenCourses } from './tank-wall/course-bounds';

type Typed<Key> = Key extends `${infer Name}Tolerance` ? Name : never;
/** A tolerance of the design, or one of the two limits that follow from a tank's shell. */
export type LimitName = Typed<keyof Design> | 'settlement' | 'curvature';

/** One figure against one of the user's limits. Lengths are in the project's unit, and rates in mm/m. */
export interface Reading {
  readonly name: LimitName;
  /** Null only for an allowable S that cannot be worked out. */
  readonly limit: number | null;
  /** Null where it is unchecked. */
  readonly value: number | null;
  /** The half-width at 95%, where the mark allows for one. */
  readonly doubt: number | null;
  readonly mark: NonNullable<Judgement> | 'unchecked';
  /** Null for a list of levels, and for a pair of two objects. */
  readonly object: SurveyObject | null;
  readonly ring: RingResult | null;
  /** The name of its station, course or hole. */
  readonly at: string | undefined;
  /** The index of the shot that gives it. */
  readonly shot: number | undefined;
}

/** Without a mark, it is unchecked. */
type Figure = Partial<Pick<Reading, 'value' | 'doubt' | 'at' | 'shot'>> & { readonly mark?: Judgement };

interface Limit<Of> {
  readonly name: LimitName;
  readonly key: `${Typed<keyof Design>}Tolerance`;
  /** It holds only for the kinds that have this section. */
  readonly section?: TradeSection;
  readonly figures: (of: Of) => readonly Figure[] | null | undefined | false;
}

const UNCHECKED: Figure = {};

const positionOf = ({ distance, mark }: Placement): Figure => ({ value: distance, mark });

type ObjectFigures = Pick<ObjectResult, 'object' | 'counted' | 'shell' | 'main' | 'lean' | 'wall' | 'pair'>;

const OF_OBJECT: readonly Limit<ObjectFigures>[] = [
  // The schedule is matched later, and gives the figure through `withPosition`.
  { name: 'position', key: 'positionTolerance', figures: () => null },
  {
    name: 'lean',
    key: 'leanTolerance',
    figures: ({ lean }) => lean && [{ value: lean.perMille, doubt: lean.perMille95, mark: lean.mark }],
  },
  {
    name: 'plumb',
    key: 'plumbTolerance',
    section: 'plumbness',
    figures: ({ wall }) =>
      wall?.plumbness?.stations
        .map(({ perMille, perMille95, mark, label }): Figure => ({
          value: Math.abs(perMille),
          doubt: perMille95,
          mark,
          at: label,
        }))
        .concat(Array<Figure>(wall.plumbness.missing).fill(UNCHECKED)),
  },
  { name: 'offset', key: 'offsetTolerance', section: 'pair', figures: ({ pair }) => pair && [pair.offset] },
  {
    name: 'parallelism',
    key: 'parallelismTolerance',
    section: 'pair',
    figures: ({ pair }) => pair && [pair.parallelism],
  },
];

const OF_RING: readonly Limit<FittedRing>[] = [
  {
    name: 'plane',
    key: 'planeTolerance',
    figures: ({ design }) => [{ value: design.largestOutOfPlane, mark: design.planeMark }],
  },
  {
    name: 'axis',
    key: 'axisTolerance',
    figures: ({ design: { axis, axisMark } }) => [
      { value: axis ? distanceFromAxis(axis) : Infinity, mark: axisMark },
    ],
  },
  {
    name: 'truePosition',
    key: 'truePositionTolerance',
    section: 'holes',
    figures({ boltPattern }) {
      const worst = !boltPattern?.isUnlike && boltPattern?.worst;
      return worst && [{ value: worst.truePosition, mark: worst.mark, at: worst.point.label }];
    },
  },
];

const readingOf = (
  name: LimitName,
  limit: number | null,
  figure: Figure,
  object: SurveyObject | null,
  ring: RingResult | null = null,
): Reading => ({
  name,
  limit,
  value: figure.mark ? (figure.value ?? null) : null,
  doubt: figure.mark ? (figure.doubt ?? null) : null,
  mark: figure.mark ?? 'unchecked',
  object,
  ring,
  at: figure.at,
  shot: figure.shot,
});

/** By a plain loop, since it runs for each of a site's piles at every key of a tolerance. */
function readingsBy<Of>(
  limits: readonly Limit<Of>[],
  of: Of | null,
  object: SurveyObject,
  ring: RingResult | null = null,
): Reading[] {
  const readings: Reading[] = [];
  for (let k = 0; k < limits.length; k++) {
    const { name, key, section, figures } = limits[k];
    const limit = object.design[key];
    if (limit === null || (section && !hasSection(object.kind, section))) continue;
    for (const figure of (of && figures(of)) || [UNCHECKED])
      readings.push(readingOf(name, limit, figure, object, ring));
  }
  return readings;
}

/** One for the ring, or one for each course where the tolerance differs by course. */
function radialReadings(result: RingResult, sound: FittedRing | null): Reading[] {
  const { ring, object } = result;
  const common = ring.radialTolerance ?? object.design.radialTolerance;
  function reading(limit: number | null, shot: number | undefined, at?: string): Reading[] {
    if (limit === null) return [];
    const value = shot === undefined ? undefined : sound?.design.radial[shot];
    const mark = value === undefined ? undefined : markOf(value, limit);
    return [readingOf('radial', limit, { value, mark, at, shot }, object, result)];
  }
  const byCourse = sound?.design.furthestByCourse;
  const ofWhole = byCourse ? [] : reading(common, sound?.design.furthest);
  const ofCourses = givenCourses(object.kind, ring)?.flatMap(({ tolerance }, k) =>
    reading(tolerance ?? (byCourse?.[k] === undefined ? null : common), byCourse?.[k], String(k + 1)),
  );
  return ofCourses ? ofWhole.concat(ofCourses) : ofWhole;
}

function settlementReadings(
  settlement: Settlement | null,
  object: SurveyObject | null = null,
  ring: RingResult | null = null,
): Reading[] {
  if (!settlement) return [readingOf('settlement', null, UNCHECKED, object, ring)];
  const { stations, curvatureRatio: value, curvatureRatio95: doubt, curvatureMark: mark } = settlement;
  return stations
    .map(({ s, s95, allowableS, mark: own, label }) =>
      readingOf('settlement', allowableS, { value: s, doubt: s95, mark: own, at: label }, object, ring),
    )
    .concat(mark ? readingOf('curvature', 1, { value, doubt, mark }, object, ring) : []);
}

const ifSound = (result: RingResult | null): FittedRing | null =>
  result?.ok && result.fit.verdict !== 'notOneCircle' ? result : null;

/** Shots that make no one circle neither pass nor fail. */
export function ringReadings(result: RingResult): Reading[] {
  const { object } = result;
  const sound = ifSound(result);
  const isEdge = sound?.isLowest && allowableBend(object.design) && hasSection(object.kind, 'settlement');
  return radialReadings(result, sound).concat(
    readingsBy(OF_RING, sound, object, result),
    isEdge ? settlementReadings(sound.settlement, object, result) : [],
  );
}

/** Its own, then those of its rings, and of a surface that stands beside them. */
export function objectReadings(figures: ObjectFigures): Reading[] {
  const { object, counted, shell, main } = figures;
  const lacksEdge =
    allowableBend(object.design) &&
    hasSection(object.kind, 'settlement') &&
    !counted.some((ring) => ifSound(ring)?.isLowest);
  const beside = shell === main ? null : ifSound(shell);
  return readingsBy(OF_OBJECT, figures, object).concat(
    lacksEdge ? settlementReadings(null, object) : [],
    counted.flatMap(ringReadings),
    beside ? radialReadings(beside, beside) : [],
  );
}

export const withPosition = (readings: readonly Reading[], placement: Placement): Reading[] =>
  readings.map((each) =>
    each.name === 'position' ? readingOf('position', each.limit, positionOf(placement), each.object) : each,
  );

export const isOfPair = ({ name }: Reading): boolean => name === 'offset' || name === 'parallelism';
export const isOutside = ({ mark }: Reading): boolean => mark === 'outside';

const pairReadings = (pair: FlangePair): Reading[] =>
  (['offset', 'parallelism'] as const).flatMap((name) =>
    pair[name].limit === null ? [] : readingOf(name, pair[name].limit, pair[name], null),
  );

export function subjectReadings({ levelList, isWhole, object, objects, rings, pair }: Subject): Reading[] {
  if (levelList && allowableBend(levelList)) {
    const settlement = settlementOfList(levelList);
    return settlementReadings(typeof settlement === 'string' ? null : settlement);
  }
  if (!isWhole) return rings.flatMap(ringReadings);
  const all = objects.flatMap(({ readings }) => readings);
  // Each of two objects that make a pair has its alignment unchecked, as long as it is taken alone.
  return pair && !object ? [...pairReadings(pair), ...all.filter((each) => !isOfPair(each))] : all;
}
