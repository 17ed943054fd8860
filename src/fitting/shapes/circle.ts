import { BATCH } from '../../math/steps';
import { UP } from '../../math/vector';
import type { PlaneKind } from '../fit';
import { fitCircle, placeAround } from '../fit-circle';
import { OUT_OF_ROUND, sumsRoundAxis } from '../form-sums';
import { LEAN_U, LEAN_V, RADIUS, SHIFT_U, SHIFT_V, TAPER, type Model } from '../model';
import { moveAboutAxis } from './axis';
import { threePointCircle, threePointCircleAlong } from './three-points';

const circleIn = (plane: PlaneKind): Model => ({
  shape: 'circle',
  plane,
  isRing: plane !== 'level',
  unknowns: [SHIFT_U, SHIFT_V, RADIUS],
  starts: plane === 'level' ? (cloud, kept) => threePointCircleAlong(cloud, UP, kept) : threePointCircle,
  place: placeAround,
  move: moveAboutAxis,
  *fit(cloud, _start, asked) {
    if (cloud.count > BATCH) yield;
    return fitCircle(cloud, {
      plane,
      method: asked?.method,
      heldRadius: asked?.heldRadius,
      side: asked?.side,
    });
  },
  formSums: sumsRoundAxis,
  departures: { taper: [TAPER], lean: [LEAN_U, LEAN_V], ...OUT_OF_ROUND },
});

/** A ring in its own plane; the same held vertical; and a plumb wall, which is seen in plan. */
export const RING = circleIn('free');
export const VERTICAL_RING = circleIn('vertical');
export const WALL = circleIn('level');
