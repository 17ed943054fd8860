import { useState, type ReactElement } from 'react';
import { POINT } from '../../presentation/words/results';
import { ringChoices } from '../../state/grouping-actions';
import { useFormat } from '../../state/hooks';
import { withPointChange } from '../../state/point-edits';
import { updateResult } from '../../state/result-actions';
import { Disclosure } from '../../ui/disclosure';
import { Group } from '../../ui/group';
import { NumberField } from '../../ui/number-field';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { valuesOf } from '../options/for-all';
import { MovePoints } from '../rings/move-points';
import type { SubjectProps } from '../shared/project-gate';
import { PointDetails } from './point-details';

const OFFSETS = ['radialOffset', 'normalOffset'] as const;

interface Props extends SubjectProps {
  readonly pointId: number;
  readonly onClose: () => void;
}

export function PointSheet({ subject, pointId, onClose }: Props): ReactElement | null {
  const { project } = subject;
  const format = useFormat(project);
  const [isMoving, setMoving] = useState(false);
  const point = project.survey.points.find(({ id }) => id === pointId);
  if (!point) return null;
  if (isMoving)
    return (
      <MovePoints project={project} points={[point]} onMoved={onClose} onClose={() => setMoving(false)} />
    );
  const own = OFFSETS.flatMap((key) =>
    point[key] === null ? [] : `${POINT.offsets[key].label} ${format.signedSmall(point[key])}`,
  );
  return (
    <Sheet title={POINT.title(point.label)} onClose={onClose}>
      <PointDetails subject={subject} target={point} />
      <Group>
        <Row
          opens
          label={POINT.liesOn}
          value={ringChoices(project).find(({ key }) => key === point.ring)?.label}
          onPress={() => setMoving(true)}
        />
        <Disclosure label={POINT.ownOffset} summary={own.join(' · ')}>
          {OFFSETS.map((key) => (
            <NumberField
              key={key}
              optional
              signed
              {...POINT.offsets[key]}
              unit={format.unit}
              placeholder={format.number(valuesOf(subject).fitOptions[key])}
              value={point[key]}
              onChange={(offset) =>
                updateResult((current) => withPointChange(current, pointId, { [key]: offset }), 'soon')
              }
            />
          ))}
        </Disclosure>
      </Group>
    </Sheet>
  );
}
