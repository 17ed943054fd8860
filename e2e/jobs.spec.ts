import { seededRandom } from '../src/math/random';
import { LEVEL_RING } from '../test/jobs';
import { asText, simulateCylinder, simulateRing, simulateTunnel } from '../test/simulate';
import { expect, test } from './fixtures';

test('tank: one tap excludes the bad shot, one undoes it, and a plotted point opens', async ({
  app,
  page,
}) => {
  await app.example('tank');
  await expect(app.byId('comparison')).toContainText('Radius10.00710.000');
  await app.tap('Export');
  await expect(app.button('PDF report')).toBeVisible();
  await expect(app.text('T7 does not fit the rest')).toBeVisible();
  await app.tap('Back');
  await app.tap('Exclude T7');
  await expect(app.text('Good fit')).toBeVisible();
  await app.tap('Undo: put 1 point back');
  await app.choose('Plots and form');
  const { x, y, width } = await page.getByRole('img', { name: /^Roundness/ }).boundingBox();
  await page.touchscreen.tap(x + width / 2, y + 0.21 * width);
  await expect(page.getByRole('dialog', { name: 'Point T4' })).toBeVisible();
  await app.tap('Exclude');
  await expect(app.button('Put back')).toBeVisible();
});

test('chimney: lean, a renamed ring, its own results, and the split undone', async ({ app, page }) => {
  await app.example('chimney');
  await expect(app.byId('answer')).toContainText(/Lean9\d\.\d mm/);
  await app.byId('ring-row').last().tap();
  await expect(app.byId('answer')).toContainText('2.14');
  await app.tap('Back');
  await app.text('5 sections, split by ID').tap();
  await page.getByRole('button', { name: /^Section 1/ }).tap();
  await app.field('Name').fill('Base');
  await app.tap('Close');
  await app.tap('Show the result');
  await expect(app.text('From section Base to section 5')).toBeVisible();
  await app.text('5 sections, split by ID').tap();
  await app.choose('One ring');
  await expect(app.text('The points are taken as one ring')).toBeVisible();
  await app.tap('Show the result');
  await expect(app.text('Not one circle')).toBeVisible();
});

test('chimney: a station among the lowest shots lies on no object, and spoils no lean', async ({ app }) => {
  const random = seededRandom(2);
  const rings = [0, 1, 2].flatMap((k) =>
    simulateRing(random, {
      count: 8,
      radius: 2,
      arcDeg: 150,
      heights: 0.1,
      center: { x: 0.05 * k, y: 0, z: 10 * k },
    }),
  );
  await app.compute(`STN,60,80,0\n${asText(rings)}`);
  await expect(app.byId('loose-row')).toHaveText(/^STN60\.00080\.000/);
  await expect(app.text('Every section fits well')).toBeVisible();
  await expect(app.byId('answer')).toContainText(/Lean(9\d|10\d)\.\d mm/);
});

test('tunnel: rings against a loaded design axis, and the ring table as CSV', async ({ app, page }) => {
  const { text, axis } = simulateTunnel(seededRandom(1), 20, 100);
  await app.compute(text);
  const lines = ['Chainage,E,N,H', ...axis.map(({ chainage, x, y, z }) => [chainage, x, y, z + 0.05].join())];
  await app.adjust('design');
  await app.pickFile(/^Load a design axis/, {
    name: 'axis.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await expect(app.fact('Worst vertical deviation')).toContainText(/-5\d\.\d mmBelow/);
  await app.field('From the axis, at most').fill('30');
  await expect(app.text('Outside your tolerance')).toHaveCount(2);
  await app.tap('Close');
  await app.tap('Export');
  const { content } = await app.download(() => page.getByRole('button', { name: /^Ring table/ }).tap());
  expect(content.trim().split('\n')).toHaveLength(21);
});

test('wall shots are fitted level, with one tap back to the free plane', async ({ app }) => {
  await app.compute(
    asText(simulateRing(seededRandom(1), { count: 10, radius: 1.5, heights: 5, sigma: 0.0002 })),
  );
  await expect(app.byId('answer')).toContainText('1.500 m');
  await app.tap('Use the free plane');
  await expect(app.text('Not one circle')).toBeVisible();
});

test('a surface that is chosen at the foot of the result shows its answer', async ({ app }) => {
  await app.compute(
    asText(simulateCylinder(seededRandom(2), { count: 40, sigma: 0.0002, normal: { x: 1, y: 0, z: 0 } })),
  );
  await app.tap('Fit a cylinder, cone or sphere');
  await app.tap('Cylinder');
  await expect(app.byId('answer')).toContainText('1.000 m');
  await expect(app.byId('answer')).toBeInViewport();
});

test('a pipe shot anywhere is offered a cylinder, and set out along its axis', async ({ app }) => {
  await app.compute(
    asText(simulateCylinder(seededRandom(2), { count: 40, sigma: 0.0002, normal: { x: 0.6, y: 0.8, z: 0 } })),
  );
  await app.tap('Fit a cylinder');
  await expect(app.fact('Axis bearing')).toContainText(/36\.8\d°/);
  await expect(app.byId('answer')).toContainText('1.000 m');
  await app.choose('Set out');
  await app.field('Offset').fill('2');
  const [, end] = /From the end at point (\w+)\./.exec(await app.text(/^From the end/).textContent());
  const secondCentre = () =>
    Promise.all(
      ['X', 'Y', 'Z'].map(async (axis) =>
        Number(/[\d.]+/.exec(await app.fact(`Second centre ${axis}`).textContent())),
      ),
    );
  // The pipe is 3 m long about (500000, 6000000, 100), so 2 m from one end is about 0.5 m past its middle.
  const [x, y, z] = await secondCentre();
  expect((x - 500000) * 0.8 - (y - 6000000) * 0.6).toBeCloseTo(0, 2);
  expect((x - 500000) * 0.6 + (y - 6000000) * 0.8).toBeCloseTo(0.55, 0.7);
  await expect(app.byId('division-point').first()).toContainText(`${(z + 1).toFixed(3)}`);

  await app.choose('Fit');
  await app.tap('Back');
  await app.field('Find by ID or code').fill(end);
  await app.page.getByRole('checkbox', { name: `Include ${end}`, exact: true }).tap();
  await app.tap('Compute');
  await app.choose('Set out');
  (await secondCentre()).forEach((value, axis) => expect(value).toBeCloseTo([x, y, z][axis], 2));
  await app.tap(/^Flip/);
  await expect(app.text(/^From the end/)).not.toContainText(`point ${end}.`);
});

test('the 3D view turns, zooms and resets', async ({ app, page }) => {
  await app.compute(LEVEL_RING);
  await app.tap('Open 3D');
  await expect(page.locator('canvas')).toBeVisible();
  const { x, y, width, height } = await app.byId('scene').boundingBox();
  const at = (dx, dy) => ({ x: x + width / 2 + dx, y: y + height / 2 + dy });
  async function expectAt(place, text) {
    await page.touchscreen.tap(place.x, place.y);
    await expect(app.byId('point-panel')).toContainText(text);
    await app.tap('Close');
  }
  const reach = 0.42 * width;
  await app.tap('Side');
  await app.touch([at(0, -200), at(0, 150)]);
  await expectAt(at(0, -reach), 'CX10.000Y23.000');
  await page.mouse.move(at(0, 0).x, at(0, 0).y);
  await page.mouse.wheel(0, Math.LN2 / 0.002);
  await expectAt(at(reach / 2, 0), 'AX13.000');
  await app.touch([at(-20, 0), at(-150, 0)], [at(20, 0), at(150, 0)]);
  await page.touchscreen.tap(at(reach / 2, 0).x, at(0, 0).y);
  await page.waitForTimeout(600);
  await expect(app.byId('point-panel')).toHaveCount(0);
  await page.mouse.dblclick(at(0, 200).x, at(0, 200).y);
  await expectAt(at(0.94 * reach, -0.21 * reach), 'AX13.000');
});

for (const paper of ['A4', 'Letter']) {
  test(`the report of a 12-point ring fits its first page and two more of ${paper}`, async ({
    app,
    page,
    context,
  }) => {
    await app.example('tank');
    await app.tap('Export');
    await app.tap('PDF report');
    await app.choose('Details');
    await app.field('Site').fill('<b>Łódź</b>');
    await app.choose(paper);
    await app.choose('Preview');
    const sheet = await context.newPage();
    await sheet.setContent(await page.locator('#report').getAttribute('srcdoc'));
    await expect(sheet.locator('.summary')).toContainText('<b>Łódź</b>');
    expect(
      (await sheet.pdf({ preferCSSPageSize: true })).toString('latin1').match(/\/Type \/Page\b/g),
    ).toHaveLength(3);
  });
}

for (const [name, viewport] of Object.entries({
  upright: { width: 320, height: 568 },
  'on its side': { width: 844, height: 390 },
})) {
  test(`the 3D scene moves clear of the point panel on a phone held ${name}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.compute(LEVEL_RING);
    await app.tap('Open 3D');
    await app.tap('Top');
    await app.tap('Next point');
    const [scene, panel] = [
      await app.byId('scene').boundingBox(),
      await app.byId('point-panel').boundingBox(),
    ];
    const [width, height] = [panel.x || scene.width, panel.y - scene.y || scene.height];
    await expect(page.locator('canvas')).toBeVisible();
    await page.touchscreen.tap(width / 2, scene.y + height / 2 + 0.42 * Math.min(width, height));
    await expect(app.byId('point-panel')).toContainText('X10.000Y17.000');
  });
}
