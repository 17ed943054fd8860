// Takes the pictures in docs/images from the exported web build: npm run build:web && npm run screenshots
// The report's page needs pdftoppm, from Poppler.
import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import { chromium } from '@playwright/test';
import sirv from 'sirv';
import { drive } from '../e2e/fixtures';
import { findChromium } from './chromium';

(async () => {
  const server = createServer(sirv('dist/web', { single: true })).listen(0, 'localhost');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const baseURL = `http://localhost:${server.address().port}`;
  const page = await browser.newPage({
    baseURL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    hasTouch: true,
    isMobile: true,
    serviceWorkers: 'block',
  });
  const app = drive(page);
  async function shoot(name, prepare) {
    await prepare();
    await page.waitForTimeout(1500);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }
  await shoot('suspect', () => app.example('tank'));
  await shoot('result', () => app.tap('Exclude T7'));
  await shoot('plots', () => app.choose('Plots and form'));
  await shoot('set-out', async () => {
    await app.choose('Set out');
    await app.field('Offset').fill('4.5');
    await app.field('Offset').blur();
  });
  await shoot('view', () => app.tap('Open 3D').then(() => page.locator('canvas').waitFor()));
  await app.tap('Back');
  await app.tap('Export');
  await app.tap('PDF report');
  const report = await browser.newPage();
  await report.setContent(await page.locator('#report').getAttribute('srcdoc'));
  execFileSync('pdftoppm', ['-r', '90', '-png', '-singlefile', '-', 'docs/images/report'], {
    input: await report.pdf({ preferCSSPageSize: true }),
  });
  await app.tap('Back');
  await app.tap('Back');
  await shoot('points', () => app.tap('Back'));
  await shoot('structure', () => app.example('chimney'));
  await shoot('site', () => app.example('tank farm'));
  await shoot('piles', () => app.example('pile group'));
  await browser.close();
  server.close();
})();
