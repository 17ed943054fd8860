import { LOGO, REPORT_JOBS, reportOf } from '../test/report-jobs';
import { expect, test, textFile } from './fixtures';
import { printed } from './printing';

for (const [job, makeSubject] of Object.entries(REPORT_JOBS)) {
  for (const paper of ['a4', 'letter']) {
    test(`${job} prints on ${paper} in WebKit as in Chromium`, async ({ page }) => {
      const subject = makeSubject();
      const html = reportOf(subject, { paper, logo: LOGO, company: subject.project.details.job });
      await printed(page, html, { name: subject.project.name, paper });
    });
  }
}

async function openReport(app, example, tab) {
  await app.example(example);
  await app.tap('Export');
  await app.tap('PDF report');
  await app.choose(tab);
}

const previewOf = (page) => page.frameLocator('#report');

/** Noise, which no format can compress. */
async function noisyPicture(page, width, height, mimeType) {
  const uri = await page.evaluate(
    ([width, height, type]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const bytes = new Uint8ClampedArray(4 * width * height).map(() => 256 * Math.random());
      canvas.getContext('2d').putImageData(new ImageData(bytes, width), 0, 0);
      return canvas.toDataURL(type);
    },
    [width, height, mimeType],
  );
  return { name: 'logo', mimeType, buffer: Buffer.from(uri.split(',')[1], 'base64') };
}

test('ticked sections show in the preview, and are kept with their project alone', async ({ app, page }) => {
  await openReport(app, 'tank', 'Sections');
  const tick = (name) => page.getByRole('checkbox', { name });
  await tick('Setting out').tap();
  await tick('Residuals').tap();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('residuals');
  await page.reload();
  await expect(previewOf(page).getByText('Points to set out')).toBeAttached();
  await expect(previewOf(page).getByText(/^Residuals/)).toHaveCount(0);
  await expect(page.locator('#report')).toHaveAttribute('sandbox', '');
  await openReport(app, 'chimney', 'Sections');
  await expect(tick('Setting out')).not.toBeChecked();
});

for (const [width, height, type] of [
  [4032, 3024, 'image/jpeg'],
  [600, 170, 'image/png'],
]) {
  test(`a logo of ${width} × ${height} is made to fit, and heads the next job's report`, async ({
    app,
    page,
  }) => {
    await openReport(app, 'tank', 'Details');
    await app.field('Company').fill('<i>Example</i>');
    await app.pickFile('Choose a logo', await noisyPicture(page, width, height, type));
    const stored = () => page.evaluate(() => localStorage.getItem('settings').length);
    await expect.poll(stored).toBeGreaterThan(10_000);
    expect(await stored()).toBeLessThan(270_000);
    await openReport(app, 'chimney', 'Preview');
    await expect(previewOf(page).locator('header')).toContainText('<i>Example</i>');
    const shown = await previewOf(page).locator('header img').boundingBox();
    expect(shown.width / shown.height).toBeCloseTo(width / height, 1);
  });
}

test('of a drawing only its pixels are kept, and a file that is refused loses nothing', async ({
  app,
  page,
}) => {
  await openReport(app, 'tank', 'Details');
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="80" height="40"><script>console.error(1)</script><rect width="80" height="40"/></svg>';
  await app.pickFile('Choose a logo', { ...textFile(svg, 'logo.svg'), mimeType: 'image/svg+xml' });
  for (const [content, message] of [
    ['1,2,3', 'That file cannot be read as a picture'],
    ['x'.repeat(30_000_001), 'That picture is too large'],
  ]) {
    await app.pickFile('Change the logo', { ...textFile(content, 'logo.png'), mimeType: 'image/png' });
    await expect(app.text(message)).toBeVisible();
    await app.tap('OK');
  }
  await app.choose('Preview');
  await expect(previewOf(page).locator('img')).toHaveAttribute('src', /^data:image\/png;/);
  await app.choose('Details');
  await app.tap('Remove the logo');
  await app.choose('Preview');
  await expect(previewOf(page).locator('header:not(:has(img))')).toBeVisible();
});
