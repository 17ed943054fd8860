import type { Cloud } from './cloud';
import type { Vec } from './vector';

/** In plan it stands for a plumb wall of any height; in space, for a ring in its own plane. */
export interface Hoop {
  readonly view: 'plan' | 'space';
  readonly center: Vec;
  readonly normal: Vec;
  readonly radius: number;
}

export function distancesFrom(
  { x, y, z }: Cloud,
  indexes: readonly number[],
  hoop: Hoop,
  distances = new Float64Array(indexes.length),
): Float64Array {
  const { x: cx, y: cy, z: cz } = hoop.center;
  const { x: nx, y: ny, z: nz } = hoop.normal;
  const { radius } = hoop;
  const { sqrt } = Math;
  const isInPlan = hoop.view === 'plan';
  const count = indexes.length;
  for (let k = 0; k < count; k++) {
    const i = indexes[k];
    const dx = x[i] - cx;
    const dy = y[i] - cy;
    const dz = z[i] - cz;
    const along = dx * nx + dy * ny + dz * nz;
    const across = dx * dx + dy * dy + dz * dz - along * along;
    const radial = (across > 0 ? sqrt(across) : 0) - radius;
    distances[k] = isInPlan ? (radial < 0 ? -radial : radial) : sqrt(radial * radial + along * along);
  }
  return distances;
}
