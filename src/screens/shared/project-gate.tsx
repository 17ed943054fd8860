import { useIsFocused } from 'expo-router';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { subjectOf, type Subject } from '../../analysis/subject';
import { GATE } from '../../presentation/words/results';
import type { Scope } from '../../project/edit-objects';
import type { Project } from '../../project/project';
import { hasCurrentResult } from '../../project/staleness';
import { useOpenProject, useStored } from '../../state/hooks';
import { Held, Outdated } from '../../ui/catching-up';
import { UndoOnOffer } from '../../ui/undo-bar';
import { DeadEnd } from './dead-end';
import { returnToPoints, useProjectRoute } from './routes';

export interface ProjectProps {
  readonly project: Project;
}

export interface SubjectProps {
  readonly subject: Subject;
}

interface ResultProps extends ProjectProps {
  readonly Screen: ComponentType<SubjectProps>;
  readonly scope: Scope;
}

function Result({ Screen, project, scope }: ResultProps): ReactElement | null {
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

const WITHOUT_PROJECT = {
  loading: <ActivityIndicator aria-label={GATE.opening} style={StyleSheet.absoluteFill} />,
  missing: <DeadEnd {...GATE.missing} />,
};

const routeTo = (
  show: (project: Project, scope: Scope) => ReactElement,
  needsResult: boolean,
): ComponentType =>
  function ProjectGate(): ReactElement {
    const { id, scope } = useProjectRoute();
    const inSight = useIsFocused();
    const isTyping = useStored('isTyping');
    const project = useOpenProject(id, inSight, needsResult);
    // Screens lower in the stack stay mounted; they catch up when they come back into sight.
    return (
      <UndoOnOffer value={useStored('undo')}>
        <Outdated when={inSight && isTyping} style={styles.fill}>
          <Held when={!inSight || isTyping}>
            {typeof project === 'string' ? WITHOUT_PROJECT[project] : show(project, scope)}
          </Held>
        </Outdated>
      </UndoOnOffer>
    );
  };

/** Loads the route's project and hands it to the screen. */
export const projectRoute = (Screen: ComponentType<ProjectProps>): ComponentType =>
  routeTo((project) => <Screen project={project} />, false);

/**
 * For a screen that shows figures, and so must not open on points that have changed since Compute.
 * With `isWhole`, its subject is the whole project, whatever the route names.
 */
export const resultRoute = (Screen: ComponentType<SubjectProps>, { isWhole = false } = {}): ComponentType =>
  routeTo(
    (project, scope) => <Result Screen={Screen} project={project} scope={isWhole ? null : scope} />,
    true,
  );

const styles = StyleSheet.create({ fill: { flex: 1 } });
