import { angleOnCircle, pointOnCircle, type Circle } from '../math/circle';
import { add, along, NORTH } from '../math/vector';
import type { SetOut } from './evaluation';
import type { SetOutOptions, SurveyPoint } from '../project/project';

/** North says nothing on a ring that faces it, so on any steep ring the default start stands. */
export const canStartFromNorth = (circle: Circle): boolean => Math.abs(circle.normal.z) > 0.5;

function startDirectionDeg(
  circle: Circle,
  { startFrom }: SetOutOptions,
  points: readonly SurveyPoint[],
): number {
  if (startFrom === 'default') return 0;
  if (startFrom === 'north') {
    // The direction in the plane that points north in plan.
    const north = { ...NORTH, z: -circle.normal.y / circle.normal.z };
    return canStartFromNorth(circle) ? angleOnCircle(circle, add(circle.center, north)) : 0;
  }
  const start = points.find(({ id }) => id === startFrom.pointId);
  return start ? angleOnCircle(circle, start) : 0;
}

/** The second circle and its division. The start angle and the half pitch run in the chosen sense. */
export function setOutOn(fitted: Circle, options: SetOutOptions, measured: readonly SurveyPoint[]): SetOut {
  const { normal, u, v } = fitted;
  const circle = {
    normal,
    u,
    v,
    center: along(fitted.center, normal, options.offset),
    radius: options.radius ?? fitted.radius,
  };
  const pitch = 360 / options.parts;
  const sense = options.clockwise ? -1 : 1;
  const first =
    startDirectionDeg(fitted, options, measured) +
    sense * ((options.startAngleDeg % 360) + (options.straddle ? pitch / 2 : 0));
  return {
    circle,
    chord: 2 * circle.radius * Math.sin(Math.PI / options.parts),
    points: Array.from({ length: options.parts }, (_, k) => ({
      label: `${options.prefix}${options.firstNumber + k}`,
      ...pointOnCircle(circle, first + sense * k * pitch),
    })),
  };
}
