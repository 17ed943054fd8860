import type { FittedRing } from '../../analysis/evaluation';
import { isOnWall } from '../../analysis/ring-form';
import type { Fit, Outline } from '../../fitting/fit';
import { axisDirection, tiltOf } from '../../math/tilt';
import { dot, type Vec } from '../../math/vector';
import { toColumns } from '../../project/axis-order';
import { KINDS } from '../../project/kinds';
import { present, type Comparison, type Fact, type FactSection } from '../facts';
import { fixed, grouped, type Format } from '../format';

const NORMAL_DECIMALS = 6;
/** Beyond about 84°, a slope in percent is mostly noise. */
const STEEPEST_PERCENT = 1000;

export function positionFacts(label: string, position: Vec, format: Format, halfWidths?: Vec): Fact[] {
  const widths = halfWidths && toColumns(halfWidths, format.axisOrder);
  return toColumns(position, format.axisOrder).map((value, i) => ({
    label: `${label} ${format.axisNames[i]}`,
    value: format.length(value),
    note: format.interval(widths?.[i]),
  }));
}

export const directionFact = (label: string, direction: Vec, format: Format): Fact => ({
  label: `${label} (${format.axisNames.join(', ')})`,
  value: toColumns(direction, format.axisOrder)
    .map((part) => fixed(part, NORMAL_DECIMALS))
    .join(', '),
});

export const radiusFact = ({ fit, object }: FittedRing, format: Format): Fact => ({
  figure: 'radius',
  label: fit.shape === 'cone' ? 'Radius at the middle' : 'Radius',
  value: format.length(fit.radius),
  note:
    object.fitOptions.heldRadius === fit.radius
      ? 'Held at this value'
      : format.interval(fit.intervals?.radius),
});

export const diameterFact = ({ radius }: Fit, format: Format): Fact => ({
  figure: 'diameter',
  label: 'Diameter',
  value: format.length(2 * radius),
});

export const scatterFact = (label: string, value: number, format: Format): Fact => ({
  label,
  value: format.length(value),
  note: format.unit === format.residualUnit ? undefined : format.small(value),
});

export function circleFacts(result: FittedRing, format: Format): FactSection {
  const { fit, object } = result;
  const [first, second, height] = positionFacts('Centre', fit.center, format, fit.intervals?.center);
  return {
    title: fit.shape === 'sphere' ? 'Sphere' : KINDS[object.kind].words.circle,
    facts: [
      radiusFact(result, format),
      diameterFact(fit, format),
      first,
      second,
      isOnWall(fit) ? { ...height, note: 'The mean height of the shots' } : height,
      scatterFact('RMSE', fit.rmse, format),
    ],
  };
}

export const outlineFacts = (title: string, outline: Outline | null, format: Format): FactSection => ({
  title,
  facts: outline
    ? [
        { label: 'Radius', value: format.length(outline.radius) },
        ...positionFacts('Centre', outline.center, format),
      ]
    : [],
});

export const compared = (
  headings: readonly [string, string],
  outlines: readonly Outline[],
  format: Format,
): Comparison => ({
  unit: format.unit,
  headings,
  rows: [
    { name: 'Radius', cells: outlines.map(({ radius }) => format.number(radius)) },
    ...format.axisNames.map((axis, i) => ({
      name: `Centre ${axis}`,
      cells: outlines.map(({ center }) => format.coordinates(center)[i]),
    })),
  ],
});

export function tiltFacts({ normal }: Fit, format: Format): Fact[] {
  const tilt = tiltOf(normal);
  const slope = (degrees: number, percent: number | null): string =>
    `${format.angle(degrees)} (${percent === null ? 'vertical' : percent > STEEPEST_PERCENT ? 'near vertical' : format.percent(percent)})`;
  const [east, north] = format.axisOrder === 'xy' ? ['XZ', 'YZ'] : ['E–W', 'N–S'];
  return [
    { label: `Tilt ${east}`, value: slope(tilt.xzDeg, tilt.xzPercent) },
    { label: `Tilt ${north}`, value: slope(tilt.yzDeg, tilt.yzPercent) },
  ];
}

/** Plain X and Y do not say which is north, and the other order mirrors every bearing. */
export const northNote = ({ axisOrder }: Format): string | undefined =>
  axisOrder === 'xy' ? 'X is taken as east, Y as north' : undefined;

export function axisFacts(axis: Vec, format: Format): Fact[] {
  const { bearingDeg, gradePercent } = axisDirection(axis);
  return [
    { label: 'Axis bearing', value: format.bearing(bearingDeg), note: northNote(format) },
    { label: 'Axis grade', value: format.percent(gradePercent) },
  ];
}

export function planeFacts(fit: Fit, format: Format): FactSection {
  const { isOnEdge, intervals } = fit;
  const tilt = tiltOf(fit.normal);
  const falls =
    !isOnEdge &&
    tilt.downhillBearingDeg !== null &&
    `falls towards ${format.bearing(tilt.downhillBearingDeg)}`;
  const held = fit.plane !== 'free' && `Held ${fit.plane}`;
  return {
    title: 'Plane',
    facts: [
      ...(isOnEdge ? axisFacts(fit.normal, format) : []),
      {
        label: 'Steepest tilt',
        value: format.angle(tilt.slopeDeg),
        note: present([held, format.angleInterval(intervals?.tiltDeg), falls]).join(', '),
      },
      ...tiltFacts(fit, format),
      directionFact('Normal', fit.normal, format),
      {
        ...scatterFact('Plane RMSE', fit.planeRmse, format),
        ...(isOnWall(fit) && { note: 'The spread of the heights, not an error' }),
      },
      { label: 'Centroid', value: format.coordinates(fit.centroid).join(', ') },
      {
        label: 'Plane constant',
        value: format.length(dot(fit.normal, fit.centroid)),
        note: 'normal · centroid',
      },
    ],
  };
}

export const coverageFacts = ({ fit, points }: FittedRing, format: Format): FactSection => ({
  title: 'Coverage',
  facts: [
    { label: 'Points used', value: `${grouped(fit.used.length)} of ${grouped(points.length)}` },
    { label: 'Arc covered', value: format.angle(fit.arcDeg) },
    { label: 'Largest outward', value: format.signedSmall(fit.largestOutward) },
    { label: 'Largest inward', value: format.signedSmall(fit.largestInward) },
  ],
});
