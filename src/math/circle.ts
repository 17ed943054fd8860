import {
  add,
  along,
  cross,
  DEGREE,
  dot,
  EAST,
  length,
  normalize,
  NORTH,
  scale,
  sideways,
  subtract,
  UP,
  type Vec,
} from './vector';

/** Angles start at `u` and run towards `v` = normal × u. */
export interface Frame {
  readonly normal: Vec;
  readonly u: Vec;
  readonly v: Vec;
}

/** Angles start from +X projected on the plane, or from the crown of a ring on edge. */
export function planeBasis(normal: Vec, isOnEdge = false): Frame {
  const start = sideways(isOnEdge ? UP : EAST, normal);
  const u = normalize(length(start) < 1e-9 ? sideways(NORTH, normal) : start);
  return { normal, u, v: cross(normal, u) };
}

export interface Circle extends Frame {
  readonly center: Vec;
  readonly radius: number;
}

export function pointOnCircle({ center, radius, u, v }: Circle, angleDeg: number): Vec {
  const angle = angleDeg * DEGREE;
  return along(center, add(scale(u, Math.cos(angle)), scale(v, Math.sin(angle))), radius);
}

export function angleOnCircle({ center, u, v }: Circle, point: Vec): number {
  const reach = subtract(point, center);
  return Math.atan2(dot(reach, v), dot(reach, u)) / DEGREE;
}
