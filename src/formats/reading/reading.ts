import type { AxisOrder } from '../../project/axis-order';
import type { LineIssue } from '../../project/line-issues';
import type { AxisStation, ScheduledPile, SurveyPoint } from '../../project/project';
import type { LengthUnit } from '../../project/units';
import type { StatedUnit } from './file-unit';
import type { ReadFailure } from './read-failure';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;

/**
 * P ID, X Y Z, N north, E east, D description, R ring, O radial target offset,
 * A target offset along the normal, C chainage, - skip.
 */
export const COLUMN_ROLES = ['P', 'X', 'Y', 'Z', 'N', 'E', 'D', 'R', 'O', 'A', 'C', '-'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Those that are offered where text is not UTF-8. The first is what it falls back to. */
export const ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'gbk',
  'big5',
  'shift_jis',
  'euc-kr',
] as const;

export type DecimalMark = '.' | ',';

export interface ReadOptions {
  /** One role a column; overrides the header and every guess. */
  readonly columns?: readonly ColumnRole[];
  readonly decimalMark?: DecimalMark;
  /** How to take the first two coordinates where the text does not say. Default `xy`. */
  readonly assumedOrder?: AxisOrder;
  /** The project's unit. It settles which foot is meant where a file says only "feet". */
  readonly assumedUnit?: LengthUnit;
  /** Default `MAX_POINTS`. */
  readonly maxPoints?: number;
  /** Past `maxPoints`, keep points evenly through the file instead of the first ones. */
  readonly thin?: boolean;
  /** How many issues of each reason to list. Default 200. */
  readonly maxIssues?: number;
  /** What the file is for, where that is not measured points. */
  readonly purpose?: 'schedule' | 'axis';
  /** A label that `TextDecoder` knows. */
  readonly encoding?: string;
  readonly sheet?: string;
  /** Null takes every layer of a drawing. */
  readonly layer?: string | null;
  readonly alignment?: string;
  readonly profile?: string;
  /** Take a drawing's numbers as they stand, whatever unit it is set to. */
  readonly ignoreDrawingUnit?: boolean;
}

export interface Choice {
  readonly code:
    'decimalComma' | 'decimalPoint' | 'columns' | 'encoding' | 'part' | 'allLayers' | 'drawingUnit';
  /** The name of a part, the unit of a drawing, or the question's line in an encoding. */
  readonly text?: string;
  /** Added to the options of the first reading, these settle the question. */
  readonly options: ReadOptions;
}

/** What a file may hold several of, each with a name. */
export type PartKind = 'sheet' | 'layer' | 'alignment' | 'profile';

/** The file can be read in more than one way; the points, if any, are those of the first choice. */
export interface Question {
  readonly code:
    | 'thousandsMark'
    | 'splitDecimals'
    | 'fourthColumn'
    | 'firstColumn'
    | 'whichColumns'
    | 'heightColumn'
    | 'offsetColumn'
    | 'encoding'
    | 'drawingUnit'
    | PartKind;
  /** 0 for a question about the whole file. */
  readonly line: number;
  readonly text: string;
  /** Nothing speaks against the first choice, so a caller that cannot ask may go on with a warning. */
  readonly firstIsLikely: boolean;
  readonly choices: readonly Choice[];
}

/** Something the reader did that the user should hear of. */
export type ReadNote =
  | 'noHeights'
  | 'targetOffsets'
  | 'whichFoot'
  | 'mixedUnits'
  | 'stations'
  | 'computed'
  | 'directionAsAzimuth'
  | 'emptyShots'
  | 'chainageFromZero';

export interface TablePreview {
  readonly columns: readonly ColumnRole[];
  readonly header: readonly string[] | null;
  /** The cells of the first points' rows; in a schedule, of every point's. */
  readonly firstRows: readonly (readonly string[])[];
  /** What the header says of each column, and the title of plan coordinates and heights. */
  readonly units: {
    readonly columns: readonly (StatedUnit | null)[];
    readonly plan?: StatedUnit;
    readonly height?: StatedUnit;
  };
}

export interface PointsRead {
  readonly ok: true;
  readonly format:
    'delimited' | 'gsi' | 'sdr' | 'rw5' | 'sima' | 'landXml' | 'jobXml' | 'xlsx' | 'dxf' | 'las' | 'ply';
  /** Ready for a project: x east, y north, ids from 0, all included, all in the first ring. */
  readonly points: readonly SurveyPoint[];
  /** Indexes of the points whose line had no ID. */
  readonly numbered: readonly number[];
  /** In line order, and bounded: `countIssues` gives the true number. */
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
  readonly notes: readonly ReadNote[];
  /** One for each point, where the points are the centres of a drawing's circles. */
  readonly diameters?: readonly (number | null)[];
  /** In place of points, where the purpose is an axis and the file holds the line itself. */
  readonly stations?: readonly AxisStation[];
}

export type { ReadFailure };

export interface Refusal {
  readonly ok: false;
  readonly failure: ReadFailure;
  /** The line at fault, where one is. */
  readonly at?: Pick<LineIssue, 'line' | 'text'>;
  /** Why each line gave no point. */
  readonly issues?: readonly LineIssue[];
  /** The parts that the file has, where another was asked for. */
  readonly names?: readonly string[];
  /** The user may go on by choosing from these columns. */
  readonly table?: TablePreview;
}

export type Reading = PointsRead | Refusal;

/** What a reading of points, of a design axis and of a schedule have in common. */
export type FileRead = Pick<PointsRead, 'ok' | 'issues' | 'axisOrder' | 'unit' | 'question'>;

export interface AxisRead extends FileRead, Pick<PointsRead, 'notes'> {
  /** At least two, by rising chainage; x east, y north. */
  readonly stations: readonly AxisStation[];
}

export type AxisReading = AxisRead | Refusal;

/** x east, y north; every length is in the unit of the coordinates. */
export interface ScheduleRead extends FileRead {
  readonly piles: readonly ScheduledPile[];
}

export const refuse = (failure: ReadFailure, more?: Omit<Refusal, 'ok' | 'failure'>): Refusal => ({
  ok: false,
  failure,
  ...more,
});
