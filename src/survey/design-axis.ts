import { along, distance, dot, subtract, type Vec } from '../geometry/vector';
import { memoize } from './memoize';
import type { AxisStation } from './project';

/** Looking towards rising chainage, right and up are positive. */
export interface AxisDeviation {
  readonly chainage: number;
  readonly horizontal: number;
  readonly vertical: number;
}

const RUN_LENGTH = 48;

/** Runs of segments, each inside a sphere, so that a search passes over nearly all of them. */
const runsOf = memoize((axis: readonly AxisStation[]) =>
  Array.from({ length: Math.ceil((axis.length - 1) / RUN_LENGTH) }, (_, run) => {
    const first = run * RUN_LENGTH;
    const stations = axis.slice(first, first + RUN_LENGTH + 1);
    const middle = stations[stations.length >> 1];
    return {
      first,
      count: stations.length - 1,
      middle,
      reach: Math.max(...stations.map((station) => distance(station, middle))),
    };
  }),
);

/** Where the point falls on a segment in plan: 0 at its start, 1 at its end. */
function shareAlong(from: Vec, to: Vec, point: Vec): number {
  const step = { ...subtract(to, from), z: 0 };
  return dot(subtract(point, from), step) / dot(step, step);
}

/** Null for a point beyond the ends of the axis, or further from it than `within`. */
export function deviationFromAxis(
  axis: readonly AxisStation[],
  point: Vec,
  within: number,
): AxisDeviation | null {
  let nearest = { index: -1, gap: within };
  for (const { first, count, middle, reach } of runsOf(axis)) {
    if (distance(point, middle) - reach > nearest.gap) continue;
    for (let index = first; index < first + count; index++) {
      const share = Math.min(1, Math.max(0, shareAlong(axis[index], axis[index + 1], point)));
      const gap = distance(point, along(axis[index], subtract(axis[index + 1], axis[index]), share));
      if (gap < nearest.gap) nearest = { index, gap };
    }
  }
  if (nearest.index < 0) return null;
  const [from, to] = [axis[nearest.index], axis[nearest.index + 1]];
  const step = subtract(to, from);
  const share = shareAlong(from, to, point);
  const run = Math.hypot(step.x, step.y);
  const overhang =
    nearest.index === 0 && share < 0 ? -share : nearest.index === axis.length - 2 ? share - 1 : 0;
  if (overhang * run > within / 100) return null;
  const offset = subtract(point, along(from, step, share));
  return {
    chainage: from.chainage + share * (to.chainage - from.chainage),
    horizontal: (offset.x * step.y - offset.y * step.x) / run,
    vertical: offset.z,
  };
}
