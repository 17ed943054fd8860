import { distanceFromAxis } from '../../analysis/design-axis/deviation';
import type { FittedRing, ObjectResult, RingResult } from '../../analysis/evaluation';
import type { FlangePair } from '../../analysis/flange-pair';
import type { Judgement } from '../../analysis/judgement';
import { settlementOfList } from '../../analysis/settlement/of-list';
import { allowableBend, type Settlement } from '../../analysis/settlement/settlement';
import type { Subject } from '../../analysis/subject';
import { coursesOf } from '../../analysis/tank-wall/courses';
import { wallOf } from '../../analysis/tank-wall/wall';
import { memoize } from '../../math/memoize';
import { hasSection, KINDS } from '../../project/kinds';
import { ringsAndShell, type Design } from '../../project/objects';
import { present } from '../facts';
import { fixed, type Format } from '../format';
import { referenceOf } from '../ring/point-remarks';
import { nounOf, objectTitle, ringName } from '../titles';

export type Outcome = NonNullable<Judgement> | 'unchecked';

/** One figure against one of the user's limits. The mark is the evaluation's: nothing is judged here. */
export interface Reading {
  readonly name: string;
  readonly limit: string;
  /** What it is one of, such as a ring or a pile. */
  readonly noun: string;
  readonly place: readonly string[];
  readonly outcome: Outcome;
  readonly measured?: { readonly size: number; readonly text: string };
}

type Where = Pick<Reading, 'noun' | 'place'>;
type Measured =
  { readonly value: number; readonly mark?: Outcome; readonly at?: string } | false | null | undefined;
type Print = (value: number) => string;

/** Nothing without a limit. A limit without a figure, or without a mark, is unchecked. */
function reading(
  { noun, place }: Where,
  name: string,
  limit: string | null,
  figure: Measured,
  print: Print,
): Reading[] {
  if (limit === null) return [];
  if (!figure || !figure.mark) return [{ noun, place, name, limit, outcome: 'unchecked' }];
  const measured = { size: Math.abs(figure.value), text: print(figure.value) };
  return [{ noun, place: present([...place, figure.at]), name, limit, outcome: figure.mark, measured }];
}

const written = (limit: number | null | false, print: Print): string | null => (limit ? print(limit) : null);
const rate: Print = (value) => `${fixed(Math.abs(value), 2)} mm/m`;
const asTyped: Print = (value) => `${value} mm/m`;

function ofSettlement(where: Where, settlement: Settlement | null, format: Format): Reading[] {
  const name = 'Settlement S';
  if (!settlement) return reading(where, name, 'After Marr', null, format.small);
  const { gravest, stations, curvatureRatio, curvatureMark } = settlement;
  const allowed = written(gravest.allowableS, (limit) => `± ${format.small(limit)}`);
  return [
    // Each station has its own allowable S, so only the gravest gives its figure beside the limit.
    ...stations.flatMap((station) =>
      reading(
        { ...where, noun: 'station' },
        name,
        allowed,
        { value: gravest.s ?? 0, mark: station.mark, at: `station ${gravest.label}` },
        format.signedSmall,
      ),
    ),
    ...reading(
      where,
      'Settlement, curvature ratio',
      curvatureRatio === null ? null : '1',
      { value: curvatureRatio ?? 0, mark: curvatureMark },
      (value) => fixed(value, 2),
    ),
  ];
}

function ofRadius(where: Where, result: RingResult, sound: FittedRing | null, format: Format): Reading[] {
  const band: Print = (limit) => `± ${format.small(limit)}`;
  const { ring, object } = result;
  const common = ring.radialTolerance ?? object.design.radialTolerance;
  const radial = (there: Where, limit: number | null, figure: Measured): Reading[] =>
    reading(there, 'Radial deviation', written(limit, band), figure, format.signedSmall);
  const from = sound ? `from ${referenceOf(sound)}` : '';
  const given = hasSection(object.kind, 'courses')
    ? [...(ring.courses ?? [])].sort((a, b) => a.top - b.top)
    : [];
  const wall = sound && given.some(({ tolerance }) => tolerance) && wallOf([sound]);
  const courses = wall ? coursesOf(wall) : [];
  const ofCourse = (name: string): Where => ({ noun: 'course', place: [...where.place, `course ${name}`] });
  const unshot = given.flatMap(({ tolerance }, k) =>
    courses.some(({ name }) => name === String(k + 1))
      ? []
      : radial(ofCourse(String(k + 1)), tolerance, null),
  );
  if (courses.length > 0)
    return courses
      .flatMap(({ name, inward, outward, tolerance, mark }) =>
        radial(ofCourse(name), tolerance, {
          value: outward >= -inward ? outward : inward,
          mark,
          at: from,
        }),
      )
      .concat(unshot);
  if (!sound) return [...radial(where, common, null), ...unshot];
  const { judged, largestRadial: value, radialMark: mark, radial: deviations } = sound.design;
  const worst = judged.find((i) => deviations[i] === value) ?? judged[0];
  const doubt = sound.doubts.get(worst);
  const at = `shot ${sound.points[worst].label}${doubt ? ` (${doubt.isSetAside ? 'set aside' : 'suspect'})` : ''}, ${from}`;
  return [...radial(where, common, { value, mark, at }), ...unshot];
}

function ofRing(where: Where, result: RingResult, format: Format): Reading[] {
  const { kind, design } = result.object;
  const sound = result.ok && result.fit.verdict !== 'notOneCircle' ? result : null;
  const axis = sound?.design.axis;
  const hole = sound?.marks.holes !== 'unchecked' && sound?.boltPattern?.worst;
  return [
    ...ofRadius(where, result, sound, format),
    ...reading(
      where,
      'Out of plane',
      written(design.planeTolerance, (limit) => `± ${format.small(limit)}`),
      sound && { value: sound.design.largestOutOfPlane, mark: sound.design.planeMark },
      format.small,
    ),
    ...reading(
      where,
      'Centre from the design axis',
      written(design.axisTolerance, format.small),
      sound && { value: axis ? distanceFromAxis(axis) : Infinity, mark: sound.design.axisMark },
      (value) => (axis ? format.small(value) : 'Off the axis'),
    ),
    ...reading(
      where,
      'True position of the holes',
      written(hasSection(kind, 'holes') && design.truePositionTolerance, format.small),
      hole && { value: hole.truePosition, mark: hole.mark, at: `hole ${hole.point.label}` },
      format.small,
    ),
    ...(sound?.marks.settlement ? ofSettlement(where, sound.settlement, format) : []),
  ];
}

function ofObject(where: Where, result: ObjectResult, pair: FlangePair | null, format: Format): Reading[] {
  const { object, lean, placement, plumbMark, counted } = result;
  const { kind, design } = object;
  const plumbness = plumbMark && result.plumbness;
  const plumb = (figure: Measured): Reading[] =>
    reading(
      { ...where, noun: 'station' },
      'Wall out of plumb',
      written(!!plumbMark && design.plumbTolerance, asTyped),
      figure,
      rate,
    );
  const lacksEdge =
    hasSection(kind, 'settlement') &&
    allowableBend(design) &&
    !counted.some((ring) => ring.ok && ring.marks.settlement);
  // Two objects that make a pair tell of it once.
  const tellsPair = hasSection(kind, 'pair') && (!pair || pair.first.object.id === object.id);
  return [
    ...reading(
      where,
      'Position',
      written(design.positionTolerance, format.small),
      placement && { value: placement.distance, mark: placement.mark },
      format.small,
    ),
    ...reading(
      where,
      KINDS[kind].words.lean,
      written(design.leanTolerance, asTyped),
      lean && {
        value: lean.perMille,
        mark: lean.isTooClose ? 'tooClose' : lean.mark,
        at: `over a height of ${format.length(lean.height)}`,
      },
      rate,
    ),
    ...(plumbness?.stations ?? []).flatMap(({ perMille, mark, label }) =>
      plumb({ value: perMille, mark, at: `station ${label}` }),
    ),
    ...Array.from({ length: plumbness?.missing ?? 1 }, () => plumb(null)).flat(),
    ...(lacksEdge ? ofSettlement(where, null, format) : []),
    ...(['offset', 'parallelism'] as const).flatMap((key) =>
      reading(
        { noun: 'pair', place: result.pair || !pair ? where.place : [] },
        `The pair's ${key}`,
        written(tellsPair && (pair ? pair[key].limit : design[`${key}Tolerance`]), format.small),
        pair?.[key],
        format.small,
      ),
    ),
  ];
}

function readingsOf(whole: ObjectResult, subject: Subject, format: Format): Reading[] {
  const { isWhole } = subject;
  const { object, counted, shell, main } = whole;
  const where = { noun: nounOf(object.kind), place: subject.object ? [] : [objectTitle(whole)] };
  const rings = isWhole ? counted : subject.rings;
  const whereIs = ({ ring }: RingResult): Where =>
    rings.length > 1
      ? { noun: KINDS[object.kind].words.ring, place: [...where.place, ringName(object, ring)] }
      : where;
  const isBeside = isWhole && shell?.ok && shell !== main && shell.fit.verdict !== 'notOneCircle';
  return [
    ...(isWhole ? ofObject(where, whole, whole.pair ?? subject.pair, format) : []),
    ...rings.flatMap((result) => ofRing(whereIs(result), result, format)),
    ...(isBeside ? ofRadius(where, shell, shell, format) : []).map((each) => ({
      ...each,
      name: `${each.name} of the ${object.shell?.shape}`,
    })),
  ];
}

const isBlank = memoize(({ radius, axis, axisStatesOrder, ...limits }: Design) =>
  Object.values(limits).every((limit) => limit === null),
);

/** It spares a site without limits the search of every ring. */
const givesNoLimit = (objects: readonly ObjectResult[]): boolean =>
  objects.every(
    ({ object }) =>
      isBlank(object.design) && !ringsAndShell(object).some((ring) => ring.radialTolerance || ring.courses),
  );

/** Every figure of the subject that the user gave a limit for. */
export function limitReadings(subject: Subject, format: Format): Reading[] {
  const { levelList, objects } = subject;
  if (levelList) {
    const settlement = settlementOfList(levelList);
    const known = typeof settlement === 'string' ? null : settlement;
    return allowableBend(levelList) ? ofSettlement({ noun: 'tank', place: [] }, known, format) : [];
  }
  return givesNoLimit(objects) ? [] : objects.flatMap((whole) => readingsOf(whole, subject, format));
}

/** Whether `limitReadings` has any. It stops at the first. */
export const hasLimits = (subject: Subject, format: Format): boolean =>
  subject.levelList
    ? limitReadings(subject, format).length > 0
    : !givesNoLimit(subject.objects) &&
      subject.objects.some((whole) => readingsOf(whole, subject, format).length > 0);
