/** East, north and up, in metres. */
export interface Vec {
  x: number;
  y: number;
  z: number;
}

/** Right-handed axes. Angles about `axis` run from `across` towards `beside`. */
export interface Frame {
  origin: Vec;
  axis: Vec;
  across: Vec;
  beside: Vec;
}

export const UP: Vec = { x: 0, y: 0, z: 1 };
export const DEGREE = Math.PI / 180;
export const ARC_SECOND = DEGREE / 3600;
export const TURN = 2 * Math.PI;

export const minus = (a: Vec, b: Vec): Vec => ({ x: a.x - b.x, y: a.y - b.y, z: a.z - b.z });
export const scaled = (a: Vec, factor: number): Vec => ({
  x: a.x * factor,
  y: a.y * factor,
  z: a.z * factor,
});
export const dot = (a: Vec, b: Vec): number => a.x * b.x + a.y * b.y + a.z * b.z;
export const unit = (a: Vec): Vec => scaled(a, 1 / Math.sqrt(dot(a, a)));
export const distance = (a: Vec, b: Vec): number => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
export const planDistance = (a: Vec, b: Vec): number => Math.hypot(a.x - b.x, a.y - b.y);

export const moved = (from: Vec, direction: Vec, by = 1): Vec => ({
  x: from.x + direction.x * by,
  y: from.y + direction.y * by,
  z: from.z + direction.z * by,
});

const cross = (a: Vec, b: Vec): Vec => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

/** A heading runs anticlockwise from east, so that it is also the angle round a standing wall. */
export const headingTo = (from: Vec, to: Vec): number => Math.atan2(to.y - from.y, to.x - from.x);
export const elevationTo = (from: Vec, to: Vec): number => Math.atan2(to.z - from.z, planDistance(from, to));

export const pointing = (heading: number, elevation = 0): Vec => ({
  x: Math.cos(heading) * Math.cos(elevation),
  y: Math.sin(heading) * Math.cos(elevation),
  z: Math.sin(elevation),
});

export const centroid = (points: Vec[]): Vec =>
  points.reduce((mean, point) => moved(mean, minus(point, points[0]), 1 / points.length), points[0]);

/** About a steep axis, angle 0 is east. About any other it is level, and 90° is the crown. */
export function frameAbout(origin: Vec, axis: Vec): Frame {
  const across = unit(cross(Math.abs(axis.z) > 0.9 ? { x: 0, y: 1, z: 0 } : UP, axis));
  return { origin, axis, across, beside: cross(axis, across) };
}
