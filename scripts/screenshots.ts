// Does each job of docs/manual.md on simulated shots, and saves the docs' pictures:
// npm run build:web && npm run screenshots. The report's page needs pdftoppm, from Poppler.
import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import { chromium } from '@playwright/test';
import sirv from 'sirv';
import { drive, textFile } from '../e2e/fixtures';
import { EXAMPLES } from '../src/presentation/examples';
import { createProject } from '../src/project/project';
import { REVISITS } from '../test/simulator/revisits';
import { WAYS } from '../test/simulator/ways';
import { evenly, flangePairText, settled, sweptTankText } from '../test/trades';
import { findChromium } from './chromium';

const example = (name) =>
  EXAMPLES.find((each) => each.name === `Simulated ${name}`).fill(createProject('', name, ''));
const simulated = (jobs, name) => jobs.find((each) => each.name === name).shoot(1);
const csv = (header, rows) => [header, ...rows.map((row) => row.join())].join('\n');
const pointsText = (points) =>
  csv(
    'ID,E,N,H',
    points.map(({ label, x, y, z }) => [label, x, y, z]),
  );

async function takePictures(page) {
  const app = drive(page);
  /** `top` is text to bring to the top of the screen. */
  async function picture(name, top) {
    await page.evaluate(() => document.activeElement.blur());
    if (top)
      await app
        .text(top)
        .first()
        .evaluate((text) => {
          text.style.scrollMarginTop = '12px';
          text.scrollIntoView();
        });
    await page.waitForTimeout(1500);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }
  async function fill(values) {
    for (const [label, value] of Object.entries(values)) await app.field(label).fill(`${value}`);
  }
  async function start(name) {
    await app.newProject();
    await fill({ 'Project name': `Simulated ${name}` });
  }
  async function compute(name, text, kind) {
    await start(name);
    await app.pickFile('Load TXT', textFile(text));
    await app.tap(/^Import/);
    await app.tap('Compute');
    if (kind) await app.adjust('kind').then(() => app.choose(kind));
  }
  async function design(values, load) {
    await app.adjust('design');
    await load?.();
    await fill(values);
    await app.tap('Close');
  }
  const open3d = () => app.tap('Open 3D').then(() => page.locator('canvas').waitFor());

  await app.example('tank');
  await picture('suspect');
  await app.tap('Exclude T7');
  await picture('result');
  await app.choose('Set out');
  await picture('set-out', /^Sketch$/);
  await app.tap('Export');
  await app.tap('PDF report');
  await app.choose('Details');
  await fill({
    Company: 'Example Surveys',
    Job: 'J-2041',
    Client: 'Example Terminals',
    Site: 'Simulated',
    Instrument: 'Total station',
    'Coordinate system': 'Site grid',
    'Height datum': 'Site datum',
  });
  await app.choose('Preview');
  const report = await page.context().browser().newPage();
  await report.setContent(await page.locator('#report').getAttribute('srcdoc'));
  execFileSync('pdftoppm', ['-r', '90', '-png', '-singlefile', '-', 'docs/images/report'], {
    input: await report.pdf({ preferCSSPageSize: true }),
  });

  await compute('tank farm', pointsText(example('tank farm').survey.points), 'Tank');
  await design({ 'Lean, at most': 5 });
  await picture('site', /^Plan$/);

  await compute('tank shell', `ID,E,N,H\n${sweptTankText(2500)}`, 'Tank');
  await design({ 'Design radius': 15, 'Radial, ±': 50, 'Wall out of plumb, at most': 5 });
  await picture('tank', /^The shell, unrolled/);

  await start('tank levels');
  await app.tap(/^No points to fit/);
  await app.tap(/^Tank levels/);
  await app.field('Stations and elevations').waitFor();
  await app.paste(
    evenly(16)
      .map((degrees, k) => `${k + 1} ${(10 + settled((degrees * Math.PI) / 180)).toFixed(3)}`)
      .join('\n'),
  );
  await fill({ Diameter: 30, 'Shell height': 12, 'Yield strength': 235, "Young's modulus": 200000 });
  await app.tap('Compute');
  await picture('levels');

  await compute('chimney', pointsText(example('chimney').survey.points));
  await design({ 'Lean, at most': 2.5 });
  await picture('chimney');

  const tunnel = example('tunnel');
  const axis = tunnel.objects[0].design.axis.map(({ chainage, x, y, z }) => [chainage, x, y, z]);
  await compute('tunnel', pointsText(tunnel.survey.points));
  await design({ 'Design radius': 2.9, 'From the axis, at most': 50 }, () =>
    app.pickFile(/^Load a design axis/, textFile(csv('Chainage,E,N,H', axis))),
  );
  await picture('tunnel');

  await compute('flange pair', `ID,E,N,H\n${flangePairText({ 4: [0, 0.004] })}`, 'Flange');
  await design({ 'Number of holes': 12, 'True position, at most': 3 });
  await app
    .byId(/^(ring|object)-row$/)
    .first()
    .tap();
  await picture('flange', /^Bolt holes/);

  const { survey, schedule } = example('pile group');
  const places = schedule.piles.map(({ name, x, y }) => [name, x, y]);
  await compute('pile group', pointsText(survey.points));
  await app.pickFile(/^Load a schedule/, textFile(csv('Pile,E,N', places)));
  await design({ 'From its place, at most': 75 });
  await picture('piles', /^Plan$/);

  await compute('hopper', pointsText(simulated(WAYS, 'Hopper, all round').shots));
  await app.tap('Fit a cylinder, cone or sphere');
  await app.tap('Cone');
  await app.fact('Length shot').waitFor();
  await open3d();
  await picture('hopper');

  await start('ring beam');
  await app.tap(/^No points to fit/);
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
  await picture('stake-out');
  await app.choose('Check');
  await fill({ 'Check shots': 'K1 1032.488 2055.992 41.247' });
  await app.tap('Check');
  await picture('check');

  const { earlier, later } = simulated(REVISITS, 'Chimney that leaned further');
  await compute('chimney, two dates', pointsText(later));
  await app.tap('Compare with an earlier survey');
  await app.pickFile('Load a file', textFile(pointsText(earlier), 'last-year.csv'));
  await app.tap(/^Import/);
  await app.byId('survey-row').first().waitFor();
  await picture('movement');

  await page.goto('/');
  await picture('projects');
}

(async () => {
  const server = createServer(sirv('dist/web', { single: true })).listen(0, 'localhost');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    baseURL: `http://localhost:${server.address().port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    hasTouch: true,
    isMobile: true,
    serviceWorkers: 'block',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await takePictures(page);
  await browser.close();
  server.close();
})();
