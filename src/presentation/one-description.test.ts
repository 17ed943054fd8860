import { ringLines } from '../../test/arrangements';
import { contentOf, firstRing, formatOf, rowsOf } from '../../test/results';
import { asText, GRID, projectFromText, shapedRing, simulateRing } from '../../test/simulate';
import { wholeOf } from '../analysis/subject';
import { seededRandom } from '../math/random';
import { add, normalize, NORTH } from '../math/vector';
import { convertUnit } from '../project/convert';
import { changeDesign, chooseKind, flip } from '../project/edit-objects';
import { DIAL_MIDDLE, DIAL_RADIUS } from './plots/dial';
import { ringPlots } from './plots/ring-plots';
import { describePoint } from './point-facts';
import { tiltFacts } from './ring/circle-facts';
import { residualTables } from './tables/point-tables';
import { ringTable } from './tables/ring-table';

const residualRows = (project) => rowsOf(residualTables(firstRing(project), formatOf(project)).used);
const plotsOf = (project) => ringPlots(firstRing(project), formatOf(project));

/** Reads each mark's deviation back off the roundness plot, in millimetres. */
function plotted(project) {
  const [{ marks, captions }] = plotsOf(project);
  const factor = Number(/× ([\d,]+)/.exec(captions.map(({ text }) => text).join(' '))[1].replace(',', ''));
  const perDial = (1000 * firstRing(project).fit.radius) / factor;
  return new Map(
    marks.map(({ label, x, y }) => [
      label,
      (Math.hypot(x - DIAL_MIDDLE.x, y - DIAL_MIDDLE.y) / DIAL_RADIUS - 1) * perDial,
    ]),
  );
}

it('counts from the design circle in the plot, the table and the point sheet, and says so', () => {
  const project = changeDesign(
    shapedRing((bearing) => [10 - 0.0035 * Math.cos(4 * bearing), 0]),
    null,
    { radius: 9.994 },
  );
  const format = formatOf(project);
  const sheet = describePoint(wholeOf(project), project.survey.points[0], format);
  expect(plotted(project).get('S1')).toBeCloseTo(2.5, 2);
  expect(residualRows(project).find(({ name }) => name === 'S1')).toMatchObject({
    Radial: '+2.5',
    'From the fit': '-3.5',
  });
  expect(sheet.figures).toContainEqual({ label: 'Radial', value: '+2.5 mm' });
  for (const words of [
    plotsOf(project)[0].description,
    residualTables(firstRing(project), format).used.note,
    sheet.remarks.at(-1).note,
  ])
    expect(words).toContain('the design circle');
});

it('reverses both the plot and the table on Flip', () => {
  const project = shapedRing((bearing) => [
    10 + 0.003 * Math.cos(5 * bearing),
    0.004 * Math.cos(4 * bearing),
  ]);
  const shown = (each) => {
    const { marks, description } = plotsOf(each)[1];
    const [high, low] = ['S1', 'S3'].map((name) => marks.find(({ label }) => label === name));
    return [
      residualRows(each).find(({ name }) => name === 'S1')['Off plane'],
      high.y < low.y,
      /Positive is (\w+)/.exec(description)[1],
    ];
  };
  expect([project, flip(project, null)].map(shown)).toEqual([
    ['+4.0', true, 'up'],
    ['-4.0', false, 'down'],
  ]);
});

it.each([481, 2000, 10_000])('plots the true scatter of %d points, with their extremes', (count) => {
  const project = projectFromText(asText(simulateRing(seededRandom(1), { count, sigma: 0.002 })));
  const sizes = [...plotted(project).values()];
  const { largestInward, largestOutward } = firstRing(project).fit;
  expect(sizes.filter((size) => Math.abs(size) < 2).length / sizes.length).toBeCloseTo(0.68, 1);
  expect([Math.min(...sizes), Math.max(...sizes)]).toEqual(
    [largestInward, largestOutward].map((size) => expect.closeTo(1000 * size, 3)),
  );
});

it.each([1, -1])('plots a tunnel ring looking up a chainage that runs %d north, flipped or not', (way) => {
  const axis = [-10, 10].map((run) => ({ chainage: 100 + run, ...add(GRID, { x: 0, y: way * run, z: 0 }) }));
  const text = `${ringLines('', {}, { radius: 3, normal: NORTH })}\nEast,${GRID.x + 3},${GRID.y},${GRID.z}`;
  const project = projectFromText(text, { design: { axis } });
  for (const each of [project, flip(project, null)])
    expect(Math.sign(plotsOf(each)[0].marks.find(({ label }) => label === 'East').x - DIAL_MIDDLE.x)).toBe(
      way,
    );
});

it('gives a ring on edge no tilt in thousands of percent', () => {
  const project = projectFromText(ringLines('', {}, { normal: normalize({ x: 0.6, y: 0.8, z: 0.002 }) }));
  expect(tiltFacts(firstRing(project).fit, formatOf(project)).map(({ value }) => value)).toEqual(
    Array(2).fill(expect.stringMatching(/^89\.\d\d° \(near vertical\)$/)),
  );
});

it('names inches in a title so that it can be read', () => {
  const project = convertUnit(
    chooseKind(
      shapedRing((bearing) => [10, 0.01 * Math.cos(bearing)]),
      null,
      'tank',
    ),
    'ft',
  );
  const text = contentOf('results', project);
  expect(text).toMatch(/Settlement in inches[^]*Residuals in inches/);
  expect(text).not.toMatch(/\bin in\b/);
});

it('lists the points that fail first, each with its tolerance', () => {
  const shape = (bearing) => [10 + 0.005 * Math.sin(4 * bearing), 0.004 * Math.cos(2 * bearing)];
  const rows = residualRows(
    changeDesign(shapedRing(shape), null, { radialTolerance: 0.01, planeTolerance: 0.0035 }),
  );
  expect(
    rows
      .slice(0, 4)
      .map(({ name, remark }) => `${name}: ${remark}`)
      .sort(),
  ).toEqual(['S13', 'S1', 'S5', 'S9'].map((name) => `${name}: Outside tolerance, out of plane`));
  expect(rows[4].mark).toBeUndefined();
});

it('lists the rings that fail first, the furthest out ahead, each with its tolerance', () => {
  const axis = [-5, 20].map((y) => ({ chainage: y, ...add(GRID, { x: 0, y, z: 0 }) }));
  const rings = [1, 2, 3, 4, 5, 6].map((k) =>
    ringLines(
      `${k}.`,
      { x: k === 5 ? 0.2 : 0, y: 1.5 * k },
      { radius: k === 3 ? 3.03 : 3, normal: NORTH, seed: k },
    ),
  );
  const project = projectFromText(rings.join('\n'), {
    design: { axis, radius: 3, radialTolerance: 0.02, axisTolerance: 0.05 },
  });
  expect(
    rowsOf(ringTable(wholeOf(project), formatOf(project), { gravestFirst: true })).slice(0, 3),
  ).toMatchObject([
    { name: '5', remark: 'Outside tolerance, from the axis' },
    { name: '3', remark: 'Outside tolerance, radially' },
    { name: '1', remark: '' },
  ]);
});
