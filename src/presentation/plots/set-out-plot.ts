import { capitalised, type Format } from '../format';
import type { FittedRing } from '../../analysis/evaluation';
import { beyond, DIAL_MIDDLE, DIAL_RADIUS, dialOf, polar } from './dial';
import { markCaptions, markStrokes, ring, type Mark, type Plot } from './plot';

const MOST_DRAWN = 180;
const MOST_NAMED = 24;

/** A sketch of where each name falls, so that a wrong start or sense is seen before anything is drilled. */
export function setOutPlot(result: FittedRing, format: Format): Plot {
  const { points } = result.setOut;
  const dial = dialOf(result, format, { againstNormal: true });
  const spread = (most: number): Mark[] =>
    points.flatMap((point, key) =>
      key % Math.ceil(points.length / most) === 0
        ? { ...polar(dial.angleOf(point), DIAL_RADIUS), key, label: point.label }
        : [],
    );
  const marks = spread(MOST_DRAWN);
  const strokes = [
    dial.cross,
    { d: ring(DIAL_MIDDLE, DIAL_RADIUS), ink: 'hairline', width: 1.5 } as const,
    { d: ring(marks[0], 7), ink: 'setOut', width: 1.5 } as const,
    ...markStrokes(marks, 'setOut'),
  ];
  return {
    title: 'Sketch',
    description: `${capitalised(dial.view)}. The first point is ringed.`,
    height: 335,
    strokes: strokes.filter(({ d }) => d),
    captions: [dial.caption, ...markCaptions(spread(MOST_NAMED), beyond)],
    marks,
  };
}
