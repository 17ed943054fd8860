import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { countOf } from '../../presentation/format';
import {
  choiceLabel,
  FORMAT_NAMES,
  noteStatement,
  questionStatement,
  readFailureStatement,
  ROLE_NAMES,
} from '../../presentation/reading';
import { parseColumnLetters } from '../../formats/reading/column-letters';
import type { ColumnRole, ReadFailure, ReadOptions } from '../../formats/reading/reading';
import { useFormat, useSettings } from '../../state/hooks';
import { finishImport, readSource, type Draft } from '../../state/import-actions';
import { changeSettings } from '../../state/persistence';
import type { AxisOrder } from '../../project/axis-order';
import { countIssues } from '../../project/line-issues';
import type { Project } from '../../project/project';
import type { LengthUnit } from '../../project/units';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { TableHead, TableRow } from '../../ui/table';
import { useCoordinateLayout } from '../shared/coordinate-layout';
import { ColumnGrid } from './column-grid';
import { OrderField, UnitField } from './coordinate-fields';

const POINTS_SHOWN = 4;
const PLAN_ROLES = { xy: ['X', 'Y'], eastFirst: ['E', 'N'], northFirst: ['N', 'E'] } as const;
const isPlan = (role: ColumnRole): boolean => 'XYNE'.includes(role);

interface Props {
  readonly project: Project;
  readonly initial: Draft;
  readonly onClose: () => void;
}

export function ImportPreview({ project, initial, onClose }: Props): ReactElement {
  const [draft, setDraft] = useState(initial);
  const [failure, setFailure] = useState<ReadFailure | null>(null);
  const [chosenUnit, setChosenUnit] = useState<LengthUnit | null>(null);
  const { lastColumns } = useSettings();
  const { reading, options, source } = draft;
  const { table, question, points } = reading;
  const unit = chosenUnit ?? reading.unit ?? project.unit;
  const axisOrder = reading.axisOrder ?? project.axisOrder;
  const format = useFormat({ unit, axisOrder });
  const shown = points.slice(0, POINTS_SHOWN);
  const layout = useCoordinateLayout(shown, format);
  const columns = (failure && options.columns) || table?.columns;
  const last = parseColumnLetters(lastColumns ?? '');
  const unread = countIssues(reading.issues);

  async function reread(change: ReadOptions): Promise<void> {
    const next = { ...options, ...change };
    const again = await readSource(source, next);
    if (!again) return;
    if (change.assumedUnit) setChosenUnit(change.assumedUnit);
    setFailure(again.ok ? null : again.failure);
    setDraft({ source, options: next, reading: again.ok ? again : reading });
  }

  function nameColumns(order: AxisOrder): void {
    let seen = 0;
    void reread({
      assumedOrder: order,
      columns: columns?.map((role) => (isPlan(role) ? PLAN_ROLES[order][seen++ % 2] : role)),
    });
  }

  // Offsets in a unit of their own are converted to the coordinates' while reading.
  function chooseUnit(chosen: LengthUnit): void {
    if (table && reading.unit === null) void reread({ assumedUnit: chosen });
    else setChosenUnit(chosen);
  }

  function confirm(): void {
    if (table) changeSettings({ lastColumns: table.columns.join('') });
    onClose();
    void finishImport(draft, { unit, axisOrder });
  }

  const total = points.length + reading.leftOut;
  const label = total > 0 ? `Import ${countOf(total, 'point')}` : 'Show the unread lines';
  return (
    <Sheet
      title="Check the import"
      onClose={onClose}
      footer={<Button kind="filled" label={label} disabled={!!(question ?? failure)} onPress={confirm} />}
    >
      {failure && <Banner {...readFailureStatement(failure)} />}
      {question && (
        <Banner {...questionStatement(question)}>
          {question.choices.map((choice) => (
            <Button
              key={choiceLabel(choice)}
              label={choiceLabel(choice)}
              onPress={() => void reread(choice.options)}
            />
          ))}
        </Banner>
      )}
      <Group
        title={FORMAT_NAMES[reading.format]}
        note={
          unread > 0
            ? `${countOf(unread, 'line')} with issues will be listed after the import.`
            : table
              ? 'Tap a heading to change what a column holds.'
              : undefined
        }
      >
        {table && columns && (
          <ColumnGrid table={{ ...table, columns }} onChange={(roles) => void reread({ columns: roles })} />
        )}
        {!table && <TableHead layout={layout} name="ID" cells={format.axisNames} />}
        {!table &&
          shown.map((point) => (
            <TableRow
              key={point.id}
              layout={layout}
              name={point.label}
              cells={format.coordinates(point)}
              note={point.code ?? undefined}
            />
          ))}
        {last && last.length === columns?.length && lastColumns !== columns.join('') && (
          <Row
            icon={History}
            tone="tint"
            label="Use the last layout"
            detail={last.map((role) => ROLE_NAMES[role]).join(', ')}
            onPress={() => void reread({ columns: last })}
          />
        )}
      </Group>
      {reading.notes.map((note) => (
        <Banner key={note} {...noteStatement(note)} />
      ))}
      <Group>
        {table && <OrderField value={axisOrder} onChange={nameColumns} />}
        <UnitField value={unit} onChange={chooseUnit} />
      </Group>
    </Sheet>
  );
}
