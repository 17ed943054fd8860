import { measure, type Setup } from './instrument';
import type { Random } from './random';
import { pointAbout, rayHit, roughPoint, wallPoint, type Shell } from './shell';
import {
  DEGREE,
  TURN,
  UP,
  distance,
  elevationTo,
  headingTo,
  moved,
  planDistance,
  pointing,
  type Vec,
} from './vec';

export const INSTRUMENT_HEIGHT = 1.6;
export const CROWN = 90 * DEGREE;

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

export const usualCount = (random: Random): number => random.whole(6, 24);

/** Values over `span` about `middle`: both ends, and the rest spaced by eye. */
export function spread(random: Random, count: number, middle: number, span: number): number[] {
  return times(count, (index) => {
    const slip = index === 0 || index === count - 1 ? 0 : random.between(-0.3, 0.3);
    return middle + span * ((index + slip) / (count - 1) - 0.5);
  });
}

/** Angles all round, spaced by eye, from anywhere and either way. */
export function allRound(random: Random, count: number): number[] {
  const start = random.angle();
  const step = (random.sign() * TURN) / count;
  return times(count, (index) => start + step * (index + random.between(-0.25, 0.25)));
}

export const tripodOff = (ground: Vec, heading: number, range: number): Setup => ({
  at: moved(moved(ground, pointing(heading), range), UP, INSTRUMENT_HEIGHT),
});

export function tripodsRound(random: Random, ground: Vec, radius: number, count: number): Setup[] {
  const start = random.angle();
  return times(count, (index) =>
    tripodOff(
      ground,
      start + (TURN * index) / count + random.between(-0.1, 0.1),
      3 * radius + random.between(4, 8),
    ),
  );
}

/** Low down in a tunnel or a pipe, some way short of its origin. */
export const setupInside = (random: Random, bore: Shell): Setup => ({
  at: pointAbout(bore, -CROWN + random.normal(0.5), -bore.radius * random.between(2, 5), 0.3 * bore.radius),
});

const nearest = (setups: Setup[], target: Vec): Setup =>
  setups.reduce((best, setup) => (distance(setup.at, target) < distance(best.at, target) ? setup : best));

/** Aims at the wall at each angle, `along` its axis, from the nearest of the set-ups. */
export function aimAt(
  random: Random,
  setups: Setup[],
  shell: Shell,
  angles: number[],
  along: (angle: number, index: number) => number = () => 0,
): Vec[] {
  const targets = angles.map((angle, index) => roughPoint(random, shell, angle, along(angle, index)));
  return targets.map((target) => measure(random, nearest(setups, target), target));
}

/**
 * The telescope is set on the near face at `height`, clamped, and turned in steps over `arc` of the wall.
 * The wall falls away to both sides, so the shots climb there: they lie in no level plane.
 */
export function clampedSweep(
  random: Random,
  setup: Setup,
  wall: Shell,
  { height, arc, count }: { height: number; arc: number; count: number },
): Vec[] {
  const facing = headingTo(wall.origin, setup.at);
  const ahead = facing + Math.PI;
  const elevation = elevationTo(setup.at, wallPoint(wall, facing, height));
  const turnTo = (angle: number) => {
    let along = height;
    for (let pass = 0; pass < 4; pass++) {
      const spot = wallPoint(wall, angle, along);
      along += setup.at.z + planDistance(setup.at, spot) * Math.tan(elevation) - spot.z;
    }
    return Math.asin(Math.sin(headingTo(setup.at, wallPoint(wall, angle, along)) - ahead));
  };
  const [first, last] = [turnTo(facing - arc / 2), turnTo(facing + arc / 2)];
  return spread(random, count, ahead + (first + last) / 2, last - first).flatMap((heading) => {
    const hit = rayHit(wall, setup.at, pointing(heading, elevation), random.normal(wall.roughness));
    return hit ? [measure(random, setup, hit)] : [];
  });
}
