import { deviationFromAxis } from '../src/analysis/design-axis/deviation';
import { add } from '../src/math/vector';
import { rate } from './accuracy/figures';
import { GRID, simulateRing } from './accuracy/shots';
import { firstObject, ringSizes } from './results';
import { asText, projectFromText } from './simulate';
import { simulateCurve, simulatePipeline } from './simulate-alignment';

/** For a ring of R 3 m anywhere along a simulated alignment, of which only some stations are given. */
function offAxis(random, simulate, listing) {
  const alignment = simulate(random);
  const truth = alignment.beside(1 + (alignment.length - 2) * random(), 0.03, -0.02);
  const { horizontal, vertical, doubt } = deviationFromAxis(alignment.stations(listing), truth.point, 9);
  return {
    doubt,
    error: Math.max(Math.abs(horizontal - truth.horizontal), Math.abs(vertical - truth.vertical)),
  };
}

function leanIsCovered(random, arcDeg) {
  const rings = [0, 1, 2].map((k) =>
    simulateRing(random, {
      count: 10,
      radius: 2,
      arcDeg,
      heights: 0.1,
      center: add(GRID, { x: 0.03 * k, y: 0.04 * k, z: 10 * k }),
    }),
  );
  const { lean } = firstObject(projectFromText(asText(rings.flat())));
  return !!lean && Math.abs(lean.shift - 0.1) <= lean.shift95;
}

function chimneyIsSplit(random, count) {
  const rings = [0, 1, 2].map((k) =>
    simulateRing(random, {
      count,
      radius: 2,
      arcDeg: 140,
      heights: 0.5,
      center: add(GRID, { x: 0.01 * k, y: 0, z: 10 * k }),
    }),
  );
  return ringSizes(projectFromText(asText(rings.flat()))).length === 3;
}

export const STRUCTURE_FIGURES = [
  rate(
    'Wall shot at random heights split into rings',
    0,
    0,
    (random) => {
      const points = simulateRing(random, {
        count: 8 + Math.floor(50 * random()),
        radius: 1.5 + 10 * random(),
        heights: 1 + 5 * random(),
      });
      return ringSizes(projectFromText(asText(points, (i) => 101 + i))).length > 1;
    },
    0.2,
  ),
  ...[5, 8].map((count) =>
    rate(
      `Chimney split into its 3 unnamed sections, each 0.5 m deep over 140°, n = ${count}`,
      99,
      100,
      (random) => chimneyIsSplit(random, count),
      0.2,
    ),
  ),
  rate('95% interval covers the lean, shot all round', 93.5, 98, (random) => leanIsCovered(random, 360), 0.6),
  // From one side the interval allows for an unseen oval, which these sections do not have.
  rate(
    '95% interval covers the lean, shot over 200°',
    93.5,
    100,
    (random) => leanIsCovered(random, 200),
    0.2,
  ),
  ...[
    ['curve with spirals, every 10 m', (random) => simulateCurve(random, true), { every: 10 }],
    ['curve, every 20 m and tangent points', simulateCurve, { every: 20, atJoints: true }],
    ['pipeline, corners only', simulatePipeline, { atJoints: true }],
    ['pipeline, every 10 m and corners', simulatePipeline, { every: 10, atJoints: true }],
  ].map(([name, ...axis]) =>
    rate(`Deviations within 2 mm: ${name}`, 99, 100, (random) => offAxis(random, ...axis).error < 0.002, 0.5),
  ),
  rate(
    'Deviations within 5 mm, or doubted: curve, every 20 m',
    99,
    100,
    (random) => {
      const { error, doubt } = offAxis(random, simulateCurve, { every: 20 });
      return error < 0.005 || doubt > 0.003;
    },
    0.5,
  ),
];
