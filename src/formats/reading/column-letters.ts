import { COLUMN_ROLES, type ColumnRole } from './reading';

/** One pair of plan coordinates, X and Y or N and E, and no role but "skip" twice. */
export function areUsableColumns(columns: readonly ColumnRole[]): boolean {
  const used = columns.filter((role) => role !== '-');
  const plan = used.filter((role) => 'XYNE'.includes(role)).sort();
  return new Set(used).size === used.length && ['XY', 'EN'].includes(plan.join(''));
}

/** Reads letters such as `PNEZD`, in either case and with H for Z. Null if they are not usable. */
export function parseColumnLetters(letters: string): ColumnRole[] | null {
  const columns = [...letters.toUpperCase().replace(/H/g, 'Z').replace(/[\s,]/g, '')];
  const isRole = (letter: string): letter is ColumnRole => COLUMN_ROLES.some((role) => role === letter);
  return columns.every(isRole) && areUsableColumns(columns) ? columns : null;
}
