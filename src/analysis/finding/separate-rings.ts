import { arcCovered } from '../../fitting/arc';
import { areSectors, LEAST_STACKED_ARC_DEG, radiusOfBands, spacingAlong } from './bands';
import { isMostlySuspect } from '../../fitting/choose-plane';
import {
  allIndexes,
  cloudOf,
  decimalResolution,
  indexesWhere,
  joined,
  pick,
  sampleIndexes,
  type Cloud,
} from '../../math/cloud';
import { nearIndexes } from '../../fitting/far-points';
import {
  emptyPlacement,
  fitCircle,
  placeAround,
  planeSigma,
  radialSigma,
  type CircleFit,
} from '../../fitting/fit-circle';
import { fitPlane } from '../../fitting/plane';
import { scratch } from '../../math/scratch';
import { MOST_AIMED_SHOTS, spotIndexes } from '../../fitting/spots';
import { LEAST_TESTABLE, screen } from '../../fitting/suspects';
import { dot, length, subtract, UP, type Vec } from '../../math/vector';

/** Where a grouping comes from. The plainer the surveyor's word, the less is asked of the geometry. */
export type Evidence = 'column' | 'names' | 'digits' | 'gaps';

const DEMANDS: Record<
  Evidence,
  { leastPoints: number; thin: number; worseTogether: number; pairsApart: number }
> = {
  column: { leastPoints: 3, thin: Infinity, worseTogether: 1.5, pairsApart: 0.5 },
  names: { leastPoints: 3, thin: 0.12, worseTogether: 3, pairsApart: 0.5 },
  digits: { leastPoints: 4, thin: 0.06, worseTogether: 8, pairsApart: 0.6 },
  gaps: { leastPoints: 4, thin: 0.06, worseTogether: 12, pairsApart: 0.6 },
};

const PAIRS_EXAMINED = 24;
const LEAST_SEPARATION = 0.015;
const PLUMB_AXIS = { unknowns: 0, leastSeparation: LEAST_SEPARATION };
/** An axis that the points themselves choose finds a narrow gap more easily than the plumb line does. */
const FITTED_AXIS = { unknowns: 2, leastSeparation: 0.15 };
// Sectors of an oval also have different centres, so rings side by side must each show more arc than stacked ones.
const LEAST_ARC_DEG = { stacked: LEAST_STACKED_ARC_DEG, beside: 100 };
export const MOST_RADIUS_RATIO = 4;
const PARALLEL = 0.9995;
// Few small groups can be flat by luck, and must then stand much further apart.
const LUCKY = { redundancy: 8, worseTogether: 60 };
/** How seldom shots spread over a wall must leave such a gap, for it to part two rings. */
const GAP_BY_CHANCE = 1e-4;
/** A larger group has spots enough, repeats or not. */
const REPEATS_MATTER_UP_TO = 24;

const placementScratch = scratch(emptyPlacement);

const scatterOf = (fit: CircleFit): number => Math.hypot(radialSigma(fit), planeSigma(fit));

function describe(
  cloud: Cloud,
  evidence: Evidence,
): (CircleFit & { scatter: number; arcDeg: number }) | null {
  const fit = cloud.count < DEMANDS[evidence].leastPoints ? null : fitCircle(cloud, { plane: 'free' });
  if (!fit) return null;
  const placement = placeAround(cloud, fit, placementScratch(cloud.count));
  let worst = 0;
  for (let i = 0; i < cloud.count; i++) worst = Math.max(worst, Math.abs(placement.outOfPlane[i]));
  // Running numbers can look like ring numbers, so there no point may be out of place.
  const scatter = evidence === 'digits' ? Math.max(scatterOf(fit), worst / 2) : scatterOf(fit);
  return scatter < DEMANDS[evidence].thin * fit.radius
    ? { ...fit, scatter, arcDeg: arcCovered(placement, allIndexes(cloud.count)) }
    : null;
}

/**
 * The shots that show a group's shape. A station, or a bad shot in a named ring, does not keep it from
 * being one; the suspect test names it later.
 */
function soundSpots(group: readonly Vec[], evidence: Evidence): Cloud {
  const shots = cloudOf(group);
  const spots = shots.count > REPEATS_MATTER_UP_TO ? shots : pick(shots, spotIndexes(shots));
  if (evidence === 'digits' || spots.count <= LEAST_TESTABLE) return spots;
  if (evidence === 'names' && spots.count <= MOST_AIMED_SHOTS) {
    const screening = screen(spots, { inPlan: false, decimalStep: decimalResolution(spots), accuracy: null });
    if (screening && !isMostlySuspect(screening)) return pick(spots, indexesWhere(screening.core, 1));
  }
  const near = nearIndexes(spots);
  return near.length < Math.max(LEAST_TESTABLE, 0.7 * spots.count) ? spots : pick(spots, near);
}

function areThinRingsApart(first: Cloud, second: Cloud, evidence: Evidence, worseTogether: number): boolean {
  const a = describe(first, evidence);
  const b = a && describe(second, evidence);
  if (!a || !b) return false;
  const least = LEAST_SEPARATION * Math.min(a.radius, b.radius);
  const between = subtract(b.center, a.center);
  const isStacked = Math.abs(dot(between, a.normal)) > Math.max(least, length(between) / 2);
  const lookLikeRings =
    Math.max(a.radius, b.radius) < MOST_RADIUS_RATIO * Math.min(a.radius, b.radius) &&
    Math.min(a.arcDeg, b.arcDeg) >= LEAST_ARC_DEG[isStacked ? 'stacked' : 'beside'] &&
    (Math.min(a.count, b.count) > 3 || (isStacked && Math.abs(dot(a.normal, b.normal)) > PARALLEL));
  const isOneWall = Math.abs(a.radius - b.radius) < least && isStacked && areSectors(a.normal, a, b);
  if ((isOneWall || !lookLikeRings) && evidence !== 'column') return false;
  if (length(between) + Math.abs(a.radius - b.radius) <= least) return false;
  const together = fitCircle(joined(first, second), { plane: 'free' });
  return (
    together !== null &&
    scatterOf(together) > Math.max(least / 3, worseTogether * Math.max(a.scatter, b.scatter))
  );
}

/**
 * Sections shot without a prism wander along the shell, so they are known by the stretch between them,
 * which is empty but for `strays`.
 */
function areBandsApart(first: Cloud, second: Cloud, evidence: Evidence, strays: number): boolean {
  const isNamed = evidence === 'column' || evidence === 'names';
  const count = first.count + second.count;
  const areApartAlong = (axis: Vec, { unknowns, leastSeparation }: typeof PLUMB_AXIS): boolean => {
    const { gap, span, thicker } = spacingAlong(axis, first, second);
    // Each shot between the outermost two must miss the gap and, if it is named, fall on its own side of it.
    const each = (1 - gap / span) / (isNamed ? 2 : 1);
    const chance = count ** (1 + strays) * each ** (count - 2 - unknowns);
    if (gap <= (isNamed ? 0 : thicker) || !(chance < GAP_BY_CHANCE)) return false;
    const radius = radiusOfBands(axis, first, second);
    return radius !== null && gap > leastSeparation * radius;
  };
  return areApartAlong(UP, PLUMB_AXIS) || areApartAlong(fitPlane(first, 'free').normal, FITTED_AXIS);
}

/**
 * Whether the geometry bears a grouping out: most points are in groups that are rings, and neighbouring
 * groups stand apart. Sectors of one ring and slices of an evenly shot wall both fail.
 */
export function areSeparateRings(groups: readonly (readonly Vec[])[], evidence: Evidence): boolean {
  // Three unnamed shots are a ring among others as small, but blunders beside a larger one.
  const leastPoints = groups.every(({ length }) => length < LEAST_TESTABLE)
    ? 3
    : DEMANDS[evidence].leastPoints;
  const large = groups.filter((group) => group.length >= leastPoints);
  const sizeOf = (some: typeof groups): number => some.reduce((sum, group) => sum + group.length, 0);
  if (large.length < 2 || sizeOf(large) < (evidence === 'gaps' ? 0.8 : 0.7) * sizeOf(groups)) return false;
  const mayBeLuck = evidence !== 'column' && sizeOf(large) - 3 * large.length < LUCKY.redundancy;
  const { worseTogether } = mayBeLuck ? LUCKY : DEMANDS[evidence];
  const known: Cloud[] = [];
  const standsApartFromNext = (index: number): boolean => {
    const [first, second] = [index, index + 1].map((i) => (known[i] ??= soundSpots(large[i], evidence)));
    if (Math.min(first.count, second.count) < 3) return false;
    if (areThinRingsApart(first, second, evidence, worseTogether)) return true;
    const between = groups.slice(groups.indexOf(large[index]) + 1, groups.indexOf(large[index + 1]));
    return areBandsApart(first, second, evidence, evidence === 'gaps' ? sizeOf(between) : 0);
  };
  const pairs = sampleIndexes(large.length - 1, PAIRS_EXAMINED);
  const needed = DEMANDS[evidence].pairsApart * pairs.length;
  let apart = 0;
  for (let at = 0; apart < needed && apart + pairs.length - at >= needed; at++) {
    if (standsApartFromNext(pairs[at])) apart++;
  }
  return apart >= needed;
}
