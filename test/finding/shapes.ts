import { planeBasis, pointOnCircle } from '../../src/math/circle';
import { gaussian } from '../../src/math/random';
import { add, along, DEGREE, UP, type Vec } from '../../src/math/vector';
import type { Known } from './find';

export const at = (x: number, y: number, z: number): Vec => ({ x: 500000 + x, y: 6000000 + y, z: 100 + z });
export const times = <Item>(count: number, make: (k: number) => Item): Item[] =>
  Array.from({ length: count }, (_, k) => make(k));

export const STATIONS = [at(40, 5, -1), at(-25, 30, -1.5), at(-5, -45, -0.6)];

export function shotAt(
  random: () => number,
  anglesDeg: number[],
  { radius = 5, sigma = 0.002, center = at(0, 0, 0), normal = UP, heights = 0 } = {},
): Vec[] {
  return anglesDeg.map((angle) => {
    const [x, y, z] = times(3, () => sigma * gaussian(random));
    const onCircle = pointOnCircle({ ...planeBasis(normal), center, radius }, angle);
    return add(along(onCircle, normal, heights * (random() - 0.5)), { x, y, z });
  });
}

/** Simulated shots, evenly spaced round a ring or an arc but for a little jitter. */
export function ring(
  random: () => number,
  {
    count = 12,
    arcDeg = 360,
    ...circle
  }: Parameters<typeof shotAt>[2] & { count?: number; arcDeg?: number } = {},
): Vec[] {
  const pitch = arcDeg / (arcDeg === 360 ? count : count - 1);
  const start = 360 * random();
  return shotAt(
    random,
    times(count, (k) => start + pitch * (k + 0.2 * (random() - 0.5))),
    circle,
  );
}

/** A hopper, swept with a clamped telescope from 20 m south of it. */
export const hopperSweeps = (random: () => number, { sweeps = 4, count = 14, slopeDeg = 30 } = {}): Vec[][] =>
  times(sweeps, (sweep) =>
    times(count, (k) => {
      const angle = (k / (count - 1) - 0.5) * 130 * DEGREE;
      let [x, y, z] = [0, 0, 0];
      for (let round = 0; round < 8; round++) {
        const radius = 0.5 + z * Math.tan(slopeDeg * DEGREE);
        [x, y] = [radius * Math.sin(angle), -radius * Math.cos(angle)];
        z = (0.1 + 0.04 * sweep) * Math.hypot(x, y + 20);
      }
      return shotAt(random, [0], { radius: 0, center: at(x, y, z) })[0];
    }),
  );

export const named = (groups: Vec[][]): Known[] =>
  groups.flatMap((points, group) => points.map((point, i) => ({ ...point, label: `${group + 1}.${i + 1}` })));

export const under = (field: 'code' | 'ringColumn', groups: Record<string, Vec[]>): Known[] =>
  Object.entries(groups).flatMap(([name, points]) => points.map((point) => ({ ...point, [field]: name })));

export const ofOneObject = (rings: Vec[][], object = 'one'): Known[] =>
  rings.flatMap((points, k) => points.map((point) => ({ ...point, object, ring: k })));

export const sideBySide = (objects: Vec[][]): Known[] =>
  objects.flatMap((points, k) => ofOneObject([points], String(k)));
