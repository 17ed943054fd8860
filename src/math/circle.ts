import { add, along, DEGREE, dot, scale, subtract, type Vec } from './vector';

/** A circle in space. Angles start at `u` and run towards `v` = normal × u. */
export interface Circle {
  readonly center: Vec;
  readonly radius: number;
  readonly normal: Vec;
  readonly u: Vec;
  readonly v: Vec;
}

export function pointOnCircle({ center, radius, u, v }: Circle, angleDeg: number): Vec {
  const angle = angleDeg * DEGREE;
  return along(center, add(scale(u, Math.cos(angle)), scale(v, Math.sin(angle))), radius);
}

export function angleOnCircle({ center, u, v }: Circle, point: Vec): number {
  const reach = subtract(point, center);
  return Math.atan2(dot(reach, v), dot(reach, u)) / DEGREE;
}
