import { seededRandom } from '../src/math/random';
import { LEVEL_RING, SEMICOLONS } from '../test/jobs';
import { asText, simulateRing } from '../test/simulate';
import { expect, test } from './fixtures';

const file = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
const NORTH_FIRST =
  'Pt,North,East,Elev,Desc\n1,5240003,650000,5,TK WALL\n2,5240000,650003,5,TK WALL\n3,5239997,650000,5,TK WALL\n4,5240000,649997,5,TK WALL';

test.beforeEach(({ app }) => app.newProject());

test('text and table follow each other, and toggles survive', async ({ app, page }) => {
  await app.field('Coordinates').pressSequentially('A 1 2 3\nB 4 5 6');
  await page.getByRole('checkbox', { name: 'Include B' }).tap();
  await app.field('Coordinates').fill('Z 0 0 1\nA 1 2 3\nB 4 5 6');
  await page.getByRole('button', { name: /^A, .*Edit$/ }).tap();
  await app.field('Z').fill('-3,5');
  await app.tap('Save');
  await expect(app.field('Coordinates')).toHaveValue('Z 0 0 1\nA,1,2,-3.5\nB 4 5 6');
  await expect(page.getByRole('checkbox', { name: 'Include B' })).not.toBeChecked();
  await app.tap('Add row');
  for (const axis of 'XYZ') await app.field(axis).pressSequentially('7');
  await app.tap('Save');
  await expect(app.field('Coordinates')).toHaveValue(/\n4,7,7,7$/);
});

test('asks whether to add or replace, and undoes Clear and Delete', async ({ app, page }) => {
  await app.paste(SEMICOLONS);
  await expect(app.byId('point-row')).toHaveCount(4);
  await app.paste('E 1 2 3');
  await app.tap('Add');
  await app.tap('Clear');
  await app.tap('Undo');
  await page.getByRole('button', { name: /^B, .*Edit$/ }).tap();
  await app.tap('Delete');
  await expect(app.text('4 points, 4 included')).toBeVisible();
  await app.tap('Undo');
  await app.paste(' ');
  await expect(app.text(/Nothing to paste/)).toBeVisible();
  await expect(app.text('5 points, 5 included')).toBeVisible();
});

test('previews a north-first file and gives points back in that order', async ({ app }) => {
  await app.pickFile('Load TXT', file('Tank 4.csv', NORTH_FIRST));
  await expect(app.byId('column-2')).toHaveText(/^North/);
  await app.tap('Import 4 points');
  await expect(app.field('Project name')).toHaveValue('Tank 4');
  await app.tap('Compute');
  await expect(app.fact('Centre N')).toContainText('5240000.000');
  await app.choose('Set out');
  await app.tap('Copy points');
  await expect.poll(app.clipboard).toMatch(/^P1,5240000.000,650003.000,5.000\n/);
});

test('changes a role by a tap, and converts a file in another unit', async ({ app }) => {
  await app.paste(SEMICOLONS);
  await app.pickFile('Load TXT', file('more.csv', 'Q,1000,2000,3000,WALL'));
  await app.byId('column-2').tap();
  await app.tap('North');
  await app.choose('mm');
  await app.tap('Import 1 point');
  await app.tap('Add');
  await expect(app.text(/converted from millimetres to metres/)).toBeVisible();
  await expect(app.field('Coordinates')).toHaveValue(/Q,2,1,3,WALL$/);
});

test('refuses a file over 5 MB, and offers to thin a long one', async ({ app }) => {
  await app.pickFile('Load TXT', file('big.txt', '1 2 3\n'.repeat(900_000)));
  await expect(app.text(/5 MB/).first()).toBeVisible();
  await expect(app.button('Read an even sample')).toBeVisible();
  await app.tap('Cancel');
  await app.pickFile('Load TXT', file('scan.txt', asText(simulateRing(seededRandom(1), { count: 30_000 }))));
  await expect(app.text(/20,000/).first()).toBeVisible();
  await app.tap('Thin evenly');
  await expect(app.text(/10,000 points, too many to show as text/)).toBeVisible();
  await app.tap('Compute');
  await expect(app.fact('Arc covered')).toContainText('359.');
  expect(await app.page.getByTestId('point-row').count()).toBeLessThan(100);
});

test('finds points by code and keeps only those', async ({ app }) => {
  await app.field('Coordinates').fill(`${LEVEL_RING.replaceAll('\n', ',WALL\n')},WALL\nS1,90,80,7,STN`);
  await app.field('Find by ID or code').fill('wall');
  await app.tap('Only these');
  await app.tap('Compute');
  await expect(app.fact('Points used')).toContainText('8 of 9');
});

test('a wrong number leaves the value from before the edit', async ({ app }) => {
  await app.paste(LEVEL_RING);
  await app.tap('Compute');
  await app.choose('Set out');
  await app.field('Equal parts').clear();
  await app.field('Equal parts').pressSequentially('4000');
  await expect(app.text('Enter a whole number from 2 to 3600. Still using 8.')).toBeVisible();
  await expect(app.byId('division-point')).toHaveCount(8);
});
