import { LEVEL_RING, RING_WITH_BAD_C, SEMICOLONS } from '../test/jobs';
import { expect, test } from './fixtures';

const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
};

/** Stops the page's clock, so that the taps are 150 ms apart however slow the machine is. */
async function doubleTap(page, locator) {
  await locator.tap({ trial: true });
  const [x, y] = await middleOf(locator);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(150);
  await page.touchscreen.tap(x + 6, y - 4);
  await page.clock.resume();
}

async function typeInto({ page, field }, label, text) {
  await field(label).tap();
  // The field selects its text a moment after it gets the focus.
  await page.clock.runFor(50);
  await page.keyboard.type(text);
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Replace replaces, and no more', async ({ app, page }) => {
  await app.newProject();
  await app.paste(LEVEL_RING);
  await app.paste(SEMICOLONS);
  await doubleTap(page, app.button('Replace'));
  await expect(app.byId('point-row')).toHaveCount(4);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { expanded: true })).toHaveCount(0);
  await app.tap('Undo');
  await expect(app.byId('point-row')).toHaveCount(8);
});

test('a double tap on Exclude excludes one point, in the result and in 3D', async ({ app, page }) => {
  await app.compute(RING_WITH_BAD_C);
  await doubleTap(page, app.button('Exclude C'));
  await expect(app.button('Undo: put 1 point back')).toBeVisible();
  await app.tap('Open 3D');
  await app.tap('Next point');
  await doubleTap(page, app.button('Exclude'));
  await expect(app.button('Put back')).toBeVisible();
});

test('a double tap opens a sheet and does not close it again', async ({ app, page }) => {
  await app.newProject();
  await doubleTap(page, app.button('Add row'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.locator('input:focus')).toHaveCount(0);
});

test('Next point takes every tap', async ({ app, page }) => {
  await app.compute(LEVEL_RING);
  await app.tap('Open 3D');
  await doubleTap(page, app.button('Next point'));
  await expect(app.byId('point-panel').getByRole('heading')).toHaveText('B');
});

test('a tap on a toast puts it away and reaches nothing under it', async ({ app, page }) => {
  await app.compute(LEVEL_RING);
  await app.tap('Open 3D');
  await app.tap('Next point');
  const [x] = await middleOf(app.button('Exclude'));
  await app.button('Copy').tap({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await app.tap('Copy');
  const [, y] = await middleOf(app.text('A copied'));
  await page.touchscreen.tap(x, y);
  await expect(app.text('A copied')).toHaveCount(0);
  await expect(app.button('Exclude')).toBeVisible();
});

test('1,500 in a number field is asked about', async ({ app }) => {
  await app.newProject();
  await app.tap('Add row');
  await app.field('Y').fill('2');
  await app.field('Z').fill('3,25');
  await typeInto(app, 'X', '1,500');
  await expect(app.text('Do you mean 1500 or 1.5?')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.tap('1500 m');
  await app.tap('Save');
  await expect(app.byId('point-row')).toContainText(/1500\.000.*2\.000.*3\.250/);
});

test('points cannot be copied or saved past an offset that is still asked about', async ({ app }) => {
  await app.compute(LEVEL_RING);
  await app.choose('Set out');
  await typeInto(app, 'Offset', '1,500');
  await expect(app.text('Correct Offset first')).toBeVisible();
  await expect(app.button('Copy points')).toBeDisabled();
  await expect(app.button('Save TXT')).toBeDisabled();
  await app.tap('1.5 m');
  await app.tap('Copy points');
  await expect.poll(app.clipboard).toMatch(/^P1,13.000,20.000,6.500/);
});

test('the sign key leaves the caret in the field', async ({ app, page }) => {
  await app.newProject();
  await app.tap('Add row');
  await expect(app.field('X')).toHaveAttribute('inputmode', 'decimal');
  await typeInto(app, 'X', '1.');
  await app.tap('Change the sign of X');
  await page.keyboard.type('5');
  await expect(app.field('X')).toHaveValue('-1.5');
});

test('Undo is still there long after Clear, on that project only', async ({ app, page }) => {
  await app.newProject();
  await app.paste(LEVEL_RING);
  await app.tap('Clear');
  await page.clock.fastForward('10:00');
  await app.tap('Back');
  await expect(app.button('New project')).toBeVisible();
  await expect(app.button('Undo')).toHaveCount(0);
  await app.byId('project-row').tap();
  await app.tap('Undo');
  await expect(app.byId('point-row')).toHaveCount(8);
});
