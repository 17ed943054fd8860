import { sampleIndexes } from '../../math/cloud';
import { distance } from '../../math/vector';
import { LIMITS } from './limits';
import { ascendingOrder, sortedBy } from './order';
import { depthOf } from './outline';
import { pointAt, type Site } from './site';
import { evidenceOf, isThin, sizeOf, type Trace } from './trace';

/** The rings of one object, from one end to the other. */
export type Rings = readonly Trace[];

/** The weight of circles of one size that are no accident. */
const FAMILY_PROOF = { piles: 9, anySize: 15 };
const SAME_SIZE = 0.05;
const CONTROL = /^(st|sta|stn|station|cp|ctrl|control|bs|bm|tbm)[\W\d_]*$/i;

export const isCalledControl = (name: string): boolean => CONTROL.test(name);

export function isPileSized({ metre }: Site, { plan }: Trace): boolean {
  const { least, most } = LIMITS.pileRadiusMetres;
  return plan !== null && plan.radius >= least * metre && plan.radius <= most * metre;
}

const radiusOf = (rings: Rings): number => rings[0].outline.radius;

/** What one circle adds to the evidence for others of its size. Three shots add a little by being level. */
const weightOf = ([{ outline }]: Rings): number =>
  Math.min(LIMITS.proof, Math.max(0, evidenceOf(outline))) + (isThin(outline) ? 3 : 1);

const isLevel = ([{ outline }]: Rings): boolean => depthOf(outline) < outline.radius / 2;

/** For objects by ascending radius, those of each one's size, itself included. */
function familiesOf(ascending: readonly Rings[]): { count: number; level: number; weight: number }[] {
  const radii = ascending.map(radiusOf);
  const levels = [0];
  const weights = [0];
  ascending.forEach((rings, i) => {
    levels.push(levels[i] + Number(isLevel(rings)));
    weights.push(weights[i] + weightOf(rings));
  });
  let from = 0;
  let to = 0;
  return radii.map((radius) => {
    while (to < radii.length && radii[to] <= radius * (1 + SAME_SIZE)) to++;
    while (radii[from] * (1 + SAME_SIZE) < radius) from++;
    return { count: to - from, level: levels[to] - levels[from], weight: weights[to] - weights[from] };
  });
}

/** The commonest radius of the piles; null where the small circles are too few or too unlike to be piles. */
export function pileRadiusOf(site: Site, objects: readonly Rings[]): number | null {
  const small = sortedBy(
    objects.filter((rings) => isPileSized(site, rings[0])),
    radiusOf,
  );
  const families = familiesOf(small);
  const commonest = ascendingOrder(families.map(({ weight }) => -weight))[0];
  if (small.length === 0 || families[commonest].count < 2) return null;
  const areAll =
    sizeOf(small.flat()) >= LIMITS.explained.unnamed * site.count &&
    small.every(([{ outline }]) => isThin(outline));
  return areAll || families[commonest].weight >= FAMILY_PROOF.piles ? radiusOf(small[commonest]) : null;
}

/** The stations along a curved tunnel lie on a circle. */
function standsInOthers(site: Site, { members }: Trace, smaller: readonly Trace[]): boolean {
  const sample = sampleIndexes(members.length, 12).map((k) => pointAt(site, members[k]));
  const inside = sample.filter((point) =>
    smaller.some(({ outline }) => distance(point, outline.center) < 2 * outline.radius),
  );
  return 2 * inside.length > sample.length;
}

/** Leaves out the circles that a few stations or stray shots make: those that nothing else is like. */
export function believed(site: Site, objects: readonly Rings[]): Rings[] {
  const bySize = sortedBy(objects, radiusOf);
  const families = familiesOf(bySize);
  const pileRadius = pileRadiusOf(site, objects);
  const isAnyProven = objects.some((rings) => rings.length > 1 || rings[0].isProven);
  return bySize.filter((rings, i) => {
    if (rings.length > 1) return true;
    const { outline, isProven, name } = rings[0];
    const { count, level, weight } = families[i];
    const isCommon = weight >= FAMILY_PROOF.anySize;
    if (outline.arcDeg < LIMITS.leastLoneArcDeg) return name !== null && (isProven || isCommon);
    const isOutsize = outline.radius >= LIMITS.radiusRatio * radiusOf(bySize[Math.max(0, i - 1)]);
    if (isProven) return !isOutsize || !standsInOthers(site, rings[0], bySize.slice(0, i).flat());
    if (name !== null && isCalledControl(name)) return false;
    const isTight = evidenceOf(outline) >= LIMITS.proof - 1;
    if (pileRadius !== null && isPileSized(site, rings[0])) {
      const isNearSize = Math.abs(outline.radius - pileRadius) < LIMITS.alike * pileRadius;
      const hasFamily = count > 1 && weight >= FAMILY_PROOF.piles;
      if (name !== null || isLevel(rings)) return name !== null || hasFamily || isTight || isNearSize;
      return hasFamily && (outline.spots > 3 || 2 * level < count);
    }
    if (name === null)
      return isAnyProven ? count > 1 && evidenceOf(outline) > LIMITS.proof + 1 : isTight || isCommon;
    return count > 1 || (isTight && !isOutsize);
  });
}
