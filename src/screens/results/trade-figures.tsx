import { useMemo, type ReactElement } from 'react';
import type { TradeFigure } from '../../presentation/trades/figure';
import { tradeFigures } from '../../presentation/trades/trade-figures';
import { useFormat } from '../../state/hooks';
import { Plots } from '../plots/plot-view';
import type { SubjectProps } from '../shared/project-gate';
import { openPage } from '../shared/routes';
import { FactGroups } from './fact-group';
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

interface Props extends SubjectProps {
  readonly tab: 'fit' | 'form';
  readonly onOpenPoint: (pointId: number) => void;
}

/** Those of the subject's kind that belong on one tab. */
export function TradeFigures({ subject, tab, onOpenPoint }: Props): ReactElement[] {
  const format = useFormat(subject.project);
  const figures = useMemo(() => tradeFigures(subject, format, tab), [subject, format, tab]);
  const openRing = (id: number): void => openPage(subject.project.id, 'results', id);
  return figures.map((figure) => (
    <TradeFigureView
      key={figure.section.title}
      figure={figure}
      onOpen={figure.isOfRings ? openRing : onOpenPoint}
    />
  ));
}
