import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { parseColumnLetters } from '../../formats/reading/column-letters';
import type { ColumnRole, ReadOptions } from '../../formats/reading/reading';
import { ANSWER_NAMES, choiceLabel, questionStatement } from '../../presentation/read-questions';
import { FORMAT_NAMES, noteStatement, refusalStatement, ROLE_NAMES } from '../../presentation/reading';
import { IMPORT, NOTHING_TO_IMPORT } from '../../presentation/words/import';
import type { AxisOrder } from '../../project/axis-order';
import { countIssues } from '../../project/line-issues';
import type { Project } from '../../project/project';
import type { LengthUnit } from '../../project/units';
import { inAxisOrder } from '../../state/column-roles';
import { useFormat, useSettings } from '../../state/hooks';
import { finishImport, type Draft } from '../../state/import-actions';
import { changeSettings } from '../../state/persistence';
import { readSource } from '../../state/sources';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { ColumnList, NorthRow } from './column-list';
import { OrderField, UnitField } from './coordinate-fields';
import { FirstPoints } from './first-points';
import { ImportAnswers, type Answer } from './import-answers';
import { IssueList } from './issue-list';

interface Props {
  readonly project: Project;
  readonly initial: Draft;
  /** For points that do not join the project's own. Their unread lines are then listed here. */
  readonly onConfirm?: typeof finishImport;
  readonly onClose: () => void;
}

export function ImportPreview({ project, initial, onConfirm, onClose }: Props): ReactElement {
  const [draft, setDraft] = useState(initial);
  const [answers, setAnswers] = useState<readonly Answer[]>([]);
  const [chosenUnit, setChosenUnit] = useState<LengthUnit | null>(null);
  const { lastColumns } = useSettings();
  const { reading, options, source } = draft;
  const { table } = reading;
  const read = reading.ok ? reading : null;
  const question = read?.question;
  const unit = chosenUnit ?? read?.unit ?? project.unit;
  const axisOrder = read?.axisOrder ?? options.assumedOrder ?? project.axisOrder;
  const format = useFormat({ unit, axisOrder });
  const last = parseColumnLetters(lastColumns ?? '');
  const total = read ? read.points.length + read.leftOut : 0;
  const unread = total > 0 && !onConfirm ? countIssues(read?.issues ?? []) : 0;
  const isEmpty = read && !question && total === 0;
  // Where the file does not name north, the order of the project or the user's own choice does.
  const isOrderAssumed = total > 0 && axisOrder !== 'xy' && (!read?.axisOrder || !!options.columns);

  /** A choice takes effect with its reading, so that Cancel leaves both as they were. */
  async function reread(next: ReadOptions, takeChoice?: () => void): Promise<void> {
    const again = await readSource(source, next);
    if (!again) return;
    takeChoice?.();
    // Columns that give no point stay on show, to be put right.
    const shown =
      !again.ok && table && next.columns ? { ...again, table: { ...table, columns: next.columns } } : again;
    setDraft({ source, options: next, reading: shown });
  }

  const chooseColumns = (columns: readonly ColumnRole[]): void => void reread({ ...options, columns });

  function nameColumns(order: AxisOrder): void {
    void reread({
      ...options,
      assumedOrder: order,
      columns: table ? inAxisOrder(table.columns, order) : undefined,
    });
  }

  // Offsets in a unit of their own are converted to the coordinates' while reading.
  function chooseUnit(chosen: LengthUnit): void {
    if (table && !read?.unit) void reread({ ...options, assumedUnit: chosen }, () => setChosenUnit(chosen));
    else setChosenUnit(chosen);
  }

  /** Another sheet or encoding is another table, to which earlier choices of columns and unit do not apply. */
  function takeAnswer(answer: Answer): void {
    if (!ANSWER_NAMES[answer.question.code]) return void reread({ ...options, ...answer.choice.options });
    const all = [...answers.filter((each) => each.question.code !== answer.question.code), answer];
    const next = all.reduce((chosen, { choice }) => ({ ...chosen, ...choice.options }), initial.options);
    void reread(next, () => {
      setAnswers(all);
      setChosenUnit(null);
    });
  }

  function confirm(): void {
    if (table) changeSettings({ lastColumns: table.columns.join('') });
    onClose();
    void (onConfirm ?? finishImport)(draft, { unit, axisOrder });
  }

  return (
    <Sheet
      title={IMPORT.title}
      onClose={onClose}
      footer={
        <Button
          kind="filled"
          label={IMPORT.confirm(total)}
          disabled={!!question || total === 0}
          onPress={confirm}
        />
      }
    >
      {!reading.ok && <Banner {...refusalStatement(reading)} />}
      {isEmpty && <Banner {...NOTHING_TO_IMPORT} />}
      {question && (
        <Banner {...questionStatement(question)}>
          {question.choices.map((choice) => (
            <Button
              key={choiceLabel(choice)}
              label={choiceLabel(choice)}
              onPress={() => takeAnswer({ question, choice })}
            />
          ))}
        </Banner>
      )}
      <ImportAnswers answers={answers} onChange={takeAnswer} />
      {read && (isEmpty || onConfirm) && read.issues.length > 0 && <IssueList issues={read.issues} />}
      {source.note && <Banner {...source.note} />}
      {read?.notes.map((note) => (
        <Banner key={note} {...noteStatement(note)} />
      ))}
      {(total > 0 || !!table?.columns.length) && (
        <Group
          title={read ? FORMAT_NAMES[read.format] : undefined}
          note={unread > 0 ? IMPORT.issuesLater(unread) : table ? IMPORT.columnHelp : undefined}
        >
          {table && isOrderAssumed && <NorthRow table={table} order={axisOrder} onChange={nameColumns} />}
          {table ? (
            <ColumnList table={table} onChange={chooseColumns} />
          ) : (
            <FirstPoints points={read?.points ?? []} format={format} />
          )}
          {last && last.length === table?.columns.length && lastColumns !== table.columns.join('') && (
            <Row
              icon={History}
              tone="tint"
              label={IMPORT.lastLayout}
              detail={last.map((role) => ROLE_NAMES[role]).join(', ')}
              onPress={() => chooseColumns(last)}
            />
          )}
        </Group>
      )}
      {!read && table && !options.columns && (
        <Button label={IMPORT.useColumns} onPress={() => chooseColumns(table.columns)} />
      )}
      {total > 0 && (
        <Group>
          {table && <OrderField value={axisOrder} onChange={nameColumns} />}
          <UnitField value={unit} onChange={chooseUnit} />
        </Group>
      )}
    </Sheet>
  );
}
