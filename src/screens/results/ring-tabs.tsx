import Download from 'lucide-react-native/icons/download';
import { useCallback, type ReactElement } from 'react';
import type { FittedRing, RingResult } from '../../analysis/evaluation';
import { putBack } from '../../analysis/put-back';
import { withoutAnswer } from '../../presentation/facts';
import { ringPlots } from '../../presentation/plots/ring-plots';
import { ringSections } from '../../presentation/ring/ring-sections';
import { residualTables } from '../../presentation/tables/point-tables';
import { RESULTS, TABLES } from '../../presentation/words/results';
import { setIncluded } from '../../project/edit-points';
import type { Project } from '../../project/project';
import { saveExport } from '../../state/export-actions';
import { useFormat } from '../../state/hooks';
import { updateResult } from '../../state/result-actions';
import { Button } from '../../ui/button';
import { DrawnLast } from '../../ui/catching-up';
import { Plots } from '../plots/plot-view';
import { FactGroups } from './fact-group';
import type { DetailProps } from './headline-view';
import { TableView } from './table-view';
import { TradeFigures } from './trade-figures';

type Props<Result> = DetailProps & { readonly result: Result };

const MANY_SHOTS = 1000;
const TICKS = {
  used: (project: Project, id: number): Project => setIncluded(project, [id], false),
  setAside: (project: Project, id: number): Project => putBack(project, [id]),
  excluded: (project: Project, id: number): Project => setIncluded(project, [id], true),
};

/** The residuals follow the section that holds the centre, whatever the kind puts before that. */
export function RingFit(props: Props<RingResult>): ReactElement {
  const { subject, headline, result, onOpenPoint } = props;
  const format = useFormat(subject.project);
  const all = result.ok ? ringSections(result, subject.isWhole ? subject.object : null, format, 'fit') : [];
  const above = 1 + all.findIndex(({ facts }) => facts.some(({ figure }) => figure === 'radius'));
  const sections = all.map((section) => withoutAnswer(section, headline));
  const tables = residualTables(result, format);
  return (
    <>
      <FactGroups sections={sections.slice(0, above)} />
      <TradeFigures {...props} tab="fit" />
      {(['used', 'setAside', 'excluded'] as const).map((name) => (
        <TableView
          key={name}
          table={tables[name]}
          hint={TABLES.hints[name]}
          testID="residual-row"
          onOpen={onOpenPoint}
          tick={{
            isTicked: name === 'used',
            onChange: (id) => updateResult((project) => TICKS[name](project, id)),
          }}
        />
      ))}
      <FactGroups sections={sections.slice(above)} />
      {result.ok && (
        <Button
          icon={Download}
          label={RESULTS.saveText}
          onPress={() => void saveExport('results', subject)}
        />
      )}
    </>
  );
}

function FormFigures(props: Props<FittedRing>): ReactElement {
  return (
    <>
      <FactGroups sections={ringSections(props.result, null, useFormat(props.subject.project), 'form')} />
      <TradeFigures {...props} tab="form" />
    </>
  );
}

export function RingForm(props: Props<FittedRing>): ReactElement {
  const { subject, result, onOpenPoint } = props;
  const format = useFormat(subject.project);
  return (
    <>
      <Plots draw={useCallback(() => ringPlots(result, format), [result, format])} onPick={onOpenPoint} />
      <DrawnLast when={result.points.length >= MANY_SHOTS}>
        <FormFigures {...props} />
      </DrawnLast>
    </>
  );
}
