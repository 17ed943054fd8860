import { useState, type ReactElement } from 'react';
import { countOf } from '../../presentation/format';
import { splitSentence } from '../../presentation/structure-facts';
import { splitBy } from '../../state/result-actions';
import { pointsByRing } from '../../analysis/evaluate';
import type { Project, Split } from '../../project/project';
import { Button } from '../../ui/button';
import { ChoiceList, type Option } from '../../ui/choice';
import { Group, Heading } from '../../ui/group';
import { Stacked } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { PageList } from '../shared/page-list';
import { openResult, returnToPoints } from '../shared/routes';
import { RingEditor } from './ring-editor';

const RULES: readonly Option<Split['rule']>[] = [
  { value: 'auto', label: 'Automatic', detail: 'Only where the geometry bears a split out' },
  { value: 'one', label: 'One ring', detail: 'Undo the split' },
  { value: 'column', label: 'By the ring column' },
  { value: 'id', label: 'By ID', detail: 'Such as 12.3, R12-3 or 121' },
  { value: 'code', label: 'By code' },
  { value: 'height', label: 'By gaps in height' },
  { value: 'axis', label: 'By gaps along the axis' },
];

export function RingsScreen({ project }: { readonly project: Project }): ReactElement {
  const [editedKey, setEditedKey] = useState<number | null>(null);
  const edited = project.rings.find(({ key }) => key === editedKey);
  // The screen below may be about rings that are gone, so the result is opened afresh.
  const done = (): void => {
    returnToPoints(project.id);
    openResult(project);
  };
  const header = (
    <Stacked>
      <Group title="How the points are grouped">
        <ChoiceList
          label="Rule"
          options={RULES}
          value={project.split.rule}
          onChange={(rule) => void splitBy(rule)}
        />
      </Group>
      <Heading>{splitSentence(project)}</Heading>
    </Stacked>
  );
  return (
    <Screen
      title="Rings"
      subtitle={project.name}
      onBack={done}
      footer={<Button kind="filled" label="Show the result" onPress={done} />}
    >
      <PageList
        header={header}
        items={project.rings}
        keyOf={({ key }) => String(key)}
        renderRow={({ key, name }) => (
          <Row
            opens
            label={`Ring ${name}`}
            value={countOf(pointsByRing(project.points).get(key)?.length ?? 0, 'point')}
            onPress={() => setEditedKey(key)}
          />
        )}
      />
      {edited && <RingEditor project={project} ring={edited} onClose={() => setEditedKey(null)} />}
    </Screen>
  );
}
