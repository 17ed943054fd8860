import type { Frame } from '../math/circle';
import { tQuantile } from '../math/student';
import { DEGREE } from '../math/vector';
import { planeSigma } from './fit-circle';
import { LIMITS } from './limits';
import { isRing, ordinaryNoise, type Fitted } from './model';

const sizeOf = ({ radius, spread }: Fitted) => Math.min(radius, Math.sqrt(spread.major + spread.minor));

export const isSteep = ({ normal }: Frame): boolean =>
  Math.abs(normal.z) < Math.cos(LIMITS.steepDeg * DEGREE);

/** Thin, and bent by no more than its scatter or its rounding could explain. */
export function isLine({ model, spread, cofactors, count, scatter, resolution }: Fitted): boolean {
  const thinness = Math.sqrt(spread.minor / spread.major);
  if (model.shape !== 'circle' || thinness >= LIMITS.line.thin) return false;
  const bend = Math.sqrt(spread.minor);
  if (!cofactors || spread.minor < 1e-12 * spread.major || bend < LIMITS.clearly * resolution) return true;
  if (count === 3) return thinness < LIMITS.line.veryThin;
  // A few points can show little scatter by luck, so a very thin set must clear Student's bar as well.
  const lucky = thinness < LIMITS.line.veryThin ? 2 * tQuantile(LIMITS.luck, count - 3) : 0;
  return bend < Math.max(LIMITS.clearly, lucky) * scatter;
}

/** What the instrument alone may show in so few shots is excused, except on a heap of its own size. */
function exceeds(fit: Fitted, scatter: number, size: number, most: Record<'across' | 'along', number>) {
  const noise = ordinaryNoise(fit.setting);
  const dof = Math.max(1, fit.count - fit.model.unknowns.length);
  const excused = sizeOf(fit) > LIMITS.clearly * noise ? noise * (1 + Math.sqrt(2 / dof)) : 0;
  const wander = isRing(fit.model) ? planeSigma(fit) : 0;
  return scatter > Math.max(excused, most.across * size) || wander > Math.max(excused, most.along * size);
}

/** The scatter is a fair share of the object's size: a cloud, another shape or several rings. */
export const isShapeless = (fit: Fitted, timesOver = 1): boolean =>
  exceeds(fit, fit.scatter, timesOver * sizeOf(fit), LIMITS.shapeless);

/** More than a built ring shows, yet no point stands out: bad shots hiding each other, or two rings close together. */
export const hasWideScatter = (fit: Fitted, scatter = fit.scatter): boolean =>
  exceeds(fit, scatter, fit.radius, LIMITS.wideScatter);

export const hasShape = (fit: Fitted): boolean => !isLine(fit) && !isShapeless(fit);
export const isTight = (fit: Fitted): boolean => hasShape(fit) && !hasWideScatter(fit);
