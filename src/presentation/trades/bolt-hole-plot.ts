import type { BoltPattern } from '../../analysis/bolt-holes';
import { allIndexes } from '../../math/indexes';
import { along, subtract, type Vec } from '../../math/vector';
import { sentences } from '../facts';
import { beyond, DIAL_MIDDLE, DIAL_RADIUS, type Dial } from '../plots/dial';
import {
  caption,
  exaggerated,
  line,
  markCaptions,
  markStrokes,
  ring,
  roundDown,
  thinned,
  type Mark,
  type Plot,
  type Spot,
  type Stroke,
} from '../plots/plot';

/** How far the worst hole is drawn from its place: half a pitch, within these. */
const SWING = { least: 12, most: 32 };
const CROSS = 4;

const crossAt = ({ x, y }: Spot): string =>
  [-CROSS, CROSS]
    .map((rise) =>
      line([
        { x: x - CROSS, y: y - rise },
        { x: x + CROSS, y: y + rise },
      ]),
    )
    .join('');

/** Each hole from its nominal place, exaggerated, with the tolerance as a circle round that place. */
export function holePlot(
  { circle, holes, worst, missing }: BoltPattern,
  tolerance: number | null,
  dial: Dial,
): Plot {
  const { center, radius } = circle;
  const perUnit = DIAL_RADIUS / radius;
  const swing = Math.min(
    SWING.most,
    Math.max(SWING.least, (Math.PI * DIAL_RADIUS) / (holes.length + missing.length)),
  );
  const factor = roundDown(
    (2 * swing) / perUnit / Math.max(worst.truePosition, tolerance ?? 0, 1e-5 * radius),
  );
  function spotOf(place: Vec): Spot {
    const { right, up } = dial.seen(subtract(place, center));
    return { x: DIAL_MIDDLE.x + perUnit * right, y: DIAL_MIDDLE.y - perUnit * up };
  }
  const drawn = thinned(
    allIndexes(holes.length),
    (i) => i / holes.length,
    holes.map(({ truePosition }) => truePosition),
  ).map((i) => holes[i]);
  const places = drawn.map(({ nominal }) => spotOf(nominal));
  const marks = drawn.map(({ point, nominal, actual, mark }): Mark => ({
    ...spotOf(along(nominal, subtract(actual, nominal), factor)),
    key: point.id,
    label: point.label,
    flag: mark === 'outside' ? 'outside' : undefined,
  }));
  const zone = (tolerance ?? 0) * factor * perUnit;
  const strokes: Stroke[] = [
    {
      d: tolerance ? places.map((place) => ring(place, zone / 4)).join('') : '',
      ink: 'goodWash',
      width: zone / 2,
    },
    { d: ring(DIAL_MIDDLE, DIAL_RADIUS), ink: 'tint', width: 1 },
    { d: places.map((place) => ring(place, Math.max(zone / 2, 2))).join(''), ink: 'secondary', width: 0.8 },
    dial.cross,
    { d: missing.map(spotOf).map(crossAt).join(''), ink: 'secondary', width: 1.2 },
    { d: marks.map((mark, k) => line([places[k], mark])).join(''), ink: 'text', width: 1.2 },
    ...markStrokes(marks),
  ];
  return {
    title: 'Holes against the pattern',
    description: sentences(
      `Each dot is a hole, drawn from its nominal place, ${dial.view}.`,
      tolerance !== null && 'The circles are your tolerance.',
      marks.some(({ flag }) => flag) && 'Square: outside it.',
      missing.length > 0 && 'Cross: not shot.',
    ),
    height: 360,
    strokes,
    captions: [
      dial.caption,
      caption(exaggerated(factor), DIAL_MIDDLE.x, DIAL_MIDDLE.y + 24, 'middle', 'text'),
      ...markCaptions(marks, (mark) => beyond(mark, DIAL_RADIUS + zone / 2 - 6)),
    ],
    marks,
  };
}
