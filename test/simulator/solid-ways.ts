import { book, coneOf, cylinderOf } from './booking';
import { aimAt, allRound, spread, times, tripodOff, tripodsRound } from './fieldwork';
import { measure } from './instrument';
import { way, type Job, type Way } from './job';
import type { Random } from './random';
import { gridPlace, leaning, pointAbout, shellAbout, type Form } from './shell';
import { DEGREE, UP, distance, frameAbout, minus, moved, pointing, unit } from './vec';

/** A surface has more unknowns than a ring, and is given more shots. */
const surfaceCount = (random: Random): number => random.whole(15, 40);

/** Shots anywhere on the side of a standing shell that one station sees. */
function oneSide(random: Random, radius: number, form: Form): Job {
  const shell = shellAbout(gridPlace(random), leaning(random, random.between(0, 0.005)), radius, form);
  const facing = random.angle();
  const setup = tripodOff(shell.origin, facing, radius * random.between(5, 8));
  const height = random.between(8, 20);
  const angles = spread(random, surfaceCount(random), facing, random.between(110, 150) * DEGREE);
  return book(
    aimAt(random, [setup], shell, angles, () => random.between(0.5, height)),
    cylinderOf(shell),
  );
}

/** The outside of a hopper with its outlet down, from the floor beneath. */
function hopper(random: Random, seen: 'all round' | 'one side'): Job {
  const floor = gridPlace(random);
  const flare = Math.tan(random.between(20, 45) * DEGREE);
  const rimRadius = random.between(1.5, 5);
  const cone = shellAbout(
    moved(floor, UP, 2),
    leaning(random, random.between(0, 0.01)),
    random.between(0.2, 0.5),
    { flare },
  );
  const facing = random.angle();
  const count = surfaceCount(random);
  const [setups, angles] =
    seen === 'all round'
      ? [tripodsRound(random, floor, rimRadius, 4), allRound(random, count)]
      : [
          [tripodOff(floor, facing, 4 * rimRadius)],
          spread(random, count, facing, random.between(120, 160) * DEGREE),
        ];
  const depth = (rimRadius - cone.radius) / flare;
  return book(
    aimAt(random, setups, cone, angles, () => depth * random.between(0.05, 0.95)),
    coneOf(cone),
  );
}

/** A sphere on legs. Each station shoots over the disc that it sees, short of the grazing rim. */
function gasHolder(random: Random, stations: number): Job {
  const ground = gridPlace(random);
  const radius = random.between(5, 12);
  const center = moved(ground, UP, radius + 2);
  const readings = tripodsRound(random, ground, radius, stations).flatMap((setup) => {
    const view = frameAbout(center, unit(minus(setup.at, center)));
    const rim = Math.sqrt(1 - (radius / distance(setup.at, center)) ** 2) * radius;
    return times(stations === 1 ? random.whole(10, 24) : random.whole(6, 12), () => {
      const aside = 0.92 * rim * Math.sqrt(random.between(0, 1));
      return measure(
        random,
        setup,
        pointAbout(view, random.angle(), Math.sqrt(radius ** 2 - aside ** 2), aside),
      );
    });
  });
  return book(readings, () => ({ of: 'sphere', radius, center }));
}

export const SOLID_WAYS: Way[] = [
  way({ name: 'Cylinder in any direction, all round', clean: true }, (random) => {
    const axis = pointing(random.angle(), random.between(0, 90) * DEGREE);
    const shell = shellAbout(gridPlace(random), axis, random.between(0.3, 4));
    const length = shell.radius * random.between(2, 8);
    const setups = allRound(random, 4).map((angle) => ({
      at: pointAbout(shell, angle, length / 2, 4 * shell.radius + 3),
    }));
    const angles = allRound(random, surfaceCount(random));
    return book(
      aimAt(random, setups, shell, angles, () => random.between(0, length)),
      cylinderOf(shell),
    );
  }),
  way({ name: 'Long thin pipe, R 0.1 m over 30 m', clean: true }, (random) => {
    const pipe = shellAbout(gridPlace(random), pointing(random.angle(), random.between(-0.1, 0.1)), 0.1);
    const setups = [20, 160].map((degrees) => ({ at: pointAbout(pipe, degrees * DEGREE, 0, 6) }));
    const chainages = spread(random, surfaceCount(random), 0, 30);
    // A station on each side sees all but the underside.
    const angles = chainages.map(() => random.between(-40, 220) * DEGREE);
    return book(
      aimAt(random, setups, pipe, angles, (_, index) => chainages[index]),
      cylinderOf(pipe),
    );
  }),
  way({ name: 'One side of a tapering shell', clean: false }, (random) =>
    oneSide(random, random.between(2.5, 8), { flare: -random.between(0.002, 0.025) }),
  ),
  way({ name: 'One side of an oval shell', clean: false }, (random) => {
    const radius = random.between(4, 12);
    const oval = { lobes: 2, amplitude: radius * random.between(0.0005, 0.003), crest: random.angle() };
    return oneSide(random, radius, { waves: [oval] });
  }),
  way({ name: 'Hopper, all round', clean: true }, (random) => hopper(random, 'all round')),
  way({ name: 'Hopper from one side', clean: true }, (random) => hopper(random, 'one side')),
  way({ name: 'Gas holder from two or three stations', clean: true }, (random) =>
    gasHolder(random, random.whole(2, 3)),
  ),
  way({ name: 'Gas holder from one station', clean: true }, (random) => gasHolder(random, 1)),
];
