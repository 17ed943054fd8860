import type { Circle } from '../math/circle';
import type { Cloud } from '../math/cloud';
import type { NormalEquations } from '../math/linear-solve';
import type { Steps } from '../math/steps';
import type { Vec } from '../math/vector';
import type { FitContext, FitOptions, PlaneKind, Shape } from './fit';
import type { CircleFit, CircleModel, Placement } from './fit-circle';

/** Any of the shapes, as one cross-section and what its radius gains for each unit along the normal. */
export interface Figure extends Circle {
  readonly taper: number;
}

/**
 * A point's distance from any shape has the derivatives −[cos, sin, 1, g·cos, g·sin, g], with g its placement's
 * `outOfPlane`. They belong to these unknowns; on a sphere, the last is the shift along the normal.
 */
export const ALL_UNKNOWNS = [0, 1, 2, 3, 4, 5];
export const [SHIFT_U, SHIFT_V, RADIUS, LEAN_U, LEAN_V, TAPER] = ALL_UNKNOWNS;

/** A step in some of the unknowns, as one in all six. */
export const fullStep = (unknowns: readonly number[], step: readonly number[]): number[] =>
  ALL_UNKNOWNS.map((unknown) => step[unknowns.indexOf(unknown)] ?? 0);

export const freeAmong = (unknowns: readonly number[], heldRadius: number | null): readonly number[] =>
  heldRadius === null ? unknowns : unknowns.filter((unknown) => unknown !== RADIUS);

/** The columns of a model's `formSums` in which a real object may depart from it. */
export type Departures = Readonly<Record<'taper' | 'lean' | 'oval' | 'lobes', readonly number[]>>;

export type Asked = Omit<CircleModel, 'plane'>;

/** All that a shape brings. The robust start, suspects, weighing, intervals and verdict are written once. */
export interface Model {
  readonly shape: Shape;
  readonly plane: PlaneKind;
  /** The shots are meant to lie in its plane as well. */
  readonly isRing: boolean;
  readonly unknowns: readonly number[];
  /** First guesses. Where `kept` is under the count, some need only that many points to be sound. */
  readonly starts: (cloud: Cloud, kept: number) => Figure[];
  /** Each point's distance, as `radial`, and what its derivatives are made of. */
  readonly place: (cloud: Cloud, figure: Figure, into?: Placement) => Placement;
  /** The figure after a step in all six unknowns, cut abreast of the centroid. */
  readonly move: (figure: Figure, step: readonly number[], centroid: Vec) => Figure;
  /** With nothing asked, a rough fit will do. */
  readonly fit: (cloud: Cloud, start: Figure | null, asked?: Asked) => Steps<CircleFit | null>;
  readonly formSums: (placement: Placement, count: number) => NormalEquations;
  readonly departures: Departures;
}

export interface Setting {
  readonly options: FitOptions;
  readonly context: FitContext;
  /** The odds on a plumb wall before the points are seen; 1 where nothing is known. */
  readonly wallOdds: number;
}
