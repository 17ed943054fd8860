import type { Fit } from '../../fitting/fit';
import { sumBy } from '../../math/lists';
import type { FittedRing } from '../evaluation';

/** A ring of five shots or fewer says too little of its own scatter, and borrows this many degrees of freedom. */
export const FEW = { dof: 3, borrowed: 5 };
const POOLED_STEP = 1.2;

export const hasFewShots = ({ intervals }: Fit): boolean => (intervals?.dof ?? 0) < FEW.dof;
export const squaresOf = ({ rmse, used }: Fit): number => rmse ** 2 * used.length;

/** The variance of a shot over a survey's rings of few shots, such as piles; null where they are too few to show it. */
export function pooledVariance(rings: readonly FittedRing[]): number | null {
  const fits = rings.map(({ fit }) => fit).filter((fit) => fit.verdict === 'good' && hasFewShots(fit));
  const dof = sumBy(fits, ({ intervals }) => intervals?.dof ?? 0);
  if (dof < FEW.borrowed) return null;
  // In steps, so that an edit of one pile leaves the figures of the others as they were.
  const square = rings[0].metre ** 2;
  const variance = sumBy(fits, squaresOf) / dof / square;
  return square * POOLED_STEP ** Math.ceil(Math.log(variance) / Math.log(POOLED_STEP));
}
