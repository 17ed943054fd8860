import { cloudOf, decimalResolution } from '../../math/cloud';
import { memoize } from '../../math/memoize';
import {
  along,
  bearingOf,
  DEGREE,
  distance,
  planDistance,
  planLength,
  subtract,
  type Vec,
} from '../../math/vector';
import type { AxisStation } from '../../project/project';
import { bowBetween, offChord, type Bow, type Evidence } from './bow';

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

const NEIGHBOURS = 3;
// As shares of the reach of the search. For a ring of 3 m radius they are 0.5 mm, 0.18 m, 30 m and 120 m.
const FINENESS = 6e-5;
const COARSEST_ROUNDING = 0.02;
const LONGEST_SAMPLING_STEP = { ofFewStations: 10 / 3, ofMany: 40 / 3 };
const MANY_STATIONS = 10;

/** The length of the way to each station, in space. */
const waysOf = memoize((axis: readonly AxisStation[]) => {
  let way = 0;
  return axis.map((station, i) => (way += i > 0 ? distance(station, axis[i - 1]) : 0));
});

const roundingOf = memoize((axis: readonly AxisStation[]) => decimalResolution(cloudOf(axis)));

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

/** Passes over a station close to the last one, such as a tangent point, since rounding would bend the line there. */
function neighboursOf(
  axis: readonly AxisStation[],
  index: number,
  way: 1 | -1,
  leastStep: number,
): AxisStation[] {
  const found = [axis[index]];
  for (let at = index + way; axis[at] && found.length <= NEIGHBOURS; at += way)
    if (Math.abs(axis[at].chainage - found[found.length - 1].chainage) >= leastStep) found.push(axis[at]);
  return found;
}

/** Stations at short, even steps are samples of a curve. Others are corners, unless their chainages run round an arc. */
export function bowsOf(
  axis: readonly AxisStation[],
  index: number,
  within: number,
): { plan: Bow; profile: Bow } {
  const rounding = roundingOf(axis);
  const fineness = Math.max(FINENESS * within, rounding < COARSEST_ROUNDING * within ? rounding / 2 : 0);
  const from = axis[index];
  const to = axis[index + 1];
  const step = to.chainage - from.chainage;
  const before = neighboursOf(axis, index, -1, step / 5).reverse();
  const stations = before.concat(neighboursOf(axis, index + 1, 1, step / 5));
  const first = before.length - 1;
  const steps = stations.slice(1).map(({ chainage }, i) => chainage - stations[i].chainage);
  const countLike = (one: number): number => steps.filter((other) => Math.abs(other - one) < fineness).length;
  const isEven = countLike(step) > 1 || steps.some((other) => countLike(other) > 2);
  const isSampled =
    isEven &&
    step <= within * LONGEST_SAMPLING_STEP[axis.length < MANY_STATIONS ? 'ofFewStations' : 'ofMany'];
  const bySpacing = isSampled ? 'curve' : 'unknown';
  const surplus = step - planDistance(from, to);
  const byChainage: Evidence = (arcLessChord) => {
    if (arcLessChord < 4 * fineness) return bySpacing;
    if (Math.abs(surplus) < fineness + arcLessChord / 5) return isSampled ? 'unknown' : 'chord';
    return Math.abs(surplus - arcLessChord) < 2 * fineness + arcLessChord / 10 ? 'curve' : bySpacing;
  };
  const inPlan = stations.map(({ chainage, x, y }) => ({ run: chainage, x, y }));
  const inProfile = stations.map(({ chainage, z }) => ({ run: chainage, x: chainage, y: z }));
  const plan = bowBetween(inPlan, first, fineness, byChainage);
  return { plan, profile: bowBetween(inProfile, first, fineness, () => (plan.isLeg ? 'chord' : bySpacing)) };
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
    bearingDeg: (bearingOf(step) - Math.atan(slope) / DEGREE + 360) % 360,
    doubt: Math.max(plan.doubt, profile.doubt),
  };
}
