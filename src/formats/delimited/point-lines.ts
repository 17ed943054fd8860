import { atOnce, mapInSteps, type Steps } from '../../math/steps';
import type { Format } from '../../presentation/format';
import type { Settings } from '../../project/settings';
import type { NamedPoint } from '../../project/staking';
import { textCell } from '../writing/cells';

/** `P1,13.000,20.000,3.500`, a line a point, in the project's column order. */
export function* pointLinesInSteps(
  points: readonly NamedPoint[],
  format: Format,
  { exportIds, exportSeparator }: Pick<Settings, 'exportIds' | 'exportSeparator'>,
): Steps<string> {
  const separator = exportSeparator === 'comma' ? ',' : ' ';
  // Between spaces, a space in an ID would shift the columns.
  const idOf = (label: string): string =>
    textCell(exportSeparator === 'space' ? label.replace(/\s+/g, '_') : label) + separator;
  const lines = yield* mapInSteps(
    points,
    (point) => (exportIds ? idOf(point.label) : '') + format.coordinates(point).join(separator),
  );
  return lines.join('\n');
}

export const pointLines = atOnce(pointLinesInSteps);
