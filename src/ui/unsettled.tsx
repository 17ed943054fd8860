import { createContext, useCallback, useContext, useState, type ReactElement } from 'react';
import { NUMBER_WORDS } from '../presentation/words/controls';
import { Dialog } from './dialog';

/** A number field whose text is not in use. */
interface UnsettledField {
  readonly label: string;
  readonly text: string;
  readonly problem: string;
}

/** Is told of each such field below it, and returns what to call when that ends. */
type Note = (field: UnsettledField) => () => void;

export const UnsettledFields = createContext<Note | null>(null);

interface Unsettled {
  /** For `UnsettledFields`. */
  readonly note: Note;
  readonly labels: readonly string[];
  /** Runs what takes the fields away, after a question if typed text would go with them. */
  readonly leave: (go: () => void, afterDiscard?: () => void) => void;
  readonly question: ReactElement | null;
}

export function useUnsettled(): Unsettled {
  const [fields, setFields] = useState<readonly UnsettledField[]>([]);
  const [waiting, setWaiting] = useState<{ readonly go: () => void } | null>(null);
  const noteAbove = useContext(UnsettledFields);
  const note = useCallback<Note>(
    (field) => {
      const endAbove = noteAbove?.(field);
      setFields((all) => [...all, field]);
      return () => {
        endAbove?.();
        setFields((all) => all.filter((each) => each !== field));
      };
    },
    [noteAbove],
  );
  const typed = fields.find(({ text }) => text.trim() !== '');
  function answer(key: string | null): void {
    setWaiting(null);
    if (key) waiting?.go();
  }
  return {
    note,
    labels: fields.map(({ label }) => label),
    leave: (go, afterDiscard = go) => (typed ? setWaiting({ go: afterDiscard }) : go()),
    question: waiting && typed ? <Dialog {...NUMBER_WORDS.discard(typed)} onAnswer={answer} /> : null,
  };
}
