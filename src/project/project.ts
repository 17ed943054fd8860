import type { FitOptions, Shot } from '../fitting/ring-fit';
import type { Vec } from '../math/vector';
import type { AxisOrder } from './axis-order';
import type { LengthUnit } from './units';

export const MAX_POINTS = 10_000;
export const MAX_NAME_LENGTH = 60;
export const MIN_PARTS = 2;
export const MAX_PARTS = 3600;
/** The key of the ring that points belong to until they are split. */
export const FIRST_RING = 0;

export interface SurveyPoint extends Shot {
  /** Internal, and unique in its project. */
  readonly id: number;
  /** The surveyor's ID, or a running number where the line had none. */
  readonly label: string;
  readonly code: string | null;
  /** What the file's ring column said. */
  readonly ringColumn: string | null;
  /** The key of its ring. */
  readonly ring: number;
  /** The user has put it back, so it is never set aside. */
  readonly kept: boolean;
  /** The user has chosen its ring, so Compute leaves it there. */
  readonly pinned: boolean;
  readonly sourceLine: number;
}

/** `moreIssues` ends a list that was cut short; its text is the number of issues not listed. */
export const ISSUE_REASONS = [
  'tooFewValues',
  'tooManyValues',
  'tooLong',
  'notNumber',
  'missingValue',
  'noCoordinates',
  'unknownUnit',
  'duplicateId',
  'moreIssues',
] as const;
export type IssueReason = (typeof ISSUE_REASONS)[number];

export interface LineIssue {
  readonly line: number;
  readonly text: string;
  readonly reason: IssueReason;
}

export interface SetOutOptions {
  readonly offset: number;
  /** Null takes the fitted radius. */
  readonly radius: number | null;
  readonly parts: number;
  readonly startAngleDeg: number;
  readonly startFrom: 'default' | 'north' | { readonly pointId: number };
  readonly clockwise: boolean;
  /** Start half a pitch on, so that bolt holes straddle the start direction. */
  readonly straddle: boolean;
  readonly prefix: string;
  readonly firstNumber: number;
}

export interface Ring {
  readonly key: number;
  readonly name: string;
  /** The side that the normal keeps through refits; null leaves it to the default rule. */
  readonly side: Vec | null;
  /** Reverses the normal after the fit, so that target offsets keep their direction. */
  readonly flipped: boolean;
  readonly setOut: SetOutOptions;
  /** Null takes the project's design radius. */
  readonly designRadius: number | null;
  readonly designCenter: Vec | null;
}

export type SplitBasis = 'column' | 'id' | 'code' | 'height' | 'axis';

export interface Split {
  /** What the user asked for. `manual` keeps the rings as they were arranged by hand. */
  readonly rule: 'auto' | 'one' | 'manual' | SplitBasis;
  /** What the present rings came from; null for one ring. */
  readonly basis: SplitBasis | null;
  /** Rings stacked as in a chimney, or strung along a line as in a tunnel; null for one ring. */
  readonly shape: 'upright' | 'line' | null;
}

export interface AxisStation extends Vec {
  readonly chainage: number;
}

export interface Design {
  readonly radius: number | null;
  readonly radialTolerance: number | null;
  readonly planeTolerance: number | null;
  /** In millimetres a metre. */
  readonly leanTolerance: number | null;
  /** How far a ring's centre may be from the design axis. */
  readonly axisTolerance: number | null;
  readonly axis: readonly AxisStation[] | null;
  /** The axis file said which column is north, so the axis stays put when the points' columns are renamed. */
  readonly axisStatesOrder: boolean;
}

export interface JobDetails {
  readonly job: string;
  readonly site: string;
  readonly surveyor: string;
  readonly date: string;
  readonly notes: string;
}

/** What the last Compute found. Everything else about a result is derived by `evaluate`. */
interface ResultStamp {
  readonly computedAt: string;
  readonly inputHash: string;
  /** For the list of projects. Null with several rings, or where it would mislead without its verdict. */
  readonly radius: number | null;
}

/** Immutable: an edit returns a new project and shares what it did not change. Lengths are in `unit`. */
export interface Project {
  readonly id: string;
  readonly name: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly details: JobDetails;
  readonly unit: LengthUnit;
  readonly axisOrder: AxisOrder;
  /** The text area's content; null where there are too many points to show as text. */
  readonly text: string | null;
  readonly points: readonly SurveyPoint[];
  readonly issues: readonly LineIssue[];
  readonly fitOptions: FitOptions;
  readonly split: Split;
  /** Never empty. */
  readonly rings: readonly Ring[];
  readonly design: Design;
  /** Present once a cylinder is asked for; its offset runs along the axis. */
  readonly cylinderSetOut: SetOutOptions | null;
  readonly result: ResultStamp | null;
}

export const DEFAULT_FIT_OPTIONS: FitOptions = {
  method: 'taubin',
  plane: 'auto',
  heldRadius: null,
  accuracy: null,
  radialOffset: 0,
  normalOffset: 0,
};

export const DEFAULT_SET_OUT: SetOutOptions = {
  offset: 0,
  radius: null,
  parts: 8,
  startAngleDeg: 0,
  startFrom: 'default',
  clockwise: false,
  straddle: false,
  prefix: 'P',
  firstNumber: 1,
};

export const createRing = (key: number, name: string): Ring => ({
  key,
  name,
  side: null,
  flipped: false,
  setOut: DEFAULT_SET_OUT,
  designRadius: null,
  designCenter: null,
});

export const createProject = (id: string, name: string, now: string): Project => ({
  id,
  name,
  createdAt: now,
  updatedAt: now,
  details: { job: '', site: '', surveyor: '', date: '', notes: '' },
  unit: 'm',
  axisOrder: 'xy',
  text: '',
  points: [],
  issues: [],
  fitOptions: DEFAULT_FIT_OPTIONS,
  split: { rule: 'auto', basis: null, shape: null },
  rings: [createRing(FIRST_RING, '1')],
  design: {
    radius: null,
    radialTolerance: null,
    planeTolerance: null,
    leanTolerance: null,
    axisTolerance: null,
    axis: null,
    axisStatesOrder: false,
  },
  cylinderSetOut: null,
  result: null,
});

export const UNNAMED_PROJECT = 'Untitled project';

/** The same project under another id, with a remark after its name. */
export function copyOf(project: Project, id: string, remark: string): Project {
  const suffix = ` (${remark})`;
  return { ...project, id, name: project.name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix };
}
