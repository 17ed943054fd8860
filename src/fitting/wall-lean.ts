import { innerProduct } from '../math/linear-solve';
import { halfWidth95 } from '../math/mixture';
import { along, dot, EAST, NORTH, scale, type Vec } from '../math/vector';
import { evidenceOf, type Fitted } from './answer';
import type { WallLean } from './fit';
import { bellsOf } from './intervals';
import { LIMITS } from './limits';
import { LEAN_U, LEAN_V, type Setting } from './model';
import { ordinaryNoise } from './shape-checks';
import { WALL } from './shapes/circle';
import { weigh } from './weigh';

/** The same weighing with the lean as an unknown. Null unless the shots fix it better than a usual lean. */
export function wallLeanOf(fitted: Fitted, setting: Setting): WallLean | null {
  const { u, v, planeSquares } = fitted.fit;
  if (fitted.model !== WALL || LIMITS.lean.size * Math.sqrt(planeSquares) < ordinaryNoise(setting))
    return null;
  const evidence = evidenceOf(fitted, setting);
  const unknowns = [LEAN_U, LEAN_V, ...evidence.unknowns];
  const dof = fitted.spotCount - unknowns.length;
  const weighing =
    dof > 0 && weigh({ ...evidence, unknowns, dof, departures: { ...evidence.departures, lean: [] } });
  if (!weighing) return null;
  const { shift } = weighing.surest;
  const rateAlong95 = (direction: Vec): number => {
    const slopes = [dot(u, direction), dot(v, direction), ...evidence.unknowns.map(() => 0)];
    return halfWidth95(bellsOf(weighing.explanations, slopes, -innerProduct(slopes, shift)));
  };
  const isShown = Math.max(rateAlong95(EAST), rateAlong95(NORTH)) < LIMITS.lean.size;
  return isShown ? { rate: along(scale(u, shift[0]), v, shift[1]), rateAlong95 } : null;
}
