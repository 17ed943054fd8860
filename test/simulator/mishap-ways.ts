import { book, cylinderOf, ringOf, ringOnWall, stray, type Reading } from './booking';
import { INSTRUMENT_HEIGHT, aimAt, allRound, spread, times, tripodOff, tripodsRound } from './fieldwork';
import { measure, scattered } from './instrument';
import { way, type Way } from './job';
import {
  gridPlace,
  leaning,
  placeAbout,
  plateLobes,
  plumbWall,
  pointAbout,
  rayHit,
  roughPoint,
  shellAbout,
} from './shell';
import { ARC_SECOND, DEGREE, UP, headingTo, moved, pointing } from './vec';

const PRISM_CONSTANTS = [0.03, 0.0344, 0.04];

/** Jobs with something in them that the surveyor did not intend. */
export const MISHAP_WAYS: Way[] = [
  way({ name: 'Two set-ups that disagree by a few millimetres', clean: false }, (random) => {
    const tank = plumbWall(random, random.between(4, 12));
    const facing = random.angle();
    const first = tripodOff(tank.origin, facing, tank.radius * random.between(4, 6));
    const second = {
      ...tripodOff(
        tank.origin,
        facing + random.between(120, 180) * DEGREE,
        tank.radius * random.between(4, 6),
      ),
      headingError: random.sign() * random.between(15, 40) * ARC_SECOND,
      placeError: scattered(random, { x: 0, y: 0, z: 0 }, 0.002, 0.003),
    };
    const readings = [first, second].flatMap((setup) => {
      const angles = spread(random, random.whole(5, 12), headingTo(tank.origin, setup.at), 130 * DEGREE);
      return aimAt(random, [setup], tank, angles, () => 2 + random.normal(0.01));
    });
    return book(readings, ringOnWall(tank));
  }),
  way({ name: 'Stations and backsights left in the file', clean: false }, (random) => {
    const tank = plumbWall(random, random.between(3, 15));
    const backsight = tripodOff(tank.origin, random.angle(), random.between(80, 300)).at;
    const readings = tripodsRound(random, tank.origin, tank.radius, 3).flatMap((setup, index) => {
      const angles = spread(random, random.whole(4, 8), headingTo(tank.origin, setup.at), 100 * DEGREE);
      return [
        stray(moved(setup.at, UP, -INSTRUMENT_HEIGHT + random.normal(0.1))),
        ...(index === 0 || random.chance(0.4) ? [stray(measure(random, setup, backsight))] : []),
        ...aimAt(random, [setup], tank, angles, () => 1.2 + random.normal(0.03)),
      ];
    });
    return book(readings, ringOnWall(tank));
  }),
  way({ name: 'Tunnel ring, one shot with the wrong prism constant', clean: false }, (random) => {
    const axis = pointing(random.angle(), random.between(-0.03, 0.03));
    const tunnel = shellAbout(gridPlace(random), axis, random.between(2, 5));
    const at = pointAbout(
      tunnel,
      random.angle(),
      -tunnel.radius * random.between(0.2, 1),
      0.3 * tunnel.radius,
    );
    const angles = allRound(random, random.whole(8, 16));
    const blunder = random.whole(0, angles.length - 1);
    const rangeError = random.sign() * random.pick(PRISM_CONSTANTS);
    const readings = angles.map((angle, index) => {
      const target = roughPoint(random, tunnel, angle, random.normal(0.02));
      return index === blunder
        ? stray(measure(random, { at, rangeError }, target))
        : measure(random, { at }, target);
    });
    return book(readings, ringOf(tunnel));
  }),
  way({ name: 'Clamped sweep that runs off the edge onto a building', clean: false }, (random) => {
    const silo = plumbWall(random, random.between(2.5, 8));
    const range = random.between(30, 60);
    const setup = tripodOff(silo.origin, random.angle(), range);
    const ahead = headingTo(setup.at, silo.origin);
    const elevation = random.between(1, 12) * DEGREE;
    const edge = Math.asin(silo.radius / range);
    const toBuilding = range + silo.radius + random.between(1, 20);
    const turns = [
      ...times(random.whole(0, 1), () => -1.05 * edge),
      ...spread(random, random.whole(10, 21), 0, 2 * edge * random.between(0.88, 0.97)),
      ...times(random.whole(1, 2), (index) => (1.05 + 0.12 * index) * edge),
    ];
    const readings = turns.map((turn) => {
      const sight = pointing(ahead + turn, elevation);
      const hit = rayHit(silo, setup.at, sight, random.normal(silo.roughness));
      if (hit) return measure(random, setup, hit);
      return stray(
        measure(random, setup, moved(setup.at, sight, toBuilding / Math.cos(turn) / Math.cos(elevation))),
      );
    });
    return book(readings, ringOnWall(silo));
  }),
  way({ name: 'Dense scan of a lobed tank with its ladder', clean: false }, (random) => {
    const radius = random.between(5, 12);
    const height = random.between(8, 15);
    const form = { waves: plateLobes(random, radius * random.between(0.0005, 0.0015)), roughness: 0.001 };
    const tank = shellAbout(gridPlace(random), leaning(random, random.between(0, 0.005)), radius, form);
    const ladderAngle = random.angle();
    const readings = tripodsRound(random, tank.origin, radius, 3).flatMap((setup) => {
      const ahead = headingTo(setup.at, tank.origin);
      const step = 0.8 * DEGREE;
      const sights = times(47, (column) =>
        times(60, (row) => pointing(ahead + (column - 23) * step, (row - 8) * step)),
      );
      return sights.flat().flatMap((sight): Reading[] => {
        const onShell = rayHit(tank, setup.at, sight, random.normal(tank.roughness));
        if (!onShell || onShell.z < tank.origin.z || onShell.z > tank.origin.z + height) return [];
        const onCage = rayHit(tank, setup.at, sight, random.between(0.2, 0.8));
        const caged =
          onCage && Math.cos(placeAbout(tank, onCage).angle - ladderAngle) > Math.cos(0.4 / radius);
        return [caged ? stray(measure(random, setup, onCage)) : measure(random, setup, onShell)];
      });
    });
    return book(readings, cylinderOf(tank));
  }),
];
