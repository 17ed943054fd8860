import { ringLines } from '../../test/arrangements';
import { firstObject, firstRing, formatOf } from '../../test/results';
import { asText, GRID, NOW, projectFromText, simulateCylinder, simulateRing } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { DEGREE, dot, NORTH } from '../math/vector';
import { offsetNote } from '../presentation/ring/set-out-facts';
import { changeSetOut, flip } from '../project/edit-objects';
import { setIncluded } from '../project/edit-points';
import { compute, refit } from './compute';

const base = projectFromText('A 13 20 5\nB 10 23 5\nC 7 20 5\nD 10 17 5');
const firstTwo = (project) =>
  firstRing(project)
    .setOut.points.slice(0, 2)
    .map(({ label, x, y, z }) => `${label} ${[x, y, z].map((value) => +value.toFixed(3))}`)
    .join(' ');

it.each([
  [{}, 'P1 13,20,5 P2 10,23,5'],
  [{ clockwise: true }, 'P1 13,20,5 P2 10,17,5'],
  [{ startFrom: 'north', clockwise: true, startAngleDeg: 90 }, 'P1 13,20,5 P2 10,17,5'],
  [{ startFrom: { pointId: 2 } }, 'P1 7,20,5 P2 10,17,5'],
  [{ straddle: true, radius: Math.SQRT2, prefix: 'B', firstNumber: 7 }, 'B7 11,21,5 B8 9,21,5'],
])('follows %j', (change, expected) =>
  expect(firstTwo(changeSetOut(base, 0, { parts: 4, ...change }))).toBe(expected),
);

it('reverses the offset on Flip, and gives the chord', () => {
  const { setOut } = firstRing(flip(changeSetOut(base, 0, { offset: 2, parts: 6 }), 0));
  expect([setOut.circle.center.z, setOut.chord]).toEqual([3, expect.closeTo(3, 12)]);
});

it("keeps an upright ring's side through refits, at the bearing where the default rule flips", () => {
  for (let seed = 0; seed < 30; seed++) {
    const project = projectFromText(
      asText(
        simulateRing(seededRandom(seed), {
          normal: { x: Math.sin(97 * DEGREE), y: Math.cos(97 * DEGREE), z: 0 },
        }),
      ),
    );
    expect(
      dot(
        firstRing(refit(setIncluded(project, [0, 1, 2], false), NOW)).fit.normal,
        firstRing(project).fit.normal,
      ),
    ).toBeGreaterThan(0.99);
  }
});

it('keeps the flipped side through refits, at the bearing where the default rule flips', () => {
  const normal = { x: Math.sin(97 * DEGREE), y: Math.cos(97 * DEGREE), z: 0 };
  for (let seed = 0; seed < 30; seed++) {
    const project = projectFromText(asText(simulateRing(seededRandom(seed), { normal })));
    const edited = setIncluded(flip(project, null), [0, 1, 2], false);
    for (const again of [refit(edited, NOW), compute(edited, NOW)])
      expect(dot(firstRing(again).fit.normal, firstRing(project).fit.normal)).toBeLessThan(-0.99);
  }
});

describe('on a lying pipe', () => {
  const points = simulateCylinder(seededRandom(1), { count: 30, length: 6, sigma: 0, normal: NORTH });
  const [south, north] = [Math.min, Math.max].map((most) =>
    points.findIndex(({ y }) => y === most(...points.map((point) => point.y))),
  );
  const pipe = changeSetOut(projectFromText(asText(points, undefined, 6), { shape: 'cylinder' }), null, {
    offset: 2,
  });
  const crownAt = (y) => ({
    x: expect.closeTo(GRID.x, 4),
    y: expect.closeTo(y, 4),
    z: expect.closeTo(GRID.z + 1, 4),
  });

  it.each([
    ['one end', pipe, south, 2],
    ['the other end after Flip', flip(pipe, null), north, -2],
  ])('starts at the crown, from %s, which it names and keeps without its shot', (_, project, end, offset) => {
    const unticked = setIncluded(project, [end], false);
    for (const each of [project, refit(unticked, NOW), compute(unticked, NOW)]) {
      const { shell } = firstObject(each);
      expect(shell.setOut.points[0]).toMatchObject(crownAt(points[end].y + offset));
      expect(offsetNote(shell, formatOf(each))).toContain(`From the end at point S${end + 1}.`);
    }
  });
});

it('sets out on the wall of a cone from either end', () => {
  const sections = [0, 1, 2, 3, 4].map((z) =>
    ringLines(`${z}.`, { z }, { radius: 2 + 0.2 * z, sigma: 0, seed: z }),
  );
  const cone = changeSetOut(projectFromText(sections.join('\n'), { shape: 'cone' }), null, { offset: 1 });
  const circles = [cone, flip(cone, null)].map((project) => firstObject(project).shell.setOut.circle);
  expect(
    circles.map(({ center, radius }) => `${(center.z - GRID.z).toFixed(3)} ${radius.toFixed(3)}`).sort(),
  ).toEqual(['1.000 2.200', '3.000 2.600']);
});
