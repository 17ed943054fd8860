import { useState, type ReactElement } from 'react';
import { useFormat } from '../../state/hooks';
import { withoutPoint, withPoint } from '../../state/point-text';
import { updateProject, updateWithUndo } from '../../state/project-actions';
import { ask } from '../../state/feedback';
import { fromColumns, toColumns } from '../../project/axis-order';
import { nextLabel, nextPointId } from '../../project/edit-points';
import type { Project, SurveyPoint } from '../../project/project';
import { Button, ButtonRow } from '../../ui/button';
import { Group } from '../../ui/group';
import { NumberField } from '../../ui/number-field';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';

const MAX_LABEL_LENGTH = 40;

interface Props {
  readonly project: Project;
  /** Null adds a row. */
  readonly point: SurveyPoint | null;
  readonly onClose: () => void;
}

export function PointEditor({ project, point, onClose }: Props): ReactElement {
  const format = useFormat(project);
  const [initial] = useState(() => ({
    label: point?.label ?? nextLabel(project.points),
    code: point?.code ?? '',
    values: point ? toColumns(point, project.axisOrder) : ([null, null, null] as (number | null)[]),
  }));
  const [form, setForm] = useState(initial);
  const [valid, setValid] = useState([true, true, true]);
  const [first, second, third] = form.values;
  const position =
    first !== null && second !== null && third !== null && !valid.includes(false)
      ? fromColumns([first, second, third], project.axisOrder)
      : null;
  const label = form.label.trim();

  function save(): void {
    const fresh = {
      id: nextPointId(project),
      included: true,
      kept: false,
      pinned: false,
      ring: project.rings[0].key,
      sourceLine: 0,
      ringColumn: null,
      radialOffset: null,
      normalOffset: null,
    };
    if (position)
      updateProject((current) =>
        withPoint(current, { ...(point ?? fresh), ...position, label, code: form.code.trim() || null }),
      );
    onClose();
  }

  function remove(): void {
    if (point) updateWithUndo(`Point ${point.label} deleted`, (current) => withoutPoint(current, point));
    onClose();
  }

  async function leave(): Promise<void> {
    if (
      form === initial ||
      (await ask({
        title: 'Discard what you typed?',
        choices: [{ key: 'discard', label: 'Discard', destructive: true }],
      }))
    )
      onClose();
  }

  const footer = (
    <ButtonRow>
      {point && <Button kind="danger" label="Delete" onPress={remove} />}
      <Button kind="filled" label="Save" disabled={!position || label === ''} onPress={save} />
    </ButtonRow>
  );
  return (
    <Sheet title={point ? `Point ${point.label}` : 'New point'} onClose={() => void leave()} footer={footer}>
      <Group>
        <TextField
          layout="inline"
          label="ID"
          maxLength={MAX_LABEL_LENGTH}
          value={form.label}
          error={label === '' ? 'Enter an ID.' : null}
          onChange={(text) => setForm({ ...form, label: text })}
        />
        {format.axisNames.map((name, axis) => (
          <NumberField
            key={name}
            signed
            wide
            label={name}
            unit={format.unit}
            value={form.values[axis]}
            onChange={(value) =>
              setForm({ ...form, values: form.values.map((old, i) => (i === axis ? value : old)) })
            }
            onValidity={(isValid) => setValid(valid.map((old, i) => (i === axis ? isValid : old)))}
          />
        ))}
        <TextField
          layout="inline"
          label="Code"
          maxLength={MAX_LABEL_LENGTH}
          value={form.code}
          onChange={(code) => setForm({ ...form, code })}
        />
      </Group>
    </Sheet>
  );
}
