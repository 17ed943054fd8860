import type { Evaluation } from '../../analysis/evaluation';
import { present, sentences } from '../facts';
import { uncapitalised, type Format } from '../format';
import { needsChecking } from '../site/site-facts';
import { objectName } from '../titles';
import { northName } from './dial';
import {
  caption,
  exaggerated,
  line,
  markCaptions,
  markStrokes,
  PLOT_WIDTH,
  ring,
  roundDown,
  segment,
  type Mark,
  type Plot,
  type Spot,
  type Stroke,
} from './plot';

const MARGIN = 26;
const SIDE = PLOT_WIDTH - 2 * MARGIN;
const LEAST_HEIGHT = 90;
const LONGEST_ARROW = 45;
/** Among more piles, the heads of the arrows would hide them. */
const MOST_HEADS = 500;

function arrow(from: Spot, dx: number, dy: number, hasHead: boolean): string {
  const tip = { x: from.x + dx, y: from.y + dy };
  const shaft = segment(from.x, from.y, tip.x, tip.y);
  if (!hasHead) return shaft;
  const barb = Math.min(0.5, 4 / (Math.hypot(dx, dy) || 1));
  const back = (turn: number): Spot => ({
    x: tip.x - barb * (dx + turn * dy),
    y: tip.y - barb * (dy - turn * dx),
  });
  return shaft + line([back(0.5), tip, back(-0.5)]);
}

/** The objects to scale, with an exaggerated arrow from each one's scheduled place. */
export function sitePlan({ objects }: Pick<Evaluation, 'objects'>, format: Format): Plot[] {
  const built = present(
    objects.map(
      (result) => result.outline && { result, center: result.outline.center, radius: result.outline.radius },
    ),
  );
  if (built.length === 0) return [];
  const reachOf = (axis: 'x' | 'y', way: 1 | -1): number =>
    way * Math.max(...built.map(({ center, radius }) => way * center[axis] + radius));
  const [west, east, south, north] = [reachOf('x', -1), reachOf('x', 1), reachOf('y', -1), reachOf('y', 1)];
  const perUnit = SIDE / Math.max(east - west, north - south);
  const depth = Math.max(LEAST_HEIGHT, (north - south) * perUnit);
  const marks = built.map(({ result, center, radius }): Mark => ({
    x: PLOT_WIDTH / 2 + (center.x - (west + east) / 2) * perUnit,
    y: MARGIN + 8 + depth / 2 - (center.y - (south + north) / 2) * perUnit,
    radius: Math.round(10 * radius * perUnit) / 10,
    key: result.object.id,
    label: objectName(result),
    flag: result.isOutside ? 'outside' : needsChecking(result) ? 'suspect' : undefined,
  }));

  const furthest = Math.max(0, ...objects.map(({ placement }) => placement?.distance ?? 0));
  const factor = furthest > 0 ? roundDown(LONGEST_ARROW / (furthest * perUnit)) : 0;
  const [stretch, haveHeads] = [factor * perUnit, built.length <= MOST_HEADS];
  const arrows = built.map(({ result: { placement } }, i) =>
    placement ? arrow(marks[i], placement.dx * stretch, -placement.dy * stretch, haveHeads) : '',
  );
  const bar = roundDown(SIDE / 3 / perUnit);
  const foot = 2 * MARGIN + 14 + depth;
  const strokes: Stroke[] = [
    {
      d: `M14 32v-14m-4 5l4 -5l4 5M14 ${foot - 4}v4h${(bar * perUnit).toFixed(1)}v-4`,
      ink: 'secondary',
      width: 1,
    },
    {
      d: marks.map(({ x, y, radius = 0 }) => (radius > 2 ? ring({ x, y }, radius) : '')).join(''),
      ink: 'tint',
      width: 1.5,
    },
    { d: arrows.join(''), ink: 'setOut', width: 1 },
    ...markStrokes(marks, 'tint'),
  ];
  return [
    {
      title: 'Plan',
      description: sentences(
        'Seen from above.',
        factor > 0 && `Arrows show the way from the scheduled place, ${uncapitalised(exaggerated(factor))}.`,
        marks.some(({ flag }) => flag === 'suspect') && 'Triangle: to check.',
        marks.some(({ flag }) => flag === 'outside') && 'Square: outside tolerance.',
      ),
      height: foot + 8,
      strokes,
      captions: [
        caption(northName(format), 14, 13, 'middle', 'text'),
        caption(`${bar} ${format.unit}`, 20 + bar * perUnit, foot + 1, 'start'),
        ...markCaptions(marks, (mark) => {
          const radius = mark.radius ?? 0;
          return { x: mark.x, y: mark.y - (radius > 22 ? 10 : Math.max(radius + 4, 11)) };
        }),
      ],
      marks,
    },
  ];
}
