import { maxBy, sortedBy, sumBy } from '../../../math/lists';
import { distance } from '../../../math/vector';
import { depthOf, isThin, type Outline } from '../circles/outline';
import { evidenceOf, isTight } from '../circles/proof';
import { sizeOf, type Rings, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import type { Site } from '../site';

/** The objects of about one radius. */
interface Family {
  readonly radius: number;
  readonly count: number;
  /** How many of them were shot at one level. */
  readonly level: number;
  /** The evidence that they are no accident. */
  readonly weight: number;
}

/** What a ring adds to its family's weight: for being there, for being level, and at most for being round. */
const WEIGHT = { any: 1, level: 3, round: 10 };
/** Shots round a pile that are meant to be level lie within this share of its radius in height. */
const LEVEL = 0.7;

export function isPileSized({ metre }: Site, { plan }: Trace): boolean {
  const { least, most } = LIMITS.pileRadiusMetres;
  return plan !== null && plan.radius >= least * metre && plan.radius <= most * metre;
}

const footOf = (rings: Rings): Outline => rings[0].plan ?? rings[0].outline;
export const radiusOf = (rings: Rings): number => footOf(rings).radius;
const isLevel = (rings: Rings): boolean => depthOf(footOf(rings)) < LEVEL * radiusOf(rings);

/** Strays seldom lie level, and on every side of their circle. */
const isShotAllRound = (foot: Outline): boolean => isThin(foot) && foot.arcDeg > 180;

const weightOf = ({ outline }: Trace): number =>
  Math.min(WEIGHT.round, Math.max(0, evidenceOf(outline))) + (isThin(outline) ? WEIGHT.level : WEIGHT.any);

/** For objects by ascending radius, the family of each, itself included. */
export function familiesOf(ascending: readonly Rings[]): Family[] {
  const radii = ascending.map(radiusOf);
  // Running totals, so that a family's sums are two look-ups.
  const levels = new Int32Array(radii.length + 1);
  const weights = new Float64Array(radii.length + 1);
  ascending.forEach((rings, i) => {
    levels[i + 1] = levels[i] + (isLevel(rings) ? 1 : 0);
    weights[i + 1] = weights[i] + sumBy(rings, weightOf);
  });
  let from = 0;
  let to = 0;
  return radii.map((radius) => {
    while (to < radii.length && radii[to] <= radius * (1 + LIMITS.sameSize)) to++;
    while (radii[from] * (1 + LIMITS.sameSize) < radius) from++;
    return {
      radius,
      count: to - from,
      level: levels[to] - levels[from],
      weight: weights[to] - weights[from],
    };
  });
}

const strayCount = (site: Site, objects: readonly Rings[]): number => site.count - sizeOf(objects.flat());

/** The more points lie on nothing, and the more circles are of other sizes, the larger a family that chance makes. */
const isNoAccident = ({ count, weight }: Family, strays: number, circles: number): boolean =>
  count > 1 && weight >= LIMITS.familyProof + (5 - (4 * count) / circles) * Math.sqrt(strays);

function commonestRadius(
  site: Site,
  small: readonly Rings[],
  families: readonly Family[],
  strays: number,
): number | null {
  if (small.length < 2) return null;
  const commonest = maxBy(families, ({ weight }) => weight);
  const areAllThereIs =
    (commonest.count === small.length || (small.length > 2 && small.map(footOf).every(isShotAllRound))) &&
    strayCount(site, small) < LIMITS.provingSpots &&
    small.every(isLevel);
  return areAllThereIs || isNoAccident(commonest, strays, small.length) ? commonest.radius : null;
}

/** The commonest radius of the piles; null where the small circles are too few or too unlike to be piles. */
export function pileRadiusOf(site: Site, traces: readonly Trace[]): number | null {
  const each = traces.filter((trace) => isPileSized(site, trace)).map((trace) => [trace]);
  const small = sortedBy(each, radiusOf);
  return commonestRadius(site, small, familiesOf(small), site.count - sizeOf(traces));
}

export const standsNear = (circle: Outline, piles: readonly Outline[]): boolean =>
  piles.some(
    (pile) => pile !== circle && distance(pile.center, circle.center) < LIMITS.pileSpacing * circle.radius,
  );

/** The piles among objects by ascending radius, or null. The more strays, the more alike they must be. */
export function pilesAmong(site: Site, objects: readonly Rings[]): Set<Rings> | null {
  const small = objects.filter((rings) => isPileSized(site, rings[0]));
  const families = familiesOf(small);
  const strays = strayCount(site, objects);
  const radius = commonestRadius(site, small, families, strays);
  if (radius === null) return null;
  const isSize = (rings: Rings, play: number): boolean => Math.abs(radiusOf(rings) - radius) < play * radius;
  const isCluttered = strays > Math.max(objects.length, LIMITS.provingSpots);

  const feet = small.filter((rings) => !isCluttered || isSize(rings, LIMITS.sameSize)).map(footOf);
  const isPile = (rings: Rings, i: number): boolean => {
    if (rings[0].name !== null) return true;
    const foot = footOf(rings);
    const { count } = families[i];
    const hasFamily = isNoAccident(families[i], strays, Math.min(small.length, 2 * count));
    const isChecked = foot.spots > 3 || rings.length > 1;
    if (!isChecked && !isLevel(rings) && !hasFamily) return false;
    if (isCluttered)
      return isChecked
        ? hasFamily || isSize(rings, LIMITS.sameSize)
        : isSize(rings, LIMITS.sameSize) && standsNear(foot, feet);
    const isLikely = isTight(foot) || isShotAllRound(foot) || count > 1;
    return hasFamily || isSize(rings, LIMITS.alike) || (isLikely && standsNear(foot, feet));
  };
  return new Set(small.filter(isPile));
}
