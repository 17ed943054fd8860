import type { Fit } from '../fitting/fit';
import { LIMITS } from '../fitting/limits';
import { dot, subtract } from '../math/vector';

const MOST_RADIUS_RATIO = 4;
/** Sideways, as a share of the difference in height. */
const MOST_LEAN = 0.1;

interface Fitted {
  readonly fit: Fit;
}

function areAlike(first: Fit, second: Fit, isStack: boolean): boolean {
  const [a, b] = [first.withoutSuspects ?? first, second.withoutSuspects ?? second];
  const radius = Math.min(a.radius, b.radius);
  if (Math.max(a.radius, b.radius) >= MOST_RADIUS_RATIO * radius) return false;
  if (!isStack) return Math.abs(dot(first.normal, second.normal)) > Math.SQRT1_2;
  const { x, y, z } = subtract(a.center, b.center);
  return Math.hypot(x, y) < MOST_LEAN * Math.max(radius, Math.abs(z));
}

const isProven = ({ fit }: Fitted): boolean =>
  fit.used.length - fit.suspects.length >= LIMITS.leastTestable &&
  !fit.warnings.includes('wideScatter') &&
  !fit.warnings.includes('shortArc');

/**
 * The rings that make the object, so that stations under a ring name of their own set no lean and no axis.
 * Any three stations lie on a circle, so a ring in doubt must be like some other, wherever rings are alike at all.
 */
export function soundAmong<Ring extends Fitted>(circles: readonly Ring[], isStack: boolean): Ring[] {
  const hasItsLike = ({ fit }: Fitted): boolean =>
    circles.some((other) => other.fit !== fit && areAlike(fit, other.fit, isStack));
  const kept = circles.filter((result) => isProven(result) || hasItsLike(result));
  const rings = kept.length === circles.length || kept.some(hasItsLike) ? kept : [...circles];
  return isStack ? rings.sort((a, b) => a.fit.center.z - b.fit.center.z) : rings;
}
