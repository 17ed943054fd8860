import { sampleOf } from '../../math/lists';
import { byCount } from '../../math/memoize';
import { grouped } from '../format';
import type { ScaleInk } from './scale-inks';

/** A drawing as plain data, in a box `PLOT_WIDTH` wide. The screen and the report each draw it. */
export const PLOT_WIDTH = 360;

export type Ink =
  'text' | 'secondary' | 'hairline' | 'tint' | 'caution' | 'danger' | 'goodWash' | 'setOut' | ScaleInk;

export interface Stroke {
  /** An SVG path. It is empty where there is nothing to draw. */
  readonly d: string;
  readonly ink: Ink;
  readonly width: number;
  readonly dashed?: boolean;
  /** Square ends, for a band. */
  readonly band?: boolean;
}

export interface Caption {
  readonly x: number;
  readonly y: number;
  readonly text: string;
  readonly ink: Ink;
  readonly anchor: 'start' | 'middle' | 'end';
}

export interface Spot {
  readonly x: number;
  readonly y: number;
}

export interface Mark extends Spot {
  /** The id of a point, or of a ring or object in a plot of several. */
  readonly key: number;
  readonly label: string;
  readonly flag?: 'suspect' | 'outside';
  /** Of a mark that is drawn to scale. A tap anywhere inside picks it. */
  readonly radius?: number;
  /** Of a patch. Only a tap inside picks it, so that a blank stays blank. */
  readonly box?: { readonly width: number; readonly height: number };
}

export interface Plot {
  readonly title: string;
  readonly description: string;
  readonly height: number;
  readonly strokes: readonly Stroke[];
  readonly captions: readonly Caption[];
  readonly marks: readonly Mark[];
}

export const CAPTION_SIZE = 11;
const MOST_LABELS = 30;

// Printing a fraction is slow, and a plot has only a few thousand places.
const tenths = byCount((count) => String(count / 10));
const pair = (x: number, y: number): string => `${tenths(Math.round(x * 10))} ${tenths(Math.round(y * 10))}`;
const at = ({ x, y }: Spot): string => pair(x, y);

export const segment = (x: number, y: number, toX: number, toY: number): string =>
  `M${pair(x, y)}L${pair(toX, toY)}`;

export const line = (spots: readonly Spot[]): string =>
  spots.map((spot, i) => (i === 0 ? 'M' : 'L') + at(spot)).join('');

export const ring = ({ x, y }: Spot, radius: number): string =>
  `M${at({ x: x - radius, y })}A${radius} ${radius} 0 1 0 ${at({ x: x + radius, y })}A${radius} ${radius} 0 1 0 ${at({ x: x - radius, y })}`;

/** A stroke with round ends draws this as a dot. */
export const dotAt = (spot: Spot): string => `M${at(spot)}h0.01`;

export const caption = (
  text: string,
  x: number,
  y: number,
  anchor: Caption['anchor'] = 'middle',
  ink: Ink = 'secondary',
): Caption => ({ text, x, y, anchor, ink });

export const exaggerated = (factor: number): string =>
  `Exaggerated × ${factor < 1 ? factor : grouped(factor)}`;

/** Dots, with a triangle round a suspect and a square round a mark outside tolerance, so that colour is never the only sign. */
export function markStrokes(marks: readonly Mark[], ink: Ink = 'text'): Stroke[] {
  const shaped = (flag: Mark['flag'], shape: string): string =>
    marks.map((mark) => (mark.flag === flag ? `M${at(mark)}${shape}` : '')).join('');
  return [
    { d: marks.map(dotAt).join(''), ink, width: marks.length > 100 ? 2.5 : 5 },
    { d: shaped('suspect', 'm0 -8l7 12h-14z'), ink: 'caution', width: 1.6 },
    { d: shaped('outside', 'm-5.5 -5.5h11v11h-11z'), ink: 'danger', width: 1.6 },
  ];
}

/** Names the marks where there is room, flagged ones first; in a crowd, only those. */
export function markCaptions(marks: readonly Mark[], place: (mark: Mark) => Spot): Caption[] {
  const flagged = marks.filter((mark) => mark.flag).slice(0, MOST_LABELS);
  const plain = marks.length > MOST_LABELS ? [] : marks.filter(({ flag }) => !flag);
  const halfWidth = (text: string): number => 0.32 * CAPTION_SIZE * text.length + 1;
  const captions: Caption[] = [];
  for (const mark of [...flagged, ...plain]) {
    const text = mark.label.length > 10 ? `${mark.label.slice(0, 9)}…` : mark.label;
    const [spot, half] = [place(mark), halfWidth(text)];
    const x = Math.min(PLOT_WIDTH - half, Math.max(half, spot.x));
    const overlaps = (other: Caption): boolean =>
      Math.abs(other.y - spot.y) < CAPTION_SIZE && Math.abs(other.x - x) < half + halfWidth(other.text);
    if (captions.some(overlaps)) continue;
    const ink = mark.flag === 'suspect' ? 'caution' : mark.flag ? 'danger' : 'secondary';
    captions.push(caption(text, x, spot.y, 'middle', ink));
  }
  return captions;
}

export function nearestMark({ marks }: Plot, spot: Spot, within: number): Mark | null {
  function gap({ x, y, radius = 0, box }: Mark): number {
    const [across, up] = [Math.abs(x - spot.x), Math.abs(y - spot.y)];
    if (!box) return Math.hypot(across, up) - radius;
    return 2 * across <= box.width && 2 * up <= box.height ? 0 : Infinity;
  }
  return marks.reduce<Mark | null>(
    (nearest, mark) => (gap(mark) <= (nearest ? gap(nearest) : within) ? mark : nearest),
    null,
  );
}

const MOST_DRAWN = 900;
const SLICES = 12;

/** An even sample of a long series, which shows its true scatter, with the extremes of each slice. */
export function thinned(
  indexes: readonly number[],
  shareOf: (index: number) => number,
  values: ArrayLike<number>,
): readonly number[] {
  if (indexes.length <= MOST_DRAWN) return indexes;
  const extremes = new Int32Array(2 * SLICES + 2).fill(-1);
  for (let k = 0; k < indexes.length; k++) {
    const index = indexes[k];
    const slot = 2 * Math.floor(Math.min(1, Math.max(0, shareOf(index))) * SLICES);
    if (extremes[slot] < 0 || values[index] < values[extremes[slot]]) extremes[slot] = index;
    if (extremes[slot + 1] < 0 || values[index] > values[extremes[slot + 1]]) extremes[slot + 1] = index;
  }
  return [...new Set([...sampleOf(indexes, MOST_DRAWN), ...extremes])].filter((index) => index >= 0);
}

/** The largest of 1, 2 or 5 times a power of ten that is not above `value`. */
export function roundDown(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return Number((power * (value / power >= 5 ? 5 : value / power >= 2 ? 2 : 1)).toPrecision(1));
}
