import { distance } from '../../math/vector';
import { LIMITS } from './limits';
import { ascendingOrder, sampleOf, sortedBy } from './order';
import { depthOf, type Outline } from './outline';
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
const weightOf = (rings: Rings): number =>
  rings.reduce((sum, { outline }) => sum + Math.min(2 * LIMITS.proof, Math.max(0, evidenceOf(outline))) + (isThin(outline) ? 3 : 1), 0);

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

/** The more points lie on nothing, the more circles of one size they make by chance. */
const strayCount = (site: Site, objects: readonly Rings[]): number =>
  objects.reduce((left, rings) => left - sizeOf(rings), site.count);

const weightNeeded = (strays: number, shareOfCircles = 0.5): number => FAMILY_PROOF.piles + (1 + 4 * (1 - shareOfCircles)) * Math.sqrt(strays);

/** The commonest radius of the piles; null where the small circles are too few or too unlike to be piles. */
export function pileRadiusOf(site: Site, objects: readonly Rings[]): number | null {
  const small = sortedBy(objects.filter((rings) => isPileSized(site, rings[0])), radiusOf);
  const families = familiesOf(small);
  const alike = small.filter((_, i) => families[i].count > 1);
  if (alike.length === 0) return null;
  const commonest = ascendingOrder(families.map(({ weight }) => -weight))[0];
  const areAll = sizeOf(alike.flat()) >= LIMITS.explained.named * site.count && strayCount(site, small) < LIMITS.provingSpots && small.every(isLevel) && families[commonest].count === small.length;
  return areAll || families[commonest].weight >= weightNeeded(strayCount(site, objects), families[commonest].count / small.length) ? radiusOf(small[commonest]) : null;
}

export const isAmong = ({ center, radius }: Outline, piles: readonly Trace[]): boolean =>
  piles.some(({ outline }) => outline.center !== center && isThin(outline) && outline.radius < LIMITS.radiusRatio * radius && distance(outline.center, center) < LIMITS.pileSpacing * radius);

/** The stations along a curved tunnel lie on a circle. */
function standsInOthers(site: Site, { members }: Trace, smaller: readonly Trace[]): boolean {
  const sample = sampleOf(members, 12).map((i) => pointAt(site, i));
  const inside = sample.filter((point) => smaller.some(({ outline }) => distance(point, outline.center) < 2 * outline.radius));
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
export function believed(site: Site, objects: readonly Rings[]): Rings[] {
  const bySize = sortedBy(objects, radiusOf);
  const families = familiesOf(bySize);
  const pileRadius = pileRadiusOf(site, objects);
  const traces = objects.flat();
  const strays = strayCount(site, objects);
  const isAnyProven = objects.some((rings) => isFirm(site, rings) || rings[0].isProven);
  return bySize.filter((rings, i) => {
    if (isFirm(site, rings)) return true;
    const { outline, isProven, name } = rings[0];
    const { count, level, weight } = families[i];
    const isCommon = weight >= FAMILY_PROOF.anySize;
    if (outline.arcDeg < LIMITS.leastLoneArcDeg) return name !== null && (isProven || isCommon);
    const isOutsize = outline.radius >= LIMITS.radiusRatio * radiusOf(bySize[Math.max(0, i - 1)]);
    if (isProven) return !isOutsize || !standsInOthers(site, rings[0], bySize.slice(0, i).flat());
    if (name !== null && isCalledControl(name)) return false;
    const isTight = evidenceOf(outline) >= LIMITS.proof - 1;
    if (pileRadius !== null && isPileSized(site, rings[0])) {
      const isSize = (play: number): boolean => Math.abs(outline.radius - pileRadius) < play * pileRadius;
      if (name !== null) return true;
      const hasFamily = count > 1 && weight >= weightNeeded(strays);
      if (strays <= Math.max(objects.length, LIMITS.provingSpots))
        return hasFamily || isSize(LIMITS.alike) || (isLevel(rings) && (isTight || count > 1) && isAmong(outline, traces));
      if (outline.spots > 3 || rings.length > 1) return hasFamily || isSize(SAME_SIZE);
      return isSize(SAME_SIZE) && (isLevel(rings) || (hasFamily && 2 * level < count)) && isAmong(outline, traces);
    }
    if (name === null) return isAnyProven ? count > 1 && evidenceOf(outline) > LIMITS.proof + 1 : isTight || isCommon;
    return count > 1 || (isTight && !isOutsize);
  });
}

