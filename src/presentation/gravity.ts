import type { ObjectResult, RingResult } from '../analysis/evaluation';
import { isOutside, ringReadings, type Reading } from '../analysis/limit-readings';
import { memoize } from '../math/memoize';

const GRAVITY_OUTSIDE = 3;
/** That of a ring which is nowhere near the design axis. */
const LARGEST_SHARE = 1e9;

/** How much of its limit a figure takes. */
export const shareOf = ({ value, limit }: Reading): number =>
  Math.min(LARGEST_SHARE, Math.abs(value ?? 0) / (limit ?? Infinity));

const gravityOfReadings = (readings: readonly Reading[]): number =>
  readings.reduce(
    (most, each) => (isOutside(each) ? Math.max(most, GRAVITY_OUTSIDE + shareOf(each)) : most),
    0,
  );

function gravityOfFit(result: RingResult): number {
  if (!result.ok) return result.points.some(({ included }) => included) ? 2 : 0;
  const { fit, points } = result;
  if (fit.verdict !== 'good') return 2 + Math.min(0.9, fit.rmse / fit.radius);
  return fit.used.length < points.length ? 1 : 0;
}

/** Above 0 where a ring needs a look: most for the furthest past a limit, then doubts, then left-out shots. */
export const gravityOf = (result: RingResult): number =>
  gravityOfReadings(ringReadings(result)) || gravityOfFit(result);

/** On the scale of a ring's. An object can fail in its place or its lean while every ring of it passes. */
export const gravityOfObject = ({ readings, counted, verdict }: ObjectResult): number =>
  gravityOfReadings(readings) ||
  (verdict === 'good' || verdict === 'noRedundancy' ? 0 : Math.max(0, ...counted.map(gravityOfFit)));

/** A sentence names only the first few, so those must be the worst. */
export const gravestFirst = <Item>(items: readonly Item[], gravity: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, weight: gravity(item) }))
    .sort((a, b) => b.weight - a.weight)
    .map(({ item }) => item);

export const objectsGravestFirst = memoize((objects: readonly ObjectResult[]): readonly ObjectResult[] =>
  gravestFirst(objects, gravityOfObject),
);
