import { along, scale, sideways, UP } from '../../math/vector';
import type { ObjectResult } from '../evaluation';
import {
  changeInPlane,
  changeOfNumber,
  differenceOf,
  everyWayIn,
  lengthOf,
  mappedBy,
  ofNumber,
  withDoubt,
  type Change,
  type Estimate,
} from './estimate';
import { doubtOfBands } from './other-spots';
import { frameOf, hasDepth } from './ring-frame';
import { reachAlong, ringsNear, sectionAt, spanOf, type Surveyed } from './same-place';

const showsLean = ({ lean, sound, main }: ObjectResult): boolean =>
  sound.length > 0 && (lean !== null || (main === sound[0] && hasDepth(sound[0].fit)));

/** The change in the slope of the axis, over the heights that both dates reach. On different grids, only in its size. */
export function leanChange(now: Surveyed, earlier: Surveyed, isSameGrid: boolean): Change | null {
  if (!showsLean(now.result) || !showsLean(earlier.result)) return null;
  const [base, earlierBase] = [now.result.sound[0], earlier.result.sound[0]];
  const frame = frameOf(base.fit);
  const origin = base.fit.center;
  const [own, other] = [now, earlier].map(({ result: { sound, lean } }) => {
    if (!lean?.between) return spanOf(sound, origin, frame.normal);
    const ends = [lean.between.base, lean.between.top].map((ring) => -reachAlong(ring, origin, frame.normal));
    return { from: Math.min(...ends), to: Math.max(...ends) };
  });
  const common = { from: Math.max(own.from, other.from), to: Math.min(own.to, other.to) };
  const sharesMost =
    isSameGrid && 2 * (common.to - common.from) > Math.min(own.to - own.from, other.to - other.from);

  function slopeOf(surveyed: Surveyed, { from, to }: typeof own): Estimate {
    const [low, high] = [from, to].map((reach) => {
      const start = surveyed.result.sound[0];
      const place = along(start.fit.center, frame.normal, reach + reachAlong(start, origin, frame.normal));
      return sectionAt(surveyed, ringsNear(surveyed.result, place, 1)[0], place, frame).center;
    });
    return mappedBy(differenceOf(high, low), (rise) => scale(sideways(rise, frame.normal), 1 / (to - from)));
  }
  const [slope, was] = [
    slopeOf(now, sharesMost ? common : own),
    slopeOf(earlier, sharesMost ? common : other),
  ];
  const doubt =
    (2 * doubtOfBands({ ...now, ring: base }, { ...earlier, ring: earlierBase }, frame)) /
    (own.to - own.from);
  if (isSameGrid) return changeInPlane(withDoubt(differenceOf(slope, was), everyWayIn(frame, doubt)), frame);
  return frame.normal !== UP
    ? null
    : changeOfNumber(withDoubt(differenceOf(lengthOf(slope), lengthOf(was)), ofNumber(doubt)));
}
