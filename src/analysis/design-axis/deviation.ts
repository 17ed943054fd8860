import { memoize } from '../../math/memoize';
import { along, distance, planLength, subtract, type Vec } from '../../math/vector';
import type { AxisStation } from '../../project/project';
import { bearingBeside, bowsOf, FINENESS, NEIGHBOURS } from './between-stations';
import { offChord } from './bow';

/** Looking towards rising chainage, right and up are positive. */
export interface AxisDeviation {
  readonly chainage: number;
  readonly horizontal: number;
  readonly vertical: number;
  readonly bearingDeg: number;
  /** How far off the deviations may be, where the stations do not show the line between them. */
  readonly doubt: number;
}

export const distanceFromAxis = ({ horizontal, vertical }: AxisDeviation): number =>
  Math.hypot(horizontal, vertical);

/** The length of the way to each station, in space. */
const waysOf = memoize((axis: readonly AxisStation[]) => {
  let way = 0;
  return axis.map((station, i) => (way += i > 0 ? distance(station, axis[i - 1]) : 0));
});

/** Where the point falls on a segment in plan: 0 at its start, 1 at its end. */
function shareAlong(from: Vec, to: Vec, point: Vec): number {
  const east = to.x - from.x;
  const north = to.y - from.y;
  return ((point.x - from.x) * east + (point.y - from.y) * north) / (east * east + north * north);
}

/** The first of the segments that are nearest in space, or -1. It halves the axis, and passes over what is too far. */
function nearestSegment(axis: readonly AxisStation[], point: Vec, within: number): number {
  const ways = waysOf(axis);
  let nearest = -1;
  let least = within;
  function search(first: number, last: number, toFirst: number, toLast: number): void {
    // No line of this length between the two stations can come nearer.
    if ((toFirst + toLast - (ways[last] - ways[first])) / 2 > least + FINENESS * within) return;
    if (last - first > 1) {
      const middle = (first + last) >> 1;
      const toMiddle = distance(point, axis[middle]);
      if (toFirst <= toLast) search(first, middle, toFirst, toMiddle);
      search(middle, last, toMiddle, toLast);
      if (toFirst > toLast) search(first, middle, toFirst, toMiddle);
      return;
    }
    const share = Math.min(1, Math.max(0, shareAlong(axis[first], axis[last], point)));
    const gap = distance(point, along(axis[first], subtract(axis[last], axis[first]), share));
    if (gap < least || (gap === least && first < nearest)) {
      nearest = first;
      least = gap;
    }
  }
  const end = axis.length - 1;
  if (end > 0) search(0, end, distance(point, axis[0]), distance(point, axis[end]));
  return nearest;
}

/** On a grade, the segment nearest in space may be a neighbour of the one that the point stands beside in plan. */
function segmentInPlan(axis: readonly AxisStation[], nearest: number, point: Vec): number {
  const shareOn = (index: number): number =>
    axis[index] && axis[index + 1] ? shareAlong(axis[index], axis[index + 1], point) : NaN;
  let index = nearest;
  while (shareOn(index) > 1 && shareOn(index + 1) > 0 && index < nearest + NEIGHBOURS) index++;
  while (shareOn(index) < 0 && shareOn(index - 1) < 1 && index > nearest - NEIGHBOURS) index--;
  return index;
}

/** Null for a point beyond the ends of the axis, or further from it than `within`. */
export function deviationFromAxis(
  axis: readonly AxisStation[],
  point: Vec,
  within: number,
): AxisDeviation | null {
  const nearest = nearestSegment(axis, point, within);
  if (nearest < 0) return null;
  const index = segmentInPlan(axis, nearest, point);
  const from = axis[index];
  const to = axis[index + 1];
  const step = subtract(to, from);
  const share = shareAlong(from, to, point);
  const run = planLength(step);
  const overhang = index === 0 && share < 0 ? -share : index === axis.length - 2 ? share - 1 : 0;
  if (overhang * run > within / 100) return null;
  const offset = subtract(point, along(from, step, share));
  const { plan, profile } = bowsOf(axis, index, within);
  const { left, slope } = offChord(plan, share);
  const across = (offset.x * step.y - offset.y * step.x) / run + left;
  const onward = (-across * slope) / (1 + slope * slope) / run;
  return {
    chainage: from.chainage + (share + onward) * (to.chainage - from.chainage),
    horizontal: across / Math.hypot(1, slope),
    vertical: offset.z - onward * step.z - offChord(profile, share).left,
    bearingDeg: bearingBeside(step, slope),
    doubt: Math.max(plan.doubt, profile.doubt),
  };
}
