import type { ReactElement } from 'react';
import { LEVELS } from '../../presentation/words/levels';
import { POINTS } from '../../presentation/words/points';
import { DESIGN_CIRCLE } from '../../presentation/words/staking';
import { Disclosure } from '../../ui/disclosure';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { DesignCircles, openNewDesignCircle } from '../design/design-entry';
import type { ProjectProps } from '../shared/project-gate';
import { openPage } from '../shared/routes';

/** Design circles and tank levels need no points. They are offered until there are some, and folded until used. */
export function OtherWork({ project }: ProjectProps): ReactElement {
  const { id, survey, levelList, staking } = project;
  const isOffered = survey.points.length === 0;
  const levels = (isOffered || levelList) && (
    <Row
      opens
      label={LEVELS.title}
      detail={LEVELS.entry(levelList?.levels.length ?? 0)}
      onPress={() => openPage(id, 'levels')}
    />
  );
  return isOffered && !levelList && staking.designCircles.length === 0 ? (
    <Group>
      <Disclosure {...POINTS.otherWork}>
        <Row opens {...DESIGN_CIRCLE.entry} onPress={() => openNewDesignCircle(project)} />
        {levels}
      </Disclosure>
    </Group>
  ) : (
    <>
      <DesignCircles project={project} offer={isOffered && DESIGN_CIRCLE.entry} />
      {levels && <Group>{levels}</Group>}
    </>
  );
}
