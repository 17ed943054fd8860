import { useState, type ReactElement } from 'react';
import { issueReason } from '../../presentation/reading';
import { EDITOR, POINTS } from '../../presentation/words/points';
import { POINT } from '../../presentation/words/results';
import { fromColumns, toColumns } from '../../project/axis-order';
import { pointInUnit } from '../../project/convert';
import { nextLabel, nextPointId } from '../../project/edit-points';
import type { LineIssue } from '../../project/line-issues';
import { ringsOf } from '../../project/objects';
import { FRESH_POINT, type Project, type SurveyPoint } from '../../project/project';
import { leaveForm } from '../../state/feedback';
import { ringChoices, withRingsNamed } from '../../state/grouping-actions';
import { useFormat } from '../../state/hooks';
import { withAddedPoint, withoutLine, withoutPoint, withPoint } from '../../state/point-edits';
import { updateProject, updateWithUndo } from '../../state/project-actions';
import { Button, ButtonRow } from '../../ui/button';
import { Group } from '../../ui/group';
import { NumberField } from '../../ui/number-field';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { Chooser, type Choice } from '../shared/chooser';

const MAX_LABEL_LENGTH = 40;

/** A point to change, or an unread line to correct. With neither, a row is added. */
export interface Edited {
  readonly point?: SurveyPoint;
  readonly issue?: LineIssue;
}

interface Props extends Edited {
  readonly project: Project;
  readonly onClose: () => void;
}

export function PointEditor({ project, point, issue, onClose }: Props): ReactElement {
  const { survey, axisOrder } = project;
  const unit = issue?.unit ?? project.unit;
  const format = useFormat({ unit, axisOrder });
  const given = point ?? issue?.parts;
  const [initial] = useState(() => ({
    label: given?.label ?? nextLabel(survey.points, survey.issues),
    code: given?.code ?? '',
    place: { ring: point?.ring ?? null, pinned: point?.pinned ?? false },
    values: toColumns({ x: given?.x ?? null, y: given?.y ?? null, z: given?.z ?? null }, axisOrder).slice(),
  }));
  const [form, setForm] = useState(initial);
  const [isChoosingRing, setChoosingRing] = useState(false);
  const [valid, setValid] = useState([true, true, true]);
  const [first, second, third] = form.values;
  const position =
    first !== null && second !== null && third !== null && !valid.includes(false)
      ? fromColumns([first, second, third], axisOrder)
      : null;
  const label = form.label.trim();

  function save(): void {
    if (!position) return;
    const typed = { ...position, ...form.place, label, code: form.code.trim() || null };
    updateProject((current) => {
      if (point) return withPoint(current, { ...point, ...typed });
      const fresh = { ...FRESH_POINT, ...issue?.parts, ...typed, id: nextPointId(current), sourceLine: 0 };
      return withAddedPoint(current, pointInUnit(fresh, unit, current.unit), issue);
    });
    onClose();
  }

  function remove(): void {
    if (point) updateWithUndo(EDITOR.deleted(point.label), (current) => withoutPoint(current, point));
    if (issue) updateWithUndo(EDITOR.droppedLine, (current) => withoutLine(current, issue));
    onClose();
  }

  const places = (): Choice<number | null | 'any'>[] => [
    { key: 'any', label: EDITOR.anyRing },
    ...ringChoices(project),
  ];
  if (isChoosingRing)
    return (
      <Chooser
        title={EDITOR.ring}
        choices={places()}
        onChoose={(ring) =>
          setForm({ ...form, place: ring === 'any' ? { ring: null, pinned: false } : { ring, pinned: true } })
        }
        onClose={() => setChoosingRing(false)}
      />
    );

  const footer = (
    <ButtonRow>
      {(point ?? issue) && (
        <Button kind="danger" label={point ? EDITOR.delete : EDITOR.dropLine} onPress={remove} />
      )}
      <Button kind="filled" label={EDITOR.save} disabled={!position || label === ''} onPress={save} />
    </ButtonRow>
  );
  return (
    <Sheet
      title={point ? POINT.title(point.label) : issue ? POINTS.line(issue.line) : EDITOR.newPoint}
      onClose={() => void leaveForm(form !== initial, onClose)}
      onDiscard={onClose}
      footer={footer}
    >
      {issue && (
        <Group title={EDITOR.unread} note={issueReason(issue)}>
          <Row label={issue.text} />
        </Group>
      )}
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
            value={
              form.place.pinned ? places().find(({ key }) => key === form.place.ring)?.label : EDITOR.anyRing
            }
            onPress={() => void withRingsNamed(() => setChoosingRing(true))}
          />
        )}
      </Group>
    </Sheet>
  );
}
