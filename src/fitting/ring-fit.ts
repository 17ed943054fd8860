import type { Circle } from '../math/circle';
import type { Vec } from '../math/vector';

export type FitMethod = 'taubin' | 'geometric';
export type PlaneKind = 'free' | 'level' | 'vertical';

export interface Shot extends Vec {
  readonly included: boolean;
  /** Target to wall, positive where the target stood inside. Null takes the ring's own. */
  readonly radialOffset: number | null;
  /** Target to surface along the normal. Null takes the ring's own. */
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

export interface FitContext {
  /** The normal takes this side; null leaves it to the default rule. */
  readonly side: Vec | null;
  /** The ring belongs to an upright structure, so `auto` holds it level unless its points show a tilt. */
  readonly preferLevel: boolean;
}

export type Verdict =
  | 'good'
  | 'checkPoints'
  | 'wideScatter'
  | 'heldRadiusDisagrees'
  | 'shortArc'
  | 'noRedundancy'
  | 'notOneCircle';
export type FitWarning = Exclude<Verdict, 'good'> | 'partialArc' | 'untested' | 'weakTest' | 'plumbWall';
export type FitFailure =
  'tooFewPoints' | 'collinear' | 'outOfRange' | 'heldRadiusTooSmall' | 'offsetTooLarge' | 'notConverged';

export interface Suspect {
  readonly index: number;
  readonly reason: 'radial' | 'outOfPlane' | 'both';
  /** Distances from the circle fitted without the suspects. */
  readonly radial: number;
  readonly outOfPlane: number;
}

export interface Tilt {
  readonly xzDeg: number;
  readonly yzDeg: number;
  /** Null when the angle reads as vertical. */
  readonly xzPercent: number | null;
  readonly yzPercent: number | null;
  /** The plane's steepest slope, and the bearing in which it falls (null when level). */
  readonly slopeDeg: number;
  readonly downhillBearingDeg: number | null;
}

/** Half-widths at 95%. */
export interface Intervals {
  readonly radius: number;
  readonly center: Vec;
  /** The centre's half-width in any direction. */
  readonly centerAlong: (direction: Vec) => number;
  /** Null when the plane was held. */
  readonly tiltDeg: number | null;
}

/** One entry a shot, excluded ones too, in the order given. */
export interface Residuals {
  readonly radial: Float64Array;
  readonly outOfPlane: Float64Array;
}

export interface RingFit extends Circle {
  readonly plane: PlaneKind;
  /** Why `auto` held the plane level. */
  readonly levelledFor: 'plumbWall' | 'structure' | null;
  readonly usedCount: number;
  readonly centroid: Vec;
  readonly rmse: number;
  readonly planeRmse: number;
  readonly residuals: Residuals;
  /** The most negative and the most positive radial residual of the included shots. */
  readonly largestInward: number;
  readonly largestOutward: number;
  readonly arcDeg: number;
  /** Residuals below this are rounding, not measurement. */
  readonly resolution: number;
  readonly tilt: Tilt;
  /** The direction of the normal, for a ring that stands upright; otherwise null. */
  readonly uprightAxis: { readonly bearingDeg: number; readonly gradePercent: number } | null;
  readonly intervals: Intervals | null;
  readonly suspects: readonly Suspect[];
  readonly withoutSuspects: {
    readonly center: Vec;
    readonly radius: number;
    readonly movesAnswer: boolean;
  } | null;
  readonly verdict: Verdict;
  readonly warnings: readonly FitWarning[];
}

export type FitOutcome =
  { readonly ok: true; readonly fit: RingFit } | { readonly ok: false; readonly failure: FitFailure };
