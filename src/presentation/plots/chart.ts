import { scaleLinear } from 'd3-scale';
import type { Format } from '../format';
import {
  caption,
  CAPTION_SIZE,
  line,
  markCaptions,
  markStrokes,
  PLOT_WIDTH,
  segment,
  type Ink,
  type Mark,
  type Plot,
  type Spot,
  type Stroke,
} from './plot';

export interface Series {
  /** In the units of the axes. */
  readonly marks: readonly Mark[];
  readonly ink: Ink;
  readonly name?: string;
  readonly joined?: boolean;
  /** A line to draw in place of the one through the marks. */
  readonly path?: readonly Spot[];
  readonly dashed?: boolean;
  readonly labelled?: boolean;
}

interface Chart {
  readonly title: string;
  readonly description: string;
  readonly xName: string;
  readonly yName: string;
  readonly series: readonly Series[];
  readonly xTicks?: readonly number[];
  readonly xTickText?: (value: number) => string;
  /** Which axis is a deviation, and so includes zero; with `both`, the two share one scale. */
  readonly zero: 'x' | 'y' | 'both';
  readonly tolerance?: number | null;
  /** Places that the axes must reach, though nothing is drawn there. */
  readonly reaches?: readonly Spot[];
  /** Draws over the grid. It is given the way from the units of the axes to the plot. */
  readonly paint?: (
    x: (value: number) => number,
    y: (value: number) => number,
  ) => Pick<Plot, 'strokes' | 'marks'>;
}

const [LEFT, RIGHT, TOP] = [52, PLOT_WIDTH - 20, 34];
const LEAST_SPAN = 0.2;

function extentOf(values: readonly number[]): [number, number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0.06 * (high - low), (LEAST_SPAN - (high - low)) / 2);
  return [low - margin, high + margin];
}

/** An x axis that runs once round. */
export const onceRound = (origin: string, format: Format): Pick<Chart, 'xName' | 'xTicks'> => ({
  xName: `Clockwise from ${origin}, ${format.angleUnit}`,
  xTicks: [0, 90, 180, 270, 360].map((degrees) => degrees * format.angleScale),
});

export const planNames = ({ axisOrder }: Format): string[] =>
  axisOrder === 'xy' ? ['X', 'Y'] : ['East', 'North'];

export function planAxes(unit: string, format: Format): Pick<Chart, 'xName' | 'yName' | 'zero'> {
  const [xName, yName] = planNames(format).map((name) => `${name}, ${unit}`);
  return { xName, yName, zero: 'both' };
}

const tickText = (value: number): string => String(Number(value.toPrecision(12)));

/** A name goes above its mark, or below one in a dip, where the line would cross it. */
function besideLine(mark: Mark, marks: readonly Mark[], bottom: number): Spot {
  const at = marks.indexOf(mark);
  const gap = mark.flag ? 11 : 7;
  const below = mark.y + gap + 0.7 * CAPTION_SIZE;
  const isDip = 2 * mark.y > (marks[at - 1] ?? mark).y + (marks[at + 1] ?? mark).y;
  return { x: mark.x, y: isDip && below < bottom + 4 ? below : mark.y - gap };
}

export function chart({ title, description, series, ...axes }: Chart): Plot {
  const { xName, yName, xTicks, xTickText = tickText, zero, tolerance, reaches = [], paint } = axes;
  const bottom = TOP + (zero === 'both' ? RIGHT - LEFT : zero === 'x' ? 220 : 150);
  const all = series.flatMap(({ marks, path = [] }) => [...marks, ...path]).concat(reaches);
  const xs = all.map(({ x }) => x).concat(xTicks ?? []);
  let xDomain = xTicks ? [Math.min(...xs), Math.max(...xs)] : extentOf([...xs, ...(zero === 'y' ? [] : [0])]);
  let yDomain = extentOf([
    ...all.map(({ y }) => y),
    ...(zero === 'x' ? [] : [0]),
    ...(tolerance ? [-tolerance, tolerance] : []),
  ]);
  if (zero === 'both') {
    const half = 0.55 * Math.max(xDomain[1] - xDomain[0], yDomain[1] - yDomain[0]);
    [xDomain, yDomain] = [xDomain, yDomain].map(([low, high]): [number, number] => [
      (low + high) / 2 - half,
      (low + high) / 2 + half,
    ]);
  }
  const x = scaleLinear(xDomain, [LEFT, RIGHT]);
  const y = scaleLinear(yDomain, [bottom, TOP]);
  const [across, up] = [xTicks ?? x.ticks(5), y.ticks(5)];
  const upright = (value: number): string => segment(x(value), TOP, x(value), bottom);
  const level = (value: number): string => segment(LEFT, y(value), RIGHT, y(value));
  const place = <Placed extends Spot>(spot: Placed): Placed => ({ ...spot, x: x(spot.x), y: y(spot.y) });
  const placed = series.map((each) => ({
    ...each,
    marks: each.marks.map(place),
    path: each.path?.map(place),
  }));
  const painted = paint?.(x, y) ?? { strokes: [], marks: [] };
  const labelled = placed.flatMap((each) => (each.labelled ? each.marks : []));
  const named = series.filter(({ name }) => name);
  const legendX = (i: number): number => RIGHT - 92 * (named.length - i);
  const strokes: Stroke[] = [
    ...(tolerance
      ? [{ d: level(0), ink: 'goodWash' as const, width: y(-tolerance) - y(tolerance), band: true }]
      : []),
    { d: [...across.map(upright), ...up.map(level)].join(''), ink: 'hairline', width: 0.6 },
    { d: (zero === 'y' ? '' : upright(0)) + (zero === 'x' ? '' : level(0)), ink: 'secondary', width: 1 },
    ...painted.strokes,
    ...placed.flatMap(({ marks, path, ink, joined, dashed }) => [
      { d: line(path ?? (joined ? marks : [])), ink, width: 1.2, dashed },
      ...markStrokes(marks, ink),
    ]),
    ...named.map(({ ink, dashed }, i) => ({ d: `M${legendX(i)} 10h20`, ink, width: 2, dashed })),
  ];
  return {
    title,
    description,
    height: bottom + 38,
    strokes,
    captions: [
      caption(yName, 4, 14, 'start'),
      caption(xName, (LEFT + RIGHT) / 2, bottom + 32),
      ...across.map((value) => caption(xTickText(value), x(value), bottom + 15)),
      ...up.map((value) => caption(tickText(value), LEFT - 8, y(value) + 4, 'end')),
      ...named.map(({ name = '', ink }, i) => caption(name, legendX(i) + 25, 14, 'start', ink)),
      ...markCaptions(labelled, (mark) => besideLine(mark, labelled, bottom)),
    ],
    marks: [painted, ...placed].flatMap(({ marks }) => marks),
  };
}
