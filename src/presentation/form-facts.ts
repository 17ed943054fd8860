import { bearingOf, DEGREE, scale } from '../math/vector';
import { toColumns } from '../project/axis-order';
import { distanceFromAxis } from '../analysis/design-axis/deviation';
import { compareWithDesign } from '../analysis/design-comparison';
import type { FittedRing } from '../analysis/evaluation';
import type { Design } from '../project/project';
import { formOf, isOnWall, type Settlement } from '../analysis/ring-form';
import { presentFacts, type FactSection } from './facts';
import type { Format } from './format';

export function formFacts(result: FittedRing, format: Format): FactSection {
  const { roundness, flatness, ovality, levels } = formOf(result);
  const { fit } = result;
  const direction =
    ovality &&
    (fit.uprightAxis
      ? `${format.angle((180 - ovality.angleDeg) % 180)} clockwise from the crown, looking towards bearing ${format.bearing(bearingOf(scale(fit.normal, -1)))}`
      : `on bearing ${format.bearing(bearingOf(ovality.direction) % 180)}`);
  return {
    title: 'Form',
    facts: presentFacts([
      { label: 'Roundness', value: format.small(roundness), note: 'Highest less lowest radial residual' },
      fit.levelledFor
        ? { label: 'Range of heights', value: format.small(flatness) }
        : {
            label: 'Flatness',
            value: format.small(flatness),
            note: 'Highest less lowest point off the plane',
          },
      ovality && {
        label: 'Largest diameter',
        value: format.length(ovality.largestDiameter),
        note: `Of the best-fit oval, ${direction}`,
      },
      ovality && { label: 'Smallest diameter', value: format.length(ovality.smallestDiameter) },
      ovality && {
        label: 'Ovality',
        value: format.small(ovality.largestDiameter - ovality.smallestDiameter),
        note: `${format.percent(ovality.percent)} of the diameter`,
      },
      levels && { label: 'Crown level', value: format.length(levels.crown) },
      levels && { label: 'Invert level', value: format.length(levels.invert) },
    ]),
  };
}

/** Empty while the user has given no design value. */
export function designFacts(result: FittedRing, design: Design, format: Format): FactSection {
  const {
    designRadius,
    radiusDeviation,
    centerDeviation,
    axis,
    largestRadial,
    radialMark,
    planeMark,
    axisMark,
  } = compareWithDesign(result, design);
  const allowed = (tolerance: number | null): string | undefined =>
    tolerance === null ? undefined : `Your tolerance: ± ${format.small(tolerance)}`;
  const hasCircle = designRadius !== null || centerDeviation !== null;
  return {
    title: 'Against design',
    facts: presentFacts([
      radiusDeviation !== null && {
        label: 'Radius deviation',
        value: format.signedSmall(radiusDeviation),
        note: `Design radius ${format.length(designRadius ?? 0)}`,
      },
      radiusDeviation !== null && {
        label: 'Diameter deviation',
        value: format.signedSmall(2 * radiusDeviation),
        note: `Design diameter ${format.length(2 * (designRadius ?? 0))}`,
      },
      ...(centerDeviation ? toColumns(centerDeviation, format.axisOrder) : [])
        .slice(0, isOnWall(result.fit) ? 2 : 3)
        .map((value, i) => ({
          label: `Centre deviation ${format.axisNames[i]}`,
          value: format.signedSmall(value),
        })),
      (hasCircle || radialMark) && {
        label: 'Worst radial deviation',
        value: format.signedSmall(largestRadial),
        note: allowed(design.radialTolerance),
        tolerance: radialMark,
      },
      planeMark && {
        label: result.fit.plane === 'level' ? 'Worst out of level' : 'Worst out of plane',
        value: format.small(formOf(result).largestOutOfPlane),
        note: allowed(design.planeTolerance),
        tolerance: planeMark,
      },
      design.axis && {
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
          note: `Your tolerance: ${format.small(design.axisTolerance ?? 0)}`,
          tolerance: axisMark,
        },
    ]),
  };
}

/** With a design axis loaded, an offset could be taken to follow it. */
export function asBuiltNote(result: FittedRing, design: Design): string | undefined {
  const { axis } = compareWithDesign(result, design);
  if (!axis) return undefined;
  const facesUp = Math.cos((bearingOf(result.fit.normal) - axis.bearingDeg) * DEGREE) > 0;
  const way = result.fit.uprightAxis ? `That is ${facesUp ? 'up' : 'down'} the chainage. ` : '';
  return `${way}It follows this ring as built, not the design axis.`;
}

export const SETTLEMENT_NOTE =
  'U is the height above the rigid tilt. S is U less the mean of its two neighbours.';

export function settlementFacts(
  { amplitude, lowBearingDeg, stations }: Settlement,
  format: Format,
): FactSection {
  const worst = (key: 'u' | 's') =>
    stations.reduce((most, station) =>
      Math.abs(station[key] ?? 0) > Math.abs(most[key] ?? 0) ? station : most,
    );
  const isLevel = Number(format.residual(amplitude)) === 0;
  return {
    title: 'Settlement',
    facts: [
      {
        label: 'Rigid tilt, amplitude',
        value: format.small(amplitude),
        note: isLevel ? undefined : `Lowest on bearing ${format.bearing(lowBearingDeg)}`,
      },
      ...(['u', 's'] as const).map((key) => ({
        label: `Largest ${key.toUpperCase()}`,
        value: format.signedSmall(worst(key)[key] ?? 0),
        note: `At ${worst(key).point.label}`,
      })),
    ],
  };
}
