import { book, ringOf } from './booking';
import { CROWN, aimAt, allRound, setupInside, spread, usualCount } from './fieldwork';
import { way, type Job, type Way } from './job';
import type { Random } from './random';
import { gridPlace, pointAbout, shellAbout, type Shell } from './shell';
import { DEGREE, UP, pointing, type Vec } from './vec';

/** An edge that lies in one plane, shot from in front of it. */
function flatRing(random: Random, normal: Vec, radius: number, angles: number[]): Job {
  const ring = shellAbout(gridPlace(random), normal, radius);
  const at = pointAbout(ring, random.angle(), random.between(2, 8), random.between(0, 2 * radius));
  return book(aimAt(random, [{ at }], ring, angles), ringOf(ring));
}

const tilted = (random: Random): Vec => pointing(random.angle(), (90 - random.between(1, 60)) * DEGREE);

/** A nearly level bore, its crown down and its sides out by `squat` of the radius. */
export function bore(random: Random, radius: number, squat: number): Shell {
  const axis = pointing(random.angle(), random.between(-0.03, 0.03));
  return shellAbout(gridPlace(random), axis, radius, {
    waves: [{ lobes: 2, amplitude: squat * radius, crest: 0 }],
  });
}

function shootBore(random: Random, shell: Shell, angles: number[], wander: number): Job {
  const shots = aimAt(random, [setupInside(random, shell)], shell, angles, () =>
    random.between(-wander, wander),
  );
  return book(shots, ringOf(shell));
}

export const ROUND_RING_WAYS: Way[] = [
  way(
    { name: 'Level ring, all round', clean: true, prototype: { asksPercent: 0, median95mm: 1.0 } },
    (random) => flatRing(random, UP, random.between(1, 15), allRound(random, usualCount(random))),
  ),
  way(
    {
      name: 'Flat ring tilted 1° to 60°, all round',
      clean: true,
      prototype: { asksPercent: 4, median95mm: 0.9 },
    },
    (random) => flatRing(random, tilted(random), random.between(1, 10), allRound(random, usualCount(random))),
  ),
  way(
    {
      name: 'Flat ring tilted 1° to 60°, half seen',
      clean: true,
      prototype: { asksPercent: 3, median95mm: 4.7 },
    },
    (random) => {
      const angles = spread(random, usualCount(random), random.angle(), Math.PI);
      return flatRing(random, tilted(random), random.between(1, 10), angles);
    },
  ),
  way(
    {
      name: 'Tunnel ring, shots wandering 4% of R along it',
      clean: true,
      prototype: { asksPercent: 0, median95mm: 1.2 },
    },
    (random) => {
      const tunnel = bore(random, random.between(2, 5), 0);
      return shootBore(random, tunnel, allRound(random, usualCount(random)), 0.04 * tunnel.radius);
    },
  ),
  way(
    { name: 'Pipe end, R 60 to 150 mm', clean: true, prototype: { asksPercent: 0, median95mm: 1.2 } },
    (random) => {
      const axis = pointing(random.angle(), random.pick([0, 90, random.between(0, 90)]) * DEGREE);
      return flatRing(random, axis, random.between(0.06, 0.15), allRound(random, usualCount(random)));
    },
  ),
];

export const SQUASHED_RING_WAYS: Way[] = [
  way(
    {
      name: 'Tunnel squatting 0.2 to 0.5%, above the floor',
      clean: false,
      prototype: { asksPercent: 0, median95mm: 0.9 },
    },
    (random) => {
      const tunnel = bore(random, random.between(2.5, 5), random.between(0.002, 0.005));
      const angles = spread(random, random.whole(20, 60), CROWN, random.between(230, 280) * DEGREE);
      return shootBore(random, tunnel, angles, 0.02);
    },
  ),
  way(
    {
      name: 'Culvert squashed 1 to 2%, its top half',
      clean: false,
      prototype: { asksPercent: 0, median95mm: 9.6 },
    },
    (random) => {
      const culvert = bore(random, random.between(0.75, 2), random.between(0.01, 0.02));
      return shootBore(random, culvert, spread(random, usualCount(random), CROWN, Math.PI), 0.005);
    },
  ),
];
