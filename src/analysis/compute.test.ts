import { GRID, simulateRing } from '../../test/accuracy/shots';
import { firstObject, firstRing, ringResults, ringSizes } from '../../test/results';
import { asText, NOW, projectFromText, simulateTunnel } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { add, dot } from '../math/vector';
import { convertUnit } from '../project/convert';
import { movePoints, moveToNewRing, withRule } from '../project/edit-grouping';
import { changeSetOut, rename } from '../project/edit-objects';
import { setIncluded } from '../project/edit-points';
import { hasCurrentResult } from '../project/staleness';
import { compute, refit } from './compute';
import { evaluate } from './evaluate';
import { putBack } from './put-back';

const stack = (count = 8, rings = 3, options = {}) => {
  const random = seededRandom(1);
  return Array.from({ length: rings }, (_, k) =>
    simulateRing(random, { ...options, count, center: add(GRID, { x: 0.01 * k, y: 0, z: 3 * k }) }),
  ).flat();
};

it.each([
  ['id', (i) => `${(i >> 3) + 1}.${i & 7}`],
  ['id', (i) => `R${(i >> 3) + 11}-${i & 7}`],
  ['id', (i) => `${(i >> 3) + 1}2${i & 7}`],
  ['height', (i) => i + 1],
])('finds three rings by %s', (basis, labelOf) => {
  const project = projectFromText(asText(stack(), labelOf));
  expect([project.grouping.basis, project.objects[0].kind, ringSizes(project)]).toEqual([
    basis,
    'tower',
    [8, 8, 8],
  ]);
});

it.each([
  ['Code', 'code'],
  ['Ring', 'column'],
])('splits by a %s column', (heading, basis) => {
  const rows = asText(stack())
    .split('\n')
    .map((line, i) => `${line},${'ABC'[i >> 3]}`);
  expect(projectFromText([`ID,E,N,H,${heading}`, ...rows].join('\n')).grouping.basis).toBe(basis);
});

it('is not misled by running numbers, in small rings or large', () => {
  expect(ringSizes(projectFromText(asText(stack(100), (i) => i + 1)))).toEqual([100, 100, 100]);
  expect(ringSizes(projectFromText(asText(stack(3000), (i) => i + 1)))).toEqual([3000, 3000, 3000]);
});

it('splits a tunnel without ring numbers along its axis, with every normal the same way', () => {
  const project = projectFromText(asText(simulateTunnel(seededRandom(1), 20).points));
  expect([project.grouping.basis, ringSizes(project).length]).toEqual(['axis', 20]);
  const [first, ...rest] = ringResults(project).map(({ fit }) => fit.normal);
  expect(rest.every((normal) => dot(normal, first) > 0.99)).toBe(true);
});

it('splits a long tunnel, whose points also lie near one huge circle', () => {
  expect(ringSizes(projectFromText(simulateTunnel(seededRandom(1), 1000).text))).toHaveLength(1000);
});

it.each([
  [3, {}],
  [8, { arcDeg: 70 }],
  [8, { heights: 1 }],
])('splits by ID rings of %d points with %j', (count, options) => {
  expect(
    ringSizes(projectFromText(asText(stack(count, 3, options), (i) => `${Math.floor(i / count)}.${i}`))),
  ).toEqual([count, count, count]);
});

it('leaves one ring whole, whatever its IDs suggest', () => {
  const oval = simulateRing(seededRandom(1), { count: 32 }).map((point) => ({
    ...point,
    x: GRID.x + 1.004 * (point.x - GRID.x),
  }));
  for (const labelOf of [(i) => `${i >> 3}.${i}`, (i) => `${i >> 4}.${i}`, (i) => `${i % 2}.${i}`])
    expect(ringSizes(projectFromText(asText(oval, labelOf)))).toEqual([32]);
});

it('leaves a station on no ring, without stopping the rest', () => {
  const project = projectFromText(`${asText(stack(), (i) => `${(i >> 3) + 1}.${i}`)}\nSTN,500050,6000050,99`);
  expect(ringResults(project).map(({ ok }) => ok)).toEqual([true, true, true]);
  expect(evaluate(project).loose).toMatchObject([{ label: 'STN' }]);
  expect(firstObject(project).lean.shift).toBeCloseTo(0.02, 2);
});

it('keeps names through a new Compute, moves points, and undoes the split', () => {
  const project = projectFromText(asText(stack()));
  const [first, second] = project.objects[0].rings;
  const renamed = rename(project, { id: first.id, name: 'Base', namedBy: 'user' });
  expect(firstRing(compute({ ...renamed, result: null }, NOW)).ring.name).toBe('Base');
  expect(ringSizes(compute(movePoints(project, [0], second.id), NOW))).toEqual([7, 9, 8]);
  expect(ringSizes(compute(withRule(project, 'one'), NOW))).toEqual([24]);
});

it('refits only the ring of an excluded point, and nothing for a set-out option', () => {
  const project = projectFromText(asText(stack()));
  const kept = (edited) => ringResults(edited).map(({ fit }, i) => fit === fits[i]);
  const fits = ringResults(project).map(({ fit }) => fit);
  expect(kept(changeSetOut(project, firstRing(project).ring.id, { offset: 1 }))).toEqual([true, true, true]);
  expect(kept(refit(setIncluded(project, [9], false), NOW))).toEqual([true, false, true]);
});

it('gives the list no radius that a stray has moved', () => {
  const project = projectFromText(
    asText([...simulateRing(seededRandom(1)), add(GRID, { x: 90, y: 0, z: 0 })]),
  );
  expect([project, refit(putBack(project, [12]), NOW)].map(({ result }) => result.radius)).toEqual([
    expect.closeTo(5, 2),
    null,
  ]);
});

it('lets a ring fail without stopping the rest', () => {
  const whole = projectFromText(asText(stack()));
  const project = refit(moveToNewRing(whole, [8], whole.objects[0]), NOW);
  expect(ringResults(project).map(({ ok }) => ok)).toEqual([true, true, true, false]);
  expect(firstObject(project).lean.shift).toBeCloseTo(0.02, 2);
});

it('knows when the points have changed since Compute', () => {
  const base = projectFromText('A 13 20 5\nB 10 23 5\nC 7 20 5\nD 10 17 5');
  expect([base, setIncluded(base, [1], false), convertUnit(base, 'mm')].map(hasCurrentResult)).toEqual([
    true,
    false,
    false,
  ]);
  expect(firstRing(convertUnit(changeSetOut(base, 0, { offset: 1 }), 'mm')).setOut.circle).toMatchObject({
    radius: 3000,
    center: { z: 6000 },
  });
});
