import { SCANS, workbookFile } from '../test/binary-files';
import { SEMICOLONS } from '../test/jobs';
import { RAW_FILES } from '../test/raw-files';
import { expect, test } from './fixtures';

const load = (app, content) =>
  app.pickFile('Load TXT', {
    name: 'job',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
const ring = (count, radius = 3) =>
  Array.from({ length: count }, (_, at) => ({
    label: `${at + 1}`,
    x: 650_000 + radius * Math.cos(at),
    y: 5_240_000 + radius * Math.sin(at),
    z: 105,
  }));
const picture = (page, name) =>
  process.env.PICTURES && page.screenshot({ path: `test-results/formats-${name}.png` });

test.use({ viewport: { width: 320, height: 640 } });
test.beforeEach(({ app }) => app.newProject());

test('chooses a sheet, changes it, and shows every column whole', async ({ app, page }) => {
  const header = ['Point', 'Northing', 'Easting', 'Elevation', 'Point Description', 'Surveyor'];
  await load(
    app,
    workbookFile({
      Notes: [['Nothing here']],
      Shell: [header, ['A', 5240000.1234, 650003.1234, 105.125, 'TANK WALL BOTTOM COURSE', 'KL']],
    }),
  );
  await expect(app.button('Import')).toBeDisabled();
  await picture(page, 'sheets');
  await app.tap('Notes');
  await expect(app.text('No point could be read')).toBeVisible();
  await page.getByRole('button', { name: /^Sheet/ }).tap();
  await app.tap('Shell');
  await expect(app.text('TANK WALL BOTTOM COURSE')).toBeVisible();
  await picture(page, 'columns');
  const columns = await page.getByTestId(/^column-\d/).all();
  expect(columns).toHaveLength(6);
  for (const column of columns) {
    expect(await column.evaluate((row) => row.getBoundingClientRect().left + row.scrollWidth)).toBeLessThan(
      320,
    );
  }
  await app.tap('Import 1 point');
  await expect(app.field('Coordinates')).toHaveValue(/^A,5240000.1234,650003.1234,105.125,/);
});

test('asks for the encoding of a header, showing the text in each', async ({ app, page }) => {
  await load(
    app,
    Buffer.concat([
      Buffer.from('d2eef7eae03bd1e5e2e5f03bc2eef1f2eeea3bc2fbf1eef2e0', 'hex'),
      Buffer.from('\n1;5240000,5;650000,25;5,1'),
    ]),
  );
  await expect(app.button('Import 1 point')).toBeDisabled();
  await picture(page, 'encoding');
  await app.tap('Cyrillic: Точка Север Восток Высота');
  await expect(app.byId('column-2')).toHaveText(/^North/);
  await app.tap('Import 1 point');

  await load(app, 'ID,X,Y,Z\n2,650001,5240001,5');
  await expect(app.text('Column 2 (X) is taken as north')).toBeVisible();
  await picture(page, 'north');
  await app.tap('Swap north and east');
  await expect(app.text('Column 3 (Y) is taken as north')).toBeVisible();
  await app.tap('Import 1 point');
  await app.tap('Add');
  await expect(app.field('Coordinates')).toHaveValue('1,5240000.5,650000.25,5.1\n2,5240001,650001,5');
});

test('refuses degrees until the columns are confirmed', async ({ app, page }) => {
  await app.paste(
    '1,47.49801234,19.04005678,112.31\n2,47.49811234,19.04015678,112.32\n3,47.49801234,19.04025678,112.30',
  );
  await expect(app.text('These look like latitude and longitude')).toBeVisible();
  await expect(app.button('Import')).toBeDisabled();
  await picture(page, 'degrees');
  await app.tap('These columns are coordinates');
  await app.tap('Import 3 points');
  await expect(app.button('Compute')).toBeEnabled();
});

test('never offers to replace points with none', async ({ app, page }) => {
  await app.paste(SEMICOLONS);
  await expect(app.field('Coordinates')).toHaveValue(SEMICOLONS);
  await load(app, 'x;abc;2');
  await expect(app.text(/^Line 1: A coordinate/)).toBeVisible();
  await expect(app.button('Import')).toBeDisabled();
  await picture(page, 'none');
  await app.tap('Close');
  await expect(app.button('Replace')).toHaveCount(0);
  await expect(app.field('Coordinates')).toHaveValue(SEMICOLONS);
});

test('says that shots were computed, and fits them', async ({ app, page }) => {
  await load(app, RAW_FILES.RW5(ring(8), { x: 650_001, y: 5_240_000, z: 100 }, 1));
  await expect(app.text('Points were computed from angles and distances')).toBeVisible();
  await picture(page, 'computed');
  await app.tap('Import 9 points');
  await page.getByRole('checkbox', { name: 'Include S' }).tap();
  await app.tap('Compute');
  await expect(app.text(/^3\.000/).first()).toBeVisible();
});

test('offers a sample of a large scan, which can be cancelled', async ({ app, page }) => {
  const { header, record } = SCANS['LAS 1.4'];
  const scan = Buffer.concat([header(200_000), ...ring(200_000, 12).map(record)]);
  // The first sampling is held at its first read, so that Cancel is sure to come in time.
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const released = new Promise((release) => Object.assign(window, { release }));
    Blob.prototype.arrayBuffer = async function () {
      if (this.size < 20_000) await released;
      return arrayBuffer.call(this);
    };
  });
  await load(app, scan);
  await expect(app.text('This file is larger than 5 MB')).toBeVisible();
  await picture(page, 'offer');
  await app.tap('Read an even sample');
  await expect(app.byId('progress')).toContainText('Sampling the scan, 0%');
  await app.tap('Cancel');
  await page.evaluate(() => window.release());
  await expect(app.byId('progress')).toHaveCount(0);
  await expect(app.text('Check the import')).toHaveCount(0);

  await load(app, scan);
  await app.tap('Read an even sample');
  await expect(app.text(/about 200,000 points/)).toBeVisible({ timeout: 60_000 });
  await picture(page, 'sample');
  await page.getByRole('button', { name: /^Import [\d,]+ points/ }).tap();
  await app.tap('Compute');
  await expect(app.text(/^12\.000/).first()).toBeVisible();
});
