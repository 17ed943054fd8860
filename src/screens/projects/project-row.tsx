import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { countOf, formatDate } from '../../presentation/format';
import { nounOf } from '../../presentation/titles';
import { ask } from '../../state/feedback';
import { useFormat } from '../../state/hooks';
import { deleteProject, duplicateProject, shareProjects } from '../../state/library-actions';
import type { State } from '../../state/store';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { SPACE, useColors } from '../../ui/theme';
import { openProject } from '../shared/routes';

export type Summary = NonNullable<State['summaries']>[number];

const MENU = [
  { key: 'duplicate', label: 'Duplicate' },
  { key: 'share', label: 'Share project file' },
  { key: 'delete', label: 'Delete', destructive: true },
] as const;

async function showMenu(summary: Summary): Promise<void> {
  const choice = await ask({ title: summary.name, choices: MENU });
  if (choice === 'duplicate') await duplicateProject(summary.id);
  if (choice === 'share') await shareProjects([summary.id], summary.name);
  if (choice === 'delete') await deleteProject(summary);
}

export function ProjectRow({ summary }: { readonly summary: Summary }): ReactElement {
  const { id, name, unit, computed, radius, ringCount, objectCount, kind, pointCount, updatedAt } = summary;
  const colors = useColors();
  const format = useFormat({ unit, axisOrder: 'xy' });
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe also counts as a click.
  const swiping = useRef(false);
  const result =
    ringCount > 1
      ? objectCount > 1
        ? countOf(objectCount, nounOf(kind))
        : countOf(ringCount, 'ring')
      : radius === null
        ? computed
          ? 'fit needs checking'
          : 'not computed'
        : `R ${format.length(radius)}`;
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
            Delete
          </Text>
        </View>
      )}
    >
      <View testID="project-row" style={[styles.row, { backgroundColor: colors.group }]}>
        <View style={styles.words}>
          <Row
            label={name}
            detail={`${countOf(pointCount, 'point')} · ${result} · ${formatDate(updatedAt)}`}
            onPress={() => !swiping.current && openProject(id)}
          />
        </View>
        <IconButton icon={Ellipsis} label={`More for ${name}`} onPress={() => void showMenu(summary)} />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.xs },
  words: { flex: 1 },
  behind: { justifyContent: 'center', paddingHorizontal: SPACE.xl },
});
