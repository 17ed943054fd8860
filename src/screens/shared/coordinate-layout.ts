import { sampleOf } from '../../math/lists';
import type { Format } from '../../presentation/format';
import type { NamedPoint } from '../../project/staking';
import { useTableLayout, type TableLayout } from '../../ui/table-layout';

const ROWS_MEASURED = 24;

/** Sizes a table of ID and three coordinates from a sample of its rows; a longer figure wraps. */
export function useCoordinateLayout(
  points: readonly NamedPoint[],
  format: Format,
  controls = 0,
): TableLayout {
  const rows = sampleOf(points, ROWS_MEASURED).map((point) => [point.label, ...format.coordinates(point)]);
  const [name, ...cells] = [0, 1, 2, 3].map((column) =>
    Math.max(2, ...rows.map((row) => row[column].length)),
  );
  return useTableLayout(name, cells, controls);
}
