import { sampleIndexes } from '../../math/cloud';
import type { Vec } from '../../math/vector';
import type { Format } from '../../presentation/format';
import { useTableLayout, type TableLayout } from '../../ui/table-layout';

const ROWS_MEASURED = 24;

/** Sizes a table of ID and three coordinates from a sample of its rows; a longer figure wraps. */
export function useCoordinateLayout(
  points: readonly (Vec & { readonly label: string })[],
  format: Format,
  controls = 0,
): TableLayout {
  const rows = sampleIndexes(points.length, ROWS_MEASURED).map((i) => [
    points[i].label,
    ...format.coordinates(points[i]),
  ]);
  const [name, ...cells] = [0, 1, 2, 3].map((column) =>
    Math.max(2, ...rows.map((row) => row[column].length)),
  );
  return useTableLayout(name, cells, controls);
}
