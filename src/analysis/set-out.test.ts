import { firstRing } from '../../test/results';
import { asText, NOW, projectFromText, simulateRing } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { DEGREE, dot } from '../math/vector';
import { changeSetOut, flip } from '../project/edit-objects';
import { setIncluded } from '../project/edit-points';
import { refit } from './compute';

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
