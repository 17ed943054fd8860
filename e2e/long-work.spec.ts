import { seededRandom } from '../src/math/random';
import { simulateTunnel } from '../test/simulate';
import { expect, test } from './fixtures';

/** Each look at the clock finds it a slice further on, so that every step is followed by a pause. */
const slowDown = (page) =>
  page.evaluate(() => {
    const { now } = Date;
    let ahead = 0;
    window.isSlow = true;
    Date.now = () => now() + (ahead += window.isSlow ? 50 : 0);
  });

test('long work shows progress, takes a tap on Cancel, and finishes when left alone', async ({
  app,
  page,
}) => {
  await app.newProject();
  await app.paste(simulateTunnel(seededRandom(1), 1200, 2).text);
  await expect(app.text('9,600 points, 9,600 included')).toBeVisible();
  await slowDown(page);
  await app.tap('Compute');
  await expect(app.byId('progress')).toContainText('Computing…');
  await app.tap('Cancel');
  await expect(app.byId('progress')).toHaveCount(0);
  await expect(app.button('Add row')).toBeVisible();

  await app.tap('Compute');
  await expect(app.byId('progress')).toBeVisible();
  await page.evaluate(() => (window.isSlow = false));
  await expect(app.fact('Rings fitted')).toContainText('1,200 of 1,200');
});

test('a cancelled change of unit leaves the import in the unit that it was read in', async ({
  app,
  page,
}) => {
  await app.newProject();
  const rows = simulateTunnel(seededRandom(1), 1200, 2).text.replace(/$/gm, ',25');
  await app.paste(`ID,E,N,H,Offset (mm)\n${Array(8).fill(rows).join('\n')}`);
  const unit = (name) => page.getByRole('radio', { name, exact: true }).last();
  await expect(unit('m')).toBeChecked();
  await slowDown(page);
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (work, delay = 1000) => setTimeout(work, delay);
  });
  await unit('mm').tap();
  await app.byId('progress').getByRole('button', { name: 'Cancel' }).tap();
  await expect(app.byId('progress')).toHaveCount(0);
  await expect(unit('m')).toBeChecked();
});
