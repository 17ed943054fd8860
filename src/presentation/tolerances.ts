import { fittedOnly, type FittedRing, type ObjectResult } from '../analysis/evaluation';
import type { Lean } from '../analysis/lean';
import { KINDS } from '../project/kinds';
import { present, sentences, type Fact, type Remedy, type Statement } from './facts';
import { capitalised, countOf, grouped, isOrAre, labelsOf, namesOf, type Format } from './format';
import { gravestFirst, gravityOf } from './gravity';
import { allowed } from './limits-passed';
import { objectTitle } from './titles';
import { bowFindings } from './trades/centre-line';
import { pairFindings } from './trades/flange-pair';
import { plumbnessFindings } from './trades/plumbness';
import { tradeFindings } from './trades/trade-figures';

const ringsNamed = (results: readonly FittedRing[]): string =>
  `${capitalised(KINDS[results[0].object.kind].words.ring)}${results.length === 1 ? '' : 's'} ${namesOf(results.map(({ ring }) => ring.name))}`;

/** A good fit says that the shots agree, not that the object is as designed; so this stands beside the verdict. */
export const outsideStatement = (detail: string, remedies: readonly Remedy[] = []): Statement | null =>
  detail ? { tone: 'danger', title: 'Outside your tolerance', detail, remedies } : null;

function unsureAxis(results: readonly FittedRing[], format: Format): Statement | null {
  const unsure = results.filter(({ design }) => design.isAxisUnsure);
  if (unsure.length === 0) return null;
  const doubt = Math.max(...unsure.map(({ design }) => design.axis?.doubt ?? 0));
  return {
    tone: 'caution',
    title: 'The design axis needs more stations',
    detail: `${ringsNamed(unsure)}: the deviations may be off by ${format.small(doubt)}, as the stations do not show whether or how the axis curves there. Load it with a station every metre or two.`,
  };
}

const closeLean = (lean: Lean | null | undefined, word: string): Statement | null =>
  lean?.isTooClose
    ? {
        tone: 'caution',
        title: `The ${word} is too close to call`,
        detail:
          'Your limit lies within its 95% interval, so another survey could fall on the other side. Shoot more points, further round.',
      }
    : null;

/** Of a site. Without it, a lean that is just over would read as a plain failure. */
export function closeLeans(objects: readonly ObjectResult[]): Statement[] {
  const close = objects.filter(({ lean }) => lean?.isTooClose);
  const told =
    close.length > 0 && closeLean(close[0].lean, KINDS[close[0].object.kind].words.lean.toLowerCase());
  return told ? [{ ...told, detail: `${namesOf(close.map(objectTitle))}. ${told.detail}` }] : [];
}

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
  const outside = gravestFirst(
    rings.filter(({ design }) => design.isOutside),
    gravityOf,
  );
  const leanWord = KINDS[whole?.object.kind ?? 'circle'].words.lean.toLowerCase();
  const aside = outside.flatMap(({ fit, design, points }) =>
    fit.setAside.filter(({ index }) => design.pointsOutside.has(index)).map(({ index }) => points[index].id),
  );
  const detail = sentences(
    whole?.placement?.mark === 'outside' &&
      `The centre is over ${format.small(whole.object.design.positionTolerance ?? 0)} from its place.`,
    whole?.lean?.mark === 'outside' &&
      `The measured ${leanWord} is over ${whole.object.design.leanTolerance} mm/m.`,
    outside.length > 0 && (rings.length === 1 ? pointsTooFar(rings[0]) : `${ringsNamed(outside)}.`),
    allowed(outside, [], format),
    aside.length > 0 &&
      `That counts ${countOf(aside.length, 'shot')} set aside near the wall, which may be a dent. Exclude what is a stair or a fitting.`,
  );
  const exclude = {
    act: 'exclude',
    pointIds: aside,
    label: `Exclude the ${grouped(aside.length)} set aside`,
  } as const;
  return present([
    unsureAxis(rings, format),
    outsideStatement(detail, aside.length > 0 ? [exclude] : []),
    ...tradeFindings(rings, format),
    ...pairFindings(whole?.pair ?? null, format),
    ...(whole ? [...plumbnessFindings(whole), ...bowFindings(whole)] : []),
    closeLean(whole?.lean, leanWord),
  ]);
}

/** It names what was checked, and passes nothing while a ring could not be. */
export function toleranceFact({ object, counted }: ObjectResult): Fact | null {
  const { planeTolerance, axisTolerance, axis } = object.design;
  const checked = present([
    (object.design.radialTolerance !== null || fittedOnly(counted).some(({ design }) => design.radialMark)) &&
      'radial',
    planeTolerance !== null && 'out of plane',
    axisTolerance !== null && axis !== null && 'from the axis',
  ]);
  if (checked.length === 0) return null;
  const outside = fittedOnly(counted).filter(({ design }) => design.isOutside);
  const unfitted = counted.length - fittedOnly(counted).length;
  const { ring } = KINDS[object.kind].words;
  return {
    label: `${capitalised(ring)}s outside tolerance`,
    value: grouped(outside.length),
    note: `Checked: ${checked.join(', ')}${unfitted > 0 ? `. ${countOf(unfitted, ring)} not fitted` : ''}`,
    tolerance: outside.length > 0 ? 'outside' : unfitted > 0 ? undefined : 'within',
  };
}
