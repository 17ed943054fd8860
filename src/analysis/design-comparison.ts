import type { RingFit } from '../fitting/ring-fit';
import { along, length, sideways, subtract, type Vec } from '../math/vector';
import { deviationFromAxis, distanceFromAxis, type AxisDeviation } from './design-axis/deviation';
import type { FittedRing } from './evaluation';
import { memoize } from '../math/memoize';
import type { AxisStation, Design } from '../project/project';
import { formOf } from './ring-form';

export type ToleranceMark = 'within' | 'outside' | undefined;

export interface DesignComparison {
  readonly designRadius: number | null;
  readonly radiusDeviation: number | null;
  readonly centerDeviation: Vec | null;
  readonly axis: AxisDeviation | null;
  /** The stations are too far apart to fix the axis at this ring. */
  readonly isAxisUnsure: boolean;
  /** Each point's distance from the design circle; where a design value is missing, the fitted one stands in. */
  readonly radial: ArrayLike<number>;
  readonly largestRadial: number;
  readonly radialMark: ToleranceMark;
  readonly planeMark: ToleranceMark;
  readonly axisMark: ToleranceMark;
}

/** A ring further than this many radii from the design axis is not on it. */
const AXIS_REACH = 3;
/** As a share of the radius. */
const NOTABLE_AXIS_DOUBT = 0.001;

export const markOf = (value: number, tolerance: number | null): ToleranceMark =>
  tolerance === null ? undefined : Math.abs(value) <= tolerance * (1 + 1e-9) ? 'within' : 'outside';

function radialDeviations(
  { fit, points, ring: { designCenter } }: FittedRing,
  radius: number,
): ArrayLike<number> {
  const { radial } = fit.residuals;
  if (!designCenter)
    return radius === fit.radius ? radial : radial.map((residual) => residual + fit.radius - radius);
  const inPlane = (vector: Vec): Vec => sideways(vector, fit.normal);
  const shift = inPlane(subtract(fit.center, designCenter));
  return radial.map((residual, i) => {
    const outward = inPlane(subtract(points[i], fit.center));
    return length(along(shift, outward, (fit.radius + residual) / (length(outward) || 1))) - radius;
  });
}

// Kept apart from the comparison, so that typing a tolerance does not search the axis again for every ring.
const placesOn = memoize((axis: readonly AxisStation[]) =>
  memoize(({ center, radius }: RingFit) => deviationFromAxis(axis, center, AXIS_REACH * radius)),
);

const comparisons = memoize((result: FittedRing) =>
  memoize((design: Design): DesignComparison => {
    const { fit, ring, points } = result;
    const designRadius = ring.designRadius ?? design.radius;
    const radial = radialDeviations(result, designRadius ?? fit.radius);
    let largestRadial = 0;
    for (let i = 0; i < points.length; i++)
      if (points[i].included && Math.abs(radial[i]) > Math.abs(largestRadial)) largestRadial = radial[i];
    const axis = design.axis && placesOn(design.axis)(fit);
    return {
      designRadius,
      radiusDeviation: designRadius === null ? null : fit.radius - designRadius,
      centerDeviation: ring.designCenter && subtract(fit.center, ring.designCenter),
      axis,
      isAxisUnsure: axis !== null && axis.doubt > NOTABLE_AXIS_DOUBT * fit.radius,
      axisMark: design.axis
        ? markOf(axis ? distanceFromAxis(axis) : Infinity, design.axisTolerance)
        : undefined,
      radial,
      largestRadial,
      radialMark: markOf(largestRadial, design.radialTolerance),
      planeMark:
        design.planeTolerance === null
          ? undefined
          : markOf(formOf(result).largestOutOfPlane, design.planeTolerance),
    };
  }),
);

export const compareWithDesign = (result: FittedRing, design: Design): DesignComparison =>
  comparisons(result)(design);

export function isOutsideTolerance(result: FittedRing, design: Design, index: number): boolean {
  const { radial } = compareWithDesign(result, design);
  const outOfPlane = markOf(result.fit.residuals.outOfPlane[index], design.planeTolerance);
  return markOf(radial[index], design.radialTolerance) === 'outside' || outOfPlane === 'outside';
}

export function isRingOutside(result: FittedRing, design: Design): boolean {
  const { radialMark, planeMark, axisMark } = compareWithDesign(result, design);
  return [radialMark, planeMark, axisMark].includes('outside');
}
