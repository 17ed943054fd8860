import { useState, type ReactElement } from 'react';
import type { SubjectChange } from '../../analysis/change/subject-change';
import { matchChoice } from '../../presentation/change/match-choice';
import { CHANGE } from '../../presentation/words/change';
import { chooseMatch } from '../../project/earlier-surveys';
import { useFormat } from '../../state/hooks';
import { updateResult } from '../../state/result-actions';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Chooser } from '../shared/chooser';
import type { SubjectProps } from '../shared/project-gate';

/** Which earlier object or ring the subject is, and the way to correct that. */
export function MatchRow({
  subject,
  change,
}: SubjectProps & { readonly change: SubjectChange }): ReactElement | null {
  const [isChoosing, setChoosing] = useState(false);
  const match = matchChoice(subject, change, useFormat(subject.project));
  if (!match) return null;
  return (
    <>
      <Group title={CHANGE.match.title}>
        <Row
          opens
          testID="match"
          label={match.label}
          detail={match.detail}
          onPress={() => setChoosing(true)}
        />
      </Group>
      {isChoosing && (
        <Chooser
          title={CHANGE.match.title}
          choices={match.choices()}
          onChoose={(earlierId) => updateResult((project) => chooseMatch(project, match.id, earlierId))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
