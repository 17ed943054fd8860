import type { Placement } from './fit-circle';
import { DEGREE } from './vector';

/** A full turn less the widest gap between the chosen points. Sorting into degrees keeps it linear. */
export function arcCovered({ cos, sin }: Pick<Placement, 'cos' | 'sin'>, indexes: readonly number[]): number {
  const bins = Math.min(360, indexes.length + 1);
  const first = new Float64Array(bins + 1).fill(Infinity);
  const last = new Float64Array(bins + 1).fill(-Infinity);
  const { atan2 } = Math;
  for (let k = 0, count = indexes.length; k < count; k++) {
    const angle = atan2(sin[indexes[k]], cos[indexes[k]]) / DEGREE + 180;
    const bin = ((angle * bins) / 360) | 0;
    if (angle < first[bin]) first[bin] = angle;
    if (angle > last[bin]) last[bin] = angle;
  }
  let previous = Math.max(...last) - 360;
  let widestGap = 0;
  for (let bin = 0; bin <= bins; bin++) {
    if (first[bin] === Infinity) continue;
    widestGap = Math.max(widestGap, first[bin] - previous);
    previous = last[bin];
  }
  return 360 - widestGap;
}
