import { seededRandom } from '../src/geometry/random';
import { simulateTunnel } from '../test/simulate';
import { expect, test } from './fixtures';

test('long work shows progress, takes a tap on Cancel, and finishes when left alone', async ({
  app,
  page,
}) => {
  await app.newProject();
  await app.paste(simulateTunnel(seededRandom(1), 1200, 2).text);
  await expect(app.text('9,600 points, 9,600 included')).toBeVisible();
  // Each look at the clock finds it a slice further on, so that every step is followed by a pause.
  await page.evaluate(() => {
    const { now } = Date;
    let ahead = 0;
    window.isSlow = true;
    Date.now = () => now() + (ahead += window.isSlow ? 50 : 0);
  });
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
