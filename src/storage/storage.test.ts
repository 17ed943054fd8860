import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { createLimitedStore } from '../../test/limited-store';
import { readProjectFile, writeProjectFile } from '../../test/project-files';
import { asText, NOW, projectFromText, simulateRing, simulateTunnel } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { compute } from '../analysis/compute';
import { renameColumns } from '../project/convert';
import { evaluate } from '../analysis/evaluate';
import { EXAMPLES } from '../presentation/examples';
import { changeDesign, changeSetOut, chooseShape } from '../project/edit-objects';
import { changeSurvey } from '../project/edit-points';
import { ringsOf } from '../project/objects';
import { createProject } from '../project/project';
import { DEFAULT_SETTINGS } from '../project/settings';
import { hasCurrentResult } from '../project/staleness';
import { createProjectStore } from './project-store';
import { loadSettings, saveSettings } from './settings-record';

let revision = 0;
const launch = (store) => createProjectStore(store, () => String(++revision));
const example = (index, id = 'a') =>
  compute(EXAMPLES[index].fill(createProject(id, EXAMPLES[index].name, NOW)), NOW);

it("keeps a full project with a long design axis well inside Android's limit", async () => {
  const store = createLimitedStore();
  const random = seededRandom(1);
  const project = projectFromText(asText(simulateRing(random, { count: 10_000 })));
  const full = changeDesign(project, null, { axis: simulateTunnel(random, 1).axis });
  expect(await launch(store).save(full)).toBe('saved');
  expect(store.values.get('project:test').length).toBeLessThan(1_000_000);
  expect(await launch(store).load('test')).toEqual({ ok: true, value: full });
});

it('never writes a record that Android could not read', async () => {
  const store = createLimitedStore();
  expect(await launch(store).save(changeSurvey(example(0), { text: '塔'.repeat(800_000) }))).toBe('tooLarge');
  expect(store.values.size).toBe(0);
});

it('finds a record that the index has lost', async () => {
  const store = createLimitedStore();
  await launch(store).save(example(0));
  store.values.set('projects:index', '[');
  store.values.delete('projects:summaries');
  expect((await launch(store).list()).summaries).toMatchObject([{ id: 'a', pointCount: 12 }]);
  expect(store.values.get('projects:index')).toBe('["a"]');
});

it.each([
  ['{"version":1,"proj', 'corrupt'],
  ['{"version":1,"project":{}}', 'corrupt'],
  ['{"version":2,"project":{}}', 'corrupt'],
  ['{"version":3}', 'newer'],
])('skips %s as %s and never overwrites it', async (record, problem) => {
  const store = createLimitedStore();
  await launch(store).save(example(0));
  store.values.set('project:a', record);
  const records = launch(store);
  await records.glance();
  expect(await records.list()).toEqual({ summaries: [], unreadable: [problem] });
  expect(await records.save(example(0))).toBe('conflict');
  expect(store.values.get('project:a')).toBe(record);
});

it('sets unreadable settings aside before it saves new ones', async () => {
  const store = createLimitedStore(undefined, new Map([['settings', '{"version":9}']]));
  expect(await loadSettings(store)).toEqual({ ok: false, problem: 'newer' });
  await saveSettings(store, DEFAULT_SETTINGS);
  expect([await loadSettings(store), store.values.get('settings:unreadable')]).toEqual([
    { ok: true, value: DEFAULT_SETTINGS },
    '{"version":9}',
  ]);
});

it('opens a record and a project file of format version 1', async () => {
  const fixture = (name) => readFileSync(`test/fixtures/${name}`, 'utf8');
  const stored = await launch(
    createLimitedStore(undefined, new Map([['project:a', fixture('record-v1.json')]])),
  ).load('a');
  const projects = [stored.value, ...readProjectFile(fixture('projects-v1.json')).value];
  expect(
    projects.map((project) => [
      project.survey.points.length,
      ringsOf(project.objects).length,
      hasCurrentResult(project),
    ]),
  ).toEqual([
    [12, 1, true],
    [50, 5, true],
    [240, 24, true],
  ]);
  expect(evaluate(projects[0]).objects[0].rings[0].fit.radius).toBeCloseTo(10.007, 3);
  const tunnel = projects[2];
  expect(renameColumns(tunnel, 'northFirst').objects[0].design.axis[0]).toEqual(
    tunnel.objects[0].design.axis[0],
  );
});

it('round-trips a project file exactly, and refuses any cut one', () => {
  // JSON has no negative zero.
  const number = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
  const text = fc.string({ unit: 'binary' });
  const point = fc.record(
    {
      label: text,
      x: number,
      y: number,
      z: number,
      included: fc.boolean(),
      kept: fc.boolean(),
      pinned: fc.boolean(),
      code: fc.option(text),
      ringColumn: fc.option(text),
      radialOffset: fc.option(number),
      normalOffset: fc.option(number),
      sourceLine: fc.nat(),
    },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(
      fc.nat(3),
      text,
      number,
      fc.array(point),
      fc.double({ min: 0, max: 0.99, noNaN: true }),
      (index, name, offset, points, cut) => {
        const base = example(index);
        const edited = {
          ...changeSetOut(chooseShape(base, null, 'cylinder'), null, { offset }),
          name,
          details: { ...base.details, notes: name },
          survey: {
            ...base.survey,
            points: points.map((each, id) => ({ ...each, id, ring: base.objects[0].rings[0].id })),
          },
        };
        const file = writeProjectFile([edited, base]);
        expect(readProjectFile(file)).toEqual({
          ok: true,
          damaged: 0,
          value: JSON.parse(JSON.stringify([edited, base])),
        });
        expect(readProjectFile(file.slice(0, cut * file.length))).toEqual({ ok: false, problem: 'corrupt' });
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
