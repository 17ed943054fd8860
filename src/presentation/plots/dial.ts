import type { FittedRing } from '../../analysis/evaluation';
import { planeBasis, type Circle } from '../../math/circle';
import {
  along,
  bearingOf,
  cross,
  DEGREE,
  dot,
  normalize,
  NORTH,
  scale,
  subtract,
  UP,
  type Vec,
} from '../../math/vector';
import type { Format } from '../format';
import { caption, PLOT_WIDTH, type Caption, type Spot, type Stroke } from './plot';

export const DIAL_RADIUS = 112;
export const DIAL_MIDDLE: Spot = { x: PLOT_WIDTH / 2, y: 186 };

/** A circle seen face-on: from above with north up, or from the side with the crown up. */
export interface Dial {
  readonly isSteep: boolean;
  /** What is at the top, and from where it is seen, in words. */
  readonly origin: string;
  readonly view: string;
  /** Degrees clockwise from the top. */
  readonly angleOf: (point: Vec) => number;
  /** A vector's parts across the dial and up it. */
  readonly seen: (vector: Vec) => { readonly right: number; readonly up: number };
  /** The centre, and the named arrow at the top. */
  readonly cross: Stroke;
  readonly caption: Caption;
}

export const northName = ({ axisOrder }: Format): string => (axisOrder === 'xy' ? '+Y' : 'N');

export function dialOf({ fit, design }: FittedRing, format: Format): Dial {
  const { normal, isOnEdge } = fit;
  // Deviations from a design axis look up the chainage, so the plots beside them do too.
  const looksAlong = !!design.axis && Math.cos((bearingOf(normal) - design.axis.bearingDeg) * DEGREE) > 0;
  return dialOn(fit, isOnEdge || Math.abs(normal.z) < 0.5, format, looksAlong);
}

/** A steep circle is seen against its normal, unless the view `looksAlong` it. */
export function dialOn(
  { center, normal }: Circle,
  isSteep: boolean,
  format: Format,
  looksAlong = false,
): Dial {
  const facing = (isSteep ? looksAlong : normal.z < 0) ? scale(normal, -1) : normal;
  const top = isSteep ? planeBasis(facing, true).u : normalize(along(NORTH, UP, -facing.y / facing.z));
  const right = cross(top, facing);
  const { x, y } = DIAL_MIDDLE;
  return {
    isSteep,
    origin: isSteep ? 'the crown' : 'north',
    view: isSteep
      ? `looking towards bearing ${format.bearing(bearingOf(scale(facing, -1)))}`
      : 'seen from above',
    angleOf(point) {
      const reach = subtract(point, center);
      return bearingOf({ x: dot(reach, right), y: dot(reach, top) });
    },
    seen: (vector) => ({ right: dot(vector, right), up: dot(vector, top) }),
    cross: { d: `M${x - 6} ${y}h12m-6 -6v12M${x} 30v-13m-4 5l4 -5l4 5`, ink: 'secondary', width: 1 },
    caption: caption(isSteep ? 'Crown' : northName(format), x, 12, 'middle', 'text'),
  };
}

export const polar = (angleDeg: number, reach: number): Spot => ({
  x: DIAL_MIDDLE.x + reach * Math.sin(angleDeg * DEGREE),
  y: DIAL_MIDDLE.y - reach * Math.cos(angleDeg * DEGREE),
});

/** Where a mark's name goes: outside both the mark and the circle. */
export function beyond({ x, y }: Spot, radius = DIAL_RADIUS): Spot {
  const [right, up] = [x - DIAL_MIDDLE.x, DIAL_MIDDLE.y - y];
  const spot = polar(Math.atan2(right, up) / DEGREE, Math.max(Math.hypot(right, up), radius) + 19);
  return { x: spot.x, y: spot.y + 4 };
}
