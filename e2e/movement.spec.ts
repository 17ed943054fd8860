import { shotsText } from '../test/jobs';
import { REVISITS } from '../test/simulator/revisits';
import { expect, test, textFile } from './fixtures';

const revisit = (pattern) => REVISITS.find(({ name }) => pattern.test(name)).shoot(1);

async function addFile(app, shots, name = 'earlier.txt') {
  await app.pickFile('Load a file', textFile(shotsText(shots), name));
  await app.tap(/^Import/);
  await expect(app.byId('survey-row').filter({ hasText: name })).toBeVisible();
}

async function compare(app, { earlier, later }) {
  await app.compute(shotsText(later));
  await app.tap('Compare with an earlier survey');
  await addFile(app, earlier);
}

test('a ring is compared with a project and a file, plotted against time, and kept', async ({ app }) => {
  const { earlier, later } = revisit(/five times the noise/);
  await app.compute(shotsText(earlier));
  await expect(app.byId('answer')).toBeVisible();
  await app.compute(shotsText(later));
  await app.tap('Compare with an earlier survey');
  await app.tap('Choose a project');
  await app.tap(/^Untitled project.*12 points/);
  await expect(app.text(/^Moved$/)).toBeVisible();
  await expect(app.page.getByRole('img', { name: /^Both outlines/ })).toBeVisible();

  await addFile(app, later, 'same.txt');
  await expect(app.text('No change that these surveys can show')).toBeVisible();
  await expect(app.fact('Plot against time')).toContainText('Give every survey its date');
  for (const [place, date] of ['2027-01-06', '3 Oct 2026', '14.3.2025'].entries()) {
    await app.byId('survey-row').nth(place).tap();
    await app.field('Date').fill(date);
    await app.tap(place < 2 ? 'Close' : 'Compare with this one');
  }
  await expect(app.page.getByRole('img', { name: /^Centre against time/ })).toBeVisible();
  await expect(app.byId('answer')).toContainText('Shift since 14.3.2025');
  await app.tap('Back');
  await app.page.reload();
  await expect(app.byId('movement')).toContainText('Moved');
});

test('a farm names the tank that moved, and its match can be corrected', async ({ app }) => {
  await compare(app, revisit(/one tank moved/));
  await expect(app.text(/^1 of \d+ objects/)).toBeVisible();
  await expect(app.byId('figure-row').first()).toContainText('Moved');
  await app.byId('figure-row').first().tap();
  await expect(app.byId('match')).toContainText('Matched by position');
  await app.byId('match').tap();
  await app.tap('Not in the earlier survey');
  await expect(app.text('Nothing to compare')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('No change that these surveys can show')).toBeVisible();
});

test('surveys on different grids are said to be, and give no shift', async ({ app }) => {
  await compare(app, revisit(/Lone ring on another grid/));
  await expect(app.text('The surveys are on different grids')).toBeVisible();
  await expect(app.byId('answer')).toContainText('Radius, change');
  await app.byId('survey-row').last().tap();
  await app.tap('Remove this survey');
  await expect(app.text('Has it moved?')).toBeVisible();
});
