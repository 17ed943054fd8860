import type { Steps } from '../math/steps';
import type { FitContext, FitOptions, FitOutcome, Shape, Shot } from './fit';
import { fitShots } from './fit-shots';

export function* suggestShape(
  shots: readonly Shot[],
  outcome: FitOutcome,
  options: FitOptions,
  context: FitContext,
): Steps<Shape | null> {
  if (context.shape !== 'circle' || !outcome.ok || outcome.fit.verdict !== 'notOneCircle') return null;
  const cylinder = yield* fitShots(shots, options, { ...context, shape: 'cylinder' });
  return cylinder.ok && cylinder.fit.verdict === 'good' ? 'cylinder' : null;
}
