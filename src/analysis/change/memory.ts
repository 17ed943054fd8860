import { keepLatest, memoize } from '../../math/memoize';
import type { ObjectResult } from '../evaluation';

type Remember<Value> = (
  now: object,
  earlier: object,
  inputs: readonly unknown[],
  derive: () => Value,
) => Value;

/** Keeps a value for a pair while its inputs stay the same, so that an edit compares only what it has changed. */
export function createMemory<Value>(): Remember<Value> {
  const knownWith = memoize(() => keepLatest<Value>());
  return (now, earlier, inputs, derive) => knownWith(earlier)(now, inputs, derive);
}

export const fitsOf = ({ sound }: ObjectResult): unknown[] => sound.map(({ fit }) => fit);
