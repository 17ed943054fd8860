import { planeBasis, type Circle } from '../math/circle';
import type { Cloud } from '../math/cloud';
import { allIndexes } from '../math/indexes';
import { distancesFrom } from '../math/hoop';
import type { Matrix } from '../math/linear-solve';
import type { Vec } from '../math/vector';
import type { FitContext, FitOptions, PlaneKind, Shape } from './fit';
import type { CircleFit, Placement } from './fit-circle';
import { LIMITS } from './limits';

/** Any of the shapes, as one cross-section and what its radius gains for each unit along the normal. */
export type Figure = Circle & { readonly taper: number };

export function figureOf(center: Vec, normal: Vec, radius: number, taper = 0, isOnEdge = false): Figure {
  const { u, v } = planeBasis(normal, isOnEdge);
  return { center, radius, normal, u, v, taper };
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

export type Departure = 'taper' | 'lean' | 'oval' | 'lobes' | 'setUps';

/** All that a shape brings. The robust start, suspects, weighing, intervals and verdict are written once. */
export interface Model {
  readonly shape: Shape;
  readonly plane: PlaneKind;
  readonly unknowns: readonly number[];
  /** First guesses. Where `kept` is under the count, some need only that many points to be sound. */
  readonly starts: (cloud: Cloud, kept: number, squaresToBeat?: number) => Figure[];
  /** Each point's distance, as `radial`, and what its derivatives are made of. */
  readonly place: (cloud: Cloud, figure: Figure, into?: Placement) => Placement;
  /** The figure after a step in all six unknowns, cut abreast of the centroid. */
  readonly move: (figure: Figure, step: readonly number[], centroid: Vec) => Figure;
  /** Sums of products of the derivatives, of the columns in which a real object departs, and last the distances. */
  readonly formSums: (placement: Placement, count: number) => Matrix;
  readonly columns: Readonly<Record<Departure, readonly number[]> & { distance: number }>;
}

/** Its shots are meant to lie in its plane as well. */
export const isRing = ({ shape, plane }: Model): boolean => shape === 'circle' && plane !== 'level';

export function distancesOf(cloud: Cloud, model: Model, figure: Figure): Float64Array {
  if (!isRing(model)) return model.place(cloud, figure).radial.map(Math.abs);
  const { center, normal, radius } = figure;
  return distancesFrom(cloud, allIndexes(cloud.count), { center, normal, radius, view: 'space' });
}

export interface Setting extends FitOptions, FitContext {
  /** The odds on a plumb wall before the points are seen; 1 where nothing is known. */
  readonly wallOdds: number;
}

export const ordinaryNoise = ({ accuracy, metre }: Pick<Setting, 'accuracy' | 'metre'>): number =>
  accuracy ?? LIMITS.ordinaryNoise * metre;

/** The plain fit of a model, with all that went into it. */
export interface Fitted extends CircleFit {
  readonly model: Model;
  readonly cloud: Cloud;
  readonly setting: Setting;
  /** The model's, less a held radius. */
  readonly unknowns: readonly number[];
  readonly spotCount: number;
  /** The standard deviation of a shot from the shape; 0 without redundancy. */
  readonly scatter: number;
  readonly resolution: number;
}
