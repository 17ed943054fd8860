import type { FitOptions, RingFit } from '../fitting/ring-fit';
import { dot, type Vec } from '../math/vector';
import { toColumns } from '../project/axis-order';
import type { SetOut } from '../analysis/evaluation';
import { isOnWall } from '../analysis/ring-form';
import { presentFacts, type Fact, type FactSection } from './facts';
import { fixed, grouped, type Format } from './format';
import { targetOffsetSummary } from './option-summaries';

const NORMAL_DECIMALS = 6;

export const intervalNote = (halfWidth: number | null | undefined, format: Format): string | undefined =>
  halfWidth === null || halfWidth === undefined ? undefined : `± ${format.small(halfWidth)} (95%)`;

export function positionFacts(label: string, position: Vec, format: Format, halfWidths?: Vec): Fact[] {
  const widths = halfWidths && toColumns(halfWidths, format.axisOrder);
  return toColumns(position, format.axisOrder).map((value, i) => ({
    label: `${label} ${format.axisNames[i]}`,
    value: format.length(value),
    note: intervalNote(widths?.[i], format),
  }));
}

export const directionFact = (label: string, direction: Vec, format: Format): Fact => ({
  label: `${label} (${format.axisNames.join(', ')})`,
  value: toColumns(direction, format.axisOrder)
    .map((part) => fixed(part, NORMAL_DECIMALS))
    .join(', '),
});

export const radiusFact = (
  { radius, intervals }: RingFit,
  { heldRadius }: FitOptions,
  format: Format,
): Fact => ({
  label: 'Radius',
  value: format.length(radius),
  note: heldRadius === radius ? 'Held at this value' : intervalNote(intervals?.radius, format),
});

const scatterFact = (label: string, value: number, format: Format): Fact => ({
  label,
  value: format.length(value),
  note: format.unit === format.residualUnit ? undefined : format.small(value),
});

export function circleFacts(fit: RingFit, format: Format): FactSection {
  const [first, second, height] = positionFacts('Centre', fit.center, format, fit.intervals?.center);
  return {
    title: 'Circle',
    facts: [
      { label: 'Diameter', value: format.length(2 * fit.radius) },
      first,
      second,
      isOnWall(fit) ? { ...height, note: 'The mean height of the shots' } : height,
      scatterFact('RMSE', fit.rmse, format),
    ],
  };
}

export const outOfPlaneName = (fit: RingFit): string => (isOnWall(fit) ? 'Height' : 'Off plane');

export function tiltFacts({ tilt }: RingFit, format: Format): Fact[] {
  const slope = (degrees: number, percent: number | null): string =>
    `${format.angle(degrees)} (${percent === null ? 'vertical' : format.percent(percent)})`;
  const [east, north] = format.axisOrder === 'xy' ? ['XZ', 'YZ'] : ['E–W', 'N–S'];
  return [
    { label: `Tilt ${east}`, value: slope(tilt.xzDeg, tilt.xzPercent) },
    { label: `Tilt ${north}`, value: slope(tilt.yzDeg, tilt.yzPercent) },
  ];
}

/** Plain X and Y do not say which is north, and the other order mirrors every bearing. */
export const northNote = ({ axisOrder }: Format): string | undefined =>
  axisOrder === 'xy' ? 'X is taken as east, Y as north' : undefined;

export const axisFacts = (axis: NonNullable<RingFit['uprightAxis']>, format: Format): Fact[] => [
  { label: 'Axis bearing', value: format.bearing(axis.bearingDeg), note: northNote(format) },
  { label: 'Axis grade', value: format.percent(axis.gradePercent) },
];

export function planeFacts(fit: RingFit, format: Format): FactSection {
  const { tilt, uprightAxis, intervals } = fit;
  const interval = intervals && intervals.tiltDeg !== null && `± ${format.angle(intervals.tiltDeg)} (95%)`;
  const falls =
    !uprightAxis &&
    tilt.downhillBearingDeg !== null &&
    `falls towards ${format.bearing(tilt.downhillBearingDeg)}`;
  const held = fit.plane !== 'free' && `Held ${fit.plane}`;
  return {
    title: 'Plane',
    facts: [
      ...(uprightAxis ? axisFacts(uprightAxis, format) : []),
      {
        label: 'Steepest tilt',
        value: format.angle(tilt.slopeDeg),
        note: [held, interval, falls].filter(Boolean).join(', '),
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

export const qualityFacts = (fit: RingFit, pointCount: number, format: Format): FactSection => ({
  title: 'Coverage',
  facts: [
    { label: 'Points used', value: `${grouped(fit.usedCount)} of ${grouped(pointCount)}` },
    { label: 'Arc covered', value: format.angle(fit.arcDeg) },
    { label: 'Largest outward', value: format.signedSmall(fit.largestOutward) },
    { label: 'Largest inward', value: format.signedSmall(fit.largestInward) },
  ],
});

export const secondCircleFacts = ({ circle, chord }: SetOut, format: Format): FactSection => ({
  title: 'Second circle',
  facts: [
    ...positionFacts('Second centre', circle.center, format),
    { label: 'Set-out radius', value: format.length(circle.radius) },
    { label: 'Chord', value: format.length(chord), note: 'Between neighbours, as a tape check' },
  ],
});

const PLANE_NAMES = {
  auto: 'Least squares; level on plumb walls',
  free: 'Least squares',
  level: 'Held level',
  vertical: 'Held vertical',
};

export const methodFacts = (options: FitOptions, ownOffsets: boolean, format: Format): FactSection => ({
  title: 'Method',
  facts: presentFacts([
    {
      label: 'Circle',
      value:
        options.method === 'taubin' && options.heldRadius === null ? 'Taubin' : 'Geometric least squares',
    },
    { label: 'Plane', value: PLANE_NAMES[options.plane] },
    options.heldRadius !== null && { label: 'Held radius', value: format.length(options.heldRadius) },
    {
      label: 'Point accuracy',
      value: options.accuracy === null ? 'From the scatter' : format.small(options.accuracy),
    },
    {
      label: 'Target offset',
      value:
        [targetOffsetSummary(options, format), ownOffsets && 'By point'].filter(Boolean).join(' · ') ||
        'None',
    },
    {
      label: 'Units',
      value: `${format.unit}; residuals ${format.residualUnit}; ${format.axisNames.join(', ')}`,
    },
  ]),
});
