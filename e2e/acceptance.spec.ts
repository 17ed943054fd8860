import {
  LEVEL_RING,
  LEVEL_RING_FACTS,
  QUARTERS,
  RING_WITH_BAD_C,
  SEMICOLONS,
  STRAIGHT_LINE,
  TILTED_RING,
  TWO_POINTS,
} from '../test/jobs';
import { expect, test } from './fixtures';

async function setOutQuarters(app) {
  await app.compute(LEVEL_RING);
  await app.choose('Set out');
  await app.field('Offset').fill('−1,5');
  await app.field('Equal parts').fill('4');
}

test('check 1: pasting IDs with semicolons', async ({ app }) => {
  await app.newProject();
  await app.paste(SEMICOLONS);
  await expect(app.byId('point-row')).toHaveText([/^A100.000200.00010.000/, /^B/, /^C/, /^D/]);
  await expect(app.text(/issue/)).toHaveCount(0);
});

test('check 2: circle in a horizontal plane', async ({ app }) => {
  await app.compute(LEVEL_RING);
  await expect(app.byId('answer')).toContainText('3.000 m');
  for (const [label, value] of Object.entries(LEVEL_RING_FACTS))
    await expect(app.fact(label)).toContainText(label + value);
  await expect(app.text(/-0\.0+(?!\d)/)).toHaveCount(0);
});

test('check 3: tilted plane', async ({ app }) => {
  await app.compute(TILTED_RING);
  await expect(app.fact('Tilt YZ')).toContainText('30.00° (57.74%)');
  await expect(app.fact('Tilt XZ')).toContainText('XZ0.00°');
  await expect(app.byId('answer')).toContainText('3.000 m');
});

test('check 4: gross error', async ({ app, page }) => {
  await app.compute(RING_WITH_BAD_C);
  await expect(app.byId('residual-row').first()).toHaveText(/^C.*Suspect: 500.0 mm outside/);
  await page.getByRole('checkbox', { name: 'Include C' }).tap();
  await expect(app.fact('RMSE')).toContainText('0.000 m');
  await expect(app.byId('residual-row').last()).toHaveText(/^C\+500.0/);
});

test('check 5: too few points', async ({ app }) => {
  await app.newProject();
  await app.paste(TWO_POINTS);
  await expect(app.text('At least 3 points are needed. 2 points included.')).toBeVisible();
  await expect(app.button('Compute')).toBeDisabled();
});

test('check 6: collinear points', async ({ app }) => {
  await app.compute(STRAIGHT_LINE);
  await expect(app.text('Points are collinear; no unique circle.')).toBeVisible();
  await app.tap('Back');
  await expect(app.byId('project-row')).toContainText('4 points · not computed');
});

test('check 7: offset and division', async ({ app }) => {
  await setOutQuarters(app);
  for (const [axis, value] of Object.entries({ X: '10.000', Y: '20.000', Z: '3.500' }))
    await expect(app.fact(`Second centre ${axis}`)).toContainText(value);
  await expect(app.byId('division-point')).toHaveText(QUARTERS.replaceAll(',', '').split('\n'));
  await app.tap('Copy points');
  await expect.poll(app.clipboard).toBe(QUARTERS);
});

test('check 8: invalid line', async ({ app }) => {
  await app.newProject();
  await app.paste('x;abc;2');
  await expect(app.text(/^Line 1:/)).toBeVisible();
  await expect(app.byId('point-row')).toHaveCount(0);
});

test('check 9: export', async ({ app }) => {
  await setOutQuarters(app);
  expect(await app.download(() => app.tap('Save TXT'))).toEqual({
    name: expect.stringMatching(/\.txt$/),
    content: `${QUARTERS}\n`,
  });
});

test('check 10: point panel in 3D', async ({ app, page }) => {
  await app.compute(LEVEL_RING);
  await app.tap('Open 3D');
  await expect(page.locator('canvas')).toBeVisible();
  await app.tap('Top');
  const { x, y, width, height } = await app.byId('scene').boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2 - 0.42 * width);
  await expect(app.byId('point-panel')).toContainText('CX10.000Y23.000Z5.000');
  await app.tap('Copy');
  await expect.poll(app.clipboard).toBe('C,10.000,23.000,5.000');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 11: persistence, with the network off', async ({ app, page, context }) => {
    await app.compute(LEVEL_RING);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.goto('/');
    await expect(app.byId('project-row')).toContainText('8 points · R 3.000 m');
    await app.text('Untitled project').tap();
    await app.tap('Compute');
    await page.reload();
    await expect(app.byId('answer')).toContainText('3.000 m');
    await app.tap('Open 3D');
    await expect(page.locator('canvas')).toBeVisible();
  });
});

test('check 12: delete', async ({ app }) => {
  await app.newProject();
  await app.paste(LEVEL_RING);
  await app.tap('Back');
  const { y, height } = await app.byId('project-row').boundingBox();
  await app.touch([
    { x: 300, y: y + height / 2 },
    { x: 60, y: y + height / 2 },
  ]);
  await app.tap('Delete');
  await expect(app.text('No projects yet. Create one and paste your points.')).toBeVisible();
});
