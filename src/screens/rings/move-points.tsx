import type { ReactElement } from 'react';
import { GROUPING } from '../../presentation/words/grouping';
import type { Project, SurveyPoint } from '../../project/project';
import { moveTo, ringChoices, type Destination } from '../../state/grouping-actions';
import { Chooser, type Choice } from '../shared/chooser';

interface Props {
  readonly project: Project;
  readonly points: readonly SurveyPoint[];
  readonly onMoved?: () => void;
  readonly onClose: () => void;
}

export function MovePoints({ project, points, onMoved, onClose }: Props): ReactElement {
  function move(to: Destination): void {
    moveTo(project, points, to);
    onMoved?.();
  }
  const choices: Choice<Destination>[] = [
    { key: 'ring', label: GROUPING.newRing },
    { key: 'object', label: GROUPING.newObject },
    ...ringChoices(project).filter(({ key }) =>
      points.some(({ ring, pinned }) => ring !== key || (key === null && !pinned)),
    ),
  ];
  return (
    <Chooser title={GROUPING.moveTitle(points.length)} choices={choices} onChoose={move} onClose={onClose} />
  );
}
