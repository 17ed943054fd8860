import type { ReactElement } from 'react';
import type { PointsRead } from '../../formats/reading/reading';
import type { Format } from '../../presentation/format';
import { ROLE_NAMES } from '../../presentation/reading';
import { Separated } from '../../ui/group';
import { TableHead, TableRow } from '../../ui/table';
import { useCoordinateLayout } from '../shared/coordinate-layout';

const POINTS_SHOWN = 4;

export function FirstPoints({
  points,
  format,
}: Pick<PointsRead, 'points'> & { readonly format: Format }): ReactElement {
  const shown = points.slice(0, POINTS_SHOWN);
  const layout = useCoordinateLayout(shown, format);
  return (
    <Separated>
      <TableHead layout={layout} name={ROLE_NAMES.P} cells={format.axisNames} />
      {shown.map((point) => (
        <TableRow
          key={point.id}
          layout={layout}
          name={point.label}
          cells={format.coordinates(point)}
          note={point.code ?? undefined}
        />
      ))}
    </Separated>
  );
}
