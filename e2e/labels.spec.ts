import { LEVEL_RING } from '../test/jobs';
import { expect, test } from './fixtures';

test('Chinese and Japanese IDs are drawn in 3D, where empty boxes would all look alike', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { fillText } = CanvasRenderingContext2D.prototype;
    CanvasRenderingContext2D.prototype.fillText = function (text, ...place) {
      window.lastDrawn = text;
      fillText.call(this, text, ...place);
    };
  });
  const pictures = [];
  for (const id of ['基準点', 'タンク']) {
    await app.compute(LEVEL_RING.replace('C', id));
    await app.tap('Open 3D');
    await page.waitForFunction((text) => window.lastDrawn === text, id);
    pictures.push(await page.locator('canvas').screenshot({ path: test.info().outputPath(`${id}.png`) }));
  }
  expect(pictures[0].equals(pictures[1])).toBe(false);
});
