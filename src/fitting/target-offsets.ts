import { cloudOf, type Cloud } from '../math/cloud';
import type { Fitted } from './answer';
import type { FitOptions, Shot } from './fit';

export function hasOffsets(shots: readonly Shot[], options: FitOptions): boolean {
  for (let i = 0, count = shots.length; i < count; i++) {
    if (shots[i].radialOffset || shots[i].normalOffset) return true;
  }
  return options.radialOffset !== 0 || options.normalOffset !== 0;
}

/** Moves each shot from the target to the surface, square to it. Only a circle has an offset along its normal. */
export function ontoSurface(shots: readonly Shot[], { model, fit }: Fitted, options: FitOptions): Cloud {
  const cloud = cloudOf(shots);
  const { cos, sin, outOfPlane } = model.place(cloud, fit);
  const { u, v, normal, taper } = fit;
  const slant = Math.hypot(1, taper);
  for (let i = 0; i < cloud.count; i++) {
    const outward = (shots[i].radialOffset ?? options.radialOffset) / slant;
    const lift =
      model.shape === 'circle'
        ? (shots[i].normalOffset ?? options.normalOffset)
        : outward * (model.shape === 'sphere' ? outOfPlane[i] : -taper);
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
