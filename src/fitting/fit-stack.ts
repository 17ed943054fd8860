import type { Steps } from '../math/steps';
import type { FitOptions, FitOutcome, Section } from './fit';
import { fitShots } from './fit-shots';

/** Rings that stand one on another are held level unless their points show a tilt. */
export function* fitStack(sections: readonly Section[], options: FitOptions): Steps<readonly FitOutcome[]> {
  const outcomes: FitOutcome[] = [];
  for (const { shots, context, alone } of sections)
    outcomes.push(
      context.side || context.liesOn
        ? alone
        : yield* fitShots(shots, options, { ...context, liesOn: 'wall' }),
    );
  return outcomes;
}
