import { sumBy } from '../math/lists';
import type { Vec } from '../math/vector';
import type { Ring } from './objects';

export interface NamedPoint extends Vec {
  readonly label: string;
}

/** Coordinates as far as they have been typed. */
export type TypedPosition = Readonly<Record<keyof Vec, number | null>>;

/** Where the instrument stands, or what it is sighted on. */
export interface SetupPoint extends TypedPosition {
  /** The ID of the project's point that it was copied from; null where it was typed. */
  readonly label: string | null;
}

export const PLACINGS = ['level', 'facing', 'onAxis'] as const;

/** A circle to set out that was never shot. Its id is negative, so that no ring can ever have it. */
export interface DesignCircle extends Pick<Ring, 'id' | 'name' | 'flipped' | 'setOut'> {
  readonly placing: (typeof PLACINGS)[number];
  readonly radius: number | null;
  readonly center: TypedPosition;
  readonly bearingDeg: number | null;
  readonly gradePercent: number;
  readonly chainage: number | null;
  /** The object whose design axis it stands on, where the project has several axes. */
  readonly axisOf: number | null;
}

/** What was done on site at one circle. It is kept apart from the rings, which come and go with the points. */
export interface Stakes {
  /** The id of the ring, shell or design circle, and where that lay when the list was begun. */
  readonly of: number;
  readonly center: Vec;
  readonly radius: number;
  /** Where each point lay when it was ticked. A tick is of a place, and so cannot follow a point that moves. */
  readonly ticks: readonly NamedPoint[];
  readonly checks: readonly NamedPoint[];
}

export interface Staking {
  readonly designCircles: readonly DesignCircle[];
  readonly station: SetupPoint | null;
  readonly backsight: SetupPoint | null;
  readonly stakes: readonly Stakes[];
}

export const NO_STAKING: Staking = { designCircles: [], station: null, backsight: null, stakes: [] };

// In one project. Together they add about 0.3 MB to its record.
export const MAX_DESIGN_CIRCLES = 100;
export const MAX_STAKES = { ticks: 3600, checks: 1000 };

export const NO_POSITION: TypedPosition = { x: null, y: null, z: null };

export const countStakes = ({ stakes }: Staking, list: keyof typeof MAX_STAKES): number =>
  sumBy(stakes, (each) => each[list].length);
