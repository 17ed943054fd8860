import { inOrder } from '../math/cloud';
import { allIndexes } from '../math/indexes';
import { invert, type Matrix } from '../math/linear-solve';
import { memoize } from '../math/memoize';
import { ascendingOrder } from '../math/order';
import { DEGREE } from '../math/vector';
import { arcCovered } from './arc';
import { placementScratch, type Placement } from './fit-circle';
import { LIMITS } from './limits';
import type { Fitted } from './model';
import { isSteep } from './shape-checks';

/** From outside, one set-up sees less than this of a wall. */
const HALF_TURN = 180;

/** How many shots come before the likeliest seam: a wide one, where a centre for each side leaves little over. */
// prettier-ignore
function seamAmong({ cos, sin, radial }: Placement, degrees: Float64Array, fit: Fitted): number {
  const { count, radialSquares, normalMatrix: [[CC, CS, C1], [, SS, S1]] } = fit;
  const dof = Math.min(fit.spotCount, LIMITS.showsForm) - fit.unknowns.length;
  let cc = 0, cs = 0, ss = 0, c1 = 0, s1 = 0, cr = 0, sr = 0, tried = degrees[0], seam = 0, heaviest = 0;
  for (let k = 1; k <= count - LIMITS.leastTestable; k++) {
    const c = cos[k - 1], s = sin[k - 1], r = radial[k - 1];
    cc += c * c; cs += c * s; ss += s * s; c1 += c; s1 += s; cr += c * r; sr += s * r;
    const gap = degrees[k] - tried;
    if (gap < LIMITS.sameAxisDeg) continue;
    tried = degrees[k];
    const solved = k >= LIMITS.leastTestable && invert([
      [CC, CS, C1, cc, cs, 0], [CS, SS, S1, cs, ss, 0], [C1, S1, count, c1, s1, 0],
      [cc, cs, c1, cc, cs, cr], [cs, ss, s1, cs, ss, sr], [0, 0, 0, cr, sr, radialSquares],
    ], 5);
    const weight = solved ? gap * Math.abs(radialSquares / solved[5][5]) ** (dof / 2) : 0;
    if (weight > heaviest) [seam, heaviest] = [k, weight];
  }
  return seam;
}

/** The model's sums. Where two set-ups may have shot a side each, two columns follow for the shift of each side. */
export const sumsBySide = memoize((fit: Fitted): Matrix => {
  const { model, cloud, count, spotCount } = fit;
  const placement = model.place(cloud, fit, placementScratch(count));
  const sums = model.formSums(placement, count);
  if (model.shape === 'sphere' || isSteep(fit) || spotCount < 2 * LIMITS.leastTestable) return sums;
  // Two set-ups see more than one does, and leave a gap of over two even spacings.
  const { arcDeg, fromDeg } = arcCovered(placement, allIndexes(count));
  if (arcDeg < HALF_TURN || arcDeg > 360 * (1 - 2 / Math.min(spotCount, LIMITS.showsForm))) return sums;
  const { cos, sin } = placement;
  const midGap = fromDeg - (360 - arcDeg) / 2;
  const degrees = cloud.x.map((_, i) => (Math.atan2(sin[i], cos[i]) / DEGREE - midGap + 720) % 360);
  const inTurn = model.place(inOrder(cloud, ascendingOrder(degrees)), fit, placement);
  const seam = seamAmong(inTurn, degrees.sort(), fit);
  const first = model.formSums(inTurn, seam).slice(0, 2);
  const second = first.map((row, i) => row.map((sum, j) => sums[i][j] - sum));
  // A longer side was shot from set-ups that agree, so it is the other that is out.
  const spans = [degrees[seam - 1] - degrees[0], degrees[count - 1] - degrees[seam]];
  const sides = [first, second].filter((_, k) => spans[k] < HALF_TURN).flat();
  const rows = sides.map((row, k) => row.concat(sides.map((_, j) => (j >> 1 === k >> 1 ? row[j % 2] : 0))));
  return sums.map((row, j) => row.concat(sides.map((side) => side[j]))).concat(rows);
});
