import { useIsFocused } from 'expo-router';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { subjectOf, type Subject } from '../../analysis/subject';
import { GATE } from '../../presentation/words/results';
import type { Scope } from '../../project/edit-objects';
import type { Project } from '../../project/project';
import { hasCurrentResult } from '../../project/staleness';
import { useOpenProject } from '../../state/hooks';
import { Held } from '../../ui/held';
import { DeadEnd } from './dead-end';
import { returnToPoints, useProjectRoute } from './routes';

export interface ProjectProps {
  readonly project: Project;
}

export interface SubjectProps {
  readonly subject: Subject;
}

interface ResultScreen {
  /** It shows figures, so it must not open on points that have changed since Compute. */
  readonly ofResult: ComponentType<SubjectProps>;
  /** Its subject is the whole project, whatever the route names. */
  readonly isWhole?: boolean;
}

type Props = { readonly ofPoints: ComponentType<ProjectProps> } | ResultScreen;

function Result({
  ofResult: Screen,
  project,
  scope,
}: ResultScreen & { readonly project: Project; readonly scope: Scope }): ReactElement | null {
  const subject = subjectOf(project, scope);
  // To come back to a screen draws nothing, unless the project has changed.
  const screen = useMemo(() => subject && <Screen subject={subject} />, [Screen, subject]);
  const toPoints = { label: GATE.toPoints, onPress: () => returnToPoints(project.id) };
  if (!subject) return <DeadEnd {...GATE.gone} wayOut={toPoints} />;
  // Where nothing fits there is no figure to mislead, and the screen says why.
  if (!hasCurrentResult(project) && subject.rings.some(({ ok }) => ok))
    return <DeadEnd {...GATE.changed} wayOut={toPoints} />;
  return screen;
}

/** Loads the route's project and hands it to the screen. */
export function ProjectGate(props: Props): ReactElement {
  const { id, scope } = useProjectRoute();
  const inSight = useIsFocused();
  const project = useOpenProject(id, inSight, 'ofResult' in props);
  function content(): ReactElement {
    if (project === 'loading') return <ActivityIndicator aria-label={GATE.opening} style={styles.fill} />;
    if (project === 'missing') return <DeadEnd {...GATE.missing} />;
    if ('ofPoints' in props) return <props.ofPoints project={project} />;
    return <Result {...props} project={project} scope={props.isWhole ? null : scope} />;
  }
  // Screens lower in the stack stay mounted; they catch up when they come back into sight.
  return <Held isHeld={!inSight}>{content()}</Held>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
