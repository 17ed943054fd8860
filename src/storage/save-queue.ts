export type SaveFailure = 'writeFailed' | 'tooLarge' | 'outOfRange';
type Write = () => Promise<SaveFailure | void>;

export interface SaveQueue {
  /** Replaces any write still waiting under the same key. */
  readonly put: (key: string, write: Write, delayMs: number) => void;
  readonly drop: (key: string) => void;
  readonly flush: () => Promise<void>;
  /** Runs other storage work in its turn, so that it never meets a write half done. */
  readonly inTurn: <Result>(work: () => Promise<Result>) => Promise<Result>;
}

/** Writes one at a time. A write that fails stays in the queue for the next flush. */
export function createSaveQueue(report: (failure: SaveFailure | null) => void): SaveQueue {
  const waiting = new Map<string, Write>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let last: Promise<unknown> = Promise.resolve();

  const inTurn: SaveQueue['inTurn'] = (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };

  function flush(): Promise<void> {
    clearTimeout(timer);
    dueAt = Infinity;
    return inTurn(async () => {
      let failure: SaveFailure | null = null;
      for (const [key, write] of waiting) {
        const failed = await write().catch((): SaveFailure => 'writeFailed');
        if (failed) failure = failed;
        else if (waiting.get(key) === write) waiting.delete(key);
      }
      report(failure);
    });
  }

  return {
    inTurn,
    flush,
    drop: (key) => void waiting.delete(key),
    put(key, write, delayMs) {
      waiting.set(key, write);
      // Later edits never put a save off, so steady typing is saved as it goes.
      if (Date.now() + delayMs >= dueAt) return;
      clearTimeout(timer);
      dueAt = Date.now() + delayMs;
      timer = setTimeout(() => void flush(), delayMs);
    },
  };
}
