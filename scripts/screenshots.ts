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
  await app.choose('Details');
  const details = {
    Company: 'Example Surveys',
    Job: 'J-2041',
    Client: 'Example Terminals',
    Site: 'Simulated',
    Instrument: 'Total station',
    'Coordinate system': 'Site grid',
    'Height datum': 'Site datum',
  };
  for (const [label, text] of Object.entries(details)) await app.field(label).fill(text);
  await app.choose('Preview');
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
  const fill = async (values) => {
    for (const [label, value] of Object.entries(values)) await app.field(label).fill(`${value}`);
  };
  await shoot('stake-out', async () => {
    await app.newProject();
    await app.field('Project name').fill('Simulated ring beam');
    await app.tap(/^Design circle/);
    await fill({ 'Centre X': 1045, 'Centre Y': 2056, 'Centre Z': 41.25, Radius: 12.5 });
    await app.tap('Set out');
    await app.tap('Stake out and check');
    await app.choose('Station');
    await app.tap('Y is north');
    await fill({
      'Station E': 1013,
      'Station N': 2040,
      'Station H': 40.9,
      'Backsight E': 980,
      'Backsight N': 2071,
    });
    await app.tap('Stake out');
    await page.getByRole('checkbox', { name: 'Staked' }).tap();
    await app.tap('Next');
  });
  await shoot('check', async () => {
    await app.choose('Check');
    await fill({ 'Check shots': 'K1 1032.488 2055.992 41.247' });
    await app.tap('Check');
  });
  await browser.close();
  server.close();
})();
