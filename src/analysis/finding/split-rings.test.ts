import { asText, GRID, noise, projectFromText, simulateRing } from '../../../test/simulate';
import { planeBasis } from '../../fitting/basis';
import { pointOnCircle } from '../../math/circle';
import { seededRandom } from '../../math/random';
import { add, along, dot, NORTH, normalize, UP } from '../../math/vector';
import { evaluate } from '../evaluate';
import { leanOf, soundRings } from '../lean';

let random;
beforeEach(() => {
  random = seededRandom(1);
});

const at = (x, y, z) => add(GRID, { x, y, z });
const sizes = (project) => evaluate(project).rings.map(({ points }) => points.length);
const unnamed = (groups) => projectFromText(asText(groups.flat(), () => 'P'));
const named = (groups) =>
  projectFromText(groups.map((points, ring) => asText(points, (i) => `${ring + 1}.${i + 1}`)).join('\n'));
const shotAt = (anglesDeg, center, normal, radius) =>
  anglesDeg.map((angle) =>
    add(pointOnCircle({ ...planeBasis(normal), center, radius }, angle), noise(random, 0.0005)),
  );
const STATIONS = [at(40, 5, -1), at(-25, 30, -1.5), at(-5, -45, -0.6)];

describe('two flanges whose bolt holes line up', () => {
  const axis = normalize({ x: 1, y: 2, z: 0 });
  const flanges = (holes) =>
    [0, 1.5].map((run) =>
      shotAt(
        Array.from({ length: holes }, (_, k) => (360 * (k + 0.5)) / holes),
        along(GRID, axis, run),
        axis,
        0.5,
      ),
    );
  const radii = (project) => soundRings(project).map(({ fit }) => fit.radius);

  it.each([4, 8, 16])('are two rings of %d holes, not a stack of rectangles', (holes) => {
    expect(radii(unnamed(flanges(holes)))).toEqual([expect.closeTo(0.5, 2), expect.closeTo(0.5, 2)]);
  });

  it('are found beside a far station', () => {
    expect(sizes(unnamed([[at(20, -3, 1)], ...flanges(8)])).sort()).toEqual([1, 8, 8]);
  });
});

it.each([
  [3, { radius: 2, arcDeg: 140, heights: 0.1 }],
  [5, { radius: 2, arcDeg: 120, heights: 0.2 }],
  [8, { radius: 1.2, arcDeg: 110, heights: 1.5 }],
  [12, { radius: 6, heights: 1.5 }],
])('gives the lean of sections of %d shots at mixed heights, with %j', (count, options) => {
  const sections = [0, 1].map((k) =>
    simulateRing(random, { ...options, count, sigma: 0.0005, center: at(0.04 * k, 0, 20 * k) }),
  );
  for (const project of [named(sections), unnamed(sections)])
    expect(leanOf(project).shift).toBeCloseTo(0.04, 2);
});

it('keeps a wall whole that each set-up shot at its own height', () => {
  const sectors = [0, 0.4, -0.3].map((z, k) =>
    shotAt(
      [0, 20, 40, 60, 80, 100].map((angle) => angle + 120 * k),
      at(0, 0, z),
      UP,
      8,
    ),
  );
  expect([named(sectors), unnamed(sectors)].map(sizes)).toEqual([[18], [18]]);
});

it('names three shots with a wrong target height, and makes no ring of them', () => {
  const points = simulateRing(random, { count: 16 }).map((point, i) =>
    along(point, UP, i % 5 === 1 ? 0.5 : 0),
  );
  const [{ fit }] = evaluate(unnamed([points])).rings;
  expect(fit.suspects.map(({ index }) => index)).toEqual([1, 6, 11]);
});

it('finds a small ring beside a large scan', () => {
  const rings = [
    simulateRing(random, { count: 2000 }),
    simulateRing(random, { count: 8, center: at(0, 0, 5) }),
  ];
  expect([named(rings), unnamed(rings)].map(sizes)).toEqual([
    [2000, 8],
    [2000, 8],
  ]);
});

it('splits two named circles on one flange in spite of a bad shot', () => {
  const rings = [1, 1.15].map((radius) => simulateRing(random, { radius, sigma: 0.0002 }));
  rings[0][4] = along(rings[0][4], UP, 0.3);
  expect(evaluate(named(rings)).rings.map(({ fit }) => fit.suspects.map(({ index }) => index))).toEqual([
    [4],
    [],
  ]);
});

it('takes no lean from the circle through three stations', () => {
  const sections = [0, 1, 2].map((k) => simulateRing(random, { radius: 3, center: at(0.03 * k, 0, 30 * k) }));
  expect(leanOf(named([STATIONS, ...sections])).shift).toBeCloseTo(0.06, 2);
});

it('lets three stations neither turn the rings of a tunnel nor count as one', () => {
  const rings = [0, 1, 2, 3, 4, 5].map((k) =>
    simulateRing(random, { count: 8, radius: 3, normal: NORTH, center: at(0, -1.5 * k, 0) }),
  );
  const project = named([STATIONS.map((station) => ({ ...station, z: GRID.z })), ...rings]);
  expect(soundRings(project).map(({ fit }) => Math.round(dot(fit.normal, NORTH)))).toEqual(Array(6).fill(-1));
});
