import { openApp, pause } from '../../test/open-app';
import { simulateTunnel } from '../../test/simulate';
import { seededRandom } from '../geometry/random';
import { setIncluded } from '../survey/edit-points';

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
    expect([app.project().name, app.project().rings.length]).toEqual(['Typed meanwhile', 20]);
  });

  it('applies edits made during a refit together and in order', async () => {
    await app.computeProject();
    const withAccuracy = (accuracy) => (project) => ({
      ...project,
      fitOptions: { ...project.fitOptions, accuracy },
    });
    app.updateResult(withAccuracy(0.02));
    expect(app.store.progress.cancel).toBeNull();
    app.updateResult((project) => setIncluded(project, [3], !project.points[3].included));
    app.updateProject((project) => ({ ...project, name: 'Typed meanwhile' }));
    app.updateResult(withAccuracy(0.025));
    const shown = new Set();
    while (app.store.progress) shown.add(await pause(0).then(() => app.project().fitOptions.accuracy));
    expect(shown).not.toContain(0.02);
    const { name, fitOptions, points } = app.project();
    expect([name, fitOptions.accuracy, points[3].included]).toEqual(['Typed meanwhile', 0.025, false]);
  });

  it('saves an edit to its own project if another is opened during the refit', async () => {
    const { id } = await app.computeProject();
    app.updateResult((project) => setIncluded(project, [3], false));
    app.startProject();
    app.updateResult((project) => ({ ...project, name: 'The other' }));
    await settled();
    expect(app.project()).toMatchObject({ name: 'The other', points: [] });
    const { name, points } = await app.readProject(id);
    expect([name, points[3].included]).toEqual(['Untitled project', false]);
  });

  it("keeps both of a point's offsets when the second is typed during the refit", async () => {
    await app.computeProject();
    app.updateResult((project) => app.withPointChange(project, 0, { radialOffset: 0.05 }));
    app.updateResult((project) => app.withPointChange(project, 0, { normalOffset: 0.02 }));
    await settled();
    expect(app.project().points[0]).toMatchObject({ radialOffset: 0.05, normalOffset: 0.02 });
  });

  it('opens the project that was asked for last, though an earlier one takes longer', async () => {
    const { id: slow } = await app.computeProject();
    const quick = app.startProject();
    await app.flushSaves();
    app = await openApp(app.values);
    await Promise.all([app.loadProject(slow, true), app.loadProject(quick)]);
    expect(app.project().id).toBe(quick);
  });
});
