import { asText, GRID, NOW, projectFromText, simulateRing } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { add, NORTH } from '../math/vector';
import { createFormat } from '../presentation/format';
import { structureFacts } from '../presentation/object/object-facts';
import { structureVerdict } from '../presentation/object/object-verdict';
import { readText } from '../formats/reading/read-points';
import { compute } from './compute';
import { setIncluded } from '../project/edit-points';
import { cylinderOf, evaluate } from './evaluate';
import { DEFAULT_FIT_OPTIONS } from '../project/project';
import { settlementOf } from './ring-form';
import { DEFAULT_SETTINGS } from '../project/settings';

const numbered = (rings) =>
  rings.map((points, ring) => asText(points, (i) => `${ring + 1}.${i + 1}`)).join('\n');
const around = (count, radius, heightAt) =>
  Array.from({ length: count }, (_, k) => {
    const angle = (2 * Math.PI * k) / count;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle), z: heightAt(angle) };
  });
const fitsOf = (project) => evaluate(project).rings.map(({ fit }) => fit);

it.each([0.05, 0])('checks the plane tolerance and the settlement of warped rings tilted by %d m', (tilt) => {
  const rings = [0, 12].map((z) =>
    around(16, 15, (angle) => z + tilt * Math.cos(angle) + 0.03 * Math.cos(2 * angle)),
  );
  const plain = projectFromText(numbered(rings));
  const project = { ...plain, design: { ...plain.design, planeTolerance: 0.01 } };
  const { facts } = structureFacts(project, createFormat(project, DEFAULT_SETTINGS));
  expect(facts.find(({ label }) => label === 'Rings outside tolerance').value).toBe('2');
  expect(settlementOf(evaluate(project).rings[0]).amplitude).toBeCloseTo(tilt, 3);
});

it('keeps the tilt of four-point rings, and says that it could not test them', () => {
  const project = projectFromText(
    '1.1,101,200,10.035\n1.2,100,201,10.001\n1.3,99,200,9.965\n1.4,100,199,10\n' +
      '2.1,101,200,12.035\n2.2,100,201,12\n2.3,99,200,11.965\n2.4,100,199,12.001',
  );
  for (const { tilt } of fitsOf(project)) expect(tilt.slopeDeg).toBeCloseTo(2, 1);
  expect(structureVerdict(project).title).toBe('Too few points to find a bad shot');
});

it('takes the cylinder along the rings where others fit as well', () => {
  const project = projectFromText(numbered([10, 13].map((z) => around(4, 1, () => z))));
  expect(cylinderOf(project).fit.radius).toBeCloseTo(1, 6);
});

it('doubts a lean that rests on a held radius which the points belie', () => {
  const random = seededRandom(1);
  const rings = [2, 1.7].map((radius, k) =>
    simulateRing(random, { radius, arcDeg: 120, center: add(GRID, { x: 0, y: 0, z: 30 * k }) }),
  );
  const project = projectFromText(numbered(rings), { fitOptions: { ...DEFAULT_FIT_OPTIONS, heldRadius: 2 } });
  expect(fitsOf(project).map(({ verdict }) => verdict)).toEqual(['good', 'heldRadiusDisagrees']);
  expect(structureVerdict(project).detail).toBe(
    'Ring 2: the points disagree with the held radius. The lean depends on this ring.',
  );
});

it.each([0, 1, 2, 5])('lets no blunder in ring %d turn a tunnel ring round', (spoilt) => {
  const random = seededRandom(1);
  const rings = [0, 1, 2, 3, 4, 5].map((k) =>
    simulateRing(random, {
      count: 8,
      radius: 3,
      normal: NORTH,
      center: add(GRID, { x: 0, y: -1.5 * k, z: 0 }),
    }),
  );
  rings[spoilt][3] = add(rings[spoilt][3], { x: 0, y: 20, z: 0 });
  const project = compute(setIncluded(projectFromText(numbered(rings)), [8 * spoilt + 3], false), NOW);
  expect(fitsOf(project).map(({ normal }) => Math.round(normal.y))).toEqual([-1, -1, -1, -1, -1, -1]);
});

it('gives a ring that is added below the others a name of its own', () => {
  const textOf = (heights) =>
    asText(
      heights.flatMap((z) => around(8, 2, () => z)),
      () => 'P',
    );
  const project = projectFromText(textOf([10, 20, 30]));
  const added = readText(textOf([0])).points.map((point) => ({
    ...point,
    id: 24 + point.id,
    ring: project.rings[0].key,
  }));
  const { rings } = compute({ ...project, points: [...project.points, ...added] }, NOW);
  expect(new Set(rings.map(({ name }) => name)).size).toBe(4);
});

it('says why there is no lean while a station spoils the lowest ring', () => {
  const random = seededRandom(1);
  const rings = [0, 10, 20].map((z) =>
    simulateRing(random, { count: 8, radius: 2, arcDeg: 150, heights: 0.1, center: { x: 0, y: 0, z } }),
  );
  rings[0].push({ x: 60, y: 80, z: 0 });
  const project = projectFromText(numbered(rings));
  const format = createFormat(project, DEFAULT_SETTINGS);
  expect(structureFacts(project, format).facts[0]).toMatchObject({
    label: 'Lean',
    value: 'Not known',
  });
  expect(structureVerdict(project, format).detail).toMatch(
    /^Ring 1: 1\.9 is suspect, by 9[78]\d{3}\.\d mm\./,
  );
});
