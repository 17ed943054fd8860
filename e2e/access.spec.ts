import axe from 'axe-core';
import { seededRandom } from '../src/math/random';
import { asText, simulateCylinder } from '../test/simulate';
import { expect, test } from './fixtures';

const PIPE = asText(simulateCylinder(seededRandom(2), { count: 40, normal: { x: 0.6, y: 0.8, z: 0 } }));

const SETUPS = [
  {
    name: 'a 320 px phone',
    colorScheme: 'light',
    viewport: { width: 320, height: 640 },
    insets: { top: 20 },
  },
  {
    name: 'a phone in landscape, dark',
    colorScheme: 'dark',
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  { name: 'a tablet', colorScheme: 'light', viewport: { width: 1024, height: 1366 } },
  {
    name: 'a phone with text twice the size',
    colorScheme: 'dark',
    viewport: { width: 360, height: 740 },
    insets: { top: 59, bottom: 34 },
    fontSize: 32,
  },
];

/** Runs in the page: text that leaves the screen or its button, and figures broken over two lines. */
function spoiltText() {
  const scrollsSideways = (node) =>
    !!node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      const range = document.createRange();
      range.selectNodeContents(text);
      const { right, width } = range.getBoundingClientRect();
      if (width === 0 || scrollsSideways(text) || getComputedStyle(text).textOverflow === 'ellipsis')
        return false;
      const isBrokenFigure = /^[-+]?\d+\.\d+$/.test(text.textContent) && range.getClientRects().length > 1;
      const limit = text.closest('[role=button], [role=radio]')?.getBoundingClientRect().right ?? innerWidth;
      return isBrokenFigure || right > Math.min(limit, innerWidth) + 1;
    })
    .map((text) => text.textContent);
}

/** Runs in the page: text and controls that show under a notch, the status bar or the home bar. */
function outsideSafeArea({ top = 0, right = 0, bottom = 0, left = 0 }) {
  const found = new Set();
  for (let x = 2; x < innerWidth; x += 6) {
    for (let y = 2; y < innerHeight; y += 6) {
      if (x >= left - 1 && x <= innerWidth - right && y >= top - 1 && y <= innerHeight - bottom) continue;
      const node = document.elementFromPoint(x, y)?.closest('[dir=auto], [role=button], input, textarea');
      if (node) found.add(`Outside the safe area: ${node.ariaLabel ?? node.textContent}`);
    }
  }
  return [...found];
}

for (const { name, fontSize = 16, insets = {}, ...setup } of SETUPS) {
  test.describe(name, () => {
    test.use(setup);

    test('no screen has a serious axe finding, or clips or hides text', async ({ app, page }, {
      outputDir,
    }) => {
      const session = await page.context().newCDPSession(page);
      await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      const findings = [];
      async function check(screen) {
        await page.waitForTimeout(400);
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate(() => window.axe.run());
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        const clipped = [
          ...(await page.evaluate(spoiltText)),
          ...(await page.evaluate(outsideSafeArea, insets)),
        ];
        if (process.env.PICTURES) await page.screenshot({ path: `${outputDir}/${screen}.png` });
        findings.push(
          ...[...serious.map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 160)}`), ...clipped].map(
            (finding) => `${screen}: ${finding}`,
          ),
        );
      }
      async function visit(screen, open, leave) {
        await open();
        await check(screen);
        if (leave) await app.tap(leave);
      }
      await visit('projects', () => page.goto('/'));
      await visit('simulated jobs', () => app.tap('Try a simulated job'));
      await expect(app.text(/^Simulated tank$/)).toHaveCSS('font-size', `${(17 * fontSize) / 16}px`);
      await visit('settings', () => app.tap('Settings'), 'Back');
      await visit('points', () => app.text(/^Simulated tank$/).tap());
      await visit('editor', () => app.tap('Add row'), 'Close');
      await visit('preview', () => app.paste('ID,N,E,H\n1,32500000.123,2,3'), 'Close');
      await visit('results', () => app.tap('Compute'));
      for (const sheet of ['kind', 'target', 'design']) await visit(sheet, () => app.adjust(sheet), 'Close');
      await visit('plots', () => app.choose('Plots and form'));
      await visit('set out', () => app.choose('Set out'));
      await visit('export', () => app.tap('Export'));
      await visit('report', () => app.tap('PDF report'));
      await visit('report details', () => app.choose('Details'));
      await visit('report sections', () => app.choose('Sections'), 'Back');
      await app.tap('Back');
      await app.tap('Open 3D');
      await visit('3D', () => app.tap('Next point'));
      await visit('structure', () => app.example('tunnel'));
      await visit('rings', () => app.text('24 rings, split by ID').tap());
      await visit('piles', () => app.example('pile group'));
      await visit('pile', () => app.byId('object-row').first().tap());
      await visit('object editor', () => app.tap(/^Rename, merge/));
      await visit('list', () => page.goto('/'));
      await visit('menu', () => app.tap('More for Simulated tunnel'));
      await visit('not one circle', () => app.compute(PIPE));
      await visit('cylinder', () => app.tap('Fit a cylinder'));
      await visit('all residuals', () => app.tap('Show all 40'));
      await visit('missing', () => page.goto('/project/gone'));
      expect(findings).toEqual([]);
    });
  });
}

test('a field stays in sight when a keyboard takes half of the screen', async ({ app, page }) => {
  async function expectEachInSight() {
    for (const field of await page.getByRole('textbox').all()) {
      await field.focus();
      await expect(field).toBeInViewport();
      const isCovered = await field.evaluate((input) => {
        const { x, y, width } = input.getBoundingClientRect();
        return document.elementFromPoint(x + width / 2, y + 24) !== input;
      });
      expect(isCovered, await field.getAttribute('aria-label')).toBe(false);
    }
  }
  await page.setViewportSize({ width: 360, height: 380 });
  await app.example('tank');
  await app.choose('Set out');
  await expect(app.field('Offset')).toBeVisible();
  await expectEachInSight();
  await app.tap('Back');
  await expectEachInSight();
  await app.tap('Add row');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectEachInSight();
});
