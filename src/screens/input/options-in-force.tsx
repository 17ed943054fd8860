import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { optionsInForce } from '../../presentation/options-in-force';
import { POINTS } from '../../presentation/words/points';
import { withoutOptionsInForce } from '../../project/options-in-force';
import type { Project } from '../../project/project';
import { useFormat } from '../../state/hooks';
import { updateWithUndo } from '../../state/project-actions';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';

const reset = (): void =>
  updateWithUndo(POINTS.optionsReset, (project) => ({ ...withoutOptionsInForce(project), result: null }));

/** Options outlast the points that they were set for, so they are shown where new points come in. */
export function OptionsInForce({ project }: { readonly project: Project }): ReactElement | null {
  const { objects, schedule } = project;
  const format = useFormat(project);
  const summary = useMemo(() => optionsInForce({ objects, schedule }, format), [objects, schedule, format]);
  if (summary === '') return null;
  const button = (
    <View>
      <Button kind="plain" {...POINTS.resetOptions} onPress={reset} />
    </View>
  );
  return (
    <Group>
      <Row label={POINTS.optionsInForce} detail={summary} trailing={button} />
    </Group>
  );
}
