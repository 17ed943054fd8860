import { t95, tQuantile } from '../math/student';

/** Undefined without a limit. */
export type ToleranceMark = 'within' | 'outside' | undefined;
export type Judgement = ToleranceMark | 'tooClose';

export const markOf = (value: number, tolerance: number | null): ToleranceMark =>
  tolerance === null ? undefined : Math.abs(value) <= tolerance * (1 + 1e-9) ? 'within' : 'outside';

/** The half-width that holds the errors of all of so many figures, 95 times in 100. */
const doubtAmong = (count: number, doubt: number): number =>
  count > 1 ? (doubt * tQuantile(0.025 / count, Infinity)) / t95(Infinity) : doubt;

/**
 * A figure is too close to call where the limit lies within its 95% half-width, on either side. Any one of a tank's
 * stations fails it, so an excess must stand out `among` them all. A pass needs every one, and no such care.
 */
export function judge(value: number, limit: number | null, doubt: number, among = 1): Judgement {
  const size = Math.abs(value);
  const atMost = markOf(size + doubt, limit);
  return atMost === markOf(Math.max(0, size - doubtAmong(among, doubt)), limit) ? atMost : 'tooClose';
}

/**
 * The one exception. A small tank's allowable S is hardly above the noise of ordinary shots, and a flat tank must
 * still pass. So a figure under its limit also passes where noise alone would give as much on a flat edge.
 */
export const judgeUnlessFlat: typeof judge = (value, limit, doubt, among = 1) =>
  markOf(value, limit) === 'within' && Math.abs(value) <= doubtAmong(among, doubt)
    ? 'within'
    : judge(value, limit, doubt, among);

export const worstOf = (marks: readonly Judgement[]): Judgement =>
  (['outside', 'tooClose', 'within'] as const).find((mark) => marks.includes(mark));
