import { useState, type ReactElement } from 'react';
import { EDITOR, POINTS } from '../../presentation/words/points';
import { POINT } from '../../presentation/words/results';
import { useFormat } from '../../state/hooks';
import { withoutPoint, withPoint } from '../../state/point-text';
import { updateProject, updateWithUndo } from '../../state/project-actions';
import { ask } from '../../state/feedback';
import { fromColumns, toColumns } from '../../project/axis-order';
import { nextLabel, nextPointId } from '../../project/edit-points';
import { ringsOf } from '../../project/objects';
import { FRESH_POINT, type Project, type SurveyPoint } from '../../project/project';
import { Button, ButtonRow } from '../../ui/button';
import { Group } from '../../ui/group';
import { NumberField } from '../../ui/number-field';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { ringChoices } from '../rings/move-points';
import { Chooser } from '../shared/chooser';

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
    label: point?.label ?? nextLabel(project.survey.points),
    code: point?.code ?? '',
    place: { ring: point?.ring ?? null, pinned: point?.pinned ?? false },
    values: point ? toColumns(point, project.axisOrder) : ([null, null, null] as (number | null)[]),
  }));
  const [form, setForm] = useState(initial);
  const [isChoosingRing, setChoosingRing] = useState(false);
  const [valid, setValid] = useState([true, true, true]);
  const [first, second, third] = form.values;
  const position =
    first !== null && second !== null && third !== null && !valid.includes(false)
      ? fromColumns([first, second, third], project.axisOrder)
      : null;
  const label = form.label.trim();

  function save(): void {
    const fresh = { ...FRESH_POINT, id: nextPointId(project), sourceLine: 0 };
    if (position)
      updateProject((current) =>
        withPoint(current, {
          ...(point ?? fresh),
          ...position,
          ...form.place,
          label,
          code: form.code.trim() || null,
        }),
      );
    onClose();
  }

  function remove(): void {
    if (point) updateWithUndo(EDITOR.deleted(point.label), (current) => withoutPoint(current, point));
    onClose();
  }

  async function leave(): Promise<void> {
    if (form === initial || (await ask(EDITOR.discard))) onClose();
  }

  const places = [{ key: 'any' as const, label: EDITOR.anyRing }, ...ringChoices(project)];
  if (isChoosingRing)
    return (
      <Chooser<number | null | 'any'>
        title={EDITOR.ring}
        choices={places}
        onChoose={(ring) =>
          setForm({ ...form, place: ring === 'any' ? { ring: null, pinned: false } : { ring, pinned: true } })
        }
        onClose={() => setChoosingRing(false)}
      />
    );

  const footer = (
    <ButtonRow>
      {point && <Button kind="danger" label={EDITOR.delete} onPress={remove} />}
      <Button kind="filled" label={EDITOR.save} disabled={!position || label === ''} onPress={save} />
    </ButtonRow>
  );
  return (
    <Sheet
      title={point ? POINT.title(point.label) : EDITOR.newPoint}
      onClose={() => void leave()}
      footer={footer}
    >
      <Group>
        <TextField
          layout="inline"
          label={POINTS.id}
          maxLength={MAX_LABEL_LENGTH}
          value={form.label}
          error={label === '' ? EDITOR.noId : null}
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
          label={EDITOR.code}
          maxLength={MAX_LABEL_LENGTH}
          value={form.code}
          onChange={(code) => setForm({ ...form, code })}
        />
        {ringsOf(project.objects).length > 1 && (
          <Row
            opens
            label={EDITOR.ring}
            value={places.find(({ key }) => key === (form.place.pinned ? form.place.ring : 'any'))?.label}
            onPress={() => setChoosingRing(true)}
          />
        )}
      </Group>
    </Sheet>
  );
}
