/** Right-handed: x east, y north, z up. */
export interface Vec {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export const EAST: Vec = { x: 1, y: 0, z: 0 };
export const NORTH: Vec = { x: 0, y: 1, z: 0 };
export const UP: Vec = { x: 0, y: 0, z: 1 };
export const DEGREE = Math.PI / 180;

export const add = (a: Vec, b: Vec): Vec => ({ x: a.x + b.x, y: a.y + b.y, z: a.z + b.z });
export const subtract = (a: Vec, b: Vec): Vec => ({ x: a.x - b.x, y: a.y - b.y, z: a.z - b.z });
export const scale = (a: Vec, factor: number): Vec => ({ x: a.x * factor, y: a.y * factor, z: a.z * factor });
export const dot = (a: Vec, b: Vec): number => a.x * b.x + a.y * b.y + a.z * b.z;
export const length = (a: Vec): number => Math.sqrt(dot(a, a));
export const normalize = (a: Vec): Vec => scale(a, 1 / length(a));
export const along = (from: Vec, direction: Vec, amount: number): Vec => ({
  x: from.x + direction.x * amount,
  y: from.y + direction.y * amount,
  z: from.z + direction.z * amount,
});

export function distance(a: Vec, b: Vec): number {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  const dz = a.z - b.z;
  return Math.sqrt(dx * dx + dy * dy + dz * dz);
}

/** The part of `a` at right angles to a unit axis. */
export const sideways = (a: Vec, axis: Vec): Vec => along(a, axis, -dot(a, axis));

export const cross = (a: Vec, b: Vec): Vec => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

/** The axis or its reverse, whichever goes with `way`. */
export const pointing = (axis: Vec, way: Vec): Vec => (dot(axis, way) < 0 ? scale(axis, -1) : axis);

export type PlanPoint = Omit<Vec, 'z'>;

export const planLength = ({ x, y }: PlanPoint): number => Math.hypot(x, y);
export const planDistance = (a: PlanPoint, b: PlanPoint): number => Math.hypot(b.x - a.x, b.y - a.y);

/** Degrees clockwise from north, from 0 up to 360. */
export const bearingOf = (a: PlanPoint): number => (Math.atan2(a.x, a.y) / DEGREE + 360) % 360;

/** From 0 up to 360. */
export const clockwiseDeg = (from: number, to: number): number => (((to - from) % 360) + 360) % 360;

/** From -180 up to 180. */
export const turnDeg = (from: number, to: number): number => clockwiseDeg(from - 180, to) - 180;
