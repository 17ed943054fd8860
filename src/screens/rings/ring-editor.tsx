import { useState, type ReactElement } from 'react';
import { countOf } from '../../presentation/format';
import { useFormat } from '../../state/hooks';
import { updateProject } from '../../state/project-actions';
import { updateResult } from '../../state/result-actions';
import { changeRing, movePoints } from '../../project/edit-rings';
import { pointsByRing } from '../../analysis/evaluate';
import { MAX_NAME_LENGTH, type Project, type Ring } from '../../project/project';
import { Button, ButtonRow } from '../../ui/button';
import { CheckboxRow } from '../../ui/checkbox';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';

interface Props {
  readonly project: Project;
  readonly ring: Ring;
  readonly onClose: () => void;
}

export function RingEditor({ project, ring, onClose }: Props): ReactElement {
  const format = useFormat(project);
  const [name, setName] = useState(ring.name);
  const [chosen, setChosen] = useState<readonly number[]>([]);
  const [moving, setMoving] = useState(false);
  const points = pointsByRing(project.points).get(ring.key) ?? [];
  const others = project.rings.filter(({ key }) => key !== ring.key);
  const problemWith = (text: string): string | null =>
    text.trim() === ''
      ? 'Enter a name.'
      : others.some((other) => other.name === text.trim())
        ? 'Another ring has this name.'
        : null;

  function rename(text: string): void {
    setName(text);
    if (!problemWith(text))
      updateProject((current) => changeRing(current, ring.key, { name: text.trim() }), 'soon');
  }

  function moveTo(target: Ring | null): void {
    updateResult((current) => movePoints(current, chosen, target?.key ?? null));
    onClose();
  }

  if (moving) {
    return (
      <Sheet
        key="move"
        holdsList
        title={`Move ${countOf(chosen.length, 'point')} to`}
        onClose={() => setMoving(false)}
      >
        <List
          items={[null, ...others]}
          keyOf={(target) => String(target?.key)}
          renderRow={(target) => (
            <Row label={target ? `Ring ${target.name}` : 'A new ring'} onPress={() => moveTo(target)} />
          )}
        />
      </Sheet>
    );
  }
  const footer = (
    <ButtonRow>
      <Button
        label={chosen.length > 0 ? 'Choose none' : 'Choose all'}
        onPress={() => setChosen(chosen.length > 0 ? [] : points.map(({ id }) => id))}
      />
      <Button kind="filled" label="Move to…" disabled={chosen.length === 0} onPress={() => setMoving(true)} />
    </ButtonRow>
  );
  return (
    <Sheet holdsList title={`Ring ${ring.name}`} onClose={onClose} footer={footer}>
      <List
        header={
          <TextField
            layout="inline"
            label="Ring name"
            maxLength={MAX_NAME_LENGTH}
            value={name}
            error={problemWith(name)}
            onChange={rename}
          />
        }
        items={points}
        keyOf={({ id }) => String(id)}
        renderRow={(point) => (
          <CheckboxRow
            label={point.label}
            detail={format.coordinates(point).join('  ')}
            checked={chosen.includes(point.id)}
            onChange={(checked) =>
              setChosen(checked ? [...chosen, point.id] : chosen.filter((id) => id !== point.id))
            }
          />
        )}
      />
    </Sheet>
  );
}
