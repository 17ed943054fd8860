import type { Layout, Stakeout } from '../../analysis/staking/stakeout';
import { subtract } from '../../math/vector';
import { sentences } from '../facts';
import { capitalised, type Format } from '../format';
import { beyond, DIAL_MIDDLE, DIAL_RADIUS, dialOn, polar, type Dial } from './dial';
import { dotAt, line, markCaptions, markStrokes, ring, type Mark, type Plot, type Stroke } from './plot';

const MOST_DRAWN = 180;
const MOST_NAMED = 24;
const MOST_TICKS = 48;
const TICK_REACH = DIAL_RADIUS - 19;
/** A station further out than this is drawn here, in its direction. */
const STATION_REACH = DIAL_RADIUS + 38;

const dialFor = ({ setOut }: Layout, format: Format): Dial => dialOn(setOut.circle, setOut.isSteep, format);

function markAt({ setOut: { points } }: Layout, dial: Dial, key: number): Mark {
  return { ...polar(dial.angleOf(points[key]), DIAL_RADIUS), key, label: points[key].label };
}

function sketch(layout: Layout, dial: Dial, ringed: number, description: string): Plot {
  const { length } = layout.setOut.points;
  function spread(most: number): Mark[] {
    const every = Math.ceil(length / most);
    return Array.from({ length: Math.ceil(length / every) }, (_, k) => markAt(layout, dial, k * every));
  }
  const marks = spread(MOST_DRAWN);
  const chosen = markAt(layout, dial, ringed);
  const strokes = [
    dial.cross,
    { d: ring(DIAL_MIDDLE, DIAL_RADIUS), ink: 'hairline', width: 1.5 } as const,
    { d: ring(chosen, 7), ink: 'setOut', width: 1.5 } as const,
    ...markStrokes(marks, 'setOut'),
  ];
  return {
    title: 'Sketch',
    description: `${capitalised(dial.view)}. ${description}`,
    height: 335,
    strokes,
    captions: [dial.caption, ...markCaptions([chosen, ...spread(MOST_NAMED)], beyond)],
    marks,
  };
}

/** A sketch of where each name falls, so that a wrong start or sense is seen before anything is drilled. */
export const setOutPlot = (layout: Layout, format: Format): Plot =>
  sketch(layout, dialFor(layout, format), 0, 'The first point is ringed.');

/** The station and its line of sight, where the circle is seen from above. */
function sightLine({ layout, setup }: Stakeout, target: Mark): { strokes: Stroke[]; note: string } | null {
  const { circle, isSteep } = layout.setOut;
  if (!setup || isSteep) return null;
  const { x, y } = subtract({ ...setup.station, z: 0 }, circle.center);
  const trueScale = DIAL_RADIUS / circle.radius;
  const scale = Math.min(trueScale, STATION_REACH / Math.hypot(x, y));
  const spot = { x: DIAL_MIDDLE.x + scale * x, y: DIAL_MIDDLE.y - scale * y };
  return {
    strokes: [
      { d: line([spot, target]), ink: 'tint', width: 1.5, dashed: true },
      { d: `${line([spot])}m0 -8l7 12h-14z`, ink: 'tint', width: 2.5 },
    ],
    note: `The triangle is the station${scale < trueScale ? ', drawn nearer than it is' : ''}.`,
  };
}

/** The sketch, with the point in hand and those that are done. */
export function stakeOutPlot(stakeout: Stakeout, index: number, format: Format): Plot {
  const { layout, ticks } = stakeout;
  const { points } = layout.setOut;
  const dial = dialFor(layout, format);
  const chosen = markAt(layout, dial, index);
  const sight = sightLine(stakeout, chosen);
  // In a crowd, one tick stands for those near it.
  const drawn = new Map(
    [...ticks.keys()].map((key) => [Math.floor((key * MOST_TICKS) / points.length), key]),
  );
  const done = [...drawn.values()].map(
    (key) => `${line([polar(dial.angleOf(points[key]), TICK_REACH)])}m-5 0l3.5 4l6.5 -8`,
  );
  const plot = sketch(layout, dial, index, sentences('Tap a point to go to it.', sight?.note));
  const strokes: Stroke[] = [
    ...(sight?.strokes ?? []),
    ...plot.strokes,
    { d: done.join(''), ink: 'text', width: 2.2 },
    { d: dotAt(chosen), ink: 'setOut', width: 18 },
  ];
  return { ...plot, height: 345, strokes };
}
