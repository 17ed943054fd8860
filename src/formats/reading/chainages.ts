import { medianOf } from '../../math/order';
import { planDistance } from '../../math/vector';
import type { AxisStation } from '../../project/project';
import { parseField } from './parse-number';

/** Distance over chainage: a chord on a sharp curve is shorter, and a track beside the axis runs longer or shorter. */
const PLAUSIBLE_PACE = [0.6, 1.25];
/** A step that is out by less than this is rounding. */
const ROUNDING = 0.02;

/** Also as written on drawings: `13+180.5`, `K13+180.5`, `CH 131+80.5`. */
export const parseChainage = (text: string): number =>
  parseField(text.replace(/^[a-z]{1,3}[. ]*/i, '').replace(/(\d)\+(?=\d{2,3}(\D|$))/, '$1'));

const isPlausible = (pace: number): boolean => pace >= PLAUSIBLE_PACE[0] && pace <= PLAUSIBLE_PACE[1];

function paceOf(from: AxisStation, to: AxisStation): number {
  const rise = Math.abs(to.chainage - from.chainage);
  const plan = planDistance(from, to) / rise;
  return plan >= PLAUSIBLE_PACE[0] ? plan : Math.hypot(plan, (to.z - from.z) / rise);
}

/** How far the median step's length is from its rise in chainage; Infinity if they are unrelated. */
export function mismatch(stations: readonly AxisStation[]): number {
  const paces = stations
    .slice(1)
    .map((to, at) => paceOf(stations[at], to))
    .filter((pace) => !Number.isNaN(pace));
  const pace = medianOf(paces);
  return isPlausible(pace) ? Math.abs(pace - 1) : Infinity;
}

const keepStep = (from: AxisStation | undefined, to: AxisStation | undefined): boolean =>
  !from ||
  !to ||
  isPlausible(paceOf(from, to)) ||
  Math.abs(planDistance(from, to) - Math.abs(to.chainage - from.chainage)) < ROUNDING;

export const byChainage = <Station extends AxisStation>(stations: readonly Station[]): Station[] =>
  [...stations].sort((a, b) => a.chainage - b.chainage);

/**
 * Among stations sorted by chainage, one that is out of step while those around it agree without it, as after
 * a slip in typing. A jump in the chainages that goes on is no slip.
 */
export function strayAmong<Station extends AxisStation>(sorted: readonly Station[]): Station | undefined {
  if (sorted.length < 3) return undefined;
  const suspects = sorted.flatMap((station, at) => {
    if (keepStep(sorted[at - 1], station) && keepStep(station, sorted[at + 1])) return [];
    const others = sorted.slice(Math.max(0, at - 2), at + 3).filter((other) => other !== station);
    const agree = others.every((other, index) => keepStep(others[index - 1], other));
    const worst = Math.max(
      ...others.slice(1).map((other, index) => Math.abs(paceOf(others[index], other) - 1) || 0),
    );
    return agree ? { station, worst } : [];
  });
  return suspects.sort((a, b) => a.worst - b.worst)[0]?.station;
}
