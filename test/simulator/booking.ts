import { rounded } from './instrument';
import type { Job, Truth } from './job';
import { sectionAbreast, sectionAtHeight, type Shell } from './shell';
import { DEGREE, UP, centroid, scaled, type Vec } from './vec';

export interface Reading extends Vec {
  stray?: boolean;
}

/** The truth may depend on where the sound shots fell. */
type TruthOf = (sound: Vec[]) => Truth;

export const stray = (point: Vec): Reading => ({ ...point, stray: true });

/** Rounds the readings and gives them running numbers. */
export function book(readings: Reading[], truthOf: TruthOf, decimals = 3): Job {
  const shots = readings.map((reading, index) => ({ label: `${index + 1}`, ...rounded(reading, decimals) }));
  return {
    shots,
    truth: truthOf(shots.filter((_, index) => !readings[index].stray)),
    strays: shots.filter((_, index) => readings[index].stray).map(({ label }) => label),
  };
}

export function ringOf({ radius, origin, axis }: Shell): TruthOf {
  return () => ({ of: 'ring', radius, center: origin, normal: axis, onWall: false });
}

export function ringOnWall(wall: Shell): TruthOf {
  return (sound) => ({ of: 'ring', ...sectionAtHeight(wall, centroid(sound).z), normal: UP, onWall: true });
}

export function cylinderOf(shell: Shell): TruthOf {
  return (sound) => {
    const { center, radius } = sectionAbreast(shell, sound);
    return { of: 'cylinder', radius, point: center, axis: shell.axis };
  };
}

export function coneOf(shell: Shell): TruthOf {
  return (sound) => {
    const { center, radius } = sectionAbreast(shell, sound);
    const axis = scaled(shell.axis, Math.sign(shell.flare));
    return {
      of: 'cone',
      radius,
      point: center,
      axis,
      halfAngleDeg: Math.atan(Math.abs(shell.flare)) / DEGREE,
    };
  };
}
