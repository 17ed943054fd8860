import { minBy } from '../math/lists';
import { dot, length, sideways, subtract, type Vec } from '../math/vector';
import { changePoints } from '../project/edit-points';
import type { Project } from '../project/project';
import { evaluate } from './evaluate';
import { fittedOnly, type FittedRing } from './evaluation';

function distanceTo({ fit: { center, normal, radius, extent } }: FittedRing, point: Vec): number {
  const reach = subtract(point, center);
  const along = dot(reach, normal);
  return Math.hypot(
    length(sideways(reach, normal)) - radius,
    Math.max(0, extent.from - along, along - extent.to),
  );
}

/** Keeps shots in the fit for good. One that lay on no object joins the ring nearest to it. */
export function putBack(project: Project, ids: readonly number[]): Project {
  const { objects, loose } = evaluate(project);
  const rings = fittedOnly(objects.flatMap((object) => object.rings));
  return loose
    .filter(({ id }) => rings.length > 0 && ids.includes(id))
    .reduce(
      (edited, point) => {
        const nearest = minBy(rings, (each) => distanceTo(each, point));
        return changePoints(edited, [point.id], { ring: nearest.ring.id, pinned: true });
      },
      changePoints(project, ids, { kept: true }),
    );
}
