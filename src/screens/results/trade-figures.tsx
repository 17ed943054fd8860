import { useMemo, type ReactElement } from 'react';
import type { TradeFigure } from '../../presentation/trades/figure';
import { tradeFigures } from '../../presentation/trades/trade-figures';
import { useFormat } from '../../state/hooks';
import { Plots } from '../plots/plot-view';
import { FactGroups } from './fact-group';
import type { DetailProps } from './headline-view';
import { TableView } from './table-view';

interface ViewProps {
  readonly figure: TradeFigure;
  /** Takes the id of a ring or of a point, as the figure has them. */
  readonly onOpen?: (id: number) => void;
}

export function TradeFigureView({ figure, onOpen }: ViewProps): ReactElement {
  const { section, plots, table, isOfRings } = figure;
  return (
    <>
      <FactGroups sections={[section]} />
      <Plots draw={plots} onPick={onOpen} />
      {table && <TableView table={table} testID="figure-row" onOpen={isOfRings ? onOpen : undefined} />}
    </>
  );
}

interface Props extends DetailProps {
  readonly tab: 'fit' | 'form';
}

/** Those of the subject's kind that belong on one tab. */
export function TradeFigures({ subject, tab, onOpenPoint, onOpenPart }: Props): ReactElement[] {
  const format = useFormat(subject.project);
  const figures = useMemo(() => tradeFigures(subject, format, tab), [subject, format, tab]);
  return figures.map((figure) => (
    <TradeFigureView
      key={figure.section.title}
      figure={figure}
      onOpen={figure.isOfRings ? onOpenPart : onOpenPoint}
    />
  ));
}
