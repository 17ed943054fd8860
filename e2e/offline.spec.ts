import { expect, test } from './fixtures';

test.use({ serviceWorkers: 'allow' });

test('after one visit, an example computes and opens in 3D offline', async ({ app, page, context }) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await app.example('tank');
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
