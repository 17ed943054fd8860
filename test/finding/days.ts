import { seededRandom } from '../../src/math/random';
import { chimneyWithControl, flangePair, pileField, tankFarm, tunnel } from '../simulator/sites';
import { WAYS, type Job } from '../simulator/ways';
import { knownFrom, movedTo, shuffled, unnamed, type Known } from './find';
import { computedTanks, realChimney, realPrismTunnel, realTanks, realTunnel } from './real-files';

/** A kind of file, of which each seed gives another. */
export interface Day {
  name: string;
  shoot: (seed: number) => Known[];
}

const day = (name: string, shoot: Day['shoot']): Day => ({ name, shoot });

function knownJob(name: string, { shots, truth }: Job): Known[] {
  const ends = name.includes('at two levels') ? [shots[0].z, shots[shots.length - 1].z] : [0];
  const heights = truth.of === 'tower' ? truth.sections.map(({ center }) => center.z) : ends;
  return shots.map((shot) => {
    const offs = heights.map((z) => Math.abs(z - shot.z));
    return { ...shot, object: 'job', ring: offs.indexOf(Math.min(...offs)) };
  });
}

/** The same bore again, `apart` to one side. */
function withTwin(points: Known[], apart: number): Known[] {
  const [first, last] = [points[1], points[points.length - 1]];
  const share = apart / Math.hypot(last.x - first.x, last.y - first.y);
  const [dx, dy] = [share * (last.y - first.y), -share * (last.x - first.x)];
  const twin = points.map((point) => ({
    ...point,
    x: point.x + dx,
    y: point.y + dy,
    object: point.object && 'twin',
  }));
  return unnamed([...points, ...twin]);
}

/** Drops runs of rings, and leaves at least the first and the last run. */
function withGaps(points: Known[], seed: number): Known[] {
  const rings = [...new Set(points.map(({ ring }) => ring))];
  const random = seededRandom(seed);
  const isKept = Array.from({ length: 8 }, (_, run) => run % 7 === 0 || random() < 0.5);
  return points.filter(({ ring }) => isKept[Math.floor((8 * rings.indexOf(ring)) / rings.length)]);
}

/** These are shot in rings, yet know only their cylinder, so they have tests of their own. */
const IN_UNKNOWN_RINGS = /^Up and down the stations|^Pipe in a trench/;
export const CYLINDERS_IN_RINGS = WAYS.filter(({ name }) => IN_UNKNOWN_RINGS.test(name));

export const SINGLE_OBJECTS: Day[] = WAYS.filter((way) => !CYLINDERS_IN_RINGS.includes(way)).map(
  ({ name, shoot }) => day(name, (seed) => knownJob(name, shoot(seed))),
);

export const SIMULATED_DAYS: Day[] = [
  day('2 to 8 tanks', (seed) => knownFrom(tankFarm(seed, 2 + (seed % 7)))),
  day('200 piles', (seed) => knownFrom(pileField(seed, 211))),
  day('2 to 12 piles', (seed) => knownFrom(pileField(seed, 2 + (seed % 11)))),
  day('40 named piles', (seed) =>
    knownFrom(pileField(seed, 42)).map((point, i) => ({
      ...point,
      label: point.object ? `P${point.object}-${i}` : `ST${i}`,
    })),
  ),
  day('Chimney with its control', (seed) => knownFrom(chimneyWithControl(seed))),
  day('Two chimneys 15 m apart', (seed) =>
    unnamed([0, 1].flatMap((k) => movedTo(knownFrom(chimneyWithControl(2 * seed + k), `${k}.`), 15 * k, 0))),
  ),
  day('Pair of flanges', (seed) =>
    knownFrom(flangePair(seed)).map((point) => ({ ...point, object: 'pair', ring: Number(point.object) })),
  ),
  day('Straight tunnel of 3 to 60 rings', (seed) => knownFrom(tunnel(seed, { rings: 3 + (seed % 58) }))),
  day('Tunnel inclined at 50°', (seed) => knownFrom(tunnel(seed, { rings: 40, inclineDeg: 50 }))),
  day('Shaft inclined at 60° to 90°', (seed) =>
    knownFrom(tunnel(seed, { rings: 50, inclineDeg: 60 + (seed % 31) })),
  ),
  day('Tunnel on a curve of 30 to 100 m', (seed) =>
    knownFrom(tunnel(seed, { rings: 80, curveRadius: 30 + (seed % 71) })),
  ),
  day('Curved tunnel with gaps', (seed) =>
    withGaps(knownFrom(tunnel(seed, { rings: 100, curveRadius: 250 })), seed),
  ),
  day('Twin tunnels', (seed) => withTwin(knownFrom(tunnel(seed, { rings: 60, curveRadius: 400 })), 12)),
  day('A tank, a chimney and 30 piles', (seed) =>
    unnamed([
      ...movedTo(knownFrom(tankFarm(seed, 1), 'tank'), 0, 0),
      ...movedTo(knownFrom(chimneyWithControl(seed), 'chimney'), 30, 0),
      ...movedTo(knownFrom(pileField(seed, 32), 'pile'), 0, 50),
    ]),
  ),
];

const SEVERAL = ['two', 'three', 'six'];
const SINGLE = ['one-a', 'one-b', 'one-c', 'one-d'];

export const ALTERED_REAL_DAYS: Day[] = [
  day('Tanks, nine shots in ten', (seed) =>
    shuffled(realTanks([...SINGLE, ...SEVERAL][seed % 7]), seed).filter((_, i) => i % 10 > 0),
  ),
  day('Tanks, one shot in ten', (seed) =>
    shuffled(realTanks([...SINGLE, ...SEVERAL][seed % 7]), seed).filter((_, i) => i % 10 === 0),
  ),
  day('Tanks, a dozen shots each and a dozen strays', (seed) => {
    const counts = new Map<string | undefined, number>();
    return shuffled(realTanks(SEVERAL[seed % 3]), seed).filter(({ object }) => {
      const count = (counts.get(object) ?? 0) + 1;
      counts.set(object, count);
      return count <= 12;
    });
  }),
  day('Two tanks moved to 1 m apart', (seed) => {
    const files = shuffled(SINGLE, seed).slice(0, 2);
    const apart = files.reduce((sum, file) => sum + computedTanks(file)[0].radius, 1);
    return unnamed(
      files.flatMap((file, k) =>
        movedTo(realTanks(file), k * apart * Math.cos(seed), k * apart * Math.sin(seed)),
      ),
    );
  }),
  day('The chimney 3 m from a tank, and simulated piles', (seed) => {
    const file = SINGLE[seed % 4];
    const apart = computedTanks(file)[0].radius + 5.5;
    return unnamed([
      ...movedTo(realTanks(file), 0, 0),
      ...movedTo(realChimney(), apart * Math.cos(seed), apart * Math.sin(seed)),
      ...movedTo(knownFrom(pileField(seed, 21), 'pile'), 0, -50),
    ]);
  }),
  day('Tunnels with gaps, shuffled and unnamed', (seed) =>
    unnamed(shuffled(withGaps(seed % 2 ? realTunnel() : realPrismTunnel(), seed), seed)),
  ),
  day('Twin tunnels', (seed) => withTwin(seed % 2 ? realTunnel() : realPrismTunnel(), 10 + (seed % 100) / 5)),
];
