import type { Fit } from '../../fitting/fit';
import { LIMITS } from '../../fitting/limits';
import type { Frame } from '../../math/circle';
import { maxBy } from '../../math/lists';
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
  numberEstimate,
  ofNumber,
  PLAN,
  sumOf,
  withDoubt,
  type Change,
  type Estimate,
} from './estimate';
import { atSamePlace, doubtOfBands, estimates, type SurveyedRing } from './other-spots';
import { frameOf } from './ring-frame';
import { isLine, neighboursOf, reachAlong } from './same-place';
import { atSameMarks } from './same-wall';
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

/** Shots further along the axis than both of these were taken at another height, and not on an edge that sank. */
const SAME_EDGE = { metres: 0.15, share: 0.03 };
const EVERY_15_DEG = Array.from({ length: 24 }, (_, k) => 15 * k * DEGREE);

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
  const widest = maxBy(gaps, Math.abs);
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
