import type { Fit } from '../fitting/fit';
import { angleOnCircle, pointOnCircle, type Circle } from '../math/circle';
import { lazy } from '../math/memoize';
import { add, along, NORTH, type Vec } from '../math/vector';
import type { Ring, SetOutOptions, Shell } from '../project/objects';
import type { SurveyPoint } from '../project/project';
import type { NamedPoint } from '../project/staking';
import { radiusAt } from './read-fit';

export interface SetOut {
  /** Where the offset counts from: the fitted or design circle, or the cross-section at one end of a cylinder or cone. */
  readonly base: Circle;
  readonly endPoint: SurveyPoint | null;
  readonly circle: Circle;
  /** Empty where the offset leaves a cone or sphere, or passes what a coordinate can hold. */
  readonly points: readonly NamedPoint[];
  /** The angle of the first point on the circle, and from each point to the next. */
  readonly firstDeg: number;
  readonly stepDeg: number;
  /** The straight distance between neighbours, as a tape check. */
  readonly chord: number;
  /** The measured point that the angles start from. */
  readonly startPoint: SurveyPoint | null;
  /** North says nothing on a ring that faces it, so on any steep ring the default start stands. */
  readonly hasNorth: boolean;
  /** Its angles start from the crown. */
  readonly isOnEdge: boolean;
  /** It is drawn from the side, looking against the normal, and not from above. */
  readonly isSteep: boolean;
  /** The half-width at 95% of the least certain point. It takes far longer than all the points. */
  readonly position95: () => number | null;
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

type Division = Omit<SetOut, 'base' | 'endPoint' | 'position95'>;

/** The start angle and the half pitch run in the chosen sense. */
export function divide(
  circle: Circle,
  isOnEdge: boolean,
  options: SetOutOptions,
  startPoint: SurveyPoint | null,
): Division {
  const { center, normal, radius } = circle;
  const { offset, parts, startFrom, prefix, firstNumber } = options;
  const hasNorth = Math.abs(normal.z) > 0.5;
  // The direction in the plane that points north in plan.
  const north = add(center, { ...NORTH, z: -normal.y / normal.z });
  const towards = startFrom === 'north' && hasNorth ? north : startPoint;
  const sense = options.clockwise ? -1 : 1;
  const stepDeg = (sense * 360) / parts;
  const firstDeg =
    (towards ? angleOnCircle(circle, towards) : 0) +
    sense * (options.startAngleDeg % 360) +
    (options.straddle ? stepDeg / 2 : 0);
  const exists = radius > 0 && Math.max(Math.abs(offset), radius) <= MAX_SET_OUT_LENGTH;
  return {
    circle,
    points: Array.from({ length: exists ? parts : 0 }, (_, k) => {
      const { x, y, z } = pointOnCircle(circle, firstDeg + k * stepDeg);
      return { label: `${prefix}${firstNumber + k}`, x, y, z };
    }),
    firstDeg,
    stepDeg,
    chord: 2 * radius * Math.sin(Math.PI / parts),
    startPoint,
    hasNorth,
    isOnEdge,
    isSteep: isOnEdge || !hasNorth,
  };
}

export function nearestIndex({ circle, firstDeg, stepDeg, points }: SetOut, place: Vec): number {
  const steps = Math.round((angleOnCircle(circle, place) - firstDeg) / stepDeg);
  return ((steps % points.length) + points.length) % points.length;
}

/** The second circle of a fit, and its division. */
export function setOutOn(fit: Fit, ring: Ring | Shell, measured: readonly SurveyPoint[]): SetOut {
  const { offset, radius, startFrom } = ring.setOut;
  const { base, endPoint, start } = baseOf(fit, ring, measured);
  const startPoint =
    (typeof startFrom === 'object' && measured.find(({ id }) => id === startFrom.pointId)) || null;
  return {
    ...divide(sectionAt(fit, start + offset, radius ?? undefined), fit.isOnEdge, ring.setOut, startPoint),
    base,
    endPoint,
    position95: lazy(() => fit.intervals?.ofSecondCircle(start + offset, radius) ?? null),
  };
}
