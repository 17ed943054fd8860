import { useState, type ReactElement } from 'react';
import { groupingSentence, objectTitle, ringTitle } from '../../presentation/titles';
import { GROUPING } from '../../presentation/words/grouping';
import { splitBy } from '../../state/result-actions';
import { Button } from '../../ui/button';
import { ChoiceList } from '../../ui/choice';
import { Disclosure } from '../../ui/disclosure';
import { Group, Heading } from '../../ui/group';
import { Stacked } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { PageList } from '../shared/page-list';
import type { SubjectProps } from '../shared/project-gate';
import { openPage, returnToPoints, useProjectRoute } from '../shared/routes';
import { NameField } from './name-field';
import { ObjectEditor } from './object-editor';
import { RingEditor } from './ring-editor';

/** Lists the objects or, where there is one, its rings. The route may name the one to edit first. */
export function RingsScreen({ subject }: SubjectProps): ReactElement {
  const { project, objects, object, loose } = subject;
  const [editedId, setEditedId] = useState<number | 'loose' | null>(useProjectRoute().scope);
  const editedObject =
    !object && objects.find((each) => each.object.id === editedId || each.main?.ring.id === editedId);
  const editedRing =
    !editedObject && objects.flatMap(({ rings }) => rings).find(({ ring }) => ring.id === editedId);
  const onClose = (): void => setEditedId(null);
  // The screen below may be about rings that are gone, so the result is opened afresh.
  const done = (): void => {
    returnToPoints(project.id);
    openPage(project.id, 'results');
  };
  const rows = [
    ...(object?.rings.map((result) => ({
      id: result.ring.id,
      label: ringTitle(result, subject),
      value: GROUPING.size(result.points.length),
    })) ??
      objects.map((result) => ({
        id: result.object.id,
        label: objectTitle(result),
        value: GROUPING.size(result.rings[0].points.length, result.rings.length),
      }))),
    ...(loose.length > 0
      ? [{ id: 'loose' as const, label: GROUPING.none, value: GROUPING.size(loose.length) }]
      : []),
  ];
  const { rule } = project.grouping;
  const rules = <ChoiceList {...GROUPING.rule} value={rule} onChange={(chosen) => void splitBy(chosen)} />;
  const header = (
    <Stacked>
      {object ? (
        <Group title={GROUPING.ruleTitle}>{rules}</Group>
      ) : (
        <Group>
          <Disclosure
            label={GROUPING.ruleTitle}
            summary={GROUPING.rule.options.find(({ value }) => value === rule)?.label}
          >
            {rules}
          </Disclosure>
        </Group>
      )}
      <Heading>{groupingSentence(project)}</Heading>
    </Stacked>
  );
  return (
    <Screen
      title={GROUPING.title(objects.length)}
      subtitle={project.name}
      onBack={done}
      footer={<Button kind="filled" label={GROUPING.done} onPress={done} />}
    >
      <PageList
        header={header}
        items={rows}
        keyOf={({ id }) => String(id)}
        renderRow={({ id, label, value }) => (
          <Row opens label={label} value={value} onPress={() => setEditedId(id)} />
        )}
      />
      {editedObject && (
        <ObjectEditor evaluation={subject} result={editedObject} onOpenRing={setEditedId} onClose={onClose} />
      )}
      {editedRing && (
        <RingEditor
          project={project}
          ringId={editedRing.ring.id}
          title={ringTitle(editedRing, subject)}
          header={<NameField project={project} part={editedRing.ring} />}
          onClose={onClose}
        />
      )}
      {editedId === 'loose' && (
        <RingEditor project={project} ringId={null} title={GROUPING.none} onClose={onClose} />
      )}
    </Screen>
  );
}
