import type { Shot } from '../fitting/fit';
import type { Vec } from '../math/vector';
import type { AxisOrder } from './axis-order';
import type { LevelList } from './levels';
import type { LineIssue } from './line-issues';
import { createObject, createRing, type Ring, type SurveyObject } from './objects';
import { NO_STAKING, type Staking } from './staking';
import type { LengthUnit } from './units';

export const MAX_POINTS = 10_000;
export const MAX_NAME_LENGTH = 60;
/** The id of a new project's only ring. */
export const FIRST_RING = 0;

export interface SurveyPoint extends Shot {
  /** Internal, and unique in its survey. */
  readonly id: number;
  /** The surveyor's ID, or a running number where the line had none. */
  readonly label: string;
  readonly code: string | null;
  /** What the file's ring column said. */
  readonly ringColumn: string | null;
  /** The id of its ring. Stations and control lie on none, and so does a new point until Compute. */
  readonly ring: number | null;
  /** The user has chosen its ring, so Compute leaves it there. */
  readonly pinned: boolean;
  readonly sourceLine: number;
}

/** The points of one date. */
export interface Survey {
  readonly date: string;
  /** The text area's content; null where there are too many points to show as text. */
  readonly text: string | null;
  readonly points: readonly SurveyPoint[];
  readonly issues: readonly LineIssue[];
}

/** A survey of the same objects on another date. Its parts take their ids from a series of its own. */
export interface EarlierSurvey extends Pick<Survey, 'date' | 'points'> {
  /** Of the file or project that it came from. */
  readonly name: string;
  readonly objects: readonly SurveyObject[];
  /** It came from a project, with target offsets and an accuracy. A file takes those of the present survey. */
  readonly hasOwnTargets: boolean;
  /** The user's word on which of its objects or rings a present one is, or that it is none. */
  readonly matches: readonly { readonly id: number; readonly earlierId: number | null }[];
}

export const SPLIT_BASES = ['column', 'id', 'code', 'height', 'axis'] as const;
export const GROUPING_RULES = ['auto', 'one', ...SPLIT_BASES] as const;
export type SplitBasis = (typeof SPLIT_BASES)[number];

/** A ring or object that a new grouping dissolved. It comes back when its points are together again. */
export interface Former<Part> {
  readonly part: Part;
  readonly pointIds: readonly number[];
}

export interface Grouping {
  readonly rule: (typeof GROUPING_RULES)[number];
  /** What the present rings came from; null where no object has several. */
  readonly basis: SplitBasis | null;
  readonly formerRings: readonly Former<Ring>[];
  readonly formerObjects: readonly Former<SurveyObject>[];
}

export interface AxisStation extends Vec {
  readonly chainage: number;
}

export interface ScheduledPile {
  readonly name: string;
  readonly x: number;
  readonly y: number;
  readonly cutOff: number | null;
  readonly diameter: number | null;
}

export interface Schedule {
  readonly piles: readonly ScheduledPile[];
  /** Its file said which column is north, so it stays put when the points' columns are renamed. */
  readonly statesOrder: boolean;
}

const NO_JOB_DETAILS = {
  job: '',
  client: '',
  site: '',
  instrument: '',
  coordinateSystem: '',
  datum: '',
  surveyor: '',
  checker: '',
  notes: '',
};
export type JobDetails = Readonly<typeof NO_JOB_DETAILS>;
export const JOB_DETAIL_NAMES = Object.keys(NO_JOB_DETAILS) as (keyof JobDetails)[];

/** What the last Compute found. Everything else about a result is derived by `evaluate`. */
interface ResultStamp {
  readonly computedAt: string;
  readonly inputHash: string;
  /** For the list of projects. Null with several rings, or where it would mislead without its verdict. */
  readonly radius: number | null;
  /** A plain fit of every shot gave it, and the user has not yet chosen between that and today's answer. */
  readonly isPlainFit: boolean;
}

/** Immutable: an edit returns a new project and shares what it did not change. Lengths are in `unit`. */
export interface Project {
  readonly id: string;
  readonly name: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly details: JobDetails;
  /** The report's sections that the user has ticked or unticked, by name. The kind decides the others. */
  readonly reportSections: Readonly<Partial<Record<string, boolean>>>;
  readonly unit: LengthUnit;
  readonly axisOrder: AxisOrder;
  readonly survey: Survey;
  readonly earlierSurveys: readonly EarlierSurvey[];
  readonly grouping: Grouping;
  /** Never empty. */
  readonly objects: readonly SurveyObject[];
  readonly schedule: Schedule | null;
  readonly levelList: LevelList | null;
  readonly staking: Staking;
  readonly result: ResultStamp | null;
}

export const AUTOMATIC: Grouping = { rule: 'auto', basis: null, formerRings: [], formerObjects: [] };

/** What a point has before the user or Compute has touched it. */
export const FRESH_POINT = {
  included: true,
  kept: false,
  pinned: false,
  ring: null,
  ringColumn: null,
  radialOffset: null,
  normalOffset: null,
} as const;

export const createProject = (id: string, name: string, now: string): Project => ({
  id,
  name,
  createdAt: now,
  updatedAt: now,
  details: NO_JOB_DETAILS,
  reportSections: {},
  unit: 'm',
  axisOrder: 'xy',
  survey: { date: '', text: '', points: [], issues: [] },
  earlierSurveys: [],
  grouping: AUTOMATIC,
  objects: [createObject(FIRST_RING + 1, '1', [createRing(FIRST_RING, '1')])],
  schedule: null,
  levelList: null,
  staking: NO_STAKING,
  result: null,
});

export const UNNAMED_PROJECT = 'Untitled project';

/** The same project under another id, with a remark after its name. */
export function copyOf(project: Project, id: string, remark: string): Project {
  const suffix = ` (${remark})`;
  return { ...project, id, name: project.name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix };
}
