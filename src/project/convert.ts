import type { Vec } from '../math/vector';
import type { AxisOrder } from './axis-order';
import type { AxisStation, Project, SetOutOptions, SurveyPoint } from './project';
import { conversionFactor, type LengthUnit } from './units';

// Fifteen digits drop the noise that the multiplication leaves in the last bits.
const times = (value: number, factor: number): number =>
  factor === 1 ? value : Number((value * factor).toPrecision(15));
const maybeTimes = (value: number | null, factor: number): number | null =>
  value === null ? null : times(value, factor);

const scalePosition = <Point extends Vec>(point: Point, factor: number): Point => ({
  ...point,
  x: times(point.x, factor),
  y: times(point.y, factor),
  z: times(point.z, factor),
});

export const scaleOffsets = (point: SurveyPoint, factor: number): SurveyPoint => ({
  ...point,
  radialOffset: maybeTimes(point.radialOffset, factor),
  normalOffset: maybeTimes(point.normalOffset, factor),
});

export const scalePoint = (point: SurveyPoint, factor: number): SurveyPoint =>
  scaleOffsets(scalePosition(point, factor), factor);

export const scaleStation = (station: AxisStation, factor: number): AxisStation => ({
  ...scalePosition(station, factor),
  chainage: times(station.chainage, factor),
});

export const swapPlan = <Point extends Vec>(point: Point): Point => ({ ...point, x: point.y, y: point.x });

/** The same object in another unit: every length in the project is converted. */
export function convertUnit(project: Project, unit: LengthUnit): Project {
  if (unit === project.unit) return project;
  const factor = conversionFactor(project.unit, unit);
  const { fitOptions, design, cylinderSetOut } = project;
  const length = (value: number | null): number | null => maybeTimes(value, factor);
  const setOut = (options: SetOutOptions): SetOutOptions => ({
    ...options,
    offset: times(options.offset, factor),
    radius: length(options.radius),
  });
  return {
    ...project,
    unit,
    points: project.points.map((point) => scalePoint(point, factor)),
    fitOptions: {
      ...fitOptions,
      heldRadius: length(fitOptions.heldRadius),
      accuracy: length(fitOptions.accuracy),
      radialOffset: times(fitOptions.radialOffset, factor),
      normalOffset: times(fitOptions.normalOffset, factor),
    },
    rings: project.rings.map((ring) => ({
      ...ring,
      setOut: setOut(ring.setOut),
      designRadius: length(ring.designRadius),
      designCenter: ring.designCenter && scalePosition(ring.designCenter, factor),
    })),
    design: {
      ...design,
      radius: length(design.radius),
      radialTolerance: length(design.radialTolerance),
      planeTolerance: length(design.planeTolerance),
      axisTolerance: length(design.axisTolerance),
      axis: design.axis?.map((station) => scaleStation(station, factor)) ?? null,
    },
    cylinderSetOut: cylinderSetOut && setOut(cylinderSetOut),
  };
}

/** The columns stay as they stand and take on another meaning, which mirrors the points if north and east trade places. */
export function renameColumns(project: Project, axisOrder: AxisOrder): Project {
  if ((axisOrder === 'northFirst') === (project.axisOrder === 'northFirst')) return { ...project, axisOrder };
  const { design } = project;
  return {
    ...project,
    axisOrder,
    design: design.axisStatesOrder ? design : { ...design, axis: design.axis?.map(swapPlan) ?? null },
    points: project.points.map(swapPlan),
    rings: project.rings.map((ring) => ({
      ...ring,
      side: ring.side && swapPlan(ring.side),
      designCenter: ring.designCenter && swapPlan(ring.designCenter),
    })),
  };
}
