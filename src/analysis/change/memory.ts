import { areSame } from '../../math/lists';
import { memoize } from '../../math/memoize';
import type { ObjectResult } from '../evaluation';

type Remember<Value> = (
  now: object,
  earlier: object,
  inputs: readonly unknown[],
  derive: () => Value,
) => Value;

/** Keeps a value for a pair while its inputs stay the same, so that an edit compares only what it has changed. */
export function createMemory<Value>(): Remember<Value> {
  const knownWith = memoize(() => new WeakMap<object, { inputs: readonly unknown[]; value: Value }>());
  return (now, earlier, inputs, derive) => {
    const known = knownWith(earlier).get(now);
    if (known && areSame(known.inputs, inputs)) return known.value;
    const value = derive();
    knownWith(earlier).set(now, { inputs, value });
    return value;
  };
}

export const fitsOf = ({ sound }: ObjectResult): unknown[] => sound.map(({ fit }) => fit);
