import type { FlangePair } from '../../analysis/flange-pair';
import { allIndexes } from '../../math/indexes';
import { add, normalize, type Vec } from '../../math/vector';
import { present, sentences } from '../facts';
import type { Format } from '../format';
import { DIAL_MIDDLE, DIAL_RADIUS, dialOf, polar } from '../plots/dial';
import {
  caption,
  line,
  markStrokes,
  ring,
  type Caption,
  type Ink,
  type Plot,
  type Spot,
  type Stroke,
} from '../plots/plot';

const RIM = DIAL_RADIUS + 16;
/** How far from the middle the offset or its tolerance is drawn, whichever is more. */
const REACH = 72;
const GAP_ARC_DEG = 40;

/** The first face as a clock, with the second centre off its axis and the place of the widest gap. */
export function pairPlot(
  { first, offset, parallelism, towardsOffset, towardsWidest }: FlangePair,
  format: Format,
): Plot {
  const dial = dialOf(first, format);
  const angleOf = (direction: Vec): number => dial.angleOf(add(first.fit.center, normalize(direction))) || 0;
  const perUnit =
    REACH / Math.max(offset.value + (offset.doubt ?? 0), offset.limit ?? 0, 1e-5 * first.fit.radius);
  const centre = polar(angleOf(towardsOffset), offset.value * perUnit);
  const zone = (offset.limit ?? 0) * perUnit;
  const widest = angleOf(towardsWidest);
  const hasWidest =
    parallelism.value > (parallelism.doubt ?? 0) && Number(format.smallNumber(parallelism.value)) > 0;
  const arc = allIndexes(GAP_ARC_DEG + 1).map((step) => polar(widest + step - GAP_ARC_DEG / 2, RIM));
  const strokes: Stroke[] = [
    { d: zone ? ring(DIAL_MIDDLE, zone / 2) : '', ink: 'goodWash', width: zone },
    { d: zone ? ring(DIAL_MIDDLE, zone) : '', ink: 'secondary', width: 0.8, dashed: true },
    { d: ring(DIAL_MIDDLE, RIM), ink: 'tint', width: 1.5 },
    {
      d: allIndexes(12)
        .map((hour) => line([polar(30 * hour, RIM - 6), polar(30 * hour, RIM)]))
        .join(''),
      ink: 'tint',
      width: 1,
    },
    dial.cross,
    { d: hasWidest ? line(arc) : '', ink: 'setOut', width: 6 },
    { d: line([DIAL_MIDDLE, centre]), ink: 'text', width: 1.2 },
    ...markStrokes([
      { ...centre, key: 0, label: '', flag: offset.mark === 'outside' ? 'outside' : undefined },
    ]),
  ];
  const centredOn = (text: string, { x, y }: Spot, ink: Ink): Caption =>
    caption(text, x, y + 4, 'middle', ink);
  return {
    title: 'The second face from the first',
    description: sentences(
      `The dot is the second centre, exaggerated, ${dial.view}.`,
      zone > 0 && 'The dashed circle is your tolerance.',
      hasWidest && 'The thick arc is the widest gap.',
    ),
    height: 345,
    strokes,
    captions: present([
      dial.caption,
      ...[3, 6, 9, 12].map((hour) => centredOn(String(hour), polar(30 * hour, RIM + 14), 'secondary')),
      centredOn(
        format.small(offset.value),
        { x: centre.x, y: centre.y + (centre.y > DIAL_MIDDLE.y ? 16 : -16) },
        'text',
      ),
      hasWidest && centredOn(format.signedSmall(parallelism.value), polar(widest, RIM - 28), 'setOut'),
    ]),
    marks: [],
  };
}
