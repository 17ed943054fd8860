import { allIndexes, cloudOf, sampleIndexes } from '../../math/cloud';
import type { Findable, Search } from './found';
import { LIMITS } from './limits';
import { outlineOf } from './outline';

const SAMPLE = 60;

/** Whether every included point lies so close to the ring of a small sample that there can be no other. */
export function isPlainlyOneRing(points: readonly Findable[], { metre }: Search): boolean {
  const sample = sampleIndexes(points.length, SAMPLE)
    .map((i) => points[i])
    .filter(({ included }) => included);
  const ring = outlineOf(cloudOf(sample), allIndexes(sample.length), 'space');
  // Three piles far apart are three spots on one circle.
  if (!ring || 2 * ring.spots <= sample.length) return false;
  const reach = Math.min(LIMITS.sameRing * ring.radius, LIMITS.sameRingMetres * metre) / 2;
  const least = (ring.radius - reach) ** 2;
  const most = (ring.radius + reach) ** 2;
  const { x: cx, y: cy, z: cz } = ring.center;
  const { x: nx, y: ny, z: nz } = ring.normal;
  for (let i = 0, count = points.length; i < count; i++) {
    const point = points[i];
    const dx = point.x - cx;
    const dy = point.y - cy;
    const dz = point.z - cz;
    const along = dx * nx + dy * ny + dz * nz;
    const square = dx * dx + dy * dy + dz * dz;
    if ((along > reach || along < -reach || square < least || square > most) && point.included) return false;
  }
  return true;
}
