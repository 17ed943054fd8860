import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { DESIGN_CIRCLE, designCircleTitle } from '../../presentation/words/staking';
import { nextDesignId } from '../../project/edit-staking';
import type { Project } from '../../project/project';
import { MAX_DESIGN_CIRCLES } from '../../project/staking';
import { tell } from '../../state/feedback';
import { useFormat } from '../../state/hooks';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { LongTable } from '../shared/long-table';
import type { SubjectProps } from '../shared/project-gate';
import { openPage } from '../shared/routes';

/** It is stored with its first value, so a look leaves nothing behind. */
export function openNewDesignCircle(project: Project): void {
  if (project.staking.designCircles.length >= MAX_DESIGN_CIRCLES) tell(DESIGN_CIRCLE.tooMany);
  else openPage(project.id, 'design', nextDesignId(project));
}

interface Props {
  readonly project: Project;
  /** What to show while the project has none. */
  readonly offer: { readonly label: string; readonly detail: string } | false;
}

/** The project's design circles, newest first. */
export function DesignCircles({ project, offer }: Props): ReactElement | false {
  const format = useFormat(project);
  const circles = [...project.staking.designCircles].reverse();
  const add = (): void => openNewDesignCircle(project);
  if (circles.length === 0)
    return (
      offer && (
        <Group>
          <Row opens {...offer} onPress={add} />
        </Group>
      )
    );
  return (
    <LongTable
      title={DESIGN_CIRCLE.list}
      count={circles.length}
      shownAtMost={2}
      first={(limit) => circles.slice(0, limit)}
      keyOf={({ id }) => String(id)}
      above={<Row icon={Plus} tone="tint" label={DESIGN_CIRCLE.another} onPress={add} />}
      renderRow={(circle) => (
        <Row
          opens
          testID="design-circle"
          label={designCircleTitle(circle)}
          detail={DESIGN_CIRCLE.summary(circle, format)}
          onPress={() => openPage(project.id, 'design', circle.id)}
        />
      )}
    />
  );
}

/** Offered beside the result of anything that has a design axis. */
export const DesignRings = ({ subject: { project, objects } }: SubjectProps): ReactElement | false =>
  objects.some(({ object }) => object.design.axis) && (
    <DesignCircles project={project} offer={DESIGN_CIRCLE.onAxis} />
  );
