/** Undefined without a limit. */
export type ToleranceMark = 'within' | 'outside' | undefined;
export type Judgement = ToleranceMark | 'tooClose';

export const markOf = (value: number, tolerance: number | null): ToleranceMark =>
  tolerance === null ? undefined : Math.abs(value) <= tolerance * (1 + 1e-9) ? 'within' : 'outside';

/** An excess that noise alone could give is too close to call. */
export function judge(value: number, limit: number | null, doubt: number): Judgement {
  const mark = markOf(value, limit);
  return mark === 'outside' && Math.abs(value) <= (limit ?? 0) + doubt ? 'tooClose' : mark;
}

export const worstOf = (marks: readonly Judgement[]): Judgement =>
  (['outside', 'tooClose', 'within'] as const).find((mark) => marks.includes(mark));

/** The chance that noise alone fails a tank, over all of its stations. */
export const FALSE_ALARMS = 0.05;
