import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { anyProject } from '../../test/any-project';
import { largestPileField, largestTunnel } from '../../test/largest-projects';
import { createLimitedStore } from '../../test/limited-store';
import { readProjectFile, writeProjectFile } from '../../test/project-files';
import { asText, NOW, projectFromText, simulateRing, simulateTunnel } from '../../test/simulate';
import { compute } from '../analysis/compute';
import { evaluate } from '../analysis/evaluate';
import { regroup } from '../analysis/regroup/regroup';
import { seededRandom } from '../math/random';
import { atOnce } from '../math/steps';
import { EXAMPLES } from '../presentation/examples';
import { convertUnit } from '../project/convert';
import { withRule } from '../project/edit-grouping';
import { changeDesign, changeSetOut } from '../project/edit-objects';
import { changeSurvey } from '../project/edit-points';
import { ringsOf } from '../project/objects';
import { createProject } from '../project/project';
import { renameColumns } from '../project/rename-columns';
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

it.each([
  ['3,333 piles with their schedule', largestPileField, 3333],
  ['1,000 rings with an axis of 10,000 stations', largestTunnel, 1000],
])('stores %s, also in feet, and then with every ring a former one', async (_, largest, ringCount) => {
  const inFeet = convertUnit(changeSetOut(largest(), null, { parts: 4 }), 'usft');
  const dissolved = atOnce(regroup)(withRule(inFeet, 'one'));
  expect(dissolved.grouping.formerRings).toHaveLength(ringCount);
  for (const project of [inFeet, dissolved]) {
    const store = createLimitedStore();
    expect(await launch(store).save(project)).toBe('saved');
    expect(await launch(store).load(project.id)).toEqual({ ok: true, value: project });
  }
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
  const share = fc.double({ min: 0, max: 0.99, noNaN: true });
  fc.assert(
    fc.property(anyProject, fc.nat(EXAMPLES.length - 1), share, (project, index, cut) => {
      const projects = [project, example(index)];
      const file = writeProjectFile(projects);
      // JSON has no negative zero.
      const value = JSON.parse(JSON.stringify(projects));
      expect(readProjectFile(file)).toEqual({ ok: true, damaged: 0, settings: null, value });
      expect(readProjectFile(file.slice(0, cut * file.length))).toEqual({ ok: false, problem: 'corrupt' });
    }),
    { seed: 1, numRuns: 60 },
  );
});
