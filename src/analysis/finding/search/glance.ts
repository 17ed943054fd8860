import { threePointCircle } from '../../../fitting/three-points';
import { cloudOf } from '../../../math/cloud';
import { allIndexes } from '../../../math/indexes';
import type { Hoop } from '../../../math/hoop';
import { sampleOf } from '../../../math/lists';
import { nearTo, outlineOf } from '../circles/outline';
import type { Findable, Search } from '../found';
import { LIMITS } from '../limits';

const SAMPLE = 48;

export interface Glance {
  readonly on: readonly Findable[];
  readonly off: readonly Findable[];
}

/**
 * Where nearly all of many points lie closely on one ring: a sample of that ring, and the included points
 * that are off it. Any other ring is among these. A crowd near it that makes no ring is its own bad shots.
 * Null also where the file has a ring column, which is always obeyed.
 */
export function glanceAt(points: readonly Findable[], search: Search): Glance | null {
  if (points.length < 2 * SAMPLE) return null;
  const sample = sampleOf(points, SAMPLE).filter(({ included }) => included);
  if (sample.length < SAMPLE / 2) return null;
  const [start] = threePointCircle(cloudOf(sampleOf(sample, SAMPLE / 2)), SAMPLE / 4);
  if (!start) return null;
  const hoop: Hoop = { ...start, view: 'space' };
  const on = nearTo(cloudOf(sample), allIndexes(sample.length), hoop, LIMITS.sameRing * hoop.radius);
  const ring = outlineOf({ points: sample }, on, 'space');
  // Three piles far apart are three spots on one circle.
  if (!ring || 2 * ring.spots <= sample.length) return null;
  const reach = Math.min(LIMITS.sameRing * ring.radius, LIMITS.sameRingMetres * search.metre) / 2;
  const least = (ring.radius - reach) ** 2;
  const most = (ring.radius + reach) ** 2;
  const { x: cx, y: cy, z: cz } = ring.center;
  const { x: nx, y: ny, z: nz } = ring.normal;
  const nearby = (LIMITS.nearWall * ring.radius) ** 2;
  const [near, far]: Findable[][] = [[], []];
  for (let i = 0, count = points.length; i < count; i++) {
    const point = points[i];
    if (point.ringColumn) return null;
    const dx = point.x - cx;
    const dy = point.y - cy;
    const dz = point.z - cz;
    const along = dx * nx + dy * ny + dz * nz;
    const square = dx * dx + dy * dy + dz * dz;
    if ((along > reach || along < -reach || square < least || square > most) && point.included)
      (along * along + (Math.sqrt(square) - ring.radius) ** 2 < nearby ? near : far).push(point);
  }
  if (4 * (near.length + far.length) >= points.length) return null;
  const areBadShots = near.length >= 2 * SAMPLE && !glanceAt(near, search);
  return { on: on.map((i) => sample[i]), off: areBadShots ? far : [...near, ...far] };
}
