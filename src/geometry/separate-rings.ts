import { arcCovered } from './arc';
import { cloudOf, sampleIndexes } from './cloud';
import { fitCircle, placeAround, planeSigma, radialSigma, type CircleFit } from './fit-circle';
import { distance, type Vec } from './vector';

export interface Evidence {
  /** The file itself names the rings, so less is asked of the geometry. */
  readonly declared: boolean;
  /** Judge a group by its worst point rather than by its scatter. */
  readonly strict: boolean;
}

const GROUPS_EXAMINED = 24;
const LEAST_ARC_DEG = 100;
const THIN = 0.06;
const LEAST_SEPARATION = 0.015;

const scatterOf = (fit: CircleFit): number => Math.hypot(radialSigma(fit), planeSigma(fit));

function describe(
  points: readonly Vec[],
  { declared, strict }: Evidence,
): { fit: CircleFit; scatter: number } | null {
  const cloud = cloudOf(points);
  const fit = fitCircle(cloud, { plane: 'free' });
  if (!fit) return null;
  const placement = placeAround(cloud, fit);
  const worst = placement.outOfPlane.reduce((most, height) => Math.max(most, Math.abs(height)), 0);
  const scatter = strict ? Math.max(scatterOf(fit), worst / 2) : scatterOf(fit);
  const isRing =
    scatter < THIN * fit.radius &&
    arcCovered(
      placement,
      points.map((_, i) => i),
    ) >= LEAST_ARC_DEG;
  return declared || isRing ? { fit, scatter } : null;
}

/**
 * Whether the geometry bears a grouping out: most points are in groups that are rings, and neighbouring
 * groups are far worse as one circle than apart. Sectors of one ring and bands of a wall both fail.
 */
export function areSeparateRings(groups: readonly (readonly Vec[])[], evidence: Evidence): boolean {
  const large = groups.filter((group) => group.length >= (evidence.declared ? 3 : 4));
  const sizeOf = (some: typeof groups): number => some.reduce((sum, group) => sum + group.length, 0);
  if (large.length < 2 || sizeOf(large) < 0.7 * sizeOf(groups)) return false;
  // Few small groups can be flat by luck, and must then stand further apart.
  const redundancy = sizeOf(large) - 3 * large.length;
  const ratio = evidence.declared ? 1.5 : redundancy < 8 ? 60 : 8;
  const pairs = sampleIndexes(large.length - 1, GROUPS_EXAMINED);
  const apart = pairs.filter((k) => {
    const [first, second] = [describe(large[k], evidence), describe(large[k + 1], evidence)];
    const together = first && second && fitCircle(cloudOf([...large[k], ...large[k + 1]]), { plane: 'free' });
    if (!first || !second || !together) return false;
    const least = LEAST_SEPARATION * Math.min(first.fit.radius, second.fit.radius);
    const separation =
      distance(first.fit.center, second.fit.center) + Math.abs(first.fit.radius - second.fit.radius);
    const alike =
      Math.max(first.fit.radius, second.fit.radius) < 4 * Math.min(first.fit.radius, second.fit.radius);
    return (
      (alike || evidence.declared) &&
      separation > least &&
      scatterOf(together) > Math.max(least / 3, ratio * Math.max(first.scatter, second.scatter))
    );
  });
  return apart.length >= (evidence.declared ? 0.5 : 0.6) * pairs.length;
}
