import { openApp, pause } from '../../test/open-app';

const FOUR = 'A 13 20 5\nB 10 23 5\nC 7 20 5\nD 10 17 5';
const FIVE = `${FOUR}\nE 12.121 22.121 5`;

let app, other, id;
beforeEach(async () => {
  app = await openApp();
  id = app.startProject();
  app.type(FOUR);
  await app.flushSaves();
  other = await openApp(app.values);
  await other.loadProject(id);
});

async function otherAddsAPoint() {
  other.type(FIVE);
  await other.flushSaves();
}

async function comeBack() {
  app.lifecycle.onStorageChange();
  await pause();
}

describe('Delete keeps a project that another tab has changed unseen', () => {
  async function expectKept() {
    expect((await (await app.relaunch()).readProject(id))?.survey.text).toBe(FIVE);
    expect(app.store.summaries).toMatchObject([{ id, pointCount: 5 }]);
  }

  it('and says so, and deletes it when asked again', async () => {
    await otherAddsAPoint();
    await app.answer('delete', app.deleteProject(app.store.summaries[0]));
    await expectKept();
    expect(app.store.question.title).toBe('"Untitled project" was not deleted');
    await app.answer('delete', app.deleteProject(app.store.summaries[0]));
    expect((await app.relaunch()).store.summaries).toEqual([]);
  });

  it('while the question was on the screen', async () => {
    app = await openApp(app.values);
    const deleting = app.deleteProject(app.store.summaries[0]);
    await otherAddsAPoint();
    await comeBack();
    await app.answer('delete', deleting);
    await expectKept();
  });

  it("behind this tab's unsaved edit", async () => {
    await otherAddsAPoint();
    app.type('');
    await app.answer('delete', app.deleteProject(app.store.summaries[0]));
    await expectKept();
  });
});

it("shows the other tab's version on coming back, and builds on it", async () => {
  await otherAddsAPoint();
  await comeBack();
  expect(app.project().survey.text).toBe(FIVE);
  app.updateProject((project) => ({ ...project, name: 'Tank' }));
  expect((await app.relaunch()).store.summaries).toMatchObject([{ name: 'Tank', pointCount: 5 }]);
});

it('withdraws a question about points that the other tab has since changed', async () => {
  const importing = app.beginImport(app.textSource('Z 1 2 3'));
  await pause();
  expect(app.store.question.title).toBe('This project has 4 points');
  await otherAddsAPoint();
  await comeBack();
  expect(app.store.question).toBeNull();
  await importing;
  expect(app.project().survey.text).toBe(FIVE);
});

it('brings back a project that is edited after the other tab has deleted it', async () => {
  await other.answer('delete', other.deleteProject(other.store.summaries[0]));
  await other.flushSaves();
  await comeBack();
  app.type(FIVE);
  expect((await app.relaunch()).store.summaries).toMatchObject([{ id, pointCount: 5 }]);
});

it("keeps the other tab's settings", async () => {
  other.changeSettings({ decimals: 5 });
  await other.flushSaves();
  app.changeSettings({ angleUnit: 'gon' });
  app.changeSettings({ paper: 'letter' });
  const all = { decimals: 5, angleUnit: 'gon', paper: 'letter' };
  expect((await app.relaunch()).store.settings).toMatchObject(all);
  await comeBack();
  expect(app.store.settings).toMatchObject(all);
});
