import { Random } from './random';
import type { Vec } from './vec';

export interface SimulatedShot extends Vec {
  label: string;
}

export type Truth =
  /**
   * `onWall`: the shots are on a (nearly) plumb wall. Radius and centre are then the wall's at the mean
   * height of the shots on it, and the normal is up. An oval's radius is its mean radius.
   */
  | { of: 'ring'; radius: number; center: Vec; normal: Vec; onWall: boolean }
  /** Lowest section first, each at the mean height of its shots. */
  | { of: 'tower'; sections: { radius: number; center: Vec }[]; centerAt: (z: number) => Vec }
  /** Radius and point are abreast of the centroid of the shots on the object. */
  | { of: 'cylinder'; radius: number; point: Vec; axis: Vec }
  /** As for a cylinder, with the axis towards the wide end. */
  | { of: 'cone'; radius: number; point: Vec; axis: Vec; halfAngleDeg: number }
  | { of: 'sphere'; radius: number; center: Vec };

export interface Job {
  shots: SimulatedShot[];
  truth: Truth;
  /** Labels of the shots that are not on the object, or are blunders. */
  strays: string[];
}

export interface Way {
  name: string;
  shoot: (seed: number) => Job;
  /** The object is round within ordinary noise and every shot is sound, so any alarm about them is false. */
  clean: boolean;
  /** Reference figures: how often a question is asked, and the median 95% interval on the radius or lean. */
  prototype?: { asksPercent: number; median95mm: number };
}

/** `draws` names the stream of random numbers, which decides the jobs. */
export function way(about: Omit<Way, 'shoot'>, survey: (random: Random) => Job, draws = about.name): Way {
  return { ...about, shoot: (seed) => survey(new Random(draws, seed)) };
}
