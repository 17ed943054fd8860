import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { startExample } from '../../state/examples';
import { dismissNotice } from '../../state/feedback';
import { useStored } from '../../state/hooks';
import { backUpAll, discardBlankProjects } from '../../state/library-actions';
import { startProject } from '../../state/project-actions';
import { openProjectFile } from '../../state/restore-actions';
import type { State } from '../../state/store';
import { EXAMPLES } from '../../presentation/examples';
import { PROJECTS } from '../../presentation/words/projects';
import { SETTINGS_WORDS } from '../../presentation/words/settings';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Held } from '../../ui/catching-up';
import { Disclosure } from '../../ui/disclosure';
import { EmptyState } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { Stacked } from '../../ui/page';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { PageList } from '../shared/page-list';
import { openProject, openSettings } from '../shared/routes';
import { ProjectRow, type Summary } from './project-row';
import { useProjectSearch } from './project-search';
import { RenameSheet } from './rename-sheet';

const keyOf = ({ id }: Summary): string => id;

function Projects({ summaries }: Pick<State, 'summaries'>): ReactElement {
  const notices = useStored('notices');
  const { shown, search } = useProjectSearch(summaries ?? []);
  const [renaming, setRenaming] = useState<Summary | null>(null);
  const renderRow = useCallback(
    (summary: Summary) => <ProjectRow summary={summary} onRename={setRenaming} />,
    [],
  );
  const header = (
    <Stacked>
      {notices.map((notice) => (
        <Banner key={notice.detail} {...notice}>
          <Button kind="plain" label={PROJECTS.dismiss} onPress={() => dismissNotice(notice)} />
        </Banner>
      ))}
      {search}
      {summaries?.length === 0 && <EmptyState icon={CircleDashed} title={PROJECTS.none} />}
    </Stacked>
  );
  const footer = (
    <Stacked>
      <Group note={PROJECTS.filesNote}>
        <Disclosure label={PROJECTS.examples}>
          {EXAMPLES.map((example) => (
            <Row
              opens
              key={example.name}
              label={example.name}
              detail={example.description}
              onPress={() => openProject(startExample(example))}
            />
          ))}
        </Disclosure>
        <Row
          tone="tint"
          label={PROJECTS.openFile}
          trailing={<Icon shape={FolderOpen} size={20} />}
          onPress={() => void openProjectFile()}
        />
      </Group>
    </Stacked>
  );
  return (
    <Screen
      title={PROJECTS.title}
      actions={
        <>
          {!!summaries?.length && (
            <Button
              snug
              kind="plain"
              label={PROJECTS.backUp}
              spokenLabel={PROJECTS.backUpAll}
              onPress={() => void backUpAll()}
            />
          )}
          <IconButton icon={Settings} label={SETTINGS_WORDS.title} onPress={openSettings} />
        </>
      }
      footer={
        <Button
          kind="filled"
          icon={Plus}
          label={PROJECTS.newProject}
          onPress={() => openProject(startProject())}
        />
      }
    >
      {summaries && (
        <PageList items={shown} keyOf={keyOf} renderRow={renderRow} header={header} footer={footer} />
      )}
      {renaming && <RenameSheet {...renaming} onClose={() => setRenaming(null)} />}
    </Screen>
  );
}

export function ProjectsScreen(): ReactElement {
  const summaries = useStored('summaries');
  const inSight = useIsFocused();
  const isShown = inSight && summaries !== null;
  useEffect(() => {
    if (isShown) void discardBlankProjects();
  }, [isShown]);
  // The list changes with every edit of a project above it, and catches up when it is back in sight.
  return (
    <Held when={!inSight}>
      <Projects summaries={summaries} />
    </Held>
  );
}
