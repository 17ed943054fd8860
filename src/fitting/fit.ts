import type { Circle } from '../math/circle';
import type { Vec } from '../math/vector';

export const METHODS = ['auto', 'taubin', 'geometric'] as const;
export const PLANES = ['auto', 'free', 'level', 'vertical'] as const;

export type Shape = 'circle' | 'cylinder' | 'cone' | 'sphere';
export type FitMethod = (typeof METHODS)[number];
export type PlaneKind = Exclude<(typeof PLANES)[number], 'auto'>;

export interface Shot extends Vec {
  readonly included: boolean;
  /** The user has put it back, so it is never set aside. */
  readonly kept: boolean;
  /** Target to wall, positive where the target stood inside. Null takes the object's own. */
  readonly radialOffset: number | null;
  /** Target to surface along the normal. Null takes the object's own. */
  readonly normalOffset: number | null;
}

export interface FitOptions {
  readonly method: FitMethod;
  readonly plane: PlaneKind | 'auto';
  readonly heldRadius: number | null;
  /** One standard deviation of a shot; null estimates it from the scatter. */
  readonly accuracy: number | null;
  readonly radialOffset: number;
  readonly normalOffset: number;
}

/** What the project knows of the shots, beside the user's options. */
export interface FitContext {
  readonly shape: Shape;
  /** The normal takes this side; null leaves it to the default rule. */
  readonly side: Vec | null;
  /** What the object's kind says the shots lie on; null leaves it to the points. */
  readonly liesOn: 'wall' | 'ring' | null;
  /** The last decimal place of the numbers as they came. */
  readonly decimalStep: number;
  /** One metre, in the unit of the coordinates. */
  readonly metre: number;
  /** Where several surfaces fit alike, the one along this line is taken. */
  readonly axisHint: Vec | null;
}

export type Verdict =
  | 'good'
  | 'notOneCircle'
  | 'wallOrRing'
  | 'checkPoints'
  | 'setUpsDisagree'
  | 'wideScatter'
  | 'heldRadiusDisagrees'
  | 'noRedundancy'
  | 'shortArc'
  // These two are verdicts on a surface, and only warnings on a circle.
  | 'weakAxis'
  | 'untested';
export type FitWarning = Exclude<Verdict, 'good'> | 'partialArc' | 'weakTest' | 'plumbWall';
export type FitFailure =
  | 'tooFewPoints'
  | 'collinear'
  | 'outOfRange'
  | 'heldRadiusTooSmall'
  | 'offsetTooLarge'
  | 'notConverged'
  | 'noSurface'
  | 'severalSurfaces';

export type Allowance = 'oval' | 'taper' | 'lean';

export interface Suspect {
  readonly index: number;
  readonly reason: 'radial' | 'outOfPlane' | 'both';
  /** Distances from the shape fitted without the suspects. */
  readonly radial: number;
  readonly outOfPlane: number;
}

export interface SetAside extends Suspect {
  /** Nowhere near the object. A nearer one may be a stair or a deep dent, and is still judged. */
  readonly isFar: boolean;
}

/** Half-widths at 95%. */
export interface Intervals {
  /** The degrees of freedom of the scatter; infinite where the accuracy was given. */
  readonly dof: number;
  readonly radius: number;
  readonly center: Vec;
  readonly centerAlong: (direction: Vec) => number;
  /** Of a plane's slope, or of the direction of an axis. Null when the plane was held, and on a sphere. */
  readonly tiltDeg: number | null;
  /** Of a cone's half angle; otherwise null. */
  readonly halfAngleDeg: number | null;
  /** Of the least certain point of a circle set out this far along the normal. A null radius is the fitted one. */
  readonly ofSecondCircle: (offset: number, radius: number | null) => number;
}

/** One entry a shot, excluded ones too, in the order given. */
export interface Residuals {
  /** From the circle in its plane, or from the surface. Positive is outside. */
  readonly radial: Float64Array;
  /** From the centre along the normal. */
  readonly outOfPlane: Float64Array;
}

export type Outline = Pick<Circle, 'center' | 'radius'>;

/** How a wall that was shot at many heights leans. */
export interface WallLean {
  /** The shift in plan for each unit of height, and its half-width at 95% in any direction. */
  readonly rate: Vec;
  readonly rateAlong95: (direction: Vec) => number;
}

/**
 * The circle of a cylinder or cone is its cross-section abreast of the centroid, with the axis as its normal.
 * That of a sphere is its equator.
 */
export interface Fit extends Circle {
  readonly shape: Shape;
  readonly plane: PlaneKind;
  /** Why the plane `auto` was held level. */
  readonly levelledFor: 'plumbWall' | 'structure' | null;
  /** It stands on edge, as a tunnel ring does: angles start at the crown, and the side is stored. */
  readonly isOnEdge: boolean;
  /** What a cone's radius gains for each unit along the normal; 0 for other shapes. */
  readonly taper: number;
  /** How far the used shots reach from the centre along the normal. */
  readonly extent: { readonly from: number; readonly to: number };
  /** Ascending indexes of the shots in the fit: included, and not set aside. */
  readonly used: readonly number[];
  readonly centroid: Vec;
  readonly rmse: number;
  readonly planeRmse: number;
  readonly residuals: Residuals;
  /** The most negative and the most positive radial residual of the used shots. */
  readonly largestInward: number;
  readonly largestOutward: number;
  readonly arcDeg: number;
  /** Residuals below this are rounding, not measurement. */
  readonly resolution: number;
  readonly intervals: Intervals | null;
  /** In the fit, and marked. */
  readonly suspects: readonly Suspect[];
  readonly withoutSuspects: (Outline & { readonly movesAnswer: boolean }) | null;
  readonly setAside: readonly SetAside[];
  /** What is beyond doubt and has moved the answer, and the plain fit that it has moved from. */
  readonly allowedFor: readonly Allowance[];
  readonly plain: Outline | null;
  /** If one side's set-up was out. A dent looks the same, so this only widens the answer's interval. */
  readonly radiusIfShifted: number | null;
  /** The other answer, while the points cannot tell a plumb wall from a tilted ring. */
  readonly alternative: (Outline & { readonly plane: 'free' | 'level' }) | null;
  readonly lean: WallLean | null;
  readonly verdict: Verdict;
  readonly warnings: readonly FitWarning[];
}

export type FitOutcome =
  { readonly ok: true; readonly fit: Fit } | { readonly ok: false; readonly failure: FitFailure };

/** One ring of an object, with what its shots give on their own. */
export interface Section {
  readonly shots: readonly Shot[];
  readonly context: FitContext;
  readonly alone: FitOutcome;
}
