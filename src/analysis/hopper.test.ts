import { isFarOff, miss } from '../../test/accuracy/ways';
import { firstObject } from '../../test/results';
import { asText, projectFromText } from '../../test/simulate';
import { clampedSweep, times, tripodOff } from '../../test/simulator/fieldwork';
import { Random } from '../../test/simulator/random';
import { plumbWall } from '../../test/simulator/shell';
import { DEGREE } from '../math/vector';

/** Two or three simulated sweeps, named in a ring column, on a wall that widens smoothly or in even steps. */
function isConfidentlyWrong(seed, isStepped) {
  const random = new Random('hopper', seed);
  const flare = Math.tan(random.between(20, 45) * DEGREE);
  const [lowest, step] = [random.between(2, 3), random.between(0.5, 1.2)];
  const wall = plumbWall(random, random.between(1, 2.5) - flare * lowest, { flare });
  const setup = tripodOff(wall.origin, random.angle(), random.between(12, 30));
  const rows = times(2 + (seed % 2), (ring) => {
    const height = lowest + ring * step;
    const shot = isStepped ? { ...wall, flare: 0, radius: wall.radius + flare * height } : wall;
    const sweep = { height, arc: random.between(110, 140) * DEGREE, count: random.whole(8, 14) };
    return asText(clampedSweep(random, setup, shot, sweep), (i) => `${20 * ring + i},${ring + 1}`, 3);
  });
  const { verdict, rings } = firstObject(projectFromText(['ID,Ring,X,Y,Z', ...rows].join('\n')));
  expect(rings).toHaveLength(rows.length);
  const isOffAxis = ({ fit: { center, intervals } }) =>
    [...'xy'].some((axis) => isFarOff(miss(center[axis] - wall.origin[axis], intervals.center[axis])));
  return verdict === 'good' && rings.some(isOffAxis);
}

it.each([
  ['a hopper', false],
  ['a low wall that steps', true],
])('keeps the rings of %s on its axis', (_, isStepped) => {
  expect(times(100, (seed) => seed).filter((seed) => isConfidentlyWrong(seed, isStepped))).toEqual([]);
});
