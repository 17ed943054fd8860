// Exact simulated piles, each an object by the user's word, so that only the schedule is under test.
import { refit } from '../src/analysis/compute';
import { seededRandom } from '../src/math/random';
import { add } from '../src/math/vector';
import { moveToNewObject, moveToNewRing } from '../src/project/edit-grouping';
import { withSchedule } from '../src/project/edit-objects';
import { idsOf } from '../src/project/edit-points';
import { named } from './arrangements';
import { asText, GRID, NOW, simulateRing, uncomputedFrom } from './simulate';

const SHOTS = 6;

/** A pile stands at `x`, `y` from `GRID` at its height, and its centre moves by `rake` for each unit above that. */
export function pilesAt(piles, change = {}) {
  const levels = piles.flatMap(({ x, y, levels = [0], rake = [0, 0] }, pile) =>
    levels.map((z) => ({ pile, center: add(GRID, { x: x + rake[0] * z, y: y + rake[1] * z, z }) })),
  );
  const random = seededRandom(1);
  const shots = levels.flatMap(({ center }) =>
    simulateRing(random, { count: SHOTS, radius: 0.3, sigma: 0, center }),
  );
  let project = uncomputedFrom(`ID,E,N,H\n${asText(shots, undefined, 6)}`, { kind: 'pile', ...change });
  levels.forEach(({ pile }, k) => {
    const ids = idsOf(project.survey.points.slice(SHOTS * k, SHOTS * (k + 1)));
    project =
      pile === levels[k - 1]?.pile
        ? moveToNewRing(project, ids, project.objects.at(-1))
        : moveToNewObject(project, ids);
  });
  piles.forEach(({ name }, pile) => {
    if (name) project = named(project, project.objects[pile], name);
  });
  return refit(project, NOW);
}

/** Each row is a name, a place from `GRID`, and perhaps a cut-off above it. */
export const scheduled = (project, rows) =>
  withSchedule(project, {
    statesOrder: true,
    piles: rows.map(([name, x, y, cutOff = null]) => ({
      name,
      x: GRID.x + x,
      y: GRID.y + y,
      cutOff: cutOff === null ? null : GRID.z + cutOff,
      diameter: null,
    })),
  });

/** P1 is 30 mm east and 40 mm south of its place, P2 is raked and 100 mm off, and P3 was not surveyed. */
export const pileGroup = () =>
  scheduled(
    pilesAt(
      [
        { x: 0.03, y: -0.04 },
        { x: 3, y: 0.2, levels: [0, 1], rake: [0, 0.1] },
        { x: 20, y: 20, name: 'Extra' },
      ],
      { design: { positionTolerance: 0.075 } },
    ),
    [
      ['P1', 0, 0],
      ['P2', 3, 0, -1],
      ['P3', 6, 0],
    ],
  );
