import { firstRing, formatOf } from '../../../test/results';
import { asText, GRID, projectFromText, simulateRing } from '../../../test/simulate';
import { wholeOf } from '../../analysis/subject';
import { seededRandom } from '../../math/random';
import { add } from '../../math/vector';
import { changeDesign, changeSetOut } from '../../project/edit-objects';
import { fitViewport, pickNearest, project, zoomed } from '../scene/camera';
import { placeLabels } from '../scene/label-layout';
import { buildScene } from '../scene/scene';
import { ringMark } from './ring-mark';
import { ringPlots } from './ring-plots';
import { setOutPlot } from './set-out-plot';

const viewport = fitViewport(400, 600);
const COMPASS = { N: [0, 0.05], E: [0.05, 0], S: [0, -0.05], W: [-0.05, 0] };
const compass = projectFromText(
  Object.entries(COMPASS)
    .map(([label, [x, y]]) => `${label},${GRID.x + x},${GRID.y + y},100`)
    .join('\n'),
);
const plotsOf = (job) => ringPlots(firstRing(job), formatOf(job));

function onScreen({ targetPositions }, camera) {
  const screen = new Float32Array((2 * targetPositions.length) / 3);
  project(targetPositions, screen, camera, viewport);
  return screen;
}

it('shows a 5 cm ring at grid coordinates with north up and east right, and picks within 24 px', () => {
  const scene = buildScene(wholeOf({ ...compass, axisOrder: 'northFirst' }), false);
  expect([...onScreen(scene, scene.views.top).slice(0, 4)].map(Math.round)).toEqual([200, 133, 367, 300]);
  expect(
    [23, 25].map((gap) => pickNearest(scene.targetPositions, scene.views.top, viewport, 367 + gap, 300)),
  ).toEqual([1, -1]);
});

it('keeps the place under the fingers while zooming', () => {
  const scene = buildScene(wholeOf(compass), false);
  const [x, y] = onScreen(scene, scene.views.home);
  expect([...onScreen(scene, zoomed(scene.views.home, viewport, 3, x, y)).slice(0, 2)]).toEqual([
    expect.closeTo(x, 2),
    expect.closeTo(y, 2),
  ]);
});

it('frames the ring, not a far station', () => {
  const job = projectFromText(asText([...simulateRing(seededRandom(1)), add(GRID, { x: 150, y: 0, z: 0 })]));
  const scene = buildScene(wholeOf(job), true);
  const [x, y] = onScreen(scene, scene.views.top);
  expect(Math.hypot(x - 200, y - 300)).toBeGreaterThan(150);
});

it('leaves out a label that would cover an earlier one', () => {
  const drawn = [];
  placeLabels(['A1', 'A2', 'A3'], Float32Array.of(100, 100, 105, 104, 100, 140), viewport, (text) =>
    drawn.push(text),
  );
  expect(drawn).toEqual(['A1', 'A3']);
});

it('plots north at the top and east to the right', () => {
  const [north, east] = ['N', 'E'].map((label) =>
    plotsOf(compass)[0].marks.find((mark) => mark.label === label),
  );
  expect([north.x, north.y, east.x, east.y].map(Math.round)).toEqual([180, 74, 292, 186]);
});

it('thins a long plot without losing its suspect, and states the true exaggeration', () => {
  const points = simulateRing(seededRandom(1), { count: 10_000 });
  const [{ marks, captions }] = plotsOf(
    projectFromText(asText(points.with(77, add(GRID, { x: 5.04, y: 0, z: 0 })))),
  );
  const factor = Number(/× (\d+)/.exec(captions.map(({ text }) => text).join())[1]);
  expect(marks.length).toBeLessThan(1000);
  expect(marks.find(({ flag }) => flag)).toMatchObject({
    label: 'S78',
    x: expect.closeTo(180 + 112 * (1 + (factor * 0.04) / 5), 1),
  });
});

it('sketches holes that straddle north, clockwise, where they will be drilled', () => {
  const job = changeSetOut(compass, 0, { parts: 4, startFrom: 'north', clockwise: true, straddle: true });
  const { marks } = setOutPlot(firstRing(job), formatOf(job));
  const corners = marks.map(
    ({ label, x, y }) => `${label} ${y < 186 ? 'top' : 'bottom'} ${x < 180 ? 'left' : 'right'}`,
  );
  expect(corners).toEqual(['P1 top right', 'P2 bottom right', 'P3 bottom left', 'P4 top left']);
});

it('marks a point outside tolerance only in the plot of that tolerance', () => {
  const job = projectFromText(asText(simulateRing(seededRandom(1))));
  const design = { radius: 4.9, radialTolerance: 0.02, planeTolerance: 0.02 };
  expect(
    plotsOf(changeDesign(job, null, design)).map(({ marks }) => marks.filter(({ flag }) => flag).length),
  ).toEqual([12, 0]);
});

it('marks a ring that is outside tolerance as such, whether or not it has a suspect', () => {
  const ring = { ring: { id: 1, name: 'R1' }, fit: { suspects: [{ index: 0 }] } };
  expect(['outside', 'within'].map((mark) => ringMark(ring, 0, 0, mark).flag)).toEqual([
    'outside',
    'suspect',
  ]);
});
