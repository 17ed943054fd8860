import { book, cylinderOf, ringOf, ringOnWall } from './booking';
import { CROWN, aimAt, allRound, setupInside, spread, tripodOff, tripodsRound } from './fieldwork';
import { LASER_TRACKER, measure } from './instrument';
import { way, type Way } from './job';
import { alongAtLevel, gridPlace, leaning, plumbWall, pointAbout, roughPoint, shellAbout } from './shell';
import { ARC_SECOND, DEGREE, pointing } from './vec';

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
];
