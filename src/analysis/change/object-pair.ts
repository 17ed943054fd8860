import type { Outline } from '../../fitting/fit';
import { LIMITS } from '../../fitting/limits';
import { sampleIndexes } from '../../math/indexes';
import { minBy } from '../../math/lists';
import { distance, length, sideways, subtract } from '../../math/vector';
import { conversionFactor, LENGTH_UNITS, type LengthUnit } from '../../project/units';
import type { ObjectResult } from '../evaluation';
import { frameOf } from './ring-frame';
import { ringsNear, spanOf } from './same-place';

/** In metres. Nothing that is still standing moves this far; and shots of one object are not so far apart in height. */
export const FARTHEST = { across: 1, along: 5 };
/** Ratios of radii: of one object at other heights, and of one whose place is no help. */
export const ALIKE = { loosely: 1.5, closely: 1.02 };

const RINGS_TRIED = 5;

export interface Pair {
  readonly now: ObjectResult;
  readonly earlier: ObjectResult;
}

export const outlineOf = ({ outline, sound }: ObjectResult): Outline => outline ?? sound[0].fit;
export const radiusOf = (result: ObjectResult): number => outlineOf(result).radius;
export const ratioOf = ({ now, earlier }: Pair): number =>
  Math.exp(Math.abs(Math.log(radiusOf(now) / radiusOf(earlier))));

export interface MeasuredPair extends Pair {
  /** Across the axis, where the two come closest. */
  readonly across: number;
  /** By how much the gap between them along it passes their own lengths. */
  readonly along: number;
  readonly cost: number;
}

export function measured(pair: Pair): MeasuredPair {
  const [few, many] = [pair.now, pair.earlier].sort((a, b) => a.sound.length - b.sound.length);
  const tried = sampleIndexes(few.sound.length, RINGS_TRIED)
    .concat(0, few.sound.length - 1)
    .map((k) => [few.sound[k], ringsNear(many, few.sound[k].fit.center, 1)[0]]);
  const [{ fit }, { fit: nearest }] = minBy(tried, ([a, b]) => distance(a.fit.center, b.fit.center));
  const axis = frameOf(fit).normal;
  const [a, b] = [few, many].map(({ sound }) => spanOf(sound, fit.center, axis));
  const gap = Math.max(a.from - b.to, b.from - a.to);
  return {
    ...pair,
    across: length(sideways(subtract(nearest.center, fit.center), axis)),
    along: gap > Math.max(a.to - a.from, b.to - b.from) ? gap : 0,
    cost: distance(nearest.center, fit.center) + Math.abs(radiusOf(few) - radiusOf(many)),
  };
}

/** A tapering wall whose sections have all kept their radii at other heights stands on another datum. */
export function isLifted({ now, earlier }: Pair, metre: number): boolean {
  if (!now.lean?.between || now.sound.length !== earlier.sound.length) return false;
  const [own, other] = [now, earlier].map(({ sound }) =>
    sound.map(({ fit }) => fit).sort((a, b) => a.center.z - b.center.z),
  );
  const [base, top] = [own[0], own[own.length - 1]];
  const taper = (top.radius - base.radius) / (top.center.z - base.center.z);
  return own.every(({ center, radius }, k) => {
    const lift = Math.abs(center.z - other[k].center.z);
    const change = Math.abs(radius - other[k].radius) + LIMITS.ordinaryNoise * metre;
    return lift > FARTHEST.across * metre && 3 * change < Math.abs(taper) * lift;
  });
}

export function likelyUnit(
  now: readonly ObjectResult[],
  earlier: readonly ObjectResult[],
  unit: LengthUnit,
): LengthUnit | undefined {
  const ratio = Math.max(...now.map(radiusOf)) / Math.max(...earlier.map(radiusOf));
  return Math.abs(Math.log(ratio)) > Math.log(ALIKE.loosely)
    ? LENGTH_UNITS.find((each) => Math.abs(ratio / conversionFactor(each, unit) - 1) < 0.05)
    : undefined;
}
