import { useMemo, type ReactElement } from 'react';
import { optionsInForce } from '../../presentation/options-in-force';
import { POINTS } from '../../presentation/words/points';
import { withoutOptionsInForce } from '../../project/options-in-force';
import { useFormat } from '../../state/hooks';
import { updateWithUndo } from '../../state/project-actions';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import type { ProjectProps } from '../shared/project-gate';

const reset = (): void =>
  updateWithUndo(POINTS.optionsReset, (project) => ({ ...withoutOptionsInForce(project), result: null }));

/** Options outlast the points that they were set for, so they are shown where new points come in. */
export function OptionsInForce({ project }: ProjectProps): ReactElement | null {
  const { objects, schedule } = project;
  const format = useFormat(project);
  const summary = useMemo(() => optionsInForce({ objects, schedule }, format), [objects, schedule, format]);
  if (summary === '') return null;
  const button = <Button snug kind="plain" {...POINTS.resetOptions} onPress={reset} />;
  return (
    <Group>
      <Row label={POINTS.optionsInForce} detail={summary} trailing={button} />
    </Group>
  );
}
