import Archive from 'lucide-react-native/icons/archive';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useIsFocused } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { startExample } from '../../state/examples';
import { useStored } from '../../state/hooks';
import { openProjectFile, shareProjects } from '../../state/library-actions';
import { startProject } from '../../state/project-actions';
import { put } from '../../state/store';
import { EXAMPLES } from '../../presentation/examples';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { Stacked } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { PageList } from '../shared/page-list';
import { openProject, openSettings } from '../shared/routes';
import { ProjectRow, type Summary } from './project-row';

const SEARCH_FROM = 2;
const renderRow = (summary: Summary): ReactElement => <ProjectRow summary={summary} />;
const keyOf = ({ id }: Summary): string => id;

function Projects({
  summaries,
}: {
  readonly summaries: readonly Summary[] | null;
  readonly inSight: boolean;
}): ReactElement {
  const notices = useStored('notices');
  const [query, setQuery] = useState('');
  const all = summaries ?? [];
  const searchable = all.length >= SEARCH_FROM;
  const wanted = searchable ? query.trim().toLowerCase() : '';
  const shown = all.filter(({ name }) => name.toLowerCase().includes(wanted));
  const header = (
    <Stacked>
      {notices.map((notice) => (
        <Banner key={notice.detail} {...notice}>
          <Button
            kind="plain"
            label="Dismiss"
            onPress={() =>
              put(
                'notices',
                notices.filter((other) => other !== notice),
              )
            }
          />
        </Banner>
      ))}
      {searchable && (
        <TextField
          layout="bare"
          label="Search by name"
          placeholder="Search by name"
          value={query}
          onChange={setQuery}
        />
      )}
      {summaries?.length === 0 && (
        <EmptyState icon={CircleDashed} title="No projects yet. Create one and paste your points." />
      )}
      {searchable && shown.length === 0 && (
        <EmptyState icon={CircleDashed} title="No project has that name" detail="Try fewer letters." />
      )}
    </Stacked>
  );
  const footer = (
    <Stacked>
      <Group title="Try a simulated job">
        {EXAMPLES.map((example) => (
          <Row
            opens
            key={example.name}
            label={example.name}
            detail={example.description}
            onPress={() => openProject(startExample(example))}
          />
        ))}
      </Group>
      <Group
        title="Project files"
        note="Projects stay on this device. A project file is your backup, and opens on another phone."
      >
        <Row
          icon={FolderOpen}
          tone="tint"
          label="Open a project file"
          onPress={() => void openProjectFile()}
        />
        {all.length > 0 && (
          <Row
            icon={Archive}
            tone="tint"
            label="Back up all projects"
            onPress={() => void shareProjects(all.map(keyOf), 'All projects')}
          />
        )}
      </Group>
    </Stacked>
  );
  return (
    <Screen
      title="Projects"
      actions={<IconButton icon={Settings} label="Settings" onPress={openSettings} />}
      footer={
        <Button kind="filled" icon={Plus} label="New project" onPress={() => openProject(startProject())} />
      }
    >
      {summaries && (
        <PageList items={shown} keyOf={keyOf} renderRow={renderRow} header={header} footer={footer} />
      )}
    </Screen>
  );
}

// The list changes with every edit of a project above it, and catches up when it is back in sight.
const ProjectsWhileInSight = memo(Projects, (_, after) => !after.inSight);

export function ProjectsScreen(): ReactElement {
  return <ProjectsWhileInSight summaries={useStored('summaries')} inSight={useIsFocused()} />;
}
