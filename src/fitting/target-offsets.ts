import type { Circle } from '../math/circle';
import { cloudOf, type Cloud } from '../math/cloud';
import { placeAround } from './fit-circle';
import type { FitOptions, Shot } from './ring-fit';

export function hasOffsets(shots: readonly Shot[], options: FitOptions): boolean {
  for (let i = 0, count = shots.length; i < count; i++) {
    if (shots[i].radialOffset || shots[i].normalOffset) return true;
  }
  return options.radialOffset !== 0 || options.normalOffset !== 0;
}

/** Moves each shot from the target to the surface, in the directions that `circle` gives. */
export function ontoSurface(shots: readonly Shot[], circle: Circle, options: FitOptions): Cloud {
  const cloud = cloudOf(shots);
  const { cos, sin } = placeAround(cloud, circle);
  const { u, v, normal } = circle;
  for (let i = 0; i < cloud.count; i++) {
    const outward = shots[i].radialOffset ?? options.radialOffset;
    const lift = shots[i].normalOffset ?? options.normalOffset;
    const alongU = outward * cos[i];
    const alongV = outward * sin[i];
    cloud.x[i] += alongU * u.x + alongV * v.x + lift * normal.x;
    cloud.y[i] += alongU * u.y + alongV * v.y + lift * normal.y;
    cloud.z[i] += alongU * u.z + alongV * v.z + lift * normal.z;
  }
  return cloud;
}

/** An offset inwards by more than the radius would carry a shot through the centre. */
export const reachesPastAxis = (shots: readonly Shot[], radius: number, options: FitOptions): boolean =>
  shots.some((shot) => shot.included && (shot.radialOffset ?? options.radialOffset) <= -radius);
