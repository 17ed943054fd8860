import { add, along, DEGREE, scale, type Vec } from './vector';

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
