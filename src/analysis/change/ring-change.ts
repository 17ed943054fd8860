import type { Frame } from '../../math/circle';
import type { Fit } from '../../fitting/fit';
import { LIMITS } from '../../fitting/limits';
import { t95 } from '../../math/student';
import { along, DEGREE, dot, length, scale, sideways, subtract, type Vec } from '../../math/vector';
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
  PLAN,
  sumOf,
  withDoubt,
  type Change,
  type Estimate,
} from './estimate';
import { estimatesOf, frameOf, hasDepth } from './ring-estimates';
import { isLine, kinksAt, neighboursOf, reachAlong, sectionAt, spanOf, type Surveyed } from './same-place';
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
  /** Outwards, of the wall that both dates saw from one side, where it moved most. */
  readonly seenSide: Change | null;
  readonly settlement: SettlementChange | null;
  /** Of a flat ring or a sphere: along its axis, and the slope by which it turned. */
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

export function ringChange(now: SurveyedRing, earlier: SurveyedRing, isSameGrid: boolean): RingChange {
  const { fit, object, metre, settlement } = now.ring;
  const was = earlier.ring;
  const frame = frameOf(fit);
  const [own, other] = [estimates(now), estimates(earlier)];
  const radiusChange = (wider: Estimate, doubt: number): Change | null =>
    object.fitOptions.heldRadius === null ? changeOfNumber(withDoubt(wider, ofNumber(doubt))) : null;
  const ofBands = doubtOfBands(now, earlier, frame);
  // The largest diameter less the smallest is four amplitudes.
  const ovality =
    own.oval &&
    other.oval &&
    changeOfNumber(
      withDoubt(sumOf([4, lengthOf(own.oval)], [-4, lengthOf(other.oval)]), ofNumber(4 * ofBands)),
    );
  const rings = { now: now.ring, earlier: was, axis: frame.normal, ovality };
  if (!isSameGrid) {
    const radius = radiusChange(
      differenceOf(own.radius, other.radius),
      Math.hypot(ofBands, doubtOfTaper(earlier)),
    );
    return {
      ...rings,
      radius,
      shift: null,
      further: 0,
      oval: null,
      seenSide: null,
      settlement: null,
      face: null,
    };
  }

  // The date that shows how the wall runs is carried to the other's shots.
  const showsRun = ({ result, ring }: SurveyedRing): boolean => isLine(result) || hasDepth(ring.fit);
  const place = showsRun(now) && !showsRun(earlier) ? was.fit.center : fit.center;
  const here = sectionAt(now, now.ring, place, frame);
  const { liesOn, isStrung } = KINDS[object.kind];
  const there = sectionAt(earlier, was, place, frame, isStrung ? [] : kinksAt(now.result, now.ring));

  const shift = changeInPlane(
    withDoubt(differenceOf(here.center, there.center), everyWayIn(frame, ofBands)),
    frame,
  );
  const wider = differenceOf(here.radius, there.radius);
  const further = reachAlong(was, fit.center, frame.normal);
  const isSameEdge = Math.abs(further) <= Math.max(SAME_EDGE.metres * metre, SAME_EDGE.share * fit.radius);

  const settled =
    isSameEdge &&
    now.ring.isLowest &&
    settlement &&
    was.settlement &&
    settlementChange(settlement, was.settlement, fit.radius, own.scatter);
  const mayBeFace = liesOn
    ? liesOn === 'ring' && !isStrung
    : !fit.isOnEdge && !isOnWall(fit) && !isLine(now.result);
  const isFace = fit.shape === 'sphere' || (fit.shape === 'circle' && mayBeFace && isSameEdge && !settled);
  return {
    ...rings,
    shift,
    further,
    radius: radiusChange(wider, ofBands),
    oval:
      own.oval &&
      other.oval &&
      changeInPlane(
        withDoubt(
          differenceOf(own.oval, turnedInto(frame, frameOf(was.fit), other.oval)),
          everyWayIn(PLAN, ofBands),
        ),
        PLAN,
      ),
    seenSide: seenSideOf(
      [fit, was.fit],
      shift.vector,
      wider.value.x,
      Math.hypot(here.unseen, there.unseen, ofBands),
    ),
    settlement: settled || null,
    face: isFace ? faceChange(fit, was.fit, frame) : null,
  };
}
