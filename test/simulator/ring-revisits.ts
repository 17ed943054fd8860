import {
  CROWN,
  aimAt,
  allRound,
  setupInside,
  spread,
  tripodOff,
  tripodsRound,
  usualCount,
} from './fieldwork';
import { LASER_TRACKER, measure, measureByGnss, scattered, type Setup } from './instrument';
import type { Random } from './random';
import { scenario, shifted, twice, type Fieldwork, type Scenario } from './revisit-book';
import { bore } from './ring-ways';
import { gridPlace, plumbWall, pointAbout, roughPoint, shellAbout, wallPoint, type Shell } from './shell';
import { ARC_SECOND, DEGREE, pointing, type Vec } from './vec';

const BUILDERS_STATION = { range: 0.004, rangePerMetre: 3e-6, angle: 9 * ARC_SECOND, spot: 0.004 };
const COORDINATE_NOISE = 0.0015;

const UNCHANGED = { kind: 'ring', changed: false } as const;
const CHANGED = { kind: 'ring', changed: true } as const;

export const roundRing = (random: Random): Shell => plumbWall(random, random.between(2, 15));

const madeOval = (random: Random, ring: Shell, amplitude: number): Shell => ({
  ...ring,
  waves: [{ lobes: 2, amplitude, crest: random.angle() }],
});

const tripodWithin = (random: Random, { origin, radius }: Shell): Setup =>
  tripodOff(origin, random.angle(), radius * random.between(0, 0.5));

const marksRound = (random: Random, ring: Shell, count: number): Vec[] =>
  allRound(random, count).map((angle) => roughPoint(random, ring, angle, 0));

const readFrom = (random: Random, setup: Setup, marks: Vec[]): Vec[] =>
  marks.map((mark) => measure(random, setup, mark));

export const allRoundTwice = (random: Random, before: Shell, after: Shell, count: number): Fieldwork =>
  twice(before, after, (ring) => [
    readFrom(random, tripodWithin(random, ring), marksRound(random, ring, count)),
  ]);

/** One date has few shots and the other many, and either may be the one with the coarser instrument. */
function unequalDates(random: Random, readCoarsely: (setup: Setup, marks: Vec[]) => Vec[]): Fieldwork {
  const ring = roundRing(random);
  const [sparseDay, coarseDay] = [random.whole(0, 1), random.whole(0, 1)];
  return twice(ring, ring, (_, day) => {
    const marks = marksRound(random, ring, day === sparseDay ? random.whole(6, 10) : random.whole(20, 60));
    const setup = tripodWithin(random, ring);
    return [day === coarseDay ? readCoarsely(setup, marks) : readFrom(random, setup, marks)];
  });
}

/** A level seam of an oval tank. The middle of the later arc is `turn` further round. */
function ovalSides(random: Random, arcsDeg: [number, number], turn: number): Fieldwork {
  const round = plumbWall(random, random.between(4, 15));
  const tank = madeOval(random, round, round.radius * random.between(0.0005, 0.003));
  const facing = random.angle();
  return twice(tank, tank, (_, day) => {
    const angles = spread(random, usualCount(random), facing + day * turn, arcsDeg[day] * DEGREE);
    const setups = tripodsRound(random, tank.origin, tank.radius, 4);
    return [aimAt(random, setups, tank, angles, () => random.normal(0.003))];
  });
}

const anotherSide = (random: Random): number => random.between(90, 270) * DEGREE;

function tunnelRingTwice(random: Random, before: Shell, after: Shell, further: number): Fieldwork {
  const aboveFloor = random.chance(0.5);
  return twice(before, after, (lining, day) => {
    const count = random.whole(10, 24);
    const angles = aboveFloor
      ? spread(random, count, CROWN, random.between(230, 280) * DEGREE)
      : allRound(random, count);
    return [
      aimAt(random, [setupInside(random, lining)], lining, angles, () => day * further + random.normal(0.01)),
    ];
  });
}

const tunnelLining = (random: Random): Shell => bore(random, random.between(2, 5), random.between(0, 0.002));

/** No roughness and little rounding, so that the noise is exactly the stated one. */
function twelveShots(random: Random, shiftInNoises: number, angles: () => number[]): Fieldwork {
  const before = roundRing(random);
  const towards = pointing(random.angle());
  const after = shiftInNoises ? shifted(before, towards, shiftInNoises * COORDINATE_NOISE) : before;
  const fieldwork = twice(before, after, (ring) => [
    angles().map((angle) => scattered(random, wallPoint(ring, angle, 0), COORDINATE_NOISE, COORDINATE_NOISE)),
  ]);
  return { ...fieldwork, decimals: 4 };
}

export const RING_REVISITS: Scenario[] = [
  scenario({ name: 'Round ring, all round, at new spots', ...UNCHANGED }, (random) => {
    const ring = roundRing(random);
    return allRoundTwice(random, ring, ring, random.whole(5, 24));
  }),
  // Each mark's roughness is in both dates, so their residuals are not independent.
  scenario({ name: 'Round ring, all round, at the same marks', ...UNCHANGED }, (random) => {
    const ring = roundRing(random);
    const marks = marksRound(random, ring, random.whole(5, 24));
    return twice(ring, ring, () => [readFrom(random, tripodWithin(random, ring), marks)]);
  }),
  scenario(
    { name: 'Round ring, unequal counts, by a fine and a coarse total station', ...UNCHANGED },
    (random) =>
      unequalDates(random, (setup, marks) =>
        readFrom(random, { ...setup, precision: BUILDERS_STATION }, marks),
      ),
  ),
  scenario({ name: 'Round ring, unequal counts, by total station and by GNSS', ...UNCHANGED }, (random) =>
    unequalDates(random, (_, marks) => marks.map((mark) => measureByGnss(random, mark))),
  ),
  ...[120, 180, 270].map((arc) =>
    scenario({ name: `Oval ring, ${arc}° seen from another side`, ...UNCHANGED }, (random) =>
      ovalSides(random, [arc, arc], anotherSide(random)),
    ),
  ),
  scenario({ name: 'Oval ring, unequal arcs seen from another side', ...UNCHANGED }, (random) =>
    ovalSides(random, [random.between(110, 330), random.between(110, 330)], anotherSide(random)),
  ),
  scenario({ name: 'Oval ring, seen from the same side', ...UNCHANGED }, (random) => {
    const arc = random.between(110, 270);
    return ovalSides(random, [arc, arc + random.normal(5)], random.normal(5 * DEGREE));
  }),
  scenario(
    { name: 'Tunnel ring, shot a little further along', kind: 'tunnel ring', changed: false },
    (random) => {
      const lining = tunnelLining(random);
      return tunnelRingTwice(random, lining, lining, random.sign() * random.between(0.05, 0.3));
    },
  ),
  scenario({ name: 'Tilted flange, by laser tracker', kind: 'flange', changed: false }, (random) => {
    const axis = pointing(random.angle(), random.between(20, 80) * DEGREE);
    const flange = shellAbout(gridPlace(random), axis, random.between(0.15, 1.5), { roughness: 3e-5 });
    const fieldwork = twice(flange, flange, () => {
      const at = pointAbout(flange, random.angle(), random.between(2, 5), random.between(0.5, 2));
      return [
        readFrom(random, { at, precision: LASER_TRACKER }, marksRound(random, flange, random.whole(8, 24))),
      ];
    });
    return { ...fieldwork, decimals: 6 };
  }),
  scenario({ name: 'Ring of twelve shots, shifted by five times the noise', ...CHANGED }, (random) =>
    twelveShots(random, 5, () => allRound(random, 12)),
  ),
  ...[0, 5].map((noises) =>
    scenario(
      noises
        ? { name: 'Twelve shots at random bearings, shifted as far', ...CHANGED }
        : { name: 'Round ring, twelve shots at random bearings', ...UNCHANGED },
      (random) => twelveShots(random, noises, () => Array.from({ length: 12 }, () => random.angle())),
    ),
  ),
  scenario({ name: 'Ring that only grew', ...CHANGED }, (random) => {
    const ring = roundRing(random);
    const grown = { ...ring, radius: ring.radius + random.between(0.005, 0.015) };
    return allRoundTwice(random, ring, grown, random.whole(12, 24));
  }),
  scenario({ name: 'Ring that only became oval', ...CHANGED }, (random) => {
    const ring = roundRing(random);
    return allRoundTwice(
      random,
      ring,
      madeOval(random, ring, random.between(0.006, 0.015)),
      random.whole(12, 24),
    );
  }),
  scenario(
    { name: 'Tunnel ring that squatted and dropped', kind: 'tunnel ring', changed: true },
    (random) => {
      const lining = tunnelLining(random);
      const squat = { lobes: 2, amplitude: random.between(0.006, 0.015), crest: 0 };
      const after = {
        ...shifted(lining, lining.beside, -random.between(0.008, 0.025)),
        waves: [...lining.waves, squat],
      };
      return tunnelRingTwice(random, lining, after, 0);
    },
  ),
];
