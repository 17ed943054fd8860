import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';

export { expect };

export const textFile = (text, name = 'points.txt') => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

/** What a user does, in a user's words. Screens lower in the stack are hidden, so only visible things count. */
export function drive(page) {
  const visible = (locator) => locator.filter({ visible: true });
  const app = {
    page,
    button: (name) => page.getByRole('button', { name, exact: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    text: (text) => visible(page.getByText(text)),
    byId: (testId) => visible(page.getByTestId(testId)),
    fact: (label) => app.byId(`fact-${label}`).first(),
    tap: (name) => app.button(name).last().tap(),
    choose: (name) => page.getByRole('radio', { name }).first().tap(),
    /** Opens the sheet of `kind`, `target` or `design`. */
    adjust: (name) => app.byId(`adjust-${name}`).tap(),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    async newProject() {
      await page.goto('/');
      await app.tap('New project');
      await expect(app.field('Coordinates')).toBeVisible();
    },
    async paste(text) {
      await page.evaluate((content) => navigator.clipboard.writeText(content), text);
      await app.tap('Paste');
    },
    async compute(text) {
      await app.newProject();
      await app.paste(text);
      await app.tap('Compute');
    },
    async example(name) {
      await page.goto('/');
      await app.tap('Try a simulated job');
      await page.getByText(`Simulated ${name}`, { exact: true }).last().tap();
      await app.tap('Compute');
    },
    /** `file` is a path, or `{ name, mimeType, buffer }`. */
    async pickFile(buttonName, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(buttonName)]);
      await chooser.setFiles(file);
    },
    /** A new project from a file, through the preview if it has one, to its result. */
    async computeFile(file) {
      await app.newProject();
      await app.pickFile('Load TXT', file);
      await expect(app.button(/^Import/).or(app.byId('point-row').first())).toBeVisible();
      if (await app.button(/^Import/).isVisible()) await app.tap(/^Import/);
      await app.tap('Compute');
    },
    async download(action) {
      const [download] = await Promise.all([page.waitForEvent('download'), action()]);
      return { name: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
    },
    /** Moves one or more fingers together, each along its own `[from, to]`. */
    async touch(...fingers) {
      const session = await page.context().newCDPSession(page);
      const STEPS = 12;
      const at = (share) =>
        fingers.map(([from, to], id) => ({
          id,
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
        }));
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
      for (let step = 1; step <= STEPS; step++) {
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / STEPS) });
      }
      // A finger lifted at speed starts a fling, and the browser spends the next tap on stopping it.
      await page.waitForTimeout(200);
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
  return app;
}

/** Every test fails on a request to another origin, a console error or an uncaught exception. */
export const test = base.extend({
  expectedErrors: [null, { option: true }],
  app: async ({ context, page, baseURL, expectedErrors }, run) => {
    const faults = [];
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith('http') && url.origin !== baseURL) faults.push(`Request to ${url}`);
    });
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    // A development server would reload the page in mid-test.
    if (process.env.E2E_URL) await context.routeWebSocket(/./, () => undefined);
    await run(drive(page));
    expect(faults.filter((fault) => !expectedErrors?.test(fault))).toEqual([]);
  },
});
