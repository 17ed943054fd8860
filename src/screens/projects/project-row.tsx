import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createFormat } from '../../presentation/format';
import { projectDetail, PROJECTS } from '../../presentation/words/projects';
import { DESIGN_CIRCLE } from '../../presentation/words/staking';
import { ask } from '../../state/feedback';
import { useSettings, useStored } from '../../state/hooks';
import { deleteProject, duplicateProject, shareProjects } from '../../state/library-actions';
import { loadProject } from '../../state/project-actions';
import { store, type State } from '../../state/store';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { SPACE, useColors } from '../../ui/theme';
import { openNewDesignCircle } from '../design/design-entry';
import { openProject } from '../shared/routes';

export type Summary = NonNullable<State['summaries']>[number];

export const detailOf = (summary: Summary, settings: State['settings']): string =>
  projectDetail(summary, createFormat({ unit: summary.unit, axisOrder: 'xy' }, settings));

const MENU = [
  { key: 'rename', label: PROJECTS.rename },
  { key: 'duplicate', label: PROJECTS.duplicate },
  { key: 'design', label: DESIGN_CIRCLE.another },
  { key: 'share', label: PROJECTS.share },
  { key: 'delete', label: PROJECTS.delete, destructive: true },
] as const;

const UNSAVED = { icon: TriangleAlert, tone: 'danger', value: PROJECTS.notSaved } as const;

interface Props {
  readonly summary: Summary;
  readonly onRename: (summary: Summary) => void;
}

async function addDesignCircle(id: string): Promise<void> {
  await loadProject(id);
  if (store.project?.id === id) openNewDesignCircle(store.project);
}

async function showMenu({ summary, onRename }: Props): Promise<void> {
  const choice = await ask({ title: summary.name, choices: MENU });
  if (choice === 'rename') onRename(summary);
  if (choice === 'duplicate') await duplicateProject(summary.id);
  if (choice === 'design') await addDesignCircle(summary.id);
  if (choice === 'share') await shareProjects([summary.id], summary.name);
  if (choice === 'delete') await deleteProject(summary);
}

export function ProjectRow({ summary, onRename }: Props): ReactElement {
  const { id, name } = summary;
  const isUnsaved = useStored('unsavedIds').includes(id);
  const colors = useColors();
  const settings = useSettings();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe also counts as a click.
  const swiping = useRef(false);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => void deleteProject(summary).then(() => swipeable.current?.close())}
      renderRightActions={() => (
        <View aria-hidden style={[styles.behind, { backgroundColor: colors.dangerWash }]}>
          <Text variant="strong" tone="danger">
            {PROJECTS.delete}
          </Text>
        </View>
      )}
    >
      <View testID="project-row" style={[styles.row, { backgroundColor: colors.group }]}>
        <View style={styles.words}>
          <Row
            label={name}
            detail={detailOf(summary, settings)}
            {...(isUnsaved && UNSAVED)}
            onPress={() => !swiping.current && openProject(id)}
          />
        </View>
        <IconButton
          icon={Ellipsis}
          label={PROJECTS.moreFor(name)}
          onPress={() => void showMenu({ summary, onRename })}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.xs },
  words: { flex: 1 },
  behind: { justifyContent: 'center', paddingHorizontal: SPACE.xl },
});
