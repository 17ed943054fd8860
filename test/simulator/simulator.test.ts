import { times } from './fieldwork';
import { measure } from './instrument';
import { Random } from './random';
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
const labelsOf = (shots: SimulatedShot[]): string[] => shots.map(({ label }) => label);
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
