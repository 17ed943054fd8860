import type { Vec } from '../geometry/vector';
import type { AxisOrder } from './axis-order';
import type { Project, SetOutOptions } from './project';
import { conversionFactor, type LengthUnit } from './units';

// These edits leave `text` as it is: a caller that shows it writes it again.

type Convert = (length: number) => number;

// Fifteen digits drop the noise of the multiplication: 3.2 m is 3200 mm, not 3200.0000000000005.
function converter(from: LengthUnit, to: LengthUnit): Convert {
  const factor = conversionFactor(from, to);
  return (length) => Number((length * factor).toPrecision(15));
}

const ifSet = <Value>(value: Value | null, change: (value: Value) => Value): Value | null =>
  value === null ? null : change(value);

const convertVec = <Point extends Vec>(point: Point, convert: Convert): Point => ({
  ...point,
  x: convert(point.x),
  y: convert(point.y),
  z: convert(point.z),
});

export const swapPlan = <Point extends Vec>(point: Point): Point => ({ ...point, x: point.y, y: point.x });

export const areOpposite = (a: AxisOrder, b: AxisOrder): boolean =>
  (a === 'northFirst') !== (b === 'northFirst');

export function convertPoints(
  points: Project['points'],
  from: LengthUnit,
  to: LengthUnit,
): Project['points'] {
  if (from === to) return points;
  const convert = converter(from, to);
  return points.map((point) => ({
    ...convertVec(point, convert),
    radialOffset: ifSet(point.radialOffset, convert),
    normalOffset: ifSet(point.normalOffset, convert),
  }));
}

/**
 * The coordinates were in `unit` all along, so their numbers stay. What was typed in millimetres or
 * inches (accuracy, the project's target offsets, tolerances) keeps its true size.
 */
export function reinterpretUnit(project: Project, unit: LengthUnit): Project {
  if (unit === project.unit) return project;
  const convert = converter(project.unit, unit);
  const { fitOptions, design } = project;
  return {
    ...project,
    unit,
    result: null,
    fitOptions: {
      ...fitOptions,
      accuracy: ifSet(fitOptions.accuracy, convert),
      radialOffset: convert(fitOptions.radialOffset),
      normalOffset: convert(fitOptions.normalOffset),
    },
    design: {
      ...design,
      radialTolerance: ifSet(design.radialTolerance, convert),
      planeTolerance: ifSet(design.planeTolerance, convert),
    },
  };
}

/** The same structure in another unit: every length in the project is converted. */
export function convertUnit(project: Project, unit: LengthUnit): Project {
  if (unit === project.unit) return project;
  const convert = converter(project.unit, unit);
  const convertSetOut = (options: SetOutOptions): SetOutOptions => ({
    ...options,
    offset: convert(options.offset),
    radius: ifSet(options.radius, convert),
  });
  const { fitOptions, design, ...rest } = reinterpretUnit(project, unit);
  return {
    ...rest,
    points: convertPoints(project.points, project.unit, unit),
    fitOptions: { ...fitOptions, heldRadius: ifSet(fitOptions.heldRadius, convert) },
    design: {
      ...design,
      radius: ifSet(design.radius, convert),
      axis: ifSet(design.axis, (stations) =>
        stations.map((station) => ({ ...convertVec(station, convert), chainage: convert(station.chainage) })),
      ),
    },
    rings: project.rings.map((ring) => ({
      ...ring,
      setOut: convertSetOut(ring.setOut),
      designRadius: ifSet(ring.designRadius, convert),
      designCenter: ifSet(ring.designCenter, (center) => convertVec(center, convert)),
    })),
    cylinderSetOut: ifSet(project.cylinderSetOut, convertSetOut),
  };
}

/** The same points, written in another order. */
export const convertOrder = (project: Project, axisOrder: AxisOrder): Project => ({ ...project, axisOrder });

const planGap = (stations: readonly Vec[], { x, y }: Vec): number =>
  stations.reduce((least, station) => Math.min(least, Math.hypot(station.x - x, station.y - y)), Infinity);

/** The columns were in `axisOrder` all along, so they stay and east and north change places. */
export function reinterpretOrder(project: Project, axisOrder: AxisOrder): Project {
  if (!areOpposite(project.axisOrder, axisOrder)) return convertOrder(project, axisOrder);
  const points = project.points.map(swapPlan);
  // An axis whose file named its columns was right already; it is the one that now lies by the points.
  const axis = ifSet(project.design.axis, (stations) => {
    const swapped = stations.map(swapPlan);
    return points.length > 0 && planGap(swapped, points[0]) < planGap(stations, points[0])
      ? swapped
      : stations;
  });
  return {
    ...project,
    axisOrder,
    points,
    result: null,
    design: { ...project.design, axis },
    rings: project.rings.map((ring) => ({
      ...ring,
      side: ifSet(ring.side, swapPlan),
      designCenter: ifSet(ring.designCenter, swapPlan),
    })),
  };
}
