import { seededRandom } from '../src/math/random';
import { GROUPING } from '../src/presentation/words/grouping';
import { EDITOR } from '../src/presentation/words/points';
import { scheduleText, shotsText } from '../test/jobs';
import { simulateTunnel } from '../test/simulate';
import { pileField } from '../test/simulator/sites';
import { expect, test, textFile } from './fixtures';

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

test('a tolerance for many piles shows at once, and the figures fade until they are judged', async ({
  app,
  page,
}) => {
  const { shots, schedule } = pileField(2, 250);
  await app.compute(shotsText(shots));
  await app.pickFile(/^Load a schedule/, textFile(scheduleText(schedule)));
  await expect(app.fact('Matched to the schedule')).toBeVisible();
  await app.adjust('design');
  const field = app.field('From its place, at most');
  const faded = page.locator('[aria-busy=true]');
  const placeBeforeVerdict = await field.boundingBox();
  await field.fill('1');
  await expect(page.getByRole('dialog')).toContainText('Allowed: 1.0 mm');
  await expect(faded).toHaveCount(0);
  expect(await field.boundingBox()).toEqual(placeBeforeVerdict);

  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  // `fill` can type before the field has selected its text on focus, which then leaves the 1 selected.
  await field.press('End');
  await field.pressSequentially('000');
  await expect(field).toHaveValue('1000');
  await expect(faded.getByTestId('answer')).toHaveCount(1);
  await expect(page.getByRole('dialog').locator(faded)).toContainText('Allowed: 1.0 mm');
  await app.field('Design radius').fill('0.3');
  await expect(page.getByRole('dialog')).toContainText('A diameter of 0.600 m');

  await page.clock.resume();
  await expect(faded).toHaveCount(0);
  await expect(app.fact('Out of position')).toHaveText(/position0$/);
  await expect(field).toHaveValue('1000');
  await app.tap('Close');
  await expect(page.getByRole('img', { name: /^Plan/ })).not.toHaveAccessibleName(/outside tolerance/);
});

test('a point of a stored site opens without a fit, and its rings are named under progress', async ({
  app,
  page,
}) => {
  await app.example('pile group');
  await expect(app.fact('Matched to the schedule')).toBeVisible();
  await app.tap('Back');
  await page.reload();
  await app.byId('point-row').first().getByRole('button').tap();
  await slowDown(page);
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (work, delay = window.isSlow ? 300 : 0) => setTimeout(work, delay);
  });
  await app.tap(new RegExp(`^${EDITOR.ring}`));
  await expect(app.byId('progress')).toBeVisible();
  await page.evaluate(() => (window.isSlow = false));
  await expect(app.button(GROUPING.noObject)).toBeVisible();
});
