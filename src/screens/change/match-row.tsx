import type { ReactElement } from 'react';
import type { SubjectChange } from '../../analysis/change/subject-change';
import { matchChoice } from '../../presentation/change/match-choice';
import { CHANGE } from '../../presentation/words/change';
import { chooseMatch } from '../../project/earlier-surveys';
import { useFormat } from '../../state/hooks';
import { updateResult } from '../../state/result-actions';
import { Group } from '../../ui/group';
import { ChoosingRow } from '../shared/chooser';
import type { SubjectProps } from '../shared/project-gate';

/** Which earlier object or ring the subject is, and the way to correct that. */
export function MatchRow({
  subject,
  change,
}: SubjectProps & { readonly change: SubjectChange }): ReactElement | null {
  const match = matchChoice(subject, change, useFormat(subject.project));
  if (!match) return null;
  const { id, ...row } = match;
  return (
    <Group title={CHANGE.match.title}>
      <ChoosingRow
        testID="match"
        title={CHANGE.match.title}
        {...row}
        onChoose={(earlierId) => updateResult((project) => chooseMatch(project, id, earlierId))}
      />
    </Group>
  );
}
