import { times, tripodOff } from './fieldwork';
import { measure, type Setup } from './instrument';
import { Random } from './random';
import {
  gridPlace,
  leaning,
  placeAbout,
  plateLobes,
  rayHit,
  shellAbout,
  wallPoint,
  type Shell,
} from './shell';
import { SiteBook, standingObject, type Site, type SiteShot } from './site-book';
import {
  ARC_SECOND,
  DEGREE,
  TURN,
  distance,
  headingTo,
  moved,
  planDistance,
  pointing,
  type Vec,
} from './vec';

interface Tank {
  shell: Shell;
  height: number;
  stairFoot: number;
  shots: SiteShot[];
}

/** What the beam met. Without a tank it is a stair, the bund or something beyond. */
interface Return {
  point: Vec;
  tank?: Tank;
}

const STAIR_PITCH = Math.tan(40 * DEGREE);
const STANDARD_RADII = [4.5, 5.2, 7.6, 9.5, 11.7];

/** Rows of tanks in one or two standard sizes, with lanes between them. */
export function layOut(random: Random, count: number): { tanks: Tank[]; rowHeading: number; pitch: number } {
  const corner = gridPlace(random);
  const rowHeading = random.angle();
  const sizes = times(2, () => random.pick(STANDARD_RADII));
  const pitch = Math.max(...sizes) * random.between(3.2, 4) + 4;
  const perRow = Math.ceil(Math.sqrt(count));
  const tanks = times(count, (index) => {
    const inRow = moved(corner, pointing(rowHeading), pitch * (index % perRow) + random.normal(0.3));
    const foot = moved(inRow, pointing(rowHeading + TURN / 4), pitch * Math.floor(index / perRow));
    const radius = random.pick(sizes) + random.normal(0.012);
    const form = { waves: plateLobes(random, radius * random.between(0.001, 0.003)), roughness: 0.002 };
    const shell = shellAbout(foot, leaning(random, random.between(0.0005, 0.006)), radius, form);
    return { shell, height: random.pick([9, 12, 12, 15]), stairFoot: random.angle(), shots: [] };
  });
  return { tanks, rowHeading, pitch };
}

function returnFrom(random: Random, tank: Tank, from: Vec, sight: Vec): Return[] {
  const { shell, height, stairFoot } = tank;
  const onStair = rayHit(shell, from, sight, random.between(0.15, 0.9));
  if (onStair) {
    const { angle, along } = placeAbout(shell, onStair);
    const tread = stairFoot + along / STAIR_PITCH / shell.radius;
    if (along > 0 && along < height && Math.cos(angle - tread) > Math.cos(0.6 / shell.radius))
      return [{ point: onStair }];
  }
  const point = rayHit(shell, from, sight, random.normal(shell.roughness));
  return point && point.z > shell.origin.z && point.z < shell.origin.z + height ? [{ point, tank }] : [];
}

/** From the top down and to and fro, clamped for each sweep, on the same directions every time. */
function sweepSights(random: Random, { at }: Setup, { shell, height }: Tank): Vec[] {
  const range = planDistance(at, shell.origin);
  const ahead = headingTo(at, shell.origin);
  const edge = Math.asin(shell.radius / range);
  const sweeps = random.whole(10, 18);
  const steps = random.whole(10, 16);
  return times(sweeps, (sweep) => {
    const aimHeight = shell.origin.z + 0.3 + 0.8 * height * (1 - sweep / (sweeps - 1));
    const elevation = Math.atan2(aimHeight - at.z, range - 0.8 * shell.radius);
    return times(steps, (step) => {
      // The ends are aimed at the edge by eye, and some go past it.
      const reach = step === 0 || step === steps - 1 ? random.between(0.92, 1.02) : 0.97;
      const turn = edge * reach * ((2 * step) / (steps - 1) - 1);
      return pointing(ahead + (sweep % 2 === 0 ? turn : -turn), elevation);
    });
  }).flat();
}

/** A simulated day on a tank farm. A miss that lands on a neighbour's shell is a shot of that neighbour. */
export function tankFarm(seed: number, tankCount: number): Site {
  const random = new Random('tank farm', seed);
  const { tanks, rowHeading, pitch } = layOut(random, tankCount);
  const book = new SiteBook();
  let stations = 0;

  function shoot(setup: Setup, sight: Vec): void {
    const [first] = tanks
      .flatMap((tank) => returnFrom(random, tank, setup.at, sight))
      .sort((a, b) => distance(a.point, setup.at) - distance(b.point, setup.at));
    if (first) {
      const shot = book.record(measure(random, setup, first.point));
      first.tank?.shots.push(shot);
    } else if (sight.z < 0.15) {
      // A low miss finds the ground, a fence or a pipe rack. A high one finds the sky.
      const toGround = sight.z < 0 ? (tanks[0].shell.origin.z - setup.at.z) / sight.z : Infinity;
      book.record(
        measure(random, setup, moved(setup.at, sight, Math.min(toGround, pitch * random.between(1, 2.5)))),
      );
    }
  }

  tanks.forEach((tank, index) => {
    const { shell, height } = tank;
    const firstCorner = random.whole(0, 3);
    // Stations stand where the lanes cross.
    for (const corner of random.pick([
      [0, 2],
      [0, 1, 2],
      [0, 1, 2],
      [0, 1, 2, 3],
    ])) {
      const heading = rowHeading + ((firstCorner + corner + 0.5) * TURN) / 4 + random.between(-0.1, 0.1);
      const setup = {
        ...tripodOff(shell.origin, heading, pitch * random.between(0.7, 0.95)),
        headingError: random.normal(10 * ARC_SECOND),
      };
      book.recordStation(setup, { label: `st${++stations}` });
      if (corner === 0) {
        const manway = wallPoint(shell, heading + random.between(-0.6, 0.6), 0.8, random.between(0.25, 0.4));
        const roofHatch = wallPoint(shell, heading + random.between(-0.6, 0.6), height + 0.7, -0.8);
        book.record(measure(random, setup, manway), { label: `manway${index + 1}` });
        book.record(measure(random, setup, roofHatch), { label: `hatch${index + 1}` });
      }
      for (const sight of sweepSights(random, setup, tank)) {
        if (random.chance(0.93)) shoot(setup, sight);
      }
    }
  });
  return book.close(tanks.map(({ shell, shots }) => standingObject('tank', shell, [shots])));
}
