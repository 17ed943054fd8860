import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { INCOMING } from '../../presentation/words/incoming';
import { projectDetail, PROJECTS } from '../../presentation/words/projects';
import { useFormat } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Heading } from '../../ui/group';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import type { Summary } from '../projects/project-row';
import { useProjectSearch } from '../projects/project-search';

interface Props {
  readonly fileName: string;
  readonly summaries: readonly Summary[];
  /** Null for a new project. */
  readonly onChoose: (id: string | null) => void;
  readonly onClose: () => void;
}

function Choice({
  summary,
  onChoose,
}: Pick<Props, 'onChoose'> & { readonly summary: Summary }): ReactElement {
  const format = useFormat({ unit: summary.unit, axisOrder: 'xy' });
  return (
    <Row
      opens
      label={summary.name}
      detail={projectDetail(summary, format)}
      onPress={() => onChoose(summary.id)}
    />
  );
}

export function ProjectChooser({ fileName, summaries, onChoose, onClose }: Props): ReactElement {
  const { shown, search } = useProjectSearch(summaries);
  return (
    <Sheet
      holdsList
      title={INCOMING.chooseProject(fileName)}
      onClose={onClose}
      footer={<Button kind="filled" icon={Plus} label={PROJECTS.newProject} onPress={() => onChoose(null)} />}
    >
      <List
        items={shown}
        keyOf={({ id }) => id}
        renderRow={(summary) => <Choice summary={summary} onChoose={onChoose} />}
        header={
          <>
            <Heading>{INCOMING.existing}</Heading>
            {search}
          </>
        }
      />
    </Sheet>
  );
}
