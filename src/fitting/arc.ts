import type { Placement } from './fit-circle';
import { scratch } from '../math/scratch';
import { DEGREE } from '../math/vector';

type Arc = { readonly arcDeg: number; readonly fromDeg: number };

/** None is then wider than a degree. */
const MOST_BINS = 460;
const binEdges = scratch((count) => ({ first: new Float64Array(count), last: new Float64Array(count) }));

/** A place from 0 to 4 on the square |x| + |y| = 1 rises with the angle, and costs no arc tangent. */
function angleAt(place: number): number {
  const x = Math.abs(place - 2) - 1;
  const half = Math.atan2(1 - Math.abs(x), x) / DEGREE;
  return place <= 2 ? half : 360 - half;
}

/** A full turn less the widest gap between the chosen points, and where it starts. Bins keep the sorting linear. */
export function arcCovered({ cos, sin }: Pick<Placement, 'cos' | 'sin'>, indexes: readonly number[]): Arc {
  // Narrower than the mean gap, so that the widest lies between bins.
  const bins = Math.min(MOST_BINS, 2 * indexes.length);
  const { first, last } = binEdges(MOST_BINS + 1);
  first.fill(Infinity, 0, bins + 1);
  last.fill(-Infinity, 0, bins + 1);
  let highest = 0;
  for (let k = 0, count = indexes.length; k < count; k++) {
    const c = cos[indexes[k]];
    const s = sin[indexes[k]];
    const x = c / ((c < 0 ? -c : c) + (s < 0 ? -s : s) || 1);
    const place = s < 0 ? 3 + x : 1 - x;
    const bin = ((place * bins) / 4) | 0;
    if (place < first[bin]) first[bin] = place;
    if (place > last[bin]) last[bin] = place;
    if (place > highest) highest = place;
  }
  let previous = angleAt(highest) - 360;
  let arc = { arcDeg: 360, fromDeg: 0 };
  for (let bin = 0; bin <= bins; bin++) {
    if (first[bin] === Infinity) continue;
    const fromDeg = angleAt(first[bin]);
    if (360 + previous - fromDeg < arc.arcDeg) arc = { arcDeg: 360 + previous - fromDeg, fromDeg };
    previous = angleAt(last[bin]);
  }
  return arc;
}
