import { useState, type ComponentProps, type ReactElement } from 'react';
import { GROUPING } from '../../presentation/words/grouping';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { SearchField } from '../../ui/text-field';

export interface Choice<Key> {
  readonly key: Key;
  readonly label: string;
  readonly value?: string;
}

interface Props<Key> {
  readonly title: string;
  readonly choices: readonly Choice<Key>[];
  readonly onChoose: (key: Key) => void;
  readonly onClose: () => void;
}

/** A shorter list needs no search. */
export const FIND_FROM = 9;

/** One of any number of points, rings or objects. */
export function Chooser<Key>({ title, choices, onChoose, onClose }: Props<Key>): ReactElement {
  const [query, setQuery] = useState('');
  const wanted = query.trim().toLowerCase();
  const choose = (key: Key): void => {
    onClose();
    onChoose(key);
  };
  return (
    <Sheet holdsList title={title} onClose={onClose}>
      <List
        header={
          choices.length >= FIND_FROM && (
            <SearchField label={GROUPING.find} value={query} onChange={setQuery} />
          )
        }
        items={choices.filter(({ label }) => label.toLowerCase().includes(wanted))}
        keyOf={({ key }) => String(key)}
        renderRow={({ key, label, value }) => <Row label={label} value={value} onPress={() => choose(key)} />}
      />
    </Sheet>
  );
}

interface RowProps<Key> extends ComponentProps<typeof Row>, Pick<Props<Key>, 'onChoose'> {
  /** Of the sheet, where it is not the row's label. */
  readonly title?: string;
  /** Listed only once the row is tapped. */
  readonly choices: () => readonly Choice<Key>[];
}

export function ChoosingRow<Key>({ title, choices, onChoose, ...row }: RowProps<Key>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Row opens {...row} onPress={() => setOpen(true)} />
      {isOpen && (
        <Chooser title={title ?? row.label} choices={choices()} onChoose={onChoose} onClose={close} />
      )}
    </>
  );
}
