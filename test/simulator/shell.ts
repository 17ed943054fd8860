import type { Random } from './random';
import { UP, centroid, dot, frameAbout, minus, moved, pointing, unit, type Frame, type Vec } from './vec';

/** Out-of-roundness: two lobes are an oval. `twist` turns the lobes along the axis, in radians a metre. */
export interface Wave {
  lobes: number;
  amplitude: number;
  crest: number;
  twist?: number;
}

/** A smooth hollow. `reach` is the standard deviation of its bell, in metres over the wall. */
interface Dent {
  angle: number;
  along: number;
  depth: number;
  reach: number;
}

/** A wall about a straight axis: a tank, a pipe, a tunnel or a hopper. */
export interface Shell extends Frame {
  /** The mean radius at the origin. */
  radius: number;
  /** The radius gained in a metre along the axis. */
  flare: number;
  waves: Wave[];
  dents: Dent[];
  /** The standard deviation of the surface about its form. */
  roughness: number;
}

export type Form = Partial<Pick<Shell, 'flare' | 'waves' | 'dents' | 'roughness'>>;

export function shellAbout(origin: Vec, axis: Vec, radius: number, form: Form = {}): Shell {
  return { ...frameAbout(origin, axis), radius, flare: 0, waves: [], dents: [], roughness: 0.0004, ...form };
}

export function gridPlace(random: Random): Vec {
  return { x: random.between(2e5, 8e5), y: random.between(2e5, 6e6), z: random.between(5, 600) };
}

/** An axis off plumb by `lean` metres a metre, towards anywhere. */
export const leaning = (random: Random, lean: number): Vec => unit(moved(UP, pointing(random.angle()), lean));

/** A plumb wall with its foot on the ground. */
export const plumbWall = (random: Random, radius: number, form?: Form): Shell =>
  shellAbout(gridPlace(random), UP, radius, form);

/** The oval and the lesser lobes of welded plate, which change from course to course. */
export function plateLobes(random: Random, ovalAmplitude: number): Wave[] {
  return [2, 3, 4, 5, 6, 8].map((lobes) => ({
    lobes,
    amplitude: (random.between(1, 2) * ovalAmplitude) / lobes,
    crest: random.angle(),
    twist: random.normal(0.03),
  }));
}

const meanRadius = (shell: Shell, along: number): number => shell.radius + shell.flare * along;

export const waveHeight = (waves: Wave[], angle: number, along = 0): number =>
  waves.reduce(
    (sum, { lobes, amplitude, crest, twist = 0 }) =>
      sum + amplitude * Math.cos(lobes * (angle - crest - twist * along)),
    0,
  );

const outOfRound = ({ waves, dents, radius }: Shell, angle: number, along: number): number =>
  dents.reduce(
    (sum, dent) => {
      const away = Math.hypot(2 * radius * Math.sin((angle - dent.angle) / 2), along - dent.along);
      return sum - dent.depth * Math.exp(-0.5 * (away / dent.reach) ** 2);
    },
    waveHeight(waves, angle, along),
  );

export function pointAbout(frame: Frame, angle: number, along: number, radius: number): Vec {
  const onAxis = moved(frame.origin, frame.axis, along);
  return moved(moved(onAxis, frame.across, radius * Math.cos(angle)), frame.beside, radius * Math.sin(angle));
}

export function placeAbout(frame: Frame, point: Vec): { angle: number; along: number } {
  const offset = minus(point, frame.origin);
  return {
    angle: Math.atan2(dot(offset, frame.beside), dot(offset, frame.across)),
    along: dot(offset, frame.axis),
  };
}

/** A point of the wall's form, or one `proud` of it. */
export function wallPoint(shell: Shell, angle: number, along: number, proud = 0): Vec {
  return pointAbout(shell, angle, along, meanRadius(shell, along) + outOfRound(shell, angle, along) + proud);
}

export const roughPoint = (random: Random, shell: Shell, angle: number, along: number): Vec =>
  wallPoint(shell, angle, along, random.normal(shell.roughness));

/** How far along a raked cylinder its wall, at this angle, is `level` above the origin. */
export const alongAtLevel = ({ across, beside, axis, radius }: Shell, angle: number, level: number): number =>
  (level - radius * (across.z * Math.cos(angle) + beside.z * Math.sin(angle))) / axis.z;

/** Where a ray from outside first meets the endless wall, or a skin `proud` of it. Null if it passes by. */
export function rayHit(shell: Shell, from: Vec, direction: Vec, proud: number): Vec | null {
  const start = minus(from, shell.origin);
  const startAlong = dot(start, shell.axis);
  const climb = dot(direction, shell.axis);
  const widening = shell.flare * climb;
  // Meet a true cone, then again with the lobes' depth at that spot, until the two agree.
  let bulge = 0;
  for (let pass = 0; pass < 30; pass++) {
    const radius = meanRadius(shell, startAlong) + bulge + proud;
    const square = 1 - climb ** 2 - widening ** 2;
    const halfLinear = dot(start, direction) - startAlong * climb - radius * widening;
    const constant = dot(start, start) - startAlong ** 2 - radius ** 2;
    const discriminant = halfLinear ** 2 - square * constant;
    if (discriminant < 0) return null;
    const range = (-halfLinear - Math.sqrt(discriminant)) / square;
    if (range <= 0) return null;
    const hit = moved(from, direction, range);
    const { angle, along } = placeAbout(shell, hit);
    const bulgeThere = outOfRound(shell, angle, along);
    if (Math.abs(bulgeThere - bulge) < 1e-6) return hit;
    bulge = bulgeThere;
  }
  // Only a grazing ray fails to settle, and that gives no return in the field either.
  return null;
}

export interface Section {
  center: Vec;
  radius: number;
}

const sectionAt = (shell: Shell, along: number): Section => ({
  center: moved(shell.origin, shell.axis, along),
  radius: meanRadius(shell, along),
});

export const sectionAtHeight = (shell: Shell, z: number): Section =>
  sectionAt(shell, (z - shell.origin.z) / shell.axis.z);

export const sectionAbreast = (shell: Shell, points: Vec[]): Section =>
  sectionAt(shell, placeAbout(shell, centroid(points)).along);
