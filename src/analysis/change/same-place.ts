import { LIMITS } from '../../fitting/limits';
import type { Frame } from '../../math/circle';
import { memoize } from '../../math/memoize';
import { treeOf } from '../../math/point-tree';
import { distance, dot, length, scale, subtract, type Vec } from '../../math/vector';
import { KINDS } from '../../project/kinds';
import type { FittedRing, ObjectResult } from '../evaluation';
import { everyWayIn, ofNumber, sumOf, withDoubt } from './estimate';
import { estimatesOf, type Section } from './ring-estimates';
import { frameOf } from './ring-frame';

/** One object on one date. */
export interface Surveyed {
  readonly result: ObjectResult;
  readonly pooledVariance: number | null;
}

export interface CarriedSection extends Section {
  /** One standard deviation of what the wall may do between the shots and that place. */
  readonly unseen: number;
}

const NEARBY = 6;
/** Three kinks at most show how a line of centres bends. */
const DOF_OF_KINKS = 4;

const treeOfRings = memoize((rings: readonly FittedRing[]) => treeOf(rings.map(({ fit }) => fit.center)));

export const ringsNear = ({ sound }: ObjectResult, place: Vec, count: number): FittedRing[] =>
  sound.length > NEARBY
    ? treeOfRings(sound)
        .nearest(place, count, 'space')
        .map((k) => sound[k])
    : [...sound]
        .sort((a, b) => distance(a.fit.center, place) - distance(b.fit.center, place))
        .slice(0, count);

/** Its rings are sections of one wall, which runs on between them. */
export const isLine = ({ object, lean, sound }: ObjectResult): boolean =>
  sound.length > 1 && (KINDS[object.kind].isStrung || !!lean?.between);

export const reachAlong = ({ fit }: FittedRing, place: Vec, axis: Vec = frameOf(fit).normal): number =>
  dot(subtract(place, fit.center), axis);

const aheadAndBehind = memoize((result: ObjectResult) =>
  memoize((ring: FittedRing) => {
    const near = ringsNear(result, ring.fit.center, NEARBY);
    const apart = LIMITS.harmlessWander * ring.fit.radius;
    return [1, -1].flatMap((way) => near.find(({ fit }) => way * reachAlong(ring, fit.center) > apart) ?? []);
  }),
);

/** The next ring on the side of `place`, then that on the other side; either may be missing. */
export function neighboursOf(result: ObjectResult, ring: FittedRing, place: Vec): readonly FittedRing[] {
  if (!isLine(result) || ring === result.shell) return [];
  const both = aheadAndBehind(result)(ring);
  return reachAlong(ring, place) < 0 ? [...both].reverse() : both;
}

/** How much the slopes of the centre line and of the radius change at a ring. None at an end. */
export function kinksAt(result: ObjectResult, ring: FittedRing): { center: number; radius: number }[] {
  const slopes = neighboursOf(result, ring, ring.fit.center).map(({ fit }) => {
    const span = reachAlong(ring, fit.center);
    return {
      center: scale(subtract(fit.center, ring.fit.center), 1 / span),
      radius: (fit.radius - ring.fit.radius) / span,
    };
  });
  if (slopes.length < 2) return [];
  const [ahead, behind] = slopes;
  return [
    {
      center: Math.SQRT1_2 * length(subtract(ahead.center, behind.center)),
      radius: ahead.radius - behind.radius,
    },
  ];
}

const rootMeanSquare = (values: readonly number[]): number =>
  values.length > 0 ? Math.hypot(...values) / Math.sqrt(values.length) : LIMITS.sameTaper;

/**
 * The object's section abreast of `place`: between this ring and the next, or else along the ring's own axis.
 * Between rings, the wall may kink as much as it does at them, on this date or in `otherKinks` on the other.
 */
export function sectionAt(
  { result, pooledVariance }: Surveyed,
  ring: FittedRing,
  place: Vec,
  frame: Frame,
  otherKinks: ReturnType<typeof kinksAt> = [],
): CarriedSection {
  const own = estimatesOf(ring, pooledVariance);
  const reach = ring.fit.shape === 'sphere' ? 0 : reachAlong(ring, place, frame.normal);
  if (reach === 0) return { ...own, unseen: 0 };
  const [next] = neighboursOf(result, ring, place);
  if (!next) {
    const way = reach / dot(frameOf(ring.fit).normal, frame.normal);
    return {
      center: sumOf([1, own.center], [way, own.slope.center]),
      radius: sumOf([1, own.radius], [way, own.slope.radius]),
      unseen: Math.abs(way) * LIMITS.taper.size,
    };
  }
  const other = estimatesOf(next, pooledVariance);
  const share = reach / reachAlong(ring, next.fit.center, frame.normal);
  const kinks = [...kinksAt(result, ring), ...kinksAt(result, next), ...otherKinks];
  const [ofCenter, ofRadius] = (['center', 'radius'] as const).map(
    (name) => Math.abs(reach * (1 - share)) * rootMeanSquare(kinks.map((kink) => kink[name])),
  );
  return {
    center: withDoubt(
      sumOf([1 - share, own.center], [share, other.center]),
      everyWayIn(frame, ofCenter),
      DOF_OF_KINKS,
    ),
    radius: withDoubt(
      sumOf([1 - share, own.radius], [share, other.radius]),
      ofNumber(ofRadius),
      DOF_OF_KINKS,
    ),
    unseen: Math.hypot(ofCenter, ofRadius),
  };
}

/** From where to where some rings' shots reach along an axis. */
export function spanOf(rings: readonly FittedRing[], origin: Vec, axis: Vec): { from: number; to: number } {
  const ends = rings.flatMap(({ fit: { center, normal, extent } }) =>
    [extent.from, extent.to].map((end) => dot(subtract(center, origin), axis) + end * dot(normal, axis)),
  );
  return { from: Math.min(...ends), to: Math.max(...ends) };
}
