import { openApp } from '../../test/open-app';
import { asText, simulateRing } from '../../test/simulate';
import { seededRandom } from '../math/random';

const random = seededRandom(5);
const ringText = (count) => asText(simulateRing(random, { count }));

async function withProject(count) {
  const app = await openApp();
  app.startProject();
  app.choose(ringText(count));
  await app.beginImport(await app.fileSource());
  await app.computeProject();
  return app;
}

async function addFile(app, text) {
  app.choose(text);
  const draft = await app.draftEarlierSurvey(await app.fileSource());
  await app.addEarlierFile(draft, { unit: 'm' });
}

async function restarted(app) {
  await app.flushSaves();
  const next = await openApp(app.values);
  await next.loadProject(app.project().id, true);
  return next;
}

it('keeps several dates through a restart and a backup', async () => {
  const app = await withProject(12);
  const first = app.project();
  app.startProject();
  app.type(ringText(16));
  await app.computeProject();
  await addFile(app, ringText(8));
  await app.addEarlierProject(first.id);
  expect(app.project().earlierSurveys.map(({ points }) => points.length)).toEqual([12, 8]);
  const next = await restarted(app);
  expect(next.project()).toEqual(app.project());

  await next.backUpAll();
  const other = await openApp();
  other.choose(next.shared.content);
  await other.openProjectFile();
  await other.loadProject(other.store.summaries.find(({ pointCount }) => pointCount === 16).id, true);
  expect(other.project().earlierSurveys).toEqual(app.project().earlierSurveys);
});

it("refuses the survey that would pass Android's limit, and loses nothing", async () => {
  const app = await withProject(10_000);
  let held;
  while (!app.store.question) {
    held = app.project();
    await addFile(app, ringText(5000));
  }
  expect(app.store.question.title).toBe('There is no room for this survey');
  expect(app.project()).toBe(held);
  expect(held.earlierSurveys.length).toBeGreaterThanOrEqual(3);
  const { convertUnit } = jest.requireActual('../project/convert');
  app.updateProject((project) => convertUnit(project, 'ft'));
  expect((await restarted(app)).project()).toEqual(app.project());
  expect(app.store.saveFailure).toBeNull();
}, 60_000);

it('refuses points that make no circle, and takes back an added survey', async () => {
  const app = await withProject(12);
  await addFile(app, '0 0 0\n1 1 0\n2 2 0\n3 3 0');
  expect(app.store.question.title).toBe('Its points make no circle');
  await addFile(app, ringText(8));
  expect(app.project().earlierSurveys).toHaveLength(1);
  app.store.undo.run();
  expect(app.project().earlierSurveys).toEqual([]);
});
