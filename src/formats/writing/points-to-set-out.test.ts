import { chimneyText, named } from '../../../test/arrangements';
import { LEVEL_RING } from '../../../test/jobs';
import { contentOf, csvRows, exportOf, firstRing } from '../../../test/results';
import { NOW, projectFromText, simulateTunnel } from '../../../test/simulate';
import { refit } from '../../analysis/compute';
import { seededRandom } from '../../math/random';
import { changeSetOut, chooseShape } from '../../project/edit-objects';
import { readText } from '../reading/read-points';
import { EXPORT_KINDS } from './exports';

function stackNamed(names) {
  const project = projectFromText(chimneyText([...names.keys()]));
  return names.reduce(
    (each, name, k) => named(each, project.objects[0].rings[k], name),
    changeSetOut(project, null, { parts: 2 }),
  );
}
const firstIds = (kind, project) =>
  readText(contentOf(kind, project))
    .points.map(({ label }) => label)
    .filter((label) => label.endsWith('P1'));

it.each([
  [
    ['0', '01', 'Top ring'],
    ['R0-P1', 'R01-P1', 'Top_ring-P1'],
  ],
  [
    ['0', 'R0'],
    ['R1-P1', 'R0-P1'],
  ],
  [
    ['Base', 'Łódź'],
    ['Base-P1', 'R2-P1'],
  ],
  [
    ['Base', 'Under the platform'],
    ['Base-P1', 'R2-P1'],
  ],
])('gives an instrument IDs that it can hold for rings named %j', (names, ids) => {
  for (const kind of ['gsi', 'sdr']) expect(firstIds(kind, stackNamed(names))).toEqual(ids);
});

it("gives no ring's points the name of another ring", () => {
  expect(firstIds('gsi', stackNamed(['Under the platform', 'R1', 'R2']))).toEqual([
    'R3-P1',
    'R1-P1',
    'R2-P1',
  ]);
});

it('makes up no ID that needs an apostrophe', () => {
  expect(firstIds('txt', stackNamed(['+31.5', '-2.0', '=A']))).toEqual(['R+31.5-P1', 'R-2.0-P1', 'R=A-P1']);
});

it("writes the cylinder's own points from its screen", () => {
  const project = changeSetOut(refit(chooseShape(stackNamed(['A', 'B', 'C']), null, 'cylinder'), NOW), null, {
    offset: 5,
    parts: 2,
  });
  const scope = project.objects[0].shell.id;
  expect(readText(contentOf('txt', project, { scope })).points).toMatchObject(
    ['P1', 'P2'].map((label) => ({ label, z: expect.closeTo(105, 1) })),
  );
  expect(csvRows('csv', project, { scope })).toHaveLength(24);
  expect(exportOf('txt', project, { scope }).file.name).toBe('Test cylinder set-out.txt');
});

it('refuses 300 rings of 3,600 parts, and writes one of them', () => {
  const project = changeSetOut(projectFromText(simulateTunnel(seededRandom(1), 300, 0).text), null, {
    parts: 3600,
  });
  for (const kind of ['txt', 'gsi', 'sdr', 'dxf'])
    expect(exportOf(kind, project).problem.detail).toContain('1,080,000 points');
  expect(contentOf('txt', project, { scope: firstRing(project).ring.id }).match(/\n/g)).toHaveLength(3600);
});

it.each([{ offset: 1e308 }, { offset: -1e308 }, { radius: 1e308 }])('writes no nonsense for %j', (change) => {
  const project = changeSetOut(projectFromText(LEVEL_RING), null, change);
  const offered = EXPORT_KINDS.filter((kind) => exportOf(kind, projectFromText(LEVEL_RING)).ok);
  const outcomes = offered.map((kind) => ({ kind, ...exportOf(kind, project) }));
  expect(outcomes.filter(({ ok }) => !ok).map(({ kind }) => kind)).toEqual(['txt', 'gsi', 'sdr']);
  expect(
    outcomes.filter(({ file }) => /e\+\d{3}|NaN|Infinity|n\/a/.test(file?.content)).map(({ kind }) => kind),
  ).toEqual([]);
});
