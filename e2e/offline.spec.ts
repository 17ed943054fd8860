import { workbookFile } from '../test/binary-files';
import { expect, test, textFile } from './fixtures';

test.use({ serviceWorkers: 'allow' });

async function visitAndGoOffline(page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
}

test('after one visit, an example computes and opens in 3D offline', async ({ app, page }) => {
  await visitAndGoOffline(page);
  await app.example('tank');
  await app.tap('Open 3D');
  await expect(page.locator('canvas')).toBeVisible();
});

test('what loads late works offline: a workbook, a drawing and Skia', async ({ app, page }) => {
  const hasAskedForSkia = () =>
    performance.getEntriesByType('resource').some(({ name }) => name.endsWith('.wasm'));
  await visitAndGoOffline(page);
  const rows = [
    ['ID', 'X', 'Y', 'Z'],
    ['A', 13, 20, 5],
    ['B', 10, 23, 5],
    ['C', 7, 20, 5],
    ['D', 10, 17, 5],
  ];
  await app.newProject();
  await app.pickFile('Load TXT', textFile(workbookFile({ Ring: rows }), 'ring.xlsx'));
  await app.tap('Import 4 points');
  expect(await page.evaluate(hasAskedForSkia)).toBe(false);
  await app.tap('Compute');
  await expect(app.byId('answer')).toContainText('3.000');
  await page.waitForFunction(hasAskedForSkia);
  await app.tap('Export');
  const { content } = await app.download(() => app.tap(/^DXF drawing/));
  expect(content).toContain('CIRCLE');
  await app.tap('Back');
  await app.tap('Open 3D');
  await expect(page.locator('canvas')).toBeVisible();
});

test('the browser can install the app', async ({ playwright, launchOptions, baseURL }) => {
  // An ordinary test context is a private window, where nothing can be installed.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions);
  try {
    const page = await context.newPage();
    await page.goto(baseURL);
    const session = await context.newCDPSession(page);
    const manifest = await session.send('Page.getAppManifest');
    expect(manifest.errors).toEqual([]);
    expect(JSON.parse(manifest.data)).toMatchObject({ name: 'Circle Fit', display: 'standalone' });
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  } finally {
    await context.close();
  }
});
