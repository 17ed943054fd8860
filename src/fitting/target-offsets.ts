import { cloudOf, type Cloud } from '../math/cloud';
import type { FitOptions, Shot } from './fit';
import type { Fitted } from './model';

/** Moves each shot from the target to the surface, square to it. Only a circle has an offset along its normal. */
export function ontoSurface(shots: readonly Shot[], fit: Fitted): Cloud {
  const { model, setting, u, v, normal, taper } = fit;
  const cloud = cloudOf(shots);
  const { cos, sin, outOfPlane } = model.place(cloud, fit);
  const slant = Math.hypot(1, taper);
  for (let i = 0; i < cloud.count; i++) {
    const outward = (shots[i].radialOffset ?? setting.radialOffset) / slant;
    const rise = model.shape === 'sphere' ? outOfPlane[i] : -taper;
    const lift = model.shape === 'circle' ? (shots[i].normalOffset ?? setting.normalOffset) : outward * rise;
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
