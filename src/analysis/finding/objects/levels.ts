import { mapInSteps, type Steps } from '../../../math/steps';
import { UP } from '../../../math/vector';
import { stepOf } from '../circles/neighbours';
import { depthOf } from '../circles/outline';
import { separationOf, stretchAlong } from '../circles/separation';
import { isThin, traceInPlan, type Rings, type Trace } from '../circles/trace';
import { LIMITS } from '../limits';
import type { Site } from '../site';
import { cutsAlong, type Layer } from '../search/cuts';
import { isPileSized } from './piles';

type AreApart = (site: Site, lower: Trace, upper: Trace) => boolean;

/** Levels lie this many times as far apart as either is deep. */
const DEPTHS_APART = 3;
const MOST_SHOTS = 40;
const PILES_A_STEP = 50;

const areProvenApart: AreApart = (site, lower, upper) =>
  separationOf(site, lower, upper) >= LIMITS.gapProof - 2;

const lookApart: AreApart = (_, { plan: lower }, { plan: upper }) =>
  !!lower &&
  !!upper &&
  upper.center.z - lower.center.z > DEPTHS_APART * Math.max(depthOf(lower), depthOf(upper));

/** The rings, one over the other, that a few shots make; null where they make no more than one. */
export function levelsOf(site: Site, shots: readonly number[], areApart = areProvenApart): Trace[] | null {
  if (shots.length < 6) return null;
  const least = LIMITS.pileRadiusMetres.least * site.metre;
  const { from, to } = stretchAlong(site, shots, UP);
  if (to - from < least) return null;
  const couldBeLevels = (layers: readonly Layer[]): boolean =>
    layers.every(({ count }) => count >= 3) &&
    layers[1].from - layers[0].to >= Math.max(layers[0].to - layers[0].from, least);
  for (const groups of cutsAlong(site.points, shots, UP, couldBeLevels)) {
    const levels = groups.flatMap((group) => traceInPlan(site, group) ?? []);
    const standsOnLast = (level: Trace, k: number): boolean =>
      stepOf(site, levels[k], level)?.first.view === 'plan' && areApart(site, levels[k], level);
    if (levels.length === groups.length && levels.slice(1).every(standsOnLast)) return levels;
  }
  return null;
}

/** The same for shots that are known to be of one object, where that is a pile. */
export function pileLevelsOf(site: Site, shots: readonly number[]): Trace[] | null {
  const levels = shots.length <= MOST_SHOTS ? levelsOf(site, shots, lookApart) : null;
  return levels?.every((level) => isPileSized(site, level)) ? levels : null;
}

/**
 * Left as one ring, a pile of two levels would lose its rake, and with it its place at the cut-off. A few shots
 * cannot prove two levels. But piles are shot alike, so they prove each other's.
 */
export function* withPileLevels(site: Site, objects: readonly Rings[]): Steps<Rings[]> {
  const split = yield* mapInSteps(
    objects,
    (rings): Rings => {
      const first = rings[0];
      const isDeep = rings.length === 1 && isPileSized(site, first) && !isThin(first.plan ?? first.outline);
      return (isDeep && pileLevelsOf(site, first.members)) || rings;
    },
    PILES_A_STEP,
  );
  const deep = split.filter(
    (rings) => isPileSized(site, rings[0]) && (rings.length > 1 || !isThin(rings[0].outline)),
  );
  const inLevels = deep.filter(({ length }) => length > 1);
  return inLevels.length > Math.max(1, deep.length / 2) ? split : [...objects];
}
