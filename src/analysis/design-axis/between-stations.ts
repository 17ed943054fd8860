import { cloudOf } from '../../math/cloud';
import { decimalResolution } from '../../math/decimal-resolution';
import { memoize } from '../../math/memoize';
import { bearingOf, DEGREE, planDistance, type Vec } from '../../math/vector';
import type { AxisStation } from '../../project/project';
import { bowBetween, type Bow, type Evidence } from './bow';

export const NEIGHBOURS = 3;
// As shares of the reach of the search. For a ring of 3 m radius they are 0.5 mm, 0.18 m, 30 m and 120 m.
export const FINENESS = 6e-5;
const COARSEST_ROUNDING = 0.02;
const LONGEST_SAMPLING_STEP = { ofFewStations: 10 / 3, ofMany: 40 / 3 };
const MANY_STATIONS = 10;

const roundingOf = memoize((axis: readonly AxisStation[]) => decimalResolution(cloudOf(axis)));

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
  const inProfile = stations.map(({ chainage, z }) => ({ chainage, x: chainage, y: z }));
  const plan = bowBetween(stations, first, fineness, byChainage);
  return { plan, profile: bowBetween(inProfile, first, fineness, () => (plan.isLeg ? 'chord' : bySpacing)) };
}

/** The bearing of a line that slopes to the left of its chord. */
export const bearingBeside = (chord: Vec, slope: number): number =>
  (bearingOf(chord) - Math.atan(slope) / DEGREE + 360) % 360;
