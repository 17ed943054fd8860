import { LEVEL_RING } from '../test/jobs';
import { hasReferenceData, referencePath } from '../test/reference-data';
import { valuesV1 } from '../test/version-1';
import { expect, test } from './fixtures';

const file = (content) => ({ name: 'job.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
const BAD_LINE = '3,5239997,65OOOO,5,WALL';
const WITH_BAD_LINE = `Pt,North,East,Elev,Desc\n1,5240003,650000,5,WALL\n2,5240000,650003,5,WALL\n${BAD_LINE}`;
const coded = (code) => LEVEL_RING.replace(/^(.)(.*)$/gm, `$1${code}$2,${code}`);

test.describe('a bad line in a file', () => {
  const issue = (page) => page.getByRole('button', { name: /^Line 4: / });

  test.beforeEach(async ({ app }) => {
    await app.newProject();
    await app.pickFile('Load TXT', file(WITH_BAD_LINE));
    await app.tap('Import 2 points');
  });

  test('stays through Add row and a conversion, and is corrected in its own unit', async ({ app, page }) => {
    await app.tap('Add row');
    await expect(app.field('ID')).toHaveValue('4');
    for (const axis of 'NEH') await app.field(axis).fill('7');
    await app.tap('Save');
    await page.getByRole('button', { name: /^Unit and column order/ }).tap();
    await app.choose('mm');
    await page.getByRole('button', { name: /^Convert/ }).tap();
    await expect(app.field('Coordinates')).toHaveValue(/4,7000,7000,7000$/);
    await issue(page).tap();
    await expect(app.field('N')).toHaveValue('5239997');
    await expect(app.button('Save')).toBeDisabled();
    await app.field('E').fill('650000');
    await app.tap('Save');
    await expect(app.field('Coordinates')).toHaveValue(/\n3,5239997000,650000000,5000,WALL$/);
    await expect(issue(page)).toHaveCount(0);
  });

  test('is removed, and Undo brings it back', async ({ app, page }) => {
    await issue(page).tap();
    await app.tap('Remove the line');
    await expect(app.text(BAD_LINE)).toHaveCount(0);
    await app.tap('Undo');
    await expect(issue(page)).toContainText(BAD_LINE);
  });
});

test('finds whole codes, by typing or by ticking, until the points are replaced', async ({ app, page }) => {
  await app.newProject();
  await app.field('Coordinates').fill(`${coded('TANK1')}\n${coded('TANK10')}\nS1,90,80,7,STN`);
  await app.field('Find by ID or code').fill('tank1');
  await expect(app.text('8 found of 17 points, 17 included')).toBeVisible();
  await app.tap('Codes');
  await expect(page.getByRole('checkbox', { name: 'TANK1 8 points' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'STN 1 point' }).tap();
  await app.tap('Show 9 points');
  await app.tap('Only these');
  await expect(app.text('9 found of 17 points, 9 included')).toBeVisible();
  await expect(app.field('Find by ID or code')).toHaveValue('TANK1, STN');
  await app.paste(Array.from({ length: 10 }, (_, i) => `N${i} ${i}.5 2.5 3.5`).join('\n'));
  await app.tap('Replace');
  await expect(app.text(/^10 points, 10 included$/)).toBeVisible();
  await expect(app.field('Find by ID or code')).toHaveValue('');
});

test('keeps only the edge of pavement of a real survey', async ({ app }) => {
  test.skip(!hasReferenceData, 'needs the reference data');
  await app.newProject();
  await app.pickFile('Load TXT', referencePath('formats/pnezd_topo0.asc'));
  await app.page.getByRole('button', { name: /^Import / }).tap();
  await app.field('Find by ID or code').fill('EP');
  await app.tap('Only these');
  await expect(app.text(/^29 found of .*, 29 included$/)).toBeVisible();
});

test('shows the options that outlast replaced points, and resets them with one tap', async ({
  app,
  page,
}) => {
  await page.addInitScript(
    (values) => Object.assign(localStorage, values),
    Object.fromEntries(valuesV1(['tank'])),
  );
  await page.goto('/project/tank');
  await app.paste(LEVEL_RING);
  await app.tap('Replace');
  await expect(app.text(/^Target offset .*Set-out offset 1.5000 m.*Design radius 5.0300 m/s)).toBeVisible();
  await app.tap('Reset the options in force');
  await expect(app.text('Options in force')).toHaveCount(0);
  await app.tap('Compute');
  await expect(app.fact('Diameter')).toContainText('6.0000');
});
