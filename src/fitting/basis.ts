import { planeBasis, type Frame } from '../math/circle';
import { DEGREE, dot, scale, UP, type Vec } from '../math/vector';

/** So near to horizontal that whether it points up or down is survey noise. */
export const isNearlyHorizontal = (normal: Vec): boolean => Math.abs(normal.z) < 0.16;
// Off the grid axes, so that rings which face X or Y are far from the bearing at which the rule flips.
const DEFAULT_SIDE: Vec = { x: Math.sin(7 * DEGREE), y: Math.cos(7 * DEGREE), z: 0 };

/** A ring faces its stored side while their cosine is above this. */
export const KEEPS_SIDE = 0.8;

/** Chooses the normal's sign: a stored side while the ring still faces it, else up or, on edge, the default side. */
export function orient(normal: Vec, side: Vec | null): Frame & { readonly isOnEdge: boolean } {
  const keepsSide = side !== null && Math.abs(dot(normal, side)) > KEEPS_SIDE && Math.abs(normal.z) < 0.95;
  const isOnEdge = keepsSide || isNearlyHorizontal(normal);
  const wanted = keepsSide ? side : isOnEdge ? DEFAULT_SIDE : UP;
  const facing = dot(normal, wanted) < 0 ? scale(normal, -1) : normal;
  // Not spread: V8 would give each result a shape of its own, and keep compiling the fit anew.
  const { u, v } = planeBasis(facing, isOnEdge);
  return { normal: facing, u, v, isOnEdge };
}
