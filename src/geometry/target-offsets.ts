import type { Circle } from './circle';
import { cloudOf, type Cloud } from './cloud';
import { placeAround } from './fit-circle';
import type { FitOptions, Shot } from './ring-fit';
import { along } from './vector';

export const hasOffsets = (shots: readonly Shot[], options: FitOptions): boolean =>
  options.radialOffset !== 0 ||
  options.normalOffset !== 0 ||
  shots.some((shot) => shot.radialOffset || shot.normalOffset);

/** Moves each shot from the target to the surface, in the directions that `circle` gives. */
export function ontoSurface(shots: readonly Shot[], circle: Circle, options: FitOptions): Cloud {
  const { cos, sin } = placeAround(cloudOf(shots), circle);
  return cloudOf(
    shots.map((shot, i) => {
      const outward = shot.radialOffset ?? options.radialOffset;
      const onWall = along(along(shot, circle.u, outward * cos[i]), circle.v, outward * sin[i]);
      return along(onWall, circle.normal, shot.normalOffset ?? options.normalOffset);
    }),
  );
}
