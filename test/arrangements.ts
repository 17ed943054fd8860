// Small simulated jobs whose objects are known, and the edits that a user makes to their grouping.
import { compute } from '../src/analysis/compute';
import { seededRandom } from '../src/math/random';
import { add } from '../src/math/vector';
import { pointsOf } from '../src/project/edit-grouping';
import { rename } from '../src/project/edit-objects';
import { ringsOf } from '../src/project/objects';
import { asText, GRID, NOW, simulateRing } from './simulate';

export const scheduleOf = (field) => ({
  statesOrder: true,
  piles: field.schedule.map(({ name, x, y, z }) => ({ name, x, y, cutOff: z, diameter: null })),
});

/** The lines of one simulated ring, at a place counted from `GRID`. Its IDs are the stem and a number. */
export function ringLines(stem, place, { seed = 1, first = 1, code = null, ...options } = {}) {
  const center = add(GRID, { x: 0, y: 0, z: 0, ...place });
  const lines = asText(
    simulateRing(seededRandom(seed), { count: 8, sigma: 0.001, center, ...options }),
    (i) => `${stem}${first + i}`,
  );
  return code ? lines.replace(/$/gm, `,${code}`) : lines;
}

/** A section of a chimney that leans east by 2 mm/m. Its eight IDs run on from those of the level below. */
export const sectionLines = (level, options = {}) =>
  ringLines(
    '',
    { x: 0.02 * level, z: 10 * level },
    { radius: 2, seed: level + 1, first: 8 * level + 1, ...options },
  );

export const chimneyText = (levels) => levels.map((level) => sectionLines(level)).join('\n');

export const pointLabelled = ({ survey }, label) => survey.points.find((point) => point.label === `${label}`);
export const ringWith = (project, label) =>
  ringsOf(project.objects).find(({ id }) => id === pointLabelled(project, label).ring);
export function objectWith(project, label) {
  const ring = ringWith(project, label);
  return project.objects.find(({ rings }) => rings.includes(ring));
}

export const named = (project, { id }, name) => rename(project, { id, name, namedBy: 'user' });

/** Compute as after a change of the points, so that everything is grouped anew. */
export const recompute = (project) => compute({ ...project, result: null }, NOW);

/** For each object's name, its rings' names and sizes. */
export const layoutOf = (project) =>
  Object.fromEntries(
    project.objects.map(({ name, rings }) => [
      name,
      Object.fromEntries(rings.map((ring) => [ring.name, pointsOf(project, { rings: [ring] }).length])),
    ]),
  );
