import { times } from './fieldwork';
import { rounded } from './instrument';
import type { SimulatedShot } from './job';
import { Random } from './random';
import { wallPoint, waveHeight, type Shell, type Wave } from './shell';
import { DEGREE, distance, minus, moved, type Vec } from './vec';

export interface RevisitShot extends SimulatedShot {
  /** On a site, the object's name, which is the same on both dates. */
  object: string | null;
  /** Where there are sections: S1 is the lowest of that date, at whatever height. */
  ring: string | null;
}

/** What happened to one object: later less earlier, in metres, on the earlier date's grid. */
export interface Change {
  object: string | null;
  changed: boolean;
  before: Shell;
  after: Shell;
  /** How the point of the axis at height `z` moved. For a lone ring it is the same at any height. */
  centerAt: (z: number) => Vec;
  /** Of the mean radius, at any one height. */
  radius: number;
  /** East and north, in metres a metre of height. */
  lean: { x: number; y: number };
  /** Of the largest less the smallest diameter. */
  ovality: number;
  /** How the bottom edge rose, at an angle anticlockwise from east. */
  edgeHeightAt: (angle: number) => number;
}

/** The later date's grid, where it is another. `turn` is added to every heading, anticlockwise. */
interface OtherGrid {
  turn: number;
  fromEarlier: (point: Vec) => Vec;
}

export interface Revisit {
  earlier: RevisitShot[];
  later: RevisitShot[];
  /** One for each object that was shot on both dates. */
  changes: Change[];
  /** The objects that were not shot again. */
  missing: (string | null)[];
  otherGrid: OtherGrid | null;
}

export interface Scenario {
  name: string;
  /** A `ring` is level, and a `shell` is shot anywhere on its wall. */
  kind: 'ring' | 'tunnel ring' | 'flange' | 'shell' | 'bottom edge' | 'tower' | 'piles' | 'tank farm';
  /** Whether anything moved or changed its shape. Another grid is no change. */
  changed: boolean;
  shoot: (seed: number) => Revisit;
}

/** One object as it stood on one date, and its shots. */
export interface Visit {
  object?: string;
  shell: Shell;
  /** How the bottom edge stands out of its plane. */
  warp?: Wave[];
  rings: Vec[][];
}

export interface Fieldwork {
  earlier: Visit[];
  later: Visit[];
  otherGrid?: OtherGrid;
  decimals?: number;
}

export type Day = 0 | 1;

/** One object, surveyed on day 0 and on day 1. */
export function twice(before: Shell, after: Shell, survey: (shell: Shell, day: Day) => Vec[][]): Fieldwork {
  return {
    earlier: [{ shell: before, rings: survey(before, 0) }],
    later: [{ shell: after, rings: survey(after, 1) }],
  };
}

export const shifted = (shell: Shell, direction: Vec, by: number): Shell => ({
  ...shell,
  origin: moved(shell.origin, direction, by),
});

const stands = ({ axis }: Shell): boolean => axis.z > 0.9;

const leanOf = (shell: Shell, part: 'x' | 'y'): number =>
  stands(shell) ? shell.axis[part] / shell.axis.z : 0;

function ovalityOf(shell: Shell): number {
  const diameters = times(360, (step) => {
    const angle = (step * DEGREE) / 2;
    return distance(wallPoint(shell, angle, 0), wallPoint(shell, angle + Math.PI, 0));
  });
  return Math.max(...diameters) - Math.min(...diameters);
}

const edgeHeight = ({ shell, warp = [] }: Visit, angle: number): number =>
  wallPoint(shell, angle, waveHeight(warp, angle)).z;

function changeBetween(earlier: Visit, later: Visit): Change {
  const [before, after] = [earlier.shell, later.shell];
  const alongAt = (z: number) => (stands(before) ? (z - before.origin.z) / before.axis.z : 0);
  return {
    object: earlier.object ?? null,
    changed: before !== after || earlier.warp !== later.warp,
    before,
    after,
    centerAt: (z) => moved(minus(after.origin, before.origin), minus(after.axis, before.axis), alongAt(z)),
    radius: after.radius - before.radius,
    lean: { x: leanOf(after, 'x') - leanOf(before, 'x'), y: leanOf(after, 'y') - leanOf(before, 'y') },
    ovality: before.waves === after.waves ? 0 : ovalityOf(after) - ovalityOf(before),
    edgeHeightAt: (angle) => edgeHeight(later, angle) - edgeHeight(earlier, angle),
  };
}

function bookDay(visits: Visit[], firstNumber: number, reduce: (point: Vec) => Vec): RevisitShot[] {
  return visits
    .flatMap(({ object = null, rings }) =>
      rings.flatMap((points, level) =>
        points.map((point) => ({
          ...reduce(point),
          object,
          ring: rings.length > 1 ? `S${level + 1}` : null,
        })),
      ),
    )
    .map((shot, index) => ({ label: `${firstNumber + index}`, ...shot }));
}

/** Both dates number their shots from 1, unless `laterFrom` says otherwise, so a shared label proves nothing. */
export function scenario(
  { laterFrom = 1, ...about }: Omit<Scenario, 'shoot'> & { laterFrom?: number },
  survey: (random: Random) => Fieldwork,
): Scenario {
  function shoot(seed: number): Revisit {
    const { earlier, later, otherGrid = null, decimals } = survey(new Random(about.name, seed));
    const again = (visit: Visit) => later.filter(({ object }) => object === visit.object);
    return {
      earlier: bookDay(earlier, 1, (point) => rounded(point, decimals)),
      later: bookDay(later, laterFrom, (point) => rounded(otherGrid?.fromEarlier(point) ?? point, decimals)),
      changes: earlier.flatMap((visit) => again(visit).map((revisit) => changeBetween(visit, revisit))),
      missing: earlier.filter((visit) => again(visit).length === 0).map(({ object = null }) => object),
      otherGrid,
    };
  }
  return { ...about, shoot };
}
