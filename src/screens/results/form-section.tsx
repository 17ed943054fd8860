import { useMemo, type ReactElement } from 'react';
import { ringPlots } from '../../presentation/plots/ring-plots';
import { formFacts } from '../../presentation/form-facts';
import type { Format } from '../../presentation/format';
import type { FittedRing } from '../../analysis/evaluation';
import type { Design } from '../../project/project';
import { PlotView } from '../plots/plot-view';
import { FactGroup } from '../shared/fact-group';
import { SettlementSection } from './settlement-section';

interface Props {
  readonly result: FittedRing;
  readonly design: Design;
  readonly format: Format;
  readonly onOpenPoint: (pointId: number) => void;
}

export function FormSection({ result, design, format, onOpenPoint }: Props): ReactElement {
  const plots = useMemo(() => ringPlots(result, design, format), [result, design, format]);
  return (
    <>
      {plots.map((plot) => (
        <PlotView key={plot.title} plot={plot} onPick={onOpenPoint} />
      ))}
      <FactGroup section={formFacts(result, format)} />
      <SettlementSection result={result} format={format} />
    </>
  );
}
