import type { AxisOrder } from '../survey/axis-order';
import type { LineIssue, SurveyPoint } from '../survey/project';
import type { LengthUnit } from '../survey/units';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** P ID, X Y Z, N north, E east, D description, R ring, O target offset, C chainage, - skip. */
export type ColumnRole = 'P' | 'X' | 'Y' | 'Z' | 'N' | 'E' | 'D' | 'R' | 'O' | 'C' | '-';

export interface ReadOptions {
  /** One role a column; overrides the header and every guess. */
  readonly columns?: readonly ColumnRole[];
  readonly decimalMark?: '.' | ',';
  /** How to take the first two coordinates where the text does not say. Default `xy`. */
  readonly assumedOrder?: AxisOrder;
  readonly maxPoints?: number;
  /** Past `maxPoints`, keep points evenly through the file instead of the first ones. */
  readonly thin?: boolean;
}

/** The text can be read in more than one way; the points are those of the first choice. */
export interface Question {
  readonly code: 'thousandsMark' | 'fourthColumn';
  readonly line: number;
  readonly text: string;
  /** Each choice's options, given to the reader again, settle the question. */
  readonly choices: readonly { readonly code: string; readonly options: ReadOptions }[];
}

export interface TablePreview {
  readonly columns: readonly ColumnRole[];
  readonly header: readonly string[] | null;
  readonly firstRows: readonly (readonly string[])[];
}

export interface PointsRead {
  readonly ok: true;
  readonly format: 'delimited' | 'gsi' | 'sdr' | 'landXml';
  /** Ready for a project: x east, y north, ids from 0, all included, all in the first ring. */
  readonly points: readonly SurveyPoint[];
  readonly issues: readonly LineIssue[];
  /** Good points beyond `maxPoints`. */
  readonly leftOut: number;
  /** Null where the text does not say. */
  readonly axisOrder: AxisOrder | null;
  readonly unit: LengthUnit | null;
  /** Nothing but `X Y Z` or `ID X Y Z` lines, so that no preview is needed. */
  readonly plain: boolean;
  /** Null for formats whose columns are fixed. */
  readonly table: TablePreview | null;
  readonly question: Question | null;
}

export type ReadFailure = 'tooLarge' | 'binary';

export type Reading = PointsRead | { readonly ok: false; readonly failure: ReadFailure };
