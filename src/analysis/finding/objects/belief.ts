import type { Steps } from '../../../math/steps';
import { distance } from '../../../math/vector';
import { evidenceOf, isTight, sizeOf, type Rings, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import { sampleOf, sortedBy } from '../points/lists';
import { pointAt, type Site } from '../points/site';
import { familiesOf, isPileSized, pilesAmong, radiusOf } from './piles';

const CONTROL = /^(st|sta|stn|station|cp|ctrl|control|bs|bm|tbm)[\W_]*$/i;

export const isCalledControl = (name: string | null): boolean => name !== null && CONTROL.test(name);

/** The stations along a curved tunnel lie on a circle. */
function standsInOthers(site: Site, { members }: Trace, smaller: readonly Trace[]): boolean {
  const sample = sampleOf(members, 12).map((i) => pointAt(site, i));
  const inside = sample.filter((point) =>
    smaller.some(({ outline }) => distance(point, outline.center) < 2 * outline.radius),
  );
  return 2 * inside.length > sample.length;
}

/** Among many points, two handfuls can stand one over the other by chance. */
const isFirm = (site: Site, rings: Rings): boolean =>
  rings.length > 1 &&
  (rings.length > 2 ||
    rings.some(({ isProven, name }) => isProven || name !== null) ||
    rings.every(({ outline }) => evidenceOf(outline) > LIMITS.proof / 2) ||
    sizeOf(rings) >= site.count / 4);

/** Leaves out the circles that a few stations or stray shots make: those that nothing else is like. */
export function* believed(site: Site, objects: readonly Rings[]): Steps<Rings[]> {
  const piles = pilesAmong(site, objects);
  yield;
  const bySize = sortedBy(objects, radiusOf);
  const families = familiesOf(bySize);
  const isAnyProven = objects.some((rings) => isFirm(site, rings) || rings[0].isProven);
  return bySize.filter((rings, i) => {
    if (isFirm(site, rings)) return true;
    const { outline, isProven, name } = rings[0];
    const hasItsLike = families[i].count > 1;
    const isCommon = families[i].weight >= 2 * LIMITS.familyProof;
    const isOutsize = outline.radius >= LIMITS.radiusRatio * radiusOf(bySize[Math.max(0, i - 1)]);
    if (outline.arcDeg < LIMITS.leastLoneArcDeg) return name !== null && (isProven || isCommon);
    if (isProven) return !isOutsize || !standsInOthers(site, rings[0], bySize.slice(0, i).flat());
    if (isCalledControl(name)) return false;
    if (piles && isPileSized(site, rings[0])) return piles.has(rings);
    if (name !== null) return hasItsLike || (isTight(outline) && !isOutsize);
    return isAnyProven
      ? hasItsLike && evidenceOf(outline) > LIMITS.proof + 1
      : sizeOf(objects.flat()) > site.count / 2 && (isTight(outline) || isCommon);
  });
}
