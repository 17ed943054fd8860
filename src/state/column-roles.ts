import type { ColumnRole } from '../formats/reading/reading';
import type { AxisOrder } from '../project/axis-order';

type Columns = readonly ColumnRole[];
type Renaming = Partial<Record<ColumnRole, ColumnRole>>;

const PLAN_ROLES = { xy: ['X', 'Y'], eastFirst: ['E', 'N'], northFirst: ['N', 'E'] } as const;
const BY_COMPASS: Renaming = { X: 'E', Y: 'N' };
const BY_LETTER: Renaming = { E: 'X', N: 'Y' };

const isPlan = (role: ColumnRole): boolean => role in BY_COMPASS || role in BY_LETTER;
const meaningOf = (role: ColumnRole): ColumnRole => BY_COMPASS[role] ?? role;

/** A role belongs to one column, so the column that had it takes the one given up. N goes with E, and X with Y. */
export function withRole(columns: Columns, at: number, role: ColumnRole): ColumnRole[] {
  const renaming = role in BY_LETTER ? BY_COMPASS : role in BY_COMPASS ? BY_LETTER : {};
  const hadIt = (other: ColumnRole): boolean => role !== '-' && meaningOf(other) === meaningOf(role);
  return columns
    .map((other, i) => (i === at ? role : hadIt(other) ? columns[at] : other))
    .map((each) => renaming[each] ?? each);
}

/** Names the two plan columns, from the left. */
export function inAxisOrder(columns: Columns, order: AxisOrder): ColumnRole[] {
  let seen = 0;
  return columns.map((role) => (isPlan(role) ? PLAN_ROLES[order][seen++ % 2] : role));
}

export const northColumn = (columns: Columns, order: AxisOrder): number =>
  columns.findIndex((role) => role === 'N' || role === (order === 'northFirst' ? 'X' : 'Y'));

/** The order that makes the other plan column north. */
export const swappedOrder = (columns: Columns, order: AxisOrder): AxisOrder =>
  northColumn(columns, order) === columns.findIndex(isPlan) ? 'eastFirst' : 'northFirst';
