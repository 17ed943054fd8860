import { seededRandom } from '../../src/math/random';
import { along, DEGREE, NORTH, normalize, UP, type Vec } from '../../src/math/vector';
import type { Day } from './days';
import type { Known } from './find';
import { at, hopperSweeps, named, ofOneObject, ring, shotAt, sideBySide, STATIONS, times } from './shapes';

type Random = () => number;

const layout = (name: string, lay: (random: Random) => Known[]): Day => ({
  name,
  shoot: (seed) => lay(seededRandom(seed)),
});

const withIds = (points: Known[]): Known[] =>
  points.map((point, i) => ({ ...point, label: `${point.object ?? 'X'}_${point.ring}.${i}` }));

const namedOrNot = (name: string, lay: (random: Random) => Known[]): Day[] => [
  layout(name, lay),
  layout(`${name}, named`, (random) => withIds(lay(random))),
];

const SKEW = normalize({ x: 1, y: 2, z: 0 });
const clock = (count: number) => times(count, (k) => (360 * (k + 0.5)) / count);
const sectors = (random: Random) =>
  [0, 0.4, -0.3].map((z, k) =>
    shotAt(
      random,
      times(6, (i) => 20 * i + 120 * k),
      { center: at(0, 0, z), radius: 8, sigma: 0.0005 },
    ),
  );
const oval = (random: Random, count: number, stretch: number) =>
  ring(random, { count }).map((point) => ({ ...point, x: 500000 + stretch * (point.x - 500000) }));
const grid = (k: number, pitch: number) => at(pitch * (k % 6), pitch * Math.floor(k / 6), 0);

/** Piles at two levels, with so many shots at each. */
const inTwoLevels = (
  random: Random,
  feet: Vec[],
  counts: number[],
  { radius = 0.6, rise = 0.6, rake = 0.03 } = {},
) =>
  feet.flatMap((foot, k) =>
    ofOneObject(
      counts.map((count, level) =>
        ring(random, {
          count,
          radius,
          heights: 0.04,
          center: along(foot, { x: rake, y: 0, z: 1 }, rise * level),
        }),
      ),
      String(k),
    ),
  );

/** Each of these must stay one ring. */
const WHOLES: Day[] = [
  layout('A wall shot at random heights', (random) => {
    const options = {
      count: 8 + Math.floor(50 * random()),
      radius: 1.5 + 10 * random(),
      heights: 1 + 5 * random(),
    };
    return ring(random, options).map((point, i) => ({ ...point, label: String(101 + i) }));
  }),
  layout('A wall that each set-up shot at its own height', (random) => sectors(random).flat()),
  layout('The same, named by set-up', (random) => named(sectors(random))),
  layout('Three shots with a wrong target height', (random) =>
    ring(random, { count: 16 }).map((point, i) => along(point, UP, i % 5 === 1 ? 0.5 : 0)),
  ),
  ...[(i: number) => i >> 3, (i: number) => i >> 4, (i: number) => i % 2].map((groupOf, k) =>
    layout(`An oval whose IDs suggest ${['quarters', 'halves', 'two rounds'][k]}`, (random) =>
      oval(random, 32, 1.004).map((point, i) => ({ ...point, label: `${groupOf(i)}.${i}` })),
    ),
  ),
  layout('A hopper swept from one side', (random) => hopperSweeps(random).flat()),
  layout('A hopper swept from one side, named by sweep', (random) => named(hopperSweeps(random))),
  layout('An oval of 5%', (random) => oval(random, 12 + Math.floor(200 * random()), 1.05)),
  layout('A ring with 30% of blunders', (random) =>
    ring(random, { count: 12 + Math.floor(100 * random()) }).map((point, i) =>
      along(
        point,
        normalize({ x: random() - 0.5, y: random() - 0.5, z: random() - 0.5 }),
        i % 10 < 3 ? 0.05 + 0.45 * random() : 0,
      ),
    ),
  ),
  layout('Six shots and four stations', (random) => [
    ...ring(random, { count: 6 }),
    ...times(4, () => at(80 * random() - 40, 80 * random() - 40, -1.5 + 0.3 * random())),
  ]),
  layout('A ring inside a square of named control', (random) =>
    named([ring(random), shotAt(random, clock(4), { radius: 30, center: at(3, 2, -1) })]),
  ),
  layout('A ring and three named stations', (random) => named([ring(random), STATIONS])),
  layout('A short arc', (random) => ring(random, { arcDeg: 25 })),
  layout('A line', (random) => times(30, (k) => at(k + 0.002 * random(), 2 * k, 0.002 * random()))),
  layout('A cloud', (random) =>
    times(5 + Math.floor(200 * random() ** 3), () => at(10 * random(), 10 * random(), 10 * random())),
  ),
  layout('Spot heights on level ground', (random) =>
    times(10 + Math.floor(200 * random()), () => at(40 * random(), 40 * random(), 0.1 * random())),
  ),
  layout('A lying pipe shot anywhere', (random) =>
    ring(random, { count: 20 + Math.floor(400 * random() ** 2), radius: 1, normal: SKEW, heights: 12 }),
  ),
  layout('Three plumb lines on a tank', (random) =>
    shotAt(
      random,
      times(30, (k) => 100 * (k % 3)),
      { heights: 10 },
    ),
  ),
  layout('Six marks, each shot three times', (random) =>
    shotAt(
      random,
      times(18, (k) => 60 * (k % 6)),
    ),
  ),
].map(({ name, shoot }) => ({ name, shoot: (seed) => ofOneObject([shoot(seed)]) }));

const STACKS: Day[] = [
  ...[4, 6, 8, 16].map((holes) =>
    layout(`Two flanges whose ${holes} holes line up`, (random) =>
      ofOneObject(
        [0, 1.5].map((run) =>
          shotAt(random, clock(holes), {
            center: along(at(0, 0, 0), SKEW, run),
            normal: SKEW,
            radius: 0.5,
            sigma: 0.0005,
          }),
        ),
      ),
    ),
  ),
  layout('Two flanges and a far station', (random) => [
    at(20, -3, 1),
    ...ofOneObject(
      [0, 1.5].map((run) =>
        shotAt(random, clock(8), {
          center: along(at(0, 0, 0), SKEW, run),
          normal: SKEW,
          radius: 0.5,
          sigma: 0.0005,
        }),
      ),
    ),
  ]),
  ...[
    { count: 3, radius: 2, arcDeg: 140, heights: 0.1 },
    { count: 5, radius: 2, arcDeg: 120, heights: 0.2 },
    { count: 8, radius: 1.2, arcDeg: 110, heights: 1.5 },
    { count: 12, radius: 6, heights: 1.5 },
  ].flatMap((options) =>
    namedOrNot(`Two sections of ${options.count} shots at mixed heights`, (random) =>
      ofOneObject(
        times(2, (k) => ring(random, { ...options, sigma: 0.0005, center: at(0.04 * k, 0, 20 * k) })),
      ),
    ),
  ),
  ...[5, 8].map((count) =>
    layout(`Three sections of ${count} shots, each 0.5 m deep over 140°`, (random) =>
      ofOneObject(
        times(3, (k) =>
          ring(random, { count, radius: 2, arcDeg: 140, heights: 0.5, center: at(0.01 * k, 0, 10 * k) }),
        ),
      ),
    ),
  ),
  ...[{ count: 3 }, { count: 8, arcDeg: 70 }, { count: 8, heights: 1 }].map((options) =>
    layout(`Three named rings of ${JSON.stringify(options)}`, (random) =>
      withIds(ofOneObject(times(3, (k) => ring(random, { ...options, center: at(0.01 * k, 0, 3 * k) })))),
    ),
  ),
  ...namedOrNot('A small ring over a large scan', (random) =>
    ofOneObject([ring(random, { count: 2000 }), ring(random, { count: 8, center: at(0, 0, 5) })]),
  ),
  ...namedOrNot('Two circles on one flange, with a bad shot', (random) =>
    ofOneObject([1, 1.15].map((radius) => ring(random, { radius, sigma: 0.0002 }))).map((point, i) => ({
      ...point,
      z: point.z + (i === 4 ? 0.3 : 0),
    })),
  ),
  ...namedOrNot('Three sections and three stations', (random) => [
    ...STATIONS,
    ...ofOneObject(times(3, (k) => ring(random, { radius: 3, center: at(0.03 * k, 0, 30 * k) }))),
  ]),
  ...namedOrNot('Six tunnel rings and three stations', (random) => [
    ...STATIONS.map((station) => ({ ...station, z: 100 })),
    ...ofOneObject(
      times(6, (k) => ring(random, { count: 8, radius: 3, normal: NORTH, center: at(0, -1.5 * k, 0) })),
    ),
  ]),
  ...namedOrNot('Two warped and tilted rings of a tank', () =>
    ofOneObject(
      [0, 12].map((z) =>
        clock(16)
          .map((deg) => deg * DEGREE)
          .map((a) =>
            at(15 * Math.cos(a), 15 * Math.sin(a), z + 0.05 * Math.cos(a) + 0.03 * Math.cos(2 * a)),
          ),
      ),
    ),
  ),
  ...namedOrNot('Two tilted rings of four shots', (random) =>
    ofOneObject(
      [0, 2].map((z) =>
        shotAt(random, clock(4), {
          radius: 1,
          sigma: 0.0005,
          center: at(0, 0, z),
          normal: normalize({ x: 0.035, y: 0, z: 1 }),
        }),
      ),
    ),
  ),
  layout('A wide tank shot up four plumb lines', (random) =>
    ofOneObject(
      times(4, (k) => shotAt(random, clock(4), { radius: 23, heights: 0.2, center: at(0, 0, 1.8 * k) })),
    ),
  ),
  ...namedOrNot('A hopper shot in rings', (random) =>
    ofOneObject(times(4, (k) => ring(random, { count: 8, radius: 0.5 + k, center: at(0, 0, 1.2 * k) }))),
  ),
  ...namedOrNot('A water tower, its bowl five times as wide as its stem', (random) =>
    ofOneObject(
      [1.8, 1.8, 9].map((radius, k) => ring(random, { count: 8, radius, center: at(0, 0, 12 * k) })),
    ),
  ),
  ...namedOrNot('A tunnel of four shots a ring', (random) =>
    ofOneObject(
      times(5 + Math.floor(100 * random()), (k) =>
        shotAt(random, [0, 90, 180, 270], {
          radius: 3,
          normal: SKEW,
          center: along(at(0, 0, 0), SKEW, 5 * k),
        }),
      ),
    ),
  ),
  ...namedOrNot('Profiles of 100 shots, 0.5 m apart', (random) =>
    ofOneObject(
      times(12, (k) =>
        ring(random, {
          count: 100,
          arcDeg: 260,
          radius: 3,
          normal: SKEW,
          center: along(at(0, 0, 0), SKEW, 0.5 * k),
        }),
      ),
    ),
  ),
];

const GROUPS: Day[] = [
  ...namedOrNot('Piles of three shots', (random) =>
    sideBySide(
      times(2 + Math.floor(30 * random()), (k) =>
        ring(random, { count: 3, radius: 0.3, center: grid(k, 1.8) }),
      ),
    ),
  ),
  ...namedOrNot('Piles of three sizes, shot at any height', (random) =>
    sideBySide(
      times(36, (k) =>
        ring(random, {
          count: 3 + (k % 4),
          radius: [0.3, 0.45, 0.75][k % 3],
          heights: 0.5,
          center: grid(k, 4.5),
        }),
      ),
    ),
  ),
  ...[
    [3, 3],
    [3, 6],
  ].map((counts) =>
    layout(`Stout piles at two levels, of ${counts.join(' and ')} shots`, (random) =>
      inTwoLevels(
        random,
        times(12, (k) => grid(k, 4)),
        counts,
      ),
    ),
  ),
  layout('Thin raked piles at two levels, named by pile', (random) =>
    inTwoLevels(
      random,
      times(12, (k) => grid(k, 4)),
      [6, 3],
      { radius: 0.15, rise: 2 },
    ).map((point, i) => ({ ...point, label: `P${point.object}-${i}` })),
  ),
  layout('Piles whose levels lie farther apart than the piles do', (random) =>
    inTwoLevels(
      random,
      times(24, (k) => grid(k, 1.3)),
      [4, 4],
      { radius: 0.22, rise: 2, rake: 0 },
    ),
  ),
  layout('A row of piles at two levels, shot at the same bearings', (random) =>
    times(3, (k) =>
      ofOneObject(
        [0, 2].map((z) =>
          shotAt(random, clock(5), { radius: 0.3, sigma: 0.0005, center: at(1.8 * k, 0, z) }),
        ),
        String(k),
      ),
    ).flat(),
  ),
  layout('One cap of four piles at two levels', (random) =>
    inTwoLevels(
      random,
      [0, 1, 6, 7].map((k) => grid(k, 3.6)),
      [5, 5],
      { radius: 0.2, rise: 1.5 },
    ),
  ),
  layout('Shots named by their cap of four piles', (random) =>
    sideBySide(
      times(3, (cap) => shotAt(random, clock(4), { radius: 2, center: grid(cap, 15) }))
        .flat()
        .map((center) => ring(random, { count: 4, radius: 0.15, center })),
    ).map((point, i) => ({ ...point, label: `C${i >> 4}-${i % 16}` })),
  ),
  layout('A few piles, each of its own size', (random) =>
    sideBySide(
      [0.2, 0.3, 0.45, 0.75].map((radius, k) =>
        ring(random, { count: 3 + (k % 3), radius, center: grid(k, 4) }),
      ),
    ),
  ),
  layout('Thin piles shot at any height', (random) =>
    sideBySide(
      times(12, (k) => ring(random, { count: 4 + (k % 3), radius: 0.15, heights: 0.6, center: grid(k, 3) })),
    ),
  ),
  layout('Caissons of three to six shots', (random) =>
    sideBySide(times(8, (k) => ring(random, { count: 3 + (k % 4), radius: 2.5, center: grid(k, 20) }))),
  ),
  layout('A wall of piles whose shots all carry the name of their pile', (random) =>
    sideBySide(
      times(8, (k) => ring(random, { count: 3 + (k % 4), radius: 0.3, center: at(0.66 * k, 0, 0) })),
    ).map((point) => ({ ...point, label: `P27-02/${point.object}` })),
  ),
  layout('Silos on a grid, shot at the same bearings', (random) =>
    sideBySide(
      times(8, (k) =>
        shotAt(
          random,
          times(8, (i) => 45 * i),
          { radius: 7, center: at(17.5 * (k >> 1), 17.5 * (k % 2), 0) },
        ),
      ),
    ),
  ),
  ...[1, 2].map((levels) =>
    layout(`Close silos at ${levels} level${levels > 1 ? 's' : ''}, shot at the same bearings`, (random) => {
      const radius = 1.2 + 7 * random();
      const pitch = radius * (2.05 + 0.5 * random());
      const [inRow, rows] = [2, 1].map((least) => least + Math.floor(3 * random()));
      const count = [8, 12, 16, 24][Math.floor(4 * random())];
      const start = random() < 0.7 ? 0 : 90 * random();
      const bearings = times(count, (i) => start + (360 * i) / count);
      return times(inRow * rows, (k) =>
        ofOneObject(
          times(levels, (level) =>
            shotAt(random, bearings, {
              radius,
              center: at(pitch * (k % inRow), pitch * Math.floor(k / inRow), 10 * level),
            }),
          ),
          String(k),
        ),
      ).flat();
    }),
  ),
  ...[1, 12].flatMap((count) =>
    namedOrNot(
      `${count} thin pile${count > 1 ? 's' : ''} raked 1 in 4, with levels over a diameter apart`,
      (random) =>
        inTwoLevels(
          random,
          times(count, (k) => grid(k, 4)),
          [3, 5],
          { radius: 0.15, rise: 1.5 + random(), rake: 0.25 },
        ),
    ),
  ),
  ...namedOrNot('Piles whose middles were shot too', (random) => [
    ...times(20, (k) => grid(k, 3)),
    ...sideBySide(times(20, (k) => ring(random, { count: 3 + (k % 4), radius: 0.3, center: grid(k, 3) }))),
  ]),
  ...namedOrNot('Piles seen over 80° to 140°', (random) =>
    sideBySide(
      times(36, (k) =>
        ring(random, { count: 3 + (k % 4), arcDeg: 80 + 60 * random(), radius: 0.3, center: grid(k, 2.5) }),
      ),
    ),
  ),
  ...namedOrNot('Six silos half a metre apart', (random) =>
    sideBySide(
      times(6, (k) =>
        ring(random, {
          count: 10,
          radius: 4,
          heights: 0.3,
          center: at(8.5 * (k % 3), 8.5 * Math.floor(k / 3), 0),
        }),
      ),
    ),
  ),
  layout('Two tanks of 12 shots among 300 spot heights', (random) => [
    ...times(300, () => at(200 * random() - 50, 200 * random() - 50, 0.2 * random() - 1.5)),
    ...sideBySide(times(2, (k) => ring(random, { radius: 7, heights: 0.3, center: at(40 * k, 0, 0) }))),
  ]),
  ...namedOrNot('Piles in a circle', (random) =>
    sideBySide(
      ring(random, { count: 30, radius: 12 }).map((center) =>
        ring(random, { count: 4, radius: 0.25, center }),
      ),
    ),
  ),
  ...namedOrNot('Piles, every fifth with a shot 80 mm off', (random) =>
    sideBySide(
      times(20, (k) =>
        ring(random, { count: 4 + (k % 3), radius: 0.3, center: grid(k, 3) }).map((point, i) =>
          along(point, SKEW, i === 0 && k % 5 === 0 ? 0.08 : 0),
        ),
      ),
    ),
  ),
  layout('A wall of named piles 150 mm apart', (random) =>
    withIds(
      sideBySide(
        times(20, (k) =>
          ring(random, { count: 3 + (k % 4), radius: 0.3, center: at(0.75 * k, 0.03 * random(), 0) }),
        ),
      ),
    ),
  ),
  ...namedOrNot('Columns of 60 shots', (random) =>
    sideBySide(times(12, (k) => ring(random, { count: 60, radius: 0.4, heights: 3, center: grid(k, 5) }))),
  ),
  ...namedOrNot('A large tank and a small one', (random) =>
    sideBySide([
      ring(random, { count: 600, radius: 25, heights: 12, sigma: 0.01 }),
      ring(random, { count: 10, radius: 2, heights: 3, center: at(30, 0, -4) }),
    ]),
  ),
  ...namedOrNot('Four tanks of six shots from one side', (random) => [
    ...STATIONS,
    ...sideBySide(
      times(4, (k) =>
        ring(random, { count: 6, radius: 4 + k, arcDeg: 130, heights: 0.3, center: grid(k, 18) }),
      ),
    ),
  ]),
  layout('A row of pipe ends in one wall', (random) =>
    sideBySide(
      times(5, (k) =>
        ring(random, {
          count: 7 + (k % 3),
          radius: 0.2 + 0.2 * random(),
          sigma: 0.001,
          normal: NORTH,
          center: at(2 * k, 0, 0),
        }),
      ),
    ),
  ),
  layout('Pipe ends of six shots and three sizes, which face any way', (random) => [
    ...sideBySide(
      [0.3, 0.45, 0.65].map((radius, k) => {
        const normal = normalize({ x: k - 1, y: 1 + random(), z: 0 });
        return ring(random, { count: 6, radius, sigma: 0.001, normal, center: at(6 * k, 0, random()) });
      }),
    ),
    ...STATIONS,
  ]),
  layout('Piles of three shots, under a diameter apart', (random) =>
    sideBySide(times(12, (k) => ring(random, { count: 3, radius: 0.3, center: grid(k, 1.1) }))),
  ),
  layout('A tower with a few strays at any height round its foot', (random) => [
    ...ofOneObject([8, 16].map((z) => ring(random, { count: 10, radius: 2, center: at(0, 0, z) }))),
    ...[at(1.4, 2.6, 0.4), at(-2.5, -0.3, 1.4), at(-0.5, -1.3, 0.6)],
  ]),
  layout('A lying tank, shot from one side in many short sweeps', (random) =>
    ofOneObject([
      times(60, (k) => {
        const rise = 1.3 * (2 * random() - 1);
        const y = -1.5 * Math.cos(rise) + 0.004 * random();
        return at(
          (8 + y) * Math.tan(1.1 * (Math.floor(k / 6) / 9 - 0.5)) + 0.004 * random(),
          y,
          1.5 * Math.sin(rise),
        );
      }),
    ]),
  ),
  ...namedOrNot('Three pipe ends that face different ways', (random) =>
    sideBySide(
      [NORTH, normalize({ x: 1, y: 0, z: 1 }), UP].map((normal, k) =>
        ring(random, { count: 8, radius: 0.2 + 0.1 * k, sigma: 0.0005, normal, center: at(2 * k, k, 0) }),
      ),
    ),
  ),
];

/** Plain simulated layouts, each of which misleads some simple way of grouping. */
export const LAYOUTS = [...WHOLES, ...STACKS, ...GROUPS];
