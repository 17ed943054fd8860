import type { FitOptions, PlaneKind, Shape } from '../fitting/fit';
import type { Vec } from '../math/vector';
import type { Kind } from './kinds';
import type { AxisStation } from './project';
import { NO_SHELL_VALUES, type ShellValues } from './levels';

export const MIN_PARTS = 2;
export const MAX_PARTS = 3600;
export const MAX_FIRST_NUMBER = 99_999_999;
export const MIN_HOLES = 3;
export const MAX_COURSES = 20;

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

export const NAME_SOURCES = ['app', 'file', 'user'] as const;

/** Objects, rings and shells take their ids from one series, so that an id alone names any of them. */
export interface Part {
  readonly id: number;
  readonly name: string;
  readonly namedBy: (typeof NAME_SOURCES)[number];
}

/** Without a height it is compared in plan. */
type DesignCenter = Omit<Vec, 'z'> & { readonly z: number | null };

/** A band of a wall that was shot anywhere. */
export interface Course {
  /** The height of its upper seam, as the points give heights. */
  readonly top: number;
  readonly tolerance: number | null;
}

/** The shots of one section, or all the shots on a wall. */
export interface Ring extends Part {
  /** The side that the normal keeps through refits; null leaves it to the default rule. */
  readonly side: Vec | null;
  /** Holds this ring to the plane that its points were staked from. Null takes the object's option. */
  readonly plane: PlaneKind | null;
  /** Reverses the normal after the fit, so that target offsets keep their direction. */
  readonly flipped: boolean;
  readonly setOut: SetOutOptions;
  /** Null takes the object's design radius. */
  readonly designRadius: number | null;
  readonly designCenter: DesignCenter | null;
  /** Null takes the object's. */
  readonly radialTolerance: number | null;
  readonly courses: readonly Course[] | null;
}

/** One surface through the shots of all of an object's rings. */
export interface Shell extends Ring {
  readonly shape: Exclude<Shape, 'circle'>;
  /** The ids of the points at its ends when it was first fitted, so that setting out stays put. */
  readonly ends: readonly [number, number] | null;
}

export interface Design extends ShellValues {
  readonly radius: number | null;
  readonly radialTolerance: number | null;
  readonly planeTolerance: number | null;
  /** In millimetres a metre. */
  readonly leanTolerance: number | null;
  /** Of a tank's wall at any station, also in millimetres a metre. */
  readonly plumbTolerance: number | null;
  /** How far a ring's centre may be from the design axis. */
  readonly axisTolerance: number | null;
  /** How far the object's centre may be from its place in the schedule. */
  readonly positionTolerance: number | null;
  /** The shots are the centres of this many evenly spaced holes. */
  readonly holeCount: number | null;
  readonly truePositionTolerance: number | null;
  /** Of a pair of faces. */
  readonly offsetTolerance: number | null;
  readonly parallelismTolerance: number | null;
  readonly axis: readonly AxisStation[] | null;
  /** The axis file said which column is north, so the axis stays put when the points' columns are renamed. */
  readonly axisStatesOrder: boolean;
}

/** One thing that was surveyed. */
export interface SurveyObject extends Part {
  readonly kind: Kind;
  /** Otherwise Compute infers it. */
  readonly isKindChosen: boolean;
  readonly fitOptions: FitOptions;
  readonly design: Design;
  /** Empty only in a former object. */
  readonly rings: readonly Ring[];
  readonly shell: Shell | null;
  /** The user's answer to which row of the schedule it is; null leaves it to the app. */
  readonly scheduleRow: number | 'none' | null;
}

export const DEFAULT_FIT_OPTIONS: FitOptions = {
  method: 'auto',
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

export const NO_DESIGN: Design = {
  radius: null,
  radialTolerance: null,
  planeTolerance: null,
  leanTolerance: null,
  plumbTolerance: null,
  axisTolerance: null,
  positionTolerance: null,
  holeCount: null,
  truePositionTolerance: null,
  offsetTolerance: null,
  parallelismTolerance: null,
  axis: null,
  axisStatesOrder: false,
  ...NO_SHELL_VALUES,
};

export const createRing = (id: number, name: string): Ring => ({
  id,
  name,
  namedBy: 'app',
  side: null,
  plane: null,
  flipped: false,
  setOut: DEFAULT_SET_OUT,
  designRadius: null,
  designCenter: null,
  radialTolerance: null,
  courses: null,
});

export const createObject = (id: number, name: string, rings: readonly Ring[]): SurveyObject => ({
  id,
  name,
  namedBy: 'app',
  kind: 'circle',
  isKindChosen: false,
  fitOptions: DEFAULT_FIT_OPTIONS,
  design: NO_DESIGN,
  rings,
  shell: null,
  scheduleRow: null,
});

export const ringsOf = (objects: readonly SurveyObject[]): Ring[] => objects.flatMap(({ rings }) => rings);

export const ringsAndShell = ({ rings, shell }: SurveyObject): readonly Ring[] =>
  shell ? [...rings, shell] : rings;
