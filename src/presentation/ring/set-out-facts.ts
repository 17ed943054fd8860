import type { Layout } from '../../analysis/staking/stakeout';
import { tiltOf } from '../../math/tilt';
import { bearingOf, DEGREE, scale, type Vec } from '../../math/vector';
import { KINDS, type KindRow } from '../../project/kinds';
import type { SurveyPoint } from '../../project/project';
import { present, sentences, type Fact, type FactSection, type Statement } from '../facts';
import { labelsOf, type Format } from '../format';
import { positionFacts } from './circle-facts';

export const wordsOf = (layout: Layout): KindRow['words'] =>
  KINDS['fit' in layout ? layout.object.kind : 'circle'].words;

export function secondCircleFacts(layout: Layout, format: Format): FactSection {
  const { circle, chord, position95, points } = layout.setOut;
  const facts = present<Fact>([
    ...positionFacts('Second centre', circle.center, format),
    { label: 'Set-out radius', value: format.length(circle.radius) },
    { label: 'Chord', value: format.length(chord), note: 'Between neighbours, as a tape check' },
    position95() !== null && {
      label: 'Uncertainty',
      value: format.interval(position95()) ?? '',
      note: 'How far off the fit alone may put a point',
    },
  ]);
  return { title: wordsOf(layout).secondCircle, facts: points.length > 0 ? facts : [] };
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

/** Whether a positive offset goes towards rising chainage; null without a design axis. */
export function facesUpChainage(layout: Layout): boolean | null {
  const { axis } = 'fit' in layout ? layout.design : layout;
  return axis && Math.cos((bearingOf(layout.setOut.circle.normal) - axis.bearingDeg) * DEGREE) > 0;
}

/** With a design axis loaded, an offset could be taken to follow it. */
function axisNote(layout: Layout): string | null {
  const facesUp = facesUpChainage(layout);
  if (facesUp === null) return null;
  return sentences(
    layout.setOut.isOnEdge && `That is ${facesUp ? 'up' : 'down'} the chainage.`,
    'fit' in layout
      ? 'It follows this ring as built, not the design axis.'
      : 'It runs straight on, where the axis may curve.',
  );
}

export const offsetNote = (layout: Layout, format: Format): string =>
  sentences(
    layout.setOut.endPoint && `From the end at point ${layout.setOut.endPoint.label}.`,
    'fit' in layout && layout.fit.shape === 'sphere' && 'From the centre.',
    offsetDirection(layout.setOut.circle.normal, format),
    axisNote(layout),
  );

export const standardStart = ({ setOut }: Layout, { axisOrder }: Format): string =>
  setOut.isOnEdge ? 'the crown' : axisOrder === 'xy' ? '+X' : 'east';

export function startNote(layout: Layout, format: Format): string {
  const {
    circle: { normal },
    isOnEdge,
    startPoint,
    hasNorth,
  } = layout.setOut;
  const { startFrom, clockwise } = layout.ring.setOut;
  const start = startPoint
    ? `point ${startPoint.label}`
    : startFrom === 'north' && hasNorth
      ? 'north'
      : standardStart(layout, format);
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
export function nameClash({ setOut, ring }: Layout, measured: readonly SurveyPoint[]): Statement | null {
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
