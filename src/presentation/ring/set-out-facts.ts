import type { FittedRing } from '../../analysis/evaluation';
import { tiltOf } from '../../fitting/tilt';
import { bearingOf, DEGREE, scale, type Vec } from '../../math/vector';
import { KINDS } from '../../project/kinds';
import type { SurveyPoint } from '../../project/project';
import { present, sentences, type Fact, type FactSection, type Statement } from '../facts';
import { labelsOf, type Format } from '../format';
import { positionFacts } from './circle-facts';

export function secondCircleFacts({ setOut, object }: FittedRing, format: Format): FactSection {
  const { circle, chord, position95, points } = setOut;
  const facts = present<Fact>([
    ...positionFacts('Second centre', circle.center, format),
    { label: 'Set-out radius', value: format.length(circle.radius) },
    { label: 'Chord', value: format.length(chord), note: 'Between neighbours, as a tape check' },
    position95 !== null && {
      label: 'Uncertainty',
      value: format.interval(position95) ?? '',
      note: 'Of the least certain point, from the fit alone',
    },
  ]);
  return { title: KINDS[object.kind].words.secondCircle, facts: points.length > 0 ? facts : [] };
}

function offsetDirection(normal: Vec, format: Format): string {
  const upOrDown = normal.z > 0 ? 'up' : 'down';
  const { slopeDeg, downhillBearingDeg } = tiltOf(normal);
  if (downhillBearingDeg === null) return `A positive offset goes straight ${upOrDown}.`;
  if (slopeDeg < 45)
    return `A positive offset goes ${upOrDown}, ${format.angle(slopeDeg)} off plumb towards bearing ${format.bearing(bearingOf(normal))}.`;
  const slope = slopeDeg > 89.5 ? '' : `, ${format.angle(90 - slopeDeg)} ${upOrDown}`;
  return `A positive offset goes towards bearing ${format.bearing(bearingOf(normal))}${slope}.`;
}

/** With a design axis loaded, an offset could be taken to follow it. */
function asBuiltNote({ fit, design: { axis } }: FittedRing): string | null {
  if (!axis) return null;
  const facesUp = Math.cos((bearingOf(fit.normal) - axis.bearingDeg) * DEGREE) > 0;
  return sentences(
    fit.isOnEdge && `That is ${facesUp ? 'up' : 'down'} the chainage.`,
    'It follows this ring as built, not the design axis.',
  );
}

export const offsetNote = (result: FittedRing, format: Format): string =>
  sentences(
    result.setOut.endPoint && `From the end at point ${result.setOut.endPoint.label}.`,
    result.fit.shape === 'sphere' && 'From the centre.',
    offsetDirection(result.fit.normal, format),
    asBuiltNote(result),
  );

export const standardStart = ({ fit }: FittedRing, { axisOrder }: Format): string =>
  fit.isOnEdge ? 'the crown' : axisOrder === 'xy' ? '+X' : 'east';

export function startNote(result: FittedRing, format: Format): string {
  const { normal, isOnEdge } = result.fit;
  const { startPoint, hasNorth } = result.setOut;
  const { startFrom, clockwise } = result.ring.setOut;
  const start = startPoint
    ? `point ${startPoint.label}`
    : startFrom === 'north' && hasNorth
      ? 'north'
      : standardStart(result, format);
  const view = isOnEdge
    ? `looking towards bearing ${format.bearing(bearingOf(scale(normal, -1)))}, against a positive offset`
    : `seen from ${normal.z > 0 ? 'above' : 'below'}`;
  return sentences(
    `From ${start}, ${clockwise ? 'clockwise' : 'anticlockwise'} ${view}.`,
    startFrom === 'north' && !hasNorth && 'A steep ring has no north.',
    typeof startFrom === 'object' && !startPoint && 'The chosen start point is gone.',
  );
}

export const NO_SECOND_CIRCLE: Statement = {
  tone: 'danger',
  title: 'There is no circle to set out',
  detail:
    'The offset or the second radius lies beyond the object, or the points make no circle. Check the values and their unit.',
};

const OTHER_PREFIXES = ['S', 'SO', 'Q', 'SET'];

/** An instrument would overwrite the measured points, or refuse the new ones. */
export function nameClash({ setOut, ring }: FittedRing, measured: readonly SurveyPoint[]): Statement | null {
  const namedLike = (prefix: string): SurveyPoint[] => {
    const names = new Set(setOut.points.map((_, k) => `${prefix}${ring.setOut.firstNumber + k}`));
    return measured.filter(({ label }) => names.has(label));
  };
  const clashing = namedLike(ring.setOut.prefix);
  if (clashing.length === 0) return null;
  const prefix = OTHER_PREFIXES.find((other) => namedLike(other).length === 0);
  return {
    tone: 'info',
    title: 'Measured points have these names too',
    detail: `${labelsOf(clashing)} would stand twice in the instrument.`,
    remedies: prefix ? [{ act: 'prefix', scope: ring.id, prefix, label: `Use the prefix ${prefix}` }] : [],
  };
}
