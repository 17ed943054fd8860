import type { Fit, Suspect } from '../fitting/fit';
import { indexesWhere } from '../math/indexes';
import { groupedBy } from '../math/lists';
import { keepLatest, memoize } from '../math/memoize';
import { along, length, sideways, subtract, type Vec } from '../math/vector';
import type { Course, Design, Ring } from '../project/objects';
import type { AxisStation, SurveyPoint } from '../project/project';
import { deviationFromAxis, distanceFromAxis, type AxisDeviation } from './design-axis/deviation';
import { markOf, type ToleranceMark } from './judgement';
import { baseOf } from './set-out';
import { courseAt } from './tank-wall/course-bounds';

export interface DesignComparison {
  readonly designRadius: number | null;
  readonly radiusDeviation: number | null;
  readonly centerDeviation: Vec | null;
  /** A design radius or centre is given, so `radial` counts from the design circle. */
  readonly hasCircle: boolean;
  readonly axis: AxisDeviation | null;
  /** The stations are too far apart to fix the axis at this ring. */
  readonly isAxisUnsure: boolean;
  /** Each point's distance from the design circle; where a design value is missing, the fitted one stands in. */
  readonly radial: Float64Array;
  /** The used shots, and those set aside near the object: a deep dent must not pass for being deep. */
  readonly judged: readonly number[];
  /** By index, with the tolerance that each is outside. */
  readonly pointsOutside: ReadonlyMap<number, Suspect['reason']>;
  readonly largestRadial: number;
  readonly largestOutOfPlane: number;
  /** The one for all of its points. Null too where it differs by course. */
  readonly radialTolerance: number | null;
  /** The index of the shot with the largest radial deviation. */
  readonly furthest: number;
  /** The same for each course, where the tolerance differs by course. A course with no shot has none. */
  readonly furthestByCourse: readonly (number | undefined)[] | null;
  readonly radialMark: ToleranceMark;
  readonly planeMark: ToleranceMark;
  readonly axisMark: ToleranceMark;
}

/** A ring further than this many radii from the design axis is not on it. */
export const AXIS_REACH = 3;
/** As a share of the radius. */
export const NOTABLE_AXIS_DOUBT = 0.001;

function radialDeviations(
  fit: Fit,
  points: readonly Vec[],
  oversize: number,
  shift: Vec | null,
): Float64Array {
  const { radial } = fit.residuals;
  if (!shift) return oversize === 0 ? radial : radial.map((residual) => residual + oversize);
  const across = (vector: Vec): Vec => (fit.shape === 'sphere' ? vector : sideways(vector, fit.normal));
  return radial.map((residual, i) => {
    const outward = across(subtract(points[i], fit.center));
    // Taken through the residual, which has the target offset in it.
    const reach = fit.radius + fit.taper * fit.residuals.outOfPlane[i] + residual;
    return (
      length(along(across(shift), outward, reach / (length(outward) || 1))) - reach + residual + oversize
    );
  });
}

function merged(first: readonly number[], second: readonly number[], count: number): number[] {
  const isIn = new Uint8Array(count);
  for (const indexes of [first, second]) for (let k = 0; k < indexes.length; k++) isIn[indexes[k]] = 1;
  return indexesWhere(isIn, 1);
}

function furthestAmong(values: Float64Array, indexes: readonly number[]): number {
  let least = indexes[0];
  let most = least;
  for (let k = 1; k < indexes.length; k++) {
    const i = indexes[k];
    if (values[i] < values[least]) least = i;
    else if (values[i] > values[most]) most = i;
  }
  return values[most] >= -values[least] ? most : least;
}

// Kept apart from the comparison, so that typing a tolerance does not search the axis again for every ring.
const placesOn = memoize((axis: readonly AxisStation[]) =>
  memoize(({ center, radius }: Fit) => deviationFromAxis(axis, center, AXIS_REACH * radius)),
);

// Nor sort the shots into their courses.
const lastInCourses = keepLatest<Map<number, number[]>>();

/** The design values that a comparison reads. */
export const COMPARED_VALUES = [
  'radius',
  'radialTolerance',
  'planeTolerance',
  'axis',
  'axisTolerance',
] as const;

export function compareWithDesign(
  fit: Fit,
  points: readonly SurveyPoint[],
  ring: Ring,
  design: Pick<Design, (typeof COMPARED_VALUES)[number]>,
  courses: readonly Course[] | null,
): DesignComparison {
  const { designCenter } = ring;
  const { base } = baseOf(fit, ring, points);
  const designRadius = ring.designRadius ?? design.radius;
  const radiusDeviation = designRadius === null ? null : base.radius - designRadius;
  const centerDeviation =
    designCenter && subtract(base.center, { ...designCenter, z: designCenter.z ?? base.center.z });
  const radial = radialDeviations(
    fit,
    points,
    (radiusDeviation ?? 0) / Math.hypot(1, fit.taper),
    centerDeviation,
  );
  const { outOfPlane } = fit.residuals;
  const near = fit.setAside.filter(({ isFar }) => !isFar).map(({ index }) => index);
  const judged = near.length > 0 ? merged(fit.used, near, points.length) : fit.used;
  // A surface has no plane to leave, and no one centre on the axis.
  const [planeTolerance, line] = fit.shape === 'circle' ? [design.planeTolerance, design.axis] : [null, null];
  const axis = line && placesOn(line)(fit);
  const furthest = furthestAmong(radial, judged);
  const largestOutOfPlane =
    planeTolerance === null ? 0 : Math.abs(outOfPlane[furthestAmong(outOfPlane, judged)]);
  const common = ring.radialTolerance ?? design.radialTolerance;
  const byCourse = courses?.some(({ tolerance }) => tolerance !== null) ? courses : null;
  const toleranceAt = (i: number): number | null =>
    byCourse?.[courseAt(byCourse, points[i].z)].tolerance ?? common;
  const inCourses =
    byCourse &&
    lastInCourses(
      fit,
      byCourse.map(({ top }) => top),
      () => groupedBy(judged, (i) => courseAt(byCourse, points[i].z)),
    );
  const furthestByCourse = inCourses && byCourse.map((_, k) => furthestAmong(radial, inCourses.get(k) ?? []));
  const radialMark = !furthestByCourse
    ? markOf(radial[furthest], common)
    : (['outside', 'within'] as const).find((mark) =>
        furthestByCourse.some((i) => i !== undefined && markOf(radial[i], toleranceAt(i)) === mark),
      );
  const planeMark = markOf(largestOutOfPlane, planeTolerance);
  const axisMark = line ? markOf(axis ? distanceFromAxis(axis) : Infinity, design.axisTolerance) : undefined;
  const hasPointsOutside = radialMark === 'outside' || planeMark === 'outside';
  const pointsOutside = new Map<number, Suspect['reason']>();
  for (const i of hasPointsOutside ? judged : []) {
    const isOffPlane = markOf(outOfPlane[i], planeTolerance) === 'outside';
    if (markOf(radial[i], toleranceAt(i)) === 'outside') pointsOutside.set(i, isOffPlane ? 'both' : 'radial');
    else if (isOffPlane) pointsOutside.set(i, 'outOfPlane');
  }
  return {
    designRadius,
    radiusDeviation,
    centerDeviation,
    hasCircle: designRadius !== null || designCenter !== null,
    axis,
    isAxisUnsure: axis !== null && axis.doubt > NOTABLE_AXIS_DOUBT * fit.radius,
    radial,
    judged,
    pointsOutside,
    largestRadial: radial[furthest],
    largestOutOfPlane,
    radialTolerance: byCourse ? null : common,
    furthest,
    furthestByCourse,
    radialMark,
    planeMark,
    axisMark,
  };
}
