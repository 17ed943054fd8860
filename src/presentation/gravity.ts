import { distanceFromAxis } from '../analysis/design-axis/deviation';
import type { ObjectResult, RingResult } from '../analysis/evaluation';
import { memoize } from '../math/memoize';

const GRAVITY_OUTSIDE = 3;

/** Above 0 where a ring needs a look: most for the furthest past a tolerance, then doubts, then left-out shots. */
export function gravityOf(result: RingResult): number {
  if (!result.ok) return result.points.some(({ included }) => included) ? 2 : 0;
  const { design, fit, object, points } = result;
  const share = (value: number, tolerance: number | null): number =>
    Math.abs(value) / (tolerance ?? Infinity);
  if (result.isOutside)
    return (
      GRAVITY_OUTSIDE +
      Math.max(
        share(design.largestRadial, design.radialTolerance),
        share(design.largestOutOfPlane, object.design.planeTolerance),
        share(design.axis ? distanceFromAxis(design.axis) : fit.radius, object.design.axisTolerance),
      )
    );
  return fit.verdict !== 'good'
    ? 2 + Math.min(0.9, fit.rmse / fit.radius)
    : fit.used.length < points.length
      ? 1
      : 0;
}

/** On the scale of a ring's. An object can fail in its place or its lean while every ring of it passes. */
export function gravityOfObject(result: ObjectResult): number {
  const { object, counted, placement, lean, isOutside, verdict } = result;
  if (!isOutside && (verdict === 'good' || verdict === 'noRedundancy')) return 0;
  const share = Math.max(
    (placement?.distance ?? 0) / (object.design.positionTolerance ?? Infinity),
    (lean?.perMille ?? 0) / (object.design.leanTolerance ?? Infinity),
  );
  return Math.max(isOutside ? GRAVITY_OUTSIDE + share : 0, ...counted.map(gravityOf));
}

/** A sentence names only the first few, so those must be the worst. */
export const gravestFirst = <Item>(items: readonly Item[], gravity: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, weight: gravity(item) }))
    .sort((a, b) => b.weight - a.weight)
    .map(({ item }) => item);

export const objectsGravestFirst = memoize((objects: readonly ObjectResult[]): readonly ObjectResult[] =>
  gravestFirst(objects, gravityOfObject),
);
