import { times } from './fieldwork';
import { measure } from './instrument';
import { Random } from './random';
import { labelsOf } from './site-book';
import { chimneyWithControl, flangePair, pileField, tankFarm, tunnel, type Site } from './sites';
import { DEGREE, centroid, distance, dot, minus, moved, planDistance, pointing } from './vec';
import { WAYS, type Job, type SimulatedShot, type Truth, type Vec, type Way } from './ways';

const SEEDS = times(40, (index) => index + 1);
/** Over five standard deviations of ordinary noise. */
const NOISE = 0.009;
const STEEPEST_TAPER = 0.025;

/** Beyond noise, how far a sound shot may be off: in metres, a metre of radius and a metre along the axis. */
const ALLOWANCES: [RegExp, { fixed?: number; ofRadius?: number; ofLength?: number }][] = [
  [/taper|tower/i, { ofLength: STEEPEST_TAPER }],
  [/spiral stair/, { ofLength: 0.01 }],
  [/GNSS/, { fixed: 0.04 }],
  [/oval/i, { ofRadius: 0.003 }],
  [/squatting|lobed/, { ofRadius: 0.005 }],
  [/Culvert/, { ofRadius: 0.02 }],
  [/sprayed concrete/, { fixed: 0.06 }],
  [/Two set-ups/, { fixed: 0.015 }],
];

function offRound(point: Vec, center: Vec, axis: Vec, radius: number, flare = 0) {
  const along = dot(minus(point, center), axis);
  return { off: distance(point, moved(center, axis, along)) - radius - flare * along, along, radius };
}

function offTruth(truth: Truth, shot: Vec): { off: number; along: number; radius: number } {
  switch (truth.of) {
    case 'ring':
      return offRound(shot, truth.center, truth.normal, truth.radius);
    case 'cylinder':
      return offRound(shot, truth.point, truth.axis, truth.radius);
    case 'cone':
      return offRound(shot, truth.point, truth.axis, truth.radius, Math.tan(truth.halfAngleDeg * DEGREE));
    case 'sphere':
      return { off: distance(shot, truth.center) - truth.radius, along: 0, radius: truth.radius };
    case 'tower': {
      const { center, radius } = truth.sections.reduce((best, section) =>
        Math.abs(section.center.z - shot.z) < Math.abs(best.center.z - shot.z) ? section : best,
      );
      return { off: planDistance(shot, truth.centerAt(shot.z)) - radius, along: shot.z - center.z, radius };
    }
  }
}

function liesOnTruth({ name }: Way, truth: Truth, shot: Vec): boolean {
  const { fixed = 0, ofRadius = 0, ofLength = 0 } = ALLOWANCES.find(([names]) => names.test(name))?.[1] ?? {};
  const { off, along, radius } = offTruth(truth, shot);
  return Math.abs(off) < NOISE + fixed + ofRadius * radius + ofLength * Math.abs(along);
}

const soundShots = ({ shots, strays }: Job): SimulatedShot[] =>
  shots.filter(({ label }) => !strays.includes(label));
const rms = (values: number[]): number =>
  Math.sqrt(values.reduce((sum, value) => sum + value ** 2, 0) / values.length);

test.each([5, 30, 80])('the simulated total station has about 1.5 mm a coordinate at %d m', (range) => {
  const random = new Random('noise', range);
  const at = { x: 0, y: 0, z: 0 };
  const target = moved(at, pointing(1, 0.2), range);
  const errors = times(2000, () => distance(measure(random, { at }, target), target));
  expect(Math.abs(rms(errors) / Math.sqrt(3) - 0.0015)).toBeLessThan(0.0003);
});

describe.each(WAYS)('simulated: $name', (way) => {
  const jobs = SEEDS.map(way.shoot);

  test('the seed decides the job', () => {
    expect(JSON.stringify(way.shoot(SEEDS[0]))).toBe(JSON.stringify(jobs[0]));
    expect(jobs[1].shots).not.toEqual(jobs[0].shots);
  });

  test('has at least six sound shots, and no label twice', () => {
    for (const job of jobs) {
      expect(soundShots(job).length).toBeGreaterThanOrEqual(6);
      expect(new Set(labelsOf(job.shots)).size).toBe(job.shots.length);
    }
  });

  test('the strays, and no other shots, lie off the truth', () => {
    for (const { shots, truth, strays } of jobs) {
      expect(labelsOf(shots.filter((shot) => !liesOnTruth(way, truth, shot)))).toEqual(strays);
      if (way.clean) expect(strays).toEqual([]);
    }
  });

  test('the truth is stated abreast of the sound shots', () => {
    for (const job of jobs) {
      const { truth } = job;
      if (truth.of === 'tower') continue;
      const { along, radius } = offTruth(truth, centroid(soundShots(job)));
      expect(Math.abs(along)).toBeLessThan(truth.of === 'ring' && !truth.onWall ? 0.04 * radius : 1e-6);
    }
  });
});

const SITES: { name: string; survey: (seed: number) => Site; within: number }[] = [
  { name: 'tank farm', survey: (seed) => tankFarm(seed, 1 + (seed % 6)), within: 0.11 },
  { name: 'pile field', survey: (seed) => pileField(seed, 60), within: 0.011 },
  { name: 'straight tunnel', survey: (seed) => tunnel(seed, { rings: 30 }), within: 0.025 },
  {
    name: 'climbing, curved tunnel',
    survey: (seed) => tunnel(seed, { rings: 60, inclineDeg: 30, curveRadius: 80 }),
    within: 0.025,
  },
  { name: 'flange pair', survey: flangePair, within: 0.0003 },
  { name: 'chimney with control', survey: chimneyWithControl, within: 0.02 },
];

describe.each(SITES)('simulated site: $name', ({ survey, within }) => {
  const sites = SEEDS.slice(0, 12).map(survey);

  test('the seed decides the day', () => {
    expect(survey(SEEDS[0])).toEqual(sites[0]);
    expect(sites[1].shots).not.toEqual(sites[0].shots);
  });

  test('every shot has its own label, and is in one ring or among a few strays', () => {
    for (const { shots, objects, strays } of sites) {
      const accounted = [...objects.flatMap(({ rings }) => rings.flat()), ...strays];
      expect(accounted.sort()).toEqual([...new Set(labelsOf(shots))].sort());
      expect(strays.length).toBeLessThan(0.25 * shots.length);
    }
  });

  test("each ring's shots lie on its section", () => {
    for (const { shots, objects } of sites) {
      for (const { rings, sections } of objects) {
        sections.forEach(({ center, axis, radius }, index) => {
          const ring = new Set(rings[index]);
          const offs = shots
            .filter(({ label }) => ring.has(label))
            .map((shot) => Math.abs(offRound(shot, center, axis, radius).off));
          expect(offs.length).toBeGreaterThanOrEqual(3);
          expect(Math.max(...offs)).toBeLessThan(within);
        });
      }
    }
  });
});

test('simulated piles are within 100 mm of the schedule at cut-off level, and a few are not surveyed', () => {
  for (const seed of SEEDS) {
    const { schedule, objects } = pileField(seed, 60);
    const found = schedule.filter((place) =>
      objects.some(
        ({ center, sections: [{ axis }] }) =>
          distance(moved(center, axis, (place.z - center.z) / axis.z), place) <= 0.1,
      ),
    );
    expect(found).toHaveLength(objects.length);
    expect([57, 58, 59]).toContain(objects.length);
  }
});

test('a simulated tunnel climbs and turns as asked', () => {
  const { sections } = tunnel(1, { rings: 60, inclineDeg: 30, curveRadius: 80 }).objects[0];
  const pivots = sections.map(({ center, axis }) => moved(center, pointing(Math.atan2(axis.x, -axis.y)), 80));
  for (const pivot of pivots) expect(planDistance(pivot, pivots[0])).toBeLessThan(0.1);
  const [first, second] = sections.map(({ center }) => center);
  expect((second.z - first.z) / distance(first, second)).toBeCloseTo(0.5, 1);
});
