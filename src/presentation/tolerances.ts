import type { Evaluation, FittedRing, ObjectResult } from '../analysis/evaluation';
import { isOfPair, isOutside, ringReadings, type Reading } from '../analysis/limit-readings';
import { groupedBy } from '../math/lists';
import { KINDS } from '../project/kinds';
import { present, sentences, type Fact, type Statement } from './facts';
import { capitalised, countOf, grouped, isOrAre, labelsOf, namesOf, type Format } from './format';
import { gravestFirst, gravityOf } from './gravity';
import { allowed, limitText, limitWords } from './limit-words';
import { objectName, siteNoun } from './titles';
import { holeFindings } from './trades/bolt-holes';
import { bowFindings } from './trades/centre-line';
import { pairFindings } from './trades/flange-pair';
import { plumbnessFindings } from './trades/plumbness';
import { settlementFindingsOf } from './trades/settlement-findings';

const ringsNamed = (results: readonly FittedRing[]): string =>
  `${capitalised(KINDS[results[0].object.kind].words.ring)}${results.length === 1 ? '' : 's'} ${namesOf(results.map(({ ring }) => ring.name))}`;

/** A good fit says that the shots agree, not that the object is as designed; so this stands beside the verdict. */
export const outsideStatement = (
  detail: string,
  wayOut?: Pick<Statement, 'advice' | 'remedies'>,
): Statement | null =>
  detail ? { tone: 'danger', title: 'Outside your tolerance', detail, ...wayOut } : null;

function unsureAxis(results: readonly FittedRing[], format: Format): Statement | null {
  const unsure = results.filter(({ design }) => design.isAxisUnsure);
  if (unsure.length === 0) return null;
  const doubt = Math.max(...unsure.map(({ design }) => design.axis?.doubt ?? 0));
  return {
    tone: 'caution',
    title: 'The design axis needs more stations',
    detail: `${ringsNamed(unsure)}: the deviations may be off by ${format.small(doubt)}, as the stations do not show whether or how the axis curves there.`,
    advice: 'Load it with a station every metre or two.',
  };
}

const isOpen = ({ mark }: Reading): boolean => mark === 'tooClose' || mark === 'unchecked';

function openStatement(reading: Reading, names?: string): Statement {
  const isClose = reading.mark === 'tooClose';
  return {
    tone: 'caution',
    title: `The ${limitWords(reading).noun} is ${isClose ? 'too close to call' : 'not checked'}`,
    detail: sentences(
      names,
      isClose
        ? 'Your limit lies within its 95% interval, so another survey could fall on the other side.'
        : `The shots do not give it${names ? ', or not everywhere' : ''}.`,
    ),
    advice: isClose
      ? 'Shoot more points, further round.'
      : names
        ? 'Open each to see why.'
        : 'Shoot it at two heights or more.',
  };
}

/** Of a site: each limit that some objects neither pass nor fail. A pair of two objects has findings of its own. */
export function openLimits({ project, objects, pair }: Evaluation): Statement[] {
  const groups = new Map<string, { reading: Reading; wholes: Set<ObjectResult> }>();
  objects.forEach((whole) =>
    whole.readings.filter(isOpen).forEach((reading) => {
      const { noun } = limitWords(reading);
      if (!noun || (pair && isOfPair(reading))) return;
      const group = groups.get(noun + reading.mark) ?? { reading, wholes: new Set() };
      groups.set(noun + reading.mark, group);
      group.wholes.add(whole);
    }),
  );
  return [...groups.values()].map(({ reading, wholes }) => {
    const noun = capitalised(siteNoun(project)) + (wholes.size > 1 ? 's' : '');
    return openStatement(reading, `${noun} ${namesOf([...wholes].map(objectName))}.`);
  });
}

/** The limits that a ring's shots or its centre are held to. */
const isOfDesign = ({ name }: Reading): boolean => name === 'radial' || name === 'plane' || name === 'axis';

const ringsOutside = (readings: readonly Reading[]): Set<Reading['ring']> =>
  new Set(readings.filter(isOutside).map(({ ring }) => ring));

function pointsTooFar({
  points,
  fit,
  design: { pointsOutside, judged, radial, axisMark },
}: FittedRing): string {
  const { size } = pointsOutside;
  const furthest = gravestFirst([...pointsOutside], ([i, reason]) =>
    Math.abs((reason === 'outOfPlane' ? fit.residuals.outOfPlane : radial)[i]),
  );
  return sentences(
    size > 0 &&
      `${grouped(size)} of ${countOf(judged.length, 'point')} ${isOrAre(size)} too far off: ${labelsOf(furthest.map(([i]) => points[i]))}.`,
    axisMark === 'outside' && 'The centre is too far from the design axis.',
  );
}

/** What these rings fail or leave unsure and, where they make up an object, what that does. */
export function findingsOf(
  rings: readonly FittedRing[],
  whole: ObjectResult | null,
  format: Format,
): Statement[] {
  const readings = whole?.readings ?? rings.flatMap(ringReadings);
  const ofDesign = readings.filter(isOfDesign);
  const failing = ringsOutside(ofDesign);
  const outside = gravestFirst(
    rings.filter((result) => failing.has(result)),
    gravityOf,
  );
  const [position, lean] = ['position', 'lean'].map((wanted) => readings.find(({ name }) => name === wanted));
  const aside = outside.flatMap(({ fit, design, points }) =>
    fit.setAside.filter(({ index }) => design.pointsOutside.has(index)).map(({ index }) => points[index].id),
  );
  const detail = sentences(
    position?.mark === 'outside' && `The centre is over ${limitText([position], format)} from its place.`,
    lean?.mark === 'outside' && `The measured ${limitWords(lean).noun} is over ${limitText([lean], format)}.`,
    outside.length > 0 && (rings.length === 1 ? pointsTooFar(rings[0]) : `${ringsNamed(outside)}.`),
    failing.size > outside.length && `Some shots are too far off the ${whole?.object.shell?.shape}.`,
    allowed(ofDesign, format),
    aside.length > 0 &&
      `That counts ${countOf(aside.length, 'shot')} set aside near the wall, which may be a dent or a fitting.`,
  );
  const exclude = {
    advice: 'Exclude what is a stair or a fitting.',
    remedies: [{ act: 'exclude', pointIds: aside, label: `Exclude the ${grouped(aside.length)} set aside` }],
  } as const;
  return present([
    unsureAxis(rings, format),
    outsideStatement(detail, aside.length > 0 ? exclude : undefined),
    ...settlementFindingsOf(readings, format),
    ...holeFindings(rings, format),
    ...pairFindings(whole?.pair ?? null, format),
    ...(whole ? [...plumbnessFindings(whole), ...bowFindings(whole)] : []),
    lean && isOpen(lean) && openStatement(lean),
  ]);
}

/** It names what was checked, and passes nothing while a ring could not be. */
export function toleranceFact({ object, counted, readings }: ObjectResult): Fact | null {
  const made = readings.filter((each) => isOfDesign(each) && each.mark !== 'unchecked');
  if (made.length === 0) return null;
  const checked = [...groupedBy(made, ({ name }) => name).values()].map(([first]) => limitWords(first).way);
  const failing = ringsOutside(made);
  const outside = counted.filter((result) => failing.has(result));
  const judged = new Set(made.map((each) => each.ring));
  const unchecked = counted.filter((result) => !judged.has(result)).length;
  const { ring } = KINDS[object.kind].words;
  return {
    label: `${capitalised(ring)}s outside tolerance`,
    value: grouped(outside.length),
    note: `Checked: ${checked.join(', ')}${unchecked > 0 ? `. ${countOf(unchecked, ring)} not checked` : ''}`,
    tolerance: outside.length > 0 ? 'outside' : unchecked > 0 ? undefined : 'within',
  };
}
