import { maxBy } from '../../math/lists';
import type { AxisOrder } from '../../project/axis-order';
import { isUnread, type LineIssue, type LineParts } from '../../project/line-issues';
import { parseField } from '../reading/parse-number';
import type { ColumnRole, PointsRead } from '../reading/reading';
import { splitFields } from './fields';
import { SEPARATORS } from './row';

type Part = keyof LineParts;

const isWord = (part: Part): boolean => part === 'label' || part === 'code' || part === 'ringColumn';

/** A column of numbers counts only where the first points show that it is taken as it stands, unscaled. */
function partsByColumn({ table, points }: PointsRead, axisOrder: AxisOrder): (Part | undefined)[] {
  if (!table) return [];
  const parts: Partial<Record<ColumnRole, Part>> = {
    ...(axisOrder === 'northFirst' ? { X: 'y', Y: 'x' } : { X: 'x', Y: 'y' }),
    P: 'label',
    E: 'x',
    N: 'y',
    Z: 'z',
    D: 'code',
    R: 'ringColumn',
    O: 'radialOffset',
    A: 'normalOffset',
  };
  return table.columns.map((role, column) => {
    const part = parts[role];
    if (!part || isWord(part)) return part;
    const agreement = table.firstRows.flatMap((cells, i) =>
      cells[column] ? parseField(cells[column]) === points[i]?.[part] : [],
    );
    return agreement.length > 0 && !agreement.includes(false) ? part : undefined;
  });
}

function partsOf({ text, reason }: LineIssue, columns: readonly (Part | undefined)[]): LineParts {
  const readings = SEPARATORS.map((separator) => {
    const { fields } = splitFields(text, separator);
    return columns.flatMap((part, column): [Part, string | number][] => {
      const field = fields.length > 1 && fields[column];
      // With too many values, there is no telling which number belongs in which column.
      if (!part || !field || (reason === 'tooManyValues' && part !== 'label')) return [];
      const value = isWord(part) ? field : parseField(field);
      return Number.isNaN(value) ? [] : [[part, value]];
    });
  });
  return Object.fromEntries(maxBy(readings, ({ length }) => length));
}

/** A reading's issues, each unread line with as much of it as does read. */
export function issuesWithParts(reading: PointsRead, axisOrder: AxisOrder): LineIssue[] {
  const columns = partsByColumn(reading, axisOrder);
  return reading.issues.map((issue) =>
    isUnread(issue) ? { ...issue, parts: partsOf(issue, columns) } : issue,
  );
}
