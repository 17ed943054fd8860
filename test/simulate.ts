import { compute } from '../src/analysis/compute';
import { readText } from '../src/formats/reading/read-points';
import { DEGREE } from '../src/math/vector';
import { withRule } from '../src/project/edit-grouping';
import { changeDesign, changeFitOptions, chooseKind, chooseShape } from '../src/project/edit-objects';
import { changeSurvey, nextPointId } from '../src/project/edit-points';
import { createProject } from '../src/project/project';
import { GRID, simulateRing } from './accuracy/shots';

export * from './accuracy/shots';

export const NOW = '2027-01-06T08:00:00.000Z';

export const asText = (points, labelOf = (i) => `S${i + 1}`, decimals = 4) =>
  points
    .map(
      ({ x, y, z }, i) =>
        `${labelOf(i)},${x.toFixed(decimals)},${y.toFixed(decimals)},${z.toFixed(decimals)}`,
    )
    .join('\n');

export const axisText = (axis) =>
  [
    'Chainage,E,N,H',
    ...axis.map(({ chainage, x, y, z }) => [chainage, x, y, z].map((value) => value.toFixed(4))),
  ].join('\n');

/** `change` may hold the object's `design`, `fitOptions`, `kind` and `shape`, the `rule`, and any field of a project. */
export function uncomputedFrom(text, change = {}, options = {}) {
  const { design, fitOptions, kind, shape = 'circle', rule = 'auto', ...fields } = change;
  const { points, axisOrder } = readText(text, options);
  let project = changeSurvey(createProject('test', 'Test', NOW), { text: null, points });
  project = changeDesign(changeFitOptions(project, null, fitOptions), null, design);
  project = withRule(chooseShape(kind ? chooseKind(project, null, kind) : project, null, shape), rule);
  return { ...project, axisOrder: axisOrder ?? 'xy', ...fields };
}

export const projectFromText = (text, change, options) => compute(uncomputedFrom(text, change, options), NOW);

/** The project with these lines after its points, not yet computed. */
export function withAdded(project, text) {
  const firstId = nextPointId(project);
  const added = readText(text).points.map((point, i) => ({ ...point, id: firstId + i, ring: null }));
  return changeSurvey(project, { points: [...project.survey.points, ...added] });
}

/** Simulated rings along a curved line, with a design axis of `stations` points. */
export function simulateTunnel(random, ringCount, stations = 5000) {
  const CURVE = 4000;
  const at = (run) => ({
    x: GRID.x + CURVE * (1 - Math.cos(run / CURVE)),
    y: GRID.y + CURVE * Math.sin(run / CURVE),
    z: GRID.z,
  });
  const points = Array.from({ length: ringCount }, (_, k) => {
    const run = 5 + 1.4 * k;
    return simulateRing(random, {
      count: 8,
      radius: 2.9,
      center: at(run),
      normal: { x: Math.sin(run / CURVE), y: Math.cos(run / CURVE), z: 0 },
    });
  }).flat();
  const axis = Array.from({ length: stations }, (_, k) => ({ chainage: k / 2, ...at(k / 2) }));
  return { points, axis, text: asText(points, (i) => `${(i >> 3) + 1}.${(i & 7) + 1}`) };
}

/** An exact ring about the origin. `shape` gives the radius and the height at a bearing in radians. */
export const shapedRing = (shape, count = 16) =>
  projectFromText(
    asText(
      Array.from({ length: count }, (_, k) => {
        const bearing = (k * 360 * DEGREE) / count + 1e-6;
        const [radius, z] = shape(bearing);
        return { x: radius * Math.sin(bearing), y: radius * Math.cos(bearing), z };
      }),
      undefined,
      8,
    ),
  );
