import type { Fit, FitFailure, Outline, SetAside, Shape, Verdict } from '../fitting/fit';
import { sumBy } from '../math/lists';
import type { Vec } from '../math/vector';
import type { Ring, SurveyObject } from '../project/objects';
import type { Project, SurveyPoint } from '../project/project';
import type { BoltPattern } from './bolt-holes';
import type { CentreLine } from './centre-line';
import type { Comparison } from './change/comparison';
import type { DesignComparison } from './design-comparison';
import type { FlangePair } from './flange-pair';
import type { Lean } from './lean';
import type { Reading } from './limit-readings';
import type { Lining } from './lining';
import type { PlainFit } from './plain-fit';
import type { RingForm } from './ring-form';
import type { Placement, ScheduleMatch } from './schedule';
import type { SetOut } from './set-out';
import type { Profile, ProfileFailure } from './settlement/profile';
import type { Settlement } from './settlement/settlement';
import type { Wall } from './tank-wall/wall';

interface RingInput {
  readonly ring: Ring;
  readonly object: SurveyObject;
  /** Excluded ones too. A fit's residuals and suspects index into this list. */
  readonly points: readonly SurveyPoint[];
}

/** A suspect in the fit, or a shot set aside from it. */
export interface Doubt extends SetAside {
  readonly isSetAside: boolean;
}

/** Its fields from `doubts` on are worked out when first read. They are inherited, so a spread copy lacks them. */
export interface FittedRing extends RingInput {
  readonly ok: true;
  readonly fit: Fit;
  /** The normal before any Flip. */
  readonly side: Vec;
  readonly design: DesignComparison;
  /** No ring of its object lies lower, so on a tank it is the bottom edge. */
  readonly isLowest: boolean;
  /** One metre, in the project's unit. */
  readonly metre: number;
  /** The suspects and the shots set aside, by index. */
  readonly doubts: ReadonlyMap<number, Doubt>;
  readonly setOut: SetOut;
  readonly form: RingForm;
  /** The heights round it, or why they give no settlement. */
  readonly edge: Profile | ProfileFailure;
  readonly settlement: Settlement | null;
  readonly boltPattern: BoltPattern | null;
}

export interface FailedRing extends RingInput {
  readonly ok: false;
  readonly failure: FitFailure;
  readonly shape: Shape;
}

/** Of a ring, or of a shell. */
export type RingResult = FittedRing | FailedRing;

export interface ObjectResult {
  readonly object: SurveyObject;
  /** One a ring of the object, in its order. */
  readonly rings: readonly RingResult[];
  readonly shell: RingResult | null;
  /** The one result that stands for the whole object; null where it has several rings. */
  readonly main: RingResult | null;
  /** The rings with a point in use. */
  readonly counted: readonly RingResult[];
  /** Those that give the object's figures; a stack's run from the lowest up. */
  readonly sound: readonly FittedRing[];
  /** Circles unlike every other ring, such as a group of stations. */
  readonly foreign: ReadonlySet<RingResult>;
  readonly doubtful: readonly RingResult[];
  /** The worst of its rings'. */
  readonly verdict: Verdict | FitFailure;
  readonly outline: Outline | null;
  /** Of the sound rings, which count alike. In the outline they weigh by their shots. */
  readonly meanRadius: number | null;
  readonly lean: Lean | null;
  /** A tank's shell, where it was shot at more than one height. */
  readonly wall: Wall | null;
  readonly lining: Lining | null;
  readonly centreLine: CentreLine | null;
  /** Where its rings are two faces. */
  readonly pair: FlangePair | null;
  readonly placement: Placement | null;
  /** It has no place in the schedule, where a row has its name. */
  readonly hasNamesake: boolean;
  /** Its figures, and those of its rings and shell, against the user's limits. */
  readonly readings: readonly Reading[];
  /** One of those is. */
  readonly isOutside: boolean;
  readonly betterShape: Shape | null;
}

export interface Evaluation {
  readonly project: Project;
  readonly objects: readonly ObjectResult[];
  /** The points on no ring. */
  readonly loose: readonly SurveyPoint[];
  readonly schedule: ScheduleMatch | null;
  /** Where the project has just two faces, in one object or in two. */
  readonly pair: FlangePair | null;
  readonly plainFit: PlainFit | null;
  /** One for each earlier survey, in the project's order. */
  readonly comparisons: readonly Comparison[];
}

export const fittedOnly = (rings: readonly RingResult[]): FittedRing[] => rings.filter((result) => result.ok);

export const setAsideIn = (rings: readonly RingResult[]): SurveyPoint[] =>
  fittedOnly(rings).flatMap(({ fit, points }) => fit.setAside.map(({ index }) => points[index]));

export const suspectsIn = (rings: readonly RingResult[]): SurveyPoint[] =>
  fittedOnly(rings).flatMap(({ fit, points }) => fit.suspects.map(({ index }) => points[index]));

export const usedIn = (rings: readonly RingResult[]): number =>
  sumBy(fittedOnly(rings), ({ fit }) => fit.used.length);
