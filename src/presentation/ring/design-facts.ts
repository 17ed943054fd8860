import { distanceFromAxis } from '../../analysis/design-axis/deviation';
import type { FittedRing } from '../../analysis/evaluation';
import { isOnWall } from '../../analysis/ring-form';
import { toColumns } from '../../project/axis-order';
import { present, type Fact, type FactSection } from '../facts';
import type { Format } from '../format';

/** Empty while the user has given no design value. */
export function designFacts(result: FittedRing, format: Format): FactSection {
  const { design } = result.object;
  const {
    designRadius,
    radiusDeviation,
    centerDeviation,
    axis,
    largestRadial,
    largestOutOfPlane,
    hasCircle,
    radialMark,
    planeMark,
    axisMark,
  } = result.design;
  const allowed = (tolerance: number | null): string | undefined =>
    tolerance === null ? undefined : `Your tolerance: ± ${format.tolerance(tolerance)}`;
  const isInPlan = isOnWall(result.fit) || result.ring.designCenter?.z === null;
  return {
    title: 'Against design',
    facts: present<Fact>([
      radiusDeviation !== null && {
        label: 'Radius deviation',
        value: format.signedSmall(radiusDeviation),
        note: `Design radius ${format.length(designRadius ?? 0)}${result.fit.shape === 'cone' ? ', at the start' : ''}`,
      },
      radiusDeviation !== null && {
        label: 'Diameter deviation',
        value: format.signedSmall(2 * radiusDeviation),
        note: `Design diameter ${format.length(2 * (designRadius ?? 0))}`,
      },
      ...(centerDeviation ? toColumns(centerDeviation, format.axisOrder) : [])
        .slice(0, isInPlan ? 2 : 3)
        .map((value, i) => ({
          label: `Centre deviation ${format.axisNames[i]}`,
          value: format.signedSmall(value),
        })),
      (hasCircle || radialMark) && {
        label: 'Worst radial deviation',
        value: format.signedSmall(largestRadial),
        note:
          allowed(result.design.radialTolerance) ??
          (radialMark && 'Each course is held to its own tolerance'),
        tolerance: radialMark,
      },
      planeMark && {
        label: result.fit.plane === 'level' ? 'Worst out of level' : 'Worst out of plane',
        value: format.small(largestOutOfPlane),
        note: allowed(design.planeTolerance),
        tolerance: planeMark,
      },
      design.axis &&
        result.fit.shape === 'circle' && {
          label: 'Chainage',
          value: axis ? format.length(axis.chainage) : 'Off the design axis',
        },
      axis && {
        label: 'Horizontal deviation',
        value: format.signedSmall(axis.horizontal),
        note: 'Right is positive, looking up the chainage',
      },
      axis && {
        label: 'Vertical deviation',
        value: format.signedSmall(axis.vertical),
        note: 'Up is positive',
      },
      axis &&
        axisMark && {
          label: 'From the axis',
          value: format.small(distanceFromAxis(axis)),
          note: `Your tolerance: ${format.tolerance(design.axisTolerance ?? 0)}`,
          tolerance: axisMark,
        },
    ]),
  };
}
