import { memoize } from '../../math/memoize';
import { treeOf } from '../../math/point-tree';
import { planDistance, type Vec } from '../../math/vector';
import { swapPlan } from '../../project/axis-order';
import { givenName } from '../../project/parts';
import type { EarlierSurvey } from '../../project/project';
import { conversionFactor, type LengthUnit } from '../../project/units';
import type { ObjectResult } from '../evaluation';
import { matchLayouts } from './match-layouts';
import { createMemory, fitsOf } from './memory';
import {
  ALIKE,
  FARTHEST,
  isLifted,
  likelyUnit,
  measured,
  outlineOf,
  radiusOf,
  ratioOf,
  type MeasuredPair,
  type Pair,
} from './object-pair';

/** How the earlier survey's coordinates stand to the present ones. */
export type Grid = 'same' | 'other' | 'otherHeights' | 'swapped' | { readonly likelyUnit: LengthUnit };

export type MatchBasis = 'user' | 'name' | 'position';

export interface Matching {
  readonly grid: Grid;
  readonly pairs: ReadonlyMap<
    ObjectResult,
    { readonly earlier: ObjectResult | null; readonly by: MatchBasis }
  >;
}

const NEARBY = 4;

const withCircles = memoize((all: readonly ObjectResult[]) => all.filter(({ sound }) => sound.length > 0));
const treeOfObjects = memoize((all: readonly ObjectResult[]) =>
  treeOf(all.map((each) => outlineOf(each).center)),
);
const onItsPlace = createMemory<MeasuredPair[]>();
const namesakeGaps = createMemory<MeasuredPair>();

/** By the user's word, then by name, then by position; on different grids, by how they stand to each other. */
export function matchObjects(
  allNow: readonly ObjectResult[],
  allEarlier: readonly ObjectResult[],
  chosen: EarlierSurvey['matches'],
  unit: LengthUnit,
): Matching {
  const metre = conversionFactor('m', unit);
  const [now, earlier] = [allNow, allEarlier].map(withCircles);
  const tree = treeOfObjects(earlier);
  const nearest = (center: Vec, count: number): ObjectResult[] =>
    tree.nearest(center, count, 'plan').map((k) => earlier[k]);
  const reachOf = (result: ObjectResult): number => Math.min(FARTHEST.across * metre, radiusOf(result));
  const isAlike = (pair: Pair): boolean => ratioOf(pair) < ALIKE.loosely;

  const standingOn = (each: ObjectResult) =>
    nearest(outlineOf(each).center, NEARBY)
      .map((other) => ({ now: each, earlier: other }))
      .filter(isAlike)
      .map(measured)
      .filter(({ across }) => across <= reachOf(each));
  const placed = now
    .flatMap((each) =>
      onItsPlace(each.sound[0].fit, earlier, fitsOf(each), () => standingOn(each)).map((pair) => ({
        ...pair,
        now: each,
      })),
    )
    .sort((a, b) => a.cost - b.cost);
  const byName = new Map(earlier.map((each) => [givenName(each.object), each]));
  const namesakes = now.flatMap((each) => {
    const other = givenName(each.object) === null ? undefined : byName.get(givenName(each.object));
    return other ? { now: each, earlier: other } : [];
  });
  const isLone = now.length === 1 && earlier.length === 1;
  const named = (isLone ? [{ now: now[0], earlier: earlier[0] }] : namesakes).filter(isAlike).map((pair) => ({
    ...namesakeGaps(pair.now.sound[0].fit, pair.earlier, fitsOf(pair.now), () => measured(pair)),
    ...pair,
  }));

  const standing = new Set(placed.flatMap((pair) => [pair.now, pair.earlier]));
  const near = named.filter(({ across }) => across <= FARTHEST.across * metre);
  // A few objects of a dense site stand on another's place by luck.
  const isEnough = (count: number): boolean => count > 0 && 4 * count >= Math.min(now.length, earlier.length);
  function gridOf(): Grid {
    if (2 * near.length > named.length || isEnough(standing.size / 2))
      return [...placed, ...near].some(
        (pair) => pair.along <= FARTHEST.along * metre && !isLifted(pair, metre),
      )
        ? 'same'
        : 'otherHeights';
    const mirrored = now.filter((each) => {
      const place = swapPlan(outlineOf(each).center);
      return nearest(place, 1).some((other) => planDistance(outlineOf(other).center, place) <= reachOf(each));
    });
    const other = likelyUnit(now, earlier, unit);
    return isEnough(mirrored.length) ? 'swapped' : other ? { likelyUnit: other } : 'other';
  }
  const grid = gridOf();

  const pairs = new Map<ObjectResult, { earlier: ObjectResult | null; by: MatchBasis }>();
  const taken = new Set<ObjectResult | null>();
  function take(
    offers: readonly { now: ObjectResult; earlier: ObjectResult | null }[],
    by: MatchBasis,
  ): void {
    for (const offer of offers) {
      if (pairs.has(offer.now) || (by !== 'user' && taken.has(offer.earlier))) continue;
      pairs.set(offer.now, { earlier: offer.earlier, by });
      taken.add(offer.earlier);
    }
  }
  for (const { id, earlierId } of chosen) {
    const other = earlier.find(({ object }) => object.id === earlierId) ?? null;
    take(
      now.filter(({ object }) => object.id === id).map((each) => ({ now: each, earlier: other })),
      'user',
    );
  }
  const byWhat = namesakes.length > 0 ? 'name' : 'position';
  if (grid === 'same' || grid === 'otherHeights') {
    // A name may have gone to another object since, which then stands on this one's place.
    take(
      named.filter(
        (pair) => pair.across <= reachOf(pair.now) || !(standing.has(pair.now) || standing.has(pair.earlier)),
      ),
      byWhat,
    );
    take(placed, 'position');
  } else {
    take(
      named.filter((pair) => isLone || ratioOf(pair) < ALIKE.closely),
      byWhat,
    );
    const outlines = earlier
      .map(outlineOf)
      .map(({ center, radius }) => ({ center: grid === 'swapped' ? swapPlan(center) : center, radius }));
    const places = matchLayouts(now.map(outlineOf), outlines, ALIKE.closely);
    take(
      places.flatMap((place, k) => (place < 0 ? [] : { now: now[k], earlier: earlier[place] })),
      'position',
    );
  }
  return { grid, pairs };
}
