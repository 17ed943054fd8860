import { useIsFocused } from 'expo-router';
import { memo, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOpenProject, type OpenedProject } from '../../state/hooks';
import { hasCurrentResult } from '../../analysis/compute';
import { evaluate } from '../../analysis/evaluate';
import type { Project } from '../../project/project';
import { DeadEnd } from './dead-end';
import { returnToPoints, useProjectRoute } from './routes';

interface Props {
  readonly screen: ComponentType<{ project: Project; ringKey: number | null }>;
  /** The screen shows figures, so it must not open on points that have changed since Compute. */
  readonly needsResult?: boolean;
}

interface ContentProps extends Props {
  readonly opened: OpenedProject;
  readonly ringKey: number | null;
  readonly focused: boolean;
}

function Content({ screen: Screen, needsResult, opened, ringKey }: ContentProps): ReactElement {
  if (opened.status === 'loading')
    return <ActivityIndicator aria-label="Opening the project" style={styles.fill} />;
  if (opened.status !== 'ready') {
    return (
      <DeadEnd
        title="This project cannot be found"
        detail="It was deleted, cannot be read, or is on another device."
      />
    );
  }
  const { project } = opened;
  const toPoints = { label: 'Go to the points', onPress: () => returnToPoints(project.id) };
  if (ringKey !== null && !project.rings.some((ring) => ring.key === ringKey)) {
    return (
      <DeadEnd
        title="This ring no longer exists"
        detail="The points have been grouped anew."
        wayOut={toPoints}
      />
    );
  }
  // Where nothing fits there is no figure to mislead, and the screen says why.
  if (needsResult && !hasCurrentResult(project) && evaluate(project).rings.some(({ ok }) => ok)) {
    return (
      <DeadEnd title="The points have changed" detail="Compute again to see the result." wayOut={toPoints} />
    );
  }
  return <Screen project={project} ringKey={ringKey} />;
}

// Screens lower in the stack stay mounted; they catch up when they come back into sight.
const ContentWhileFocused = memo(
  Content,
  (before, after) => !after.focused && before.opened.status === 'ready',
);

/** Loads the route's project and hands it to the screen. */
export function ProjectGate(props: Props): ReactElement {
  const { id, ringKey } = useProjectRoute();
  const focused = useIsFocused();
  return (
    <ContentWhileFocused
      {...props}
      opened={useOpenProject(id, focused, props.needsResult ?? false)}
      ringKey={ringKey}
      focused={focused}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
