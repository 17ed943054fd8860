import { seededRandom } from '../src/math/random';
import { axisText, simulateTunnel } from '../test/simulate';
import { expect, test, textFile } from './fixtures';

// A ring of radius 10 about N 200, E 100, with its stations, north first.
const DAY = [
  ...Array.from({ length: 12 }, (_, k) => {
    const [north, east] = [200 + 10 * Math.cos(k / 2), 100 + 10 * Math.sin(k / 2)];
    return `T${k + 1} ${north.toFixed(6)} ${east.toFixed(6)} 5.000`;
  }),
  'STN1 170.000 110.000 4.000',
  'STN2 170.000 50.000 4.200',
].join('\n');

const tickBox = ({ page }) => page.getByRole('checkbox', { name: 'Staked' });

async function goOnSite(app) {
  await app.choose('Set out');
  await app.tap(/^Stake out and check/);
}

test('a crew stakes out a fitted ring, checks a mark, and loses no tick', async ({ app, page }) => {
  await app.compute(DAY);
  await goOnSite(app);
  await app.choose('Station');
  await app.tap('X is north');
  await app.tap(/^Pick the station/);
  await expect(
    page
      .getByRole('dialog')
      .getByRole('button', { name: /^(STN|T)\d/ })
      .first(),
  ).toContainText('STN1');
  await app.tap(/^STN1/);
  await app.tap(/^Pick the backsight/);
  await app.tap(/^STN2/);
  await expect(app.byId('polar-row').first()).toHaveText('P190°00′00″0°00′00″30.000+1.000');
  await app.choose('Gon');
  const polar = await app.download(() => app.tap('Polar values as CSV'));
  expect(polar.content).toContain('P1,200.000,110.000,5.000,100.0000,0.0000,30.000,1.000');

  await app.tap('Stake out');
  await tickBox(app).tap();
  await app.tap('Next');
  await expect(tickBox(app)).not.toBeChecked();
  await app.choose('Check');
  await app.field('Check shots').fill('K1 199.992 89.988 4.997');
  await app.tap('Check');
  await expect(app.byId('move')).toHaveAccessibleName('Move 12 mm in, 3 mm up, 8 mm clockwise to P5');
  await app.tap('Delete check shot K1');
  await expect(app.byId('check-row')).toHaveCount(0);
  await app.tap('Undo');
  const staked = await app.download(() => app.tap('As staked as CSV'));
  expect(staked.content).toContain('K1,199.992,89.988,4.997,12.0,-3.0,-8.0,14.7');

  await app.tap('Back');
  await app.field('Offset').fill('0.02');
  await expect(app.text('1 staked point has moved')).toBeVisible();
  await app.field('Offset').fill('0');
  await app.tap('Copy results');
  await expect.poll(app.clipboard).toMatch(/Station: STN1[^]*Staked: 1 of 8[^]*As staked/);
  await goOnSite(app);
  await page.reload();
  await expect(app.byId('point-name')).toContainText('P2');
  await app.tap('Previous');
  await expect(tickBox(app)).toBeChecked();
});

test('a design circle gives its files, and comes back from its project file', async ({ app, page }) => {
  await app.newProject();
  await app.tap(/^No points to fit/);
  await app.tap(/^Design circle/);
  for (const [label, text] of Object.entries({
    'Centre X': '100',
    'Centre Y': '200',
    'Centre Z': '5',
    Radius: '10',
  }))
    await app.field(label).fill(text);
  await goOnSite(app);
  await tickBox(app).tap();
  await app.tap('Back');
  await app.choose('Export');
  const fileOf = async (name) => (await app.download(() => app.tap(name))).content;
  expect(await fileOf(/^TXT/)).toContain('P1,110.000,200.000,5.000\n');
  expect(await fileOf(/^Points as CSV/)).toContain('P1,110.000,200.000,5.000,Staked');
  expect(await fileOf(/^DXF/)).toContain('DESIGN_CIRCLE');
  const saved = await fileOf(/^Project file/);

  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await app.pickFile('Open a project file', textFile(saved, 'job.circlefit.json'));
  await app
    .text(/1 design circle/)
    .or(app.byId('design-circle'))
    .first()
    .waitFor();
  await page.goto('/');
  await app.text(/1 design circle/).tap();
  await app.byId('design-circle').tap();
  await goOnSite(app);
  await expect(app.byId('point-name')).toContainText('1 of 8 staked');
});

test('a tunnel gives a ring ahead of its survey, and none off its axis', async ({ app }) => {
  const { text, axis } = simulateTunnel(seededRandom(1), 6, 201);
  await app.compute(text);
  await app.adjust('design');
  await app.pickFile(/^Load a design axis/, textFile(axisText(axis)));
  await expect(app.byId('remove-axis')).toBeVisible();
  await app.tap('Close');
  await app.tap(/^Design ring/);
  await app.field('Radius').fill('2.9');
  await app.field('Chainage').fill('120');
  await expect(app.text('This chainage is off the axis')).toBeVisible();
  await expect(app.button('Set out')).toBeDisabled();
  await app.field('Chainage').fill('80');
  await goOnSite(app);
  await expect(app.fact('Z')).toContainText((axis[160].z + 2.9).toFixed(3));
});

test('a project of control points gets a design circle from the home screen', async ({ app }) => {
  await app.newProject();
  await app.paste('STN1 170.000 110.000 4.000\nSTN2 170.000 50.000 4.200');
  await expect(app.byId('point-row')).toHaveCount(2);
  await app.tap('Back');
  await app.tap(/^More for/);
  await app.tap('Add a design circle');
  await app.field('Radius').fill('10');
  await app.tap('Delete this circle');
  await app.text(/2 points/).tap();
  await app.tap('Undo');
  await expect(app.byId('design-circle')).toContainText('R 10.000 m');
});
