import type { ReactElement } from 'react';
import { evaluate } from '../../analysis/evaluate';
import { placeTitle, ringTitle } from '../../presentation/titles';
import { GROUPING } from '../../presentation/words/grouping';
import { movePoints, moveToNewObject, moveToNewRing } from '../../project/edit-grouping';
import { isWithin } from '../../project/edit-objects';
import { idsOf } from '../../project/edit-points';
import type { Project, SurveyPoint } from '../../project/project';
import { hasCurrentResult } from '../../project/staleness';
import { updateWithUndo } from '../../state/project-actions';
import { rearrange } from '../../state/result-actions';
import { Chooser, type Choice } from '../shared/chooser';

/** Before Compute there is no result to name a ring after its row in the schedule. */
export function ringChoices(project: Project): Choice<number | null>[] {
  const evaluation = project.schedule && hasCurrentResult(project) ? evaluate(project) : null;
  const rings =
    evaluation?.objects.flatMap((each) =>
      each.rings.map((result) => ({ key: result.ring.id, label: ringTitle(result, evaluation) })),
    ) ??
    project.objects.flatMap((object) =>
      object.rings.map((ring) => ({ key: ring.id, label: placeTitle(project, object, ring) })),
    );
  return [{ key: null, label: GROUPING.noObject }, ...rings];
}

interface Props {
  readonly project: Project;
  readonly points: readonly SurveyPoint[];
  readonly onMoved?: () => void;
  readonly onClose: () => void;
}

export function MovePoints({ project, points, onMoved, onClose }: Props): ReactElement {
  const ids = idsOf(points);
  function moveTo(target: number | null | 'ring' | 'object'): void {
    const edit = (current: Project): Project => {
      if (target === 'object') return moveToNewObject(current, ids);
      if (target !== 'ring') return movePoints(current, ids, target);
      return moveToNewRing(
        current,
        ids,
        current.objects.find((object) => isWithin(object, points[0].ring)) ?? current.objects[0],
      );
    };
    // Points that Compute has not seen must still be grouped by it.
    void (hasCurrentResult(project) ? rearrange : updateWithUndo)(GROUPING.moved(ids.length), edit);
    onMoved?.();
  }
  const choices: Choice<Parameters<typeof moveTo>[0]>[] = [
    { key: 'ring', label: GROUPING.newRing },
    { key: 'object', label: GROUPING.newObject },
    ...ringChoices(project).filter(({ key }) =>
      points.some(({ ring, pinned }) => ring !== key || (key === null && !pinned)),
    ),
  ];
  return (
    <Chooser title={GROUPING.moveTitle(ids.length)} choices={choices} onChoose={moveTo} onClose={onClose} />
  );
}
