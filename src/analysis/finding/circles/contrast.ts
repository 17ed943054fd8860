import { distancesFrom, type Hoop } from '../../../math/hoop';
import { indexesUpTo } from '../../../math/indexes';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { outlineOf, type Outline } from './outline';

/** The shots that stand out as lying on a hoop. */
interface Contrast {
  readonly members: readonly number[];
  readonly evidence: number;
  /** How far from the hoop they reach. */
  readonly thickness: number;
}

export interface Settled extends Contrast {
  readonly outline: Outline;
}

/** A circle that only grazes a surface has half as many points again within this many times its thickness. */
const SHARP_EDGE = 3;
/** Of the radius: agreement finer than this adds no evidence. */
const FINEST = 2e-4;
const MOST_REFITS = 5;

/** The logarithm of the number of ways to choose `a` of `a + b`, by Stirling's formula. */
const logWays = (a: number, b: number): number =>
  b === 0 ? 0 : (a + b + 0.5) * Math.log(a + b) - (a + 0.5) * Math.log(a) - (b + 0.5) * Math.log(b) - 0.92;

function ascendingBelow(values: Float64Array, limit: number): Float64Array {
  const below = values.slice();
  let count = 0;
  for (let k = 0, total = values.length; k < total; k++) if (values[k] < limit) below[count++] = values[k];
  return below.subarray(0, count).sort();
}

/**
 * Takes the thickness at which the points near a hoop are least likely to be there by chance, given how many
 * others lie farther out. So no tolerance is fixed beforehand (after Moisan and Stival's a contrario test).
 */
export function contrastOf(site: Site, among: readonly number[], hoop: Hoop): Contrast | null {
  const distances = distancesFrom(site, among, hoop);
  const reach = LIMITS.surroundings * hoop.radius;
  const sorted = ascendingBelow(distances, reach);
  const near = sorted.length;
  const thickest = LIMITS.thickest * hoop.radius;
  const finest = Math.min(Math.max(site.decimalStep / 2, FINEST * hoop.radius), thickest / 8);
  let evidence = 0;
  let thickness = 0;
  for (let count = 4, tried = finest; count <= near && sorted[count - 1] <= thickest; count++) {
    if (count < near && sorted[count] < 1.2 * tried) continue;
    tried = Math.max(finest, sorted[count - 1]);
    if (sorted[count + (count >> 1)] < SHARP_EDGE * tried) continue;
    const spare = count - 3;
    const width = tried * Math.sqrt(count / spare);
    for (let others = 0; ; others = Math.min(near - count, 3 * others + 1)) {
      const share = width / (count + others < near ? sorted[count + others] : reach);
      const odds = share < 0.5 ? others * share - spare * Math.log(share) - logWays(spare, others) : 0;
      if (odds > evidence) {
        evidence = odds;
        thickness = tried;
      }
      if (count + others === near) break;
    }
  }
  if (evidence === 0) return null;
  return { members: indexesUpTo(distances, thickness, among), evidence, thickness };
}

/** Fits a rough hoop to the shots that stand out on it, until they no longer change. */
export function settle(site: Site, among: readonly number[], rough: Hoop): Settled | null {
  let contrast = contrastOf(site, among, rough);
  for (let refits = 1; contrast; refits++) {
    const { members } = contrast;
    const outline = outlineOf(site, members, rough.view);
    contrast = outline && contrastOf(site, among, outline);
    if (!outline || !contrast) break;
    if (refits < MOST_REFITS && Math.abs(contrast.members.length / members.length - 1) > 0.03) continue;
    const evidence = (contrast.evidence * (outline.spots - 3)) / (members.length - 3);
    return { members, outline, evidence, thickness: contrast.thickness };
  }
  return null;
}
