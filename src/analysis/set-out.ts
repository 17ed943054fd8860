import type { Fit } from '../fitting/fit';
import { radiusAt } from '../fitting/read-fit';
import { angleOnCircle, pointOnCircle, type Circle } from '../math/circle';
import { add, along, NORTH, type Vec } from '../math/vector';
import type { Ring, SetOutOptions, Shell } from '../project/objects';
import type { SurveyPoint } from '../project/project';

export interface DivisionPoint extends Vec {
  readonly label: string;
}

export interface SetOut {
  /** Where the offset counts from: the fitted circle, or the cross-section at one end of a cylinder or cone. */
  readonly base: Circle;
  readonly endPoint: SurveyPoint | null;
  readonly circle: Circle;
  /** Empty where the offset leaves a cone or sphere, or passes what a coordinate can hold. */
  readonly points: readonly DivisionPoint[];
  /** The straight distance between neighbours, as a tape check. */
  readonly chord: number;
  /** The measured point that the angles start from. */
  readonly startPoint: SurveyPoint | null;
  /** North says nothing on a ring that faces it, so on any steep ring the default start stands. */
  readonly hasNorth: boolean;
  /** The half-width at 95% of the least certain point. */
  readonly position95: number | null;
}

/** An offset or radius beyond this is a slip of the finger, in any unit. */
export const MAX_SET_OUT_LENGTH = 1e9;

export const sectionAt = (fit: Fit, place: number, radius = radiusAt(fit, place)): Circle => ({
  normal: fit.normal,
  u: fit.u,
  v: fit.v,
  center: along(fit.center, fit.normal, place),
  radius,
});

/** The indexes of the first and the last used shot along the normal. */
export function endsOf({ used, residuals: { outOfPlane } }: Fit): [number, number] {
  const furthest = (way: number): number =>
    used.reduce((end, i) => (way * outOfPlane[i] > way * outOfPlane[end] ? i : end));
  return [furthest(-1), furthest(1)];
}

function nearEnd(fit: Fit, { ends }: Shell, points: readonly SurveyPoint[]): number {
  const stored = (ends ?? [-1, -1]).map((end) => points.findIndex(({ id }) => id === end));
  const [first, last] = stored.includes(-1) ? endsOf(fit) : stored;
  return fit.residuals.outOfPlane[first] <= fit.residuals.outOfPlane[last] ? first : last;
}

export function baseOf(
  fit: Fit,
  ring: Ring | Shell,
  points: readonly SurveyPoint[],
): Pick<SetOut, 'base' | 'endPoint'> & { start: number } {
  if (!('ends' in ring) || fit.shape === 'sphere') return { base: fit, endPoint: null, start: 0 };
  const end = nearEnd(fit, ring, points);
  const start = fit.residuals.outOfPlane[end];
  return { base: sectionAt(fit, start), endPoint: points[end], start };
}

function divide(circle: Circle, fromDeg: number, options: SetOutOptions): DivisionPoint[] {
  const pitch = 360 / options.parts;
  const sense = options.clockwise ? -1 : 1;
  const first = fromDeg + sense * ((options.startAngleDeg % 360) + (options.straddle ? pitch / 2 : 0));
  return Array.from({ length: options.parts }, (_, k) => ({
    label: `${options.prefix}${options.firstNumber + k}`,
    ...pointOnCircle(circle, first + sense * k * pitch),
  }));
}

/** The second circle and its division. The start angle and the half pitch run in the chosen sense. */
export function setOutOn(fit: Fit, ring: Ring | Shell, measured: readonly SurveyPoint[]): SetOut {
  const { offset, radius, parts, startFrom } = ring.setOut;
  const { base, endPoint, start } = baseOf(fit, ring, measured);
  const circle = sectionAt(fit, start + offset, radius ?? undefined);
  const hasNorth = Math.abs(fit.normal.z) > 0.5;
  const startPoint =
    (typeof startFrom === 'object' && measured.find(({ id }) => id === startFrom.pointId)) || null;
  // The direction in the plane that points north in plan.
  const north = add(fit.center, { ...NORTH, z: -fit.normal.y / fit.normal.z });
  const towards = startFrom === 'north' && hasNorth ? north : startPoint;
  const exists = circle.radius > 0 && Math.max(Math.abs(offset), circle.radius) <= MAX_SET_OUT_LENGTH;
  return {
    base,
    endPoint,
    circle,
    points: exists ? divide(circle, towards ? angleOnCircle(fit, towards) : 0, ring.setOut) : [],
    chord: 2 * circle.radius * Math.sin(Math.PI / parts),
    startPoint,
    hasNorth,
    position95: fit.intervals?.ofSecondCircle(start + offset, radius) ?? null,
  };
}
