import { book, cylinderOf, ringOf, ringOnWall } from './booking';
import { CROWN, aimAt, allRound, setupInside, spread, times, tripodOff, tripodsRound } from './fieldwork';
import { LASER_TRACKER, measure } from './instrument';
import { way, type Way } from './job';
import {
  alongAtLevel,
  gridPlace,
  leaning,
  plumbWall,
  pointAbout,
  roughPoint,
  shellAbout,
  wallPoint,
} from './shell';
import { ARC_SECOND, DEGREE, TURN, UP, moved, pointing } from './vec';

/** Sound work, in the awkward patterns that sites and good habits give. */
export const PRACTICE_WAYS: Way[] = [
  // Each mark's roughness is in both its shots, so there are fewer facts here than shots.
  way({ name: 'Both faces on each mark, closing on the first', clean: true }, (random) => {
    const shaft = plumbWall(random, random.between(3, 12), { roughness: 0.001 });
    const { at } = tripodOff(shaft.origin, random.angle(), shaft.radius * random.between(0, 0.5));
    const marks = allRound(random, random.whole(5, 10)).map((angle) =>
      roughPoint(random, shaft, angle, 1 + random.normal(0.01)),
    );
    const collimation = random.normal(15 * ARC_SECOND);
    const indexError = random.normal(15 * ARC_SECOND);
    const faceLeft = { at, headingError: collimation, elevationError: indexError };
    const faceRight = { at, headingError: -collimation, elevationError: -indexError };
    const readings = [...marks, marks[0]].flatMap((mark) => [
      measure(random, faceLeft, mark),
      measure(random, faceRight, mark),
    ]);
    return book(readings, ringOnWall(shaft));
  }),
  way({ name: 'Three bunches of shots through gaps in pipework', clean: true }, (random) => {
    const tank = plumbWall(random, random.between(3, 12));
    const readings = spread(random, 3, random.angle(), random.between(100, 220) * DEGREE).flatMap((gap) => {
      const setup = tripodOff(tank.origin, gap, tank.radius + random.between(5, 15));
      const height = random.between(0.8, 2.5);
      const angles = spread(random, random.whole(2, 7), gap, random.between(4, 14) * DEGREE);
      return aimAt(random, [setup], tank, angles, () => height + random.normal(0.05));
    });
    return book(readings, ringOnWall(tank));
  }),
  way({ name: 'Raked pile, shot at two levels', clean: true }, (random) => {
    const pile = shellAbout(
      gridPlace(random),
      leaning(random, 1 / random.between(3, 10)),
      random.between(0.25, 0.6),
    );
    const setups = tripodsRound(random, pile.origin, 2, 3);
    const readings = [0.3, random.between(1.2, 2.5)].flatMap((level) =>
      // The marks are level, so each set lies on an ellipse.
      aimAt(
        random,
        setups,
        pile,
        allRound(random, random.whole(4, 6)),
        (angle) => alongAtLevel(pile, angle, level) + random.normal(0.005),
      ),
    );
    return book(readings, cylinderOf(pile));
  }),
  way({ name: 'Inclined shaft in sprayed concrete, above its track', clean: false }, (random) => {
    const axis = pointing(random.angle(), random.between(20, 60) * DEGREE);
    const shaft = shellAbout(gridPlace(random), axis, random.between(1.5, 4), {
      roughness: random.between(0.005, 0.015),
    });
    const angles = spread(random, random.whole(10, 24), CROWN, random.between(240, 300) * DEGREE);
    return book(
      aimAt(random, [setupInside(random, shaft)], shaft, angles, () => random.normal(0.03)),
      ringOf(shaft),
    );
  }),
  way({ name: 'Flange by laser tracker, to the micrometre', clean: true }, (random) => {
    const inWorkshop = { x: random.between(2, 9), y: random.between(2, 9), z: random.between(1, 3) };
    const axis = pointing(random.angle(), random.pick([0, 90 * DEGREE]) + random.normal(0.005));
    const flange = shellAbout(inWorkshop, axis, random.between(0.15, 2), { roughness: 5e-6 });
    const at = pointAbout(flange, random.angle(), random.between(2, 5), random.between(0.5, 2));
    const angles = allRound(random, random.whole(8, 36));
    return book(aimAt(random, [{ at, precision: LASER_TRACKER }], flange, angles), ringOf(flange), 6);
  }),
  // A verticality survey. The file runs up one line and down the next, so no course's shots are together.
  way({ name: 'Up and down the stations of a tank, a shot on each course', clean: true }, (random) => {
    const tank = shellAbout(
      gridPlace(random),
      leaning(random, random.between(0, 0.008)),
      random.between(4, 15),
    );
    const lines = random.pick([4, 4, 6, 8]);
    const courseHeight = random.pick([1.5, 2, 2.4]);
    const upwards = times(random.whole(4, 7), (course) => (course + 0.75) * courseHeight);
    const start = random.angle();
    const readings = times(lines, (line) => {
      const facing = start + (TURN * line) / lines;
      const setup = tripodOff(tank.origin, facing, tank.radius + random.between(12, 25));
      const heights = line % 2 === 0 ? upwards : [...upwards].reverse();
      const angles = heights.map(() => facing + random.normal(0.01 / tank.radius));
      return aimAt(random, [setup], tank, angles, (_, index) => heights[index] + random.normal(0.03));
    });
    return book(readings.flat(), cylinderOf(tank));
  }),
  // The bedding hides the rest, so the shots lie in three long lines and nearly in one plane.
  way({ name: 'Pipe in a trench, crown and shoulders at each joint', clean: true }, (random) => {
    const heading = random.angle();
    const pipe = shellAbout(
      gridPlace(random),
      pointing(heading, random.between(-0.03, 0.03)),
      random.between(0.3, 1),
    );
    const pipeLength = random.pick([2.5, 3, 6]);
    const shoulder = random.between(40, 70) * DEGREE;
    const bank = moved(pipe.origin, UP, pipe.radius + random.between(1, 2));
    const setup = tripodOff(bank, heading + Math.PI + random.normal(0.2), random.between(4, 10));
    const readings = times(random.whole(4, 8), (joint) => {
      const angles = [-1, 0, 1].map((side) => CROWN + side * shoulder + random.normal(4 * DEGREE));
      return aimAt(random, [setup], pipe, angles, () => joint * pipeLength + random.normal(0.03));
    });
    return book(readings.flat(), cylinderOf(pipe));
  }),
  // Logged by the clock, so the shots crowd where the crane gathers speed and pile up where it stands.
  way({ name: 'Prism tracked on a slewing crane, from rest to rest', clean: true }, (random) => {
    const ground = gridPlace(random);
    const hub = moved(ground, UP, random.between(4, 20));
    const axis = leaning(random, random.between(0, 0.01));
    const path = shellAbout(hub, axis, random.between(3, 12));
    const setup = tripodOff(ground, random.angle(), random.between(30, 60));
    const start = random.angle();
    const slew = random.sign() * random.between(90, 270) * DEGREE;
    const moving = random.whole(20, 60);
    const shares = [
      ...times(random.whole(5, 40), () => 0),
      ...times(moving, (tick) => (1 - Math.cos((Math.PI * tick) / moving)) / 2),
      ...times(random.whole(5, 40), () => 1),
    ];
    const readings = shares.map((share) => measure(random, setup, wallPoint(path, start + share * slew, 0)));
    return book(readings, ringOf(path));
  }),
];
