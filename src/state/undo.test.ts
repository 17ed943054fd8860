import { LEVEL_RING } from '../../test/jobs';
import { openApp, pause } from '../../test/open-app';
import { withoutPoints } from '../project/edit-points';

async function cleared() {
  const app = await openApp();
  const id = app.startProject();
  app.type(LEVEL_RING);
  app.updateWithUndo('Points cleared', withoutPoints);
  await app.flushSaves();
  return { app, id };
}

it('outlasts another message and a visit to another project', async () => {
  const { app, id } = await cleared();
  await app.duplicateProject(id);
  app.startProject();
  expect(app.store.undo).toBeNull();
  await app.loadProject(id);
  app.store.undo.run();
  expect(app.project().survey.points).toHaveLength(8);
  expect(app.store.undo).toBeNull();
});

it('ends with the next edit, which it would discard', async () => {
  const { app } = await cleared();
  const { undo } = app.store;
  app.type('N 1 2 3');
  undo.run();
  expect(app.store.undo).toBeNull();
  expect(app.project().survey.text).toBe('N 1 2 3');
});

it('is not offered again once another tab has changed the project', async () => {
  const { app, id } = await cleared();
  app.startProject();
  const other = await openApp(app.values);
  await other.loadProject(id);
  await pause();
  other.type('N 1 2 3');
  await other.flushSaves();
  await app.loadProject(id);
  expect(app.store.undo).toBeNull();
});
