import { useState, type ReactElement } from 'react';
import type { Evaluation, ObjectResult } from '../../analysis/evaluation';
import { distance } from '../../math/vector';
import { objectTitle, ringTitle } from '../../presentation/titles';
import { GROUPING } from '../../presentation/words/grouping';
import { deleteObject, splitObject } from '../../project/edit-grouping';
import type { Project } from '../../project/project';
import { mergeInto } from '../../state/grouping-actions';
import { rearrange } from '../../state/result-actions';
import { Button } from '../../ui/button';
import { Checkbox, withTick } from '../../ui/checkbox';
import { Group } from '../../ui/group';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { TableRow } from '../../ui/table';
import { useTableLayout } from '../../ui/table-layout';
import { Chooser } from '../shared/chooser';
import { NameField } from './name-field';
import { RingEditor } from './ring-editor';

interface Props {
  readonly evaluation: Evaluation;
  readonly result: ObjectResult;
  readonly onOpenRing: (id: number) => void;
  readonly onClose: () => void;
}

/** An object of one ring is split by its points, and one of several by its rings. */
export function ObjectEditor({ evaluation, result, onOpenRing, onClose }: Props): ReactElement {
  const { project } = evaluation;
  const { object, rings, outline } = result;
  const [isMerging, setMerging] = useState(false);
  const [chosen, setChosen] = useState<readonly number[]>([]);
  const layout = useTableLayout(10, [10], 1);
  function apply(message: string, edit: (project: Project) => Project): void {
    onClose();
    void rearrange(message, edit);
  }

  if (isMerging) {
    const gapTo = (other: ObjectResult): number =>
      outline && other.outline ? distance(outline.center, other.outline.center) : Number.MAX_VALUE;
    const others = evaluation.objects.filter((other) => other !== result).sort((a, b) => gapTo(a) - gapTo(b));
    const choices = others.map((other, key) => ({ key, label: objectTitle(other) }));
    return (
      <Chooser
        title={GROUPING.mergeTitle}
        choices={choices}
        onChoose={(key) => void mergeInto(others[key].object, object, onClose)}
        onClose={() => setMerging(false)}
      />
    );
  }

  const header = (
    <Group>
      <NameField project={project} part={object} />
      <Row opens label={GROUPING.merge} onPress={() => setMerging(true)} />
      <Row
        tone="danger"
        label={GROUPING.delete}
        onPress={() => apply(GROUPING.deleted, (current) => deleteObject(current, object))}
      />
    </Group>
  );
  const title = objectTitle(result);
  if (rings.length === 1)
    return (
      <RingEditor
        project={project}
        ringId={rings[0].ring.id}
        title={title}
        header={header}
        onClose={onClose}
      />
    );

  const split = (): void => apply(GROUPING.splitOff, (current) => splitObject(current, object, chosen));
  return (
    <Sheet
      holdsList
      title={title}
      onClose={onClose}
      footer={
        <Button
          kind="filled"
          label={GROUPING.split}
          disabled={chosen.length === 0 || chosen.length === rings.length}
          onPress={split}
        />
      }
    >
      <List
        header={header}
        items={rings}
        keyOf={({ ring }) => String(ring.id)}
        renderRow={(each) => (
          <TableRow
            layout={layout}
            name={ringTitle(each, evaluation)}
            cells={[GROUPING.size(each.points.length)]}
            onPress={() => onOpenRing(each.ring.id)}
            control={
              <Checkbox
                label={GROUPING.choose(ringTitle(each, evaluation))}
                checked={chosen.includes(each.ring.id)}
                onChange={(checked) => setChosen(withTick(chosen, each.ring.id, checked))}
              />
            }
          />
        )}
      />
    </Sheet>
  );
}
