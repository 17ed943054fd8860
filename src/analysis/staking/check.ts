import { angleOnCircle, type Circle } from '../../math/circle';
import { DEGREE, distance, dot, length, sideways, subtract, turnDeg, type Vec } from '../../math/vector';
import type { NamedPoint } from '../../project/staking';
import { nearestIndex, type SetOut } from '../set-out';

/** Where a mark lies from the nearest point of the division. It is to be moved the other way. */
export interface Check {
  readonly shot: NamedPoint;
  readonly nearest: NamedPoint;
  /** Positive outside the circle. */
  readonly radial: number;
  /** Along the normal, as an offset counts. */
  readonly along: number;
  /** Round the circle, positive clockwise: seen from above or, on a steep circle, looking against the normal. */
  readonly around: number;
  readonly distance: number;
}

/** A shot further than this from the circle is hardly on one of its marks. */
export const FAR_METRES = 1;

function offsetsFrom({ center, normal, radius }: Circle, shot: Vec): Pick<Check, 'radial' | 'along'> {
  const reach = subtract(shot, center);
  return { radial: length(sideways(reach, normal)) - radius, along: dot(reach, normal) };
}

export function distanceFromCircle(circle: Circle, shot: Vec): number {
  const { radial, along } = offsetsFrom(circle, shot);
  return Math.sqrt(radial * radial + along * along);
}

/** The division must have points. */
export function checkAgainst(setOut: SetOut, shot: NamedPoint): Check {
  const { circle, isSteep } = setOut;
  const nearest = setOut.points[nearestIndex(setOut, shot)];
  const turn = turnDeg(angleOnCircle(circle, nearest), angleOnCircle(circle, shot));
  return {
    shot,
    nearest,
    ...offsetsFrom(circle, shot),
    around: (isSteep || circle.normal.z > 0 ? -1 : 1) * turn * DEGREE * circle.radius,
    distance: distance(shot, nearest),
  };
}
