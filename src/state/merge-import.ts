import type { PointsRead } from '../readers/reading';
import type { AxisOrder } from '../survey/axis-order';
import { convertUnit, scalePoint } from '../survey/convert';
import { nextPointId, withoutPoints } from '../survey/edit-points';
import type { Project } from '../survey/project';
import { conversionFactor, type LengthUnit } from '../survey/units';
import { appended, syncText } from './point-text';

export interface Import {
  readonly reading: PointsRead;
  /** The source, where it may go into the text area as it is. */
  readonly text: string | null;
  readonly unit: LengthUnit;
  readonly axisOrder: AxisOrder;
  readonly mode: 'add' | 'replace';
}

/** Points that replace bring their unit and order with them; points that are added take the project's. */
export function mergeImport(before: Project, { reading, text, unit, axisOrder, mode }: Import): Project {
  const project = mode === 'replace' ? { ...convertUnit(withoutPoints(before), unit), axisOrder } : before;
  const factor = conversionFactor(unit, project.unit);
  const firstId = nextPointId(project);
  const hasNoIds = reading.table !== null && !reading.table.columns.includes('P');
  const firstNumber = project.points.reduce(
    (last, { label }) => (/^\d{1,9}$/.test(label) ? Math.max(last, Number(label)) : last),
    0,
  );
  const added =
    mode === 'replace'
      ? reading.points
      : reading.points.map((point, i) => ({
          ...(factor === 1 ? point : scalePoint(point, factor)),
          id: firstId + i,
          ring: project.rings[0].key,
          label: hasNoIds ? String(firstNumber + i + 1) : point.label,
        }));
  const preferred = text === null ? null : appended(project.text, text);
  const merged = syncText({ ...project, points: [...project.points, ...added] }, preferred);
  if (preferred !== null && merged.text === preferred) return merged;
  // The source is not in the text area, so its unread lines are listed under their own line numbers.
  return {
    ...merged,
    issues: mode === 'add' && merged.text === null ? [...project.issues, ...reading.issues] : reading.issues,
  };
}
