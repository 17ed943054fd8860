import { GRID, simulateRing } from '../../test/accuracy/shots';
import { firstObject, firstRing, fitsOf, formatOf } from '../../test/results';
import { asText, NOW, projectFromText, withAdded } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { tiltOf } from '../math/tilt';
import { add, NORTH } from '../math/vector';
import { objectFacts } from '../presentation/object/object-facts';
import { objectVerdict } from '../presentation/object/object-verdict';
import { chooseShape } from '../project/edit-objects';
import { setIncluded } from '../project/edit-points';
import { compute, refit } from './compute';
import { putBack } from './put-back';

const numbered = (rings) =>
  rings.map((points, ring) => asText(points, (i) => `${ring + 1}.${i + 1}`)).join('\n');
const around = (count, radius, heightAt) =>
  Array.from({ length: count }, (_, k) => {
    const angle = (2 * Math.PI * k) / count;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle), z: heightAt(angle) };
  });
const factsOf = (project) => objectFacts(firstObject(project), formatOf(project));
const verdictOn = (project) => objectVerdict(firstObject(project), [], formatOf(project));

it.each([0.05, 0])('checks the plane tolerance and the settlement of warped rings tilted by %d m', (tilt) => {
  const rings = [0, 12].map((z) =>
    around(16, 15, (angle) => z + tilt * Math.cos(angle) + 0.03 * Math.cos(2 * angle)),
  );
  const project = projectFromText(numbered(rings), { kind: 'tank', design: { planeTolerance: 0.01 } });
  expect(factsOf(project).find(({ label }) => label === 'Courses outside tolerance').value).toBe('2');
  expect(firstRing(project).settlement.amplitude).toBeCloseTo(tilt, 3);
});

it('keeps the tilt of four-point rings, and says that it could not test them', () => {
  const project = projectFromText(
    '1.1,101,200,10.035\n1.2,100,201,10.001\n1.3,99,200,9.965\n1.4,100,199,10\n' +
      '2.1,101,200,12.035\n2.2,100,201,12\n2.3,99,200,11.965\n2.4,100,199,12.001',
  );
  for (const { normal } of fitsOf(project)) expect(tiltOf(normal).slopeDeg).toBeCloseTo(2, 1);
  expect(verdictOn(project).title).toBe('Too few points to find a bad shot');
});

it('takes the cylinder along the rings where others fit as well', () => {
  const project = projectFromText(numbered([10, 13].map((z) => around(4, 1, () => z))));
  expect(firstObject(chooseShape(project, null, 'cylinder')).shell.fit.radius).toBeCloseTo(1, 6);
});

it('doubts a lean that rests on a held radius which the points belie', () => {
  const random = seededRandom(1);
  const rings = [2, 1.7].map((radius, k) =>
    simulateRing(random, { radius, arcDeg: 120, center: add(GRID, { x: 0, y: 0, z: 30 * k }) }),
  );
  const project = projectFromText(numbered(rings), { fitOptions: { heldRadius: 2 } });
  expect(fitsOf(project).map(({ verdict }) => verdict)).toEqual(['good', 'heldRadiusDisagrees']);
  expect(verdictOn(project).detail).toBe(
    'Section 2: the points disagree with the held radius. The lean depends on this section.',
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
  const { rings } = compute(withAdded(project, textOf([0])), NOW).objects[0];
  expect(new Set(rings.map(({ name }) => name)).size).toBe(4);
});

it('says why there is no lean while a station that was put back spoils the lowest ring', () => {
  const random = seededRandom(1);
  const rings = [0, 10, 20].map((z) =>
    simulateRing(random, { count: 8, radius: 2, arcDeg: 150, heights: 0.1, center: { x: 0, y: 0, z } }),
  );
  rings[0].push({ x: 60, y: 80, z: 0 });
  const found = projectFromText(numbered(rings));
  expect(firstObject(found).lean.shift).toBeLessThan(0.01);
  const project = refit(putBack(found, [8]), NOW);
  expect(factsOf(project)[0]).toMatchObject({
    label: 'Lean',
    value: 'Not known',
  });
  expect(verdictOn(project).detail).toMatch(/^Section 1: 1\.9 is suspect, by 9[78]\d{3}\.\d mm\./);
});
