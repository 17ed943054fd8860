import type { ReactElement } from 'react';
import type { FitOptions } from '../../fitting/fit';
import { fitSummary } from '../../presentation/option-summaries';
import { ringTitle } from '../../presentation/titles';
import { CHANGE } from '../../presentation/words/change';
import { GROUPING } from '../../presentation/words/grouping';
import { OPTIONS } from '../../presentation/words/options';
import { changeFitOptions } from '../../project/edit-objects';
import { ask } from '../../state/feedback';
import { useFormat } from '../../state/hooks';
import type { SaveWhen } from '../../state/persistence';
import { updateResult } from '../../state/result-actions';
import { SegmentsRow } from '../../ui/choice';
import { Disclosure } from '../../ui/disclosure';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { showShape } from '../results/statement-view';
import type { SubjectProps } from '../shared/project-gate';
import { openPage } from '../shared/routes';
import { forAllRow, valuesOf } from './for-all';
import { DesignValue } from './value-fields';

export function OptionsGroup({ subject }: SubjectProps): ReactElement {
  const { project, scope, object, ring, shells, isWhole } = subject;
  const format = useFormat(project);
  const options = valuesOf(subject).fitOptions;
  const { method, plane, heldRadius, accuracy } = options;
  const change = (values: Partial<FitOptions>, save: SaveWhen = 'now'): void =>
    updateResult((current) => changeFitOptions(current, scope, values), save);
  async function chooseSurface(): Promise<void> {
    const shape = await ask(OPTIONS.surfaceQuestion(!!object?.shell));
    if (shape) await showShape(subject, shape);
  }
  return (
    <Group title={OPTIONS.title} note={isWhole ? undefined : OPTIONS.forAllRings}>
      <Disclosure label={OPTIONS.fit} summary={fitSummary(options, format)}>
        <SegmentsRow {...OPTIONS.method} value={method} onChange={(chosen) => change({ method: chosen })} />
        <SegmentsRow {...OPTIONS.plane} value={plane} onChange={(chosen) => change({ plane: chosen })} />
        {(['heldRadius', 'accuracy'] as const).map((key) => (
          <DesignValue
            key={key}
            {...OPTIONS[key]}
            unit={format.unit}
            value={options[key]}
            onChange={(value) => change({ [key]: value }, 'soon')}
          />
        ))}
        {forAllRow(subject, (current) =>
          changeFitOptions(current, null, { method, plane, heldRadius, accuracy }),
        )}
      </Disclosure>
      <Row opens {...GROUPING.opener(subject)} onPress={() => openPage(project.id, 'rings', scope)} />
      {object &&
        shells.map((shell) => (
          <Row
            opens
            key={shell.ring.id}
            label={ringTitle(shell, subject)}
            value={shell.ok ? format.length(shell.fit.radius) : undefined}
            onPress={() => openPage(project.id, 'results', shell.ring.id)}
          />
        ))}
      {object && (isWhole || ring === object.shell) && (
        <Row opens {...OPTIONS.surface} onPress={() => void chooseSurface()} />
      )}
      {project.result && subject.comparisons.length === 0 && (
        <Row opens label={CHANGE.opener} onPress={() => openPage(project.id, 'movement', scope)} />
      )}
    </Group>
  );
}
