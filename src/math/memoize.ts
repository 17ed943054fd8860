import { areSame } from './lists';
import type { Steps } from './steps';

/** Remembers one result for each immutable object, for as long as the object lives. */
export function memoize<Key extends object, Value>(derive: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined && !known.has(key)) known.set(key, (value = derive(key)));
    return value as Value;
  };
}

type Latest<Value> = (key: object, inputs: readonly unknown[], derive: () => Value) => Value;

/** Keeps one value for each key while its inputs stay the same. They must hold all that `derive` reads. */
export function keepLatest<Value>(): Latest<Value> {
  const known = new WeakMap<object, { inputs: readonly unknown[]; value: Value }>();
  return (key, inputs, derive) => {
    const last = known.get(key);
    if (last && areSame(last.inputs, inputs)) return last.value;
    const value = derive();
    known.set(key, { inputs, value });
    return value;
  };
}

/** The same, for a value that takes long work. Work that is cancelled leaves nothing. */
export function keepLatestInSteps<Value>(): Latest<Steps<Value>> {
  const slotFor = keepLatest<{ done?: { value: Value } }>();
  return function* (key, inputs, derive) {
    const slot = slotFor(key, inputs, () => ({}));
    return (slot.done ??= { value: yield* derive() }).value;
  };
}

/** Works a value out when it is first asked for. */
export function lazy<Value>(derive: () => Value): () => Value {
  let known: { value: Value } | undefined;
  return () => (known ??= { value: derive() }).value;
}

/** Remembers one result for each small whole number. */
export function byCount<Value>(derive: (count: number) => Value): (count: number) => Value {
  const known: Value[] = [];
  return (count) => (known[count] ??= derive(count));
}
