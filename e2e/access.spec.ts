import axe from 'axe-core';
import { expect, test } from './fixtures';

const SETUPS = [
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 844, height: 390 } },
];

for (const setup of SETUPS) {
  test.describe(`${setup.colorScheme} at ${setup.viewport.width} px`, () => {
    test.use(setup);

    test('no screen has a serious axe finding or clipped text', async ({ app, page }) => {
      const findings = [];
      async function check(screen) {
        await page.waitForTimeout(400);
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate(() => window.axe.run());
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        const clipped = await page.evaluate(() =>
          [...document.querySelectorAll('[dir=auto]')]
            .filter(
              (text) =>
                /\d\.\d/.test(text.textContent) &&
                text.getBoundingClientRect().right > innerWidth &&
                !text.closest('[role=dialog]'),
            )
            .map((text) => text.textContent),
        );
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
      await visit('settings', () => app.tap('Settings'), 'Back');
      await visit('points', () => app.text('Simulated tank').tap());
      await visit('editor', () => app.tap('Add row'), 'Close');
      await visit('preview', () => app.paste('ID,N,E,H\n1,32500000.123,2,3'), 'Close');
      await visit('results', () => app.tap('Compute'));
      await visit('cylinder', () => app.tap('Fit a cylinder'), 'Back');
      await visit('plots', () => app.choose('Plots and form'));
      await visit('set out', () => app.choose('Set out'));
      await visit('export', () => app.tap('Export'), 'Back');
      await app.tap('Open 3D');
      await visit('3D', () => app.tap('Next point'));
      await visit('structure', () => app.example('tunnel'));
      await visit('rings', () => app.text('24 rings, split by ID').tap());
      await visit('list', () => page.goto('/'));
      await visit('menu', () => app.tap('More for Simulated tunnel'));
      expect(findings).toEqual([]);
    });
  });
}
