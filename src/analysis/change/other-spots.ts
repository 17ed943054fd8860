import type { Frame } from '../../math/circle';
import { dot } from '../../math/vector';
import { KINDS } from '../../project/kinds';
import type { FittedRing } from '../evaluation';
import {
  changeInPlane,
  differenceOf,
  everyWayIn,
  mappedBy,
  ofNumber,
  ONE_IN_20,
  PLAN,
  sumOf,
  withDoubt,
  type Estimate,
} from './estimate';
import { estimatesOf, type RingEstimates } from './ring-estimates';
import { frameOf, hasDepth } from './ring-frame';
import { isLine, kinksAt, sectionAt, spanOf, type Surveyed } from './same-place';
import { isNewOval, withSameForm, type WallChange } from './same-wall';

export interface SurveyedRing extends Surveyed {
  readonly ring: FittedRing;
}

/** The share of a wall's scatter that is common to a whole band of it, as the upper and lower halves of real tanks show. */
const ROUND_A_BAND = 0.4;

export const estimates = ({ ring, pooledVariance }: SurveyedRing): RingEstimates =>
  estimatesOf(ring, pooledVariance);

/** A wall's dents differ from one band of heights to the next, as far as the two dates' bands differ. */
export function doubtOfBands(now: SurveyedRing, earlier: SurveyedRing, { normal }: Frame): number {
  const deep = [now, earlier].filter(({ ring }) => hasDepth(ring.fit));
  if (deep.length === 0) return 0;
  const [a, b] = [now, earlier].map(({ ring }) => spanOf([ring], now.ring.fit.center, normal));
  const shared =
    (Math.min(a.to, b.to) - Math.max(a.from, b.from)) / (Math.max(a.to, b.to) - Math.min(a.from, b.from));
  return (
    ROUND_A_BAND * (1 - Math.max(0, shared)) * Math.hypot(...deep.map((each) => estimates(each).scatter))
  );
}

/** An oval's two amplitudes, as they read in another frame. */
function turnedInto(to: Frame, from: Frame, oval: Estimate): Estimate {
  const twice = 2 * Math.atan2(dot(from.u, to.v), dot(from.u, to.u));
  const [cos, sin, hand] = [Math.cos(twice), Math.sin(twice), Math.sign(dot(from.normal, to.normal))];
  return mappedBy(oval, ({ x, y }) => ({ x: cos * x - sin * hand * y, y: sin * x + cos * hand * y, z: 0 }));
}

/** Between shots on different spots: the two fits, carried to one place along the axis. */
export function atSamePlace(now: SurveyedRing, earlier: SurveyedRing, isSameEdge: boolean): WallChange {
  const [{ fit, object }, was] = [now.ring, earlier.ring];
  const frame = frameOf(fit);
  const [own, other] = [estimates(now), estimates(earlier)];
  const ofBands = doubtOfBands(now, earlier, frame);
  // The date that shows how the wall runs is carried to the other's shots.
  const showsRun = ({ result, ring }: SurveyedRing): boolean => isLine(result) || hasDepth(ring.fit);
  const place = showsRun(now) && !showsRun(earlier) ? was.fit.center : fit.center;
  const here = sectionAt(now, now.ring, place, frame);
  const there = sectionAt(
    earlier,
    was,
    place,
    frame,
    KINDS[object.kind].isStrung ? [] : kinksAt(now.result, now.ring),
  );
  const oval =
    own.oval && other.oval
      ? withDoubt(
          differenceOf(own.oval, turnedInto(frame, frameOf(was.fit), other.oval)),
          everyWayIn(PLAN, ofBands),
        )
      : undefined;
  const apart = {
    center: withDoubt(differenceOf(here.center, there.center), everyWayIn(frame, ofBands)),
    radius: withDoubt(differenceOf(here.radius, there.radius), ofNumber(ofBands)),
    oval,
    unseen: Math.hypot(here.unseen, there.unseen, ofBands),
  };
  const mayShareForm = isSameEdge && (own.hidesForm || other.hidesForm) && !(oval && isNewOval(oval));
  const shared = mayShareForm && withSameForm(now.ring, was, frame);
  if (!shared) return apart;
  // It takes the place of the two fits' own difference. What carries them to one place stays.
  const [center, radius] = (['center', 'radius'] as const).map((name) =>
    sumOf([1, apart[name]], [-1, own[name]], [1, other[name]], [1, shared[name]]),
  );
  const widthOf = (shift: Estimate): number => changeInPlane(shift, frame).unseenAt(ONE_IN_20);
  return widthOf(center) < widthOf(apart.center) ? { ...apart, center, radius } : apart;
}
