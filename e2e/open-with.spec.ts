import { writeFile } from 'node:fs/promises';
import { LEVEL_RING, SEMICOLONS } from '../test/jobs';
import { drive, expect, test } from './fixtures';

async function onDisk(name, content) {
  const path = test.info().outputPath(name);
  await writeFile(path, content);
  return path;
}

async function drop(page, ...files) {
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'])
    await session.send('Input.dispatchDragEvent', { type, x: 200, y: 300, data });
}

async function openEmpty({ page, text }) {
  await page.goto('/');
  await expect(text('No projects yet')).toBeVisible();
}

test('dropped files open in the preview, for a new project or an existing one', async ({ app, page }) => {
  await openEmpty(app);
  await drop(page, await onDisk('Tank 4.txt', LEVEL_RING));
  await app.tap('Import 8 points');
  await expect(app.field('Project name')).toHaveValue('Tank 4');
  await app.tap('Compute');

  await drop(page, await onDisk('more.txt', SEMICOLONS), await onDisk('third.txt', LEVEL_RING));
  await app.text('Only the first file was opened').tap();
  await page.getByRole('dialog', { name: 'Open more.txt in' }).getByText('Tank 4').tap();
  await expect(app.text('For "Tank 4"')).toBeVisible();
  await app.tap('Import 4 points');
  await app.tap('Add');
  await expect(app.text('12 points, 12 included')).toBeVisible();
  await app.tap('Back');
  await expect(app.byId('project-row')).toHaveCount(1);
});

test('a file that is refused, or a preview that is closed, leaves no project', async ({ app, page }) => {
  await openEmpty(app);
  for (const [content, wayOut] of [
    ['%PDF-1.7\n1 0 0 1', 'OK'],
    [LEVEL_RING, 'Close'],
  ]) {
    await drop(page, await onDisk('file.txt', content));
    await app.tap(wayOut);
    await app.tap('Back');
    await expect(app.text('No projects yet')).toBeVisible();
  }
});

test('a dropped backup restores the projects and the settings', async ({ app, page }) => {
  await app.compute(LEVEL_RING);
  await page.goto('/settings');
  await app.field('Decimal places').fill('4');
  await app.tap('Back');
  const { name, content } = await app.download(() => app.tap('Back up all projects'));
  expect(name).toMatch(/^Circle Fit backup \d{4}-\d\d-\d\d\.circlefit\.json$/);
  await page.evaluate(() => localStorage.clear());
  await openEmpty(app);
  await drop(page, await onDisk(name, content));
  await app.tap('Restore');
  await expect(app.byId('project-row')).toContainText('R 3.0000');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a share reaches the preview with the network off, and only once', async ({ app, page, context }) => {
    await openEmpty(app);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    // The request that a browser makes of the manifest's share target.
    await page.evaluate(async (content) => {
      const { params, ...target } = (await (await fetch('/manifest.json')).json()).share_target;
      const { items, files } = new DataTransfer();
      items.add(new File([content], '塔.csv'));
      const form = Object.assign(document.createElement('form'), target);
      form.append(
        Object.assign(document.createElement('input'), { type: 'file', name: params.files[0].name, files }),
      );
      document.body.appendChild(form).submit();
    }, LEVEL_RING);
    await app.tap('Import 8 points');
    await expect(app.field('Project name')).toHaveValue('塔');
    expect(await page.evaluate(() => caches.has('/shared'))).toBe(false);
  });
});

test('the installed app opens a file that the system hands it', async ({
  playwright,
  launchOptions,
  baseURL,
}) => {
  // An ordinary test context is a private window, where nothing can be installed.
  const context = await playwright.chromium.launchPersistentContext('', {
    ...launchOptions,
    serviceWorkers: 'allow',
  });
  try {
    const session = await context.newCDPSession(await context.newPage());
    const manifestId = `${baseURL}/`;
    await session.send('PWA.install', { manifestId, installUrlOrBundleUrl: manifestId });
    await session.send('PWA.changeAppUserSettings', { manifestId, displayMode: 'standalone' });
    const files = [await onDisk('ring.asc', LEVEL_RING)];
    const [window] = await Promise.all([
      context.waitForEvent('page'),
      session.send('PWA.launchFilesInApp', { manifestId, files }),
    ]);
    await expect(drive(window).button('Import 8 points')).toBeVisible();
  } finally {
    await context.close();
  }
});
