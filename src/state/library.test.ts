import { LEVEL_RING } from '../../test/jobs';
import { bytesIn } from '../../test/limited-store';
import { openApp } from '../../test/open-app';
import { backupName } from '../presentation/storage';
import { withoutPoints } from '../project/edit-points';

const namesIn = (app) => app.store.summaries.map(({ name }) => name).sort();
const idOf = (app, wanted) => app.store.summaries.find(({ name }) => name === wanted).id;

async function withProjects(...names) {
  const app = await openApp();
  for (const name of names) {
    app.startProject();
    app.type(LEVEL_RING);
    app.updateProject((project) => ({ ...project, name }));
  }
  await app.flushSaves();
  return app;
}

async function backupOf(names, settings = {}) {
  const app = await withProjects(...names);
  app.changeSettings(settings);
  await app.backUpAll();
  return app.shared.content;
}

describe('restoring 12 projects where there is no room for all', () => {
  const NAMES = [...'ABCDEFGHIJKL'].map((letter) => `Tank ${letter}`);
  let app;
  beforeEach(async () => {
    const roomForAll = bytesIn((await withProjects(...NAMES)).values);
    const backup = await backupOf(NAMES);
    app = await openApp();
    app.device.totalBytes = (roomForAll * 8.3) / 12;
    app.choose(backup);
    await app.openProjectFile();
  });

  it('counts those that are stored, and names the others', async () => {
    const { title, detail } = app.store.question;
    const stored = namesIn(await app.relaunch());
    expect(title).toBe('8 projects added, 4 not saved');
    expect(stored).toHaveLength(8);
    expect(NAMES.filter((name) => !detail.includes(`"${name}"`))).toEqual(stored);
  });

  it('does not call the others "already here" at a second try', async () => {
    await app.openProjectFile();
    expect(app.store.question.title).toBe('0 projects added, 8 already here, 4 not saved');
  });

  it('adds just the others once there is room', async () => {
    const later = await app.relaunch();
    later.picked = app.picked;
    await later.openProjectFile();
    expect(later.store.toast.message).toBe('4 projects added, 8 already here');
    expect(namesIn(later)).toEqual(NAMES);
  });
});

it('restores an earlier state beside the project that has changed since', async () => {
  const app = await withProjects('Tank');
  await app.backUpAll();
  app.type('N 1 2 3');
  app.choose(app.shared.content);
  await app.openProjectFile();
  expect(namesIn(app)).toEqual(['Tank', 'Tank (from file)']);
});

describe('the settings in a backup', () => {
  const CHOSEN = { decimals: 4, angleUnit: 'gon', theme: 'dark' };

  it('come back on a new device', async () => {
    const backup = await backupOf(['Tank'], CHOSEN);
    const app = await openApp();
    app.choose(backup);
    await app.openProjectFile();
    expect(app.store.toast.message).toBe('1 project added, settings restored');
    expect((await app.relaunch()).store.settings).toMatchObject(CHOSEN);
  });

  it.each([
    ['use', 4],
    ['keep', 2],
    [null, 2],
  ])('are asked about where others were chosen: %s', async (answer, decimals) => {
    const backup = await backupOf(['Tank'], CHOSEN);
    const app = await openApp();
    app.changeSettings({ decimals: 2 });
    app.choose(backup);
    await app.answer(answer, app.openProjectFile());
    expect([app.store.settings.decimals, namesIn(app)]).toEqual([decimals, ['Tank']]);
  });

  it('do not keep the projects from opening if they are damaged', async () => {
    const backup = await backupOf(['Tank'], CHOSEN);
    const app = await openApp();
    app.choose(backup.replace('"decimals":4', '"decimals":400'));
    await app.openProjectFile();
    expect([app.store.settings.decimals, namesIn(app)]).toEqual([3, ['Tank']]);
  });

  it('stay out of a single project that is shared', async () => {
    const app = await withProjects('Tank');
    await app.shareProjects([idOf(app, 'Tank')], 'Tank');
    expect(JSON.parse(app.shared.content).settings).toBeNull();
  });
});

it('dates a backup by the local day', () => {
  expect(backupName(new Date(2027, 0, 9, 23, 59))).toBe('Circle Fit backup 2027-01-09');
});

it('gives each duplicate a name of its own, and says it', async () => {
  const app = await withProjects('Tank');
  for (const name of ['Tank', 'Tank', 'Tank (copy 2)']) await app.duplicateProject(idOf(app, name));
  expect(namesIn(app)).toEqual(['Tank', 'Tank (copy 2)', 'Tank (copy 3)', 'Tank (copy)']);
  expect(app.store.toast.message).toBe('Duplicated as "Tank (copy 3)"');
});

it('renames a project that is not the open one', async () => {
  const app = await withProjects('Tank', 'Tower');
  await app.renameProject(idOf(app, 'Tank'), 'Silo');
  expect(namesIn(await app.relaunch())).toEqual(['Silo', 'Tower']);
});

it.each([
  ['nothing', 0, () => undefined],
  ['a name', 1, (app) => app.updateProject((project) => ({ ...project, name: 'Tank' }))],
  ['half a line', 1, (app) => app.type('A 1')],
  [
    'a note',
    1,
    (app) => app.updateProject((project) => ({ ...project, details: { ...project.details, notes: 'Wet' } })),
  ],
  [
    'points that Undo can bring back',
    1,
    (app) => (app.type(LEVEL_RING), app.updateWithUndo('Cleared', withoutPoints)),
  ],
])('of an untitled project with %s, %i stays', async (_, count, enter) => {
  const app = await openApp();
  app.startProject();
  enter(app);
  await app.discardBlankProjects();
  expect(namesIn(await app.relaunch())).toHaveLength(count);
});
