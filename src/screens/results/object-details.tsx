import { useCallback, type ReactElement } from 'react';
import type { ObjectResult } from '../../analysis/evaluation';
import { withoutAnswer } from '../../presentation/facts';
import { objectFacts } from '../../presentation/object/object-facts';
import { objectPlots } from '../../presentation/plots/object-plots';
import { ringTable } from '../../presentation/tables/ring-table';
import { RESULTS } from '../../presentation/words/results';
import { useFormat } from '../../state/hooks';
import { Plots } from '../plots/plot-view';
import { FactGroups } from './fact-group';
import type { DetailProps } from './headline-view';
import { TableView } from './table-view';

export function ObjectDetails({
  subject,
  headline,
  onOpenPart,
  result,
}: DetailProps & { readonly result: ObjectResult }): ReactElement {
  const { project } = subject;
  const format = useFormat(project);
  const plots = useCallback(() => objectPlots(result, format), [result, format]);
  return (
    <>
      <FactGroups sections={[withoutAnswer({ title: '', facts: objectFacts(result, format) }, headline)]} />
      <TableView
        table={ringTable(subject, format, { gravestFirst: true })}
        hint={RESULTS.tapARow}
        testID="ring-row"
        onOpen={onOpenPart}
      />
      <Plots draw={plots} onPick={onOpenPart} />
    </>
  );
}
