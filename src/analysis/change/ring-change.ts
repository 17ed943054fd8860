import type { Frame } from '../../math/circle';
import type { Fit } from '../../fitting/fit';
import { LIMITS } from '../../fitting/limits';
import { t95 } from '../../math/student';
import { along, DEGREE, dot, length, scale, sideways, subtract, UP, type Vec } from '../../math/vector';
import { KINDS } from '../../project/kinds';
import type { FittedRing } from '../evaluation';
import { isOnWall } from '../ring-form';
import {
  changeInPlane,
  changeOfNumber,
  differenceOf,
  estimateOf,
  everyWayIn,
  lengthOf,
  mappedBy,
  numberEstimate,
  ofNumber,
  ONE_IN_20,
  PLAN,
  sumOf,
  withDoubt,
  type Change,
  type Estimate,
} from './estimate';
import { estimatesOf, frameOf, hasDepth } from './ring-estimates';
import { isLine, kinksAt, neighboursOf, reachAlong, sectionAt, spanOf, type Surveyed } from './same-place';
import { atSameMarks, isNewOval, withSameForm, type WallChange } from './same-wall';
import { settlementChange, type SettlementChange } from './settlement-change';

/** Now less earlier. A figure is null where the shots do not give it, or where it depends on a grid that differs. */
export interface RingChange {
  readonly now: FittedRing;
  readonly earlier: FittedRing;
  readonly axis: Vec;
  /** Of the centre, across the axis. */
  readonly shift: Change | null;
  /** How much further along the axis the shots lie. The two are compared at one place. */
  readonly further: number;
  readonly radius: Change | null;
  /** Of the largest diameter less the smallest; and of the oval with its direction. */
  readonly ovality: Change | null;
  readonly oval: Change | null;
  /** Of a wall that was shot at the same marks, at many heights. */
  readonly lean: Change | null;
  /** Outwards, of the wall that both dates saw from one side, where it moved most. */
  readonly seenSide: Change | null;
  readonly settlement: SettlementChange | null;
  /** Of a flat ring, a sphere or marks on a wall: along its axis, and the slope by which it turned. */
  readonly face: { readonly rise: Change; readonly tilt: Change | null } | null;
}

export interface SurveyedRing extends Surveyed {
  readonly ring: FittedRing;
}

/** Shots further along the axis than both of these were taken at another height, and not on an edge that sank. */
const SAME_EDGE = { metres: 0.15, share: 0.03 };
/** The share of a wall's scatter that is common to a whole band of it, as the upper and lower halves of real tanks show. */
const ROUND_A_BAND = 0.4;
const EVERY_15_DEG = Array.from({ length: 24 }, (_, k) => 15 * k * DEGREE);

const estimates = ({ ring, pooledVariance }: SurveyedRing) => estimatesOf(ring, pooledVariance);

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

const scatterOf = ({ rmse, used, intervals, resolution }: Fit): Estimate =>
  numberEstimate(0, Math.max(resolution, rmse * Math.sqrt(used.length / (used.length - 3))), intervals?.dof);

/** From one side, a shift and a new oval look alike. Each circle still lies within its scatter of the wall that was seen. */
function seenSideOf(fits: readonly Fit[], shift: Vec, wider: number, unseen: number): Change | null {
  const { u, v, normal } = frameOf(fits[0]);
  if (fits.every(({ arcDeg }) => arcDeg >= LIMITS.arcDeg.partial) || fits.some(({ intervals }) => !intervals))
    return null;
  const sees = ({ centroid, center, arcDeg }: Fit, way: Vec): boolean => {
    const middle = sideways(subtract(centroid, center), normal);
    return dot(middle, way) > length(middle) * Math.cos((arcDeg / 3) * DEGREE);
  };
  const gaps = EVERY_15_DEG.map((angle) => along(scale(u, Math.cos(angle)), v, Math.sin(angle)))
    .filter((way) => fits.every((fit) => sees(fit, way)))
    .map((way) => dot(shift, way) + wider);
  if (gaps.length === 0) return null;
  const widest = gaps.reduce((most, gap) => (Math.abs(gap) > Math.abs(most) ? gap : most));
  return changeOfNumber(
    sumOf([1, numberEstimate(widest, unseen)], ...fits.map((fit) => [1, scatterOf(fit)] as const)),
  );
}

function faceChange(now: Fit, earlier: Fit, frame: Frame): RingChange['face'] {
  const [first, second] = [now, earlier].map(({ center, normal, intervals }) => {
    if (!intervals) return null;
    const { dof } = intervals;
    const [rise, tilt] = [
      intervals.centerAlong(normal) / t95(dof),
      ((intervals.tiltDeg ?? 0) * DEGREE) / t95(dof),
    ];
    return {
      place: numberEstimate(dot(subtract(center, now.center), frame.normal), rise, dof),
      facing: estimateOf(scale(normal, Math.sign(dot(normal, frame.normal))), everyWayIn(frame, tilt), dof),
    };
  });
  return (
    first &&
    second && {
      rise: changeOfNumber(differenceOf(first.place, second.place)),
      tilt:
        now.intervals?.tiltDeg && earlier.intervals?.tiltDeg
          ? changeInPlane(differenceOf(first.facing, second.facing), frame)
          : null,
    }
  );
}

/** Without common heights, a tapering wall may have been shot anywhere within the span of its shots or rings. */
function doubtOfTaper(surveyed: SurveyedRing): number {
  const { fit } = surveyed.ring;
  const [next] = neighboursOf(surveyed.result, surveyed.ring, fit.center);
  const taper = estimates(surveyed).slope.radius.value.x;
  return (next ? next.fit.radius - fit.radius : taper * (fit.extent.to - fit.extent.from)) / 2;
}

/** The largest diameter less the smallest is four amplitudes. */
const ovalityChange = (now: Estimate, earlier: Estimate, doubt = 0): Change =>
  changeOfNumber(withDoubt(sumOf([4, lengthOf(now)], [-4, lengthOf(earlier)]), ofNumber(4 * doubt)));

/** Between shots on different spots: the two fits, carried to one place along the axis. */
function atSamePlace(now: SurveyedRing, earlier: SurveyedRing, isSameEdge: boolean): WallChange {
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

export function ringChange(now: SurveyedRing, earlier: SurveyedRing, isSameGrid: boolean): RingChange {
  const { fit, object, metre, settlement } = now.ring;
  const was = earlier.ring;
  const frame = frameOf(fit);
  const [own, other] = [estimates(now), estimates(earlier)];
  const radiusChange = (wider: Estimate): Change | null =>
    object.fitOptions.heldRadius === null ? changeOfNumber(wider) : null;
  const ofBands = doubtOfBands(now, earlier, frame);
  const ovality = own.oval && other.oval && ovalityChange(own.oval, other.oval, ofBands);
  const rings = { now: now.ring, earlier: was, axis: frame.normal, ovality };
  if (!isSameGrid) {
    const doubt = ofNumber(Math.hypot(ofBands, doubtOfTaper(earlier)));
    const radius = radiusChange(withDoubt(differenceOf(own.radius, other.radius), doubt));
    const unknown = { shift: null, oval: null, lean: null, seenSide: null, settlement: null, face: null };
    return { ...rings, ...unknown, radius, further: 0 };
  }

  const further = reachAlong(was, fit.center, frame.normal);
  const isSameEdge = Math.abs(further) <= Math.max(SAME_EDGE.metres * metre, SAME_EDGE.share * fit.radius);
  const marks = atSameMarks(now.ring, was, frame);
  const { center, radius, oval, lean, rise, unseen = 0 } = marks ?? atSamePlace(now, earlier, isSameEdge);
  const shift = changeInPlane(center, frame);
  // At the same marks, both dates err alike in the oval that they share.
  const shared = marks && own.oval && estimateOf(own.oval.value, []);

  const settled =
    isSameEdge &&
    now.ring.isLowest &&
    settlement &&
    was.settlement &&
    settlementChange(settlement, was.settlement, fit.radius, own.scatter);
  const { liesOn, isStrung } = KINDS[object.kind];
  const mayBeFace = liesOn
    ? liesOn === 'ring' && !isStrung
    : !fit.isOnEdge && !isOnWall(fit) && !isLine(now.result);
  const isFace = fit.shape === 'sphere' || (fit.shape === 'circle' && mayBeFace && isSameEdge && !settled);
  const ofMarks = rise && frame.normal === UP && !settled ? { rise: changeOfNumber(rise), tilt: null } : null;
  return {
    ...rings,
    shift,
    further,
    radius: radiusChange(radius),
    ovality: shared && oval ? ovalityChange(shared, differenceOf(shared, oval)) : ovality,
    oval: ovality && oval ? changeInPlane(oval, PLAN) : null,
    lean: lean ? changeInPlane(lean, frame) : null,
    seenSide: seenSideOf([fit, was.fit], shift.vector, radius.value.x, unseen),
    settlement: settled || null,
    face: isFace ? faceChange(fit, was.fit, frame) : ofMarks,
  };
}
