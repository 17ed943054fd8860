import { useState, type ReactElement, type ReactNode } from 'react';
import { GROUPING } from '../../presentation/words/grouping';
import { POINTS } from '../../presentation/words/points';
import { idsOf, pointsByRing } from '../../project/edit-points';
import { findPoints } from '../../project/find-points';
import type { Project } from '../../project/project';
import { useFormat } from '../../state/hooks';
import { Button, ButtonRow } from '../../ui/button';
import { CheckboxRow, withTick } from '../../ui/checkbox';
import { List } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { SearchField } from '../../ui/text-field';
import { FIND_FROM } from '../shared/chooser';
import { MovePoints } from './move-points';

interface Props {
  readonly project: Project;
  /** Null lists the points on no ring. */
  readonly ringId: number | null;
  readonly title: string;
  readonly header?: ReactNode;
  readonly onClose: () => void;
}

export function RingEditor({ project, ringId, title, header, onClose }: Props): ReactElement {
  const format = useFormat(project);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<ReadonlySet<number>>(new Set());
  const [isMoving, setMoving] = useState(false);
  const points = pointsByRing(project.survey.points).get(ringId) ?? [];
  const shown = findPoints(points, query);
  if (isMoving)
    return (
      <MovePoints
        project={project}
        points={points.filter(({ id }) => chosen.has(id))}
        onMoved={onClose}
        onClose={() => setMoving(false)}
      />
    );

  const footer = (
    <ButtonRow>
      <Button
        label={chosen.size > 0 ? GROUPING.chooseNone : GROUPING.chooseAll}
        onPress={() => setChosen(new Set(chosen.size > 0 ? [] : idsOf(shown)))}
      />
      <Button
        kind="filled"
        label={GROUPING.move}
        disabled={chosen.size === 0}
        onPress={() => setMoving(true)}
      />
    </ButtonRow>
  );
  return (
    <Sheet holdsList title={title} onClose={onClose} footer={footer}>
      <List
        header={
          <>
            {header}
            {points.length >= FIND_FROM && (
              <SearchField label={POINTS.find} value={query} onChange={setQuery} />
            )}
          </>
        }
        items={shown}
        keyOf={({ id }) => String(id)}
        renderRow={(point) => (
          <CheckboxRow
            label={point.label}
            detail={format.coordinates(point).join('  ')}
            checked={chosen.has(point.id)}
            onChange={(checked) => setChosen(new Set(withTick(chosen, point.id, checked)))}
          />
        )}
      />
    </Sheet>
  );
}
