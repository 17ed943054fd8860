import { book, ringOnWall } from './booking';
import { aimAt, allRound, spread, tripodsRound, usualCount } from './fieldwork';
import { measureByGnss } from './instrument';
import { way, type Job, type Way } from './job';
import type { Random } from './random';
import { gridPlace, leaning, plumbWall, roughPoint, shellAbout, type Shell } from './shell';
import { DEGREE, TURN } from './vec';

type HeightAt = (angle: number) => number;

function shootWall(random: Random, wall: Shell, angles: number[], heightAt: HeightAt): Job {
  const setups = tripodsRound(random, wall.origin, wall.radius, 4);
  return book(aimAt(random, setups, wall, angles, heightAt), ringOnWall(wall));
}

/** Follows evenly sloping ground, give or take its bumps and the hand. */
function chestHeight(random: Random, wall: Shell): HeightAt {
  const rise = random.between(0.03, 0.12) * wall.radius;
  const uphill = random.angle();
  const unevenness = random.between(0.01, 0.05);
  return (angle) => 1.4 + rise * Math.cos(angle - uphill) + random.normal(unevenness);
}

/** Shots along a level seam of an oval tank. */
function ovalSeam(random: Random, count: number, arc: number): Job {
  const radius = random.between(4, 15);
  const oval = { lobes: 2, amplitude: radius * random.between(0.0005, 0.003), crest: random.angle() };
  const wall = plumbWall(random, radius, { waves: [oval] });
  return shootWall(random, wall, spread(random, count, random.angle(), arc), () => 2 + random.normal(0.003));
}

/** The length in plan of a stair of ordinary pitch. */
const stairRun = (random: Random, height: number): number =>
  height / Math.tan(random.between(30, 40) * DEGREE);

function climbStair(random: Random, tank: Shell, height: number, arc: number): Job {
  const angles = spread(random, usualCount(random), random.angle(), arc);
  return shootWall(
    random,
    tank,
    angles,
    (angle) => 1.2 + (height * (angle - angles[0])) / arc + random.normal(0.05),
  );
}

export const ROUND_WALL_WAYS: Way[] = [
  way(
    {
      name: 'Tapered or leaning wall, heights over 2 to 3 m',
      clean: true,
      prototype: { asksPercent: 0, median95mm: 1.0 },
    },
    (random) => {
      const radius = random.between(2.5, 10);
      const wall = random.chance(0.5)
        ? plumbWall(random, radius, { flare: -random.between(0.01, 0.025) })
        : shellAbout(gridPlace(random), leaning(random, random.between(0.003, 0.015)), radius);
      const band = random.between(2, 3);
      return shootWall(
        random,
        wall,
        allRound(random, usualCount(random)),
        () => 0.5 + random.between(0, band),
      );
    },
  ),
  way(
    {
      name: 'Chest height over sloping ground, one side of a tank',
      clean: true,
      prototype: { asksPercent: 19, median95mm: 14 },
    },
    (random) => {
      const tank = plumbWall(random, random.between(5, 20));
      const angles = spread(random, usualCount(random), random.angle(), random.between(120, 180) * DEGREE);
      return shootWall(random, tank, angles, chestHeight(random, tank));
    },
  ),
  way(
    {
      name: 'Chest height over sloping ground, all round by GNSS',
      clean: true,
      prototype: { asksPercent: 42, median95mm: 6.7 },
    },
    (random) => {
      const tank = plumbWall(random, random.between(5, 20));
      const heightAt = chestHeight(random, tank);
      const fixes = allRound(random, usualCount(random)).map((angle) =>
        measureByGnss(random, roughPoint(random, tank, angle, heightAt(angle))),
      );
      return book(fixes, ringOnWall(tank));
    },
  ),
  way(
    {
      name: 'Up the spiral stair of a leaning tank',
      clean: true,
      prototype: { asksPercent: 0, median95mm: 2.3 },
    },
    // A slim tank, so that the stair gets about once round.
    (random) => {
      const height = random.between(12, 20);
      const arc = random.between(0.9, 1.05) * TURN;
      const axis = leaning(random, random.between(0.002, 0.01));
      const tank = shellAbout(gridPlace(random), axis, stairRun(random, height) / arc);
      return climbStair(random, tank, height, random.sign() * arc);
    },
    'stair once round',
  ),
  way(
    { name: 'Up a spiral stair that goes part of the way round', clean: true },
    (random) => {
      const tank = shellAbout(
        gridPlace(random),
        leaning(random, random.between(0.002, 0.01)),
        random.between(4, 10),
      );
      const height = random.between(12, 20);
      return climbStair(random, tank, height, (random.sign() * stairRun(random, height)) / tank.radius);
    },
    'Up the spiral stair of a leaning tank',
  ),
];

export const OVAL_WALL_WAYS: Way[] = [
  way(
    {
      name: 'Oval by up to 0.3% of R, 110° to 160° seen',
      clean: false,
      prototype: { asksPercent: 0, median95mm: 26 },
    },
    (random) => ovalSeam(random, usualCount(random), random.between(110, 160) * DEGREE),
  ),
  way(
    {
      name: 'Oval, hundreds of shots over 230° to 280°',
      clean: false,
      prototype: { asksPercent: 0, median95mm: 0.3 },
    },
    (random) => ovalSeam(random, random.whole(200, 500), random.between(230, 280) * DEGREE),
  ),
];
