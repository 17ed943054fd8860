import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { INCOMING } from '../../presentation/words/incoming';
import { PROJECTS } from '../../presentation/words/projects';
import { useSettings } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Heading } from '../../ui/group';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { detailOf, type Summary } from '../projects/project-row';
import { useProjectSearch } from '../projects/project-search';

interface Props {
  readonly fileName: string;
  readonly summaries: readonly Summary[];
  /** Null for a new project. */
  readonly onChoose: (id: string | null) => void;
  readonly onClose: () => void;
}

export function ProjectChooser({ fileName, summaries, onChoose, onClose }: Props): ReactElement {
  const { shown, search } = useProjectSearch(summaries);
  const settings = useSettings();
  const renderRow = (each: Summary): ReactElement => (
    <Row opens label={each.name} detail={detailOf(each, settings)} onPress={() => onChoose(each.id)} />
  );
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
        renderRow={renderRow}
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
