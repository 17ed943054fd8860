import { bytesIn } from '../../test/limited-store';
import { openApp, pause } from '../../test/open-app';
import { readProjectFile } from '../../test/project-files';
import { changeDesign } from '../project/edit-objects';
import { changeSurvey, withoutPoints } from '../project/edit-points';

const FOUR = 'A 13 20 5\nB 10 23 5\nC 7 20 5\nD 10 17 5';
const FIVE = `${FOUR}\nE 12.121 22.121 5`;

let app, id;
beforeEach(async () => {
  app = await openApp();
  id = app.startProject();
  app.type(FOUR);
  await app.flushSaves();
});

/** A phone's storage answers later, and taps come in between. */
function slowDownReads() {
  const { getItem } = app.device;
  app.device.getItem = (key) => pause(10).then(() => getItem(key));
}

describe('a number that a record cannot hold leaves the last record as it is', () => {
  const toMillimetres = () => app.answer('convert', app.changeUnit(app.project(), 'mm'));
  const design = (change) => app.updateProject((project) => changeDesign(project, null, change));

  it.each([
    ['a "no data" height', () => app.type(`${FOUR}\nE 12 22 -1.7976931348623157e308`), toMillimetres],
    ['a design radius', () => design({ radius: 1e306 }), toMillimetres],
    ['a tolerance', () => undefined, () => design({ radialTolerance: 1e-322 / 1000 })],
  ])('%s', async (_, enter, overflow) => {
    enter();
    await app.flushSaves();
    const before = app.project();
    await overflow();
    expect(await (await app.relaunch()).readProject(id)).toEqual(before);
    expect(app.store.saveFailure).toBe('outOfRange');
    app.updateProject(() => before);
    await app.flushSaves();
    expect(app.store.saveFailure).toBeNull();
  });
});

describe('a backup', () => {
  it('names a project that it could not read', async () => {
    const broken = app.startProject();
    app.updateProject((project) => ({ ...project, name: 'Tank 7' }));
    await app.flushSaves();
    await app.loadProject(id);
    app.values.set(`project:${broken}`, '{');
    await app.shareProjects([id, broken], 'All');
    expect(readProjectFile(app.shared.content).value).toEqual([app.project()]);
    expect(app.store.question).toMatchObject({
      title: '1 project is not backed up',
      detail: expect.stringContaining('"Tank 7"'),
    });
  });

  it('is not written when it would be too large to open', async () => {
    // Three bytes a character: 1.8 MB a project.
    app.updateProject((project) => changeSurvey(project, { text: '塔'.repeat(600_000) }));
    await app.flushSaves();
    await app.shareProjects(Array(120).fill(id), 'All');
    expect([app.shared?.name, app.store.question?.title]).toEqual([undefined, 'Nothing was backed up']);
  });

  it('is not written with nothing in it', async () => {
    app = await openApp(app.values);
    app.values.set(`project:${id}`, '{');
    await app.shareProjects([id], 'All');
    expect([app.shared, app.store.question?.title]).toEqual([undefined, '1 project is not backed up']);
  });
});

it('asks before the tab closes for as long as a save has failed', async () => {
  app.device.totalBytes = bytesIn(app.values);
  app.type(FIVE);
  await app.flushSaves();
  expect(app.lifecycle.wouldLoseWork()).toBe(true);
  app.device.totalBytes = Infinity;
  await app.flushSaves();
  expect(app.lifecycle.wouldLoseWork()).toBe(false);
});

it('keeps an edit that is made while the project is being read', async () => {
  slowDownReads();
  const sharing = app.shareProjects([id], 'All');
  await pause(0);
  app.type(FIVE);
  await sharing;
  expect(app.project().survey.text).toBe(FIVE);
});

it('neither lists nor opens a project whose deletion is still waiting', async () => {
  app.device.removeItem = () => Promise.reject(new Error('busy'));
  await app.answer('delete', app.deleteProject(app.store.summaries[0]));
  app.lifecycle.onStorageChange();
  await pause();
  await app.loadProject(id);
  expect(app.store).toMatchObject({ summaries: [], project: null, saveFailure: 'writeFailed' });
});

it('takes Undo off the screen when another project is opened', () => {
  app.updateWithUndo('Points cleared', withoutPoints);
  app.startProject();
  expect(app.store.undo).toBeNull();
});
