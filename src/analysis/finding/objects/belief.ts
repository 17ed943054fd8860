import { sortedBy } from '../../../math/lists';
import { lazy } from '../../../math/memoize';
import type { Steps } from '../../../math/steps';
import { isTight, showsItsCurve } from '../circles/proof';
import { sizeOf, type Rings } from '../circles/trace';
import { LIMITS } from '../limits';
import { isCalledControl } from '../names/namings';
import type { Site } from '../site';
import { familiesOf, isPileSized, pilesAmong, radiusOf } from './piles';

/** Among many points, two handfuls can stand one over the other by chance. */
const isFirm = (site: Site, rings: Rings): boolean =>
  rings.length > 1 &&
  (rings.length > 2 ||
    rings.some(({ isProven, name }) => isProven || name !== null) ||
    sizeOf(rings) >= site.count / 4);

/** Leaves out the circles that a few stations or stray shots make: those that nothing else is like. */
export function* believed(site: Site, objects: readonly Rings[]): Steps<Rings[]> {
  const bySize = sortedBy(objects, radiusOf);
  const piles = pilesAmong(site, bySize);
  yield;
  const families = lazy(() => familiesOf(bySize));
  const holdMost = sizeOf(objects.flat()) > site.count / 2;
  const isAnyProven = objects.some((rings) => isFirm(site, rings) || rings[0].isProven);
  return bySize.filter((rings, i) => {
    if (isFirm(site, rings)) return true;
    const { outline, isProven, name } = rings[0];
    if (piles?.has(rings) && !isCalledControl(name)) return true;
    const hasItsLike = families()[i].count > 1;
    const isCommon = families()[i].weight >= 2 * LIMITS.familyProof;
    const isOutsize = outline.radius >= LIMITS.radiusRatio * radiusOf(bySize[Math.max(0, i - 1)]);
    if (!showsItsCurve(outline)) return name !== null && (isProven || isCommon);
    if (isProven) return true;
    if (isCalledControl(name) || (piles && isPileSized(site, rings[0]))) return false;
    if (name !== null) return hasItsLike || (isTight(outline) && !isOutsize);
    return isAnyProven ? isCommon && isTight(outline) : holdMost && (isTight(outline) || isCommon);
  });
}
