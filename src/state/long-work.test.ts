import { openApp, pause } from '../../test/open-app';
import { simulateTunnel } from '../../test/simulate';
import { seededRandom } from '../math/random';
import { changeFitOptions } from '../project/edit-objects';
import { setIncluded } from '../project/edit-points';
import { MAX_POINTS } from '../project/project';

let app;
beforeEach(async () => {
  app = await openApp();
  // Each look at the clock finds it 20 ms on, as on a very slow phone.
  let clock = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (clock += 20));
});
afterEach(() => jest.restoreAllMocks());

function* counting(to, counter = { done: 0 }) {
  for (; counter.done < to; counter.done++) yield;
  return 'finished';
}

const settled = async () => {
  while (app.store.progress) await pause();
};

it('shows nothing for quick work, and lets timers run during long work', async () => {
  const quick = app.withProgress('Counting', counting(2));
  expect(app.store.progress).toBeNull();
  expect(await quick).toBe('finished');

  const counter = { done: 0 };
  const long = app.withProgress('Counting', counting(100, counter));
  await pause(0);
  expect(app.store.progress.label).toBe('Counting');
  expect(counter.done).toBeLessThan(100);
  expect([await long, app.store.progress]).toEqual(['finished', null]);
});

it('tells of a failure midway, and takes the progress down', async () => {
  const failing = (function* () {
    yield* counting(20);
    throw new Error('out of memory');
  })();
  expect(await app.withProgress('Counting', failing)).toBeUndefined();
  expect(app.store).toMatchObject({ progress: null, question: { title: 'Counting failed' } });
});

it('stays within the limit of points when one is typed while a long file is read', async () => {
  const id = app.startProject();
  app.type('A 1 2 3');
  const lines = Array.from({ length: MAX_POINTS }, (_, i) => `P${i} ${i}.5 2.5 3.5`);
  let isImported = false;
  void app.beginImport(app.textSource(lines.join('\n'))).then(() => (isImported = true));
  await app.answer('add');
  await app.answer('thin');
  app.type('A 1 2 3\nB 4 5 6');
  app.updateProject((project) => ({ ...project, name: 'Typed meanwhile' }));
  for (; !isImported; await pause()) app.store.question?.answer(app.store.question.choices[0].key);
  await app.flushSaves();
  const stored = await (await openApp(app.values)).readProject(id);
  expect([stored?.survey.points.length, stored?.survey.points[1].label, stored?.name]).toEqual([
    MAX_POINTS,
    'B',
    'Typed meanwhile',
  ]);
});

describe('on a tunnel', () => {
  beforeEach(() => {
    app.startProject();
    app.type(simulateTunnel(seededRandom(1), 20, 2).text);
  });

  it('leaves the project as it was when Compute is cancelled', async () => {
    const before = app.project();
    const computing = app.computeProject();
    app.store.progress.cancel();
    expect([await computing, app.store.progress]).toEqual([null, null]);
    expect(app.project()).toBe(before);
  });

  it('keeps what is typed during Compute', async () => {
    const computing = app.computeProject();
    app.updateProject((project) => ({ ...project, name: 'Typed meanwhile' }));
    await computing;
    expect([app.project().name, app.project().objects[0].rings.length]).toEqual(['Typed meanwhile', 20]);
  });

  it('applies edits made during a refit together and in order', async () => {
    await app.computeProject();
    const withAccuracy = (accuracy) => (project) => changeFitOptions(project, null, { accuracy });
    app.updateResult(withAccuracy(0.02));
    expect(app.store.progress.cancel).toBeNull();
    app.updateResult((project) => setIncluded(project, [3], !project.survey.points[3].included));
    app.updateProject((project) => ({ ...project, name: 'Typed meanwhile' }));
    app.updateResult(withAccuracy(0.025));
    const shown = new Set();
    while (app.store.progress)
      shown.add(await pause(0).then(() => app.project().objects[0].fitOptions.accuracy));
    expect(shown).not.toContain(0.02);
    const { name, objects, survey } = app.project();
    expect([name, objects[0].fitOptions.accuracy, survey.points[3].included]).toEqual([
      'Typed meanwhile',
      0.025,
      false,
    ]);
  });

  it('saves an edit to its own project if another is opened during the refit', async () => {
    const { id } = await app.computeProject();
    app.updateResult((project) => setIncluded(project, [3], false));
    app.startProject();
    app.updateResult((project) => ({ ...project, name: 'The other' }));
    await settled();
    expect(app.project()).toMatchObject({ name: 'The other', survey: { points: [] } });
    const { name, survey } = await app.readProject(id);
    expect([name, survey.points[3].included]).toEqual(['Untitled project', false]);
  });

  it('keeps what is typed during a refit if another project is then opened', async () => {
    const { id } = await app.computeProject();
    app.updateResult((project) => setIncluded(project, [3], false));
    app.updateProject((project) => ({ ...project, name: 'Typed meanwhile' }));
    app.startProject();
    await settled();
    const { name, survey } = await app.readProject(id);
    expect([name, survey.points[3].included]).toEqual(['Typed meanwhile', false]);
  });

  it('saves an edit if the app is left during its refit', async () => {
    const { id } = await app.computeProject();
    app.updateResult((project) => setIncluded(project, [3], false));
    app.lifecycle.onLeave();
    await app.flushSaves();
    const { survey } = await (await openApp(new Map(app.values))).readProject(id);
    expect(survey.points[3].included).toBe(false);
  });

  it('does not bring back a project that is deleted during its refit', async () => {
    await app.computeProject();
    app.updateResult((project) => setIncluded(project, [3], false));
    await app.answer('delete', app.deleteProject(app.store.summaries[0]));
    await settled();
    await app.flushSaves();
    expect((await openApp(app.values)).store.summaries).toEqual([]);
  });

  it("excludes none of another tab's points when the tabs clash during a refit", async () => {
    const { id } = await app.computeProject();
    await app.flushSaves();
    const other = await openApp(app.values);
    await other.loadProject(id);
    other.updateProject((project) => ({ ...project, name: 'Theirs' }));
    await other.flushSaves();
    app.updateProject((project) => ({ ...project, name: 'Mine' }));
    app.updateResult((project) => setIncluded(project, [3], false));
    await app.flushSaves();
    await settled();
    const both = await Promise.all(app.store.summaries.map((summary) => app.readProject(summary.id)));
    expect(Object.fromEntries(both.map(({ name, survey }) => [name, survey.points[3].included]))).toEqual({
      Theirs: true,
      'Mine (this tab)': false,
    });
  });

  it("keeps both of a point's offsets when the second is typed during the refit", async () => {
    await app.computeProject();
    app.updateResult((project) => app.withPointChange(project, 0, { radialOffset: 0.05 }));
    app.updateResult((project) => app.withPointChange(project, 0, { normalOffset: 0.02 }));
    await settled();
    expect(app.project().survey.points[0]).toMatchObject({ radialOffset: 0.05, normalOffset: 0.02 });
  });

  it('opens the project that was asked for last, though an earlier one takes longer', async () => {
    const { id: slow } = await app.computeProject();
    const quick = app.startProject();
    await app.flushSaves();
    app = await openApp(app.values);
    await Promise.all([app.loadProject(slow, true), app.loadProject(quick)]);
    expect(app.project().id).toBe(quick);
  });

  it('stays on a new project that is started while another is opening', async () => {
    const { id: slow } = await app.computeProject();
    await app.flushSaves();
    app = await openApp(app.values);
    const loading = app.loadProject(slow, true);
    const started = app.startProject();
    await loading;
    expect(app.project().id).toBe(started);
  });
});
