import { LEVEL_RING } from '../test/jobs';
import { drive, expect, test } from './fixtures';

const stored = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('project:'))
      .join(),
  );

const fillStorage = (page) =>
  page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error('full');
    };
    window.makeRoom = () => (Storage.prototype.setItem = setItem);
  });

/** As if the other tab had written too late for this one to hear of it. */
const missOtherTabs = (page) =>
  page.addInitScript(() => addEventListener('storage', (event) => event.stopImmediatePropagation()));

test("two windows show each other's work, and then stop writing", async ({ app, page, context }) => {
  await app.newProject();
  await expect.poll(() => stored(page)).toContain('Untitled');
  const other = drive(await context.newPage());
  await other.page.goto(page.url());
  await other.field('Coordinates').fill('OTHER 1 2 3');
  await expect(app.field('Coordinates')).toHaveValue('OTHER 1 2 3');
  await app.field('Coordinates').fill('OTHER 1 2 3\nMINE 4 5 6');
  await expect(other.field('Coordinates')).toHaveValue('OTHER 1 2 3\nMINE 4 5 6');
  await app.tap('Back');
  await other.newProject();
  await expect(app.byId('project-row')).toHaveCount(2);
  const writesInASecond = () =>
    new Promise((resolve) => {
      let writes = 0;
      addEventListener('storage', () => writes++);
      setTimeout(() => resolve(writes), 1000);
    });
  await expect.poll(() => page.evaluate(writesInASecond)).toBe(0);
});

test("two tabs keep each other's work", async ({ app, page, context }) => {
  await missOtherTabs(page);
  await app.newProject();
  await app.field('Project name').fill('Shared');
  await expect.poll(() => stored(page)).toContain('Shared');
  const other = drive(await context.newPage());
  await other.page.goto(page.url());
  await other.field('Coordinates').fill('OTHER 1 2 3');
  await expect.poll(() => stored(page)).toContain('OTHER');
  await app.field('Coordinates').fill('MINE 4 5 6');
  await expect(app.text('This project was changed in another tab')).toBeVisible();
  await expect.poll(() => stored(page)).toContain('MINE');
  expect(await stored(page)).toContain('OTHER');
});

test("duplicating a project does not let a tab overwrite another's later work", async ({
  app,
  page,
  context,
}) => {
  await missOtherTabs(page);
  await app.newProject();
  await expect.poll(() => stored(page)).toContain('Untitled');
  const other = drive(await context.newPage());
  await other.page.goto(page.url());
  await other.field('Coordinates').fill('OTHER 1 2 3');
  await expect.poll(() => stored(page)).toContain('OTHER');
  await app.tap('Back');
  await app.tap('More for Untitled project');
  await app.tap('Duplicate');
  await expect(app.byId('project-row')).toHaveCount(2);
  await page.getByText('Untitled project', { exact: true }).tap();
  await expect(app.field('Coordinates')).toHaveValue('OTHER 1 2 3');
});

test('a failed write keeps the work and can be retried', async ({ app, page }) => {
  await app.newProject();
  await fillStorage(page);
  await app.paste(LEVEL_RING);
  await expect(app.text('Could not save')).toBeVisible();
  await app.tap('Back');
  await page.evaluate(() => void window.makeRoom());
  await app.tap('Retry');
  await expect(app.text('Could not save')).toHaveCount(0);
  await page.reload();
  await expect(app.byId('project-row')).toContainText('8 points');
});

test('the browser asks before it closes a tab whose work is not saved', async ({ app, page }) => {
  await app.newProject();
  await fillStorage(page);
  await app.paste(LEVEL_RING);
  await expect(app.text('Could not save')).toBeVisible();
  const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
  await expect(app.text('Could not save')).toBeVisible();
});

test('typing is saved when the page is left at once', async ({ app, page }) => {
  await app.newProject();
  await app.field('Coordinates').fill('A 1 2 3');
  await page.reload();
  await expect(app.field('Coordinates')).toHaveValue('A 1 2 3');
});

test('a corrupt record is skipped with a notice, and a link to it leads home', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('project:x', '{"version":1,'));
  await page.goto('/project/x/results');
  await expect(app.text('This project cannot be found')).toBeVisible();
  await app.tap('Go to projects');
  await expect(app.text('1 project could not be opened')).toBeVisible();
});

test('a project is duplicated, found by name, backed up and not added a second time', async ({
  app,
  page,
}) => {
  await app.example('flange');
  await page.goto('/');
  await app.tap('More for Simulated flange');
  await app.tap('Duplicate');
  await app.field('Search by name, job or site').fill('COPY');
  await expect(app.byId('project-row')).toHaveCount(1);
  await app.field('Search by name, job or site').clear();
  const { name, content } = await app.download(() => app.tap('Back up all projects'));
  await app.pickFile('Open a project file', {
    name,
    mimeType: 'application/json',
    buffer: Buffer.from(content.slice(0, 500)),
  });
  await expect(app.text('This is not a whole project file')).toBeVisible();
  await app.tap('OK');
  await app.pickFile('Open a project file', {
    name,
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
  await expect(app.text('0 projects added, 2 already here')).toBeVisible();
  await expect(app.byId('project-row')).toHaveCount(2);
});

test('asks the browser to keep the projects', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await app.newProject();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test.describe(() => {
  test.use({ expectedErrors: /Simulated crash/ });

  test('a crash in a screen leads to a message and a way home', async ({ app, page }) => {
    await app.compute(LEVEL_RING);
    await page.evaluate(() => {
      const { sin } = Math;
      Math.sin = () => {
        throw new Error('Simulated crash');
      };
      window.mend = () => (Math.sin = sin);
    });
    await app.choose('Plots and form');
    await expect(app.text('This screen stopped working')).toBeVisible();
    await page.evaluate(() => void window.mend());
    await app.tap('Go to projects');
    await expect(app.byId('project-row')).toContainText('8 points');
  });
});
