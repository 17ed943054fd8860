import { atOnce, type Steps } from './steps';
import { invert, multiply, type NormalEquations } from './linear-solve';

const EXACTLY = { tolerance: 1e-12, iterations: 200, mustSettle: true };
// Near the minimum the cost changes by less than its own rounding, so it cannot judge a step.
const COST_SLACK = 1 + 1e-10;

/** Minimises a sum of squares, and stops when a step is tiny beside `size`. Null if it must and never does. */
export function* levenbergMarquardtInSteps<State>(
  start: State,
  linearise: (state: State) => NormalEquations,
  move: (state: State, step: readonly number[]) => State,
  size: number,
  { tolerance, iterations, mustSettle } = EXACTLY,
): Steps<{ state: State; equations: NormalEquations } | null> {
  let state = start;
  let equations = linearise(state);
  let damping = 1e-9;
  for (let iteration = 0; iteration < iterations && Number.isFinite(equations.cost); iteration++) {
    const inverse = invert(
      equations.matrix.map((row, i) => row.map((cell, j) => (i === j ? cell * (1 + damping) : cell))),
    );
    if (inverse) {
      const step = multiply(inverse, equations.gradient).map((change) => -change);
      const moved = move(state, step);
      if (Math.hypot(...step) <= tolerance * size) return { state: moved, equations };
      yield;
      const trial = linearise(moved);
      // Rounding can keep an ill-conditioned step from shrinking; growing damping then ends the search.
      const improved = trial.cost < equations.cost;
      if (trial.cost <= equations.cost * COST_SLACK) [state, equations] = [moved, trial];
      if (improved) {
        damping /= 10;
        continue;
      }
    }
    damping = Math.max(damping * 30, 1e-9);
  }
  return mustSettle || !Number.isFinite(equations.cost) ? null : { state, equations };
}

export const levenbergMarquardt = atOnce(levenbergMarquardtInSteps);
