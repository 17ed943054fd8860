import type { ReactElement } from 'react';
import { SETTLEMENT_NOTE, settlementFacts } from '../../presentation/form-facts';
import type { Format } from '../../presentation/format';
import type { FittedRing } from '../../analysis/evaluation';
import { settlementOf } from '../../analysis/ring-form';
import { TableHead, TableRow, useTableLayout } from '../../ui/table';
import { FactGroup } from '../shared/fact-group';
import { LongTable } from '../shared/long-table';

export function SettlementSection({
  result,
  format,
}: {
  readonly result: FittedRing;
  readonly format: Format;
}): ReactElement | null {
  const layout = useTableLayout(5, [10, 7, 7]);
  const settlement = settlementOf(result);
  return (
    settlement && (
      <>
        <FactGroup section={settlementFacts(settlement, format)} />
        <LongTable
          title={`Stations, clockwise, in ${format.residualUnit}`}
          note={SETTLEMENT_NOTE}
          count={settlement.stations.length}
          first={(limit) => settlement.stations.slice(0, limit)}
          keyOf={({ point }) => String(point.id)}
          head={<TableHead layout={layout} name="ID" cells={['Bearing', 'U', 'S']} />}
          renderRow={({ point, bearingDeg, u, s }) => (
            <TableRow
              layout={layout}
              name={point.label}
              cells={[format.bearing(bearingDeg), format.residual(u), s === null ? '–' : format.residual(s)]}
            />
          )}
        />
      </>
    )
  );
}
