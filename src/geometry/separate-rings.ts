import { arcCovered } from './arc';
import { cloudOf, sampleIndexes } from './cloud';
import { nearIndexes } from './far-points';
import { fitCircle, placeAround, planeSigma, radialSigma, type CircleFit } from './fit-circle';
import { LEAST_TESTABLE } from './suspects';
import { dot, length, subtract, type Vec } from './vector';

/** Where a grouping comes from. The plainer the surveyor's word, the less is asked of the geometry. */
export type Evidence = 'column' | 'names' | 'digits' | 'gaps';

const DEMANDS: Record<Evidence, { leastPoints: number; thin: number; worseTogether: number }> = {
  column: { leastPoints: 3, thin: Infinity, worseTogether: 1.5 },
  names: { leastPoints: 3, thin: 0.12, worseTogether: 3 },
  digits: { leastPoints: 4, thin: 0.06, worseTogether: 8 },
  gaps: { leastPoints: 4, thin: 0.06, worseTogether: 12 },
};

const PAIRS_EXAMINED = 24;
const LEAST_SEPARATION = 0.015;
// Sectors of an oval also have different centres, so rings side by side must each show more arc than stacked ones.
const LEAST_ARC_DEG = { stacked: 40, beside: 100 };
const PARALLEL = 0.9995;
// Few small groups can be flat by luck, and must then stand much further apart.
const LUCKY = { redundancy: 8, worseTogether: 60 };

const scatterOf = (fit: CircleFit): number => Math.hypot(radialSigma(fit), planeSigma(fit));

function describe(
  points: readonly Vec[],
  evidence: Evidence,
): (CircleFit & { scatter: number; arcDeg: number }) | null {
  const cloud = cloudOf(points);
  const fit = fitCircle(cloud, { plane: 'free' });
  if (!fit) return null;
  const placement = placeAround(cloud, fit);
  const worst = placement.outOfPlane.reduce((most, height) => Math.max(most, Math.abs(height)), 0);
  // Running numbers can look like ring numbers, so there no point may be out of place.
  const scatter = evidence === 'digits' ? Math.max(scatterOf(fit), worst / 2) : scatterOf(fit);
  return scatter < DEMANDS[evidence].thin * fit.radius
    ? {
        ...fit,
        scatter,
        arcDeg: arcCovered(
          placement,
          points.map((_, i) => i),
        ),
      }
    : null;
}

/** A station among a ring's shots does not keep it from being one; the suspect test names it later. */
function withoutFarPoints(points: readonly Vec[], evidence: Evidence): readonly Vec[] {
  if (evidence === 'digits' || points.length <= LEAST_TESTABLE) return points;
  const near = nearIndexes(cloudOf(points));
  return near.length < Math.max(LEAST_TESTABLE, 0.7 * points.length) ? points : near.map((i) => points[i]);
}

function standApart(
  firstGroup: readonly Vec[],
  secondGroup: readonly Vec[],
  evidence: Evidence,
  worseTogether: number,
): boolean {
  const first = withoutFarPoints(firstGroup, evidence);
  const a = describe(first, evidence);
  if (!a) return false;
  const second = withoutFarPoints(secondGroup, evidence);
  const b = describe(second, evidence);
  const together = b && fitCircle(cloudOf(first.concat(second)), { plane: 'free' });
  if (!b || !together) return false;
  const least = LEAST_SEPARATION * Math.min(a.radius, b.radius);
  const between = subtract(b.center, a.center);
  const isStacked = Math.abs(dot(between, a.normal)) > Math.max(least, length(between) / 2);
  const lookLikeRings =
    Math.max(a.radius, b.radius) < 4 * Math.min(a.radius, b.radius) &&
    Math.min(a.arcDeg, b.arcDeg) >= LEAST_ARC_DEG[isStacked ? 'stacked' : 'beside'] &&
    (Math.min(a.count, b.count) > 3 || (isStacked && Math.abs(dot(a.normal, b.normal)) > PARALLEL));
  return (
    (lookLikeRings || evidence === 'column') &&
    length(between) + Math.abs(a.radius - b.radius) > least &&
    scatterOf(together) > Math.max(least / 3, worseTogether * Math.max(a.scatter, b.scatter))
  );
}

/**
 * Whether the geometry bears a grouping out: most points are in groups that are rings, and neighbouring
 * groups are far worse as one circle than apart. Sectors of one ring and bands of a wall both fail.
 */
export function areSeparateRings(groups: readonly (readonly Vec[])[], evidence: Evidence): boolean {
  const large = groups.filter((group) => group.length >= DEMANDS[evidence].leastPoints);
  const sizeOf = (some: typeof groups): number => some.reduce((sum, group) => sum + group.length, 0);
  if (large.length < 2 || sizeOf(large) < (evidence === 'gaps' ? 0.8 : 0.7) * sizeOf(groups)) return false;
  const mayBeLuck = evidence !== 'column' && sizeOf(large) - 3 * large.length < LUCKY.redundancy;
  const { worseTogether } = mayBeLuck ? LUCKY : DEMANDS[evidence];
  const pairs = sampleIndexes(large.length - 1, PAIRS_EXAMINED);
  const needed = (evidence === 'column' ? 0.5 : 0.6) * pairs.length;
  let apart = 0;
  for (let at = 0; apart < needed && apart + pairs.length - at >= needed; at++) {
    if (standApart(large[pairs[at]], large[pairs[at] + 1], evidence, worseTogether)) apart++;
  }
  return apart >= needed;
}
