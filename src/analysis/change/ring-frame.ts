import type { Fit } from '../../fitting/fit';
import { LIMITS } from '../../fitting/limits';
import { planeBasis, type Frame } from '../../math/circle';
import { memoize } from '../../math/memoize';
import { cross, DEGREE, length, scale, sideways, subtract, UP } from '../../math/vector';
import type { Plane } from './estimate';

/** A ring that lies nearly level is compared in plan, since its tilt may only be where the shots fell. */
export const frameOf = memoize(({ shape, normal, isOnEdge }: Fit): Frame => {
  const isInPlan = shape === 'sphere' || Math.abs(normal.z) > Math.cos(LIMITS.sameAxisDeg * DEGREE);
  return planeBasis(isInPlan ? UP : normal, isOnEdge);
});

/** It was shot along its axis, and so shows the axis's own direction. */
export const hasDepth = ({ shape, lean }: Fit): boolean =>
  lean !== null || shape === 'cylinder' || shape === 'cone';

/** Along the line of sight and across it, where the errors of a partial arc are largest and smallest. */
export function sightPlane(fit: Fit): Plane {
  const frame = frameOf(fit);
  const toShots = sideways(subtract(fit.centroid, fit.center), frame.normal);
  const u = length(toShots) > fit.resolution ? scale(toShots, 1 / length(toShots)) : frame.u;
  return { u, v: cross(frame.normal, u) };
}
