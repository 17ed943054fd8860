import type { Steps } from '../math/steps';
import { describeFit } from './describe-fit';
import type { FitContext, FitOptions, FitOutcome, Shot } from './fit';
import { LIMITS } from './limits';
import { solve } from './solve';

/** Fits one shape to the included shots. docs/method.md gives the steps. */
export function* fitShots(
  shots: readonly Shot[],
  options: FitOptions,
  context: FitContext,
): Steps<FitOutcome> {
  const setting = { ...options, ...context, wallOdds: context.liesOn === 'wall' ? LIMITS.odds.strong : 1 };
  const solution = yield* solve(shots, setting);
  if (typeof solution === 'string') return { ok: false, failure: solution };
  return { ok: true, fit: yield* describeFit(solution) };
}
