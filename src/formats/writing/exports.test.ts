import { ringLines } from '../../../test/arrangements';
import { RING_WITH_BAD_C } from '../../../test/jobs';
import { describeWithEzdxf, drawingOf } from '../../../test/read-dxf';
import { contentOf, csvRows, firstRing, ringResults } from '../../../test/results';
import { asText, GRID, NOW, projectFromText, simulateRing } from '../../../test/simulate';
import { compute, refit } from '../../analysis/compute';
import { seededRandom } from '../../math/random';
import { normalize, NORTH } from '../../math/vector';
import { EXAMPLES } from '../../presentation/examples';
import { changeDesign } from '../../project/edit-objects';
import { changePoints, changeSurvey, setIncluded } from '../../project/edit-points';
import { createProject } from '../../project/project';
import { readText } from '../reading/read-points';
import { safeFileName } from './file-name';

const AWKWARD = ['<b>', '=1+1', '../x', 'a\nb', 'Łódź', '塔', '"a",b', 'a^Jb'];
const ring = (options = {}) =>
  projectFromText(asText(simulateRing(seededRandom(1), { sigma: 0, ...options }), undefined, 7));

function awkward() {
  const project = ring({ count: AWKWARD.length });
  const points = project.survey.points.map((point, i) => ({ ...point, label: AWKWARD[i], code: AWKWARD[i] }));
  return {
    ...changeSurvey(project, { points }),
    name: '<script>x</script>',
    details: { ...project.details, notes: '<img src=x>' },
  };
}

it('keeps names as text in the report and its plots', () => {
  const html = contentOf('html', awkward());
  expect(html).not.toMatch(/<script|<img|<td class="words"><b>|"middle"><b>|https?:/);
  for (const text of ['>&#60;b&#62;</text>', '>&#60;b&#62;</td>', 'Łódź', '塔']) expect(html).toContain(text);
});

it('keeps names as text in a CSV', () => {
  const data = csvRows('csv', awkward());
  const expected = ['<b>', "'=1+1", '../x', 'a b', 'Łódź', '塔', '"a",b', 'a^Jb'];
  expect([data.map(({ ID }) => ID), data.map(({ Code }) => Code)]).toEqual([expected, expected]);
});

it.each([
  ['../x', 'x.txt'],
  ['<b>', 'b.txt'],
  ['a\nb', 'a b.txt'],
  ['Łódź 塔', 'Łódź 塔.txt'],
  ['..', 'project.txt'],
  ['NUL', '_NUL.txt'],
])('names a file for %j', (name, expected) => {
  expect(safeFileName(name, 'txt')).toBe(expected);
});

it('follows the separator, ID and decimal settings', () => {
  expect(contentOf('txt', ring(), { exportSeparator: 'space', exportIds: false, decimals: 1 })).toMatch(
    /^500005.0 6000000.0 100.0\n/,
  );
});

it.each(['txt', 'csv', 'gsi', 'sdr'])('reads its own %s back', (kind) => {
  const project = ring();
  const written = kind === 'csv' ? project.survey.points : firstRing(project).setOut.points;
  const { points, issues, question } = readText(contentOf(kind, project));
  expect([issues, question]).toEqual([[], null]);
  expect(points).toMatchObject(
    written.map(({ label, x, y }) => ({ label, x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) })),
  );
});

it('shows excluded points as excluded, and summarises 10,000', () => {
  const html = contentOf('html', refit(setIncluded(ring({ count: 10_000, sigma: 0.002 }), [4], false), NOW));
  expect(html).toMatch(/class="excluded"><td class="words">S5</);
  expect(html).toContain('The first 10 of 9,999');
  expect(html.match(/<tr/g).length).toBeLessThan(60);
});

describeWithEzdxf('DXF', () => {
  const near = ({ x, y, z }) => [x, y, z].map((value) => expect.closeTo(value, 5));

  it.each([
    [0, 0, 1],
    [0.01, 0.01, 1],
    [0.3, -0.5, 1],
    [0.6, 0.8, 0],
  ])('puts a circle with the normal %d, %d, %d at its true place', (x, y, z) => {
    const normal = normalize({ x, y, z });
    const { circles, units } = drawingOf({ ...ring({ normal }), axisOrder: 'northFirst' });
    expect([circles[0], units]).toEqual([
      { layer: 'FITTED_CIRCLES', center: near(GRID), radius: expect.closeTo(5, 5), normal: near(normal) },
      6,
    ]);
  });

  it('draws the axis of a structure', () => {
    const project = compute(EXAMPLES[1].fill(createProject('a', 'A', NOW)), NOW);
    expect(drawingOf(project).axis).toEqual(ringResults(project).map(({ fit }) => near(fit.center)));
  });

  it('keeps labels as text', () =>
    expect(drawingOf(awkward()).labels).toEqual(AWKWARD.map((label) => label.replace('\n', ' '))));
});

it("adds each point's distance from the design circle to the CSV", () => {
  const data = csvRows('csv', changeDesign(ring(), null, { radius: 4.98 }));
  expect(data[0]).toMatchObject({ 'Radial residual (mm)': '0.0', 'From the design circle (mm)': '20.0' });
});

it('says in the CSV that a point is both suspect and outside tolerance', () => {
  const project = projectFromText(RING_WITH_BAD_C, { design: { radialTolerance: 0.25 } });
  expect(csvRows('csv', project).slice(1, 3)).toMatchObject([
    { ID: 'B', Status: 'used' },
    { ID: 'C', Status: 'suspect and outside tolerance' },
  ]);
});

it('lists each shot once where a surface takes those on no ring', () => {
  const random = seededRandom(1);
  const rings = [0, 3, 6].flatMap((up) =>
    simulateRing(random, { count: 10, sigma: 0, center: { ...GRID, z: GRID.z + up } }),
  );
  const pipe = projectFromText(asText(rings), { shape: 'cylinder' });
  const project = refit(changePoints(pipe, [0], { ring: null }), NOW);
  const ofSurface = csvRows('csv', project, { scope: project.objects[0].shell.id });
  expect(ofSurface.map(({ Status }) => Status)).toEqual(Array(30).fill('used'));
  expect(csvRows('csv', project)).toHaveLength(30);
});

it('reports the worst rings of a long tunnel, and every excluded shot by name', () => {
  const rings = Array.from({ length: 130 }, (_, k) =>
    ringLines(`${k + 1}.`, { y: 1.5 * k }, { radius: 3 + 0.0005 * k, sigma: 0, normal: NORTH, seed: k }),
  );
  const tunnel = projectFromText(rings.join('\n'), { design: { radius: 3, radialTolerance: 0.0027 } });
  const html = contentOf('html', {
    ...refit(setIncluded(tunnel, [0, 9, 319], false), NOW),
    reportSections: { rings: true },
  });
  expect(html).toContain('Rings 130, 129, 128, 127, 126 and 119 more');
  expect([...html.matchAll(/<h2[^>]*>Ring (\d+)/g)].map(([, name]) => Number(name))).toEqual(
    Array.from({ length: 120 }, (_, k) => 11 + k),
  );
  expect(/<b>Excluded:<\/b> ([^<]*)/.exec(html)[1]).toBe('1.1, 2.2, 40.8');
});
