import { useState, type ReactElement } from 'react';
import type { SurveyPoint } from '../../project/project';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';

interface Props {
  readonly title: string;
  readonly points: readonly SurveyPoint[];
  readonly onChoose: (pointId: number) => void;
  readonly onClose: () => void;
}

export function PointChooser({ title, points, onChoose, onClose }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const wanted = query.trim().toLowerCase();
  const choose = (pointId: number): void => {
    onChoose(pointId);
    onClose();
  };
  return (
    <Sheet holdsList title={title} onClose={onClose}>
      <List
        header={
          <TextField
            layout="bare"
            label="Find by ID"
            placeholder="Find by ID"
            value={query}
            onChange={setQuery}
          />
        }
        items={points.filter(({ label }) => label.toLowerCase().includes(wanted))}
        keyOf={({ id }) => String(id)}
        renderRow={({ id, label, code }) => (
          <Row label={label} value={code ?? undefined} onPress={() => choose(id)} />
        )}
      />
    </Sheet>
  );
}
