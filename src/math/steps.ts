/**
 * Long work as a generator that yields every few milliseconds. The app draws and takes touches between
 * its steps; everything else runs it through with `atOnce`. Loops over points stay in plain functions,
 * which Hermes runs faster.
 */
export type Steps<Result> = Generator<void, Result, void>;

/** How many lines, points or rows make a step. */
export const BATCH = 500;

/** A pause costs more than a pass over a few points. */
export const isWorthAStep = ({ count }: { readonly count: number }): boolean => count > BATCH / 10;

export const atOnce =
  <Given extends unknown[], Result>(work: (...given: Given) => Steps<Result>) =>
  (...given: Given): Result => {
    const steps = work(...given);
    for (;;) {
      const step = steps.next();
      if (step.done) return step.value;
    }
  };

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
  batch = BATCH,
): Steps<Result[]> {
  const results = Array<Result>(items.length);
  const fill = (from: number, to: number): void => {
    for (let i = from; i < to; i++) results[i] = convert(items[i], i);
  };
  for (let done = 0; done < items.length; done += batch) {
    fill(done, Math.min(items.length, done + batch));
    yield;
  }
  return results;
}
