import { book, ringOnWall } from './booking';
import { clampedSweep, tripodOff, usualCount } from './fieldwork';
import { rounded, type Setup } from './instrument';
import { way, type Job, type Way } from './job';
import type { Random } from './random';
import { gridPlace, leaning, plumbWall, sectionAtHeight, shellAbout, type Shell } from './shell';
import { DEGREE, centroid, type Vec } from './vec';

const farTripod = (random: Random, wall: Shell): Setup =>
  tripodOff(wall.origin, random.angle(), random.between(30, 80));

const sweep = (random: Random, setup: Setup, wall: Shell, height: number): Vec[] =>
  clampedSweep(random, setup, wall, {
    height,
    arc: random.between(110, 150) * DEGREE,
    count: usualCount(random),
  });

function oneSweep(random: Random, taper: number): Job {
  const height = random.between(3, 30);
  const wall = plumbWall(random, random.between(2.5, 5) + taper * height, { flare: -taper });
  return book(sweep(random, farTripod(random, wall), wall, height), ringOnWall(wall));
}

/** Three sweeps from one station. The radius changes by `step` above the first or the second. */
function towerSweeps(random: Random, step: number): Job {
  const heights = [random.between(3, 8), random.between(15, 22), random.between(30, 40)];
  const taper = random.chance(0.5) ? random.between(0.01, 0.025) : 0;
  const axis = leaning(random, random.between(0, 0.006));
  const tower = shellAbout(gridPlace(random), axis, random.between(2.5, 5) + taper * heights[1], {
    flare: -taper,
  });
  const setup = farTripod(random, tower);
  const firstStepped = random.whole(1, 2);
  const rings = heights.map((height, level) => {
    const wall = level < firstStepped ? tower : { ...tower, radius: tower.radius + step };
    const points = sweep(random, setup, wall, height).map((point) => rounded(point));
    return { points, section: sectionAtHeight(wall, centroid(points).z) };
  });
  const bySection = rings.flatMap(({ points }, level) =>
    points.map((point, index) => ({ label: `${level + 1}.${index + 1}`, ...point })),
  );
  return {
    shots: bySection,
    truth: {
      of: 'tower',
      sections: rings.map(({ section }) => section),
      centerAt: (z) => sectionAtHeight(tower, z).center,
    },
    strays: [],
  };
}

/** Odd seeds get running numbers, which say nothing of the sections. */
function halfRenumbered(bySection: Way): Way {
  const shoot = (seed: number): Job => {
    const job = bySection.shoot(seed);
    if (seed % 2 === 0) return job;
    return { ...job, shots: job.shots.map((shot, index) => ({ ...shot, label: `${index + 1}` })) };
  };
  return { ...bySection, shoot };
}

const TOWER_WAYS: Way[] = [
  way(
    { name: 'Three clamped sweeps up a tower', clean: true, prototype: { asksPercent: 0, median95mm: 40 } },
    (random) => towerSweeps(random, 0),
  ),
  way(
    {
      name: 'Three clamped sweeps up a stepped tower',
      clean: true,
      prototype: { asksPercent: 0, median95mm: 160 },
    },
    (random) => towerSweeps(random, random.between(-1, 2)),
  ),
];

export const SWEEP_WAYS: Way[] = [
  way(
    { name: 'Clamped sweep over a plumb wall', clean: true, prototype: { asksPercent: 12, median95mm: 35 } },
    (random) => oneSweep(random, 0),
  ),
  way(
    {
      name: 'Clamped sweep over a wall tapering 1 to 2.5%',
      clean: true,
      prototype: { asksPercent: 10, median95mm: 30 },
    },
    (random) => oneSweep(random, random.between(0.01, 0.025)),
  ),
  ...TOWER_WAYS.map(halfRenumbered),
];
