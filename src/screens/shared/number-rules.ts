import { MAX_SET_OUT_LENGTH } from '../../analysis/set-out';
import { SET_OUT } from '../../presentation/words/set-out';
import { positive } from '../../ui/number-field';
import type { NumberRule } from '../../ui/typed-number';

const atMost =
  (most: number): NumberRule =>
  (value) =>
    Math.abs(value) <= most ? null : SET_OUT.tooLarge(most);

export const inRange = atMost(MAX_SET_OUT_LENGTH);
export const isRadius: NumberRule = (value) => positive(value) ?? inRange(value);

/** Room for a national grid in millimetres. */
export const isCoordinate = atMost(100 * MAX_SET_OUT_LENGTH);
