import type { ReactElement } from 'react';
import { changeHeadline } from '../../presentation/change/change-headline';
import { CHANGE } from '../../presentation/words/change';
import { useFormat } from '../../state/hooks';
import { BANNER_TONES } from '../../ui/banner';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import type { SubjectProps } from '../shared/project-gate';
import { openPage } from '../shared/routes';

/** Under a result, once the project has an earlier survey: whether it has moved. */
export function ChangeRow({ subject }: SubjectProps): ReactElement | null {
  const { project, scope } = subject;
  const format = useFormat(project);
  const { change } = subject;
  if (!change) return null;
  const [{ title, tone }] = changeHeadline(subject, change, format).carried;
  return (
    <Group>
      <Row
        opens
        testID="movement"
        icon={BANNER_TONES[tone].shape}
        tone={BANNER_TONES[tone].ink}
        label={title}
        detail={CHANGE.since(change.survey)}
        onPress={() => openPage(project.id, 'movement', scope)}
      />
    </Group>
  );
}
