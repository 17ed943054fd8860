import { useMemo, type ReactElement } from 'react';
import type { TradeFigure } from '../../presentation/trades/figure';
import { tradeFigures } from '../../presentation/trades/trade-figures';
import { useFormat } from '../../state/hooks';
import { PlotView } from '../plots/plot-view';
import type { SubjectProps } from '../shared/project-gate';
import { FactGroups } from './fact-group';
import { TableView } from './table-view';

interface Picking {
  readonly onOpenPoint?: (pointId: number) => void;
}

export function TradeFigureView({
  figure,
  onOpenPoint,
}: Picking & { readonly figure: TradeFigure }): ReactElement {
  const { section, plots, table } = figure;
  const drawn = useMemo(() => plots(), [plots]);
  return (
    <>
      <FactGroups sections={[section]} />
      {drawn.map((plot) => (
        <PlotView key={plot.title} plot={plot} onPick={onOpenPoint} />
      ))}
      {table && <TableView table={table} testID="figure-row" />}
    </>
  );
}

/** Those of the subject's kind that belong on one tab. */
export function TradeFigures({
  subject,
  tab,
  onOpenPoint,
}: SubjectProps & Picking & { readonly tab: 'fit' | 'form' }): ReactElement[] {
  const format = useFormat(subject.project);
  const figures = useMemo(() => tradeFigures(subject, format, tab), [subject, format, tab]);
  return figures.map((figure) => (
    <TradeFigureView key={figure.section.title} figure={figure} onOpenPoint={onOpenPoint} />
  ));
}
