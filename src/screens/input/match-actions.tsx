import { useState, type ReactElement } from 'react';
import { GROUPING } from '../../presentation/words/grouping';
import { POINTS } from '../../presentation/words/points';
import { idsOf, keepOnly, setIncluded } from '../../project/edit-points';
import type { SurveyPoint } from '../../project/project';
import { withRingsNamed } from '../../state/grouping-actions';
import { updateWithUndo } from '../../state/project-actions';
import { Button, ButtonRow } from '../../ui/button';
import { MovePoints } from '../rings/move-points';
import type { ProjectProps } from '../shared/project-gate';

/** What can be done to all the points that Find shows. */
export function MatchActions({
  project,
  matches,
}: ProjectProps & { readonly matches: readonly SurveyPoint[] }): ReactElement {
  const [isMoving, setMoving] = useState(false);
  const include = (included: boolean): void =>
    updateWithUndo(POINTS.toggled(matches.length, included), (current) =>
      setIncluded(current, idsOf(matches), included),
    );
  return (
    <ButtonRow>
      <Button
        label={POINTS.only}
        onPress={() =>
          updateWithUndo(POINTS.onlyDone(matches.length), (current) => keepOnly(current, matches))
        }
      />
      <Button {...POINTS.include} onPress={() => include(true)} />
      <Button {...POINTS.exclude} onPress={() => include(false)} />
      <Button label={GROUPING.move} onPress={() => void withRingsNamed(() => setMoving(true))} />
      {isMoving && <MovePoints project={project} points={matches} onClose={() => setMoving(false)} />}
    </ButtonRow>
  );
}
