import type { ReactElement } from 'react';
import { LEVELS } from '../../presentation/words/levels';
import type { Project } from '../../project/project';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { openPage } from '../shared/routes';

/** Offered in an empty project, and gone once it has points and no levels. */
export function LevelsEntry({
  project: { id, survey, levelList },
}: {
  readonly project: Project;
}): ReactElement | null {
  if (!levelList && survey.points.length > 0) return null;
  return (
    <Group>
      <Row
        opens
        label={LEVELS.title}
        detail={LEVELS.entry(levelList?.levels.length ?? 0)}
        onPress={() => openPage(id, 'levels')}
      />
    </Group>
  );
}
