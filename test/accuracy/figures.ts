import { pointOnCircle } from '../../src/math/circle';
import { seededRandom } from '../../src/math/random';
import { tiltOf } from '../../src/math/tilt';
import { add, along, DEGREE, distance, dot, length, normalize, subtract } from '../../src/math/vector';
import { tunnelRings } from './published';
import {
  addBlunders,
  anyDirection,
  fitPoints,
  GRID,
  namedBy,
  noise,
  simulateCylinder,
  simulateRing,
} from './shots';

const suspectsIn = (points, options = {}) => namedBy(fitPoints(points, options));
const fitCylinder = (points, options = {}) => fitPoints(points, options, { shape: 'cylinder' });
const allFound = (points, moved, options = {}) => {
  const found = suspectsIn(points, options);
  return moved.every((index) => found.includes(index));
};
const tilted = (degrees) => ({ x: Math.sin(degrees * DEGREE), y: 0, z: Math.cos(degrees * DEGREE) });

/** `trial` is one simulated survey; the figure is the percentage of trials for which it holds. */
export const rate = (name, least, most, trial, weight = 1) => ({ name, least, most, trial, weight });

function cylinderReachesMinimum(random) {
  const normal = anyDirection(random);
  const points = simulateCylinder(random, {
    normal,
    length: 0.3 * 100 ** random(),
    arcDeg: 120 + 240 * random(),
  });
  const offTruth = points
    .map((point) => subtract(point, GRID))
    .map((reach) => length(along(reach, normal, -dot(reach, normal))) - 1);
  const { fit } = fitCylinder(points, { method: 'geometric' });
  // The least-squares minimum fits at least as well as the cylinder that the points came from.
  return !!fit && fit.rmse <= Math.sqrt(offTruth.reduce((sum, off) => sum + off * off, 0) / points.length);
}

/** Whether exactly the spoilt points are named, on a simulated shell of R 1 m with 1 mm of noise. */
const cylinderNames =
  (count, spoil = () => []) =>
  (random) => {
    const normal = anyDirection(random);
    const points = simulateCylinder(random, {
      count,
      normal,
      length: 0.3 * 100 ** random(),
      arcDeg: 120 + 240 * random(),
    });
    const outward = (point) =>
      normalize(along(subtract(point, GRID), normal, -dot(subtract(point, GRID), normal)));
    const spoilt = spoil(random, points, outward);
    return String(namedBy(fitCylinder(points))) === String(spoilt);
  };

const withFarStation = (random, points) => [
  points.push(along(GRID, anyDirection(random), 30 + 170 * random())) - 1,
];
const withTenthOff = (random, points, outward) =>
  points.flatMap((point, i) => {
    if (i % 10 !== 3) return [];
    points[i] = along(point, outward(point), 0.05 + 0.45 * random());
    return i;
  });

/** Each spot in two faces, which share its roughness and differ by 0.5 mm of noise. */
const shotTwice = (random, points) => points.flatMap((point) => [point, add(point, noise(random, 0.0005))]);

export const SIMULATED_FIGURES = [
  ...[5, 6, 8, 12, 24, 100].map((count) =>
    rate(
      `Clean ring with a suspect, n = ${count}`,
      0,
      2,
      (random) => fitPoints(simulateRing(random, { count })).fit.verdict !== 'good',
      2,
    ),
  ),
  ...[8, 12, 100].map((count) =>
    rate(
      `One 25σ blunder found, n = ${count}`,
      99,
      100,
      (random) => {
        const points = simulateRing(random, { count });
        return allFound(points, addBlunders(random, points, 1, 0.05, 0.05));
      },
      2,
    ),
  ),
  rate('One 25σ blunder found, n = 6, accuracy given', 99, 100, (random) => {
    const points = simulateRing(random, { count: 6 });
    return allFound(points, addBlunders(random, points, 1, 0.05, 0.05), { accuracy: 0.002 });
  }),
  ...[12, 20, 100, 500].map((count) =>
    rate(
      `30% blunders of 50 to 500 mm all found, n = ${count}`,
      99,
      100,
      (random) => {
        const points = simulateRing(random, { count });
        return allFound(points, addBlunders(random, points, Math.floor(0.3 * count), 0.05, 0.5));
      },
      count > 100 ? 0.2 : 1,
    ),
  ),
  ...[5, 6, 12].map((count) =>
    rate(`Station 30 to 200 m away found, n = ${count}`, 99, 100, (random) => {
      const away = normalize({ ...anyDirection(random), z: 0.02 });
      return allFound(
        [...simulateRing(random, { count: count - 1 }), along(GRID, away, 30 + 170 * random())],
        [count - 1],
      );
    }),
  ),
  ...[
    [4, 360],
    [6, 45],
    [12, 90],
    [12, 360],
    [100, 45],
  ].flatMap(([count, arcDeg]) =>
    Object.entries({
      radius: (fit) => Math.abs(fit.radius - 5) <= fit.intervals.radius,
      centre: (fit) => Math.abs(fit.center.x - GRID.x) <= fit.intervals.center.x,
      tilt: (fit) => Math.abs(tiltOf(fit.normal).slopeDeg - 30) <= fit.intervals.tiltDeg,
    }).map(([what, covers]) => {
      // A short arc cannot show that it is no sweep over a wall, nor that it is no part of an oval.
      const context = { liesOn: arcDeg < 360 ? 'ring' : null };
      const allowsForOval = arcDeg < 360 && what !== 'tilt';
      return rate(
        `95% interval covers the ${what}, n = ${count}, ${arcDeg}°`,
        93.5,
        allowsForOval ? 100 : 96.5,
        (random) =>
          covers(fitPoints(simulateRing(random, { count, arcDeg, normal: tilted(30) }), {}, context).fit),
        allowsForOval ? 0.5 : 3,
      );
    }),
  ),
  ...[6, 100].map((count) =>
    rate(
      `Tilted arc of 45° taken for a wall without a question, n = ${count}`,
      0,
      2,
      (random) => {
        const { fit } = fitPoints(simulateRing(random, { count, arcDeg: 45, normal: tilted(30) }));
        return fit.plane === 'level' && !fit.alternative;
      },
      0.3,
    ),
  ),
  rate(
    '6 spots shot twice: 95% interval covers the radius',
    93.5,
    98,
    (random) => {
      const { fit } = fitPoints(shotTwice(random, simulateRing(random, { count: 6 })));
      return Math.abs(fit.radius - 5) <= fit.intervals.radius;
    },
    2,
  ),
  rate(
    '6 spots shot twice: clean ring with a suspect',
    0,
    2,
    (random) => suspectsIn(shotTwice(random, simulateRing(random, { count: 6 }))).length > 0,
    2,
  ),
  rate('6 spots shot twice: one 25σ blunder found', 99, 100, (random) => {
    const points = shotTwice(random, simulateRing(random, { count: 6 }));
    return allFound(points, addBlunders(random, points, 1, 0.05, 0.05));
  }),
  ...[90, 0, 37].map((bearing) =>
    rate(`P1 of an upright ring of 12 points repeats within 6 mm, facing ${bearing}°`, 95, 100, (random) => {
      const normal = { x: Math.sin(bearing * DEGREE), y: Math.cos(bearing * DEGREE), z: 0 };
      const first = () => {
        const { fit } = fitPoints(simulateRing(random, { radius: 3, normal }));
        return along(pointOnCircle(fit, 0), fit.normal, 1.5);
      };
      return distance(first(), first()) <= 0.006;
    }),
  ),
  rate(
    'Wall shots, R 1.5 m, heights over 5 m, n = 8: radius within 3 mm',
    95,
    100,
    (random) =>
      Math.abs(fitPoints(simulateRing(random, { count: 8, radius: 1.5, heights: 5 })).fit?.radius - 1.5) <=
      0.003,
  ),
  rate(
    'Tank wall, R 10 m, heights over 2 m, n = 12: fitted level',
    99,
    100,
    (random) => fitPoints(simulateRing(random, { radius: 10, heights: 2 })).fit.plane === 'level',
  ),
  rate('A 0.2 m blunder among 10 wall shots found', 98, 100, (random) => {
    const points = simulateRing(random, { count: 10, radius: 1.5, heights: 5 });
    points[3] = along(points[3], normalize({ ...subtract(points[3], GRID), z: 0 }), 0.2);
    return allFound(points, [3]);
  }),
  rate(
    'Wall shots, heights over 1.5 m, n = 4: called good with the radius over 10 mm off',
    0,
    3,
    (random) => {
      const { fit } = fitPoints(simulateRing(random, { count: 4, heights: 1.5 }));
      return fit.verdict === 'good' && Math.abs(fit.radius - 5) > 0.01;
    },
  ),
  rate('Flat ring of four points, tilted up to 20°, taken for a wall', 0, 0.2, (random) => {
    const points = simulateRing(random, { count: 4, normal: tilted(20 * random()) });
    return fitPoints(points).fit.plane === 'level';
  }),
  rate('Tank wall, R 15 m, 8 places at two heights 0.2 m apart: a suspect', 0, 3, (random) => {
    const row = simulateRing(random, { count: 8, radius: 15, sigma: 0 });
    const points = row.flatMap((point) =>
      [0, 0.2].map((z) => add({ ...point, z: point.z + z }, noise(random, 0.002))),
    );
    return suspectsIn(points).length > 0;
  }),
  rate('6 spots shot twice, two shots 50 to 80 mm off: called good', 0, 5, (random) => {
    const points = shotTwice(random, simulateRing(random, { count: 6 }));
    addBlunders(random, points, 2, 0.05, 0.08);
    return fitPoints(points).fit.verdict === 'good';
  }),
  rate(
    'Flat ring at any tilt taken for a wall',
    0,
    0.2,
    (random) =>
      fitPoints(simulateRing(random, { count: 8, normal: anyDirection(random) })).fit.plane === 'level',
  ),
  ...[3, 4, 5, 8, 30].map((count) =>
    rate(`Noisy 10 m line refused, n = ${count}`, 99, 100, (random) => {
      const direction = anyDirection(random);
      return (
        fitPoints(
          Array.from({ length: count }, (_, k) =>
            add(along(GRID, direction, (10 * k) / (count - 1)), noise(random, 0.002)),
          ),
        ).failure === 'collinear'
      );
    }),
  ),
  rate(
    'Two spots 5 m apart refused, n = 4 to 12',
    99,
    100,
    (random) =>
      fitPoints(
        Array.from({ length: 4 + Math.floor(9 * random()) }, (_, k) =>
          add(add(GRID, { x: 3 * (k % 2), y: 4 * (k % 2), z: 0 }), noise(random, 0.002)),
        ),
      ).failure === 'collinear',
  ),
  rate('Cylinder reaches the true minimum', 99, 100, cylinderReachesMinimum, 0.4),
  ...[12, 20, 200].flatMap((n) => [
    rate(`Clean cylinder with no suspect, n = ${n}`, 97, 100, cylinderNames(n), 0.2),
    rate(
      `Cylinder: a station 30 to 200 m away alone named, n = ${n}`,
      95,
      100,
      cylinderNames(n, withFarStation),
      0.1,
    ),
    rate(
      `Cylinder: 10% blunders of 50 to 500 mm alone named, n = ${n}`,
      95,
      100,
      cylinderNames(n, withTenthOff),
      0.1,
    ),
  ]),
];

export function percentage({ name, trial, weight }, trials) {
  const random = seededRandom(
    [...name].reduce((seed, letter) => Math.imul(seed, 31) + letter.codePointAt(0), 7),
  );
  const count = Math.round(trials * weight);
  let held = 0;
  for (let k = 0; k < count; k++) if (trial(random)) held++;
  return (100 * held) / count;
}

export function realRingFigures() {
  const rings = tunnelRings();
  const random = seededRandom(1);
  const share = (flags) => (100 * flags.filter(Boolean).length) / flags.length;
  const withBlunder = ({ points, center }, index) =>
    points.with(
      index,
      along(points[index], normalize(subtract(points[index], center)), random() < 0.5 ? 0.2 : -0.2),
    );
  return {
    falseAlarms: share(rings.map(({ points }) => fitPoints(points).fit.verdict !== 'good')),
    blundersFound: share(
      rings.flatMap((ring) => ring.points.map((_, index) => allFound(withBlunder(ring, index), [index]))),
    ),
  };
}
