import type { FittedRing } from '../../analysis/evaluation';
import type { Judgement } from '../../analysis/judgement';
import type { Mark } from './plot';

/** `mark` is that of the figure that is plotted. */
export const ringMark = ({ ring, fit }: FittedRing, x: number, y: number, mark?: Judgement): Mark => ({
  x,
  y,
  key: ring.id,
  label: ring.name,
  flag: mark === 'outside' ? 'outside' : fit.suspects.length > 0 ? 'suspect' : undefined,
});
